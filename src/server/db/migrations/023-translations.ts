import type { Kysely } from 'kysely';

const COLUMNS = [
  ['listings', 'names', '{}'],
  ['stagedListings', 'names', '{}'],
  ['guides', 'language', 'en'],
  ['guides', 'translations', '{}'],
] as const;

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  for (const [table, name, value] of COLUMNS) {
    await schema
      .alterTable(table)
      .addColumn(name, 'text', (column) => column.notNull().defaultTo(value))
      .execute();
  }
}
