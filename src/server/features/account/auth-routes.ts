import { accountApi, linkExpired, type SignedIn, wrongCredentials } from '../../../contract/account.ts';
import { msg } from '../../../contract/language/words.ts';
import { Problem, unauthorised } from '../../../contract/problem.ts';
import { HOUR_MS } from '../../clock.ts';
import type { Context } from '../../context.ts';
import { type Quota, spendQuota } from '../../db/quotas.ts';
import type { UserRow } from '../../db/tables/account.ts';
import { type Route, route } from '../../http/route.ts';
import { rememberDevice } from './known-devices.ts';
import { builtInIdentity, checkPassword, confirmPassword, mailResetLink, setPassword } from './passwords.ts';
import { signOut, startSession } from './sessions.ts';
import { createUser, findUserByEmail, loadUser, toUser } from './users.ts';

export const SIGN_UPS: Quota = {
  name: 'sign-up',
  max: 600,
  windowMs: HOUR_MS,
  refusal: msg('Too many new accounts from here.'),
};
const RESET_MAILS: Quota = {
  name: 'reset',
  max: 5,
  windowMs: HOUR_MS,
  refusal: msg('Several links were asked for already.'),
};

async function signIn(ctx: Context, user: UserRow, deviceKey?: string): Promise<SignedIn> {
  const tokens = await startSession(ctx, builtInIdentity(ctx), user, deviceKey);
  await rememberDevice(ctx, user.id, deviceKey);
  return { ...tokens, user: toUser(user) };
}

async function ownerOfResetLink(ctx: Context, token: string): Promise<UserRow> {
  const userId = await builtInIdentity(ctx).readResetToken(token);
  if (!userId) throw linkExpired();
  return loadUser(ctx.db.sql, userId);
}

export const authRoutes: Route[] = [
  route(accountApi.signUp, async (ctx, { body, ip, language }) => {
    builtInIdentity(ctx);
    await ctx.db.write((tx) => spendQuota(tx, SIGN_UPS, ip, ctx.clock.now()));
    return signIn(ctx, await createUser(ctx, { ...body, language }), body.deviceKey);
  }),

  route(accountApi.signIn, async (ctx, { body, ip }) => {
    const user = await checkPassword(ctx, { ...body, ip });
    if (!user) throw wrongCredentials();
    return signIn(ctx, user, body.deviceKey);
  }),

  route(accountApi.refresh, async (ctx, { body }) => {
    const identity = builtInIdentity(ctx);
    const fresh = await identity.refreshSession(body.refreshToken);
    if (!fresh) {
      // One that is older than the last two was copied, and ends the session for both holders.
      await signOut(ctx, await identity.sessionOfRefreshToken(body.refreshToken));
      throw unauthorised();
    }
    await rememberDevice(ctx, fresh.userId, body.deviceKey);
    return { ...fresh, user: toUser(await loadUser(ctx.db.sql, fresh.userId)) };
  }),

  route(accountApi.signOut, async (ctx, { body: { token = '', refreshToken } }) => {
    const session = refreshToken
      ? builtInIdentity(ctx).sessionOfRefreshToken(refreshToken)
      : ctx.identity.sessionOf(token);
    await signOut(ctx, await session);
  }),

  route(accountApi.changePassword, async (ctx, { user, body, headers }) => {
    await confirmPassword(ctx, { user, headers }, 'currentPassword', body.currentPassword);
    await setPassword(ctx, user.id, body.password, { keepsShift: true });
    return signIn(ctx, await loadUser(ctx.db.sql, user.id), body.deviceKey);
  }),

  route(accountApi.requestReset, async (ctx, { body }) => {
    if (!ctx.mail) {
      throw new Problem(409, 'no_mail', msg('This service sends no e-mail. Ask its administrator for a reset link.'));
    }
    await ctx.db.write(async (tx) => {
      await spendQuota(tx, RESET_MAILS, body.email, ctx.clock.now());
      const user = await findUserByEmail(tx.sql, body.email);
      if (user) await ctx.jobs.add(tx, mailResetLink, { userId: user.id });
    });
  }),

  route(accountApi.checkReset, (ctx, { body }) => ownerOfResetLink(ctx, body.token)),

  route(accountApi.resetPassword, async (ctx, { body }) => {
    const { id } = await ownerOfResetLink(ctx, body.token);
    await setPassword(ctx, id, body.password);
    return signIn(ctx, await loadUser(ctx.db.sql, id), body.deviceKey);
  }),
];
