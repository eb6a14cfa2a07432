import type { ExpressionOrFactory, SqlBool } from 'kysely';
import { toTimestamp } from '../../../contract/endpoint.ts';
import type { Tip } from '../../../contract/tips.ts';
import type { Sql } from '../../db/db.ts';
import type { Tables } from '../../db/tables.ts';
import { notFound } from '../../not-found.ts';

/** Newest first. */
export async function findTips(sql: Sql, where: ExpressionOrFactory<Tables, 'tips', SqlBool>): Promise<Tip[]> {
  const rows = await sql
    .selectFrom('tips')
    .where(where)
    .innerJoin('users', 'users.id', 'tips.authorId')
    .select(['tips.id', 'tips.regionId', 'title', 'body', 'tips.status', 'writtenAt', 'displayName as authorName'])
    .orderBy('writtenAt', 'desc')
    .orderBy('tips.id')
    .execute();
  return rows.map((row) => ({ ...row, writtenAt: toTimestamp(row.writtenAt) }));
}

export async function loadTip(sql: Sql, id: string): Promise<Tip> {
  const [tip] = await findTips(sql, (row) => row('tips.id', '=', id));
  if (!tip) throw notFound('tip');
  return tip;
}

export function approvedTips(sql: Sql, regionId: string): Promise<Tip[]> {
  return findTips(sql, (row) => row('tips.regionId', '=', regionId).and('tips.status', '=', 'approved'));
}
