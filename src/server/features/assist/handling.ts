import { type AssistRequest, canMove, isLive, type StatusChange } from '../../../contract/assist.ts';
import type { Conversation } from '../../../contract/chat.ts';
import { msg } from '../../../contract/language/words.ts';
import { conflict, forbidden } from '../../../contract/problem.ts';
import { MINUTE_MS } from '../../clock.ts';
import type { Context } from '../../context.ts';
import type { Transaction } from '../../db/db.ts';
import type { UserRow } from '../../db/tables/account.ts';
import type { AssistRequestRow } from '../../db/tables/assist.ts';
import { notFound } from '../../not-found.ts';
import { lockUser } from '../account/index.ts';
import { audit } from '../audit/index.ts';
import { assignRoadsideChat, closeRoadsideChat } from '../chat/index.ts';
import { notify } from '../notifications/index.ts';
import { takeOver } from './hand-over.ts';
import {
  changeRequest,
  loadOwnRequest,
  lockLiveRequest,
  lockRequest,
  type RequestChanges,
  screenOf,
} from './requests.ts';
import { watch } from './waiting.ts';

const NEWS = {
  accepted: msg('An operator has your request'),
  en_route: msg('Help is on the way'),
  resolved: msg('Your request is resolved'),
};

function refuseUnavailable({ available }: UserRow): void {
  if (!available) throw conflict('unavailable', msg('Switch on “Available” before accepting.'));
}

async function cancel(ctx: Context, tx: Transaction, request: AssistRequestRow): Promise<AssistRequest> {
  if (request.status === 'cancelled') return loadOwnRequest(tx.sql, request.travellerId, request.id);
  if (!canMove(request.status, 'cancelled')) {
    throw conflict(
      'not_open',
      msg('An operator has already accepted this request. Tell them if you no longer need help.'),
    );
  }
  await closeRoadsideChat(ctx, tx, request);
  return changeRequest(ctx, tx, request, { status: 'cancelled', endedAt: ctx.clock.now() });
}

async function advance(
  ctx: Context,
  tx: Transaction,
  operator: UserRow,
  request: AssistRequestRow,
  { status, etaMinutes, helperName, outcome }: StatusChange,
): Promise<AssistRequest> {
  if (status === 'cancelled') throw forbidden(msg('Only the traveller can cancel a request.'));
  const isMove = status !== request.status;
  if (status === 'open' || (isMove && !canMove(request.status, status))) {
    throw conflict('not_forward', msg('A request only moves forward: open, accepted, en route, resolved.'));
  }
  const hasDetails = etaMinutes !== undefined || helperName !== undefined;
  if (!isMove && !(hasDetails && isLive(request))) return loadOwnRequest(tx.sql, operator.id, request.id);
  if (request.status === 'open') refuseUnavailable(operator);

  const now = ctx.clock.now();
  const arrival = { helperName, arrivesAt: etaMinutes && now + etaMinutes * MINUTE_MS, hasArrived: null };
  const changes = {
    accepted: { ...arrival, operatorId: operator.id, acceptedAt: request.acceptedAt ?? now },
    en_route: { ...arrival, enRouteAt: request.enRouteAt ?? now },
    resolved: { outcome, endedAt: now },
  } satisfies Record<typeof status, RequestChanges>;
  const after = await changeRequest(ctx, tx, request, {
    status,
    operatorActedAt: now,
    isOverdue: 0,
    ...changes[status],
  });
  if (request.status === 'open') {
    // One that comes back to the queue has had its wait counted.
    const askedAt = request.returnedAt ? undefined : request.createdAt;
    await assignRoadsideChat(ctx, tx, { ...request, operatorId: operator.id }, askedAt);
  }
  if (isLive(after)) await watch(ctx, tx, request.id);
  else await closeRoadsideChat(ctx, tx, request);
  const title = isMove ? NEWS[status] : msg('Your request was updated');
  await notify(ctx, tx, [after.travellerId], {
    title,
    body: msg('Open it for the details. [a request]'),
    path: screenOf(after),
  });
  if (isMove) {
    const deed =
      status === 'resolved'
        ? ({ action: 'assist.resolved', facts: { onTravellersWord: false } } as const)
        : ({ action: `assist.${status}` } as const);
    await audit(ctx, tx, { actorId: operator.id, ...deed, regionId: after.regionId });
  }
  return after;
}

export async function setStatus(
  ctx: Context,
  tx: Transaction,
  userId: string,
  id: string,
  change: StatusChange,
): Promise<AssistRequest> {
  // An operator who is being demoted at this moment must not end up holding the request.
  const user = await lockUser(tx, userId);
  const request = await lockRequest(tx, id);
  if (request?.travellerId === user.id) {
    if (change.status !== 'cancelled') throw forbidden(msg('Only an operator can move a request on.'));
    return cancel(ctx, tx, request);
  }
  if (!request || user.role !== 'operator' || user.dutyRegionId !== request.regionId) throw notFound('request');
  if (request.status === 'cancelled') {
    throw conflict(
      'cancelled',
      request.isLapsed ? msg('This request has lapsed.') : msg('The traveller has cancelled this request.'),
    );
  }
  if (request.status === 'open' || request.operatorId === user.id) return advance(ctx, tx, user, request, change);
  if (!request.isOverdue || change.status !== 'accepted')
    throw conflict('taken', msg('Someone else has taken this request.'));
  refuseUnavailable(user);
  return takeOver(ctx, tx, request, user.id);
}

export async function openChat(ctx: Context, tx: Transaction, userId: string, id: string): Promise<Conversation> {
  return assignRoadsideChat(ctx, tx, await lockLiveRequest(tx, userId, id));
}
