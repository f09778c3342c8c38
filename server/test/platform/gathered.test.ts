import { setImmediate as nextTurn } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { gathered } from '../../src/platform/database/gathered';

test('those who ask together share one run, and whoever asks once it has started gets a new one', async () => {
  const runs: string[][] = [];
  const finishers: (() => void)[] = [];
  const ask = gathered(async (keys) => {
    const number = runs.push(keys);
    await new Promise<void>((resolve) => finishers.push(resolve));
    return number;
  });
  const together = [ask(['a', 'b']), ask(['b', 'c'])];
  await nextTurn();
  const late = ask(['a']);
  await nextTurn();
  for (const finish of finishers) finish();
  expect(await Promise.all([...together, late])).toEqual([1, 1, 2]);
  expect(runs).toEqual([['a', 'b', 'c'], ['a']]);
});

test('a failure reaches those who shared the run, and nobody after them', async () => {
  const ask = gathered(async (keys) => {
    if (keys.includes('bad')) throw new Error('The database is away.');
    return keys;
  });
  const outcomes = await Promise.allSettled([ask(['good']), ask(['bad'])]);
  expect(outcomes.map(({ status }) => status)).toEqual(['rejected', 'rejected']);
  expect(await ask(['good'])).toEqual(['good']);
});
