import { readdirSync, readFileSync } from 'node:fs';
import { mapValues, pick } from 'es-toolkit';
import { describe, expect, onTestFinished, test } from 'vitest';
import { regionsApi } from '../../src/contract/regions.ts';
import { DAY_MS, MINUTE_MS } from '../../src/server/clock.ts';
import { closeContext, openContext } from '../../src/server/create.ts';
import { openWorld } from '../support/api.ts';
import { hasRealData, realFile } from '../support/files.ts';
import { startNominatim } from '../support/services/nominatim.ts';
import { MUNICH, PORTO } from '../support/world.ts';

const MID_ATLANTIC = { lat: 30, lon: -40 };

/** The clock skips the rest of each second's wait, unless `isPatient`. */
async function withNominatim({ isPatient = false } = {}) {
  let aheadMs = 0;
  const clock = { now: () => Date.now() + aheadMs, isSteady: true, skip: (ms) => (aheadMs += ms) };
  const nominatim = await startNominatim();
  onTestFinished(nominatim.close);
  const world = await openWorld({ environment: nominatim.environment, overrides: { clock }, regions: ['Porto'] });
  const geocoder = mapValues(
    pick(world.ctx.geocoder, ['searchCities', 'cityAt', 'placeAt']),
    (ask) => (question) => ask(question).finally(() => clock.skip(isPatient ? 0 : 1000)),
  );
  return { world, clock, nominatim, geocoder };
}

async function withGazetteer() {
  const world = await openWorld({ regions: ['Porto'] });
  return { world, geocoder: world.ctx.geocoder };
}

describe.for([
  ['GeoNames', withGazetteer],
  ['Nominatim', withNominatim],
])('%s', ([credit, start]) => {
  test('a city is found by any of its names and by a position, with its credit', async () => {
    const { world } = await start();
    const { api } = await world.person();
    const { items, attribution } = await api(regionsApi.searchCities, { query: { q: 'München' } });
    expect(items[0]).toEqual({
      name: 'Munich',
      countryCode: 'DE',
      lat: expect.closeTo(MUNICH.lat, 1),
      lon: expect.closeTo(MUNICH.lon, 1),
    });
    expect(attribution).toContain(credit);
    expect((await api(regionsApi.cityAt, { query: PORTO })).items).toMatchObject([
      { name: 'Porto', countryCode: 'PT' },
    ]);
  });

  test('a place has no street or house number, and nowhere has no name', async () => {
    const { geocoder } = await start();
    expect(await geocoder.placeAt(PORTO)).toMatch(/^(Baixa, )?Porto$/);
    expect(await geocoder.placeAt(MID_ATLANTIC)).toBeUndefined();
    expect(await geocoder.cityAt(MID_ATLANTIC)).toBeUndefined();
    expect(await geocoder.searchCities('Xqzzy & ?q=1')).toEqual([]);
  });
});

describe('only Nominatim', () => {
  test('two servers together ask at most once a second, and say who they are', async () => {
    const { world, nominatim, geocoder } = await withNominatim({ isPatient: true });
    const other = await openContext(world.ctx.settings);
    onTestFinished(() => closeContext(other));
    await Promise.all([geocoder.placeAt(PORTO), other.geocoder.placeAt(MUNICH), geocoder.searchCities('Porto')]);
    const [first, second, third] = nominatim.requests;
    expect(Math.min(second.at - first.at, third.at - second.at)).toBeGreaterThanOrEqual(1000);
    expect(first.userAgent).toMatch(/^travel-assistant-chat\/\S+ \(operator@example\.org\)$/);
  });

  test('positions are rounded, and answers and misses are kept for 30 days, across restarts', async () => {
    const { world, clock, nominatim, geocoder } = await withNominatim();
    await Promise.all([geocoder.placeAt(PORTO), geocoder.placeAt({ ...PORTO, lat: PORTO.lat + 0.0002 })]);
    await geocoder.searchCities('No such town');
    await world.restart();
    expect(await world.ctx.geocoder.placeAt(PORTO)).toBe('Baixa, Porto');
    await world.ctx.geocoder.searchCities('no  such TOWN');
    expect(nominatim.requests).toHaveLength(2);
    expect(nominatim.requests[0].url.search).toContain('lat=41.146&lon=-8.611&');
    clock.skip(30 * DAY_MS);
    await world.ctx.geocoder.placeAt(PORTO);
    expect(nominatim.requests).toHaveLength(3);
  });

  test('a village is named; no address and a 429 leave the place empty, and the 429 pauses all requests', async () => {
    const { clock, nominatim, geocoder } = await withNominatim();
    nominatim.replies.push({ address: { village: 'Amalfi' } }, { display_name: '12, Sample Street' }, 429);
    expect(await geocoder.placeAt({ lat: 1, lon: 1 })).toBe('Amalfi');
    expect(await geocoder.placeAt({ lat: 2, lon: 2 })).toBeUndefined();
    expect(await geocoder.placeAt(PORTO)).toBeUndefined();
    expect(await geocoder.placeAt(MUNICH)).toBeUndefined();
    expect(nominatim.requests).toHaveLength(3);
    clock.skip(MINUTE_MS);
    expect(await geocoder.placeAt(PORTO)).toBe('Baixa, Porto');
  });

  test('while it is down, cities come from the bundled table', async () => {
    const { nominatim, geocoder } = await withNominatim();
    nominatim.goDown();
    expect((await geocoder.searchCities('Lisboa'))[0].name).toBe('Lisbon');
    expect((await geocoder.cityAt(PORTO)).name).toBe('Porto');
    expect(await geocoder.placeAt(PORTO)).toBeUndefined();
  });

  test('the specification’s example record, which has no position, gives its city', async () => {
    const { nominatim, geocoder } = await withNominatim();
    const record = {
      display_name: 'Harbour Road, Seaview, Westshire, Exampleland',
      address: { city: 'Seaview', country_code: 'xx' },
    };
    nominatim.replies.push(record, record);
    expect(await geocoder.placeAt(PORTO)).toBe('Seaview');
    expect(await geocoder.cityAt(PORTO)).toEqual({ name: 'Seaview', countryCode: 'XX', ...PORTO });
  });

  test.skipIf(!hasRealData)('recorded replies of the real service give sensible names', async () => {
    const { nominatim, geocoder } = await withNominatim();
    const names = {};
    for (const [index, file] of readdirSync(realFile('nominatim')).entries()) {
      nominatim.replies.push(JSON.parse(readFileSync(realFile(`nominatim/${file}`), 'utf8')));
      names[file.replace('.json', '')] = file.startsWith('reverse')
        ? await geocoder.placeAt({ lat: index, lon: 0 })
        : (await geocoder.searchCities(file))
            .slice(0, 2)
            .map(({ name, countryCode }) => `${name} ${countryCode}`)
            .join();
    }
    expect(names).toEqual({
      'reverse-error': undefined,
      'reverse-paris-cafe-old': 'Beaubourg, Paris',
      'reverse-tokyo-ward': 'Sarue 1-chome, Koto',
      'reverse-washington': 'Washington',
      'search-archipelago-madeira': 'Madeira PT,Madeira Island PT',
      'search-empty': '',
      'search-istanbul-city-and-town': 'Istanbul TR',
      'search-moscow': 'Moscow RU',
      'search-munich': 'Munich DE',
      'search-no-country': 'Italia ',
      'search-porto': 'Porto PT',
      'search-province-kyoto': 'Kyoto Prefecture JP',
      'search-tokyo-many': 'Hachioji JP,Chofu JP',
      'search-town-assisi': 'Assisi IT',
      'search-town-inside-city': 'Santa Iria de Azoia PT',
      'search-vancouver': 'Vancouver CA',
      'search-venice-duplicates': 'Venice IT',
      'search-village-amalfi': 'Amalfi IT',
    });
  });
});
