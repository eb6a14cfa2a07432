import { dirname } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { chunk } from 'es-toolkit';
import { sql } from 'kysely';
import { toTimestamp } from '../../contract/endpoint.ts';
import type { Context } from '../context.ts';
import type { Db, Sql } from '../db/db.ts';
import { describeTables, type Table } from '../db/schema.ts';
import { hasRoom, isSameDisk } from '../disk.ts';
import { holdingFiles, listStoredFiles } from '../features/media/index.ts';
import { VERSION } from '../version.ts';
import { type Entry, writeArchive } from './archive.ts';
import { MANIFEST, type Manifest, mediaEntry, type Row, rowsEntry, type Summary } from './format.ts';

const ROWS_PER_PART = 500;
const BINARY_ROWS_PER_PART = 50;
const FILES_AT_ONCE = 4;

async function* readParts(dialect: Db['dialect'], snapshot: Sql, table: Table): AsyncGenerator<Row[]> {
  const from = sql.table(table.name);
  const size = sql.lit(table.binaryColumns.length > 0 ? BINARY_ROWS_PER_PART : ROWS_PER_PART);
  if (dialect === 'postgres') await sql`declare parts cursor for select * from ${from}`.execute(snapshot);
  for (let after: unknown = 0; ; ) {
    const next =
      dialect === 'postgres'
        ? sql<Row>`fetch ${size} from parts`
        : sql<Row>`select rowid, * from ${from} where rowid > ${after} order by rowid limit ${size}`;
    const { rows } = await next.execute(snapshot);
    if (rows.length === 0) break;
    after = rows.at(-1)?.rowid;
    yield rows;
  }
  if (dialect === 'postgres') await sql`close parts`.execute(snapshot);
}

/** A backup that shares the database's disk must not take the room that calls for help need. */
async function* sparingReserve(
  { db, settings }: Context,
  file: string,
  entries: AsyncIterable<Entry>,
): AsyncGenerator<Entry> {
  const path = dirname(file);
  const isShared = db.dialect === 'sqlite' && (await isSameDisk(path, settings.DATA_DIR));
  for await (const entry of entries) {
    if (isShared && !(await hasRoom({ path, bytes: entry.bytes.length })))
      throw new Error('the rest of this disk is kept for the database. Free some space, or choose another disk');
    yield entry;
  }
}

/** Every table as it was at one moment, and the files that its rows name. The database may be an older version's. */
export async function backUp(
  ctx: Context,
  file: string,
  signal?: AbortSignal,
): Promise<Summary & { missingFiles: string[] }> {
  const { db, media } = ctx;
  const about = { version: VERSION, createdAt: toTimestamp(ctx.clock.now()) };
  const summary = { file, ...about, rows: 0, files: 0, missingFiles: [] as string[] };

  async function* tables(snapshot: Sql): AsyncGenerator<Entry> {
    for (const table of await describeTables(db.migrations)) {
      let part = 0;
      for await (const rows of readParts(db.dialect, snapshot, table)) {
        summary.rows += rows.length;
        yield await rowsEntry(table, ++part, rows);
      }
    }
  }

  async function copy({ key, isAttached }: { key: string; isAttached: boolean }): Promise<Entry[]> {
    if ((await media.sizeOf(key)) === undefined) {
      // An upload that is under way has its row before its file.
      if (isAttached) summary.missingFiles.push(key);
      return [];
    }
    summary.files++;
    return [mediaEntry(key, await buffer(await media.read(key)))];
  }

  async function* entries(): AsyncGenerator<Entry> {
    const manifest: Manifest = { ...about, migrations: db.migrations };
    yield { name: MANIFEST, bytes: Buffer.from(JSON.stringify(manifest)) };
    // Closed before the files are copied, since the database keeps old rows for as long as it is open.
    const snapshot = await db.openSnapshot();
    let files: Awaited<ReturnType<typeof listStoredFiles>>;
    try {
      files = await listStoredFiles(snapshot.sql);
      yield* tables(snapshot.sql);
    } finally {
      await snapshot.close();
    }
    for (const some of chunk(files, FILES_AT_ONCE)) yield* (await Promise.all(some.map(copy))).flat();
  }

  await holdingFiles(ctx, () => writeArchive(file, sparingReserve(ctx, file, entries()), signal));
  return summary;
}
