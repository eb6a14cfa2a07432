import type { ListingFields } from '../../../contract/explore.ts';
import type { Sql, Transaction } from '../../db/db.ts';
import { type ListingHistory, listListingHistories } from '../explore/index.ts';
import { isPlace, type Place } from './places.ts';

/** What a file said of a listing when it was last imported. A difference from it is therefore someone's later work. */
export interface Memory {
  /** Tells one sheet from another, or one person's copy of an export from another's. */
  file: string;
  ownId: string;
  fields: Partial<ListingFields>;
}

export interface Remembered extends Memory {
  listingId: string;
  kind: 'sheet' | 'export';
}

/** A listing, deleted or not, with what the last sheet and the last edited export said of it. */
export type Known = ListingHistory & Partial<Record<Remembered['kind'], Memory>>;

export function wasAddedByImport({ id, regionId }: Known): boolean {
  return id.startsWith(`${regionId}-i`);
}

/** With no memory of the sheet, the rows that one write added stand for it. */
export function sheetOf(listing: Known): string | undefined {
  return listing.sheet?.file ?? (wasAddedByImport(listing) ? `change ${listing.version}` : undefined);
}

export function placeInSheet({ sheet }: Known): Place | undefined {
  return sheet && isPlace(sheet.fields) ? sheet.fields : undefined;
}

export async function loadKnown(sql: Sql, regionId: string): Promise<Known[]> {
  const known: Map<string, Known> = await listListingHistories(sql, regionId);
  const rows = await sql.selectFrom('importedRows').selectAll().where('regionId', '=', regionId).execute();
  for (const { listingId, kind, file, ownId, fields } of rows) {
    const listing = known.get(listingId);
    if (listing) listing[kind] = { file, ownId, fields: JSON.parse(fields) };
  }
  return [...known.values()];
}

export async function remember({ sql }: Transaction, regionId: string, memories: Remembered[]): Promise<void> {
  if (memories.length === 0) return;
  await sql
    .insertInto('importedRows')
    .values(memories.map((memory) => ({ ...memory, regionId, fields: JSON.stringify(memory.fields) })))
    .onConflict((clash) =>
      clash.columns(['listingId', 'kind']).doUpdateSet(({ ref }) => ({
        file: ref('excluded.file'),
        ownId: ref('excluded.ownId'),
        fields: ref('excluded.fields'),
      })),
    )
    .execute();
}
