import * as z from 'zod';
import { HOUR_MS, MINUTE_MS } from '../../../contract/values/time.ts';

const TRUSTED_MS = 12 * HOUR_MS;
/** Borders are approximate, and fixes keep coming. Without this, a correction would be undone within seconds. */
const CORRECTION_HOLDS_MS = 15 * MINUTE_MS;

/** The newest word on which country the device is in. */
export const Evidence = z.object({
  /** Null for a fix in no known country. */
  countryCode: z.string().nullable(),
  from: z.enum(['position', 'choice']),
  at: z.number(),
  timeZone: z.string(),
  /** For a choice: what the position said when it was made. */
  corrects: z.string().nullable().optional(),
});
export type Evidence = z.infer<typeof Evidence>;

export interface Moment {
  at: number;
  timeZone: string;
}

/** What one fix says. */
export interface Sighting {
  countryCode: string | null;
  /** The countries within its margin of error. */
  couldBe: (string | null)[];
  takenAt: number;
}

/** Yesterday's country, or one from before a flight, is worse than none. */
export function ifCurrent(known: Evidence | undefined, now: Moment): Evidence | undefined {
  return known && Math.abs(now.at - known.at) < TRUSTED_MS && known.timeZone === now.timeZone ? known : undefined;
}

export function afterChoice(before: Evidence | undefined, countryCode: string, now: Moment): Evidence {
  const known = ifCurrent(before, now);
  return {
    countryCode,
    from: 'choice',
    ...now,
    corrects: known?.from === 'position' ? known.countryCode : known?.corrects,
  };
}

export function afterFix(before: Evidence | undefined, fix: Sighting, now: Moment): Evidence | undefined {
  const known = ifCurrent(before, now);
  const { countryCode, couldBe, takenAt } = fix;
  const found: Evidence = { countryCode, from: 'position', at: takenAt, timeZone: now.timeZone };
  if (!known) return ifCurrent(found, now);
  const isTooVague =
    known.countryCode !== null && known.countryCode !== countryCode && couldBe.includes(known.countryCode);
  // Evidence from the future means that the clock has been set back, not that it is newer.
  const isOlder = takenAt < known.at && known.at <= now.at;
  if (isOlder || isTooVague) return known;
  const isCorrected = known.corrects === countryCode && (!countryCode || takenAt - known.at < CORRECTION_HOLDS_MS);
  return isCorrected ? known : found;
}

export interface Candidate {
  countryCode: string;
  from: Evidence['from'] | 'region' | 'time zone' | 'given';
}

/** The countries whose numbers are shown, the likelier first: two where what is known points to two. */
export function countriesToShow(
  known: Evidence | undefined,
  ofRegion: string | undefined,
  ofTimeZone: string | undefined,
): Candidate[] {
  const candidate = (countryCode: string | null | undefined, from: Candidate['from']): Candidate[] =>
    countryCode ? [{ countryCode, from }] : [];
  if (known?.countryCode) {
    const disputed = known.corrects === known.countryCode ? undefined : known.corrects;
    return [...candidate(known.countryCode, known.from), ...candidate(disputed, 'position')];
  }
  return [
    ...candidate(ofTimeZone === ofRegion ? undefined : ofTimeZone, 'time zone'),
    ...candidate(ofRegion, 'region'),
  ];
}
