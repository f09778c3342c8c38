import type { Clock } from '../../src/platform/clock';

/** Time that stands still until a test moves it. */
export class TestClock implements Clock {
  private nowMs: number;
  private readonly timers = new Set<{ at: number; action: () => void }>();

  constructor(start = '2027-01-04T09:00:00.000Z') {
    this.nowMs = Date.parse(start);
  }

  now() {
    return new Date(this.nowMs);
  }

  after(delayMs: number, action: () => void) {
    const timer = { at: this.nowMs + delayMs, action };
    this.timers.add(timer);
    return () => void this.timers.delete(timer);
  }

  /** Jumps ahead, then runs the timers that fell due, in order. A repeating timer runs once, as after a sleep. */
  advance(ms: number) {
    this.nowMs += ms;
    const due = [...this.timers].filter(({ at }) => at <= this.nowMs).sort((a, b) => a.at - b.at);
    for (const timer of due) if (this.timers.delete(timer)) timer.action();
  }
}
