import { assistApi } from '../../../contract/assist.ts';
import type { Feature } from '../../feature.ts';
import { route } from '../../http/route.ts';
import { loadUser, onDuty } from '../account/index.ts';
import { correctRequest, reportArrival } from './corrections.ts';
import { announceFollower, releaseEscalations, watchEscalation } from './escalation/follow-up.ts';
import { eraseEscalation } from './escalation/records.ts';
import { escalationRoutes } from './escalation/routes.ts';
import { expireRequests } from './expiry.ts';
import { handBack, handOver } from './hand-over.ts';
import { openChat, setStatus } from './handling.ts';
import { isAnyoneWaiting, listOwnRequests, listQueue } from './lists.ts';
import { personalData } from './personal-data.ts';
import { releaseRequests, withdrawEndedRequests } from './release.ts';
import { goesWithRequest, loadOwnRequest } from './requests.ts';
import { submitRequest } from './submit.ts';
import { watchRequest } from './waiting.ts';

export { listOpenRequests } from './lists.ts';
export { listNeverAccepted } from './missed.ts';

export const assist: Feature = {
  routes: [
    route(assistApi.request, (ctx, { user, params, body }) => submitRequest(ctx, user.id, params.id, body)),

    route(assistApi.list, ({ db }, { user, query }) => listOwnRequests(db.sql, user.id, query.cursor)),

    route(assistApi.queue, ({ db }, { user, query }) => listQueue(db.sql, user, query.cursor)),

    route(assistApi.get, ({ db }, { user, params }) => loadOwnRequest(db.sql, user.id, params.id)),

    route(assistApi.setStatus, (ctx, { user, params, body }) =>
      ctx.db.write((tx) => setStatus(ctx, tx, user.id, params.id, body)),
    ),

    route(assistApi.correct, (ctx, { user, params, body, query }) =>
      correctRequest(ctx, user.id, params.id, body, query),
    ),

    route(assistApi.reportArrival, (ctx, { user, params, body }) =>
      ctx.db.write((tx) => reportArrival(ctx, tx, user.id, params.id, body.hasArrived)),
    ),

    route(assistApi.chat, (ctx, { user, params }) => ctx.db.write((tx) => openChat(ctx, tx, user.id, params.id))),

    route(assistApi.colleagues, async ({ db }, { user }) => {
      const ids = await onDuty(db.sql, user.dutyRegionId ?? '', 'operator');
      const others = await Promise.all(ids.filter((id) => id !== user.id).map((id) => loadUser(db.sql, id)));
      return { items: others.sort((a, b) => a.displayName.localeCompare(b.displayName)), next: null };
    }),

    route(assistApi.handOver, (ctx, { user, params, body }) =>
      ctx.db.write((tx) => handOver(ctx, tx, user.id, params.id, body.operatorId)),
    ),

    route(assistApi.handBack, (ctx, { user, params }) => ctx.db.write((tx) => handBack(ctx, tx, user.id, params.id))),

    ...escalationRoutes,
  ],

  jobs: [watchRequest, watchEscalation, expireRequests],

  async releaseWork(ctx, tx, staffId) {
    await releaseRequests(ctx, tx, staffId);
    await releaseEscalations(ctx, tx, staffId);
  },

  async userChanged(ctx, tx, before, after) {
    if (before.role !== 'operator') return;
    if (after.role !== before.role) await withdrawEndedRequests(tx, before.id);
    else if (after.available !== before.available) await announceFollower(ctx, tx, before.id);
  },

  isAnyoneWaiting,
  holdsChat: goesWithRequest,
  chatErased: eraseEscalation,
  personalData,
};
