import { defineConfig } from '@playwright/test';
import { getLaunchOptions } from './scripts/chromium';

const port = Number(process.env.E2E_PORT ?? 8181);

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: true,
  workers: '75%',
  timeout: 90_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: getLaunchOptions(),
  },
  webServer: {
    command: `npx sirv dev/dist --single --quiet --host 127.0.0.1 --port ${port}`,
    port,
  },
});
