import { pick } from 'es-toolkit';
import type { ListingFields } from '../../../contract/explore.ts';
import type { Transaction } from '../../db/db.ts';
import type { ListingRow } from '../../db/tables/explore.ts';
import { beginChange } from './changes.ts';
import { differences, editedFields, putRows, toColumns } from './listing-rows.ts';

export interface OsmListing extends Omit<ListingFields, 'audioUrl'> {
  /** `n`, `w` or `r`, then the object's number. */
  sourceId: string;
}

export interface OsmCounts {
  added: number;
  updated: number;
  removed: number;
  unchanged: number;
}

export function osmListingId(regionId: string, sourceId: string): string {
  return `${regionId}-${sourceId}`;
}

/**
 * Makes the region's OpenStreetMap listings these, as of `osmDate` (YYYY-MM-DD). A field that an editor changed keeps
 * their value, what they deleted stays deleted, and what they changed stays when it vanishes from the source.
 */
export async function replaceOsmListings(
  tx: Transaction,
  regionId: string,
  listings: Iterable<OsmListing>,
  osmDate?: string,
): Promise<OsmCounts> {
  const version = await beginChange(tx, regionId, osmDate);
  const stored = await tx.sql
    .selectFrom('listings')
    .selectAll()
    .where('regionId', '=', regionId)
    .where('sourceId', 'is not', null)
    .execute();
  const byId = new Map(stored.map((row) => [row.id, row]));
  const seen = new Set<string>();
  const changed: ListingRow[] = [];
  const counts: OsmCounts = { added: 0, updated: 0, removed: 0, unchanged: 0 };

  function write(outcome: keyof OsmCounts, row: ListingRow): void {
    counts[outcome]++;
    changed.push(row);
  }

  for (const listing of listings) {
    const id = osmListingId(regionId, listing.sourceId);
    if (seen.has(id)) continue;
    seen.add(id);
    const before = byId.get(id);
    const row: ListingRow = {
      id,
      regionId,
      sourceId: listing.sourceId,
      ...toColumns({ ...listing, audioUrl: null }),
      ...(before && pick(before, editedFields(before))),
      edited: before?.edited ?? '[]',
      removedBy: null,
      version,
    };
    if (!before || before.removedBy === 'source') write('added', row);
    else if (!before.removedBy && differences(before, row).length > 0) write('updated', row);
    else counts.unchanged++;
  }
  for (const row of stored) {
    if (seen.has(row.id) || row.removedBy || editedFields(row).length > 0) continue;
    write('removed', { ...row, removedBy: 'source', version });
  }
  await putRows(tx, changed);
  return counts;
}
