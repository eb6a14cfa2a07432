import { CHAT_CATEGORIES } from '../../../contract/chat.ts';
import { toTimestamp } from '../../../contract/endpoint.ts';
import { spokenLanguagesApi } from '../../../contract/spoken-languages.ts';
import { staffingApi } from '../../../contract/staffing.ts';
import type { Feature } from '../../feature.ts';
import { route } from '../../http/route.ts';
import { loadRegion } from '../regions/index.ts';
import { coverOf } from './cover.ts';
import { forgetLanguages, languagesSpokenBy, setLanguages } from './languages.ts';
import { listSavedReplies, savedReplyRoutes } from './saved-replies.ts';
import { beginShift, endShift, lapseShift, renewShift, shiftEndOf } from './shifts.ts';

export { renewShift } from './shifts.ts';

export const staffing: Feature = {
  routes: [
    route(staffingApi.cover, async (ctx, { user, params }) => {
      const { id } = await loadRegion(ctx.db.sql, params.id);
      return {
        items: await Promise.all(CHAT_CATEGORIES.map((category) => coverOf(ctx, user.id, id, category))),
        next: null,
      };
    }),

    route(staffingApi.shift, async ({ db }, { user }) => {
      const endsAt = await shiftEndOf(db.sql, user.id);
      return { endsAt: endsAt === undefined ? null : toTimestamp(endsAt) };
    }),

    route(staffingApi.renewShift, async (ctx, { user }) => ({
      endsAt: toTimestamp(await ctx.db.write((tx) => renewShift(ctx, tx, user.id))),
    })),

    route(spokenLanguagesApi.get, async ({ db }, { user }) => ({
      languages: await languagesSpokenBy(db.sql, [user.id]),
    })),

    route(spokenLanguagesApi.set, async (ctx, { user, body }) => {
      await ctx.db.write((tx) => setLanguages(ctx, tx, user.id, body.languages));
      return body;
    }),

    ...savedReplyRoutes,
  ],

  jobs: [lapseShift],

  async userChanged(ctx, tx, before, after) {
    const isSameDuty = before.role === after.role && before.dutyRegionId === after.dutyRegionId;
    if (isSameDuty && before.available === after.available) return;
    await endShift(ctx, tx, before.id);
    if (after.available) await beginShift(ctx, tx, after);
  },

  personalData: {
    async export({ db }, userId) {
      const shifts = await db.sql.selectFrom('shifts').selectAll().where('userId', '=', userId).execute();
      return {
        savedReplies: await listSavedReplies(db.sql, userId),
        spokenLanguages: await languagesSpokenBy(db.sql, [userId]),
        shifts: shifts.map(({ role, regionId, startedAt, endsAt }) => ({
          role,
          regionId,
          startedAt: toTimestamp(startedAt),
          endsAt: toTimestamp(endsAt),
        })),
      };
    },
    async erase(ctx, tx, userId) {
      await endShift(ctx, tx, userId);
      await tx.sql.deleteFrom('savedReplies').where('userId', '=', userId).execute();
      await forgetLanguages(tx, userId);
      // The hours stay on record as covered.
      await tx.sql.updateTable('shifts').set({ userId: null }).where('userId', '=', userId).execute();
    },
  },
};
