import Sqlite from 'better-sqlite3';
import { Kysely, SqliteDialect } from 'kysely';
import { runMigrations } from './migrate.ts';

/** For work on tables that are known only by name. */
export type AnyTables = Record<string, Record<string, unknown>>;

export interface Table {
  name: string;
  columns: string[];
  binaryColumns: string[];
}

/**
 * The tables that these migrations make, each after those that it refers to. They are read from a
 * scratch database, so a table of someone else's in the same PostgreSQL database is never touched.
 */
export async function describeTables(migrations: string[]): Promise<Table[]> {
  const database = new Sqlite(':memory:');
  await runMigrations(new Kysely({ dialect: new SqliteDialect({ database }) }), migrations);
  const list = (query: string, ...values: string[]): string[] =>
    database
      .prepare<string[], string>(query)
      .pluck()
      .all(...values);
  const ordered = new Map<string, Table>();
  function visit(name: string): void {
    if (ordered.has(name)) return;
    for (const parent of list('select "table" from pragma_foreign_key_list(?)', name)) visit(parent);
    ordered.set(name, {
      name,
      columns: list('select name from pragma_table_info(?)', name),
      binaryColumns: list("select name from pragma_table_info(?) where type like 'bytea'", name),
    });
  }
  for (const name of list("select name from sqlite_schema where type = 'table'")) visit(name);
  database.close();
  return [...ordered.values()];
}
