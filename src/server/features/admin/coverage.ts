import { chunk, memoize, range } from 'es-toolkit';
import { wallTime } from '../../../contract/values/wall-time.ts';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../clock.ts';

/** Every time zone's hours and days begin on a quarter of an hour in UTC. */
export const QUARTER_MS = 15 * MINUTE_MS;

export interface Span {
  from: number;
  to: number;
}

/** The parts of `period` that no shift covers, in order. */
export function gapsIn(period: Span, shifts: readonly Span[]): Span[] {
  const gaps: Span[] = [];
  let coveredTo = period.from;
  for (const shift of [...shifts, { from: period.to, to: period.to }].sort((a, b) => a.from - b.from)) {
    const to = Math.min(shift.from, period.to);
    if (to > coveredTo) gaps.push({ from: coveredTo, to });
    coveredTo = Math.max(coveredTo, shift.to);
  }
  return gaps;
}

export function quarterOf(at: number): number {
  return Math.floor(at / QUARTER_MS);
}

export interface LocalQuarter {
  index: number;
  day: string;
  hour: number;
}

/** The quarters of an hour of the zone's last `days` days, today's so far included. */
export function localQuarters(timezone: string, now: number, days: number): LocalQuarter[] {
  const offsetAt = (index: number): number => wallTime({ timezone }, index * QUARTER_MS) - index * QUARTER_MS;
  const dateOf = memoize((day: number) => new Date(day * DAY_MS).toISOString().slice(0, 10));
  const indexes = range(quarterOf(now - (days + 1) * DAY_MS), quarterOf(now) + 1);
  const quarters = chunk(indexes, DAY_MS / QUARTER_MS).flatMap((some) => {
    // Asking the zone is slow, and only on a day when the clocks change must it be asked about every quarter.
    const [early, late] = [Math.min(...some), Math.max(...some)].map(offsetAt);
    return some.map((index) => {
      const wall = index * QUARTER_MS + (early === late ? (early ?? 0) : offsetAt(index));
      return { index, day: dateOf(Math.floor(wall / DAY_MS)), hour: Math.floor((wall % DAY_MS) / HOUR_MS) };
    });
  });
  const kept = new Set([...new Set(quarters.map(({ day }) => day))].slice(-days));
  return quarters.filter(({ day }) => kept.has(day));
}

/** How many milliseconds of each quarter of an hour lie within the spans, by `quarterOf`. */
export function byQuarter(spans: readonly Span[]): Map<number, number> {
  const within = new Map<number, number>();
  for (const { from, to } of spans) {
    for (let quarter = quarterOf(from); quarter * QUARTER_MS < to; quarter++) {
      const ms = Math.min(to, (quarter + 1) * QUARTER_MS) - Math.max(from, quarter * QUARTER_MS);
      within.set(quarter, (within.get(quarter) ?? 0) + ms);
    }
  }
  return within;
}
