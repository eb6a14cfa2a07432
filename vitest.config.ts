import { defineConfig } from 'vitest/config';

const ON_BOTH_DATABASES = ['test/api/**/*.test.ts'];

export default defineConfig({
  test: {
    maxWorkers: '100%',
    testTimeout: 60_000,
    hookTimeout: 120_000,
    expect: { requireAssertions: true },
    projects: [
      { extends: true, test: { name: 'rules', include: ['test/{rules,ports,cli,install,chaos}/**/*.test.ts'] } },
      { extends: true, test: { name: 'sqlite', include: ON_BOTH_DATABASES } },
      {
        extends: true,
        test: {
          name: 'postgres',
          include: [...ON_BOTH_DATABASES, 'test/ports/geocoder.test.ts'],
          globalSetup: 'test/support/postgres-setup.ts',
        },
      },
    ],
  },
});
