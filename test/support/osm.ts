import { mkdtempSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { deflateSync } from 'node:zlib';
import { chunk } from 'es-toolkit';
import Pbf from 'pbf';
import { importOsm } from '../../src/server/features/map/index.ts';
import { loadRegion } from '../../src/server/features/regions/index.ts';

/** A point of the made-up town, in steps of 0.001° east and north of its corner in Porto. */
export const at = (east, north) => ({
  lat: Number((41.14 + north / 1000).toFixed(7)),
  lon: Number((-8.62 + east / 1000).toFixed(7)),
});

/** Collects OpenStreetMap items. Ways that are given the same point share its node. */
export function createTown() {
  const [nodes, ways, relations] = [new Map(), [], []];
  const idAt = ([east, north]) => {
    const key = `${east} ${north}`;
    if (!nodes.has(key)) nodes.set(key, { type: 'node', id: nodes.size + 1, ...at(east, north) });
    return nodes.get(key).id;
  };
  const town = {
    node: (point, tags) => idAt(point) && Object.assign(nodes.get(point.join(' ')), { tags }).id,
    way: (points, tags = undefined) => ways.push({ type: 'way', id: ways.length + 1, refs: points.map(idAt), tags }),
    box: ([west, south, east, north], tags = undefined) =>
      town.way(
        [
          [west, south],
          [east, south],
          [east, north],
          [west, north],
          [west, south],
        ],
        tags,
      ),
    area: (outer, inner, tags) => {
      const members = Object.entries({ outer, inner }).flatMap(([role, refs]) =>
        refs.map((ref) => ({ type: 'way', ref, role })),
      );
      return relations.push({
        type: 'relation',
        id: relations.length + 1,
        members,
        tags: { type: 'multipolygon', ...tags },
      });
    },
    items: () => [...nodes.values(), ...ways, ...relations],
  };
  return town;
}

/** Two streets on either side of a river, with one footbridge at their east end and a motorway bridge at the west. */
export function riverTown() {
  const town = createTown();
  town.way(
    [
      [0, 0],
      [5, 0],
      [10, 0],
    ],
    { highway: 'residential', name: 'Южная улица' },
  );
  town.way(
    [
      [0, 4],
      [5, 4],
      [10, 4],
    ],
    { highway: 'primary', name: '北通り' },
  );
  town.way(
    [
      [10, 0],
      [10, 4],
    ],
    { highway: 'footway', bridge: 'yes' },
  );
  town.way(
    [
      [0, 0],
      [0, 4],
    ],
    { highway: 'motorway', bridge: 'yes' },
  );
  town.box([-2, 1, 12, 3], { natural: 'water', water: 'river' });
  town.node([1, 4.5], {
    amenity: 'cafe',
    name: 'Кофейня',
    'name:en': 'Coffee & Co',
    'addr:street': 'Rua Norte',
    'addr:housenumber': '12',
    'addr:postcode': '4000-001',
    'addr:city': 'Porto',
    opening_hours: 'Mo-Su 08:00-19:00',
    'contact:phone': '+351 220 000 000;+351 220 000 001',
    website: 'example.org/menu',
    cuisine: 'coffee_shop;Cake',
    'diet:vegan': 'yes',
    'diet:halal': 'no',
  });
  town.node([9, 4.5], { amenity: 'atm' });
  town.box([4, 5, 6, 6], { building: 'yes', tourism: 'hotel', name: 'Test hotel', website: 'ask at the desk' });
  const halves = [
    town.way([
      [7, -3],
      [9, -3],
      [9, -1],
    ]),
    town.way([
      [7, -3],
      [7, -1],
      [9, -1],
    ]),
  ];
  town.area(halves, [town.box([7.5, -2.5, 8.5, -1.5])], {
    building: 'yes',
    amenity: 'hospital',
    name: 'Test hospital',
  });
  return town;
}

const escaped = (text) => text.replace(/[&<"]/g, (each) => `&#${each.charCodeAt(0)};`);

export function toXml(items, { head = '', tail = '' } = {}) {
  const lines = items.map(({ type, id, lat, lon, tags = {}, refs = [], members = [] }) => {
    const inner = [
      ...refs.map((ref) => `<nd ref="${ref}"/>`),
      ...members.map((each) => `<member type="${each.type}" ref="${each.ref}" role="${escaped(each.role)}"/>`),
      ...Object.entries(tags).map(([key, value]) => `<tag k="${escaped(key)}" v="${escaped(value)}"/>`),
    ];
    return `<${type} id="${id}"${type === 'node' ? ` lat="${lat}" lon="${lon}"` : ''}>${inner.join('')}</${type}>`;
  });
  return `<?xml version="1.0" encoding="UTF-8"?>\n<osm version="0.6">${head}\n${lines.join('\n')}\n${tail}</osm>\n`;
}

function message(write) {
  const pbf = new Pbf();
  write(pbf);
  return pbf.finish();
}

function fileBlock(type, bytes) {
  const blob = message((pbf) => pbf.writeBytesField(3, deflateSync(bytes)));
  const header = message((pbf) => [pbf.writeStringField(1, type), pbf.writeVarintField(3, blob.length)]);
  return Buffer.concat([Buffer.from([0, 0, 0, header.length]), header, blob]);
}

function dataBlock(items) {
  const strings = new Map([['', 0]]);
  const indexOf = (text) => strings.get(text) ?? strings.set(text, strings.size).get(text);
  const deltas = (values) => values.map((value, index) => value - (values[index - 1] ?? 0));

  function writeDense(nodes, pbf) {
    pbf.writePackedSVarint(1, deltas(nodes.map(({ id }) => id)));
    pbf.writePackedSVarint(8, deltas(nodes.map(({ lat }) => Math.round(lat * 1e7))));
    pbf.writePackedSVarint(9, deltas(nodes.map(({ lon }) => Math.round(lon * 1e7))));
    pbf.writePackedVarint(
      10,
      nodes.flatMap(({ tags = {} }) => [...Object.entries(tags).flat().map(indexOf), 0]),
    );
  }
  function writeElement({ id, tags = {}, refs = [], members = [] }, pbf) {
    pbf.writeVarintField(1, id);
    pbf.writePackedVarint(2, Object.keys(tags).map(indexOf));
    pbf.writePackedVarint(3, Object.values(tags).map(indexOf));
    pbf.writePackedSVarint(8, deltas(refs));
    pbf.writePackedVarint(
      8,
      members.map(({ role }) => indexOf(role)),
    );
    pbf.writePackedSVarint(9, deltas(members.map(({ ref }) => ref)));
    pbf.writePackedVarint(
      10,
      members.map(({ type }) => ['node', 'way', 'relation'].indexOf(type)),
    );
  }
  const group = message((pbf) => {
    if (items[0].type === 'node') pbf.writeMessage(2, writeDense, items);
    else for (const item of items) pbf.writeMessage(item.type === 'way' ? 3 : 4, writeElement, item);
  });
  const table = message((pbf) => [...strings.keys()].map((text) => pbf.writeStringField(1, text)));
  return fileBlock(
    'OSMData',
    message((pbf) => [pbf.writeBytesField(1, table), pbf.writeBytesField(2, group)]),
  );
}

export const PBF_HEADER = fileBlock(
  'OSMHeader',
  message((pbf) => pbf.writeStringField(4, 'OsmSchema-V0.6')),
);

/** The blocks for items of one type. */
export const pbfBlocks = (items) => chunk(items, 8000).map(dataBlock);

export function toPbf(items) {
  const blocks = ['node', 'way', 'relation'].flatMap((type) => pbfBlocks(items.filter((item) => item.type === type)));
  return Buffer.concat([PBF_HEADER, ...blocks]);
}

export function saveIn(folder, content, name = 'town.osm') {
  const file = join(mkdtempSync(join(folder, 'osm-')), name);
  writeFileSync(file, content);
  return file;
}

/** `source` is a file's content, or a source as `importOsm` takes it. */
export async function importInto(world, source, { regionId = 'porto', ...options } = {}) {
  const isContent = Buffer.isBuffer(source) || (typeof source === 'string' && source !== 'overpass');
  const region = await loadRegion(world.ctx.db.sql, regionId);
  return importOsm(world.ctx, region, isContent ? { file: saveIn(world.folder, source) } : source, options);
}
