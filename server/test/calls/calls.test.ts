import { createHmac, randomUUID } from 'node:crypto';
import { routes } from '@bpc/protocol';
import { expect, test, vi } from 'vitest';
import { timestamp } from '../../src/platform/clock';
import { act, dial, historyOf, numbers, openPhones, reaches, recordOf, talk } from './phones';

test('every device rings, the first to answer wins, and each person gets one row with the time talked', async () => {
  const { server, ana, ben, pass } = await openPhones();
  const laptop = await server.addDevice(ben);
  const [onPhone, watcher] = [await ben.connect(), await ana.connect()];
  await watcher.send('presence:watch', { userIds: [ben.id] });
  const call = await dial(ana, '(202) 555-0101');
  expect(call).toMatchObject({ state: 'ringing', remoteUserId: ben.id, simulated: false, caller: { name: 'Ben' } });
  expect(await onPhone.next('call:incoming')).toMatchObject({ id: call.id, remoteNumber: numbers.ana, label: 'none' });
  expect((await laptop.call(routes.summariseCalls)).live).toMatchObject([{ state: 'ringing' }]);

  await pass(5);
  const answers = await Promise.all([ben, laptop].map((device) => device.attempt(routes.acceptCall, { params: call })));
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);
  await watcher.next('presence', ([{ presence }]) => presence === 'in_call');
  expect((await act(laptop, routes.declineCall, call)).state).toBe('active');

  await pass(30);
  await act(ana, routes.endCall, call);
  await reaches(onPhone, 'ended');
  for (const person of [ana, ben]) expect(await historyOf(person)).toMatchObject([{ state: 'ended', durationSec: 30 }]);
  expect(await ben.call(routes.summariseCalls)).toEqual({ live: [], unseenMissed: 0, unheardVoicemail: 0 });
});

test('signals pass only along an open link, whose TURN credentials are short-lived', async () => {
  const { ana, ben, clock } = await openPhones({ TURN_URL: 'turn:127.0.0.1:3478', TURN_SECRET: 'shared' });
  const [anas, bens] = [await ana.connect(), await ben.connect()];
  const { id, media } = await talk(ana, ben);
  const [link] = media.links;
  expect((await recordOf(ben, { id })).media.links).toEqual([{ ...link, offers: !link.offers, userId: ana.id }]);
  const username = `${clock.now().getTime() / 1000 + 3600}:${ana.id}`;
  const credential = createHmac('sha1', 'shared').update(username).digest('base64');
  expect(media.iceServers).toEqual([{ urls: ['turn:127.0.0.1:3478'], username, credential }]);

  const signal = { id, linkId: link.id, description: { type: 'offer', sdp: 'v=0' } };
  await anas.send('call:signal', signal);
  expect(await bens.next('call:signal')).toEqual(signal);
  await act(ana, routes.sendTones, { id }, { tones: '1#' });
  expect(await bens.next('call:tones')).toEqual({ id, tones: '1#' });
  await act(ben, routes.holdCall, { id }, { on: true });
  expect(await recordOf(ana, { id })).toMatchObject({
    media: { links: [{ sends: false }] },
    participants: [{ state: 'held' }],
  });
  await act(ben, routes.endCall, { id });
  expect((await anas.send('call:signal', signal)).error?.code).toBe('conflict');
});

test.each([
  [numbers.customer, [0.5, 2], 'active', null],
  ['+12025550196', [0.5, 44.5], 'ended', 'no_answer'],
  ['+12025550197', [0.5], 'ended', 'busy'],
  ['+12025550198', [0.5], 'failed', 'unreachable'],
  ['+12025550199', [0.5, 2, 10], 'ended', null],
])('a simulated call to %s, after %j seconds, is %s', async (to, spans, state, reason) => {
  const { ana, pass } = await openPhones();
  const call = await dial(ana, to);
  expect(call).toMatchObject({ state: 'dialing', simulated: true, localNumber: numbers.ana, label: 'unknown' });
  await pass(...spans);
  expect(await recordOf(ana, call)).toMatchObject({ state, reason, remoteNumber: to });
});

test('a repeated request makes one call, and bad targets get their cause', async () => {
  const { server, ana, ben } = await openPhones();
  const body = { id: randomUUID(), to: numbers.customer };
  await Promise.all([1, 2].map(() => ana.call(routes.placeCall, { body })));
  await expect(ben.call(routes.placeCall, { body })).rejects.toMatchObject({ code: 'not_found' });
  for (const typed of ['911', '٩١١', "'112"]) await expect(dial(ana, typed)).rejects.toThrow('emergency');
  await expect(dial(ana, 'reception')).rejects.toThrow('not a phone number');
  await expect(dial(ana, numbers.ana)).rejects.toThrow('yourself');
  await expect(dial(ana, await server.addPerson(await server.createOrg(), 'Zed'))).rejects.toThrow('does not exist');
  expect(await historyOf(ana)).toHaveLength(1);
});

test('an unanswered call is missed at 45 seconds, across a restart, and its badge clears', async () => {
  const { server, ana, ring, pass } = await openPhones();
  const call = await ring('202-555-0143');
  await server.restart();
  await pass(44);
  expect((await recordOf(ana, call)).state).toBe('ringing');
  await pass(1);
  const [missed] = await historyOf(ana, { view: 'missed' });
  expect(missed).toMatchObject({ id: call.id, remoteNumber: numbers.customer, startedAt: '2027-01-04T09:00:00.000Z' });
  await ring(numbers.customer, numbers.ana, { hangUpAfterSec: 2 });
  await pass(2);
  await ana.call(routes.markCallsSeen, { body: { upTo: missed.position } });
  expect((await ana.call(routes.summariseCalls)).unseenMissed).toBe(1);
});

test('a late Accept says that the call ended', async () => {
  const { ana, ring, pass } = await openPhones();
  const call = await ring(numbers.customer, numbers.ana, { hangUpAfterSec: 2 });
  await pass(2, 3);
  await expect(act(ana, routes.acceptCall, call)).rejects.toThrow('This call has ended.');
  expect(await historyOf(ana)).toMatchObject([{ state: 'missed' }]);
});

test('a withheld caller rings, and a number that nobody has does not', async () => {
  const { ana, ring } = await openPhones();
  for (const from of ['Anonymous', '', '+266696687']) {
    expect(await recordOf(ana, await ring(from))).toMatchObject({
      state: 'ringing',
      remoteKind: 'withheld',
      remoteNumber: null,
    });
  }
  await expect(ring(numbers.customer, '+12025550177')).rejects.toThrow('Nobody here answers');
});

test('a call lasts while its socket does, and ends by itself once a party has vanished', async () => {
  const { server, ana, ben, clock, pass } = await openPhones();
  const call = await talk(ana, ben);
  const sockets = [await ana.connect(), await ben.connect()];
  for (const [index, person] of [ana, ben].entries())
    await sockets[index].send('call:attend', await recordOf(person, call));
  const leasedLegs = () =>
    server.running.platform.database.sql
      .selectFrom('callLegs')
      .select('id')
      .where('dueAt', '>=', timestamp(clock, 30_000))
      .execute();
  for (let turn = 0; turn < 9; turn++) {
    await pass(10);
    await expect.poll(leasedLegs).toHaveLength(2);
  }
  expect((await recordOf(ana, call)).state).toBe('active');
  sockets[1].close();
  await sockets[0].flush();
  await pass(...Array<number>(6).fill(10));
  for (const person of [ana, ben])
    expect(await recordOf(person, call)).toMatchObject({ state: 'failed', reason: 'lost' });
});

test('a customer is transferred there and back, with a third party added on the way', async () => {
  const { ana, ben, cleo, ring } = await openPhones();
  const call = await ring();
  await act(ana, routes.acceptCall, call);
  expect(await act(ana, routes.transferCall, call, { to: ben.id })).toMatchObject({
    state: 'ended',
    reason: 'transferred',
  });
  const via = { how: 'transfer', userId: ana.id };
  expect(await act(ben, routes.acceptCall, call)).toMatchObject({ remoteNumber: numbers.customer, via });
  await act(ben, routes.addToCall, call, { to: cleo.id });
  await expect(act(ben, routes.addToCall, call, { to: cleo.id })).rejects.toThrow('already in this call');
  expect((await act(cleo, routes.acceptCall, call)).media.links).toMatchObject([{ userId: ben.id }]);

  await act(ben, routes.transferCall, call, { to: ana.id });
  const [again, first] = await historyOf(ana);
  expect([again.state, first.state]).toEqual(['ringing', 'ended']);
  expect((await act(ana, routes.acceptCall, again)).participants).toHaveLength(2);
  await act(cleo, routes.endCall, call);
  await act(ana, routes.transferCall, again, { to: '+12025550150' });
  expect((await ana.call(routes.summariseCalls)).live).toEqual([]);
});

test('the simulated line hangs up on #', async () => {
  const { ana, ring, pass } = await openPhones();
  const call = await act(ana, routes.acceptCall, await ring());
  await act(ana, routes.sendTones, call, { tones: '#' });
  await pass(1);
  expect((await recordOf(ana, call)).state).toBe('ended');
});

test('a call moves to another device only while it is on offer, and ends when that device is signed out', async () => {
  const { server, ana, ben, pass } = await openPhones();
  const laptop = await server.addDevice(ana);
  const socket = await laptop.connect();
  const call = await talk(ana, ben);
  await act(ana, routes.moveCall, call, { on: true });
  await socket.next('call:move-offer');
  await pass(45);
  await expect(act(laptop, routes.acceptCall, call)).rejects.toThrow('another device');

  await act(ana, routes.moveCall, call, { on: true });
  const moved = await act(laptop, routes.acceptCall, call);
  expect(moved).toMatchObject({ state: 'active', deviceId: laptop.deviceId, moving: false });
  expect(moved.media.links[0].id).not.toBe(call.media.links[0].id);
  await ana.call(routes.removeDevice, { params: { id: laptop.deviceId } });
  expect((await recordOf(ben, call)).state).toBe('ended');
});

test('the history pages without a gap', async () => {
  const { ana, ring } = await openPhones();
  const ids = [];
  for (let count = 0; count < 52; count++) ids.unshift((await ring()).id);
  const first = await ana.call(routes.listCalls);
  const rest = await ana.call(routes.listCalls, { query: { before: first.items.at(-1)!.position } });
  expect([first.more, rest.more]).toEqual([true, false]);
  expect([...first.items, ...rest.items].map(({ id }) => id)).toEqual(ids);
});

test('an extension is keyed in once its line answers, and says who behind a switchboard is called', async () => {
  const { server, ana, ben, pass } = await openPhones();
  const keyed = vi.spyOn(server.running.features.carrier, 'sendTones');
  for (const [name, extension] of [
    ['Dana Cruz', '11'],
    ['Sam Lee', '12'],
  ]) {
    await ana.call(routes.createContact, {
      body: { name, company: 'Harbour', numbers: [{ number: numbers.customer, extension }] },
    });
  }
  const call = await dial(ana, `${numbers.customer};ext=12`);
  expect(call).toMatchObject({ remoteNumber: numbers.customer, extension: '12', caller: { name: 'Sam Lee' } });
  await pass(0.5);
  expect(keyed).not.toHaveBeenCalled();
  await pass(2);
  await act(ana, routes.holdCall, call, { on: true });
  await act(ana, routes.endCall, call);

  await act(ana, routes.addToCall, await talk(ana, ben), { to: `${numbers.customer} x11` });
  await pass(0.5, 2);
  expect(keyed.mock.calls.map(([, , tones]) => tones)).toEqual(['12', '11']);
});
