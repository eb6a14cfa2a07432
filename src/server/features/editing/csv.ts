import Papa from 'papaparse';
import { FACILITIES } from '../../../contract/explore/facilities.ts';
import type { Business, ListingFields } from '../../../contract/explore.ts';

/**
 * Where a spreadsheet would start a formula: at the start of a cell, or after a character at which it splits cells in
 * another locale. Apostrophes that are already there get one more, so that the guard can be taken off again.
 */
const FORMULA_START = /(^|[;\t\r\n])(["\x20]*)('*[=+\-@＝＋－＠])/g;
const GUARDED = /(^|[;\t\r\n])(["\x20]*)'('*[=+\-@＝＋－＠])/g;

const EXPORTED = [
  'id',
  'name',
  'nameEn',
  'category',
  'type',
  'lat',
  'lon',
  'address',
  'hours',
  'phone',
  'website',
  'cuisine',
  'diet',
  'description',
  'version',
  ...FACILITIES,
] as const;

function guard(value: Parameters<typeof cellOf>[0]): string {
  const cell = cellOf(value);
  return typeof value === 'number' || cell === '' ? cell : cell.replace(FORMULA_START, "$1$2'$3");
}

export function unguard(cell: string): string {
  return cell.includes("'") ? cell.replace(GUARDED, '$1$2$3') : cell;
}

export function cellOf(value: ListingFields[keyof ListingFields]): string {
  return Array.isArray(value) ? value.join(';') : String(value ?? '');
}

/** With a byte-order mark, without which Excel misreads UTF-8. */
export const CSV_HEAD = `\uFEFF${EXPORTED.join(',')}\r\n`;

export function toCsvRow(listing: Business): string {
  return `${Papa.unparse([EXPORTED.map((column) => guard(listing[column]))])}\r\n`;
}
