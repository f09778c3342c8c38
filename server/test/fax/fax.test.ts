import { randomUUID } from 'node:crypto';
import { routes } from '@bpc/protocol';
import { expect, onTestFinished, test } from 'vitest';
import { startReceiver } from '../automation/receiver';
import { numbers, openPhones } from '../calls/phones';
import { onDisk, upload } from '../files/upload';
import { openAt, setHours } from '../hours/evenings';
import type { TestPerson } from '../support';
import { faxIn, pdfOf } from './papers';

const busy = '+12025550197';

async function send(person: TestPerson, to = numbers.customer, more = {}) {
  const { id: attachmentId } = await upload(person, 'Order.pdf', await pdfOf(3));
  return person.call(routes.sendFax, { body: { to, attachmentId, ...more } });
}
const read = (person: TestPerson, params: { id: string }) => person.call(routes.getFax, { params });
const list = async (person: TestPerson, query = {}) => (await person.call(routes.listFaxes, { query })).items;
const addCustomer = (person: TestPerson) =>
  person.call(routes.createContact, { body: { name: 'Sam Lee', numbers: [{ number: numbers.customer }] } });

test('a fax goes from queued to delivered across a restart, and a repeated request sends once', async () => {
  const { server, ana, pass } = await openPhones();
  const request = { clientId: randomUUID() };
  const [fax, twin] = await Promise.all([1, 2].map(() => send(ana, '(202) 555-0143', request)));
  expect(fax).toMatchObject({
    id: twin.id,
    status: 'queued',
    pages: 3,
    remoteNumber: numbers.customer,
    simulated: true,
  });
  await expect(ana.call(routes.deleteFax, { params: fax })).rejects.toMatchObject({ code: 'conflict' });
  await pass(2);
  expect(await read(ana, fax)).toMatchObject({ status: 'sending' });
  await server.restart();
  await pass(2);
  expect(await send(ana, numbers.customer, request)).toMatchObject({ id: fax.id, status: 'delivered' });
  expect([await list(ana, { box: 'outbox' }), await list(ana, { box: 'inbox' })]).toMatchObject([[{ id: fax.id }], []]);
});

test('three retries make four attempts, and each failure is told', async () => {
  const { ben, pass, pushed } = await openAt('10:00');
  const params = await send(ben, busy);
  for (const attempts of [1, 2, 3, 4]) {
    await pass(2, 2);
    expect(await read(ben, params)).toMatchObject({ status: 'failed', error: 'The line was busy.', attempts });
    expect(await pushed()).toMatchObject([{ title: 'Fax not sent' }]);
    if (attempts < 4) await Promise.all([1, 2].map(() => ben.call(routes.retryFax, { params })));
  }
  await expect(ben.call(routes.retryFax, { params })).rejects.toThrow(/retried 3 times/);
  await ben.call(routes.deleteFax, { params });
  expect(await pushed()).toMatchObject([{ type: 'clear' }]);
});

test('sending needs a number, a recipient and the plan, and old faxes outlast the plan', async () => {
  const { server, org, ana, ben, cleo, pass } = await openPhones();
  await expect(send(cleo)).rejects.toThrow(/Ask an administrator/);
  await expect(send(ana, '911')).rejects.toThrow(/emergency/);
  await expect(send(ana, 'soon')).rejects.toMatchObject({ code: 'invalid' });
  await expect(faxIn(server, numbers.customer, '+12025550109')).rejects.toThrow(/Nobody here answers/);
  await expect(faxIn(server, numbers.customer, numbers.ana, Buffer.from('Hello'))).rejects.toThrow(/not a PDF/);
  const params = await send(ana, busy);
  await pass(2, 2);
  const stolen = { to: numbers.customer, attachmentId: params.pdfKey };
  await expect(ben.call(routes.sendFax, { body: stolen })).rejects.toMatchObject({ code: 'not_found' });
  await expect(ben.call(routes.linkAttachment, { params: params.file })).rejects.toMatchObject({ code: 'not_found' });

  await server.running.features.accounts.organisations.change(org.id, { plan: 'basic' });
  await expect(send(ana)).rejects.toMatchObject({ code: 'not_in_plan' });
  await expect(ana.call(routes.retryFax, { params })).rejects.toMatchObject({ code: 'not_in_plan' });
  await expect(faxIn(server, numbers.customer, numbers.ana)).rejects.toMatchObject({ code: 'not_in_plan' });
  expect(await list(ana)).toMatchObject([{ id: params.id }]);
  expect(await ana.call(routes.linkAttachment, { params: params.file })).toHaveProperty('viewPath');
});

test('a received fax is named, counted until opened, shown on the caller card, and deleted with its pages', async () => {
  const { server, ana, ring, pass } = await openPhones();
  const params = await faxIn(server, '202-555-0143', numbers.ana);
  await addCustomer(ana);
  expect(await list(ana)).toMatchObject([{ status: 'received', pages: 2, seen: false, caller: { name: 'Sam Lee' } }]);
  expect(await ana.call(routes.summariseFaxes)).toEqual({ unseen: 1, any: true });
  await ana.call(routes.markFaxSeen, { params });
  expect(await ana.call(routes.summariseFaxes)).toEqual({ unseen: 0, any: true });
  const { lastContact } = await ana.call(routes.getCallerCard, { params: await ring() });
  expect(lastContact).toMatchObject({ channel: 'fax', outcome: 'inbound' });

  expect(onDisk(server)).toHaveLength(1);
  await ana.call(routes.deleteFax, { params });
  await pass(0);
  expect([onDisk(server), await list(ana)]).toEqual([[], []]);
});

test('a fax that comes after hours waits in the summary until it is opened', async () => {
  const { server, ben, passTo } = await openAt('10:00');
  await setHours(ben);
  await passTo('2027-01-04T20:00Z');
  const params = await faxIn(server, numbers.customer, numbers.ben);
  await passTo('2027-01-05T09:01Z');
  expect((await ben.call(routes.getAway)).items).toMatchObject([{ type: 'fax', section: 'needsYou', fax: params }]);
  await ben.call(routes.markFaxSeen, { params });
  expect((await ben.call(routes.getAway)).items).toEqual([]);
});

test.for([true, false])('a deleted person’s faxes go to an heir, or go (heir: %s)', async (hasHeir) => {
  const { server, ana, ben, pass } = await openPhones();
  const { id } = await faxIn(server, numbers.customer, numbers.ben);
  await ana.call(routes.deletePerson, { params: ben, body: { heirId: hasHeir ? ana.id : null, freeNumber: true } });
  await pass(0);
  const faxes = await list(ana);
  expect([faxes.map((fax) => fax.id), onDisk(server).length]).toEqual(hasHeir ? [[id], 1] : [[], 0]);
  for (const { file } of faxes) expect(await ana.call(routes.linkAttachment, { params: file })).toHaveProperty('path');
});

test('webhooks hear of faxes that are received, delivered and failed', async () => {
  const receiver = await startReceiver();
  onTestFinished(() => receiver.close());
  const { server, ana, pass } = await openPhones({ OUTBOUND_ALLOW: '127.0.0.1' });
  const events = ['fax.received', 'fax.delivered', 'fax.failed'] as const;
  await ana.call(routes.createWebhook, { body: { name: 'Log', url: receiver.url, events: [...events] } });
  await faxIn(server, numbers.customer, numbers.ana);
  await send(ana);
  await pass(2, 2);
  await send(ana, busy);
  await pass(2, 2);
  await expect.poll(() => receiver.requests.length).toBe(3);
  const heard = receiver.requests.map(({ body }) => JSON.parse(body));
  expect(heard).toMatchObject(events.map((type) => ({ type, data: { simulated: true } })));
});
