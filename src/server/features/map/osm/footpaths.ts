import { uniq } from 'es-toolkit';
import { distanceM } from '../../../../contract/geo.ts';
import { joinWays, type Line, type Point, toPosition } from '../geometry.ts';
import { waysAcross } from '../squares.ts';
import { isClosed } from './areas.ts';
import type { Extract } from './extract.ts';
import { isWalkable, stopsWalkers } from './walk-kinds.ts';

const SHORT_OF_GATE_M = 1;

function shortOf([gateLon, gateLat]: Point, [lon, lat]: Point): Point {
  const share = Math.min(0.4, SHORT_OF_GATE_M / distanceM({ lat, lon }, toPosition([gateLon, gateLat])));
  return [gateLon + (lon - gateLon) * share, gateLat + (lat - gateLat) * share];
}

function isShut({ taggedNodes }: Extract, id: number): boolean {
  const tags = taggedNodes.get(id)?.tags;
  return tags !== undefined && stopsWalkers(tags);
}

/** A way leads up to a shut gate from either side, and its parts do not meet there. */
function* linesAlong(extract: Extract, refs: number[]): Generator<Line> {
  const { nodes } = extract;
  let from = 0;
  for (const [index, id] of refs.entries()) {
    if (!isShut(extract, id)) continue;
    yield* nodes.stretchesOf(refs.slice(from, index));
    from = index + 1;
    for (const beside of [refs[index - 1], refs[index + 1]]) {
      if (beside === undefined || isShut(extract, beside)) continue;
      const [gate, point] = nodes.stretchesOf([id, beside])[0] ?? [];
      if (gate && point) yield [point, shortOf(gate, point)];
    }
  }
  yield* nodes.stretchesOf(refs.slice(from));
}

/** The lines along which one can walk: ways, the edges of pedestrian areas, and straight ways across those. */
export function* footpathsOf(extract: Extract): Generator<Line> {
  const { nodes, ways, relations } = extract;
  const paths: number[][] = [];
  /** Each is its outer rings and its holes. */
  const areas: number[][][] = [];
  for (const { refs, tags } of ways.values()) {
    if (!isWalkable(tags)) continue;
    if (tags.area === 'yes' && isClosed(refs)) areas.push([refs]);
    else paths.push(refs);
  }
  for (const { tags, members } of relations.values()) {
    if (tags.type !== 'multipolygon' || !isWalkable(tags)) continue;
    areas.push(
      joinWays(
        members.flatMap(({ type, ref }) => (type === 'way' && ways.has(ref) ? [ways.get(ref)?.refs ?? []] : [])),
      ),
    );
  }

  const uses = new Map(areas.flat(2).map((id) => [id, 0]));
  for (const refs of [...paths, ...areas.flat()]) {
    yield* linesAlong(extract, refs);
    for (const id of uniq(refs.filter((each) => uses.has(each)))) uses.set(id, (uses.get(id) ?? 0) + 1);
  }
  for (const area of areas) {
    const rings = area.map((refs) => nodes.stretchesOf(refs).flat());
    // What is inside an area that the extract cuts through is not known.
    if (!area.every((refs, index) => isClosed(refs) && rings[index]?.length === refs.length)) continue;
    const entrances = uniq(area.flat()).filter((id) => (uses.get(id) ?? 0) > 1 && !isShut(extract, id));
    yield* waysAcross(rings, nodes.stretchesOf(entrances).flat());
  }
}
