import * as z from 'zod';
import { isLive } from '../../../contract/assist.ts';
import { WAITING_NOTICE_MS } from '../../../contract/chat.ts';
import { HOUR_MS } from '../../clock.ts';
import type { Context } from '../../context.ts';
import type { Transaction } from '../../db/db.ts';
import type { AssistRequestRow } from '../../db/tables/assist.ts';
import { defineJob } from '../../jobs/jobs.ts';
import { onDuty, staffOf } from '../account/index.ts';
import { audit } from '../audit/index.ts';
import { alertUncovered } from '../chat/index.ts';
import { notify } from '../notifications/index.ts';
import { changeRequest, lockRequest, newArrivalCode, screenOf } from './requests.ts';

/** Longer than the longest estimate. Until then the traveller can neither cancel nor ask again. */
const FORGOTTEN_AFTER_MS = 6 * HOUR_MS;

/** With nobody on duty, the administrators and those who are off are called. */
export async function alertOperators(
  ctx: Context,
  tx: Transaction,
  regionId: string,
  title: string,
  tag: string,
): Promise<void> {
  const working = await onDuty(tx.sql, regionId, 'operator');
  if (working.length === 0) await alertUncovered(ctx, tx, regionId, 'roadside');
  const to = working.length > 0 ? working : await staffOf(tx.sql, regionId, 'operator');
  await notify(ctx, tx, to, { title, body: 'Open the queue to see it.', path: '/staff', tag, urgent: true });
}

/** One timer for each request, which every change moves. */
export const watchRequest = defineJob({
  kind: 'watch-assist-request',
  payload: z.object({ id: z.string(), version: z.number() }),
  run: (ctx, { id, version }) =>
    ctx.db.write(async (tx) => {
      const request = await lockRequest(tx, id);
      if (request?.version !== version || !isLive(request)) return;
      if (request.status !== 'open') return returnToQueue(ctx, tx, request);
      await notify(ctx, tx, [request.travellerId], {
        title: 'Nobody has accepted your request yet',
        body: 'We are still trying. If you are in danger, call the emergency number.',
        path: screenOf(request),
        urgent: true,
      });
      await alertOperators(ctx, tx, request.regionId, 'A request has waited 2 minutes', id);
    }),
});

export async function watch(
  ctx: Context,
  tx: Transaction,
  { id, version, status }: Pick<AssistRequestRow, 'id' | 'version' | 'status'>,
): Promise<void> {
  const runAt = ctx.clock.now() + (status === 'open' ? WAITING_NOTICE_MS : FORGOTTEN_AFTER_MS);
  await ctx.jobs.add(tx, watchRequest, { id, version }, { key: id, runAt });
}

/** The only step back: showing "en route" when nobody has the request would leave the traveller waiting for nothing. */
async function returnToQueue(ctx: Context, tx: Transaction, request: AssistRequestRow): Promise<void> {
  const { id, regionId, travellerId, operatorId } = request;
  const reopened = await changeRequest(ctx, tx, request, {
    status: 'open',
    operatorId: null,
    helperName: '',
    acceptedAt: null,
    enRouteAt: null,
    arrivesAt: null,
    // The last operator knows the old one.
    arrivalCode: newArrivalCode(),
  });
  await watch(ctx, tx, reopened);
  await notify(ctx, tx, [travellerId], {
    title: 'We are finding you another operator',
    body: 'Your request is back in the queue.',
    path: screenOf(request),
    urgent: true,
  });
  await alertOperators(ctx, tx, regionId, 'A request needs a new operator', id);
  const summary = 'An assist request returned to the queue';
  await audit(ctx, tx, {
    actorId: null,
    action: 'assist.returned',
    summary,
    userId: operatorId ?? undefined,
    regionId,
  });
}

export async function releaseRequests(ctx: Context, tx: Transaction, operatorId: string): Promise<void> {
  const held = await tx.sql
    .updateTable('assistRequests')
    .set({ operatorId })
    .where('operatorId', '=', operatorId)
    .where('endedAt', 'is', null)
    .returningAll()
    .execute();
  for (const request of held) await returnToQueue(ctx, tx, request);
}
