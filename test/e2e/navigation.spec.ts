import { button, checkScreen, expect, link, linkWith, openTab, test, text } from '../support/browser.ts';
import { putListing } from '../support/listings.ts';
import { publishWalk, STOPS } from '../support/walks.ts';
import { holdBack } from './feed-steps.ts';
import { drawn } from './map-steps.ts';

test('work that ends late leaves the emergency screen alone, and its failure does not stay for ever', async ({
  world,
  phone,
}) => {
  const page = await phone(await world.person());
  const advice = button(page, /^Local advice/).first();
  const failure = page.getByRole('alert');
  await page.route('**/api/conversations', (route) =>
    route.request().method() === 'POST' ? route.abort() : route.continue(),
  );
  await advice.click();
  await checkScreen(page, 'failure');
  await button(page, 'Hide this message').click();
  await expect(failure).toHaveCount(0);
  await advice.click();
  await expect(failure).toBeVisible();
  await openTab(page, 'Profile');
  await expect(failure).toBeHidden();
  await openTab(page, 'Ask');
  await expect(advice).toBeVisible();
  await expect(failure).toHaveCount(0);

  await expect(text(page, /^Offline/)).toBeHidden();
  const release = await holdBack(page, '**/api/conversations');
  await advice.click();
  await link(page, /SOS/).click();
  await expect(page).toHaveURL('/emergency');
  release();
  await expect(page.getByText('No chats yet')).toHaveCount(0);
  await button(page, 'Back').click();
  await expect(page).toHaveURL('/ask');
});

test('Back works after Show on map, a closed card stays closed, and every walkabout and stop can be reached', async ({
  world,
  phone,
}) => {
  await putListing(world);
  const editor = await world.person('editor');
  const stops = [STOPS[0], { title: 'North-east', lat: STOPS[0].lat + 0.005, lon: STOPS[0].lon + 0.008 }];
  for (const number of [1, 2, 3, 4]) await publishWalk(world, editor, { title: `Walk ${number}`, stops });
  const page = await phone(await world.person(), { map: 'blank' });
  await openTab(page, 'Explore');
  const title = page.getByRole('heading', { name: 'Explore' });
  expect(await title.evaluate((box) => box.scrollHeight - box.clientHeight), 'its letters are whole').toBe(0);
  await linkWith(page, /^Test café/).click();
  await link(page, 'Show on map').click();
  await button(page, 'Close').click();
  await openTab(page, 'Explore');
  await button(page, 'Back').click();
  await expect(page).toHaveURL('/explore');
  await openTab(page, 'Map');
  await expect(text(page, 'No street map')).toBeVisible();

  await openTab(page, 'Explore');
  await button(page, 'See all walkabouts').click();
  await expect(link(page, /^Walk \d/)).toHaveCount(4);
  await link(page, /^Walk 4/).click();
  await drawn(page);
  const corner = await page.locator('.map-stop').last().boundingBox();
  const zoom = await button(page, 'Zoom in').boundingBox();
  expect(corner.x + corner.width).toBeLessThanOrEqual(zoom.x);
});
