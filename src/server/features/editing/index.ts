import { limitAsync, throttle } from 'es-toolkit';
import { editingApi, type ImportReport, type RowsSaved, rowsSaved } from '../../../contract/editing.ts';
import { ClientId } from '../../../contract/endpoint.ts';
import type { Language } from '../../../contract/language/languages.ts';
import { msg } from '../../../contract/language/words.ts';
import { forbidden, invalid } from '../../../contract/problem.ts';
import type { Sql } from '../../db/db.ts';
import type { UserRow } from '../../db/tables/account.ts';
import type { Feature } from '../../feature.ts';
import { route } from '../../http/route.ts';
import { runInSubprocess } from '../../subprocess/run.ts';
import { audit } from '../audit/index.ts';
import {
  deleteGuide,
  deleteListing,
  listGuides,
  loadGuide,
  loadListing,
  type Save,
  saveGuide,
  saveListing,
} from '../explore/index.ts';
import type { Transfer } from './transfer-task.ts';

/** Its parsers are loaded only when a file is read. */
export function loadTransfer(): Promise<typeof import('./transfer.ts')> {
  return import('./transfer.ts');
}

const PROGRESS_EVERY_MS = 1000;

/** Of each kind, which bounds the memory that files take. */
const FILES_AT_ONCE = 2;

const transfer = limitAsync(
  (input: Transfer, fd: number, language: Language, onProgress: (rows: RowsSaved) => void): Promise<ImportReport> => {
    const task = new URL('./transfer-task', import.meta.url);
    return runInSubprocess<Transfer, ImportReport, RowsSaved>(task, input, { fd, language, onProgress });
  },
  FILES_AT_ONCE,
);

export const exportListings = limitAsync(
  async (sql: Sql, regionId: string): Promise<Buffer> => (await import('./export.ts')).exportListings(sql, regionId),
  FILES_AT_ONCE,
);

function onDuty<Record extends { regionId: string }>(user: UserRow, record: Record): Record {
  if (user.dutyRegionId !== record.regionId) throw forbidden(msg('You can edit only your own duty region.'));
  return record;
}

function toSave<Fields>(
  user: UserRow,
  id: string,
  body: Fields & Pick<Save<Fields>, 'regionId' | 'version'>,
): Save<Fields> {
  const { regionId, version } = onDuty(user, body);
  // Other ids are kept for imports.
  if (version === null && !ClientId.safeParse(id).success) throw invalid('id', msg('Use a UUID.'));
  return { id, regionId, editorId: user.id, version, fields: body };
}

/** Deleted records count, so that repeating a deletion is harmless. */
async function checkDuty(sql: Sql, user: UserRow, table: 'listings' | 'guides', id: string): Promise<void> {
  const record = await sql.selectFrom(table).select('regionId').where('id', '=', id).executeTakeFirst();
  if (record) onDuty(user, record);
}

export const editing: Feature = {
  routes: [
    route(editingApi.readListing, async ({ db }, { user, params }) =>
      onDuty(user, await loadListing(db.sql, params.id)),
    ),

    route(editingApi.saveListing, async (ctx, { user, params, body }) => {
      return ctx.db.write((tx) => saveListing(ctx, tx, toSave(user, params.id, body)));
    }),

    route(editingApi.deleteListing, async (ctx, { user, params, query }) => {
      await checkDuty(ctx.db.sql, user, 'listings', params.id);
      await ctx.db.write((tx) => deleteListing(ctx, tx, params.id, query.version));
    }),

    route(editingApi.listGuides, async ({ db }, { user, params }) => {
      const { regionId } = onDuty(user, { regionId: params.id });
      return { items: await listGuides(db.sql, regionId), next: null };
    }),

    route(editingApi.readGuide, async ({ db }, { user, params }) => onDuty(user, await loadGuide(db.sql, params.id))),

    route(editingApi.saveGuide, async (ctx, { user, params, body }) => {
      return ctx.db.write((tx) => saveGuide(ctx, tx, toSave(user, params.id, body)));
    }),

    route(editingApi.deleteGuide, async (ctx, { user, params, query }) => {
      await checkDuty(ctx.db.sql, user, 'guides', params.id);
      await ctx.db.write((tx) => deleteGuide(ctx, tx, params.id, query.version));
    }),

    route(editingApi.importListings, async (ctx, { user, params, query, file, language }) => {
      const { regionId } = onDuty(user, { regionId: params.id });
      const options = { ...query, importerId: user.id };
      const tell = (rows: RowsSaved): void => ctx.realtime.signal([user.id], rowsSaved, rows);
      const onSaved = throttle(tell, PROGRESS_EVERY_MS, { edges: ['leading'] });
      const report = await transfer({ settings: ctx.settings, regionId, options }, file.fd, language, onSaved);
      if (!report.dryRun && report.added + report.updated > 0) {
        await ctx.db.write((tx) =>
          audit(ctx, tx, {
            actorId: user.id,
            action: 'listings.imported',
            facts: { added: report.added, updated: report.updated },
            regionId,
          }),
        );
      }
      return report;
    }),

    route(editingApi.exportListings, async ({ db }, { user, params }) => {
      const { regionId } = onDuty(user, { regionId: params.id });
      return {
        headers: {
          'content-type': 'text/csv; charset=utf-8',
          'content-disposition': 'attachment; filename="listings.csv"',
        },
        content: await exportListings(db.sql, regionId),
      };
    }),
  ],
};
