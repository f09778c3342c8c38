import { limits, routes } from '@bpc/protocol';
import { expect, test } from 'vitest';
import { act, dial, numbers } from '../calls/phones';
import { silentWav } from '../calls/sounds';
import { openAt, setHours, tap } from '../hours/evenings';
import { createRoom, post, view } from '../messaging/office';
import type { TestPerson } from '../support';

const tuesday = '2027-01-05T09:00:00.000Z';
const wednesday = '2027-01-06T09:00:00.000Z';

const summaryOf = (person: TestPerson) => person.call(routes.getAway);

/** Each item in a few words. */
async function linesOf(person: TestPerson) {
  const lines = (await summaryOf(person)).items.map((item) => {
    if (item.type === 'message') return `${item.why} ${item.count}: ${item.message.body.replace(/<@.*> /, '')}`;
    if (item.type !== 'call') return item.id;
    const what = item.section === 'cover' ? 'covered' : item.call.voicemail ? 'voicemail' : 'missed';
    return `${what} ${item.count}: ${item.call.remoteNumber}`;
  });
  return lines.sort();
}

/** Monday at 20:00. Ben went off duty at 17:00, and is in a room with the others. */
async function openEvening() {
  const office = await openAt('16:00');
  const { ana, ben, cleo, chat, pass, passTo, gateway } = office;
  await setHours(ben);
  const room = await createRoom(ana, [ben, cleo]);
  await passTo('2027-01-04T20:00Z');
  return {
    ...office,
    room,
    read: async (conversationId: string) => (await ben.connect()).send('read', { conversationId }),
    hold: (body: string, sender = ana, id = chat) =>
      sender.call(routes.scheduleMessage, { params: { id }, body: { body, sendAt: tuesday } }),
    /** Goes to a moment, and gives the alerts that the gateway has taken a little later. */
    async alertsAt(moment?: string) {
      if (moment) await passTo(moment);
      await pass(2, 2, 2);
      return gateway.notes.splice(0).filter(({ type }) => type === 'alert');
    },
  };
}

test('a busy night makes one notification, with the badge and no text', async () => {
  const { ana, ben, cleo, chat, room, hold, ring, pass, alertsAt } = await openEvening();
  await setHours(ben, { coverUserId: cleo.id });
  await post(ana, chat, 'Invoice sent');
  await post(ana, room, 'Van loaded');
  await post(cleo, room, `<@${ben.id}> quote ready`);
  const root = await post(ben, room, 'Who has the key?');
  await post(cleo, room, 'I do', { threadId: root.id });
  await hold('Morning!');
  await hold(`<@${ben.id}> see the plan`, cleo, room);
  const covered = await dial(ana, ben);
  await act(cleo, routes.acceptCall, covered);
  await act(ana, routes.endCall, covered);
  await ring(numbers.customer, numbers.ben, { voicemailPath: silentWav() });
  await pass(45, 0);
  expect([await alertsAt(), (await summaryOf(ben)).items]).toEqual([[], []]);

  const { unreadCount } = await view(ben, room);
  expect(await alertsAt(tuesday)).toEqual([
    expect.objectContaining({
      title: 'While you were away',
      body: '5 things need you',
      path: '/app/messages/away',
      // The room and its held message, two direct messages, a missed call and its voicemail.
      badge: unreadCount + 1 + 2 + 2,
    }),
  ]);
  expect((await summaryOf(ben)).absence?.since).toBe('2027-01-04T17:00:00.000Z');
  expect(await linesOf(ben)).toEqual([
    `covered 1: ${numbers.ana}`,
    'direct 2: Morning!',
    'mention 1: quote ready',
    'mention 1: see the plan',
    'room 3: see the plan',
    'thread 1: I do',
    `voicemail 1: ${numbers.customer}`,
  ]);

  await post(ana, chat, 'And one more');
  expect(await alertsAt()).toMatchObject([{ title: 'Ana' }]);
});

test('there is no notification when nothing needs me', async () => {
  const { ana, ben, cleo, chat, room, read, passTo, alertsAt } = await openEvening();
  expect([await alertsAt(tuesday), await linesOf(ben)]).toEqual([[], []]);

  await passTo('2027-01-05T20:00Z');
  await post(ana, room, 'Van loaded');
  await post(ana, chat, 'Read that night');
  await read(chat);
  const muted = await createRoom(cleo, [ben]);
  await ben.call(routes.updateMembership, { params: { id: muted }, body: { notify: 'off' } });
  await post(cleo, muted, `<@${ben.id}> hello`);
  expect([await alertsAt(wednesday), await linesOf(ben)]).toEqual([[], ['room 1: Van loaded']]);
});

test('it comes once, across restarts and a server that was down at nine', async () => {
  const { ana, chat, hold, server, clock, pass, alertsAt } = await openEvening();
  await post(ana, chat, 'Invoice sent');
  await hold('Morning!');
  clock.advance(14 * 3_600_000);
  await server.restart();
  await pass(0);
  await server.restart();
  expect(await alertsAt()).toMatchObject([{ body: '1 thing needs you' }]);
  await server.restart();
  expect(await alertsAt('2027-01-05T12:00Z')).toEqual([]);
});

test('starting early and ending a pause each tell me once, and so do held messages that come later', async () => {
  const { ana, ben, cleo, chat, room, hold, read, pass, passTo, alertsAt } = await openEvening();
  await post(ana, chat, 'Invoice sent');
  await hold('Morning!');
  await hold(`<@${ben.id}> see the plan`, cleo, room);
  await passTo('2027-01-05T06:00Z');
  await tap(ben, { action: 'start' });
  expect(await alertsAt()).toMatchObject([{ body: '1 thing needs you' }]);
  expect(await alertsAt(tuesday)).toMatchObject([{ body: '2 things need you' }]);

  await Promise.all([read(chat), read(room)]);
  await tap(ben, { action: 'pause', until: '2027-01-05T10:00:00.000Z' });
  await pass(60);
  await post(ana, chat, 'Lunch?');
  expect(await alertsAt('2027-01-05T10:00Z')).toMatchObject([{ body: '1 thing needs you' }]);
  expect((await summaryOf(ben)).absence?.since).toMatch('2027-01-05T09:00');
});

test('a held message that is sent by hand, or moved to another time, alerts like any other', async () => {
  const { ana, ben, hold, passTo, alertsAt } = await openEvening();
  const [first, second] = [await hold('Now'), await hold('Later')];
  await ana.call(routes.updateScheduled, { params: second, body: { sendAt: '2027-01-05T11:00:00.000Z' } });
  await passTo('2027-01-05T06:00Z');
  await tap(ben, { action: 'start' });
  await ana.call(routes.sendScheduledNow, { params: first });
  expect(await alertsAt()).toMatchObject([{ title: 'Ana' }]);
  expect(await alertsAt('2027-01-05T11:00Z')).toMatchObject([{ title: 'Ana' }]);
});

test('items clear as they are read, heard and called back, and with my right to see them', async () => {
  const { ana, ben, cleo, chat, room, read, ring, pass, alertsAt } = await openEvening();
  await post(ana, chat, 'Invoice sent');
  await post(cleo, room, `<@${ben.id}> quote ready`);
  const regretted = await post(cleo, room, `<@${ben.id}> never mind`);
  await dial(ana, ben);
  await dial(ana, ben);
  await ring(numbers.customer, numbers.ben);
  const voicemail = await ring(numbers.customer, numbers.ben, { voicemailPath: silentWav() });
  await pass(0);
  await alertsAt(tuesday);
  const [direct, mention] = ['direct 1: Invoice sent', 'mention 1: quote ready'];
  const [missed, left] = [`missed 2: ${numbers.ana}`, `voicemail 1: ${numbers.customer}`];

  await cleo.call(routes.deleteMessage, { params: regretted });
  expect(await linesOf(ben)).toEqual([direct, mention, missed, left]);
  await read(chat);
  await ana.call(routes.removeMember, { params: { id: room, userId: ben.id } });
  expect(await linesOf(ben)).toEqual([missed, left]);
  await act(ben, routes.markVoicemailHeard, voicemail);
  expect(await linesOf(ben)).toEqual([missed]);
  await dial(ben, ana);
  expect(await linesOf(ben)).toEqual([]);
});

test('what is left merges into the next absence without nagging, and Done clears only what I saw', async () => {
  const { ana, ben, chat, room, passTo, alertsAt } = await openEvening();
  await post(ana, chat, 'Monday');
  await alertsAt(tuesday);
  await passTo('2027-01-05T20:00Z');
  expect([await alertsAt(wednesday), await linesOf(ben)]).toEqual([[], ['direct 1: Monday']]);

  await passTo('2027-01-06T20:00Z');
  await post(ana, room, `<@${ben.id}> Wednesday`);
  expect(await alertsAt('2027-01-07T09:00Z')).toMatchObject([{ body: '2 things need you' }]);
  const otherDevice = await ben.connect();
  await ben.call(routes.dismissAway, { body: { until: wednesday } });
  await otherDevice.next('away:changed');
  expect(await linesOf(ben)).toEqual(['mention 1: Wednesday']);
  await ben.call(routes.dismissAway, { body: { until: '2027-01-07T09:00:00.000Z' } });
  expect(await summaryOf(ben)).toEqual({ absence: null, items: [], more: false });
  expect((await view(ben, chat)).unreadCount).toBe(1);
});

test('a long holiday gives a bounded summary, newest first', async () => {
  const { ana, ben, chat, room, passTo, alertsAt } = await openEvening();
  await setHours(ben, { daysOff: [{ from: '2027-01-05', to: '2027-01-24' }] });
  await Promise.all(Array.from({ length: 120 }, () => post(ana, room, `<@${ben.id}> again`)));
  await passTo('2027-01-20T12:00Z');
  await post(ana, chat, 'Welcome back');
  expect(await alertsAt('2027-01-25T09:00Z')).toHaveLength(1);
  const { items, more } = await summaryOf(ben);
  expect([items.length, more]).toEqual([limits.awayItems + 1, true]);
  expect([items[0], items.at(-1)]).toMatchObject([{ why: 'direct' }, { why: 'room', count: limits.unreadCount }]);
});
