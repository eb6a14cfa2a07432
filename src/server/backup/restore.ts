import { chunk, difference } from 'es-toolkit';
import type { Kysely } from 'kysely';
import type { Context } from '../context.ts';
import { MIGRATION_NAMES, runMigrations } from '../db/migrate.ts';
import { type AnyTables, describeTables } from '../db/schema.ts';
import { holdingFiles, listStoredFiles } from '../features/media/index.ts';
import { SetupError } from '../setup-error.ts';
import { VERSION } from '../version.ts';
import { readArchive, verifyArchive } from './archive.ts';
import { keyIn, MANIFEST, Manifest, rowsIn, type Summary, tableIn } from './format.ts';

/** SQLite takes 32,766 in one statement. */
const MAX_PARAMETERS = 30_000;
const FILES_AT_ONCE = 8;

async function readManifest(file: string): Promise<Manifest> {
  await verifyArchive(file);
  for await (const { name, bytes } of readArchive(file)) {
    if (name !== MANIFEST) break;
    const manifest = Manifest.parse(JSON.parse(String(bytes)));
    if (difference(manifest.migrations, MIGRATION_NAMES).length === 0) return manifest;
    throw new SetupError(`${file} is from version ${manifest.version}, newer than this ${VERSION}. Upgrade first.`);
  }
  throw new SetupError(`${file} is not a backup.`);
}

/** `added` gets the keys that are new to the store. The others may be in use by the deployment that was backed up. */
async function loadFiles({ media }: Context, file: string, added: string[], signal?: AbortSignal): Promise<number> {
  const puts: Promise<void>[] = [];
  let count = 0;
  async function load(key: string, bytes: Buffer): Promise<void> {
    if ((await media.sizeOf(key)) === undefined) added.push(key);
    await media.put(key, bytes);
  }
  try {
    for await (const entry of readArchive(file)) {
      signal?.throwIfAborted();
      const key = keyIn(entry);
      if (!key) continue;
      count++;
      const put = load(key, entry.bytes);
      // Its failure is reported when its turn comes to be awaited.
      put.catch(() => undefined);
      if (puts.push(put) >= FILES_AT_ONCE) await puts.shift();
    }
    await Promise.all(puts);
    return count;
  } finally {
    await Promise.allSettled(puts);
  }
}

/** Goes back to the backup's own schema, so that the migrations since then carry its rows forward. */
async function loadTables(
  sql: Kysely<AnyTables>,
  file: string,
  { migrations }: Manifest,
  signal?: AbortSignal,
): Promise<number> {
  for (const { name } of (await describeTables(MIGRATION_NAMES)).reverse()) await sql.schema.dropTable(name).execute();
  await runMigrations(sql, migrations);
  const tables = await describeTables(migrations);
  let count = 0;
  for await (const entry of readArchive(file)) {
    signal?.throwIfAborted();
    if (keyIn(entry)) break;
    const name = tableIn(entry);
    if (!name) continue;
    const table = tables.find((each) => each.name === name);
    if (!table) throw new Error(`it holds the unknown table ${name}`);
    for (const rows of chunk(await rowsIn(entry, table), Math.floor(MAX_PARAMETERS / table.columns.length))) {
      await sql.insertInto(name).values(rows).execute();
      count += rows.length;
    }
  }
  await runMigrations(sql, difference(MIGRATION_NAMES, migrations));
  return count;
}

/** Files come first and the tables in one transaction, so a failure leaves the deployment as it was. */
export async function restore(ctx: Context, file: string, signal?: AbortSignal): Promise<Summary> {
  const manifest = await readManifest(file);
  const storedKeys = async (): Promise<string[]> => (await listStoredFiles(ctx.db.sql)).map(({ key }) => key);
  const before = await storedKeys();
  const added: string[] = [];
  try {
    return await holdingFiles(ctx, async () => {
      const files = await loadFiles(ctx, file, added, signal);
      const rows = await ctx.db.write(({ sql }) =>
        loadTables(sql as unknown as Kysely<AnyTables>, file, manifest, signal),
      );
      return { file, version: manifest.version, createdAt: manifest.createdAt, rows, files };
    });
  } finally {
    // Those of the side that lost: no row names them, so nothing else would ever remove them.
    for (const key of difference([...before, ...added], await storedKeys())) await ctx.media.remove(key);
  }
}
