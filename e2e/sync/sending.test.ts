import { routes, type ServerEvents } from '@bpc/protocol';
import { sql } from 'kysely';
import { expect, onTestFinished, test, vi } from 'vitest';
import { holdRateWindows } from '../../server/test/support/rateWindows';
import { appOf, bodies, createRoom, openOffice, page, post, rows, until, view } from './support';

test('a lost ack and a restart give one message, with the same id', async () => {
  const { server, ana, ben, room } = await openOffice();
  const app = await appOf(server, ana);
  const timeline = await app.open(room);
  app.device.network.deaf = true;
  await app.send(room, 'hi');
  await expect.poll(() => bodies(ben, room)).toEqual(['hi']);
  const [stored] = (await page(ben, room)).items;
  expect(rows(timeline)).toEqual(['hi [pending]']);

  await app.goOffline();
  await server.restart();
  await app.goOnline();
  await app.drained();
  expect(timeline.store.getState().messages).toEqual([stored]);
  expect(await view(ben, room)).toMatchObject({ unreadCount: 1, lastSeq: 1 });
});

test('a message sent just as the socket connects follows the queued one', async () => {
  const { server, ana, ben, room } = await openOffice();
  const app = await appOf(server, ana);
  await app.goOffline();
  await app.send(room, 'A');
  const sent = until(app.engine.link.store, ({ status }) => status === 'online').then(() => app.send(room, 'B'));
  await app.goOnline();
  await sent;
  await app.drained();
  expect(await bodies(ben, room)).toEqual(['A', 'B']);
});

test('my own ack does not hide what others sent while I was away', async () => {
  const { server, ana, ben, room } = await openOffice();
  const app = await appOf(server, ana);
  const timeline = await app.open(room);
  await app.goOffline();
  await app.send(room, 'mine');
  await post(ben, room, '1');
  await post(ben, room, '2');
  const seen: string[][] = [];
  timeline.store.subscribe(() => seen.push(rows(timeline)));
  await app.goOnline();
  await app.drained();

  expect(rows(timeline)).toEqual(['1', '2', 'mine']);
  for (const shown of seen) expect(shown.filter((row) => row.startsWith('mine'))).toHaveLength(1);
  await expect.poll(() => app.engine.conversations.get(room)?.unreadCount).toBe(2);
});

test('the queue survives a restart, in order, whatever the device’s clock does', async () => {
  const { server, ana, ben, room } = await openOffice();
  const first = await appOf(server, ana);
  await first.open(room);
  await first.goOffline();
  onTestFinished(() => void vi.useRealTimers());
  vi.useFakeTimers({ toFake: ['Date'], now: Date.now() + 86_400_000 });
  await first.send(room, 'A');
  await first.quit();

  vi.setSystemTime(Date.now() - 2 * 86_400_000);
  const app = await first.device.launch();
  await app.send(room, 'B');
  const timeline = await app.open(room);
  expect(rows(timeline)).toEqual(['A [pending]', 'B [pending]']);
  vi.useRealTimers();
  await post(ben, room, 'meanwhile');
  await app.goOnline();
  await expect.poll(() => rows(timeline)).toEqual(['meanwhile', 'A', 'B']);
});

test('a refused message waits for Retry with its text, and lets later ones pass', async () => {
  const { server, ana, ben } = await openOffice();
  const id = await createRoom(ben, [ana], { announcement: true });
  const news = await post(ben, id, 'news');
  const app = await appOf(server, ana);
  const timeline = await app.open(id);
  await app.send(id, 'not allowed');
  await app.send(id, 'a reply', { threadId: news.id });
  await app.drained();
  expect(rows(timeline)).toEqual(['news', 'not allowed [failed]']);
  expect(await bodies(ben, id, { threadId: news.id })).toEqual(['a reply']);

  const [entry] = app.engine.outbox.entries();
  expect(entry.failure?.code).toBe('forbidden');
  await ben.call(routes.updateRoom, { params: { id }, body: { announcement: false } });
  await app.engine.outbox.retry(entry.id);
  await app.drained();
  expect((await view(ben, id)).lastMessage).toMatchObject({ body: 'not allowed', clientId: entry.id });
});

test('a storage fault pauses the queue, and nothing passes or fails', async () => {
  const { server, ana, ben, room } = await openOffice({ settings: { LOG_LEVEL: 'silent' } });
  const app = await appOf(server, ana);
  const timeline = await app.open(room);
  const { database } = server.running.platform;
  await sql`pragma query_only = on`.execute(database.sql);
  const refused = new Promise((resolve) => app.engine.link.on('message:refused', resolve));
  await app.send(room, 'A');
  expect(await refused).toMatchObject({ error: { code: 'unavailable' } });
  await sql`pragma query_only = off`.execute(database.sql);
  await app.send(room, 'B');
  expect(rows(timeline)).toEqual(['A [pending]', 'B [pending]']);

  await app.goOnline();
  await app.drained();
  expect(await bodies(ben, room)).toEqual(['A', 'B']);
});

test('edits, reactions and deletions made offline show at once and go out in order', async () => {
  const { server, ana, ben, room } = await openOffice();
  const [kept, dropped] = [await post(ana, room, 'Tuesday'), await post(ana, room, 'oops')];
  const app = await appOf(server, ana);
  const timeline = await app.open(room);
  await app.goOffline();
  const { outbox } = app.engine;
  await outbox.add(room, { type: 'edit', messageId: kept.id, body: 'Thursday' });
  for (const on of [true, false, true]) await outbox.add(room, { type: 'react', messageId: kept.id, emoji: '👍', on });
  await outbox.add(room, { type: 'delete', messageId: dropped.id });
  expect(rows(timeline)).toEqual(['Thursday [pending]', '(deleted) [pending]']);

  await app.goOnline();
  await app.drained();
  expect(rows(timeline)).toEqual(['Thursday', '(deleted)']);
  expect((await page(ben, room)).items[0].reactions).toEqual([{ emoji: '👍', userIds: [ana.id] }]);
});

test('two tabs share one outbox, and either sends what the other queued', async () => {
  const { server, ana, ben, room } = await openOffice();
  const one = await appOf(server, ana);
  const two = await one.device.launch();
  const timeline = await two.open(room);
  await Promise.all([one.goOffline(), two.goOffline()]);
  await one.send(room, 'A');
  await expect.poll(() => rows(timeline)).toEqual(['A [pending]']);
  await two.send(room, 'B');
  await Promise.all([one.goOnline(), two.goOnline()]);
  await Promise.all([one.drained(), two.drained()]);

  await one.goOffline();
  await one.send(room, 'C');
  await one.quit();
  await two.goOnline();
  await expect.poll(() => bodies(ben, room)).toEqual(['A', 'B', 'C']);
});

test('a full device gives up its cache, never its outbox', async () => {
  const { server, ana, ben, room } = await openOffice();
  await post(ben, room, 'x'.repeat(3000));
  const app = await appOf(server, ana);
  await app.open(room);
  await app.goOffline();
  await app.engine.cache.flush();
  app.device.capacity = app.device.used;
  await app.send(room, 'fits now');

  app.device.capacity = app.device.used;
  await expect(app.send(room, 'cannot fit')).rejects.toThrow('full');
  expect(app.engine.outbox.entries()).toMatchObject([{ action: { content: { body: 'fits now' } } }]);
});

test('a queue longer than the rate limit waits its turn and drains in order', async () => {
  const endWindows = holdRateWindows();
  const { server, ana, ben, room } = await openOffice({ settings: { RATE_LIMITS: 'on' } });
  const app = await appOf(server, ana);
  await app.goOffline();
  const texts = Array.from({ length: 320 }, (_, n) => String(n));
  for (const text of texts) await app.send(room, text);
  const timers = vi.spyOn(globalThis, 'setTimeout');
  onTestFinished(() => timers.mockRestore());
  const refused = new Promise<ServerEvents['message:refused']>((resolve) => {
    app.engine.link.on('message:refused', resolve);
  });
  await app.goOnline();
  const { clientId, error } = await refused;
  expect([clientId, error.code]).toEqual([app.engine.outbox.entries()[0].id, 'rate_limited']);

  const [endPause] = await vi.waitUntil(() => timers.mock.calls.find(([, ms]) => ms === error.retryAfterMs), 30_000);
  expect(app.engine.outbox.entries()).toHaveLength(20);
  await endWindows();
  endPause();
  await app.drained();
  expect([
    ...(await bodies(ben, room, { before: 201, limit: 200 })),
    ...(await bodies(ben, room, { beyond: 200, limit: 200 })),
  ]).toEqual(texts);
});
