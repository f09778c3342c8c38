import { createHash } from 'node:crypto';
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

/** "Lee, Sam" is "sam lee". */
const nameKey = (name: string): string => wordsOf(name).sort().join(' ') || name;
const lineOf = (number: string): string => [...spellingsOf(number)].sort()[0] ?? number;

export function fingerprintOf({ name, company, title, email, numbers }: Details): string {
  const said = [name, company, title, email, numbers.map(({ number, extension }) => [number, extension])];
  return createHash('sha256').update(JSON.stringify(said)).digest('base64url').slice(0, 22);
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

/**
 * Finds whom a row speaks of: someone of the same name who has one of its numbers, or its email.
 * A number alone is not enough, since a switchboard has many people behind it.
 */
export class Matcher {
  private readonly byFingerprint = new Map<string, Target>();
  private readonly byKey = new Map<string, Target>();

  /** Call it again when the target has gained something. */
  remember(target: Target, fingerprint: string): void {
    const { company, email, numbers } = target.details;
    const name = nameKey(target.details.name);
    this.byFingerprint.set(fingerprint, target);
    if (target.externalId) this.byFingerprint.set(target.externalId, target);
    const keys = numbers.flatMap(({ number, extension }) => [lineOf(number), `${lineOf(number)}x${extension ?? ''}`]);
    if (numbers.length === 0) keys.push(`at ${company}`);
    for (const key of email ? [...keys, email.toLowerCase()] : keys) this.byKey.set(`${name}\n${key}`, target);
  }

  /** Whether this very row is here, or was imported once and has been edited by hand since. */
  knows(fingerprint: string): boolean {
    return this.byFingerprint.has(fingerprint);
  }

  find({ name: given, company, email, numbers }: Details): Target | undefined {
    const name = nameKey(given);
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
