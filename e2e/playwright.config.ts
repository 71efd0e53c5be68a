import { defineConfig } from '@playwright/test';
import { launchOptions } from '../scripts/chromium';

export default defineConfig({
  outputDir: '../test-results',
  timeout: 180_000,
  expect: { timeout: 15_000 },
  workers: 2,
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'list',
  use: { launchOptions: launchOptions(), actionTimeout: 20_000 },
});
