import { setImmediate as nextTurn } from 'node:timers/promises';
import { chunk, pick, pickBy } from 'es-toolkit';
import type { OnConflictBuilder, OnConflictDatabase, OnConflictTables, OnConflictUpdateBuilder } from 'kysely';
import { NameKey, type Names } from '../../../contract/explore/names.ts';
import { type Business, LISTING_FIELDS, type ListingFields } from '../../../contract/explore.ts';
import type { Sql, Transaction } from '../../db/db.ts';
import type { ListingRow } from '../../db/tables/explore.ts';
import type { Tables } from '../../db/tables.ts';

export type FieldName = keyof ListingFields;
export type FieldColumns = Pick<ListingRow, FieldName>;

/** Well within both databases' limits on parameters. */
const ROWS_PER_STATEMENT = 250;
/** A few milliseconds' worth, since SQLite reads on the event loop. */
const ROWS_PER_READ = 500;

const NO_NAMES = '{}';

/** In one order and with none empty, since columns are compared as text. */
function namesColumn(names: Names | undefined): string {
  return names ? JSON.stringify(pickBy(names, Boolean), NameKey.options) : NO_NAMES;
}

export function toColumns(fields: ListingFields): FieldColumns {
  return {
    ...pick(fields, LISTING_FIELDS),
    names: namesColumn(fields.names),
    cuisine: JSON.stringify(fields.cuisine),
    diet: JSON.stringify(fields.diet),
  };
}

export function toBusiness({ edited: _edited, removedBy: _removedBy, ...row }: ListingRow): Business {
  const names = row.names === NO_NAMES ? undefined : JSON.parse(row.names);
  return { ...row, names, cuisine: JSON.parse(row.cuisine), diet: JSON.parse(row.diet) };
}

export function differences(one: FieldColumns, other: FieldColumns): FieldName[] {
  return LISTING_FIELDS.filter((name) => one[name] !== other[name]);
}

export function editedFields(row: ListingRow): FieldName[] {
  return JSON.parse(row.edited);
}

/** Removed listings included. */
export function findRow(sql: Sql, id: string): Promise<ListingRow | undefined> {
  return sql.selectFrom('listings').selectAll().where('id', '=', id).executeTakeFirst();
}

/** In the order of their changes, from just after the row with that version and id. Removed listings included. */
export function rowsAfter(
  sql: Sql,
  regionId: string,
  [version, id]: [number, string],
  limit: number,
): Promise<ListingRow[]> {
  return sql
    .selectFrom('listings')
    .selectAll()
    .where('regionId', '=', regionId)
    .where((row) => row(row.refTuple('version', 'id'), '>', row.tuple(version, id)))
    .orderBy('version')
    .orderBy('id')
    .limit(limit)
    .execute();
}

/**
 * All of a region's rows. It pauses between pages, so it is not for use inside a write. A row that changes meanwhile
 * comes again on a later page, and none is missed.
 */
export async function* allRows(sql: Sql, regionId: string): AsyncGenerator<ListingRow> {
  for (let after: [number, string] = [0, '']; ; await nextTurn()) {
    const page = await rowsAfter(sql, regionId, after, ROWS_PER_READ);
    yield* page;
    const last = page[ROWS_PER_READ - 1];
    if (!last) return;
    after = [last.version, last.id];
  }
}

export function overwrite(
  clash: OnConflictBuilder<Tables, 'listings'>,
): OnConflictUpdateBuilder<OnConflictDatabase<Tables, 'listings'>, OnConflictTables<'listings'>> {
  const columns = [...LISTING_FIELDS, 'edited', 'removedBy', 'version'] as const;
  return clash
    .column('id')
    .doUpdateSet((row) => Object.fromEntries(columns.map((name) => [name, row.ref(`excluded.${name}`)])));
}

export async function putRows({ sql }: Transaction, rows: ListingRow[]): Promise<void> {
  for (const batch of chunk(rows, ROWS_PER_STATEMENT))
    await sql.insertInto('listings').values(batch).onConflict(overwrite).execute();
}
