import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createAnswerer } from '../../src/contract/answers/answerer.ts';
import { createReadingIndex } from '../../src/contract/answers/readings.ts';
import { createListingSearch } from '../../src/contract/explore/search.ts';
import { ListingFields } from '../../src/contract/explore.ts';

const CENTRE = { lat: 40, lon: -3 };
const REGION = { name: 'Madrid', timezone: 'Europe/Madrid', countryCode: 'ES', centreLat: 40, centreLon: -3 };
const NO_READINGS = createReadingIndex({ guides: [], walkabouts: [], tips: [] });
const ASKED = 'cafe|pizza|huerta|huertas|hureta|casa verde|cafe near luna|hotel on calle mayor|mayor|'.split('|');

const id = fc.constantFrom(...'abcdef');
const listing = fc
  .record({
    id,
    name: fc.constantFrom('Huerta', 'Huertas', 'Casa Verde', 'Luna Luna', 'Cafe', ''),
    type: fc.constantFrom('cafe', 'hotel', ''),
    cuisine: fc.subarray(['pizza', 'spanish']),
    address: fc.constantFrom('Calle Mayor 1', 'Gran Via 2', ''),
    lat: fc.integer({ min: 0, max: 20 }).map((steps) => 40 + steps / 1000),
  })
  .map((fields) => ({ id: fields.id, ...ListingFields.parse({ category: 'food', lon: -3, ...fields }) }));
const listings = fc.uniqueArray(listing, { selector: (each) => each.id });

const ENGINES = {
  search: { create: (all) => createListingSearch(all, CENTRE), ask: (search, q) => search.find({ q }) },
  answerer: {
    create: (all) => createAnswerer(REGION, all),
    ask: (answerer, q) => answerer.answer({ q, at: 0 }, NO_READINGS),
  },
};

test.for(Object.entries(ENGINES))('a revised %s replies as a new one would', ([, { create, ask }]) => {
  fc.assert(
    fc.property(listings, fc.array(fc.tuple(fc.array(id), listings), { maxLength: 4 }), (initial, revisions) => {
      const revised = create(initial);
      let current = initial;
      for (const [removed, saved] of revisions) {
        const outdated = new Set([...removed, ...saved.map((each) => each.id)]);
        current = [...current.filter((each) => !outdated.has(each.id)), ...saved];
        revised.revise(outdated, saved);
        const fresh = create(current);
        for (const q of ASKED) expect(ask(revised, q), q).toEqual(ask(fresh, q));
      }
    }),
    { seed: 11 },
  );
});
