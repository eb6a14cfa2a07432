import { seedMap } from '../../src/server/demo/map.ts';
import { button, checkScreen, expect, field, openTab, test, text } from '../support/browser.ts';
import { putListing } from '../support/listings.ts';
import { publishWalk } from '../support/walks.ts';
import { drawn, shareOfWater } from './map-steps.ts';

// With no graphics processor a map costs by the pixel.
test.use({ deviceScaleFactor: process.env.SCREENSHOTS ? 1 : 0.5 });

const HERE = { latitude: 41.1405, longitude: -8.6128, accuracy: 20 };

/** Their middle is on the bank of the river. */
async function addPlaces(world) {
  await seedMap(world.ctx);
  const places = [
    { name: 'Test café', type: 'cafe', lat: 41.1412, lon: -8.6155, hours: '24/7' },
    { name: 'Test bakery', type: 'bakery', lat: 41.1436, lon: -8.6131 },
    { name: 'Test bookshop', category: 'shop', type: 'books', lat: 41.1436, lon: -8.6131 },
    { name: 'Test hotel', category: 'stay', type: 'hotel', lat: 41.1372, lon: -8.6131 },
    { name: 'Test pharmacy', category: 'health', type: 'pharmacy', lat: 41.1405, lon: -8.6124 },
  ];
  return Promise.all(places.map((place) => putListing(world, place)));
}

test('a traveller filters the pins, opens their cards and finds a listing on the map', async ({ world, phone }) => {
  await addPlaces(world);
  await publishWalk(world, await world.person('editor'));
  const page = await phone(await world.person(), { geolocation: HERE, permissions: ['geolocation'], map: 'drawn' });
  await openTab(page, 'Map');
  await drawn(page);
  await expect(page.getByRole('img', { name: 'You are here' })).toBeVisible();
  await expect(text(page, /© OpenStreetMap contributors, \W?19 July 2020/)).toBeVisible();
  await expect.poll(() => shareOfWater(page)).toBeGreaterThan(0.05);

  await button(page, 'Test café').tap();
  await expect(page.getByRole('region', { name: 'Test café' })).toContainText(/Open.*240 m/);
  await checkScreen(page, 'map-card');

  await button(page, 'Down to the river').press('Enter');
  await expect(page.getByRole('region', { name: 'Down to the river' })).toContainText('Walkabout');
  await button(page, 'Close').click();

  // No zoom parts two places at one address.
  await button(page, '2 places').click();
  await expect(page.getByRole('region', { name: '2 places here' }).getByRole('link')).toHaveCount(2);
  await button(page, 'Shops').click();
  await expect(page.locator('.map-marker').getByRole('button')).toHaveCount(1);
  await page.getByRole('region', { name: 'Test bookshop' }).getByRole('link', { name: 'Details' }).click();
  await expect(page.getByRole('heading', { name: 'Test bookshop' }).first()).toBeVisible();

  await openTab(page, 'Explore');
  await page.getByRole('link', { name: /^Test hotel/ }).click();
  await page.getByRole('link', { name: 'Show on map' }).click();
  await expect(page.getByRole('region', { name: 'Test hotel' })).toBeVisible();
  await expect(button(page, 'Test hotel')).toContainText('Test hotel');
  await page.setViewportSize({ width: 320, height: 568 });
  await drawn(page);
  await checkScreen(page, 'map-small');
});

test('a saved map is updated, and draws after a cold start with no server, until it is removed', async ({
  world,
  phone,
}) => {
  await addPlaces(world);
  const page = await phone(await world.person(), { serviceWorkers: 'allow', map: 'drawn' });
  const context = page.context();
  const codeUsed = new Set();
  context.on('request', (request) => codeUsed.add(request.url().match(/.*\/map-sdk\/\w+\/(.*)/)?.[1]));
  await page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');
  await openTab(page, 'Map');
  await drawn(page);

  await context.route('**/tiles/15/**', (route) => route.abort());
  await button(page, /^Save for offline · [\d.]+ [kM]B$/).click();
  await expect(page.getByRole('alert').filter({ hasText: 'Can’t reach the server' })).toBeVisible();
  await context.unrouteAll();
  await button(page, /^Finish saving the map/).click();
  await expect(text(page, 'Saved for offline')).toBeVisible({ timeout: 60_000 });

  await seedMap(world.ctx);
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await button(page, /^Update the saved map/).click();
  await expect(text(page, 'Saved for offline')).toBeVisible();

  // The list must be whole, since a walkabout's download saves it with no map ever opened.
  const listed = await page.evaluate(async () => {
    const { url } = (await (await caches.open('map-code')).keys()).find((each) => each.url.endsWith('/sdk.js'));
    return (await fetch(url.replace('sdk.js', 'files.json'))).json();
  });
  expect(
    [...codeUsed].filter((name) => name && name !== 'files.json' && !listed.some((file) => file.name === name)),
  ).toEqual([]);

  await (await context.newCDPSession(page)).send('Network.clearBrowserCache');
  await world.stop();
  const again = await context.newPage();
  await page.close();
  await again.goto('/map');
  await expect(text(again, /^Offline/)).toBeVisible();
  await expect(button(again, 'Test café')).toBeVisible();
  await expect.poll(() => shareOfWater(again), { timeout: 60_000 }).toBeGreaterThan(0.05);
  await checkScreen(again, 'map-offline');

  await openTab(again, 'Profile');
  await button(again, 'Remove the map of Porto').click();
  await button(again, 'Remove').click();
  await expect(text(again, 'Saved maps')).toBeHidden();
  await openTab(again, 'Map');
  await expect(text(again, 'This street map is not saved')).toBeVisible();
});

async function openPicker(page) {
  await page.goto('/staff/listings');
  await page.getByRole('link', { name: 'New listing' }).click();
  await expect(field(page, 'Coordinates')).toHaveValue('');
}

test('a pin is placed by the keyboard in a region with no street map', async ({ world, phone }) => {
  const page = await phone(await world.person('editor'), { map: 'blank' });
  await openPicker(page);
  await button(page, 'Put the pin here').press('Enter');
  const start = await field(page, 'Coordinates').inputValue();
  expect(start).toMatch(/^41\.14\d+, -8\.61\d+$/);
  await expect(async () => {
    await page.getByRole('application').press('ArrowUp', { delay: 200 });
    await button(page, 'Put the pin here').press('Enter');
    expect(Number.parseFloat(await field(page, 'Coordinates').inputValue())).toBeGreaterThan(Number.parseFloat(start));
  }).toPass({ timeout: 30_000 });
});

const withoutWebGl = (page) =>
  page.addInitScript(() => {
    HTMLCanvasElement.prototype.getContext = () => null;
  });

test('with no WebGL the places are listed by distance, and a pin can still be placed', async ({ world, phone }) => {
  await addPlaces(world);
  const options = { geolocation: HERE, permissions: ['geolocation'], map: 'drawn', prepare: withoutWebGl };
  const page = await phone(await world.person('editor'), options);
  await openTab(page, 'Map');
  await expect(text(page, 'The map can’t be shown')).toBeVisible();
  await expect(page.getByRole('link', { name: /^Test/ })).toHaveText([
    /pharmacy.*30 m/,
    /café.*240 m/,
    /350 m/,
    /350 m/,
    /hotel.*370 m/,
  ]);
  await checkScreen(page, 'map-list');

  await openPicker(page);
  await field(page, 'Coordinates').fill('41.15° N, 8.61° W');
  await button(page, 'Move the pin north').click();
  await expect(field(page, 'Coordinates')).toHaveValue('41.15090, -8.61000');
  await checkScreen(page, 'picker-no-map');
});
