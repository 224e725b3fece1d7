import { defineConfig } from '@playwright/test';
import tests from '../playwright.config';

export default defineConfig({
  ...tests,
  globalSetup: '../browser/harness/serve-page.ts',
  outputDir: '../../test-results/screenshots',
  projects: [{ name: 'screenshots', use: { deviceScaleFactor: 1.5 } }],
});
