import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import fastifyStatic from '@fastify/static';
import { devices } from '@playwright/test';
import Fastify from 'fastify';
import { buildPhoneApp, FIREBASE_FILES } from '../../../scripts/build-phone.ts';
import { test as base, expect, signIn } from '../browser.ts';
import { PORTO } from '../world.ts';
import { fakeAudioPlayer } from './audio.ts';
import { attachBridge } from './bridge.ts';
import { fakeLocation } from './location.ts';
import { fakeLock } from './lock.ts';
import { fakeFilesystem, fakeOthers } from './plugins.ts';

/** The browser tests' fixtures, where `phone` opens the phone app's bundle and `page.native` is the phone around it. */
export const test = base.extend({
  platform: ['android', { option: true }],

  /** Serves the bundle and the phone's files as Capacitor does, from an origin that is not the server's. */
  // biome-ignore lint/correctness/noEmptyPattern: Playwright reads a fixture's needs from this pattern
  async site({}, use) {
    const folder = mkdtempSync(join(tmpdir(), 'travel-phone-'));
    const app = Fastify({ forceCloseConnections: true });
    app.register(fastifyStatic, { root: join(folder, 'dist/phone'), suppressWarning: true });
    app.register(fastifyStatic, { root: folder, prefix: `/_capacitor_file_${folder}/`, decorateReply: false });
    app.setNotFoundHandler(({ url }, reply) =>
      /_capacitor_file_|^\/api\/|\.\w+$/.test(url) ? reply.code(404).send() : reply.sendFile('index.html'),
    );
    await use({ folder, url: (await app.listen({ host: '127.0.0.1', port: 0 })).replace('127.0.0.1', 'localhost') });
    await app.close();
    rmSync(folder, { recursive: true, force: true });
  },

  // Chromium cannot be at Capacitor's own origins, so the server is told of this one.
  worldOptions: ({ site }, use) => use({ environment: { PUBLIC_URL: site.url } }),

  async phone({ world, site, platform, newPage }, use) {
    const firebaseFile = join(site.folder, FIREBASE_FILES[platform]);
    mkdirSync(dirname(firebaseFile), { recursive: true });
    writeFileSync(firebaseFile, '');
    buildPhoneApp(site.folder, world.url);
    const { userAgent } = devices[platform === 'ios' ? 'iPhone 15' : 'Pixel 7'];
    const faults = [];

    await use(async (person, { prepare = async (_page) => {}, permissions, ...options } = {}) => {
      const page = await newPage(site.url, { ...options, userAgent, serviceWorkers: 'allow' });
      const state = {
        answer: permissions?.length === 0 ? 'denied' : 'granted',
        location: 'prompt',
        notifications: 'prompt',
        position: PORTO,
        hasOtherApps: true,
        secrets: new Map(),
        delivered: [],
      };
      const [location, audio] = [fakeLocation(state, platform), fakeAudioPlayer(page, platform)];
      const plugins = {
        ...fakeOthers(state),
        ...location,
        AudioPlayer: audio.plugin,
        Filesystem: fakeFilesystem(site.folder),
      };
      const bridge = await attachBridge(page, platform, plugins, faults);
      page.native = Object.assign(state, bridge, location, audio.phone, await fakeLock(page, state, platform));
      page.on('request', (request) => request.isNavigationRequest() && bridge.forgetListeners());
      page.on('console', (message) => /Content Security Policy/.test(message.text()) && faults.push(message.text()));
      await prepare(page);
      await page.goto('/');
      if (person) await signIn(page, person);
      return page;
    });
    expect([...new Set(faults)]).toEqual([]);
  },
});
