import { setImmediate as nextTurn } from 'node:timers/promises';
import { chunk } from 'es-toolkit';
import { type Expression, type ExpressionBuilder, sql as raw, type SqlBool } from 'kysely';
import { DELETED_USER } from '../../../contract/account.ts';
import { isParticipant, type Message, REMOVED_CONTENT } from '../../../contract/chat.ts';
import type { Context } from '../../context.ts';
import type { Sql, Transaction } from '../../db/db.ts';
import type { Tables } from '../../db/tables.ts';
import type { PersonalData } from '../../feature.ts';
import { removeMedia } from '../media/index.ts';
import {
  changeConversation,
  closeConversation,
  lockConversation,
  selectConversations,
  toConversation,
} from './conversations.ts';
import { CHAT_MEDIA, toMessage } from './messages.ts';

const CHATS_PER_READ = 50;
const MESSAGES_PER_WRITE = 250;

const chatOf = (message: ExpressionBuilder<Tables, 'messages'>) =>
  message.selectFrom('conversations').whereRef('conversations.id', '=', 'conversationId');

/** Staff get what they wrote, and not what travellers told them. That can be years of work, so it is read in steps. */
async function messagesOf(sql: Sql, userId: string): Promise<Message[]> {
  const chats = await sql
    .selectFrom('messages')
    .select('conversationId as id')
    .where('senderId', '=', userId)
    .union(sql.selectFrom('conversations').select('id').where('travellerId', '=', userId))
    .orderBy('id')
    .execute();
  const messages: Message[] = [];
  for (const ids of chunk(
    chats.map(({ id }) => id),
    CHATS_PER_READ,
  )) {
    await nextTurn();
    const rows = await sql
      .selectFrom('messages')
      .selectAll()
      .where('conversationId', 'in', ids)
      .where((row) => row('senderId', '=', userId).or(chatOf(row).select('travellerId'), '=', userId))
      .orderBy('conversationId')
      .orderBy('seq')
      .execute();
    for (const row of rows) messages.push(toMessage(row));
  }
  return messages;
}

async function disown(ctx: Context, tx: Transaction, isSent: Expression<SqlBool>): Promise<void> {
  const { sql } = tx;
  // So that devices fetch these chats again, those that an expert had passed on included.
  const chats = await sql
    .updateTable('conversations')
    .set((row) => ({ removals: row('removals', '+', 1), version: row('version', '+', 1) }))
    .where('id', 'in', sql.selectFrom('messages').select('conversationId').where(isSent))
    .returning('id')
    .execute();
  const ids = chats.map(({ id }) => id);
  for (const feature of ctx.features) await feature.messagesRemoved?.(tx, ids);
  const sent = sql.updateTable('messages').where(isSent);
  // Blanked, not deleted: devices rely on sequence numbers having no gaps.
  await sent
    .set(REMOVED_CONTENT)
    .where((row) => {
      const chat = chatOf(row);
      // An expert's card is advice, but a place that a traveller attached may be where they sleep.
      const isTravellersCard = row('kind', '=', 'card').and(chat.select('travellerId'), '=', row.ref('senderId'));
      return row('kind', 'in', ['image', 'location']).or(isTravellersCard).or(chat.select('category'), '<>', 'local');
    })
    .execute();
  await sent.set({ senderId: DELETED_USER.id }).execute();
}

export const personalData: PersonalData = {
  async export({ db: { sql } }, userId) {
    const conversations = await selectConversations(sql)
      .where('travellerId', '=', userId)
      .orderBy('createdAt')
      .execute();
    return { conversations: conversations.map(toConversation), messages: await messagesOf(sql, userId) };
  },

  /** What they wrote as staff. */
  async eraseBulk(ctx, userId) {
    const { db } = ctx;
    const some = db.sql
      .selectFrom('messages')
      .innerJoin('conversations', 'conversations.id', 'conversationId')
      .select(['conversationId', 'seq'])
      .where('senderId', '=', userId)
      .where('travellerId', '<>', userId)
      .limit(MESSAGES_PER_WRITE);
    for (let keys = await some.execute(); keys.length > 0; keys = await some.execute()) {
      const list = raw.join(keys.map(({ conversationId, seq }) => raw`(${conversationId}, cast(${seq} as integer))`));
      const isListed = raw<boolean>`("conversationId", seq) in (select * from (values ${list}) as listed)`;
      await db.write((tx) => disown(ctx, tx, isListed));
    }
  },

  async erase(ctx, tx, userId) {
    const own = await tx.sql
      .selectFrom('conversations')
      .select('id')
      .where((row) => row.or({ travellerId: userId, expertId: userId }))
      .execute();
    // Closed first, so that no message can follow those that are removed.
    for (const { id } of own) {
      const conversation = await lockConversation(tx, id);
      if (isParticipant(conversation, userId)) await closeConversation(ctx, tx, conversation);
    }
    await disown(ctx, tx, raw`"senderId" = ${userId}`);
    for (const { id } of own) {
      const conversation = await lockConversation(tx, id);
      if (!isParticipant(conversation, userId)) continue;
      const side = conversation.travellerId === userId ? 'travellerId' : 'expertId';
      const isOrphaned = side === 'travellerId' && conversation.category === 'local';
      await changeConversation(ctx, tx, conversation, {
        [side]: DELETED_USER.id,
        ...(isOrphaned && { erasureFrom: ctx.clock.now() }),
      });
    }
    await removeMedia(ctx, tx, { ownerId: userId, subjectKind: CHAT_MEDIA });
  },
};
