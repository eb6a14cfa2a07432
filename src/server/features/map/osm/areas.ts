import { isInside, joinWays, type Line } from '../geometry.ts';
import type { Extract } from './extract.ts';
import type { OsmRelation } from './items.ts';

/** An outer ring, then its holes. */
export type Polygon = Line[];

export function isClosed(refs: number[]): boolean {
  return refs.length > 3 && refs[0] === refs.at(-1);
}

export function polygonsOf({ nodes, ways }: Extract, { members }: OsmRelation): Polygon[] {
  function ringsOf(isHole: boolean): Line[] {
    const parts = members.filter(({ type, role }) => type === 'way' && (role === 'inner') === isHole);
    return joinWays(parts.flatMap(({ ref }) => (ways.has(ref) ? [ways.get(ref)?.refs ?? []] : [])))
      .map((refs) => nodes.stretchesOf(refs).flat())
      .filter((ring) => ring.length > 2);
  }
  const holes = ringsOf(true);
  const outers = ringsOf(false);
  return outers.map((outer) => [
    outer,
    ...holes.filter(([point]) => outers.length === 1 || (point && isInside(point, outer))),
  ]);
}
