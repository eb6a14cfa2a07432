import { defineConfig } from '@playwright/test';
import { CHROMIUM_FLAGS, findChromium, findHeadlessShell } from './scripts/tools.ts';

process.env.BUILT_SUBPROCESSES = '1';

export default defineConfig({
  fullyParallel: true,
  workers: '100%',
  forbidOnly: true,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    // A test that starts the app offline asks for `serviceWorkers: 'allow'`.
    serviceWorkers: 'block',
    reducedMotion: 'reduce',
    locale: 'en-IE',
    timezoneId: 'Europe/Lisbon',
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findHeadlessShell() ?? findChromium(), args: CHROMIUM_FLAGS },
  },
  projects: [
    {
      // The acceptance checks again, and outages, with Firebase, Twilio, Nominatim and Esri switched on.
      name: 'services',
      testDir: 'test',
      testMatch: '{e2e,services}/*.spec.ts',
      grep: /services\/|acceptance [1-46]:/,
      use: { withServices: true },
      // Each worker would start an emulator of its own. The other projects run beside it.
      workers: 1,
    },
    {
      name: 'notifications',
      testDir: 'test/e2e',
      grep: /@notifications/,
      use: { launchOptions: { executablePath: findChromium(), args: CHROMIUM_FLAGS } },
    },
    { name: 'app', testDir: 'test/e2e', grepInvert: /@notifications/ },
  ],
});
