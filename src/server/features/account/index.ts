import { accountApi } from '../../../contract/account.ts';
import type { Feature } from '../../feature.ts';
import { route } from '../../http/route.ts';
import { authRoutes } from './auth-routes.ts';
import { mailResetLink } from './passwords.ts';
import { personalData } from './personal-data.ts';
import { changeUser, toUser } from './users.ts';

export { confirmIdentity, issueResetLink, setPassword } from './passwords.ts';
export { blockedWith, refuseSuspended } from './standing.ts';
export {
  administrators,
  changeUser,
  createUser,
  findUserByEmail,
  loadUser,
  lockUser,
  onDuty,
  staffOf,
  toUser,
} from './users.ts';

export const account: Feature = {
  routes: [
    ...authRoutes,

    route(accountApi.getMe, async (_ctx, { user }) => toUser(user)),

    route(accountApi.updateMe, async (ctx, { user, body }) =>
      toUser(await ctx.db.write((tx) => changeUser(ctx, tx, user.id, body))),
    ),
  ],
  personalData,
  jobs: [mailResetLink],
};
