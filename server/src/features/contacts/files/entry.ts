import { type ContactDetails, type ContactNumber, limits } from '@bpc/protocol';
import { parseParty } from '@bpc/protocol/numbers';
import { quoted, tidyCell } from '../../../platform/cells';
import { lostLetters } from '../../../platform/decodeText';
import { spreadsheetDamage } from '../../../platform/table';

/** A row or a card, as its file has it. */
export interface FileRecord {
  row: number;
  name: string;
  company: string;
  title: string;
  email: string;
  phones: { value: string; label: string; extension?: string }[];
  /** Why none of it can be trusted. */
  fault?: string;
  /** Our own exports also hold contacts that have only a short code, or no number. */
  isOurs: boolean;
}

export type Details = Omit<ContactDetails, 'url'>;
export type Reading = { details: Details; leftOut: string[] } | { skipped: string };

/** Google's mark between the values of one cell. */
const several = ':::';
const otherSeparators = /[;,/|\n]| or /;
/** What exports put where they have nothing. */
const placeholder = /^(|[-–—]+|#?n\/a|null|none|\(no value\))$/i;

function text(cell: string, maxLength: number = limits.contactTextLength): string | null {
  return tidyCell(cell.slice(0, maxLength).replace(/[\p{Cc}\p{Cs}]/gu, ' ')) || null;
}

function readNumber(typed: string, country: string, takesShort: boolean): Omit<ContactNumber, 'label'> | undefined {
  if (typed.length > limits.typedNumberLength || spreadsheetDamage(typed)) return undefined;
  const [digits = '', extension] = typed.split(/ ext\. (?=\d{1,20}$)/);
  const party = parseParty(digits, country);
  if (!party || (party.kind === 'short' && !takesShort)) return undefined;
  return { number: party.number, extension: extension ?? party.extension ?? null };
}

function readNumbers({ phones, isOurs }: FileRecord, country: string, faults: string[]): ContactNumber[] {
  const numbers = new Map<string, ContactNumber>();
  for (const phone of phones) {
    const label = text(phone.label, limits.numberLabelLength);
    const given = /^(?:'|x|ext\.?|#)?\s*(\d{1,20})(?:\.0)?$/i.exec(phone.extension?.normalize('NFKC') ?? '')?.[1];
    if (!given && !placeholder.test(phone.extension ?? '')) {
      faults.push(`${quoted(phone.extension ?? '')} is not an extension.`);
    }
    for (const part of phone.value.split(several, limits.contactNumbers + 1)) {
      // ="0123" is how some programs keep a spreadsheet from touching a number.
      const typed = part.trim().replace(/^="(.*)"$/, '$1');
      if (placeholder.test(typed)) continue;
      // These marks also stand inside one number, so they part a cell only if each piece is whole.
      const pieces = typed.split(otherSeparators, limits.contactNumbers + 1);
      let found = pieces.map((piece) => readNumber(piece.trim(), country, isOurs));
      if (pieces.length > 1 && !found.every(Boolean)) found = [readNumber(typed, country, isOurs)];
      for (const each of found) {
        if (!each) {
          faults.push(spreadsheetDamage(typed) ?? `${quoted(typed)} is not a full phone number.`);
          continue;
        }
        const extension = each.extension ?? given ?? null;
        const key = `${each.number} ${extension}`;
        if (!numbers.has(key)) numbers.set(key, { number: each.number, extension, label });
      }
    }
  }
  return [...numbers.values()];
}

export const tooManyNumbers = `A contact can have ${limits.contactNumbers} numbers, so the rest are left out.`;

/** Checks and normalises a record. No number is ever guessed. */
export function readRecord(record: FileRecord, country: string): Reading {
  if (record.fault) return { skipped: record.fault };
  const faults: string[] = [];
  const numbers = readNumbers(record, country, faults);
  const [company, title] = [text(record.company), text(record.title)];
  const address = text(record.email.split(/:::|[;,]/, 1)[0] ?? '', 254)?.replace(/^mailto:/i, '') ?? '';
  const email = /^[^\s@]+@[^\s@]+$/.test(address) ? address.toLowerCase() : null;
  const name = text(record.name) ?? company ?? email;

  if (numbers.length === 0 && (faults.length > 0 || !record.isOurs)) {
    const cause = [...new Set(faults)].slice(0, 3).join(' ') || 'It has no phone number.';
    return { skipped: name ? `${name}: ${cause}` : cause };
  }
  if (!name) return { skipped: 'It has no name or company.' };
  const damage = record.isOurs ? undefined : lostLetters(name);
  if (damage) return { skipped: damage };
  if (!email && !placeholder.test(address)) faults.push(`${quoted(address)} is not an email address.`);
  if (numbers.splice(limits.contactNumbers).length > 0) faults.push(tooManyNumbers);
  return { details: { name, company, title, email, numbers }, leftOut: faults.map((fault) => `${name}: ${fault}`) };
}
