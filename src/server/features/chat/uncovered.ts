import * as z from 'zod';
import { ANSWERING_ROLE, ChatCategory } from '../../../contract/chat.ts';
import { msg } from '../../../contract/language/words.ts';
import { MINUTE_MS } from '../../clock.ts';
import type { Context } from '../../context.ts';
import type { Sql, Transaction } from '../../db/db.ts';
import { takeTurn } from '../../db/quotas.ts';
import { defineJob } from '../../jobs/jobs.ts';
import { administrators, onDuty } from '../account/index.ts';
import { audit } from '../audit/index.ts';
import { notify } from '../notifications/index.ts';
import { loadRegion } from '../regions/index.ts';

const UNCOVERED_ALERTS = { name: 'uncovered-alert', max: 1, windowMs: 10 * MINUTE_MS };

export const Queue = z.object({ regionId: z.string(), category: ChatCategory });
export type Queue = z.infer<typeof Queue>;

export const nameOfQueue = ({ regionId, category }: Queue): string => `${regionId} ${category}`;

/** In a chat, or for anything else that the queue's staff answer. */
export async function isAnyoneWaiting(
  { features }: Context,
  sql: Sql,
  { regionId, category }: Queue,
): Promise<boolean> {
  const chats = sql
    .selectFrom('conversations')
    .select('id')
    .where((row) => row.and({ regionId, category, status: 'queued' }));
  if (await chats.limit(1).executeTakeFirst()) return true;
  for (const feature of features) if (await feature.isAnyoneWaiting?.(sql, regionId, category)) return true;
  return false;
}

async function tellAdministrators(ctx: Context, tx: Transaction, queue: Queue, hasStaff: boolean): Promise<void> {
  const { regionId, category } = queue;
  const { name } = await loadRegion(tx.sql, regionId);
  const action = hasStaff ? 'queue.unanswered' : 'queue.uncovered';
  await audit(ctx, tx, { actorId: null, action, facts: { category }, regionId });
  await notify(ctx, tx, await administrators(tx.sql), {
    title: hasStaff
      ? msg('Nobody is answering in {city}', { city: name })
      : msg('Nobody is on duty in {city}', { city: name }),
    body: msg('A traveller is waiting.'),
    path: '/admin',
    tag: `uncovered ${nameOfQueue(queue)}`,
    urgent: true,
    emergency: category !== 'local',
  });
}

/**
 * Tells the administrators that someone waits whom nobody on duty will answer. One that follows another too closely
 * is sent when the limit allows.
 */
export async function alertUncovered(ctx: Context, tx: Transaction, { regionId, category }: Queue): Promise<void> {
  const queue = { regionId, category };
  const staffIds = await onDuty(tx.sql, regionId, ANSWERING_ROLE[category]);
  const key = nameOfQueue(queue);
  const runAt = await takeTurn(tx, UNCOVERED_ALERTS, `uncovered ${key}`, ctx.clock.now());
  if (runAt) await ctx.jobs.add(tx, alertUncoveredLater, { queue, staffIds }, { key, runAt });
  else await tellAdministrators(ctx, tx, queue, staffIds.length > 0);
}

export const alertUncoveredLater = defineJob({
  kind: 'alert-uncovered',
  priority: 'urgent',
  payload: z.object({ queue: Queue, staffIds: z.array(z.string()) }),
  run: (ctx, { queue, staffIds }): Promise<void> =>
    ctx.db.write(async (tx) => {
      const working = await onDuty(tx.sql, queue.regionId, ANSWERING_ROLE[queue.category]);
      const isCovered = working.some((id) => !staffIds.includes(id));
      if (!isCovered && (await isAnyoneWaiting(ctx, tx.sql, queue))) await alertUncovered(ctx, tx, queue);
    }),
});
