import { button, expect, field, text } from '../support/browser.ts';
import { test } from '../support/native/phone.ts';
import { publishWalk, STOPS } from '../support/walks.ts';
import { expectSound, openWalk, speaker } from './walk-steps.ts';

const startOnArrival = (page) => page.getByRole('switch', { name: 'Start each stop when I arrive' }).click();
const element = (page) => page.locator('body > audio');
/** The adapter looks at the phone's settings again whenever the app comes back. */
const comeBack = (page) => page.native.setLocked(false);

async function arrange(world, phone) {
  const walk = await publishWalk(world, await world.person('editor'), { seconds: 30 });
  const page = await phone(await world.person());
  return { walk, page, native: page.native };
}

for (const platform of ['android', 'ios']) {
  test.describe(platform, () => {
    test.use({ platform });

    test('a link opens a walk, which follows a locked phone and obeys the lock screen, calls and headphones', async ({
      world,
      phone,
    }) => {
      const { walk, page, native } = await arrange(world, phone);
      let now = Date.now();
      async function stand(place, seconds) {
        for (let second = 0; second < seconds; second++) {
          now += 1000;
          await native.moveTo(place, now);
        }
      }
      await expect(button(page, /Roadside/)).toBeVisible();
      await native.emit('App', 'appUrlOpen', { url: 'https://elsewhere.example/emergency' });
      await native.emit('App', 'appUrlOpen', { url: `${world.url}/explore/walkabouts/${walk.id}` });
      await startOnArrival(page);
      await expect.poll(native.isServiceRunning).toBe(true);
      await expect.poll(() => native.callsTo('AudioPlayer.seek')).toHaveLength(1);

      await native.setLocked(true);
      await stand(STOPS[0], 4);
      await expectSound(page, 'São Bento');
      if (platform === 'ios') expect(native.skipHandlers()).toBe(1);
      // The next stop starts between two of the plugin's whole seconds, and between two fixes.
      await element(page).evaluate((audio) => void Object.assign(audio, { currentTime: 31.5 }));
      await stand(STOPS[0], 1);
      await expect.poll(() => speaker(page)).toMatchObject({ isPlaying: false, atSec: 30, title: 'Cathedral' });
      now += 300_000;
      await stand(STOPS[1], 4);
      await expectSound(page, 'Cathedral');
      await native.setLocked(false);

      await button(page, /^Speed/).click();
      await expect.poll(() => speaker(page)).toMatchObject({ rate: 1.25 });
      await native.press('pause');
      await expect(button(page, 'Play')).toBeVisible();
      await button(page, /^Speed/).click();
      await expect(button(page, /^Speed.*1\.5/)).toBeVisible();
      const hangUp = await native.takeCall();
      if (platform === 'ios') await expect(element(page)).toHaveJSProperty('volume', 0);
      await hangUp();
      await expect(element(page)).toHaveJSProperty('volume', 1);
      expect((await speaker(page)).isPlaying).toBe(false);
      await native.press('play');
      await expect.poll(() => speaker(page)).toMatchObject({ isPlaying: true, rate: 1.5 });
      await (await native.takeCall())();
      await expectSound(page, 'Cathedral');
      await button(page, 'Previous stop').click();
      await expectSound(page, 'São Bento');
      if (platform === 'ios') expect(native.skipHandlers()).toBe(1);

      // A stop that was reached meanwhile does not take the pause as its cue.
      now += 300_000;
      await stand(STOPS[2], 4);
      await native.unplugHeadphones();
      await expect(button(page, 'Play')).toBeVisible();
      await expect.poll(() => speaker(page)).toMatchObject({ isPlaying: false, title: 'São Bento' });
      await field(page, 'Position').fill('29');
      await button(page, 'Play').click();
      await expectSound(page, 'Ribeira');

      await button(page, 'Directions').click();
      await expect
        .poll(() => native.callsTo('AppLauncher.openUrl'))
        .toEqual([{ url: expect.stringMatching(platform === 'ios' ? /^https:\/\/maps\.apple/ : /^geo:41/) }]);
      await startOnArrival(page);
      await expect.poll(native.isServiceRunning).toBe(false);
    });
  });
}

test('on Android a walk copes with an approximate position, location switched off, no GPS and no fix', async ({
  world,
  phone,
}) => {
  const { walk, page, native } = await arrange(world, phone);
  native.answer = 'approximate';
  await openWalk(page, walk);
  await startOnArrival(page);
  await expect.poll(native.isWatching).toBe(true);
  await page.reload();
  await expect.poll(() => native.callsTo('Geolocation.watchPosition')).toHaveLength(2);
  await native.moveTo(STOPS[0]);
  await expect(text(page, /^Stops cannot start by themselves/)).toBeVisible();
  await expect(text(page, /only known to about 2/)).toBeVisible();
  expect(native.locationPrompts()).toBe(1);

  Object.assign(native, { location: 'granted', isLocationOff: true });
  await comeBack(page);
  await expect(text(page, /^No position\. Location is switched off on this phone/)).toBeVisible();
  native.isLocationOff = false;
  await comeBack(page);
  await expect.poll(native.isServiceRunning).toBe(true);
  await expect.poll(() => native.callsTo('Geolocation.watchPosition')).toHaveLength(3);
  await native.moveTo(STOPS[1], Date.now() - 120_000);
  await expect(text(page, 'It was 330 m north, 2 min ago.')).toBeVisible();

  native.isIndoors = true;
  await native.moveTo({ ...STOPS[0], lat: STOPS[0].lat + 0.0009 });
  await expect(text(page, /^100 m south$/)).toBeVisible();
});
