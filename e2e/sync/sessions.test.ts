import { routes } from '@bpc/protocol';
import { expect, test, vi } from 'vitest';
import { cacheVersion } from '@/sync/cache';
import { day, hour } from '../../server/src/platform/clock';
import { TestClock } from '../../server/test/support';
import { appOf, bodies, openOffice, post, rows, until } from './support';

// The server's clock is days away from the device's, so each of these also runs with a wrong device clock.
async function openWithClock() {
  const clock = new TestClock();
  return { clock, ...(await openOffice({ clock })) };
}

const isRefresh = (request: string) => request === 'POST /auth/token';

test('an expired token, two tabs and a lost refresh reply sign nobody out', async () => {
  const { clock, server, ana } = await openWithClock();
  const one = await appOf(server, ana);
  const { network } = one.device;
  const tabs = [one, await one.device.launch()];
  const whoAmI = async (tab: typeof one) => (await tab.workspace!.api.call(routes.getMe)).user.id;
  await whoAmI(tabs[1]);

  clock.advance(hour);
  network.requests.length = 0;
  const answers = await Promise.all(tabs.flatMap((tab) => Array.from({ length: 5 }, () => whoAmI(tab))));
  expect(new Set(answers)).toEqual(new Set([ana.id]));
  expect(network.requests.filter(isRefresh)).toHaveLength(2);

  network.mishap = (request) => (isRefresh(request) ? 'lost reply' : undefined);
  clock.advance(hour);
  await expect(whoAmI(one)).rejects.toThrow('could not be reached');
  clock.advance(hour);
  network.mishap = () => undefined;
  expect(await Promise.all(tabs.map(whoAmI))).toEqual([ana.id, ana.id]);
});

test('starting with an expired token behind a failing gateway is offline, not signed out', async () => {
  const { clock, server, ana, ben, room } = await openWithClock();
  await post(ben, room, 'cached');
  const first = await appOf(server, ana);
  await first.open(room);
  await first.goOffline();
  await first.send(room, 'queued');
  await first.quit();

  clock.advance(day);
  first.device.network.mend();
  first.device.network.mishap = () => 'bad gateway';
  const app = await first.device.launch();
  await until(app.engine.link.store, ({ status }) => status === 'offline');
  const timeline = await app.open(room);
  expect(rows(timeline)).toEqual(['cached', 'queued [pending]']);

  app.device.network.mishap = () => undefined;
  await app.goOnline();
  await expect.poll(() => rows(timeline)).toEqual(['cached', 'queued']);
});

test('a message queued when a session ends waits for its author, unseen by the next person', async () => {
  const { clock, server, ana, ben, room } = await openWithClock();
  const app = await appOf(server, ana);
  await app.goOffline();
  await app.send(room, 'from Ana');
  await app.engine.drafts.set({ conversationId: room, body: 'half a thought' });
  clock.advance(1000 * day);
  app.device.network.mend();
  app.engine.link.reconnect();
  await until(app.session.store, ({ workspace }) => !workspace);
  expect(app.session.store.getState().endedBecause).toBe('expired');

  const [anaAgain, benAgain] = [await server.addDevice(ana), await server.addDevice(ben)];
  await app.signIn((await server.addDevice(ben)).tokens);
  await app.send(room, 'from Ben');
  await app.drained();
  expect(rows(await app.open(room))).toEqual(['from Ben']);
  expect(app.engine.drafts.get({ conversationId: room })).toBeUndefined();
  await app.session.signOut();

  await app.signIn(anaAgain.tokens);
  await app.drained();
  expect(await bodies(benAgain, room)).toEqual(['from Ben', 'from Ana']);
  expect(app.engine.drafts.get({ conversationId: room })?.body).toBe('half a thought');
});

test.each(['online', 'offline'])('a device that is signed out from elsewhere while %s wipes itself', async (state) => {
  const { server, ana, ben, room } = await openWithClock();
  await post(ben, room, 'confidential');
  const app = await appOf(server, ana);
  await app.open(room);
  await app.engine.drafts.set({ conversationId: room, body: 'confidential too' });
  await app.engine.cache.flush();
  const { items } = await app.workspace!.api.call(routes.listDevices);
  if (state === 'offline') await app.goOffline();
  await ana.call(routes.removeDevice, { params: items.find(({ current }) => current)! });
  app.device.network.mend();
  app.workspace?.engine.link.reconnect();

  await expect.poll(() => [...app.device.disk.keys()]).toEqual(['session']);
  expect(app.device.refreshToken).toBeUndefined();
});

test('signing out offline wipes every tab at once, and tells the server on the next start', async () => {
  const { server, ana, room } = await openWithClock();
  const app = await appOf(server, ana);
  const otherTab = await app.device.launch();
  await app.goOffline();
  await app.send(room, 'never sent');
  await app.session.signOut();
  await until(otherTab.session.store, ({ workspace }) => !workspace);
  await expect.poll(() => [...app.device.disk.keys()]).toEqual(['session']);

  app.device.network.mend();
  expect((await app.device.launch()).workspace).toBeNull();
  expect((await ana.call(routes.listDevices)).items).toHaveLength(1);
});

test('a wipe takes keys that it has never heard of, and one that was cut short ends at the next start', async () => {
  const { server, ana, room } = await openWithClock();
  const app = await appOf(server, ana);
  const { device } = app;
  await app.goOffline();
  await app.send(room, 'never sent');
  device.disk.set('a later feature', '"confidential"').set('theme', '{"choice":"dark"}');
  const remove = vi.spyOn(device.disk, 'delete').mockImplementation(() => {
    throw new Error('The app was killed.');
  });
  await expect(app.session.signOut()).rejects.toThrow('killed');
  expect([...device.disk.values()].join()).toContain('never sent');

  remove.mockRestore();
  expect((await device.launch()).workspace).toBeNull();
  expect([...device.disk.keys()].sort()).toEqual(['session', 'theme']);
  expect(device.disk.get('session')).not.toContain(ana.id);
});

test('unsent work that waits after a session expired goes at the first start after a deactivation', async () => {
  const { clock, server, ana, ben, room } = await openWithClock();
  const app = await appOf(server, ben);
  const { device } = app;
  await app.goOffline();
  await app.send(room, 'from Ben');
  clock.advance(100 * day);
  device.network.mend();
  app.engine.link.reconnect();
  await until(app.session.store, ({ workspace }) => !workspace);
  await device.launch();
  expect([...device.disk.values()].join()).toContain('from Ben');

  await (await server.addDevice(ana)).call(routes.deactivatePerson, { params: { id: ben.id }, body: {} });
  await device.launch();
  expect([...device.disk.keys()]).toEqual(['session']);
  expect(device.refreshToken).toBeUndefined();
});

test('caches of an unknown version are dropped, and unsent work is not', async () => {
  const { server, ana, ben, room } = await openOffice();
  const first = await appOf(server, ana);
  await first.open(room);
  await first.goOffline();
  await first.send(room, 'Queued');
  await first.engine.drafts.set({ conversationId: room, body: 'Half a thought' });
  await first.quit();
  const { disk } = first.device;
  const cached = () => [...disk.keys()].filter((key) => key.includes('/cache/'));
  expect(cached()).not.toEqual([]);
  for (const key of cached()) {
    disk.delete(key);
    disk.set(key.replace(`/cache/${cacheVersion}/`, '/cache/v999/'), '"A shape from another build"');
  }

  const app = await first.device.launch();
  expect(cached().filter((key) => key.includes('v999'))).toEqual([]);
  expect(app.engine.conversations.store.getState().loaded).toBe(false);
  expect(app.engine.drafts.get({ conversationId: room })?.body).toBe('Half a thought');
  await app.goOnline();
  await app.drained();
  expect(await bodies(ben, room)).toEqual(['Queued']);
  expect(rows(await app.open(room))).toEqual(['Queued']);
});
