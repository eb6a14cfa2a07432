import * as z from 'zod';
import { queryNumber } from './endpoint.ts';
import { formatUnit, usesMiles } from './language/formats.ts';
import { msg } from './language/words.ts';

const EARTH_RADIUS_M = 6_371_009;
const MILE_M = 1609.344;
const FOOT_M = 0.3048;
const RADIANS = Math.PI / 180;

export const Lat = z
  .number({ error: msg('Give a latitude.') })
  .min(-90)
  .max(90);
export const Lon = z
  .number({ error: msg('Give a longitude.') })
  .min(-180)
  .max(180);
export const Position = z.object({ lat: Lat, lon: Lon });
export type Position = z.infer<typeof Position>;
export const PositionQuery = z.object({ lat: queryNumber(Lat), lon: queryNumber(Lon) });

export function distanceM(from: Position, to: Position): number {
  const halfLat = Math.sin(((to.lat - from.lat) * RADIANS) / 2);
  const halfLon = Math.sin(((to.lon - from.lon) * RADIANS) / 2);
  const h = halfLat ** 2 + Math.cos(from.lat * RADIANS) * Math.cos(to.lat * RADIANS) * halfLon ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(h)));
}

/** No more exact than a position is: to 10 metres or 50 feet, then to a tenth, then whole. */
export function formatDistance(metres: number): string {
  const rounded = (value: number, step: number): number => Math.max(step, Math.round(value / step) * step);
  const long = (value: number, unit: string): string => formatUnit(value, unit, value < 10 ? 1 : 0);
  if (!usesMiles()) return metres < 995 ? formatUnit(rounded(metres, 10), 'meter') : long(metres / 1000, 'kilometer');
  const miles = metres / MILE_M;
  return miles < 0.1 ? formatUnit(rounded(metres / FOOT_M, 50), 'foot') : long(miles, 'mile');
}

export function formatPosition({ lat, lon }: Position): string {
  return `${lat.toFixed(5)}, ${lon.toFixed(5)}`;
}
