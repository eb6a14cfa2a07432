import OpeningHours, { type nominatim_object, type opening_hours_warning_type } from 'opening_hours';
import type { Region } from '../regions.ts';
import { DAY_MS, MINUTE_MS } from '../values/time.ts';
import type { WallMs } from '../values/wall-time.ts';
import { readableHours, splitAtMidnight, TAIL_START_MINUTES } from './hours-text.ts';

export type HolidayRegion = Pick<Region, 'countryCode' | 'subdivision'>;

export interface Span {
  from: WallMs;
  to: WallMs;
  /** Set where the hours say only "maybe", such as "by appointment". */
  doubt: string | undefined;
}

/** With any of these, the library has guessed, or has dropped a part of the text. */
const GUESSES: opening_hours_warning_type[] = [
  'ambiguous_word',
  'combine_rules',
  'interpreted_as_year',
  'nothing_useful',
  'use_multi',
  'vague',
];

/** The library reads and writes a date's local fields, whatever the zone of the process. */
const toLocalDate = (wall: WallMs): Date => new Date(new Date(wall).toISOString().slice(0, 16));
const toWall = (date: Date): WallMs => date.getTime() - date.getTimezoneOffset() * MINUTE_MS;

function isGuessed(hours: OpeningHours): boolean {
  const warnings = hours.getStructuredWarnings().map(({ type }) => type);
  if (warnings.some((type) => GUESSES.includes(type))) return true;
  // It puts the parts of a rule in order, which turns "10-18 closed in May" into "May 10-18 closed".
  return warnings.includes('switched') && /\d:\d\d\+? (?:off|closed)/.test(hours.prettifyValue());
}

function joined(spans: Span[]): Span[] {
  const result: Span[] = [];
  for (const span of spans.toSorted((one, other) => one.from - other.from)) {
    const last = result.at(-1);
    if (!last || last.to < span.from) result.push(span);
    else if (last.doubt === span.doubt) last.to = Math.max(last.to, span.to);
    else if (span.to > last.to) result.push({ ...span, from: last.to });
  }
  return result;
}

/** When a place is open between two midnights, in order. Undefined for hours that cannot be read with certainty. */
export function readSpans(typed: string, region: HolidayRegion, start: WallMs, end: WallMs): Span[] | undefined {
  const address = { country_code: region.countryCode.toLowerCase(), state: region.subdivision ?? '' };
  const parse = (text: string): OpeningHours => new OpeningHours(text, { address } as nominatim_object);
  const spansOf = (hours: OpeningHours): Span[] =>
    hours.getOpenIntervals(toLocalDate(start), toLocalDate(end)).map(([from, to, isUnknown, comment = '']) => ({
      from: toWall(from),
      to: toWall(to),
      doubt: isUnknown ? comment : undefined,
    }));
  const text = readableHours(typed);
  if (!text) return undefined;
  try {
    const hours = parse(text);
    if (isGuessed(hours)) return undefined;
    const parts = splitAtMidnight(hours.prettifyValue());
    if (!parts) return joined(spansOf(hours));
    const markMs = TAIL_START_MINUTES * MINUTE_MS;
    const tails = spansOf(parse(parts.afterMidnight))
      .filter(({ from }) => from % DAY_MS === markMs)
      .map(({ from, to, doubt }) => ({ from: from - markMs + DAY_MS, to: to + DAY_MS, doubt }));
    return joined([...spansOf(parse(parts.untilMidnight)), ...tails]);
  } catch {
    return undefined;
  }
}
