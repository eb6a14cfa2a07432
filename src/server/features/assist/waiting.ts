import * as z from 'zod';
import { type AssistStatus, isLive } from '../../../contract/assist.ts';
import { WAITING_NOTICE_MS } from '../../../contract/chat.ts';
import { HOUR_MS, MINUTE_MS } from '../../clock.ts';
import type { Context } from '../../context.ts';
import type { Transaction } from '../../db/db.ts';
import type { AssistRequestRow } from '../../db/tables/assist.ts';
import { defineJob } from '../../jobs/jobs.ts';
import { onDuty, staffOf } from '../account/index.ts';
import { audit } from '../audit/index.ts';
import { alertUncovered, lastWroteAt, returnRoadsideChat } from '../chat/index.ts';
import { notify } from '../notifications/index.ts';
import { changeRequest, lockRequest, newArrivalCode, screenOf } from './requests.ts';

const CALL_AGAIN_MS = 10 * MINUTE_MS;
const STOP_CALLING_AFTER_MS = 6 * HOUR_MS;
const WARNING_MS = 15 * MINUTE_MS;

/** Until then the traveller can neither cancel nor ask again. En route it is longer than the longest estimate. */
function silenceAllowedMs(status: AssistStatus): number {
  return status === 'en_route' ? 6 * HOUR_MS : 30 * MINUTE_MS;
}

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

const Watch = z.object({ id: z.string(), version: z.number(), since: z.number(), wasReminded: z.boolean() });
type Watch = z.infer<typeof Watch>;

/** Resolves with when to look again, if at all. */
async function remindOfOpen(
  ctx: Context,
  tx: Transaction,
  request: AssistRequestRow,
  { since, wasReminded }: Watch,
): Promise<number | undefined> {
  const now = ctx.clock.now();
  if (!wasReminded) {
    await notify(ctx, tx, [request.travellerId], {
      title: 'Nobody has accepted your request yet',
      body: 'We are still trying. If you are in danger, call the emergency number.',
      path: screenOf(request),
      urgent: true,
    });
  }
  const title = `A request has waited ${Math.floor((now - since) / MINUTE_MS)} minutes`;
  await alertOperators(ctx, tx, request.regionId, title, request.id);
  return now - since < STOP_CALLING_AFTER_MS ? now + CALL_AGAIN_MS : undefined;
}

/** Resolves with when to look again, if at all. */
async function checkOnOperator(
  ctx: Context,
  tx: Transaction,
  request: AssistRequestRow,
  since: number,
): Promise<number | undefined> {
  const { status, operatorId, travellerId } = request;
  const now = ctx.clock.now();
  const lostAt =
    Math.max(since, await lastWroteAt(tx.sql, operatorId ?? '', { travellerId })) + silenceAllowedMs(status);
  if (lostAt <= now) return void (await returnToQueue(ctx, tx, request));
  if (lostAt - WARNING_MS > now) return lostAt - WARNING_MS;
  await notify(ctx, tx, [operatorId], {
    title: 'A traveller is waiting for news',
    body: 'Update the request or write to them, or it soon returns to the queue.',
    path: screenOf(request),
    urgent: true,
  });
  return lostAt;
}

/** One timer for each request, which every change moves. */
export const watchRequest = defineJob({
  kind: 'watch-assist-request',
  payload: Watch,
  run: (ctx, watched): Promise<void> =>
    ctx.db.write(async (tx) => {
      const request = await lockRequest(tx, watched.id);
      if (request?.version !== watched.version || !isLive(request)) return;
      const runAt =
        request.status === 'open'
          ? await remindOfOpen(ctx, tx, request, watched)
          : await checkOnOperator(ctx, tx, request, watched.since);
      if (runAt) await ctx.jobs.add(tx, watchRequest, { ...watched, wasReminded: true }, { key: request.id, runAt });
    }),
});

export async function watch(
  ctx: Context,
  tx: Transaction,
  { id, version, status }: Pick<AssistRequestRow, 'id' | 'version' | 'status'>,
): Promise<void> {
  const since = ctx.clock.now();
  const runAt = since + (status === 'open' ? WAITING_NOTICE_MS : silenceAllowedMs(status) - WARNING_MS);
  await ctx.jobs.add(tx, watchRequest, { id, version, since, wasReminded: false }, { key: id, runAt });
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
    returnedAt: ctx.clock.now(),
    // The last operator knows the old one.
    arrivalCode: newArrivalCode(),
  });
  await returnRoadsideChat(ctx, tx, request);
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
