import { defineConfig } from '@playwright/test';
import { browserLaunchOptions } from './scripts/lib/browser';

export default defineConfig({
  testDir: 'e2e',
  reporter: 'list',
  forbidOnly: true,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    launchOptions: browserLaunchOptions(),
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
});
