import { safetyApi } from '../../../contract/safety.ts';
import type { Feature } from '../../feature.ts';
import { route } from '../../http/route.ts';
import { block, listPeople, unblock } from './people.ts';
import { personalData } from './personal-data.ts';
import { listReportedPosts, reportPost, reviewPost } from './post-reports.ts';
import { reinstate, suspend } from './suspension.ts';
import { dismissUserReport, listUserReports, reportChat, reportUser } from './user-reports.ts';

export const safety: Feature = {
  routes: [
    route(safetyApi.reportPost, (ctx, { user, params, body }) =>
      ctx.db.write((tx) => reportPost(ctx, tx, user, params.id, body.reason)),
    ),

    route(safetyApi.reportedPosts, ({ db }, { user, query }) => listReportedPosts(db.sql, user, query.cursor)),

    route(safetyApi.review, (ctx, { user, params, body }) =>
      ctx.db.write((tx) => reviewPost(ctx, tx, user, params.id, body.decision)),
    ),

    route(safetyApi.reportUser, (ctx, { user, params, body }) =>
      ctx.db.write((tx) =>
        reportUser(ctx, tx, user, { ...body, userId: params.id, regionId: user.regionId, about: 'user', quotes: [] }),
      ),
    ),

    route(safetyApi.reportChat, (ctx, { user, params, body }) =>
      ctx.db.write((tx) => reportChat(ctx, tx, user, params.id, body.reason)),
    ),

    route(safetyApi.userReports, ({ db }, { user, query }) => listUserReports(db.sql, user, query.cursor)),

    route(safetyApi.dismissUserReport, (ctx, { user, params }) =>
      ctx.db.write((tx) => dismissUserReport(ctx, tx, user, params.id)),
    ),

    route(safetyApi.suspend, (ctx, { user, params, body }) =>
      ctx.db.write((tx) => suspend(ctx, tx, user, params.id, body.reason)),
    ),

    route(safetyApi.reinstate, (ctx, { user, params }) => ctx.db.write((tx) => reinstate(ctx, tx, user, params.id))),

    route(safetyApi.suspended, ({ db }, { user, query }) =>
      listPeople(db.sql, { suspendedIn: user.dutyRegionId ?? '' }, query.cursor),
    ),

    route(safetyApi.block, (ctx, { user, params }) => ctx.db.write((tx) => block(ctx, tx, user.id, params.id))),

    route(safetyApi.unblock, ({ db }, { user, params }) => db.write((tx) => unblock(tx, user.id, params.id))),

    route(safetyApi.blocked, ({ db }, { user, query }) => listPeople(db.sql, { blockedBy: user.id }, query.cursor)),
  ],
  personalData,
};
