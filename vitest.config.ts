import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['packages/*/test/**/*.test.ts', 'apps/server/test/**/*.test.ts'],
    globalSetup: 'apps/server/test/support/global-setup.ts',
    // The tests mostly wait, on locks, leases and back-off, so this many fit two cores.
    maxWorkers: 3,
    // No test mocks a module, so each worker can load the server once.
    isolate: false,
    testTimeout: 60_000,
    hookTimeout: 90_000,
    expect: { poll: { timeout: 30_000, interval: 100 } },
  },
});
