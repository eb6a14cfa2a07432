import { maxBy } from 'es-toolkit';
import { isMapLink } from '../../../contract/geo/links.ts';
import { badFile } from '../../formats/bad-file.ts';
import type { Sheet, SheetRow } from '../../formats/xlsx.ts';
import { type Column, type FileRow, findColumns, type ListingFile, toCells } from './columns.ts';

/** Titles and notes may stand above the header. */
export const HEADER_WITHIN_ROWS = 30;
const MAX_HEADINGS = 500;

interface Header {
  row: SheetRow;
  columns: Map<Column, number>;
}

export function findHeader(rows: SheetRow[]): Header | undefined {
  const candidates = rows
    .slice(0, HEADER_WITHIN_ROWS)
    .map((row) => ({ row, columns: findColumns(row.cells.slice(0, MAX_HEADINGS)) }));
  return maxBy(candidates, ({ columns }) => columns.size);
}

/** Google's saved lists give a position only in a column of links. */
function withMapLinks(header: Header | undefined, rows: SheetRow[]): Header | undefined {
  const index = header?.columns.get('website');
  if (!header || index === undefined || header.columns.has('mapLink')) return header;
  if (rows.some(({ cells }) => isMapLink(cells[index] ?? ''))) header.columns.set('mapLink', index);
  return header;
}

/** A link such as `…/@48.1,11.5,17z` is cut at its commas unless it was quoted. */
function rejoinCutLink(cells: string[], index: number | undefined, width: number): string[] {
  const pieces = cells.length - width + 1;
  if (index === undefined || pieces < 2) return cells;
  const link = cells.slice(index, index + pieces).join(',');
  return isMapLink(link) && /^\S+\d,[-+]?\d\S*$/.test(link) ? cells.toSpliced(index, pieces, link) : cells;
}

function missingFrom(header: Header | undefined): string | undefined {
  const has = (column: Column): boolean => header?.columns.has(column) ?? false;
  if (!has('name') && !has('nameEn')) return 'a “name” column';
  if ((has('lat') && has('lon')) || has('wkt') || has('latLon') || has('mapLink') || has('id')) return undefined;
  if (has('lat') || has('lon')) return has('lat') ? 'a “lon” column' : 'a “lat” column';
  return has('location') ? undefined : '“lat” and “lon” columns';
}

/** Google My Maps leaves line breaks unquoted, which cuts a row into short ones. Only the first has a geometry. */
function rejoinCutRows(rows: SheetRow[], width: number): SheetRow[] {
  const joined: SheetRow[] = [];
  for (const row of rows) {
    const above = joined.at(-1)?.cells;
    const [first = '', ...rest] = row.cells;
    const isCut = above && above.length < width && above.length + rest.length <= width;
    if (isCut && !/^\s*[A-Z]+ ?Z? ?\(/.test(first)) above.push(`${above.pop()}\n${first}`, ...rest);
    else joined.push(row);
  }
  return joined;
}

function rowsBelow({ row: heading, columns }: Header, rows: SheetRow[], label: string, isCsv: boolean): FileRow[] {
  const width = heading.cells.length;
  const below = rows.filter(({ number }) => number > heading.number);
  const isHeading = (cells: string[]): boolean => heading.cells.every((cell, index) => cell === cells[index]);
  return (isCsv && columns.get('wkt') === 0 ? rejoinCutRows(below, width) : below)
    .filter(({ cells }) => cells.some((cell) => /[\p{L}\p{N}]/u.test(cell)) && !isHeading(cells))
    .map(({ number, cells }) => ({
      number,
      cells: isCsv ? rejoinCutLink(cells, columns.get('mapLink'), width) : cells,
    }))
    .map(({ number, cells }) => ({
      where: `${label} ${number}`,
      cells: toCells(columns, cells),
      fault:
        isCsv && cells.slice(width).some((cell) => cell.trim() !== '')
          ? `It has ${cells.length} cells, and the header has ${width}. Put quotes around text that holds the separator.`
          : undefined,
    }));
}

/** Reads every sheet that has a header of listings. */
export function readTables(sheets: Sheet[], isCsv = false): ListingFile {
  const tables = sheets
    .filter(({ rows }) => rows.length > 0)
    .map((sheet) => ({ ...sheet, header: withMapLinks(findHeader(sheet.rows), sheet.rows) }));
  const usable = tables.filter(({ header }) => !missingFrom(header));
  if (usable.length === 0) {
    const header = maxBy(tables, (table) => table.header?.columns.size ?? 0)?.header;
    if (!header) throw badFile('The file is empty.');
    const headings = header.row.cells.slice(0, 20).join(', ').slice(0, 200);
    throw badFile(`The file needs ${missingFrom(header)}. Row ${header.row.number} has: ${headings}`);
  }

  const notes = tables.flatMap(({ name, header }) => {
    if (!header || missingFrom(header)) return [`The sheet “${name}” was left out: it needs ${missingFrom(header)}.`];
    const used = new Set(header.columns.values());
    const unused = header.row.cells.filter((cell, index) => cell.trim() !== '' && !used.has(index));
    return unused.length > 0 ? [`Columns not used: ${unused.slice(0, 30).join(', ').slice(0, 500)}.`] : [];
  });
  const rows = usable.flatMap(({ name, header, rows: all }) =>
    header ? rowsBelow(header, all, usable.length > 1 ? `${name}, row` : 'Row', isCsv) : [],
  );
  return { rows, notes };
}
