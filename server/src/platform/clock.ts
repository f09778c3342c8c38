import { Refusal } from '@bpc/protocol';

/** Time, injected so that tests can move it. */
export interface Clock {
  now(): Date;
  /** Runs `action` once after `delayMs`, and returns a function that cancels it. */
  after(delayMs: number, action: () => void): () => void;
}

export const systemClock: Clock = {
  now: () => new Date(),
  after(delayMs, action) {
    const timer = setTimeout(action, delayMs);
    return () => clearTimeout(timer);
  },
};

export const second = 1000;
export const minute = 60 * second;
export const hour = 60 * minute;
export const day = 24 * hour;

/** The time as it is stored and sent, optionally some milliseconds from now. */
export function timestamp(clock: Clock, offsetMs = 0): string {
  return new Date(clock.now().getTime() + offsetMs).toISOString();
}

export function requireFuture(clock: Clock, time: string): void {
  if (Date.parse(time) <= clock.now().getTime()) throw new Refusal('invalid', 'Choose a time in the future.');
}
