import { setTimeout as delay } from 'node:timers/promises';
import { chunk, pick } from 'es-toolkit';
import type { ImportOptions, ImportReport, RowsSaved } from '../../../contract/editing.ts';
import type { Db } from '../../db/db.ts';
import { listListings, saveListings } from '../explore/index.ts';
import { loadRegion } from '../regions/index.ts';
import { CHANGED_MEANWHILE, type Change, planImport, remarkOn } from './plan.ts';
import { readListingFile } from './read-file.ts';

const PREVIEW_ROWS = 20;
/** Other writers wait for one batch at most, and the pause lets them in. An import that is cut short can be run again. */
const ROWS_PER_WRITE = 250;
const PAUSE_MS = 10;

/** Returns the ids that an editor changed while the import ran, which keep their edit. */
async function write(
  db: Db,
  regionId: string,
  changes: Change[],
  report?: (rows: RowsSaved) => void,
): Promise<Set<string>> {
  const refused = new Set<string>();
  let saved = 0;
  for (const batch of chunk(changes, ROWS_PER_WRITE)) {
    for (const id of await db.write((tx) => saveListings(tx, regionId, batch))) refused.add(id);
    saved += batch.length;
    report?.({ saved, total: changes.length });
    await delay(PAUSE_MS);
  }
  return refused;
}

function toPreview({ row, version, fields, changes }: Change): ImportReport['preview'][number] {
  return {
    where: row.where,
    name: fields.name || fields.type,
    ...(version === null ? { outcome: 'added', changes: [] } : { outcome: 'updated', changes }),
    ...pick(fields, ['category', 'lat', 'lon', 'hours', 'phone', 'description']),
  };
}

/** Blocks while it parses, so a server runs it in a subprocess. */
export async function importListings(
  db: Db,
  regionId: string,
  bytes: Buffer,
  { dryRun, category, encoding }: ImportOptions,
  report?: (rows: RowsSaved) => void,
): Promise<ImportReport> {
  const region = await loadRegion(db.sql, regionId);
  const { rows, notes } = await readListingFile(bytes, encoding);
  const deleted = await db.sql
    .selectFrom('listings')
    .select('id')
    .where('regionId', '=', regionId)
    .where('removedBy', 'is not', null)
    .execute();
  const listings = await listListings(db.sql, regionId);
  const plan = planImport(rows, { region, listings, deletedIds: new Set(deleted.map(({ id }) => id)), category });

  const refused = dryRun ? new Set<string>() : await write(db, regionId, plan.changes, report);
  const made = plan.changes.filter(({ id }) => !refused.has(id));
  const problems = plan.problems.concat(
    plan.changes
      .filter(({ id }) => refused.has(id))
      .map(({ row }) => remarkOn(row, `${CHANGED_MEANWHILE} the import began. Import the file again.`)),
  );
  const added = made.filter(({ version }) => version === null).length;
  if (plan.guessedCategories > 0) {
    notes.push(`Places with no category: ${plan.guessedCategories}. It is guessed from the name, or else is “sight”.`);
  }
  return {
    dryRun,
    added,
    updated: made.length - added,
    unchanged: plan.unchanged,
    skipped: problems.length,
    problems,
    warnings: plan.warnings,
    notes,
    preview: made.slice(0, PREVIEW_ROWS).map(toPreview),
  };
}
