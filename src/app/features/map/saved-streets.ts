import { sumBy, uniq } from 'es-toolkit';
import * as z from 'zod';
import type { Position } from '../../../contract/geo.ts';
import {
  boundsAround,
  MAX_TILE_ZOOM,
  MIN_TILE_ZOOM,
  mapApi,
  type StreetMap,
  type Tile,
  tileName,
  tilesOver,
} from '../../../contract/map.ts';
import { missingMapCode, type Piece, removeMapCode } from '../../ports/map/code.ts';
import type { Services } from '../../runtime/services.ts';
import { fetchStreetMap, fetchTile, SavedTile, tileKey } from './streets.ts';

const PREFIX = 'map saved ';
const DOWNLOADS_AT_ONCE = 4;
/** Room on each side of a walk, for a wrong turn and for the width of a screen. */
const BESIDE_A_LINE_M = 500;

/** One owner's claim on tiles, which stay on the device for as long as any claim names them. */
const SavedStreets = z.object({
  owner: z.string(),
  regionId: z.string(),
  mapId: z.string(),
  tiles: z.array(z.string()),
  sizeBytes: z.number(),
  isWhole: z.boolean(),
});
export type SavedStreets = z.infer<typeof SavedStreets>;

export interface StreetsPlan {
  /** The tiles, and whatever a browser lacks of the map's own code. */
  sizeBytes: number;
  /** After a failure, the next try fetches only what is missing. */
  save(signal: AbortSignal, onBytes: (doneBytes: number) => void): Promise<void>;
}

export function listSavedStreets({ savedShared }: Services): Promise<SavedStreets[]> {
  return savedShared.list(PREFIX, SavedStreets);
}

/** Removes those of a former claim's tiles that no claim names now. */
async function release(services: Services, { regionId, tiles }: SavedStreets): Promise<void> {
  const claims = await listSavedStreets(services);
  const needed = new Set(claims.flatMap((claim) => (claim.regionId === regionId ? claim.tiles : [])));
  await Promise.all(
    tiles.filter((name) => !needed.has(name)).map((name) => services.savedShared.remove(tileKey(regionId, name))),
  );
  if (claims.length === 0) await removeMapCode();
}

export async function removeStreets(services: Services, owner: string): Promise<void> {
  const claim = await services.savedShared.get(PREFIX + owner, SavedStreets);
  await services.savedShared.remove(PREFIX + owner);
  if (claim) await release(services, claim);
}

function namesAlong(line: readonly Position[]): Set<string> {
  const names = new Set<string>();
  for (const [index, to] of line.entries()) {
    const [[west, south, east, north], before] = [
      boundsAround(to, BESIDE_A_LINE_M),
      boundsAround(line[index - 1] ?? to, BESIDE_A_LINE_M),
    ];
    for (let zoom = MIN_TILE_ZOOM; zoom <= MAX_TILE_ZOOM; zoom++) {
      const tiles = tilesOver(
        [Math.min(west, before[0]), Math.min(south, before[1]), Math.max(east, before[2]), Math.max(north, before[3])],
        zoom,
      );
      for (const tile of tiles) names.add(tileName(tile));
    }
  }
  return names;
}

async function saveTile(
  services: Services,
  regionId: string,
  map: StreetMap,
  tile: Tile,
  signal: AbortSignal,
): Promise<void> {
  const key = tileKey(regionId, tileName(tile));
  if ((await services.savedShared.get(key, SavedTile))?.mapId === map.id) return;
  await services.savedShared.set(key, { mapId: map.id, bytes: await fetchTile(services, map, tile, signal) });
}

/** The first failure stops the rest, and nothing is still being written when this settles. */
async function saveAll(pieces: Piece[], signal: AbortSignal, onBytes: (doneBytes: number) => void): Promise<void> {
  const failed = new AbortController();
  const stop = AbortSignal.any([signal, failed.signal]);
  const waiting = pieces.values();
  let doneBytes = 0;
  async function work(): Promise<void> {
    for (const piece of waiting) {
      stop.throwIfAborted();
      await piece.save(stop);
      doneBytes += piece.sizeBytes;
      onBytes(doneBytes);
    }
  }
  await Promise.all(
    Array.from({ length: DOWNLOADS_AT_ONCE }, () => work().catch((error: unknown) => failed.abort(error))),
  );
  stop.throwIfAborted();
}

/** What it takes to use a region's street map with no signal: all of it, or the part `along` a line. */
export async function planStreets(
  services: Services,
  { owner, regionId, along }: { owner: string; regionId: string; along?: readonly Position[] },
): Promise<StreetsPlan> {
  const { api, savedShared } = services;
  const [map, code] = await Promise.all([fetchStreetMap(services, regionId), missingMapCode()]);
  const wanted = along && namesAlong(along);
  const all = map ? (await api(mapApi.tiles, { params: { id: map.id } })).items : [];
  const tiles = all.filter((tile) => wanted?.has(tileName(tile)) ?? true);
  const pieces = tiles.flatMap(({ sizeBytes, ...tile }): Piece[] =>
    map ? [{ sizeBytes, save: (signal) => saveTile(services, regionId, map, tile, signal) }] : [],
  );
  const sizeBytes = sumBy([...code, ...pieces], (piece) => piece.sizeBytes);

  return {
    sizeBytes,
    async save(signal, onBytes) {
      const claim = { owner, regionId, mapId: map?.id ?? '', tiles: tiles.map(tileName), sizeBytes, isWhole: true };
      const before = await savedShared.get(PREFIX + owner, SavedStreets);
      // A whole older map stays usable while its update is unfinished.
      const meanwhile = {
        ...(before ?? { ...claim, isWhole: false }),
        tiles: uniq([...claim.tiles, ...(before?.tiles ?? [])]),
      };
      await savedShared.set(PREFIX + owner, meanwhile);
      void navigator.storage?.persist?.().catch(() => undefined);
      await saveAll([...(await missingMapCode()), ...pieces], signal, onBytes);
      await savedShared.set(PREFIX + owner, claim);
      await release(services, meanwhile);
    },
  };
}
