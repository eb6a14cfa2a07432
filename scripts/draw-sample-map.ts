// Redraws the sample's outline of Porto: npx tsx scripts/draw-sample-map.ts porto.osm.pbf
import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { countBy, groupBy } from 'es-toolkit';
import { clipPolygon, clipPolyline } from 'lineclip';
import { type Bounds, OSM_COPYRIGHT_URL, OSM_CREDIT } from '../src/contract/map.ts';
import { SAMPLE_MAP_FILE } from '../src/server/demo/map.ts';
import { joinWays, type Line, signedArea } from '../src/server/features/map/geometry.ts';
import { buildGraph, UNITS_PER_DEGREE } from '../src/server/features/map/graph.ts';
import { readExtract } from '../src/server/features/map/osm/extract.ts';
import { labelOf, lineKindOf } from '../src/server/features/map/osm/shape-kinds.ts';
import { shapesOf } from '../src/server/features/map/osm/shapes.ts';
import { isWalkable } from '../src/server/features/map/osm/walk-kinds.ts';
import { OUTLINE_UNITS_PER_DEGREE, type Outline } from '../src/server/features/map/outline.ts';

const BOUNDS: Bounds = [-8.6212, 41.1247, -8.5937, 41.1561];
/** Lesser streets and paths are kept only here, for walkabouts to follow. */
const CENTRE: Bounds = [-8.6212, 41.135, -8.603, 41.1525];
const TOLERANCE_DEGREES = 2.5e-5;
const MIN_AREA_SQUARE_DEGREES = 3e-7;

const everything = { isWanted: () => true, isPlainBuilding: () => false };
const extract = await readExtract(process.argv[2] ?? '', [-9, 41, -8, 42], everything, () => undefined);

const candidates = [...extract.ways.values()].flatMap(({ refs, tags }) => {
  const drawn = lineKindOf(tags);
  const isOnFoot = isWalkable(tags) && tags.footway !== 'sidewalk' && !tags.service && !tags.indoor;
  if (!isOnFoot && !(drawn && drawn.minZoom <= 11)) return [];
  const { kind, minZoom } = drawn ?? { kind: 'path', minZoom: 15 };
  const name = labelOf({ name: tags['bridge:name'] ?? tags.name });
  return [
    { refs, look: { kind, minZoom, name: kind === 'rail' ? undefined : name, isWalkable: isOnFoot || undefined } },
  ];
});
// Garden paths and other scraps that lead nowhere would only be clutter.
const graph = buildGraph(candidates.flatMap(({ refs }) => extract.nodes.stretchesOf(refs)));
const joined = new Set(
  [...graph.networks].flatMap((network, point) => (network < 0 ? [] : `${graph.lons[point]},${graph.lats[point]}`)),
);
const ways = candidates.filter(({ refs, look }) => {
  const start = extract.nodes.stretchesOf(refs)[0]?.[0] ?? [];
  return look.minZoom <= 11 || joined.has(String(start.map((degrees) => Math.round(degrees * UNITS_PER_DEGREE))));
});
const uses = countBy(
  ways.flatMap(({ refs }) => extract.nodes.stretchesOf(refs).flat()),
  String,
);

/** Drops the points that neither bend the line nor join another. */
function toSteps(line: Line): number[] {
  const kept: Line = [];
  for (const [index, point] of line.entries()) {
    const [from, to] = [kept.at(-1), line[index + 1]];
    const offset =
      from && to && Math.abs(2 * signedArea([from, point, to])) / Math.hypot(to[0] - from[0], to[1] - from[1]);
    if (offset === undefined || offset > TOLERANCE_DEGREES || (uses[String(point)] ?? 0) > 1) kept.push(point);
  }
  const units = kept
    .flat()
    .map((degrees, index) => Math.round((degrees - (BOUNDS[index % 2] ?? 0)) * OUTLINE_UNITS_PER_DEGREE));
  return units.map((unit, index) => unit - (units[index - 2] ?? 0));
}

const shapes: Outline['shapes'] = [];
for (const { lines, ...shape } of shapesOf(extract, BOUNDS)) {
  const outer = clipPolygon(lines[0] ?? [], BOUNDS);
  const isArea = shape.layer === 'areas' && ['water', 'green'].includes(shape.kind);
  if (isArea && Math.abs(signedArea(outer)) > MIN_AREA_SQUARE_DEGREES)
    shapes.push({ ...shape, lines: [toSteps(outer)] });
  if (shape.layer === 'names' && shape.minZoom <= 14 && outer.length > 0)
    shapes.push({ ...shape, lines: lines.map(toSteps) });
}
for (const group of Object.values(groupBy(ways, ({ look }) => JSON.stringify(look)))) {
  const look = group[0]?.look;
  if (!look) continue;
  const stretches = joinWays(group.map(({ refs }) => refs)).flatMap((refs) => extract.nodes.stretchesOf(refs));
  const lines = stretches.flatMap((line) => clipPolyline(line, look.minZoom <= 11 ? BOUNDS : CENTRE)).map(toSteps);
  if (lines.length > 0) shapes.push({ layer: 'lines', ...look, lines });
}

const credit = `Simplified from data ${OSM_CREDIT}, under the ODbL: ${OSM_COPYRIGHT_URL}`;
const outline: Outline = { credit, dataDate: extract.date ?? '', bounds: BOUNDS, shapes };
mkdirSync(dirname(SAMPLE_MAP_FILE), { recursive: true });
writeFileSync(SAMPLE_MAP_FILE, `${JSON.stringify(outline)}\n`);
