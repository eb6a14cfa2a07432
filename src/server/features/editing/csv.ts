import { csvFormatRow } from 'd3-dsv';
import { maxBy } from 'es-toolkit';
import Papa from 'papaparse';
import { FACILITIES } from '../../../contract/explore/facilities.ts';
import type { Business } from '../../../contract/explore.ts';
import { badFile } from '../../formats/bad-file.ts';
import type { SheetRow } from '../../formats/xlsx.ts';
import type { ListingFile } from './columns.ts';
import { findHeader, HEADER_WITHIN_ROWS, readTables } from './read-table.ts';

const SEPARATORS = [',', ';', '\t', '|'];
const HEAD_LENGTH = 100_000;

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

export function cellOf(value: string | number | string[] | null): string {
  return Array.isArray(value) ? value.join(';') : String(value ?? '');
}

/** With a byte-order mark, without which Excel misreads UTF-8. */
export const CSV_HEAD = `\uFEFF${EXPORTED.join(',')}\r\n`;

/** Not by Papa Parse, with which an export takes half as long again. */
export function toCsvRow(listing: Business): string {
  return `${csvFormatRow(EXPORTED.map((column) => guard(listing[column])))}\r\n`;
}

function parse(text: string, delimiter: string, preview = 0): { rows: SheetRow[]; errors: Papa.ParseError[] } {
  const { data, errors } = Papa.parse<string[]>(text, { delimiter, newline: '\n', preview });
  const rows = data.flatMap((cells, index) => (cells.length > 1 || cells[0] ? [{ number: index + 1, cells }] : []));
  return { rows, errors };
}

/** The separator is the one that gives the best header, which titles and decimal commas cannot mislead. */
export function readCsv(content: string): ListingFile {
  const text = content.replace(/\r+\n?/g, '\n');
  const score = (separator: string): number =>
    findHeader(parse(text.slice(0, HEAD_LENGTH), separator, HEADER_WITHIN_ROWS * 2).rows)?.columns.size ?? 0;
  const separator = maxBy(SEPARATORS, score) ?? ',';
  const { rows, errors } = parse(text, separator);
  if (errors[0]) {
    const row = (errors[0].row ?? 0) + 1;
    throw badFile(`Row ${row} has a quote that is not closed. Write a quote inside a quoted cell as two quotes.`);
  }
  return readTables([{ name: '', rows }], true);
}
