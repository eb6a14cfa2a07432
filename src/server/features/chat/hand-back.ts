import * as z from 'zod';
import { conversationLost, FIRST_ANSWER_MS, type ReturnReason, UNREAD_LIMIT_MS } from '../../../contract/chat.ts';
import { conflict } from '../../../contract/problem.ts';
import type { Context } from '../../context.ts';
import type { Sql, Transaction } from '../../db/db.ts';
import type { ConversationRow } from '../../db/tables/chat.ts';
import { defineJob } from '../../jobs/jobs.ts';
import { callForExpert, notifyOfChat } from './alerts.ts';
import { changeConversation, lockConversation } from './conversations.ts';
import { isHeld } from './held.ts';

/** Puts a locked, active conversation at the head of its queue. Its expert loses access. */
export async function returnToQueue(
  ctx: Context,
  tx: Transaction,
  conversation: ConversationRow,
  returnReason: ReturnReason,
): Promise<void> {
  const { id, expertId, travellerId } = conversation;
  await changeConversation(ctx, tx, conversation, {
    status: 'queued',
    expertId: null,
    acceptedAt: null,
    expertReadSeq: 0,
    expertToldSeq: 0,
    returnReason,
  });
  await ctx.realtime.publish(tx, [expertId], conversationLost, { id });
  await notifyOfChat(ctx, tx, [travellerId], id, 'returned');
  if (returnReason === 'silent') await notifyOfChat(ctx, tx, [expertId], id, 'lost');
  await callForExpert(ctx, tx, conversation);
}

export async function handBack(ctx: Context, tx: Transaction, conversation: ConversationRow): Promise<void> {
  if (await isHeld(ctx, tx.sql, conversation)) {
    throw conflict('has_request', 'This chat goes with the traveller’s request. Hand over the request instead.');
  }
  await returnToQueue(ctx, tx, conversation, 'handed_back');
}

export async function returnChatsOf(
  ctx: Context,
  tx: Transaction,
  expertId: string,
  { keepsRequests = false } = {},
): Promise<void> {
  const theirs = await tx.sql
    .selectFrom('conversations')
    .select('id')
    .where((row) => row.and({ expertId, status: 'active' }))
    .orderBy('id')
    .execute();
  for (const { id } of theirs) {
    const conversation = await lockConversation(tx, id);
    if (conversation.status !== 'active' || conversation.expertId !== expertId) continue;
    if (keepsRequests && (await isHeld(ctx, tx.sql, conversation))) continue;
    await returnToQueue(ctx, tx, conversation, 'left');
  }
}

/** When the expert last wrote in any of these chats of theirs. Zero for never. */
export async function lastWroteAt(
  sql: Sql,
  expertId: string,
  among: { status: 'active' } | { travellerId: string },
): Promise<number> {
  const { sentAt } = await sql
    .selectFrom('conversations')
    .innerJoin('messages', 'conversationId', 'conversations.id')
    .select((row) => row.fn.max<number | null>('sentAt').as('sentAt'))
    .where((row) => row.and({ ...among, expertId, senderId: expertId }))
    .executeTakeFirstOrThrow();
  return sentAt ?? 0;
}

/** For what counts as the expert's first answer though it is no message. */
export async function noteExpertActed({ clock }: Context, { sql }: Transaction, id: string): Promise<void> {
  await sql.updateTable('conversations').set({ expertActedAt: clock.now() }).where('id', '=', id).execute();
}

/** The earliest time at which the expert could count as gone. */
async function deadlineOf(sql: Sql, conversation: ConversationRow, now: number): Promise<number> {
  const { id, expertId, travellerId, expertReadSeq } = conversation;
  const acceptedAt = conversation.acceptedAt ?? now;
  const messages = sql.selectFrom('messages').select(['seq', 'sentAt']).where('conversationId', '=', id).limit(1);
  const answer = await messages.where('senderId', '=', expertId).orderBy('seq', 'desc').executeTakeFirst();
  const actedAt = Math.max(answer?.sentAt ?? 0, conversation.expertActedAt ?? 0);
  if (actedAt < acceptedAt) return acceptedAt + FIRST_ANSWER_MS;
  // Reading is enough from then on, since a "thank you" needs no reply.
  const unread = await messages
    .where('senderId', '=', travellerId)
    .where('seq', '>', Math.max(answer?.seq ?? 0, expertReadSeq))
    .orderBy('seq')
    .executeTakeFirst();
  return (unread?.sentAt ?? now) + UNREAD_LIMIT_MS;
}

/** It looks at the messages when it fires and sets itself again, so that sending one never has to move it. */
export const watchExpert = defineJob({
  kind: 'watch-expert',
  payload: z.string(),
  run: (ctx, id): Promise<void> =>
    ctx.db.write(async (tx) => {
      if (!(await tx.sql.selectFrom('conversations').select('id').where('id', '=', id).executeTakeFirst())) return;
      const conversation = await lockConversation(tx, id);
      if (conversation.status !== 'active' || (await isHeld(ctx, tx.sql, conversation))) return;
      const now = ctx.clock.now();
      const runAt = await deadlineOf(tx.sql, conversation, now);
      if (runAt <= now) await returnToQueue(ctx, tx, conversation, 'silent');
      else await ctx.jobs.add(tx, watchExpert, id, { runAt, key: id });
    }),
});

/** The right to read a closed chat came with the role too. */
export async function withdrawClosedChats({ sql }: Transaction, expertId: string): Promise<void> {
  await sql
    .updateTable('conversations')
    .set((row) => ({ expertId: null, version: row('version', '+', 1) }))
    .where((row) => row.and({ expertId, status: 'closed' }))
    .execute();
}
