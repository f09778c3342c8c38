/** Enough to hide a bucket's round trips. */
const atOnce = 8;

/** Work that runs side by side, and is taken in the order in which it was started. */
export class Overlap<Result> {
  private readonly running: Promise<Result>[] = [];

  constructor(private readonly take: (result: Result) => Promise<void> | void = () => {}) {}

  /** Resolves once there is room for more. */
  async add(work: Promise<Result>): Promise<void> {
    // It fails in its turn.
    work.catch(() => {});
    this.running.push(work);
    await this.leave(atOnce - 1);
  }

  /** However `start` ends, nothing that it added is still running afterwards. */
  async during(start: () => Promise<void>): Promise<void> {
    try {
      await start();
      await this.leave(0);
    } finally {
      await Promise.allSettled(this.running);
    }
  }

  private async leave(count: number): Promise<void> {
    for (const work of this.running.slice(0, Math.max(0, this.running.length - count))) {
      await this.take(await work);
      void this.running.shift();
    }
  }
}
