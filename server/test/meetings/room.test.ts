import { randomUUID } from 'node:crypto';
import { type NewMeeting, roomRequests, routes } from '@bpc/protocol';
import { expect, test } from 'vitest';
import { openPhones } from '../calls/phones';
import { join, knock, takeSeat } from './seats';

async function openMeeting(details: Partial<NewMeeting> = {}) {
  const phones = await openPhones();
  const { ana, ben, server, org } = phones;
  const meeting = await ana.call(routes.createMeeting, {
    body: { title: 'Planning', inviteeIds: [ben.id], ...details },
  });
  const stateNow = async () => (await ana.call(routes.getMeeting, { params: meeting })).state;
  const setPlan = (plan: 'basic') => server.running.features.accounts.organisations.change(org.id, { plan });
  return { ...phones, meeting, stateNow, setPlan };
}

type Seat = Awaited<ReturnType<typeof takeSeat>>;

async function admit(host: Seat, guest: Seat, name: string) {
  const lobby = await host.next('lobby', (waiting) => waiting.some((each) => each.name === name));
  const seatId = lobby.find((each) => each.name === name)!.id;
  const { error } = await host.send('admit', { seatId });
  if (!error) await guest.next('status', (status) => status === 'in');
  return { seatId, error };
}

test('a guest learns and does nothing until admitted, and nothing after being removed', async () => {
  const { server, ana, ben, cleo, meeting } = await openMeeting();
  await expect(join(server, cleo, meeting)).rejects.toMatchObject({ code: 'not_found' });
  const [host, member, guest] = [
    await join(server, ana, meeting),
    await join(server, ben, meeting),
    await knock(server, meeting, 'Gus'),
  ];
  await host.send('switches', { screen: true });
  await host.send('chat', { id: randomUUID(), body: 'Before Gus' });
  const hostId = (await host.room()).myId;
  const attempt = {
    id: randomUUID(),
    body: 'Hi',
    points: [[0, 0]],
    seatId: hostId,
    on: true,
    peer: hostId,
    linkId: 'x',
    feeds: [],
  };
  const tryAll = async () => {
    for (const request of Object.keys(roomRequests).filter((name) => name !== 'leave')) {
      expect((await guest.send(request, attempt)).error?.code, request).toBe('forbidden');
    }
  };
  await tryAll();
  expect(guest.events).toEqual([{ event: 'status', payload: 'lobby' }]);
  expect(
    (await server.anonymous.request('GET', '/me', undefined, { authorization: `Bearer ${guest.ticket}` })).status,
  ).toBe(401);
  await expect(takeSeat(server, `${guest.ticket}x`)).rejects.toThrow('Open the meeting link again');

  const { seatId } = await admit(host, guest, 'Gus');
  expect((await guest.room()).participants.map(({ name }) => name)).toEqual(['Ana', 'Ben', 'Gus']);
  await guest.send('signal', attempt);
  expect(await host.next('signal')).toEqual({ linkId: 'x', peer: seatId });
  for (const request of ['admit', 'remove', 'record', 'end'])
    expect((await member.send(request, attempt)).error?.code).toBe('forbidden');
  expect(member.received('lobby')).toEqual([]);

  await host.send('remove', { seatId });
  await guest.next('status', (status) => status === 'removed');
  const heard = guest.events.length;
  await host.send('chat', { id: randomUUID(), body: 'After Gus' });
  await tryAll();
  expect(guest.events).toHaveLength(heard);
  expect((await takeSeat(server, guest.ticket)).status).toBe('removed');
});

test('the plan limits participants, counting the host and admitted guests, and gates recording', async () => {
  const { server, ana, ben, meeting, setPlan } = await openMeeting({ recordingEnabled: true });
  const host = await join(server, ana, meeting);
  const member = await join(server, ben, meeting);
  expect((await member.room()).recordingId).not.toBeNull();
  await setPlan('basic');
  expect(await host.room()).toMatchObject({ recordingId: null, mayRecord: false });
  expect((await host.send('record', { on: true })).error?.code).toBe('not_in_plan');
  const errors = [];
  for (const name of ['One', 'Two', 'Three'])
    errors.push((await admit(host, await knock(server, meeting, name), name)).error?.message);
  expect(errors).toEqual([undefined, undefined, 'This meeting is full: it holds 4 people.']);
  await expect(join(server, await server.addDevice(ben), meeting)).rejects.toThrow('full');
});

test('changes come in unbroken order, and marks last as long as their screen', async () => {
  const { server, ana, ben, meeting } = await openMeeting();
  const [host, member] = [await join(server, ana, meeting), await join(server, ben, meeting)];
  const { rev } = await member.room();
  const line = { id: randomUUID(), body: 'Once' };
  await host.send('switches', { screen: true, mic: true });
  for (const repeat of [line, line]) await host.send('chat', repeat);
  await member.send('mark', { id: randomUUID(), points: [[0.5, 0.25]] });
  expect(await host.room()).toMatchObject({ chat: [line], marks: [{ points: [[0.5, 0.25]] }] });
  await member.send('switches', { screen: true });
  expect(await member.room()).toMatchObject({
    marks: [],
    participants: [{ screen: false, mic: true }, { screen: true }],
  });
  expect(member.received('change').map((change) => change.rev - rev)).toEqual([1, 2, 3, 4]);
  await host.send('end', null);
  await member.next('status', (status) => status === 'ended');
  await expect(knock(server, meeting, 'Late')).rejects.toThrow('This meeting is over.');
});

test('a dropped guest rejoins without the lobby, across a restart, and an abandoned meeting ends by itself', async () => {
  const { server, ana, meeting, pass, stateNow } = await openMeeting();
  const [host, guest] = [await join(server, ana, meeting), await knock(server, meeting, 'Gus')];
  await admit(host, guest, 'Gus');
  await server.restart();
  await pass(31);
  expect(await stateNow()).toBe('live');
  expect((await takeSeat(server, guest.ticket, guest.session)).status).toBe('left');
  const back = await takeSeat(server, guest.ticket);
  expect((await back.room()).participants).toMatchObject([{ name: 'Gus' }]);
  await back.send('leave', null);
  await pass(300);
  expect(await stateNow()).toBe('ended');
  expect((await ana.call(routes.listMeetings, { query: { view: 'past' } })).items).toMatchObject([{ id: meeting.id }]);
});

test('looking in early does not use a meeting up, and one that nobody joins passes', async () => {
  const { server, ana, meeting, pass, stateNow } = await openMeeting({
    startAt: '2027-01-04T12:00:00Z',
    durationMin: 15,
  });
  await (await join(server, ana, meeting)).send('leave', null);
  await pass(300);
  expect(await stateNow()).toBe('scheduled');
  await pass(3.25 * 3600);
  expect(await stateNow()).toBe('ended');
  await expect(ana.call(routes.createMeeting, { body: { title: 'Late', startAt: meeting.startAt } })).rejects.toThrow(
    'future',
  );
});
