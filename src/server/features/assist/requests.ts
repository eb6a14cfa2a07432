import { randomInt } from 'node:crypto';
import type { ExpressionBuilder, SelectQueryBuilder, Updateable } from 'kysely';
import {
  AssistProgress,
  type AssistRequest,
  isLive,
  requestChanged,
  requestQueueChanged,
} from '../../../contract/assist.ts';
import { toTimestamp } from '../../../contract/endpoint.ts';
import { msg } from '../../../contract/language/words.ts';
import { conflict } from '../../../contract/problem.ts';
import type { Context } from '../../context.ts';
import type { Sql, Transaction } from '../../db/db.ts';
import type { AssistRequestRow } from '../../db/tables/assist.ts';
import type { ConversationRow } from '../../db/tables/chat.ts';
import type { Tables } from '../../db/tables.ts';
import { notFound } from '../../not-found.ts';
import { onDuty, staffOf } from '../account/index.ts';

type NamedRequest = AssistRequestRow & { travellerName: string | null; operatorName: string | null };
export type RequestChanges = Updateable<Tables['assistRequests']>;

export const screenOf = ({ id }: { id: string }): string => `/assist/${id}`;

export function newArrivalCode(): string {
  return String(randomInt(10_000)).padStart(4, '0');
}

export function selectRequests(sql: Sql): SelectQueryBuilder<Tables, 'assistRequests', NamedRequest> {
  const nameOf = (row: ExpressionBuilder<Tables, 'assistRequests'>, side: 'travellerId' | 'operatorId') =>
    row.selectFrom('users').select('displayName').whereRef('users.id', '=', side);
  return sql
    .selectFrom('assistRequests')
    .selectAll('assistRequests')
    .select((row) => [nameOf(row, 'travellerId').as('travellerName'), nameOf(row, 'operatorId').as('operatorName')]);
}

export async function isAnyoneOnDuty(sql: Sql, regionId: string): Promise<boolean> {
  return (await onDuty(sql, regionId, 'operator')).length > 0;
}

export async function toRequest(sql: Sql, named: NamedRequest): Promise<AssistRequest> {
  const { isRoutine, returnedAt, operatorActedAt, remindedAt, ...row } = named;
  const when = (at: number | null): string | null => (at === null ? null : toTimestamp(at));
  return {
    ...row,
    travellerName: row.travellerName ?? '',
    isLapsed: row.isLapsed === 1,
    isOverdue: row.isOverdue === 1,
    hasArrived: row.hasArrived === null ? null : row.hasArrived === 1,
    placedByHand: row.accuracyM === null,
    isAnyoneOnDuty: await isAnyoneOnDuty(sql, row.regionId),
    createdAt: toTimestamp(row.createdAt),
    acceptedAt: when(row.acceptedAt),
    enRouteAt: when(row.enRouteAt),
    arrivesAt: when(row.arrivesAt),
    endedAt: when(row.endedAt),
    correctedAt: when(row.correctedAt),
  };
}

function isPartyTo(request: AssistRequestRow, userId: string): boolean {
  return request.travellerId === userId || request.operatorId === userId;
}

/** An operator who is handling the traveller's request may be on the phone to them, and keeps the chat with it. */
export async function goesWithRequest(
  sql: Sql,
  { category, travellerId, expertId }: ConversationRow,
): Promise<boolean> {
  if (category !== 'roadside') return false;
  const live = sql.selectFrom('assistRequests').select('operatorId').where('endedAt', 'is', null);
  return (await live.where('travellerId', '=', travellerId).executeTakeFirst())?.operatorId === expertId;
}

/** Only the traveller and the operator who has it can read a request. */
export async function loadOwnRequest(sql: Sql, userId: string, id: string): Promise<AssistRequest> {
  const request = await selectRequests(sql).where('id', '=', id).executeTakeFirst();
  if (!request || !isPartyTo(request, userId)) throw notFound('request');
  return toRequest(sql, request);
}

/** Holds the row until the transaction ends. Take it after a user's row, and before a conversation's. */
export function lockRequest({ sql }: Transaction, id: string): Promise<AssistRequestRow | undefined> {
  return sql
    .updateTable('assistRequests')
    .set((row) => ({ version: row.ref('version') }))
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirst();
}

export async function lockLiveRequest(tx: Transaction, userId: string, id: string): Promise<AssistRequestRow> {
  const request = await lockRequest(tx, id);
  if (!request || !isPartyTo(request, userId)) throw notFound('request');
  if (!isLive(request)) throw conflict('ended', msg('This request has ended.'));
  return request;
}

/** No screen shows it, so it is the one change that is not announced. */
export async function noteReminder({ clock }: Context, { sql }: Transaction, id: string): Promise<void> {
  await sql.updateTable('assistRequests').set({ remindedAt: clock.now() }).where('id', '=', id).execute();
}

export async function announceQueue(ctx: Context, tx: Transaction, regionId: string): Promise<void> {
  await ctx.realtime.publish(tx, await staffOf(tx.sql, regionId, 'operator'), requestQueueChanged, null);
}

export async function announceRequest(
  { realtime }: Context,
  tx: Transaction,
  request: AssistRequest,
  formerOperatorId: string | null = null,
): Promise<void> {
  const parties = [request.travellerId, request.operatorId];
  const channel = { id: `request-${request.id}`, members: isLive(request) ? parties : [], isConfidential: false };
  const told = [...new Set([...parties, formerOperatorId])];
  await realtime.publish(tx, told, requestChanged, AssistProgress.parse(request), channel);
}

/** Every change to a locked request goes through here, so none goes unannounced. */
export async function changeRequest(
  ctx: Context,
  tx: Transaction,
  before: AssistRequestRow,
  changes: RequestChanges,
): Promise<AssistRequest> {
  const { id, version, travellerId, regionId } = before;
  await tx.sql
    .updateTable('assistRequests')
    .set({ ...changes, version: version + 1 })
    .where('id', '=', id)
    .execute();
  const after = await loadOwnRequest(tx.sql, travellerId, id);
  await announceRequest(ctx, tx, after, before.operatorId);
  const isRequeued = (before.status === 'open') !== (after.status === 'open');
  if (isRequeued || before.isOverdue || after.isOverdue) await announceQueue(ctx, tx, regionId);
  return after;
}
