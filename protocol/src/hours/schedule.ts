import * as z from 'zod';
import { dateField, lineField, timeZoneField } from '../fields';
import { limits } from '../limits';
import { dayMs, instantOf, minuteMs, wallClockAt } from './wallClock';

const timeField = z.string().regex(/^(([01]\d|2[0-3]):[0-5]\d|24:00)$/, 'Give a time such as 09:00 or 22:30.');

/** Day 1 is Monday. A shift that ends at or before its start runs past midnight. */
export const shiftSchema = z.object({
  day: z.int().min(1, 'Days run from 1 (Monday) to 7.').max(7, 'Days run from 1 (Monday) to 7.'),
  from: timeField.refine((time) => time !== '24:00', 'Start this shift at 00:00 on the next day.'),
  to: timeField,
});
export type Shift = z.infer<typeof shiftSchema>;

/** Calendar days, both included. No shift starts on one. */
export const daysOffSchema = z
  .object({ from: dateField, to: dateField, name: lineField(limits.nameLength).optional() })
  .refine(({ from, to }) => from <= to, 'The last day off comes before the first.');
export type DaysOff = z.infer<typeof daysOffSchema>;

export const scheduleSchema = z.object({
  timeZone: timeZoneField,
  /** With none, every day that is not a day off is on duty. */
  shifts: z.array(shiftSchema).max(limits.shifts, `Use at most ${limits.shifts} shifts.`),
  daysOff: z.array(daysOffSchema).max(limits.daysOff, `Keep at most ${limits.daysOff} spells off.`).optional(),
});
export type Schedule = z.infer<typeof scheduleSchema>;

/** A tap that outranks the schedule for a while. With no `until`, it lasts until the next tap. */
export const overrideSchema = z.object({ kind: z.enum(['started', 'ended', 'paused']), until: z.string().nullable() });
export type Override = z.infer<typeof overrideSchema>;

export interface Duty {
  schedule: Schedule;
  override: Override | null;
}

export const availabilitySchema = z.object({ onDuty: z.boolean(), changesAt: z.string().nullable() });
export type Availability = z.infer<typeof availabilitySchema>;

type Span = [start: number, end: number];

const sinceMidnight = (time: string): number => (Number(time.slice(0, 2)) * 60 + Number(time.slice(3))) * minuteMs;
const midnightOf = (wall: number): number => Math.floor(wall / dayMs) * dayMs;

/** The shifts that would start on a day, were it not a day off. Times are on the wall clock. */
function spansOn({ shifts }: Schedule, midnight: number): Span[] {
  if (shifts.length === 0) return [[midnight, midnight + dayMs]];
  const weekday = new Date(midnight).getUTCDay() || 7;
  return shifts
    .filter(({ day }) => day === weekday)
    .map(({ from, to }) => [midnight + sinceMidnight(from), midnight + sinceMidnight(to) + (to <= from ? dayMs : 0)]);
}

function isDayOff({ daysOff = [] }: Schedule, midnight: number): boolean {
  if (daysOff.length === 0) return false;
  const date = new Date(midnight).toISOString().slice(0, 10);
  return daysOff.some(({ from, to }) => from <= date && date <= to);
}

function isWorking(schedule: Schedule, wall: number): boolean {
  return [midnightOf(wall) - dayMs, midnightOf(wall)].some(
    (midnight) =>
      spansOn(schedule, midnight).some(([start, end]) => start <= wall && wall < end) && !isDayOff(schedule, midnight),
  );
}

/** The later times at which duty could change. Weeks repeat, so only those near now and near days off count. */
function* edgesAfter(schedule: Schedule, wall: number): Generator<number> {
  const today = midnightOf(wall);
  const spellEnds = (schedule.daysOff ?? []).flatMap(({ from, to }) => [Date.parse(from), Date.parse(to)]);
  for (const anchor of [today, ...spellEnds.filter((midnight) => midnight > today).sort((a, b) => a - b)]) {
    // Two weeks, since a clock change can swallow a week's only shift.
    const days = Array.from({ length: 17 }, (_, index) => anchor + (index - 1) * dayMs);
    const edges = days.flatMap((midnight) => spansOn(schedule, midnight).flat());
    yield* edges.filter((edge) => edge > wall).sort((a, b) => a - b);
  }
}

export function scheduledAt(schedule: Schedule, at: Date): Availability {
  const { timeZone, shifts, daysOff = [] } = schedule;
  if (shifts.length + daysOff.length === 0) return { onDuty: true, changesAt: null };
  const wall = wallClockAt(timeZone, at.getTime());
  const onDuty = isWorking(schedule, wall);
  for (const edge of edgesAfter(schedule, wall)) {
    if (isWorking(schedule, edge) === onDuty) continue;
    const instant = instantOf(timeZone, edge);
    // In an hour that the clocks skip, a change can be undone in the same instant.
    if (isWorking(schedule, wallClockAt(timeZone, instant)) !== onDuty) {
      return { onDuty, changesAt: new Date(instant).toISOString() };
    }
  }
  return { onDuty, changesAt: null };
}

/** Whether someone is on duty at a moment, and when that next changes. */
export function availabilityAt({ schedule, override }: Duty, at: Date): Availability {
  if (!override || (override.until !== null && Date.parse(override.until) <= at.getTime())) {
    return scheduledAt(schedule, at);
  }
  const onDuty = override.kind === 'started';
  if (override.until === null) return { onDuty, changesAt: null };
  const afterwards = scheduledAt(schedule, new Date(override.until));
  return { onDuty, changesAt: afterwards.onDuty === onDuty ? afterwards.changesAt : override.until };
}

/** Starting or ending work now. The schedule takes over again at its next change. */
export function overrideFor(schedule: Schedule, kind: 'started' | 'ended', now: Date): Override | null {
  const { onDuty, changesAt } = scheduledAt(schedule, now);
  return onDuty === (kind === 'started') ? null : { kind, until: changesAt };
}
