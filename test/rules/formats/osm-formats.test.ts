import { expect, test } from 'vitest';
import { readOsm } from '../../../src/server/features/map/osm/read.ts';
import { packagePath } from '../../../src/server/paths.ts';

async function itemsOf(name) {
  const items = [];
  for await (const some of readOsm(packagePath(`test/fixtures/${name}`))) items.push(...some);
  const rounded = (_key, value) => (typeof value === 'number' ? Number(value.toFixed(7)) : value);
  return JSON.parse(JSON.stringify(items, rounded));
}

test.for(['quay-dense.osm.pbf', 'quay-plain.osm.pbf'])(
  '%s, which osmium wrote, reads as its XML does',
  async (name) => {
    const items = await itemsOf(name);
    expect(items).toEqual(await itemsOf('quay.osm'));
    expect(items).toContainEqual({
      type: 'node',
      id: 7,
      lat: -33.8555555,
      lon: -70.6555555,
      editedAt: Date.parse('2024-06-30T12:00:00Z'),
      tags: { amenity: 'cafe', name: 'Sample café & 喫茶 ☕' },
    });
  },
);
