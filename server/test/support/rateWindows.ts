import { RateLimiterMemory } from 'rate-limiter-flexible';
import { onTestFinished, vi } from 'vitest';

const customDuration = 3600;

/** Rate limits run on real time. This keeps each window open for an hour, or until the test calls what it returns. */
export function holdRateWindows() {
  const opened: (() => Promise<boolean>)[] = [];
  const realConsume = Reflect.get(RateLimiterMemory.prototype, 'consume');
  const consume = vi.spyOn(RateLimiterMemory.prototype, 'consume');
  consume.mockImplementation(function (this: RateLimiterMemory, key, points) {
    opened.push(() => this.delete(key));
    return realConsume.call(this, key, points, { customDuration });
  });
  onTestFinished(() => consume.mockRestore());
  return () => Promise.all(opened.splice(0).map((end) => end()));
}
