import { clamp, minBy } from 'es-toolkit';
import { clipPolyline } from 'lineclip';
import { type Bounds, contains } from '../../../../contract/map.ts';
import { cornersOf, type Line, type Point, signedArea, toPosition } from '../geometry.ts';

/** Where a point is nearest to the edge, and how far round clockwise that is: from 0 at the north-west corner to 4. */
function onEdge([west, south, east, north]: Bounds, [lon, lat]: Point): { point: Point; turn: number } {
  const across = clamp((lon - west) / (east - west), 0, 1);
  const down = clamp((north - lat) / (north - south), 0, 1);
  const sides: { gap: number; point: Point; turn: number }[] = [
    { gap: north - lat, point: [lon, north], turn: across },
    { gap: east - lon, point: [east, lat], turn: 1 + down },
    { gap: lat - south, point: [lon, south], turn: 3 - across },
    { gap: lon - west, point: [west, lat], turn: 4 - down },
  ];
  return sides.reduce((best, side) => (side.gap < best.gap ? side : best));
}

/**
 * OpenStreetMap has no sea, only coastlines with the land on their left. Each stretch that crosses
 * the map is followed clockwise along the map's edge to the next, which encloses the water.
 */
export function seaWithin(bounds: Bounds, coastlines: Line[]): { seas: Line[]; islands: Line[] } {
  const corners = cornersOf(bounds);
  const islands: Line[] = [];
  const seas: Line[] = [];
  const shores: Line[] = [];
  for (const line of coastlines) {
    const outside = line.findIndex((point) => !contains(bounds, toPosition(point)));
    const isRing = String(line[0]) === String(line.at(-1));
    if (isRing && outside < 0) (signedArea(line) > 0 ? islands : seas).push(line);
    else shores.push(...clipPolyline(isRing ? [...line.slice(outside), ...line.slice(1, outside + 1)] : line, bounds));
  }
  if (shores.length === 0 && islands.length > 0) seas.push(corners);

  const all = shores.map((line) => ({
    line,
    from: onEdge(bounds, line[0] as Point),
    to: onEdge(bounds, line.at(-1) as Point),
  }));
  const unused = new Set(all);
  for (const first of unused) {
    const ring: Line[] = [];
    for (let shore = first; unused.delete(shore); ) {
      const { turn } = shore.to;
      const ahead = (other: typeof first): number => (other.from.turn - turn + 4) % 4;
      const next = minBy([...unused, first], ahead) ?? first;
      ring.push([shore.from.point], shore.line, [shore.to.point]);
      for (let corner = Math.floor(turn) + 1; corner <= turn + ahead(next); corner++)
        ring.push([corners[corner % 4] as Point]);
      shore = next;
    }
    seas.push(ring.flat());
  }
  return { seas, islands };
}
