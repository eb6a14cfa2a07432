import * as z from 'zod';
import { notCurrentPassword, type Proof } from '../../../contract/account.ts';
import type { Endpoint } from '../../../contract/endpoint.ts';
import { conflict, invalid, Problem } from '../../../contract/problem.ts';
import { HOUR_MS, MINUTE_MS } from '../../clock.ts';
import type { Context } from '../../context.ts';
import { type Quota, resetQuota, spendQuota } from '../../db/quotas.ts';
import type { UserRow } from '../../db/tables/account.ts';
import { bearerOf } from '../../http/authenticate.ts';
import type { Call } from '../../http/route.ts';
import { defineJob } from '../../jobs/jobs.ts';
import type { BuiltInIdentity } from '../../ports/identity/port.ts';
import { findUserByEmail, loadUser } from './users.ts';

const refusal = 'Too many wrong passwords';
/** Counted by network address too, so that a stranger's few guesses cannot lock the owner out. */
const GUESSES_FROM_ONE_PLACE: Quota = { name: 'guess-here', max: 5, windowMs: 5 * MINUTE_MS, refusal };
const GUESSES_FROM_ANYWHERE: Quota = { name: 'guess', max: 100, windowMs: HOUR_MS, refusal };
const RECENT_SIGN_IN_MS = 5 * MINUTE_MS;

export function builtInIdentity({ identity }: Context): BuiltInIdentity {
  if (identity.kind === 'built-in') return identity;
  throw conflict('hosted_sign_in', 'This service signs people in with Firebase. Reload the app.');
}

/** The owner of the address, if the password is theirs. A guess is counted first, so a burst gains nothing. */
export async function checkPassword(
  ctx: Context,
  { email, password, ip }: { email: string; password: string; ip: string },
): Promise<UserRow | undefined> {
  const { db, clock } = ctx;
  const identity = builtInIdentity(ctx);
  await db.write(async (tx) => {
    await spendQuota(tx, GUESSES_FROM_ONE_PLACE, `${ip} ${email}`, clock.now());
    await spendQuota(tx, GUESSES_FROM_ANYWHERE, email, clock.now());
  });
  const user = await findUserByEmail(db.sql, email);
  if (!(await identity.isPassword(user?.id, password))) return undefined;
  await db.write(async (tx) => {
    await resetQuota(tx, GUESSES_FROM_ONE_PLACE, `${ip} ${email}`);
    await resetQuota(tx, GUESSES_FROM_ANYWHERE, email);
  });
  return user;
}

export async function confirmPassword(
  ctx: Context,
  { user, ip }: { user: UserRow; ip: string },
  field: string,
  password: string,
): Promise<void> {
  if (await checkPassword(ctx, { email: user.email, password, ip })) return;
  throw notCurrentPassword(field);
}

/** Guards what cannot be undone, since a token alone may be on a lost phone. Pass it the handler's call. */
export async function confirmIdentity(
  ctx: Context,
  call: { user: UserRow; ip: string; headers: Call<Endpoint>['headers']; body: Proof },
): Promise<void> {
  if (ctx.identity.kind === 'hosted') {
    const { signedInAt } = await ctx.identity.readSignIn(bearerOf(String(call.headers.authorization)));
    if (signedInAt > ctx.clock.now() - RECENT_SIGN_IN_MS) return;
    throw new Problem(403, 'sign_in_again', 'Enter your password again first.');
  }
  if (call.body.password === undefined) throw invalid('password', 'Enter your password.');
  await confirmPassword(ctx, call, 'password', call.body.password);
}

/** Signs the user out everywhere. */
export async function setPassword(ctx: Context, userId: string, password: string): Promise<void> {
  const savePassword = await ctx.identity.preparePassword(password, await loadUser(ctx.db.sql, userId));
  await ctx.db.write(async (tx) => {
    await tx.sql.updateTable('users').set({ tokensValidFrom: ctx.clock.now() }).where('id', '=', userId).execute();
    await savePassword(tx, userId);
    await ctx.realtime.disconnect(tx, userId);
  });
}

/** The token is in the fragment, which a browser sends to no server or log. */
export async function issueResetLink({ identity, settings }: Context, userId: string): Promise<string> {
  const origin = settings.PUBLIC_URL ?? `http://localhost:${settings.PORT}`;
  return `${origin}/reset-password#${await identity.issueResetToken(userId)}`;
}

export const mailResetLink = defineJob({
  kind: 'mail-reset-link',
  payload: z.object({ userId: z.string() }),
  maxAttempts: 10,
  async run(ctx, { userId }) {
    const user = await ctx.db.sql.selectFrom('users').select('email').where('id', '=', userId).executeTakeFirst();
    if (!user) return;
    await ctx.mail?.send({
      to: user.email,
      subject: 'Reset your Travel Assistant password',
      text: [
        'Open this link within an hour to choose a new password:',
        await issueResetLink(ctx, userId),
        'If you did not ask for this, ignore it. Your password stays as it is.',
      ].join('\n\n'),
    });
  },
});
