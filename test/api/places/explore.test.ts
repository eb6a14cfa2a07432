import { randomUUID } from 'node:crypto';
import { range, sortBy } from 'es-toolkit';
import fc from 'fast-check';
import { expect } from 'vitest';
import { exploreApi } from '../../../src/contract/explore/api.ts';
import { updateCopy } from '../../../src/contract/explore/catalogue.ts';
import { LISTING_CATEGORIES } from '../../../src/contract/explore.ts';
import { mediaApi, mediaIdOf } from '../../../src/contract/media.ts';
import { seedGuides, seedListings } from '../../../src/server/demo/explore.ts';
import { deleteGuide, deleteListing, listGuides, listListings } from '../../../src/server/features/explore/index.ts';
import { expectProblem, test } from '../../support/api.ts';
import { photoBlob } from '../../support/files.ts';
import { importListings, putGuide, putListing } from '../../support/listings.ts';
import { PORTO } from '../../support/world.ts';

const params = { id: 'porto' };
const byId = (items) => sortBy(items, ['id']);
const stored = async ({ ctx }) => byId(await listListings(ctx.db.sql, 'porto'));
const remove = ({ ctx }, id) => ctx.db.write((tx) => deleteListing(ctx, tx, id));

test('search gives each listing’s name, type and whether it is open, the nearest first', async ({ world }) => {
  const { api } = await world.person();
  await importListings(world, [
    { name: 'Far', type: 'pharmacy', category: 'health', hours: '24/7', lat: 41.16 },
    { name: 'Near', type: 'pharmacy', category: 'health', hours: 'Mo-Fr 09:00-19:00' },
    { name: '', type: 'pharmacy', category: 'health', hours: 'ask next door', lat: 41.15 },
    { name: 'Café Łódź', type: 'cafe' },
  ]);
  await importListings(world, [{ name: 'Apotheke', type: 'pharmacy' }], 'munich');
  const search = async (query) => (await api(exploreApi.search, { params, query })).items;

  expect(await search({ q: 'pharmcy', ...PORTO, at: '2027-07-05T18:30Z' })).toMatchObject([
    { name: 'Near', type: 'pharmacy', openNow: false, distanceM: 0 },
    { name: 'Pharmacy', openNow: null },
    { name: 'Far', openNow: true },
  ]);
  expect(await search({ q: 'near', at: '2027-07-05T18:30:00+01:00' })).toMatchObject([{ openNow: true }]);
  expect(await search({ category: 'food' })).toMatchObject([{ name: 'Café Łódź', distanceM: null }]);
  const bar = await putListing(world, { name: 'Lodz Bar' });
  expect(await search({ q: 'lodz' })).toHaveLength(2);
  await putListing(world, { ...bar, name: 'Gdansk Bar' });
  expect(await search({ q: 'bar' })).toMatchObject([{ name: 'Gdansk Bar' }]);
  await world.ctx.db.write((tx) => deleteListing(world.ctx, tx, bar.id));
  expect(await search({ category: 'food' })).toMatchObject([{ name: 'Café Łódź' }]);
  await importListings(world, Array(150).fill({ name: 'Kiosk', category: 'shop' }));
  expect(await search({ q: 'lodz' })).toEqual([]);
  expect(await search({ q: 'kiosk' })).toHaveLength(50);

  await expectProblem(search({ lat: 41 }), 400, 'invalid_input', 'lon');
  await expectProblem(search({ at: '2027-07-05T18:30' }), 400, 'invalid_input', 'at');
  await expectProblem(search({ category: 'fun' }), 400, 'invalid_input', 'category');
  await expectProblem(api(exploreApi.search, { params: { id: 'atlantis' } }), 404, 'not_found');
});

test('a large region comes in pages, and what changes between two pages is not missed', async ({ world }) => {
  const { api } = await world.person();
  await importListings(
    world,
    range(1100).map((n) => ({ name: `Stall ${n}` })),
  );
  const first = await api(exploreApi.search, { params, query: { q: 'stall' } });
  const second = await api(exploreApi.search, { params, query: { q: 'stall', cursor: first.next } });
  expect(new Set([...first.items, ...second.items].map(({ id }) => id)).size).toBe(100);

  const interrupted = async (endpoint, input) => {
    const page = await api(endpoint, input);
    if (page.next) {
      await putListing(world, { ...page.items[0], name: 'Renamed' });
      await remove(world, page.items[1].id);
    }
    return page;
  };
  const copy = await updateCopy(interrupted, 'porto', undefined);
  expect(byId(copy.listings)).toEqual(await stored(world));
  expect(copy.listings).toHaveLength(1099);
});

test('a later visit fetches only what changed, unless the server has been restored since', async ({ world }) => {
  const { api } = await world.person();
  await importListings(world, [{ name: 'Same' }, { name: 'Old' }, { name: 'Gone' }]);
  const copy = await updateCopy(api, 'porto', undefined);
  expect(await updateCopy(api, 'porto', copy)).toBe(copy);

  await importListings(world, [{ name: 'Same' }, { name: 'New' }]);
  await putGuide(world, { title: 'Secret', status: 'draft' });
  const changes = await api(exploreApi.changes, { params, query: { since: copy.mark } });
  expect(changes).toMatchObject({ isWhole: false, items: [{ name: 'New' }], removedIds: ['porto-n3'], guides: [] });
  expect(changes.osmDate).toBe('2026-03-01');

  const restored = await updateCopy(api, 'porto', { ...copy, listings: [{ id: 'lost' }], mark: '2-000000000000' });
  expect(byId(restored.listings)).toEqual(await stored(world));
});

test('after any edits and imports, a copy kept up by changes equals the server', async ({ world }) => {
  const { api } = await world.person();
  const { ctx } = world;
  const pickFrom = (items, n) => items[n % items.length];
  const guides = () => listGuides(ctx.db.sql, 'porto');
  const steps = {
    add: (n) => putListing(world, { name: `Added ${n}` }),
    edit: async (n) => putListing(world, { ...pickFrom(await stored(world), n), phone: `${n}` }),
    delete: async (n) => remove(world, (pickFrom(await stored(world), n) ?? (await putListing(world))).id),
    import: (n) =>
      importListings(
        world,
        range(n % 6).map((each) => ({ name: `Imported ${each + (n % 2)}` })),
      ),
    guide: async (n) =>
      putGuide(world, {
        ...(n % 3 && pickFrom(await guides(), n)),
        body: `${n}`,
        status: n % 2 ? 'draft' : 'published',
      }),
    async deleteGuide(n) {
      const { id } = pickFrom(await guides(), n) ?? (await putGuide(world));
      await ctx.db.write((tx) => deleteGuide(ctx, tx, id));
    },
  };
  const batch = fc.array(fc.tuple(fc.constantFrom(...Object.keys(steps)), fc.nat(99)), { maxLength: 5 });
  let copy = await updateCopy(api, 'porto', undefined);
  for (const changes of fc.sample(batch, { seed: 11, numRuns: 25 })) {
    for (const [name, n] of changes) await steps[name](n);
    copy = await updateCopy(api, 'porto', copy);
    expect(byId(copy.listings)).toEqual(await stored(world));
    expect(byId(copy.guides)).toEqual(byId((await guides()).filter(({ status }) => status === 'published')));
  }
});

/** A world whose second write, which publishes a small import, first waits for `meanwhile`. */
function pausedBeforePublishing({ ctx }, meanwhile) {
  let writes = 0;
  const write = async (work) => {
    if (++writes === 2) await meanwhile();
    return ctx.db.write(work);
  };
  return { ctx: { ...ctx, db: { ...ctx.db, write } } };
}

test('an import is unseen until it is whole, and keeps what editors save while it runs', async ({ world }) => {
  const staged = () => world.ctx.db.sql.selectFrom('stagedListings').select('id').execute();
  await importListings(world, [{ name: 'Edited' }, { name: 'Deleted' }, { name: 'Edited, vanishes' }]);
  const before = await stored(world);
  const newer = [{ name: 'Renamed', phone: '1' }, { name: 'Back' }, { name: 'New', sourceId: 'n4' }];

  const failing = pausedBeforePublishing(world, () => Promise.reject(new Error('Disk full')));
  await expect(importListings(failing, newer)).rejects.toThrow('Disk full');
  expect([await stored(world), await staged()]).toEqual([before, []]);

  const raced = pausedBeforePublishing(world, async () => {
    expect(await staged()).toHaveLength(4);
    expect(await stored(world)).toEqual(before);
    await putListing(world, { ...before[0], phone: '2' });
    await remove(world, before[1].id);
    await putListing(world, { ...before[2], phone: '3' });
  });
  expect(await importListings(raced, newer)).toEqual({ added: 1, updated: 1, removed: 0, unchanged: 1 });
  expect(await stored(world)).toMatchObject([
    { name: 'Renamed', phone: '2' },
    { name: 'Edited, vanishes', phone: '3' },
    { name: 'New' },
  ]);
  expect(await staged()).toEqual([]);
});

test('an import makes no duplicates, and respects what editors changed or deleted', async ({ world }) => {
  const source = [{ name: 'Edited' }, { name: 'Deleted' }, { name: 'Edited, vanishes' }, { name: 'Vanishes' }];
  expect(await importListings(world, [...source, { sourceId: 'n1' }])).toMatchObject({ added: 4 });
  expect(await importListings(world, source)).toEqual({ added: 0, updated: 0, removed: 0, unchanged: 4 });
  const [edited, deleted, kept] = await stored(world);
  await putListing(world, { ...edited, phone: 'editor’s' });
  await putListing(world, { ...kept, description: 'Still there' });
  await putListing(world, { id: 'own', name: 'Own' });
  await remove(world, deleted.id);

  await importListings(world, [{ name: 'Edited', phone: 'source’s', hours: '24/7' }, { name: 'Deleted, renamed' }]);
  expect(await stored(world)).toMatchObject([
    { name: 'Own' },
    { phone: 'editor’s', hours: '24/7' },
    { description: 'Still there' },
  ]);
  await importListings(world, source);
  expect((await stored(world)).map(({ name }) => name)).toEqual(['Own', 'Edited', 'Edited, vanishes', 'Vanishes']);
});

test('of two saves from one version one wins, and repeating it is harmless', async ({ world }) => {
  for (const [put, field] of [
    [putListing, 'name'],
    [putGuide, 'title'],
  ]) {
    const first = await put(world);
    const saves = await Promise.allSettled(['A', 'B'].map((value) => put(world, { ...first, [field]: value })));
    expect(saves.find(({ reason }) => reason).reason.code).toBe('changed_elsewhere');
    const winner = saves.find(({ value }) => value).value;
    expect(await put(world, { ...first, [field]: winner[field] })).toEqual(winner);
  }
});

test('a guide’s picture is public only while it is published, and goes when it is taken out', async ({ world }) => {
  const editor = await world.person('editor');
  const { url } = await editor.api(mediaApi.upload, { file: await photoBlob() });
  const read = ({ api }) => api(mediaApi.read, { params: { id: mediaIdOf(url) } });
  const published = await putGuide(world, { editorId: editor.id, imageUrls: [url] });
  expect((await read(world)).type).toBe('image/jpeg');
  const draft = await putGuide(world, { ...published, status: 'draft' });
  await expectProblem(read(world), 401, 'unauthorised');
  await putGuide(world, { ...draft, imageUrls: [] });
  await expectProblem(read(editor), 404, 'not_found');
  await expectProblem(putGuide(world, { businessIds: [randomUUID()] }), 400, 'invalid_input', 'businessIds');
});

test('favourites belong to one user, and marking one twice counts once', async ({ world }) => {
  const [one, other] = [await world.person(), await world.person()];
  const listing = { params: { id: (await putListing(world)).id } };
  await Promise.all([one.api(exploreApi.addFavourite, listing), one.api(exploreApi.addFavourite, listing)]);
  await other.api(exploreApi.removeFavourite, listing);
  expect((await one.api(exploreApi.favourites)).items).toEqual([listing.params.id]);
  expect((await other.api(exploreApi.favourites)).items).toEqual([]);
  await one.api(exploreApi.removeFavourite, listing);
  expect((await one.api(exploreApi.favourites)).items).toEqual([]);
  await expectProblem(one.api(exploreApi.addFavourite, { params: { id: 'nowhere' } }), 404, 'not_found');
});

test('the sample fills every category with readable hours, and seeding it twice adds nothing', async ({ world }) => {
  const { api } = await world.person('editor');
  for (const seed of [seedListings, seedGuides, seedListings, seedGuides]) await seed(world.ctx);
  const { listings, guides } = await updateCopy(api, 'porto', undefined);
  expect([listings.length, guides.length]).toEqual([62, 3]);
  for (const category of LISTING_CATEGORIES) {
    const { items } = await api(exploreApi.search, { params, query: { category } });
    expect(items.length).toBeGreaterThan(5);
    expect(items.filter(({ hours, openNow }) => hours !== '' && openNow === null)).toEqual([]);
  }
});
