import { routes } from '@bpc/protocol';
import { expect, test } from 'vitest';
import { type Clock, timestamp } from '../../src/platform/clock';
import { act, dial, numbers, openPhones } from '../calls/phones';
import { silentWav } from '../calls/sounds';
import { post } from '../messaging/office';
import { TestClock } from '../support';
import { apnsGateway, fcmGateway, type Gateway, webGateway } from './gateways';

/** Ben has a phone that takes push from the gateway. */
async function openWith(startGateway: (clock: Clock) => Promise<Gateway>) {
  const clock = new TestClock();
  const gateway = await startGateway(clock);
  const settings = { LOG_LEVEL: 'silent', PUBLIC_URL: 'https://chat.example.com', FFMPEG_PATH: 'no-such-program' };
  const office = await openPhones({ ...gateway.settings, ...settings }, clock);
  const phone = await office.server.addDevice(office.ben);
  await office.ana.call(routes.switchWebPush, { body: { on: true } });
  await phone.call(routes.setPushTarget, { body: gateway.target });
  const pushedAfter = (seconds = 0) => office.pass(seconds).then(() => gateway.notes.splice(0));
  return { ...office, gateway, phone, pushedAfter };
}

test.for([
  { name: 'APNs', start: apnsGateway, terms: { category: 'calls' } },
  { name: 'FCM', start: fcmGateway, terms: { category: 'calls', channel: 'calls' } },
  { name: 'Web Push', start: webGateway, terms: {} },
])('$name: a call rings at once, becomes a missed call, and goes if it is answered', async ({ start, terms }) => {
  const { ana, ben, phone, gateway, pushedAfter } = await openWith(start);
  const call = await dial(ana, ben);
  const same = { tag: `call-${call.id}`, callId: call.id, body: 'Ana' };
  expect(await pushedAfter()).toMatchObject([{ ...same, title: 'Incoming work call', ringSeconds: 45, badge: 0 }]);
  await act(ana, routes.endCall, call);
  expect(await pushedAfter()).toMatchObject([
    { ...same, title: 'Missed call', path: `/app/calls/${call.id}`, badge: 1 },
  ]);
  const [ring, missed] = gateway.deliveries;
  expect(ring).toMatchObject({ urgent: true, lifeSeconds: 45, collapseKey: expect.any(String), ...terms });
  expect([missed.collapseKey, missed.category, missed.lifeSeconds]).toEqual([ring.collapseKey, undefined, 86_400]);
  await expect(act(phone, routes.acceptCall, call)).rejects.toThrow('This call has ended.');

  const next = await dial(ana, ben);
  await pushedAfter();
  await act(ben, routes.acceptCall, next);
  expect(await pushedAfter()).toMatchObject([{ type: 'clear', tag: `call-${next.id}`, parting: 'Work call answered' }]);
});

test('outside callers are named, a voicemail follows its missed call, and the badge adds up', async () => {
  const { server, ana, ben, ring, pushedAfter } = await openWith(fcmGateway);
  const withheld = await ring('Anonymous', numbers.ben);
  expect(await pushedAfter()).toMatchObject([{ body: 'Number withheld · Simulated line' }]);
  await act(ben, routes.declineCall, withheld);
  expect(await pushedAfter()).toMatchObject([{ type: 'clear', badge: 0 }]);

  await ring(numbers.customer, numbers.ben, { voicemailPath: silentWav() });
  const body = '+1 202 555 0143 · Unknown · Simulated line';
  expect(await pushedAfter()).toMatchObject([{ body }]);
  expect((await pushedAfter(45)).at(-1)).toMatchObject({ title: 'New work voicemail', body, badge: 2 });
  await server.restart();
  const room = await ana.call(routes.createConversation, { body: { kind: 'room', name: 'Yard', memberIds: [ben.id] } });
  await post(ana, room.id, 'Did you get that?');
  expect(await pushedAfter(2)).toMatchObject([{ title: 'Ana in Yard', badge: 3 }]);
});

test('a ring is tried again only while the call rings, and is never the last word', async () => {
  const { ana, ben, gateway, pushedAfter } = await openWith(fcmGateway);
  const down = { status: 503, body: {} };
  gateway.faults.push(down);
  const first = await dial(ana, ben);
  expect([await pushedAfter(), await pushedAfter(1)]).toMatchObject([[], [{ ringSeconds: 44 }]]);
  await act(ana, routes.endCall, first);
  await pushedAfter();

  gateway.faults.push(down);
  const second = await dial(ana, ben);
  await pushedAfter();
  await act(ana, routes.endCall, second);
  expect([await pushedAfter(), await pushedAfter(5)]).toMatchObject([[{ title: 'Missed call' }], []]);

  const id = crypto.randomUUID();
  gateway.meanwhile = async () => {
    gateway.meanwhile = undefined;
    await act(ana, routes.endCall, { id });
    await expect.poll(() => gateway.notes.length).toBe(1);
  };
  await ana.call(routes.placeCall, { body: { id, to: ben.id } });
  expect(await pushedAfter()).toMatchObject([{ title: 'Missed call' }, { ringSeconds: 45 }, { title: 'Missed call' }]);
});

test('a phone rings while another device is in use, and is then cleared without an alert', async () => {
  const { ana, ben, pushedAfter } = await openWith(fcmGateway);
  const desk = await ben.connect();
  await desk.send('presence:active', { active: true });
  const call = await dial(ana, ben);
  expect(await pushedAfter()).toMatchObject([{ ringSeconds: 45 }]);
  await act(ana, routes.endCall, call);
  expect(await pushedAfter()).toMatchObject([{ type: 'clear', badge: 1 }]);
  await desk.next('notice', ({ title }) => title === 'Missed call');
});

test('any notice waits for its time, and carries its preview only for someone who asks', async () => {
  const { server, ben, clock, pushedAfter } = await openWith(fcmGateway);
  const { platform, features } = server.running;
  const words = { title: 'Task', body: 'Due now', preview: { body: 'Order toner' }, path: '/app/tasks' };
  const kind = features.notifications.notices.define('task', {
    compose: async (_, id: string) => ({ id, tag: id, event: { type: 'reminder' }, ...words }),
  });
  const book = () => platform.database.write((tx) => kind.send(tx, ben.id, 'toner', { at: timestamp(clock, 5000) }));
  await book();
  expect(await pushedAfter(4)).toEqual([]);
  expect(JSON.stringify(await pushedAfter(1))).toMatch(/^(?!.*Order).*Due now/);
  await book();
  await ben.call(routes.updateMe, { body: { preferences: { showPreviews: true } } });
  expect(await pushedAfter(5)).toMatchObject([{ body: 'Order toner', path: '/app/tasks' }]);
});
