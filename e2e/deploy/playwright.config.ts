import { defineConfig } from '@playwright/test';
import base from '../../playwright.config';

export default defineConfig({
  ...base,
  testDir: '.',
  testMatch: '*.spec.ts',
  outputDir: '../../test-results/caddy',
  timeout: 240_000,
  projects: [{ name: 'caddy', use: { viewport: { width: 1440, height: 860 } } }],
});
