import { limits, type Shift } from '@bpc/protocol';

export const weekdays = [1, 2, 3, 4, 5, 6, 7];
export const shiftsPerDay = limits.shifts / weekdays.length;
export const officeDay = { from: '09:00', to: '17:00' };
export const officeWeek: Shift[] = weekdays.slice(0, 5).map((day) => ({ day, ...officeDay }));

const dayFormat = new Intl.DateTimeFormat(undefined, { weekday: 'long', timeZone: 'UTC' });

/** Day 1 is Monday, as was the first day of 2024. Day 8 is Monday again. */
export const weekdayName = (day: number): string => dayFormat.format(Date.UTC(2024, 0, day));

export const shiftsOn = (week: Shift[], day: number): Shift[] => week.filter((shift) => shift.day === day);

/** The week in which each of these days has just these shifts. */
export function withDays(week: Shift[], days: number[], shifts: Omit<Shift, 'day'>[]): Shift[] {
  return weekdays.flatMap((day) =>
    days.includes(day) ? shifts.map(({ from, to }) => ({ day, from, to })) : shiftsOn(week, day),
  );
}

const hoursAfter = (time: string, hours: number): string =>
  String((Number(time.slice(0, 2)) + hours) % 24).padStart(2, '0') + time.slice(2);

/** A likely new shift: after a break if the day has one already, and otherwise like the working day before. */
export function nextShift(week: Shift[], day: number): Shift {
  const end = shiftsOn(week, day).at(-1)?.to;
  if (end) return { day, from: hoursAfter(end, 1), to: hoursAfter(end, 4) };
  const model = week.filter((shift) => shift.day < day).at(-1) ?? week[0];
  return { ...((model && shiftsOn(week, model.day)[0]) ?? officeDay), day };
}

export function endingOf({ from, to }: Shift): 'unfinished' | 'midnight' | 'overnight' | undefined {
  if (!from || !to) return 'unfinished';
  if (to === '00:00' || to === '24:00') return 'midnight';
  return to <= from ? 'overnight' : undefined;
}
