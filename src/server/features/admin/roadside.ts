import { groupBy } from 'es-toolkit';
import type { Sql } from '../../db/db.ts';
import { listNeverAccepted } from '../assist/index.ts';

/** Where the roadside queue's cases are not its chats, by when each began. */
export interface Adjustments {
  /** Requests that nobody accepted, and that no chat stands for. */
  requests: number[];
  /** Chats that carried on a case already in hand. */
  followUps: number[];
}

export const NO_ADJUSTMENTS: Adjustments = { requests: [], followUps: [] };

/** An accepted request has a chat, which holds its wait. */
export async function readRoadside(sql: Sql, regionId: string, since: number): Promise<Adjustments> {
  const chats = await sql
    .selectFrom('conversations')
    .select(['travellerId', 'createdAt', 'closedAt', 'isFollowUp'])
    .where((row) => row.and({ regionId, category: 'roadside' }))
    .where('createdAt', '>=', since)
    .where('waitedMs', 'is', null)
    .execute();
  const unanswered = groupBy(
    chats.filter(({ isFollowUp }) => !isFollowUp),
    ({ travellerId }) => travellerId,
  );
  const requests: number[] = [];
  for (const { travellerId, createdAt, endedAt } of await listNeverAccepted(sql, regionId, since)) {
    // A traveller who waited with both is one case.
    const own = unanswered[travellerId] ?? [];
    const index = own.findIndex(
      (chat) => chat.createdAt <= (endedAt ?? chat.createdAt) && createdAt <= (chat.closedAt ?? createdAt),
    );
    if (index < 0) requests.push(createdAt);
    else own.splice(index, 1);
  }
  return { requests, followUps: chats.filter(({ isFollowUp }) => isFollowUp).map(({ createdAt }) => createdAt) };
}
