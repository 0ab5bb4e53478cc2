import { defineConfig } from '@playwright/test'
import which from 'which'

import { API_PORT, API_URL, PREVIEW_PORT, PREVIEW_URL } from './e2e/support/addresses'

export default defineConfig({
  // The server has one clock, which tests set.
  workers: 1,
  forbidOnly: true,
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  projects: [
    { name: 'e2e', testDir: 'e2e', testIgnore: 'screenshots/**' },
    { name: 'screenshots', testDir: 'e2e/screenshots', timeout: 240_000 },
  ],
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    // Not IST, so that any use of the phone's own time zone fails a test.
    timezoneId: 'Asia/Dubai',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium') },
  },
  webServer: [
    {
      command: 'npm run dev:server -- --reset --database-suffix _e2e',
      url: `${API_URL}/dev/clock`,
      env: { PORT: String(API_PORT) },
      timeout: 180_000,
    },
    {
      command: `vite build dev/preview --logLevel error && vite preview dev/preview --port ${PREVIEW_PORT}`,
      url: PREVIEW_URL,
      // React logs its warnings only in a development build.
      env: { PORT: String(API_PORT), NODE_ENV: 'development' },
      timeout: 180_000,
    },
  ],
})
