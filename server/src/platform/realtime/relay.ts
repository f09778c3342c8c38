import type { JobKind, Jobs } from '../jobs';
import type { Deliver, Dispatch } from './realtime';

/** A command has no sockets, so it leaves its dispatches as a job for a running server. */
export function defineRelay(jobs: Jobs, deliver: Deliver): JobKind<Dispatch[]> {
  return jobs.define('relay', async (dispatches: Dispatch[]) => dispatches.forEach(deliver));
}
