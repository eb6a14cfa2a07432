import Sqlite from 'better-sqlite3';
import { maxBy, once, partition, range, uniqBy } from 'es-toolkit';
import { distanceM, type Position } from '../../../contract/geo.ts';
import type { City } from '../../../contract/regions.ts';
import { fold } from '../../../contract/values/text.ts';
import { packagePath } from '../../paths.ts';
import type { Geocoder } from './port.ts';
import { liesIn } from './whereabouts.ts';

export const GAZETTEER_FILE = packagePath('dist/gazetteer.sqlite');
const MAX_RESULTS = 8;
const MAX_WORDS = 10;
const NEARBY_M = 50_000;
const NEARBY_DEGREES = 0.46;

export interface GazetteerCity extends City {
  id: number;
  areaCode: string;
  timezone: string;
  population: number;
}

const open = once(() => new Sqlite(GAZETTEER_FILE, { readonly: true }));

/** Those called `name` in any language, the likeliest first. With `orStartingWith`, those whose name only starts so follow. */
function citiesCalled(name: string, orStartingWith = false): (GazetteerCity & { isExact: number })[] {
  // A city's own name counts for more than one of its many other names.
  return open()
    .prepare<object, GazetteerCity & { isExact: number }>(
      `select cities.*, max(names.name = :name) as isExact,
              max((population + 1) * (case when isMain then 10 else 1 end)) as weight
       from names join cities on cities.id = names.cityId
       where names.name between :name and :last and :name <> ''
       group by cities.id order by isExact desc, weight desc limit 200`,
    )
    .all({ name, last: orStartingWith && name.length > 2 ? `${name}\u{10ffff}` : name });
}

/** Each way to cut the words in two, the longest start first. */
function cutsOf(text: string): [start: string, end: string][] {
  const words = text.split(' ', MAX_WORDS);
  return range(words.length - 1, 0, -1).map((at) => [words.slice(0, at).join(' '), words.slice(at).join(' ')]);
}

/** A country or state may come after the name or before it, with a comma or without: "Porto, PT", "Lisbon Portugal". */
export function findCities(query: string, { orStartingWith = false } = {}): GazetteerCity[] {
  const [name = '', ...rest] = query.split(',').map(fold).filter(Boolean);
  const where = rest.at(-1);
  const called = citiesCalled(name, orStartingWith).filter((city) => !where || liesIn(city, where));
  const cuts = cutsOf(fold(query));
  const placed = [...cuts, ...cuts.map(([start, end]) => [end, start] as const)].flatMap(([city, whereabouts]) =>
    citiesCalled(city).filter((each) => liesIn(each, whereabouts)),
  );
  const [exact, begun] = partition(called, ({ isExact }) => isExact === 1);
  return uniqBy([...exact, ...placed, ...begun], ({ id }) => id);
}

/** What follows the name may be a province that is not listed here. The results show their countries. */
function searchCities(query: string): GazetteerCity[] {
  const found = findCities(query, { orStartingWith: true });
  if (found.length > 0) return found;
  return (
    cutsOf(fold(query))
      .map(([name]) => citiesCalled(name))
      .find(({ length }) => length > 0) ?? []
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
  searchCities: async (query) => searchCities(query).slice(0, MAX_RESULTS),
  cityAt: async (position) => cityAt(position),
  placeAt: async (position) => cityAt(position)?.name,
};
