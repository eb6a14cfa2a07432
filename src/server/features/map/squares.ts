import { isInside, type Line, type Point } from './geometry.ts';

/** The lines grow with the square of this. The edge still joins the entrances that are left out. */
const MAX_ENTRANCES = 24;
const SAMPLES = [0.1, 0.3, 0.5, 0.7, 0.9];

/** Positive where `point` is left of the line from `from` to `to`. */
function sideOf(from: Point, to: Point, point: Point): number {
  return (to[0] - from[0]) * (point[1] - from[1]) - (to[1] - from[1]) * (point[0] - from[0]);
}

function crossesEdge(from: Point, to: Point, ring: Line): boolean {
  return ring.some((end, index) => {
    const start = ring[index - 1] ?? end;
    return sideOf(from, to, start) * sideOf(from, to, end) < 0 && sideOf(start, end, from) * sideOf(start, end, to) < 0;
  });
}

/** The straight lines between entrances that stay inside an area, and out of its holes. */
export function* waysAcross(rings: Line[], entrances: Point[]): Generator<Line> {
  const isWithin = (point: Point): boolean => rings.filter((ring) => isInside(point, ring)).length % 2 === 1;
  const step = Math.ceil(entrances.length / MAX_ENTRANCES);
  const some = entrances.filter((_, index) => index % step === 0);
  for (const [index, from] of some.entries()) {
    for (const to of some.slice(index + 1)) {
      if (rings.some((ring) => crossesEdge(from, to, ring))) continue;
      // A line may also leave through a corner, which crosses no edge.
      const along = (share: number): Point => [
        from[0] + (to[0] - from[0]) * share,
        from[1] + (to[1] - from[1]) * share,
      ];
      if (SAMPLES.every((share) => isWithin(along(share)))) yield [from, to];
    }
  }
}
