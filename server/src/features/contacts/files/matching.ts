import { hash } from 'node:crypto';
import { type ContactNumber, limits } from '@bpc/protocol';
import { spellingsOf } from '@bpc/protocol/numbers';
import { wordsOf } from '../rows';
import type { Details } from './entry';

/** A contact that is here already, or that the import will add. */
export interface Target {
  id?: string;
  /** The fingerprint of the row that it was first imported from. */
  externalId: string | null;
  details: Details;
  changed: boolean;
}

/** What the matcher knows a row or a contact by. */
export interface Marks {
  /** The words of its name. */
  words: string[];
  /** The same for "Lee, Sam" and "sam lee". */
  name: string;
  /** The same only for the same details. It begins with the name, so that it sorts as the list of contacts does. */
  fingerprint: string;
}

const lineOf = (number: string): string => spellingsOf(number).sort()[0] ?? number;

export function marksOf({ name, company, title, email, numbers }: Details): Marks {
  const words = wordsOf(name);
  const said = [name, company, title, email, numbers.map(({ number, extension }) => [number, extension])];
  const digest = hash('sha256', JSON.stringify(said), 'base64url').slice(0, 16);
  const start = words
    .join(' ')
    .slice(0, 16)
    .replace(/\p{Cs}/u, '');
  return { words, name: [...words].sort().join(' ') || name, fingerprint: `${start} ${digest}` };
}

/** Adds numbers and fills blanks, and replaces nothing. It may come to more numbers than a contact can have. */
export function filledIn(held: Details, given: Details): Details {
  const numbers = [...held.numbers];
  for (const next of given.numbers) {
    const onLine = numbers.filter(({ number }) => lineOf(number) === lineOf(next.number));
    const same =
      onLine.find(({ extension }) => extension === next.extension) ??
      onLine.find(({ extension }) => !extension || !next.extension);
    if (!same) numbers.push(next);
    else
      numbers[numbers.indexOf(same)] = {
        ...same,
        extension: same.extension ?? next.extension,
        label: same.label ?? next.label,
      };
  }
  return {
    name: held.name,
    company: held.company ?? given.company,
    title: held.title ?? given.title,
    email: held.email ?? given.email,
    numbers,
  };
}

export const withinLimit = (details: Details): Details => ({
  ...details,
  numbers: details.numbers.slice(0, limits.contactNumbers),
});

function keysOf({ company, email, numbers }: Details): string[] {
  const keys = numbers.flatMap(({ number, extension }) => [lineOf(number), `${lineOf(number)}x${extension ?? ''}`]);
  if (numbers.length === 0) keys.push(`at ${company}`);
  return email ? [...keys, email.toLowerCase()] : keys;
}

/**
 * Finds whom a row speaks of: someone of the same name who has one of its numbers, or its email.
 * A number alone is not enough, since a switchboard has many people behind it.
 */
export class Matcher {
  private readonly byFingerprint = new Map<string, Target>();
  private readonly byKey = new Map<string, Target>();
  /** By name. Most names come only once, so a target gets its keys when a namesake is looked for. */
  private readonly unkeyed = new Map<string, Target[]>();

  /** Call it again when the target has gained something. */
  remember(target: Target, { name, fingerprint }: Marks): void {
    this.byFingerprint.set(fingerprint, target);
    if (target.externalId) this.byFingerprint.set(target.externalId, target);
    const namesakes = this.unkeyed.get(name);
    if (namesakes) namesakes.push(target);
    else this.unkeyed.set(name, [target]);
  }

  /** Whether this very row is here, or was imported once and has been edited by hand since. */
  knows({ fingerprint }: Marks): boolean {
    return this.byFingerprint.has(fingerprint);
  }

  find({ company, email, numbers }: Details, { name }: Marks): Target | undefined {
    const namesakes = this.unkeyed.get(name);
    if (!namesakes) return undefined;
    for (const target of namesakes.splice(0))
      for (const key of keysOf(target.details)) this.byKey.set(`${name}\n${key}`, target);
    const holder = (key: string): Target | undefined => this.byKey.get(`${name}\n${key}`);
    const byNumber = ({ number, extension }: ContactNumber): Target | undefined => {
      const line = lineOf(number);
      if (!extension) return holder(line);
      // Namesakes on different extensions are two people.
      const bare = holder(`${line}x`);
      const isStillBare = bare?.details.numbers.some((held) => !held.extension && lineOf(held.number) === line);
      return holder(`${line}x${extension}`) ?? (isStillBare ? bare : undefined);
    };
    const byEmail = email ? holder(email) : undefined;
    return byEmail ?? (numbers.length > 0 ? numbers.map(byNumber).find(Boolean) : holder(`at ${company}`));
  }
}
