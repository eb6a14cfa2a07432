import { chunk, sumBy, union } from 'es-toolkit';
import { type Bounds, tileName } from '../../../contract/map.ts';
import type { Sql } from '../../db/db.ts';
import type { Converted } from './convert.ts';
import { intersectionOf, staysFromBefore, unionOf } from './coverage.ts';
import type { Graph } from './graph.ts';
import { findMap, listTiles, type MapDraft, type MapFacts } from './store.ts';
import { loadGraph } from './walking.ts';

const TILES_PER_WRITE = 20;

export type EarlierMap = MapFacts & { id: string; graph: Graph };

/** What an update may keep a part of. The sample's outline is no such map. */
export async function findEarlierMap(sql: Sql, regionId: string, within: Bounds): Promise<EarlierMap | undefined> {
  const map = await findMap(sql, regionId);
  if (!map?.radiusM) return undefined;
  const [bounds, covered] = [intersectionOf(map.bounds, within), map.covered && intersectionOf(map.covered, within)];
  return { ...map, bounds, covered, graph: await loadGraph(sql, map.id) };
}

/** Copies into the draft the tiles that a smaller extract left out, and gives the facts of the two together. */
export async function carryOver(sql: Sql, draft: MapDraft, before: EarlierMap, made: Converted): Promise<Converted> {
  const tiles = (await listTiles(sql, before.id)).filter((tile) => staysFromBefore(tile, made.covered, before));
  for (const some of chunk(tiles, TILES_PER_WRITE)) {
    const files = sql.selectFrom('mapFiles').select(['name', 'bytes']).where('mapId', '=', before.id);
    const found = await files.where('name', 'in', some.map(tileName)).execute();
    if (found.length > 0) await draft.add(found);
  }
  return {
    ...made,
    bounds: unionOf(before.bounds, made.bounds),
    covered: unionOf(before.covered ?? before.bounds, made.covered),
    sizeBytes: made.sizeBytes + sumBy(tiles, (tile) => tile.sizeBytes),
    ideographs: union([...before.ideographs], [...made.ideographs]).join(''),
    // The map is only as new as its oldest part.
    dataDate: [before.dataDate, made.dataDate].filter(Boolean).sort()[0] ?? null,
  };
}
