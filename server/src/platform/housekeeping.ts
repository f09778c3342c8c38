import { type Clock, hour } from './clock';
import type { Log } from './log';

/**
 * Runs chores now and then every hour. Each server does so for itself, so a chore must be safe to repeat.
 * Returns a way to stop, which waits for those under way.
 */
export function keepHouse(clock: Clock, log: Log, chores: (() => Promise<void>)[]): () => Promise<void> {
  let underWay = Promise.resolve();
  let cancel: () => void;
  function round(): void {
    cancel = clock.after(hour, round);
    for (const chore of chores)
      underWay = underWay.then(chore).catch((err: unknown) => log.warn({ err }, 'could not tidy up'));
  }
  round();
  return () => {
    cancel();
    return underWay;
  };
}
