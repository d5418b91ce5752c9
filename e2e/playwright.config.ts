import { defineConfig } from '@playwright/test';
import { findChromium } from '../scripts/chromium';

export default defineConfig({
  testMatch: '*.spec.ts',
  outputDir: '../test-results',
  workers: 2,
  retries: 0,
  forbidOnly: true,
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    // Far from the shop's zone, so that a day read off the device's clock shows up as wrong.
    timezoneId: 'America/Los_Angeles',
    actionTimeout: 15_000,
    launchOptions: {
      executablePath: await findChromium(),
      // A request for another host fails its test, and does not leave this machine.
      args: ['--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1', '--no-proxy-server'],
    },
  },
});
