import { defineConfig } from '@playwright/test';
import { chromiumOptions, PHONE_CONTEXT } from './browser/harness/chromium';

// Workers inherit this, so each run has an output folder of its own and runs can overlap.
process.env.BROWSER_TEST_RUN ??= String(process.pid);

export default defineConfig({
  globalSetup: './browser/harness/serve-page.ts',
  outputDir: `../test-results/${process.env.BROWSER_TEST_RUN}`,
  testMatch: '*.spec.ts',
  projects: ['acceptance', 'browser', 'screens'].map((name) => ({ name, testDir: name })),
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 30_000 },
  use: {
    ...PHONE_CONTEXT,
    launchOptions: chromiumOptions(),
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
});
