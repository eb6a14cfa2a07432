import sharp from 'sharp';
import { OSM_CREDIT } from '../../src/contract/map.ts';
import { seedMap } from '../../src/server/demo/map.ts';
import { shareOfWater } from '../e2e/map-steps.ts';
import { button, expect, openTab, test, text } from '../support/browser.ts';
import { putListing } from '../support/listings.ts';
import { ESRI_COLOUR, ESRI_CREDIT } from '../support/services/esri.ts';

const DRAWING = { timeout: 90_000 };

async function isEsriDrawn(page) {
  const { dominant } = await sharp(await page.screenshot()).stats();
  return [dominant.r, dominant.g, dominant.b].every((value, index) => Math.abs(value - ESRI_COLOUR[index]) < 16);
}

test('Esri’s basemap shows with its credit and is never stored; when it is refused, the region’s own streets return', async ({
  world,
  phone,
  services: { esri },
}) => {
  test.slow();
  await seedMap(world.ctx);
  const page = await phone(await world.person(), { map: 'drawn' });
  await openTab(page, 'Map');
  await expect(text(page, ESRI_CREDIT)).toBeVisible(DRAWING);
  await expect(text(page, /Powered by/)).toBeVisible();
  await expect.poll(() => isEsriDrawn(page), DRAWING).toBe(true);
  const { tile, referrer } = esri.requests.find((each) => each.tile);
  const [level, row, column] = tile.split('/').map(Number);
  // Porto's place on the web Mercator grid, which also shows that the row comes before the column.
  expect([row / 2 ** level, column / 2 ** level]).toEqual([expect.closeTo(0.3744, 3), expect.closeTo(0.4761, 3)]);
  expect(referrer).toBe(`${world.url}/`);

  await page.reload();
  await expect.poll(() => esri.requests.filter((each) => each.tile === tile).length, DRAWING).toBeGreaterThan(1);
  await page.emulateMedia({ colorScheme: 'dark' });
  await expect
    .poll(() => esri.requests.some((each) => each.tile && each.style === 'navigation-night'), DRAWING)
    .toBe(true);

  esri.key = 'a newer key';
  await button(page, 'Zoom in').click();
  await expect(text(page, ESRI_CREDIT)).toBeHidden(DRAWING);
  await expect(text(page, OSM_CREDIT).first()).toBeVisible();
  await expect.poll(() => isEsriDrawn(page), DRAWING).toBe(false);
});

test('offline, a saved map’s own streets take Esri’s place until the connection returns', async ({ world, phone }) => {
  test.slow();
  await seedMap(world.ctx);
  // One on each bank, so that the river is in view.
  for (const lat of [41.1436, 41.1372]) await putListing(world, { lat, lon: -8.6131 });
  const page = await phone(await world.person(), { serviceWorkers: 'allow', map: 'drawn' });
  await page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');
  await openTab(page, 'Map');
  await button(page, /^Save for offline/).click();
  await expect(text(page, 'Saved for offline')).toBeVisible(DRAWING);
  await expect.poll(() => isEsriDrawn(page), DRAWING).toBe(true);

  await page.context().setOffline(true);
  await expect.poll(() => shareOfWater(page), DRAWING).toBeGreaterThan(0.05);
  await expect(text(page, ESRI_CREDIT)).toBeHidden();
  const stored = await page.evaluate(async () => {
    const lists = await Promise.all((await caches.keys()).map(async (name) => (await caches.open(name)).keys()));
    return lists.flat().map(({ url }) => new URL(url).origin);
  });
  expect(new Set(stored)).toEqual(new Set([world.url]));

  await page.context().setOffline(false);
  await expect.poll(() => isEsriDrawn(page), DRAWING).toBe(true);
});
