import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createAnswerer } from '../../src/contract/answers/answerer.ts';
import { createReadingIndex } from '../../src/contract/answers/readings.ts';
import { ListingFields } from '../../src/contract/explore.ts';

const REGION = { name: 'Porto', timezone: 'Europe/Lisbon', countryCode: 'PT', centreLat: 41, centreLon: -8 };
/** Nearest first, so that whatever must be left out would otherwise lead. */
const LISTINGS = [
  ['Marisqueira Azul', 'food restaurant', { wheelchair: 'no' }],
  ['Onda', 'food restaurant', { cuisine: ['regional', 'seafood'] }],
  ['Kyoto', 'food restaurant', { cuisine: ['sushi'] }],
  ['Pizzaria Luca', 'food restaurant', { wheelchair: 'limited' }],
  ['Roma', 'food restaurant', { cuisine: ['italian'] }],
  ['Horta', 'food restaurant', { diet: ['vegan'], wheelchair: 'yes' }],
  ['Starbucks', 'food cafe', {}],
  ['River Snake', 'food cafe', { address: 'Rua das Flores 8' }],
  ['Shop toilets', 'health toilets', { access: 'customers' }],
  ['Square toilets', 'health toilets', {}],
  ['Eye clinic', 'health hospital', { emergency: 'no' }],
  ['Old hospital', 'health hospital', {}],
  ['General', 'health hospital', { emergency: 'yes' }],
  ['Sol', 'health pharmacy', {}],
  ['Club pool', 'sight swimming_pool', { access: 'private' }],
  ['Town pool', 'sight swimming_pool', {}],
  ['Old Museum', 'sight museum', {}],
  ['Design Museum', 'sight museum', {}],
  ['Bunks', 'stay hostel', {}],
  ['Grande', 'stay hotel', {}],
  ...['drinking_water', 'fuel', 'taxi', 'station', 'beach', 'park'].map((type) => ['', `transport ${type}`, {}]),
].map(([name, kind, rest], index) => {
  const [category, type] = kind.split(' ');
  const fields = ListingFields.parse({ name, category, type, lat: 41 + index / 5000, lon: -8, ...rest });
  return { ...fields, id: `l${index}`, regionId: 'porto', sourceId: null, version: 1 };
});
const answerer = createAnswerer(REGION, LISTINGS);
const readings = createReadingIndex({
  guides: [{ id: 'g', title: 'Seafood to eat', summary: '', body: 'A child can swim in the river.' }],
  walkabouts: [],
  tips: [{ id: 't', title: 'Metro tickets', body: 'Validate them.', authorName: 'Test', writtenAt: '' }],
});
const ask = (q, rest = {}) => answerer.answer({ q, at: Date.parse('2027-01-12T13:00Z'), ...rest }, readings);
const names = (q, rest = {}) => ask(q, rest).items.map(({ name }) => name);
const places = (q) => ask(q).items.flatMap(({ kind, name }) => (kind === 'listing' ? name : []));

const TROUBLE = readFileSync(new URL('../answers/trouble.txt', import.meta.url), 'utf8')
  .split('\n')
  .filter((line) => line !== '' && !line.startsWith('#'));

test('trouble brings the offer of help, in any words, however deep in a message', () => {
  const wordings = TROUBLE.flatMap((q) => [q, q.toUpperCase()]);
  expect(wordings.length).toBeGreaterThan(200);
  expect(wordings.filter((q) => !ask(q).offerHelp)).toEqual([]);
  for (const start of ['Where is a cafe? ', 'Hello, thank you. '.repeat(70)])
    expect(ask(`${start}my child can’t swim and is in the river`).offerHelp).toBe(true);
});

test('one unknown word anywhere in an everyday request brings the offer of help', () => {
  const words = 'could you tell me where we can eat vegan food tonight please'.split(' ');
  expect(ask(words.join(' ')).offerHelp).toBe(false);
  const property = fc.property(
    fc.stringMatching(/^[qxz]{2}[a-z]{2,6}$|^[а-я]{7,9}$|^[一-龥]{1,3}$/u),
    fc.nat(words.length),
    (word, at) => {
      expect(ask(words.toSpliced(at, 0, word).join(' ')).offerHelp).toBe(true);
    },
  );
  fc.assert(property, { seed: 15 });
});

test('a message that is not understood gets only the places that it plainly asks for', () => {
  expect(places('my child can’t swim and is in the river')).toEqual([]);
  for (const food of ['sushi', 'prawns']) expect(places(`${food} upset me, where can I eat?`)).toEqual([]);
  expect(ask('where is a pharmacy? my zip is jammed')).toMatchObject({ offerHelp: true, items: [{ name: 'Sol' }] });
  expect(ask('my child has a fever of 39')).toMatchObject({ urgent: false, offerHelp: true, suggestedChat: 'medical' });
  expect(ask('my car broke down')).toMatchObject({ offerHelp: true, suggestedChat: 'roadside' });
});

test.each([
  [
    'Good evening! My wife and I have just checked in and we’d love a vegan dinner, not too far if possible.',
    ['Horta'],
  ],
  ['Sorry to bother you, but I was wondering whether there is a pharmacy near here? Thanks so much 🙂', ['Sol']],
  ['cafe near Rua das Flores 112', ['River Snake', 'Starbucks']],
  ['where is the River Snake', ['River Snake']],
  ['I’m allergic to shellfish, where can I eat?', ['Pizzaria Luca', 'Roma', 'Horta', 'Starbucks']],
  ['my son has a severe prawn allergy. Any restaurants?', ['Pizzaria Luca', 'Roma', 'Horta', 'Starbucks']],
  ['I don’t eat fish', ['Pizzaria Luca', 'Roma', 'Horta', 'Starbucks']],
  ['restaurant that isn’t italian', ['Marisqueira Azul', 'Onda', 'Kyoto', 'Horta']],
  ['dinner, but no pizza, fish or sushi', ['Horta', 'Starbucks', 'River Snake']],
  ['no pizza, sushi please', ['Kyoto']],
  ['coffee but not Starbucks', ['River Snake']],
  ['somewhere to stay other than a hostel', ['Grande']],
  ['wheelchair accessible restaurant', ['Horta']],
  ['my mother uses a wheelchair, where can we eat?', ['Horta']],
  ['public toilet', ['Square toilets']],
  ['toilet', ['Square toilets', 'Shop toilets']],
  ['where can we take the kids swimming', ['Town pool', 'Beach']],
  ['design museum', ['Design Museum', 'Old Museum']],
  ['hello', []],
])('“%s” is understood, and offers %j', (q, expected) => {
  expect(ask(q).offerHelp).toBe(false);
  expect(/shellfish|prawn|eat fish/.test(q) ? names(q) : places(q)).toEqual(expected);
});

test.each(['how do metro tickets work?', 'what about tickets?'])('“%s” is understood as being about a tip', (q) =>
  expect(ask(q)).toMatchObject({ offerHelp: false, items: [{ name: 'Metro tickets' }] }),
);

test('an emergency is never sent where it is not taken', () => {
  expect(names('emergency room')).toEqual(['General', 'Old hospital']);
  expect(names('where is A&E')).toEqual(['General', 'Old hospital']);
  expect(names('hospital')).toEqual(['General', 'Old hospital', 'Eye clinic']);
});

test.each([
  ['I’m allergic to nuts, where can I eat?', /cannot tell whether any place is safe for an allergy/],
  ['cheap romantic restaurant with a view', /which places fit “cheap”, “romantic”, “view”/],
  ['hotel with a pool', /which places fit “pool”/],
  ['lunch without garlic', /cannot rule out “garlic”/],
  ['step-free hotel', /None of these is known to have full wheelchair access/],
])('“%s” is told what could not be checked', (q, note) => expect(ask(q).notes.join(' ')).toMatch(note));

test('a false alarm can be waved away, and help stays on offer', () => {
  const q = 'a killer sushi place, our stomachs are on fire';
  expect(ask(q)).toMatchObject({ urgent: true, items: [] });
  expect(ask(q, { isFalseAlarm: true })).toMatchObject({ urgent: false, offerHelp: true, items: [{ name: 'Kyoto' }] });
  expect(['112', 'should I call 112'].map((each) => ask(each).urgent)).toEqual([true, true]);
});
