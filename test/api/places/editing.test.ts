import { expect } from 'vitest';
import { editingApi, rowsSaved } from '../../../src/contract/editing.ts';
import { saveListings } from '../../../src/server/features/explore/index.ts';
import { expectProblem, test } from '../../support/api.ts';
import { addGuide, addListing, csvFile, saveGuide, saveListing } from '../../support/editing.ts';

/** Files are read by a subprocess of the lowest priority, which a busy machine keeps waiting. */
const PATIENT = { timeout: 180_000 };
const porto = { params: { id: 'porto' } };

test.for([
  ['listing', addListing, saveListing, 'description', editingApi.readListing],
  ['guide', addGuide, saveGuide, 'body', editingApi.readGuide],
])(
  'of editors who save one %s at once, one wins and the rest are told',
  async ([, add, save, field, read], { world }) => {
    const editors = await Promise.all([1, 2, 3, 4].map(() => world.person('editor')));
    const record = await add(editors[0]);
    const results = await Promise.allSettled(editors.map((editor) => save(editor, { ...record, [field]: editor.id })));
    const winners = results.flatMap(({ value }) => value ?? []);
    expect(results.flatMap(({ reason }) => reason?.code ?? [])).toEqual(Array(3).fill('changed_elsewhere'));
    expect([await editors[0].api(read, { params: record })]).toEqual(winners);
  },
);

test('a save or a deletion can be repeated after a lost reply, and a stale deletion is refused', async ({ world }) => {
  const editor = await world.person('editor');
  const listing = await addListing(editor);
  expect(await saveListing(editor, { ...listing, version: null })).toEqual(listing);
  const changed = await saveListing(editor, { ...listing, phone: '1' });
  const remove = ({ id, version }) => editor.api(editingApi.deleteListing, { params: { id }, query: { version } });
  await expectProblem(remove(listing), 409, 'changed_elsewhere');
  await remove(changed);
  await remove(changed);
  await expectProblem(saveListing(editor, changed), 409, 'deleted_elsewhere');
});

test('wrong values are refused by their field, and another region’s records stay out of reach', async ({ world }) => {
  const [editor, outsider] = [await world.person('editor'), await world.person('editor', { region: 'munich' })];
  await expectProblem(addListing(editor, { name: ' ' }), 400, 'invalid_input', 'name');
  await expectProblem(addListing(editor, { website: 'javascript:alert(1)' }), 400, 'invalid_input', 'website');
  await expectProblem(addListing(editor, { id: 'munich-n1' }), 400, 'invalid_input', 'id');
  await expectProblem(addGuide(editor, { body: '', status: 'published' }), 400, 'invalid_input', 'body');
  await expectProblem(saveListing(outsider, { ...(await addListing(editor)), regionId: 'munich' }), 404, 'not_found');
});

test(
  'a file is previewed, imported once, and exported in a form that imports back unchanged',
  PATIENT,
  async ({ world }) => {
    const editor = await world.person('editor');
    await addListing(editor, { name: '=HYPERLINK("x")', phone: '+351 22', description: '<b>Bold</b>\n- one' });
    const file = csvFile('name,category,lat,lon', 'Test inn,stay,41.15,-8.61', 'Nowhere,stay,,');
    const send = (content, dryRun = false) =>
      editor.api(editingApi.importListings, { ...porto, query: { dryRun }, file: content });
    const problems = [{ where: 'Row 3', name: 'Nowhere', reason: 'It has no position.' }];
    expect(await send(file, true)).toMatchObject({ added: 1, problems, preview: [{ name: 'Test inn', lat: 41.15 }] });
    const { next } = await editor.listen();
    expect((await Promise.all([send(file), send(file)])).map(({ skipped }) => skipped)).toEqual([1, 1]);
    expect(await next(rowsSaved)).toEqual({ saved: 1, total: 1 });

    const exported = await editor.api(editingApi.exportListings, porto);
    expect(await exported.text()).toContain(`"'=HYPERLINK(""x"")"`);
    expect(await send(exported)).toMatchObject({ added: 0, updated: 0, unchanged: 2, skipped: 0 });
  },
);

test('an import leaves alone a listing that an editor saved while it ran', async ({ world }) => {
  const editor = await world.person('editor');
  const listing = await addListing(editor);
  const edited = await saveListing(editor, { ...listing, phone: '1' });
  const planned = [{ ...listing, fields: { ...listing, hours: '24/7' } }];
  expect(await world.ctx.db.write((tx) => saveListings(tx, 'porto', planned))).toEqual([listing.id]);
  expect(await editor.api(editingApi.readListing, { params: listing })).toEqual(edited);
});

test('a file that is too large or unreadable is refused with the cause', PATIENT, async ({ world }) => {
  const editor = await world.person('editor');
  const send = (file) => editor.api(editingApi.importListings, { ...porto, file });
  await expectProblem(send(new Blob([Buffer.alloc(50_000_001)])), 413, 'too_large', 'file');
  await expect(send(csvFile('name,lat', 'A,41'))).rejects.toThrow('needs a “lon” column');
});
