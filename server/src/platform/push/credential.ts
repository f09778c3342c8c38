import type { Clock } from '../clock';

/** A token for a gateway, shared by all sends until it ages or is turned down. */
export class Credential {
  private current?: { value: Promise<string>; until: number };

  constructor(
    private readonly clock: Clock,
    private readonly lifeMs: number,
    private readonly issue: () => Promise<string>,
  ) {}

  get(): Promise<string> {
    const now = this.clock.now().getTime();
    if (!this.current || this.current.until <= now) {
      this.current = { value: this.issue(), until: now + this.lifeMs };
      this.current.value.catch(() => this.forget());
    }
    return this.current.value;
  }

  forget(): void {
    this.current = undefined;
  }
}
