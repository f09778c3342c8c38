import { type Feature, Refusal } from '@bpc/protocol';
import { isStorageFault } from './database/faults';
import type { Log } from './log';

/** What to tell a client about any error. Unexpected ones are logged, and their details stay on the server. */
export function asRefusal(error: unknown, log: Log): Refusal {
  if (error instanceof Refusal) return error;
  log.error({ err: error }, 'request failed');
  return isStorageFault(error)
    ? new Refusal('unavailable', 'The server cannot reach or write to its storage just now. Try again shortly.', 2000)
    : new Refusal('internal', 'Something went wrong on the server.');
}

/** Missing and not-yours-to-see get the same answer, so that ids reveal nothing. */
export function notFound(thing: string): Refusal {
  return new Refusal('not_found', `This ${thing} does not exist, or is not yours to see.`);
}

export function noPlan(): Refusal {
  return new Refusal('no_plan', 'Your organisation has no active plan.');
}

export function requireFeature({ features }: { features: Feature[] }, feature: Feature): void {
  if (!features.includes(feature)) {
    throw new Refusal('not_in_plan', 'This is not part of your organisation’s plan, or not offered in its country.');
  }
}

/** Socket.IO hands an error's `data` to the client that it turns away. */
export function asConnectError(error: unknown, log: Log): Error {
  const refusal = asRefusal(error, log);
  return Object.assign(new Error(refusal.message), { data: refusal.toProblem() });
}
