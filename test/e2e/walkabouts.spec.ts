import { audioApi } from '../../src/contract/audio.ts';
import { draftsApi } from '../../src/contract/walkabouts/drafts.ts';
import { button, checkScreen, expect, field, openTab, test, text } from '../support/browser.ts';
import { putGuide, putListing } from '../support/listings.ts';
import { change, publish, publishWalk, STOPS, tone } from '../support/walks.ts';
import {
  download,
  downloadSampleWalk,
  expectSound,
  openWalk,
  playSampleWalk,
  sendFix,
  speaker,
  stopRow,
  withFakePhone,
} from './walk-steps.ts';

const prepare = withFakePhone;
const seekTo = (page, seconds) => field(page, 'Position').fill(String(seconds));

const storedFiles = (page, { removeOne = false } = {}) =>
  page.evaluate(async (removeOne) => {
    const done = (request) =>
      new Promise((resolve) => Object.assign(request, { onsuccess: () => resolve(request.result) }));
    const database = await done(indexedDB.open('travel-assistant-files'));
    const files = database.transaction('files', 'readwrite').objectStore('files');
    if (removeOne) await done(files.delete((await done(files.getAllKeys()))[0]));
    return done(files.count());
  }, removeOne);

test('acceptance 7: a downloaded walkabout plays every stop and shows its route with no connection', async ({
  world,
  phone,
}) => {
  const page = await downloadSampleWalk(world, phone);
  await page.evaluate(() => navigator.serviceWorker.ready);
  await world.stop();
  await page.context().setOffline(true);
  await playSampleWalk(page);
  await checkScreen(page, 'walk-offline');
});

test('three long stops play on by themselves, obey the lock screen, and resume after a call or a restart', async ({
  world,
  phone,
}) => {
  const walk = await publishWalk(world, await world.person('editor'), { seconds: 240 });
  const page = await phone(await world.person(), { prepare });
  await openWalk(page, walk);
  await expect(page.getByRole('img', { name: 'The route, with 3 stops' }).locator('polyline')).toHaveAttribute(
    'points',
    /^\S+ \S+ \S+$/,
  );
  await button(page, 'Play').click();
  await expectSound(page, 'São Bento');
  // One file holds the whole walk, so going on to the next stop asks nothing of the page.
  const source = await page.locator('body > audio').getAttribute('src');
  await seekTo(page, 240);
  await expectSound(page, 'Cathedral');
  await expect(page.locator('body > audio')).toHaveAttribute('src', source);
  await page.evaluate(() => window.phone.actions.nexttrack());
  await expectSound(page, 'Ribeira');
  await button(page, /^Speed/).click();
  await seekTo(page, 100);
  await checkScreen(page, 'walk-sketch');

  await openTab(page, 'Profile');
  const mini = page.getByRole('region', { name: 'Now playing' });
  await expect(mini).toContainText('Ribeira');
  // A call pauses the element without asking the app.
  await page.locator('body > audio').evaluate((audio) => audio.pause());
  await expect(button(mini, 'Play')).toBeVisible();
  const { atSec } = await speaker(page);
  expect(atSec).toBeGreaterThan(580);
  await checkScreen(page, 'mini-player');
  await page.reload();
  await button(mini, 'Play').click();
  await expectSound(page, 'Ribeira');
  const resumed = await speaker(page);
  expect(resumed.rate).toBe(1.25);
  expect(resumed.atSec).toBeGreaterThan(atSec - 1);

  await mini.getByRole('link').click();
  await button(page, 'Ask a local about this stop').click();
  await expect(field(page, 'Message')).toHaveValue(/question about Ribeira/);
  await expect(text(page, 'With the place: Ribeira')).toBeVisible();
  await checkScreen(page, 'ask-about-stop');
  await button(page, 'Send').click();
  await expect(button(page, /Ribeira.*41\.14075, -8\.61305/)).toBeVisible();
  await button(mini, 'Close the player').click();
  expect((await speaker(page)).isPlaying).toBe(false);
});

test('a simulated walk starts each stop on arrival, once, past a jumping fix and a failed watch', async ({
  world,
  phone,
}) => {
  const walk = await publishWalk(world, await world.person('editor'), { seconds: 30 });
  const page = await phone(await world.person(), { prepare: (each) => prepare(each).then(() => each.clock.install()) });
  const watchesBegun = () => page.evaluate(() => window.phone.begun);
  async function stay(place, seconds) {
    await sendFix(page, place);
    await page.clock.fastForward(seconds * 1000);
  }
  await openWalk(page, walk);
  await download(page);
  await page.getByRole('switch', { name: 'Start each stop when I arrive' }).click();
  await expect.poll(watchesBegun).toBe(1);

  await stay(STOPS[0], 4);
  await expectSound(page, 'São Bento');
  await expect(text(page, '330 m south')).toBeVisible();
  await seekTo(page, 29);
  await expect(text(page, 'Stop 2 of 3')).toBeVisible();
  await expect(button(page, 'Play')).toBeVisible();
  await stay(STOPS[0], 30);
  await stay(STOPS[0], 1);
  await stay(STOPS[1], 5);
  await stay(STOPS[0], 300);
  expect((await speaker(page)).isPlaying).toBe(false);
  await checkScreen(page, 'walk-waiting');

  await stay(STOPS[1], 4);
  await expectSound(page, 'Cathedral');
  await page.evaluate(() => {
    for (const [id, { onError }] of [...window.phone.watches]) {
      window.phone.watches.delete(id);
      onError({ code: 2, PERMISSION_DENIED: 1 });
    }
  });
  await expect(text(page, /^No position/)).toBeVisible();
  await expect(page.getByRole('img', { name: 'The route, with 3 stops' })).toBeVisible();
  await button(page, 'Previous stop').click();
  await expectSound(page, 'São Bento');
  await page.clock.fastForward(300_000);
  await expect.poll(watchesBegun).toBe(2);

  // Reached while another is playing, it waits its turn.
  await stay(STOPS[2], 4);
  await expectSound(page, 'São Bento');
  await seekTo(page, 29);
  await expectSound(page, 'Ribeira');
  await seekTo(page, 32);
  await expect(text(page, /That was the last stop/)).toBeVisible();
});

test('a download is whole or says that it is not, resumes, and is replaced only by a whole update', async ({
  world,
  phone,
}) => {
  const editor = await world.person('editor');
  const walk = await publishWalk(world, editor, { seconds: 30 });
  const [first, second] = walk.draft.stops.map(({ audio }) => `**${audio.url}*`);
  const page = await phone(await world.person(), { prepare });
  await openWalk(page, walk);

  await page.route(second, () => undefined);
  await button(page, /^Download for offline/).click();
  await expect(text(page, /^Downloading: 21\d kB of/)).toBeVisible();
  await checkScreen(page, 'walk-downloading');
  await button(page, 'Cancel').click();
  await expect(button(page, /^Resume download/)).toBeVisible();
  await page.reload();
  await page.route(first, (route) => route.abort());
  await page.route(second, async (route) => route.fulfill({ response: await route.fetch(), body: 'x'.repeat(1000) }));
  await button(page, /^Resume download/).click();
  await expect(text(page, /damaged on its way/)).toBeVisible();
  await page.unroute(second);
  await button(page, /^Resume download/).click();
  await expect(text(page, /^Downloaded ·/)).toBeVisible({ timeout: 60_000 });

  const audio = await editor.api(audioApi.upload, { file: new Blob([tone(40)]) });
  const stops = walk.draft.stops.with(2, { ...walk.draft.stops[2], title: 'The quay', audio });
  await publish(editor, await change(editor, walk, { stops }));
  await page.route(`**${audio.url}*`, (route) => route.abort(), { times: 1 });
  await page.reload();
  await button(page, 'Update').click();
  await expect(text(page, /Can’t reach the server/)).toBeVisible();
  await stopRow(page, 'Ribeira').click();
  await expectSound(page, 'Ribeira');
  await button(page, 'Update').click();
  await expectSound(page, 'The quay');

  await expect.poll(() => storedFiles(page)).toBe(3);
  await openTab(page, 'Profile');
  await expect(page.getByRole('link', { name: /^Down to the river [\d.]+ [kM]B/ })).toBeVisible();
  await checkScreen(page, 'downloads');
  await button(page, 'Remove Down to the river').click();
  await button(page, 'Remove').click();
  await expect(text(page, /Download a walkabout from Explore/)).toBeVisible();
  await expect.poll(() => storedFiles(page)).toBe(0);
});

test('a cut file, a login page and a full disk never pass for a download, nor does one that lost a file', async ({
  world,
  phone,
}) => {
  const stops = [...STOPS, { ...STOPS[0], title: 'Up again' }, { ...STOPS[1], title: 'The end' }];
  const walk = await publishWalk(world, await world.person('editor'), { stops });
  const urls = walk.draft.stops.map(({ audio }) => audio.url);
  const page = await phone(await world.person(), { prepare });
  const fetched = [];
  page.on('request', (request) => fetched.push(urls.indexOf(new URL(request.url()).pathname) + 1));
  const once = (stop, handle) => page.route(`**${urls[stop - 1]}*`, handle, { times: 1 });
  await once(3, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, body: (await response.body()).subarray(0, 5000) });
  });
  await once(4, (route) => route.fulfill({ contentType: 'text/html', body: '<h1>Sign in to the Wi-Fi</h1>' }));
  await once(5, async (route) => {
    await page.evaluate(() => {
      const { put } = IDBObjectStore.prototype;
      IDBObjectStore.prototype.put = function (...args) {
        if (this.name !== 'files') return put.apply(this, args);
        IDBObjectStore.prototype.put = put;
        throw new DOMException('Full', 'QuotaExceededError');
      };
    });
    await route.continue();
  });

  await openWalk(page, walk);
  for (const cause of [/damaged on its way/, /Can’t reach the server/, /no storage left/]) {
    await button(page, /^(Download for offline|Resume download)/).click();
    await expect(text(page, cause)).toBeVisible();
    await expect(text(page, /^Downloaded ·/)).toBeHidden();
  }
  await button(page, /^Resume download/).click();
  await expect(text(page, /^Downloaded ·/)).toBeVisible({ timeout: 60_000 });
  expect(fetched.splice(0).filter(Boolean)).toEqual([1, 2, 3, 3, 4, 4, 5, 5]);

  await storedFiles(page, { removeOne: true });
  await page.reload();
  await button(page, /^Resume download/).click();
  await expect(text(page, /^Downloaded ·/)).toBeVisible();
  expect(fetched.filter(Boolean)).toHaveLength(1);
});

test('Explore finds walkabouts, and a listing’s and a guide’s audio play in the one player', async ({
  world,
  phone,
}) => {
  const editor = await world.person('editor');
  const walk = await publishWalk(world, editor, { seconds: 30 });
  const spoken = async () => ({
    editorId: editor.id,
    audioUrl: (await editor.api(audioApi.upload, { file: new Blob([tone(60)]) })).url,
  });
  await putListing(world, { name: 'Test tower', category: 'sight', ...(await spoken()) });
  await putGuide(world, { title: 'Test tiles', ...(await spoken()) });
  const page = await phone(await world.person(), { prepare });
  const link = (name) => page.getByRole('link', { name });
  const mini = page.getByRole('region', { name: 'Now playing' });
  await openTab(page, 'Explore');
  for (const title of ['Test tower', 'Test tiles']) {
    await link(new RegExp(title)).click();
    await button(page, 'Listen to the audio guide').click();
    await expectSound(page, title);
    await button(page, 'Back').click();
    await expect(mini).toContainText(`${title}Audio guide`);
  }

  await button(page, 'Walkabouts').click();
  await field(page, 'Search').fill('zeppelin');
  await expect(text(page, 'No walkabouts found')).toBeVisible();
  await field(page, 'Search').fill('rivre');
  await link(/^Down to the river \d+ m · \d+ min · 3 stops/).click();
  await stopRow(page, 'Cathedral').click();
  await expectSound(page, 'Cathedral');

  // Published again, it has a new stream, and the place in it is kept.
  await editor.api(draftsApi.unpublish, { params: walk });
  await publish(editor, walk);
  await page.reload();
  await expect(text(page, 'Stop 2 of 3')).toBeVisible();
  await button(page, 'Next stop').click();
  await expectSound(page, 'Ribeira');
});
