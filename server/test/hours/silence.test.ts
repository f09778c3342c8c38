import { type AlwaysThrough, routes } from '@bpc/protocol';
import { expect, test } from 'vitest';
import { hour, second, timestamp } from '../../src/platform/clock';
import { act, numbers, talk } from '../calls/phones';
import { silentWav } from '../calls/sounds';
import { faxIn } from '../fax/papers';
import { createRoom, post } from '../messaging/office';
import { type Office, openAt, setHours, tap } from './evenings';

type Scene = Office & { room: string };

/** Something that Ana or a customer does to Ben. Each channel has a row. */
interface Kind {
  name: string;
  happen(scene: Scene, urgent: boolean): Promise<unknown>;
  /** Whom Ben lets through, so that this always reaches him. */
  pass: keyof AlwaysThrough;
  /** The words of the push. */
  shows: RegExp;
  rings?: true;
  cannotBeUrgent?: true;
  alwaysAlerts?: true;
}

const passOn =
  (route: typeof routes.transferCall | typeof routes.addToCall) =>
  async ({ ana, ben, cleo }: Scene, anyway: boolean) =>
    act(ana, route, await talk(ana, cleo), { to: ben.id, anyway });

const kinds: Kind[] = [
  {
    name: 'a direct message',
    happen: ({ ana, chat }, urgent) => post(ana, chat, 'Are you there?', { urgent }),
    pass: 'people',
    shows: /New message/,
  },
  {
    name: 'a mention',
    happen: ({ ana, ben, room }, urgent) => post(ana, room, `<@${ben.id}> look`, { urgent }),
    pass: 'rooms',
    shows: /Mentioned you/,
  },
  {
    name: 'a mention of the room',
    happen: ({ ana, room }, urgent) => post(ana, room, '<!room> look', { urgent }),
    pass: 'people',
    shows: /Mentioned you/,
    cannotBeUrgent: true,
  },
  {
    name: 'a reply',
    happen: async ({ ana, ben, chat }, urgent) =>
      post(ana, chat, 'Yes', { urgent, threadId: (await post(ben, chat, 'Done?')).id }),
    pass: 'people',
    shows: /New reply/,
  },
  {
    name: 'an edit that mentions',
    async happen({ ana, ben, room }, urgent) {
      const params = await post(ana, room, 'Look');
      await ana.call(routes.editMessage, { params, body: { body: `Look, <@${ben.id}>` } });
      if (urgent) await ana.call(routes.markUrgent, { params });
    },
    pass: 'rooms',
    shows: /Mentioned you/,
  },
  {
    name: 'a task',
    happen: ({ ana, ben }) => ana.call(routes.createTask, { body: { title: 'Lock up', assigneeId: ben.id } }),
    pass: 'people',
    shows: /Assigned you a task/,
    cannotBeUrgent: true,
  },
  {
    name: 'a task in a room',
    happen: ({ ana, ben, room }) =>
      ana.call(routes.createTask, { body: { title: 'Lock up', assigneeId: ben.id, conversationId: room } }),
    pass: 'rooms',
    shows: /Assigned you a task/,
    cannotBeUrgent: true,
  },
  {
    name: "a colleague's call",
    happen: ({ ana, ben }, anyway) => ana.call(routes.placeCall, { body: { to: ben.id, anyway } }),
    pass: 'people',
    shows: /work call/,
    rings: true,
  },
  { name: 'a transfer', happen: passOn(routes.transferCall), pass: 'people', shows: /work call/, rings: true },
  { name: 'being added to a call', happen: passOn(routes.addToCall), pass: 'people', shows: /work call/, rings: true },
  {
    name: "a customer's call and voicemail",
    happen: ({ ring }) => ring(numbers.customer, numbers.ben, { voicemailPath: silentWav() }),
    pass: 'contacts',
    shows: /Incoming work call.*New work voicemail/,
    rings: true,
    cannotBeUrgent: true,
  },
  {
    name: 'an invitation to a meeting',
    happen: ({ ana, ben }) =>
      ana.call(routes.createMeeting, {
        body: { title: 'Plans', startAt: '2028-01-04T10:00:00Z', inviteeIds: [ben.id] },
      }),
    pass: 'people',
    shows: /Meeting invitation/,
    cannotBeUrgent: true,
  },
  {
    name: 'a meeting that starts',
    happen: ({ ana, ben }) => ana.call(routes.createMeeting, { body: { title: 'Plans', inviteeIds: [ben.id] } }),
    pass: 'people',
    shows: /Meeting starting/,
    cannotBeUrgent: true,
  },
  {
    name: "a customer's text",
    happen: ({ server }) => server.running.features.textCarrier.deliver(numbers.customer, numbers.ben, 'Are you open?'),
    pass: 'contacts',
    shows: /New work text/,
    cannotBeUrgent: true,
  },
  {
    name: "a customer's fax",
    happen: ({ server }) => faxIn(server, numbers.customer, numbers.ben),
    pass: 'contacts',
    shows: /New work fax/,
    cannotBeUrgent: true,
  },
  {
    name: 'his own reminder',
    async happen({ ben, chat, clock }) {
      const params = await post(ben, chat, 'Order toner');
      await ben.call(routes.saveMessage, { params, body: { remindAt: timestamp(clock, second) } });
    },
    pass: 'people',
    shows: /Reminder/,
    alwaysAlerts: true,
  },
];

test.for(kinds)('$name reaches Ben only on duty, when urgent or when always allowed', async (kind) => {
  const office = await openAt('10:00');
  const { ana, ben, clock, gateway, pass, passTo, pushed } = office;
  const room = await createRoom(ana, [ben]);
  const contact = await ana.call(routes.createContact, {
    body: { name: 'Sam Lee', numbers: [{ number: numbers.customer }] },
  });
  await setHours(ben);

  async function outcome(urgent = false) {
    const desk = await ben.connect();
    const requests = gateway.requests;
    await kind.happen({ ...office, room }, urgent);
    // Long enough for any call to ring out, and then to end.
    for (const seconds of [0, 2, 45, 60]) {
      await pass(seconds);
      // With no turn to take in its events between two jumps of the clock, the socket would count as stalled.
      await desk.flush();
    }
    const notes = await pushed();
    await desk.flush();
    const rang = desk.received('call:incoming').length > 0;
    if (gateway.requests === requests && !rang) return 'nothing';
    expect([JSON.stringify(notes), rang]).toEqual([expect.stringMatching(kind.shows), kind.rings ?? false]);
    return notes.some(({ badge }) => badge !== undefined) ? 'alert and badge' : 'alert';
  }

  const onDuty = await outcome();
  await tap(ben, { action: 'pause', until: timestamp(clock, hour) });
  const paused = await outcome();
  await passTo('2027-01-04T20:00Z');
  const [off, urgent] = [await outcome(), await outcome(true)];
  const id = { people: ana.id, rooms: room, contacts: contact.id }[kind.pass];
  await ben.call(routes.letThrough, { params: { kind: kind.pass, id } });
  const always = await outcome();
  await ben.call(routes.stopLettingThrough, { params: { kind: kind.pass, id } });

  const quiet = kind.alwaysAlerts ? 'alert' : 'nothing';
  expect({ onDuty, paused, off, urgent, always, afterwards: await outcome() }).toEqual({
    onDuty: 'alert and badge',
    paused: quiet,
    off: quiet,
    urgent: kind.cannotBeUrgent ? quiet : 'alert',
    always: 'alert',
    afterwards: quiet,
  });
});

test('duty counts at the moment of sending, and clearing an alert off duty leaves the badge alone', async () => {
  const { ana, ben, chat, gateway, pass, pushed } = await openAt('10:00');
  await post(ana, chat, 'One');
  expect(await pushed()).toMatchObject([{ badge: 1 }]);
  gateway.faults.push({ status: 503, body: {} });
  await post(ana, chat, 'Retried');
  await pushed();
  await post(ana, chat, 'Just before');
  await tap(ben, { action: 'end' });
  await pass(60);
  expect(await pushed()).toEqual([]);
  expect(await ben.call(routes.getConversation, { params: { id: chat } })).toMatchObject({ unreadCount: 3 });
  await (await ben.connect()).send('read', { conversationId: chat });
  expect(await pushed()).toEqual([{ type: 'clear', tag: chat }]);
});
