import { defineConfig } from '@playwright/test';

import {
  LAUNCH_OPTIONS,
  PHONE_OPTIONS,
} from './test/e2e/support/browserOptions';

export default defineConfig({
  testDir: 'test/e2e',
  outputDir: '.cache/playwright',
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  // The emulator can lose a write for an attaching listener. A retried test is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  forbidOnly: true,
  reporter: 'list',
  use: {
    ...PHONE_OPTIONS,
    launchOptions: LAUNCH_OPTIONS,
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
});
