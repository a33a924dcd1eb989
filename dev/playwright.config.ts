import { defineConfig } from '@playwright/test';

import { TEST_API_PORT } from './scripts/environment';
import { findChromium } from './scripts/find-chromium';

const appUrl = `http://127.0.0.1:${TEST_API_PORT + 1}`;

export default defineConfig({
  timeout: 120_000,
  expect: { timeout: 20_000 },
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    baseURL: appUrl,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Zurich',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e' },
    { name: 'screenshots', testDir: 'screenshots', timeout: 300_000, use: { deviceScaleFactor: 1.5 } },
  ],
  webServer: {
    command: 'node --import tsx scripts/start-test-stack.ts',
    url: appUrl,
    timeout: 900_000,
    reuseExistingServer: !process.env.CI,
    gracefulShutdown: { signal: 'SIGTERM', timeout: 20_000 },
  },
});
