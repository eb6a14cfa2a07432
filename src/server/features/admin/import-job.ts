import { createWriteStream } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { range } from 'es-toolkit';
import type { Updateable } from 'kysely';
import * as z from 'zod';
import { type OsmImport, OsmOrder } from '../../../contract/osm-import.ts';
import { Problem } from '../../../contract/problem.ts';
import type { Context } from '../../context.ts';
import type { Sql } from '../../db/db.ts';
import type { OsmImportRow } from '../../db/tables/staffing.ts';
import { defineJob } from '../../jobs/jobs.ts';
import { type ImportOptions, importOsm, type OsmSource } from '../map/index.ts';
import { loadRegion } from '../regions/index.ts';

const REPORT_EVERY_MS = 500;

/** Parts go to the media store, since the job may run on another server than the ones that received them. */
export function partKey(id: string, index: number): string {
  return `osm-${id}-${index}`;
}

/** False when the import has been cancelled meanwhile. */
async function updateRunning(sql: Sql, id: string, changes: Updateable<OsmImportRow>): Promise<boolean> {
  const running = sql.updateTable('osmImports').where((row) => row.and({ id, status: 'running' }));
  return (await running.set(changes).returning('id').executeTakeFirst()) !== undefined;
}

async function sourceOf(
  { media }: Context,
  row: OsmImportRow,
  folder: string,
  signal: AbortSignal,
): Promise<OsmSource> {
  const order = OsmOrder.parse(JSON.parse(row.order));
  if (order.from !== 'file') return order.from === 'overpass' ? 'overpass' : { url: order.url };
  async function* readParts(): AsyncGenerator<Buffer> {
    for (const index of range(row.partsReceived)) yield* await media.read(partKey(row.id, index));
  }
  const file = join(folder, 'upload');
  await pipeline(readParts, createWriteStream(file), { signal });
  return { file };
}

async function work(
  ctx: Context,
  row: OsmImportRow,
  options: ImportOptions & { signal: AbortSignal },
): Promise<string> {
  const folder = await mkdtemp(join(tmpdir(), 'travel-assistant-upload-'));
  try {
    const source = await sourceOf(ctx, row, folder, options.signal);
    const { listings } = await importOsm(ctx, await loadRegion(ctx.db.sql, row.regionId), source, options);
    const [added, updated, removed] = [listings.added, listings.updated, listings.removed].map((count) =>
      count.toLocaleString('en'),
    );
    return `Imported. Listings: ${added} added, ${updated} updated, ${removed} removed.`;
  } finally {
    await rm(folder, { recursive: true, force: true });
  }
}

/** Progress goes out, and a cancellation comes in, through the row, which every server can reach. */
async function carryOut(ctx: Context, row: OsmImportRow, stopping: AbortSignal): Promise<void> {
  const update = (changes: Updateable<OsmImportRow>): Promise<boolean> =>
    ctx.db.write(({ sql }) => updateRunning(sql, row.id, changes));
  const cancelled = new AbortController();
  let progress: OsmImport['progress'] = JSON.parse(row.progress);
  const reporting = setInterval(() => {
    update({ progress: JSON.stringify(progress) }).then(
      (isRunning) => isRunning || cancelled.abort(),
      () => undefined,
    );
  }, REPORT_EVERY_MS);
  try {
    const outcome = await work(ctx, row, {
      signal: AbortSignal.any([cancelled.signal, stopping]),
      isBackground: true,
      onProgress(latest) {
        progress = latest;
      },
      async prepare({ sql }) {
        if (!(await updateRunning(sql, row.id, { id: row.id })))
          throw new Problem(409, 'cancelled', 'The import was cancelled.');
      },
    });
    // A cancellation that waited for the publishing transaction came too late.
    await ctx.db.write(({ sql }) =>
      sql.updateTable('osmImports').set({ status: 'done', outcome }).where('id', '=', row.id).execute(),
    );
  } catch (error) {
    // The job starts again with the server.
    if (stopping.aborted) throw error;
    const isExpected = error instanceof Problem || cancelled.signal.aborted;
    if (!isExpected) ctx.log.error({ err: error }, 'OpenStreetMap import failed');
    await update({
      status: 'failed',
      outcome: error instanceof Problem ? error.message : 'The import broke off. Nothing was changed.',
    });
  } finally {
    clearInterval(reporting);
  }
}

/** Takes an import from wherever it stands to its end, and removes its parts. It also ends an abandoned upload. */
export const finishImport = defineJob({
  kind: 'finish-osm-import',
  payload: z.string(),
  async run(ctx, id, stopping) {
    const row = await ctx.db.write(async ({ sql }) => {
      await sql
        .updateTable('osmImports')
        .set({ status: 'failed', outcome: 'The upload was not finished.' })
        .where((each) => each.and({ id, status: 'uploading' }))
        .execute();
      return sql.selectFrom('osmImports').selectAll().where('id', '=', id).executeTakeFirstOrThrow();
    });
    if (row.status === 'running') await carryOut(ctx, row, stopping);
    // One more than were counted, for a part that was stored as the import ended.
    for (const index of range(row.partsReceived + 1)) await ctx.media.remove(partKey(id, index));
  },
});
