import { Refusal } from '@bpc/protocol';
import { day, hour, second } from '../../../platform/clock';
import { megabyte } from '../../../platform/files/diskSpace';
import type { Platform } from '../../../platform/platform';
import type { RateLimit } from '../../../platform/rateLimits';

/** How many bytes each person may add in a day, so that nobody takes everyone's room. */
export class Allowance {
  private readonly dailyBytes: number;
  private readonly limit: RateLimit;

  constructor({ config, rateLimit }: Platform) {
    this.dailyBytes = config.dailyUploadBytes;
    this.limit = rateLimit({ name: 'upload bytes', uses: this.dailyBytes, seconds: day / second });
  }

  /** Takes `expectedBytes` first, so that files on their way count too. In the end, only what was stored does. */
  async spend<Stored extends { sizeBytes: number }>(
    userId: string,
    expectedBytes: number,
    store: () => Promise<Stored>,
  ): Promise<Stored> {
    let storedBytes = 0;
    try {
      await this.limit.use(userId, expectedBytes).catch((error: unknown) => Promise.reject(this.explain(error)));
      const stored = await store();
      storedBytes = stored.sizeBytes;
      return stored;
    } finally {
      await this.limit.refund(userId, expectedBytes - storedBytes);
    }
  }

  /** Not `rate_limited`, which the app would wait out, with the conversation's later messages held behind it. */
  private explain(error: unknown): Error {
    if (!(error instanceof Refusal)) return error as Error;
    const hours = Math.max(1, Math.ceil((error.retryAfterMs ?? 0) / hour));
    const most = (this.dailyBytes / megabyte).toLocaleString('en');
    const wait = hours === 1 ? 'an hour' : `${hours} hours`;
    return new Refusal('limit_reached', `You can upload ${most} MB a day, and this is past it. Try again in ${wait}.`);
  }
}
