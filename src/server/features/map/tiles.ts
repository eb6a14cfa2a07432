import { chunk, range } from 'es-toolkit';
import geojsonvt from 'geojson-vt';
import { clipPolygon, clipPolyline } from 'lineclip';
import vtpbf from 'vt-pbf';
import {
  type Bounds,
  boundsOf,
  boundsOfTile,
  contains,
  MAX_TILE_ZOOM,
  MIN_TILE_ZOOM,
  type Tile,
  tilesOver,
} from '../../../contract/map.ts';
import { cornersOf, type Line, type Point, toPosition } from './geometry.ts';

/** Something to draw: a ring and its holes, the stretches of a line, or a name at one point. */
export interface Shape {
  layer: 'areas' | 'lines' | 'names';
  kind: string;
  name?: string;
  minZoom: number;
  lines: Line[];
}

/** Flat coordinates take a quarter of the memory of pairs. */
type Packed = Omit<Shape, 'lines'> & { lines: number[][] };

/** The close tiles are cut for one tile of this zoom at a time, so that memory follows the densest, not the city. */
const BLOCK_ZOOM = 13;
const BLOCK_MARGIN_DEGREES = 0.001;
const MAX_BLOCKS_UNCUT = 4;
const FIRST_ZOOM_WITH_STREET_NAMES = 13;

function clip({ layer, lines }: Shape, bounds: Bounds): Line[] {
  if (layer === 'names') return lines.filter(([point]) => point && contains(bounds, toPosition(point)));
  if (layer === 'lines') return lines.flatMap((line) => (line.length > 1 ? clipPolyline(line, bounds) : []));
  const rings = lines.map((ring) => (ring.length > 2 ? clipPolygon(ring, bounds) : []));
  return rings[0]?.length ? rings.flatMap((ring) => (ring[0] ? [[...ring, ring[0]]] : [])) : [];
}

function widen([west, south, east, north]: Bounds, degrees: number): Bounds {
  return [west - degrees, south - degrees, east + degrees, north + degrees];
}

// untranslated: GeoJSON
function toFeature(shape: Packed): GeoJSON.Feature {
  const coordinates = shape.lines.map((line) => chunk(line, 2));
  const point = { type: 'MultiPoint' as const, coordinates: coordinates.flat() };
  const geometry =
    shape.layer === 'names' ? point : { type: shape.layer === 'areas' ? 'Polygon' : 'MultiLineString', coordinates };
  return { type: 'Feature', properties: shape, geometry: geometry as GeoJSON.Geometry };
}

function encode(features: geojsonvt.Feature[], zoom: number): Uint8Array {
  const layers: Record<string, { features: geojsonvt.Feature[] }> = {};
  const merged = new Map<string, geojsonvt.Feature>();
  for (const { type, geometry, tags } of features) {
    const { layer, kind, minZoom, name: fullName } = tags as Packed;
    if (minZoom > zoom) continue;
    const name = layer === 'lines' && kind !== 'river' && zoom < FIRST_ZOOM_WITH_STREET_NAMES ? undefined : fullName;
    // Lines that look alike share one feature. Areas cannot, since they may overlap.
    const alike = layer === 'lines' && merged.get(`${kind} ${name}`);
    if (alike) {
      alike.geometry.push(...geometry);
      continue;
    }
    const feature = { type, geometry: [...geometry], tags: name ? { kind, name } : { kind } };
    if (layer === 'lines') merged.set(`${kind} ${name}`, feature);
    layers[layer] ??= { features: [] };
    layers[layer].features.push(feature);
  }
  return vtpbf.fromGeojsonVt(layers as never, { version: 2 });
}

function* cut(shapes: Packed[], tiles: Tile[]): Generator<{ tile: Tile; bytes: Uint8Array }> {
  const options = { maxZoom: MAX_TILE_ZOOM, indexMaxZoom: 0, buffer: 96 };
  const index = geojsonvt({ type: 'FeatureCollection', features: shapes.map(toFeature) }, options);
  for (const tile of tiles) {
    const bytes = encode(index.getTile(tile.z, tile.x, tile.y)?.features ?? [], tile.z);
    if (bytes.length > 0) yield { tile, bytes };
  }
}

/** Cuts Mapbox vector tiles for every zoom. `share` is how much of the work is done. */
export function* cutTiles(
  shapes: Iterable<Shape>,
  bounds: Bounds,
): Generator<{ tile: Tile; bytes: Uint8Array; share: number }> {
  const blockOf = ({ z, x, y }: Tile): string =>
    z < BLOCK_ZOOM ? 'far' : `${x >> (z - BLOCK_ZOOM)}/${y >> (z - BLOCK_ZOOM)}`;
  const tiles = range(MIN_TILE_ZOOM, MAX_TILE_ZOOM + 1).flatMap((zoom) => tilesOver(bounds, zoom));
  const blocks = new Map<string, { tiles: Tile[]; shapes: Packed[] }>(
    tiles.map((tile) => [blockOf(tile), { tiles: [], shapes: [] }]),
  );
  for (const tile of tiles) blocks.get(blockOf(tile))?.tiles.push(tile);

  function place(shape: Shape): void {
    const lines = clip(shape, bounds);
    if (lines.length === 0) return;
    const pack = (some: Line[]): Packed => ({
      ...shape,
      minZoom: Math.min(shape.minZoom, MAX_TILE_ZOOM),
      lines: some.map(flatten),
    });
    const packed = pack(lines);
    const reach = widen(boundsOf(lines.flatMap((line) => line.map(toPosition))), BLOCK_MARGIN_DEGREES);
    const touched = tilesOver(reach, BLOCK_ZOOM);
    for (const block of touched) {
      // Or every block would go through the whole of the sea. The cut lies beyond what its tiles show.
      const isWide = touched.length > MAX_BLOCKS_UNCUT;
      const part = isWide
        ? pack(clip({ ...shape, lines }, widen(boundsOfTile(block), 2 * BLOCK_MARGIN_DEGREES)))
        : packed;
      if (part.lines.length > 0) blocks.get(blockOf(block))?.shapes.push(part);
    }
    if (packed.minZoom < BLOCK_ZOOM) blocks.get('far')?.shapes.push(packed);
  }

  place({ layer: 'areas', kind: 'land', minZoom: 0, lines: [cornersOf(bounds)] });
  for (const shape of shapes) place(shape);
  let done = 0;
  for (const block of blocks.values()) {
    for (const made of cut(block.shapes.splice(0), block.tiles)) yield { ...made, share: ++done / tiles.length };
  }
}

function flatten(line: Point[]): number[] {
  const flat: number[] = [];
  for (const [lon, lat] of line) flat.push(lon, lat);
  return flat;
}
