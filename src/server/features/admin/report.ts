import { countBy, groupBy, median, range, sumBy } from 'es-toolkit';
import type { ServiceReport } from '../../../contract/admin.ts';
import { ANSWERING_ROLE, type ChatCategory } from '../../../contract/chat.ts';
import { DAY_MS } from '../../clock.ts';
import type { Context } from '../../context.ts';
import type { RegionRow } from '../../db/tables/regions.ts';
import { byQuarter, gapsIn, QUARTER_MS, quarterOf } from './coverage.ts';

interface LocalQuarter {
  index: number;
  day: string;
  hour: number;
}

/** The quarters of an hour of the zone's last `days` days, today's so far included. */
function localQuarters(timeZone: string, now: number, days: number): LocalQuarter[] {
  // Swedish writes a moment as 2027-01-05 14:00.
  const local = new Intl.DateTimeFormat('sv', { timeZone, dateStyle: 'short', timeStyle: 'short' });
  const quarters = range(quarterOf(now - (days + 1) * DAY_MS), quarterOf(now) + 1).map((index) => {
    const moment = local.format(index * QUARTER_MS);
    return { index, day: moment.slice(0, 10), hour: Number(moment.slice(11, 13)) };
  });
  const kept = new Set([...new Set(quarters.map(({ day }) => day))].slice(-days));
  return quarters.filter(({ day }) => kept.has(day));
}

function summariseWaits(chats: { waitedMs: number | null }[]): Pick<ServiceReport, 'chats' | 'medianWaitMs'> {
  const waits = chats.flatMap(({ waitedMs }) => waitedMs ?? []);
  return { chats: chats.length, medianWaitMs: waits.length > 0 ? median(waits) : null };
}

export async function reportOn(
  { db, clock }: Context,
  { id: regionId, timezone }: RegionRow,
  { category, days }: { category: ChatCategory; days: number },
): Promise<ServiceReport> {
  const now = clock.now();
  const quarters = localQuarters(timezone, now, days);
  const period = { from: (quarters[0]?.index ?? 0) * QUARTER_MS, to: now };
  const chats = await db.sql
    .selectFrom('conversations')
    .select(['createdAt', 'waitedMs', 'rating'])
    .where((row) => row.and({ regionId, category }))
    .where('createdAt', '>=', period.from)
    .where('createdAt', '<=', period.to)
    .execute();
  const shifts = await db.sql
    .selectFrom('shifts')
    .select(['startedAt as from', 'endsAt as to'])
    .where((row) => row.and({ regionId, role: ANSWERING_ROLE[category] }))
    .where('endsAt', '>', period.from)
    .execute();

  const [elapsed, uncovered] = [byQuarter([period]), byQuarter(gapsIn(period, shifts))];
  const total = (ms: Map<number, number>, some: LocalQuarter[]): number =>
    sumBy(some, ({ index }) => ms.get(index) ?? 0);
  const chatsIn = groupBy(chats, ({ createdAt }) => quarterOf(createdAt));
  const rated = countBy(chats, ({ rating }) => rating ?? 0);
  return {
    ...summariseWaits(chats),
    uncoveredMs: total(uncovered, quarters),
    unanswered: chats.filter(({ waitedMs }) => waitedMs === null).length,
    ratings: range(1, 6).map((stars) => rated[stars] ?? 0),
    days: Object.entries(groupBy(quarters, ({ day }) => day)).map(([day, some]) => ({
      day,
      ...summariseWaits(some.flatMap(({ index }) => chatsIn[index] ?? [])),
      uncoveredMs: total(uncovered, some),
    })),
    uncoveredByHour: range(24).map((hour) => {
      const some = quarters.filter((quarter) => quarter.hour === hour);
      return total(uncovered, some) / Math.max(1, total(elapsed, some));
    }),
  };
}
