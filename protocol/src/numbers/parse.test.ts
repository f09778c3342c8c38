import { getCountries, parsePhoneNumberFromString } from 'libphonenumber-js/min';
import { expect, test } from 'vitest';
import { formatNumber, parseParty, parseSender, twinOf } from './parse';
import { isEmergencyNumber } from './party';

test.each([
  ['+44 (0)20 7946 0018', 'GB', '+442079460018'],
  ['02079460018', 'GB', '+442079460018'],
  ['442079460018', 'GB', '+442079460018'],
  ['0044 20 7946 0018', 'DE', '+442079460018'],
  ['(+44) 20 7946 0018', 'US', '+442079460018'],
  ['(202) 555-0143', 'US', '+12025550143'],
  ['1.202.555.0143', 'US', '+12025550143'],
  ["'+12025550143", 'GB', '+12025550143'],
  ['tel:+1-202-555-0143', 'GB', '+12025550143'],
  ['\u202A+1 202\u00A0555\u20110143\u202C', 'GB', '+12025550143'],
  ['＋１２０２５５５０１４３', 'JP', '+12025550143'],
  ['+1 555 555 0100', 'US', '+15555550100'],
  ['302010', 'FO', '+298302010'],
])('%s in %s is %s', (text, country, number) => {
  expect(parseParty(text, country)).toEqual({ kind: 'number', number });
});

test.each(['+1 202 555 0143 x12', '202-555-0143 ext. 12', 'tel:+12025550143;ext=12'])(
  'the extension of %s is kept apart',
  (text) => {
    expect(parseParty(text, 'US')).toEqual({ kind: 'number', number: '+12025550143', extension: '12' });
  },
);

test.each(['1.20256E+10', '4,42079E+11', 'ask reception', 'call 2025550143 after five', '555 0143', '', '+', '7'])(
  'no number is guessed from "%s"',
  (text) => {
    expect(parseParty(text, 'US')).toBeUndefined();
  },
);

test.each(['US', 'DE', 'GB'])('short codes stay short in %s', (country) => {
  for (const number of ['911', '60600', '116117'])
    expect(parseParty(number, country)).toEqual({ kind: 'short', number });
});

test('the short cut for North American numbers agrees with libphonenumber in every country', () => {
  getCountries().forEach((country, index) => {
    for (let area = 200 + (index % 40); area < 1000; area += 40) {
      for (const text of [`(${area}) 555-0143`, `1.${area}.011.0143`, `+1 ${area} 2000000`]) {
        const parsed = parsePhoneNumberFromString(text, country);
        const read = parseParty(text, country)?.number;
        if ((read ?? parsed?.number)?.startsWith('+1'))
          expect(read).toBe(parsed?.isPossible() ? parsed.number : undefined);
      }
    }
  });
});

test('emergency numbers are told from others', () => {
  expect(['911', '9 1 1', 'tel:112', '000', '15', '٩١١', '10111'].filter((text) => !isEmergencyNumber(text))).toEqual(
    [],
  );
  expect(['60600', '+19115550100', '9'].filter(isEmergencyNumber)).toEqual([]);
});

test('a sender can be withheld, a name or a number', () => {
  for (const given of ['Anonymous', '', ' ', '+266696687', 'PRIVATE']) expect(parseSender(given).kind).toBe('withheld');
  expect(parseSender('ACMEBANK', 'US')).toEqual({ kind: 'name', number: 'ACMEBANK' });
  expect(parseSender('02079460018', 'GB')).toEqual({ kind: 'number', number: '+442079460018' });
});

test.each([
  ['+5215512345678', '+525512345678'],
  ['+5511987654321', '+551187654321'],
  ['+5491123456789', '+541123456789'],
])('%s and %s are one mobile, and each keeps its own form', (long, short) => {
  expect([twinOf(long), twinOf(short)]).toEqual([short, long]);
  expect([parseParty(long)?.number, parseParty(short)?.number]).toEqual([long, short]);
});

test('a Brazilian landline has no twin, and only full numbers are respaced', () => {
  expect(twinOf('+551123456789')).toBeUndefined();
  expect(['+12025550143', '60600', 'ACMEBANK'].map(formatNumber)).toEqual(['+1 202 555 0143', '60600', 'ACMEBANK']);
});
