import { DAY_MS } from '../../clock.ts';
import type { Sql, Transaction } from '../../db/db.ts';
import type { SessionRef } from './port.ts';

/** Each use moves a session's `expiresAt` this far ahead, so that it also tells when the last use was. */
export const IDLE_SESSION_LIFE_MS = 180 * DAY_MS;

/** False if there was none. */
export async function removeSession({ sql }: Transaction, { sessionId, userId }: SessionRef): Promise<boolean> {
  const { numDeletedRows } = await sql
    .deleteFrom('sessions')
    .where((row) => row.and({ id: sessionId, userId }))
    .executeTakeFirstOrThrow();
  return numDeletedRows > 0;
}

export async function removeSessionsOf({ sql }: Transaction, userId: string): Promise<void> {
  await sql.deleteFrom('sessions').where('userId', '=', userId).execute();
}

/** Resolves with their ids. */
export async function removeSessionsOn({ sql }: Transaction, userId: string, deviceId: string): Promise<string[]> {
  const removed = await sql
    .deleteFrom('sessions')
    .where((row) => row.and({ userId, deviceId }))
    .returning('id')
    .execute();
  return removed.map(({ id }) => id);
}

/** For a provider's sessions. False if there were none. */
export async function removeSessionsFromBefore({ sql }: Transaction, userId: string, time: number): Promise<boolean> {
  const { numDeletedRows } = await sql
    .deleteFrom('sessions')
    .where('userId', '=', userId)
    .where('signedInAt', '<', time)
    .executeTakeFirstOrThrow();
  return numDeletedRows > 0;
}

export async function hasSessionUsedSince(sql: Sql, userId: string, time: number): Promise<boolean> {
  const session = await sql
    .selectFrom('sessions')
    .select('id')
    .where('userId', '=', userId)
    .where('expiresAt', '>', time + IDLE_SESSION_LIFE_MS)
    .executeTakeFirst();
  return session !== undefined;
}

export async function sweepSessions({ sql }: Transaction, now: number): Promise<void> {
  await sql.deleteFrom('sessions').where('expiresAt', '<=', now).execute();
}

/** All that this server holds by which the user could sign in. */
export async function removeCredentials(tx: Transaction, userId: string): Promise<void> {
  await tx.sql.deleteFrom('passwords').where('userId', '=', userId).execute();
  await removeSessionsOf(tx, userId);
}
