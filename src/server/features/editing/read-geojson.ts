import { meanBy } from 'es-toolkit';
import * as z from 'zod';
import { badFile } from '../../formats/bad-file.ts';
import type { Cells, FileRow } from './columns.ts';

const Pair = z.tuple([z.coerce.string(), z.coerce.string()], z.unknown());
const Ring = z.array(z.tuple([z.number(), z.number()], z.unknown())).min(2);
/** An area, such as a building, stands at the middle of its outline. */
const middleOf = (ring: z.infer<typeof Ring> = []): string[] =>
  [0, 1].map((axis) => meanBy(ring.slice(1), (corner) => Number(corner[axis])).toFixed(7));

const LonLat = z.discriminatedUnion('type', [
  z.object({ type: z.literal('Point'), coordinates: Pair.transform(([lon, lat]) => [lon, lat]) }),
  z.object({ type: z.literal('MultiPoint'), coordinates: z.tuple([Pair]).transform(([[lon, lat]]) => [lon, lat]) }),
  z.object({ type: z.literal('Polygon'), coordinates: z.array(Ring).transform((rings) => middleOf(rings[0])) }),
  z.object({
    type: z.literal('MultiPolygon'),
    coordinates: z.array(z.array(Ring)).transform((areas) => middleOf(areas[0]?.[0])),
  }),
]);
const Feature = z.object({ geometry: z.unknown(), properties: z.record(z.string(), z.unknown()).nullish() });
const Collection = z.union([
  z.object({ features: z.array(z.unknown()), crs: z.unknown().optional() }),
  z.array(z.unknown()).transform((features) => ({ features, crs: undefined })),
  z.looseObject({ type: z.literal('Feature') }).transform((feature) => ({ features: [feature], crs: undefined })),
]);

function textOf(value: unknown): string {
  if (Array.isArray(value)) return value.filter((item) => typeof item === 'string').join(';');
  return typeof value === 'string' || typeof value === 'number' ? String(value) : '';
}

export function parseFeatures(text: string): unknown[] {
  let json: unknown;
  try {
    json = JSON.parse(text);
  } catch (error) {
    throw badFile(`The file is not valid JSON: ${(error as Error).message}`);
  }
  const { data } = Collection.safeParse(json);
  if (!data) throw badFile('The file is JSON, but not GeoJSON: it has no “features”.');
  const system = z.object({ properties: z.object({ name: z.string() }) }).safeParse(data.crs).data?.properties.name;
  if (system && !/CRS:?84|4326|4258|4269/.test(system)) {
    throw badFile(`The coordinates are in ${system.slice(0, 60)}. Export them as WGS 84 (EPSG:4326).`);
  }
  return data.features;
}

export function featureToRow(value: unknown, index: number, cellsOf: (fields: [string, string][]) => Cells): FileRow {
  const { geometry, properties } = Feature.safeParse(value).data ?? {};
  const [lon, lat] = LonLat.safeParse(geometry).data?.coordinates ?? [];
  const cells = cellsOf(Object.entries(properties ?? {}).map(([key, each]) => [key, textOf(each)]));
  const fault = lat === undefined ? 'It has no point or area.' : undefined;
  return { where: `Feature ${index + 1}`, cells: { ...cells, lat, lon }, fault };
}
