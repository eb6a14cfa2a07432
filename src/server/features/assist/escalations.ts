import { callAdvised, type Escalation, escalationApi, escalationChanged } from '../../../contract/assist/escalation.ts';
import { toTimestamp } from '../../../contract/endpoint.ts';
import { conflict, notFound } from '../../../contract/problem.ts';
import { HOUR_MS } from '../../clock.ts';
import type { Context } from '../../context.ts';
import type { Sql, Transaction } from '../../db/db.ts';
import type { ConversationRow } from '../../db/tables/chat.ts';
import { type Route, route } from '../../http/route.ts';
import { staffOf } from '../account/index.ts';
import { audit } from '../audit/index.ts';
import { loadOwnConversation, lockAnsweredConversation, lockConversation, noteExpertActed } from '../chat/index.ts';
import { notify } from '../notifications/index.ts';
import { isAnyoneOnDuty } from './requests.ts';
import { alertOperators } from './waiting.ts';

const LISTED_FOR_MS = 6 * HOUR_MS;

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

async function findEscalations(
  sql: Sql,
  where: { conversationId: string } | { 'conversations.regionId': string },
  since = 0,
): Promise<Escalation[]> {
  const rows = await sql
    .selectFrom('escalations')
    // SQLite keeps the order of a cross join. Left to choose, it goes through all of the region's chats.
    .crossJoin('conversations')
    .whereRef('conversations.id', '=', 'conversationId')
    .innerJoin('users as traveller', 'traveller.id', 'travellerId')
    .leftJoin('users as expert', 'expert.id', 'expertId')
    .leftJoin('users as operator', 'operator.id', 'operatorId')
    .select(['conversationId', 'conversations.regionId', 'travellerId', 'escalatedAt'])
    .select(['traveller.displayName as travellerName', 'expert.displayName as expertName'])
    .select('operator.displayName as operatorName')
    .where((row) => row.and(where))
    .where('escalatedAt', '>', since)
    .orderBy('escalatedAt', 'desc')
    .execute();
  return Promise.all(
    rows.map(async ({ travellerId, ...row }) => ({
      ...row,
      escalatedAt: toTimestamp(row.escalatedAt),
      position: await lastPosition(sql, row.conversationId, travellerId),
      isAnyoneOnDuty: await isAnyoneOnDuty(sql, row.regionId),
    })),
  );
}

async function announce(
  ctx: Context,
  tx: Transaction,
  { regionId, travellerId, expertId }: ConversationRow,
): Promise<void> {
  const operators = await staffOf(tx.sql, regionId, 'operator');
  await ctx.realtime.publish(tx, [travellerId, expertId, ...operators], escalationChanged, null);
}

async function escalate(ctx: Context, tx: Transaction, conversation: ConversationRow): Promise<void> {
  const { id, regionId, travellerId, expertId } = conversation;
  const { numInsertedOrUpdatedRows } = await tx.sql
    .insertInto('escalations')
    .values({ conversationId: id, escalatedAt: ctx.clock.now() })
    .onConflict((clash) => clash.doNothing())
    .executeTakeFirstOrThrow();
  if (numInsertedOrUpdatedRows === 0n) return;
  // The expert may be on the phone to the ambulance, reading out the position.
  await noteExpertActed(ctx, tx, id);
  await announce(ctx, tx, conversation);
  await ctx.realtime.publish(tx, [travellerId], callAdvised, { conversationId: id });
  await notify(ctx, tx, [travellerId], {
    title: 'Call emergency services now',
    body: 'Open this for the number.',
    path: `/chat/${id}`,
    tag: `escalation ${id}`,
    urgent: true,
  });
  await alertOperators(ctx, tx, regionId, 'A chat was escalated', id);
  await audit(ctx, tx, { actorId: expertId, action: 'chat.escalated', summary: 'Escalated a medical chat', regionId });
}

export async function eraseEscalation({ sql }: Transaction, conversationId: string): Promise<void> {
  await sql.deleteFrom('escalations').where('conversationId', '=', conversationId).execute();
}

export const escalationRoutes: Route[] = [
  route(escalationApi.escalate, (ctx, { user, params }) =>
    ctx.db.write(async (tx) => {
      const conversation = await lockAnsweredConversation(tx, user, params.id);
      await escalate(ctx, tx, conversation);
      const [escalation] = await findEscalations(tx.sql, { conversationId: params.id });
      if (!escalation) throw notFound('conversation');
      return escalation;
    }),
  ),

  route(escalationApi.get, async ({ db }, { user, params }) => {
    await loadOwnConversation(db.sql, user, params.id);
    const [escalation = null] = await findEscalations(db.sql, { conversationId: params.id });
    return { escalation };
  }),

  route(escalationApi.list, async ({ db, clock }, { user }) => {
    const inRegion = { 'conversations.regionId': user.dutyRegionId ?? '' };
    return { items: await findEscalations(db.sql, inRegion, clock.now() - LISTED_FOR_MS), next: null };
  }),

  route(escalationApi.followUp, (ctx, { user, params }) =>
    ctx.db.write(async (tx) => {
      const conversation = await lockConversation(tx, params.id);
      const { id, regionId } = conversation;
      const escalations = tx.sql.selectFrom('escalations').select('operatorId');
      const escalation = await escalations.where('conversationId', '=', id).executeTakeFirst();
      if (!escalation || regionId !== user.dutyRegionId) throw notFound('conversation');
      if (escalation.operatorId === user.id) return;
      if (escalation.operatorId) throw conflict('taken', 'Someone else is following this up.');
      await tx.sql.updateTable('escalations').set('operatorId', user.id).where('conversationId', '=', id).execute();
      await announce(ctx, tx, conversation);
      const summary = 'Followed up an escalation';
      await audit(ctx, tx, { actorId: user.id, action: 'chat.escalation_followed', summary, regionId });
    }),
  ),
];
