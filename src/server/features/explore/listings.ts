import { identity, union } from 'es-toolkit';
import type { Business, ListingFields } from '../../../contract/explore.ts';
import type { Context } from '../../context.ts';
import type { Sql, Transaction } from '../../db/db.ts';
import type { ListingRow } from '../../db/tables/explore.ts';
import { notFound } from '../../not-found.ts';
import { removeMedia } from '../media/index.ts';
import { setAttachments } from './attachments.ts';
import { beginChange, changedElsewhere, deletedElsewhere, type Save } from './changes.ts';
import { allRows, differences, editedFields, findRow, putRows, toBusiness, toColumns } from './listing-rows.ts';

export async function loadListing(sql: Sql, id: string): Promise<Business> {
  const row = await findRow(sql, id);
  if (!row || row.removedBy) throw notFound('listing');
  return toBusiness(row);
}

/** Only what `keep` makes of each listing is held, and it runs a page at a time. */
export async function mapListings<Kept>(
  sql: Sql,
  regionId: string,
  keep: (listing: Business) => Kept,
): Promise<Kept[]> {
  const kept = new Map<string, Kept>();
  for await (const row of allRows(sql, regionId)) {
    if (row.removedBy) kept.delete(row.id);
    else kept.set(row.id, keep(toBusiness(row)));
  }
  return [...kept.values()];
}

export function listListings(sql: Sql, regionId: string): Promise<Business[]> {
  return mapListings(sql, regionId, identity);
}

export type ListingHistory = Business & Pick<ListingRow, 'removedBy'> & { edited: (keyof ListingFields)[] };

/** By id, removed listings included. */
export async function listListingHistories(sql: Sql, regionId: string): Promise<Map<string, ListingHistory>> {
  const histories = new Map<string, ListingHistory>();
  for await (const row of allRows(sql, regionId))
    histories.set(row.id, Object.assign(toBusiness(row), { removedBy: row.removedBy, edited: editedFields(row) }));
  return histories;
}

/** Those of the ids that are still listed in the region. */
export async function findListings(sql: Sql, regionId: string, ids: string[]): Promise<Business[]> {
  if (ids.length === 0) return [];
  const rows = await sql
    .selectFrom('listings')
    .selectAll()
    .where('regionId', '=', regionId)
    .where('removedBy', 'is', null)
    .where('id', 'in', ids)
    .orderBy('id')
    .execute();
  return rows.map(toBusiness);
}

function editedRow(
  before: ListingRow | undefined,
  { id, regionId, fields }: Pick<Save<ListingFields>, 'id' | 'regionId' | 'fields'>,
  version: number,
): ListingRow {
  const columns = { ...toColumns(fields), ...(before && !fields.names && { names: before.names }) };
  const edited = JSON.stringify(before ? union(editedFields(before), differences(before, columns)) : []);
  return { id, regionId, sourceId: before?.sourceId ?? null, ...columns, edited, removedBy: null, version };
}

/** Refuses with 409 if the listing has changed since `save.version`. Repeating a save is harmless. */
export async function saveListing(ctx: Context, tx: Transaction, save: Save<ListingFields>): Promise<Business> {
  const version = await beginChange(tx, save.regionId);
  const before = await findRow(tx.sql, save.id);
  if (before && before.regionId !== save.regionId) throw notFound('listing');
  if (before?.removedBy) throw deletedElsewhere('listing');
  const row = editedRow(before, save, version);
  if (before && differences(before, row).length === 0) return toBusiness(before);
  if ((before?.version ?? null) !== save.version) throw changedElsewhere('listing');
  await setAttachments(ctx, tx, { kind: 'listing', id: save.id }, save.editorId, save.fields);
  await putRows(tx, [row]);
  return toBusiness(row);
}

/**
 * Up to a few thousand listings, as one change. Each keeps its audio, and one that was deleted comes back. Those that
 * have changed since the `version` they name are left alone, and their ids are returned.
 */
export async function saveListings(
  tx: Transaction,
  regionId: string,
  listings: { id: string; fields: ListingFields; version?: number | null }[],
): Promise<string[]> {
  const version = await beginChange(tx, regionId);
  const ids = listings.map(({ id }) => id);
  const stored = ids.length > 0 ? await tx.sql.selectFrom('listings').selectAll().where('id', 'in', ids).execute() : [];
  const byId = new Map(stored.map((row) => [row.id, row]));
  const changed = new Map<string, ListingRow>();
  const refused: string[] = [];
  for (const { id, fields, version: from } of listings) {
    const before = byId.get(id);
    const row = editedRow(before, { id, regionId, fields: { ...fields, audioUrl: before?.audioUrl ?? null } }, version);
    if (before && !before.removedBy && differences(before, row).length === 0) continue;
    const isStale = from !== undefined && from !== (before && !before.removedBy ? before.version : null);
    if (isStale) refused.push(id);
    else changed.set(id, row);
  }
  await putRows(tx, [...changed.values()]);
  return refused;
}

/** With a `version`, refuses with 409 if the listing has changed since. Repeating it is harmless. */
export async function deleteListing(ctx: Context, tx: Transaction, id: string, version?: number): Promise<void> {
  const found = await findRow(tx.sql, id);
  if (!found) throw notFound('listing');
  const change = await beginChange(tx, found.regionId);
  const before = (await findRow(tx.sql, id)) ?? found;
  if (before.removedBy === 'editor') return;
  if (version !== undefined && version !== before.version) throw changedElsewhere('listing');
  await removeMedia(ctx, tx, { subjectKind: 'listing', subjectId: id });
  await putRows(tx, [{ ...before, audioUrl: null, removedBy: 'editor', version: change }]);
}
