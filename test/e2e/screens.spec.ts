import { button, expect, openTab, test, text } from '../support/browser.ts';
import { post } from '../support/posts.ts';
import { bubbles } from './chat-steps.ts';

const IPHONE = 'Mozilla/5.0 (iPhone; CPU iPhone OS 18_0 like Mac OS X) AppleWebKit/605.1.15 Mobile/15E148';
const heading = (page, name) => page.getByRole('heading', { level: 1, name });

for (const [mode, userAgent] of Object.entries({ ios: IPHONE, md: undefined }))
  test(`with animations in ${mode} mode, news is announced and SOS is in reach from a sheet`, async ({
    world,
    phone,
  }) => {
    const { traveller, expert, chat } = await world.activeChat();
    const page = await phone(traveller, { userAgent, reducedMotion: 'no-preference' });
    const settled = (name) => expect(page.getByRole('heading', { level: 1 })).toHaveText([name]);
    await expect(page.locator('html')).toHaveAttribute('mode', mode);
    await button(page, /^Local advice/).click();
    await settled(expert.displayName);
    await expect(page.locator(':focus').getByRole('heading', { level: 1 })).toHaveText(expert.displayName);
    await button(page, 'Close').click();
    await page.getByRole('dialog').getByRole('link', { name: 'SOS' }).click();
    await settled('Emergency');
    await expect(page.getByRole('dialog')).toBeHidden();
    await button(page, 'Back').click();
    await button(page, 'Cancel').click();
    await settled(expert.displayName);
    await button(page, 'Back').click();
    await settled('Ask');

    await openTab(page, 'Profile');
    await settled('Profile');
    await expert.send(chat, 'Try the market');
    await expect(page.locator('#news[aria-live=polite]')).toContainText(/message/i);
  });

test('code that fails to arrive for a background part leaves the app usable', async ({ world, phone }) => {
  const page = await phone(await world.person(), {
    prepare: (page) => page.route(/assets\/(FeedBackground|MiniPlayer|TabBadge)/, (route) => route.abort()),
  });
  await expect(text(page, 'No chats yet')).toBeVisible();
  await openTab(page, 'Profile');
  await expect(heading(page, 'Profile')).toBeVisible();
});

test('a long chat and a long feed keep only what is near in the page, and lose no place', async ({ world, phone }) => {
  const { traveller, expert, chat } = await world.activeChat();
  await expert.send(chat, 'The first');
  for (let sent = 0; sent < 400; sent += 20)
    await Promise.all(Array.from({ length: 20 }, () => expert.send(chat, 'Between')));
  await expert.send(chat, 'The last');
  await post(expert, { text: 'The oldest' });
  await world.advance(1000);
  for (let authors = 0; authors < 10; authors++) {
    const author = await world.person();
    await Promise.all(Array.from({ length: 8 }, () => post(author)));
  }
  const page = await phone(traveller);
  async function scrollTo(words, stepPx) {
    await page.mouse.move(200, 400);
    await expect(async () => {
      await page.mouse.wheel(0, stepPx);
      await expect(text(page, words).last()).toBeInViewport({ timeout: 100 });
    }).toPass({ intervals: [0] });
  }

  await openTab(page, 'Feed');
  await scrollTo('The oldest', 3000);
  await expect.poll(() => page.getByRole('article').count()).toBeLessThan(40);
  await openTab(page, 'Ask');
  await expect(heading(page, 'Feed')).toBeHidden();
  await openTab(page, 'Feed');
  await expect(text(page, 'The oldest')).toBeInViewport();

  await openTab(page, 'Ask');
  await button(page, /^Local advice/).click();
  await scrollTo('The first', -5000);
  await expect.poll(() => bubbles(page).count()).toBeLessThan(150);
  await scrollTo('The last', 5000);
});
