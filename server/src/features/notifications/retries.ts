import { isRing, type PushNote } from '@bpc/protocol';
import { type Clock, minute, second, timestamp } from '../../platform/clock';
import type { PushOutcome } from '../../platform/push/sender';

const maxAttempts = 6;

/** When to send a push again, if at all. A ringing call cannot wait long. */
export function retryTime(clock: Clock, note: PushNote, outcome: PushOutcome, attempt: number): string | undefined {
  if (outcome.result !== 'retry' || attempt >= maxAttempts) return undefined;
  const pauseMs = (isRing(note) ? second : 10 * second) * 3 ** (attempt - 1);
  return timestamp(clock, Math.min(60 * minute, Math.max(outcome.afterMs ?? 0, pauseMs)));
}
