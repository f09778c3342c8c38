import { type Clock, minute } from '../../platform/clock';

const failuresToOpen = 3;
const restMs = minute;

/** A circuit breaker: it leaves a failing CRM alone for a while, and then lets one request through to see. */
export class Breaker {
  private failures = 0;
  private restsUntil = 0;

  constructor(private readonly clock: Clock) {}

  admit(): boolean {
    if (this.clock.now().getTime() < this.restsUntil) return false;
    if (this.failures >= failuresToOpen) this.rest(restMs);
    return true;
  }

  succeeded(): void {
    this.failures = this.restsUntil = 0;
  }

  failed(pauseMs = 0): void {
    this.rest(Math.max(pauseMs, ++this.failures >= failuresToOpen ? restMs : 0));
  }

  private rest(ms: number): void {
    this.restsUntil = Math.max(this.restsUntil, this.clock.now().getTime() + ms);
  }
}
