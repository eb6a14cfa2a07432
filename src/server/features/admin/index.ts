import { nameChanged } from '../../../contract/account.ts';
import { adminApi } from '../../../contract/admin.ts';
import type { Feature } from '../../feature.ts';
import { route } from '../../http/route.ts';
import { administrators, toUser } from '../account/index.ts';
import { audit } from '../audit/index.ts';
import { addRegion, loadRegion, planRegion } from '../regions/index.ts';
import { listAuditLog } from './audit-log.ts';
import { listDuty } from './duty.ts';
import { reportOn } from './report.ts';
import { changeStaff, hasAppointment, listStaff } from './staff.ts';

export { auditRoleChange } from './staff.ts';

export const admin: Feature = {
  routes: [
    route(adminApi.duty, async ({ db }) => ({ items: await listDuty(db.sql), next: null })),

    route(adminApi.staff, ({ db }, { query }) => listStaff(db.sql, query)),

    route(adminApi.changeStaff, async (ctx, { user, params, body }) =>
      toUser(await ctx.db.write((tx) => changeStaff(ctx, tx, user.id, params.id, body))),
    ),

    route(adminApi.addRegion, async (ctx, { user, body }) => {
      const region = await planRegion(ctx.db.sql, body.name, body.countryCode, body);
      return ctx.db.write(async (tx) => {
        await audit(ctx, tx, { actorId: user.id, action: 'region.added', regionId: region.id });
        return addRegion(tx, region, ctx.clock.now());
      });
    }),

    route(adminApi.report, async (ctx, { params, query }) =>
      reportOn(ctx, await loadRegion(ctx.db.sql, params.id), query),
    ),

    route(adminApi.auditLog, ({ db }, { query, language }) => listAuditLog(db.sql, query.cursor, language)),
  ],

  async userChanged({ realtime }, tx, before, after) {
    if (before.displayName !== after.displayName && hasAppointment(after))
      await realtime.publish(tx, await administrators(tx.sql), nameChanged, null);
  },
};
