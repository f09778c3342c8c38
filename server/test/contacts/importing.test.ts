import { limits, routes } from '@bpc/protocol';
import { expect, test } from 'vitest';
import { fileForm } from '../files/upload';
import { openOffice } from '../messaging/office';
import { TestClock, type TestPerson } from '../support';

const send = (person: TestPerson, file: string, query = {}) =>
  person.call(routes.importContacts, { query, body: fileForm('contacts', file) });
const list = async (person: TestPerson) => (await person.call(routes.listContacts, { query: {} })).items;
const many = (count: number) =>
  `name,phone\n${Array.from({ length: count }, (_, n) => `Person ${n},+${12025550000 + (n % 7)}`).join('\n')}`;

test('a preview changes nothing, repeats are one contact, and a switchboard’s people stay apart', async () => {
  const { ben } = await openOffice();
  const csv = `name,company,phone,email
Sam Lee,Acme,202 555 0143,
"LEE, Sam",,+12025550143 x12,sam@acme.example
Sam Lee,,202 555 0199,sam@acme.example
Sam Lee,Acme,202 555 0143 x13,
Al Roy,Acme,202 555 0143,info@acme.example
Bo Yin,Acme,202 555 0143,info@acme.example
Bo Yin,Acme,202 555 0143,info@acme.example
Cy,,words,`;
  const outcome = { added: 4, updated: 0, skipped: [{ row: 9, reason: 'Cy: "words" is not a full phone number.' }] };
  expect(await send(ben, csv, { preview: 'true' })).toMatchObject(outcome);
  expect(await list(ben)).toEqual([]);
  expect(await send(ben, csv)).toMatchObject(outcome);
  const contacts = await list(ben);
  expect(contacts).toMatchObject([
    { name: 'Al Roy' },
    { name: 'Bo Yin' },
    { name: 'Sam Lee', email: 'sam@acme.example', numbers: [{ extension: '12' }, { number: '+12025550199' }] },
    { name: 'Sam Lee', numbers: [{ extension: '13' }] },
  ]);
  expect(await send(ben, csv)).toMatchObject({ added: 0, updated: 0, unchanged: 7 });
  expect(await list(ben)).toEqual(contacts);
  expect(await ben.call(routes.lookUpNumber, { query: { number: '+12025550143' } })).toMatchObject({ name: 'Acme' });
});

test('an import fills blanks, and leaves what people typed', async () => {
  const { ben } = await openOffice();
  const numbers = [{ number: '+5215512345678', label: 'Van' }, { number: '2025550100' }];
  await ben.call(routes.createContact, { body: { name: 'Inés', title: 'Owner', numbers } });
  await ben.call(routes.createContact, { body: { name: 'Uma', email: 'uma@example.com' } });
  const csv =
    'name,title,company,mobile,email\nines,Clerk,Sol,+525512345678\nUma,,,2025550102,uma@example.com\nZed,,,2025550101';
  expect(await send(ben, csv)).toMatchObject({ added: 1, updated: 2 });
  const [ines, , zed] = await list(ben);
  expect(ines).toMatchObject({ name: 'Inés', title: 'Owner', company: 'Sol', numbers: [numbers[0], {}] });

  await ben.call(routes.updateContact, { params: zed!, body: { ...zed!, name: 'Zed Hart' } });
  expect(await send(ben, csv)).toMatchObject({ added: 0, updated: 0 });
});

test('two imports at once add everybody once', async () => {
  const { ana, ben } = await openOffice();
  const outcomes = await Promise.all([send(ana, many(600)), send(ben, many(600).replaceAll('Person', 'PERSON'))]);
  expect(outcomes.map(({ added }) => added).sort()).toEqual([0, 600]);
});

test('unknown columns need a choice, and a file that is refused adds nobody', async () => {
  const { ben } = await openOffice();
  await expect(send(ben, 'Sam,2025550143')).rejects.toThrow('Say which columns');
  await expect(send(ben, `${many(300)}\n"Al,2025550143`)).rejects.toThrow('Row 302');
  await expect(send(ben, 'x'.repeat(limits.contactFileBytes + 1))).rejects.toThrow('at most 50 MB');
  expect(await list(ben)).toEqual([]);
  expect(await send(ben, 'Sam,2025550143', { columns: 'name,phone' })).toMatchObject({ added: 1 });
});

test.for(['csv', 'vcard'] as const)('an export as %s adds nothing here, and everything elsewhere', async (format) => {
  const clock = new TestClock();
  const { server, ben } = await openOffice({ clock });
  const olive = await server.addPerson(await server.createOrg(), 'Olive');
  await send(ben, many(300));
  await ben.call(routes.createContact, { body: { name: '=1+1', company: 'No number' } });
  await ben.call(routes.createContact, { body: { name: 'Desk', numbers: [{ number: '101', extension: '2' }] } });
  const { path } = await ben.call(routes.exportContacts, { body: { format } });
  const file = await (await fetch(server.url + path)).text();

  expect(await send(ben, file)).toMatchObject({ added: 0, updated: 0, unchanged: 302, skipped: [] });
  expect(await send(olive, file)).toMatchObject({ added: 302, skipped: [] });
  const details = async (person: TestPerson) =>
    (await list(person)).map(({ name, company, numbers }) => ({ name, company, numbers }));
  expect(await details(olive)).toEqual(await details(ben));

  clock.advance(3 * 60_000);
  expect((await fetch(server.url + path)).status).toBe(404);
});
