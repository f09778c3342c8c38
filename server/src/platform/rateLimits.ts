import { Refusal } from '@bpc/protocol';
import type { Redis } from 'ioredis';
import { RateLimiterMemory, RateLimiterRedis, RateLimiterRes } from 'rate-limiter-flexible';

export interface RateLimit {
  /** Counts one use by `key`, or as many as given, or throws a refusal that says when to come back. */
  use(key: string, uses?: number): Promise<void>;
  /** Takes back what turned out not to count. */
  refund(key: string, uses?: number): Promise<void>;
  forget(key: string): Promise<void>;
}

interface RateRule {
  name: string;
  uses: number;
  seconds: number;
}

export type CreateRateLimit = (rule: RateRule) => RateLimit;

export const noRateLimit: CreateRateLimit = () => ({
  use: async () => {},
  refund: async () => {},
  forget: async () => {},
});

/** Counts in Redis if there is one, and in this process if there is none or while it is away. */
export const rateLimitIn =
  (redis: Redis | undefined): CreateRateLimit =>
  ({ name, uses, seconds }) => {
    const rule = { keyPrefix: `chat:${name}`, points: uses, duration: seconds };
    const local = new RateLimiterMemory(rule);
    const limiter = redis
      ? new RateLimiterRedis({ ...rule, storeClient: redis, insuranceLimiter: local, rejectIfRedisNotReady: true })
      : local;
    return {
      async use(key, count = 1) {
        try {
          await limiter.consume(key, count);
        } catch (outcome) {
          if (!(outcome instanceof RateLimiterRes)) throw outcome;
          throw new Refusal('rate_limited', 'Too many attempts. Wait a little and try again.', outcome.msBeforeNext);
        }
      },
      async refund(key, count = 1) {
        await limiter.reward(key, count);
      },
      async forget(key) {
        await limiter.delete(key);
      },
    };
  };
