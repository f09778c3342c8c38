import * as z from 'zod';

/** The far end of a call, text or fax: a full number, a short code, a sender's name, or nothing. */
export const partyKindSchema = z.enum(['number', 'short', 'name', 'withheld']);
export type PartyKind = z.infer<typeof partyKindSchema>;

export interface Party {
  kind: PartyKind;
  /** E.164 for a full number, the digits of a short code, the name, or empty when withheld. */
  number: string;
  extension?: string;
}

export const canDial = (kind: PartyKind): boolean => kind === 'number' || kind === 'short';

/** A number with its extension, as a call takes it. A short code has none. */
export function dialString({ number, extension }: { number: string; extension?: string | null }): string {
  return extension && number.startsWith('+') ? `${number};ext=${extension}` : number;
}

/** The emergency numbers that have more than three digits. */
const longEmergencyNumbers = new Set(['10111', '10177', '1122', '1414', '1415', '1554', '1669', '1990']);

/**
 * These must go through the phone's own line, which knows where the caller is. Every number of two or three digits
 * counts, in every country, since people travel.
 */
export function isEmergencyNumber(text: string): boolean {
  const digits = text.normalize('NFKC').replace(/^\s*tel:|[\s().+-]/gi, '');
  return /^\p{Nd}{2,3}$/u.test(digits) || longEmergencyNumbers.has(digits);
}
