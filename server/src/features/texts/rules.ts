import { segmentsOf, type SmsMessage } from '@bpc/protocol';
import { spellingsOf } from '@bpc/protocol/numbers';
import type { TextRow } from './tables';

const stopWords = new Set(['STOP', 'STOPALL', 'UNSUBSCRIBE', 'CANCEL', 'END', 'QUIT', 'REVOKE', 'OPTOUT']);
const startWords = new Set(['START', 'UNSTOP']);

/** A word counts only as the whole message, whatever its case, spacing and punctuation. */
export function wishIn(body: string): 'stop' | 'start' | undefined {
  const word = body
    .normalize('NFKC')
    .replace(/[^\p{L}\p{N}]/gu, '')
    .toUpperCase();
  if (stopWords.has(word)) return 'stop';
  return startWords.has(word) ? 'start' : undefined;
}

/** The same for both spellings of a mobile, so that it has one thread and one opt-out. */
export const partyKey = (number: string): string => spellingsOf(number).sort()[0] ?? number;

type Ends = Pick<SmsMessage, 'direction' | 'fromNumber' | 'toNumber'>;

export const farEnd = (text: Ends): string => (text.direction === 'inbound' ? text.fromNumber : text.toNumber);
export const nearEnd = (text: Ends): string => (text.direction === 'inbound' ? text.toNumber : text.fromNumber);

export function toText(row: TextRow): SmsMessage {
  const { id, userId, direction, fromNumber, toNumber, body, status, failure, createdAt } = row;
  const flags = { autoReply: row.autoReply === 1, seen: row.seen === 1, simulated: row.simulated === 1 };
  const content = { body, segments: segmentsOf(body) };
  return { id, userId, direction, fromNumber, toNumber, ...content, status, failure, ...flags, createdAt };
}
