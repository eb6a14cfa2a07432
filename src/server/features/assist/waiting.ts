import * as z from 'zod';
import { isLive } from '../../../contract/assist.ts';
import { WAITING_NOTICE_MS } from '../../../contract/chat.ts';
import { msg } from '../../../contract/language/words.ts';
import { HOUR_MS, MINUTE_MS } from '../../clock.ts';
import type { Context } from '../../context.ts';
import type { Transaction } from '../../db/db.ts';
import { fitsQuota } from '../../db/quotas.ts';
import type { AssistRequestRow } from '../../db/tables/assist.ts';
import { defineJob } from '../../jobs/jobs.ts';
import { notify } from '../notifications/index.ts';
import { alertOperators } from './alerts.ts';
import { checkOnOperator } from './overdue.ts';
import { lockRequest, noteReminder, screenOf } from './requests.ts';
import { latestRound, REMIND_EVERY_MS } from './timetable.ts';

/** However many requests wait, since each reminder leads to the whole queue. */
const REMINDERS = { name: 'assist-reminder', max: 1, windowMs: MINUTE_MS };

/** Resolves with when to look again. */
async function remindOfOpen(ctx: Context, tx: Transaction, request: AssistRequestRow): Promise<number> {
  const { id, regionId, isRoutine, remindedAt } = request;
  const now = ctx.clock.now();
  const since = request.returnedAt ?? request.createdAt;
  const firstAt = since + WAITING_NOTICE_MS;
  if (now < firstAt) return firstAt;
  const roundAt = latestRound(firstAt, now);
  if ((remindedAt ?? 0) >= roundAt) return roundAt + REMIND_EVERY_MS;
  await noteReminder(ctx, tx, id);
  if ((remindedAt ?? 0) < firstAt) {
    await notify(ctx, tx, [request.travellerId], {
      title: msg('Nobody has accepted your request yet'),
      body: msg('We are still trying. If you are in danger, call the emergency number.'),
      path: screenOf(request),
      urgent: true,
    });
  }
  if (await fitsQuota(tx, REMINDERS, `${regionId} ${isRoutine}`, now)) {
    const title =
      now - since < 2 * HOUR_MS
        ? msg('A request has waited {minutes, plural, one {# minute} other {# minutes}}', {
            minutes: Math.floor((now - since) / MINUTE_MS),
          })
        : msg('A request has waited {hours, plural, one {# hour} other {# hours}}', {
            hours: Math.floor((now - since) / HOUR_MS),
          });
    await alertOperators(ctx, tx, { regionId, title, tag: id });
  }
  return roundAt + REMIND_EVERY_MS;
}

/** One timer for each live request. It decides from the rows alone, so it may fire at any time. */
export const watchRequest = defineJob({
  kind: 'watch-assist-request',
  priority: 'urgent',
  payload: z.object({ id: z.string() }),
  run: (ctx, { id }): Promise<void> =>
    ctx.db.write(async (tx) => {
      const request = await lockRequest(tx, id);
      if (!request || !isLive(request)) return;
      const look = request.status === 'open' ? remindOfOpen : checkOnOperator;
      await watch(ctx, tx, id, await look(ctx, tx, request));
    }),
});

export function watch(ctx: Context, tx: Transaction, id: string, runAt = ctx.clock.now()): Promise<void> {
  return ctx.jobs.add(tx, watchRequest, { id }, { key: id, runAt });
}
