import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';
import { routes } from '@bpc/protocol';
import { describe, expect, onTestFinished, test } from 'vitest';
import { type Clock, hour, minute, second, timestamp } from '../../src/platform/clock';
import { openOffice, post } from '../messaging/office';
import { TestClock } from '../support';
import { apnsGateway, fcmGateway, type Gateway, type Reply, webGateway } from './gateways';

/** Ben has a phone that takes push from the gateway. */
async function openWith(startGateway: (clock: Clock) => Promise<Gateway>, settings = {}) {
  const clock = new TestClock();
  const gateway = await startGateway(clock);
  const office = await openOffice({
    clock,
    settings: { ...gateway.settings, LOG_LEVEL: 'silent', PUBLIC_URL: 'https://chat.example.com', ...settings },
  });
  const phone = await office.server.addDevice(office.ben);
  await office.ana.call(routes.switchWebPush, { body: { on: true } });
  await phone.call(routes.setPushTarget, { body: gateway.target });
  /** Lets time pass, and gives what the gateway took meanwhile. */
  const pass = async (ms = 2 * second) => {
    clock.advance(ms);
    await office.server.running.platform.jobs.settle();
    return gateway.notes.splice(0);
  };
  return { ...office, clock, gateway, phone, pass };
}

test('no push goes out while the organisation has no plan', async () => {
  const { server, org, ana, room, pass } = await openWith(fcmGateway);
  const { organisations } = server.running.features.accounts;
  await post(ana, room, 'just before the end');
  await organisations.change(org.id, { subscriptionStatus: 'cancelled' });
  expect(await pass()).toEqual([]);
  await organisations.change(org.id, { subscriptionStatus: 'active' });
  await post(ana, room, 'back again');
  expect(await pass()).toHaveLength(1);
});

const fcmError = (status: number, errorCode: string): Reply => ({
  status,
  body: { error: { status: errorCode, details: [{ errorCode }] } },
});
const apnsError = (status: number, reason: string): Reply => ({ status, body: { reason } });

describe.for([
  {
    name: 'APNs',
    start: apnsGateway,
    passing: [
      apnsError(503, 'ServiceUnavailable'),
      apnsError(403, 'ExpiredProviderToken'),
      apnsError(429, 'TooManyRequests'),
    ],
    final: apnsError(403, 'InvalidProviderToken'),
    dead: [apnsError(410, 'Unregistered'), apnsError(400, 'BadDeviceToken')],
  },
  {
    name: 'FCM',
    start: fcmGateway,
    passing: [fcmError(503, 'UNAVAILABLE'), fcmError(401, 'UNAUTHENTICATED'), fcmError(429, 'QUOTA_EXCEEDED')],
    final: fcmError(400, 'INVALID_ARGUMENT'),
    dead: [fcmError(404, 'UNREGISTERED'), fcmError(403, 'SENDER_ID_MISMATCH')],
  },
  {
    name: 'Web Push',
    start: webGateway,
    passing: [{ status: 503 }, { status: 500 }, { status: 429 }],
    final: { status: 403 },
    dead: [{ status: 410 }, { status: 404 }],
  },
])('$name', ({ start, passing, final, dead }) => {
  test('a push survives a restart, and carries text only for someone who asks', async () => {
    const { server, ana, ben, room, pass } = await openWith(start);
    const { id } = await post(ana, room, 'the code is 4711');
    await server.restart();
    expect(await pass()).toEqual([
      {
        type: 'alert',
        tag: room,
        title: 'Ana in Dispatch',
        body: 'New message',
        badge: 1,
        sound: true,
        message: { id, conversationId: room, threadId: null, seq: 1 },
      },
    ]);
    await ben.call(routes.updateMe, { body: { preferences: { showPreviews: true } } });
    await post(ana, room, `**Hi** <@${ben.id}> ${'😀'.repeat(3000)}`);
    expect(await pass(2 * hour)).toMatchObject([{ body: expect.stringMatching(/^Hi @Ben 😀+…$/u), badge: 2 }]);
  });

  test('a passing fault is tried again, a refusal is not, and a dead address is dropped', async () => {
    const { ana, room, pass, gateway, phone } = await openWith(start);
    gateway.faults.push(...passing);
    await post(ana, room, 'one');
    for (let tries = 0; tries < passing.length; tries++) expect(await pass(5 * minute)).toEqual([]);
    expect(await pass(5 * minute)).toHaveLength(1);

    gateway.faults.push(final);
    await post(ana, room, 'two');
    expect([await pass(), await pass(hour)]).toEqual([[], []]);
    await phone.call(routes.testPush);
    expect(await pass()).toMatchObject([{ tag: 'test' }]);

    for (const fault of dead) {
      await phone.call(routes.setPushTarget, { body: gateway.target });
      gateway.faults.push(fault);
      const before = gateway.requests;
      for (const body of ['three', 'four']) await post(ana, room, body).then(() => pass());
      expect(gateway.requests - before).toBe(1);
    }
    await expect(phone.call(routes.testPush)).rejects.toThrow('not set up');
  });
});

test('a push is dropped if, by its turn, the message is read or deleted, or the person removed or signed out', async () => {
  const { ana, ben, room, pass, phone, gateway } = await openWith(apnsGateway);
  await post(ana, room, 'read at once');
  await ben.call(routes.markAllRead);
  await ana.call(routes.deleteMessage, { params: await post(ana, room, 'deleted') });
  expect(await pass()).toEqual([]);

  gateway.faults.push({ status: 503 });
  await post(ana, room, 'removed before the retry');
  await pass();
  await ana.call(routes.removeMember, { params: { id: room, userId: ben.id } });
  expect(await pass(hour)).toEqual([]);

  await ana.call(routes.addMembers, { params: { id: room }, body: { userIds: [ben.id] } });
  await post(ana, room, 'signed out');
  await ben.call(routes.removeDevice, { params: { id: phone.deviceId } });
  expect(await pass()).toEqual([]);
});

test('a phone is quiet while I am active elsewhere, but for my reminders', async () => {
  const { ana, ben, room, pass, clock } = await openWith(apnsGateway);
  const laptop = await ben.connect();
  await laptop.send('presence:active', { active: true });
  const message = await post(ana, room, 'one');
  await ben.call(routes.saveMessage, { params: message, body: { remindAt: timestamp(clock, minute) } });
  expect(await pass()).toEqual([]);
  expect(await pass(minute)).toMatchObject([{ title: 'Reminder: Ana in Dispatch' }]);
  await laptop.send('presence:active', { active: false });
  await post(ana, room, 'two');
  expect(await pass()).toHaveLength(1);
});

test('an edit alerts only the newly mentioned, and reading elsewhere clears the alert', async () => {
  const { ana, ben, room, pass } = await openWith(fcmGateway);
  await ben.call(routes.updateMembership, { params: { id: room }, body: { notify: 'mentions' } });
  const params = await post(ana, room, 'anyone?');
  expect(await pass()).toEqual([]);
  await ana.call(routes.editMessage, { params, body: { body: `<@${ben.id}>?` } });
  expect(await pass()).toMatchObject([{ body: 'Mentioned you' }]);
  await ana.call(routes.editMessage, { params, body: { body: `<@${ben.id}>, please?` } });
  expect(await pass()).toEqual([]);
  await ben.call(routes.markAllRead);
  expect(await pass()).toEqual([{ type: 'clear', tag: room, badge: 0 }]);
});

test('a phone that changes hands alerts only for its new user', async () => {
  const { ana, cleo, room, pass, gateway } = await openWith(apnsGateway);
  await cleo.call(routes.setPushTarget, { body: gateway.target });
  await post(ana, room, 'for Ben');
  expect(await pass()).toEqual([]);
});

test('Web Push waits as long as it is told, and stops when switched off', async () => {
  const { ana, room, pass, gateway, phone } = await openWith(webGateway);
  gateway.faults.push({ status: 429, headers: { 'retry-after': '600' } });
  await post(ana, room, 'one');
  expect([await pass(), await pass(9 * minute), await pass(minute)].map((notes) => notes.length)).toEqual([0, 0, 1]);
  expect((await ana.call(routes.switchWebPush, { body: { on: false } })).webPushKey).toBeNull();
  await post(ana, room, 'two');
  expect(await pass()).toEqual([]);
  await expect(phone.call(routes.setPushTarget, { body: gateway.target })).rejects.toThrow('not switched on');
});

test('a push address on a private host is never contacted unless the operator lists it', async () => {
  const { gateway, phone } = await openWith(webGateway, { OUTBOUND_ALLOW: 'localhost' });
  let connections = 0;
  const inside = createServer((socket) => socket.destroy(void connections++)).listen(0, '127.0.0.1');
  onTestFinished(() => void inside.close());
  await once(inside, 'listening');
  const { port } = inside.address() as AddressInfo;
  const connectionsAfter = async (origin: string) => {
    await phone.call(routes.setPushTarget, { body: { ...gateway.target, endpoint: `${origin}:${port}/` } as never });
    await expect(phone.call(routes.testPush)).rejects.toMatchObject({ code: 'unavailable' });
    return connections;
  };
  for (const origin of ['http://127.0.0.1', 'https://127.0.0.1', 'https://2130706433'])
    expect(await connectionsAfter(origin)).toBe(0);
  expect(await connectionsAfter('https://localhost')).toBe(1);
});
