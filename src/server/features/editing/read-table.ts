import { maxBy } from 'es-toolkit';
import { isMapLink } from '../../../contract/geo/links.ts';
import { t } from '../../../contract/language/words.ts';
import { badFile } from '../../formats/bad-file.ts';
import type { Sheet, SheetRow } from '../../formats/xlsx.ts';
import { type Column, type FileRow, findColumns, type ListingFile, toCells } from './columns.ts';

/** Titles and notes may stand above the header. */
export const HEADER_WITHIN_ROWS = 30;
const MAX_HEADINGS = 500;

type Missing = [column: Column, other?: Column];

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

/** The one column, or the two, that a sheet still needs. */
function missingFrom(header: Header | undefined): Missing | undefined {
  const has = (column: Column): boolean => header?.columns.has(column) ?? false;
  if (!has('name') && !has('nameEn')) return ['name'];
  if ((has('lat') && has('lon')) || has('wkt') || has('latLon') || has('mapLink') || has('id')) return undefined;
  if (has('lat') || has('lon')) return [has('lat') ? 'lon' : 'lat'];
  return has('location') ? undefined : ['lat', 'lon'];
}

function describeUnusable({ number, cells }: SheetRow, [column, other]: Missing): string {
  const facts = { column, number, headings: cells.slice(0, 20).join(', ').slice(0, 200) };
  return other
    ? t('The file needs “{column}” and “{other}” columns. Row {number} has: {headings}', { ...facts, other })
    : t('The file needs a “{column}” column. Row {number} has: {headings}', facts);
}

function describeLeftOut(sheet: string, [column, other]: Missing): string {
  return other
    ? t('The sheet “{sheet}” was left out: it needs “{column}” and “{other}” columns.', { sheet, column, other })
    : t('The sheet “{sheet}” was left out: it needs a “{column}” column.', { sheet, column });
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

function rowsBelow({ row: heading, columns }: Header, rows: SheetRow[], isCsv: boolean, sheet?: string): FileRow[] {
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
      where: { unit: 'row', number, sheet },
      cells: toCells(columns, cells),
      fault:
        isCsv && cells.slice(width).some((cell) => cell.trim() !== '')
          ? t(
              'It has {count, plural, one {# cell} other {# cells}}, and the header has {width}. Put quotes around text that holds the separator.',
              { count: cells.length, width },
            )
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
    const missing = missingFrom(header);
    throw badFile(header && missing ? describeUnusable(header.row, missing) : t('The file is empty.'));
  }

  const notes = tables.flatMap(({ name, header }) => {
    const missing = missingFrom(header);
    if (!header || missing) return [describeLeftOut(name, missing ?? ['name'])];
    const used = new Set(header.columns.values());
    const unused = header.row.cells.filter((cell, index) => cell.trim() !== '' && !used.has(index));
    return unused.length > 0
      ? [t('Columns not used: {columns}.', { columns: unused.slice(0, 30).join(', ').slice(0, 500) })]
      : [];
  });
  const rows = usable.flatMap(({ name, header, rows: all }) =>
    header ? rowsBelow(header, all, isCsv, usable.length > 1 ? name : undefined) : [],
  );
  return { rows, notes };
}
