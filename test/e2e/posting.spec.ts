import { feedApi } from '../../src/contract/feed.ts';
import { safetyApi } from '../../src/contract/safety.ts';
import { button, checkScreen, expect, field, link, openTab, test, text } from '../support/browser.ts';
import { about, crowd, post, queueOf, readFeed, report } from '../support/posts.ts';
import { cards, chooseFromMenu, holdBack } from './feed-steps.ts';

async function write(page, words) {
  await link(page, 'New post').click();
  await field(page, 'Your experience').fill(words);
  await button(page, 'Post').click();
}

test('a post outlives its screen, a lost reply, a change of region and its own deletion', async ({ world, phone }) => {
  const author = await world.person();
  const page = await phone(author);
  await openTab(page, 'Feed');
  const release = await holdBack(page, '**/api/posts/*');
  await write(page, `Slow${'\n'.repeat(490)}link`);
  await expect(text(page, 'Posting…')).toBeVisible();
  await link(page, /SOS/).click();
  release();
  await expect(text(page, /^Posted$/)).toBeVisible();
  await expect(page).toHaveURL('/emergency');
  await button(page, 'Back').click();
  expect((await cards(page).boundingBox()).height).toBeLessThan(300);

  await page.route('**/api/posts/*', (route) => route.abort(), { times: 1 });
  await write(page, 'Lost on the way');
  await expect(text(page, 'Your post is not confirmed.')).toBeVisible();
  await checkScreen(page, 'post-unconfirmed');
  await button(page, 'Try again').click();
  await expect(cards(page)).toHaveText([/Lost on the way/, /Slow/]);

  await chooseFromMenu(page, 'Edit');
  await field(page, 'Your experience').fill('Found again');
  await author.api(feedApi.remove, { params: (await readFeed(author))[0] });
  await button(page, 'Save').click();
  await expect(text(page, 'This post was deleted.')).toBeVisible();
  await expect(cards(page)).toHaveCount(1);
  await link(page, 'Open draft').click();
  await expect(button(page, 'Post as new')).toBeVisible();
  await checkScreen(page, 'post-deleted');
  await button(page, 'Post as new').click();
  await expect(cards(page)).toHaveText([/Found again/, /Slow/]);

  await page.route('**/api/posts/*', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await write(page, 'Stored, with no reply');
  await expect.poll(() => readFeed(author)).toHaveLength(3);
  await write(page, 'The next one');
  await expect(cards(page)).toHaveText([/The next one/, /Stored, with no reply/, /Found again/, /Slow/]);
  await expect(text(page, 'Your post is not confirmed.')).toBeHidden();

  await link(page, 'New post').click();
  await expect(button(page, 'Post')).toHaveAccessibleDescription('Write a few words first.');
  await field(page, 'Your experience').fill('Written in Porto');
  await button(page, /^Add a place/).click();
  await field(page, 'Or type a place').fill('Ribeira');
  await button(page, 'Use this name').click();
  await page.goto('/region');
  await button(page, /^Munich/).click();
  await openTab(page, 'Feed');
  await link(page, 'New post').click();
  await expect(text(page, '“Ribeira” is left out, because this post goes to Munich.')).toBeVisible();
  await button(page, 'Post').click();
  await expect.poll(() => readFeed(author, 'munich')).toMatchObject([{ text: 'Written in Porto', placeName: null }]);
});

test('a report survives a moving feed, and a double tap decides one post', async ({ world, phone }) => {
  const [author, reader] = await crowd(world, 2);
  const posts = [];
  for (const number of [0, 1, 2, 3, 4, 5, 6])
    posts.unshift(await world.advance(1).then(() => post(author, { text: `Number ${number}` })));
  const page = await phone(reader, { prepare: (fresh) => fresh.clock.install() });
  await openTab(page, 'Feed');
  // The first of its block, so it moves to another when one above it goes.
  await button(cards(page).nth(5), 'Post options').click();
  await button(page, 'Report post').click();
  await field(page, 'Spam or a scam').check();
  await field(page, 'Details (optional)').fill('Sells watches');
  await author.api(feedApi.remove, { params: posts[0] });
  await page.clock.fastForward(30_000);
  await expect(page.getByText('Number 6')).toHaveCount(0);
  await expect(field(page, 'Details (optional)')).toHaveValue('Sells watches');
  await button(page, 'Send report').click();
  await expect(text(page, 'Thank you.')).toBeVisible();

  const admin = await world.person('traveller', { admin: true });
  for (const each of posts.slice(1, 3)) await report(reader, each, 'Spam or a scam: Sells watches');
  await author.api(feedApi.remove, { params: posts[2] });
  const desk = await phone(admin, { prepare: (fresh) => fresh.clock.install() });
  await openTab(desk, 'Profile');
  await link(desk, /^Report queue/).click();
  await expect(desk.getByRole('article')).toHaveText([/Number 1/, /Number 5/, /Deleted by its author.*Number 4/]);
  await checkScreen(desk, 'report-queue-administrator');
  const { x, y } = await button(desk, 'Keep').first().boundingBox();
  // Time stands still, so the second tap is a quick one however slow this machine is.
  await desk.clock.pauseAt(Date.now() + 60_000);
  await desk.mouse.click(x + 20, y + 20);
  await expect.poll(() => desk.clock.runFor(10).then(() => desk.getByRole('article').count())).toBe(2);
  await desk.mouse.click(x + 20, y + 20);
  await desk.clock.resume();
  await button(desk, 'Close report').click();
  await expect(desk.getByRole('article')).toHaveText([/Number 5/]);
  expect(await queueOf(admin)).toHaveLength(1);

  await admin.api(safetyApi.suspend, about(author));
  const own = await phone(author);
  await own.goto('/my-posts');
  await expect(cards(own)).toHaveCount(5);
  await expect(button(own, 'Share')).toHaveCount(0);
});
