import { DAY_MS } from '../../clock.ts';
import type { Context } from '../../context.ts';
import type { Transaction } from '../../db/db.ts';
import type { HostedSignIn, SessionRef } from '../../ports/identity/port.ts';
import { hasSessionUsedSince, removeSessionsFromBefore, removeSessionsOf } from '../../ports/identity/sessions.ts';
import { changeUser, findLockedUser, lockUser } from './users.ts';

/** A device that has been idle for longer, such as a browser that was never signed out, keeps nobody on duty. */
const IN_USE_MS = DAY_MS;

async function endShift(ctx: Context, tx: Transaction, userId: string): Promise<void> {
  if ((await lockUser(tx, userId)).available) await changeUser(ctx, tx, userId, { available: false });
}

/** Ends the session's tokens, sockets and notifications, and the shift if it was the last. Repeating it does nothing. */
export async function signOut(ctx: Context, session: SessionRef | undefined): Promise<void> {
  if (!session) return;
  const { userId, sessionId } = session;
  await ctx.db.write(async (tx) => {
    // Of two devices that sign out at once, one must find that it is the last.
    if (!(await findLockedUser(tx, userId)) || !(await ctx.identity.endSession(tx, session))) return;
    await ctx.realtime.disconnect(tx, userId, sessionId);
    if (!(await hasSessionUsedSince(tx.sql, userId, ctx.clock.now() - IN_USE_MS))) await endShift(ctx, tx, userId);
  });
}

/** `keepsShift` is for a password that was changed on a device that stays signed in. */
export async function signOutEverywhere(
  ctx: Context,
  tx: Transaction,
  userId: string,
  { keepsShift }: { keepsShift: boolean },
): Promise<void> {
  await tx.sql.updateTable('users').set({ tokensValidFrom: ctx.clock.now() }).where('id', '=', userId).execute();
  await removeSessionsOf(tx, userId);
  await ctx.realtime.disconnect(tx, userId);
  if (!keepsShift) await endShift(ctx, tx, userId);
}

/** The same, for a password that was set at the provider. The sign-in that follows is the first news of it. */
export async function signOutRevoked(
  ctx: Context,
  tx: Transaction,
  { id, validFrom }: HostedSignIn,
  { keepsShift }: { keepsShift: boolean },
): Promise<void> {
  const { numUpdatedRows } = await tx.sql
    .updateTable('users')
    .set({ tokensValidFrom: validFrom })
    .where('id', '=', id)
    .where('tokensValidFrom', '<', validFrom)
    .executeTakeFirstOrThrow();
  if (!numUpdatedRows || !(await removeSessionsFromBefore(tx, id, validFrom))) return;
  await ctx.realtime.disconnect(tx, id);
  if (!keepsShift) await endShift(ctx, tx, id);
}
