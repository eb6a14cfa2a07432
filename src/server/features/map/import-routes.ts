import { randomUUID } from 'node:crypto';
import { tmpdir } from 'node:os';
import type { Language } from '../../../contract/language/languages.ts';
import { msg } from '../../../contract/language/words.ts';
import {
  isUnderWay,
  OSM_PART_BYTES,
  OsmImport,
  OsmOrder,
  osmImportApi,
  partsIn,
} from '../../../contract/map/osm-import.ts';
import { conflict, invalid, type Problem } from '../../../contract/problem.ts';
import { DAY_MS } from '../../clock.ts';
import type { Context } from '../../context.ts';
import type { Sql, Transaction } from '../../db/db.ts';
import type { OsmImportRow } from '../../db/tables/map.ts';
import { hasRoom } from '../../disk.ts';
import { type Route, route } from '../../http/route.ts';
import { notFound } from '../../not-found.ts';
import { audit } from '../audit/index.ts';
import { loadRegion } from '../regions/index.ts';
import { finishImport, partKey } from './import-job.ts';
import { NO_OUTCOME, type Outcome, readOutcome, toOutcome } from './outcome.ts';
import { noRoom } from './room.ts';

const UPLOAD_WAIT_MS = DAY_MS;
const FIRST_STAGES = { file: 'uploading', address: 'downloading', overpass: 'downloading' } as const;

function toImport(row: OsmImportRow, language: Language): OsmImport {
  return OsmImport.parse({ ...row, progress: JSON.parse(row.progress), outcome: readOutcome(row, language) });
}

function ended(): Problem {
  return conflict('import_ended', msg('This import has ended.'));
}

async function loadImport(sql: Sql, id: string): Promise<OsmImportRow> {
  const row = await sql.selectFrom('osmImports').selectAll().where('id', '=', id).executeTakeFirst();
  if (!row) throw notFound('import');
  return row;
}

/** For the parts still to come, and for the one file that they are then joined into. */
function hasRoomForUpload({ settings }: Context, sizeBytes: number, receivedBytes: number): Promise<boolean> {
  const partBytes = settings.S3_URL ? 0 : sizeBytes - receivedBytes;
  return hasRoom({ path: settings.DATA_DIR, bytes: partBytes }, { path: tmpdir(), bytes: sizeBytes });
}

/** Its job then removes the parts. */
async function endEarly(
  ctx: Context,
  tx: Transaction,
  id: string,
  ending: Pick<OsmImportRow, 'status'> & Outcome,
): Promise<void> {
  await tx.sql
    .updateTable('osmImports')
    .set(ending)
    .where('id', '=', id)
    .where('status', 'in', ['uploading', 'running'])
    .execute();
  await ctx.jobs.add(tx, finishImport, id, { key: id });
}

async function startImport(ctx: Context, tx: Transaction, regionId: string, order: OsmOrder): Promise<OsmImportRow> {
  const [now, isUpload] = [ctx.clock.now(), order.from === 'file'];
  const row = await tx.sql
    .insertInto('osmImports')
    .values({
      id: randomUUID(),
      regionId,
      order: JSON.stringify(order),
      status: isUpload ? 'uploading' : 'running',
      partsReceived: 0,
      progress: JSON.stringify({ stage: FIRST_STAGES[order.from], share: isUpload ? 0 : null }),
      ...NO_OUTCOME,
      startedAt: now,
    })
    .onConflict((clash) => clash.doNothing())
    .returningAll()
    .executeTakeFirst();
  if (!row)
    throw conflict('import_running', msg('This region is already being imported. Wait for that, or cancel it.'));
  await ctx.jobs.add(tx, finishImport, row.id, { key: row.id, runAt: now + (isUpload ? UPLOAD_WAIT_MS : 0) });
  return row;
}

async function receivePart(ctx: Context, id: string, index: number, bytes: Buffer): Promise<void> {
  const row = await loadImport(ctx.db.sql, id);
  const order = OsmOrder.parse(JSON.parse(row.order));
  // A repeat, after a reply that was lost.
  if (index < row.partsReceived) return;
  if (row.status !== 'uploading' || order.from !== 'file') throw ended();
  if (index > row.partsReceived) throw invalid('index', msg('Send part {index} next.', { index: row.partsReceived }));
  const expected = Math.min(OSM_PART_BYTES, order.sizeBytes - index * OSM_PART_BYTES);
  if (bytes.length !== expected)
    throw invalid('file', msg('Part {index} must hold {expected} bytes.', { index, expected }));
  if (!(await hasRoomForUpload(ctx, order.sizeBytes, index * OSM_PART_BYTES))) {
    await ctx.db.write((tx) => endEarly(ctx, tx, id, { status: 'failed', ...toOutcome(noRoom()) }));
    throw noRoom();
  }

  await ctx.media.put(partKey(id, index), bytes);
  const share = (index + 1) / partsIn(order.sizeBytes);
  const progress = share < 1 ? { stage: 'uploading', share } : { stage: 'reading', share: null };
  await ctx.db.write(async (tx) => {
    const counted = await tx.sql
      .updateTable('osmImports')
      .set({
        partsReceived: index + 1,
        status: share < 1 ? 'uploading' : 'running',
        progress: JSON.stringify(progress),
      })
      .where((each) => each.and({ id, status: 'uploading', partsReceived: index }))
      .returning('id')
      .executeTakeFirst();
    // Where the import ended meanwhile, the job removes this part.
    const isDue = counted ? share === 1 : !isUnderWay(await loadImport(tx.sql, id));
    if (isDue) await ctx.jobs.add(tx, finishImport, id, { key: id });
  });
}

export const importRoutes: Route[] = [
  route(osmImportApi.start, async (ctx, { user, params, body, language }) => {
    if (body.from === 'file' && !(await hasRoomForUpload(ctx, body.sizeBytes, 0))) throw noRoom();
    return ctx.db.write(async (tx) => {
      const { id: regionId } = await loadRegion(tx.sql, params.id);
      await audit(ctx, tx, { actorId: user.id, action: 'region.import', regionId });
      return toImport(await startImport(ctx, tx, regionId, body), language);
    });
  }),

  route(osmImportApi.latest, async ({ db }, { params, language }) => {
    const row = await db.sql
      .selectFrom('osmImports')
      .selectAll()
      .where('regionId', '=', (await loadRegion(db.sql, params.id)).id)
      .orderBy('startedAt', 'desc')
      .limit(1)
      .executeTakeFirst();
    return { latest: row ? toImport(row, language) : null };
  }),

  route(osmImportApi.sendPart, async (ctx, { params, file }) =>
    receivePart(ctx, params.id, params.index, await file.read()),
  ),

  route(osmImportApi.cancel, (ctx, { params }) =>
    ctx.db.write(async (tx) => {
      const { id } = await loadImport(tx.sql, params.id);
      await endEarly(ctx, tx, id, { status: 'cancelled', ...NO_OUTCOME });
    }),
  ),
];
