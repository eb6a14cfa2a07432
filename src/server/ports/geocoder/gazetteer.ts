import Sqlite from 'better-sqlite3';
import { maxBy, once } from 'es-toolkit';
import { distanceM, type Position } from '../../../contract/geo.ts';
import { type City, countryName } from '../../../contract/regions.ts';
import { fold } from '../../../contract/text.ts';
import { packagePath } from '../../paths.ts';
import type { Geocoder } from './port.ts';

export const GAZETTEER_FILE = packagePath('dist/gazetteer.sqlite');
const MAX_RESULTS = 8;
const NEARBY_M = 50_000;
const NEARBY_DEGREES = 0.46;

export interface GazetteerCity extends City {
  timezone: string;
  population: number;
}

const open = once(() => new Sqlite(GAZETTEER_FILE, { readonly: true }));

/**
 * Cities called `name` in any language, the likeliest first. With `orStartingWith`, those whose
 * name only starts so follow. "Porto, Portugal" and "Porto, PT" narrow it to a country.
 */
export function findCities(query: string, { orStartingWith = false } = {}): GazetteerCity[] {
  const [name = '', ...rest] = query.split(',').map(fold);
  const country = rest.at(-1);
  if (!name) return [];
  // A city's own name counts for more than one of its many other names.
  const cities = open()
    .prepare<object, GazetteerCity>(
      `select cities.*, max(names.name = :name) as isExact,
              max((population + 1) * (case when isMain then 10 else 1 end)) as weight
       from names join cities on cities.id = names.cityId
       where names.name between :name and :last
       group by cities.id order by isExact desc, weight desc limit 200`,
    )
    .all({ name, last: orStartingWith && name.length > 2 ? `${name}\u{10ffff}` : name });
  if (!country) return cities;
  return cities.filter(
    ({ countryCode }) => fold(countryCode) === country || fold(countryName(countryCode)).startsWith(country),
  );
}

/** A large city claims its outskirts, but not a town whose centre one is standing in. */
function cityAt(position: Position): GazetteerCity | undefined {
  const nearby = open()
    .prepare<object, GazetteerCity>(
      `select * from cities where lat between :lat - :span and :lat + :span
       and min(abs(lon - :lon), 360 - abs(lon - :lon)) * cos(radians(:lat)) <= :span`,
    )
    .all({ lat: position.lat, lon: position.lon, span: NEARBY_DEGREES })
    .filter((city) => distanceM(city, position) <= NEARBY_M);
  return maxBy(nearby, (city) => (city.population + 500) / (distanceM(city, position) + 1500) ** 2);
}

/** GeoNames' code for the state or province of that country's nearest town. */
export function areaCodeAt(countryCode: string, { lat, lon }: Position): string | undefined {
  return open()
    .prepare<object, { areaCode: string }>(
      `select * from cities where lat between :lat - :span and :lat + :span and countryCode = :countryCode
       order by abs(lat - :lat) + abs(lon - :lon) limit 1`,
    )
    .get({ countryCode, lat, lon, span: NEARBY_DEGREES })?.areaCode;
}

export const gazetteer: Geocoder = {
  attribution: 'Place names from GeoNames (CC BY 4.0)',
  searchCities: async (query) => findCities(query, { orStartingWith: true }).slice(0, MAX_RESULTS),
  cityAt: async (position) => cityAt(position),
  placeAt: async (position) => cityAt(position)?.name,
};
