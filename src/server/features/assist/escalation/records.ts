import type { ExpressionOrFactory, SqlBool } from 'kysely';
import { type Escalation, escalationChanged } from '../../../../contract/assist/escalation.ts';
import { toTimestamp } from '../../../../contract/endpoint.ts';
import type { Context } from '../../../context.ts';
import type { Sql, Transaction } from '../../../db/db.ts';
import type { ConversationRow } from '../../../db/tables/chat.ts';
import type { Tables } from '../../../db/tables.ts';
import { staffOf } from '../../account/index.ts';
import { isAnyoneOnDuty } from '../requests.ts';

/** The position is read from the chat each time, so it is the latest, and goes when the chat is erased. */
async function lastPosition(sql: Sql, conversationId: string, senderId: string): Promise<Escalation['position']> {
  const shared = await sql
    .selectFrom('messages')
    .select(['lat', 'lon', 'sentAt', 'body'])
    .where((row) => row.and({ conversationId, senderId, kind: 'location' }))
    .orderBy('seq', 'desc')
    .limit(1)
    .executeTakeFirst();
  if (!shared || shared.lat === null || shared.lon === null) return null;
  return { lat: shared.lat, lon: shared.lon, sharedAt: toTimestamp(shared.sentAt), isExact: shared.body === '' };
}

/** Newest first, as `readerId` may see them. */
export async function findEscalations(
  sql: Sql,
  readerId: string,
  where: ExpressionOrFactory<Tables, 'escalations' | 'conversations', SqlBool>,
): Promise<Escalation[]> {
  const rows = await sql
    .selectFrom('escalations')
    // SQLite keeps the order of a cross join. Left to choose, it goes through all of the region's chats.
    .crossJoin('conversations')
    .whereRef('conversations.id', '=', 'conversationId')
    .where(where)
    .innerJoin('users as traveller', 'traveller.id', 'travellerId')
    .leftJoin('users as expert', 'expert.id', 'expertId')
    .leftJoin('users as operator', 'operator.id', 'operatorId')
    .select(['conversationId', 'conversations.regionId', 'travellerId', 'operatorId', 'escalatedAt', 'phone'])
    .select(['traveller.displayName as travellerName', 'expert.displayName as expertName'])
    .select(['operator.displayName as operatorName', 'operator.available'])
    .orderBy('escalatedAt', 'desc')
    .execute();
  return Promise.all(
    rows.map(async ({ travellerId, available, ...row }) => ({
      ...row,
      phone: [travellerId, row.operatorId].includes(readerId) ? row.phone : null,
      escalatedAt: toTimestamp(row.escalatedAt),
      position: await lastPosition(sql, row.conversationId, travellerId),
      isAnyoneOnDuty: await isAnyoneOnDuty(sql, row.regionId),
      hasOperatorLeft: available === 0,
    })),
  );
}

export function findEscalation(sql: Sql, conversationId: string): Promise<Tables['escalations'] | undefined> {
  return sql.selectFrom('escalations').selectAll().where('conversationId', '=', conversationId).executeTakeFirst();
}

export async function announce(
  ctx: Context,
  tx: Transaction,
  { regionId, travellerId, expertId }: Pick<ConversationRow, 'regionId' | 'travellerId' | 'expertId'>,
): Promise<void> {
  const operators = await staffOf(tx.sql, regionId, 'operator');
  await ctx.realtime.publish(tx, [travellerId, expertId, ...operators], escalationChanged, null);
}

/** The chat's row must be locked. */
export async function changeEscalation(
  ctx: Context,
  tx: Transaction,
  chat: ConversationRow,
  changes: Partial<Tables['escalations']>,
): Promise<void> {
  await tx.sql.updateTable('escalations').set(changes).where('conversationId', '=', chat.id).execute();
  await announce(ctx, tx, chat);
}

export async function eraseEscalation({ sql }: Transaction, conversationId: string): Promise<void> {
  await sql.deleteFrom('escalations').where('conversationId', '=', conversationId).execute();
}
