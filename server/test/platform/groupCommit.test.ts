import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { GroupCommit } from '../../src/platform/database/groupCommit';

test('items that arrive together share a commit, up to its size', async () => {
  const commit = vi.fn(async (items: number[]) => items.map((item) => item * 10));
  const group = new GroupCommit(commit, 3);
  expect(await Promise.all([1, 2, 3, 4].map((item) => group.add(item)))).toEqual([10, 20, 30, 40]);
  expect(commit.mock.calls).toEqual([[[1, 2, 3]], [[4]]]);
});

test('whatever the timing, good items commit once and in order, and a bad one fails alone', async () => {
  const arrivals = fc.array(fc.record({ isBad: fc.boolean(), pauses: fc.boolean() }), { maxLength: 30 });
  const property = fc.asyncProperty(arrivals, fc.integer({ min: 1, max: 8 }), async (plan, maxBatch) => {
    const stored: number[] = [];
    const group = new GroupCommit(async (items: number[]) => {
      await new Promise(setImmediate);
      if (items.some((item) => plan[item]!.isBad)) throw new Error('Bad item');
      stored.push(...items);
      return items;
    }, maxBatch);
    const outcomes = [];
    for (const [item, { pauses }] of plan.entries()) {
      outcomes.push(group.add(item).catch(() => 'failed'));
      if (pauses) await new Promise(setImmediate);
    }
    await Promise.all(outcomes);
    const expected = plan.map(({ isBad }, item) => (isBad ? 'failed' : item));
    expect(stored).toEqual(expected.filter((outcome) => outcome !== 'failed'));
    expect(await Promise.all(outcomes)).toEqual(expected);
  });
  await fc.assert(property, { seed: 2 });
});

test('a storage fault fails the whole batch with no retry, and the next batch goes ahead', async () => {
  const fault = Object.assign(new Error('Disk full'), { code: 'SQLITE_FULL' });
  const commit = vi.fn(async (items: number[]) => items).mockRejectedValueOnce(fault);
  const group = new GroupCommit(commit, 10);
  expect(await Promise.allSettled([group.add(1), group.add(2)])).toMatchObject([{ reason: fault }, { reason: fault }]);
  expect(await group.add(3)).toBe(3);
  expect(commit).toHaveBeenCalledTimes(2);
});
