import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import { type Bounds, type Tile, tileName } from '../../../contract/map.ts';
import type { Line } from './geometry.ts';
import { buildGraph, GRAPH_PARTS } from './graph.ts';
import type { MapFacts, MapFile } from './store.ts';
import { cutTiles, type Shape } from './tiles.ts';

const BATCH = { bytes: 500_000, files: 200 };
const IDEOGRAPH = /[\u3400-\ud7ff]/g;
const pack = promisify(gzip);

interface MapParts {
  shapes: Iterable<Shape>;
  footpaths: Iterable<Line>;
  bounds: Bounds;
  leavesOut?(tile: Tile): boolean;
}

/** Makes a map's files, the tiles and the walking graph, and hands them over in batches as they are ready. */
export async function packMap(
  { shapes, footpaths, bounds, leavesOut }: MapParts,
  onFiles: (files: MapFile[], share: number) => unknown,
): Promise<Pick<MapFacts, 'bounds' | 'sizeBytes' | 'ideographs'>> {
  const ideographs = new Set<string>();
  function* noteIdeographs(): Generator<Shape> {
    for (const shape of shapes) {
      for (const character of shape.name?.match(IDEOGRAPH) ?? []) ideographs.add(character);
      yield shape;
    }
  }

  const batch: MapFile[] = [];
  let [sizeBytes, handedBytes] = [0, 0];
  for (const { tile, bytes, share } of cutTiles(noteIdeographs(), bounds)) {
    if (leavesOut?.(tile)) continue;
    const packed = await pack(bytes);
    batch.push({ name: tileName(tile), bytes: packed });
    sizeBytes += packed.length;
    if (batch.length < BATCH.files && sizeBytes - handedBytes < BATCH.bytes) continue;
    await onFiles(batch.splice(0), share);
    handedBytes = sizeBytes;
  }
  const graph = buildGraph(footpaths);
  for (const part of GRAPH_PARTS) {
    batch.push({ name: `graph/${part}`, bytes: await pack(new Uint8Array(graph[part].buffer), { level: 1 }) });
    await onFiles(batch.splice(0), 1);
  }
  return { bounds, sizeBytes, ideographs: [...ideographs].join('') };
}
