import { defineConfig } from '@playwright/test';
import { chromiumOptions, PHONE } from './test/support/chromium';

export default defineConfig({
  testDir: 'test/browser',
  timeout: 180_000,
  expect: { timeout: 15_000 },
  workers: 2,
  forbidOnly: true,
  reporter: 'list',
  use: {
    ...PHONE,
    launchOptions: chromiumOptions,
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
