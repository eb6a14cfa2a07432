import * as z from 'zod';
import { conversationLost, FIRST_ANSWER_MS, type ReturnReason, UNREAD_LIMIT_MS } from '../../../contract/chat.ts';
import { msg } from '../../../contract/language/words.ts';
import { conflict } from '../../../contract/problem.ts';
import type { Context } from '../../context.ts';
import type { Sql, Transaction } from '../../db/db.ts';
import type { ConversationRow } from '../../db/tables/chat.ts';
import { defineJob } from '../../jobs/jobs.ts';
import { notifyOfChat } from './alerts.ts';
import { attentionTo } from './attention.ts';
import { callForExperts } from './call-experts.ts';
import { changeConversation, lockConversation } from './conversations.ts';
import { isHeld } from './held.ts';

/** Puts a locked, active conversation at the head of its queue. Its expert loses access. Nobody is called yet. */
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
    returnedAt: ctx.clock.now(),
  });
  await ctx.realtime.publish(tx, [expertId], conversationLost, { id });
  await notifyOfChat(ctx, tx, [travellerId], id, 'returned');
  if (returnReason === 'silent') await notifyOfChat(ctx, tx, [expertId], id, 'lost');
}

export async function handBack(ctx: Context, tx: Transaction, conversation: ConversationRow): Promise<void> {
  if (await isHeld(ctx, tx.sql, conversation)) {
    throw conflict('has_request', msg('This chat goes with the traveller’s request. Hand over the request instead.'));
  }
  await returnToQueue(ctx, tx, conversation, 'handed_back');
  await callForExperts(ctx, tx, [conversation]);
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
  const returned: ConversationRow[] = [];
  for (const { id } of theirs) {
    const conversation = await lockConversation(tx, id);
    if (conversation.status !== 'active' || conversation.expertId !== expertId) continue;
    if (keepsRequests && (await isHeld(ctx, tx.sql, conversation))) continue;
    await returnToQueue(ctx, tx, conversation, 'left');
    returned.push(conversation);
  }
  await callForExperts(ctx, tx, returned);
}

/** The earliest time at which the expert could count as gone. */
async function deadlineOf(sql: Sql, conversation: ConversationRow, now: number): Promise<number> {
  const acceptedAt = conversation.acceptedAt ?? now;
  const { actedAt, waitingSince = now } = await attentionTo(sql, conversation);
  return actedAt < acceptedAt ? acceptedAt + FIRST_ANSWER_MS : waitingSince + UNREAD_LIMIT_MS;
}

/** It looks at the messages when it fires and sets itself again, so that sending one never has to move it. */
export const watchExpert = defineJob({
  kind: 'watch-expert',
  priority: 'urgent',
  payload: z.string(),
  run: (ctx, id): Promise<void> =>
    ctx.db.write(async (tx) => {
      if (!(await tx.sql.selectFrom('conversations').select('id').where('id', '=', id).executeTakeFirst())) return;
      const conversation = await lockConversation(tx, id);
      if (conversation.status !== 'active' || (await isHeld(ctx, tx.sql, conversation))) return;
      const now = ctx.clock.now();
      const runAt = await deadlineOf(tx.sql, conversation, now);
      if (runAt > now) return ctx.jobs.add(tx, watchExpert, id, { runAt, key: id });
      await returnToQueue(ctx, tx, conversation, 'silent');
      await callForExperts(ctx, tx, [conversation]);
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
