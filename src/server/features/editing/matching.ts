import { createHash } from 'node:crypto';
import type { Business, ListingFields } from '../../../contract/explore.ts';
import { distanceM, type Position } from '../../../contract/geo.ts';
import { fold } from '../../../contract/text.ts';

/** Two sources rarely put one place further apart, and two branches of a chain are rarely closer. */
const SAME_PLACE_WITHIN_M = 40;
/** Wider than that distance up to 68° north or south. */
const CELL_DEGREES = 0.001;
const MAX_PER_CELL = 50;

export type Place = Position & Partial<Pick<ListingFields, 'name' | 'type'>>;

function labelOf({ name, type }: Place): string {
  return name ? fold(name) || name : `type ${type}`;
}

/** The same for the same row in any later import, so a listing is found again after an editor renames or moves it. */
export function importedId(regionId: string, place: Place, idInFile = ''): string {
  const key = JSON.stringify([regionId, labelOf(place), place.lat.toFixed(5), place.lon.toFixed(5), idInFile]);
  return `${regionId}-i${createHash('sha256').update(key).digest('hex').slice(0, 20)}`;
}

/** Finds the listings with a place's name around its position, nearest first. */
export function indexNamesakes(listings: Business[]): (place: Place) => Business[] {
  const cellOf = (label: string, { lat, lon }: Position, north = 0, east = 0): string =>
    `${Math.floor(lat / CELL_DEGREES) + north} ${Math.floor(lon / CELL_DEGREES) + east} ${label}`;
  const cells = new Map<string, Business[]>();
  const labels = new Set<string>();
  for (const listing of listings) {
    const label = labelOf(listing);
    const cell = cells.get(cellOf(label, listing)) ?? [];
    if (cell.length < MAX_PER_CELL) cell.push(listing);
    cells.set(cellOf(label, listing), cell);
    labels.add(label);
  }
  return (place) => {
    const label = labelOf(place);
    if (!labels.has(label)) return [];
    return [-1, 0, 1]
      .flatMap((north) => [-1, 0, 1].flatMap((east) => cells.get(cellOf(label, place, north, east)) ?? []))
      .filter((listing) => distanceM(listing, place) <= SAME_PLACE_WITHIN_M)
      .sort((one, other) => distanceM(one, place) - distanceM(other, place));
  };
}
