import { audioApi } from '../../src/contract/audio.ts';
import { listingPath } from '../../src/contract/explore.ts';
import { mediaIdOf } from '../../src/contract/media.ts';
import { draftsApi } from '../../src/contract/walkabouts/drafts.ts';
import { walkaboutsApi } from '../../src/contract/walkabouts.ts';
import { removeMedia } from '../../src/server/features/media/index.ts';
import { button, checkScreen, expect, field, openTab, test, text } from '../support/browser.ts';
import { addListing } from '../support/editing.ts';
import { change, gpx, STOPS, tone } from '../support/walks.ts';
import { expectSound, pickFile, withMicrophone } from './walk-steps.ts';

test('an editor builds, previews and publishes a walk, and no bad file or clash loses the draft', async ({
  world,
  phone,
}) => {
  const editor = await world.person('editor');
  await addListing(editor, { name: 'Ribeira', category: 'sight', lat: STOPS[2].lat, lon: STOPS[2].lon });
  const page = await phone(editor, {
    prepare: withMicrophone,
    viewport: { width: 320, height: 640 },
  });
  const sheet = page.getByRole('dialog');
  await page.getByRole('link', { name: /^Walkabouts/ }).click();
  await button(page, 'New walkabout').click();
  await field(page, 'Title').fill('Two stops');
  await button(page, 'Start the draft').click();

  await button(page, 'Add a listing').click();
  await button(sheet, /^Ribeira/).click();
  await field(page, 'Transcript').fill('The square by the river.');
  await pickFile(page, 'Upload audio', 'These are notes.');
  await expect(text(sheet, /That file is not audio/)).toBeVisible();
  await pickFile(page, 'Upload audio', tone(20));
  await expect(button(sheet, 'Remove the audio')).toBeVisible();
  await checkScreen(page, 'walk-stop-form');
  await button(sheet, 'Done').click();

  await button(page, 'Add on the map').click();
  await field(page, 'Coordinates').fill('48.137, 11.575');
  await expect(text(sheet, /That place is 1,7\d\d km from Porto/)).toBeVisible();
  await field(page, 'Coordinates').fill('41.1428, -8.6118');
  await button(sheet, 'Use this place').click();
  await field(page, 'Name of the stop').fill('Cathedral');
  await button(sheet, 'Record').click();
  await page.waitForFunction(() => window.microphone?.currentTime > 1.5);
  await button(sheet, 'Stop recording').click();
  await expect(button(sheet, 'Remove the audio')).toBeVisible();
  await button(sheet, 'Done').click();
  await button(page, 'Move stop 2 earlier').click();
  await expect(text(page, '250 m · 4 min')).toBeVisible();
  await expect(text(page, /No path is known to stop 2/)).toBeVisible();
  await pickFile(page, 'Import GPX or KML', gpx({ segments: [[]] }));
  await expect(text(page, /The file has no points/)).toBeVisible();
  await pickFile(page, 'Import GPX or KML', gpx({ segments: [STOPS.map((stop) => ({ ...stop, lon: -8.65 }))] }));
  await expect(text(page, /Stop 1 \(Cathedral\) is .* km from the line/)).toBeVisible();
  await pickFile(page, 'Import GPX or KML', gpx({ segments: [STOPS] }));
  await expect(text(page, '580 m · 9 min')).toBeVisible();
  await checkScreen(page, 'walk-editor-route');

  await page.reload();
  await button(page, 'Publish').click();
  await expect(text(page, /Stop 1 \(Cathedral\) needs a transcript/)).toBeVisible();
  await checkScreen(page, 'walk-editor');
  await button(page, /^1\. Cathedral/).click();
  await field(page, 'Transcript').fill('A fortress of a church.');
  await button(sheet, 'Done').click();
  const [params] = (await editor.api(draftsApi.list)).items;
  await change(await world.person('editor'), await editor.api(draftsApi.get, { params }), { title: 'Theirs' });
  await button(page, 'Save draft').click();
  await button(page, 'Replace it with mine').click();

  await button(page, 'Preview').click();
  await button(page, 'Next stop').click();
  await expectSound(page, 'Ribeira');
  await checkScreen(page, 'walk-preview');
  await button(page, 'Back').click();
  await button(page, 'Publish').click();
  await expect(text(page, 'Published.')).toBeVisible();
  expect(await editor.api(walkaboutsApi.get, { params })).toMatchObject({
    title: 'Two stops',
    distanceM: 578,
    stops: [{ title: 'Cathedral', transcript: 'A fortress of a church.' }, { title: 'Ribeira' }],
  });
});

test('a listing’s audio guide plays in the same player, on from tab to tab, and says when it is gone', async ({
  world,
  phone,
}) => {
  const editor = await world.person('editor');
  const { url } = await editor.api(audioApi.upload, { file: new Blob([tone(90)]) });
  const listing = await addListing(editor, { name: 'The tower', category: 'sight', audioUrl: url });
  const page = await phone(await world.person());
  await page.goto(listingPath(listing.id));
  await button(page, 'Listen to the audio guide').click();
  await expectSound(page, 'The tower');
  await expect(field(page, 'Position')).toHaveAttribute('aria-valuetext', /of 1:30$/);
  await checkScreen(page, 'audio-guide');
  await openTab(page, 'Ask');
  await expect(page.getByRole('region', { name: 'Now playing' })).toContainText('The tower');
  await expectSound(page, 'The tower');

  await page.route(`**${url}`, (route) => (route.request().method() === 'GET' ? route.abort() : route.continue()));
  await page.reload();
  await button(page, 'Play').click();
  await expect(text(page, /Check your connection/)).toBeVisible();
  await world.ctx.db.write((tx) => removeMedia(world.ctx, tx, { id: mediaIdOf(url) }));
  await button(page, 'Play').click();
  await expect(text(page, 'This audio is no longer available.')).toBeVisible();
});
