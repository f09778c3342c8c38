import { expect, test } from 'vitest';
import { endingOf, nextShift, officeWeek, shiftsOn, withDays } from './week';

const split = [
  { day: 2, from: '07:30', to: '11:00' },
  { day: 2, from: '18:00', to: '22:15' },
];

test('copying a day replaces the shifts of the chosen days alone', () => {
  const week = withDays(officeWeek, [1, 7], split);
  expect(week.map(({ day }) => day)).toEqual([1, 1, 2, 3, 4, 5, 7, 7]);
  expect(shiftsOn(week, 7)).toEqual(split.map((shift) => ({ ...shift, day: 7 })));
});

test.each([
  ['an empty week', [], 3, '09:00', '17:00'],
  ['a free day after a working one', split, 4, '07:30', '11:00'],
  ['a free day before any working one', split, 1, '07:30', '11:00'],
  ['a day that ends late', split, 2, '23:15', '02:15'],
])('a new shift in %s', (_, week, day, from, to) => {
  expect(nextShift(week, day)).toEqual({ day, from, to });
});

test.each([
  ['09:00', '17:00', undefined],
  ['21:00', '02:00', 'overnight'],
  ['08:00', '08:00', 'overnight'],
  ['16:00', '00:00', 'midnight'],
  ['16:00', '24:00', 'midnight'],
  ['16:00', '', 'unfinished'],
])('the end of a shift from %s to %s', (from, to, ending) => {
  expect(endingOf({ day: 5, from, to })).toBe(ending);
});
