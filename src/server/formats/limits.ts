import type { Problem } from '../../contract/problem.ts';
import { badFile } from './bad-file.ts';
import { type Bytes, decodePieces } from './decode.ts';

export interface Limit {
  /** A global pattern that matches once for each thing, or less. */
  pattern: RegExp;
  most: number;
  what: string;
}

export function tooMany(most: number, what: string): Problem {
  return badFile(`The file holds more than ${most.toLocaleString('en')} ${what}. Split it.`);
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
