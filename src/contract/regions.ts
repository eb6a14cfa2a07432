import { minBy } from 'es-toolkit';
import * as z from 'zod';
import { endpoint, Id, pageOf } from './endpoint.ts';
import { distanceM, Lat, Lon, type Position, PositionQuery } from './geo.ts';
import { displayName } from './language/formats.ts';
import { msg } from './language/words.ts';
import { requiredText } from './values/text.ts';

export const REGION_REACH_M = 50_000;

export const CountryCode = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^[A-Z]{2}$/, { error: msg('Use a two-letter country code such as PT.') });

export const Region = z.object({
  id: Id,
  name: z.string(),
  countryCode: z.string(),
  centreLat: Lat,
  centreLon: Lon,
  emergencyNumber: z.string(),
  timezone: z.string(),
  /** The state or province, by its local name, where it has public holidays of its own. */
  subdivision: z.string().optional(),
});
export type Region = z.infer<typeof Region>;

export const City = z.object({ name: z.string(), countryCode: z.string(), lat: Lat, lon: Lon });
export type City = z.infer<typeof City>;

export function centreOf(region: Pick<Region, 'centreLat' | 'centreLon'>): Position {
  return { lat: region.centreLat, lon: region.centreLon };
}

export function isWithinReach(region: Region, position: Position): boolean {
  return distanceM(centreOf(region), position) <= REGION_REACH_M;
}

export function nearestRegion<R extends Region>(regions: readonly R[], position: Position): R | undefined {
  return minBy(regions, (region) => distanceM(centreOf(region), position));
}

/** The served region that a city or a device belongs to, if any. */
export function regionCovering(regions: readonly Region[], position: Position): Region | undefined {
  const nearest = nearestRegion(regions, position);
  return nearest && isWithinReach(nearest, position) ? nearest : undefined;
}

export function countryName(countryCode: string): string {
  return countryCode && displayName('region', countryCode);
}

const Cities = pageOf(City).extend({ attribution: z.string() });

export const regionsApi = {
  list: endpoint({
    method: 'GET',
    path: '/regions',
    summary: 'List the served regions',
    access: 'user',
    reply: pageOf(Region),
  }),
  searchCities: endpoint({
    method: 'GET',
    path: '/cities',
    summary: 'Find cities by any of their names',
    access: 'user',
    query: z.object({ q: requiredText(100, msg('Type the name of a city.')) }),
    reply: Cities,
  }),
  cityAt: endpoint({
    method: 'GET',
    path: '/cities/nearest',
    summary: 'Name the city at a position; no items far from any',
    access: 'user',
    query: PositionQuery,
    reply: Cities,
  }),
};
