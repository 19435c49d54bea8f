import path from 'node:path';

import { defineConfig } from '@playwright/test';

import { APP_URL, GATEWAY_URL } from './dev/config';

export default defineConfig({
  testDir: 'test/e2e',
  globalSetup: path.join(import.meta.dirname, 'test/e2e/support/exportApp.ts'),
  fullyParallel: true,
  workers: 3,
  // The report lists a test that passes only on its retry as flaky.
  retries: process.env.CI ? 1 : 0,
  forbidOnly: true,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: APP_URL,
    viewport: { width: 390, height: 844 },
    isMobile: true,
    hasTouch: true,
    colorScheme: 'dark',
    locale: 'en-US',
    timezoneId: 'UTC',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
  webServer: {
    command: 'node --import tsx test/e2e/support/serveBackend.ts',
    cwd: import.meta.dirname,
    url: `${GATEWAY_URL}/health`,
    reuseExistingServer: true,
    stdout: 'pipe',
    timeout: 300_000,
    gracefulShutdown: { signal: 'SIGINT', timeout: 60_000 },
  },
});
