import { round } from 'es-toolkit';
import * as z from 'zod';
import type { AssistRequest, WaitingRequest } from '../../../contract/assist.ts';
import type { ChatCategory } from '../../../contract/chat.ts';
import { type Page, toTimestamp } from '../../../contract/endpoint.ts';
import type { Sql } from '../../db/db.ts';
import { readCursor, toPage } from '../../db/paging.ts';
import type { UserRow } from '../../db/tables/account.ts';
import type { AssistRequestRow } from '../../db/tables/assist.ts';
import { selectRequests, toRequest } from './requests.ts';

const OWN_PAGE_SIZE = 20;
const QUEUE_PAGE_SIZE = 50;
const SortKey = z.tuple([z.int32(), z.int(), z.string()]);

export async function listOwnRequests(
  sql: Sql,
  userId: string,
  cursor: string | undefined,
): Promise<Page<AssistRequest>> {
  const own = selectRequests(sql)
    .select((row) => row.case().when('endedAt', 'is', null).then(1).else(0).end().as('isLive'))
    .where((row) => row.or({ travellerId: userId, operatorId: userId }));
  let query = sql
    .selectFrom(own.as('own'))
    .selectAll()
    .orderBy('isLive', 'desc')
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .limit(OWN_PAGE_SIZE + 1);
  const after = readCursor(cursor, SortKey);
  if (after) query = query.where((row) => row(row.refTuple('isLive', 'createdAt', 'id'), '<', row.tuple(...after)));
  const { items, next } = toPage(
    await query.execute(),
    OWN_PAGE_SIZE,
    (row) => [row.isLive, row.createdAt, row.id],
    (row) => toRequest(sql, row),
  );
  return { items: await Promise.all(items), next };
}

export async function listQueue(
  sql: Sql,
  operator: UserRow,
  cursor: string | undefined,
): Promise<Page<WaitingRequest>> {
  let query = sql
    .selectFrom('assistRequests')
    .select(['id', 'type', 'lat', 'lon', 'isRoutine', 'isOverdue', 'createdAt'])
    .select((row) => row.selectFrom('users').select('language').whereRef('users.id', '=', 'travellerId').as('language'))
    .where('regionId', '=', operator.dutyRegionId)
    .where('status', 'in', ['open', 'accepted', 'en_route'])
    .where((row) => row('status', '=', 'open').or(row('isOverdue', '=', 1).and('operatorId', '<>', operator.id)))
    .orderBy('isRoutine')
    .orderBy('createdAt')
    .orderBy('id')
    .limit(QUEUE_PAGE_SIZE + 1);
  const after = readCursor(cursor, SortKey);
  if (after)
    query = query.where((row) =>
      row(row.refTuple('isRoutine', 'createdAt', 'id'), '>', row.tuple(...(after as [0 | 1, number, string]))),
    );
  return toPage(
    await query.execute(),
    QUEUE_PAGE_SIZE,
    (row) => [row.isRoutine, row.createdAt, row.id],
    (row) => ({
      ...row,
      lat: round(row.lat, 2),
      lon: round(row.lon, 2),
      isOverdue: row.isOverdue === 1 || undefined,
      createdAt: toTimestamp(row.createdAt),
    }),
  );
}

/** Those in the queue, of every region. */
export function listOpenRequests(sql: Sql): Promise<Pick<AssistRequestRow, 'regionId' | 'travellerId'>[]> {
  return sql
    .selectFrom('assistRequests')
    .select(['regionId', 'travellerId'])
    .where('endedAt', 'is', null)
    .where('status', '=', 'open')
    .execute();
}

/** Whether anyone waits for the region's operators, in the queue or on one who is silent. */
export async function isAnyoneWaiting(sql: Sql, regionId: string, category: ChatCategory): Promise<boolean> {
  if (category !== 'roadside') return false;
  const waiting = sql
    .selectFrom('assistRequests')
    .select('id')
    .where('endedAt', 'is', null)
    .where('regionId', '=', regionId)
    .where((row) => row.or({ status: 'open', isOverdue: 1 }));
  return (await waiting.limit(1).executeTakeFirst()) !== undefined;
}
