import * as z from 'zod';
import { ById, endpoint, FileReply, Id, NoReply, pageOf, queryNumber } from './endpoint.ts';
import { Business, Guide, GuideFields, ListingCategory, ListingFields, Version } from './explore.ts';
import { msg } from './language/words.ts';
import { eventKind } from './realtime.ts';

export const MAX_LISTING_FILE_BYTES = 50_000_000;
export const MAX_LISTING_FILE_ROWS = 200_000;

/** A cash machine or a fountain goes by its type, but a listing needs one or the other. */
const NamedListing = ListingFields.refine(({ name, type }) => name !== '' || type !== '', {
  path: ['name'],
  error: msg('Give a name.'),
});

const PublishableGuide = GuideFields.refine(({ status, body }) => status === 'draft' || body !== '', {
  path: ['body'],
  error: msg('Write the guide before you publish it.'),
});

/** What Excel’s plain “CSV” is saved in, by the language of the computer. */
export const FILE_ENCODINGS = {
  'utf-8': msg('Unicode (UTF-8)'),
  'windows-1252': msg('Western European [text encoding]'),
  'windows-1250': msg('Central European [text encoding]'),
  'windows-1251': msg('Cyrillic [text encoding]'),
  'windows-1253': msg('Greek [text encoding]'),
  'windows-1254': msg('Turkish [text encoding]'),
  'windows-1255': msg('Hebrew [text encoding]'),
  'windows-1256': msg('Arabic [text encoding]'),
  'windows-1257': msg('Baltic [text encoding]'),
  'windows-1258': msg('Vietnamese [text encoding]'),
  'windows-874': msg('Thai [text encoding]'),
  shift_jis: msg('Japanese [text encoding]'),
  'euc-kr': msg('Korean [text encoding]'),
  gbk: msg('Simplified Chinese [text encoding]'),
  big5: msg('Traditional Chinese [text encoding]'),
  macintosh: msg('Western European (Mac) [text encoding]'),
} as const;

const Flag = z.union([z.boolean(), z.stringbool()]);

export const ImportOptions = z.object({
  dryRun: Flag.default(false),
  /** For rows whose own category is missing or unknown. */
  category: ListingCategory.optional(),
  /** The file wins over editors' later changes, and brings deleted listings back. */
  overwrite: Flag.default(false),
  /** Of a CSV file with no byte-order mark. */
  encoding: z.enum(Object.keys(FILE_ENCODINGS)).optional(),
});
export type ImportOptions = z.output<typeof ImportOptions>;

/** Where a row is in its file, such as “Row 7” or “Line 120”, and what it is called. */
const RowLabel = z.object({ where: z.string(), name: z.string() });
const RowRemark = RowLabel.extend({ reason: z.string() });
export type RowRemark = z.infer<typeof RowRemark>;

export const ImportReport = z.object({
  dryRun: z.boolean(),
  added: z.number(),
  updated: z.number(),
  unchanged: z.number(),
  skipped: z.number(),
  /** Rows that were skipped, wholly or in part, so as not to undo someone's work. `overwrite` would apply them. */
  heldBack: z.number(),
  /** The rows that were skipped. */
  problems: z.array(RowRemark),
  /** Rows that are imported, but look wrong. */
  warnings: z.array(RowRemark),
  notes: z.array(z.string()),
  /** The first rows that add or change a listing, as they are stored. */
  preview: z.array(
    RowLabel.extend({
      outcome: z.enum(['added', 'updated']),
      changes: z.array(z.string()),
      ...Business.pick({
        category: true,
        type: true,
        lat: true,
        lon: true,
        hours: true,
        phone: true,
        description: true,
      }).shape,
    }),
  ),
});
export type ImportReport = z.infer<typeof ImportReport>;

export const RowsSaved = z.object({ saved: z.number(), total: z.number() });
export type RowsSaved = z.infer<typeof RowsSaved>;
/** Sent to the editor about once a second while their import is saved. */
export const rowsSaved = eventKind('listing-rows-saved', RowsSaved, ['saved', 'total']);

const EDITORS = ['editor'] as const;
/** The version that the editor started from; null for a new record. */
const Started = { regionId: Id, version: Version.nullable() };
const FromVersion = z.object({ version: queryNumber(Version) });

export const editingApi = {
  readListing: endpoint({
    method: 'GET',
    path: '/editor/listings/:id',
    summary: 'Read a listing of one’s duty region, to edit it',
    access: EDITORS,
    params: ById,
    reply: Business,
  }),
  saveListing: endpoint({
    method: 'PUT',
    path: '/editor/listings/:id',
    summary: 'Create or change a listing; 409 if it has changed since `version`',
    access: EDITORS,
    params: ById,
    body: NamedListing.safeExtend(Started),
    reply: Business,
  }),
  deleteListing: endpoint({
    method: 'DELETE',
    path: '/editor/listings/:id',
    summary: 'Delete a listing; 409 if it has changed since `version`',
    access: EDITORS,
    params: ById,
    query: FromVersion,
    reply: NoReply,
  }),
  listGuides: endpoint({
    method: 'GET',
    path: '/editor/regions/:id/guides',
    summary: 'List a region’s guides, drafts included',
    access: EDITORS,
    params: ById,
    reply: pageOf(Guide.pick({ id: true, title: true, summary: true, status: true })),
  }),
  readGuide: endpoint({
    method: 'GET',
    path: '/editor/guides/:id',
    summary: 'Read a guide of one’s duty region, to edit it',
    access: EDITORS,
    params: ById,
    reply: Guide,
  }),
  saveGuide: endpoint({
    method: 'PUT',
    path: '/editor/guides/:id',
    summary: 'Create, change, publish or unpublish a guide; 409 if it has changed since `version`',
    access: EDITORS,
    params: ById,
    body: PublishableGuide.safeExtend(Started),
    reply: Guide,
  }),
  deleteGuide: endpoint({
    method: 'DELETE',
    path: '/editor/guides/:id',
    summary: 'Delete a guide; 409 if it has changed since `version`',
    access: EDITORS,
    params: ById,
    query: FromVersion,
    reply: NoReply,
  }),
  importListings: endpoint({
    method: 'POST',
    path: '/editor/regions/:id/import',
    summary: 'Import listings from CSV, XLSX, KML, KMZ, GPX or GeoJSON; `dryRun` only reports',
    access: EDITORS,
    params: ById,
    query: ImportOptions,
    upload: { maxBytes: MAX_LISTING_FILE_BYTES },
    reply: ImportReport,
  }),
  exportListings: endpoint({
    method: 'GET',
    path: '/editor/regions/:id/export',
    summary: 'Export a region’s listings as CSV',
    access: EDITORS,
    params: ById,
    reply: FileReply,
  }),
};
