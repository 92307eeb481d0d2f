import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    testTimeout: 120_000,
    hookTimeout: 120_000,
    projects: [
      {
        extends: true,
        test: { name: 'core', include: ['core/**/*.test.ts'], setupFiles: ['core/testing/hermes.ts'] },
      },
      {
        extends: true,
        test: { name: 'app', include: ['app/**/*.test.ts'], setupFiles: ['core/testing/hermes.ts'] },
      },
      { extends: true, test: { name: 'server', include: ['server/**/*.test.ts'] } },
      { extends: true, test: { name: 'saved', include: ['devdata/**/*.test.ts'] } },
      { extends: true, test: { name: 'e2e', include: ['e2e/**/*.test.ts'] } },
    ],
  },
});
