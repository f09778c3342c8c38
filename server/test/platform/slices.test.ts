import { setImmediate as nextTurn } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { gathered } from '../../src/platform/database/gathered';
import { GroupCommit } from '../../src/platform/database/groupCommit';
import { eachBatch } from '../../src/platform/slices';

test('a message that comes during one batch of a long job is checked and stored before the next', async () => {
  const done: string[] = [];
  const checkSession = gathered(async () => {});
  const posts = new GroupCommit(async (bodies: string[]) => bodies.map((body) => done.push(body)), 10);
  const post = async (body: string) => {
    await nextTurn();
    await checkSession(['token']);
    await posts.add(body);
  };
  const posting: Promise<void>[] = [];
  const work = async ([n]: number[]) => {
    posting.push(post(`message ${n}`));
    done.push(`batch ${n}`);
  };
  await eachBatch([1, 2, 3], work, 1);
  await Promise.all(posting);
  expect(done).toEqual(['batch 1', 'message 1', 'batch 2', 'message 2', 'batch 3', 'message 3']);
});
