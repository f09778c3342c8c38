import fc from 'fast-check';
import { expect, test } from 'vitest';
import { availabilityAt, overrideFor, type Schedule, scheduledAt } from './schedule';

const weekdays = (timeZone: string, from = '09:00'): Schedule => ({
  timeZone,
  shifts: [1, 2, 3, 4, 5].map((day) => ({ day, from, to: '17:00' })),
});
const isOn = (schedule: Schedule, time: string) => scheduledAt(schedule, new Date(time)).onDuty;

test('a shift past midnight belongs to the day on which it starts', () => {
  const schedule = { timeZone: 'UTC', shifts: [{ day: 5, from: '21:00', to: '02:00' }] };
  const times = ['2027-01-09T01:00Z', '2027-01-08T01:00Z', '2027-01-09T02:00Z'];
  expect(times.map((time) => isOn(schedule, time))).toEqual([true, false, false]);
});

test('hours follow the clocks into summer time', () => {
  const schedule = weekdays('America/New_York');
  expect([isOn(schedule, '2027-03-15T13:30Z'), isOn(schedule, '2027-03-15T21:30Z')]).toEqual([true, false]);
});

test('starting early lasts until the schedule takes over, and ending early until the next shift', () => {
  const schedule = weekdays('UTC', '08:00');
  const tap = (kind: 'started' | 'ended', time: string) => ({
    schedule,
    override: overrideFor(schedule, kind, new Date(time)),
  });
  const early = tap('started', '2027-01-04T06:00Z');
  expect(availabilityAt(early, new Date('2027-01-04T06:00Z'))).toEqual({
    onDuty: true,
    changesAt: '2027-01-04T17:00:00.000Z',
  });
  expect(availabilityAt(early, new Date('2027-01-05T06:30Z')).onDuty).toBe(false);
  expect(availabilityAt(tap('ended', '2027-01-08T15:00Z'), new Date('2027-01-08T15:00Z'))).toEqual({
    onDuty: false,
    changesAt: '2027-01-11T08:00:00.000Z',
  });
});

test('with no shifts I am on duty, except on days off, however far away or long', () => {
  const now = new Date('2027-01-04T12:00Z');
  expect(scheduledAt({ timeZone: 'UTC', shifts: [] }, now)).toEqual({ onDuty: true, changesAt: null });
  const far = { timeZone: 'Asia/Tokyo', shifts: [], daysOff: [{ from: '9000-01-02', to: '9000-01-03' }] };
  expect(scheduledAt(far, now).changesAt).toBe('9000-01-01T15:00:00.000Z');
  const leave = { ...weekdays('UTC'), daysOff: [{ from: '2027-01-01', to: '2027-12-31' }] };
  expect(scheduledAt(leave, now)).toEqual({ onDuty: false, changesAt: '2028-01-03T09:00:00.000Z' });
});

/** Each starts a day or two before the clocks change there, if they do. */
const settings = [
  ['America/New_York', '2027-03-12'],
  ['America/New_York', '2027-11-05'],
  ['Europe/London', '2027-10-29'],
  ['Australia/Lord_Howe', '2027-04-02'],
  ['America/Santiago', '2027-09-03'],
  ['Asia/Kathmandu', '2027-12-30'],
  ['Pacific/Kiritimati', '2027-01-01'],
].map(([timeZone, start]) => {
  const format = new Intl.DateTimeFormat('sv', { timeZone, dateStyle: 'short', timeStyle: 'short' });
  const instants = Array.from({ length: 4 * 1440 }, (_, minute) => Date.parse(start) + minute * 60_000);
  return { timeZone, start, instants, readings: instants.map((instant) => format.format(instant)) };
});

const addDays = (date: string, days: number) =>
  new Date(Date.parse(date) + days * 86_400_000).toISOString().slice(0, 10);

/** Watches the wall clock minute by minute. A shift begins once the clock has reached its start, and likewise ends. */
function reference({ shifts, daysOff = [] }: Schedule, { start, readings }: (typeof settings)[number]) {
  const spans = [-2, -1, 0, 1, 2, 3, 4, 5].flatMap((offset) => {
    const date = addDays(start, offset);
    if (daysOff.some(({ from, to }) => from <= date && date <= to)) return [];
    return shifts
      .filter(({ day }) => day % 7 === new Date(date).getUTCDay())
      .map(({ from, to }) => [`${date} ${from}`, `${to <= from ? addDays(date, 1) : date} ${to}`]);
  });
  let reached = '';
  return readings.map((reading) => {
    if (reading > reached) reached = reading;
    return spans.some(([from, to]) => from <= reached && reached < to);
  });
}

test('the schedule agrees with a minute-by-minute reference, across time zones and clock changes', () => {
  const time = fc
    .tuple(
      fc.constantFrom('00', '01', '01', '02', '02', '03', '09', '17', '23'),
      fc.constantFrom('00', '15', '30', '59'),
    )
    .map((parts) => parts.join(':'));
  const shift = fc.record({ day: fc.constantFrom(1, 4, 5, 6, 6, 7, 7, 7), from: time, to: time });
  const shifts = fc.array(shift, { minLength: 1, maxLength: 6 });
  fc.assert(
    fc.property(fc.constantFrom(...settings), shifts, fc.array(fc.nat(4), { maxLength: 2 }), (setting, shifts, off) => {
      const daysOff = off.map((days) => addDays(setting.start, days)).map((date) => ({ from: date, to: date }));
      const schedule = { timeZone: setting.timeZone, shifts, daysOff };
      const expected = reference(schedule, setting);
      const probes = expected.flatMap((on, minute) =>
        minute % 173 === 0 || on !== expected[minute - 1] || on !== expected[minute + 1] ? minute : [],
      );
      for (const minute of probes) {
        const { onDuty, changesAt } = scheduledAt(schedule, new Date(setting.instants[minute]));
        const change = setting.instants[expected.indexOf(!expected[minute], minute)];
        const inView =
          changesAt && Date.parse(changesAt) <= setting.instants.at(-1)! ? Date.parse(changesAt) : undefined;
        expect([onDuty, inView]).toEqual([expected[minute], change]);
      }
    }),
    { seed: 9, numRuns: 150 },
  );
});
