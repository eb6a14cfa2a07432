import { USUAL_DRIVE_MS } from '../../../contract/assist.ts';
import { HOUR_MS, MINUTE_MS } from '../../clock.ts';
import type { AssistRequestRow } from '../../db/tables/assist.ts';
import type { Attention } from '../chat/index.ts';

export const REMIND_EVERY_MS = 10 * MINUTE_MS;
/** How long a message may wait for the operator, and how long they have once asked before colleagues are called. */
export const PATIENCE_MS = 5 * MINUTE_MS;

/** The silence allowed with no estimate to go by, and how long after that the request is taken away. */
const LIMITS = {
  accepted: { quietMs: 15 * MINUTE_MS, graceMs: 15 * MINUTE_MS },
  // Going back changes the arrival code, so it waits longer when someone may be driving there.
  en_route: { quietMs: USUAL_DRIVE_MS, graceMs: HOUR_MS },
};
/** A helper who has arrived has their hands full. */
const AT_WORK_MS = 3 * HOUR_MS;

export interface Timetable {
  /** When the traveller is owed an update. */
  newsAt: number;
  /** The earlier of that, and when a message of theirs is owed an answer. */
  dueAt: number;
  /** When the request stops being this operator's. */
  lostAt: number;
}

/** For a request that an operator holds. Every word or act of theirs moves it on. */
export function timetableOf(request: AssistRequestRow, { actedAt, waitingSince }: Attention): Timetable {
  const { status, operatorActedAt, enRouteAt, acceptedAt, arrivesAt, hasArrived } = request;
  const heardAt = Math.max(operatorActedAt ?? enRouteAt ?? acceptedAt ?? 0, actedAt);
  const answerAt = (waitingSince ?? Number.POSITIVE_INFINITY) + PATIENCE_MS;
  if (hasArrived) return { newsAt: Number.POSITIVE_INFINITY, dueAt: answerAt, lostAt: heardAt + AT_WORK_MS };
  const { quietMs, graceMs } = LIMITS[status === 'en_route' ? status : 'accepted'];
  const newsAt = status === 'en_route' && arrivesAt && arrivesAt > heardAt ? arrivesAt : heardAt + quietMs;
  return { newsAt, dueAt: Math.min(newsAt, answerAt), lostAt: newsAt + graceMs };
}

/** The latest of `from` and the repeats that follow it. */
export function latestRound(from: number, now: number): number {
  return now - ((now - from) % REMIND_EVERY_MS);
}
