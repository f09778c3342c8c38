import { type Contact, tokenise } from '@bpc/protocol';
import { searchedDigits } from '@bpc/protocol/numbers';

const wordsOf = (text: string): string[] => tokenise(text).map(({ term }) => term);

/** Whether a number starts or ends as typed. Undefined when the text is no part of a number. */
export function digitsTest(typed: string, country: string): ((number: string) => boolean) | undefined {
  const digits = searchedDigits(typed, country);
  if (!digits) return undefined;
  const { starts, end } = digits;
  return (number) => starts.some((start) => number.startsWith(start)) || (end !== undefined && number.endsWith(end));
}

/** Searches contacts on the device, as the server would: by the starts of words, or either end of a number. */
export function searchContacts(contacts: Contact[], typed: string, country: string): Contact[] {
  if (!typed.trim()) return contacts;
  const fits = digitsTest(typed, country);
  const wanted = wordsOf(typed);
  return contacts.filter(({ name, company, title, email, numbers }) => {
    if (numbers.some(({ number }) => fits?.(number))) return true;
    const words = wordsOf([name, company, title, email].join(' '));
    return wanted.length > 0 && wanted.every((start) => words.some((word) => word.startsWith(start)));
  });
}
