import { accountApi } from '../../../contract/account.ts';
import type { Feature } from '../../feature.ts';
import { route } from '../../http/route.ts';
import { authRoutes } from './auth-routes.ts';
import { enterRoute } from './enter.ts';
import { mailResetLink } from './passwords.ts';
import { personalData } from './personal-data.ts';
import { changeUser, toUser } from './users.ts';

export { confirmIdentity, issueResetLink, linkTo, setPassword } from './passwords.ts';
export { addStandIn, isLockedForGood, lockForGood, removeUser } from './stand-ins.ts';
export { addBlock, blockedWith, refuseSuspended, removeBlock, type Suspension, writeSuspension } from './standing.ts';
export {
  administrators,
  changeUser,
  checkRegion,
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
    enterRoute,

    route(accountApi.getMe, async (_ctx, { user }) => toUser(user)),

    route(accountApi.updateMe, async (ctx, { user, body }) =>
      toUser(await ctx.db.write((tx) => changeUser(ctx, tx, user.id, body))),
    ),
  ],
  personalData,
  jobs: [mailResetLink],
};
