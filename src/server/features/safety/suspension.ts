import { accountChanged, SUSPENSION_NOTE } from '../../../contract/account.ts';
import { forbidden, notFound } from '../../../contract/problem.ts';
import type { Context } from '../../context.ts';
import type { Sql, Transaction } from '../../db/db.ts';
import type { UserRow } from '../../db/tables/account.ts';
import { changeUser, lockUser, toUser } from '../account/index.ts';
import { audit } from '../audit/index.ts';
import { closeLocalChats } from '../chat/index.ts';
import { announceReports } from '../feed/index.ts';
import { notify } from '../notifications/index.ts';

async function wasReportedIn(sql: Sql, regionId: string, userId: string): Promise<boolean> {
  const found = await sql
    .selectFrom('userReports')
    .select('id')
    .where((row) => row.and({ userId, regionId }))
    .unionAll(
      sql
        .selectFrom('posts')
        .select('id')
        .where((row) => row.and({ authorId: userId, regionId }))
        .where((row) => row('reportedAt', 'is not', null).or('removed', '=', 1)),
    )
    .limit(1)
    .executeTakeFirst();
  return found !== undefined;
}

async function setSuspension(
  ctx: Context,
  tx: Transaction,
  editor: UserRow,
  userId: string,
  reason: string | null,
): Promise<void> {
  const regionId = editor.dutyRegionId ?? '';
  const user = await tx.sql
    .updateTable('users')
    .set({ suspendedIn: reason ? regionId : null, suspensionReason: reason })
    .where('id', '=', userId)
    .returningAll()
    .executeTakeFirstOrThrow();
  const [action, summary, body] = reason
    ? ['user.suspended', 'Suspended a user', SUSPENSION_NOTE]
    : ['user.reinstated', 'Ended a suspension', 'Your suspension has ended.'];
  await ctx.realtime.publish(tx, [userId], accountChanged, toUser(user));
  await notify(ctx, tx, [userId], { title: 'About your account', body, path: '/profile' });
  await announceReports(ctx, tx, regionId);
  await audit(ctx, tx, { actorId: editor.id, action, summary, userId, regionId });
}

export async function suspend(
  ctx: Context,
  tx: Transaction,
  editor: UserRow,
  id: string,
  reason: string,
): Promise<void> {
  const user = await lockUser(tx, id);
  if (!(await wasReportedIn(tx.sql, editor.dutyRegionId ?? '', id))) throw notFound('reported user');
  if (user.admin || user.role === 'editor') throw forbidden('An editor cannot suspend an editor or an administrator.');
  if (user.suspendedIn !== null) return;
  // The end of the shift returns their travellers to the queue.
  if (user.role === 'local_expert') await changeUser(ctx, tx, id, { available: false });
  await setSuspension(ctx, tx, editor, id, reason);
  await closeLocalChats(ctx, tx, id);
}

export async function reinstate(ctx: Context, tx: Transaction, editor: UserRow, id: string): Promise<void> {
  const { suspendedIn } = await lockUser(tx, id);
  if (suspendedIn === null) return;
  if (suspendedIn !== editor.dutyRegionId) throw notFound('suspension');
  await setSuspension(ctx, tx, editor, id, null);
}
