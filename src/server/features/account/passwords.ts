import * as z from 'zod';
import { notCurrentPassword, type Proof } from '../../../contract/account.ts';
import type { Endpoint } from '../../../contract/endpoint.ts';
import { msg, t } from '../../../contract/language/words.ts';
import { conflict, invalid, Problem } from '../../../contract/problem.ts';
import { MINUTE_MS } from '../../clock.ts';
import type { Context } from '../../context.ts';
import type { UserRow } from '../../db/tables/account.ts';
import { bearerOf, sessionIdOf } from '../../http/authenticate.ts';
import type { Call } from '../../http/route.ts';
import { defineJob } from '../../jobs/jobs.ts';
import { inLanguage } from '../../language.ts';
import type { BuiltInIdentity } from '../../ports/identity/port.ts';
import { guessPassword } from './guesses.ts';
import { findKnownDevice } from './known-devices.ts';
import { signOutEverywhere } from './sessions.ts';
import { findUserByEmail, loadUser } from './users.ts';

const RECENT_SIGN_IN_MS = 5 * MINUTE_MS;

export function builtInIdentity({ identity }: Context): BuiltInIdentity {
  if (identity.kind === 'built-in') return identity;
  throw conflict('hosted_sign_in', msg('This service signs people in with Firebase. Reload the app.'));
}

type SignedInCall = { user: UserRow; headers: Call<Endpoint>['headers'] };

/** The owner of the address, if the password is theirs. */
export async function checkPassword(
  ctx: Context,
  { email, password, deviceKey, ip }: { email: string; password: string; deviceKey?: string; ip: string },
): Promise<UserRow | undefined> {
  const identity = builtInIdentity(ctx);
  const user = await findUserByEmail(ctx.db.sql, email);
  const knownAs = await findKnownDevice(ctx.db.sql, user?.id ?? '', deviceKey);
  return (await guessPassword(ctx, identity, knownAs ? { knownAs } : { email, ip }, user, password)) ? user : undefined;
}

export async function confirmPassword(
  ctx: Context,
  { user, headers }: SignedInCall,
  field: string,
  password: string,
): Promise<void> {
  const knownAs = await sessionIdOf(ctx, headers);
  if (!(await guessPassword(ctx, builtInIdentity(ctx), { knownAs }, user, password))) throw notCurrentPassword(field);
}

/** Guards what cannot be undone, since a token alone may be on a lost phone. Pass it the handler's call. */
export async function confirmIdentity(ctx: Context, call: SignedInCall & { body: Proof }): Promise<void> {
  if (ctx.identity.kind === 'hosted') {
    const { signedInAt } = await ctx.identity.readSignIn(bearerOf(String(call.headers.authorization)));
    if (signedInAt > ctx.clock.now() - RECENT_SIGN_IN_MS) return;
    throw new Problem(403, 'sign_in_again', msg('Enter your password again first.'));
  }
  if (call.body.password === undefined) throw invalid('password', msg('Enter your password.'));
  await confirmPassword(ctx, call, 'password', call.body.password);
}

/** Signs the user out everywhere. */
export async function setPassword(
  ctx: Context,
  userId: string,
  password: string,
  { keepsShift = false } = {},
): Promise<void> {
  const savePassword = await ctx.identity.preparePassword(password, await loadUser(ctx.db.sql, userId));
  await ctx.db.write(async (tx) => {
    await signOutEverywhere(ctx, tx, userId, { keepsShift });
    await savePassword(tx, userId);
  });
}

/** The token is in the fragment, which a browser sends to no server or log. */
export function linkTo(
  { settings }: Context,
  path: string,
  token: string,
  host = `localhost:${settings.PORT}`,
): string {
  return `${settings.PUBLIC_URL ?? `http://${host}`}${path}#${token}`;
}

export async function issueResetLink(ctx: Context, userId: string): Promise<string> {
  return linkTo(ctx, '/reset-password', await ctx.identity.issueResetToken(userId));
}

export const mailResetLink = defineJob({
  kind: 'mail-reset-link',
  payload: z.object({ userId: z.string() }),
  maxAttempts: 10,
  async run(ctx, { userId }) {
    const user = await ctx.db.sql
      .selectFrom('users')
      .select(['email', 'language'])
      .where('id', '=', userId)
      .executeTakeFirst();
    if (!user) return;
    const link = await issueResetLink(ctx, userId);
    const letter = inLanguage(user.language ?? 'en', () => ({
      subject: t('Reset your Travel Assistant password'),
      // The link has a line of its own, where no mark of direction can become part of it.
      text: [
        t('Open this link within an hour to choose a new password:'),
        link,
        t('If you did not ask for this, ignore it. Your password stays as it is.'),
      ].join('\n\n'),
    }));
    await ctx.mail?.send({ to: user.email, ...letter });
  },
});
