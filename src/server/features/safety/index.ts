import { safetyApi } from '../../../contract/safety.ts';
import type { Feature } from '../../feature.ts';
import { route } from '../../http/route.ts';
import { expireReports } from './expiry.ts';
import { leaveStandIn, resumeCase } from './former-accounts.ts';
import { asModerator, handOverReports } from './moderator.ts';
import { block, listPeople, unblock } from './people.ts';
import { personalData } from './personal-data.ts';
import { reportedPhotos, reportPost } from './post-reports.ts';
import { listReportedPosts, reviewPost } from './review.ts';
import { reinstate, suspend } from './suspension.ts';
import { dismissUserReport, listUserReports, reportChat, reportUser } from './user-reports.ts';

export const safety: Feature = {
  routes: [
    route(safetyApi.reportPost, (ctx, { user, params, body }) =>
      ctx.db.write((tx) => reportPost(ctx, tx, user, params.id, body.reason)),
    ),

    route(safetyApi.reportedPosts, async ({ db }, { user, query }) =>
      listReportedPosts(db.sql, await asModerator(db.sql, user), query.cursor),
    ),

    route(safetyApi.review, (ctx, { user, params, body }) =>
      ctx.db.write(async (tx) => reviewPost(ctx, tx, await asModerator(tx.sql, user), params.id, body.decision)),
    ),

    route(safetyApi.reportUser, (ctx, { user, params, body }) =>
      ctx.db.write((tx) =>
        reportUser(ctx, tx, user, { ...body, userId: params.id, regionId: user.regionId, about: 'user', quotes: [] }),
      ),
    ),

    route(safetyApi.reportChat, (ctx, { user, params, body }) =>
      ctx.db.write((tx) => reportChat(ctx, tx, user, params.id, body.reason)),
    ),

    route(safetyApi.userReports, async ({ db }, { user, query }) =>
      listUserReports(db.sql, await asModerator(db.sql, user), query.cursor),
    ),

    route(safetyApi.dismissUserReport, (ctx, { user, params }) =>
      ctx.db.write(async (tx) => dismissUserReport(ctx, tx, await asModerator(tx.sql, user), params.id)),
    ),

    route(safetyApi.suspend, (ctx, { user, params, body }) =>
      ctx.db.write(async (tx) => suspend(ctx, tx, await asModerator(tx.sql, user), params.id, body.reason)),
    ),

    route(safetyApi.reinstate, (ctx, { user, params }) =>
      ctx.db.write(async (tx) => reinstate(ctx, tx, await asModerator(tx.sql, user), params.id)),
    ),

    route(safetyApi.suspended, async ({ db }, { user, query }) =>
      listPeople(db.sql, { suspendedIn: (await asModerator(db.sql, user)).regionIds }, query.cursor),
    ),

    route(safetyApi.block, (ctx, { user, params }) => ctx.db.write((tx) => block(ctx, tx, user.id, params.id))),

    route(safetyApi.unblock, (ctx, { user, params }) => ctx.db.write((tx) => unblock(ctx, tx, user.id, params.id))),

    route(safetyApi.blocked, ({ db }, { user, query }) => listPeople(db.sql, { blockedBy: user.id }, query.cursor)),
  ],
  personalData,
  jobs: [expireReports],
  userAdded: resumeCase,
  userChanged: handOverReports,
  userLeaving: leaveStandIn,
  photosHeld: reportedPhotos,
};
