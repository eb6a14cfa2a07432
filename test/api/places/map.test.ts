import { once } from 'node:events';
import { truncateSync } from 'node:fs';
import { createServer } from 'node:http';
import { text as textOf } from 'node:stream/consumers';
import { expect, onTestFinished } from 'vitest';
import { openStreets } from '../../../src/app/features/map/streets.ts';
import { distanceM } from '../../../src/contract/geo.ts';
import { mapApi } from '../../../src/contract/map.ts';
import { seedMap } from '../../../src/server/demo/map.ts';
import { listListings } from '../../../src/server/features/explore/index.ts';
import { walkThrough } from '../../../src/server/features/map/index.ts';
import { expectProblem, openWorld, test } from '../../support/api.ts';
import { hasRealData, realFile } from '../../support/files.ts';
import { putListing } from '../../support/listings.ts';
import { at, importInto, riverTown, saveIn, toPbf, toXml } from '../../support/osm.ts';
import { areasAt, featuresAt } from '../../support/tiles.ts';

const SLOW = { timeout: 180_000 };
const listingsOf = (world, regionId = 'porto') => listListings(world.ctx.db.sql, regionId);
const mapOf = async (world) => (await world.api(mapApi.streetMap, { params: { id: 'porto' } })).map;
const mapIds = async (world) => (await world.ctx.db.sql.selectFrom('maps').select('id').execute()).map(({ id }) => id);

async function startServer(answer) {
  const server = createServer(answer);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  return `http://127.0.0.1:${server.address().port}`;
}

test('a file gives listings, a street map and ways to walk', SLOW, async ({ world }) => {
  const stages = new Set();
  await importInto(world, toPbf(riverTown().items()), { onProgress: ({ stage }) => stages.add(stage) });
  expect([...stages]).toEqual(['reading', 'drawing', 'saving']);

  const listings = await listingsOf(world);
  expect(listings.map(({ type }) => type).sort()).toEqual(['atm', 'cafe', 'hospital', 'hotel']);
  expect(listings.find(({ type }) => type === 'cafe')).toMatchObject({
    name: 'Кофейня',
    nameEn: 'Coffee & Co',
    category: 'food',
    address: 'Rua Norte 12, 4000-001 Porto',
    hours: 'Mo-Su 08:00-19:00',
    phone: '+351 220 000 000',
    website: 'http://example.org/menu',
    cuisine: ['coffee_shop', 'cake'],
    diet: ['vegan'],
    ...at(1, 4.5),
  });
  expect(listings.find(({ type }) => type === 'hotel')).toMatchObject({ category: 'stay', website: '', ...at(5, 5.5) });
  expect(listings.find(({ type }) => type === 'hospital')).toMatchObject({ sourceId: 'r1', ...at(8, -2) });

  expect((await featuresAt(world, 'porto', at(5, 0))).map(({ properties }) => properties.name)).toContain(
    'Южная улица',
  );
  expect((await mapOf(world)).ideographs).toBe('北通');
  expect(await areasAt(world, 'porto', at(5, 2))).toEqual(['water']);
  expect(await areasAt(world, 'porto', at(7.2, -2))).toEqual(['building']);
  expect(await areasAt(world, 'porto', at(8, -2))).toEqual([]);

  // Round by the footbridge, 9 steps of 84 m each way and 4 of 111 m, since nobody walks the motorway.
  const [over, away] = await walkThrough(world.ctx.db.sql, 'porto', [at(1, 0), at(1, 4), at(1, 20)]);
  expect(over.isStraight).toBe(false);
  expect(over.distanceM).toBeCloseTo(1952, -2);
  expect(over.line).toContainEqual(at(10, 0));
  expect(away).toMatchObject({ isStraight: true, line: [at(1, 4), at(1, 20)] });
  expect(await walkThrough(world.ctx.db.sql, 'munich', [at(1, 0), at(1, 4)])).toMatchObject([{ isStraight: true }]);
});

test('an update adds no duplicates, keeps an editor’s changes and replaces the map', SLOW, async ({ world }) => {
  const first = await importInto(world, toPbf(riverTown().items()));
  const cafe = (await listingsOf(world)).find(({ type }) => type === 'cafe');
  await putListing(world, { ...cafe, phone: '+351 999' });

  const newer = riverTown();
  newer.node([1, 4.5], { amenity: 'cafe', name: 'Renamed', phone: '+351 111' });
  newer.node([9, 4.5], { amenity: 'bench' });
  newer.node([3, 4.5], { shop: 'books', name: 'New shop' });
  const second = await importInto(world, toXml(newer.items()));

  expect(second.listings).toEqual({ added: 1, updated: 1, removed: 1, unchanged: 2 });
  expect(await listingsOf(world)).toHaveLength(4);
  expect(await listingsOf(world)).toContainEqual(
    expect.objectContaining({ id: cafe.id, name: 'Renamed', phone: '+351 999' }),
  );
  expect(await mapIds(world)).toEqual([second.map.id]);
  await expectProblem(world.api(mapApi.tile, { params: { id: first.map.id, z: 8, x: 121, y: 95 } }), 404, 'not_found');
});

test('a map that is open on a device goes on getting tiles after an update replaces it', SLOW, async ({ world }) => {
  await seedMap(world.ctx);
  const savedShared = { get: async () => undefined, set: async () => undefined };
  const streets = await openStreets({ api: (await world.person()).api, savedShared }, 'porto');
  await seedMap(world.ctx);
  expect((await streets.readTile({ z: 8, x: 121, y: 95 })).byteLength).toBeGreaterThan(0);
  expect(streets.hasGaps()).toBe(false);
});

test('a failed or stopped import leaves the region as it was', SLOW, async ({ world }) => {
  const { map } = await importInto(world, toPbf(riverTown().items()));
  const before = await listingsOf(world);
  const newer = riverTown();
  newer.node([3, 4.5], { shop: 'books', name: 'New shop' });
  const whole = toPbf(newer.items());
  const stopping = new AbortController();
  const onProgress = ({ stage }) => stage === 'drawing' && stopping.abort();

  await Promise.all([
    expect(importInto(world, whole.subarray(0, -20))).rejects.toThrow(/damaged or incomplete/),
    expect(importInto(world, toXml([{ type: 'node', id: 1, lat: 48.1, lon: 11.5 }]))).rejects.toThrow(
      /nothing in or near Porto/,
    ),
    expect(importInto(world, whole, { signal: stopping.signal, onProgress })).rejects.toThrow(/abort/),
    expect(importInto(world, whole, { prepare: () => Promise.reject(new Error('No room')) })).rejects.toThrow(
      'No room',
    ),
  ]);
  expect(await listingsOf(world)).toEqual(before);
  expect(await mapOf(world)).toEqual(map);
  expect(await mapIds(world)).toEqual([map.id]);
});

test(
  'a larger extract is clipped, and a lake that reaches beyond the region keeps its shape',
  SLOW,
  async ({ world }) => {
    const town = riverTown();
    town.node([900, 0], { amenity: 'cafe', name: 'In another town' });
    const shore = town.way([
      [20, -900],
      [20, -5],
      [20, 10],
      [20, 900],
    ]);
    town.area(
      [
        shore,
        town.way([
          [20, 900],
          [900, 900],
          [900, -900],
          [20, -900],
        ]),
      ],
      [],
      { natural: 'water' },
    );
    town.node([30, 8], { amenity: 'ferry_terminal' });
    const { map } = await importInto(world, toPbf(town.items()), { radiusM: 3000 });

    expect((await listingsOf(world)).map(({ name }) => name)).not.toContain('In another town');
    expect(map.bounds[2]).toBeLessThan(-8.57);
    expect(await areasAt(world, 'porto', at(28, 2))).toEqual(['water']);
    expect(await areasAt(world, 'porto', at(18, 2))).toEqual([]);
  },
);

test('Overpass is asked once for the city, waited for when busy, and not believed when it gives up', SLOW, async () => {
  const head = '<note>From OpenStreetMap</note><meta osm_base="2026-03-01T10:00:00Z"/>';
  const tail = '<remark> runtime error: Query timed out in "query" at line 1 after 281 seconds. </remark>';
  const replies = [
    [429, '<html>Busy</html>'],
    [200, toXml(riverTown().items(), { head })],
    [200, toXml(riverTown().items().slice(0, 3), { head, tail })],
  ];
  const asked = [];
  const url = await startServer(async (request, response) => {
    asked.push({ agent: request.headers['user-agent'], query: new URLSearchParams(await textOf(request)).get('data') });
    const [status, body] = replies.shift();
    response.writeHead(status, { 'retry-after': '0' }).end(body);
  });
  const world = await openWorld({ environment: { OVERPASS_URL: url } });

  expect((await importInto(world, 'overpass')).map.dataDate).toBe('2026-03-01');
  expect(asked[1].agent).toMatch(/^travel-assistant-chat\//);
  const [south, west, north, east] = asked[1].query
    .match(/\["amenity"\]\((.*?)\)/)[1]
    .split(',')
    .map(Number);
  expect(distanceM({ lat: south, lon: west }, { lat: north, lon: west })).toBeCloseTo(10_000, -1);
  expect(distanceM({ lat: south, lon: west }, { lat: south, lon: east })).toBeCloseTo(10_000, -2);

  await expect(importInto(world, 'overpass')).rejects.toThrow(/Overpass could not finish.*timed out/);
  expect(await listingsOf(world)).toHaveLength(4);
});

test('an address is downloaded, and anything past 2 GB is refused unread', SLOW, async ({ world }) => {
  const url = await startServer(({ url: path }, response) => {
    if (path === '/huge') response.writeHead(200, { 'content-length': 2e9 + 1 }).write('x');
    else if (path === '/town') response.end(toPbf(riverTown().items()));
    else response.writeHead(404).end();
  });
  const file = saveIn(world.folder, '');
  truncateSync(file, 2e9 + 1);
  await Promise.all([
    expect(importInto(world, { url: `${url}/town` })).resolves.toMatchObject({ listings: { added: 4 } }),
    expect(importInto(world, { url: `${url}/gone` })).rejects.toThrow(/HTTP 404/),
    expectProblem(importInto(world, { url: `${url}/huge` }), 413, 'too_large'),
    expectProblem(importInto(world, { file }), 413, 'too_large'),
  ]);
});

test('the sample’s outline has the river, and a way on foot across its bridge', SLOW, async ({ world }) => {
  await seedMap(world.ctx);
  expect(await areasAt(world, 'porto', { lat: 41.1394, lon: -8.6135 })).toEqual(['water']);
  const stops = [
    { lat: 41.14567, lon: -8.61093 },
    { lat: 41.14075, lon: -8.61305 },
    { lat: 41.1378, lon: -8.6125 },
  ];
  const legs = await walkThrough(world.ctx.db.sql, 'porto', stops);
  expect(legs.map(({ isStraight }) => isStraight)).toEqual([false, false]);
  expect(legs[1].line.some((point) => distanceM(point, { lat: 41.14, lon: -8.6094 }) < 60)).toBe(true);
  expect(legs[1].distanceM).toBeLessThan(1300);
});

test.skipIf(!hasRealData)('Vancouver has its sea and its land, though its ways are cut at the edge', SLOW, async () => {
  const world = await openWorld({ regions: ['Vancouver'] });
  const { map } = await importInto(world, { file: realFile('osm/vancouver.osm.pbf') }, { regionId: 'vancouver' });
  expect(map.dataDate).toBe('2015-05-01');
  // Counted with osmium-tool.
  expect((await listingsOf(world, 'vancouver')).filter(({ type, name }) => type === 'hotel' && name)).toHaveLength(62);
  expect(await areasAt(world, 'vancouver', { lat: 49.29, lon: -123.19 })).toContain('sea');
  expect(await areasAt(world, 'vancouver', { lat: 49.2827, lon: -123.1207 })).not.toContain('sea');
});
