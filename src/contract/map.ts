import { clamp, range } from 'es-toolkit';
import * as z from 'zod';
import { ById, endpoint, FileReply, Id, queryNumber } from './endpoint.ts';
import type { Position } from './geo.ts';
import { formatDate } from './language/formats.ts';
import { msg } from './language/words.ts';

export const MIN_TILE_ZOOM = 8;
/** Closer views enlarge these tiles, which are exact to about 30 cm. */
export const MAX_TILE_ZOOM = 15;
export const MAX_OSM_BYTES = 2_000_000_000;
// untranslated: the credit as the data’s licence words it
export const OSM_CREDIT = '© OpenStreetMap contributors';
export const OSM_COPYRIGHT_URL = 'https://www.openstreetmap.org/copyright';

export const Bounds = z.tuple([z.number(), z.number(), z.number(), z.number()]).meta({
  description: 'West, south, east and north, in degrees',
});
export type Bounds = z.infer<typeof Bounds>;

export const StreetMap = z.object({
  /** New with every import, so a tile's address never changes its content. */
  id: Id,
  bounds: Bounds,
  dataDate: z.string().nullable().meta({ format: 'date' }),
  sizeBytes: z.number(),
  /** The Chinese, Japanese and Korean characters in its labels, so that a device draws only those. */
  ideographs: z.string(),
});
export type StreetMap = z.infer<typeof StreetMap>;

export const Tile = z.object({ z: z.number(), x: z.number(), y: z.number() });
export type Tile = z.infer<typeof Tile>;

export function tileName({ z: zoom, x, y }: Tile): string {
  return `${zoom}/${x}/${y}`;
}

export function boundsOfTile({ z: zoom, x, y }: Tile): Bounds {
  const lonAt = (column: number): number => (column / 2 ** zoom) * 360 - 180;
  const latAt = (row: number): number => (Math.atan(Math.sinh(Math.PI * (1 - (2 * row) / 2 ** zoom))) * 180) / Math.PI;
  return [lonAt(x), latAt(y + 1), lonAt(x + 1), latAt(y)];
}

export function tilesOver([west, south, east, north]: Bounds, zoom: number): Tile[] {
  const indexAt = (share: number): number => clamp(Math.floor(share * 2 ** zoom), 0, 2 ** zoom - 1);
  const columnAt = (lon: number): number => indexAt((lon + 180) / 360);
  const rowAt = (lat: number): number => indexAt((1 - Math.asinh(Math.tan((lat * Math.PI) / 180)) / Math.PI) / 2);
  const rows = range(rowAt(north), rowAt(south) + 1);
  return range(columnAt(west), columnAt(east) + 1).flatMap((x) => rows.map((y) => ({ z: zoom, x, y })));
}

export function boundsAround({ lat, lon }: Position, radiusM: number): Bounds {
  const tall = radiusM / 111_195;
  const wide = tall / Math.cos((lat * Math.PI) / 180);
  return [Math.max(-180, lon - wide), Math.max(-85, lat - tall), Math.min(180, lon + wide), Math.min(85, lat + tall)];
}

export function boundsOf(positions: Iterable<Position>): Bounds {
  let [west, south, east, north] = [180, 90, -180, -90];
  for (const { lat, lon } of positions) {
    west = Math.min(west, lon);
    south = Math.min(south, lat);
    east = Math.max(east, lon);
    north = Math.max(north, lat);
  }
  return [west, south, east, north];
}

export function middleOfBounds([west, south, east, north]: Bounds): Position {
  return { lat: (south + north) / 2, lon: (west + east) / 2 };
}

export function overlaps(a: Bounds, b: Bounds): boolean {
  return a[0] <= b[2] && a[2] >= b[0] && a[1] <= b[3] && a[3] >= b[1];
}

export function contains(bounds: Bounds, { lat, lon }: Position): boolean {
  return lon >= bounds[0] && lon <= bounds[2] && lat >= bounds[1] && lat <= bounds[3];
}

/** Such as "19 July 2020". */
export function formatDataDate(date: string): string {
  return formatDate(new Date(date), { dateStyle: 'long', timeZone: 'UTC' });
}

export const IMPORT_STAGES = {
  downloading: msg('Downloading'),
  reading: msg('Reading the data'),
  drawing: msg('Drawing the street map'),
  saving: msg('Saving'),
};

export interface ImportProgress {
  stage: keyof typeof IMPORT_STAGES;
  /** Of this stage, from 0 to 1; null where it cannot be known. */
  share: number | null;
  /** Downloaded so far. */
  bytes?: number;
}

const TileIndex = queryNumber(z.number().int().min(0));

export const mapApi = {
  streetMap: endpoint({
    method: 'GET',
    path: '/regions/:id/map',
    summary: 'Describe a region’s street map; null where it has none',
    access: 'public',
    params: ById,
    reply: z.object({ map: StreetMap.nullable() }),
  }),
  tiles: endpoint({
    method: 'GET',
    path: '/maps/:id/tiles',
    summary: 'List all of a street map’s tiles, with their sizes',
    access: 'public',
    params: ById,
    reply: z.object({ items: z.array(Tile.extend({ sizeBytes: z.number() })), next: z.null() }),
  }),
  tile: endpoint({
    method: 'GET',
    path: '/maps/:id/tiles/:z/:x/:y',
    summary: 'Read a Mapbox vector tile; it is empty where there is nothing to draw',
    access: 'public',
    params: ById.extend({ z: TileIndex, x: TileIndex, y: TileIndex }),
    reply: FileReply,
  }),
};
