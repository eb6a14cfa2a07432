import { isEqual } from 'es-toolkit';
import { LRUCache } from 'lru-cache';
import type { Sql } from '../../db/db.ts';
import type { RegionRow } from '../../db/tables/regions.ts';
import { latestChange } from './changes.ts';
import { markOf } from './sync.ts';

type Build<Value> = (sql: Sql, region: RegionRow) => Promise<Value>;

/** Keeps what is built from a region's listings and guides until they, or the region, change. */
export function keptUntilChanged<Value>(build: Build<Value>): Build<Value> {
  // A mark is random, so one database's value is never taken for another's.
  const kept = new LRUCache<string, { source: unknown; value: Promise<Value> }>({ max: 30 });
  return async (sql, region) => {
    const source = [markOf(await latestChange(sql, region.id)), region];
    const known = kept.get(region.id);
    if (known && isEqual(known.source, source)) return known.value;
    const value = build(sql, region);
    kept.set(region.id, { source, value });
    value.catch(() => kept.delete(region.id));
    return value;
  };
}
