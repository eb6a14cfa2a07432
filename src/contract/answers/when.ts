import type { HoursRegion } from '../explore/hours.ts';
import { DAY_MS, HOUR_MS } from '../values/time.ts';
import { wallTime } from '../values/wall-time.ts';
import { createSpeller } from './slips.ts';

/** Until this hour, the night still belongs to the day before. */
const DAWN = 5;
const WEEKDAYS = ['sunday', 'monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday'];
const DAY = new RegExp(
  `\\b(?:${WEEKDAYS.join('|')})s?\\b|\\b(?:tues|thurs|weekend|(?:day after )?tomorrow|tmrw?)\\b|(?<=\\b(?:on|this|next|open) )(?:sun|mon|tue|wed|thu|fri|sat)\\b`,
);
const CLOCK =
  /\b(?:(?:at|after|until|till|past|around|by|before) )?(\d\d?)(?: ?([0-5]\d))? ?([ap]) ?m\b|\b(?:at|after|until|till|past) (\d\d?)(?: ([0-5]\d))?(?: oclock)?\b(?! ?(?:min|hour|km|m\b|euro|people))/;
const DURATION = /\b(half an?|an?|one|two|three|four|couple of|few|\d{1,3}) ?(hours?|hrs?|h|minutes?|mins?)\b/;
const AMOUNTS: Record<string, number> = {
  'half a': 0.5,
  'half an': 0.5,
  two: 2,
  'couple of': 2,
  three: 3,
  few: 3,
  four: 4,
};

/** The words for a part of the day, its usual hour, and the hours within which it means now. */
const PARTS: [words: RegExp, hour: number, from: number, to: number][] = [
  [/\b(?:after|past) midnight\b/, 24.5, 24, 29],
  [/\b24 ?(?:7|h|hour|hrs?)\b|\bopen 24\b/, 27, 24, 29],
  [/\bmidnight\b/, 24, 24, 25],
  [/\b(?:late|all night)\b(?! (?:breakfast|lunch|morning|afternoon))/, 23, 23, 29],
  [/\b(?:early|first thing)\b(?! (?:dinner|lunch|evening|afternoon))/, 7.5, 5, 8],
  [/\bbreakfast\b/, 9, 6, 12],
  [/\bbrunch\b/, 11, 9, 15],
  [/\blunch(?:time)?\b/, 13, 11.5, 15.5],
  [/\b(?:dinner|supper)\b/, 19.5, 18, 25],
  [/\b(?:noon|midday)\b/, 12, 12, 13],
  [/(?<!good )\bmorning\b(?! after)/, 10, 7, 12],
  [/(?<!good )\bafternoon\b/, 15, 12, 18],
  [/(?<!good )\bevening\b/, 19, 18, 24],
  [/\b(?:tonight|tonite|(?<=day |tomorrow |at )night)\b/, 20.5, 19, 29],
];
/** Meals stay in the question, since they also say what is wanted. */
const TIME_WORDS =
  /\b(?:(?:after|past) midnight|midnight|noon|midday|tonight|tonite|lunchtime|first thing|24 7|24 ?h(?:ours?|rs?)?)\b/g;
const PAST =
  /\b(?:since|last|yesterday|earlier|all)(?: this)? (?:\w+day|morning|afternoon|evening|lunch|breakfast|dinner)(?: morning| afternoon| evening| night)?\b/g;
const speller = createSpeller([...WEEKDAYS, 'tomorrow', 'tonight', 'morning', 'afternoon', 'evening', 'midnight']);

export interface When {
  /** The moment that was asked about. */
  at: number;
  /** The time that there is to spare. */
  minutes: number | undefined;
  /** The question without these words. */
  rest: string;
}

function daysUntil(day: string, today: number): number {
  if (day.startsWith('day after')) return 2;
  if (/^t[om]/.test(day)) return 1;
  if (day === 'weekend') return today === 0 ? 0 : 6 - today;
  return (WEEKDAYS.findIndex((name) => name.startsWith(day.slice(0, 3))) - today + 7) % 7;
}

function clockHour(text: string, partHour: number | undefined, earliest: number): number | undefined {
  const found = CLOCK.exec(text);
  const given = Number(found?.[1] ?? found?.[4]);
  if (!found || given > 24) return undefined;
  const minutes = Number(found[2] ?? found[5] ?? 0) / 60;
  if (given > 12) return given + minutes;
  const early = (given % 12) + minutes;
  const isLate = partHour === undefined ? early < Math.max(earliest, 7) && early + 12 >= earliest : partHour >= 12;
  if (found[3] ? found[3] === 'p' : isLate && !(early < DAWN && (partHour ?? 0) > 19)) return early + 12;
  return early < DAWN && (partHour ?? 0) > 19 ? early + 24 : early;
}

/** Hours from the start of the region's today. */
function hoursAhead(text: string, today: number, hourNow: number): number {
  const day = DAY.exec(text)?.[0];
  const days = day ? daysUntil(day, today) : 0;
  const [, partHour, from = 0, to = 0] = PARTS.find(([words]) => words.test(text)) ?? [];
  const clock = clockHour(text, partHour, days > 0 ? 0 : hourNow);
  const hour = clock ?? partHour;
  if (days > 0) return days * 24 + (hour ?? 12);
  const isWithinPart = [hourNow, hourNow + 24].some((each) => each >= from && each < to);
  if (hour === undefined || (clock === undefined && (isWithinPart || /\bnow\b/.test(text)))) return hourNow;
  if (hourNow < DAWN && hour - 24 >= hourNow) return hour - 24;
  if (hour >= hourNow) return hour;
  if (!day && /\b(?:this|today)\b/.test(text)) return hourNow;
  return hour + (day ? 7 * 24 : 24);
}

export function readWhen(typed: string, region: HoursRegion, now: number): When {
  const text = typed.replace(/\S{6,}/g, (word) => speller.correct(word) ?? word).replace(PAST, '');
  const wall = wallTime(region, now);
  const hourNow = (wall % DAY_MS) / HOUR_MS;
  const aheadMs = Math.round((hoursAhead(text, new Date(wall).getUTCDay(), hourNow) - hourNow) * HOUR_MS);
  // The clocks may change in between.
  const at = now + aheadMs - (wallTime(region, now + aheadMs) - wall - aheadMs);
  const untimed = text.replace(TIME_WORDS, '');
  const [, amount = '', unit] = DURATION.exec(untimed) ?? [];
  return {
    at,
    minutes: unit ? (AMOUNTS[amount] ?? (Number(amount) || 1)) * (unit.startsWith('h') ? 60 : 1) : undefined,
    rest: untimed.replace(CLOCK, '').replace(DAY, '').replace(DURATION, ''),
  };
}
