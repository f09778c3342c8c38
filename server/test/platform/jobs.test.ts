import { expect, test, vi } from 'vitest';
import { hour, minute, second, timestamp } from '../../src/platform/clock';
import { readConfig } from '../../src/platform/config';
import { openPlatform } from '../../src/platform/platform';
import { TestClock } from '../support';
import { cleanUp } from '../support/cleanUp';
import { freshStorage } from '../support/storage';

/** Servers that share storage and a clock, each with the same kind of job. */
async function cluster() {
  const clock = new TestClock();
  const config = readConfig({ ...(await freshStorage()), LOG_LEVEL: 'silent' });
  async function addServer(handler: (payload: number) => Promise<unknown> | void, long = false) {
    const { database, jobs } = await openPlatform(config, clock, () => {});
    cleanUp(() => database.close());
    const kind = jobs.define('count', async (payload: number) => void (await handler(payload)), { long });
    const schedule = (payload: number, options?: { at?: string; key?: string }) =>
      database.write((tx) => kind.schedule(tx, payload, options));
    const after = (ms: number) => (clock.advance(ms), jobs.settle());
    return { database, jobs, kind, schedule, after };
  }
  return { clock, addServer };
}

test('a job runs once, when due, on a server other than the one that stored it', async () => {
  const { clock, addServer } = await cluster();
  const handler = vi.fn();
  await (await addServer(handler)).schedule(1, { at: timestamp(clock, hour) });
  const { after } = await addServer(handler);
  await after(hour - 1);
  expect(handler).not.toHaveBeenCalled();
  await after(1);
  await after(hour);
  expect(handler.mock.calls).toEqual([[1]]);
});

test('two servers share a long queue and repeat nothing', async () => {
  const { addServer } = await cluster();
  const done: number[] = [];
  const servers = [await addServer((n) => void done.push(n)), await addServer((n) => void done.push(n))] as const;
  const numbers = Array.from({ length: 100 }, (_, n) => n);
  await servers[0].database.write(async (tx) => {
    for (const n of numbers) await servers[0].kind.schedule(tx, n);
  });
  await Promise.all(servers.map(({ jobs }) => jobs.settle()));
  expect(done.sort((a, b) => a - b)).toEqual(numbers);
});

test('a key replaces or cancels its job, and a rollback leaves none', async () => {
  const handler = vi.fn();
  const { database, kind, schedule, after } = await (await cluster()).addServer(handler);
  await schedule(1, { key: 'a' });
  await schedule(2, { key: 'a' });
  await schedule(3, { key: 'b' });
  await database.write((tx) => kind.cancel(tx, 'b'));
  const failing = database.write((tx) => kind.schedule(tx, 4).then(() => Promise.reject(new Error('Rolled back'))));
  await expect(failing).rejects.toThrow('Rolled back');
  await after(0);
  expect(handler.mock.calls).toEqual([[2]]);
});

test('a job may schedule its own key again', async () => {
  const handler = vi.fn(async (n: number) => n < 3 && schedule(n + 1, { key: 'a' }));
  const server = await (await cluster()).addServer(handler);
  const schedule: (n: number, options: { key: string }) => Promise<void> = server.schedule;
  await schedule(1, { key: 'a' });
  await server.after(0);
  expect(handler.mock.calls).toEqual([[1], [2], [3]]);
});

test('a failing job is tried at growing intervals, twelve times in all', async () => {
  const handler = vi.fn().mockRejectedValue(new Error('Down'));
  const { schedule, after } = await (await cluster()).addServer(handler);
  await schedule(1);
  const counts = [];
  for (const ms of [0, second, second, 3 * second, second]) counts.push((await after(ms), handler.mock.calls.length));
  expect(counts).toEqual([1, 1, 2, 2, 3]);
  for (let round = 0; round < 15; round++) await after(hour);
  expect(handler).toHaveBeenCalledTimes(12);
});

test('a job whose server died is taken over after a minute', async () => {
  const { addServer } = await cluster();
  const [stuck, rescue] = [vi.fn(() => new Promise(() => {})), vi.fn()];
  const [dying, other] = [await addServer(stuck), await addServer(rescue)];
  await dying.schedule(1);
  void dying.jobs.settle();
  await expect.poll(() => stuck.mock.calls).toHaveLength(1);
  await other.after(minute - 1);
  expect(rescue).not.toHaveBeenCalled();
  await other.after(1);
  expect(rescue.mock.calls).toEqual([[1]]);
});

test('a long job is not taken over while its server is alive', async () => {
  const { clock, addServer } = await cluster();
  const [slow, rescue] = [vi.fn(() => new Promise(() => {})), vi.fn()];
  const [working, other] = [await addServer(slow, true), await addServer(rescue)];
  await working.schedule(1);
  void working.jobs.settle();
  await expect.poll(() => slow.mock.calls).toHaveLength(1);
  for (let round = 0; round < 3; round++) {
    await other.after(40 * second);
    await expect
      .poll(() => other.database.sql.selectFrom('jobs').select('runAt').execute())
      .toEqual([{ runAt: timestamp(clock, minute) }]);
  }
  expect(rescue).not.toHaveBeenCalled();
});
