import { defineConfig } from '@playwright/test';

import { getLaunchOptions } from './dev/server/chromium';

const PORT = 8097;

export default defineConfig({
  testDir: 'test/browser',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: '50%',
  timeout: 180_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${PORT}`,
    viewport: { width: 390, height: 844 },
    timezoneId: 'America/New_York',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: getLaunchOptions(['--use-fake-device-for-media-stream']),
  },
  webServer: {
    command: `npm run build:dev && npm run serve:dev -- ${PORT}`,
    port: PORT,
    timeout: 600_000,
  },
});
