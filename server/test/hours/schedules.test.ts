import { routes } from '@bpc/protocol';
import { expect, test } from 'vitest';
import { openPhones } from '../calls/phones';
import { post } from '../messaging/office';
import { startTestServer, TestClock, TestPerson, type TestServer } from '../support';
import { dutyOf, openAt, setHours, tap, weekdays } from './evenings';

const at = (asker: TestPerson, { id }: { id: string }, moment?: string) =>
  asker.call(routes.getAvailability, { params: { id }, query: { at: moment } });

const onDutyAt = (asker: TestPerson, person: { id: string }, ...moments: string[]) =>
  Promise.all(moments.map(async (moment) => (await at(asker, person, moment)).onDuty));

function recordTurns(server: TestServer, turns: object[] = []) {
  server.running.features.hours.turned.listen((_, turn) => void turns.push(turn));
  return turns;
}

test('shifts run past midnight, follow the clocks, and come back as they were given', async () => {
  const { ana, ben, cleo } = await openPhones();
  expect(await at(ana, ben)).toEqual({ onDuty: true, changesAt: null });
  await setHours(ben, { shifts: [{ day: 5, from: '21:00', to: '02:00' }] });
  expect(await onDutyAt(ana, ben, '2027-01-09T01:00Z', '2027-01-08T01:00Z', '2027-01-09T02:00Z')).toEqual([
    true,
    false,
    false,
  ]);

  const hours = { timeZone: 'America/New_York', shifts: weekdays(), coverUserId: cleo.id, autoReply: 'Back at nine' };
  expect([await setHours(ben, hours), await ben.call(routes.getHours)]).toEqual([hours, hours]);
  expect(await onDutyAt(ana, ben, '2027-03-15T13:30Z', '2027-03-15T21:30Z')).toEqual([true, false]);
  const { body } = await ana.request('GET', `/users/${ben.id}/availability?at=2027-03-15T14:30:00+01:00`);
  expect(body).toEqual({ onDuty: true, changesAt: '2027-03-15T21:00:00.000Z' });

  for (const bad of [{ timeZone: 'Mars' }, { shifts: [{ day: 0, from: '9', to: '5' }] }, { coverUserId: ben.id }]) {
    await expect(setHours(ben, bad)).rejects.toMatchObject({ code: 'invalid' });
  }
  await expect(at(ana, ben, 'soon')).rejects.toMatchObject({ code: 'invalid' });
  expect(await ben.call(routes.getHours)).toEqual(hours);
});

test('starting early brings alerts back at once, until the schedule takes over', async () => {
  const { ana, ben, cleo, chat, pushed, passTo } = await openAt('06:00');
  const shifts = weekdays('08:00');
  await setHours(ben, { shifts });
  const laptop = await ben.connect();
  expect(await tap(ben, { action: 'start' })).toMatchObject({ onDuty: true, changesAt: '2027-01-04T17:00:00.000Z' });
  await laptop.next('duty:updated', ({ onDuty }) => onDuty);
  await post(ana, chat, 'Early bird');
  expect(await pushed()).toHaveLength(1);
  expect(await onDutyAt(ana, ben, '2027-01-04T05:00Z', '2027-01-04T07:00Z')).toEqual([false, true]);
  await passTo('2027-01-05T06:30Z');
  expect(await dutyOf(ben)).toMatchObject({ onDuty: false, override: null });

  await tap(ben, { action: 'start' });
  await setHours(ben, { shifts, coverUserId: cleo.id });
  expect((await dutyOf(ben)).onDuty).toBe(true);
  await setHours(ben);
  expect(await dutyOf(ben)).toMatchObject({ onDuty: false, changesAt: '2027-01-05T09:00:00.000Z' });
  await expect(tap(ben, { action: 'pause', until: '2027-01-05T06:00:00Z' })).rejects.toMatchObject({ code: 'invalid' });
});

test('usual hours are read in my own zone until I set mine, and holidays always apply', async () => {
  const { server, org, ana, ben, pass } = await openPhones();
  await ben.call(routes.updateMe, { body: { timeZone: 'America/New_York' } });
  const desk = await ben.connect();
  const holidays = [{ from: '2027-01-06', to: '2027-01-06', name: 'Epiphany' }];
  await ana.call(routes.setUsualHours, { body: { shifts: weekdays(), holidays } });
  await pass(0);
  expect(await desk.next('duty:updated')).toMatchObject({ followsUsual: true, changesAt: '2027-01-04T14:00:00.000Z' });
  expect([(await at(ana, ana)).onDuty, (await at(ana, ben)).onDuty]).toEqual([true, false]);

  await server.running.features.accounts.sessions.open(ben.id, { platform: 'ios', name: 'Away', timeZone: 'UTC' });
  expect((await at(ana, ben)).onDuty).toBe(false);
  await ben.call(routes.updateMe, { body: { timeZone: 'UTC' } });
  await pass(0);
  await desk.next('duty:updated', ({ onDuty }) => onDuty);

  await setHours(ben, { shifts: weekdays('18:00', '22:00'), daysOff: [{ from: '2027-01-07', to: '2027-01-07' }] });
  const evenings = [5, 6, 7, 8].map((day) => `2027-01-0${day}T19:00Z`);
  expect(await onDutyAt(ana, ben, ...evenings)).toEqual([true, false, false, true]);
  expect(await ben.call(routes.followUsualHours)).toMatchObject({
    shifts: weekdays(),
    daysOff: [{ to: '2027-01-07' }],
  });

  const turns = recordTurns(server);
  const newcomer = await server.addPerson(org, 'Dee');
  await pass(0, 9 * 3600);
  expect(turns).toContainEqual({ userId: newcomer.id, onDuty: false, offSince: '2027-01-04T17:00:00.000Z' });
});

test('set-up can record the usual hours', async () => {
  const clock = new TestClock('2027-01-04T20:00:00.000Z');
  const server = await startTestServer({ clock });
  const link = await server.running.features.accounts.onboarding.setUpUrl();
  const tokens = await server.anonymous.call(routes.setUp, {
    body: {
      token: link!.split(/[/#=]/).at(-1)!,
      organisation: { name: 'Acme', plan: 'premium', country: 'US', timeZone: 'UTC' },
      usualHours: { shifts: weekdays() },
      displayName: 'Ana',
      email: 'ana@example.com',
      password: 'a long enough password',
    },
  });
  const ana = new TestPerson(server.url, clock, 'ana@example.com', tokens);
  expect(await dutyOf(ana)).toMatchObject({ onDuty: false, followsUsual: true, hours: { shifts: weekdays() } });
});

test('each turn is signalled once: by the schedule, a tap or an edit, and after a night of downtime', async () => {
  const { server, ben, clock, passTo, pass } = await openAt('10:00');
  const turns = recordTurns(server);
  const turn = (onDuty: boolean, time: string) => ({ userId: ben.id, onDuty, offSince: `2027-01-${time}:00.000Z` });
  await setHours(ben);
  await tap(ben, { action: 'pause', until: '2027-01-04T11:00:00Z' });
  await passTo('2027-01-04T11:00Z');
  await passTo('2027-01-04T17:00Z');
  await tap(ben, { action: 'end' });
  await setHours(ben, { shifts: weekdays('09:00', '18:00') });
  expect(turns.splice(0)).toEqual(
    [false, true].map((on) => turn(on, '04T10:00')).concat([false, true].map((on) => turn(on, '04T17:00'))),
  );

  await server.restart();
  recordTurns(server, turns);
  clock.advance(17 * 3600_000);
  await pass(0, 60);
  expect(turns).toEqual([turn(true, '04T18:00')]);
});
