import { accountApi, DisplayName, linkExpired, type SignedIn, wrongCredentials } from '../../../contract/account.ts';
import { fieldProblem, Problem } from '../../../contract/problem.ts';
import { HOUR_MS, MINUTE_MS } from '../../clock.ts';
import type { Context } from '../../context.ts';
import { type Quota, spendQuota } from '../../db/quotas.ts';
import type { UserRow } from '../../db/tables/account.ts';
import { type Route, route } from '../../http/route.ts';
import { builtInIdentity, checkPassword, confirmPassword, mailResetLink, setPassword } from './passwords.ts';
import { createUser, findUserByEmail, insertUser, loadUser, toUser } from './users.ts';

const SIGN_UPS: Quota = { name: 'sign-up', max: 600, windowMs: HOUR_MS, refusal: 'Too many new accounts from here' };
/** Slows the trying of leaked passwords, one for each account, which the counts by account never see. */
const SIGN_INS: Quota = { name: 'sign-in', max: 600, windowMs: 5 * MINUTE_MS, refusal: 'Too many sign-ins from here' };
const RESET_MAILS: Quota = {
  name: 'reset',
  max: 5,
  windowMs: HOUR_MS,
  refusal: 'Several links were asked for already',
};
const FROM_BEFORE_FIREBASE = 'This address has an older account here. Ask support for a link to reset its password.';

async function signIn(ctx: Context, user: UserRow): Promise<SignedIn> {
  return { ...(await builtInIdentity(ctx).startSession(user)), user: toUser(user) };
}

export const authRoutes: Route[] = [
  route(accountApi.signUp, async (ctx, { body, ip }) => {
    builtInIdentity(ctx);
    await ctx.db.write((tx) => spendQuota(tx, SIGN_UPS, ip, ctx.clock.now()));
    return signIn(ctx, await createUser(ctx, body));
  }),

  route(accountApi.signIn, async (ctx, { body, ip }) => {
    await ctx.db.write((tx) => spendQuota(tx, SIGN_INS, ip, ctx.clock.now()));
    const user = await checkPassword(ctx, { ...body, ip });
    if (!user) throw wrongCredentials();
    return signIn(ctx, user);
  }),

  // An address is never enough to reach an account, since Firebase does not verify it.
  route(accountApi.enter, async (ctx, { body, ip }) => {
    const { identity, db, clock } = ctx;
    if (identity.kind !== 'hosted')
      throw new Problem(404, 'no_provider', 'This service has its own sign-in. Reload the app.');
    const { id, email, name } = await identity.readSignIn(body.token);
    const displayName = body.displayName ?? DisplayName.safeParse(name).data ?? 'Traveller';
    return db.write(async (tx) => {
      if (await insertUser(ctx, tx, id, { email, displayName })) {
        await spendQuota(tx, SIGN_UPS, ip, clock.now());
        await identity.shareRole(tx, id);
      }
      const user = await tx.sql.selectFrom('users').selectAll().where('id', '=', id).executeTakeFirst();
      if (!user) throw fieldProblem(409, 'email_taken', 'email', FROM_BEFORE_FIREBASE);
      // Deleted here, and not yet at Firebase.
      if (user.tokensValidFrom === Number.MAX_SAFE_INTEGER) throw wrongCredentials();
      return toUser(user);
    });
  }),

  route(accountApi.refresh, async (ctx, { body }) => {
    const { userId, ...tokens } = await builtInIdentity(ctx).refreshSession(body.refreshToken);
    return { ...tokens, user: toUser(await loadUser(ctx.db.sql, userId)) };
  }),

  route(accountApi.signOut, (ctx, { body }) => builtInIdentity(ctx).endSession(body.refreshToken)),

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
    const userId = await builtInIdentity(ctx).readResetToken(body.token);
    if (!userId) throw linkExpired();
    await setPassword(ctx, userId, body.password);
    return signIn(ctx, await loadUser(ctx.db.sql, userId));
  }),
];
