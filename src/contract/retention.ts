import { DAY_MS } from './time.ts';

export const DEFAULT_RETENTION_DAYS = 90;
/** An assist request that has waited this long in the queue is ended by the server. */
export const LAPSES_AFTER_MS = 3 * DAY_MS;

/** What ended at this moment or earlier has lost its medical content and positions. */
export function retentionCutoff(retentionDays: number, now: number): number {
  return now - retentionDays * DAY_MS;
}

export function isPastRetention(endedAt: string | null, settings: { retentionDays: number }, now: number): boolean {
  return endedAt !== null && Date.parse(endedAt) <= retentionCutoff(settings.retentionDays, now);
}
