import { routes } from '@bpc/protocol';
import { expect, test } from 'vitest';
import { openDesk } from './desk';
import { type Customer, listen, maria, reply, startEspoCrm } from './standIns';

const crowd = Array.from({ length: 450 }, (_, index): Customer => {
  return { id: `c${index}`, first: 'Customer', last: String(index), numbers: [['+1', String(3125551000 + index)]] };
});
const isLaterPage = ({ searchParams }: URL) => Number(searchParams.get('offset')) > 0;

async function syncedCrowd(options = {}) {
  const [desk, crm] = [await openDesk(), await startEspoCrm(options)];
  crm.customers = crowd;
  const integration = await desk.connect(crm.connection);
  const isHeld = async (index: number) =>
    (await desk.ana.call(routes.listContacts, { query: { q: String(3125551000 + index) } })).items.length > 0;
  return { desk, crm, integration, isHeld };
}

test.for([true, false])('every page is read, and deletions follow by themselves (counted: %s)', async (counts) => {
  const { desk, crm, integration, isHeld } = await syncedCrowd({ counts });
  expect(await desk.statusOf(integration)).toMatchObject({ contactCount: 450, syncing: false, error: null });
  crm.customers = crowd.slice(0, 200);
  await desk.pass(15 * 60);
  expect(await desk.statusOf(integration)).toMatchObject({
    contactCount: 200,
    lastSyncAt: desk.clock.now().toISOString(),
  });
  expect([await isHeld(199), await isHeld(200), await isHeld(449)]).toEqual([true, false, false]);
});

test('a list that breaks off, ends early or shifts removes nobody, and a 429 is waited out', async () => {
  const { desk, crm, integration, isHeld } = await syncedCrowd();
  const shift = () => Boolean(void (crm.customers = crowd.slice(50)));
  for (const mishap of [reply(500), reply(200, '{"total": 450, "list": []}'), shift]) {
    crm.mishap = (response, url, proceed) => isLaterPage(url) && mishap(response, url, proceed);
    expect(await desk.sync(integration)).toMatchObject({ contactCount: 450, error: expect.any(String) });
    expect([await isHeld(210), await isHeld(449)]).toEqual([true, true]);
  }

  crm.mishap = (response) => {
    crm.mishap = undefined;
    response.writeHead(429, { 'retry-after': '2' }).end();
  };
  await desk.ana.call(routes.syncCrm, { params: integration });
  const later = () => (desk.clock.advance(100), desk.statusOf(integration));
  await expect.poll(later).toMatchObject({ contactCount: 400, syncing: false, error: null });
});

test('disconnecting in the middle of a sync leaves no records', async () => {
  const { desk, crm, integration } = await syncedCrowd();
  const held: (() => void)[] = [];
  crm.mishap = (_response, url, proceed) => isLaterPage(url) && held.push(proceed);
  await desk.ana.call(routes.syncCrm, { params: integration });
  await expect.poll(() => held.length).toBe(1);
  await desk.ana.call(routes.disconnectCrm, { params: integration });
  held[0]!();
  await desk.pass(0);
  expect((await desk.ana.call(routes.listContacts, { query: {} })).items).toEqual([]);
});

test('a second number, which EspoCRM does not list, is found by asking and lasts as long as its record', async () => {
  const [desk, crm] = [await openDesk(), await startEspoCrm()];
  crm.customers = [{ ...maria, numbers: [...maria.numbers, ['+44', '2079460018']] }];
  const integration = await desk.connect(crm.connection);
  expect(await desk.nameOf('+442079460018')).toBe('Maria Lopez');
  await desk.sync(integration);
  expect(await desk.nameOf('+442079460018')).toBe('Maria Lopez');
  crm.customers = [];
  await desk.sync(integration);
  expect(await desk.nameOf('+442079460018')).toBeNull();
});

test('a CardDAV answer that is partial, cut short or empty removes nobody', async () => {
  const desk = await openDesk();
  const resource = (href: string, inside: string) => `<D:response><D:href>${href}</D:href>${inside}</D:response>`;
  const having = (property: string) => `<D:propstat><D:prop>${property}</D:prop></D:propstat>`;
  const whole = (...resources: string[]) =>
    `<D:multistatus xmlns:D="DAV:" xmlns:C="urn:ietf:params:xml:ns:carddav">${resources.join('')}</D:multistatus>`;
  const book = resource('/b/', having('<D:resourcetype><D:collection/><C:addressbook/></D:resourcetype>'));
  const card = (text: string) =>
    resource('/b/m%40.vcf', having(`<C:address-data><![CDATA[${text}]]></C:address-data>`));
  const text = 'BEGIN:VCARD\nFN:Maria & Co\nTEL:202-555-0143\nEND:VCARD\n';
  const good = { PROPFIND: whole(book, resource('/b/m@.vcf', having(''))), REPORT: whole(card(text)) };
  let answers: Record<string, string> = good;
  const { url } = await listen(({ method }, response) => response.writeHead(207).end(answers[method!]));
  const integration = await desk.connect({ provider: 'carddav', url: `${url}/b/` });
  for (const bad of [
    { PROPFIND: '' },
    { PROPFIND: whole() },
    { PROPFIND: whole(book).replace('</D:multistatus>', '') },
    { PROPFIND: whole(book, resource('/b/', '<D:status>HTTP/1.1 507 Insufficient Storage</D:status>')) },
    { REPORT: whole() },
    { REPORT: whole(card('BEGIN:VCARD\nFN:Mar')) },
  ]) {
    answers = { ...good, ...bad };
    expect((await desk.sync(integration)).error, JSON.stringify(bad)).toEqual(expect.any(String));
    expect(await desk.nameOf()).toBe('Maria & Co');
  }
});
