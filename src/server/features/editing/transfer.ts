import { setTimeout as delay } from 'node:timers/promises';
import { chunk, pick } from 'es-toolkit';
import type { ImportOptions, ImportReport, RowsSaved } from '../../../contract/editing.ts';
import { msg } from '../../../contract/language/words.ts';
import type { Db } from '../../db/db.ts';
import { saveListings } from '../explore/index.ts';
import { loadRegion } from '../regions/index.ts';
import { loadKnown, remember } from './known.ts';
import { type Change, type Plan, planImport, remarkOn } from './plan.ts';
import { readListingFile } from './read-file.ts';
import { describeWhere } from './where.ts';

const PREVIEW_ROWS = 20;
/** Other writers wait for one batch at most, and the pause lets them in. An import that is cut short can be run again. */
const ROWS_PER_WRITE = 250;
const PAUSE_MS = 10;
const CHANGED_MEANWHILE = msg('This listing was changed while the import ran. Import the file again.');

/** Returns the ids that an editor changed while the import ran, which keep their edit. */
async function write(
  db: Db,
  regionId: string,
  { changes, memories }: Plan,
  report?: (rows: RowsSaved) => void,
): Promise<Set<string>> {
  const refused = new Set<string>();
  let saved = 0;
  for (const batch of chunk(changes, ROWS_PER_WRITE)) {
    await db.write(async (tx) => {
      for (const id of await saveListings(tx, regionId, batch)) refused.add(id);
      await remember(
        tx,
        regionId,
        batch.flatMap(({ id, memory }) => (memory && !refused.has(id) ? memory : [])),
      );
    });
    saved += batch.length;
    report?.({ saved, total: changes.length });
    await delay(PAUSE_MS);
  }
  for (const batch of chunk(memories, ROWS_PER_WRITE)) {
    await db.write((tx) => remember(tx, regionId, batch));
    await delay(PAUSE_MS);
  }
  return refused;
}

function toPreview({ row, version, fields, changes }: Change): ImportReport['preview'][number] {
  return {
    where: describeWhere(row.where),
    name: fields.name || fields.type,
    ...(version === null ? { outcome: 'added', changes: [] } : { outcome: 'updated', changes }),
    ...pick(fields, ['category', 'type', 'lat', 'lon', 'hours', 'phone', 'description']),
  };
}

/** Blocks while it plans, so a server runs it in a subprocess. */
export async function importListings(
  db: Db,
  regionId: string,
  bytes: Buffer,
  { dryRun, encoding, ...choices }: ImportOptions & { importerId?: string },
  report?: (rows: RowsSaved) => void,
): Promise<ImportReport> {
  const region = await loadRegion(db.sql, regionId);
  const { rows, notes } = await readListingFile(bytes, encoding);
  const plan = planImport(rows, { ...choices, region, listings: await loadKnown(db.sql, regionId) });

  const refused = dryRun ? new Set<string>() : await write(db, regionId, plan, report);
  const made = plan.changes.filter(({ id }) => !refused.has(id));
  const problems = plan.problems.concat(
    plan.changes.filter(({ id }) => refused.has(id)).map(({ row }) => remarkOn(row, CHANGED_MEANWHILE())),
  );
  const added = made.filter(({ version }) => version === null).length;
  return {
    dryRun,
    added,
    updated: made.length - added,
    unchanged: plan.unchanged,
    skipped: problems.length,
    heldBack: plan.heldBack,
    problems,
    warnings: plan.warnings,
    notes: [...notes, ...plan.notes],
    preview: made.slice(0, PREVIEW_ROWS).map(toPreview),
  };
}
