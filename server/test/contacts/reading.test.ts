import { type ColumnRole, type Contact, limits } from '@bpc/protocol';
import fc from 'fast-check';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { readContactFile } from '../../src/features/contacts/files/contactFile';
import { csvHeader, toCsvRow, toVCard } from '../../src/features/contacts/files/writing';

const read = (file: string | Buffer, columns?: ColumnRole[]) => readContactFile(Buffer.from(file), 'US', columns);
const contactsIn = async (...file: Parameters<typeof read>) =>
  (await read(...file)).entries.map(({ details }) => details);
const card = (...lines: string[]) => ['BEGIN:VCARD', 'VERSION:2.1', ...lines, 'END:VCARD', ''].join('\r\n');

const plain =
  'Name,Company,Title,Email,Mobile,Phone,Ext\nJörg Lee,Acme,Buyer,j@acme.example,202 555 0144,2025550143,12';

test.for(
  Object.entries({
    'home-made': plain,
    'full-width digits': plain.replace(/12$/, '１２'),
    'Windows-1252': Buffer.from(plain, 'latin1'),
    'UTF-16 with tabs and a title': Buffer.from(`\uFEFFCustomers\r\n\r\n${plain.replaceAll(',', '\t')}`, 'utf16le'),
    'old Google':
      'Name,Given Name,Family Name,E-mail 1 - Type,E-mail 1 - Value,Phone 1 - Type,Phone 1 - Value,Phone 2 - Type,Phone 2 - Value,Organization 1 - Name,Organization 1 - Title\n' +
      'Jörg Lee,Jörg,Lee,* Work,j@acme.example ::: k@acme.example,Mobile,+1 202 555 0144,Work,+1 202 555 0143 x12,Acme,Buyer',
    'new Google':
      'First Name,Middle Name,Last Name,Phonetic First Name,Organization Name,Organization Title,Labels,E-mail 1 - Value,Phone 1 - Label,Phone 1 - Value,Phone 2 - Label,Phone 2 - Value\n' +
      'Jörg,,Lee,Yorg,Acme,Buyer,* myContacts,j@acme.example,* Mobile,+1 202 555 0144,,(202) 555-0143 ext. 12',
    Outlook:
      'Title,First Name,Last Name,Company,Job Title,Mobile Phone,Business Fax,Business Phone,Business Phone 2,Account,E-mail Address,E-mail Display Name\n' +
      'Dr.,Jörg,Lee,Acme,Buyer,(202) 555-0144,,+1 (202) 555-0143 x 12,,77,j@acme.example,Jörg (j@acme.example)',
    HubSpot:
      'Record ID,First Name,Last Name,Email,Mobile Phone Number,Phone Number,Contact owner,Job Title,Company Name,Associated Company\n' +
      '12025550199,Jörg,Lee,j@acme.example,+12025550144,+12025550143 ext 12,Ana Silva,Buyer,,Acme',
    Salesforce:
      '"Salutation","FirstName","LastName","Title","Account Name","MobilePhone","Phone","Phone Extension","Email","Account Owner"\n' +
      '"Mr.","Jörg","Lee","Buyer","Acme","202.555.0144","202.555.0143","12","J@acme.example","Ana Silva"',
    vCard: card(
      'N:Lee;Jörg',
      'ORG:Acme;Sales',
      'TITLE:Buyer',
      'EMAIL:j@acme.example',
      'TEL;CELL:2025550144',
      'TEL:tel:+1-202-555-0143;ext=12',
    ),
  }),
)('the same contact is read from %s', async ([, file]) => {
  expect(await read(file)).toMatchObject({ skipped: [], leftOut: [] });
  expect(await contactsIn(file)).toMatchObject([
    {
      ...{ name: 'Jörg Lee', company: 'Acme', title: 'Buyer', email: 'j@acme.example' },
      numbers: [
        { number: '+12025550144', extension: null, label: 'Mobile' },
        { number: '+12025550143', extension: '12' },
      ],
    },
  ]);
});

test.for([
  [card('FN;CHARSET=UTF-8;ENCODING=QUOTED-PRINTABLE:J=C3=B6rg', 'TEL;CELL:+12025550143'), 'Jörg', 1],
  [card('FN;ENCODING=QUOTED-PRINTABLE:J=C3=B6rg =  ', 'Lee', 'TEL:+12025550143'), 'Jörg Lee', 1],
  [iconv.encode(card('FN;CHARSET=Shift_JIS:山田', 'TEL:+12025550143'), 'shiftjis'), '山田', 1],
  ['\uFEFFphone;name\r\n+12025550143;"Lee, Sam"\r\n', 'Lee, Sam', 1],
  ['Name,Phone 1 - Value\nSam,+1 202 555 0143 ::: +1 202 555 0144', 'Sam', 2],
  ['Company,Tel.\nAcme,202/555-0143', 'Acme', 1],
  ['Company,Tel.\nAcme,202-555-0143 / 202-555-0144', 'Acme', 2],
] as const)('one contact is read (%#)', async ([file, name, count]) => {
  const numbers = [{ number: '+12025550143' }, { number: '+12025550144' }].slice(0, count);
  expect(await contactsIn(file)).toMatchObject([{ name, numbers }]);
});

test('a code page is that of the country, and its letters are put to the person', async () => {
  const file = await readContactFile(iconv.encode('Name,Phone\nDvořák,+12025550143', 'cp1250'), 'CZ');
  expect(file).toMatchObject({ entries: [{ details: { name: 'Dvořák' } }], doubt: expect.stringContaining('Dvořák') });
});

test('a name that has lost a letter is reported, not stored', async () => {
  const file = await read(card('FN;ENCODING=QUOTED-PRINTABLE:J=F6rg', 'TEL:+12025550143'));
  expect(file).toMatchObject({ entries: [], skipped: [{ reason: expect.stringContaining('wrong encoding') }] });
});

test('rows and numbers that cannot be read are reported, and nothing is guessed', async () => {
  const rows = [
    'Al,1.20256E+10',
    'Bo,ask at desk 202',
    'Cy,',
    ',2025550143',
    'Di,123456',
    'E,F,G,H',
    'Gus,5550143,2025550143',
  ];
  const file = await read(`name,phone,mobile\n${'Ok,2025550100\n'.repeat(450)}\n${rows.join('\n')}`);
  const causes = [
    'turned the number into 1.20256E+10',
    '"ask at desk 202"',
    'no phone',
    'no name',
    '"123456"',
    'more cells',
  ];
  expect(file.skipped).toEqual(causes.map((cause, n) => ({ row: 453 + n, reason: expect.stringContaining(cause) })));
  expect(file.leftOut).toEqual([{ row: 459, reason: 'Gus: "5550143" is not a full phone number.' }]);
  expect(file.entries).toHaveLength(451);
});

test('long notes do not shift the rows, and a row without end is refused', async () => {
  const rows = `Sam,"${'a note,\n'.repeat(3000)}",2025550143\n`.repeat(30);
  const file = await read(`name,notes,phone\n${rows}Al,,`);
  expect(file.entries).toHaveLength(30);
  expect(file.skipped).toMatchObject([{ row: 32 }]);
  await expect(read(`name,phone\n${'a'.repeat(300_000)}`)).rejects.toThrow('too long');
});

test.for(['Sam;x;2025550143\nAl;y;2025550144', 'Leads\nWho;Tier;Reach on\nSam;x;2025550143\nAl;y;2025550144'])(
  'unknown or missing headings wait for a choice (%#)',
  async (file) => {
    const columns = [{ example: 'Sam' }, { example: 'x' }, { example: '2025550143' }];
    expect(await read(file)).toMatchObject({ understood: false, columns, entries: [] });
    expect(await contactsIn(file, ['name', 'none', 'phone'])).toMatchObject([{ name: 'Sam' }, { name: 'Al' }]);
  },
);

test.for([
  ['', 'empty'],
  ['Dear Sam, thank you.', 'neither a vCard nor a CSV'],
  ['[{"name":"Sam","phones":[2025550143,2025550144]}]', 'neither a vCard nor a CSV'],
  ['%PDF-1.4\n1,2025550143', 'a .pdf file'],
  [Buffer.from('1f8b0800000000000003', 'hex'), 'an archive'],
  ['name,phone\n"Sam,2025550143\nAl,2025550144', 'Row 2 has a quotation mark'],
  [`name,phone${',x'.repeat(limits.importedColumns)}`, 'at most 1000 columns'],
] as const)('a file that cannot be read is refused with the cause (%#)', async ([file, cause]) => {
  await expect(read(file)).rejects.toThrow(cause);
});

const textOf = (maxLength: number) =>
  fc
    .string({ unit: fc.constantFrom(...`=+-@'";,\\: anö山😀`), maxLength, size: 'max' })
    .map((text) => text.replace(/ +/g, ' ').trim() || null);
const numberOf = fc.record({
  number: fc.constantFrom('+12025550143', '+442079460018', '+5215512345678', '0800', '101'),
  extension: fc.constantFrom(null, '012', '12345678901234567890'),
  label: textOf(12),
});
const contactOf = fc.record({
  name: textOf(90).map((name) => name ?? 'Sam'),
  company: textOf(8),
  title: textOf(8),
  email: fc.constantFrom(null, '+sam@example.com'),
  numbers: fc.uniqueArray(numberOf, { selector: ({ number, extension }) => `${number} ${extension}` }),
});

test('any contact reads back from both exports, and no cell begins a formula', () =>
  fc.assert(
    fc.asyncProperty(contactOf, async (contact) => {
      const [csv, vcard] = [csvHeader + toCsvRow(contact as Contact), toVCard(contact as Contact)];
      expect(await contactsIn(csv)).toEqual([contact]);
      expect(await contactsIn(vcard)).toEqual([contact]);
      const cells = [...Papa.parse<string[]>(csv, { delimiter: ',' }).data.flat(), ...csv.split(';')];
      expect(cells.filter((cell) => /^[\s"]*[=+\-@]/.test(cell))).toEqual([]);
      expect(vcard.split('\r\n').filter((line) => Buffer.byteLength(line) > 75)).toEqual([]);
    }),
    { seed: 8, numRuns: 50 },
  ));
