import { distanceM, type Position } from '../../../contract/geo.ts';
import { type Line, toPosition } from './geometry.ts';

/** Points joined where one can walk. Flat arrays, so that a city's graph loads without being parsed. */
export interface Graph {
  /** In millionths of a degree. */
  lats: Int32Array;
  lons: Int32Array;
  /** Points with the same number can reach each other. It is -1 on scraps that lead nowhere. */
  networks: Int32Array;
  /** The neighbours of point `n` are `neighbours[starts[n]]` up to `neighbours[starts[n + 1]]`. */
  starts: Int32Array;
  neighbours: Int32Array;
}

export const GRAPH_PARTS = ['lats', 'lons', 'networks', 'starts', 'neighbours'] as const;
export const UNITS_PER_DEGREE = 1e6;
/** Long stretches get points between, so that a stop joins its own street and not a nearer corner of another. */
const MAX_STEP_M = 30;
const MIN_NETWORK_POINTS = 1000;

export function positionAt({ lats, lons }: Graph, point: number): Position {
  return { lat: (lats[point] ?? 0) / UNITS_PER_DEGREE, lon: (lons[point] ?? 0) / UNITS_PER_DEGREE };
}

function neighboursOf({ starts, neighbours }: Graph, point: number): Int32Array {
  return neighbours.subarray(starts[point], starts[point + 1]);
}

/** The stretches that touch a point for which `stays` holds, each carried on to the next junction. */
export function* linesOf(graph: Graph, stays: (position: Position) => boolean): Generator<Line> {
  const around = (point: number): number[] => [...new Set(neighboursOf(graph, point))];
  const isKept = graph.lats.map((_, point) => Number(stays(positionAt(graph, point))));
  for (let start = 0; start < isKept.length; start++) {
    if (!isKept[start]) continue;
    for (const first of around(start)) {
      if (isKept[first] && first <= start) continue;
      const points = [start, first];
      for (let [last, point] = [start, first]; !isKept[point]; ) {
        const [next, ...others] = around(point).filter((each) => each !== last);
        if (next === undefined || others.length > 0) break;
        points.push(next);
        [last, point] = [point, next];
      }
      yield points.map((point) => positionAt(graph, point)).map(({ lat, lon }) => [lon, lat]);
    }
  }
}

function numberNetworks(graph: Graph): void {
  const { networks } = graph;
  const sizes = [0];
  for (let first = 0; first < networks.length; first++) {
    if (networks[first]) continue;
    const reached = [first];
    networks[first] = sizes.length;
    for (const point of reached) {
      for (const next of neighboursOf(graph, point)) {
        if (!networks[next]) reached.push(next);
        networks[next] = sizes.length;
      }
    }
    sizes.push(reached.length);
  }
  const enough = Math.min(
    MIN_NETWORK_POINTS,
    sizes.reduce((most, size) => Math.max(most, size)),
  );
  graph.networks = networks.map((network) => ((sizes[network] ?? 0) < enough ? -1 : network));
}

/** Paths meet where they share a point. */
export function buildGraph(paths: Iterable<Line>): Graph {
  const [lats, lons, ends]: [number[], number[], number[]] = [[], [], []];
  const byLat = new Map<number, number>();
  const sameLat: number[] = [];

  function pointAt(position: Position): number {
    const [lat, lon] = [Math.round(position.lat * UNITS_PER_DEGREE), Math.round(position.lon * UNITS_PER_DEGREE)];
    const last = byLat.get(lat) ?? -1;
    for (let point = last; point >= 0; point = sameLat[point] ?? -1) if (lons[point] === lon) return point;
    byLat.set(lat, lats.length);
    sameLat.push(last);
    lons.push(lon);
    return lats.push(lat) - 1;
  }

  for (const path of paths) {
    const [start, ...rest] = path.map(toPosition);
    if (!start) continue;
    let [from, previous] = [start, pointAt(start)];
    for (const to of rest) {
      const steps = Math.ceil(distanceM(from, to) / MAX_STEP_M);
      for (let left = steps - 1; left >= 0; left--) {
        const point = pointAt({
          lat: to.lat + ((from.lat - to.lat) * left) / steps,
          lon: to.lon + ((from.lon - to.lon) * left) / steps,
        });
        ends.push(previous, point);
        previous = point;
      }
      from = to;
    }
  }

  const starts = new Int32Array(lats.length + 1);
  for (const point of ends) starts[point] = (starts[point] ?? 0) + 1;
  for (let point = 1; point < starts.length; point++) starts[point] = (starts[point] ?? 0) + (starts[point - 1] ?? 0);
  const neighbours = new Int32Array(ends.length);
  for (const [index, point] of ends.entries()) {
    const slot = (starts[point] ?? 0) - 1;
    starts[point] = slot;
    neighbours[slot] = ends[index ^ 1] ?? 0;
  }
  const graph = {
    lats: Int32Array.from(lats),
    lons: Int32Array.from(lons),
    networks: new Int32Array(lats.length),
    starts,
    neighbours,
  };
  numberNetworks(graph);
  return graph;
}
