import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // The slow checks run apart, with SLOW=1.
    exclude: ['**/node_modules/**', process.env.SLOW ? '**/!(*.slow).test.ts' : '**/*.slow.test.ts'],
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
      {
        extends: true,
        test: { name: 'e2e', include: ['e2e/**/*.test.ts'], globalSetup: ['e2e/support/global-setup.ts'] },
      },
    ],
  },
});
