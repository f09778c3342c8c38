import { limits, routes } from '@bpc/protocol';
import iconv from 'iconv-lite';
import { expect, test } from 'vitest';
import { readPeopleFile } from '../../src/features/accounts/importing/peopleFile';
import { tokenOf } from '../accounts/signInSteps';
import { fileForm } from '../files/upload';
import { createRoom, openOffice, view } from '../messaging/office';
import type { TestPerson } from '../support';

const read = (file: string | Buffer) => readPeopleFile(Buffer.from(file), 'US');
const send = (admin: TestPerson, csv: string, preview = false) =>
  admin.call(routes.importPeople, { query: { preview: String(preview) }, body: fileForm('people.csv', csv) });

const plain = 'name,email,role,number\nJosé Müller,jose@example.com,admin,+12025550143\nSam Lee,sam@example.com,,\n';

test.for(
  Object.entries({
    plain,
    'semicolons, a mark and CRLF': `\uFEFF${plain.replaceAll(',', ';').replaceAll('\n', '\r\n')}`,
    'UTF-16 with tabs': Buffer.from(`\uFEFF${plain.replaceAll(',', '\t')}`, 'utf16le'),
    'Windows-1252': Buffer.from(plain, 'latin1'),
    'a sep line': `sep=;\n${plain.replaceAll(',', ';')}`,
    'a title and empty rows': `Staff, by name, 2027\n;;;\n\n${plain.replaceAll(',', ';').replaceAll('\n', '\n;;;\n')}`,
    'old Mac line ends': plain.replaceAll('\n', '\r'),
    'other headings and spellings':
      'Team,E-Mail Address, FIRST NAME ,Last_Name,Work Phone,Role\n' +
      '"A, B", Jose@Example.com ,José,Müller,(202) 555-0143,Administrator\nC,sam@example.com,Sam,Lee,,MEMBER',
    'name and surname': plain.replace('name', 'Name,Surname').replaceAll(' ', ','),
  }),
)('a file gives the same people with %s', ([, file]) => {
  expect(read(file)).toMatchObject({
    skipped: [],
    people: [
      { displayName: 'José Müller', email: 'jose@example.com', role: 'admin', businessNumber: '+12025550143' },
      { displayName: 'Sam Lee', email: 'sam@example.com', role: 'member', businessNumber: null },
    ],
  });
});

test.for(['utf8', 'latin1'] as const)('one accent after much English is read right in %s', (encoding) => {
  const notes = 'Sam,sam@example.com,he is in the office on the first day of the month\n'.repeat(4000);
  const { people } = read(Buffer.from(`name,email,note\n${notes}Iñigo,inigo@example.com`, encoding));
  expect(people.at(-1)?.displayName).toBe('Iñigo');
});

test.for([
  ['', 'needs a header row'],
  ['Sam,sam@example.com', 'needs a header row'],
  ['name,email\n', 'lists nobody'],
  ['name,email\nAl,al@example.com\n"Sam,sam@example.com\nBo,bo@example.com', 'Row 3 has a quotation mark'],
  [`name,email\n${'a,b\n'.repeat(limits.importedPeople + 1)}`, 'at most 10,000 rows'],
])('a file that cannot be read is refused whole (%#)', ([file, message]) => {
  expect(() => read(file!)).toThrow(message);
});

test('bad rows are named, a preview changes nothing, and importing twice adds nobody twice', async () => {
  const { server, ana, ben } = await openOffice();
  const stranger = await server.addPerson(await server.createOrg(), 'Olive');
  const bad = {
    'Al,al@example.com,,1.20256E+10': 'turned the number into 1.20256E+10',
    'Bo,bo at example.com': 'The email "bo at example.com"',
    ',cy@example.com': 'The name is missing',
    'J\uFFFDrg,jorg@example.com': 'wrong encoding',
    'Di,di@example.com,boss': 'The role "boss"',
    'Ed,ed@example.com,,555': 'not a full phone number',
    'Lee, Flo,flo@example.com,admin,2025550101': 'more cells',
    'Sam Again,SAM@example.com': 'already in row 3',
    'Gus,gus@example.com,,202-555-0143': 'already in row 2',
    [`Olive,${stranger.email}`]: 'already has an account',
  };
  const csv = `${plain}\nBenjamin,${ben.email},admin\n${Object.keys(bad).join('\n')}`;
  const people = async () => (await ana.call(routes.listPeople)).items;

  const preview = await send(ana, csv, true);
  expect(preview.skipped).toEqual(
    Object.values(bad).map((cause, index) => ({ row: index + 6, reason: expect.stringContaining(cause) })),
  );
  expect(preview).toMatchObject({ added: [{ row: 2 }, { row: 3 }], existing: [{ row: 5 }], invitations: [] });
  expect(await people()).toHaveLength(3);

  const invitations = (await Promise.all([send(ana, csv), send(ana, csv)])).flatMap((result) => result.invitations);
  expect(invitations.map(({ email }) => email)).toEqual(['jose@example.com', 'sam@example.com']);
  expect(await people()).toHaveLength(5);
  expect((await ben.call(routes.getMe)).user).toMatchObject({ displayName: 'Ben', role: 'member' });
  const link = { body: { token: tokenOf(invitations[1]!.inviteUrl) } };
  expect(await server.anonymous.call(routes.describeLink, link)).toMatchObject({ displayName: 'Sam Lee' });
});

test('the largest file goes in, and its people fill the room that everyone joins without a line each', async () => {
  const { ana } = await openOffice();
  const room = await createRoom(ana, [], { autoJoin: true });
  const rows = Array.from({ length: limits.importedPeople }, (_, n) => `P${n},p${n}@example.com,+${12025550000 + n}`);
  expect((await send(ana, `name,email,number\n${rows.join('\n')}`)).invitations).toHaveLength(rows.length);
  expect(await view(ana, room)).toMatchObject({ memberCount: limits.roomMembers, lastSeq: 0 });
  await expect(send(ana, 'x'.repeat(limits.importBytes + 1))).rejects.toThrow('at most 5 MB');
}, 120_000);

const savedIn = (encoding: string, name: string) => iconv.encode(`name,email\r\n${name},a@example.com\r\n`, encoding);

test.for([
  ['US', 'cp1252', 'Hélène|Åsa|Muñoz|Zoë|Søren Ødegård'],
  ['PL', 'cp1250', 'Żak|Dvořák|Győző|Čech|Michał'],
  ['BG', 'cp1251', 'Ян|Ли'],
  ['GR', 'cp1253', 'Ζωή|Άννα'],
  ['TR', 'cp1254', 'Işık|Doğan'],
  ['LV', 'cp1257', 'Jānis|Bērziņš'],
  ['IL', 'cp1255', 'כהן'],
  ['EG', 'cp1256', 'محمد'],
  ['TH', 'cp874', 'สมชาย'],
  ['JP', 'cp932', '山田'],
  ['CN', 'gbk', '王伟'],
  ['KR', 'cp949', '김민수'],
  ['TW', 'cp950', '陳美玲'],
  ['US', 'cp1251', 'Иван Петров'],
  ['US', 'cp1253', 'Γιώργος Παπαδόπουλος'],
])('one name alone is read right in %s from %s', ([country, encoding, names]) => {
  for (const name of names.split('|')) {
    expect(readPeopleFile(savedIn(encoding, name), country).people).toMatchObject([{ displayName: name }]);
  }
});

test('letters that had to be guessed are put to the person, however far down they are', () => {
  const rows = `${'José,jose@example.com\n'.repeat(20)}Iþýk,isik@example.com\n`;
  expect(read(Buffer.from(plain + rows, 'latin1')).doubt).toMatch(/encoding.*: José, Müller, Iþýk\. .*CSV UTF-8/);
  for (const encoding of ['utf8', 'utf16']) expect(read(savedIn(encoding, 'Işık')).doubt).toBeNull();
  expect(read(savedIn('cp1252', 'Sam')).doubt).toBeNull();
});
