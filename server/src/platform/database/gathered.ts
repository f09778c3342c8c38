import { setImmediate as nextTurn } from 'node:timers/promises';

export type Gathered<Result> = (keys: string[]) => Promise<Result>;

/**
 * Runs `work` once for all the keys that are asked for in one turn of the event loop, and gives every asker the whole
 * result. A crowd then shares its queries. Nothing is kept: the work always starts after the asking, so it sees
 * whatever any server had committed by then. Never call it inside a transaction.
 */
export function gathered<Result>(work: Gathered<Result>): Gathered<Result> {
  const wanted = new Set<string>();
  let next: Promise<Result> | undefined;
  const start = (): Promise<Result> => {
    const keys = [...wanted];
    wanted.clear();
    next = undefined;
    return work(keys);
  };
  return (keys) => {
    for (const key of keys) wanted.add(key);
    return (next ??= nextTurn().then(start));
  };
}
