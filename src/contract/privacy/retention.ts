import type { ChatCategory } from '../chat.ts';
import { DAY_MS } from '../values/time.ts';

export const DEFAULT_RETENTION_DAYS = 90;
/** Free text can identify someone too, so local advice outlasts its traveller's account by only this long. */
export const ORPHANED_CHAT_DAYS = 30;
/** An assist request that has waited this long in the queue is ended by the server. */
export const LAPSES_AFTER_MS = 3 * DAY_MS;

/** What ended at this moment or earlier has lost its sensitive content and positions. */
export function retentionCutoff(retentionDays: number, now: number): number {
  return now - retentionDays * DAY_MS;
}

/** A chat whose `erasureFrom` is this moment or earlier is erased whole. */
export function erasureCutoff(category: ChatCategory, retentionDays: number, now: number): number {
  return retentionCutoff(category === 'local' ? ORPHANED_CHAT_DAYS : retentionDays, now);
}

export function isPastRetention(endedAt: string | null, settings: { retentionDays: number }, now: number): boolean {
  return endedAt !== null && Date.parse(endedAt) <= retentionCutoff(settings.retentionDays, now);
}
