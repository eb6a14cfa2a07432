import { difference } from 'es-toolkit';
import * as z from 'zod';
import { ANSWERING_ROLE, type ChatCategory } from '../../../contract/chat.ts';
import { msg } from '../../../contract/language/words.ts';
import { SECOND_MS } from '../../clock.ts';
import type { Context } from '../../context.ts';
import type { Sql, Transaction } from '../../db/db.ts';
import { takeTurn } from '../../db/quotas.ts';
import type { ConversationRow } from '../../db/tables/chat.ts';
import { defineJob } from '../../jobs/jobs.ts';
import { blockedWith, onDuty } from '../account/index.ts';
import { notify } from '../notifications/index.ts';
import { notifyOfChat } from './alerts.ts';
import { alertUncovered, nameOfQueue, Queue } from './uncovered.ts';

/** After a call, a queue's experts are left alone this long. What has come in by then makes one more call. */
const QUIET_MS: Record<ChatCategory, number> = {
  local: 30 * SECOND_MS,
  medical: 10 * SECOND_MS,
  roadside: 10 * SECOND_MS,
};

type Waiting = Pick<ConversationRow, 'id' | 'travellerId'>;

/** Those whom a block keeps apart from this user in a kind of chat. */
export async function keptApartFrom(sql: Sql, userId: string, category: ChatCategory): Promise<string[]> {
  if (category !== 'local') return [];
  const rows = await sql.selectFrom('users').select('id').where('id', 'in', blockedWith(userId)).execute();
  return rows.map(({ id }) => id);
}

/** Those on duty who could accept this traveller's chat. */
export async function expertsFor(sql: Sql, { regionId, category }: Queue, travellerId: string): Promise<string[]> {
  const working = await onDuty(sql, regionId, ANSWERING_ROLE[category]);
  return difference(working, await keptApartFrom(sql, travellerId, category));
}

export function listWaiting(sql: Sql, { regionId, category }: Queue): Promise<Waiting[]> {
  return sql
    .selectFrom('conversations')
    .select(['id', 'travellerId'])
    .where((row) => row.and({ regionId, category, status: 'queued' }))
    .execute();
}

/** `formerId` has just left these chats, and is not called back to them. */
async function whoCanTake(sql: Sql, queue: Queue, chats: Waiting[], formerId: string | null): Promise<string[]> {
  const [only, ...more] = chats;
  const experts =
    only && more.length === 0
      ? await expertsFor(sql, queue, only.travellerId)
      : await onDuty(sql, queue.regionId, ANSWERING_ROLE[queue.category]);
  return experts.filter((id) => id !== formerId);
}

async function call(
  ctx: Context,
  tx: Transaction,
  queue: Queue,
  chats: Waiting[],
  formerId: string | null,
): Promise<void> {
  const [first] = chats;
  if (!first) return;
  const experts = await whoCanTake(tx.sql, queue, chats, formerId);
  if (experts.length === 0) return alertUncovered(ctx, tx, queue);
  const key = nameOfQueue(queue);
  const calls = { name: 'queue-call', max: 1, windowMs: QUIET_MS[queue.category] };
  const runAt = await takeTurn(tx, calls, key, ctx.clock.now());
  if (runAt) return ctx.jobs.add(tx, callExpertsLater, { queue, chatId: first.id, formerId }, { key, runAt });
  if (chats.length === 1) return notifyOfChat(ctx, tx, experts, first.id, 'queued');
  await notify(ctx, tx, experts, {
    title: msg('{count, plural, one {# traveller is waiting} other {# travellers are waiting}}', {
      count: chats.length,
    }),
    body: msg('Open the queue to see them.'),
    path: '/staff',
    tag: 'queue',
    urgent: true,
  });
}

/**
 * For conversations that have just entered one queue, as they were before. It locks the queue's turn, so it comes
 * after every conversation that the transaction locks.
 */
export async function callForExperts(ctx: Context, tx: Transaction, chats: ConversationRow[]): Promise<void> {
  const [first] = chats;
  if (first) await call(ctx, tx, Queue.parse(first), chats, first.expertId);
}

export async function callToQueue(ctx: Context, tx: Transaction, queue: Queue): Promise<void> {
  await call(ctx, tx, queue, await listWaiting(tx.sql, queue), null);
}

export const callExpertsLater = defineJob({
  kind: 'call-experts',
  priority: 'urgent',
  payload: z.object({ queue: Queue, chatId: z.string(), formerId: z.string().nullable() }),
  run: (ctx, { queue, chatId, formerId }): Promise<void> =>
    ctx.db.write(async (tx) => {
      const waiting = await listWaiting(tx.sql, queue);
      await call(ctx, tx, queue, waiting, waiting.every(({ id }) => id === chatId) ? formerId : null);
    }),
});
