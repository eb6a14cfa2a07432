import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { systemApi } from '../../src/contract/system.ts';
import { openEsri } from '../../src/server/providers.ts';
import { readSettings } from '../../src/server/settings.ts';
import { openWorld } from '../support/api.ts';
import { runCommand } from '../support/cli.ts';
import { startEsri } from '../support/services/esri.ts';
import { startNominatim } from '../support/services/nominatim.ts';
import { startTranslator } from '../support/services/translators.ts';
import { startTwilio } from '../support/services/twilio.ts';

async function startFakes() {
  const fakes = await Promise.all([startTwilio({ isSetUp: false }), startNominatim(), startEsri(), startTranslator()]);
  const DATA_DIR = mkdtempSync(join(tmpdir(), 'travel-doctor-'));
  onTestFinished(async () => {
    await Promise.all(fakes.map((fake) => fake.close()));
    rmSync(DATA_DIR, { recursive: true, force: true });
  });
  const [twilio, nominatim, esri] = fakes;
  return {
    twilio,
    nominatim,
    esri,
    environment: Object.assign({ DATA_DIR }, ...fakes.map((fake) => fake.environment)),
  };
}

async function doctor(environment) {
  const { code, stdout } = await runCommand(['doctor', '--json'], environment);
  const providers = JSON.parse(stdout).items.filter(({ name }) =>
    ['Twilio', 'Nominatim', 'Esri', 'LibreTranslate'].includes(name),
  );
  return { code, ...Object.fromEntries(providers.map(({ name, ok, detail }) => [name, ok || detail])) };
}

test('doctor says what to fix for each provider, and the set-up command locks Twilio’s roles down', async () => {
  const { twilio, nominatim, environment } = await startFakes();
  nominatim.goDown();
  expect(await doctor({ ...environment, TWILIO_API_SECRET: 'wrong', ESRI_API_KEY: 'wrong' })).toEqual({
    code: 1,
    Twilio: expect.stringContaining('TWILIO_API_SECRET'),
    Nominatim: expect.stringContaining('NOMINATIM_URL'),
    Esri: expect.stringContaining('ESRI_API_KEY'),
    LibreTranslate: true,
  });
  nominatim.comeBack();
  expect(await doctor({ ...environment, PUBLIC_URL: 'https://travel.example.org' })).toEqual({
    code: 1,
    Twilio: expect.stringContaining('travel-assistant twilio set-up'),
    Nominatim: true,
    Esri: true,
    LibreTranslate: true,
  });

  const setUp = await runCommand(['twilio', 'set-up'], environment);
  expect(setUp.stdout).toMatch(/service user +editOwnUserInfo\n/);
  expect(twilio.roles.flatMap(({ permissions }) => permissions).join()).not.toMatch(/send|create|join|add|delete/i);
  expect(await doctor(environment)).toMatchObject({ Twilio: true, Nominatim: true, Esri: true, LibreTranslate: true });
});

test('a key that is restricted by referrer fails the check of a phone app that it would refuse', async () => {
  const { esri } = await startFakes();
  const site = 'https://travel.example.org';
  const check = (apps = {}) =>
    openEsri({ ...readSettings({ ...esri.environment, PUBLIC_URL: site }), ...apps }).check();
  expect(await check({ APPLE_APP_ID: 'set', ANDROID_APP_ID: 'set' })).toBe('The key opens the basemap.');
  esri.referrers = [site, 'https://localhost', 'capacitor://localhost'];
  await expect(check({ APPLE_APP_ID: 'set' })).rejects.toThrow(/ESRI_API_KEY.*iPhone app sends no referrer/);
  expect(await check({ ANDROID_APP_ID: 'set' })).toMatch(/opens the basemap. The iPhone app .* is refused/);
  esri.referrers = [site];
  await expect(check({ ANDROID_APP_ID: 'set' })).rejects.toThrow('add https://localhost');
  esri.referrers = ['https://elsewhere.example.org'];
  await expect(check()).rejects.toThrow('allow PUBLIC_URL');
});

test('doctor finds ffmpeg, or says that audio needs it', async () => {
  const { DATA_DIR } = (await startFakes()).environment;
  expect(await runCommand(['doctor'], { DATA_DIR })).toMatchObject({
    code: 0,
    stdout: expect.stringMatching(/ok +ffmpeg/),
  });
  expect(await runCommand(['doctor'], { DATA_DIR, PATH: DATA_DIR })).toMatchObject({
    code: 1,
    stdout: expect.stringMatching(/FIX +ffmpeg +Audio cannot be uploaded. Install ffmpeg/),
  });
});

test('the set-up command fails when Twilio does not keep the change', async () => {
  const { twilio, environment } = await startFakes();
  twilio.intercept = (call, carryOut) => (call.startsWith('POST') ? [200, {}] : carryOut());
  expect(await runCommand(['twilio', 'set-up'], environment)).toMatchObject({
    code: 1,
    stderr: expect.stringContaining('still allows createConversation'),
  });
});

test('the page may connect to the providers in use and no others, and is told no secret', async () => {
  const { twilio, esri, environment } = await startFakes();
  async function foreignSources(world) {
    const policy = (await fetch(`${world.url}/api/health`)).headers.get('content-security-policy');
    return policy.match(/\w+:\/\/[^\s;]+|\*/g) ?? [];
  }
  expect(await foreignSources(await openWorld({ regions: [] }))).toEqual([]);
  const world = await openWorld({ regions: [], environment: { ...twilio.environment, ...esri.environment } });
  expect(await foreignSources(world)).toEqual([`ws://${twilio.host}`, `http://${esri.host}`]);
  expect(JSON.stringify(await world.api(systemApi.settings))).not.toContain(environment.TWILIO_API_SECRET);
});

test.for([
  [{ NOMINATIM_URL: 'https://nominatim.example.org' }, 'NOMINATIM_CONTACT is needed'],
  [{ TWILIO_API_SECRET: 'secret' }, 'TWILIO_ACCOUNT_SID is needed'],
  [{ TWILIO_SERVICE_SID: 'My service' }, 'TWILIO_SERVICE_SID must be IS'],
  [{ FIREBASE_PROJECT_ID: 'sample' }, 'FIREBASE_API_KEY is needed'],
  [{ FIREBASE_PROJECT_ID: 'sample', FIREBASE_API_KEY: 'key' }, 'GOOGLE_APPLICATION_CREDENTIALS is needed'],
])('half-made settings are refused: %j', ([environment, fault]) => {
  expect(() => readSettings(environment)).toThrow(fault);
});
