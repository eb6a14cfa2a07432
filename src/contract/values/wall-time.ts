import { memoize } from 'es-toolkit';

/** A reading of the region's clock, held as if it were an instant in UTC. */
export type WallMs = number;

const clockOf = memoize(
  (timeZone: string) => new Intl.DateTimeFormat('sv', { timeZone, dateStyle: 'short', timeStyle: 'short' }),
);
let lastReading = { timezone: '', at: 0, wall: 0 };

export function wallTime({ timezone }: { timezone: string }, at: number): WallMs {
  // Swedish dates are written as in ISO 8601. A list asks for one moment thousands of times.
  if (lastReading.timezone !== timezone || lastReading.at !== at)
    lastReading = { timezone, at, wall: Date.parse(`${clockOf(timezone).format(at).replace(' ', 'T')}Z`) };
  return lastReading.wall;
}
