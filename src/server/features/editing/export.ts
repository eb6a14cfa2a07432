import { setImmediate as nextTurn } from 'node:timers/promises';
import { chunk, groupBy } from 'es-toolkit';
import { type Business, LISTING_CATEGORIES } from '../../../contract/explore.ts';
import type { Sql } from '../../db/db.ts';
import { listListings } from '../explore/index.ts';
import { loadRegion } from '../regions/index.ts';
import { CSV_HEAD, toCsvRows } from './csv.ts';

const ROWS_PER_STEP = 500;

function byName(one: Business, other: Business): number {
  return (one.name === other.name ? one.id < other.id : one.name < other.name) ? -1 : 1;
}

/** By category and name. It pauses between small steps, since a server runs it among other requests. */
export async function exportListings(sql: Sql, regionId: string): Promise<Buffer> {
  await loadRegion(sql, regionId);
  const inCategory = groupBy(await listListings(sql, regionId), ({ category }) => category);
  const parts = [Buffer.from(CSV_HEAD)];
  for (const category of LISTING_CATEGORIES.toSorted()) {
    for (const some of chunk(inCategory[category]?.sort(byName) ?? [], ROWS_PER_STEP)) {
      await nextTurn();
      parts.push(Buffer.from(toCsvRows(some)));
    }
  }
  return Buffer.concat(parts);
}
