import { median } from 'es-toolkit';
import { ANSWERING_ROLE, type ChatCategory } from '../../../contract/chat.ts';
import type { Cover } from '../../../contract/staffing.ts';
import { DAY_MS } from '../../clock.ts';
import type { Context } from '../../context.ts';
import { onDuty } from '../account/index.ts';

const HISTORY_MS = 30 * DAY_MS;
const MIN_WAITS = 3;
const MAX_WAITS = 50;

export async function coverOf({ db, clock }: Context, regionId: string, category: ChatCategory): Promise<Cover> {
  const recent = await db.sql
    .selectFrom('conversations')
    .select('waitedMs')
    .where((row) => row.and({ regionId, category }))
    .where('createdAt', '>', clock.now() - HISTORY_MS)
    .where('waitedMs', 'is not', null)
    .orderBy('createdAt', 'desc')
    .limit(MAX_WAITS)
    .execute();
  const waits = recent.flatMap(({ waitedMs }) => waitedMs ?? []);
  return {
    category,
    isOnDuty: (await onDuty(db.sql, regionId, ANSWERING_ROLE[category])).length > 0,
    usualWaitMs: waits.length < MIN_WAITS ? null : median(waits),
  };
}
