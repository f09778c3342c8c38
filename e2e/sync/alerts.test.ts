import { defaultPreferences, type Message, routes } from '@bpc/protocol';
import { expect, test, vi } from 'vitest';
import type { Alert } from '@/sync/alerts/alerts';
import { TestClock } from '../../server/test/support';
import { cleanUp } from '../../server/test/support/cleanUp';
import { type App, appOf, createRoom, openOffice, post, until } from './support';

/** Records what an app alerts for, and what is still on show. */
async function alertsOf({ engine }: App, inFront: boolean) {
  await until(engine.link.store, ({ status }) => status === 'online');
  await until(engine.catchingUp, (busy) => !busy);
  const seen = { bodies: [] as string[], onShow: [] as Alert[] };
  engine.alerts.attendance.setInFront(inFront);
  cleanUp(() => engine.alerts.attendance.setInFront(false));
  cleanUp(
    engine.alerts.start({
      graceMs: 0,
      preferences: () => defaultPreferences,
      show(alert) {
        seen.bodies.push(alert.message.body);
        seen.onShow.push(alert);
      },
      dismiss: (isOver) => void (seen.onShow = seen.onShow.filter((alert) => !isOver(alert))),
    }),
  );
  return seen;
}

test('a burst alerts once across tabs, with one more for a mention, and never for what is on screen', async () => {
  const { server, ana, ben, room } = await openOffice();
  const open = await createRoom(ben, [ana], { name: 'Open' });
  const app = await appOf(server, ana);
  const tabs = [await alertsOf(app, false), await alertsOf(await app.device.launch(), false)];
  const bodies = () => tabs.flatMap((tab) => tab.bodies).sort();
  await Promise.all([1, 2, 3, 4].map(() => post(ben, room, 'Chatter')));
  await expect.poll(bodies).toEqual(['Chatter']);
  await post(ben, room, `Look <@${ana.id}>`);
  await expect.poll(bodies).toEqual(['Chatter', `Look <@${ana.id}>`]);

  const bens = await appOf(server, ben);
  const seen = await alertsOf(bens, true);
  bens.engine.alerts.attendance.show({ conversationId: open });
  const root = await post(ben, open, 'My own');
  await post(ana, open, 'On screen');
  await post(ana, open, 'In a closed thread', { threadId: root.id });
  await expect.poll(() => seen.bodies).toEqual(['In a closed thread']);
  await bens.engine.link.ask('read', { conversationId: open, threadId: root.id });
  await expect.poll(() => seen.onShow).toEqual([]);
});

test('an edit that newly mentions me and my reminder alert, and deleting takes an alert down', async () => {
  const clock = new TestClock();
  const { server, ana, ben, room } = await openOffice({ clock });
  const params = { id: (await post(ben, room, 'Old')).id };
  const seen = await alertsOf(await appOf(server, ana), true);
  await ben.call(routes.editMessage, { params, body: { body: 'Reworded' } });
  await ben.call(routes.editMessage, { params, body: { body: `For <@${ana.id}>` } });
  await expect.poll(() => seen.bodies).toEqual([`For <@${ana.id}>`]);

  const remindAt = new Date(clock.now().getTime() + 60_000).toISOString();
  await ana.call(routes.saveMessage, { params, body: { remindAt } });
  clock.advance(60_000);
  await expect.poll(() => seen.onShow.map(({ tag }) => tag)).toEqual([room, params.id]);
  await ben.call(routes.deleteMessage, { params });
  await expect.poll(() => seen.onShow).toEqual([]);
});

test('a catch-up alerts once a conversation, and reading elsewhere clears it', async () => {
  const { server, ana, ben, room } = await openOffice();
  const app = await appOf(server, ana);
  const seen = await alertsOf(app, false);
  await app.goOffline();
  for (const body of ['One', 'Two', 'Three']) await post(ben, room, body);
  await app.goOnline();
  await expect.poll(() => seen.bodies).toEqual(['Three']);
  await (await appOf(server, ana)).engine.link.ask('read', { conversationId: room });
  await expect.poll(() => seen.onShow).toEqual([]);
  await post(ben, room, 'Four');
  await expect.poll(() => seen.bodies).toEqual(['Three', 'Four']);
});

test('a device stays quiet while I use another, across reconnections of either', async () => {
  const { server, ana, ben, room } = await openOffice();
  const [phone, laptop] = [await appOf(server, ana), await appOf(server, ana)];
  const [onPhone, onLaptop] = [await alertsOf(phone, false), await alertsOf(laptop, true)];
  const quiet = () => phone.engine.alerts.attendance.momentFor({} as Message).activeElsewhere;
  await expect.poll(quiet).toBe(true);
  await laptop.goOffline();
  await expect.poll(quiet).toBe(false);
  await laptop.goOnline();
  await phone.goOffline();
  await phone.goOnline();
  await expect.poll(quiet).toBe(true);
  await until(phone.engine.catchingUp, (busy) => !busy);

  await post(ben, room, 'At the desk');
  await expect.poll(() => onLaptop.bodies).toEqual(['At the desk']);
  laptop.engine.alerts.attendance.setInFront(false);
  await expect.poll(quiet).toBe(false);
  await post(ben, room, 'Away');
  await expect.poll(() => onPhone.bodies).toEqual(['Away']);
});

test('off duty only what is urgent alerts, and the night stays quiet when I catch up on it', async () => {
  const { server, ana, ben, room } = await openOffice();
  const app = await appOf(server, ana);
  const seen = await alertsOf(app, true);
  await ana.call(routes.tapDuty, { body: { action: 'end' } });
  await post(ben, room, `Quiet, <@${ana.id}>`);
  await ben.call(routes.markUrgent, { params: await post(ben, room, `Help, <@${ana.id}>`) });
  await expect.poll(() => seen.bodies).toEqual([`Help, <@${ana.id}>`]);

  const other = await createRoom(ben, [ana], { name: 'Yard' });
  const day = await createRoom(ben, [ana], { name: 'Desk' });
  await app.goOffline();
  await post(ben, other, 'By night');
  await ana.call(routes.tapDuty, { body: { action: 'start' } });
  await post(ben, day, 'By day');
  await app.goOnline();
  await expect.poll(() => seen.bodies.slice(1)).toEqual(['By day']);
});

test('a device with no connection knows that I am off duty, and when that ends', async () => {
  const { server, ana } = await openOffice();
  const app = await appOf(server, ana);
  const pauseEnd = new Date(Date.now() + 3_600_000);
  await ana.call(routes.tapDuty, { body: { action: 'pause', until: pauseEnd.toISOString() } });
  await until(app.engine.duty.store, (duty) => duty?.onDuty === false);
  await app.engine.cache.flush();
  await app.goOffline();
  const { duty } = (await app.device.launch()).engine;
  expect(duty.current().onDuty).toBe(false);
  vi.useFakeTimers({ toFake: ['Date'], now: pauseEnd });
  const afterwards = duty.current();
  vi.useRealTimers();
  expect(afterwards).toMatchObject({ onDuty: true, onSince: pauseEnd.toISOString() });
});
