import { type Bounds, MAX_TILE_ZOOM } from '../../../../contract/map.ts';
import { joinWays, type Line, middleOf, signedArea } from '../geometry.ts';
import type { Shape } from '../tiles.ts';
import { isClosed, type Polygon, polygonsOf } from './areas.ts';
import { seaWithin } from './coast.ts';
import type { Extract } from './extract.ts';
import type { Tags } from './items.ts';
import { areaKindOf, type Drawn, labelOf, lineKindOf, placeKindOf } from './shape-kinds.ts';

/** The zoom from which a ring is about `pixels` across. */
function zoomFor(ring: Line, pixels: number): number {
  return Math.ceil(Math.log2((pixels * 360) / 512 / Math.sqrt(Math.abs(signedArea(ring)))));
}

function* areaShapes({ kind, minZoom }: Drawn, tags: Tags, polygons: Polygon[]): Generator<Shape> {
  const name = kind === 'building' || tags.water === 'river' || tags.waterway ? undefined : labelOf(tags);
  for (const lines of polygons) {
    const [outer = []] = lines;
    yield { layer: 'areas', kind, minZoom: Math.max(minZoom, zoomFor(outer, 2)), lines };
    const namedFrom = zoomFor(outer, 60);
    // The closest tiles serve several zooms, so the names of fountains and flower beds would crowd the first of them.
    const middle = name && namedFrom <= MAX_TILE_ZOOM + 1 && middleOf(outer, true);
    if (middle) yield { layer: 'names', kind, name, minZoom: namedFrom, lines: [[middle]] };
  }
}

/** All that the street map draws. */
export function* shapesOf(extract: Extract, bounds: Bounds): Generator<Shape> {
  const { nodes, taggedNodes, ways, relations } = extract;
  const coast: number[][] = [];
  // A street comes in many short ways, and each alone would be too short for its name.
  const streets = new Map<string, { drawn: Drawn; name?: string; parts: number[][] }>();

  for (const { refs, tags } of ways.values()) {
    if (tags.natural === 'coastline') coast.push(refs);
    const area = isClosed(refs) ? areaKindOf(tags, tags.area === 'yes') : undefined;
    if (area) yield* areaShapes(area, tags, [[nodes.stretchesOf(refs).flat()]]);
    const drawn = area ? undefined : lineKindOf(tags);
    if (!drawn) continue;
    const name = labelOf(tags);
    const key = `${drawn.kind} ${drawn.minZoom} ${name}`;
    const street = streets.get(key) ?? { drawn, name, parts: [] };
    street.parts.push(refs);
    streets.set(key, street);
  }
  for (const { drawn, name, parts } of streets.values()) {
    for (const refs of name ? joinWays(parts) : parts)
      yield { layer: 'lines', ...drawn, name, lines: nodes.stretchesOf(refs) };
  }
  for (const relation of relations.values()) {
    const area = relation.tags.type === 'multipolygon' && areaKindOf(relation.tags, true);
    if (area) yield* areaShapes(area, relation.tags, polygonsOf(extract, relation));
  }
  for (const { tags, lat, lon } of taggedNodes.values()) {
    const [drawn, name] = [placeKindOf(tags), labelOf(tags)];
    if (drawn && name) yield { layer: 'names', ...drawn, name, lines: [[[lon, lat]]] };
  }

  const coastlines = joinWays(coast, { keepDirection: true }).map((refs) => nodes.stretchesOf(refs).flat());
  const { seas, islands } = seaWithin(bounds, coastlines);
  for (const ring of seas) yield { layer: 'areas', kind: 'sea', minZoom: 0, lines: [ring] };
  for (const ring of islands) yield { layer: 'areas', kind: 'island', minZoom: 0, lines: [ring] };
}
