import { defineConfig } from '@playwright/test';
import { CHROMIUM_FLAGS, findChromium } from './scripts/tools.ts';

export default defineConfig({
  testDir: 'test/e2e',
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
    launchOptions: { executablePath: findChromium(), args: CHROMIUM_FLAGS },
  },
});
