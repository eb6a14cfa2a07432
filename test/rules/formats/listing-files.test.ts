import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { strToU8, zipSync } from 'fflate';
import Papa from 'papaparse';
import { describe, expect, test } from 'vitest';
import writeExcel from 'write-excel-file/node';
import { ListingFields } from '../../../src/contract/explore.ts';
import { CSV_HEAD, toCsvRow } from '../../../src/server/features/editing/csv.ts';
import { planImport } from '../../../src/server/features/editing/plan.ts';
import { readListingFile } from '../../../src/server/features/editing/read-file.ts';
import { visibleText } from '../../../src/server/features/editing/row-fields.ts';
import { hasRealData, realFile } from '../../support/files.ts';

const region = { id: 'porto', name: 'Porto', centreLat: 41.15, centreLon: -8.61 };
const CAFE = { name: 'Café Teste', category: 'food', lat: 41.1475, lon: -8.6075 };

async function plan(content, { encoding, ...target } = {}) {
  const { rows } = await readListingFile(Buffer.from(content), encoding);
  return planImport(rows, { region, listings: [], ...target });
}
const places = async (content, options) => (await plan(content, options)).changes.map(({ fields }) => fields);
const stored = (id, fields) => ({ ...ListingFields.parse({ ...CAFE, ...fields }), id, version: 1, edited: [] });
const applied = ({ changes }) => changes.map(({ id, fields, memory }) => ({ ...stored(id, fields), sheet: memory }));
const zip = (parts) => zipSync(Object.fromEntries(Object.entries(parts).map(([name, text]) => [name, strToU8(text)])));

const KML = `<kml><Folder><name>Restaurants</name><Placemark><name>Café Teste</name>
  <Point><coordinates> -8.6075, 41.1475,0 </coordinates></Point></Placemark></Folder></kml>`;
const PLAIN = 'name,category,lat,lon\nCafé Teste,food,41.1475,-8.6075';

const takeout = (coordinates, properties) =>
  JSON.stringify({ features: [{ geometry: { type: 'Point', coordinates }, properties }] });
const writeCsv = (listings) => CSV_HEAD + listings.map(toCsvRow).join('');

test.for(
  Object.entries({
    'plain CSV': PLAIN,
    'Portuguese Excel':
      '\uFEFFsep=;\r\nLista, 2027\r\n;;\r\nNome;Categoria;Latitude (°);Longitude (°)\r\nCafé Teste;Restaurantes;41,1475;−8,6075\r\n;;;\r\n',
    'Unicode text': Buffer.from(`\uFEFF${PLAIN.replaceAll(',', '\t')}`, 'utf16le'),
    'decomposed accents and old line ends': PLAIN.normalize('NFD').replace('\n', '\r'),
    'degrees and minutes': `Title|Type|Y|X\n Café  Teste |cafe|41°8'51"N|8° 36.45' W`,
    'exponents and a trailing minus': 'name,lat,lon\nCafé Teste,4.11475E+01,8.6075-',
    'one column for both': 'name,coordinates\nCafé Teste,"41.1475, -8.6075"',
    WKT: 'WKT,name\n"POINT (-8.6075 41.1475)",Café Teste',
    KML,
    'a KML area': KML.replace(
      /<Point>.*<\/Point>/,
      `<Polygon><innerBoundaryIs><LinearRing><coordinates>1,1 2,2 1,1</coordinates></LinearRing></innerBoundaryIs>
      <outerBoundaryIs><LinearRing><coordinates>-8.608,41.147,0 -8.607,41.147,0 -8.607,41.148,0 -8.608,41.148,0
      -8.608,41.147,0</coordinates></LinearRing></outerBoundaryIs></Polygon>`,
    ),
    'a saved list of Google Maps':
      'Title,Note,URL,Tags\n,,,\nCafé Teste,,https://www.google.com/maps/place/X/data=!4m2!3d41.1475!4d-8.6075,',
    'a map’s link with no quotes': 'Title,URL,Note\nCafé Teste,https://www.google.com/maps/@41.1475,-8.6075,17z,Good',
    'Google’s saved places': takeout([-8.6075, 41.1475], { location: { name: CAFE.name, address: 'Rua 1' } }),
    'those with the position in their link': takeout([0, 0], {
      google_maps_url: 'http://maps.google.com/?q=41.1475,-8.6075',
      location: { name: CAFE.name },
    }),
    'their older form': takeout([0, 0], {
      Location: { 'Business Name': CAFE.name, 'Geo Coordinates': { Latitude: '41.1475', Longitude: '-8.6075' } },
    }),
    KMZ: zip({ 'doc.kml': KML }),
    'Latin-1 GPX': Buffer.from(
      '<?xml version="1.0" encoding="ISO-8859-1"?><gpx><wpt lat="41.1475" lon="-8.6075"><name>Café Teste</name></wpt></gpx>',
      'latin1',
    ),
    GeoJSON: JSON.stringify({
      features: [
        {
          properties: { Name: CAFE.name, amenity: 'cafe' },
          geometry: { type: 'Point', coordinates: [-8.6075, 41.1475, 90] },
        },
      ],
    }),
  }),
)('%s gives the same place', async ([, content]) => {
  expect(await places(content)).toMatchObject([
    { ...CAFE, website: '', lat: expect.closeTo(CAFE.lat, 8), lon: expect.closeTo(CAFE.lon, 8) },
  ]);
});

test('a workbook is read from whichever sheets hold listings, by Excel’s own row numbers', async () => {
  const data = [
    ['Places'],
    [],
    ['name', 'category', 'lat', 'lon', 'phone'],
    [...Object.values(CAFE), 220000001],
    ['Lost'],
  ];
  const book = await writeExcel([
    { sheet: 'Notes', data: [['Read me']] },
    { sheet: 'Porto', data },
  ]).toBuffer();
  expect(await plan(book)).toMatchObject({
    changes: [{ fields: { ...CAFE, phone: '220000001' } }],
    problems: [{ where: 'Row 5' }],
  });
});

test('a file in an older encoding is never misread: it asks for the encoding', async () => {
  const bytes = Buffer.from(PLAIN, 'latin1');
  await expect(plan(bytes)).rejects.toThrow(/^Line 2 is in another text encoding/);
  expect(await places(bytes, { encoding: 'windows-1252' })).toMatchObject([CAFE]);
});

test('a file that is read in many pieces loses no letter, line end or row number between them', async () => {
  const rows = Array.from({ length: 9000 }, (_, index) => `"${'ü'.repeat(index % 7)}\r\n${index}",food,41.1,-8.6`);
  const { rows: read } = await readListingFile(Buffer.from(['name,category,lat,lon', ...rows].join('\r\n')));
  expect(read.map(({ where, cells }) => `Row ${where.number}${cells.name}`)).toEqual(
    rows.map((_, index) => `Row ${index + 2}${'ü'.repeat(index % 7)}\n${index}`),
  );
});

test.for([
  ['Corner,Pharmacy,', 'health', 'pharmacy'],
  [',,Cash machine', 'shop', 'atm'],
  ['Corner,Apotheken,', 'health', 'pharmacy'],
  ['Corner,Police stations,', 'health', 'police'],
  ['Corner,Cafés & Bars,', 'food', ''],
  ['Corner,,Beer garden', 'food', 'biergarten'],
  ['Corner,,dog_park', 'sight', 'dog_park'],
  ['Corner,Health,chemist', 'health', 'chemist'],
  ['Resi’s Beer Garden,,', 'food', 'biergarten'],
  ['Resi’s Beer Garden,Food,', 'food', 'biergarten'],
  ['Marienapotheke am Bahnhof,,', 'health', 'pharmacy'],
  ['Hospital Street Bakery,,', 'food', 'bakery'],
  ['Hospital Car Park,,', 'transport', 'parking'],
  ['Klinikum Nord Haltestelle,,', 'transport', 'bus_stop'],
  ['Apotheke am Parkplatz,,', 'health', 'pharmacy'],
  ['Corner,Pharmacy store,', 'health', 'pharmacy'],
  ['\u001B[31mBakery\u001B[0m,,', 'food', 'bakery'],
  ['Hotel Park,,', 'stay', 'hotel'],
  ['Museu da Farmácia,,', 'sight', 'museum'],
  ['The Old Pharmacy,Food,', 'food', ''],
  ['Phone Doctor,Shops,', 'shop', ''],
])('the name, category and type “%s” make it %s, %s', async ([cells, category, type]) => {
  const { changes, warnings } = await plan(`name,category,type,lat,lon\n${cells},41.1,-8.6`);
  expect([changes[0].fields, warnings]).toMatchObject([{ category, type }, []]);
});

test('a row that tells no category, or whose link tells no position, is named', async () => {
  const maps = 'https://www.google.com/maps/place/X';
  const file = `Title,URL\nZum Bahnhof,"${maps}/@41.1,-8.6"\nLost,${maps}/data=!4m2!3m1!1s0x47:0x5e`;
  expect(await plan(file)).toMatchObject({
    warnings: [{ where: 'Row 2', reason: expect.stringContaining('Nothing tells its category') }],
    problems: [{ where: 'Row 3', reason: expect.stringContaining('holds no coordinates') }],
  });
  expect(await plan(file, { category: 'food' })).toMatchObject({ warnings: [] });
});

test('each bad row is named with why, and the rest are kept', async () => {
  const rows = {
    ',food,41.1,-8.6,': 'no name',
    ',Pharmacy,41.11,-8.6,': 'no name',
    'A,banana,41.1,-8.6,': '“banana” is not a category',
    'B,food,,-8.6,': 'no latitude',
    'C,food,41.147.500,-8.6,': 'is not a latitude',
    'D,food,411475,-8.6,': 'not between -90 and 90',
    'E,food,-8.6,41.1,': 'swapped',
    'F,food,41.1,8.6,': 'wrong sign',
    'G,food,0,0,': '0, 0',
    'H,food,41,1,-8,6,': '7 cells',
    'I,food,41.1,-8.6,3.51E+11': 'rounded its phone',
    '#REF!,food,41.1,-8.6,': 'spreadsheet error',
    [`${'J'.repeat(201)},food,41.1,-8.6,`]: 'at most 200',
    [`${'K '.repeat(20_000)},food,41.1,-8.6,`]: 'far too long',
    'good,food,41.1,-8.6,': 'repeats row 2',
  };
  const result = await plan(
    ['name,category,lat,lon,phone', 'Good,food,41.1,-8.6,', ...Object.keys(rows), 'Far,food,48,11,'].join('\n'),
  );
  expect(result.problems).toMatchObject(
    Object.values(rows).map((reason, index) => ({
      where: `Row ${index + 3}`,
      reason: expect.stringContaining(reason),
    })),
  );
  expect(result.changes.map(({ fields }) => fields.name)).toEqual(['Good', 'Far']);
  expect(result.warnings).toMatchObject([{ name: 'Far', reason: expect.stringContaining('km from Porto') }]);
});

test('a row updates the listing of that name beside it, keeps what it leaves out, and spares other branches', async () => {
  const listings = [stored('near', { phone: '1', lat: 41.1476 }), stored('branch', { lat: 41.149 })];
  const file = 'name,lat,lon,phone,hours\nCAFE TESTE,41.1475,-8.6075,,24/7\nCafé Teste,41.16,-8.6075,,';
  expect((await plan(file, { listings })).changes).toMatchObject([
    { id: 'near', fields: { phone: '1', hours: '24/7', category: 'food' } },
    { version: null },
  ]);
});

test('an edited export changes and clears fields, but undoes nothing that an editor did since', async () => {
  const [one, two, three] = ['one', 'two', 'three'].map((id) => stored(id, { phone: '1' }));
  const file = writeCsv([{ ...one, phone: '' }, two, three]);
  const result = await plan(file, {
    listings: [one, { ...two, phone: '2', version: 2 }, { ...three, removedBy: 'editor' }],
  });
  expect(result.changes).toMatchObject([{ id: 'one', changes: ['phone'], fields: { phone: '' } }]);
  expect(result.problems.map(({ reason }) => reason)).toEqual([
    expect.stringContaining('changed'),
    expect.stringContaining('deleted'),
  ]);
});

test('any export holds no formula in any locale, imports back unchanged, and fills an empty region once', async () => {
  const text = fc
    .string({ unit: fc.constantFrom(...`=+-@'";,\t\n aé＝`, '<b>', 'N/A'), maxLength: 8 })
    .map(visibleText);
  const fields = fc.record({
    name: text,
    description: text,
    phone: text,
    type: fc.constant('cafe'),
    lat: fc.constantFrom(41.1, 41.10001),
  });
  const property = fc.asyncProperty(fc.array(fields, { minLength: 1, maxLength: 5 }), async (all) => {
    const listings = all.map((each, index) => stored(`id${index}`, each));
    const file = writeCsv(listings);
    const cells = [...Papa.parse(file, { delimiter: ',' }).data.flat(), ...file.split(/[;\t\n]/)];
    expect(cells.filter((cell) => /^["\s]*[=+\-@＝]/.test(cell) && cell !== String(CAFE.lon))).toEqual([]);
    const unchanged = { changes: [], problems: [], unchanged: listings.length };
    expect(await plan(file, { listings })).toMatchObject(unchanged);
    const first = await plan(file);
    expect(first.changes.map((change) => change.fields)).toMatchObject(all);
    expect(await plan(file, { listings: applied(first) })).toMatchObject(unchanged);
  });
  await fc.assert(property, { seed: 3, numRuns: 300 });
});

function withFalseSize(bytes) {
  const copy = Buffer.from(bytes);
  copy.writeUInt32LE(100, copy.lastIndexOf('PK\x01\x02') + 24);
  return copy;
}
const filler = () => zip({ 'doc.kml': `<kml>${' '.repeat(6_000_000)}</kml>` });

test.for([
  ['entities', () => '<!DOCTYPE gpx [<!ENTITY a "aa"><!ENTITY b "&a;&a;">]><gpx>&b;</gpx>', 'declares XML entities'],
  ['deep nesting', () => `<kml>${'<a>'.repeat(100_000)}`, 'levels deep'],
  ['one endless element', () => `<kml><name>${'a '.repeat(2_600_000)}</name></kml>`, '5 MB of text'],
  [
    'one long text in every cell',
    () => writeExcel(Array(4000).fill(['x'.repeat(30_000)])).toBuffer(),
    '100 MB of text',
  ],
  ['a zip bomb', filler, 'unpacks to more than'],
  ['a zip bomb that hides its size', () => withFalseSize(filler()), 'damaged'],
  ['a cut zip', () => zip({ 'doc.kml': KML }).slice(0, 90), 'damaged'],
  ['a cut map file', () => KML.slice(0, -20), 'not valid XML at line 2'],
  ['nothing but line ends', () => '\n'.repeat(2_000_001), 'lines'],
  ['too many rows', () => `${PLAIN}${'\nA,food,1,1'.repeat(202_000)}\n"never read`, 'more than 201,000 rows'],
  ['too many waypoints', () => `<gpx>${'<wpt/>'.repeat(202_000)} never read`, '200,000 places'],
  ['too many features', () => `{"features":[${'{"geometry":{}},'.repeat(202_000)} never read`, '200,000 places'],
  ['a row with no end', () => `${PLAIN}\n"${'a\n'.repeat(600_000)}`, 'Row 3 never ends'],
  ['an open quote', () => `${PLAIN}\n"Open,food,1,1\nNext,food,1,1`, 'Row 3 has a quote'],
  ['projected coordinates', () => '{"features":[],"crs":{"properties":{"name":"EPSG:3857"}}}', 'WGS 84'],
  ['a route alone', () => '<gpx><rte><rtept lat="1" lon="1"/></rte></gpx>', 'walkabout editor'],
  ['no bytes', () => '', 'empty'],
])('a file with %s is refused with the cause', async ([, content, cause]) => {
  await expect(plan(await content())).rejects.toMatchObject({
    code: 'bad_file',
    message: expect.stringContaining(cause),
  });
});

describe.skipIf(!hasRealData)('files from real tools', () => {
  test.for([
    ['cerknica-lake.gpx', 7, { name: 'BACK T TH', description: 'BACK TO THE ROOTS' }],
    [
      'google-sheets-places.csv',
      12,
      { description: 'Website: http://www.ccc.commnet.edu', address: '950 Main St Hartford CT 06103' },
    ],
    ['hong-kong-trail.kml', 9, { name: 'Section1', lat: 22.271251, lon: 114.149528 }],
    ['lantau-campsites.gpx', 18, { name: '貝澳營地 Pui O Campsite', category: 'stay' }],
    ['my-maps-export.csv', 3, { name: 'Point 2', description: 'description', lat: 52.1459776 }],
    ['my-maps-export.kml', 16, { description: 'hint: descritpion\nhidden: true\nscore: 10' }],
    ['unicode-with-bom.gpx', 1, { name: 'test' }],
  ])('%s gives %i places, and none the second time', async ([name, count, sample]) => {
    const bytes = readFileSync(realFile(`imports/${name}`));
    const first = await plan(bytes);
    expect([first.changes.length, first.problems]).toEqual([count, []]);
    expect(applied(first)).toContainEqual(expect.objectContaining(sample));
    expect(await plan(bytes, { listings: applied(first) })).toMatchObject({ changes: [], unchanged: count });
  });
});
