// A wall-clock time is written as the instant at which clocks in UTC show it.
import { tzOffset } from '@date-fns/tz/tzOffset';

export const minuteMs = 60_000;
export const dayMs = 24 * 60 * minuteMs;

const offsetAt = (timeZone: string, instant: number): number => tzOffset(timeZone, new Date(instant)) * minuteMs;

/** The instant at which the clocks changed, between two that lie either side of it. */
function clockChange(timeZone: string, before: number, after: number): number {
  const old = offsetAt(timeZone, before);
  while (after - before > 1) {
    const middle = Math.floor((before + after) / 2);
    if (offsetAt(timeZone, middle) === old) before = middle;
    else after = middle;
  }
  return after;
}

/** The latest time that the clocks have shown. It stands still through a repeated hour, so no shift starts or ends twice. */
export function wallClockAt(timeZone: string, instant: number): number {
  const lookBack = instant - dayMs / 8;
  const [earlier, now] = [offsetAt(timeZone, lookBack), offsetAt(timeZone, instant)];
  return earlier > now
    ? Math.max(instant + now, clockChange(timeZone, lookBack, instant) - 1 + earlier)
    : instant + now;
}

/** The first instant at which the clocks reach a time, or skip past it. */
export function instantOf(timeZone: string, wall: number): number {
  const guesses = [wall - dayMs, wall + dayMs].map((near) => wall - offsetAt(timeZone, near)).sort((a, b) => a - b);
  const shown = guesses.find((instant) => instant + offsetAt(timeZone, instant) === wall);
  return shown ?? clockChange(timeZone, Math.min(...guesses), Math.max(...guesses));
}
