import {
  callAdvised,
  ESCALATION_LISTED_MS,
  type Escalation,
  escalationApi,
} from '../../../../contract/assist/escalation.ts';
import { toTimestamp } from '../../../../contract/endpoint.ts';
import { msg } from '../../../../contract/language/words.ts';
import { forbidden } from '../../../../contract/problem.ts';
import { DAY_MS } from '../../../clock.ts';
import type { Context } from '../../../context.ts';
import type { Sql, Transaction } from '../../../db/db.ts';
import type { UserRow } from '../../../db/tables/account.ts';
import type { ConversationRow } from '../../../db/tables/chat.ts';
import { type Route, route } from '../../../http/route.ts';
import { notFound } from '../../../not-found.ts';
import { audit } from '../../audit/index.ts';
import { loadOwnConversation, lockAnsweredConversation, lockOwnConversation, settle } from '../../chat/index.ts';
import { notify } from '../../notifications/index.ts';
import { readPhone } from '../phone.ts';
import { callForFollowUp, followUp, reachTraveller } from './follow-up.ts';
import { announce, changeEscalation, findEscalation, findEscalations } from './records.ts';

/** An expert may close the chat as soon as they have escalated it, before the traveller has looked. */
const ADVICE_KEPT_MS = DAY_MS;

async function escalate(ctx: Context, tx: Transaction, chat: ConversationRow): Promise<void> {
  const { id, regionId, travellerId, expertId } = chat;
  if (await findEscalation(tx.sql, id)) return;
  // They may be in no state to type a number.
  const phone = tx.sql
    .selectFrom('assistRequests')
    .select('phone')
    .where('travellerId', '=', travellerId)
    .orderBy('createdAt', 'desc')
    .limit(1);
  await tx.sql.insertInto('escalations').values({ conversationId: id, escalatedAt: ctx.clock.now(), phone }).execute();
  // The expert may be on the phone to the ambulance, reading out the position.
  await settle(ctx, tx, chat, chat.lastSeq);
  await announce(ctx, tx, chat);
  await ctx.realtime.publish(tx, [travellerId], callAdvised, { conversationId: id });
  await notify(ctx, tx, [travellerId], {
    title: msg('Call emergency services now'),
    body: msg('Open this for the number. [tap the notification to see the emergency number]'),
    path: `/chat/${id}`,
    tag: `escalation ${id}`,
    urgent: true,
    emergency: true,
  });
  await callForFollowUp(ctx, tx, chat, msg('A chat was escalated'));
  await audit(ctx, tx, { actorId: expertId, action: 'chat.escalated', regionId });
}

async function readEscalation(sql: Sql, reader: UserRow, id: string): Promise<Escalation | undefined> {
  const [escalation] = await findEscalations(sql, reader.id, (row) => row('conversationId', '=', id));
  return escalation;
}

async function lockOwnEscalatedChat(tx: Transaction, traveller: UserRow, id: string): Promise<ConversationRow> {
  const chat = await lockOwnConversation(tx, traveller, id);
  if (chat.travellerId !== traveller.id) throw forbidden(msg('Only the traveller can say this.'));
  if (!(await findEscalation(tx.sql, id))) throw notFound('escalation');
  return chat;
}

export const escalationRoutes: Route[] = [
  route(escalationApi.escalate, (ctx, { user, params }) =>
    ctx.db.write(async (tx) => {
      await escalate(ctx, tx, await lockAnsweredConversation(tx, user, params.id));
      const escalation = await readEscalation(tx.sql, user, params.id);
      if (!escalation) throw notFound('conversation');
      return escalation;
    }),
  ),

  route(escalationApi.get, async ({ db }, { user, params }) => {
    await loadOwnConversation(db.sql, user, params.id);
    return { escalation: (await readEscalation(db.sql, user, params.id)) ?? null };
  }),

  route(escalationApi.advice, async ({ db, clock }, { user }) => {
    const latest = await db.sql
      .selectFrom('conversations')
      .innerJoin('escalations', 'conversationId', 'id')
      .select(['conversationId', 'escalatedAt'])
      .where('travellerId', '=', user.id)
      .where('dismissedAt', 'is', null)
      .where((row) => row('status', '<>', 'closed').or('escalatedAt', '>', clock.now() - ADVICE_KEPT_MS))
      .orderBy('escalatedAt', 'desc')
      .executeTakeFirst();
    return { advice: latest ? { ...latest, escalatedAt: toTimestamp(latest.escalatedAt) } : null };
  }),

  route(escalationApi.dismiss, (ctx, { user, params }) =>
    ctx.db.write(async (tx) => {
      const chat = await lockOwnEscalatedChat(tx, user, params.id);
      await changeEscalation(ctx, tx, chat, { dismissedAt: ctx.clock.now() });
    }),
  ),

  route(escalationApi.givePhone, async (ctx, { user, params, body }) => {
    const phone = await readPhone(body.phone);
    await ctx.db.write(async (tx) =>
      changeEscalation(ctx, tx, await lockOwnEscalatedChat(tx, user, params.id), { phone }),
    );
  }),

  route(escalationApi.list, async ({ db, clock }, { user }) => ({
    items: await findEscalations(db.sql, user.id, (row) =>
      row('conversations.regionId', '=', user.dutyRegionId ?? '').and(
        'escalatedAt',
        '>',
        clock.now() - ESCALATION_LISTED_MS,
      ),
    ),
    next: null,
  })),

  route(escalationApi.followUp, (ctx, { user, params }) => ctx.db.write((tx) => followUp(ctx, tx, user.id, params.id))),

  route(escalationApi.takeOver, (ctx, { user, params }) =>
    ctx.db.write((tx) => followUp(ctx, tx, user.id, params.id, { isTakingOver: true })),
  ),

  route(escalationApi.chat, (ctx, { user, params }) =>
    ctx.db.write((tx) => reachTraveller(ctx, tx, user.id, params.id)),
  ),
];
