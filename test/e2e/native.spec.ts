import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { accountApi } from '../../src/contract/account.ts';
import { SAMPLE_WALKS } from '../../src/server/demo/walk-scripts.ts';
import { button, expect, field, link, openTab, text } from '../support/browser.ts';
import { sidewaysPhoto } from '../support/files.ts';
import { Rejection } from '../support/native/bridge.ts';
import { test } from '../support/native/phone.ts';
import { postPhoto, readFeed } from '../support/posts.ts';
import { shownOnAndroid, startFcm } from '../support/services/fcm.ts';
import { wordsOf } from '../support/words.ts';
import { askWithLocationDenied } from './assist-steps.ts';
import { bubbles } from './chat-steps.ts';
import { cards } from './feed-steps.ts';
import { downloadSampleWalk, playSampleWalk } from './walk-steps.ts';

const pressBack = (page) => page.native.emit('App', 'backButton', { canGoBack: true });
const expectCalls = (page, method) => expect.poll(() => page.native.callsTo(method));

test('acceptance 5 on Android, and the call goes to the dialler', async ({ world, phone }) => {
  const page = await phone(await world.person(), { permissions: [] });
  expect(page.native.location).toBe('prompt');
  await askWithLocationDenied(page);
  await button(page, 'Open settings').click();
  await expectCalls(page, 'NativeSettings.open').toEqual([{ optionAndroid: 'application_details', optionIOS: 'app' }]);
  await link(page, 'Call 112').click();
  await expectCalls(page, 'AppLauncher.openUrl').toEqual([{ url: 'tel:112' }]);
  page.native.hasOtherApps = false;
  await link(page, 'Call 112').click();
  await expect(text(page, 'Dial 112 on a phone')).toBeVisible();

  page.native.location = 'granted';
  await page.reload();
  await expect(text(page, 'Accurate to 8 m')).toBeVisible();
});

test('acceptance 7 on Android, from the phone’s own files and with no service worker', async ({
  world,
  phone,
  site,
}) => {
  const page = await downloadSampleWalk(world, phone);
  expect(readdirSync(join(site.folder, 'LIBRARY_NO_CLOUD/downloads')).length).toBeGreaterThan(
    SAMPLE_WALKS[0].stops.length,
  );
  await world.stop();
  await page.native.emit('Network', 'networkStatusChange', { connected: false, connectionType: 'none' });
  await expect(text(page, /^Offline/)).toBeVisible();
  await playSampleWalk(page);
  expect(page.native.callsTo('AudioPlayer.create').at(-1).audioSource).toMatch(/^file:.*\.mp3$/);
  expect(await page.evaluate(() => navigator.serviceWorker.getRegistrations())).toEqual([]);
});

test('Back closes a dialog, then a screen, then a tab; a photo outlives the app; sharing uses the sheet', async ({
  world,
  phone,
  site,
}) => {
  const traveller = await world.person();
  const { id } = await postPhoto(await world.person());
  const page = await phone(traveller);
  await openTab(page, 'Feed');
  await expect
    .poll(() =>
      cards(page)
        .locator('img')
        .evaluate((image) => image.naturalWidth),
    )
    .toBeGreaterThan(0);
  await cards(page).locator('[aria-pressed]').click();
  await expectCalls(page, 'Haptics.impact').toHaveLength(1);
  await button(page, /^Share/).click();
  await expectCalls(page, 'Share.share').toMatchObject([{ url: `${world.url}/p/${id}` }]);
  await button(page, 'Post options').click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await pressBack(page);
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page).toHaveURL('/feed');

  await link(page, 'New post').click();
  await field(page, 'Your experience').fill('Tiles at the station');
  page.native.photo = new Rejection({ message: 'User denied access to camera' });
  await button(page, 'Take a photo').click();
  await expect(button(page, 'Open settings')).toBeVisible();
  page.native.photo = new Promise(() => {});
  await button(page, 'Take a photo').click();
  await expectCalls(page, 'Camera.getPhoto').toHaveLength(2);
  const path = pathToFileURL(join(site.folder, 'photo.jpg')).href;
  writeFileSync(fileURLToPath(path), await sidewaysPhoto());
  await page.goto('/');
  await page.native.emit('App', 'appRestoredResult', {
    pluginId: 'Camera',
    methodName: 'getPhoto',
    success: true,
    data: { path },
  });
  await expect(page.getByRole('img', { name: 'Attached to this post' })).toBeVisible();
  await expect(field(page, 'Your experience')).toHaveValue('Tiles at the station');
  expect(await readFeed(traveller)).toHaveLength(1);
  await button(page, 'Remove photo').click();
  page.native.photo = { path };
  await button(page, 'Take a photo').click();
  await expect(page.getByRole('img', { name: 'Attached to this post' })).toBeVisible();

  await pressBack(page);
  await openTab(page, 'Profile');
  await button(page, /Export your data/).click();
  await expectCalls(page, 'Share.share').toHaveLength(2);
  expect(String(readFileSync(fileURLToPath(page.native.callsTo('Share.share')[1].files[0])))).toMatch(/^PK/);
  await pressBack(page);
  await expect(page).toHaveURL('/ask');
  await expect(page.getByRole('tab', { name: 'Ask' })).toHaveAttribute('aria-selected', 'true');
  expect(page.native.callsTo('App.minimizeApp')).toEqual([]);
  await pressBack(page);
  await expectCalls(page, 'App.minimizeApp').toHaveLength(1);

  await traveller.api(accountApi.updateMe, { body: { language: 'de' } });
  await expect.poll(() => page.evaluate(() => localStorage.getItem('language'))).toBe('de');
  await page.goto('/blocked');
  await expect(button(page, wordsOf('de')('Back'))).toBeVisible();
  await pressBack(page);
  await expect(page).toHaveURL('/profile');
});

for (const platform of ['android', 'ios']) {
  test.describe(platform, () => {
    test.use({ platform });

    test('a tapped notification opens its chat, and tokens stay in the keychain until sign-out', async ({
      world,
      phone,
    }) => {
      const fcm = await startFcm(world);
      const [expert, traveller] = [await world.person('medical_expert'), await world.person()];
      const page = await phone(expert);
      expect(await page.evaluate(() => Object.keys(localStorage).join())).not.toContain('tokens');
      expect(page.native.secrets.size).toBe(2);
      await button(page, 'Notify me').click();
      await expect(button(page, 'Notify me')).toBeHidden();
      const chat = await traveller.ask('medical');
      await expect.poll(() => fcm.messages).toMatchObject([{ token: 'token-of-this-phone' }]);
      await expectCalls(page, 'Haptics.notification').not.toEqual([]);

      const [{ data, notification }] = fcm.messages;
      // Android's app shows the message itself, and an iPhone leaves that to the system.
      expect(notification === undefined).toBe(platform === 'android');
      const shown = platform === 'android' ? { id: '0', tag: shownOnAndroid(fcm.messages)[0].tag } : { id: 'a', data };
      page.native.delivered = [shown, { id: '1', tag: '/elsewhere' }];
      await page.native.emit('FirebaseMessaging', 'notificationActionPerformed', {
        actionId: 'tap',
        notification: { data },
      });
      await expect(page).toHaveURL(`/chat/${chat.id}`);
      await expectCalls(page, 'FirebaseMessaging.removeDeliveredNotifications').toContainEqual({
        notifications: [shown],
      });
      await button(page, 'Accept').click();
      await traveller.send(chat, 'Chest pain');
      await expect(bubbles(page)).toContainText(['Chest pain']);

      await page.goto('/profile');
      await expect(page.getByRole('switch', { name: 'Notifications' })).toBeChecked();
      await button(page, 'Sign out').click();
      await button(page.getByRole('dialog'), 'Sign out').click();
      await expectCalls(page, 'FirebaseMessaging.deleteToken').toHaveLength(1);
      await expect.poll(() => [...page.native.secrets.keys()]).toEqual([expect.stringContaining('device key')]);
      fcm.close();

      // A link that starts the app.
      page.native.forgetListeners();
      const resetPath = `/reset-password#${await world.ctx.identity.issueResetToken((await world.person()).id)}`;
      await page.native.emit('App', 'appUrlOpen', { url: world.url + resetPath });
      await page.goto('/');
      await expect(field(page, 'New password')).toBeVisible();
      await expect(page).toHaveURL(resetPath);
    });
  });
}
