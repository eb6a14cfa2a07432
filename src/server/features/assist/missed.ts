import { randomUUID } from 'node:crypto';
import type { ExpressionBuilder, ExpressionOrFactory, SqlBool } from 'kysely';
import { DELETED_USER } from '../../../contract/account.ts';
import type { Sql, Transaction } from '../../db/db.ts';
import type { AssistRequestRow } from '../../db/tables/assist.ts';
import type { Tables } from '../../db/tables.ts';

const isNeverAccepted = (row: ExpressionBuilder<Tables, 'assistRequests'>) =>
  row.and([row('acceptedAt', 'is', null), row('returnedAt', 'is', null)]);

/** For requests that have ended. The times of one that nobody accepted stay, since no chat may stand for it. */
export async function eraseRequests(
  { sql }: Transaction,
  which: ExpressionOrFactory<Tables, 'assistRequests', SqlBool>,
): Promise<void> {
  const erased = sql.deleteFrom('assistRequests').where(which);
  const missed = await erased.where(isNeverAccepted).returning(['regionId', 'createdAt', 'endedAt']).execute();
  for (const { endedAt, ...request } of missed) {
    await sql
      .insertInto('missedRequests')
      .values({ ...request, id: randomUUID(), endedAt: endedAt ?? request.createdAt })
      .execute();
  }
  await erased.execute();
}

export async function listNeverAccepted(
  sql: Sql,
  regionId: string,
  since: number,
): Promise<Pick<AssistRequestRow, 'travellerId' | 'createdAt' | 'endedAt'>[]> {
  const kept = await sql
    .selectFrom('assistRequests')
    .select(['travellerId', 'createdAt', 'endedAt'])
    .where('regionId', '=', regionId)
    .where('createdAt', '>=', since)
    .where(isNeverAccepted)
    .execute();
  const erased = await sql
    .selectFrom('missedRequests')
    .select(['createdAt', 'endedAt'])
    .where('regionId', '=', regionId)
    .where('createdAt', '>=', since)
    .execute();
  return [...kept, ...erased.map((times) => ({ ...times, travellerId: DELETED_USER.id }))];
}
