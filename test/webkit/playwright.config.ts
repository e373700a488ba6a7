import {defineConfig} from '@playwright/test';

// Playwright is only the runner here: it can drive no WebKit but its own build.
export default defineConfig({
  outputDir: '../../.cache/webkit',
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  retries: process.env.CI ? 1 : 0,
  timeout: 240_000,
  expect: {timeout: 20_000},
  reporter: 'dot',
});
