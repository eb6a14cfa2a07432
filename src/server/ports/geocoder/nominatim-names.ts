import { compact, uniq, uniqWith } from 'es-toolkit';
import * as z from 'zod';
import { distanceM, Position } from '../../../contract/geo.ts';
import type { City } from '../../../contract/regions.ts';

const TOWN_KEYS = ['city', 'town', 'village', 'municipality', 'hamlet', 'county', 'state', 'province'];
const DISTRICT_KEYS = ['neighbourhood', 'quarter', 'suburb', 'city_district'];
/** A town often comes twice, as its boundary and as its centre. */
const SAME_TOWN_M = 20_000;

/** Every field may be missing, and a miss of `/reverse` has none of them. */
export const Found = z.object({
  name: z.string().nullish(),
  display_name: z.string().optional(),
  lat: z.coerce.number().optional(),
  lon: z.coerce.number().optional(),
  address: z.record(z.string(), z.string()).default({}),
});
type Found = z.infer<typeof Found>;

function firstOf(keys: string[], { address }: Found): string | undefined {
  return keys.map((key) => address[key]).find(Boolean);
}

function toCity(name: string | undefined, { address }: Found, position: Position | undefined): City | undefined {
  if (!name || !position) return undefined;
  return { name, countryCode: address.country_code?.toUpperCase() ?? '', ...position };
}

/** A result's own name comes first, since `city` may be its parent and `town` one of its districts. */
export function toCities(results: Found[]): City[] {
  const cities = results.map((found) => {
    const name = found.name || firstOf(TOWN_KEYS, found) || found.display_name?.split(',')[0];
    return toCity(name, found, Position.safeParse(found).data);
  });
  return uniqWith(compact(cities), (one, other) => one.name === other.name && distanceM(one, other) < SAME_TOWN_M);
}

/** The result's own position may be the middle of a vast county, so the one asked about is kept. */
export function toCityAt(found: Found, { lat, lon }: Position): City | undefined {
  return toCity(firstOf(TOWN_KEYS, found), found, { lat, lon });
}

/** Never the building or the street, which could tell where someone sleeps. */
export function toPlaceName(found: Found): string | undefined {
  return uniq(compact([firstOf(DISTRICT_KEYS, found), firstOf(TOWN_KEYS, found)])).join(', ') || undefined;
}
