import { expect, test } from 'vitest';
import { readVCards } from '../../src/features/contacts/files/vcard';

const read = (...lines: string[]) => [...readVCards(['BEGIN:VCARD', ...lines, 'END:VCARD', ''].join('\r\n'))];

test.for(
  Object.entries({
    'quoted-printable': ['FN;CHARSET=UTF-8;ENCODING=QUOTED-PRINTABLE:J=C3=B6rg Lee', 'TEL;CELL:+12025550143'],
    'a soft break inside a letter': ['FN;QUOTED-PRINTABLE:J=C3=', '=B6rg=', ' Lee=', '', 'TEL;CELL:+12025550143'],
    'another charset': ['N;CHARSET=ISO-8859-1;ENCODING=QUOTED-PRINTABLE:Lee;J=F6rg', 'TEL;CELL:+12025550143'],
    'folded lines': ['FN:Jö', ' rg Lee', 'TEL;TY', '\tPE=CELL:+1202', ' 5550143'],
    'a group, in lower case': ['fn:Jörg Lee', 'a.tel:+12025550143', 'a.X-ABLabel:_$!<Mobile>!$_'],
    'a URI': ['FN:', 'N:Lee;Jörg;;Dr.;', 'TEL;VALUE=uri;X-A="b:c";TYPE="voice,cell":tel:+12025550143'],
    'a photo': ['PHOTO;BASE64:', ...Array<string>(500).fill(' QUJD'), '', 'FN:Jörg Lee', 'TEL;CELL:+12025550143'],
    'a note like a number': ['NOTE;QUOTED-PRINTABLE:a=', 'TEL:999', 'FN:Jörg Lee', 'TEL;CELL:+12025550143'],
    'an assistant': ['AGENT:', 'BEGIN:VCARD', 'FN:Al', 'TEL:99', 'END:VCARD', 'FN:Jörg Lee', 'TEL;CELL:+12025550143'],
  }),
)('a card reads the same with %s', ([, lines]) => {
  expect(read(...lines)).toMatchObject([{ name: 'Jörg Lee', phones: [{ value: '+12025550143', label: 'Mobile' }] }]);
});

test('escapes are undone, and a company leaves out its departments', () => {
  expect(
    read('UID:urn:uuid:1', 'FN:Lee\\, Sam', 'ORG:A\\;B \\\\;Sales', 'TITLE:Head\\nof it', 'EMAIL:s@a.example'),
  ).toMatchObject([
    { uid: 'urn:uuid:1', name: 'Lee, Sam', company: 'A;B \\', title: 'Head of it', email: 's@a.example' },
  ]);
});

test('a card that is cut short says so, and other text holds no card', () => {
  const cards = [...readVCards('\uFEFFBEGIN:VCARD\nFN:A\nBEGIN:VCARD\rFN:B\rTEL:+120255')];
  expect(cards).toMatchObject([
    { name: 'A', whole: true },
    { name: 'B', whole: false },
  ]);
  expect([...readVCards('name,phone\nSam,12')]).toEqual([]);
});
