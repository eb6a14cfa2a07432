import { compileMessage } from '@lingui/message-utils/compileMessage';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createAnswerer } from '../../src/contract/answers/answerer.ts';
import { hasDanger } from '../../src/contract/answers/danger.ts';
import { createReadingIndex } from '../../src/contract/answers/readings.ts';
import { readWhen } from '../../src/contract/answers/when.ts';
import { Answer } from '../../src/contract/answers.ts';
import { openStateAt } from '../../src/contract/explore/hours.ts';
import { ListingFields } from '../../src/contract/explore.ts';
import { distanceM } from '../../src/contract/geo.ts';
import { createVoice, inVoice } from '../../src/contract/language/words.ts';
import { closedStops, walkingOrder } from '../../src/contract/private-walks.ts';
import { QUESTIONS } from '../answers/evaluation.ts';

const REGION = { name: 'Madrid', timezone: 'Europe/Madrid', countryCode: 'ES', centreLat: 40, centreLon: -3 };
/** Tuesday, 14:00 in Madrid. */
const NOW = Date.parse('2027-01-12T13:00Z');
const north = (metres) => ({ lat: 40 + metres / 111_195, lon: -3 });

const LISTINGS = [
  ['Sol', 'health pharmacy', 50, { hours: 'Mo-Fr 09:00-13:00' }],
  ['Luna', 'health pharmacy', 100, {}],
  ['Guardia', 'health pharmacy', 900, { hours: '24/7' }],
  ['San Carlos', 'health hospital', 2000, {}],
  ['', 'shop atm', 30, {}],
  ['Catedral de la Almudena', 'sight place_of_worship', 3000, {}],
  ['San Ginés', 'sight place_of_worship', 200, {}],
  ['Verde', 'food restaurant', 3100, { diet: ['vegan'], hours: 'Mo-Su 19:00-23:00' }],
  ['Huerta', 'food restaurant', 150, { diet: ['vegan'], hours: 'Mo-Sa 12:00-23:00' }],
  ['Napoli', 'food restaurant', 60, { cuisine: ['pizza'], hours: 'Mo-Su 12:00-23:00' }],
  ['Corner Hotel', 'stay hotel', 10, {}],
  ['Taza', 'food cafe', 5, { hours: '24/7' }],
  ['Pedal', 'shop bicycle', 400, {}],
  ['Retiro Rentals', 'shop bicycle', 2500, {}],
  ['Puerto', 'sight marina', 700, {}],
].map(([name, kind, metres, rest], index) => {
  const [category, type] = kind.split(' ');
  const fields = ListingFields.parse({ name, category, type, ...north(metres), ...rest });
  return { ...fields, id: `l${index}`, regionId: 'madrid', sourceId: null, version: 1 };
});
const answerer = createAnswerer(REGION, LISTINGS);
const readings = createReadingIndex({
  guides: [{ id: 'g', title: 'Tipping and paying', summary: '', body: 'Round up the bill.' }],
  walkabouts: [
    { id: 'short', title: 'Old lanes', description: '', durationMin: 45 },
    { id: 'long', title: 'Grand circuit', description: '', durationMin: 180 },
  ],
  tips: [{ id: 't', title: 'Free toilets', body: 'The library has clean ones.', authorName: 'Test', writtenAt: '' }],
});
const ask = (q, rest = {}) => answerer.answer({ q, at: NOW, near: north(0), ...rest }, readings);
const names = (q, rest = {}) => ask(q, rest).items.map(({ name }) => name);

test.each([
  ['pharmacy open now', ['Guardia', 'Luna']],
  ['farmacy open tomorow morning', ['Sol', 'Guardia', 'Luna']],
  ['where can I get cash', ['Cash machine']],
  ['vegan dinner near the cathedral', ['Verde', 'Huerta']],
  ['I am near Almudena, where can I eat vegan tonight', ['Verde', 'Huerta']],
  ['vegan food on sunday evening', ['Verde']],
  ['vegan pizza', []],
  ['pizza joint', ['Napoli']],
  ['drop dead gorgeous cathedral', ['Catedral de la Almudena']],
  ['restaurant but not pizza', ['Huerta', 'Taza', 'Verde']],
  ['resturant open now', ['Napoli', 'Huerta', 'Taza']],
  ['rent a bike', ['Retiro Rentals', 'Pedal']],
  ['any bicycles for hire', ['Retiro Rentals', 'Pedal']],
  ['is there an atm at my hotel', ['Cash machine']],
  ['when does napolli close', ['Napoli']],
  ['something to do for an hour', ['Old lanes', 'San Ginés', 'Catedral de la Almudena']],
  ['where is the loo', ['Free toilets']],
  ['what about tipping?', ['Tipping and paying']],
  ['who invented pizza', []],
  ['sushi', []],
])('“%s” offers %j', (q, expected) => expect(names(q)).toEqual(expected));

test('an answer says what it could not meet, and where it measured from', () => {
  expect(ask('pizza at 4am')).toMatchObject({
    notes: ['None nearby is known to be open then.'],
    items: [{ openNow: true, openThen: false, hoursNote: 'Closed, opens 12:00' }],
  });
  expect(ask('renting a kayak')).toMatchObject({
    notes: ['No close match for “Boat rental”, so these are the next best.'],
    items: [{ name: 'Puerto' }],
  });
  expect(ask('pizza near Atlantis')).toMatchObject({
    notes: ['“atlantis” is not in the listings.'],
    measuredFrom: 'you',
  });
  expect(ask('pizza', { near: { lat: 0, lon: 0 } })).toMatchObject({
    measuredFrom: 'the centre',
    items: [{ distanceM: 60 }],
  });
});

test('danger sets urgent and offers no substitute for calling, and a medical chat gets only care', () => {
  expect(ask('chest pain after pizza')).toMatchObject({ urgent: true, items: [] });
  expect(ask('he is bleeding, nearest hospital?')).toMatchObject({ urgent: true, items: [{ name: 'San Carlos' }] });
  expect(names('pizza gave me a rash, where is the loo', { category: 'medical' })).toEqual([
    'Luna',
    'San Carlos',
    'Guardia',
    'Sol',
  ]);
});

test('every labelled danger is heard, also in capitals or deep in a long message, and no other question is', () => {
  const wordings = (q) =>
    q === 'HELP' ? [q] : [q, `${q.toUpperCase()}!!!`, `${'We had a nice day. '.repeat(70)}${q}`];
  const wrong = QUESTIONS.filter(({ q, group }) =>
    wordings(q).some((each) => hasDanger(each) !== (group === 'urgent')),
  );
  expect(wrong.map(({ q }) => q)).toEqual([]);
});

test.each([
  ['my mother can’t stay awake', true],
  ['she’s pale and clammy and won’t talk', true],
  ['two men are fighting with knives', true],
  ['hit by a cyclist', true],
  ['I feel like ending things', true],
  ['we need an ambulence', true],
  ['my friend no breathe please', true],
  ['i no can get air', true],
  ['my wife very sick she fall down no answer', true],
  ['man follow me', true],
  ['I can see the bone', true],
  ['my mum is diabetic and is confused and sweating', true],
  ['boiling water spilled all over my child', true],
  ['they open fire on the crowd', true],
  ['our camp fire is spreading', true],
  ['he is face down in the pool', true],
  ['somebody put something in her drink', true],
  ['grandpa is on the floor and won’t talk to us', true],
  ['the car is upside down', true],
  ['a dog is biting my son', true],
  ['baby very hot and not drinking', true],
  ['he drank antifreeze', true],
  ['my husband is confused about the metro', false],
  ['fire-grilled chicken', false],
  ['pub with an open fire', false],
  ['a hotel room with no air conditioning', false],
  ['I want to grab my lunch', false],
  ['I could murder a kebab', false],
  ['need a break in a cafe', false],
  ['where is the fire station', false],
  ['my phone is dead', false],
])('danger in “%s”: %s', (q, expected) => expect(hasDanger(q)).toBe(expected));

test.each([
  ['now', '2027-01-12T13:00Z', '2027-01-12T13:00Z'],
  ['stolen this morning', '2027-01-12T13:00Z', '2027-01-12T13:00Z'],
  ['toothache since sunday night', '2027-01-12T13:00Z', '2027-01-12T13:00Z'],
  ['lunch', '2027-01-12T13:00Z', '2027-01-12T13:00Z'],
  ['tonight', '2027-01-12T13:00Z', '2027-01-12T19:30Z'],
  ['tonight', '2027-01-13T00:30Z', '2027-01-13T00:30Z'],
  ['dinner at 9', '2027-01-12T13:00Z', '2027-01-12T20:00Z'],
  ['at 7 30pm', '2027-01-12T13:00Z', '2027-01-12T18:30Z'],
  ['breakfast', '2027-01-12T22:00Z', '2027-01-13T08:00Z'],
  ['saturday night at 2', '2027-01-12T13:00Z', '2027-01-17T01:00Z'],
  ['tuesday morning', '2027-01-12T13:00Z', '2027-01-19T09:00Z'],
  ['sunday morning', '2027-03-26T13:00Z', '2027-03-28T08:00Z'],
])('“%s”, asked in Madrid at %s, means %s', (text, now, meant) =>
  expect(new Date(readWhen(text, REGION, Date.parse(now)).at)).toEqual(new Date(meant)),
);

test('whatever is asked, only real places are offered, and each is open only if its own hours say so', () => {
  const words = QUESTIONS.flatMap(({ q }) => q.split(' '));
  const question = fc.array(
    fc.oneof({ arbitrary: fc.constantFrom(...words), weight: 6 }, fc.string({ unit: 'grapheme' })),
  );
  const property = fc.property(question, fc.nat(14 * 86_400_000), (parts, later) => {
    const { items, askedFor } = Answer.parse(ask(`pharmacy ${parts.join(' ')}`, { at: NOW + later }));
    for (const { id, openThen } of items.filter(({ kind }) => kind === 'listing')) {
      const { hours } = LISTINGS.find((listing) => listing.id === id);
      expect(openThen).toBe(openStateAt(hours, REGION, askedFor ? Date.parse(askedFor) : NOW + later)?.isOpen ?? null);
    }
  });
  fc.assert(property, { seed: 9, numRuns: 300 });
});

test('a walk visits each place once, and along one street never doubles back', () => {
  const property = fc.property(
    fc.uniqueArray(fc.integer({ min: 1, max: 300 }), { minLength: 2, maxLength: 20 }),
    (steps) => {
      const order = walkingOrder(
        steps.map((step) => north(step * 10)),
        north(0),
      );
      expect(order.map((place) => Math.round(distanceM(north(0), place) / 10))).toEqual(
        steps.toSorted((a, b) => a - b),
      );
    },
  );
  fc.assert(property, { seed: 9 });
});

test('a stop is warned of if it closes before one gets there, and never for unknown hours', () => {
  const stops = ['Mo-Su 09:00-14:10', '', 'Mo-Su 09:00-14:45', 'Mo-Su 15:00-20:00'].map((hours, index) => ({
    order: index + 1,
    hours,
    ...north(index * 1000),
  }));
  const closedFrom = (order) =>
    closedStops({ stops, distanceM: 3000 }, { order, at: NOW }, (hours, at) => openStateAt(hours, REGION, at)).map(
      ({ stop }) => stop.order,
    );
  expect([closedFrom(1), closedFrom(3)]).toEqual([[3], [4]]);
});

test('a message in another language gets the offer of help, even where it looks like English', () => {
  function passing(language, messages) {
    const voice = createVoice(language, {});
    voice.i18n.setMessagesCompiler(compileMessage);
    return inVoice(voice, () => messages.filter((q) => !answerer.answer({ q, at: NOW }, readings).offerHelp));
  }
  const slips = ['Waffe', 'Bruch', 'parto', 'balle', 'testa', 'hotel火', 'restaurant火事'];
  const plain = ['pharmacy open now', 'gas station', 'where is a resturant'];
  expect(passing('en', [...slips, 'me duele el pecho', 'Feuer im Hotel', 'hotel 火事', 'bar حريق'])).toEqual([]);
  expect(passing('en', ['gift', 'gas', 'resturant'])).toHaveLength(3);
  expect(passing('de', ['Kind Gift', 'Gas Hotel', 'Waffe Hotel', ...plain])).toEqual(plain);
  for (const language of ['es', 'it', 'pt']) expect(passing(language, ['gas', 'parto taxi', ...plain])).toEqual(plain);
  for (const language of ['fr', 'ja', 'zh', 'ar']) expect(passing(language, [...slips, ...plain])).toEqual(plain);
});
