import { setImmediate as nextTurn } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { Overlap } from '../../src/backup/overlap';

function copyMany(failAt?: number) {
  const seen = { running: 0, most: 0, taken: [] as number[] };
  async function copy(n: number) {
    seen.most = Math.max(seen.most, ++seen.running);
    for (let turn = 0; turn <= (n * 7) % 5; turn++) await nextTurn();
    seen.running -= 1;
    if (n === failAt) throw new Error('The store went away.');
    return n;
  }
  const overlap = new Overlap<number>((n) => void seen.taken.push(n));
  const copying = overlap.during(async () => {
    for (let n = 0; n < 30; n++) await overlap.add(copy(n));
  });
  return { seen, copying };
}

test('files are copied eight at a time, and taken in order', async () => {
  const { seen, copying } = copyMany();
  await copying;
  expect(seen).toEqual({ running: 0, most: 8, taken: [...Array(30).keys()] });
});

test.each([3, 29])('a failure at file %i is reported once nothing is running', async (failAt) => {
  const { seen, copying } = copyMany(failAt);
  await expect(copying).rejects.toThrow('The store went away.');
  expect([seen.running, seen.taken.length]).toEqual([0, failAt]);
});
