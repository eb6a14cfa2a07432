import type { ReturnReason } from '../../../contract/chat.ts';
import { msg } from '../../../contract/language/words.ts';
import type { Context } from '../../context.ts';
import type { Transaction } from '../../db/db.ts';
import type { AssistRequestRow } from '../../db/tables/assist.ts';
import { audit } from '../audit/index.ts';
import { returnRoadsideChat } from '../chat/index.ts';
import { notify } from '../notifications/index.ts';
import { alertOperators } from './alerts.ts';
import { changeRequest, newArrivalCode, screenOf } from './requests.ts';

/** The only step back: showing "en route" when nobody has the request would leave the traveller waiting for nothing. */
async function reopen(
  ctx: Context,
  tx: Transaction,
  request: AssistRequestRow,
  returnReason: ReturnReason,
): Promise<void> {
  const { regionId, travellerId, operatorId } = request;
  await changeRequest(ctx, tx, request, {
    status: 'open',
    operatorId: null,
    helperName: '',
    acceptedAt: null,
    enRouteAt: null,
    arrivesAt: null,
    hasArrived: null,
    isOverdue: 0,
    returnedAt: ctx.clock.now(),
    returnReason,
    // The last operator knows the old one.
    arrivalCode: newArrivalCode(),
  });
  await returnRoadsideChat(ctx, tx, request, returnReason);
  await notify(ctx, tx, [travellerId], {
    title: msg('We are finding you another operator'),
    body: msg('Your request is back in the queue.'),
    path: screenOf(request),
    urgent: true,
  });
  await audit(ctx, tx, {
    actorId: returnReason === 'handed_back' ? operatorId : null,
    action: 'assist.returned',
    userId: operatorId ?? undefined,
    regionId,
  });
}

/** Takes locked requests from their one operator. Colleagues are called once, however many there are. */
export async function returnToQueue(
  ctx: Context,
  tx: Transaction,
  requests: AssistRequestRow[],
  reason: ReturnReason,
): Promise<void> {
  const [first] = requests;
  if (!first) return;
  for (const request of requests) await reopen(ctx, tx, request, reason);
  const title = msg('{count, plural, one {A request needs a new operator} other {# requests need a new operator}}', {
    count: requests.length,
  });
  await alertOperators(ctx, tx, { regionId: first.regionId, title, tag: first.id, exceptId: first.operatorId });
}

export async function releaseRequests(ctx: Context, tx: Transaction, operatorId: string): Promise<void> {
  const held = await tx.sql
    .updateTable('assistRequests')
    .set({ operatorId })
    .where('operatorId', '=', operatorId)
    .where('endedAt', 'is', null)
    .returningAll()
    .execute();
  await returnToQueue(ctx, tx, held, 'left');
}

/** The right to read a request that has ended came with the role too. */
export async function withdrawEndedRequests({ sql }: Transaction, operatorId: string): Promise<void> {
  await sql
    .updateTable('assistRequests')
    .set((row) => ({ operatorId: null, version: row('version', '+', 1) }))
    .where('operatorId', '=', operatorId)
    .execute();
}
