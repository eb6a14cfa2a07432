import sharp from 'sharp';
import { walkaboutPath } from '../../src/contract/walkabouts.ts';
import { seedMap } from '../../src/server/demo/map.ts';
import { SAMPLE_WALKS } from '../../src/server/demo/walk-scripts.ts';
import { seedWalkabouts } from '../../src/server/demo/walkabouts.ts';
import { button, expect, openTab, text } from '../support/browser.ts';

const [ROUTE_COLOUR, WATER_COLOUR] = ['1b44a0', 'b4cdf0'];

/** What the device is really playing, as against what the screen says. */
export const speaker = (page) =>
  page.evaluate(() => {
    const audio = document.querySelector('body > audio');
    const title = navigator.mediaSession.metadata?.title;
    return { title, atSec: audio?.currentTime ?? 0, isPlaying: audio?.paused === false, rate: audio?.playbackRate };
  });

export async function expectSound(page, title) {
  await expect.poll(() => speaker(page), { intervals: [100] }).toMatchObject({ title, isPlaying: true });
  const { atSec } = await speaker(page);
  await expect.poll(async () => (await speaker(page)).atSec, { intervals: [100] }).toBeGreaterThan(atSec + 0.2);
  expect((await speaker(page)).title).toBe(title);
}

export async function openWalk(page, { id }) {
  await page.goto(walkaboutPath(id));
  await expect(text(page, /^Stop \d of/)).toBeVisible();
}

export async function download(page) {
  await button(page, /^Download for offline/).click();
  await expect(text(page, /^Downloaded ·/)).toBeVisible({ timeout: 60_000 });
}

export const stopRow = (page, title) => page.getByRole('listitem').getByRole('button', { name: title });

/** Hands the test the lock screen's buttons and the position watch. */
export const withFakePhone = (page) =>
  page.addInitScript(() => {
    const phone = { actions: {}, watches: new Map(), begun: 0 };
    window.phone = phone;
    navigator.mediaSession.setActionHandler = (name, handler) => Object.assign(phone.actions, { [name]: handler });
    navigator.geolocation.watchPosition = (onFix, onError) => {
      phone.watches.set(++phone.begun, { onFix, onError });
      return phone.begun;
    };
    navigator.geolocation.clearWatch = (id) => phone.watches.delete(id);
  });

export const sendFix = (page, { lat, lon }) =>
  page.evaluate(
    (coords) => {
      for (const { onFix } of window.phone.watches.values()) onFix({ coords, timestamp: Date.now() });
    },
    { latitude: lat, longitude: lon, accuracy: 8 },
  );

/** How much of the map's own drawing, without its markers and buttons, is in this colour. */
async function pixelsOf(page, hex) {
  const style = '.map-marker, .map-controls { visibility: hidden }';
  const pixels = await sharp(await page.locator('.map:visible').screenshot({ style }))
    .removeAlpha()
    .raw()
    .toBuffer();
  let count = 0;
  for (let at = 0; at < pixels.length; at += 3) if (pixels.toString('hex', at, at + 3) === hex) count++;
  return count;
}

/** The first half of acceptance check 7. */
export async function downloadSampleWalk(world, phone) {
  await world.person('editor');
  await Promise.all([seedMap(world.ctx), seedWalkabouts(world.ctx)]);
  const page = await phone(await world.person(), { serviceWorkers: 'allow', map: 'drawn' });
  await openTab(page, 'Explore');
  await page.getByRole('link', { name: new RegExp(SAMPLE_WALKS[0].title) }).click();
  await download(page);
  return page;
}

/** The second half, after a restart with nothing in the browser's cache. */
export async function playSampleWalk(page) {
  const [{ stops }] = SAMPLE_WALKS;
  await (await page.context().newCDPSession(page)).send('Network.clearBrowserCache');
  await page.reload();
  await expect(button(page, /^Stop \d: /)).toHaveCount(stops.length, { timeout: 60_000 });
  await expect.poll(() => pixelsOf(page, ROUTE_COLOUR), { timeout: 60_000 }).toBeGreaterThan(500);
  await expect.poll(() => pixelsOf(page, WATER_COLOUR), { timeout: 60_000 }).toBeGreaterThan(500);
  await button(page, 'Play').click();
  for (const stop of stops) {
    await expectSound(page, stop.title);
    await button(page, stop === stops.at(-1) ? 'Pause' : 'Next stop').click();
  }
  const picture = page.getByRole('img', { name: stops.at(-1).title, exact: true });
  await expect.poll(() => picture.evaluate((image) => image.naturalWidth)).toBeGreaterThan(0);
}

export async function pickFile(page, name, content) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, name).click()]);
  await chooser.setFiles({ name: 'file', mimeType: 'application/octet-stream', buffer: Buffer.from(content) });
}

/** The recorder is the browser's own. Only what it hears is made up. */
export const withMicrophone = (page) =>
  page.addInitScript(() => {
    navigator.mediaDevices.getUserMedia = async () => {
      window.microphone = new AudioContext();
      const [voice, sink] = [window.microphone.createOscillator(), window.microphone.createMediaStreamDestination()];
      voice.connect(sink);
      voice.start();
      return sink.stream;
    };
  });
