import { range } from 'es-toolkit';
import type { Updateable } from 'kysely';
import * as z from 'zod';
import { msg, type Words } from '../../../contract/language/words.ts';
import { type OsmImport, OsmOrder } from '../../../contract/map/osm-import.ts';
import { Problem } from '../../../contract/problem.ts';
import type { Context } from '../../context.ts';
import type { Sql } from '../../db/db.ts';
import type { OsmImportRow } from '../../db/tables/map.ts';
import { whileThereIsRoom, withScratchFile } from '../../disk.ts';
import { defineJob } from '../../jobs/jobs.ts';
import { writeDurably } from '../../ports/media/files.ts';
import { loadRegion } from '../regions/index.ts';
import { type Imported, type ImportOptions, importOsm } from './import.ts';
import { toOutcome } from './outcome.ts';
import { noRoom } from './room.ts';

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

async function* readParts({ media }: Context, row: OsmImportRow, signal: AbortSignal): AsyncGenerator<Buffer> {
  for (const index of range(row.partsReceived)) {
    signal.throwIfAborted();
    yield* await media.read(partKey(row.id, index));
  }
}

async function importOrdered(
  ctx: Context,
  row: OsmImportRow,
  options: ImportOptions & { signal: AbortSignal },
): Promise<Imported> {
  const region = await loadRegion(ctx.db.sql, row.regionId);
  const order = OsmOrder.parse(JSON.parse(row.order));
  if (order.from === 'overpass') return importOsm(ctx, region, 'overpass', options);
  if (order.from === 'address') return importOsm(ctx, region, { url: order.url }, options);
  return withScratchFile(async (file) => {
    await writeDurably(file, whileThereIsRoom(file, readParts(ctx, row, options.signal), noRoom));
    return importOsm(ctx, region, { file }, options);
  });
}

function describe({ listings: { added, updated, removed } }: Imported): Words {
  return msg('Imported. Listings: {added, number} added, {updated, number} updated, {removed, number} removed.', {
    added,
    updated,
    removed,
  });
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
    const imported = await importOrdered(ctx, row, {
      signal: AbortSignal.any([cancelled.signal, stopping]),
      isBackground: true,
      onProgress(latest) {
        progress = latest;
      },
      async prepare({ sql }) {
        if (!(await updateRunning(sql, row.id, { id: row.id })))
          throw new Problem(409, 'cancelled', msg('The import was cancelled.'));
      },
    });
    // A cancellation that waited for the publishing transaction came too late.
    await ctx.db.write(({ sql }) =>
      sql
        .updateTable('osmImports')
        .set({ status: 'done', ...toOutcome(describe(imported)) })
        .where('id', '=', row.id)
        .execute(),
    );
  } catch (error) {
    // The job starts again with the server.
    if (stopping.aborted) throw error;
    const isExpected = error instanceof Problem || cancelled.signal.aborted;
    if (!isExpected) ctx.log.error({ err: error }, 'OpenStreetMap import failed');
    await update({
      status: 'failed',
      ...toOutcome(error instanceof Problem ? error : msg('The import broke off. Nothing was changed.')),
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
        .set({ status: 'failed', ...toOutcome(msg('The upload was not finished.')) })
        .where((each) => each.and({ id, status: 'uploading' }))
        .execute();
      return sql.selectFrom('osmImports').selectAll().where('id', '=', id).executeTakeFirstOrThrow();
    });
    if (row.status === 'running') await carryOut(ctx, row, stopping);
    // One more than were counted, for a part that was stored as the import ended.
    for (const index of range(row.partsReceived + 1)) await ctx.media.remove(partKey(id, index));
  },
});
