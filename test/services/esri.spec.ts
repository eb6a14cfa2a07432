import sharp from 'sharp';
import { OSM_CREDIT } from '../../src/contract/map.ts';
import { seedMap } from '../../src/server/demo/map.ts';
import { button, expect, openTab, test, text } from '../support/browser.ts';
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
  const page = await phone(await world.person());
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
