import { guidePath } from '../../src/contract/explore.ts';
import { walkaboutPath } from '../../src/contract/walkabouts.ts';
import { button, checkScreen, expect, field, linkWith, test, text } from '../support/browser.ts';
import { putGuide, putListing } from '../support/listings.ts';
import { publishWalk, tone } from '../support/walks.ts';
import { wordsOf } from '../support/words.ts';
import { download, expectSound, openWalk, pickFile, stopRow } from './walk-steps.ts';

const ja = wordsOf('ja');
const IN_ENGLISH = ja('This is in {language}.', { language: '英語' });

test('what an editor translates reaches a Japanese reader, offline too, and the rest is marked', async ({
  world,
  phone,
}) => {
  const editor = await world.person('editor');
  const walk = await publishWalk(world, editor, { seconds: 20 });
  const guide = await putGuide(world, { title: 'Blue tiles', body: 'Look up.' });
  await putGuide(world, { title: 'A first day', summary: 'From the station to the river.' });
  await putListing(world, { name: 'Vitália', category: 'health', type: 'pharmacy', names: { ja: 'ヴィタリア' } });

  const desk = await phone(editor);
  await desk.goto(`/staff/guides/${guide.id}`);
  await field(desk, 'Language').selectOption('ja');
  await field(desk, 'Title (Japanese)').fill('青いタイル');
  await checkScreen(desk, 'guide-translation');
  await button(desk, 'Start from the original’s text').click();
  await expect(field(desk, 'Text (Japanese)')).toHaveValue('Look up.');
  await field(desk, 'Text (Japanese)').fill('上を見てください。');
  await button(desk, 'Save').click();
  await expect(text(desk, 'Saved.')).toBeVisible();

  await desk.goto(`/staff/walkabouts/${walk.id}`);
  await field(desk, 'Language').selectOption('ja');
  await field(desk, 'Title').fill('川へ下る道');
  await button(desk, /São Bento/).click();
  await field(desk, 'Name of the stop').fill('サン・ベント駅');
  await field(desk, 'Transcript').fill('駅の話です。');
  await pickFile(desk, 'Upload audio', tone(40));
  await expect(button(desk, 'Remove the audio')).toBeVisible();
  await checkScreen(desk, 'stop-translation');
  await button(desk, 'Done').click();
  await expect(button(desk, /Cathedral.*Not translated/)).toBeVisible();
  await checkScreen(desk, 'walk-translation');
  await button(desk, 'Preview').click();
  await expect(text(desk, '駅の話です。')).toBeVisible();
  await desk.goBack();
  await button(desk, 'Publish').click();
  await expect(text(desk, 'Published.')).toBeVisible();

  const page = await phone(await world.person(), { serviceWorkers: 'allow' });
  await openWalk(page, walk);
  await download(page);
  await page.goto('/profile');
  await button(page, /^Language/).click();
  await text(page, '日本語').click();
  await expect(page.locator('html')).toHaveAttribute('lang', 'ja');
  await page.goto(walkaboutPath(walk.id));
  await expect(text(page, IN_ENGLISH)).toBeVisible();
  await button(page, ja('Update [verb]')).click();
  await expect(text(page, '駅の話です。')).toBeVisible();
  await page.goto(guidePath(guide.id));
  await expect(text(page, '上を見てください。')).toBeVisible();
  await page.evaluate(() => navigator.serviceWorker.ready);
  await world.stop();
  await page.context().setOffline(true);

  await page.goto('/explore');
  await expect(linkWith(page, /A first day.*英語/)).toBeVisible();
  await expect(linkWith(page, '青いタイル')).not.toContainText('英語');
  await checkScreen(page, 'explore-translated');
  await field(page, ja('Search [verb]')).fill('近くの薬局');
  await expect(linkWith(page, 'Vitália')).toContainText(`ヴィタリア · ${ja('Pharmacy')}`);
  await field(page, ja('Search [verb]')).fill('川');
  await linkWith(page, '川へ下る道').click();
  await expect(stopRow(page, 'サン・ベント駅')).toContainText('0:40');
  await button(page, ja('Play [audio]')).click();
  await expectSound(page, 'サン・ベント駅');
  await stopRow(page, 'Cathedral').click();
  await expectSound(page, 'Cathedral');
  await expect(text(page, IN_ENGLISH)).toBeVisible();
  await checkScreen(page, 'walk-translated');
});
