import { range } from 'es-toolkit';
import { expect } from 'vitest';
import { listListings } from '../../../src/server/features/explore/index.ts';
import { walkThrough } from '../../../src/server/features/map/index.ts';
import { test } from '../../support/api.ts';
import { at, createTown, importInto, toXml } from '../../support/osm.ts';
import { featuresAt } from '../../support/tiles.ts';

const SLOW = { timeout: 180_000 };
/** "0,0 5,0" is a way from one point to the other. */
const line = (text) => text.split(' ').map((point) => point.split(',').map(Number));
const walk = async (world, from, to) => (await walkThrough(world.ctx.db.sql, 'porto', [at(...from), at(...to)]))[0];
const listingsOf = (world) => listListings(world.ctx.db.sql, 'porto');

test('an update brings in gates, squares and what each place says of itself', SLOW, async ({ world }) => {
  function townWith(isTagged) {
    const town = createTown();
    const tags = (given) => (isTagged ? given : {});
    town.way(line('0,0 2,0 4,0'), { highway: 'footway' });
    town.way(line('0,0 0,3 4,3 4,0 5,0'), { highway: 'residential' });
    town.node([2, 0], tags({ barrier: 'gate', access: 'private', locked: 'yes' }));
    const outer = [town.way(line('5,0 5,4 9,4 9,0')), town.way(line('9,0 9,-4 7,-4 5,-4 5,0'))];
    town.area(outer, [town.box([5.5, -2.5, 6.5, -1.5])], tags({ highway: 'pedestrian' }));
    town.way(line('9,0 10,0'), { highway: 'footway' });
    town.way(line('7,-4 7,-5'), { highway: 'footway' });
    town.node([1, 1], { amenity: 'drinking_water', ...tags({ drinking_water: 'no' }) });
    town.node([2, 1], { amenity: 'toilets', ...tags({ access: 'customers', 'toilets:wheelchair': 'designated' }) });
    town.node([3, 1], { amenity: 'clinic', name: 'Test clinic', ...tags({ emergency: 'no', wheelchair: 'limited' }) });
    town.node([3, 2], { amenity: 'parking', name: 'Test yard', ...tags({ access: 'residents' }) });
    return toXml(town.items());
  }
  await importInto(world, townWith(false));
  expect((await walk(world, [0, 0], [4, 0])).distanceM).toBeCloseTo(335, -1);
  await importInto(world, townWith(true));

  expect((await walk(world, [0, 0], [4, 0])).distanceM).toBeCloseTo(1002, -1);
  expect((await walk(world, [0, 0], [1.9, 0])).distanceM).toBeLessThan(180);
  expect(await walk(world, [4, 0], [10, 0])).toMatchObject({ isStraight: false, distanceM: expect.closeTo(502, -1) });
  // The straight line, of 475 m, runs through the fountain.
  expect((await walk(world, [5, 0], [7, -4])).distanceM).toBeGreaterThan(550);
  expect((await listingsOf(world)).toSorted((one, other) => one.lon - other.lon)).toMatchObject([
    { type: 'toilets', access: 'customers', wheelchair: 'yes' },
    { type: 'clinic', emergency: 'no', wheelchair: 'limited' },
  ]);
});

test(
  'a smaller extract updates its own area, and the rest keeps its listings, map and streets',
  SLOW,
  async ({ world }) => {
    /** A railway runs on beyond any cut, as in a file made with whole ways. */
    function townUpTo(edge, gone = -1) {
      const town = createTown();
      for (const east of range(edge)) {
        town.node([east, 1], { amenity: east === gone ? 'bench' : 'cafe', name: `Café ${east}` });
        town.node([east, -1], { amenity: 'atm' });
        town.way(line(`${east},0 ${east + 1},0`), { highway: 'residential', name: `Street ${east}` });
      }
      town.way(line('0,2 60,2'), { railway: 'rail' });
      const items = town.items();
      // The same object has the same number in every extract.
      const idOf = ({ lat, lon }) => Math.round((lon + 9) * 1000) * 1000 + Math.round((lat - 41) * 1000);
      const renumbered = ({ refs, ...item }) =>
        refs ? { ...item, refs: refs.map((ref) => idOf(items[ref - 1])) } : { ...item, id: idOf(item) };
      return items.map(renumbered);
    }
    const dated = (day) => ({ head: `<meta osm_base="${day}T10:00:00Z"/>` });
    const first = await importInto(world, toXml(townUpTo(60), dated('2026-03-01')));
    const second = await importInto(world, toXml(townUpTo(30, 5), dated('2026-09-01')));

    expect(second.listings).toEqual({ added: 0, updated: 0, removed: 1, unchanged: 59 });
    expect(await listingsOf(world)).toHaveLength(119);
    expect(second.map).toMatchObject({ bounds: first.map.bounds, dataDate: '2026-03-01' });
    for (const east of [2, 55])
      expect((await featuresAt(world, 'porto', at(east, 0))).map(({ properties }) => properties.name)).toContain(
        `Street ${east}`,
      );
    expect(await walk(world, [2, 0], [55, 0])).toMatchObject({
      isStraight: false,
      distanceM: expect.closeTo(4438, -2),
    });

    const third = await importInto(world, toXml(townUpTo(60, 59), dated('2026-10-01')));
    expect(third).toMatchObject({ listings: { added: 1, removed: 1 }, map: { dataDate: '2026-10-01' } });
  },
);
