import { isEqual, isUndefined, omitBy, pick } from 'es-toolkit';
import { type AssistRequest, type Corrections, isUrgent } from '../../../contract/assist.ts';
import type { CallOrder } from '../../../contract/endpoint.ts';
import { msg } from '../../../contract/language/words.ts';
import { conflict, forbidden } from '../../../contract/problem.ts';
import { DAY_MS } from '../../clock.ts';
import type { Context } from '../../context.ts';
import { isOvertaken } from '../../db/call-order.ts';
import type { Transaction } from '../../db/db.ts';
import { type Quota, spendQuota } from '../../db/quotas.ts';
import type { AssistRequestRow } from '../../db/tables/assist.ts';
import { toFlag } from '../../db/tables/core.ts';
import { callOperators } from './alerts.ts';
import { readPhone } from './phone.ts';
import { announceQueue, changeRequest, loadOwnRequest, lockLiveRequest, screenOf } from './requests.ts';
import { alertOfNewRequest, regionServing } from './submit.ts';

/** Each one calls an operator. */
const DAILY_CORRECTIONS: Quota = {
  name: 'assist-correction',
  max: 100,
  windowMs: DAY_MS,
  refusal: msg('Too many changes today. Tell the operator in the chat.'),
  code: 'daily_limit',
};

async function lockOwnRequest(tx: Transaction, travellerId: string, id: string): Promise<AssistRequestRow> {
  const request = await lockLiveRequest(tx, travellerId, id);
  if (request.travellerId !== travellerId) throw forbidden(msg('Only the traveller can say this.'));
  return request;
}

async function tellOperators(ctx: Context, tx: Transaction, was: AssistRequestRow, now: AssistRequest): Promise<void> {
  if (now.operatorId) {
    const news = {
      title: msg('A traveller has changed their request'),
      body: msg('Open it for the details. [a request]'),
    };
    return callOperators(ctx, tx, [now.operatorId], { ...news, path: screenOf(now) });
  }
  for (const regionId of new Set([was.regionId, now.regionId])) await announceQueue(ctx, tx, regionId);
  if (now.regionId !== was.regionId || (isUrgent(now.type) && !isUrgent(was.type))) {
    await alertOfNewRequest(ctx, tx, now);
  }
}

export async function correctRequest(
  ctx: Context,
  travellerId: string,
  id: string,
  { position, ...details }: Corrections,
  order: CallOrder,
): Promise<AssistRequest> {
  const phone = details.phone === undefined ? undefined : await readPhone(details.phone);
  const wanted = omitBy({ ...details, ...position, phone }, isUndefined);
  return ctx.db.write(async (tx) => {
    const request = await lockOwnRequest(tx, travellerId, id);
    const now = ctx.clock.now();
    const isLate = await isOvertaken(tx, `correction ${id}`, order, now);
    const isSame = isEqual(pick(request, Object.keys(wanted) as (keyof typeof wanted)[]), wanted);
    if (isLate || isSame) return loadOwnRequest(tx.sql, travellerId, id);
    await spendQuota(tx, DAILY_CORRECTIONS, travellerId, now);
    const servedBy = position ? await regionServing(tx.sql, position) : request.regionId;
    const after = await changeRequest(ctx, tx, request, {
      ...wanted,
      // An operator who has begun keeps it.
      regionId: request.operatorId ? request.regionId : servedBy,
      isRoutine: toFlag(!isUrgent(details.type ?? request.type)),
      correctedAt: now,
    });
    await tellOperators(ctx, tx, request, after);
    return after;
  });
}

export async function reportArrival(
  ctx: Context,
  tx: Transaction,
  travellerId: string,
  id: string,
  hasArrived: boolean,
): Promise<AssistRequest> {
  const request = await lockOwnRequest(tx, travellerId, id);
  if (request.status !== 'en_route') throw conflict('not_en_route', msg('Nobody is on the way yet.'));
  if (request.hasArrived === toFlag(hasArrived)) return loadOwnRequest(tx.sql, travellerId, id);
  const now = ctx.clock.now();
  await spendQuota(tx, DAILY_CORRECTIONS, travellerId, now);
  const news = hasArrived
    ? {
        title: msg('The traveller says that help has arrived'),
        body: msg('Resolve the request when the work is done.'),
      }
    : {
        title: msg('The traveller says that nobody has come'),
        body: msg('Give them a new estimate. [tell the traveller when help will arrive]'),
      };
  await callOperators(ctx, tx, [request.operatorId], { ...news, path: screenOf(request) });
  // Turning up is the best sign of life there is.
  const changes = hasArrived ? { operatorActedAt: now, isOverdue: toFlag(false) } : {};
  return changeRequest(ctx, tx, request, { ...changes, hasArrived: toFlag(hasArrived) });
}
