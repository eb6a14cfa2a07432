import { groupBy } from 'es-toolkit';
import type { QueueDuty } from '../../../contract/admin.ts';
import { ANSWERING_ROLE, CHAT_CATEGORIES } from '../../../contract/chat.ts';
import { toTimestamp } from '../../../contract/endpoint.ts';
import type { Sql } from '../../db/db.ts';
import { listOpenRequests } from '../assist/index.ts';
import { listRegions } from '../regions/index.ts';

export async function listDuty(sql: Sql): Promise<QueueDuty[]> {
  const shifts = await sql
    .selectFrom('users')
    .innerJoin('shifts', 'userId', 'users.id')
    .select(['users.id', 'displayName', 'shifts.role', 'shifts.regionId', 'endsAt'])
    .where('isOpen', '=', 1)
    .orderBy('endsAt', 'desc')
    .execute();
  const chats = await sql
    .selectFrom('conversations')
    .select(['regionId', 'category', 'travellerId'])
    .where('status', '=', 'queued')
    .execute();
  const requests = (await listOpenRequests(sql)).map((request) => ({ ...request, category: 'roadside' }));
  const staffIn = groupBy(shifts, ({ regionId, role }) => `${regionId} ${role}`);
  const queueIn = groupBy([...chats, ...requests], ({ regionId, category }) => `${regionId} ${category}`);
  return (await listRegions(sql)).flatMap(({ id: regionId }) =>
    CHAT_CATEGORIES.map((category) => ({
      regionId,
      category,
      // A traveller with both a request and its chat counts once.
      waiting: new Set(queueIn[`${regionId} ${category}`]?.map(({ travellerId }) => travellerId)).size,
      staff: (staffIn[`${regionId} ${ANSWERING_ROLE[category]}`] ?? []).map((shift) => ({
        ...shift,
        endsAt: toTimestamp(shift.endsAt),
      })),
    })),
  );
}
