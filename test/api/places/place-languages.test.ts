import { range } from 'es-toolkit';
import { expect } from 'vitest';
import { answersApi } from '../../../src/contract/answers.ts';
import { audioApi } from '../../../src/contract/audio.ts';
import { editingApi } from '../../../src/contract/editing.ts';
import { exploreApi } from '../../../src/contract/explore/api.ts';
import { CatalogueCopy, updateCopy } from '../../../src/contract/explore/catalogue.ts';
import { guideIn } from '../../../src/contract/explore/guide-languages.ts';
import { LANGUAGE_CODES } from '../../../src/contract/language/languages.ts';
import { draftsApi } from '../../../src/contract/walkabouts/drafts.ts';
import { walkIn } from '../../../src/contract/walkabouts/languages.ts';
import { Walkabout, walkaboutsApi } from '../../../src/contract/walkabouts.ts';
import { expectProblem, test } from '../../support/api.ts';
import { addGuide, saveGuide, saveListing } from '../../support/editing.ts';
import { importListings } from '../../support/listings.ts';
import { createTown, importInto, toXml } from '../../support/osm.ts';
import { change, publish, publishWalk, saveWalk, tone } from '../../support/walks.ts';

const porto = { params: { id: 'porto' } };
const search = async ({ api }, q) =>
  (await api(exploreApi.search, { ...porto, query: { q } })).items.map(({ name }) => name);

test('a region gains its places’ names at its next update, and they reach devices and the search', {
  timeout: 180_000,
}, async ({ world }) => {
  const town = createTown();
  town.node([1, 1], { amenity: 'pharmacy', name: 'Vitália' });
  town.node([2, 2], {
    tourism: 'museum',
    name: 'Casa do Infante',
    'name:ja': 'エンリケ王子の家',
    'name:pt': 'Casa do Infante',
  });
  const items = town.items();
  const unnamed = items.map((item) => ({ ...item, tags: item.tags && { ...item.tags, 'name:ja': item.tags.name } }));
  await importInto(world, toXml(unnamed));
  const traveller = await world.person();
  const before = await updateCopy(traveller.api, 'porto', undefined);
  expect(await search(traveller, 'エンリケ')).toEqual([]);

  await importInto(world, toXml(items));
  const { listings } = await updateCopy(traveller.api, 'porto', before);
  expect(listings.map(({ names }) => names)).toEqual([undefined, { ja: 'エンリケ王子の家' }]);
  for (const q of ['エンリケ', '博物馆', 'المتحف', 'Museen'])
    expect(await search(traveller, q)).toEqual(['Casa do Infante']);
  expect(await search(traveller, '近くの薬局')).toEqual(['Vitália']);
});

test('names stay through a save that knows nothing of them, and an editor’s outlast an update', async ({ world }) => {
  const editor = await world.person('editor');
  const update = (names) => importListings(world, [{ names }]);
  const read = () => editor.api(editingApi.readListing, { params: { id: 'porto-n1' } });
  await update({ ja: '一' });
  expect(await saveListing(editor, { ...(await read()), names: undefined, phone: '1' })).toMatchObject({
    names: { ja: '一' },
  });
  await update({ ja: '二', de: 'Zwei' });
  await saveListing(editor, { ...(await read()), names: { de: 'Zwei', ja: '二', fr: '' }, phone: '2' });
  await update({ ja: '三' });
  expect((await read()).names).toEqual({ ja: '三' });
  await saveListing(editor, { ...(await read()), names: { ar: 'مقهى' } });
  await update({ ja: '四' });
  expect((await read()).names).toEqual({ ar: 'مقهى' });
  await expectProblem(
    saveListing(editor, { ...(await read()), names: { ar: 'x'.repeat(201) } }),
    400,
    'invalid_input',
    'names.ar',
  );
});

test('readers get a guide’s finished translations, and else the original', async ({ world }) => {
  const [editor, traveller] = [await world.person('editor'), await world.person()];
  const en = { title: 'Blue tiles', summary: '', body: 'Look up.' };
  const translations = { en, de: { title: 'Kacheln', summary: '', body: '' } };
  const guide = await addGuide(editor, { title: 'Azulejos', language: 'pt', translations, status: 'published' });
  const resaved = await saveGuide(editor, { ...guide, language: undefined, translations: undefined, summary: 'Azul.' });
  expect(resaved).toMatchObject({ language: 'pt', translations });

  const [copy] = (await updateCopy(traveller.api, 'porto', undefined)).guides;
  expect(copy.translations).toEqual({ en });
  expect(guideIn(copy, 'en')).toMatchObject({ ...en, language: 'en' });
  expect(guideIn(copy, 'de')).toMatchObject({ title: 'Azulejos', summary: 'Azul.', language: 'pt' });
  const { items } = await traveller.api(answersApi.answer, { ...porto, query: { q: 'blue tiles' } });
  expect(items).toMatchObject([{ name: 'Blue tiles' }]);
  await expectProblem(saveGuide(editor, { ...resaved, language: 'en' }), 400, 'invalid_input', 'translations.en');
});

test('a guide of the greatest length can be saved in every language', async ({ world }) => {
  const letters = { ja: '語', zh: '语', ar: 'ع' };
  const textIn = (language) => ({ title: 'A', summary: '', body: (letters[language] ?? 'a').repeat(50_000) });
  const translations = Object.fromEntries(LANGUAGE_CODES.slice(1).map((language) => [language, textIn(language)]));
  const saved = await addGuide(await world.person('editor'), { ...textIn('en'), translations });
  expect(saved.translations).toEqual(translations);
});

test('only a walk’s draft may pass 1 MB, and each refusal names its own limit', async ({ world }) => {
  const editor = await world.person('editor');
  const saved = await saveWalk(world, editor);
  const words = { title: '駅', transcript: '語'.repeat(10_000) };
  const translations = Object.fromEntries(LANGUAGE_CODES.slice(1).map((language) => [language, words]));
  const withStops = (count) =>
    change(editor, saved, { stops: Array(count).fill({ ...saved.draft.stops[0], translations }) });
  expect((await withStops(10)).draft.stops).toHaveLength(10);
  await expect(withStops(21)).rejects.toThrow('The request is larger than the limit of 5 MB.');
  await expect(addGuide(editor, { body: 'a'.repeat(1_000_000) })).rejects.toThrow('the limit of 1 MB.');
});

test('a guide or a walk that a device saved before it had a language opens as English', async ({ world }) => {
  const editor = await world.person('editor');
  await addGuide(editor, { status: 'published' });
  const { guides, ...copy } = await updateCopy(editor.api, 'porto', undefined);
  const saved = CatalogueCopy.parse({ ...copy, guides: guides.map(({ language, translations, ...old }) => old) });
  expect(guideIn(saved.guides[0], 'ja')).toMatchObject({ title: 'Test guide', language: 'en' });
  const { language, ...walk } = await editor.api(walkaboutsApi.get, { params: await publishWalk(world, editor) });
  expect(walkIn(Walkabout.parse(walk), 'ja')).toMatchObject({ title: 'Down to the river', language: 'en' });
});

test('a walk is heard in each of its languages, and what a translation lacks is the original’s, marked', async ({
  world,
}) => {
  const [editor, traveller] = [await world.person('editor'), await world.person()];
  const saved = await saveWalk(world, editor);
  const audio = await editor.api(audioApi.upload, { file: new Blob([tone(5)]) });
  const words = (title, more = {}) => ({ title, transcript: `${title}.`, ...more });
  const told = [
    { de: words('Bahnhof', { audio }), fr: words('Gare') },
    { de: words('Dom') },
    { de: { title: 'Ufer' } },
  ];
  const stops = saved.draft.stops.map((stop, index) => ({ ...stop, translations: told[index] }));
  const translations = { de: { title: 'Zum Fluss' }, fr: { title: 'Vers le fleuve' }, it: { title: '' } };
  const draft = await change(editor, saved, { stops, translations });
  const get = (url) => fetch(world.url + url);
  const bytesAt = async (url) => Buffer.from(await (await get(url)).arrayBuffer());
  expect((await get(audio.url)).status).toBe(401);
  expect(await editor.api(draftsApi.preview, { params: draft, query: { language: 'de' } })).toMatchObject({
    title: 'Zum Fluss',
    language: 'de',
  });
  await publish(editor, draft);

  const [summary] = (await traveller.api(walkaboutsApi.list, porto)).items;
  expect(['de', 'it'].map((language) => walkIn(summary, language).title)).toEqual(['Zum Fluss', 'Down to the river']);
  const walk = await traveller.api(walkaboutsApi.get, { params: draft });
  const german = walkIn(walk, 'de');
  expect(german.stops.map(({ title, textLanguage, audioLanguage }) => [title, textLanguage, audioLanguage])).toEqual([
    ['Bahnhof', undefined, undefined],
    ['Dom', undefined, 'en'],
    ['Ribeira', 'en', 'en'],
  ]);
  const urls = [audio.url, ...range(1, 3).map((index) => walk.stops[index].audioUrl)];
  expect(german.files.map(({ url }) => url)).toEqual(urls);
  expect((await bytesAt(german.trackUrl)).equals(Buffer.concat(await Promise.all(urls.map(bytesAt))))).toBe(true);
  expect(walk.files.map(({ url }) => url)).not.toContain(audio.url);
  expect(walkIn(walk, 'fr').trackUrl).toBe(walk.trackUrl);

  await publish(editor, await change(editor, draft, { translations: { fr: translations.fr } }));
  const statuses = () =>
    Promise.all([audio.url, german.trackUrl, walk.trackUrl].map(async (url) => (await get(url)).status));
  expect(await statuses()).toEqual([401, 200, 200]);
  await editor.api(draftsApi.unpublish, { params: draft });
  expect(await statuses()).toEqual([401, 404, 401]);
});
