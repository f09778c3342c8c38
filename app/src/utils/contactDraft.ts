import type { Contact } from '@bpc/protocol';
import { formatNumber } from '@bpc/protocol/numbers';

const textFields = ['name', 'company', 'title', 'email'] as const;
type DraftField = (typeof textFields)[number];
type DraftNumber = { number: string; label: string };

/** A contact as its form holds it. */
export type ContactDraft = Record<DraftField, string> & { numbers: DraftNumber[] };

export function draftOf(contact?: Contact): ContactDraft {
  const { name = '', company, title, email, numbers = [] } = contact ?? {};
  return {
    // A contact saved with no name goes by its company's, and should follow a change of it.
    name: name === company ? '' : name,
    company: company ?? '',
    title: title ?? '',
    email: email ?? '',
    numbers: numbers.map(({ number, extension, label }) => ({
      number: formatNumber(number) + (extension ? ` x${extension}` : ''),
      label: label ?? '',
    })),
  };
}

const lacking =
  (list: DraftNumber[]) =>
  ({ number, label }: DraftNumber): boolean =>
    !list.some((other) => other.number === number && other.label === label);

/** Joins two people's edits of one contact. Where both changed a field, mine stays and the field is named. */
export function mergeDrafts(
  base: ContactDraft,
  mine: ContactDraft,
  theirs: ContactDraft,
): { merged: ContactDraft; clashes: DraftField[] } {
  const theyRemoved = base.numbers.filter(lacking(theirs.numbers));
  const theyAdded = theirs.numbers.filter(lacking(base.numbers)).filter(lacking(mine.numbers));
  const merged = { ...mine, numbers: [...mine.numbers.filter(lacking(theyRemoved)), ...theyAdded] };
  const clashes: DraftField[] = [];
  for (const field of textFields) {
    if (mine[field] === base[field]) merged[field] = theirs[field];
    else if (theirs[field] !== base[field] && theirs[field] !== mine[field]) clashes.push(field);
  }
  return { merged, clashes };
}
