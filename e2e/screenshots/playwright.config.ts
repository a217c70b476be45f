import { defineConfig } from '@playwright/test';

import testConfig, { createApiServer } from '../../playwright.config';

export default defineConfig({
  ...testConfig,
  testDir: '.',
  tsconfig: '../../tsconfig.web.json',
  testMatch: '*.screenshots.ts',
  fullyParallel: true,
  timeout: 300_000,
  workers: 3,
  use: { ...testConfig.use, permissions: ['notifications'], contextOptions: { reducedMotion: 'reduce' } },
  webServer: testConfig.webServer && createApiServer('--demo-data'),
  globalTeardown: './writeIndexPage.ts',
});
