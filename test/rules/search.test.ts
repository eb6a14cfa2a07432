import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createListingSearch } from '../../src/contract/explore/search.ts';
import { listingTitle } from '../../src/contract/explore/types.ts';
import { ListingFields } from '../../src/contract/explore.ts';
import { distanceM } from '../../src/contract/geo.ts';

const CENTRE = { lat: 41.15, lon: -8.61 };
const searchOf = (listings) =>
  createListingSearch(
    listings.map((fields) => ListingFields.parse({ category: 'shop', ...CENTRE, ...fields })),
    CENTRE,
  );
const titles = (search, query) => search.find(query).map(listingTitle);

const city = searchOf([
  { name: 'Café' },
  { name: 'Cake Corner' },
  { name: 'Łódź' },
  { name: 'Straße' },
  { name: 'Аптека Столички', type: 'pharmacy', category: 'health' },
  { name: '東京タワー', nameEn: 'Tokyo Tower', category: 'sight' },
  { name: 'Ακρόπολη' },
  { name: 'Hofbräuhaus München' },
  { name: 'İstanbul Işık' },
  { name: 'Phở Hà Nội' },
  { name: 'Taylor’s' },
  { name: '', type: 'atm' },
  { name: 'daTerra', category: 'food', diet: ['vegan'], address: 'Rua das Flores 7' },
]);

test.for([
  ['cafe', 'Café'],
  ['lodz', 'Łódź'],
  ['strasse', 'Straße'],
  ['ŁÓDŹ', 'Łódź'],
  ['cafe\u0301', 'Café'],
  ['apteka', 'Аптека Столички'],
  ['столи', 'Аптека Столички'],
  ['pharmacies', 'Аптека Столички'],
  ['chemist', 'Аптека Столички'],
  ['タワー', '東京タワー'],
  ['tower tok', '東京タワー'],
  ['akropoli', 'Ακρόπολη'],
  ['brauhaus', 'Hofbräuhaus München'],
  ['muenchen', 'Hofbräuhaus München'],
  ['istanbul isik', 'İstanbul Işık'],
  ['pho ha noi', 'Phở Hà Nội'],
  ["taylor's", 'Taylor’s'],
  ['cash', 'Cash machine'],
  ['vegan flores', 'daTerra'],
])('“%s” finds %s alone', ([q, title]) => {
  expect(titles(city, { q })).toEqual([title]);
});

test('a word that is nowhere finds nothing, and punctuation alone finds everything', () => {
  expect(titles(city, { q: 'zeppelin' })).toEqual([]);
  expect(titles(city, { q: ' (*' })).toHaveLength(13);
});

test('any one slip in a name is forgiven', () => {
  const letter = fc.constantFrom(...'abcdefghijklmnopqrstuvwxyz');
  fc.assert(
    fc.property(fc.string({ unit: letter, minLength: 5, maxLength: 12 }), fc.nat(), letter, (name, place, wrong) => {
      const at = place % (name.length - 1);
      const [before, after] = [name.slice(0, at), name.slice(at + 1)];
      const slips = [before + after, before + wrong + after, before + wrong + name.slice(at)];
      for (const q of [...slips, before + name[at + 1] + name[at] + name.slice(at + 2)])
        expect(titles(searchOf([{ name }]), { q })).toEqual([name]);
    }),
    { seed: 5 },
  );
});

test('a kind lists the nearest first, and a whole name comes before its namesakes', () => {
  const search = searchOf([
    { name: 'Pharmacy', type: 'pharmacy', lat: 41.17 },
    { name: 'Vitália', type: 'pharmacy', lat: 41.151 },
    { name: 'Old Pharmacy Hotel', type: 'hotel' },
    { name: 'Ribeira Rooms' },
    { name: 'Ribeira', lat: 41.17 },
  ]);
  expect(titles(search, { q: 'pharmacy', near: CENTRE })).toEqual(['Vitália', 'Pharmacy', 'Old Pharmacy Hotel']);
  expect(titles(search, { q: 'ribeira', near: CENTRE })).toEqual(['Ribeira', 'Ribeira Rooms']);
  expect(titles(search, { q: 'ribeira', near: CENTRE, nearestFirst: true })).toEqual(['Ribeira Rooms', 'Ribeira']);
});

test('the distance sort lists every listing once, in order', () => {
  const position = fc.record({
    lat: fc.double({ min: 41, max: 42, noNaN: true }),
    lon: fc.double({ min: -9, max: -8, noNaN: true }),
  });
  fc.assert(
    fc.property(fc.array(position), position, (positions, near) => {
      const found = searchOf(positions.map((each) => ({ name: 'A', ...each }))).find({ near, nearestFirst: true });
      const metres = found.map((listing) => Math.floor(distanceM(near, listing)));
      expect(new Set(found).size).toBe(positions.length);
      expect(metres).toEqual(metres.toSorted((a, b) => a - b));
    }),
    { seed: 7 },
  );
});
