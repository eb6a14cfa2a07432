import * as z from 'zod';
import { queryNumber } from './endpoint.ts';

const EARTH_RADIUS_M = 6_371_009;
const RADIANS = Math.PI / 180;

export const Lat = z.number('Give a latitude.').min(-90).max(90);
export const Lon = z.number('Give a longitude.').min(-180).max(180);
export const Position = z.object({ lat: Lat, lon: Lon });
export type Position = z.infer<typeof Position>;
export const PositionQuery = z.object({ lat: queryNumber(Lat), lon: queryNumber(Lon) });

export function distanceM(from: Position, to: Position): number {
  const halfLat = Math.sin(((to.lat - from.lat) * RADIANS) / 2);
  const halfLon = Math.sin(((to.lon - from.lon) * RADIANS) / 2);
  const h = halfLat ** 2 + Math.cos(from.lat * RADIANS) * Math.cos(to.lat * RADIANS) * halfLon ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(h)));
}

export function formatDistance(metres: number): string {
  if (metres < 995) return `${Math.max(10, Math.round(metres / 10) * 10)} m`;
  const km = metres < 10_000 ? Math.round(metres / 100) / 10 : Math.round(metres / 1000);
  return `${km.toLocaleString('en')} km`;
}

export function formatPosition({ lat, lon }: Position): string {
  return `${lat.toFixed(5)}, ${lon.toFixed(5)}`;
}
