import { randomUUID } from 'node:crypto';
import { chunk, pick } from 'es-toolkit';
import type { ListingFields } from '../../../contract/explore.ts';
import type { Position } from '../../../contract/geo.ts';
import { DAY_MS } from '../../clock.ts';
import type { Context } from '../../context.ts';
import type { Transaction } from '../../db/db.ts';
import type { ListingRow } from '../../db/tables/explore.ts';
import { beginChange, latestChange } from './changes.ts';
import { allRows, differences, editedFields, putRows, toColumns } from './listing-rows.ts';
import { clearStaged, publishStaged, stageRows } from './staging.ts';

const ROWS_PER_WRITE = 250;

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

interface Replacement {
  regionId: string;
  listings: OsmListing[];
  /** YYYY-MM-DD */
  osmDate?: string;
  /** Where the data says nothing, so that a listing's absence from it is no removal. */
  isUncovered?(position: Position): boolean;
  signal?: AbortSignal;
  /** Runs first in the transaction that publishes the listings, so that both happen or neither. */
  alongWith?(tx: Transaction): Promise<void>;
}

/** What an import does to one listing, and the row to write if there is one. */
interface Step {
  outcome?: keyof OsmCounts;
  row?: ListingRow;
}

export function osmListingId(regionId: string, sourceId: string): string {
  return `${regionId}-${sourceId}`;
}

function stepFor(regionId: string, listing: OsmListing | undefined, before: ListingRow | undefined): Step {
  if (!listing) {
    if (!before?.sourceId || before.removedBy || editedFields(before).length > 0) return {};
    return { outcome: 'removed', row: { ...before, removedBy: 'source' } };
  }
  const row: ListingRow = {
    id: osmListingId(regionId, listing.sourceId),
    regionId,
    sourceId: listing.sourceId,
    ...toColumns({ ...listing, audioUrl: null }),
    ...(before && pick(before, editedFields(before))),
    edited: before?.edited ?? '[]',
    removedBy: null,
    version: 0,
  };
  if (!before || before.removedBy === 'source') return { outcome: 'added', row };
  if (before.removedBy || differences(before, row).length === 0) return { outcome: 'unchanged' };
  return { outcome: 'updated', row };
}

/**
 * Makes the region's OpenStreetMap listings these, all or nothing. A field that an editor changed keeps their value,
 * what they deleted stays deleted, and what they changed stays when it vanishes from the source.
 */
export async function replaceOsmListings(
  { db, clock }: Context,
  { regionId, listings, osmDate, isUncovered, signal, alongWith }: Replacement,
): Promise<OsmCounts> {
  const seen = (await latestChange(db.sql, regionId))?.number ?? 0;
  const stored = new Map<string, ListingRow>();
  for await (const row of allRows(db.sql, regionId)) stored.set(row.id, row);
  const wanted = new Map(listings.toReversed().map((each) => [osmListingId(regionId, each.sourceId), each]));
  const stage = { stageId: randomUUID(), keepUntil: clock.now() + DAY_MS };
  const outcomes = new Map<string, Step['outcome']>();

  function plan(id: string, before: ListingRow | undefined): ListingRow[] {
    if (before && !wanted.has(id) && isUncovered?.(before)) return [];
    const { outcome, row } = stepFor(regionId, wanted.get(id), before);
    outcomes.set(id, outcome);
    return row ? [row] : [];
  }

  try {
    for (const ids of chunk([...new Set([...wanted.keys(), ...stored.keys()])], ROWS_PER_WRITE)) {
      signal?.throwIfAborted();
      const rows = ids.flatMap((id) => plan(id, stored.get(id)));
      await stageRows(db, stage, rows);
    }
    await db.write(async (tx) => {
      signal?.throwIfAborted();
      await alongWith?.(tx);
      const version = await beginChange(tx, regionId, osmDate);
      // What editors saved in the meantime is planned again, now that they must wait.
      const meanwhile = tx.sql.selectFrom('listings').where('regionId', '=', regionId).where('version', '>', seen);
      const saved = await meanwhile.selectAll().execute();
      const replanned = saved.flatMap((before) => plan(before.id, before)).map((row) => ({ ...row, version }));
      await publishStaged(tx, stage.stageId, version, meanwhile.select('id'));
      await putRows(tx, replanned);
    });
  } finally {
    await clearStaged(db, stage.stageId, clock.now());
  }
  const counts: OsmCounts = { added: 0, updated: 0, removed: 0, unchanged: 0 };
  for (const outcome of outcomes.values()) if (outcome) counts[outcome]++;
  return counts;
}
