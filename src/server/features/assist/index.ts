import { assistApi } from '../../../contract/assist.ts';
import type { Feature } from '../../feature.ts';
import { route } from '../../http/route.ts';
import { loadUser, onDuty } from '../account/index.ts';
import { eraseEscalation, escalationRoutes } from './escalations.ts';
import { expireRequests } from './expiry.ts';
import { handOver, openChat, setStatus } from './handling.ts';
import { listOwnRequests, listQueue } from './lists.ts';
import { personalData } from './personal-data.ts';
import { goesWithRequest, loadOwnRequest } from './requests.ts';
import { submitRequest } from './submit.ts';
import { releaseRequests, watchRequest } from './waiting.ts';

export const assist: Feature = {
  routes: [
    route(assistApi.request, (ctx, { user, params, body }) => submitRequest(ctx, user.id, params.id, body)),

    route(assistApi.list, ({ db }, { user, query }) => listOwnRequests(db.sql, user.id, query.cursor)),

    route(assistApi.queue, ({ db }, { user, query }) => listQueue(db.sql, user, query.cursor)),

    route(assistApi.get, ({ db }, { user, params }) => loadOwnRequest(db.sql, user.id, params.id)),

    route(assistApi.setStatus, (ctx, { user, params, body }) =>
      ctx.db.write((tx) => setStatus(ctx, tx, user.id, params.id, body)),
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

    ...escalationRoutes,
  ],
  jobs: [watchRequest, expireRequests],
  releaseWork: releaseRequests,
  holdsChat: goesWithRequest,
  chatErased: eraseEscalation,
  personalData,
};
