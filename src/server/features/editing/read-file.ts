import { text as joinPieces } from 'node:stream/consumers';
import { decodeBuffer } from 'encoding-sniffer';
import { memoize, sortBy } from 'es-toolkit';
import { MAX_LISTING_FILE_ROWS } from '../../../contract/editing.ts';
import { t } from '../../../contract/language/words.ts';
import { fieldProblem } from '../../../contract/problem.ts';
import { badFile } from '../../formats/bad-file.ts';
import { decodePieces } from '../../formats/decode.ts';
import type { GeoFeature } from '../../formats/geo-features.ts';
import { readGeoFile } from '../../formats/geo-file.ts';
import { type Limit, refuseOverLimits, tooMany } from '../../formats/limits.ts';
import { middleOf } from '../../formats/outline.ts';
import { isWorkbook, readWorkbook } from '../../formats/xlsx.ts';
import { isZip, openZip } from '../../formats/zip.ts';
import { type Cells, findColumns, type ListingFile, toCells } from './columns.ts';
import { readCsv } from './read-csv.ts';
import { featureToRow, parseFeatures } from './read-geojson.ts';
import { readTables } from './read-table.ts';

const HEAD_BYTES = 200_000;
/** With room for titles, headers and notes. */
const MAX_TABLE_ROWS = MAX_LISTING_FILE_ROWS + 1000;
const CSV_LIMITS: Limit[] = [
  { pattern: /\r+\n?|\n/g, most: MAX_LISTING_FILE_ROWS * 10, what: 'lines' },
  { pattern: /[,;\t|]/g, most: 10_000_000, what: 'cells' },
];
const JSON_LIMITS: Limit[] = [
  { pattern: /"geometry"\s*:\s*(?:\{|null)/g, most: MAX_LISTING_FILE_ROWS, what: 'places' },
  { pattern: /[[{]/g, most: 3_000_000, what: 'containers' },
  { pattern: /,/g, most: 10_000_000, what: 'values' },
];

/** In a map file each place names its own fields, and most repeat the same ones. */
function createFieldReader(): (fields: [string, string][]) => Cells {
  const columnsOf = memoize((keys: string) => findColumns(keys.split('\0')));
  return (fields) => {
    const filled = fields.filter(([, value]) => value !== '');
    return toCells(
      columnsOf(filled.map(([key]) => key).join('\0')),
      filled.map(([, value]) => value),
    );
  };
}

async function readMapFile(bytes: Buffer): Promise<ListingFile> {
  const { points, lines, areas, faults } = await readGeoFile(bytes);
  const places = [...points, ...areas.map((area) => ({ ...area, ...middleOf(area.positions) })), ...faults];
  if (places.length === 0 && lines.length > 0) {
    throw badFile(t('The file holds a route or a track, but no places. Import it in the walkabout editor.'));
  }
  const readFields = createFieldReader();
  function cellsOf({ name, description, folder, fields }: GeoFeature): Cells {
    const own = readFields([...fields, ['folder', folder]]);
    // My Maps repeats every field in the placemark's description, so a field of that name comes first.
    return { ...own, name: name || own.name, description: own.description ?? description };
  }
  const rows = sortBy(places, ['line']).map((each) => ({
    where: { unit: 'line' as const, number: each.line },
    ...('reason' in each
      ? { cells: cellsOf(each), fault: each.reason }
      : { cells: { ...cellsOf(each), lat: String(each.lat), lon: String(each.lon) } }),
  }));
  return { rows, notes: lines.length > 0 ? [t('Routes and tracks left out: {count}.', { count: lines.length })] : [] };
}

/** The text, a piece at a time. It stops at the first letter that does not fit the encoding. */
async function* readText(bytes: Buffer, encoding: string): AsyncGenerator<string> {
  // An export may hold the replacement character itself, and has a byte-order mark.
  const isMarked = bytes.toString('hex', 0, 3) === 'efbbbf';
  let line = 1;
  for await (const piece of decodePieces(bytes, encoding)) {
    const at = isMarked ? -1 : piece.indexOf('\uFFFD');
    line += (at < 0 ? piece : piece.slice(0, at)).split('\n').length - 1;
    if (at >= 0) {
      const sample = piece.slice(Math.max(0, at - 15), at + 15).replace(/\s+/g, ' ');
      const refusal = t(
        'Line {line} is in another text encoding: “{sample}”. Choose its encoding (--encoding windows-1252 for Western European), or save it as “CSV UTF-8”.',
        { line, sample },
      );
      throw fieldProblem(400, 'bad_encoding', 'file', refusal);
    }
    yield piece;
  }
}

async function readGeoJson(bytes: Buffer, encoding: string): Promise<ListingFile> {
  await refuseOverLimits(bytes, JSON_LIMITS, encoding);
  const features = parseFeatures(await joinPieces(readText(bytes, encoding)));
  if (features.length > MAX_LISTING_FILE_ROWS) throw tooMany(MAX_LISTING_FILE_ROWS, 'places');
  const readFields = createFieldReader();
  return { rows: features.map((feature, index) => featureToRow(feature, index, readFields)), notes: [] };
}

async function readAnyFormat(bytes: Buffer, encoding: string): Promise<ListingFile> {
  if (isZip(bytes)) {
    const zip = await openZip(bytes);
    if (isWorkbook(zip)) return readTables(await readWorkbook(zip, MAX_TABLE_ROWS));
    if (zip.names.some((name) => /\.kml$/i.test(name))) return readMapFile(bytes);
    throw badFile(t('That kind of file cannot be imported. Use CSV, XLSX, KML, KMZ, GPX or GeoJSON.'));
  }
  if (bytes.toString('hex', 0, 4) === 'd0cf11e0') {
    throw badFile(t('That is an old or password-protected Excel file. Save it as XLSX with no password.'));
  }
  const head = decodeBuffer(bytes.subarray(0, HEAD_BYTES), { defaultEncoding: encoding });
  if (/^\s*</.test(head)) return readMapFile(bytes);
  if (head.slice(0, 100).split('\0').length > 3)
    throw badFile(t('That is not a text file. Use CSV, XLSX, KML, KMZ, GPX or GeoJSON.'));
  if (/^\s*(?:\{|\[\s*[{\]])/.test(head)) return readGeoJson(bytes, encoding);
  await refuseOverLimits(bytes, CSV_LIMITS, encoding);
  return readCsv(head, () => readText(bytes, encoding), MAX_TABLE_ROWS);
}

/** The one place that reads a file of listings. The format is told by its content, never by its name. */
export async function readListingFile(bytes: Buffer, encoding = 'utf-8'): Promise<ListingFile> {
  const file = await readAnyFormat(bytes, encoding);
  if (file.rows.length > MAX_LISTING_FILE_ROWS) throw tooMany(MAX_LISTING_FILE_ROWS, 'places');
  if (file.rows.length === 0) throw badFile(t('The file holds no places.'));
  return file;
}
