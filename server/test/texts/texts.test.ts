import { routes } from '@bpc/protocol';
import { expect, test } from 'vitest';
import { wishIn } from '../../src/features/texts/rules';
import { numbers, openPhones } from '../calls/phones';
import { lineTo, receive, send, textsOf, threadsOf } from './handsets';

const main = '+12025550110';

test('a text goes from queued to delivered across restarts, and a repeated request sends once', async () => {
  const { server, ana, pass } = await openPhones();
  const copies = await Promise.all([1, 2, 3].map(() => send(ana, '(202) 555-0143', 'x'.repeat(161), 'once')));
  const sent = { fromNumber: numbers.ana, toNumber: numbers.customer, segments: 2, simulated: true };
  expect(copies).toMatchObject(copies.map(() => ({ ...sent, id: copies[0].id, status: 'queued' })));
  for (const status of ['sent', 'delivered']) {
    await server.restart();
    await pass(1);
    expect(await textsOf(ana)).toMatchObject([{ status }]);
  }
});

test('the test numbers fail, and Retry sends once more', async () => {
  const { ana, pass } = await openPhones();
  const [silent, flaky, dead] = [
    await send(ana, '+12025550196'),
    await send(ana, '+12025550197'),
    await send(ana, '+12025550198'),
  ];
  const statuses = async () => (await textsOf(ana)).map(({ status, failure }) => failure ?? status).reverse();
  await pass(1, 1);
  expect(await statuses()).toEqual(['sent', 'undeliverable', 'undeliverable']);
  for (const params of [silent, flaky, flaky, dead]) await ana.call(routes.retryText, { params });
  expect(await statuses()).toEqual(['sent', 'queued', 'queued']);
  await pass(1, 1);
  expect(await statuses()).toEqual(['sent', 'delivered', 'undeliverable']);
});

test('what cannot be sent is refused with its cause, and nothing is stored', async () => {
  const { ana, cleo } = await openPhones();
  for (const [to, body, cause] of [
    [numbers.customer, 'x'.repeat(1601), 'Too long (max 10 segments)'],
    [numbers.customer, 'ł'.repeat(701), 'Too long (max 10 segments)'],
    [numbers.customer, ' \n', 'Write something'],
    ['911', 'Help', 'emergency'],
    ['١١٢', 'Help', 'emergency'],
    ['ACMEBANK', 'Hello', 'number'],
  ]) {
    await expect(send(ana, to, body)).rejects.toMatchObject({
      code: 'invalid',
      message: expect.stringContaining(cause),
    });
  }
  await expect(send(cleo)).rejects.toThrow('Ask an administrator');
  expect(await ana.call(routes.summariseTexts)).toEqual({ unseen: 0, any: false });
});

test('an opt-out word counts as a whole message, and a sentence does not', () => {
  const stops = [
    ' stop ',
    'Stop.',
    'UNSUBSCRIBE',
    'stopall',
    'Cancel',
    'end!',
    'QUIT',
    'revoke',
    'Opt-out',
    'ＳＴＯＰ',
  ];
  expect(stops.map(wishIn)).toEqual(stops.map(() => 'stop'));
  expect(['Start', 'unstop'].map(wishIn)).toEqual(['start', 'start']);
  expect(['please stop by at 3', 'Stop 12', 'ending', '…'].filter(wishIn)).toEqual([]);
});

test('STOP covers the organisation and a text that already waits, and START lifts it', async () => {
  const { server, ana, ben, pass } = await openPhones();
  const stranger = await server.addPerson(await server.createOrg(), 'Zed', { businessNumber: '+12025550120' });
  await receive(server, 'please stop by at 3');
  const waiting = await send(ben);
  await receive(server, 'Stop.');
  await pass(1, 1);
  expect(await textsOf(ben)).toMatchObject([{ status: 'failed', failure: 'opted_out' }]);
  expect(await lineTo(ben)).toMatchObject({ optedOut: true });
  await expect(send(ana)).rejects.toThrow('opted out');
  await expect(ben.call(routes.retryText, { params: waiting })).rejects.toThrow('opted out');
  expect(await send(stranger)).toMatchObject({ status: 'queued' });

  await receive(server, 'start');
  await ben.call(routes.retryText, { params: waiting });
  await pass(1, 1);
  expect(await textsOf(ben)).toMatchObject([{ status: 'delivered' }]);

  await receive(server, 'STOP', '+5215512345678');
  await expect(send(ana, '+525512345678')).rejects.toThrow('opted out');
});

test('after a downgrade old texts stay readable, a waiting one fails, and STOP still counts', async () => {
  const { server, org, ana, pass } = await openPhones();
  await send(ana);
  await server.running.platform.database.sql
    .updateTable('organisations')
    .set({ plan: 'basic' })
    .where('id', '=', org.id)
    .execute();
  await pass(1);
  await expect(receive(server, 'Hello')).rejects.toMatchObject({ code: 'not_in_plan' });
  await receive(server, 'STOP');
  expect(await textsOf(ana)).toMatchObject([{ failure: 'not_in_plan' }]);
  expect(await lineTo(ana)).toMatchObject({ optedOut: true });
});

test('each sender has a thread under its name, and is seen only as far as was shown', async () => {
  const { server, ana } = await openPhones();
  await ana.call(routes.createContact, { body: { name: 'Sam Lee', numbers: [{ number: numbers.customer }] } });
  const upTo = await receive(server, 'One');
  for (const from of ['ACMEBANK', 'Anonymous', '+266696687', '72345', '202 555 0143'])
    await receive(server, 'Two', from);
  expect(await threadsOf(ana)).toMatchObject([
    { with: numbers.customer, caller: { name: 'Sam Lee' }, unseen: 2, last: { body: 'Two', status: 'received' } },
    { with: '72345', remoteKind: 'short' },
    { with: 'withheld', remoteKind: 'withheld', remoteNumber: null, unseen: 2 },
    { with: 'ACMEBANK', remoteKind: 'name' },
  ]);
  await ana.call(routes.markTextsSeen, { body: { with: numbers.customer, upTo } });
  expect(await textsOf(ana, { with: numbers.customer })).toMatchObject([{ seen: false }, { seen: true }]);
  expect(await ana.call(routes.summariseTexts)).toEqual({ unseen: 5, any: true });
  await expect(receive(server, 'Hello', numbers.customer, '+12025550109')).rejects.toThrow('Nobody here answers');
});

test('a thread on the main number stays there, and an answer reaches whoever wrote', async () => {
  const { server, ana, ben, cleo, pass } = await openPhones();
  await ana.call(routes.setMainNumber, { body: { number: main, userId: ben.id } });
  await receive(server, 'Are you open?', numbers.customer, main);
  expect(await send(ben)).toMatchObject({ fromNumber: main });
  await send(cleo);
  await ana.call(routes.setMainNumber, { body: { userId: null } });
  await receive(server, 'For Cleo', numbers.customer, main);
  await ana.call(routes.setMainNumber, { body: { userId: ben.id } });
  await pass(8 * 24 * 3600);
  await receive(server, 'Much later', numbers.customer, main);
  const newestOf = async (person: typeof ana) => (await textsOf(await server.addDevice(person)))[0].body;
  expect([await newestOf(cleo), await newestOf(ben)]).toEqual(['For Cleo', 'Much later']);
});

test.for([true, false])("a deleted person's texts go to the heir, or with them (heir: %s)", async (hasHeir) => {
  const { server, ana, ben, pass } = await openPhones();
  await send(ana, numbers.customer, 'From Ana', 'same');
  await send(ben, numbers.customer, 'From Ben', 'same');
  await receive(server, 'Code 1234', 'ACMEBANK', numbers.ben);
  await ana.call(routes.updatePerson, { params: ben, body: { businessNumber: null } });
  await ana.call(routes.deletePerson, { params: ben, body: hasHeir ? { heirId: ana.id } : {} });
  await pass(1, 1);
  expect((await threadsOf(ana)).map(({ last }) => last.body)).toEqual(
    hasHeir ? ['Code 1234', 'From Ben'] : ['From Ana'],
  );
  const stored = await server.running.platform.database.sql.selectFrom('texts').select('userId').execute();
  expect(stored).toEqual(Array.from({ length: hasHeir ? 3 : 1 }, () => ({ userId: ana.id })));
});
