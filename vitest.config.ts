import { defineConfig } from 'vitest/config';

const ON_BOTH_DATABASES = ['test/api/**/*.test.ts'];
/** Loading the server anew for each file would take longer than most files' tests. So these may mock no module. */
const SHARING_MODULES = { isolate: false, restoreMocks: true, unstubEnvs: true };

export default defineConfig({
  test: {
    maxWorkers: '100%',
    env: { BUILT_SUBPROCESSES: '1' },
    testTimeout: 60_000,
    hookTimeout: 120_000,
    expect: { requireAssertions: true },
    projects: [
      { extends: true, test: { name: 'rules', include: ['test/{rules,ports,cli,install,chaos}/**/*.test.ts'] } },
      { extends: true, test: { name: 'sqlite', ...SHARING_MODULES, include: ON_BOTH_DATABASES } },
      {
        extends: true,
        test: {
          name: 'postgres',
          ...SHARING_MODULES,
          include: [...ON_BOTH_DATABASES, 'test/ports/geocoder.test.ts'],
          globalSetup: 'test/support/postgres-setup.ts',
        },
      },
    ],
  },
});
