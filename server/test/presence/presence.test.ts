import { routes } from '@bpc/protocol';
import { expect, test } from 'vitest';
import { minute, second, timestamp } from '../../src/platform/clock';
import { openOffice, post } from '../messaging/office';
import { TestClock } from '../support';

test('presence is combined across devices, and goes only to those who watch', async () => {
  const { server, ana, ben, cleo } = await openOffice({ clock: new TestClock() });
  const clock = server.running.platform.clock as TestClock;
  const [watcher, bystander] = [await ana.connect(), await cleo.connect()];
  const snapshot = async () => {
    await watcher.send('presence:watch', { userIds: [] });
    await watcher.send('presence:watch', { userIds: [ben.id] });
    return watcher.received('presence').at(-1)?.[0].presence;
  };
  expect(await snapshot()).toBe('offline');

  const [phone, laptop] = [await ben.connect(), await (await server.addDevice(ben)).connect()];
  clock.advance(second);
  await watcher.next('presence', ([{ presence }]) => presence === 'available');
  await phone.send('presence:set', { presence: 'busy' });
  phone.close();
  await laptop.flush();
  expect(await snapshot()).toBe('busy');
  laptop.close();
  await expect.poll(snapshot).toBe('offline');
  await bystander.flush();
  expect(bystander.received('presence')).toEqual([]);
});

test('changes in the same second reach a socket as one event, with only those whom it watches', async () => {
  const clock = new TestClock();
  const { ana, ben, cleo } = await openOffice({ clock });
  const [ofBoth, ofOne] = [await ana.connect(), await ana.connect()];
  await ofBoth.send('presence:watch', { userIds: [ben.id, cleo.id] });
  await ofOne.send('presence:watch', { userIds: [cleo.id] });
  await ben.connect();
  await cleo.connect();
  clock.advance(second);
  const arrivals = async (watcher: typeof ofOne) =>
    (await watcher.next('presence', ([{ presence }]) => presence === 'available')).map(({ userId }) => userId);
  expect([await arrivals(ofBoth), await arrivals(ofOne)]).toEqual([[ben.id, cleo.id], [cleo.id]]);
});

test('a status clears itself', async () => {
  const clock = new TestClock();
  const { ana, ben } = await openOffice({ clock });
  await ben.call(routes.setStatus, { body: { text: 'At lunch', expiresAt: timestamp(clock, minute) } });
  const watcher = await ana.connect();
  await watcher.send('presence:watch', { userIds: [ben.id] });
  expect(await watcher.next('presence')).toMatchObject([{ status: { text: 'At lunch' } }]);
  clock.advance(minute);
  expect(await watcher.next('presence')).toMatchObject([{ status: null }]);
});

test('typing reaches the members', async () => {
  const { ana, ben, room } = await openOffice();
  const [anas, bens] = [await ana.connect(), await ben.connect()];
  await anas.send('typing', { conversationId: room });
  expect(await bens.next('typing')).toEqual({ conversationId: room, threadId: null, userId: ana.id });
});

test('"Seen by" lists readers, and switches off both ways', async () => {
  const { ana, ben, cleo, room } = await openOffice();
  const [anas, bens] = [await ana.connect(), await ben.connect()];
  const seenBy = async (params: { id: string }) => (await ana.call(routes.listSeenBy, { params })).items;
  const share = (who: typeof ana, shareSeen: boolean) =>
    who.call(routes.updateMe, { body: { preferences: { shareSeen } } });
  const first = await post(ana, room, 'one');
  await ana.call(routes.addMembers, { params: { id: room }, body: { userIds: [cleo.id] } });
  expect(await seenBy(first)).toEqual([]);
  await bens.send('read', { conversationId: room });
  expect(await seenBy(first)).toEqual([ben.id]);
  await expect(ben.call(routes.listSeenBy, { params: first })).rejects.toMatchObject({ code: 'forbidden' });

  await share(ana, false);
  expect(await seenBy(first)).toEqual([]);
  await share(ana, true);
  await share(ben, false);
  const second = await post(ana, room, 'two');
  await bens.send('read', { conversationId: room });
  await anas.flush();
  expect([await seenBy(first), await seenBy(second)]).toEqual([[], []]);
  expect(anas.received('seen:changed')).toEqual([{ conversationId: room }]);
});

test('a refused watch changes nothing', async () => {
  const { ana, ben, room } = await openOffice();
  const watcher = await ana.connect();
  await watcher.send('presence:watch', { userIds: [ben.id] });
  expect((await watcher.send('presence:watch', { userIds: [room] })).error?.code).toBe('not_found');
  await ben.call(routes.setStatus, { body: { text: 'At lunch' } });
  await watcher.flush();
  expect(watcher.received('presence').at(-1)).toMatchObject([{ status: { text: 'At lunch' } }]);
});

test('of quick changes to presence, the last one stands', async () => {
  const { ana, ben } = await openOffice();
  const [watcher, bens] = [await ana.connect(), await ben.connect()];
  await watcher.send('presence:watch', { userIds: [ben.id] });
  for (let round = 0; round < 10; round++) {
    const choices = ['available', 'available', 'available', 'available', 'busy'];
    await Promise.all(choices.map((presence) => bens.send('presence:set', { presence })));
    await watcher.flush();
    expect(watcher.received('presence').at(-1)).toMatchObject([{ presence: 'busy' }]);
  }
});
