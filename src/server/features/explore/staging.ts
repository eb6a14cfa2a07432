import { setTimeout as delay } from 'node:timers/promises';
import { sql as raw, type SelectQueryBuilder } from 'kysely';
import { LISTING_FIELDS } from '../../../contract/explore.ts';
import type { Db, Transaction } from '../../db/db.ts';
import type { ListingRow } from '../../db/tables/explore.ts';
import type { Tables } from '../../db/tables.ts';
import { overwrite } from './listing-rows.ts';

// An import's rows are written bit by bit where nobody sees them, and the database then copies them over in one
// statement. That keeps other writers waiting for a small part of the time that writing the rows takes.

const COPIED = ['id', 'regionId', 'sourceId', ...LISTING_FIELDS, 'edited', 'removedBy'] as const;
const ROWS_PER_DELETE = 1000;
/** Lets in a server that is waiting for a command's lock on SQLite. */
const PAUSE_MS = 6;

export async function stageRows(
  db: Db,
  stage: { stageId: string; keepUntil: number },
  rows: ListingRow[],
): Promise<void> {
  const staged = rows.map((row) => ({ ...row, ...stage }));
  if (staged.length > 0) await db.write(({ sql }) => sql.insertInto('stagedListings').values(staged).execute());
  await delay(staged.length > 0 ? PAUSE_MS : 0);
}

export async function publishStaged(
  { sql }: Transaction,
  stageId: string,
  version: number,
  except: SelectQueryBuilder<Tables, 'listings', { id: string }>,
): Promise<void> {
  const staged = sql
    .selectFrom('stagedListings')
    .select([...COPIED, raw.lit(version).as('version')])
    .where('stageId', '=', stageId)
    .where('id', 'not in', except);
  await sql
    .insertInto('listings')
    .columns([...COPIED, 'version'])
    .expression(staged)
    .onConflict(overwrite)
    .execute();
}

async function clearStage(db: Db, stageId: string): Promise<void> {
  const removeSome = async ({ sql }: Transaction): Promise<boolean> => {
    const some = sql.selectFrom('stagedListings').select('id').where('stageId', '=', stageId).limit(ROWS_PER_DELETE);
    const query = sql.deleteFrom('stagedListings').where('stageId', '=', stageId).where('id', 'in', some);
    return (await query.executeTakeFirstOrThrow()).numDeletedRows >= ROWS_PER_DELETE;
  };
  do await delay(PAUSE_MS);
  while (await db.write(removeSome));
}

export async function clearStaged(db: Db, stageId: string, now: number): Promise<void> {
  await clearStage(db, stageId);
  await clearAbandonedStages(db, now);
}

/** What an import that was killed left behind. */
export async function clearAbandonedStages(db: Db, now: number): Promise<void> {
  const left = db.sql.selectFrom('stagedListings').select('stageId').distinct().where('keepUntil', '<', now);
  for (const each of await left.execute()) await clearStage(db, each.stageId);
}
