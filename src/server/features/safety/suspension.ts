import { accountChanged, SUSPENSION_NOTE } from '../../../contract/account.ts';
import { msg } from '../../../contract/language/words.ts';
import { forbidden } from '../../../contract/problem.ts';
import type { Context } from '../../context.ts';
import type { Sql, Transaction } from '../../db/db.ts';
import type { UserRow } from '../../db/tables/account.ts';
import { notFound } from '../../not-found.ts';
import { changeUser, lockUser, type Suspension, toUser, writeSuspension } from '../account/index.ts';
import { audit } from '../audit/index.ts';
import { closeLocalChats } from '../chat/index.ts';
import { announceReports } from '../feed/index.ts';
import { notify } from '../notifications/index.ts';
import { type Moderator, regionsWithReports } from './moderator.ts';

export const NOT_SUSPENDED: Suspension = { suspendedIn: null, suspensionReason: null };

export function canBeSuspended(user: UserRow): boolean {
  return !user.admin && user.role !== 'editor';
}

/** One of the moderator's regions in which the user has an open report or a removed post. */
async function findGrounds(sql: Sql, { regionIds }: Moderator, userId: string): Promise<string | undefined> {
  const removed = await sql
    .selectFrom('posts')
    .select('regionId')
    .distinct()
    .where((row) => row.and({ authorId: userId, removed: 1 }))
    .execute();
  const reportedIn = [...(await regionsWithReports(sql, userId)), ...removed.map(({ regionId }) => regionId)];
  return reportedIn.find((regionId) => regionIds.includes(regionId));
}

async function setSuspension(
  ctx: Context,
  tx: Transaction,
  by: { actorId: string; regionId: string },
  userId: string,
  reason: string | null,
): Promise<void> {
  const user = await writeSuspension(
    tx,
    userId,
    reason ? { suspendedIn: by.regionId, suspensionReason: reason } : NOT_SUSPENDED,
  );
  const body = reason ? SUSPENSION_NOTE : msg('Your suspension has ended.');
  await ctx.realtime.publish(tx, [userId], accountChanged, toUser(user));
  await notify(ctx, tx, [userId], { title: msg('About your account'), body, path: '/profile' });
  await announceReports(ctx, tx, by.regionId);
  await audit(ctx, tx, { ...by, action: reason ? 'user.suspended' : 'user.reinstated', userId });
}

export async function suspend(
  ctx: Context,
  tx: Transaction,
  moderator: Moderator,
  id: string,
  reason: string,
): Promise<void> {
  const user = await lockUser(tx, id);
  const regionId = await findGrounds(tx.sql, moderator, id);
  if (!regionId) throw notFound('reported user');
  if (!canBeSuspended(user)) throw forbidden(msg('An editor or an administrator cannot be suspended.'));
  if (user.suspendedIn !== null) return;
  // The end of the shift returns their travellers to the queue.
  if (user.role === 'local_expert') await changeUser(ctx, tx, id, { available: false });
  await setSuspension(ctx, tx, { actorId: moderator.id, regionId }, id, reason);
  await closeLocalChats(ctx, tx, id);
}

export async function reinstate(ctx: Context, tx: Transaction, moderator: Moderator, id: string): Promise<void> {
  const { suspendedIn: regionId } = await lockUser(tx, id);
  if (regionId === null) return;
  if (!moderator.regionIds.includes(regionId)) throw notFound('suspension');
  await setSuspension(ctx, tx, { actorId: moderator.id, regionId }, id, null);
}
