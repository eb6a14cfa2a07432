import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { boundsOfTile, contains, tilesOver } from '../../../src/contract/map.ts';
import { isInside, joinWays, middleOf } from '../../../src/server/features/map/geometry.ts';
import { seaWithin } from '../../../src/server/features/map/osm/coast.ts';
import { readExtract } from '../../../src/server/features/map/osm/extract.ts';
import { listingKindOf } from '../../../src/server/features/map/osm/listing-kinds.ts';
import { listingsOf } from '../../../src/server/features/map/osm/listings.ts';
import { labelOf } from '../../../src/server/features/map/osm/shape-kinds.ts';
import { isWalkable, stopsWalkers } from '../../../src/server/features/map/osm/walk-kinds.ts';
import { hasRealData, realFile } from '../../support/files.ts';
import { createTown, riverTown, saveIn, toPbf, toXml } from '../../support/osm.ts';

const folder = mkdtempSync(join(tmpdir(), 'travel-osm-'));
afterAll(() => rmSync(folder, { recursive: true }));

const everything = { isWanted: () => true, isPlainBuilding: () => false };
const extractOf = (file) => readExtract(file, [-180, -85, 180, 85], everything, () => undefined);
const listingsIn = async (content, country = 'PT') => listingsOf(await extractOf(saveIn(folder, content)), country);

test('a file gives the same listings however it was saved', async () => {
  const items = riverTown().items();
  const expected = await listingsIn(toPbf(items));
  expect(expected).toHaveLength(4);
  const deleted = '<node id="-5" action="delete" lat="41.14" lon="-8.62"><tag k="amenity" v="atm"/></node>';
  for (const xml of [
    toXml(items),
    `\ufeff${toXml(items).replaceAll('\n', '\r\n')}`,
    toXml(items.toReversed()),
    toXml(items, { tail: deleted }),
  ])
    expect((await listingsIn(xml)).sort((a, b) => a.type.localeCompare(b.type))).toEqual(
      expected.toSorted((a, b) => a.type.localeCompare(b.type)),
    );
});

test.each([
  ['an empty file', '', /not OpenStreetMap data/],
  ['a login page', '<html><body>Sign in</body></html>', /not OpenStreetMap data/],
  ['an archive', gzipSync(toXml([])), /unpack it/],
  ['half a file', toXml(riverTown().items()).slice(0, 900), /damaged or incomplete/],
])('%s is refused with its cause', (_name, content, cause) => expect(listingsIn(content)).rejects.toThrow(cause));

test.each([
  [{ amenity: 'toilets' }, 'health', 'toilets'],
  [{ amenity: 'drinking_water' }, 'health', 'drinking_water'],
  [{ shop: 'kites', name: 'A' }, 'shop', 'kites'],
  [{ shop: 'yes', name: 'A' }, 'shop', 'shop'],
  [{ shop: 'bakery;pastry', name: 'A' }, 'food', 'bakery'],
  [{ historic: 'castle', tourism: 'attraction', name: 'A' }, 'sight', 'castle'],
  [{ railway: 'station', name: 'A' }, 'transport', 'station'],
  [{ amenity: 'toilets', access: 'private' }],
  [{ shop: 'vacant', name: 'A' }],
  [{ amenity: 'restaurant' }],
  [{ amenity: 'bench', name: 'A' }],
  [{ tourism: 'information', information: 'board', name: 'A' }],
])('%o is listed as %s, %s', (tags, category = undefined, type = undefined) => {
  expect(listingKindOf(tags)).toEqual(category && { category, type });
});

test('a place mapped as a point and as a building is listed once, with the facts of both', async () => {
  const town = createTown();
  town.node([0.2, 0.2], { amenity: 'pharmacy', name: 'Twin', 'addr:street': 'Main Street', 'addr:housenumber': '4' });
  town.box([0, 0, 0.5, 0.5], { amenity: 'pharmacy', name: 'Twin', phone: '555' });
  town.box([9, 0, 9.5, 0.5], { amenity: 'pharmacy', name: 'Twin' });
  expect(await listingsIn(toXml(town.items()), 'CA')).toMatchObject([
    { sourceId: 'n1', address: '4 Main Street', phone: '555' },
    { sourceId: 'w2' },
  ]);
});

test('walkers keep off motorways, road tunnels and private drives unless a sign admits them', () => {
  const refused = [
    { highway: 'motorway' },
    { highway: 'primary', tunnel: 'yes' },
    { highway: 'service', access: 'private' },
    { highway: 'construction' },
    { highway: 'residential', tunnel: 'yes' },
    { highway: 'tertiary_link', tunnel: 'yes', sidewalk: 'separate' },
    { highway: 'track', access: 'military' },
    { highway: 'footway', foot: 'customers' },
    { highway: 'path', sac_scale: 'alpine_hiking', foot: 'yes' },
  ];
  const allowed = [
    { highway: 'steps' },
    { highway: 'path', sac_scale: 'hiking' },
    { highway: 'residential', tunnel: 'building_passage', access: 'destination' },
    { highway: 'tertiary', tunnel: 'yes', 'sidewalk:left': 'yes' },
    { highway: 'footway', tunnel: 'yes' },
    { highway: 'service', access: 'no', foot: 'yes' },
  ];
  expect([...refused, ...allowed].filter(isWalkable)).toEqual(allowed);
});

test('a locked or private gate stops walkers, and a bollard does not', () => {
  const shut = [
    { barrier: 'gate', locked: 'yes' },
    { barrier: 'gate', access: 'private' },
    { barrier: 'turnstile', foot: 'no' },
    { barrier: 'fence' },
    { entrance: 'yes', access: 'private' },
  ];
  const open = [
    { barrier: 'gate' },
    { barrier: 'lift_gate', access: 'no', foot: 'yes' },
    { barrier: 'bollard', access: 'no' },
  ];
  expect([...shut, ...open].filter(stopsWalkers)).toEqual(shut);
});

test('a label keeps its own script, unless the map would garble it', () => {
  const names = ['Тверская', '銀座', 'شارع', 'สุขุมวิท', 'जनपथ'];
  expect(names.map((name) => labelOf({ name, 'name:en': 'English' }))).toEqual([
    'Тверская',
    '銀座',
    'شارع',
    'English',
    'English',
  ]);
});

test('the sea is on the right of a coastline, whichever way it crosses the map', () => {
  const crossing = fc.record({
    angle: fc.double({ min: 0, max: 6.28, noNaN: true }),
    shift: fc.double({ min: -0.5, max: 0.5, noNaN: true }),
  });
  fc.assert(
    fc.property(crossing, ({ angle, shift }) => {
      const point = (along, right) => [
        along * Math.cos(angle) + right * Math.sin(angle),
        along * Math.sin(angle) - right * Math.cos(angle),
      ];
      const { seas } = seaWithin([-1, -1, 1, 1], [[point(-3, shift), point(0, shift), point(3, shift)]]);
      const isWet = (right) => seas.some((ring) => isInside(point(0.1, shift + right), ring));
      expect([isWet(0.3), isWet(-0.3)]).toEqual([true, false]);
    }),
    { seed: 1 },
  );
});

test('a strait lies between two shores, and a lone island is surrounded by sea', () => {
  const strait = seaWithin(
    [0, 0, 9, 9],
    [
      [
        [-1, 6],
        [10, 6],
      ],
      [
        [10, 3],
        [-1, 3],
      ],
    ],
  );
  expect([1, 4, 8].map((lat) => strait.seas.some((ring) => isInside([5, lat], ring)))).toEqual([false, true, false]);
  const island = [
    [4, 4],
    [5, 4],
    [5, 5],
    [4, 4],
  ];
  expect(seaWithin([0, 0, 9, 9], [island])).toEqual({
    seas: [
      [
        [0, 9],
        [9, 9],
        [9, 0],
        [0, 0],
      ],
    ],
    islands: [island],
  });
});

test('the pieces of a ring join up in any order and direction', () => {
  const pieces = [
    [1, 2, 3],
    [3, 4],
    [4, 5, 6],
    [6, 1],
  ];
  fc.assert(
    fc.property(fc.shuffledSubarray(pieces, { minLength: 4 }), fc.nat(15), (shuffled, flips) => {
      const [ring, ...others] = joinWays(
        shuffled.map((piece, index) => ((flips >> index) & 1 ? piece.toReversed() : piece)),
      );
      expect([others, ring.at(-1), ring.slice(1).sort()]).toEqual([[], ring[0], [1, 2, 3, 4, 5, 6]]);
    }),
    { seed: 1 },
  );
});

test('the pin of a horseshoe-shaped building is inside it', () => {
  const horseshoe = [
    [0, 0],
    [9, 0],
    [9, 9],
    [7, 9],
    [7, 1],
    [1, 1],
    [1, 9],
    [0, 9],
  ];
  expect(middleOf(horseshoe, true)).toEqual([8, 4.5]);
});

test('a position lies within its own tile', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: -8400, max: 8400 }),
      fc.integer({ min: -17_999, max: 17_999 }),
      fc.nat(15),
      (north, east, zoom) => {
        const [lat, lon] = [north / 100, east / 100];
        expect(tilesOver([lon, lat, lon, lat], zoom).map((tile) => contains(boundsOfTile(tile), { lat, lon }))).toEqual(
          [true],
        );
      },
    ),
    { seed: 1 },
  );
});

// The counts are osmium-tool's. A few places are mapped twice, and are listed once.
test.skipIf(!hasRealData).each([
  ['porto', { restaurant: 427, cafe: 284, hotel: 56, pharmacy: 44 }],
  ['munich', { restaurant: 270, cafe: 109, hotel: 39, pharmacy: 30 }],
  ['moscow', { restaurant: 43, cafe: 82, hotel: 22, pharmacy: 9 }],
])('the real %s loses no places', { timeout: 60_000 }, async (city, counts) => {
  const listings = listingsOf(await extractOf(realFile(`osm/${city}.osm.pbf`)), 'PT');
  for (const [type, count] of Object.entries(counts))
    expect(listings.filter((each) => each.type === type && each.name).length, type).toBeGreaterThanOrEqual(
      Math.floor(count * 0.97),
    );
  expect(new Set(listings.map(({ category }) => category)).size).toBe(6);
});
