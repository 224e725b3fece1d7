import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // `*.test.ts` runs here, `*.jest.ts(x)` under React Native's preset, `*.spec.ts` in Chromium.
    include: ['{apps,services,packages,dev,test}/**/*.test.ts'],
    exclude: ['**/node_modules/**', 'test/cluster/**'],
    // No test replaces a module, and loading the server afresh for each file is a sixth of the time.
    isolate: false,
    // Enough to fill two cores, and few enough for PostgreSQL's default of 100 connections.
    maxWorkers: 3,
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 30_000, interval: 20 } },
  },
});
