import { setImmediate as nextTurn } from 'node:timers/promises';
import { sumBy } from 'es-toolkit';
import { LRUCache } from 'lru-cache';
import TinyQueue from 'tinyqueue';
import { distanceM, type Position } from '../../../contract/geo.ts';
import type { Sql } from '../../db/db.ts';
import { GRAPH_PARTS, type Graph, positionAt, UNITS_PER_DEGREE } from './graph.ts';
import { findMap, readUnpacked } from './store.ts';

/** A stop further than this from any path is off the map. */
const MAX_APPROACH_M = 250;
const UNREACHED = -1;
const UNITS_PER_METRE = UNITS_PER_DEGREE / 111_195;

export interface Leg {
  /** From one stop to the next, both included. */
  line: Position[];
  distanceM: number;
  /** No way on foot is known, so it is the straight line. */
  isStraight: boolean;
}

const graphs = new LRUCache<string, Graph, Sql>({
  max: 4,
  ignoreFetchAbort: true,
  async fetchMethod(mapId, _stale, { context: sql }) {
    const parts = GRAPH_PARTS.map(async (part) => {
      const bytes = await readUnpacked(sql, mapId, `graph/${part}`);
      return [part, new Int32Array(new Uint8Array(bytes).buffer)];
    });
    return Object.fromEntries(await Promise.all(parts));
  },
});

export function loadGraph(sql: Sql, mapId: string): Promise<Graph> {
  return graphs.forceFetch(mapId, { context: sql });
}

/** Distances in the graph's own units. Within a city the ground is as good as flat. */
function ruler({ lats, lons }: Graph, near: Position): (point: number, lat: number, lon: number) => number {
  const narrowing = Math.cos((near.lat * Math.PI) / 180);
  return (point, lat, lon) =>
    Math.sqrt(((lats[point] ?? 0) - lat) ** 2 + (((lons[point] ?? 0) - lon) * narrowing) ** 2);
}

function nearestPoint(graph: Graph, position: Position): number | undefined {
  const { lats, networks } = graph;
  const measure = ruler(graph, position);
  const [lat, lon] = [position.lat * UNITS_PER_DEGREE, position.lon * UNITS_PER_DEGREE];
  let nearest: number | undefined;
  let least = MAX_APPROACH_M * UNITS_PER_METRE;
  for (let point = 0; point < lats.length; point++) {
    if (Math.abs((lats[point] ?? 0) - lat) >= least || networks[point] === -1) continue;
    const distance = measure(point, lat, lon);
    if (distance < least) [nearest, least] = [point, distance];
  }
  return nearest;
}

/** A* search, between two points of one network. `cameFrom` is room to work in, with a place for each point. */
function shortestPath(graph: Graph, from: number, to: number, cameFrom: Int32Array): Position[] {
  const { lats, lons, starts, neighbours } = graph;
  const measure = ruler(graph, positionAt(graph, from));
  const between = (a: number, b: number): number => measure(a, lats[b] ?? 0, lons[b] ?? 0);
  /** Most points are only a bend in a street, with no choice to make. */
  const isBend = (point: number): boolean =>
    point !== to && point !== from && (starts[point + 1] ?? 0) - (starts[point] ?? 0) === 2;
  const beyond = (bend: number, last: number): number =>
    (neighbours[starts[bend] ?? 0] ?? 0) + (neighbours[(starts[bend] ?? 0) + 1] ?? 0) - last;
  const open = new TinyQueue([{ point: from, via: from, walked: 0, estimate: 0 }], (a, b) => a.estimate - b.estimate);
  cameFrom.fill(UNREACHED);

  for (let best = open.pop(); best && cameFrom[to] === UNREACHED; best = open.pop()) {
    const { point, via, walked } = best;
    if (cameFrom[point] !== UNREACHED) continue;
    cameFrom[point] = via;
    for (let slot = starts[point] ?? 0; slot < (starts[point + 1] ?? 0); slot++) {
      let last = point;
      let next = neighbours[slot] ?? 0;
      let further = walked + between(last, next);
      while (cameFrom[next] === UNREACHED && isBend(next)) {
        cameFrom[next] = last;
        const after = beyond(next, last);
        last = next;
        next = after;
        further += between(last, next);
      }
      if (cameFrom[next] === UNREACHED)
        open.push({ point: next, via: last, walked: further, estimate: further + between(next, to) });
    }
  }
  const path = [to];
  for (let point = to; point !== from; path.push(point)) point = cameFrom[point] ?? from;
  return path.reverse().map((point) => positionAt(graph, point));
}

/** The shortest way on foot from each stop to the next. */
export async function walkThrough(sql: Sql, regionId: string, stops: readonly Position[]): Promise<Leg[]> {
  const map = await findMap(sql, regionId);
  const graph = map && (await loadGraph(sql, map.id));
  const room = new Int32Array(graph?.lats.length ?? 0);
  const legs: Leg[] = [];
  let last: { stop: Position; point: number | undefined } | undefined;
  for (const { lat, lon } of stops) {
    const stop = { lat, lon };
    const point = graph && nearestPoint(graph, stop);
    if (last) {
      const from = last.point;
      const isJoined =
        graph && from !== undefined && point !== undefined && graph.networks[from] === graph.networks[point];
      const line = [last.stop, ...(isJoined ? shortestPath(graph, from, point, room) : []), stop];
      const metres = sumBy(line, (each, index) => distanceM(line[index - 1] ?? each, each));
      legs.push({ line, distanceM: metres, isStraight: !isJoined });
    }
    last = { stop, point };
    await nextTurn();
  }
  return legs;
}
