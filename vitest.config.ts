import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    execArgv: ['--import', './dev/registerTypeScript.js'],
    // No test mocks a module, so test files can share the loaded modules.
    isolate: false,
    reporters: ['dot'],
    maxWorkers: 2,
    testTimeout: 120_000,
    hookTimeout: 300_000,
    // Real processes and Chromium share a small CI machine. Locally, a flaky test fails.
    retry: process.env.CI ? 1 : 0,
    projects: [
      {
        extends: true,
        test: {
          name: 'server',
          include: [
            'packages/*/__tests__/**/*.test.ts',
            'apps/server/__tests__/**/*.test.ts',
            'test/acceptance/*.test.ts',
            'test/production/*.test.ts',
          ],
        },
      },
      {
        extends: true,
        test: {
          name: 'extension',
          include: ['apps/extension/__tests__/**/*.test.ts'],
          expect: { poll: { timeout: 60_000 } },
        },
      },
      {
        extends: true,
        test: {
          name: 'browser',
          globalSetup: ['test/browser/support/servePreview.ts'],
          include: ['test/browser/**/*.test.ts'],
        },
      },
    ],
  },
});
