import * as z from 'zod';
import { ANSWERING_ROLE } from '../../../contract/chat.ts';
import { HOUR_MS, MINUTE_MS } from '../../clock.ts';
import { fitsQuota } from '../../db/quotas.ts';
import { defineJob } from '../../jobs/jobs.ts';
import { onDuty } from '../account/index.ts';
import { callToQueue } from './call-experts.ts';
import { alertUncovered, nameOfQueue } from './uncovered.ts';

const UNACCEPTED_MS = 10 * MINUTE_MS;
const REMINDERS = { name: 'queue-reminder', max: 1, windowMs: UNACCEPTED_MS };
/** A traveller who has written nothing for this long is no longer watching the chat. */
const GIVEN_UP_MS = 6 * HOUR_MS;

/** Someone on duty may have walked away, or missed the one call. Where help is at stake, it is made again. */
export const remindOfUnaccepted = defineJob({
  kind: 'remind-of-unaccepted',
  payload: z.null(),
  everyMs: MINUTE_MS,
  async run(ctx) {
    const now = ctx.clock.now();
    const queues = await ctx.db.sql
      .selectFrom('conversations')
      .select(['regionId', 'category'])
      .distinct()
      .where('status', '=', 'queued')
      .where('category', '<>', 'local')
      .where('lastSeq', '>', 0)
      .where('queuedAt', '<=', now - UNACCEPTED_MS)
      .where((row) => row('returnedAt', 'is', null).or('returnedAt', '<=', now - UNACCEPTED_MS))
      .where('lastMessageAt', '>', now - GIVEN_UP_MS)
      .execute();
    for (const queue of queues) {
      await ctx.db.write(async (tx) => {
        const isStaffed = (await onDuty(tx.sql, queue.regionId, ANSWERING_ROLE[queue.category])).length > 0;
        if (!isStaffed || !(await fitsQuota(tx, REMINDERS, nameOfQueue(queue), now))) return;
        await callToQueue(ctx, tx, queue);
        await alertUncovered(ctx, tx, queue);
      });
    }
  },
});
