import type { DecodedIdToken } from 'firebase-admin/auth';
import { type Clock, HOUR_MS, SECOND_MS } from '../../clock.ts';
import type { Db, Sql } from '../../db/db.ts';
import type { HostedIdentity, SessionRef } from './port.ts';
import { IDLE_SESSION_LIFE_MS, removeSession } from './sessions.ts';

const NOTE_USE_EVERY_MS = HOUR_MS;

/** Firebase names no session, but every token of one carries the second of its sign-in. */
export function sessionIn({ sub, auth_time }: Pick<DecodedIdToken, 'sub' | 'auth_time'>): SessionRef {
  return { userId: sub, sessionId: `${auth_time}.${sub}` };
}

async function hasEnded(sql: Sql, sessionId: string): Promise<boolean> {
  return (
    (await sql.selectFrom('endedSessions').select('id').where('id', '=', sessionId).executeTakeFirst()) !== undefined
  );
}

/** Firebase can only sign out all of a user's devices, so this server keeps track of each one. */
export function createFirebaseSessions(
  db: Db,
  clock: Clock,
): Pick<HostedIdentity, 'admits' | 'hasEnded' | 'endSession'> {
  return {
    hasEnded: ({ sessionId }) => hasEnded(db.sql, sessionId),

    async admits({ userId, sessionId: id }, notedExpiry) {
      const expiresAt = clock.now() + IDLE_SESSION_LIFE_MS;
      if (notedExpiry !== null && notedExpiry > expiresAt - NOTE_USE_EVERY_MS) return true;
      return db.write(async ({ sql }) => {
        // Waits for a sign-out that is under way.
        await sql
          .updateTable('users')
          .set((row) => ({ role: row.ref('role') }))
          .where('id', '=', userId)
          .execute();
        if (await hasEnded(sql, id)) return false;
        await sql
          .insertInto('sessions')
          .values({ id, userId, generation: 0, expiresAt, signedInAt: Number.parseInt(id, 10) * SECOND_MS })
          .onConflict((clash) => clash.column('id').doUpdateSet({ expiresAt }))
          .execute();
        return true;
      });
    },

    async endSession(tx, session) {
      await removeSession(tx, session);
      const { numInsertedOrUpdatedRows } = await tx.sql
        .insertInto('endedSessions')
        .values({ id: session.sessionId, userId: session.userId })
        .onConflict((clash) => clash.doNothing())
        .executeTakeFirstOrThrow();
      return Boolean(numInsertedOrUpdatedRows);
    },
  };
}
