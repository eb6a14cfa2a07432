import { decodeBuffer } from 'encoding-sniffer';
import { memoize, sortBy } from 'es-toolkit';
import { MAX_LISTING_FILE_ROWS } from '../../../contract/editing.ts';
import { fieldProblem } from '../../../contract/problem.ts';
import { badFile } from '../../formats/bad-file.ts';
import { type GeoFeature, readGeoFile } from '../../formats/geo-file.ts';
import { isWorkbook, readWorkbook } from '../../formats/xlsx.ts';
import { isZip, openZip } from '../../formats/zip.ts';
import { type Cells, findColumns, type ListingFile, toCells } from './columns.ts';
import { readCsv } from './csv.ts';
import { featureToRow, parseFeatures } from './read-geojson.ts';
import { readTables } from './read-table.ts';

const FORMATS = 'Use CSV, XLSX, KML, KMZ, GPX or GeoJSON.';
/** A file of nothing but separators or brackets would take gigabytes to parse. */
const MAX_CSV_CELLS = 10_000_000;
const MAX_JSON_CONTAINERS = 3_000_000;

function refuseMoreThan(most: number, pattern: RegExp, what: string, text: string): void {
  for (let count = 0; pattern.test(text); count++) {
    if (count >= most) throw badFile(`The file holds more than ${most.toLocaleString('en')} ${what}. Split it.`);
  }
}

function limitRows<Row>(rows: Row[]): Row[] {
  if (rows.length <= MAX_LISTING_FILE_ROWS) return rows;
  throw badFile(`The file holds more than ${MAX_LISTING_FILE_ROWS.toLocaleString('en')} places. Split it.`);
}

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
  const { points, lines, faults } = await readGeoFile(bytes);
  if (points.length + faults.length === 0 && lines.length > 0) {
    throw badFile('The file holds a route or a track, but no places. Import it in the walkabout editor.');
  }
  const readFields = createFieldReader();
  function cellsOf({ name, description, folder, fields }: GeoFeature): Cells {
    const own = readFields([...fields, ['folder', folder]]);
    // My Maps repeats every field in the placemark's description, so a field of that name comes first.
    return { ...own, name: name || own.name, description: own.description ?? description };
  }
  const rows = sortBy([...points, ...faults], ['line']).map((each) => ({
    where: `Line ${each.line}`,
    ...('reason' in each
      ? { cells: cellsOf(each), fault: each.reason }
      : { cells: { ...cellsOf(each), lat: String(each.lat), lon: String(each.lon) } }),
  }));
  return { rows, notes: lines.length > 0 ? [`Routes and tracks left out: ${lines.length}.`] : [] };
}

function refuseMisread(text: string): void {
  const at = text.indexOf('\uFFFD');
  if (at < 0) return;
  const line = text.slice(0, at).split('\n').length;
  const sample = text.slice(Math.max(0, at - 15), at + 15).replace(/\s+/g, ' ');
  const fix = 'Choose its encoding (--encoding windows-1252 for Western European), or save it as “CSV UTF-8”.';
  throw fieldProblem(400, 'bad_encoding', 'file', `Line ${line} is in another text encoding: “${sample}”. ${fix}`);
}

async function readAnyFormat(bytes: Buffer, encoding: string): Promise<ListingFile> {
  if (isZip(bytes)) {
    const zip = await openZip(bytes);
    if (isWorkbook(zip)) return readTables(await readWorkbook(zip));
    if (zip.names.some((name) => /\.kml$/i.test(name))) return readMapFile(bytes);
    throw badFile(`That kind of file cannot be imported. ${FORMATS}`);
  }
  if (bytes.toString('hex', 0, 4) === 'd0cf11e0') {
    throw badFile('That is an old or password-protected Excel file. Save it as XLSX with no password.');
  }
  const text = decodeBuffer(bytes, { defaultEncoding: encoding });
  if (/^\s*</.test(text)) return readMapFile(bytes);
  if (text.slice(0, 100).split('\0').length > 3) throw badFile(`That is not a text file. ${FORMATS}`);
  // An export may hold the replacement character itself, and has a byte-order mark.
  if (bytes.toString('hex', 0, 3) !== 'efbbbf') refuseMisread(text);
  if (/^\s*(?:\{|\[\s*[{\]])/.test(text)) {
    refuseMoreThan(MAX_JSON_CONTAINERS, /[[{]/g, 'lists and objects', text);
    const readFields = createFieldReader();
    const rows = limitRows(parseFeatures(text)).map((feature, index) => featureToRow(feature, index, readFields));
    return { rows, notes: [] };
  }
  refuseMoreThan(MAX_LISTING_FILE_ROWS * 10, /\r+\n?|\n/g, 'lines', text);
  refuseMoreThan(MAX_CSV_CELLS, /[,;\t|]/g, 'cells', text);
  return readCsv(text);
}

/** The one place that reads a file of listings. The format is told by its content, never by its name. */
export async function readListingFile(bytes: Buffer, encoding = 'utf-8'): Promise<ListingFile> {
  const file = await readAnyFormat(bytes, encoding);
  if (limitRows(file.rows).length === 0) throw badFile('The file holds no places.');
  return file;
}
