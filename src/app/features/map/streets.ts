import * as z from 'zod';
import { boundsOfTile, mapApi, overlaps, StreetMap, type Tile, tileName } from '../../../contract/map.ts';
import { Problem } from '../../../contract/problem.ts';
import type { Streets } from '../../ports/map/port.ts';
import type { Services } from '../../runtime/services.ts';

/** How long a slow server is waited for when the device has a copy. */
const PATIENCE_MS = 2500;

export const SavedTile = z.object({ mapId: z.string(), bytes: z.instanceof(ArrayBuffer) });

export function tileKey(regionId: string, name: string): string {
  return `map tile ${regionId} ${name}`;
}

export async function fetchTile(
  { api }: Services,
  map: StreetMap,
  tile: Tile,
  signal?: AbortSignal,
): Promise<ArrayBuffer> {
  return (await api(mapApi.tile, { params: { id: map.id, ...tile }, signal, timeoutMs: 30_000 })).arrayBuffer();
}

const mapKey = (regionId: string): string => `map of ${regionId}`;

export async function fetchStreetMap(
  { api, savedShared }: Services,
  regionId: string,
  timeoutMs?: number,
): Promise<StreetMap | undefined> {
  const { map } = await api(mapApi.streetMap, { params: { id: regionId }, timeoutMs });
  await savedShared.set(mapKey(regionId), map).catch(() => undefined);
  return map ?? undefined;
}

/** The region's street map as the server has it now, or else as the device last heard of it. */
export async function describeStreets(services: Services, regionId: string): Promise<StreetMap | undefined> {
  const known = await services.savedShared.get(mapKey(regionId), StreetMap);
  if (known && !services.connection.isOnline.get()) return known;
  return fetchStreetMap(services, regionId, known && PATIENCE_MS).catch(() => known);
}

/** Tiles come from the device where it has them. An outdated one is still better than none. */
export async function openStreets(services: Services, regionId: string): Promise<Streets | undefined> {
  const map = await describeStreets(services, regionId);
  if (!map) return undefined;
  let hasGaps = false;
  let current = map;

  /** An import removes the map that it replaces, though a screen may still be showing it. */
  async function fetchCurrent(tile: Tile): Promise<ArrayBuffer> {
    try {
      return await fetchTile(services, current, tile);
    } catch (error) {
      if (!(error instanceof Problem && error.status === 404)) throw error;
      current = (await fetchStreetMap(services, regionId)) ?? current;
      return fetchTile(services, current, tile);
    }
  }

  return {
    map,
    hasGaps: () => hasGaps,
    async readTile(tile) {
      const nothing = new ArrayBuffer(0);
      if (!overlaps(boundsOfTile(tile), map.bounds)) return nothing;
      const saved = await services.savedShared.get(tileKey(regionId, tileName(tile)), SavedTile);
      if (saved && (saved.mapId === current.id || !services.connection.isOnline.get())) return saved.bytes;
      return fetchCurrent(tile).catch(() => {
        hasGaps ||= !saved;
        return saved?.bytes ?? nothing;
      });
    },
  };
}
