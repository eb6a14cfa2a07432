import { type Bounds, boundsOf, boundsOfTile, overlaps, type Tile } from '../../../contract/map.ts';
import type { Extract } from './osm/extract.ts';

// An update may come from an extract of only a part of the region. It replaces what it covers, and the rest stays.

/** An edge moves by less than this between two extracts of one area. */
const SLACK_DEGREES = 0.002;
const MIN_LONE_NODES = 20;

/** What a map shows, and within that, what its data was complete for. */
export interface Reach {
  bounds: Bounds;
  covered?: Bounds;
}

export function intersectionOf(...boxes: Bounds[]): Bounds {
  return [0, 1, 2, 3].map((edge) => (edge < 2 ? Math.max : Math.min)(...boxes.map((box) => box[edge] ?? 0))) as Bounds;
}

export function unionOf(...boxes: Bounds[]): Bounds {
  return [0, 1, 2, 3].map((edge) => (edge < 2 ? Math.min : Math.max)(...boxes.map((box) => box[edge] ?? 0))) as Bounds;
}

/**
 * The box that a file was cut to. Many files do not say, and their rivers and railways reach far beyond it. But a node
 * that is part of no way is there only because it lies inside.
 */
export function coveredBy({ taggedNodes, ways, declared, found }: Extract, within: Bounds): Bounds {
  const lone = new Map(taggedNodes);
  for (const { refs } of ways.values()) for (const id of refs) lone.delete(id);
  const said = declared && overlaps(declared, found) ? declared : undefined;
  return intersectionOf(within, said ?? (lone.size >= MIN_LONE_NODES ? boundsOf(lone.values()) : found));
}

function fallsShort(box: Bounds, of: Bounds): boolean {
  return box.some((value, edge) => (value - (of[edge] ?? 0)) * (edge < 2 ? 1 : -1) > SLACK_DEGREES);
}

export function isSmaller(now: Required<Reach>, before: Reach): boolean {
  if (before.covered) return fallsShort(now.covered, before.covered);
  return fallsShort(now.covered, before.bounds) && fallsShort(now.bounds, before.bounds);
}

function areaOf([west, south, east, north]: Bounds): number {
  return Math.max(0, east - west) * Math.max(0, north - south);
}

/** A tile that the edge of the new data runs through comes whole from the map that has more of it. */
export function staysFromBefore(tile: Tile, covered: Bounds, before: Reach): boolean {
  const shareOf = (box: Bounds): number => areaOf(intersectionOf(boundsOfTile(tile), box));
  return shareOf(before.bounds) > shareOf(covered);
}
