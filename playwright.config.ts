import { defineConfig } from '@playwright/test';
import { availableParallelism } from 'node:os';
import { chromiumOptions, PHONE } from './test/support/chromium';

export default defineConfig({
  projects: [
    { name: 'app', testDir: 'test/browser' },
    { name: 'release', testDir: 'test/release' },
  ],
  globalSetup: './test/support/templateDatabase.ts',
  timeout: 180_000,
  expect: { timeout: 15_000 },
  // A test, with its browser and its server, keeps about one core busy.
  workers: Math.min(availableParallelism(), 4),
  retries: process.env.CI ? 1 : 0,
  forbidOnly: true,
  reporter: 'list',
  use: {
    ...PHONE,
    launchOptions: chromiumOptions,
    // It would save the whole app in every test; those that open it offline allow it.
    serviceWorkers: 'block',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
