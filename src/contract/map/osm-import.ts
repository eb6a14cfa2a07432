import * as z from 'zod';
import { ById, endpoint, Id, NoReply, queryNumber } from '../endpoint.ts';
import { msg } from '../language/words.ts';
import { MAX_OSM_BYTES } from '../map.ts';

/** A file is sent in parts of this size. The last may be shorter. */
export const OSM_PART_BYTES = 8_000_000;

export function partsIn(sizeBytes: number): number {
  return Math.ceil(sizeBytes / OSM_PART_BYTES);
}

export const FromAddress = z.object({
  from: z.literal('address'),
  url: z.url({ protocol: /^https$/, error: msg('Use an address that starts with https://.') }).max(2000),
});

export const OsmOrder = z.discriminatedUnion('from', [
  z.object({
    from: z.literal('file'),
    sizeBytes: z
      .int()
      .min(1, { error: msg('The file is empty.') })
      .max(MAX_OSM_BYTES, {
        error: msg('The file is larger than the limit of {gigabytes} GB.', { gigabytes: MAX_OSM_BYTES / 1e9 }),
      }),
  }),
  FromAddress,
  z.object({ from: z.literal('overpass') }),
]);
export type OsmOrder = z.infer<typeof OsmOrder>;

export const OsmImport = z.object({
  id: Id,
  status: z.enum(['uploading', 'running', 'done', 'failed', 'cancelled']),
  progress: z.object({
    stage: z.enum(['uploading', 'downloading', 'reading', 'drawing', 'saving']),
    share: z.number().nullable(),
    bytes: z.number().optional(),
  }),
  /** What it brought, or why it failed. */
  outcome: z.string(),
});
export type OsmImport = z.infer<typeof OsmImport>;

export function isUnderWay({ status }: Pick<OsmImport, 'status'>): boolean {
  return status === 'uploading' || status === 'running';
}

export const osmImportApi = {
  start: endpoint({
    method: 'POST',
    path: '/admin/regions/:id/import',
    summary: 'Start importing a region’s OpenStreetMap data',
    access: 'admin',
    params: ById,
    body: OsmOrder,
    reply: OsmImport,
  }),
  latest: endpoint({
    method: 'GET',
    path: '/admin/regions/:id/import',
    summary: 'Read the progress or outcome of a region’s latest import',
    access: 'admin',
    params: ById,
    reply: z.object({ latest: OsmImport.nullable() }),
  }),
  sendPart: endpoint({
    method: 'PUT',
    path: '/admin/imports/:id/parts/:index',
    summary: 'Send the next 8 MB of an import’s file, counting from 0; the last part starts the work',
    access: 'admin',
    params: ById.extend({ index: queryNumber(z.number().int().min(0)) }),
    upload: { maxBytes: OSM_PART_BYTES },
    reply: NoReply,
  }),
  cancel: endpoint({
    method: 'DELETE',
    path: '/admin/imports/:id',
    summary: 'Cancel an import, leaving the region as it was',
    access: 'admin',
    params: ById,
    reply: NoReply,
  }),
};
