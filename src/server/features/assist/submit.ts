import { isEqual, pick } from 'es-toolkit';
import {
  type AssistRequest,
  areaServing,
  isUrgent,
  type NewAssistRequest,
  OUT_OF_AREA,
} from '../../../contract/assist.ts';
import { WAITING_NOTICE_MS } from '../../../contract/chat.ts';
import type { Position } from '../../../contract/geo.ts';
import { msg } from '../../../contract/language/words.ts';
import { conflict, Problem } from '../../../contract/problem.ts';
import { DAY_MS } from '../../clock.ts';
import type { Context } from '../../context.ts';
import type { Sql, Transaction } from '../../db/db.ts';
import { type Quota, spendQuota } from '../../db/quotas.ts';
import type { AssistRequestRow } from '../../db/tables/assist.ts';
import { toFlag } from '../../db/tables/core.ts';
import { lockUser } from '../account/index.ts';
import { listServiceAreas } from '../emergency/index.ts';
import { alertOperators } from './alerts.ts';
import { readPhone } from './phone.ts';
import { announceQueue, announceRequest, loadOwnRequest, newArrivalCode } from './requests.ts';
import { watch } from './waiting.ts';

const DAILY_REQUESTS: Quota = {
  name: 'assist',
  max: 20,
  windowMs: DAY_MS,
  refusal: msg('Too many requests today. In an emergency, call the emergency number.'),
};

const CONTENT = ['travellerId', 'type', 'note', 'phone', 'vehicle', 'plate', 'lat', 'lon', 'accuracyM'] as const;
type Content = Pick<AssistRequestRow, (typeof CONTENT)[number]>;

const idReused = (): Problem => conflict('id_reused', msg('A different request already has this id.'));

export async function regionServing(sql: Sql, position: Position): Promise<string> {
  const area = areaServing(await listServiceAreas(sql), position);
  if (!area) throw new Problem(422, 'out_of_area', OUT_OF_AREA);
  return area.id;
}

export function alertOfNewRequest(ctx: Context, tx: Transaction, { id, regionId, type }: AssistRequest): Promise<void> {
  const title = isUrgent(type) ? msg('New urgent request') : msg('New request for assistance');
  return alertOperators(ctx, tx, { regionId, title, tag: id });
}

async function store(ctx: Context, tx: Transaction, id: string, content: Content): Promise<AssistRequest> {
  const { travellerId } = content;
  // One traveller's requests take turns, so a retry finds what the first attempt stored.
  await lockUser(tx, travellerId);
  const requests = tx.sql.selectFrom('assistRequests').selectAll();
  const stored = await requests.where('id', '=', id).executeTakeFirst();
  if (stored && !isEqual(pick(stored, CONTENT), content)) throw idReused();
  if (stored) return loadOwnRequest(tx.sql, travellerId, id);
  if (await requests.where('travellerId', '=', travellerId).where('endedAt', 'is', null).executeTakeFirst()) {
    throw conflict('already_live', msg('You already have a request under way.'));
  }
  const regionId = await regionServing(tx.sql, content);

  const createdAt = ctx.clock.now();
  await spendQuota(tx, DAILY_REQUESTS, travellerId, createdAt);
  const { numInsertedOrUpdatedRows } = await tx.sql
    .insertInto('assistRequests')
    .values({
      ...content,
      id,
      regionId,
      isRoutine: toFlag(!isUrgent(content.type)),
      status: 'open',
      arrivalCode: newArrivalCode(),
      helperName: '',
      createdAt,
      version: 1,
    })
    .onConflict((clash) => clash.column('id').doNothing())
    .executeTakeFirstOrThrow();
  if (numInsertedOrUpdatedRows === 0n) throw idReused();

  const request = await loadOwnRequest(tx.sql, travellerId, id);
  await announceRequest(ctx, tx, request);
  await announceQueue(ctx, tx, regionId);
  await alertOfNewRequest(ctx, tx, request);
  await watch(ctx, tx, id, createdAt + WAITING_NOTICE_MS);
  return request;
}

export async function submitRequest(
  ctx: Context,
  travellerId: string,
  id: string,
  { placedByHand, accuracyM = null, ...details }: NewAssistRequest,
): Promise<AssistRequest> {
  const phone = await readPhone(details.phone);
  const content = { ...details, travellerId, phone, accuracyM: placedByHand ? null : accuracyM };
  return ctx.db.write((tx) => store(ctx, tx, id, content));
}
