import {availableParallelism} from 'node:os';
import {defineConfig} from '@playwright/test';
import {
  isolatedLaunch,
  oneRendererLaunch,
  phoneScreen,
} from './scripts/chromium';

const port = Number(process.env.TEST_PORT ?? 4748);

export default defineConfig({
  testDir: 'test/e2e',
  testMatch: '**/*.spec.ts',
  fullyParallel: true,
  workers: availableParallelism(),
  forbidOnly: Boolean(process.env.CI),
  retries: process.env.CI ? 1 : 0,
  timeout: 120_000,
  expect: {timeout: 15_000},
  reporter: 'dot',
  use: {
    ...phoneScreen,
    baseURL: `http://127.0.0.1:${port}`,
    actionTimeout: 20_000,
    // Or each test would fetch the whole app. Tests of offline use allow it.
    serviceWorkers: 'block',
    contextOptions: {reducedMotion: 'reduce'},
  },
  projects: [
    {
      name: 'one renderer',
      testIgnore: 'preview/!(guards).spec.ts',
      use: {launchOptions: oneRendererLaunch},
    },
    {
      name: 'isolated frames',
      testMatch: 'preview/*.spec.ts',
      use: {launchOptions: isolatedLaunch},
    },
  ],
  webServer: {
    command: `node --import tsx scripts/serve.ts --port ${port}`,
    port,
  },
});
