import { t } from '../../contract/language/words.ts';
import type { Problem } from '../../contract/problem.ts';
import { badFile } from './bad-file.ts';
import { type Bytes, decodePieces } from './decode.ts';

const REFUSALS = {
  rows: (most: number) => t('The file holds more than {most, plural, one {# row} other {# rows}}. Split it.', { most }),
  lines: (most: number) =>
    t('The file holds more than {most, plural, one {# line} other {# lines}}. Split it.', { most }),
  cells: (most: number) =>
    t('The file holds more than {most, plural, one {# cell} other {# cells}}. Split it.', { most }),
  places: (most: number) =>
    t('The file holds more than {most, plural, one {# place} other {# places}}. Split it.', { most }),
  positions: (most: number) =>
    t('The file holds more than {most, plural, one {# position} other {# positions}}. Split it.', { most }),
  values: (most: number) =>
    t('The file holds more than {most, plural, one {# value} other {# values}}. Split it.', { most }),
  shapes: (most: number) =>
    t('The file holds more than {most, plural, one {# point or line} other {# points and lines}}. Split it.', { most }),
  containers: (most: number) =>
    t('The file holds more than {most, plural, one {# list or object} other {# lists and objects}}. Split it.', {
      most,
    }),
};

export interface Limit {
  /** A global pattern that matches once for each thing, or less. */
  pattern: RegExp;
  most: number;
  what: keyof typeof REFUSALS;
}

export function tooMany(most: number, what: Limit['what']): Problem {
  return badFile(REFUSALS[what](most));
}

/** A quick first pass that keeps nothing. Parsed whole, a file of too many things could take gigabytes. */
export async function refuseOverLimits(bytes: Bytes, limits: Limit[], encoding?: string): Promise<void> {
  const tallies = limits.map((limit) => ({ ...limit, count: 0 }));
  for await (const piece of decodePieces(bytes, encoding)) {
    for (const tally of tallies) {
      tally.count += piece.match(tally.pattern)?.length ?? 0;
      if (tally.count > tally.most) throw tooMany(tally.most, tally.what);
    }
  }
}
