import { walkaboutPath } from '../../src/contract/walkabouts.ts';
import { button, expect, text } from '../support/browser.ts';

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

/** Leaves a page with no WebGL, so that it draws the sketch, which is far quicker than the map. */
export const withoutMap = (page) =>
  page.addInitScript(() => {
    HTMLCanvasElement.prototype.getContext = () => null;
  });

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
