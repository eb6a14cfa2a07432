import type { Position } from '../../../contract/geo.ts';
import type { Bounds } from '../../../contract/map.ts';

/** Longitude, then latitude, as in GeoJSON. */
export type Point = [number, number];
export type Line = Point[];

export function toPosition([lon, lat]: Point): Position {
  return { lat, lon };
}

export function cornersOf([west, south, east, north]: Bounds): Line {
  return [
    [west, north],
    [east, north],
    [east, south],
    [west, south],
  ];
}

/** In square degrees, and positive when the ring runs anticlockwise. */
export function signedArea(ring: Line): number {
  const [x0, y0] = ring[0] ?? [0, 0];
  let [previousX, previousY, twice] = [0, 0, 0];
  for (const [x, y] of ring) {
    twice += previousX * (y - y0) - (x - x0) * previousY;
    [previousX, previousY] = [x - x0, y - y0];
  }
  return twice / 2;
}

/** The longitudes at which a ring crosses a parallel, from the west. */
function crossings(ring: Line, lat: number): number[] {
  return ring
    .flatMap(([x1, y1], index) => {
      const [x2, y2] = ring.at(index - 1) ?? [x1, y1];
      return y1 > lat === y2 > lat ? [] : x1 + ((lat - y1) / (y2 - y1)) * (x2 - x1);
    })
    .sort((a, b) => a - b);
}

export function isInside([lon, lat]: Point, ring: Line): boolean {
  return crossings(ring, lat).filter((crossing) => crossing > lon).length % 2 === 1;
}

/** A point on a line, or inside a ring even where that is bent like a horseshoe. */
export function middleOf(line: Line, isRing: boolean): Point | undefined {
  const halfway = line[line.length >> 1];
  if (!isRing) return halfway;
  const lats = line.map(([, lat]) => lat).sort((a, b) => a - b);
  const lat = ((lats[0] ?? 0) + (lats.at(-1) ?? 0)) / 2;
  const across = crossings(line, lat);
  let [middle, widest] = [halfway, 0];
  for (let index = 0; index + 1 < across.length; index += 2) {
    const [from = 0, to = 0] = across.slice(index, index + 2);
    if (to - from > widest) [middle, widest] = [[(from + to) / 2, lat], to - from];
  }
  return middle;
}

/** Joins ways that share an end. With `keepDirection`, only where one's end is another's start. */
export function joinWays(ways: number[][], { keepDirection = false } = {}): number[][] {
  const byEnd = new Map<number | undefined, number[][]>();
  for (const way of ways) for (const end of [way[0], way.at(-1)]) byEnd.set(end, [...(byEnd.get(end) ?? []), way]);
  const unused = new Set(ways);

  function extend(chain: number[], isForwards: boolean): number[] {
    while (chain[0] !== chain.at(-1)) {
      const end = chain.at(-1);
      const next = byEnd
        .get(end)
        ?.find((way) => unused.has(way) && (!keepDirection || way.at(isForwards ? 0 : -1) === end));
      if (!next) break;
      unused.delete(next);
      for (const id of (next[0] === end ? next : next.toReversed()).slice(1)) chain.push(id);
    }
    return chain;
  }

  return ways.flatMap((way) => (unused.delete(way) ? [extend(extend([...way], true).reverse(), false).reverse()] : []));
}
