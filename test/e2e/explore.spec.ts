import { devices } from '@playwright/test';
import { range } from 'es-toolkit';
import { exploreApi } from '../../src/contract/explore/api.ts';
import { seedGuides, seedListings } from '../../src/server/demo/explore.ts';
import { button, checkScreen, expect, field, linkWith, openTab, test, text } from '../support/browser.ts';
import { importListings, putGuide, putListing } from '../support/listings.ts';
import { PORTO } from '../support/world.ts';

const DAY_MS = 86_400_000;
const places = (page) => page.locator('.listing-list .row-title').filter({ visible: true });
const AT_THE_STATION = { permissions: ['geolocation'], geolocation: { latitude: PORTO.lat, longitude: PORTO.lon } };

/** Moves the server on to a Tuesday when it is 21:30 or 22:30 in Porto. */
function untilTuesdayNight(world) {
  const sinceOne = world.clock.now() - Date.parse('2020-01-07T21:30Z');
  return world.advance(7 * DAY_MS - (sinceOne % (7 * DAY_MS)));
}

async function directionsFrom(page) {
  await page.evaluate(() => {
    window.open = (url) => {
      window.opened = url;
    };
  });
  await button(page, 'Directions').click();
  return page.evaluate(() => window.opened);
}

test('a traveller browses, filters, opens a place and reads a guide', async ({ world, phone }) => {
  await untilTuesdayNight(world);
  await world.person('editor');
  await seedListings(world.ctx);
  await seedGuides(world.ctx);
  const traveller = await world.person();
  const page = await phone(traveller, { ...AT_THE_STATION, timezoneId: 'Asia/Tokyo' });
  await openTab(page, 'Explore');
  await expect(text(page, '62 places')).toBeVisible();
  await expect(linkWith(page, /Your first day/).locator('img')).toBeVisible();
  await expect(text(page, /as of 19 Jul 2020/)).toBeAttached();
  await checkScreen(page, 'explore');

  await button(page, 'Food').click();
  await button(page, 'Nearest').click();
  await expect(places(page).first()).toHaveText('Santini Porto');
  await button(page, 'Open now').click();
  await expect(linkWith(page, /Café Majestic.*Open until 23:30/)).toBeVisible();
  await expect(linkWith(page, /Manteigaria/)).toBeHidden();
  await checkScreen(page, 'explore-open-now');
  await button(page, 'Health').click();
  await expect(text(page, 'No places found')).toBeVisible();
  await checkScreen(page, 'explore-none');
  await button(page, 'Show all places').click();

  await field(page, 'Search').pressSequentially('majestci');
  await expect(places(page).first()).toHaveText('Café Majestic');
  await linkWith(page, /Café Majestic/).click();
  await expect(text(page, /Closes 23:30 · \d+ m away/)).toBeVisible();
  await expect(page.getByRole('row').first()).toHaveText('Tuesday09:00–23:30');
  await expect(page.getByRole('row', { name: 'Sunday Closed' })).toBeVisible();
  await expect(text(page, 'Porto time')).toBeVisible();
  await expect(linkWith(page, /^Call$/)).toHaveAttribute('href', 'tel:+351222003887');
  await expect(linkWith(page, 'Show on map')).toHaveAttribute('href', '/map?listing=porto-w223619895');
  expect(await directionsFrom(page)).toMatch(/^https:\/\/www.google.com\/maps\/dir\/.*destination=41.147/);
  await button(page, 'Save').click();
  await expect.poll(async () => (await traveller.api(exploreApi.favourites)).items).toEqual(['porto-w223619895']);
  await checkScreen(page, 'listing');

  await button(page, 'Back').click();
  await expect(field(page, 'Search')).toHaveValue('majestci');
  await button(page, 'Clear the search').click();
  await button(page, 'Favourites').click();
  await expect(places(page)).toHaveText(['Café Majestic']);

  await page.setViewportSize({ width: 320, height: 640 });
  await button(page, 'Guides').click();
  await linkWith(page, /Eat like a local/).click();
  await expect(page.getByRole('heading', { name: 'Four sandwiches' })).toBeVisible();
  await expect(page.getByRole('img', { name: /Stacked casks/ })).toHaveJSProperty('naturalWidth', 960);
  await expect(linkWith(page, /Casa Guedes.*Café/)).toBeVisible();
  await checkScreen(page, 'guide');
  await linkWith(page, /^Gazela$/).click();
  await expect(linkWith(page, /Eat like a local/)).toBeVisible();
  await checkScreen(page, 'listing-narrow');
  await linkWith(page, 'Show a driver').click();
  await expect(text(page, 'Por favor, leve-me a este local')).toBeVisible();
  await expect(text(page, /Travessa de Cimo de Vila/)).toBeVisible();
  await checkScreen(page, 'driver');
});

test('an empty region fills up, a long list grows, and odd content stays text', async ({ world, phone }) => {
  const page = await phone(await world.person(), {
    prepare: (page) => page.route('**/api/**/catalogue*', (route) => route.abort()),
  });
  await openTab(page, 'Explore');
  await expect(text(page, 'This didn’t load')).toBeVisible();
  await page.unrouteAll();
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await expect(text(page, 'No places here yet')).toBeVisible();

  await importListings(
    world,
    range(300).map((n) => ({ name: `Stall ${n}`, lat: PORTO.lat + n / 1000 })),
  );
  const odd = await putListing(world, { name: 'Odd hours', hours: 'ask next door' });
  const body = '<b>Bold</b> [trap](javascript:alert(1)) ![far away](https://example.org/a.png)';
  const guide = await putGuide(world, { body });
  await page.reload();
  await button(page, 'Nearest').click();
  await expect(text(page, 'Distances are from the centre of Porto.')).toBeVisible();
  await expect(async () => {
    await places(page).last().scrollIntoViewIfNeeded();
    expect(await places(page).count()).toBeGreaterThan(70);
  }).toPass();
  expect(await places(page).count()).toBeLessThan(200);

  await page.goto(`/explore/listings/${odd.id}`);
  await expect(text(page, 'ask next door')).toBeVisible();
  await expect(text(page, /^(Open|Closed)$/)).toBeHidden();
  await page.goto(`/explore/guides/${guide.id}`);
  await expect(text(page, '<b>Bold</b> trap far away')).toBeVisible();
  await expect(linkWith(page, 'trap')).toBeHidden();
  await page.goto('/explore/listings/nowhere');
  await expect(text(page, 'Place not found')).toBeVisible();
});

test('Directions hands over to each platform’s own maps app', async ({ world, phone }) => {
  await putListing(world, { name: 'Café (old)' });
  const traveller = await world.person();
  for (const [device, address] of [
    ['iPhone 15', 'https://maps.apple.com/?daddr=41.145670,-8.610930'],
    ['Pixel 7', 'geo:41.145670,-8.610930?q=41.145670,-8.610930(Caf%C3%A9%20old)'],
  ]) {
    const page = await phone(traveller, { userAgent: devices[device].userAgent });
    await openTab(page, 'Explore');
    await linkWith(page, /Café/).click();
    expect(await directionsFrom(page)).toBe(address);
  }
});
