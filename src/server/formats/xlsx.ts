import { posix } from 'node:path';
import { t } from '../../contract/language/words.ts';
import { badFile } from './bad-file.ts';
import type { Bytes } from './decode.ts';
import { refuseOverLimits } from './limits.ts';
import { walkXml } from './xml.ts';
import type { Zip } from './zip.ts';

const MAX_COLUMNS = 200;
const MAX_CELLS = 10_000_000;
/** Every cell may repeat one long shared text, at no cost in the file. */
const MAX_CHARACTERS = 100_000_000;
/** A row's last value. Rows that hold only formats, of which there may be a million, do not count. */
const FILLED_ROW = /<\/(?:x:)?c>\s*(?:<(?:x:)?c\b[^<>]*\/>\s*)*<\/(?:x:)?row>/g;
const WORKBOOK = 'xl/workbook.xml';

export interface SheetRow {
  /** As a spreadsheet shows it. */
  number: number;
  cells: string[];
}

export interface Sheet {
  name: string;
  rows: SheetRow[];
}

export function isWorkbook(zip: Zip): boolean {
  return zip.names.includes(WORKBOOK);
}

/** Excel writes a control character as `_x000D_`. */
function unescapeText(text: string): string {
  return text.replace(/_x([\dA-F]{4})_/g, (_, code: string) => String.fromCharCode(Number.parseInt(code, 16)));
}

function columnOf(reference: string): number {
  const letters = reference.match(/^[A-Z]{1,3}/)?.[0] ?? 'A';
  return [...letters].reduce((sum, letter) => sum * 26 + letter.charCodeAt(0) - 64, 0) - 1;
}

async function readSharedStrings(xml: Bytes): Promise<string[]> {
  const strings: string[] = [];
  let pieces = '';
  await walkXml(xml, {
    close({ name, text, parent }) {
      // `rPh` holds the pronunciation of Japanese text.
      if (name === 't' && parent?.name !== 'rPh') pieces += text;
      if (name !== 'si') return;
      strings.push(unescapeText(pieces));
      pieces = '';
    },
  });
  return strings;
}

async function readRows(xml: Bytes, shared: string[], count: (cells: string[]) => void): Promise<SheetRow[]> {
  const rows: SheetRow[] = [];
  let cells: string[] = [];
  let [number, column, value] = [0, -1, ''];
  await walkXml(xml, {
    close({ name, text, attributes, parent }) {
      if (name === 'v' || (name === 't' && parent?.name !== 'rPh')) value += text;
      else if (name === 'c') {
        column = attributes.r ? columnOf(attributes.r) : column + 1;
        if (value !== '' && column < MAX_COLUMNS) {
          if (attributes.t === 's') cells[column] = shared[Number(value)] ?? '';
          else cells[column] = (attributes.t ?? 'n') === 'n' ? String(Number(value)) : unescapeText(value);
        }
        value = '';
      } else if (name === 'row') {
        number = Number(attributes.r ?? number + 1);
        count(cells);
        if (cells.length > 0) rows.push({ number, cells: Array.from(cells, (cell) => cell ?? '') });
        [cells, column] = [[], -1];
      }
    },
  });
  return rows;
}

/**
 * The visible sheets' cells as text; a formula gives its last result. Spreadsheet libraries unpack without a limit
 * and fill the grid up to the farthest cell, so a file of a few kilobytes can exhaust their memory.
 */
export async function readWorkbook(zip: Zip, maxRows: number): Promise<Sheet[]> {
  const parts = new Map<string | undefined, string>();
  let sharedPart: string | undefined;
  await walkXml(zip.read('xl/_rels/workbook.xml.rels'), {
    close({ attributes: { Id, Type, Target = '' } }) {
      parts.set(Id, posix.resolve('/xl', Target).slice(1));
      if (Type?.endsWith('/sharedStrings')) sharedPart = parts.get(Id);
    },
  });

  const names = new Map<string, string>();
  await walkXml(zip.read(WORKBOOK), {
    close({ name, attributes }) {
      if (name !== 'sheet' || (attributes.state ?? 'visible') !== 'visible') return;
      const part = parts.get(Object.entries(attributes).find(([key]) => key.endsWith(':id'))?.[1]);
      if (part) names.set(part, attributes.name ?? '');
    },
  });

  async function* allSheets(): AsyncGenerator<Buffer> {
    for (const part of names.keys()) yield* zip.read(part);
  }
  await refuseOverLimits(allSheets(), [{ pattern: FILLED_ROW, most: maxRows, what: 'rows' }]);
  const shared = sharedPart ? await readSharedStrings(zip.read(sharedPart)) : [];

  let [cellCount, characterCount] = [0, 0];
  function count(cells: string[]): void {
    cellCount += cells.length;
    characterCount += cells.reduce((sum, cell) => sum + cell.length, 0);
    if (cellCount > MAX_CELLS)
      throw badFile(t('The workbook holds more than {millions} million cells.', { millions: MAX_CELLS / 1e6 }));
    if (characterCount > MAX_CHARACTERS)
      throw badFile(t('The workbook holds more than {megabytes} MB of text.', { megabytes: MAX_CHARACTERS / 1e6 }));
  }
  const sheets: Sheet[] = [];
  for (const [part, name] of names) sheets.push({ name, rows: await readRows(zip.read(part), shared, count) });
  return sheets;
}
