import { range } from 'es-toolkit';
import { LRUCache } from 'lru-cache';
import { formatClock, formatDate } from '../language/formats.ts';
import { t } from '../language/words.ts';
import type { Region } from '../regions.ts';
import { DAY_MS } from '../values/time.ts';
import { type WallMs, wallTime } from '../values/wall-time.ts';
import { type HolidayRegion, readSpans, type Span } from './hours-spans.ts';

// The library is large, so both the app and the server load this file on demand.

export type HoursRegion = HolidayRegion & Pick<Region, 'timezone'>;

export interface OpenState {
  isOpen: boolean;
  /** "Open until 02:00", "Open 24 hours" or "Closed, opens 20:00" */
  summary: string;
  /** "Closes 02:00" or "Opens Fri 20:00"; empty if nothing changes within a week. */
  next: string;
}

export interface DayHours {
  /** "Monday" */
  day: string;
  /** "09:00–13:00", "Open 24 hours"; none if it is closed all day. */
  times: string[];
}

const DAYS_AHEAD = 8;

const dayOf = (wall: WallMs): WallMs => Math.floor(wall / DAY_MS) * DAY_MS;
const clockText = (wall: WallMs): string => formatClock(wall, 'UTC');
const weekday = (wall: WallMs, length: 'long' | 'short'): string =>
  formatDate(wall, { weekday: length, timeZone: 'UTC' });

function wordsFor(isOpen: boolean, change: WallMs, needsDay: boolean): Pick<OpenState, 'summary' | 'next'> {
  const time = clockText(change);
  if (!needsDay)
    return isOpen
      ? { summary: t('Open until {time}', { time }), next: t('Closes {time}', { time }) }
      : { summary: t('Closed, opens {time}', { time }), next: t('Opens {time}', { time }) };
  const when = { weekday: weekday(change, 'short'), time };
  return isOpen
    ? { summary: t('Open until {weekday} {time}', when), next: t('Closes {weekday} {time}', when) }
    : { summary: t('Closed, opens {weekday} {time}', when), next: t('Opens {weekday} {time}', when) };
}

/** Worded only when read, since ranking and filtering ask about thousands of places and show a few. */
function stateUntil(isOpen: boolean, change: WallMs, needsDay: boolean): OpenState {
  return {
    isOpen,
    get summary(): string {
      return wordsFor(isOpen, change, needsDay).summary;
    },
    get next(): string {
      return wordsFor(isOpen, change, needsDay).next;
    },
  };
}

const known = new LRUCache<string, Span[] | false>({ max: 30_000 });

let readingsLeft = Number.POSITIVE_INFINITY;

/**
 * Hours that are new today take up to a millisecond each to read. This throws away the result of `work` if it needs
 * more than `max` of them. Those that it read are remembered, so each try gets further.
 */
export function withFewReadings<Result>(max: number, work: () => Result): Result | undefined {
  readingsLeft = max;
  try {
    const result = work();
    return readingsLeft < 0 ? undefined : result;
  } finally {
    readingsLeft = Number.POSITIVE_INFINITY;
  }
}

function spansAround(text: string, region: HoursRegion, now: WallMs): Span[] | false {
  if (text.trim() === '') return false;
  const today = dayOf(now);
  const key = `${region.countryCode} ${region.subdivision} ${today} ${text}`;
  if (!known.has(key) && --readingsLeft >= 0)
    known.set(key, readSpans(text.trim(), region, today - DAY_MS, today + DAYS_AHEAD * DAY_MS) ?? false);
  return known.get(key) ?? false;
}

/**
 * Undefined when the hours cannot be read, or say only "maybe" for that moment. Given the present time too, it answers
 * for the next few days from what was read for today.
 */
export function openStateAt(text: string, region: HoursRegion, at: number, present = at): OpenState | undefined {
  const now = wallTime(region, at);
  const readAt = at - present < (DAYS_AHEAD - 2) * DAY_MS ? now - Math.max(0, at - present) : now;
  const spans = spansAround(text, region, readAt);
  if (!spans) return undefined;
  const span = spans.find(({ to }) => to > now);
  if (!span) return { isOpen: false, summary: t('Closed [a shop is closed]'), next: '' };
  if (span.from > now) return stateUntil(false, span.from, dayOf(span.from) !== dayOf(now));
  if (span.doubt !== undefined) return undefined;
  if (span.to >= dayOf(readAt) + DAYS_AHEAD * DAY_MS) return { isOpen: true, summary: t('Open 24 hours'), next: '' };
  return stateUntil(true, span.to, span.to - now >= DAY_MS);
}

/** A night out is listed under the day on which it starts. A longer span is cut at each midnight. */
function timesOn(day: WallMs, span: Span): string[] {
  const isLong = span.to - span.from >= DAY_MS;
  const [from, to] = isLong ? [Math.max(span.from, day), Math.min(span.to, day + DAY_MS)] : [span.from, span.to];
  if (dayOf(from) !== day || to <= from) return [];
  if (span.doubt?.includes('open end'))
    return [t('From {time} [opening hours with no fixed end]', { time: clockText(from) })];
  // A 24-hour clock ends the day at 24:00.
  const end = to === day + DAY_MS ? clockText(to).replace(/^0?0(?=\D)/, '24') : clockText(to);
  const times = t('{from}–{to} [opening hours]', { from: clockText(from), to: end });
  if (span.doubt === undefined) return [to - from === DAY_MS ? t('Open 24 hours') : times];
  return [
    span.doubt
      ? t('{hours} ({remark})', { hours: times, remark: span.doubt })
      : t('{hours} (not certain)', { hours: times }),
  ];
}

/** Seven days from the region's today, with holidays applied. Undefined when the hours cannot be read. */
export function weekFrom(text: string, region: HoursRegion, at: number): DayHours[] | undefined {
  const now = wallTime(region, at);
  const spans = spansAround(text, region, now);
  if (!spans) return undefined;
  return range(7)
    .map((offset) => dayOf(now) + offset * DAY_MS)
    .map((day) => ({ day: weekday(day, 'long'), times: spans.flatMap((span) => timesOn(day, span)) }));
}
