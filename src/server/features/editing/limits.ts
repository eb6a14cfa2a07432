import { MAX_LISTING_FILE_ROWS } from '../../../contract/editing.ts';
import type { Problem } from '../../../contract/problem.ts';
import { badFile } from '../../formats/bad-file.ts';

// A file is counted as it is read, and refused at the first thing too many: parsed whole, it could take gigabytes.

/** For titles, headers and notes. */
const SPARE_ROWS = 1000;

export function tooMany(most: number, what: string): Problem {
  return badFile(`The file holds more than ${most.toLocaleString('en')} ${what}. Split it.`);
}

/** To be given each row of a table. */
export function countRows(): (cells: string[]) => void {
  let count = 0;
  return (cells) => {
    const isFilled = cells.some((cell) => cell !== '');
    if (isFilled && ++count > MAX_LISTING_FILE_ROWS + SPARE_ROWS) throw tooMany(MAX_LISTING_FILE_ROWS, 'places');
  };
}

/** To be given each piece of a text. */
export function countMatches(pattern: RegExp, most: number, what: string): (piece: string) => void {
  let count = 0;
  return (piece) => {
    while (pattern.test(piece)) if (++count > most) throw tooMany(most, what);
  };
}
