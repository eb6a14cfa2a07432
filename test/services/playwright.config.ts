import { defineConfig } from '@playwright/test';
import base from '../../playwright.config.ts';

// The acceptance checks again, and outages, with Firebase, Twilio and Nominatim switched on.
export default defineConfig(base, {
  use: { withServices: true },
  outputDir: '../../test-results/services',
  // Each worker starts an emulator of its own.
  workers: 1,
  projects: [
    { name: 'acceptance', testDir: '../e2e', grep: /acceptance [1-46]:/ },
    { name: 'outages', testDir: '.' },
  ],
});
