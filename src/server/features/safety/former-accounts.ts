import { createHash } from 'node:crypto';
import type { Context } from '../../context.ts';
import type { Transaction } from '../../db/db.ts';
import type { UserRow } from '../../db/tables/account.ts';
import { addStandIn, lockUser, writeSuspension } from '../account/index.ts';
import { announceReports, passOnReportedPosts } from '../feed/index.ts';
import { beginDeletion } from '../privacy/index.ts';
import { regionsWithReports } from './moderator.ts';
import { canBeSuspended, NOT_SUSPENDED } from './suspension.ts';

// A deleted account's open reports and suspension pass to a nameless stand-in, which moderators treat as any other
// user. They pass on again to an account that is made with the same address.

const hashOf = (email: string): string => createHash('sha256').update(`former ${email}`).digest('base64url');

export async function hasOpenCase({ sql }: Transaction, user: UserRow): Promise<boolean> {
  return user.suspendedIn !== null || (await regionsWithReports(sql, user.id)).length > 0;
}

async function passOnCase(ctx: Context, tx: Transaction, from: UserRow, to: UserRow): Promise<void> {
  const regionIds = new Set([...(await regionsWithReports(tx.sql, from.id)), from.suspendedIn]);
  await passOnReportedPosts(ctx, tx, from.id, to.id);
  await tx.sql.updateTable('userReports').set({ userId: to.id }).where('userId', '=', from.id).execute();
  if (canBeSuspended(to)) await writeSuspension(tx, to.id, from);
  await writeSuspension(tx, from.id, NOT_SUSPENDED);
  for (const regionId of regionIds) if (regionId) await announceReports(ctx, tx, regionId);
}

export async function leaveStandIn(ctx: Context, tx: Transaction, user: UserRow): Promise<void> {
  if (!(await hasOpenCase(tx, user))) return;
  const standIn = await addStandIn(ctx, tx);
  await passOnCase(ctx, tx, user, standIn);
  const former = { standInId: standIn.id, deletedAt: ctx.clock.now() };
  await tx.sql
    .insertInto('formerAccounts')
    .values({ addressHash: hashOf(user.email), ...former })
    .execute();
}

export async function removeStandIn(ctx: Context, tx: Transaction, standInId: string): Promise<void> {
  await tx.sql.deleteFrom('formerAccounts').where('standInId', '=', standInId).execute();
  await tx.sql.deleteFrom('userReports').where('userId', '=', standInId).execute();
  await writeSuspension(tx, standInId, NOT_SUSPENDED);
  await beginDeletion(ctx, tx, standInId);
}

export async function resumeCase(ctx: Context, tx: Transaction, user: UserRow): Promise<void> {
  const former = await tx.sql
    .selectFrom('formerAccounts')
    .select('standInId')
    .where('addressHash', '=', hashOf(user.email))
    .executeTakeFirst();
  if (!former) return;
  await passOnCase(ctx, tx, await lockUser(tx, former.standInId), user);
  await removeStandIn(ctx, tx, former.standInId);
}
