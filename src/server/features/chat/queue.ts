import { randomUUID } from 'node:crypto';
import * as z from 'zod';
import {
  ANSWERING_ROLE,
  type ChatCategory,
  type Conversation,
  categoryAnsweredBy,
  conversationChanged,
  FIRST_ANSWER_MS,
  type QueueItem,
} from '../../../contract/chat.ts';
import { type Page, toTimestamp } from '../../../contract/endpoint.ts';
import { msg } from '../../../contract/language/words.ts';
import { conflict } from '../../../contract/problem.ts';
import type { Context } from '../../context.ts';
import type { Sql, Transaction } from '../../db/db.ts';
import { readCursor, toPage } from '../../db/paging.ts';
import type { UserRow } from '../../db/tables/account.ts';
import type { ConversationRow } from '../../db/tables/chat.ts';
import { notFound } from '../../not-found.ts';
import { blockedWith, lockUser, refuseSuspended } from '../account/index.ts';
import { notifyOfChat } from './alerts.ts';
import { refuseBarred } from './blocks-and-suspensions.ts';
import { callForExperts } from './call-experts.ts';
import {
  announceQueue,
  changeConversation,
  channelOf,
  lockConversation,
  selectConversations,
  toConversation,
} from './conversations.ts';
import { watchExpert } from './hand-back.ts';

const PAGE_SIZE = 50;
const QueueKey = z.tuple([z.int32(), z.int(), z.string()]);

export async function startConversation(
  ctx: Context,
  tx: Transaction,
  traveller: Pick<UserRow, 'id' | 'regionId' | 'suspendedIn'>,
  category: ChatCategory,
  { isTaken = false } = {},
): Promise<Conversation> {
  if (category === 'local') refuseSuspended(traveller);
  if (!traveller.regionId) throw conflict('no_region', msg('Choose a region first.'));
  const now = ctx.clock.now();
  const started = await tx.sql
    .insertInto('conversations')
    .values({
      id: randomUUID(),
      travellerId: traveller.id,
      category,
      regionId: traveller.regionId,
      status: 'queued',
      createdAt: now,
      queuedAt: now,
      lastMessageAt: now,
      lastSeq: 0,
      travellerReadSeq: 0,
      expertReadSeq: 0,
      travellerToldSeq: 0,
      expertToldSeq: 0,
      isMedicalOffered: 0,
      version: 1,
    })
    .onConflict((clash) => clash.doNothing())
    .returningAll()
    .executeTakeFirst();
  const open = await selectConversations(tx.sql)
    .where((row) => row.and({ travellerId: traveller.id, category }))
    .where('status', '<>', 'closed')
    .executeTakeFirst();
  // The one in the way was closed between the two statements.
  if (!open) return startConversation(ctx, tx, traveller, category, { isTaken });
  if (open.status === 'queued' && open.regionId !== traveller.regionId) {
    // The button that was tapped spoke of who is on duty here, not where the traveller asked before.
    const waiting = await lockConversation(tx, open.id);
    if (waiting.status !== 'queued') return startConversation(ctx, tx, traveller, category, { isTaken });
    const { regionId } = traveller;
    if (!isTaken) await callForExperts(ctx, tx, [{ ...waiting, regionId }]);
    return changeConversation(ctx, tx, waiting, { regionId, queuedAt: now });
  }
  const conversation = toConversation(open);
  if (started) {
    await announceQueue(ctx, tx, started);
    if (!isTaken) await callForExperts(ctx, tx, [started]);
    await ctx.realtime.publish(tx, [traveller.id], conversationChanged, conversation, channelOf(started));
  }
  return conversation;
}

export async function listQueue(sql: Sql, staff: UserRow, cursor: string | undefined): Promise<Page<QueueItem>> {
  const category = categoryAnsweredBy(staff.role);
  const isBarred = category === 'local' && staff.suspendedIn !== null;
  if (!category || !staff.dutyRegionId || isBarred) return { items: [], next: null };
  const waiting = sql
    .selectFrom('conversations')
    .select(['id', 'category', 'queuedAt', 'returnReason'])
    .select((row) => row.case().when('returnReason', 'is', null).then(1).else(0).end().as('isNew'))
    .select((row) => row.selectFrom('users').select('language').whereRef('users.id', '=', 'travellerId').as('language'))
    .select((row) => {
      const first = row
        .selectFrom('messages')
        .whereRef('conversationId', '=', 'conversations.id')
        .whereRef('senderId', '=', 'travellerId')
        .where('kind', '=', 'text')
        // What a traveller wrote of their health or their car is for whoever accepts.
        .where('category', '=', 'local')
        .orderBy('seq')
        .limit(1);
      return [first.select('body').as('question'), first.select('phrasing').as('phrasing')];
    })
    .where('regionId', '=', staff.dutyRegionId)
    .where('category', '=', category)
    .where('status', '=', 'queued')
    .$if(category === 'local', (local) => local.where('travellerId', 'not in', blockedWith(staff.id)));
  let query = sql
    .selectFrom(waiting.as('waiting'))
    .selectAll()
    .orderBy('isNew')
    .orderBy('queuedAt')
    .orderBy('id')
    .limit(PAGE_SIZE + 1);
  const after = readCursor(cursor, QueueKey);
  if (after) query = query.where((row) => row(row.refTuple('isNew', 'queuedAt', 'id'), '>', row.tuple(...after)));
  return toPage(
    await query.execute(),
    PAGE_SIZE,
    (row) => [row.isNew, row.queuedAt, row.id],
    ({ phrasing, ...row }) => ({
      ...row,
      ...(phrasing && { phrasing: JSON.parse(phrasing) }),
      queuedAt: toTimestamp(row.queuedAt),
    }),
  );
}

/** A chat's wait is counted once, and only if the traveller had one. */
export function firstWaitOf(chat: ConversationRow, now: number, since = chat.queuedAt): number | null {
  return chat.isFollowUp ? null : (chat.waitedMs ?? now - Math.min(since, chat.queuedAt));
}

export async function acceptConversation(
  ctx: Context,
  tx: Transaction,
  { id: staffId }: Pick<UserRow, 'id'>,
  id: string,
): Promise<Conversation> {
  // Read again under a lock, so that a demotion or the end of a shift cannot miss this chat.
  const staff = await lockUser(tx, staffId);
  const conversation = await lockConversation(tx, id);
  const isTheirQueue =
    ANSWERING_ROLE[conversation.category] === staff.role && conversation.regionId === staff.dutyRegionId;
  if (!isTheirQueue || conversation.travellerId === staff.id) throw notFound('conversation');
  if (conversation.status === 'closed') throw conflict('closed', msg('This chat has been closed.'));
  if (conversation.expertId === staff.id) return changeConversation(ctx, tx, conversation, {});
  if (conversation.status !== 'queued') throw conflict('taken', msg('Someone else has taken this chat.'));
  await refuseBarred(tx.sql, staff, conversation);
  if (!staff.available) throw conflict('unavailable', msg('Switch on “Available” before accepting.'));
  const now = ctx.clock.now();
  await ctx.jobs.add(tx, watchExpert, id, { runAt: now + FIRST_ANSWER_MS, key: id });
  await notifyOfChat(ctx, tx, [conversation.travellerId], id, 'accepted');
  return changeConversation(ctx, tx, conversation, {
    status: 'active',
    expertId: staff.id,
    acceptedAt: now,
    waitedMs: firstWaitOf(conversation, now),
  });
}
