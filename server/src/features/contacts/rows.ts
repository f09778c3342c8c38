import { type Contact, type ContactDetails, type ContactNumber, limits, type Provider, tokenise } from '@bpc/protocol';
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

export const wordsOf = (text: string): string[] =>
  tokenise(text).flatMap(({ term, kind }) => (kind === 'symbol' ? [] : term));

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
  return {
    ...{ id, orgId, externalId, rev, name, title, company, email },
    sourceId: source?.id ?? '',
    sourceName: source?.name ?? null,
    provider: source?.provider ?? 'work',
    url: /^https?:\/\//i.test(given.url ?? '') ? line(given.url, maxUrlLength) : null,
    numbers: JSON.stringify(numbers),
    sortKey: sortKeyStart(nameWords) + id,
    terms: [...new Set([...nameWords, ...joined, ...otherWords])].join(' '),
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

export const backwards = (digits: string): string => [...digits].reverse().join('');
