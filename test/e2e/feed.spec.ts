import { DAY_MS } from '../../src/server/clock.ts';
import { spendQuota } from '../../src/server/db/quotas.ts';
import { seedAccounts } from '../../src/server/demo/accounts.ts';
import { seedPosts } from '../../src/server/demo/posts.ts';
import { DAILY_PHOTO_KB } from '../../src/server/features/media/allowance.ts';
import { button, checkScreen, expect, field, link, openTab, test, text } from '../support/browser.ts';
import { sidewaysPhoto } from '../support/files.ts';
import { putListing } from '../support/listings.ts';
import { post, postPhoto, readFeed } from '../support/posts.ts';
import { PORTO } from '../support/world.ts';
import { cards, chooseFromMenu } from './feed-steps.ts';

async function choosePhoto(page, name, buffer) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose a photo').click();
  await (await chooser).setFiles({ name, mimeType: '', buffer });
}

test('acceptance 8: tapping smile twice raises the count by 1, then restores it', async ({ world, phone }) => {
  await seedAccounts(world.ctx);
  await seedPosts(world.ctx);
  const reader = await world.person();
  const page = await phone(reader, { permissions: ['clipboard-read', 'clipboard-write'] });
  await openTab(page, 'Feed');
  const smile = button(cards(page).first(), /^Smile/);
  const countOnServer = async () => (await readFeed(reader))[0].smileCount;
  await expect(smile).toHaveText('Smile 3');

  await smile.click();
  await expect(smile).toHaveText('Smile 4');
  await expect(smile).toHaveAttribute('aria-pressed', 'true');
  await expect.poll(countOnServer).toBe(4);
  await checkScreen(page, 'feed');
  await smile.click();
  await expect(smile).toHaveText('Smile 3');
  await expect.poll(countOnServer).toBe(3);

  const [, { id, text: words }] = await readFeed(reader);
  await world.ctx.db.write(({ sql }) => sql.deleteFrom('posts').where('id', '=', id).execute());
  await button(cards(page).nth(1), /^Smile/).click();
  await expect(text(page, words)).toBeHidden();

  await button(cards(page).first(), 'Share').click();
  await expect(text(page, 'Link copied')).toBeVisible();
  await page.goto(await page.evaluate(() => navigator.clipboard.readText()));
  await expect(page.getByRole('heading', { name: 'Sample local expert in Porto' })).toBeVisible();
  await expect(page.getByRole('img')).toHaveJSProperty('naturalWidth', 960);
  await checkScreen(page, 'public-post');
});

test('acceptance 10: an own post is edited, then deleted from both Feed and Profile', async ({ world, phone }) => {
  await putListing(world, { name: 'Test café' });
  const page = await phone(await world.person(), {
    permissions: ['geolocation'],
    geolocation: { latitude: PORTO.lat, longitude: PORTO.lon },
  });
  await openTab(page, 'Feed');
  await expect(text(page, 'No posts yet')).toBeVisible();
  await link(page, 'New post').click();
  await field(page, 'Your experience').fill('Best <b>coffee</b> so far');
  await choosePhoto(page, 'fake.jpg', Buffer.from('Not a picture'));
  await expect(text(page, 'That file is not a photo')).toBeVisible();
  await choosePhoto(page, 'photo.jpg', await sidewaysPhoto());
  await field(page, 'Describe the photo').fill('A cup');
  await button(page, /^Add a place/).click();
  await expect(button(page, /^Test café/)).toBeVisible();
  await checkScreen(page, 'compose-place');
  await button(page, /^Test café/).click();
  await checkScreen(page, 'compose');
  await button(page, 'Post').click();

  await expect(cards(page)).toHaveText([/Best <b>coffee<\/b> so far.*Test café.*0 smiles/]);
  await expect(cards(page).getByAltText('A cup')).toBeVisible();
  await expect(button(page, /^Smile/)).toHaveCount(0);
  await chooseFromMenu(page, 'Edit');
  await field(page, 'Your experience').fill('Second best coffee');
  await button(page, 'Save').click();
  await expect(cards(page)).toHaveText([/edited.*Second best coffee.*Test café/]);
  await openTab(page, 'Profile');
  await expect(link(page, /^Second best coffee/)).toBeVisible();
  await checkScreen(page, 'profile-posts');

  await openTab(page, 'Feed');
  await chooseFromMenu(page, 'Delete');
  await button(page, 'Delete post').click();
  await expect(text(page, 'No posts yet')).toBeVisible();
  await link(page, 'New post').click();
  await expect(field(page, 'Your experience')).toHaveValue('');
  await button(page, 'Back').click();
  await expect(field(page, 'Your experience')).toBeHidden();
  await openTab(page, 'Profile');
  await expect(text(page, 'What you share in the feed is kept here.')).toBeVisible();
  await expect(text(page, 'Second best coffee')).toHaveCount(0);
});

test('acceptance 11: 501 characters disable the post button and show a length message', async ({ world, phone }) => {
  // Granting one permission denies the others, the camera among them.
  const page = await phone(await world.person(), {
    permissions: ['clipboard-read'],
    viewport: { width: 320, height: 640 },
  });
  await openTab(page, 'Feed');
  await link(page, 'New post').click();
  const box = field(page, 'Your experience');
  await box.fill('   ');
  await expect(button(page, 'Post')).toBeDisabled();
  await box.fill('👨‍👩‍👧‍👦'.repeat(500));
  await expect(box).toHaveAccessibleDescription('500 / 500');
  await expect(button(page, 'Post')).toBeEnabled();
  await box.fill('a'.repeat(501));
  await expect(button(page, 'Post')).toBeDisabled();
  await expect(text(page, 'Too long: 501 / 500. Use at most 500 characters.')).toBeVisible();
  await button(page, 'Take a photo').click();
  await expect(button(page, 'Open settings')).toBeVisible();
  await checkScreen(page, 'compose-refusals');

  await box.fill('Words alone');
  await page.context().setOffline(true);
  await expect(text(page, 'You can’t post while offline')).toBeVisible();
  await expect(button(page, 'Post')).toBeDisabled();
  await expect(link(page, /112/)).toBeVisible();
  await checkScreen(page, 'compose-offline');
  await page.context().setOffline(false);
  await page.reload();
  await expect(box).toHaveValue('Words alone');
  await button(page, 'Post').click();
  await expect(cards(page)).toHaveText([/Words alone/]);
});

test('a photo past the day’s allowance stays on the device, and goes the next day', async ({ world, phone }) => {
  const author = await world.person();
  await world.ctx.db.write((tx) => spendQuota(tx, DAILY_PHOTO_KB, author.id, world.clock.now(), DAILY_PHOTO_KB.max));
  const page = await phone(author);
  await openTab(page, 'Feed');
  await link(page, 'New post').click();
  await choosePhoto(page, 'view.jpg', await sidewaysPhoto());
  await expect(text(page, 'today’s limit for photos')).toBeVisible();
  await expect(text(page, 'Your photo is saved on this device.')).toBeVisible();
  await checkScreen(page, 'compose-daily-limit');
  await world.advance(DAY_MS);
  await button(page, 'Try again').click();
  await expect(page.locator('.compose-photo img')).toBeVisible();
});

test('the feed scrolls to its end, offers new posts, refreshes on a pull and is readable offline', async ({
  world,
  phone,
}) => {
  const author = await world.person();
  const names = Array.from({ length: 44 }, (_, index) => `Number ${index}`);
  for (const name of names) await post(author, { text: name }).then(() => world.advance(1));
  const page = await phone(await world.person(), {
    serviceWorkers: 'allow',
    prepare: (fresh) => fresh.clock.install(),
  });
  await openTab(page, 'Feed');
  await expect(cards(page)).toHaveCount(20);
  await postPhoto(author, { text: 'Just now', photoAlt: 'A view' });
  for (const count of [40, 44]) {
    await cards(page).last().scrollIntoViewIfNeeded();
    await expect(cards(page)).toHaveCount(count);
  }
  await expect(page.locator('.post-text')).toHaveText(names.toReversed());

  await page.clock.fastForward(30_000);
  await button(page, 'New posts').click();
  await expect(text(page, 'Just now')).toBeInViewport();
  const isDrawn = () => page.getByAltText('A view').evaluate((image) => image.naturalWidth > 0);
  await expect.poll(isDrawn).toBe(true);

  await post(author, { text: 'Pulled in' });
  const touch = await page.context().newCDPSession(page);
  for (const [type, y] of [['touchStart', 250], ['touchMove', 300], ['touchMove', 450], ['touchEnd']])
    await touch.send('Input.dispatchTouchEvent', { type, touchPoints: y ? [{ x: 8, y }] : [] });
  await expect(cards(page).first()).toContainText('Pulled in');

  await page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');
  await world.stop();
  await page.reload();
  await expect(text(page, /^Offline/)).toBeVisible();
  await expect(cards(page)).toHaveCount(20);
  await expect.poll(isDrawn).toBe(true);
  const smile = button(cards(page).first(), /^Smile/);
  await smile.click();
  await expect(text(page, 'Can’t reach the server')).toBeVisible();
  await expect(smile).toHaveText('Smile 0');
});
