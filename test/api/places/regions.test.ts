import { expect } from 'vitest';
import { regionsApi } from '../../../src/contract/regions.ts';
import { expectProblem, test } from '../../support/api.ts';
import { PORTO } from '../../support/world.ts';

const describeFirst = ({ items: [city] }) => city && `${city.name} ${city.countryCode}`;

test('a city is found by its name in any language, however it is typed', async ({ world }) => {
  const { api } = await world.person();
  const expected = {
    München: 'Munich DE',
    ' MUNCHEN ': 'Munich DE',
    Oporto: 'Porto PT',
    Москва: 'Moscow RU',
    東京: 'Tokyo JP',
    lodz: 'Łódź PL',
    Vancouv: 'Vancouver CA',
    'Vancouver, United States': 'Vancouver US',
    'Lisbon Portugal': 'Lisbon PT',
    'portugal lisboa': 'Lisbon PT',
    'Lisbon in Port': 'Lisbon PT',
    'München Deutschland': 'Munich DE',
    'Munich Bavaria': 'Munich DE',
    'London Canada': 'London CA',
    'London, UK': 'London GB',
    'Perth Scotland': 'Perth GB',
    'Paris TX': 'Paris US',
    'Paris, Texas, U.S.A.': 'Paris US',
    'San Jose Costa Rica': 'San José CR',
    'New York USA': 'New York City US',
    'Porto Alegre': 'Porto Alegre BR',
    'Porto Ale': 'Porto Alegre BR',
    'Mexico City': 'Mexico City MX',
    '%': undefined,
    Xqzzyville: undefined,
  };
  for (const [q, city] of Object.entries(expected))
    expect(describeFirst(await api(regionsApi.searchCities, { query: { q } })), q).toBe(city);
});

test('a position is named after its city, and the open sea after none', async ({ world }) => {
  const { api } = await world.person();
  const cityAt = async (query) => describeFirst(await api(regionsApi.cityAt, { query }));
  expect(await cityAt(PORTO)).toBe('Porto PT');
  expect(await cityAt({ lat: 48.8606, lon: 2.3376 })).toBe('Paris FR');
  expect(await cityAt({ lat: 43.0707, lon: 12.6171 })).toBe('Assisi IT');
  expect(await cityAt({ lat: 35, lon: -40 })).toBeUndefined();
  await expectProblem(cityAt({ lat: '', lon: 0 }), 400, 'invalid_input', 'lat');
});
