import { type Conversation, conversationLost, FIRST_ANSWER_MS, type ReturnReason } from '../../../contract/chat.ts';
import type { Context } from '../../context.ts';
import type { Transaction } from '../../db/db.ts';
import type { ConversationRow } from '../../db/tables/chat.ts';
import { toFlag } from '../../db/tables/core.ts';
import { changeConversation, closeConversation, lockConversation } from './conversations.ts';
import { returnToQueue, watchExpert } from './hand-back.ts';
import { firstWaitOf, startConversation } from './queue.ts';

interface Assignment {
  travellerId: string;
  /** With none, the chat waits in the queue. */
  operatorId: string | null;
  regionId: string;
}

export async function lockRoadsideChat(tx: Transaction, travellerId: string): Promise<ConversationRow | undefined> {
  const open = await tx.sql
    .selectFrom('conversations')
    .select('id')
    .where((row) => row.and({ travellerId, category: 'roadside' }))
    .where('status', '<>', 'closed')
    .executeTakeFirst();
  const chat = open && (await lockConversation(tx, open.id));
  return chat?.status === 'closed' ? undefined : chat;
}

/**
 * Gives the traveller's roadside chat to an operator, starting one if need be. Whoever had it loses access.
 * `askedAt` is given when this ends a wait that began outside the chat.
 */
export async function assignRoadsideChat(
  ctx: Context,
  tx: Transaction,
  assignment: Assignment,
  askedAt?: number,
): Promise<Conversation> {
  const { travellerId, operatorId, regionId } = assignment;
  const traveller = { id: travellerId, regionId, suspendedIn: null };
  const isNew = !(await lockRoadsideChat(tx, travellerId));
  const open = await startConversation(ctx, tx, traveller, 'roadside', { isTaken: operatorId !== null });
  if (!operatorId || open.expertId === operatorId) return open;
  const before = await lockConversation(tx, open.id);
  // It was closed between the two statements.
  if (before.status === 'closed') return assignRoadsideChat(ctx, tx, assignment, askedAt);
  if (before.expertId) await ctx.realtime.publish(tx, [before.expertId], conversationLost, { id: open.id });
  const now = ctx.clock.now();
  const isFollowUp = isNew ? toFlag(askedAt === undefined) : before.isFollowUp;
  await ctx.jobs.add(tx, watchExpert, open.id, { runAt: now + FIRST_ANSWER_MS, key: open.id });
  return changeConversation(ctx, tx, before, {
    status: 'active',
    expertId: operatorId,
    expertReadSeq: 0,
    expertToldSeq: 0,
    regionId,
    acceptedAt: now,
    // The operator may be on the phone to them, so no first message is owed.
    expertActedAt: now,
    isFollowUp,
    waitedMs: firstWaitOf({ ...before, isFollowUp }, now, askedAt),
  });
}

/** The open roadside chat that is with the request's operator, or that waits like the request itself. */
async function lockChatOf(
  tx: Transaction,
  { travellerId, operatorId }: Assignment,
): Promise<ConversationRow | undefined> {
  const chat = await lockRoadsideChat(tx, travellerId);
  return chat?.expertId === operatorId ? chat : undefined;
}

/** The chat ends with its request, unless it holds a question that is still waiting for an operator. */
export async function closeRoadsideChat(ctx: Context, tx: Transaction, assignment: Assignment): Promise<void> {
  const chat = await lockChatOf(tx, assignment);
  if (chat && (chat.status === 'active' || chat.lastSeq === 0)) await closeConversation(ctx, tx, chat);
}

/** An operator who loses a request loses its chat too. The call for the request serves for both. */
export async function returnRoadsideChat(
  ctx: Context,
  tx: Transaction,
  assignment: Assignment,
  reason: ReturnReason,
): Promise<void> {
  const chat = await lockChatOf(tx, assignment);
  if (chat) await returnToQueue(ctx, tx, chat, reason);
}
