import * as z from 'zod';
import { invitationsApi } from '../../../contract/account/invitations.ts';
import { DAY_MS } from '../../clock.ts';
import type { Feature } from '../../feature.ts';
import { route } from '../../http/route.ts';
import { defineJob } from '../../jobs/jobs.ts';
import { toUser } from '../account/index.ts';
import { acceptInvitation, checkInvitation } from './accept.ts';
import { issueInvitation, listInvitations, toInvitation, withdrawInvitation } from './invitations.ts';

export { issueInvitation, listInvitations, withdrawInvitation };

const sweepInvitations = defineJob({
  kind: 'sweep-invitations',
  payload: z.null(),
  everyMs: DAY_MS,
  async run({ db, clock }) {
    await db.write(({ sql }) => sql.deleteFrom('invitations').where('expiresAt', '<=', clock.now()).execute());
  },
});

export const invitations: Feature = {
  routes: [
    route(invitationsApi.issue, (ctx, { user, body, headers }) =>
      issueInvitation(ctx, user.id, body, headers.host?.toString()),
    ),

    route(invitationsApi.list, async (ctx) => ({ items: await listInvitations(ctx), next: null })),

    route(invitationsApi.withdraw, async (ctx, { user, params }) => {
      await withdrawInvitation(ctx, user.id, params.id);
    }),

    route(invitationsApi.check, (ctx, { user, body }) => checkInvitation(ctx, body.token, user)),

    route(invitationsApi.accept, async (ctx, { user, body }) =>
      toUser(await acceptInvitation(ctx, body.token, user.id)),
    ),
  ],

  jobs: [sweepInvitations],

  // A former administrator could otherwise come back by a link of their own.
  async userChanged(_ctx, { sql }, before, after) {
    if (before.admin && !after.admin) await sql.deleteFrom('invitations').where('invitedBy', '=', after.id).execute();
  },

  personalData: {
    async export({ db: { sql } }, userId) {
      const rows = await sql
        .selectFrom('invitations')
        .selectAll()
        .where((row) => row.or({ invitedBy: userId, acceptedBy: userId }))
        .execute();
      return { invitations: await Promise.all(rows.map((row) => toInvitation(sql, row))) };
    },
    async erase(_ctx, { sql }, userId) {
      await sql
        .deleteFrom('invitations')
        .where((row) => row.or({ invitedBy: userId, acceptedBy: userId }))
        .execute();
    },
  },
};
