import { defineConfig } from 'vitest/config';

const ON_BOTH_DATABASES = ['test/api/**/*.test.ts'];
/** These mock a module, stop the timers or bind the whole process to an emulator, so each has a process of its own. */
const ALONE = [
  'test/chaos/*.test.ts',
  'test/ports/{deadlines,firebase-signatures,heartbeat,identity,saved-copies,upload-turns}.test.ts',
];
/** Loading the server anew for each file would take longer than most files' tests. */
const SHARING_MODULES = { isolate: false, restoreMocks: true, unstubEnvs: true };

export default defineConfig({
  test: {
    maxWorkers: '100%',
    // Every core is busy, so the garbage collector's helper threads would only add work.
    execArgv: ['--max-semi-space-size=64', '--single-threaded-gc'],
    env: { BUILT_SUBPROCESSES: '1' },
    testTimeout: 60_000,
    hookTimeout: 120_000,
    expect: { requireAssertions: true },
    projects: [
      { extends: true, test: { name: 'alone', include: ALONE } },
      {
        extends: true,
        test: {
          name: 'rules',
          ...SHARING_MODULES,
          include: ['test/{rules,ports,media,cli,install}/**/*.test.ts'],
          exclude: ALONE,
        },
      },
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
