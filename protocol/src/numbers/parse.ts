import {
  getCountryCallingCode,
  isSupportedCountry,
  parseDigits,
  parsePhoneNumberFromString,
  type PhoneNumber,
} from 'libphonenumber-js/min';
import { limits } from '../limits';
import type { Party } from './party';

const maxShortDigits = 6;

/** What carriers put in place of a withheld number: words, and the same words on a keypad. */
const withheldMarks =
  /^(|anonymous|unknown|private( number)?|restricted|withheld|blocked|unavailable|no caller id|\+?(266696687|7378742833|2562533|8656696|86282452253))$/i;

/** Mobiles that have two spellings, since their country added or dropped a digit. */
const twinRules: [pattern: RegExp, twin: string][] = [
  [/^\+521(\d{10})$/, '+52$1'],
  [/^\+52(\d{10})$/, '+521$1'],
  [/^\+549(\d{10})$/, '+54$1'],
  [/^\+54(\d{10})$/, '+549$1'],
  [/^\+55(\d\d)9([6-9]\d{7})$/, '+55$1$2'],
  [/^\+55(\d\d)([6-9]\d{7})$/, '+55$19$2'],
];

/** The same mobile in its other spelling, if it has one. */
export function twinOf(number: string): string | undefined {
  const rule = twinRules.find(([pattern]) => pattern.test(number));
  return rule && number.replace(...rule);
}

/** The number itself, and then its twin if it has one. */
export function spellingsOf(number: string): string[] {
  const twin = twinOf(number);
  return twin ? [number, twin] : [number];
}

/** Ten digits as North America writes them, perhaps after its country code. */
const northAmerican = /^(\+1|1)?[ .-]?\(?([2-9]\d\d)\)?[ .-]?(\d{3})[ .-]?(\d{4})$/;

/** The one reader of numbers as people type them. Without a country it takes only those that carry a country code. */
export function parseParty(typed: string, country?: string): Party | undefined {
  // Address books wrap numbers in invisible direction marks, and spreadsheets put an apostrophe first.
  const text = typed
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(/^\s*(tel:|')/i, '')
    .trim();
  const defaultCountry = country && isSupportedCountry(country) ? country : undefined;
  // The library would try each of the 25 countries that share this code, which a large import feels.
  const [, code, ...groups] = northAmerican.exec(text) ?? [];
  if (groups.length > 0 && (code === '+1' || (defaultCountry && getCountryCallingCode(defaultCountry) === '1')))
    return { kind: 'number', number: `+1${groups.join('')}` };
  const read = (number: string): PhoneNumber | undefined =>
    parsePhoneNumberFromString(number, { defaultCountry, extract: false });
  const parsed = read(text.replace(/^\(\s*\+/, '+('));
  const digits = /^[\p{Nd} -]+$/u.test(text) ? parseDigits(text) : '';
  if (digits.length >= 2 && digits.length <= maxShortDigits) {
    // A few small countries, which dial no 0 first, have whole numbers as short as this.
    const isWhole = digits.length > 4 && parsed?.isValid() && !read(`0${digits}`)?.isValid();
    if (!isWhole) return { kind: 'short', number: digits };
  }
  // Mexico no longer dials the 1 of its mobiles, but address books and carriers still carry it.
  if (!parsed || !(parsed.isPossible() || twinOf(parsed.number))) return undefined;
  return { kind: 'number', number: parsed.number, ...(parsed.ext && { extension: parsed.ext }) };
}

/** Reads what a carrier says of who is calling or writing, which can be anything. */
export function parseSender(given: string, country?: string): Party {
  const text = given.replace(/[\p{Cc}\p{Cs}]/gu, '').trim();
  if (withheldMarks.test(text)) return { kind: 'withheld', number: '' };
  return parseParty(text, country) ?? { kind: 'name', number: [...text].slice(0, limits.nameLength).join('') };
}

/** A full number without its country code, or the 0 that some countries dial first. */
export function nationalDigits(number: string): string {
  return parsePhoneNumberFromString(number)?.nationalNumber ?? number;
}

/** A full number with any extension, spaced for reading. Anything else is returned as it is. */
export function formatNumber(number: string): string {
  return parsePhoneNumberFromString(number, { extract: false })?.formatInternational() ?? number;
}
