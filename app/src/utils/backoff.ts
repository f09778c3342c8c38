const firstMs = 250;
const longestMs = 10_000;

/** The wait before another try. It is spread at random, so that devices do not all return at once. */
export function backoffMs(failures: number): number {
  return Math.min(longestMs, firstMs * 2 ** failures) * (0.5 + Math.random() / 2);
}
