import { createHash } from 'node:crypto';
import { sortBy } from 'es-toolkit';
import type { ListingFields } from '../../../contract/explore.ts';
import { distanceM, type Position } from '../../../contract/geo.ts';
import { fold } from '../../../contract/values/text.ts';

/** Two sources rarely put one place further apart, and two branches of a chain are rarely closer. */
export const SAME_PLACE_WITHIN_M = 40;
/** Wider than that distance up to 68° north or south. */
const CELL_DEGREES = 0.001;
const MAX_PER_CELL = 50;

type Fields = Partial<ListingFields>;
export type Place = Position & Fields;

export function isPlace(fields: Fields): fields is Place {
  return fields.lat !== undefined;
}

export function labelOf({ name, type }: Fields): string {
  return name ? fold(name) || name : `type ${type}`;
}

/** Undefined unless both give it. */
export function haveSame(field: 'address' | 'phone', one: Fields, other: Fields): boolean | undefined {
  const [first, second] = [one, other].map((fields) => fold(fields[field] ?? '').replaceAll(' ', ''));
  return first && second ? first === second : undefined;
}

export function digestOf(...parts: unknown[]): string {
  return createHash('sha256').update(JSON.stringify(parts)).digest('hex').slice(0, 20);
}

/** The same for the same row in any import. Stored listings are found by it, so it must never be made another way. */
export function importedId(regionId: string, place: Place, idInFile = ''): string {
  return `${regionId}-i${digestOf(regionId, labelOf(place), place.lat.toFixed(5), place.lon.toFixed(5), idInFile)}`;
}

/** Finds the items with a place's name around its position, nearest first. */
export function indexNamesakes<Item>(
  items: Item[],
  placeOf: (item: Item) => Place | undefined,
): (place: Place, withinM?: number) => Item[] {
  const cellOf = (label: string, { lat, lon }: Position, north = 0, east = 0): string =>
    `${Math.floor(lat / CELL_DEGREES) + north} ${Math.floor(lon / CELL_DEGREES) + east} ${label}`;
  const cells = new Map<string, { item: Item; at: Position }[]>();
  const labels = new Set<string>();
  for (const item of items) {
    const at = placeOf(item);
    if (!at) continue;
    const label = labelOf(at);
    const cell = cells.get(cellOf(label, at)) ?? [];
    if (cell.length < MAX_PER_CELL) cell.push({ item, at });
    cells.set(cellOf(label, at), cell);
    labels.add(label);
  }
  return (place, withinM = SAME_PLACE_WITHIN_M) => {
    if (labels.size === 0) return [];
    const label = labelOf(place);
    if (!labels.has(label)) return [];
    const near = [-1, 0, 1]
      .flatMap((north) => [-1, 0, 1].flatMap((east) => cells.get(cellOf(label, place, north, east)) ?? []))
      .map(({ item, at }) => ({ item, gapM: distanceM(at, place) }))
      .filter(({ gapM }) => gapM <= withinM);
    return sortBy(near, ['gapM']).map(({ item }) => item);
  };
}
