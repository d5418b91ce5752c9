import { existsSync } from 'node:fs';
import path from 'node:path';
import { defineConfig } from '@playwright/test';

const browserNames = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];

const browserOnPath = (process.env.PATH ?? '')
  .split(path.delimiter)
  .flatMap((folder) => browserNames.map((name) => path.join(folder, name)))
  .find((file) => existsSync(file));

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
    launchOptions: { executablePath: process.env.CHROMIUM_PATH || browserOnPath },
  },
});
