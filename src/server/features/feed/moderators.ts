import { reportsChanged } from '../../../contract/safety.ts';
import type { Context } from '../../context.ts';
import type { Sql, Transaction } from '../../db/db.ts';
import type { UserRow } from '../../db/tables/account.ts';
import { administrators, staffOf } from '../account/index.ts';
import { listRegions } from '../regions/index.ts';

export async function hasEditor(sql: Sql, regionId: string): Promise<boolean> {
  return (await staffOf(sql, regionId, 'editor')).length > 0;
}

/** A region's editors, or the administrators while it has none. */
export async function moderatorsOf(sql: Sql, regionId: string): Promise<string[]> {
  const editors = await staffOf(sql, regionId, 'editor');
  return editors.length > 0 ? editors : administrators(sql);
}

export async function isModeratorOf(sql: Sql, user: UserRow, regionId: string): Promise<boolean> {
  return (await moderatorsOf(sql, regionId)).includes(user.id);
}

export async function regionsModeratedBy(sql: Sql, user: UserRow): Promise<string[]> {
  const regionIds: string[] = [];
  for (const { id } of await listRegions(sql)) {
    const isCandidate = user.admin || id === user.dutyRegionId;
    if (isCandidate && (await isModeratorOf(sql, user, id))) regionIds.push(id);
  }
  return regionIds;
}

export async function announceReports(ctx: Context, tx: Transaction, regionId: string): Promise<void> {
  await ctx.realtime.publish(tx, await moderatorsOf(tx.sql, regionId), reportsChanged, null);
}
