import { msg } from '../../../contract/language/words.ts';
import { MINUTE_MS } from '../../clock.ts';
import type { Context } from '../../context.ts';
import type { Transaction } from '../../db/db.ts';
import type { AssistRequestRow } from '../../db/tables/assist.ts';
import { toFlag } from '../../db/tables/core.ts';
import { audit } from '../audit/index.ts';
import { attentionOfOperator, closeRoadsideChat } from '../chat/index.ts';
import { notify } from '../notifications/index.ts';
import { alertOperators, callOperators } from './alerts.ts';
import { returnToQueue } from './release.ts';
import { changeRequest, noteReminder, screenOf } from './requests.ts';
import { latestRound, PATIENCE_MS, type Timetable, timetableOf } from './timetable.ts';

/** Sending a message never moves the timer, so it looks often enough to see one. */
const LOOK_EVERY_MS = MINUTE_MS;

/** Left open, it would keep the traveller from ever asking again. */
async function resolveForOperator(ctx: Context, tx: Transaction, request: AssistRequestRow): Promise<void> {
  await changeRequest(ctx, tx, request, { status: 'resolved', isOverdue: 0, endedAt: ctx.clock.now() });
  await closeRoadsideChat(ctx, tx, request);
  await audit(ctx, tx, {
    actorId: null,
    action: 'assist.resolved',
    facts: { onTravellersWord: true },
    regionId: request.regionId,
  });
}

async function remind(
  ctx: Context,
  tx: Transaction,
  request: AssistRequestRow,
  { newsAt, dueAt }: Timetable,
): Promise<void> {
  const { id, regionId, status, operatorId, travellerId } = request;
  const now = ctx.clock.now();
  const hasCome = (at: number): boolean => at <= now && at > (request.remindedAt ?? 0);
  const asksTraveller = status === 'en_route' && hasCome(newsAt);
  const callsColleagues = now >= dueAt + PATIENCE_MS && hasCome(latestRound(dueAt + PATIENCE_MS, now));
  if (!asksTraveller && !callsColleagues && !hasCome(dueAt)) return;
  await noteReminder(ctx, tx, id);
  const path = screenOf(request);
  await callOperators(ctx, tx, [operatorId], {
    title: msg('A traveller is waiting for news'),
    body: msg('Update the request or write to them, or it soon goes to a colleague.'),
    path,
  });
  if (asksTraveller) {
    const body = msg('Open your request to tell us.');
    await notify(ctx, tx, [travellerId], { title: msg('Has help arrived?'), body, path, urgent: true });
  }
  if (callsColleagues) {
    const title = msg('A colleague’s traveller has had no answer');
    await alertOperators(ctx, tx, { regionId, title, tag: id, exceptId: operatorId });
  }
}

/** Asks a silent operator, then offers the request to colleagues, then takes it away. Resolves with when to look again. */
export async function checkOnOperator(ctx: Context, tx: Transaction, request: AssistRequestRow): Promise<number> {
  const { travellerId, operatorId, regionId } = request;
  const now = ctx.clock.now();
  const attention = await attentionOfOperator(tx.sql, travellerId, operatorId ?? '');
  const timetable = timetableOf(request, attention);
  if (timetable.lostAt <= now) {
    if (request.hasArrived && !attention.waitingSince) await resolveForOperator(ctx, tx, request);
    else await returnToQueue(ctx, tx, [request], 'silent');
    return now;
  }
  const overdueAt = timetable.dueAt + PATIENCE_MS;
  const isOverdue = toFlag(overdueAt <= now);
  if (isOverdue !== request.isOverdue) await changeRequest(ctx, tx, request, { isOverdue });
  if (isOverdue > request.isOverdue) {
    await audit(ctx, tx, {
      actorId: null,
      action: 'assist.overdue',
      userId: operatorId ?? undefined,
      regionId,
    });
  }
  await remind(ctx, tx, request, timetable);
  return Math.min(...[now + LOOK_EVERY_MS, overdueAt, ...Object.values(timetable)].filter((at) => at > now));
}
