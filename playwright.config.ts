import { defineConfig } from '@playwright/test';
import { chromium } from './scripts/testing/programs';

const chromiumFlags = [
  '--disable-gpu',
  '--disable-quic',
  '--no-first-run',
  '--no-proxy-server',
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-sync',
  // Names under .test lead to this machine, and no other name leads anywhere.
  '--host-resolver-rules=MAP *.test 127.0.0.1, MAP localhost 127.0.0.1, MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
  // For the throwaway certificates of the HTTPS tests.
  '--ignore-certificate-errors',
  // A microphone that beeps and is always allowed, and calls within this machine.
  '--use-fake-device-for-media-stream',
  '--use-fake-ui-for-media-stream',
  '--allow-loopback-in-peer-connection',
];

/** The main ways through that fit into a quick run. */
const mainSpecs =
  /\/(shell|chat\w+|threads|rooms|roomsList|search|files|staff|liveCall|contacts|customers|workingHours|tasks)\.spec/;

export default defineConfig({
  testDir: 'e2e/browser',
  testMatch: process.env.QUICK_RUN ? mainSpecs : '*.spec.ts',
  outputDir: 'test-results/browser',
  fullyParallel: true,
  forbidOnly: !!process.env.CI,
  // The summary of `npm test` names each test that needed its second try.
  retries: process.env.CI ? 1 : 0,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    // The static checks load this file too, on machines that have no Chromium yet.
    launchOptions: { executablePath: chromium.find(), args: chromiumFlags },
    actionTimeout: 15_000,
    // The service worker would copy the whole app into every browser, and hide requests from `page.route`.
    serviceWorkers: 'block',
    locale: 'en-US',
    timezoneId: 'UTC',
    screenshot: 'only-on-failure',
  },
  // A test runs at both sizes, unless it is tagged with one. A quick run leaves the untagged to the phone.
  projects: [
    {
      name: 'phone',
      grepInvert: /@wide/,
      use: { viewport: { width: 390, height: 844 }, hasTouch: true, isMobile: true },
    },
    {
      name: 'wide',
      ...(process.env.QUICK_RUN ? { grep: /@wide/ } : { grepInvert: /@phone/ }),
      use: { viewport: { width: 1440, height: 860 } },
    },
  ],
});
