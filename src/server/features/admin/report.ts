import { setImmediate as nextTurn } from 'node:timers/promises';
import { groupBy, mean, range, sumBy, zipWith } from 'es-toolkit';
import { type RawBuilder, sql as raw } from 'kysely';
import type { ServiceReport } from '../../../contract/admin.ts';
import { ANSWERING_ROLE, type ChatCategory } from '../../../contract/chat.ts';
import type { Context } from '../../context.ts';
import type { Sql } from '../../db/db.ts';
import type { RegionRow } from '../../db/tables/regions.ts';
import { regionAddedAt } from '../regions/index.ts';
import { byQuarter, gapsIn, type LocalQuarter, localQuarters, QUARTER_MS, type Span } from './coverage.ts';
import { NO_ADJUSTMENTS, readRoadside } from './roadside.ts';

interface Chats {
  /** Of those that were accepted. */
  waits: number[];
  /** One for each chat: 0 where it has none. */
  ratings: number[];
}

/** As lists in text, since both drivers take several times as long over a season's rows one by one. */
async function readChats(sql: Sql, regionId: string, category: ChatCategory, days: Span[]): Promise<Chats[]> {
  const bounds = days.map(({ from, to }) => raw`(cast(${from} as bigint), cast(${to} as bigint))`);
  const listOf = (value: RawBuilder<unknown>): RawBuilder<unknown> => raw`(
    select '[' || coalesce(string_agg(cast(${value} as text), ','), '') || ']' from conversations
    where "regionId" = ${regionId} and category = ${category} and "createdAt" >= column1 and "createdAt" < column2)`;
  const { rows } = await raw<Record<keyof Chats, string>>`
    select ${listOf(raw`"waitedMs"`)} as waits, ${listOf(raw`coalesce(rating, 0)`)} as ratings
    from (values ${raw.join(bounds)}) as days order by column1`.execute(sql);
  return rows.map(({ waits, ratings }) => ({ waits: JSON.parse(waits), ratings: JSON.parse(ratings) }));
}

async function readUncovered(
  sql: Sql,
  regionId: string,
  category: ChatCategory,
  period: Span,
): Promise<Map<number, number>> {
  const shifts = await sql
    .selectFrom('shifts')
    .select(['startedAt as from', 'endsAt as to'])
    .where((row) => row.and({ regionId, role: ANSWERING_ROLE[category] }))
    .where('endsAt', '>', period.from)
    .execute();
  return byQuarter(gapsIn(period, shifts));
}

function medianOf(waits: number[]): number | null {
  // A typed array sorts several times faster.
  const middle = new Float64Array(waits).sort().subarray((waits.length - 1) >> 1, (waits.length >> 1) + 1);
  return waits.length > 0 ? mean([...middle]) : null;
}

function spanOf(quarters: LocalQuarter[]): Span {
  return { from: (quarters[0]?.index ?? 0) * QUARTER_MS, to: ((quarters.at(-1)?.index ?? 0) + 1) * QUARTER_MS };
}

export async function reportOn(
  { db, clock }: Context,
  { id: regionId, timezone }: RegionRow,
  { category, days }: { category: ChatCategory; days: number },
): Promise<ServiceReport> {
  const now = clock.now();
  const quarters = localQuarters(timezone, now, days);
  const whole = spanOf(quarters);
  // Nobody could have been on duty in a region that was not yet served.
  const period = { from: Math.max(whole.from, await regionAddedAt(db.sql, regionId)), to: now };
  const quartersOn = groupBy(quarters, ({ day }) => day);
  const [chatsOn, uncovered, { requests, followUps }] = await Promise.all([
    readChats(db.sql, regionId, category, Object.values(quartersOn).map(spanOf)),
    readUncovered(db.sql, regionId, category, period),
    category === 'roadside' ? readRoadside(db.sql, regionId, whole.from) : NO_ADJUSTMENTS,
  ]);
  // On SQLite the reading has held the event loop for about as long as the rest will.
  await nextTurn();

  const elapsed = byQuarter([period]);
  const total = (ms: Map<number, number>, some: LocalQuarter[]): number =>
    sumBy(some, ({ index }) => ms.get(index) ?? 0);
  const joined = (list: keyof Chats): number[] => ([] as number[]).concat(...chatsOn.map((chats) => chats[list]));
  const all = { waits: joined('waits'), ratings: joined('ratings') };
  function countCases({ ratings }: Chats, { from, to }: Span): number {
    const within = (times: number[]): number => times.filter((at) => at >= from && at < to).length;
    return ratings.length + within(requests) - within(followUps);
  }
  const cases = countCases(all, whole);
  const inHour = groupBy(quarters, ({ hour }) => hour);
  return {
    chats: cases,
    medianWaitMs: medianOf(all.waits),
    uncoveredMs: total(uncovered, quarters),
    unanswered: cases - all.waits.length,
    ratings: range(1, 6).map((stars) => all.ratings.filter((rating) => rating === stars).length),
    days: zipWith(Object.entries(quartersOn), chatsOn, ([day, some], chats) => ({
      day,
      chats: countCases(chats, spanOf(some)),
      medianWaitMs: medianOf(chats.waits),
      uncoveredMs: total(uncovered, some),
    })),
    uncoveredByHour: range(24).map((hour) => {
      const some = inHour[hour] ?? [];
      return total(uncovered, some) / Math.max(1, total(elapsed, some));
    }),
  };
}
