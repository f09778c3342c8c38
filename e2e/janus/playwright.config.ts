import { defineConfig } from '@playwright/test';
import base from '../../playwright.config';

export default defineConfig({
  ...base,
  testDir: '.',
  testMatch: '*.spec.ts',
  outputDir: '../../test-results/janus',
  workers: 1,
  timeout: 240_000,
  expect: { timeout: 30_000 },
  projects: [{ name: 'janus', use: { viewport: { width: 1440, height: 860 } } }],
});
