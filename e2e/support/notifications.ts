import type { Page } from '@playwright/test';
import { fullChromium, pathOf } from '../../scripts/testing/programs';
import type { test } from './fixtures';

/** For `test.use`. The headless shell has no notifications. */
export const withNotifications: Parameters<typeof test.use>[0] = {
  serviceWorkers: 'allow',
  launchOptions: ({ launchOptions }, provide) => provide({ ...launchOptions, executablePath: pathOf(fullChromium) }),
};

export const notificationsOn = (page: Page) =>
  page.evaluate(() =>
    navigator.locks.request('notifications', async () => {
      const shown = await (await navigator.serviceWorker.ready).getNotifications();
      return shown.map(({ title, body }) => `${title}: ${body}`);
    }),
  );

/** A browser under test always thinks that it is in front. */
export const setHidden = (page: Page, hidden: boolean) =>
  page.evaluate(
    (value) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      window.dispatchEvent(new Event('visibilitychange'));
    },
    hidden ? 'hidden' : 'visible',
  );
