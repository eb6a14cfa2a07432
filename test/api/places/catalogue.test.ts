import { range } from 'es-toolkit';
import { expect } from 'vitest';
import { Unreachable } from '../../../src/contract/client.ts';
import { exploreApi } from '../../../src/contract/explore/api.ts';
import { CatalogueCopy, updateCopy } from '../../../src/contract/explore/catalogue.ts';
import { openStateAt } from '../../../src/contract/explore/hours.ts';
import { regionsApi } from '../../../src/contract/regions.ts';
import { openWorld, test } from '../../support/api.ts';
import { importListings, putListing } from '../../support/listings.ts';

test('a page that fails is fetched again, and no page before it is', async ({ world }) => {
  await importListings(
    world,
    range(3500).map((index) => ({ name: `Place ${index}` })),
  );
  const { api } = await world.person();
  const cursors = [];
  // The second page fails once. The third fails for longer than one update waits.
  const failing = [2, 4, 5, 6];
  const flaky = (endpoint, input) =>
    failing.includes(cursors.push(input.query.cursor)) ? Promise.reject(new Unreachable()) : api(endpoint, input);
  const pages = [];
  await expect(updateCopy(flaky, 'porto', undefined, { pages })).rejects.toThrow(Unreachable);
  await putListing(world, { ...pages[0].items[0], name: 'Changed in the pause' });
  const copy = await updateCopy(flaky, 'porto', undefined, { pages });

  expect(cursors.map((cursor) => [...new Set(cursors)].indexOf(cursor))).toEqual([0, 1, 1, 2, 2, 2, 2, 3]);
  expect(copy.listings).toHaveLength(3500);
  expect(copy.listings[0].name).toBe('Changed in the pause');
  expect(pages).toEqual([]);
});

test('a copy saved by an app that dropped the newer fields opens, and gains them at its next update', async ({
  world,
}) => {
  await putListing(world, { wheelchair: 'no' });
  const { api } = await world.person();
  const { format, listings, ...rest } = await updateCopy(api, 'porto', undefined);
  const saved = CatalogueCopy.parse({
    ...rest,
    listings: listings.map(({ wheelchair, emergency, access, ...old }) => old),
  });
  expect(saved.listings).toMatchObject([{ name: 'Test café', wheelchair: '' }]);
  const updated = await updateCopy(api, 'porto', saved);
  expect(updated.listings).toMatchObject([{ wheelchair: 'no' }]);
  expect(await updateCopy(api, 'porto', updated)).toBe(updated);
});

test('a region’s own public holidays apply, on the server and on the device', async () => {
  const closedOn = {
    Munich: '2027-01-06',
    London: '2027-08-30',
    Edinburgh: '2027-08-02',
    Barcelona: '2027-09-11',
    Strasbourg: '2027-03-26',
    Boston: '2027-04-19',
  };
  const world = await openWorld({ regions: [...Object.keys(closedOn), 'Hamburg', 'Porto'] });
  const { api } = await world.person();
  const hours = 'Mo-Sa 08:00-20:00; PH off';
  for (const region of (await api(regionsApi.list)).items) {
    await putListing(world, { regionId: region.id, hours });
    for (const day of Object.values(closedOn).filter((each) => each !== '2027-03-26' || region.countryCode === 'FR')) {
      const at = `${day}T15:00:00Z`;
      const { items } = await api(exploreApi.search, { params: region, query: { at } });
      const isHoliday = closedOn[region.name] === day || (region.name === 'Barcelona' && day === '2027-01-06');
      expect([items[0].openNow, openStateAt(hours, region, Date.parse(at)).isOpen], `${region.name} ${day}`).toEqual([
        !isHoliday,
        !isHoliday,
      ]);
    }
  }
});
