import { chunk, pick } from 'es-toolkit';
import { type Business, LISTING_FIELDS, type ListingFields } from '../../../contract/explore.ts';
import type { Sql, Transaction } from '../../db/db.ts';
import type { ListingRow } from '../../db/tables/explore.ts';

export type FieldName = keyof ListingFields;
export type FieldColumns = Pick<ListingRow, FieldName>;

/** Well within both databases' limits on parameters. */
const ROWS_PER_STATEMENT = 250;

export function toColumns(fields: ListingFields): FieldColumns {
  return {
    ...pick(fields, LISTING_FIELDS),
    cuisine: JSON.stringify(fields.cuisine),
    diet: JSON.stringify(fields.diet),
  };
}

export function toBusiness({ edited: _edited, removedBy: _removedBy, ...row }: ListingRow): Business {
  return { ...row, cuisine: JSON.parse(row.cuisine), diet: JSON.parse(row.diet) };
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

export async function putRows({ sql }: Transaction, rows: ListingRow[]): Promise<void> {
  const columns = [...LISTING_FIELDS, 'edited', 'removedBy', 'version'] as const;
  for (const batch of chunk(rows, ROWS_PER_STATEMENT)) {
    await sql
      .insertInto('listings')
      .values(batch)
      .onConflict((clash) =>
        clash
          .column('id')
          .doUpdateSet((row) => Object.fromEntries(columns.map((name) => [name, row.ref(`excluded.${name}`)]))),
      )
      .execute();
  }
}
