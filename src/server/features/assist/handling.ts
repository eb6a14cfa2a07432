import { type AssistRequest, canMove, isLive, type StatusChange } from '../../../contract/assist.ts';
import type { Conversation } from '../../../contract/chat.ts';
import { conflict, forbidden, invalid, notFound } from '../../../contract/problem.ts';
import { MINUTE_MS } from '../../clock.ts';
import type { Context } from '../../context.ts';
import type { Transaction } from '../../db/db.ts';
import type { UserRow } from '../../db/tables/account.ts';
import type { AssistRequestRow } from '../../db/tables/assist.ts';
import { lockUser, onDuty } from '../account/index.ts';
import { audit } from '../audit/index.ts';
import { assignRoadsideChat, closeRoadsideChat } from '../chat/index.ts';
import { notify } from '../notifications/index.ts';
import { changeRequest, isPartyTo, loadOwnRequest, lockRequest, type RequestChanges, screenOf } from './requests.ts';
import { watch } from './waiting.ts';

const NEWS = {
  accepted: 'An operator has your request',
  en_route: 'Help is on the way',
  resolved: 'Your request is resolved',
};

async function cancel(ctx: Context, tx: Transaction, request: AssistRequestRow): Promise<AssistRequest> {
  if (request.status === 'cancelled') return loadOwnRequest(tx.sql, request.travellerId, request.id);
  if (!canMove(request.status, 'cancelled')) {
    throw conflict('not_open', 'An operator has already accepted this request. Tell them if you no longer need help.');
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
  if (status === 'cancelled') throw forbidden('Only the traveller can cancel a request.');
  const isMove = status !== request.status;
  if (status === 'open' || (isMove && !canMove(request.status, status))) {
    throw conflict('not_forward', 'A request only moves forward: open, accepted, en route, resolved.');
  }
  const hasDetails = etaMinutes !== undefined || helperName !== undefined;
  if (!isMove && !(hasDetails && isLive(request))) return loadOwnRequest(tx.sql, operator.id, request.id);
  if (request.status === 'open' && !operator.available) {
    throw conflict('unavailable', 'Switch on “Available” before accepting.');
  }

  const now = ctx.clock.now();
  const arrival = { helperName, arrivesAt: etaMinutes && now + etaMinutes * MINUTE_MS };
  const changes = {
    accepted: { ...arrival, operatorId: operator.id, acceptedAt: request.acceptedAt ?? now },
    en_route: { ...arrival, enRouteAt: request.enRouteAt ?? now },
    resolved: { outcome, endedAt: now },
  } satisfies Record<typeof status, RequestChanges>;
  const after = await changeRequest(ctx, tx, request, { status, ...changes[status] });
  if (request.status === 'open') await assignRoadsideChat(ctx, tx, { ...request, operatorId: operator.id });
  if (isLive(after)) await watch(ctx, tx, after);
  else await closeRoadsideChat(ctx, tx, request);
  const title = isMove ? NEWS[status] : 'Your request was updated';
  await notify(ctx, tx, [after.travellerId], { title, body: 'Open it for the details.', path: screenOf(after) });
  if (isMove) {
    const summary = `Set an assist request to ${status.replace('_', ' ')}`;
    await audit(ctx, tx, { actorId: operator.id, action: `assist.${status}`, summary, regionId: after.regionId });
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
    if (change.status !== 'cancelled') throw forbidden('Only an operator can move a request on.');
    return cancel(ctx, tx, request);
  }
  if (!request || user.role !== 'operator' || user.dutyRegionId !== request.regionId) throw notFound('request');
  if (request.status === 'cancelled') {
    throw conflict(
      'cancelled',
      request.isLapsed ? 'This request has lapsed.' : 'The traveller has cancelled this request.',
    );
  }
  if (request.status !== 'open' && request.operatorId !== user.id) {
    throw conflict('taken', 'Someone else has taken this request.');
  }
  return advance(ctx, tx, user, request, change);
}

async function lockLiveRequest(tx: Transaction, userId: string, id: string): Promise<AssistRequestRow> {
  const request = await lockRequest(tx, id);
  if (!request || !isPartyTo(request, userId)) throw notFound('request');
  if (!isLive(request)) throw conflict('ended', 'This request has ended.');
  return request;
}

export async function openChat(ctx: Context, tx: Transaction, userId: string, id: string): Promise<Conversation> {
  return assignRoadsideChat(ctx, tx, await lockLiveRequest(tx, userId, id));
}

export async function handOver(ctx: Context, tx: Transaction, fromId: string, id: string, toId: string): Promise<void> {
  // In one order, or two operators who hand over to each other would wait for ever.
  for (const userId of [fromId, toId].sort()) await lockUser(tx, userId);
  const request = await lockLiveRequest(tx, fromId, id);
  if (request.operatorId !== fromId) throw forbidden('Only the operator who has a request can hand it over.');
  const { regionId, travellerId } = request;
  if ([fromId, travellerId].includes(toId) || !(await onDuty(tx.sql, regionId, 'operator')).includes(toId)) {
    throw invalid('operatorId', 'Choose a colleague who is on duty in this region.');
  }
  const after = await changeRequest(ctx, tx, request, { operatorId: toId });
  await assignRoadsideChat(ctx, tx, { ...request, operatorId: toId });
  await watch(ctx, tx, after);
  const news = { body: 'Open it for the details.', path: screenOf(after) };
  await notify(ctx, tx, [toId], { ...news, title: 'A request was handed over to you', urgent: true });
  await notify(ctx, tx, [travellerId], { ...news, title: 'Another operator has your request now' });
  const summary = 'Handed over an assist request';
  await audit(ctx, tx, { actorId: fromId, action: 'assist.handed_over', summary, userId: toId, regionId });
}
