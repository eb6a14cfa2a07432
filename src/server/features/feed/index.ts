import { feedApi } from '../../../contract/feed.ts';
import type { Feature } from '../../feature.ts';
import { route } from '../../http/route.ts';
import { loadRegion } from '../regions/index.ts';
import { deletePost } from './deletion.ts';
import { personalData } from './personal-data.ts';
import { POST_MEDIA, photoReaders } from './photos.ts';
import { findNearbyListings } from './places.ts';
import { loadReadablePost, readFeed, readOwnPosts, selectVisiblePosts, toPost } from './posts.ts';
import { renderPublicPage } from './public-page.ts';
import { answerSmile } from './smiles.ts';
import { answerSave } from './writing.ts';

export { passOnReportedPosts } from './deletion.ts';
export { moderatePost } from './moderation.ts';
export { announceReports, hasEditor, moderatorsOf, regionsModeratedBy } from './moderators.ts';
export { prunePhotos } from './photos.ts';
export { loadPost, loadReadablePost, lockPost, selectPostRows, toPost } from './posts.ts';
export { setSmile } from './smiles.ts';
export { savePost } from './writing.ts';

export const feed: Feature = {
  routes: [
    route(feedApi.list, async ({ db }, { user, params, query }) => {
      const page = await readFeed(db.sql, user.id, query.cursor, params.id);
      if (page.items.length === 0) await loadRegion(db.sql, params.id);
      return page;
    }),

    route(feedApi.own, ({ db }, { user, query }) => readOwnPosts(db.sql, user.id, query.cursor)),

    route(feedApi.lookUp, async ({ db }, { user, body }) => {
      const rows = await selectVisiblePosts(db.sql, user.id).where('posts.id', 'in', body.ids).execute();
      return { items: rows.map(toPost), next: null };
    }),

    route(feedApi.get, ({ db }, { user, params }) => loadReadablePost(db.sql, user.id, params.id)),

    route(feedApi.save, answerSave),

    route(feedApi.remove, (ctx, { user, params }) => ctx.db.write((tx) => deletePost(ctx, tx, user, params.id))),

    route(feedApi.smile, (ctx, call) => answerSmile(ctx, call, true)),

    route(feedApi.unsmile, (ctx, call) => answerSmile(ctx, call, false)),

    route(feedApi.nearbyListings, async (ctx, { params, query }) => ({
      items: await findNearbyListings(ctx, params.id, query),
      next: null,
    })),

    route(feedApi.placeName, async ({ geocoder }, { query }) => ({
      name: (await geocoder.placeAt(query)) ?? null,
      attribution: geocoder.attribution,
    })),

    route(feedApi.publicPage, (ctx, { params, headers, language }) =>
      renderPublicPage(ctx, params.id, headers.host, language),
    ),
  ],
  personalData,
  mediaReaders: { [POST_MEDIA]: photoReaders },
};
