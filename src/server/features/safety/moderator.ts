import { msg, type Words } from '../../../contract/language/words.ts';
import type { Context } from '../../context.ts';
import type { Sql, Transaction } from '../../db/db.ts';
import type { UserRow } from '../../db/tables/account.ts';
import { announceReports, hasEditor, moderatorsOf, regionsModeratedBy } from '../feed/index.ts';
import { notify } from '../notifications/index.ts';

export interface Moderator {
  id: string;
  /** Never empty, which SQL's `in` would refuse. */
  regionIds: string[];
}

export async function asModerator(sql: Sql, user: UserRow): Promise<Moderator> {
  const regionIds = await regionsModeratedBy(sql, user);
  return { id: user.id, regionIds: regionIds.length > 0 ? regionIds : [''] };
}

export async function alertModerators(ctx: Context, tx: Transaction, regionId: string, body: Words): Promise<void> {
  await notify(ctx, tx, await moderatorsOf(tx.sql, regionId), {
    title: msg('A report is waiting'),
    body,
    path: '/reports',
  });
}

/** The regions in which reports are waiting: about this user, or about anyone. */
export async function regionsWithReports(sql: Sql, userId?: string): Promise<string[]> {
  const ofUsers = sql.selectFrom('userReports').select('regionId');
  const ofPosts = sql.selectFrom('posts').select('regionId').where('reportedAt', 'is not', null);
  const query = userId
    ? ofUsers.where('userId', '=', userId).union(ofPosts.where('authorId', '=', userId))
    : ofUsers.union(ofPosts);
  return (await query.execute()).map(({ regionId }) => regionId);
}

/** When a region's last editor goes, the administrators hear of what was left waiting. */
export async function handOverReports(ctx: Context, tx: Transaction, before: UserRow, after: UserRow): Promise<void> {
  const regionId = before.role === 'editor' && before.dutyRegionId;
  if (!regionId || (after.role === 'editor' && after.dutyRegionId === regionId)) return;
  if ((await hasEditor(tx.sql, regionId)) || !(await regionsWithReports(tx.sql)).includes(regionId)) return;
  await announceReports(ctx, tx, regionId);
  await alertModerators(ctx, tx, regionId, msg('A region has no editor now, so its reports come to you.'));
}
