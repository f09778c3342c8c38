import { getCountryCallingCode, isSupportedCountry, parseDigits } from 'libphonenumber-js/min';
import { parseParty, spellingsOf } from './parse';

/** How a normalised number may start or end, to fit what was typed. */
interface SearchedDigits {
  starts: string[];
  end?: string;
}

/** Reads a search for part of a number. Undefined when the text is not one. */
export function searchedDigits(typed: string, country: string): SearchedDigits | undefined {
  const whole = parseParty(typed, country);
  const text = typed.normalize('NFKC').replace(/\p{Cf}/gu, '');
  const digits = parseDigits(text);
  const exact = whole ? spellingsOf(whole.number) : [];
  if (!digits || !/^[\p{Nd}\s()+./-]+$/u.test(text)) return whole && { starts: exact };
  if (text.includes('+')) return { starts: [...new Set([...exact, `+${parseDigits(text.replace('(0)', ''))}`])] };

  const home = isSupportedCountry(country) ? getCountryCallingCode(country) : '';
  // With the country code and no plus, as dialled from abroad, and as dialled at home with or without the first 0.
  const starts = [digits, digits.replace(/^00/, ''), home + digits, home + digits.replace(/^0/, '')];
  return { starts: [...new Set([...exact, ...starts.map((start) => `+${start}`)])], end: digits };
}
