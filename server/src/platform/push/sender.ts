import { isRing, type PushNote, type PushTarget } from '@bpc/protocol';
import { second } from '../clock';

export type PushOutcome =
  | { result: 'sent' }
  /** The address is dead for good. */
  | { result: 'gone' }
  /** `retry` may work later. `refused` will not, until the operator mends something. */
  | { result: 'retry' | 'refused'; reason: string; afterMs?: number };

export interface PushSender<Service extends PushTarget['service']> {
  send(target: Extract<PushTarget, { service: Service }>, note: PushNote): Promise<PushOutcome>;
}

export const answerTimeoutMs = 10 * second;
/** How long a gateway holds a push for a device that is off. */
export const lifeSecondsOf = (note: PushNote): number => (isRing(note) ? note.ringSeconds : 24 * 60 * 60);

/** What a status means at all three gateways, once each has picked out its own special cases. */
export function outcomeOf(status: number, reason: string, retryAfter?: unknown): PushOutcome {
  if (status < 300) return { result: 'sent' };
  const result = status === 429 || status >= 500 ? 'retry' : 'refused';
  return { result, reason: `${status} ${reason}`.trim(), afterMs: Number(retryAfter) * second || undefined };
}
