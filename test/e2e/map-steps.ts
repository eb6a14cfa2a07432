import sharp from 'sharp';
import { paletteFor } from '../../src/app/ports/map/style.ts';
import { expect } from '../support/browser.ts';

export const drawn = (page) =>
  expect(page.locator('.map [aria-busy=false]').filter({ visible: true })).toBeVisible({ timeout: 60_000 });

/** How much of the screen is in the light map's colour for water, which only tiles can put there. */
export async function shareOfWater(page) {
  const pixels = await sharp(await page.screenshot())
    .removeAlpha()
    .raw()
    .toBuffer();
  const water = Number.parseInt(paletteFor(false).water.slice(1), 16);
  let wet = 0;
  for (let index = 0; index < pixels.length; index += 3) if (pixels.readUIntBE(index, 3) === water) wet++;
  return wet / (pixels.length / 3);
}
