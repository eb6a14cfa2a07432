import { setImmediate as nextTurn } from 'node:timers/promises';
import { groupBy } from 'es-toolkit';
import { type Business, LISTING_CATEGORIES } from '../../../contract/explore.ts';
import type { Sql } from '../../db/db.ts';
import { mapListings } from '../explore/index.ts';
import { loadRegion } from '../regions/index.ts';
import { CSV_HEAD, toCsvRow } from './csv.ts';

type Row = Pick<Business, 'id' | 'name' | 'category'> & { text: string };

function toRow(listing: Business): Row {
  const { id, name, category } = listing;
  return { id, name, category, text: toCsvRow(listing) };
}

function byName(one: Row, other: Row): number {
  return (one.name === other.name ? one.id < other.id : one.name < other.name) ? -1 : 1;
}

/** By category and name. It pauses between small steps, since a server runs it among other requests. */
export async function exportListings(sql: Sql, regionId: string): Promise<Buffer> {
  await loadRegion(sql, regionId);
  const inCategory = groupBy(await mapListings(sql, regionId, toRow), ({ category }) => category);
  const parts = [Buffer.from(CSV_HEAD)];
  for (const category of LISTING_CATEGORIES.toSorted()) {
    await nextTurn();
    const rows = inCategory[category]?.sort(byName) ?? [];
    parts.push(Buffer.from(rows.map(({ text }) => text).join('')));
  }
  return Buffer.concat(parts);
}
