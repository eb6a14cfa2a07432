import { createHash } from 'node:crypto';
import { toTimestamp } from '../../../contract/endpoint.ts';
import { msg } from '../../../contract/language/words.ts';
import { notificationsApi } from '../../../contract/notifications.ts';
import { invalid } from '../../../contract/problem.ts';
import type { Feature } from '../../feature.ts';
import { sessionIdOf } from '../../http/authenticate.ts';
import { route } from '../../http/route.ts';
import { channelFor, deliverNotification } from './notify.ts';

export { type Alert, notify } from './notify.ts';

/** One more replaces the one that was opened least recently. */
const MAX_DEVICES = 10;

function deviceIdOf(address: string): string {
  return createHash('sha256').update(address).digest('base64url');
}

export const notifications: Feature = {
  routes: [
    route(notificationsApi.webPushKey, async ({ push }) => ({ publicKey: await push.web.publicKey() })),

    route(notificationsApi.subscribe, async (ctx, { user, body, headers }) => {
      if (!channelFor(ctx, body)?.accepts(body)) {
        throw invalid('address', msg('This server cannot send notifications through that push service.'));
      }
      const sessionId = await sessionIdOf(ctx, headers);
      const device = { userId: user.id, sessionId, target: JSON.stringify(body), subscribedAt: ctx.clock.now() };
      await ctx.db.write(async ({ sql }) => {
        await sql
          .insertInto('pushDevices')
          .values({ id: deviceIdOf(body.address), ...device })
          .onConflict((clash) => clash.column('id').doUpdateSet(device))
          .execute();
        const own = sql.selectFrom('pushDevices').select('id').where('userId', '=', user.id);
        await sql
          .deleteFrom('pushDevices')
          .where('userId', '=', user.id)
          .where('id', 'not in', own.orderBy('subscribedAt', 'desc').limit(MAX_DEVICES))
          .execute();
      });
    }),

    route(notificationsApi.unsubscribe, async ({ db }, { user, body }) => {
      const own = { id: deviceIdOf(body.address), userId: user.id };
      await db.write(({ sql }) =>
        sql
          .deleteFrom('pushDevices')
          .where((row) => row.and(own))
          .execute(),
      );
    }),
  ],

  jobs: [deliverNotification],

  personalData: {
    async export({ db }, userId) {
      const rows = await db.sql.selectFrom('pushDevices').select('subscribedAt').where('userId', '=', userId).execute();
      return { notifiedDevices: rows.map((row) => ({ subscribedAt: toTimestamp(row.subscribedAt) })) };
    },
    async erase(_ctx, { sql }, userId) {
      await sql.deleteFrom('pushDevices').where('userId', '=', userId).execute();
    },
  },
};
