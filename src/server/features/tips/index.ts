import { tipsApi } from '../../../contract/tips.ts';
import type { Feature } from '../../feature.ts';
import { route } from '../../http/route.ts';
import { notFound } from '../../not-found.ts';
import { audit } from '../audit/index.ts';
import { loadRegion } from '../regions/index.ts';
import { offerTip } from './offer.ts';
import { approvedTips, findTips, loadTip } from './tips.ts';

export { approvedTips };

export const tips: Feature = {
  routes: [
    route(tipsApi.approved, async ({ db }, { params }) => ({
      items: await approvedTips(db.sql, (await loadRegion(db.sql, params.id)).id),
      next: null,
    })),

    route(tipsApi.list, async ({ db }, { user }) => ({
      items: await findTips(db.sql, (row) =>
        user.role === 'editor'
          ? row('tips.regionId', '=', user.dutyRegionId).and('tips.status', '<>', 'declined')
          : row('authorId', '=', user.id),
      ),
      next: null,
    })),

    route(tipsApi.offer, (ctx, { user, params, body }) => offerTip(ctx, user, params.id, body)),

    route(tipsApi.review, (ctx, { user, params, body }) =>
      ctx.db.write(async (tx) => {
        const { regionId, authorId } = await tx.sql
          .updateTable('tips')
          .set({ status: body.decision })
          .where('id', '=', params.id)
          .where('regionId', '=', user.dutyRegionId)
          .returning(['regionId', 'authorId'])
          .executeTakeFirstOrThrow(() => notFound('tip'));
        await audit(ctx, tx, { actorId: user.id, action: `tip.${body.decision}`, userId: authorId, regionId });
        return loadTip(tx.sql, params.id);
      }),
    ),

    route(tipsApi.withdraw, ({ db }, { user, params }) =>
      db.write(async ({ sql }) => {
        await sql
          .deleteFrom('tips')
          .where((row) => row.and({ id: params.id, authorId: user.id }))
          .returning('id')
          .executeTakeFirstOrThrow(() => notFound('tip'));
      }),
    ),
  ],

  personalData: {
    export: async ({ db }, userId) => ({ tips: await findTips(db.sql, (row) => row('authorId', '=', userId)) }),
    async erase(_ctx, { sql }, userId) {
      await sql.deleteFrom('tips').where('authorId', '=', userId).execute();
    },
  },
};
