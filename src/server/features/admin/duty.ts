import { groupBy, keyBy } from 'es-toolkit';
import type { QueueDuty } from '../../../contract/admin.ts';
import { ANSWERING_ROLE, CHAT_CATEGORIES } from '../../../contract/chat.ts';
import { toTimestamp } from '../../../contract/endpoint.ts';
import type { Sql } from '../../db/db.ts';
import { listRegions } from '../regions/index.ts';

export async function listDuty(sql: Sql): Promise<QueueDuty[]> {
  const shifts = await sql
    .selectFrom('users')
    .innerJoin('shifts', 'userId', 'users.id')
    .select(['users.id', 'displayName', 'shifts.role', 'shifts.regionId', 'endsAt'])
    .where('isOpen', '=', 1)
    .orderBy('endsAt', 'desc')
    .execute();
  // A traveller with both a request and its chat counts once.
  const waiting = sql
    .selectFrom('conversations')
    .select(['regionId', 'category', 'travellerId'])
    .where('status', '=', 'queued')
    .union(
      sql
        .selectFrom('assistRequests')
        .select((row) => ['regionId', row.cast<'roadside'>(row.val('roadside'), 'text').as('category'), 'travellerId'])
        .where('status', '=', 'open'),
    );
  const queues = await sql
    .selectFrom(waiting.as('travellers'))
    .select((row) => ['regionId', 'category', row.fn.countAll<number>().as('waiting')])
    .groupBy(['regionId', 'category'])
    .execute();
  const staffIn = groupBy(shifts, ({ regionId, role }) => `${regionId} ${role}`);
  const queueIn = keyBy(queues, ({ regionId, category }) => `${regionId} ${category}`);
  return (await listRegions(sql)).flatMap(({ id: regionId }) =>
    CHAT_CATEGORIES.map((category) => ({
      regionId,
      category,
      waiting: queueIn[`${regionId} ${category}`]?.waiting ?? 0,
      staff: (staffIn[`${regionId} ${ANSWERING_ROLE[category]}`] ?? []).map((shift) => ({
        ...shift,
        endsAt: toTimestamp(shift.endsAt),
      })),
    })),
  );
}
