import { routes } from '@bpc/protocol';
import { expect, test, vi } from 'vitest';
import type { TestPerson, TestServer } from '../../server/test/support';
import { appOf, gate, openOffice, post, rows, until, view } from './support';

const numbers = (from: number, to: number) => Array.from({ length: to - from + 1 }, (_, index) => String(from + index));

function flood(server: TestServer, sender: TestPerson, conversationId: string, texts: string[]) {
  const { posting } = server.running.features.messaging;
  return Promise.all(
    texts.map((body) => posting.post({ conversationId, senderId: sender.id, clientId: body, body, attachmentIds: [] })),
  );
}

test('a live message that overtakes a long catch-up leaves no hole', async () => {
  const { server, ana, ben, room } = await openOffice();
  const app = await appOf(server, ana);
  const timeline = await app.open(room);
  await app.goOffline();
  await flood(server, ben, room, numbers(1, 250));
  const held = gate();
  app.device.network.mishap = (request) => (request.includes('after=') ? held.opened : undefined);
  await app.goOnline();
  await expect.poll(() => app.device.network.requests.at(-1)).toContain('after=');
  await post(ben, room, '251');
  await until(app.engine.conversations.store, ({ byId }) => byId.get(room)?.lastSeq === 251);
  expect(rows(timeline)).toEqual([]);

  held.open();
  await expect.poll(() => rows(timeline)).toEqual(numbers(1, 251));
});

test('far behind, it starts again from the newest page, and scrolling back stays bounded', async () => {
  const { server, ana, ben, room } = await openOffice();
  const app = await appOf(server, ana);
  const timeline = await app.open(room);
  await app.goOffline();
  await flood(server, ben, room, numbers(1, 2000));
  await app.goOnline();
  await expect.poll(() => rows(timeline)).toEqual(numbers(1951, 2000));

  while (timeline.store.getState().hasOlder) {
    timeline.setFocus(timeline.store.getState().messages[0].seq);
    await timeline.loadOlder();
    const shown = rows(timeline);
    expect(shown).toEqual(numbers(Number(shown[0]), Number(shown.at(-1))));
    expect(app.engine.histories.peek(room)?.history.size).toBeLessThanOrEqual(1500);
  }
  expect(timeline.store.getState().hasNewer).toBe(true);
  await app.goOffline();
  await timeline.goTo(null);
  expect(rows(timeline).at(-1)).toBe('2000');
});

test('a message deleted while I was offline leaves the timeline, the preview and the disk', async () => {
  const { server, ana, ben, room } = await openOffice();
  const secret = await post(ben, room, 'the code is 4711');
  const first = await appOf(server, ana);
  await first.open(room);
  await first.quit();
  const disk = () => [...first.device.disk.values()].join();
  expect(disk()).toContain('code is');

  await ben.call(routes.deleteMessage, { params: secret });
  const app = await first.device.launch();
  await expect.poll(() => app.engine.cache.flush().then(disk)).not.toContain('code is');
  expect(app.engine.conversations.get(room)).toMatchObject({
    unreadCount: 0,
    lastMessage: { deletedAt: expect.any(String) },
  });
  expect(rows(await app.open(room))).toEqual(['(deleted)']);
});

test('a page that is overtaken by an edit does not undo it', async () => {
  const { server, ana, ben, room } = await openOffice();
  const [oldest] = await flood(server, ben, room, numbers(1, 60));
  const app = await appOf(server, ana);
  const timeline = await app.open(room);
  const held = gate();
  const read = vi.spyOn(server.running.features.messaging.history, 'page');
  app.device.network.mishap = (request) => (request.includes('before=') ? held.opened : undefined);
  const loading = timeline.loadOlder();
  await expect.poll(() => read.mock.settledResults[0]?.type).toBe('fulfilled');
  await ben.call(routes.editMessage, { params: oldest, body: { body: 'edited' } });
  await until(app.engine.conversations.store, ({ byId }) => byId.get(room)?.rev === 61);
  held.open();
  await loading;
  expect(rows(timeline)).toEqual(['edited', ...numbers(2, 60)]);
});

test('a lost last broadcast is found by comparing heads', async () => {
  const { server, ana, ben, room } = await openOffice();
  const app = await appOf(server, ana);
  const timeline = await app.open(room);
  vi.spyOn(server.running.platform.realtime, 'emit').mockImplementationOnce(() => {});
  await post(ben, room, 'unheard');
  await app.engine.check();
  expect(rows(timeline)).toEqual(['unheard']);
  expect(app.engine.conversations.get(room)?.unreadCount).toBe(1);
});

test('reading offline clears the count at once, and reaches my other device later', async () => {
  const { server, ana, ben, room } = await openOffice();
  await post(ben, room, 'ping');
  const [phone, laptop] = [await appOf(server, ana), await appOf(server, ana)];
  await phone.goOffline();
  phone.engine.readMarks.markRead({ conversationId: room }, 1);
  await phone.quit();
  const again = await phone.device.launch();
  expect(again.engine.conversations.get(room)?.unreadCount).toBe(0);
  expect((await view(ana, room)).unreadCount).toBe(1);
  await again.goOnline();
  await expect.poll(() => laptop.engine.conversations.get(room)?.unreadCount).toBe(0);
});

test('a thread read offline in steps is unread until its last reply, and every step counts', async () => {
  const { server, ana, ben, room } = await openOffice();
  const { id: threadId } = await post(ana, room, 'root');
  const [first, second] = [await post(ben, room, 'one', { threadId }), await post(ben, room, 'two', { threadId })];
  const app = await appOf(server, ana);
  const { readMarks, conversations } = app.engine;
  await app.goOffline();
  readMarks.markRead({ conversationId: room, threadId }, first.seq);
  expect(conversations.get(room)?.unreadThreads).toMatchObject([{ threadId, readSeq: first.seq }]);
  readMarks.markRead({ conversationId: room, threadId }, second.seq);
  expect(conversations.get(room)?.unreadCount).toBe(0);
  await app.goOnline();
  await expect.poll(async () => (await view(ana, room)).unreadCount).toBe(0);
});

test('a room that I was removed from while offline leaves the device, and my unsent text stays', async () => {
  const { server, ana, ben, room } = await openOffice();
  await post(ana, room, 'confidential');
  const app = await appOf(server, ben);
  const timeline = await app.open(room);
  await app.goOffline();
  await app.send(room, 'my words');
  await ana.call(routes.removeMember, { params: { id: room, userId: ben.id } });
  await app.goOnline();
  await expect.poll(() => rows(timeline)).toEqual(['my words [failed]']);
  await app.engine.cache.flush();
  expect([...app.device.disk.values()].join()).not.toContain('confidential');
});

test('a new epoch drops caches and cursors, and keeps the outbox', async () => {
  const { server, ana, ben, room } = await openOffice();
  await post(ben, room, 'after the backup');
  const app = await appOf(server, ana);
  const timeline = await app.open(room);
  await app.goOffline();
  await app.send(room, 'queued');
  const { sql } = server.running.platform.database;
  await sql.deleteFrom('messages').execute();
  await sql.updateTable('conversations').set({ rev: 0, lastSeq: 0, previewSeq: 0 }).execute();
  await sql.deleteFrom('serverFacts').where('name', '=', 'epoch').execute();
  await server.restart();
  await app.goOnline();
  await expect.poll(() => rows(timeline)).toEqual(['queued']);
});
