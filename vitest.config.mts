import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { tsconfigPaths: true },
  test: {
    include: ['{domain,server,console,e2e}/**/*.test.ts', 'dev/{server,samples}/**/*.test.ts'],
    setupFiles: ['domain/test/seed.ts'],
    testTimeout: 60_000,
    hookTimeout: 120_000,
    maxWorkers: 4,
  },
});
