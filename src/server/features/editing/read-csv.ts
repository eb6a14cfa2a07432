import { Readable } from 'node:stream';
import { maxBy } from 'es-toolkit';
import Papa from 'papaparse';
import { t } from '../../../contract/language/words.ts';
import { badFile } from '../../formats/bad-file.ts';
import { tooMany } from '../../formats/limits.ts';
import type { SheetRow } from '../../formats/xlsx.ts';
import type { ListingFile } from './columns.ts';
import { findHeader, HEADER_WITHIN_ROWS, readTables } from './read-table.ts';

const SEPARATORS = [',', ';', '\t', '|'];
/** The parser reads an unfinished row again with each piece, so one that never ends has to be stopped. */
const MAX_ROW_LENGTH = 1_000_000;
const LINE_END = /\r+\n?/g;

/** Any line end becomes `\n`, even one that falls between two pieces. */
async function* withPlainLineEnds(pieces: AsyncIterable<string>): AsyncGenerator<string> {
  let carried = '';
  for await (const piece of pieces) {
    const text = (carried + piece).replace(LINE_END, '\n');
    carried = piece.endsWith('\r') ? '\r' : '';
    yield carried ? text.slice(0, -1) : text;
  }
}

/** The one that gives the best header, which titles and decimal commas cannot mislead. */
function findSeparator(head: string): string {
  function score(delimiter: string): number {
    const options = { delimiter, newline: '\n', preview: HEADER_WITHIN_ROWS * 2 } as const;
    const { data } = Papa.parse<string[]>(head.replace(LINE_END, '\n'), options);
    return findHeader(data.map((cells, number) => ({ number, cells })).filter(isFilled))?.columns.size ?? 0;
  }
  return maxBy(SEPARATORS, score) ?? ',';
}

function isFilled({ cells }: SheetRow): boolean {
  return cells.some((cell) => cell !== '');
}

function parseRows(pieces: AsyncIterable<string>, delimiter: string, visit: (row: SheetRow) => void): Promise<void> {
  let [number, unparsed] = [0, 0];
  const unclosed = (at: number): Error =>
    badFile(
      t('Row {number} has a quote that is not closed. Write a quote inside a quoted cell as two quotes.', {
        number: at,
      }),
    );

  async function* watched(): AsyncGenerator<string> {
    for await (const piece of withPlainLineEnds(pieces)) {
      unparsed += piece.length;
      if (unparsed > MAX_ROW_LENGTH)
        throw badFile(t('Row {number} never ends. It may have a quote that is not closed.', { number: number + 1 }));
      yield piece;
    }
  }

  const source = Readable.from(watched(), { highWaterMark: 1 });
  return new Promise<void>((resolve, reject) => {
    Papa.parse<string[]>(source, {
      delimiter,
      newline: '\n',
      step({ data: cells, errors }) {
        const row = { number: ++number, cells };
        unparsed = 0;
        if (errors.length > 0) throw unclosed(number);
        if (isFilled(row)) visit(row);
      },
      complete: () => resolve(),
      error: reject,
    });
  }).finally(() => source.destroy());
}

/** `read` gives the text from its start, which is `head`. The rows are counted first, with none kept. */
export async function readCsv(head: string, read: () => AsyncIterable<string>, maxRows: number): Promise<ListingFile> {
  const separator = findSeparator(head);
  let count = 0;
  await parseRows(read(), separator, () => {
    if (++count > maxRows) throw tooMany(maxRows, 'rows');
  });
  const rows: SheetRow[] = [];
  await parseRows(read(), separator, (row) => rows.push(row));
  return readTables([{ name: '', rows }], true);
}
