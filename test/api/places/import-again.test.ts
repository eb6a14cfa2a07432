import { expect } from 'vitest';
import { editingApi, ImportOptions } from '../../../src/contract/editing.ts';
import { exploreApi } from '../../../src/contract/explore/api.ts';
import { ListingFields } from '../../../src/contract/explore.ts';
import { exportListings, loadTransfer } from '../../../src/server/features/editing/index.ts';
import { listListings, saveListings } from '../../../src/server/features/explore/index.ts';
import { test } from '../../support/api.ts';
import { saveListing } from '../../support/editing.ts';

/** Imports in this process, as the command does, which is many times faster than through a subprocess. */
async function openSheets(world) {
  const { db } = world.ctx;
  const { importListings } = await loadTransfer();
  const editor = await world.person('editor');
  const all = () => listListings(db.sql, 'porto');
  const named = async (name) => (await all()).find((listing) => listing.name === name);
  return {
    editor,
    all,
    named,
    send: (lines, { importerId, ...options } = {}) =>
      importListings(db, 'porto', Buffer.from(lines.join('\n')), { ...ImportOptions.parse(options), importerId }),
    edit: async (name, fields) => saveListing(editor, { ...(await named(name)), ...fields }),
    remove: async (name) => {
      const { id, version } = await named(name);
      await editor.api(editingApi.deleteListing, { params: { id }, query: { version } });
    },
  };
}

const saying = (words) => ({ reason: expect.stringContaining(words) });

test('a corrected position or name changes its listing, and another branch is added', async ({ world }) => {
  const { send, all, named } = await openSheets(world);
  const head = 'name,lat,lon,address';
  expect(await send([head, 'Café Far,48.15,-3.6,'])).toMatchObject({ added: 1, warnings: [saying('km from Porto')] });
  const flagged = await named('Café Far');
  expect(await send([head, 'Café Far,41.15,-8.61,'])).toMatchObject({
    added: 0,
    updated: 1,
    warnings: [saying('It is taken for')],
  });
  expect(await all()).toMatchObject([{ id: flagged.id, lat: 41.15, lon: -8.61 }]);

  const rest = ['Bar One,41.11,-8.61,', 'Bar Chain,41.12,-8.62,Rua A 1'];
  await send([head, ...rest, 'Bar Moved,41.13,-8.63,', 'Bar Tpyo,41.14,-8.64,']);
  expect(await send([head, ...rest, 'Bar Moved,41.135,-8.635,', 'Bar Typo,41.14,-8.64,'])).toMatchObject({
    added: 0,
    updated: 2,
    warnings: [saying('700 m away'), saying('Bar Tpyo')],
  });
  expect(await send([head, rest[0], 'Bar Chain,41.17,-8.67,Rua B 2'])).toMatchObject({ added: 1, updated: 0 });
  expect(await send([head, 'Bar One,41.18,-8.68,'])).toMatchObject({ added: 1, warnings: [saying('If they are one')] });

  // The first position is now another branch's.
  expect(await send([head, 'Café Far,48.15,-3.6,', 'Café Far,41.15,-8.61,'])).toMatchObject({ added: 1, unchanged: 1 });
});

test('a sheet whose places have all moved is corrected, and another district’s chains are added', async ({ world }) => {
  const { send } = await openSheets(world);
  const sheet = (names, lat) => [
    'name,category,lat,lon',
    ...names.map((name, n) => `${name},shop,${lat}${n},-8.6${n}${lat.at(-1)}`),
  ];
  await send(sheet(['Lidl', 'Aldi', 'Spar', 'Dia'], '41.11'));
  expect(await send(sheet(['Lidl', 'Aldi', 'Spar', 'Auchan'], '41.18'))).toMatchObject({ added: 4, updated: 0 });
  await send(sheet(['Ana', 'Rui', 'Eva'], '41.12'));
  expect(await send(sheet(['Ana', 'Rui', 'Eva'], '41.13'))).toMatchObject({ added: 0, updated: 3 });
});

test('a sheet’s own ids follow its places, and mean nothing in another sheet', async ({ world }) => {
  const { send, named } = await openSheets(world);
  const head = 'id,name,category,lat,lon,phone';
  await send([head, '1,Alpha,food,41.11,-8.61,', '2,Beta,food,41.12,-8.62,', '3,Gamma,food,41.13,-8.63,']);
  const { id } = await named('Gamma');
  const changed = ['1,Alpha,food,,,22', '2,Beta,food,41.125,-8.625,', '3,Delta,food,41.14,-8.64,'];
  expect(await send([head, ...changed])).toMatchObject({ added: 0, updated: 3, warnings: [saying('Gamma')] });
  expect(await named('Delta')).toMatchObject({ id, lat: 41.14 });

  const renumbered = ['1,First,food,41.1,-8.6,', '2,Alpha,food,41.11,-8.61,', '3,Beta,food,41.125,-8.625,'];
  expect(await send([head, ...renumbered])).toMatchObject({ added: 1, updated: 0, unchanged: 2 });
  const hotels = ['1,Rest,stay,41.15,-8.65,', '2,Sleep,stay,41.16,-8.66,', '3,Nap,stay,41.17,-8.67,'];
  expect(await send([head, ...hotels])).toMatchObject({ added: 3, updated: 0 });

  await send([head, 'S-17,Old shop,shop,41.18,-8.68,']);
  expect(await send([head, 'S-17,New store,shop,41.19,-8.69,'])).toMatchObject({ added: 0, updated: 1 });
});

test('an old sheet undoes no later edit or deletion, unless it is told to', async ({ world }) => {
  const { send, all, named, edit, remove } = await openSheets(world);
  const sheet = (phone, hours) => [
    'name,category,lat,lon,phone,hours',
    `Inn,stay,41.11,-8.61,${phone},${hours}`,
    'Gone,stay,41.12,-8.62,,',
  ];
  await send(sheet('1', ''));
  expect(await send(sheet('2', ''))).toMatchObject({ updated: 1, heldBack: 0 });
  await edit('Inn', { name: 'New Inn', phone: '3', lat: 41.115 });
  await remove('Gone');

  expect(await send(sheet('2', '24/7'))).toMatchObject({
    added: 0,
    heldBack: 2,
    warnings: [saying('name, phone, position')],
    problems: [saying('was deleted')],
  });
  expect(await all()).toMatchObject([{ name: 'New Inn', phone: '3', lat: 41.115, hours: '24/7' }]);
  const nearby = ['name,category,lat,lon', 'GONE,stay,41.1201,-8.62'];
  expect(await send(nearby)).toMatchObject({ added: 0, skipped: 1 });

  // Once the sheet has caught up with an edit, it leads again.
  await send(sheet('3', '24/7'));
  await send(sheet('4', '24/7'));
  expect(await named('New Inn')).toMatchObject({ phone: '4' });

  expect(await send(sheet('4', '24/7'), { overwrite: true })).toMatchObject({ added: 1, updated: 1, heldBack: 0 });
  expect((await all()).map(({ name }) => name).sort()).toEqual(['Gone', 'Inn']);
});

test('one’s own export can be edited and imported again and again, but a colleague’s old copy cannot', async ({
  world,
}) => {
  const { send, named, edit } = await openSheets(world);
  const sheet = ['name,category,lat,lon,phone,address', 'Inn,stay,41.11,-8.61,PHONE,ADDRESS'];
  await send(sheet);
  const exported = String(await exportListings(world.ctx.db.sql, 'porto'));
  const mine = (phone) => send([exported.replace('PHONE', phone)], { importerId: 'me' });
  for (const phone of ['1', '2', '']) expect(await mine(phone)).toMatchObject({ updated: 1, skipped: 0, warnings: [] });
  expect(await send([exported], { importerId: 'colleague' })).toMatchObject({ problems: [saying('after the export')] });

  await edit('Inn', { address: 'Rua 1' });
  expect(await mine('3')).toMatchObject({ updated: 1, warnings: [saying('address')] });
  expect(await send(sheet)).toMatchObject({ updated: 0, heldBack: 1 });
  expect(await named('Inn')).toMatchObject({ phone: '3', address: 'Rua 1' });
});

test('what 0.2.0 imported is found again, put right, and keeps its edits', async ({ world }) => {
  const { editor, send, all, named, edit, remove } = await openSheets(world);
  const rows = [
    ['porto-i66b1875293948ee83996', 'Corner', 'health', 41.11, -8.61],
    ['porto-i28826ac021f9d18c5601', 'Resi’s Beer Garden', 'sight', 41.12, -8.62],
    ['porto-i25a2a56a8eb3e87fa2dc', 'Far', 'food', 48.13, -3.63],
    ['porto-ia40171ad6f7728e02213', 'Edited', 'food', 41.14, -8.64],
    ['porto-if90a4ba054f726c1d67f', 'Gone', 'food', 41.15, -8.65],
  ];
  const listings = rows.map(([id, name, category, lat, lon]) => ({
    id,
    fields: ListingFields.parse({ name, category, lat, lon }),
  }));
  await world.ctx.db.write((tx) => saveListings(tx, 'porto', listings));
  await edit('Edited', { name: 'Renamed', lat: 41.145 });
  await remove('Gone');

  const report = await send([
    'id,name,category,lat,lon',
    'a,Corner,Pharmacy,41.11,-8.61',
    'b,Resi’s Beer Garden,,41.12,-8.62',
    'c,Far,food,41.13,-8.63',
    'd,Edited,food,41.14,-8.64',
    'e,Gone,food,41.15,-8.65',
  ]);
  expect(report).toMatchObject({ added: 0, updated: 3, unchanged: 1, skipped: 1, heldBack: 2 });
  expect(await all()).toHaveLength(4);
  expect(await named('Resi’s Beer Garden')).toMatchObject({ category: 'food', type: 'biergarten' });
  expect(await named('Renamed')).toMatchObject({ lat: 41.145 });
  const found = await editor.api(exploreApi.search, { params: { id: 'porto' }, query: { q: 'pharmacy' } });
  expect(found.items).toMatchObject([{ name: 'Corner', type: 'pharmacy' }]);
});
