import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { omit } from 'es-toolkit';
import { exploreApi } from '../../src/contract/explore/api.ts';
import { mediaApi } from '../../src/contract/media.ts';
import {
  test as base,
  button,
  checkScreen,
  expect,
  field,
  linkWith,
  openTab,
  signIn,
  text,
} from '../support/browser.ts';
import { photoBlob } from '../support/files.ts';
import { importListings, putGuide } from '../support/listings.ts';

const HASHED = /(-[\w-]{8})\.(js|css)\b/g;
const HOP_HEADERS = ['connection', 'content-encoding', 'content-length', 'transfer-encoding', 'etag', 'last-modified'];

/** Stands before the server. It can lose the signal, hang, or serve a second version in which every file is renamed. */
const test = base.extend({
  async line({ world }, use) {
    const line = { url: '', state: 'up', isUpdated: false };
    const server = createServer(async (request, response) => {
      if (line.state === 'down') return request.socket.destroy();
      if (line.state === 'hanging') return;
      const isRenamed = line.isUpdated && !request.url.startsWith('/map-sdk/');
      if (isRenamed && request.url.match(HASHED)) return response.writeHead(404).end();
      const sent = await buffer(request);
      const reply = await fetch(world.url + request.url.replace('.second.', '.'), {
        method: request.method,
        headers: omit(request.headers, ['connection', 'host', 'origin']),
        body: sent.length > 0 ? sent : undefined,
      }).catch(() => undefined);
      if (!reply) return request.socket.destroy();
      const isCode = isRenamed && /javascript|html/.test(reply.headers.get('content-type'));
      const bytes = Buffer.from(await reply.arrayBuffer());
      const code = () =>
        String(bytes)
          .replace(HASHED, '$1.second.$2')
          .replace(/(revision":\s*")(\w)/g, '$1second$2');
      // Nothing may come from the browser's ordinary cache, which would hide a file that was not saved.
      const headers = { ...omit(Object.fromEntries(reply.headers), HOP_HEADERS), 'cache-control': 'no-store' };
      response.writeHead(reply.status, headers).end(isCode ? code() : bytes);
    });
    server.on('upgrade', (_request, socket) => socket.destroy());
    await once(server.listen(0, '127.0.0.1'), 'listening');
    line.url = `http://127.0.0.1:${server.address().port}`;
    await use(line);
    server.close().closeAllConnections();
  },
});

const entryOf = (page) => page.locator('script[type=module]').first().getAttribute('src');

async function install(newPage, line, person) {
  const page = await newPage(line.url, { serviceWorkers: 'allow' });
  await page.goto('/');
  await signIn(page, person);
  await page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');
  return page;
}

function savedKeys(page) {
  return page.evaluate(async () => {
    const result = (request) =>
      new Promise((resolve) => request.addEventListener('success', () => resolve(request.result)));
    const database = await result(indexedDB.open('travel-assistant'));
    return result(database.transaction('saved').objectStore('saved').getAllKeys());
  });
}

async function startAgain(page, path) {
  const next = await page.context().newPage();
  await page.close();
  await next.goto(path);
  return next;
}

test('the app starts with no signal, and has the region that was never opened', async ({ world, newPage, line }) => {
  const [traveller, editor] = [await world.person(), await world.person('editor')];
  const { url } = await editor.api(mediaApi.upload, { file: await photoBlob() });
  await importListings(world, [{ name: 'Café', hours: '24/7' }, { name: 'Łódź' }, { name: 'Straße' }]);
  await putGuide(world, { title: 'Rainy days', body: `![A wall](${url})`, editorId: editor.id, imageUrls: [url] });
  let page = await install(newPage, line, traveller);
  const devtools = await page.context().newCDPSession(page);
  const { installabilityErrors } = await devtools.send('Page.getInstallabilityErrors');
  expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);
  await expect.poll(() => savedKeys(page)).toContain(`shared/guide-picture ${url}`);

  line.state = 'down';
  page = await startAgain(page, '/explore');
  await expect(text(page, /^Offline/)).toBeVisible();
  await expect(linkWith(page, /Café.*Open 24 hours/)).toBeVisible();
  await checkScreen(page, 'explore-offline');
  await linkWith(page, 'Rainy days').click();
  await expect(page.getByRole('img', { name: 'A wall' })).toHaveJSProperty('naturalWidth', 200);
  await button(page, 'Back').click();
  for (const [q, name] of Object.entries({ cafe: 'Café', lodz: 'Łódź', strasse: 'Straße' })) {
    await field(page, 'Search').fill(q);
    await expect(page.locator('.listing-list .row-title')).toHaveText([name]);
  }
  await linkWith(page, 'Straße').click();
  await button(page, 'Save').click();
  await expect(button(page, 'Saved')).toBeVisible();

  line.state = 'hanging';
  page = await startAgain(page, '/explore');
  await button(page, 'Favourites').click();
  await expect(page.locator('.listing-list .row-title')).toHaveText(['Straße']);
  await expect(text(page, /^Offline/)).toBeVisible();

  await importListings(world, [{ name: 'Café' }, { name: 'Łódź' }, { name: 'Neue Straße' }]);
  line.state = 'up';
  const fetched = page.context().waitForEvent('response', (response) => response.url().includes('/catalogue?since='));
  page = await startAgain(page, '/explore');
  expect((await (await fetched).json()).items.map(({ name }) => name)).toEqual(['Café', 'Neue Straße']);
  await expect(linkWith(page, 'Neue Straße')).toBeVisible();
  await expect.poll(async () => (await traveller.api(exploreApi.favourites)).items).toEqual(['porto-n3']);
});

test('a deployment breaks no open page, and the new version then works offline', async ({ world, newPage, line }) => {
  await importListings(world, [{ name: 'Café' }]);
  const older = await install(newPage, line, await world.person());
  await older.evaluate(async () => (await caches.open('map-code')).put('/map-sdk/older/sdk.js', new Response('')));
  line.isUpdated = true;
  const arriving = older.context().waitForEvent('serviceworker');
  await older.evaluate(async () => void (await (await navigator.serviceWorker.ready).update()));
  const update = await arriving;
  const stateOfUpdate = () => update.evaluate(() => self.serviceWorker.state);
  await expect.poll(stateOfUpdate).toBe('installed');

  await openTab(older, 'Explore');
  await linkWith(older, 'Café').click();
  await expect(button(older, 'Directions')).toBeVisible();
  expect(await entryOf(older)).not.toContain('.second.');

  const newer = await older.context().newPage();
  await expect(async () => {
    await newer.goto('/profile');
    expect(await entryOf(newer)).toContain('.second.');
  }).toPass({ timeout: 20_000 });
  line.state = 'down';
  await openTab(newer, 'Explore');
  await expect(linkWith(newer, 'Café')).toBeVisible();

  line.state = 'up';
  await openTab(older, 'Ask');
  await field(older, 'Your question').fill('half typed');
  const awaitOffer = () =>
    expect(async () => {
      await older.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
      await expect(button(older, 'Update')).toBeVisible({ timeout: 1000 });
    }).toPass({ timeout: 20_000 });
  await awaitOffer();
  await checkScreen(older, 'update-offer');
  // A slow reply makes a start use the saved version, which then makes its offer again.
  for (let tries = 0; tries < 5 && !(await entryOf(older)).includes('.second.'); tries++) {
    await awaitOffer();
    await Promise.all([older.waitForEvent('load'), button(older, 'Update').click()]);
  }
  expect(await entryOf(older)).toContain('.second.');
  await expect(field(older, 'Your question')).toHaveValue('half typed');

  line.state = 'down';
  await older.close();
  await newer.goto('about:blank');
  await expect.poll(stateOfUpdate).toBe('activated');
  await newer.goto('/explore');
  await expect(linkWith(newer, 'Café')).toBeVisible();
  expect(await entryOf(newer)).toContain('.second.');
  const mapCode = await newer.evaluate(async () =>
    (await (await caches.open('map-code')).keys()).map(({ url }) => url),
  );
  expect(mapCode.filter((url) => url.endsWith('/sdk.js'))).toEqual([expect.stringMatching(/map-sdk\/[\da-f]{12}\//)]);
});
