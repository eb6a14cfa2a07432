import { categoryAnsweredBy } from '../../../contract/chat.ts';
import { coverChanged, dutyChanged } from '../../../contract/staffing.ts';
import type { Context } from '../../context.ts';
import type { Transaction } from '../../db/db.ts';
import type { UserRow } from '../../db/tables/account.ts';
import { EVERYONE } from '../../ports/realtime/port.ts';
import { administrators, onDuty } from '../account/index.ts';
import { alertUncovered, isAnyoneWaiting, keptApartFrom, listWaiting } from '../chat/index.ts';
import { languagesSpokenBy } from './languages.ts';

/** After someone has begun or ended a shift in this role and region. Whoever might now be told otherwise of its queue hears of it. */
export async function announceDuty(
  ctx: Context,
  tx: Transaction,
  staffId: string,
  { role, dutyRegionId: regionId }: Pick<UserRow, 'role' | 'dutyRegionId'>,
): Promise<void> {
  const category = categoryAnsweredBy(role);
  if (!category || !regionId) return;
  const queue = { regionId, category };
  const working = await onDuty(tx.sql, regionId, role);
  const colleagueId = working.find((id) => id !== staffId);
  const waiting = (await listWaiting(tx.sql, queue)).map(({ travellerId }) => travellerId);
  // For anyone else this colleague is cover, before and after.
  const blocked = colleagueId ? await keptApartFrom(tx.sql, colleagueId, category) : [];
  await ctx.realtime.publish(
    tx,
    [...new Set([...waiting, ...blocked, ...(await administrators(tx.sql))])],
    dutyChanged,
    null,
  );
  const bringsLanguages = (await languagesSpokenBy(tx.sql, [staffId])).length > 0;
  // Unseen here, that colleague may be leaving at this same moment, so a departure is announced whoever stays.
  if (!colleagueId || !working.includes(staffId) || bringsLanguages)
    await ctx.realtime.publish(tx, [EVERYONE], coverChanged, { regionId });
  if (working.length === 0 && (await isAnyoneWaiting(ctx, tx.sql, queue))) await alertUncovered(ctx, tx, queue);
}
