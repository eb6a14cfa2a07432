import { median } from 'es-toolkit';
import type { ChatCategory } from '../../../contract/chat.ts';
import type { Cover } from '../../../contract/staffing.ts';
import { DAY_MS } from '../../clock.ts';
import type { Context } from '../../context.ts';
import { expertsFor } from '../chat/index.ts';
import { languagesSpokenBy } from './languages.ts';

const HISTORY_MS = 30 * DAY_MS;
const MIN_WAITS = 3;
const MAX_WAITS = 50;

export async function coverOf(
  { db, clock }: Context,
  travellerId: string,
  regionId: string,
  category: ChatCategory,
): Promise<Cover> {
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
  const experts = await expertsFor(db.sql, { regionId, category }, travellerId);
  return {
    category,
    isOnDuty: experts.length > 0,
    languages: await languagesSpokenBy(db.sql, experts),
    usualWaitMs: waits.length < MIN_WAITS ? null : median(waits),
  };
}
