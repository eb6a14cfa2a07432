import type { ExpressionBuilder, SelectQueryBuilder, Updateable } from 'kysely';
import { DELETED_USER } from '../../../contract/account.ts';
import {
  ANSWERING_ROLE,
  type Conversation,
  conversationChanged,
  isParticipant,
  queueChanged,
} from '../../../contract/chat.ts';
import { toTimestamp } from '../../../contract/endpoint.ts';
import { msg } from '../../../contract/language/words.ts';
import { conflict } from '../../../contract/problem.ts';
import type { Context } from '../../context.ts';
import type { Sql, Transaction } from '../../db/db.ts';
import { prepare } from '../../db/prepared.ts';
import type { UserRow } from '../../db/tables/account.ts';
import type { ConversationRow } from '../../db/tables/chat.ts';
import type { Tables } from '../../db/tables.ts';
import { notFound } from '../../not-found.ts';
import type { Channel } from '../../ports/realtime/port.ts';
import { staffOf } from '../account/index.ts';

export type NamedConversation = ConversationRow & { travellerName: string | null; expertName: string | null };

export function selectConversations(sql: Sql): SelectQueryBuilder<Tables, 'conversations', NamedConversation> {
  const nameOf = (row: ExpressionBuilder<Tables, 'conversations'>, side: 'travellerId' | 'expertId') =>
    row.selectFrom('users').select('displayName').whereRef('users.id', '=', side);
  return sql
    .selectFrom('conversations')
    .selectAll('conversations')
    .select((row) => [nameOf(row, 'travellerId').as('travellerName'), nameOf(row, 'expertId').as('expertName')]);
}

/** A medical or roadside chat counts from its closing. Local advice is kept while its traveller has an account. */
export function erasureStartOf({ erasureFrom, category, closedAt }: ConversationRow): number | null {
  return erasureFrom ?? (category === 'local' ? null : closedAt);
}

export function toConversation(row: NamedConversation): Conversation {
  const erasureFrom = erasureStartOf(row);
  return {
    id: row.id,
    travellerId: row.travellerId,
    expertId: row.expertId,
    category: row.category,
    regionId: row.regionId,
    status: row.status,
    returnReason: row.returnReason,
    rating: row.rating,
    lastSeq: row.lastSeq,
    travellerReadSeq: row.travellerReadSeq,
    expertReadSeq: row.expertReadSeq,
    settledSeq: row.settledSeq,
    version: row.version,
    isMedicalOffered: row.isMedicalOffered === 1,
    isExpired: row.isExpired === 1,
    erasureFrom: erasureFrom === null ? null : toTimestamp(erasureFrom),
    removals: row.removals,
    closedAt: row.closedAt === null ? null : toTimestamp(row.closedAt),
    travellerName: row.travellerName ?? DELETED_USER.displayName,
    expertName: row.expertId && (row.expertName ?? DELETED_USER.displayName),
    createdAt: toTimestamp(row.createdAt),
    queuedAt: toTimestamp(row.queuedAt),
    lastMessageAt: toTimestamp(row.lastMessageAt),
  };
}

const selectById = prepare((sql, { id }: { id: string }) => selectConversations(sql).where('id', '=', id));

async function loadConversation(sql: Sql, id: string): Promise<NamedConversation> {
  const [conversation] = await selectById(sql, { id });
  if (!conversation) throw notFound('conversation');
  return conversation;
}

/** Only its two participants can read a conversation: no administrator, no other expert. */
export async function loadOwnConversation(sql: Sql, user: UserRow, id: string): Promise<NamedConversation> {
  const conversation = await loadConversation(sql, id);
  if (!isParticipant(conversation, user.id)) throw notFound('conversation');
  return conversation;
}

/** Holds the row until the transaction ends, so that what is decided from it stays true. */
export async function lockConversation({ sql }: Transaction, id: string): Promise<ConversationRow> {
  const conversation = await sql
    .updateTable('conversations')
    .set((row) => ({ version: row.ref('version') }))
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirst();
  if (!conversation) throw notFound('conversation');
  return conversation;
}

export async function lockOwnConversation(tx: Transaction, user: UserRow, id: string): Promise<ConversationRow> {
  const conversation = await lockConversation(tx, id);
  if (!isParticipant(conversation, user.id)) throw notFound('conversation');
  return conversation;
}

/** Only local advice may pass through a provider: a roadside chat can be about an injury too. */
export function channelOf({ id, status, category, travellerId, expertId }: ConversationRow): Channel {
  return { id, members: status === 'closed' ? [] : [travellerId, expertId], isConfidential: category !== 'local' };
}

const announcedQueues = new WeakMap<Transaction, string[]>();

/** Once in a transaction, however many chats it moves, since each time is a message to everyone who works there. */
export async function announceQueue(
  ctx: Context,
  tx: Transaction,
  { regionId, category }: ConversationRow,
): Promise<void> {
  const [queue, announced] = [`${regionId}:${category}`, announcedQueues.get(tx) ?? []];
  if (announced.includes(queue)) return;
  announcedQueues.set(tx, [...announced, queue]);
  await ctx.realtime.publish(tx, await staffOf(tx.sql, regionId, ANSWERING_ROLE[category]), queueChanged, null);
}

/** Every change to a locked conversation but a new message goes through here, so none goes unannounced. */
export async function changeConversation(
  ctx: Context,
  tx: Transaction,
  before: ConversationRow,
  changes: Updateable<Tables['conversations']>,
): Promise<Conversation> {
  const { id, version } = before;
  await tx.sql
    .updateTable('conversations')
    .set({ ...changes, version: version + 1 })
    .where('id', '=', id)
    .execute();
  const after = await loadConversation(tx.sql, id);
  const conversation = toConversation(after);
  await ctx.realtime.publish(
    tx,
    [after.travellerId, after.expertId],
    conversationChanged,
    conversation,
    channelOf(after),
  );
  const queues = [before, after].filter(({ status }) => status === 'queued');
  if (queues.length === 1 || before.regionId !== after.regionId) {
    for (const queue of queues) await announceQueue(ctx, tx, queue);
  }
  return conversation;
}

/** A repeat changes nothing, so a device that has seen the chat close need not fetch it again. */
export async function closeConversation(
  ctx: Context,
  tx: Transaction,
  conversation: ConversationRow,
): Promise<Conversation> {
  const { id, status } = conversation;
  if (status !== 'closed')
    return changeConversation(ctx, tx, conversation, { status: 'closed', closedAt: ctx.clock.now() });
  return toConversation(await loadConversation(tx.sql, id));
}

/** For what only the expert of an active conversation may do. */
export async function lockAnsweredConversation(tx: Transaction, expert: UserRow, id: string): Promise<ConversationRow> {
  const conversation = await lockConversation(tx, id);
  if (conversation.expertId !== expert.id) throw notFound('conversation');
  if (conversation.status === 'closed') throw conflict('closed', msg('This chat has been closed.'));
  return conversation;
}
