import { setImmediate as nextTurn } from 'node:timers/promises';

const sliceMs = 4;

/** Lets messages and calls through every few milliseconds of a long loop. */
export async function eachInSlices<Item>(items: Iterable<Item>, work: (item: Item) => void): Promise<void> {
  let until = 0;
  for (const item of items) {
    work(item);
    if (performance.now() < until) continue;
    await nextTurn();
    until = performance.now() + sliceMs;
  }
}

/** Small enough that a query or a transaction keeps nobody waiting for long. */
const batchSize = 250;

export async function eachBatch<Item>(
  items: Item[],
  work: (batch: Item[], partDone: number) => Promise<void>,
): Promise<void> {
  for (let start = 0; start < items.length; start += batchSize) {
    await work(items.slice(start, start + batchSize), start / items.length);
    await nextTurn();
  }
}
