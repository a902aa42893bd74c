import { defineConfig } from '@playwright/test';

import baseConfig from '../playwright.config';

export default defineConfig({
  ...baseConfig,
  testDir: '.',
  testMatch: 'screenshots.ts',
  outputDir: '../test-results',
  use: {
    ...baseConfig.use,
    deviceScaleFactor: Number(process.env.PIXEL_RATIO ?? 1),
  },
});
