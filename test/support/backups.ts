import { gunzipSync } from 'node:zlib';
import { mapValues, sortBy } from 'es-toolkit';
import { readArchive } from '../../src/server/backup/archive.ts';
import { MIGRATION_NAMES, runMigrations } from '../../src/server/db/migrate.ts';
import { describeTables } from '../../src/server/db/schema.ts';
import { runCommand } from './cli.ts';

/** Rows that a running server changes by itself. */
const RESTLESS = ['jobs', 'fileHolds'];

/** Runs a command on the same deployment as `world`. */
export function commandOn(world, ...args) {
  const { DATA_DIR, DATABASE_URL } = world.ctx.settings;
  return runCommand(args, { DATA_DIR, DATABASE_URL });
}

/** Every table's rows, by the database's own list of tables. */
export async function contentsOf({ db }, leftOut = RESTLESS) {
  const names = (await db.sql.introspection.getTables()).map(({ name }) => name);
  const contents = {};
  for (const name of names.filter((each) => !leftOut.includes(each))) {
    const rows = await db.sql.selectFrom(name).selectAll().execute();
    contents[name] = sortBy(rows, [(row) => JSON.stringify(row)]);
  }
  return contents;
}

export async function readSet(file) {
  const set = { file, rows: {}, files: {} };
  for await (const { name, bytes } of readArchive(file)) {
    const [kind, key] = name.split('/');
    if (kind === 'manifest.json') Object.assign(set, JSON.parse(bytes));
    if (kind === 'tables') set.rows[key] = [...(set.rows[key] ?? []), ...JSON.parse(gunzipSync(bytes))];
    if (kind === 'media') set.files[key] = bytes;
  }
  return set;
}

/** Leaves the deployment as that version's own server left it, so that the next start has to migrate it. */
export async function layDown({ db, media }, { migrations, rows, files }) {
  for (const [key, bytes] of Object.entries(files)) await media.put(key, bytes);
  await db.write(async ({ sql }) => {
    for (const { name } of (await describeTables(MIGRATION_NAMES)).reverse())
      await sql.schema.dropTable(name).execute();
    await sql.deleteFrom('kysely_migration').where('name', 'not in', migrations).execute();
    await runMigrations(sql, migrations);
    for (const { name, binaryColumns } of await describeTables(migrations)) {
      const decode = (value, column) =>
        value && binaryColumns.includes(column) ? Buffer.from(value, 'base64') : value;
      await sql
        .insertInto(name)
        .values(rows[name].map((row) => mapValues(row, decode)))
        .execute();
    }
  });
}
