import * as z from 'zod';
import { ESCALATION_LISTED_MS } from '../../../../contract/assist/escalation.ts';
import type { Conversation } from '../../../../contract/chat.ts';
import { msg, type Words } from '../../../../contract/language/words.ts';
import { conflict } from '../../../../contract/problem.ts';
import type { Context } from '../../../context.ts';
import type { Transaction } from '../../../db/db.ts';
import type { ConversationRow } from '../../../db/tables/chat.ts';
import { defineJob } from '../../../jobs/jobs.ts';
import { notFound } from '../../../not-found.ts';
import { lockUser } from '../../account/index.ts';
import { audit } from '../../audit/index.ts';
import { assignRoadsideChat, lockConversation, lockRoadsideChat } from '../../chat/index.ts';
import { notify } from '../../notifications/index.ts';
import { alertOperators } from '../alerts.ts';
import { goesWithRequest } from '../requests.ts';
import { REMIND_EVERY_MS } from '../timetable.ts';
import { announce, changeEscalation, findEscalation } from './records.ts';

/** Operators are called until one follows it up, for as long as it is listed. */
export async function callForFollowUp(
  ctx: Context,
  tx: Transaction,
  { id, regionId }: Pick<ConversationRow, 'id' | 'regionId'>,
  title: Words,
): Promise<void> {
  await alertOperators(ctx, tx, { regionId, title, tag: id });
  await ctx.jobs.add(tx, watchEscalation, id, { key: id, runAt: ctx.clock.now() + REMIND_EVERY_MS });
}

export const watchEscalation = defineJob({
  kind: 'watch-escalation',
  priority: 'urgent',
  payload: z.string(),
  run: (ctx, id): Promise<void> =>
    ctx.db.write(async (tx) => {
      const escalation = await findEscalation(tx.sql, id);
      if (!escalation || escalation.operatorId) return;
      if (ctx.clock.now() - escalation.escalatedAt >= ESCALATION_LISTED_MS) return;
      await callForFollowUp(ctx, tx, await lockConversation(tx, id), msg('Nobody is following up an escalation'));
    }),
});

/** Operators have no part in one that is no longer listed. */
async function lockListed(
  ctx: Context,
  tx: Transaction,
  userId: string,
  id: string,
): Promise<{ chat: ConversationRow; followerId: string | null }> {
  // An operator who is being demoted at this moment must not end up following it.
  const { role, dutyRegionId } = await lockUser(tx, userId);
  const chat = await lockConversation(tx, id);
  const escalation = await findEscalation(tx.sql, id);
  const isListed = escalation && ctx.clock.now() - escalation.escalatedAt < ESCALATION_LISTED_MS;
  if (!isListed || role !== 'operator' || chat.regionId !== dutyRegionId) throw notFound('conversation');
  return { chat, followerId: escalation.operatorId };
}

export async function followUp(
  ctx: Context,
  tx: Transaction,
  operatorId: string,
  id: string,
  { isTakingOver = false } = {},
): Promise<void> {
  const { chat, followerId } = await lockListed(ctx, tx, operatorId, id);
  const { travellerId, regionId } = chat;
  if (followerId === operatorId) return;
  if (followerId && !isTakingOver) throw conflict('taken', msg('Someone else is following this up.'));
  await changeEscalation(ctx, tx, chat, { operatorId });
  await audit(ctx, tx, {
    actorId: operatorId,
    action: 'chat.escalation_followed',
    facts: { isTakenOver: followerId !== null },
    regionId,
  });
  if (!followerId) return;
  const news = {
    title: msg('A colleague has taken over an escalation'),
    body: msg('It is no longer yours. [an escalation]'),
  };
  await notify(ctx, tx, [followerId], { ...news, path: '/staff', tag: id });
  const open = await lockRoadsideChat(tx, travellerId);
  if (open?.expertId === followerId && !(await goesWithRequest(tx.sql, open))) {
    await assignRoadsideChat(ctx, tx, { travellerId, operatorId, regionId });
  }
}

/** A chat of the operator's own, so that the medical one stays between the traveller and the expert. */
export async function reachTraveller(
  ctx: Context,
  tx: Transaction,
  operatorId: string,
  id: string,
): Promise<Conversation> {
  const { chat, followerId } = await lockListed(ctx, tx, operatorId, id);
  if (followerId !== operatorId) throw notFound('conversation');
  const { travellerId, regionId } = chat;
  const otherId = (await lockRoadsideChat(tx, travellerId))?.expertId;
  if (otherId && otherId !== operatorId)
    throw conflict('taken', msg('A colleague is already in a chat with this traveller.'));
  return assignRoadsideChat(ctx, tx, { travellerId, operatorId, regionId });
}

const followedBy = ({ sql }: Transaction, operatorId: string) =>
  sql
    .selectFrom('escalations')
    .innerJoin('conversations', 'conversations.id', 'conversationId')
    .select(['id', 'regionId', 'travellerId', 'expertId', 'escalatedAt'])
    .where('operatorId', '=', operatorId);

/** Those who rely on this operator learn that they have gone on or off duty. */
export async function announceFollower(ctx: Context, tx: Transaction, operatorId: string): Promise<void> {
  const listed = followedBy(tx, operatorId).where('escalatedAt', '>', ctx.clock.now() - ESCALATION_LISTED_MS);
  for (const chat of await listed.execute()) await announce(ctx, tx, chat);
}

export async function releaseEscalations(ctx: Context, tx: Transaction, operatorId: string): Promise<void> {
  const listed = followedBy(tx, operatorId).where('escalatedAt', '>', ctx.clock.now() - ESCALATION_LISTED_MS);
  const chats = await listed.execute();
  await tx.sql.updateTable('escalations').set({ operatorId: null }).where('operatorId', '=', operatorId).execute();
  for (const chat of chats) {
    await announce(ctx, tx, chat);
    await callForFollowUp(ctx, tx, chat, msg('An escalation needs a new operator'));
  }
}
