import { setImmediate as nextTurn } from 'node:timers/promises';
import { isEqual } from 'es-toolkit';
import { LRUCache } from 'lru-cache';
import type { Revisable } from '../../../contract/explore/search.ts';
import type { Business } from '../../../contract/explore.ts';
import type { Sql } from '../../db/db.ts';
import type { RegionRow } from '../../db/tables/regions.ts';
import { latestChange } from './changes.ts';
import { rowsAfter, toBusiness } from './listing-rows.ts';
import { listListings } from './listings.ts';
import { markOf, numberOf } from './sync.ts';

/** A revision holds up the event loop, so more changes than this are met with a new index. */
const MAX_REVISED_AT_ONCE = 100;
/** Each leaves a little behind. */
const MAX_REVISED = 10_000;

type Index = Revisable & { prepare(): boolean };

interface Kept<Built> {
  region: RegionRow;
  mark: string;
  made: Promise<{ index: Built; revised: number }>;
}

/** Keeps an index of a region's listings in step with them. Its mark changes with them, and with the guides. */
export function keptCurrent<Built extends Index>(
  build: (region: RegionRow, listings: Business[]) => Promise<Built>,
): (sql: Sql, region: RegionRow) => Promise<{ index: Built; mark: string }> {
  const kept = new LRUCache<string, Kept<Built>>({ max: 30 });

  async function revise(sql: Sql, { region, mark, made }: Kept<Built>): Promise<Awaited<typeof made> | undefined> {
    // A mark is random, so one database's index is never taken for another's.
    const seen = await numberOf(sql, region.id, mark);
    const { index, revised } = await made;
    if (seen === 0 || revised > MAX_REVISED) return undefined;
    const rows = await rowsAfter(sql, region.id, [seen + 1, ''], MAX_REVISED_AT_ONCE + 1);
    if (rows.length > MAX_REVISED_AT_ONCE) return undefined;
    index.revise(new Set(rows.map(({ id }) => id)), rows.filter((row) => !row.removedBy).map(toBusiness));
    return { index, revised: revised + rows.length };
  }

  async function make(sql: Sql, region: RegionRow, before: Kept<Built> | undefined): Kept<Built>['made'] {
    const revised = before && isEqual(before.region, region) ? await revise(sql, before) : undefined;
    const made = revised ?? { index: await build(region, await listListings(sql, region.id)), revised: 0 };
    while (made.index.prepare()) await nextTurn();
    return made;
  }

  return async (sql, region) => {
    const mark = markOf(await latestChange(sql, region.id));
    let known = kept.get(region.id);
    if (known?.mark !== mark || !isEqual(known.region, region)) {
      known = { region, mark, made: make(sql, region, known) };
      kept.set(region.id, known);
      known.made.catch(() => kept.delete(region.id));
    }
    return { index: (await known.made).index, mark };
  };
}
