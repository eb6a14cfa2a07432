import { MINUTE_MS } from '../../clock.ts';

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
