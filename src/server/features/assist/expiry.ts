import * as z from 'zod';
import { msg } from '../../../contract/language/words.ts';
import { LAPSES_AFTER_MS, retentionCutoff } from '../../../contract/privacy/retention.ts';
import { HOUR_MS } from '../../clock.ts';
import type { Context } from '../../context.ts';
import type { Transaction } from '../../db/db.ts';
import { defineJob } from '../../jobs/jobs.ts';
import { audit } from '../audit/index.ts';
import { closeRoadsideChat } from '../chat/index.ts';
import { notify } from '../notifications/index.ts';
import { eraseRequests } from './missed.ts';
import { changeRequest, lockRequest, screenOf } from './requests.ts';
import { watch } from './waiting.ts';

/** Retention counts from the end. One whose operator falls silent returns to the queue, so it comes here too. */
async function lapse(ctx: Context, tx: Transaction, id: string): Promise<void> {
  const request = await lockRequest(tx, id);
  if (request?.status !== 'open') return;
  if (ctx.clock.now() - (request.returnedAt ?? request.createdAt) < LAPSES_AFTER_MS) return;
  await closeRoadsideChat(ctx, tx, request);
  await changeRequest(ctx, tx, request, { status: 'cancelled', isLapsed: 1, endedAt: ctx.clock.now() });
  await notify(ctx, tx, [request.travellerId], {
    title: msg('Your request has lapsed'),
    body: msg('If you still need help, send a new one or call the emergency number.'),
    path: screenOf(request),
  });
  await audit(ctx, tx, { actorId: null, action: 'assist.lapsed', regionId: request.regionId });
}

/** A request is a position, a phone number and often a medical note, so it is deleted. */
export const expireRequests = defineJob({
  kind: 'expire-assist-requests',
  payload: z.null(),
  everyMs: HOUR_MS,
  async run(ctx, _payload, stopping) {
    const { db, clock, settings } = ctx;
    const live = await db.sql.selectFrom('assistRequests').select('id').where('endedAt', 'is', null).execute();
    for (const { id } of live) {
      stopping.throwIfAborted();
      await db.write(async (tx) => {
        await lapse(ctx, tx, id);
        // A request from a backup or an earlier version may have no timer, or a distant one.
        await watch(ctx, tx, id);
      });
    }
    const endedBy = retentionCutoff(settings.RETENTION_DAYS, clock.now());
    await db.write((tx) => eraseRequests(tx, (row) => row('endedAt', '<=', endedBy)));
  },
});
