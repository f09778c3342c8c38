import { afterEach, expect, test, vi } from 'vitest';
import { dueDay } from './dueDay';

afterEach(() => vi.unstubAllEnvs());

test.for([
  ['America/Los_Angeles', '2027-03-10T18:00-08:00', 'today'],
  ['America/Los_Angeles', '2027-03-09T23:59-08:00', 'tomorrow'],
  ['America/Los_Angeles', '2027-03-11T00:00-08:00', 'overdue'],
  ['Pacific/Kiritimati', '2027-03-10T00:00+14:00', 'today'],
  ['Europe/London', '2027-03-01T12:00Z', 'later'],
] as const)('10 March, seen in %s at %s, is %s', ([zone, now, state]) => {
  vi.stubEnv('TZ', zone);
  expect(new Date(now).getHours()).toBe(Number(now.slice(11, 13)));
  expect(dueDay('2027-03-10', Date.parse(now))).toEqual({ state, day: expect.stringContaining('10') });
});
