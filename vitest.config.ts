import { defaultExclude, defineConfig } from 'vitest/config';

const roots = '{packages,apps/server,apps/simulator,apps/cli,apps/console}';

// A suite that needs more than Node runs only when asked for, and then fails without it.
const needsPostgres = process.env.TEST_DATABASE_URL ? [] : ['**/*.pg.test.ts'];
const needsRealData = process.env.REAL_DATA_DIR ? [] : ['**/*.data.test.ts'];

export default defineConfig({
  test: {
    include: [`${roots}/**/*.test.ts`],
    exclude: [...defaultExclude, ...needsPostgres, ...needsRealData],
    testTimeout: 120_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 30_000 } },
  },
});
