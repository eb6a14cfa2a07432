import { expect, test } from 'vitest';
import { FOOD_LABELS, TYPE_LABELS } from '../../src/contract/explore/labels.ts';
import { readersNameOf } from '../../src/contract/explore/names.ts';
import { createListingSearch } from '../../src/contract/explore/search.ts';
import { SEARCH_WORDS } from '../../src/contract/explore/search-words/index.ts';
import { typeLabel } from '../../src/contract/explore/types.ts';
import { LISTING_CATEGORIES, ListingFields } from '../../src/contract/explore.ts';
import { createVoice, inVoice } from '../../src/contract/language/words.ts';
import { namesOf } from '../../src/server/features/map/osm/names.ts';

const CENTRE = { lat: 41.15, lon: -8.61 };
const searchOf = (listings) =>
  createListingSearch(
    listings.map((fields) => ListingFields.parse({ category: 'shop', ...CENTRE, ...fields })),
    CENTRE,
  );

const city = searchOf([
  { name: 'Vitália', type: 'pharmacy', category: 'health' },
  { name: 'マツモト', type: 'pharmacy', category: 'health', address: '東京都渋谷区' },
  { name: 'Caixa', type: 'atm' },
  { name: 'Galp', type: 'fuel' },
  { name: 'Forno', type: 'bakery' },
  { name: 'Talho Silva', type: 'butcher' },
  { name: 'daTerra', type: 'restaurant', diet: ['vegetarian'] },
  { name: 'Abadia', type: 'restaurant' },
  { name: 'Santo António', type: 'hospital' },
  { name: 'Lapa', type: 'hospital', emergency: 'no' },
  { name: 'Bolhão', type: 'bus_stop' },
  { name: 'Aduela', type: 'bar' },
  { name: '東京', type: 'station' },
  { name: 'スターバックス', type: 'cafe', address: '新宿区' },
  { name: 'برج النيل' },
  { name: 'قصر عابدين' },
  {
    name: 'Torre dos Clérigos',
    names: { ja: 'クレリゴスの塔', zh: '教士塔', de: 'Klerikerturm', other: 'TdC;Sineira' },
  },
]);
const found = (q, language = 'en') => city.find({ q, language }).map(({ name }) => name);

const PHARMACIES = ['Vitália', 'マツモト'];
test.for([
  ...['Apotheken', 'farmacias', 'la pharmacie', 'farmacie', '薬局', '药店', 'صيدلية'].map((q) => [q, PHARMACIES]),
  ...['近くの薬局はどこですか', '附近的药店在哪里', 'الصيدلية', 'صَيْدَلِيَّة', 'أقرب صيدليه', 'الصيدليات'].map((q) => [
    q,
    PHARMACIES,
  ]),
  ...['渋谷の薬局', '渋谷薬局', '薬局 渋谷'].map((q) => [q, ['マツモト']]),
  ...['cajeros automáticos', '自动取款机', '近くのATM', 'الصراف الآلي', 'Geld-Automat'].map((q) => [q, ['Caixa']]),
  ...['station-service', 'ｶﾞｿﾘﾝｽﾀﾝﾄﾞ', 'がそりんすたんど'].map((q) => [q, ['Galp']]),
  ...['Baeckerei', 'backerei', 'パン屋さん'].map((q) => [q, ['Forno']]),
  ...['ベジタリアンレストラン', '素食餐厅', 'vegetarisches Restaurant', 'مطعم نباتي'].map((q) => [q, ['daTerra']]),
  ...['Notaufnahme', 'pronto soccorso', '急诊'].map((q) => [q, ['Santo António']]),
  ['l’hôpital', ['Santo António', 'Lapa']],
  ['Apoteke', PHARMACIES],
  ['farmacia vitalia', ['Vitália']],
  ['バス', ['Bolhão']],
  ['東京駅', ['東京']],
  ['スターバックス新宿', ['スターバックス']],
  ...['نيل', 'النيل', 'البرج', 'برج ال'].map((q) => [q, ['برج النيل']]),
  ['القصر عابدين', ['قصر عابدين']],
  ...['クレリゴス', '教士塔', 'klerikerturm', 'sineira'].map((q) => [q, ['Torre dos Clérigos']]),
  ['大使館', []],
])('“%s” finds %j, in an English interface too', ([q, names]) => {
  expect(found(q)).toEqual(names);
});

test('a half-typed type is taken in the reader’s language, and in another only when nothing else is found', () => {
  expect(found('for')).toEqual(['Forno']);
  expect(found('tal', 'es')).toEqual(['Talho Silva']);
  expect(found('bol')).toEqual(['Bolhão']);
  expect(found('gas', 'de')).toEqual(['Galp', 'daTerra', 'Abadia']);
  expect(found('gas')).toEqual(['Galp']);
  expect(found('cajero auto', 'es')).toEqual(['Caixa']);
  expect(found('apoth')).toEqual(PHARMACIES);
});

test.for([
  ['ja', 'パン屋さん', ['Forno']],
  ['ja', '薬局を探しています', PHARMACIES],
  ['zh', '药店哪里有', PHARMACIES],
  ['zh', '离我最近的药店怎么走', PHARMACIES],
  ['ar', 'أبحث عن صيدلية', PHARMACIES],
  ['de', 'wo finde ich eine Apotheke', PHARMACIES],
  ['fr', 'je cherche une pharmacie de garde', PHARMACIES],
])('a reader of %s who asks “%s” is not misled by the words around the type', ([language, q, names]) => {
  expect(found(q, language)).toEqual(names);
});

test('every search word finds the kinds that it is listed for, all of which exist', () => {
  const others = ['emergency', 'wheelchair', 'guide', 'walkabout'];
  const kinds = [...new Set([...TYPE_LABELS.keys(), ...FOOD_LABELS.keys(), ...LISTING_CATEGORIES, ...others])];
  const search = searchOf(kinds.map((type) => ({ name: '', type })));
  for (const { kinds: lines } of Object.values(SEARCH_WORDS)) {
    for (const [line, phrases] of Object.entries(lines)) {
      for (const q of phrases.split(', '))
        expect(
          search.find({ q }).map(({ type }) => type),
          q,
        ).toEqual(expect.arrayContaining(line.split(' ')));
    }
  }
});

test.for([
  ['de', { name: '東京タワー', nameEn: 'Tokyo Tower', names: { de: 'Tokio-Turm' } }, 'Tokio-Turm'],
  ['fr', { name: '東京タワー', nameEn: 'Tokyo Tower', names: { de: 'Tokio-Turm' } }, 'Tokyo Tower'],
  ['ja', { name: '東京タワー', nameEn: 'Tokyo Tower' }, ''],
  ['pt', { name: 'Sé do Porto', nameEn: 'Porto Cathedral' }, ''],
  ['en', { name: 'Sé do Porto', nameEn: 'Porto Cathedral' }, 'Porto Cathedral'],
  ['ar', { name: 'Кремль', nameEn: 'Kremlin' }, 'Kremlin'],
  ['es', { name: 'Café Majestic', nameEn: '', names: { es: 'Cafe Majestic' } }, ''],
])('a reader of %s sees beside %j the name “%s”', ([language, listing, name]) => {
  expect(readersNameOf(listing, language)).toBe(name);
});

test('a place keeps each name once, in our languages, and Chinese in simplified characters', () => {
  const tags = {
    'name:pt': 'Sé',
    'name:ko': '대성당',
    'name:zh': '主教座堂舊',
    'name:zh-Hans': '主教座堂',
    'name:de': 'Dom; Kathedrale',
  };
  expect(namesOf({ ...tags, 'name:fr': 'x'.repeat(300), alt_name: 'Cathedral' }, 'Sé', 'Cathedral')).toEqual({
    de: 'Dom',
    zh: '主教座堂',
    other: '主教座堂舊;Kathedrale',
  });
  expect(namesOf({ 'name:pt': 'Sé' }, 'Sé', '')).toBeUndefined();
});

test('a rare type from OpenStreetMap is not shown in English to other readers, but an editor’s is shown as typed', () => {
  const voice = createVoice('de', { 'Shop [a kind of place]': ['Geschäft'], Pharmacy: ['Apotheke'] });
  const kinds = [
    { type: 'pharmacy', category: 'health', sourceId: 'n1' },
    { type: 'kites', category: 'shop', sourceId: 'n2' },
    { type: 'tasca', category: 'food', sourceId: null },
  ];
  expect(inVoice(voice, () => kinds.map(typeLabel))).toEqual(['Apotheke', 'Geschäft', 'Tasca']);
  expect(kinds.map(typeLabel)).toEqual(['Pharmacy', 'Kites', 'Tasca']);
});
