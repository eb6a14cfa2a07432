import {
  isParticipant,
  MESSAGE_PAGE_SIZE,
  type Message,
  type MessageContent,
  messageAdded,
} from '../../../contract/chat.ts';
import { type Page, toTimestamp } from '../../../contract/endpoint.ts';
import { conflict, notFound } from '../../../contract/problem.ts';
import type { Context } from '../../context.ts';
import type { Sql, Transaction } from '../../db/db.ts';
import type { MessageRow } from '../../db/tables/chat.ts';
import { attachMedia } from '../media/index.ts';
import { announceQueue, channelOf } from './conversations.ts';

export const CHAT_MEDIA = 'conversation';

export type NewMessage = Pick<MessageRow, 'id' | 'conversationId' | 'senderId'> & MessageContent;

/** Rolls the transaction back, so that a repeat uses up no sequence number. */
class AlreadyStored extends Error {}

function toMessage(row: MessageRow): Message {
  return { ...row, sentAt: toTimestamp(row.sentAt), pending: false };
}

async function appendMessage(ctx: Context, tx: Transaction, message: NewMessage): Promise<Message> {
  const sentAt = ctx.clock.now();
  const conversation = await tx.sql
    .updateTable('conversations')
    .set((row) => ({ lastSeq: row('lastSeq', '+', 1), lastMessageAt: sentAt }))
    .where('id', '=', message.conversationId)
    .returningAll()
    .executeTakeFirst();
  if (!conversation || !isParticipant(conversation, message.senderId)) throw notFound('conversation');

  const row = { ...message, lat: message.lat ?? null, lon: message.lon ?? null, seq: conversation.lastSeq, sentAt };
  const { numInsertedOrUpdatedRows } = await tx.sql
    .insertInto('messages')
    .values(row)
    .onConflict((clash) => clash.columns(['conversationId', 'id']).doNothing())
    .executeTakeFirstOrThrow();
  // Before the status is checked: a message stored just before the close was sent, whatever its retry meets.
  if (numInsertedOrUpdatedRows === 0n) throw new AlreadyStored();
  if (conversation.status === 'closed') throw conflict('closed', 'This chat was closed before the message was sent.');

  if (row.kind === 'image') {
    await attachMedia(tx, { url: row.body, field: 'body' }, row.senderId, { kind: CHAT_MEDIA, id: conversation.id });
  }
  const stored = toMessage(row);
  const channel = channelOf(conversation);
  if (row.kind === 'image') channel.isConfidential = true;
  await ctx.realtime.publish(tx, channel.members, messageAdded, stored, channel);
  if (conversation.status === 'queued' && conversation.category === 'local') await announceQueue(ctx, tx, conversation);
  return stored;
}

export async function sendMessage(ctx: Context, message: NewMessage): Promise<Message> {
  try {
    return await ctx.db.write((tx) => appendMessage(ctx, tx, message));
  } catch (error) {
    if (!(error instanceof AlreadyStored)) throw error;
  }
  const { conversationId, id, senderId, kind, body, lat = null, lon = null } = message;
  const stored = await ctx.db.sql
    .selectFrom('messages')
    .selectAll()
    .where((row) => row.and({ conversationId, id, senderId, kind, body }))
    .executeTakeFirst();
  if (stored?.lat === lat && stored.lon === lon) return toMessage(stored);
  throw conflict('id_reused', 'A different message already has this id.');
}

export async function listMessages(sql: Sql, conversationId: string, afterSeq: number): Promise<Page<Message>> {
  const rows = await sql
    .selectFrom('messages')
    .selectAll()
    .where('conversationId', '=', conversationId)
    .where('seq', '>', afterSeq)
    .orderBy('seq')
    .limit(MESSAGE_PAGE_SIZE + 1)
    .execute();
  const items = rows.slice(0, MESSAGE_PAGE_SIZE).map(toMessage);
  return { items, next: rows.length > items.length ? String(items.at(-1)?.seq) : null };
}
