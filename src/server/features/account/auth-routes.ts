import { accountApi, type SignedIn } from '../../../contract/account.ts';
import { fieldProblem, Problem } from '../../../contract/problem.ts';
import { HOUR_MS } from '../../clock.ts';
import type { Context } from '../../context.ts';
import { type Quota, spendQuota } from '../../db/quotas.ts';
import type { UserRow } from '../../db/tables/account.ts';
import { type Route, route } from '../../http/route.ts';
import { checkPassword, confirmPassword, mailResetLink, setPassword } from './passwords.ts';
import { createUser, findUserByEmail, loadUser, toUser } from './users.ts';

const SIGN_UPS: Quota = { name: 'sign-up', max: 600, windowMs: HOUR_MS, refusal: 'Too many new accounts from here' };
const RESET_MAILS: Quota = {
  name: 'reset',
  max: 5,
  windowMs: HOUR_MS,
  refusal: 'Several links were asked for already',
};

async function signIn(ctx: Context, user: UserRow): Promise<SignedIn> {
  return { ...(await ctx.identity.startSession(user)), user: toUser(user) };
}

export const authRoutes: Route[] = [
  route(accountApi.signUp, async (ctx, { body, ip }) => {
    await ctx.db.write((tx) => spendQuota(tx, SIGN_UPS, ip, ctx.clock.now()));
    return signIn(ctx, await createUser(ctx, body));
  }),

  route(accountApi.signIn, async (ctx, { body, ip }) => {
    const user = await checkPassword(ctx, { ...body, ip });
    if (!user) throw fieldProblem(401, 'wrong_password', 'password', 'The e-mail address or password is wrong.');
    return signIn(ctx, user);
  }),

  route(accountApi.refresh, async ({ identity, db }, { body }) => {
    const { userId, ...tokens } = await identity.refreshSession(body.refreshToken);
    return { ...tokens, user: toUser(await loadUser(db.sql, userId)) };
  }),

  route(accountApi.signOut, ({ identity }, { body }) => identity.endSession(body.refreshToken)),

  route(accountApi.changePassword, async (ctx, { user, body, ip }) => {
    await confirmPassword(ctx, { user, ip }, 'currentPassword', body.currentPassword);
    await setPassword(ctx, user.id, body.password);
    return signIn(ctx, user);
  }),

  route(accountApi.requestReset, async (ctx, { body }) => {
    if (!ctx.mail) {
      throw new Problem(409, 'no_mail', 'This service sends no e-mail. Ask its administrator for a reset link.');
    }
    await ctx.db.write(async (tx) => {
      await spendQuota(tx, RESET_MAILS, body.email, ctx.clock.now());
      const user = await findUserByEmail(tx.sql, body.email);
      if (user) await ctx.jobs.add(tx, mailResetLink, { userId: user.id });
    });
  }),

  route(accountApi.resetPassword, async (ctx, { body }) => {
    const userId = await ctx.identity.readResetToken(body.token);
    if (!userId) throw new Problem(400, 'link_expired', 'This link has expired or was used. Ask for a new one.');
    await setPassword(ctx, userId, body.password);
    return signIn(ctx, await loadUser(ctx.db.sql, userId));
  }),
];
