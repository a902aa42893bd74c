import { defineConfig } from '@playwright/test';

import { findChromium } from './e2e/support/findChromium';

const STATIC_SERVER_PORT = 8083;

/** The address of a running preview. Without it, the tests serve the export in `dev/dist`. */
const previewUrl = process.env.PREVIEW_URL;

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // One more than CI's two cores, because many tests wait for a countdown.
  workers: 3,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: previewUrl ?? `http://localhost:${STATIC_SERVER_PORT}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  webServer: previewUrl
    ? undefined
    : {
        command: `sirv dev/dist --single --etag --quiet --port ${STATIC_SERVER_PORT}`,
        port: STATIC_SERVER_PORT,
        cwd: __dirname,
      },
});
