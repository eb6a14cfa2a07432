import { msg } from '../../../contract/language/words.ts';
import { forbidden } from '../../../contract/problem.ts';
import { draftsApi, type ImportedDraft } from '../../../contract/walkabouts/drafts.ts';
import { WalkaboutSummary, walkaboutsApi } from '../../../contract/walkabouts.ts';
import type { Sql } from '../../db/db.ts';
import type { Feature } from '../../feature.ts';
import { route } from '../../http/route.ts';
import { notFound } from '../../not-found.ts';
import { runInSubprocess } from '../../subprocess/run.ts';
import { loadRegion } from '../regions/index.ts';
import { findEditable, loadEditable, publish, removeWalkabout, saveDraft, toSavedDraft, unpublish } from './drafts.ts';
import { DRAFT_FILES, FORMER_TRACKS, PUBLIC_FILES, removeDroppedFiles, removeFormerTracks } from './files.ts';
import { listPrivateWalks, privateWalks } from './private.ts';
import { dutyRegionOf, refuseOutside, routeThrough } from './routes.ts';
import { assembleDraft } from './tellings.ts';

export { publish, saveDraft } from './drafts.ts';
export { savePrivateWalk } from './private.ts';

export async function listWalkabouts(sql: Sql, regionId: string): Promise<WalkaboutSummary[]> {
  const rows = await sql
    .selectFrom('walkabouts')
    .select('summary')
    .where('regionId', '=', regionId)
    .where('ownerId', 'is', null)
    .orderBy('createdAt')
    .execute();
  return rows.flatMap(({ summary }) => (summary ? [WalkaboutSummary.parse(JSON.parse(summary))] : []));
}

export const walkabouts: Feature = {
  routes: [
    route(walkaboutsApi.list, async ({ db }, { params }) => {
      const region = await loadRegion(db.sql, params.id);
      return { items: await listWalkabouts(db.sql, region.id), next: null };
    }),

    route(walkaboutsApi.listPrivate, async ({ db }, { user }) => ({
      items: await listPrivateWalks(db.sql, user.id),
      next: null,
    })),

    route(walkaboutsApi.get, async ({ db }, { user, params }) => {
      const row = await db.sql
        .selectFrom('walkabouts')
        .select(['ownerId', 'published'])
        .where('id', '=', params.id)
        .executeTakeFirst();
      if (!row?.published || (row.ownerId ?? user.id) !== user.id) throw notFound('walkabout');
      return JSON.parse(row.published);
    }),

    route(walkaboutsApi.remove, (ctx, { user, params }) => removeWalkabout(ctx, user, params.id)),

    route(draftsApi.list, async ({ db }, { user }) => {
      const rows = await db.sql
        .selectFrom('walkabouts')
        .select(['id', 'revision', 'publishedRevision', 'draft'])
        .where('regionId', '=', (await dutyRegionOf(db.sql, user)).id)
        .where('ownerId', 'is', null)
        .orderBy('createdAt', 'desc')
        .execute();
      const items = rows
        .map(toSavedDraft)
        .map(({ draft, ...state }) => ({ ...state, title: draft.title, stopCount: draft.stops.length }));
      return { items, next: null };
    }),

    route(draftsApi.get, async ({ db }, { user, params }) => toSavedDraft(await loadEditable(db.sql, user, params.id))),
    route(draftsApi.save, (ctx, { user, params, body }) => saveDraft(ctx, user, params.id, body)),
    route(draftsApi.publish, (ctx, { user, params, body }) => publish(ctx, user, params.id, body.revision)),
    route(draftsApi.unpublish, (ctx, { user, params }) => unpublish(ctx, user, params.id)),

    route(draftsApi.preview, async (ctx, { user, params, query }) => {
      const { walkabout } = await assembleDraft(ctx, await loadEditable(ctx.db.sql, user, params.id), query.language);
      return walkabout;
    }),

    route(draftsApi.route, async (ctx, { user, body }) => {
      const region = await dutyRegionOf(ctx.db.sql, user);
      refuseOutside(region, { stops: body.stops.map((stop) => ({ ...stop, title: '' })), line: null });
      return routeThrough(ctx, region.id, body.stops);
    }),

    route(draftsApi.readTrack, async ({ db }, { user, params, file, language }) => {
      if (params.id !== user.dutyRegionId) throw forbidden(msg('You can edit only your duty region.'));
      const input = { bytes: await file.read(), region: await dutyRegionOf(db.sql, user) };
      return runInSubprocess<typeof input, ImportedDraft>(new URL('./track-file', import.meta.url), input, {
        language,
      });
    }),
  ],
  jobs: [removeDroppedFiles, removeFormerTracks],
  personalData: privateWalks,
  mediaReaders: {
    [PUBLIC_FILES]: 'public',
    [FORMER_TRACKS]: 'public',
    [DRAFT_FILES]: async ({ db }, user, id) => (await findEditable(db.sql, user, id)) !== undefined,
  },
};
