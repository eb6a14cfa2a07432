import { uniqBy } from 'es-toolkit';
import {
  isParticipant,
  MESSAGE_PAGE_SIZE,
  type Message,
  type MessageContent,
  messageAdded,
} from '../../../contract/chat.ts';
import { type Page, toTimestamp } from '../../../contract/endpoint.ts';
import { msg } from '../../../contract/language/words.ts';
import { maySendHealthCard } from '../../../contract/phrases/health-card.ts';
import { conflict, invalid, Problem } from '../../../contract/problem.ts';
import type { Context } from '../../context.ts';
import { batched } from '../../db/batched.ts';
import type { Sql, Transaction } from '../../db/db.ts';
import { prepare } from '../../db/prepared.ts';
import type { ConversationRow, MessageRow } from '../../db/tables/chat.ts';
import { notFound } from '../../not-found.ts';
import { attachMedia } from '../media/index.ts';
import { spendCaps } from './caps.ts';
import { announceQueue, channelOf } from './conversations.ts';

export const CHAT_MEDIA = 'conversation';

export type NewMessage = Pick<MessageRow, 'id' | 'conversationId' | 'senderId'> & MessageContent;

/** Rolls the transaction back, so that a repeat uses up no sequence number. */
class AlreadyStored extends Error {}

export function toMessage({ card, phrasing, ...row }: MessageRow): Message {
  return {
    ...row,
    ...(card && { card: JSON.parse(card) }),
    ...(phrasing && { phrasing: JSON.parse(phrasing) }),
    sentAt: toTimestamp(row.sentAt),
    pending: false,
  };
}

function cardOf(message: NewMessage): string | null {
  return message.kind === 'card' ? JSON.stringify(message.card) : null;
}

function phrasingOf(message: NewMessage): string | null {
  return message.kind === 'text' && message.phrasing ? JSON.stringify(message.phrasing) : null;
}

/** Stores all of the messages or none. Each is for a different conversation. */
async function appendMessages(ctx: Context, tx: Transaction, messages: readonly NewMessage[]): Promise<Message[]> {
  const sentAt = ctx.clock.now();
  const conversations = await tx.sql
    .updateTable('conversations')
    .set((row) => ({ lastSeq: row('lastSeq', '+', 1), lastMessageAt: sentAt }))
    .where(
      'id',
      'in',
      messages.map((message) => message.conversationId),
    )
    .returningAll()
    .execute();
  const numbered = messages.map((message) => {
    const { id, conversationId, senderId, kind, body, lat = null, lon = null } = message;
    const conversation = conversations.find((each) => each.id === conversationId);
    if (!conversation || !isParticipant(conversation, senderId)) throw notFound('conversation');
    return {
      conversation,
      row: {
        id,
        conversationId,
        seq: conversation.lastSeq,
        senderId,
        kind,
        body,
        lat,
        lon,
        card: cardOf(message),
        phrasing: phrasingOf(message),
        sentAt,
      },
    };
  });

  const { numInsertedOrUpdatedRows } = await tx.sql
    .insertInto('messages')
    .values(numbered.map(({ row }) => row))
    .onConflict((clash) => clash.columns(['conversationId', 'id']).doNothing())
    .executeTakeFirstOrThrow();
  // Before the status is checked: a message stored just before the close was sent, whatever its retry meets.
  if (Number(numInsertedOrUpdatedRows) < messages.length) throw new AlreadyStored();

  const stored: Message[] = [];
  for (const { conversation, row } of numbered) stored.push(await deliver(ctx, tx, conversation, row));
  await spendCaps(tx, numbered, sentAt);
  return stored;
}

async function deliver(
  ctx: Context,
  tx: Transaction,
  conversation: ConversationRow,
  row: MessageRow,
): Promise<Message> {
  if (conversation.status === 'closed')
    throw conflict('closed', msg('This chat was closed before the message was sent.'));
  const channel = channelOf(conversation);
  if (row.kind === 'image') {
    await attachMedia(tx, { url: row.body, field: 'body' }, row.senderId, { kind: CHAT_MEDIA, id: conversation.id });
    channel.isConfidential = true;
  }
  const message = toMessage(row);
  // Other chats are kept longer, quoted in reports or carried by a provider.
  if (message.phrasing?.kind === 'health' && !maySendHealthCard(conversation, row.senderId))
    throw invalid('phrasing', msg('A health card can be sent only by the traveller in a medical chat.'));
  await ctx.realtime.publish(tx, channel.members, messageAdded, message, channel);
  if (conversation.status === 'queued' && conversation.category === 'local') await announceQueue(ctx, tx, conversation);
  return message;
}

async function sendAlone(ctx: Context, message: NewMessage): Promise<Message> {
  let refusal = conflict('id_reused', msg('A different message already has this id.'));
  try {
    const [sent] = await ctx.db.write((tx) => appendMessages(ctx, tx, [message]));
    if (sent) return sent;
  } catch (error) {
    // An expert who has lost the chat since must still learn that their message was sent.
    if (error instanceof Problem && error.status === 404) refusal = error;
    else if (!(error instanceof AlreadyStored)) throw error;
  }
  const { conversationId, id, senderId, kind, body, lat = null, lon = null } = message;
  const stored = await ctx.db.sql
    .selectFrom('messages')
    .selectAll()
    .where((row) => row.and({ conversationId, id, senderId, kind, body }))
    .executeTakeFirst();
  const hasSameParts = stored?.card === cardOf(message) && stored.phrasing === phrasingOf(message);
  if (hasSameParts && stored.lat === lat && stored.lon === lon) return toMessage(stored);
  throw refusal;
}

/** Messages that arrive together share one transaction. If any is refused, each is tried alone for its own answer. */
export const sendMessage = batched(async (ctx: Context, messages: readonly NewMessage[]) => {
  const together = uniqBy(messages, (message) => message.conversationId);
  const sent = together.length > 1 ? await ctx.db.write((tx) => appendMessages(ctx, tx, together)).catch(() => []) : [];
  return Promise.all(
    messages.map(
      (message) => sent[together.indexOf(message)] ?? sendAlone(ctx, message).catch((error: Error) => error),
    ),
  );
});

const selectAfter = prepare((sql, args: { conversationId: string; afterSeq: number }) =>
  sql
    .selectFrom('messages')
    .selectAll()
    .where('conversationId', '=', args.conversationId)
    .where('seq', '>', args.afterSeq)
    .orderBy('seq')
    .limit((row) => row.lit(MESSAGE_PAGE_SIZE + 1)),
);

export async function listMessages(sql: Sql, conversationId: string, afterSeq: number): Promise<Page<Message>> {
  const rows = await selectAfter(sql, { conversationId, afterSeq });
  const items = rows.slice(0, MESSAGE_PAGE_SIZE).map(toMessage);
  return { items, next: rows.length > items.length ? String(items.at(-1)?.seq) : null };
}

export async function listCards(sql: Sql, conversationId: string): Promise<Message[]> {
  const cards = sql.selectFrom('messages').selectAll().where('kind', '=', 'card');
  return (await cards.where('conversationId', '=', conversationId).orderBy('seq').execute()).map(toMessage);
}
