import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import config from '../../capacitor.config.ts';
import { buildPhoneApp } from '../../scripts/build-phone.ts';
import { TRANSLATED } from '../../scripts/languages/catalogues.ts';
import { seedMap } from '../../src/server/demo/map.ts';
import { checkScreen, expect, link, linkWith, openTab, test, text } from '../support/browser.ts';
import { putListing } from '../support/listings.ts';
import { wordsOf } from '../support/words.ts';
import { drawn, shareOfWater } from './map-steps.ts';

/** Takes away the built-ins that came after Chromium 119 and Safari 17.4. */
function asOldestSupported() {
  const iterator = Object.getPrototypeOf(Object.getPrototypeOf([].values()));
  const later = new Map([
    [iterator, 'map filter take drop flatMap reduce toArray forEach some every find'],
    [Set.prototype, 'union intersection difference symmetricDifference isSubsetOf isSupersetOf isDisjointFrom'],
    [Uint8Array, 'fromBase64 fromHex'],
    [Array, 'fromAsync'],
    [Promise, 'try'],
    [RegExp, 'escape'],
    [URL, 'parse canParse'],
    [globalThis, 'Iterator Float16Array'],
  ]);
  for (const [owner, names] of later) for (const name of names.split(' ')) delete owner[name];
}

test('the map draws on the oldest supported WebView; an older browser gets the list, and an older phone is told', async ({
  world,
  phone,
}) => {
  test.slow();
  await seedMap(world.ctx);
  // One on each bank, so that the river is in view.
  for (const lat of [41.1436, 41.1372]) await putListing(world, { name: `At ${lat}`, lat, lon: -8.6131 });
  const page = await phone(await world.person(), {
    map: 'drawn',
    prepare: (fresh) => fresh.addInitScript(asOldestSupported),
  });
  await openTab(page, 'Map');
  await drawn(page);
  await expect.poll(() => shareOfWater(page), { timeout: 60_000 }).toBeGreaterThan(0.05);

  await page.addInitScript(() => delete Promise.withResolvers);
  await page.reload();
  await expect(linkWith(page, 'At 41.1436')).toBeVisible();
  await expect(page.locator('.map')).toBeHidden();

  const root = mkdtempSync(join(tmpdir(), 'travel-old-'));
  try {
    await page.goto(pathToFileURL(join(buildPhoneApp(root, world.url), config.server.errorPath)).href);
    await expect(text(page, `version ${config.android.minWebViewVersion} or later`)).toBeVisible();
    await expect(link(page, 'Call 112')).toBeVisible();
    await checkScreen(page, 'cannot-start');

    const lines = page.locator('h1, h2, p, a');
    const english = await lines.allTextContents();
    await page.evaluate(() => localStorage.setItem('language', 'ar'));
    await page.reload();
    await expect(page.locator('html')).toHaveAttribute('dir', 'rtl');
    await expect(lines).toHaveText(english.map((line) => wordsOf('ar')(line)));
    const catalogues = readdirSync(join(root, 'dist/phone/languages'), { recursive: true }).join();
    for (const code of TRANSLATED) expect(catalogues).toMatch(new RegExp(`${code}-first.json.*${code}-rest.json`));
  } finally {
    rmSync(root, { recursive: true });
  }
});
