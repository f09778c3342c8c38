import { limits, routes } from '@bpc/protocol';
import { expect, test, vi } from 'vitest';
import type { RefusedFile } from '@/utils/fileShelf';
import { day } from '../../server/src/platform/clock';
import { type TestPerson, TestClock } from '../../server/test/support';
import { type App, appOf, bodies, gate, openOffice, page, rows, until } from './support';

const picked = (name: string, text = name) => {
  const source = new Blob([text]);
  return { name, sizeBytes: source.size, mime: '', source };
};

async function attach(app: App, conversationId: string, ...files: ReturnType<typeof picked>[]) {
  const refused: RefusedFile[] = [];
  await app.engine.trays.attach({ conversationId }, files, (file) => refused.push(file));
  return refused;
}

/** Sends what is in the tray, as the composer does. */
async function send(app: App, conversationId: string, body = '') {
  const { trays, outbox } = app.engine;
  const files = trays.at({ conversationId });
  await outbox.add(conversationId, { type: 'send', content: { body, attachmentIds: [] }, files });
  await trays.remove(files);
}

const isUpload = (request: string) => request.startsWith('POST /attachments?');
const uploadsBy = (app: App) =>
  app.device.network.requests.filter(isUpload).map((request) => decodeURIComponent(request.split('=')[1]));
const uploaded = (app: App, count: number) => until(app.engine.uploads.finished.store, ({ size }) => size === count);
const sentNames = async (person: TestPerson, room: string) =>
  (await page(person, room)).items.flatMap(({ attachments = [] }) => attachments.map(({ fileName }) => fileName));

test('files queued offline survive a restart, keep their names and order, and then leave the device', async () => {
  const { server, ana, ben, room } = await openOffice();
  const first = await appOf(server, ana);
  const names = ['Résumé.pdf', '見積書.pdf', '50% off.pdf', 'a+b & "c".txt', 'fifth.txt'];
  await first.goOffline();
  await attach(first, room, ...names.map((name) => picked(name)));
  await send(first, room, 'Papers');
  await first.send(room, 'After them');
  await attach(first, room, picked('unsent.txt'));
  await first.quit();

  const app = await first.device.launch();
  await app.goOnline();
  await app.drained();
  expect(await bodies(ben, room)).toEqual(['Papers', 'After them']);
  expect(await sentNames(ben, room)).toEqual(names);
  expect(app.engine.trays.at({ conversationId: room })).toMatchObject([{ name: 'unsent.txt' }]);
  await expect.poll(() => app.device.blobs.size).toBe(1);

  await app.session.signOut();
  expect(app.device.blobs.size).toBe(0);
  expect([...app.device.disk.keys()]).toEqual(['session']);
});

test('after a dropped link and a restart, only the unfinished file goes again, once for two tabs', async () => {
  const { server, ana, ben, room } = await openOffice();
  const first = await appOf(server, ana);
  const { network } = first.device;
  network.mishap = (request) => (request.includes('slow') ? gate().opened : undefined);
  await attach(first, room, picked('quick'), picked('slow'));
  await uploaded(first, 1);
  await expect.poll(() => uploadsBy(first)).toContain('slow');
  await first.goOffline();
  await first.quit();

  network.mishap = () => undefined;
  const [app, tab] = [await first.device.launch(), await first.device.launch()];
  await Promise.all([app.goOnline(), tab.goOnline()]);
  await send(app, room);
  await app.drained();
  expect(await sentNames(ben, room)).toEqual(['quick', 'slow']);
  expect(uploadsBy(app).sort()).toEqual(['quick', 'slow', 'slow']);
});

test("an upload outlasts a gateway's error and a lost answer", async () => {
  const { server, ana, ben, room } = await openOffice();
  const app = await appOf(server, ana);
  const mishaps = ['bad gateway', 'lost reply'] as const;
  app.device.network.mishap = (request) => (isUpload(request) ? mishaps[uploadsBy(app).length - 1] : undefined);
  await attach(app, room, picked('plan'));
  await send(app, room);
  await app.drained();
  expect(await sentNames(ben, room)).toEqual(['plan']);
  expect(uploadsBy(app)).toHaveLength(3);
});

test('a file that the server has swept is uploaded again', async () => {
  const clock = new TestClock();
  const { server, ana, room } = await openOffice({ clock });
  const app = await appOf(server, ana);
  await attach(app, room, picked('old'));
  await uploaded(app, 1);
  await app.goOffline();
  clock.advance(2 * day);
  await server.running.platform.jobs.settle();
  await app.goOnline();
  await attach(app, room, picked('new'));
  await send(app, room);
  await app.drained();
  const { items } = await app.workspace!.api.call(routes.listFiles, { params: { id: room }, query: {} });
  expect(items).toMatchObject([{ attachments: [{ fileName: 'old' }, { fileName: 'new' }] }]);
  expect(uploadsBy(app).filter((name) => name === 'old')).toHaveLength(2);
  expect(uploadsBy(app).filter((name) => name === 'new')).toHaveLength(1);
});

test('cancelling a message stops its upload, removes its bytes and lets the next one go', async () => {
  const { server, ana, ben, room } = await openOffice();
  const app = await appOf(server, ana);
  app.device.network.mishap = (request) => (isUpload(request) ? gate().opened : undefined);
  await attach(app, room, picked('slow'));
  await send(app, room, 'Never mind');
  await app.send(room, 'Next');
  await expect.poll(() => uploadsBy(app)).toEqual(['slow']);
  expect(await bodies(ben, room)).toEqual([]);

  await app.engine.outbox.discard(app.engine.outbox.entries()[0].id);
  await app.drained();
  expect(await bodies(ben, room)).toEqual(['Next']);
  expect(app.device.blobs.size).toBe(0);
});

test('a file that cannot go fails its message with the cause, and Retry sends only that file', async () => {
  const { server, ana, ben, room } = await openOffice();
  const app = await appOf(server, ana);
  const timeline = await app.open(room);
  await attach(app, room, picked('fine'));
  await uploaded(app, 1);
  await app.goOffline();
  await attach(app, room, picked('lost'));
  await send(app, room, 'Both');
  await app.send(room, 'Next');
  const [key, blob] = [...app.device.blobs][1];
  app.device.blobs.delete(key);
  await app.goOnline();
  await app.drained();
  expect(rows(timeline).sort()).toEqual(['Both [failed]', 'Next']);
  const [entry] = app.engine.outbox.entries();
  expect(entry.failure?.message).toBe('lost: It is no longer on this device. Attach it again.');

  app.device.blobs.set(key, blob);
  await app.engine.outbox.retry(entry.id);
  await app.drained();
  expect(await sentNames(ben, room)).toEqual(['fine', 'lost']);
  expect(uploadsBy(app)).toEqual(['fine', 'lost']);
});

test('on a nearly full server a file fails with the cause, text goes past it, and Retry works once there is room', async () => {
  const { server, ana, ben, room } = await openOffice({ settings: { LOG_LEVEL: 'silent' } });
  const app = await appOf(server, ana);
  const timeline = await app.open(room);
  const full = vi.spyOn(server.running.platform.space, 'freeBytes').mockReturnValue(0);
  await app.goOffline();
  await attach(app, room, picked('plan', 'x'.repeat(2 ** 23)));
  await send(app, room, 'The plan');
  await app.send(room, 'Next');
  await app.goOnline();
  await app.drained();
  expect(rows(timeline).sort()).toEqual(['Next', 'The plan [failed]']);
  const [entry] = app.engine.outbox.entries();
  expect(entry.failure?.message).toMatch(/^plan: The server is out of storage space/);

  full.mockRestore();
  await app.engine.outbox.retry(entry.id);
  await app.drained();
  expect([await bodies(ben, room), await sentNames(ben, room)]).toEqual([['Next', 'The plan'], ['plan']]);
});

test("the server's refusal of a file is shown, and is not tried again by itself", async () => {
  const { server, ana, room } = await openOffice();
  const app = await appOf(server, ana);
  await attach(app, room, picked('n'.repeat(1001), 'text'));
  await until(app.engine.uploads.statuses, (all) => Object.values(all)[0]?.state === 'failed');
  expect(Object.values(app.engine.uploads.statuses.getState())).toMatchObject([
    { reason: expect.stringMatching(/^name: /) },
  ]);
  expect(uploadsBy(app)).toHaveLength(1);
});

test('folders, and files past a limit or the free space, are refused while the text still goes', async () => {
  const { server, ana, ben, room } = await openOffice();
  const app = await appOf(server, ana);
  await app.goOffline();
  app.device.capacity = app.device.used + 50_000;
  expect(await attach(app, room, picked('video', 'x'.repeat(60_000)))).toEqual([{ name: 'video', cause: 'notKept' }]);
  const folder = { ...picked('Plans'), isFolder: true };
  const [huge, largest] = [1, 0].map((extra) => ({ ...picked(`${extra} over`), sizeBytes: limits.fileBytes + extra }));
  const ten = Array.from({ length: 10 }, (_, index) => picked(`file ${index + 1}`));
  expect(await attach(app, room, folder, huge, largest, ...ten)).toEqual([
    { name: 'Plans', cause: 'folder' },
    { name: '1 over', cause: 'tooLarge' },
    { name: 'file 10', cause: 'tooMany' },
  ]);
  await send(app, room, 'Here');
  await app.goOnline();
  await app.drained();
  expect(await bodies(ben, room)).toEqual(['Here']);
  expect(await sentNames(ben, room)).toHaveLength(10);
});
