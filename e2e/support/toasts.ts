import { createRequire } from 'node:module';
import type { Page } from '@playwright/test';
import type * as Motion from '../../app/src/theme/motion';

// The app's files are CommonJS to Node.
const { motion } = createRequire(import.meta.url)('../../app/src/theme/motion') as typeof Motion;

/** What slides in with a toast. It is in the page also while it is empty. */
export const toastLayer = '[data-testid="toastAnimatedContainer"]';

/** Keeps toasts from timing out until the page loads again, for a test that has to press or examine one. */
export function holdToasts(page: Page) {
  return page.evaluate((lifetime) => {
    const schedule = window.setTimeout;
    const hold = (run: TimerHandler, delay?: number, ...rest: unknown[]) =>
      schedule(run, delay === lifetime ? 3_600_000 : delay, ...rest);
    Object.assign(window, { setTimeout: hold });
  }, motion.notice);
}
