import { randomUUID } from 'node:crypto';
import { audioApi } from '../../src/contract/audio.ts';
import { DAY_MS } from '../../src/contract/values/time.ts';
import { draftsApi } from '../../src/contract/walkabouts/drafts.ts';
import { walkaboutsApi } from '../../src/contract/walkabouts.ts';
import { savePrivateWalk } from '../../src/server/features/walkabouts/index.ts';
import { button, checkScreen, expect, field, link, linkWith, openTab, test, text } from '../support/browser.ts';
import { addListing } from '../support/editing.ts';
import { sidewaysPhoto } from '../support/files.ts';
import { change, publish, publishWalk, STOPS, tone } from '../support/walks.ts';
import { download, expectSound, openWalk, pickFile, speaker, stopRow, withMicrophone } from './walk-steps.ts';

const UPLOADS = '**/api/recordings';

/** Resolves to the means of letting the next upload through. */
async function holdUpload(page) {
  let release = () => {};
  const released = new Promise((resolve) => {
    release = resolve;
  });
  await page.route(UPLOADS, (route) => released.then(() => route.continue()), { times: 1 });
  return release;
}

async function replaceAudio(editor, walk, index, seconds) {
  const audio = await editor.api(audioApi.upload, { file: new Blob([tone(seconds)]) });
  const saved = await editor.api(draftsApi.get, { params: walk });
  const { stops } = saved.draft;
  return publish(editor, await change(editor, saved, { stops: stops.with(index, { ...stops[index], audio }) }));
}

test('a take outlives a failed upload, its screen and the app, and nothing is published without it', async ({
  world,
  phone,
}) => {
  const editor = await world.person('editor');
  const walk = await publishWalk(world, editor, { seconds: 30 });
  const listing = await addListing(editor, { name: 'The tower', category: 'sight' });
  const lengths = async () =>
    (await editor.api(walkaboutsApi.get, { params: walk })).stops.map(({ durationSec }) => Math.floor(durationSec));
  const page = await phone(editor, { prepare: withMicrophone });
  const sheet = page.getByRole('dialog');
  async function speak(seconds) {
    await button(page, 'Record').click();
    await expect(text(page, 'Recording…')).toBeVisible();
    await page.waitForFunction((enough) => window.microphone.currentTime > enough, seconds);
  }

  await page.route(UPLOADS, (route) => route.abort());
  await page.goto(`/staff/walkabouts/${walk.id}`);
  await button(page, /^2\. Cathedral/).click();
  await speak(1);
  await button(sheet, 'Done').click();
  await expect(button(page, /^2\. Cathedral Not uploaded/)).toBeVisible();
  await button(page, 'Move stop 2 earlier').click();
  await button(page, 'Publish').click();
  await expect(text(page, /Stop 1 \(Cathedral\) has an upload that failed/)).toBeVisible();
  expect(await lengths()).toEqual([30, 31, 32]);
  await page.goto('/staff');
  await expect(text(page, 'A recording has not been uploaded.')).toBeVisible();
  await checkScreen(page, 'upload-banner');
  await link(page, 'Open').click();
  await button(page, /^1\. Cathedral Not uploaded/).click();
  await expect(text(sheet, /kept on this device/)).toBeVisible();
  await checkScreen(page, 'upload-failed');

  // Meanwhile a colleague replaces a recording that this version still has.
  await replaceAudio(await world.person('editor'), walk, 2, 9);
  await page.unroute(UPLOADS);
  const release = await holdUpload(page);
  await page.reload();
  await button(page, 'Publish').click();
  await expect(text(page, 'Waiting for an upload…')).toBeVisible();
  release();
  await button(page, 'Replace it with mine').click();
  await expect(text(page, 'Draft saved.')).toBeVisible();
  await button(page, 'Publish').click();
  await expect(text(page, /^Published\./)).toBeVisible();
  const [take, ...rest] = await lengths();
  expect([take < 30, ...rest]).toEqual([true, 30, 32]);

  // The app is closed in the middle of a listing's take.
  await page.goto(`/staff/listings/${listing.id}`);
  await speak(3);
  await page.reload();
  await expect(text(page, /The app closed during this recording/)).toBeVisible();
  await button(page, 'Save').click();
  await expect(text(page, /a recording or an image has not been uploaded/)).toBeVisible();
  await button(page, 'Use it').click();
  await expect(button(page, 'Remove the audio')).toBeVisible();
  const letThrough = await holdUpload(page);
  await pickFile(page, 'Upload audio', tone(90));
  await button(page, 'Save').click();
  letThrough();
  await expect(text(page, /^Saved\./)).toBeVisible();
  await page.goto(`/explore/listings/${listing.id}`);
  await button(page, 'Listen to the audio guide').click();
  await expect(field(page, 'Position')).toHaveAttribute('aria-valuetext', /of 1:30$/);
});

test('a Publish that is left waiting never sends the old audio, and what is unsaved is asked about', async ({
  world,
  phone,
}) => {
  const editor = await world.person('editor');
  const walk = await publishWalk(world, editor, { seconds: 30 });
  const published = () => editor.api(walkaboutsApi.get, { params: walk });
  const before = await published();
  const page = await phone(editor);
  const sheet = page.getByRole('dialog');
  const edit = () => linkWith(page, /^Down to the river/).click();

  await page.goto('/staff/walkabouts');
  await edit();
  await button(page, /^2\. Cathedral/).click();
  const release = await holdUpload(page);
  await pickFile(page, 'Upload audio', tone(5));
  await pickFile(page, 'Add a picture', await sidewaysPhoto());
  await expect(button(page, 'Remove the picture')).toBeVisible();
  await button(sheet, 'Done').click();
  await button(page, 'Publish').click();
  await expect(text(page, 'Waiting for an upload…')).toBeVisible();
  await button(page, 'Back').click();
  await expect(button(page, 'Publish')).toHaveCount(0);
  await edit();
  await expect(button(page, /^2\. Cathedral Uploading/)).toBeVisible();
  release();
  await expect(text(page, /^The walkabout was not published/)).toBeVisible();
  expect(await published()).toEqual(before);
  await button(page, 'Publish').click();
  await expect(text(page, /^Published\./)).toBeVisible();
  const [, stop] = (await published()).stops;
  expect([Math.floor(stop.durationSec), stop.imageUrl]).toEqual([5, expect.any(String)]);

  await page.route(UPLOADS, (route) => route.abort());
  await button(page, /^1\. /).click();
  await pickFile(page, 'Upload audio', tone(6));
  await expect(text(sheet, /kept on this device/)).toBeVisible();
  await page.goto('/profile');
  await button(page, 'Sign out').click();
  await expect(text(sheet, /Recordings or pictures that are not saved yet/)).toBeVisible();
  await button(sheet, 'Cancel').click();
  await button(page, 'Discard').click();
  await button(page, 'Discard it').click();
  await expect(text(page, 'A recording has not been uploaded.')).toBeHidden();
  await expect(sheet).toBeHidden();
  await button(page, 'Sign out').click();
  await expect(text(sheet, /Drafts are deleted/)).not.toContainText('Recordings');
});

test('a listener keeps their place when the player is closed or the walk is published again', async ({
  world,
  phone,
}) => {
  const [editor, traveller] = [await world.person('editor'), await world.person()];
  const walk = await publishWalk(world, editor, { seconds: 30 });
  const own = { id: randomUUID(), ownerId: traveller.id, regionId: 'porto', title: 'My day', stops: STOPS };
  await savePrivateWalk(world.ctx, own);
  const page = await phone(traveller);
  const mini = page.getByRole('region', { name: 'Now playing' });
  const reopen = () => linkWith(page, /^Down to the river/).click();

  await openTab(page, 'Explore');
  await reopen();
  await stopRow(page, 'Cathedral').click();
  await expectSound(page, 'Cathedral');
  await button(page, 'Back').click();
  await page.locator('body > audio').evaluate((audio) => Object.assign(audio, { currentTime: 67 }) && undefined);
  await expect(mini).toContainText('Stop 3');
  await button(mini, 'Close the player').click();
  await reopen();
  await expect(text(page, 'Stop 3 of 3')).toBeVisible();
  await page.reload();
  await expect(text(page, 'Stop 3 of 3')).toBeVisible();
  await page.waitForLoadState('networkidle');

  // The first stop is now 20 s longer, and the stream that the screen knows of is gone.
  await replaceAudio(editor, walk, 0, 50);
  await world.advance(DAY_MS);
  await (await page.context().newCDPSession(page)).send('Network.clearBrowserCache');
  await button(page, 'Play').click();
  await expectSound(page, 'Ribeira');
  await button(page, 'Pause').click();
  expect((await speaker(page)).atSec).toBeGreaterThan(86.9);

  // The download begins with a version whose files are gone. The walk's screen then stays open behind Profile.
  await replaceAudio(editor, walk, 1, 7);
  await download(page);
  await replaceAudio(editor, walk, 1, 5);
  await page.clock.setSystemTime(Date.now() + 60_000);
  await openTab(page, 'Profile');
  await expect(linkWith(page, /^My day Porto · 3 stops/)).toBeVisible();
  await expect(linkWith(page, /Update available/)).toBeVisible();
  await linkWith(page, /^My day/).scrollIntoViewIfNeeded();
  await checkScreen(page, 'own-walks');
  await linkWith(page, /Update available/).click();
  await button(page, 'Update').click();
  await expect(text(page, /^Downloaded ·/)).toBeVisible();
  await expect(text(page, 'Stop 3 of 3')).toBeVisible();

  await openWalk(page, own);
  await download(page);
  await button(page, 'Next stop').click();
  await expect(text(page, 'Stop 2 of 3')).toBeVisible();
  await page.reload();
  await expect(text(page, 'Stop 2 of 3')).toBeVisible();
  await savePrivateWalk(world.ctx, { ...own, stops: STOPS.slice(1) });
  await page.reload();
  await expect(text(page, 'Stop 1 of 2')).toBeVisible();

  await openTab(page, 'Profile');
  await button(page, 'Remove My day').click();
  await button(page.getByRole('dialog'), 'Remove').click();
  await button(page, 'Delete My day').click();
  await button(page.getByRole('dialog'), 'Delete').click();
  await expect(text(page, 'Walks you made')).toBeHidden();
  await expect(page.getByRole('dialog')).toBeHidden();
  expect((await traveller.api(walkaboutsApi.listPrivate)).items).toEqual([]);
});
