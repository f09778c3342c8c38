import { type Contact, type ContactDetails, type ContactNumber, limits, type Provider, tokenise } from '@bpc/protocol';
import { LRUCache } from 'lru-cache';
import type { ContactRow } from './tables';

/** The integration that a CRM record comes from. */
export interface ContactSource {
  id: string;
  name: string;
  provider: Provider;
}

export type GivenDetails = Partial<Omit<ContactDetails, 'name' | 'numbers'>> & {
  name?: string | null;
  /** Normalised, as `parseParty` gives them. */
  numbers: (Partial<ContactNumber> & { number: string })[];
};

const maxUrlLength = 2000;
const sortKeyLength = 100;

/** The tokeniser is slow on accented and unspaced text, and in a long list of contacts such names repeat. */
const knownWords = new LRUCache<string, string[]>({
  max: 10_000,
  memoMethod: (text) => tokenise(text).flatMap(({ term, kind }) => (kind === 'symbol' ? [] : term)),
});

/** The tokeniser's terms, without symbols. Those of plain ASCII are simply its runs of letters and digits. */
export function wordsOf(text: string): string[] {
  const words: string[] = [];
  for (const piece of text.match(/[a-zA-Z0-9\u0080-\uFFFF]+/g) ?? []) {
    if (/^[a-zA-Z0-9]{1,64}$/.test(piece)) words.push(piece.toLowerCase());
    else words.push(...knownWords.memo(piece));
  }
  return words;
}

/** Digits backwards, behind a mark that begins no word, so that the index of words also finds how a number ends. */
export const endingTerm = (number: string): string => `＋${number.replace('+', '').split('').reverse().join('')}`;

/** One storable line, whatever a file or a CRM held. */
function line(text: string | null | undefined, maxLength: number = limits.contactTextLength): string | null {
  const cut = text?.trim().slice(0, maxLength);
  return cut?.replace(/[\p{Cc}\p{Cs}]+/gu, ' ').trim() || null;
}

export const sortKeyStart = (nameWords: string[]): string => `${line(nameWords.join(' '), sortKeyLength) ?? ''}  `;

function tidyNumbers(given: GivenDetails['numbers']): ContactNumber[] {
  const numbers = new Map<string, ContactNumber>();
  for (const { number, extension, label } of given) {
    const key = `${number} ${extension ?? ''}`.trim();
    if (numbers.has(key) || numbers.size === limits.contactNumbers) continue;
    numbers.set(key, { number, extension: line(extension), label: line(label, limits.numberLabelLength) });
  }
  return [...numbers.values()];
}

export function toRow(
  { id, orgId, externalId, rev }: Pick<Contact, 'id' | 'orgId' | 'externalId' | 'rev'>,
  source: ContactSource | null,
  given: GivenDetails,
): ContactRow {
  const numbers = tidyNumbers(given.numbers);
  const [title, company, email] = [line(given.title), line(given.company), line(given.email, 254)];
  const name = line(given.name) ?? company ?? email ?? numbers[0]?.number ?? '';
  const nameWords = wordsOf(name);
  // "O'Brien" is found by "obrien" too.
  const joined = /['’]/.test(name) ? wordsOf(name.replace(/['’]/g, '')) : [];
  const otherWords = wordsOf([title, company, email].join(' '));
  const endings = numbers.map(({ number }) => endingTerm(number));
  return {
    id,
    orgId,
    externalId,
    rev,
    name,
    title,
    company,
    email,
    sourceId: source?.id ?? '',
    sourceName: source?.name ?? null,
    provider: source?.provider ?? 'work',
    url: /^https?:\/\//i.test(given.url ?? '') ? line(given.url, maxUrlLength) : null,
    numbers: JSON.stringify(numbers),
    sortKey: sortKeyStart(nameWords) + id,
    terms: [...new Set([...nameWords, ...joined, ...otherWords, ...endings])].join(' '),
  };
}

export const numbersOf = (row: Pick<ContactRow, 'numbers'>): ContactNumber[] =>
  JSON.parse(row.numbers) as ContactNumber[];

export function toContact(row: ContactRow): Contact {
  const { id, orgId, sourceId, sourceName, externalId, rev, name, title, company, email, url } = row;
  return {
    ...{ id, orgId, sourceName, externalId, rev, name, title, company, email, url },
    sourceId: sourceId || null,
    numbers: numbersOf(row),
  };
}
