import type { AssistRequest } from '../../../contract/assist.ts';
import { msg } from '../../../contract/language/words.ts';
import { forbidden, invalid } from '../../../contract/problem.ts';
import type { Context } from '../../context.ts';
import type { Transaction } from '../../db/db.ts';
import type { AssistRequestRow } from '../../db/tables/assist.ts';
import { lockUser, onDuty } from '../account/index.ts';
import { audit } from '../audit/index.ts';
import { assignRoadsideChat } from '../chat/index.ts';
import { notify } from '../notifications/index.ts';
import { callOperators } from './alerts.ts';
import { returnToQueue } from './release.ts';
import { changeRequest, lockLiveRequest, screenOf } from './requests.ts';

const DETAILS = msg('Open it for the details. [a request]');

/** Its status and arrival code stay, since the same helper may still be coming. */
async function giveTo(ctx: Context, tx: Transaction, request: AssistRequestRow, toId: string): Promise<AssistRequest> {
  const changes = { operatorId: toId, operatorActedAt: ctx.clock.now(), isOverdue: 0 } as const;
  const after = await changeRequest(ctx, tx, request, changes);
  await assignRoadsideChat(ctx, tx, { ...request, operatorId: toId });
  const title = msg('Another operator has your request now');
  await notify(ctx, tx, [request.travellerId], { title, body: DETAILS, path: screenOf(after) });
  return after;
}

async function lockHeldRequest(tx: Transaction, operatorId: string, id: string): Promise<AssistRequestRow> {
  const request = await lockLiveRequest(tx, operatorId, id);
  if (request.operatorId !== operatorId) throw forbidden(msg('Only the operator who has a request can hand it over.'));
  return request;
}

export async function handOver(ctx: Context, tx: Transaction, fromId: string, id: string, toId: string): Promise<void> {
  // In one order, or two operators who hand over to each other would wait for ever.
  for (const userId of [fromId, toId].sort()) await lockUser(tx, userId);
  const request = await lockHeldRequest(tx, fromId, id);
  const { regionId, travellerId } = request;
  if ([fromId, travellerId].includes(toId) || !(await onDuty(tx.sql, regionId, 'operator')).includes(toId)) {
    throw invalid('operatorId', msg('Choose a colleague who is on duty in this region.'));
  }
  await giveTo(ctx, tx, request, toId);
  const title = msg('A request was handed over to you');
  await callOperators(ctx, tx, [toId], { title, body: DETAILS, path: screenOf(request) });
  await audit(ctx, tx, { actorId: fromId, action: 'assist.handed_over', userId: toId, regionId });
}

export async function handBack(ctx: Context, tx: Transaction, operatorId: string, id: string): Promise<void> {
  await returnToQueue(ctx, tx, [await lockHeldRequest(tx, operatorId, id)], 'handed_back');
}

/** For a locked request whose operator is overdue. */
export async function takeOver(
  ctx: Context,
  tx: Transaction,
  request: AssistRequestRow,
  toId: string,
): Promise<AssistRequest> {
  const { operatorId: fromId, regionId } = request;
  const after = await giveTo(ctx, tx, request, toId);
  const news = { title: msg('A colleague has taken over a request'), body: msg('It is no longer yours. [a request]') };
  await notify(ctx, tx, [fromId], { ...news, path: '/staff', tag: screenOf(request) });
  await audit(ctx, tx, { actorId: toId, action: 'assist.taken_over', userId: fromId ?? undefined, regionId });
  return after;
}
