import { defineConfig } from '@playwright/test';

import {
  API_PORT,
  API_URL,
  APP_PORT,
  APP_URL,
  DATABASE_URL,
  findChromium,
  REUSES_SERVERS,
} from './e2e/support/environment';

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/buildBundle.ts',
  // The dev server has one clock and one set of faults, which tests change.
  workers: 1,
  timeout: 240_000,
  // Some screens change only at their next poll, 15 seconds later.
  expect: { timeout: 35_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    baseURL: APP_URL,
    actionTimeout: 30_000,
    viewport: { width: 390, height: 844 },
    timezoneId: 'Europe/Paris',
    launchOptions: { executablePath: findChromium() },
    screenshot: 'only-on-failure',
  },
  webServer: [
    {
      name: 'API',
      command: 'poetry -C server run python -m dev.drop_database && npm run dev:server',
      url: `${API_URL}/health`,
      env: { DATABASE_URL, PORT: API_PORT, DEV_HOST: '127.0.0.1' },
      reuseExistingServer: REUSES_SERVERS,
      timeout: 180_000,
    },
    {
      name: 'Metro',
      command: `npm run dev:app -- --localhost --port ${APP_PORT}`,
      url: `${APP_URL}/status`,
      env: {
        PORT: API_PORT,
        CI: '1',
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_UNSTABLE_HEADLESS: '1',
      },
      reuseExistingServer: REUSES_SERVERS,
      timeout: 180_000,
    },
  ],
});
