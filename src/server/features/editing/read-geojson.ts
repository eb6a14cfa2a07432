import { isPlainObject } from 'es-toolkit';
import * as z from 'zod';
import { t } from '../../../contract/language/words.ts';
import { badFile } from '../../formats/bad-file.ts';
import { middleOf } from '../../formats/outline.ts';
import type { Cells, FileRow } from './columns.ts';

const NESTS = /^(?:location|geo coordinates|tags|place|contact)$/i;
const MAX_DEPTH = 2;

const Pair = z.tuple([z.coerce.string(), z.coerce.string()], z.unknown());
const Ring = z.array(z.tuple([z.number(), z.number()], z.unknown())).min(2);
function middleOfRing(ring: z.infer<typeof Ring> = []): string[] {
  const { lat, lon } = middleOf(ring.map(([east, north]) => ({ lat: north, lon: east })));
  return [String(lon), String(lat)];
}

// untranslated: GeoJSON's own names
const LonLat = z.discriminatedUnion('type', [
  z.object({ type: z.literal('Point'), coordinates: Pair.transform(([lon, lat]) => [lon, lat]) }),
  z.object({ type: z.literal('MultiPoint'), coordinates: z.tuple([Pair]).transform(([[lon, lat]]) => [lon, lat]) }),
  z.object({ type: z.literal('Polygon'), coordinates: z.array(Ring).transform((rings) => middleOfRing(rings[0])) }),
  z.object({
    type: z.literal('MultiPolygon'),
    coordinates: z.array(z.array(Ring)).transform((areas) => middleOfRing(areas[0]?.[0])),
  }),
]);
const Feature = z.object({
  id: z.unknown().optional(),
  geometry: z.unknown(),
  properties: z.record(z.string(), z.unknown()).nullish(),
});
// untranslated: GeoJSON's own names
const Collection = z.union([
  z.object({ features: z.array(z.unknown()), crs: z.unknown().optional() }),
  z.array(z.unknown()).transform((features) => ({ features, crs: undefined })),
  z.looseObject({ type: z.literal('Feature') }).transform((feature) => ({ features: [feature], crs: undefined })),
]);

function textOf(value: unknown): string {
  if (Array.isArray(value)) return value.filter((item) => typeof item === 'string').join(';');
  return typeof value === 'string' || typeof value === 'number' ? String(value) : '';
}

/** Google keeps a place's name and address under `location`, and OpenStreetMap's tools theirs under `tags`. */
function fieldsOf(properties: Record<string, unknown>, depth = 0): [string, string][] {
  const entries = Object.entries(properties);
  const inner = entries.flatMap(([key, value]) =>
    isPlainObject(value) && depth < MAX_DEPTH && NESTS.test(key) ? fieldsOf(value, depth + 1) : [],
  );
  return [...entries.map(([key, value]): [string, string] => [key, textOf(value)]), ...inner];
}

export function parseFeatures(text: string): unknown[] {
  let json: unknown;
  try {
    json = JSON.parse(text);
  } catch (error) {
    throw badFile(t('The file is not valid JSON: {cause}', { cause: (error as Error).message }));
  }
  const { data } = Collection.safeParse(json);
  if (!data) throw badFile(t('The file is JSON, but not GeoJSON: it has no “features”.'));
  const system = z.object({ properties: z.object({ name: z.string() }) }).safeParse(data.crs).data?.properties.name;
  if (system && !/CRS:?84|4326|4258|4269/.test(system)) {
    throw badFile(
      t('The coordinates are in {system}. Export them as WGS 84 (EPSG:4326).', { system: system.slice(0, 60) }),
    );
  }
  return data.features;
}

export function featureToRow(value: unknown, index: number, cellsOf: (fields: [string, string][]) => Cells): FileRow {
  const { id, geometry, properties } = Feature.safeParse(value).data ?? {};
  const [lon, lat] = LonLat.safeParse(geometry).data?.coordinates ?? [];
  const cells = cellsOf([...fieldsOf(properties ?? {}), ['id', textOf(id)]]);
  const where = { unit: 'feature', number: index + 1 } as const;
  // Google writes 0, 0 for a place of which it gives only the link.
  if (lat === '0' && lon === '0' && (cells.lat || cells.mapLink)) return { where, cells };
  return { where, cells: { ...cells, lat, lon }, fault: lat === undefined ? t('It has no point or area.') : undefined };
}
