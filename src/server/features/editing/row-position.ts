import {
  NO_POSITION_IN_LINK,
  positionInLink,
  type Reading,
  readCoordinates,
  readLatAndLon,
} from '../../../contract/geo/coordinates.ts';
import { isMapLink } from '../../../contract/geo/links.ts';
import type { Position } from '../../../contract/geo.ts';
import { t } from '../../../contract/language/words.ts';
import { BadRow } from './bad-row.ts';
import type { Cells } from './columns.ts';

/** For a column that may hold an address instead. One with a slip in it is still meant as a position. */
export function looksLikePosition(cell: string): boolean {
  const isNumbers = /^[^\p{L}]*\d[^\p{L}]*[NS]?[^\p{L}]*[EW]?$/u.test(cell.slice(0, 100));
  return isNumbers || readCoordinates(cell).value !== undefined;
}

function findPosition(cells: Cells): Reading<Position> | undefined {
  const { lat = '', lon = '', wkt = '', latLon = '', location = '', mapLink = '', website = '' } = cells;
  if (lat.trim() || lon.trim()) return readLatAndLon(lat, lon);
  const both = wkt.trim() || latLon.trim() || (location && looksLikePosition(location) ? location : '');
  if (both) return readCoordinates(both);
  const value = positionInLink(mapLink) ?? positionInLink(website);
  return value && { value };
}

/** Undefined when the row gives none. */
export function readPosition(cells: Cells): Position | undefined {
  const reading = findPosition(cells);
  if (reading?.fault !== undefined) throw new BadRow(reading.fault());
  return reading?.value;
}

export function whyNoPosition({ mapLink = '', website = '', location = '' }: Cells): string {
  return [mapLink, website, location].some(isMapLink) ? NO_POSITION_IN_LINK() : t('It has no position.');
}
