import { readFile } from 'node:fs/promises';
import { editingApi } from '../../src/contract/editing.ts';
import { listGuides, listListings } from '../../src/server/features/explore/index.ts';
import { button, checkScreen, expect, field, linkWith, test, text } from '../support/browser.ts';
import { addListing, saveListing } from '../support/editing.ts';
import { sidewaysPhoto } from '../support/files.ts';

const stored = (world) => listListings(world.ctx.db.sql, 'porto');

async function choose(page, name, file) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, name).click();
  await (await chooser).setFiles({ mimeType: 'application/octet-stream', ...file });
}

test('an editor adds a listing, and loses nothing to a restart, a lost connection or a colleague', async ({
  world,
  phone,
}) => {
  const colleague = await world.person('editor');
  const page = await phone(await world.person('editor'));
  await linkWith(page, /^Listings/).click();
  await expect(text(page, 'No listings yet')).toBeVisible();
  await linkWith(page, 'New listing').click();
  await field(page, 'Name').fill('Test café');
  await button(page, 'Save').click();
  await expect(text(page, /^Choose food, stay/)).toBeVisible();
  await expect(field(page, 'Coordinates')).toHaveAccessibleDescription('Place the pin on the map.');
  await checkScreen(page, 'listing-editor');

  await page.reload();
  await expect(field(page, 'Name')).toHaveValue('Test café');
  await button(page, 'Food').click();
  await field(page, 'Coordinates').fill('41.1, -8.6');
  await field(page, 'Coordinates').fill('41.1, west');
  await button(page, 'Save').click();
  await expect(field(page, 'Coordinates')).toHaveAccessibleDescription(/is not a position/);
  await field(page, 'Coordinates').fill('https://www.google.com/maps/@41.14712,-8.60658,17z');
  await field(page, 'Opening hours').fill('ask next door');
  await expect(text(page, /can’t be read as times/)).toBeVisible();
  await field(page, 'Opening hours').fill('Mo-Fr 09:00-18:00');
  await expect(page.getByRole('cell', { name: /09:00.*18:00/ })).toHaveCount(5);
  await field(page, 'Website').fill('example.org');
  await checkScreen(page, 'listing-hours');
  await page.route('**/api/editor/listings/*', (route) => route.abort(), { times: 1 });
  await button(page, 'Save').click();
  await expect(text(page, /^Can’t reach the server/)).toBeVisible();
  await button(page, 'Save').click();
  await expect(linkWith(page, /^Test café/)).toBeVisible();
  await checkScreen(page, 'listings');
  const [added] = await stored(world);
  expect(added).toMatchObject({ category: 'food', lat: 41.14712, lon: -8.60658, website: 'https://example.org' });

  await linkWith(page, /^Test café/).click();
  await field(page, 'Phone').fill('+351 220 000 001');
  await field(page, 'Description').fill('Good coffee.');
  await saveListing(colleague, { ...added, address: 'Test street 1', description: 'Quiet upstairs.' });
  await button(page, 'Save').click();
  await page.getByRole('radio', { name: /^Both/ }).check();
  await checkScreen(page, 'listing-clash');
  await button(page, 'Save these choices').click();
  await expect(text(page, 'Saved, together with another editor’s changes.')).toBeVisible();
  const [joined] = await stored(world);
  expect(joined).toMatchObject({
    phone: '+351 220 000 001',
    address: 'Test street 1',
    description: 'Good coffee.\nQuiet upstairs.',
  });

  await linkWith(page, /^Test café/).click();
  await field(page, 'Name').fill('Test bar');
  await colleague.api(editingApi.deleteListing, { params: joined, query: { version: joined.version } });
  await button(page, 'Save').click();
  await button(page, 'Save as a new listing').click();
  await linkWith(page, /^Test bar/).click();
  await button(page, 'Delete listing').click();
  await button(page, 'Delete').click();
  await expect(text(page, 'No listings yet')).toBeVisible();
  expect(await stored(world)).toEqual([]);
});

test('an editor drafts a guide with an image and a link, previews it and publishes it', async ({ world, phone }) => {
  const editor = await world.person('editor');
  const cafe = await addListing(editor);
  const page = await phone(editor, { viewport: { width: 320, height: 640 } });
  await linkWith(page, /^Guides/).click();
  await linkWith(page, 'New guide').click();
  await field(page, 'Title').fill('A slow morning');
  await button(page, 'Publish').click();
  await expect(field(page, 'Text')).toBeFocused();
  await page.keyboard.type('Start at ');
  await button(page, 'Place link').click();
  await field(page, 'Find a listing').fill('cafe');
  await checkScreen(page, 'guide-place');
  await button(page, /^Test café/).click();
  await expect(field(page, 'Text')).toHaveValue(`Start at [Test café](/explore/listings/${cafe.id})`);
  await page.keyboard.press('Control+End');
  await button(page, 'Heading').click();
  await page.keyboard.type('Then downhill');
  await page.keyboard.press('Control+End');
  const photo = { name: 'photo.jpg', buffer: await sidewaysPhoto() };
  await choose(page, 'Add an image', photo);
  await expect(button(page, 'Place image 1 in the text')).toBeVisible();

  // The second fails once the screen has been left, and is still there to try again.
  const held = new Promise((resolve) => page.route('**/api/media', resolve, { times: 1 }));
  await choose(page, 'Add an image', photo);
  const upload = await held;
  await page.goBack();
  await expect(linkWith(page, 'New guide')).toBeVisible();
  await upload.fulfill({ status: 507, json: { status: 507, code: 'storage_full', detail: 'No room.' } });
  await expect(text(page, 'A picture has not been uploaded.')).toBeVisible();
  await linkWith(page, 'Open').click();
  await button(page, 'Try again').click();
  await expect(button(page, 'Place image 2 in the text')).toBeVisible();
  await field(page, 'Text').press('Control+End');
  await button(page, 'Place image 2 in the text').click();
  await button(page, 'Place image 1 in the text').click();
  await page.keyboard.type('Blue wall');
  await expect(field(page, 'Text')).toHaveValue(
    /downhill\n\n!\[What the picture shows\]\(\S+\)\n\n!\[Blue wall\]\(\S+\)$/,
  );
  await page.getByRole('heading', { name: 'Images' }).scrollIntoViewIfNeeded();
  await checkScreen(page, 'guide-editor');
  await button(page, 'Upload audio').scrollIntoViewIfNeeded();
  await checkScreen(page, 'guide-parts');

  await button(page, 'Preview').click();
  await expect(page.getByRole('heading', { name: 'Then downhill' })).toBeVisible();
  await expect(page.getByRole('img', { name: 'Blue wall' })).toBeVisible();
  await checkScreen(page, 'guide-preview');
  await button(page, 'Save draft').click();
  await linkWith(page, /A slow morning.*Draft/).click();
  await button(page, 'Publish').click();
  await expect(linkWith(page, /A slow morning.*Published/)).toBeVisible();
  await checkScreen(page, 'guides');
  expect(await listGuides(world.ctx.db.sql, 'porto')).toMatchObject([
    { status: 'published', businessIds: [cafe.id], imageUrls: [expect.any(String), expect.any(String)] },
  ]);
});

test('a spreadsheet is previewed with its bad rows named, imported, and exported back unchanged', async ({
  world,
  phone,
}) => {
  // Files are read by a subprocess of the lowest priority, which a busy machine keeps waiting.
  test.slow();
  const patiently = expect.configure({ timeout: 60_000 });
  const editor = await world.person('editor');
  const page = await phone(editor);
  await linkWith(page, /^Import and export/).click();
  await expect(button(page, 'Export as CSV')).toBeVisible();
  await checkScreen(page, 'import');
  const rows = [
    'Nome;Categoria;Latitude;Longitude;Horário',
    'Café de teste;Restaurante;41,1471;-8,6066;Mo-Sa 09:00-23:00',
    'Farmácia de teste;Saúde;41,1450;-8,6120;24/7',
    'Loja trocada;Loja;-8,6120;41,1450;',
  ];
  await choose(page, 'Choose a file', { name: 'locais.csv', buffer: Buffer.from(rows.join('\r\n'), 'latin1') });
  await field(page, 'Text encoding').selectOption('Western European');
  await patiently(text(page, 'Row 4: Loja trocada')).toBeVisible();
  await expect(text(page, 'Its latitude and longitude are swapped.')).toBeVisible();
  await expect(text(page, 'Farmácia de teste')).toBeVisible();
  await checkScreen(page, 'import-preview');
  expect(await stored(world)).toEqual([]);
  await button(page, 'Import 2 listings').click();
  await button(page, 'Done').click();
  expect(await stored(world)).toHaveLength(2);

  const download = page.waitForEvent('download');
  await button(page, 'Export as CSV').click();
  const file = await download;
  await choose(page, 'Choose a file', { name: file.suggestedFilename(), buffer: await readFile(await file.path()) });
  await patiently(text(page, /porto-listings\.csv.*It adds and changes nothing/)).toBeVisible();

  const [listing] = await stored(world);
  await saveListing(editor, { ...listing, hours: 'Mo 09:00-10:00' });
  await choose(page, 'Choose another file', { name: 'locais.csv', buffer: Buffer.from(rows.join('\r\n')) });
  await patiently(text(page, /keeps its own values for: hours/)).toBeVisible();
  await checkScreen(page, 'import-held-back');
  await page.getByRole('switch', { name: 'Overwrite editors’ changes' }).click();
  await patiently(button(page, 'Import 1 listing')).toBeVisible();
});
