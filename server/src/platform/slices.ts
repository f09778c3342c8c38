import { setImmediate as nextTurn } from 'node:timers/promises';

/** A message takes a turn of the event loop each to be read, to have its session checked and to be stored. */
const turnsPerMessage = 4;

/** The pause between the steps of a long job. A message then waits for one step, and not for one at each turn. */
export async function giveWay(): Promise<void> {
  for (let turn = 0; turn < turnsPerMessage; turn++) await nextTurn();
}

const sliceMs = 4;

/** Lets messages and calls through every few milliseconds of a long loop. */
export async function eachInSlices<Item>(items: Iterable<Item>, work: (item: Item) => void): Promise<void> {
  let until = 0;
  for (const item of items) {
    work(item);
    if (performance.now() < until) continue;
    await giveWay();
    until = performance.now() + sliceMs;
  }
}

const sortedAtOnce = 2000;

/** A merge sort, since sorting a long list in one go would hold up chat. */
export async function sortInSlices<Item>(items: Item[], keyOf: (item: Item) => string): Promise<Item[]> {
  await giveWay();
  if (items.length <= sortedAtOnce) return [...items].sort((a, b) => (keyOf(a) < keyOf(b) ? -1 : 1));
  const middle = items.length >> 1;
  const halves = [await sortInSlices(items.slice(0, middle), keyOf), await sortInSlices(items.slice(middle), keyOf)];
  const [left = [], right = []] = halves.map((half) => half.reverse());
  const merged: Item[] = [];
  while (left.length > 0 && right.length > 0) {
    const from = keyOf(left.at(-1) as Item) < keyOf(right.at(-1) as Item) ? left : right;
    if (merged.push(from.pop() as Item) % sortedAtOnce === 0) await giveWay();
  }
  return merged.concat(left.reverse(), right.reverse());
}

/** A batch is small enough that its query or transaction keeps nobody waiting for long. */
export async function eachBatch<Item>(
  items: Item[],
  work: (batch: Item[], partDone: number) => Promise<void>,
  batchSize = 250,
): Promise<void> {
  for (let start = 0; start < items.length; start += batchSize) {
    await work(items.slice(start, start + batchSize), start / items.length);
    await giveWay();
  }
}
