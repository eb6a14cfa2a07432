import { wrongCredentials } from '../../../contract/account.ts';
import { DAY_MS } from '../../clock.ts';
import type { Context } from '../../context.ts';
import type { Transaction } from '../../db/db.ts';
import type { UserRow } from '../../db/tables/account.ts';
import type { BuiltInIdentity, HostedSignIn, SessionRef, Tokens } from '../../ports/identity/port.ts';
import {
  hasSessionUsedSince,
  removeSessionsFromBefore,
  removeSessionsOf,
  removeSessionsOn,
} from '../../ports/identity/sessions.ts';
import { deviceIdOf } from './known-devices.ts';
import { changeUser, findLockedUser, lockUser } from './users.ts';

/** A device that has been idle for longer, such as a browser that was never signed out, keeps nobody on duty. */
const IN_USE_MS = DAY_MS;

async function endShift(ctx: Context, tx: Transaction, userId: string): Promise<void> {
  if ((await lockUser(tx, userId)).available) await changeUser(ctx, tx, userId, { available: false });
}

/** `user` is the row as it was when their password was checked. */
export function startSession(
  ctx: Context,
  identity: BuiltInIdentity,
  user: UserRow,
  deviceKey?: string,
): Promise<Tokens> {
  const deviceId = deviceKey && deviceIdOf(user.id, deviceKey);
  return ctx.db.write(async (tx) => {
    // A sign-in with the old password may still have been under way when a new one was set.
    if ((await findLockedUser(tx, user.id))?.tokensValidFrom !== user.tokensValidFrom) throw wrongCredentials();
    // An earlier try whose reply was lost would otherwise count as a second device, and keep the user on duty.
    const replaced = deviceId ? await removeSessionsOn(tx, user.id, deviceId) : [];
    for (const sessionId of replaced) await ctx.realtime.disconnect(tx, user.id, sessionId);
    return identity.startSession(tx, user, deviceId);
  });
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
