import { type Kysely, sql } from 'kysely';
import { VERSION } from '../version.ts';
import type { Db } from './db.ts';
import { MIGRATION_NAMES, migrate } from './migrate.ts';
import type { Tables } from './tables.ts';

/** What to do with a database that an older version left. An older server may still be running on it. */
export type IfOlder = 'migrate' | 'refuse' | 'leave';

/** The migrations that a database has been through, oldest first. None for a new one. */
async function appliedMigrations(db: Kysely<Tables>, dialect: Db['dialect']): Promise<string[]> {
  const record =
    dialect === 'sqlite'
      ? sql`select 1 from sqlite_schema where name = 'kysely_migration'`
      : sql`select 1 where to_regclass('kysely_migration') is not null`;
  if ((await record.execute(db)).rows.length === 0) return [];
  const { rows } = await sql<{ name: string }>`select name from kysely_migration order by name`.execute(db);
  return rows.map(({ name }) => name);
}

export async function settleSchema(
  db: Kysely<Tables>,
  dialect: Db['dialect'],
  ifOlder: IfOlder,
): Promise<Pick<Db, 'isNew' | 'migrations'>> {
  const applied = await appliedMigrations(db, dialect);
  const isNew = applied.length === 0;
  if (applied.some((name) => !MIGRATION_NAMES.includes(name))) {
    throw new Error(
      `a version newer than this ${VERSION} has changed it. Upgrade, or restore a backup into an empty one`,
    );
  }
  if (applied.length === MIGRATION_NAMES.length || (!isNew && ifOlder === 'leave'))
    return { isNew, migrations: applied };
  if (!isNew && ifOlder === 'refuse') {
    throw new Error(
      'an older version made it, and nothing was changed. To upgrade it, run backup, stop every server, and start this version with serve',
    );
  }
  await migrate(db);
  return { isNew, migrations: MIGRATION_NAMES };
}
