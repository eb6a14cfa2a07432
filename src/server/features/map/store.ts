import { randomUUID } from 'node:crypto';
import { promisify } from 'node:util';
import { gunzip } from 'node:zlib';
import { chunk, sumBy } from 'es-toolkit';
import type { Bounds, StreetMap, Tile } from '../../../contract/map.ts';
import { DAY_MS } from '../../clock.ts';
import type { Context } from '../../context.ts';
import type { Db, Sql, Transaction } from '../../db/db.ts';
import { expectRoomInDatabase } from './room.ts';

export interface MapFile {
  name: string;
  /** Gzipped. */
  bytes: Uint8Array;
}

/** `radiusM` is null for the sample's outline. `covered` is the box that the data was complete for, where that is known. */
export type MapFacts = Omit<StreetMap, 'id'> & { radiusM: number | null; covered?: Bounds };

const FILES_PER_DELETE = 100;

export async function findMap(sql: Sql, regionId: string): Promise<(MapFacts & { id: string }) | undefined> {
  const row = await sql.selectFrom('maps').select(['id', 'facts']).where('regionId', '=', regionId).executeTakeFirst();
  return row && { ...JSON.parse(row.facts), id: row.id };
}

export async function listTiles(sql: Sql, mapId: string): Promise<(Tile & { sizeBytes: number })[]> {
  const files = await sql
    .selectFrom('mapFiles')
    .select(['name', 'sizeBytes'])
    .where('mapId', '=', mapId)
    .where('name', 'not like', 'graph/%')
    .execute();
  return files.map(({ name, sizeBytes }) => {
    const [z = 0, x = 0, y = 0] = name.split('/').map(Number);
    return { z, x, y, sizeBytes };
  });
}

export async function readFile(sql: Sql, mapId: string, name: string): Promise<Buffer | undefined> {
  const query = sql.selectFrom('mapFiles').select('bytes').where('mapId', '=', mapId).where('name', '=', name);
  return (await query.executeTakeFirst())?.bytes;
}

export async function readUnpacked(sql: Sql, mapId: string, name: string): Promise<Buffer> {
  const bytes = await readFile(sql, mapId, name);
  return bytes ? promisify(gunzip)(bytes) : Buffer.alloc(0);
}

/** In small steps, so that other writers get their turns. */
async function removeMap(db: Db, id: string): Promise<void> {
  const files = await db.sql.selectFrom('mapFiles').select('name').where('mapId', '=', id).execute();
  for (const names of chunk(
    files.map(({ name }) => name),
    FILES_PER_DELETE,
  )) {
    await db.write(({ sql }) =>
      sql.deleteFrom('mapFiles').where('mapId', '=', id).where('name', 'in', names).execute(),
    );
  }
  await db.write(({ sql }) => sql.deleteFrom('maps').where('id', '=', id).execute());
}

export async function removeUnusedMaps(db: Db, now: number, endedDraftId?: string): Promise<void> {
  const unused = await db.sql.selectFrom('maps').select(['id', 'keepUntil']).where('regionId', 'is', null).execute();
  for (const { id, keepUntil } of unused) if (id === endedDraftId || keepUntil < now) await removeMap(db, id);
}

export interface MapDraft {
  add(files: MapFile[]): Promise<void>;
  /** Makes it the region's map, once `tx` commits. */
  publish(tx: Transaction, regionId: string, facts: MapFacts): Promise<void>;
}

/**
 * A map is written bit by bit where nobody sees it, and published in one step. Afterwards whatever
 * belongs to no region is removed: this draft if it failed, the map that it replaced, and drafts
 * left by an import that was killed.
 */
export async function draftMap<Result>(
  { db, clock, settings }: Context,
  work: (draft: MapDraft) => Promise<Result>,
): Promise<Result> {
  const id = randomUUID();
  await db.write(({ sql }) =>
    sql
      .insertInto('maps')
      .values({ id, regionId: null, facts: '{}', keepUntil: clock.now() + DAY_MS })
      .execute(),
  );
  try {
    return await work({
      async add(files) {
        const rows = files.map(({ name, bytes }) => ({
          mapId: id,
          name,
          bytes: Buffer.from(bytes),
          sizeBytes: bytes.length,
        }));
        await expectRoomInDatabase(
          settings,
          sumBy(rows, (row) => row.sizeBytes),
        );
        await db.write(({ sql }) => sql.insertInto('mapFiles').values(rows).execute());
      },
      async publish({ sql }, regionId, facts) {
        await sql.updateTable('maps').set({ regionId: null, keepUntil: 0 }).where('regionId', '=', regionId).execute();
        await sql
          .updateTable('maps')
          .set({ regionId, facts: JSON.stringify(facts) })
          .where('id', '=', id)
          .execute();
      },
    });
  } finally {
    await removeUnusedMaps(db, clock.now(), id);
  }
}
