import { type Conversation, isReadingEnough } from '../../../contract/chat.ts';
import type { Context } from '../../context.ts';
import type { Sql, Transaction } from '../../db/db.ts';
import type { ConversationRow } from '../../db/tables/chat.ts';
import { changeConversation } from './conversations.ts';

export interface Attention {
  /** When the expert last wrote or acted. Zero for never. */
  actedAt: number;
  /** Since when a message of the traveller's has been waiting for this expert. */
  waitingSince: number | undefined;
}

export async function attentionTo(sql: Sql, chat: ConversationRow): Promise<Attention> {
  const { id, category, expertId, travellerId, expertReadSeq, settledSeq } = chat;
  const messages = sql
    .selectFrom('messages')
    .select(['seq', 'sentAt', 'senderId'])
    .where('conversationId', '=', id)
    .limit(1);
  const answer = await messages.where('senderId', '<>', travellerId).orderBy('seq', 'desc').executeTakeFirst();
  const doneSeq = Math.max(answer?.seq ?? 0, settledSeq, isReadingEnough(category) ? expertReadSeq : 0);
  const waiting = await messages.where('seq', '>', doneSeq).orderBy('seq').executeTakeFirst();
  return {
    actedAt: Math.max(answer?.senderId === expertId ? answer.sentAt : 0, chat.expertActedAt ?? 0),
    waitingSince: waiting && Math.max(waiting.sentAt, chat.acceptedAt ?? 0),
  };
}

/** In the traveller's roadside chat, if this operator has it. */
export async function attentionOfOperator(sql: Sql, travellerId: string, expertId: string): Promise<Attention> {
  const chat = await sql
    .selectFrom('conversations')
    .selectAll()
    .where((row) => row.and({ travellerId, expertId, category: 'roadside', status: 'active' }))
    .executeTakeFirst();
  return chat ? attentionTo(sql, chat) : { actedAt: 0, waitingSince: undefined };
}

/** The expert has dealt with the locked chat's messages up to `seq`, other than by writing. */
export function settle(ctx: Context, tx: Transaction, chat: ConversationRow, seq: number): Promise<Conversation> {
  const settledSeq = Math.max(chat.settledSeq, Math.min(seq, chat.lastSeq));
  return changeConversation(ctx, tx, chat, { settledSeq, expertActedAt: ctx.clock.now() });
}

/** When the expert last wrote in any of their active chats. Zero for never. */
export async function lastWroteAt(sql: Sql, expertId: string): Promise<number> {
  const { sentAt } = await sql
    .selectFrom('conversations')
    .innerJoin('messages', 'conversationId', 'conversations.id')
    .select((row) => row.fn.max<number | null>('sentAt').as('sentAt'))
    .where((row) => row.and({ status: 'active', expertId, senderId: expertId }))
    .executeTakeFirstOrThrow();
  return sentAt ?? 0;
}
