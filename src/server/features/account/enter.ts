import { accountApi, DisplayName, ROLE_NAMES, wrongCredentials } from '../../../contract/account.ts';
import { msg } from '../../../contract/language/words.ts';
import { fieldProblem, Problem, unauthorised } from '../../../contract/problem.ts';
import { spendQuota } from '../../db/quotas.ts';
import { type Route, route } from '../../http/route.ts';
import { inLanguage } from '../../language.ts';
import { SIGN_UPS } from './auth-routes.ts';
import { signOut, signOutRevoked } from './sessions.ts';
import { insertUser, loadUser, toUser } from './users.ts';

const FROM_BEFORE_FIREBASE = msg(
  'This address has an older account here. Ask support for a link to reset its password.',
);

/** An address is never enough to reach an account, since Firebase does not verify it. */
export const enterRoute: Route = route(accountApi.enter, async (ctx, { body, ip, language }) => {
  const { identity, db, clock } = ctx;
  if (identity.kind !== 'hosted')
    throw new Problem(404, 'no_provider', msg('This service has its own sign-in. Reload the app.'));
  const signIn = await identity.readSignIn(body.token);
  const { id, sessionId, email, name } = signIn;
  const displayName =
    body.displayName ?? DisplayName.safeParse(name).data ?? inLanguage(language, ROLE_NAMES.traveller);
  await db.write(async (tx) => {
    if (await insertUser(ctx, tx, id, { email, displayName, language })) {
      await spendQuota(tx, SIGN_UPS, ip, clock.now());
      await identity.shareRole(tx, id);
    }
    const user = await tx.sql.selectFrom('users').selectAll().where('id', '=', id).executeTakeFirst();
    if (!user) throw fieldProblem(409, 'email_taken', 'email', FROM_BEFORE_FIREBASE);
    // Deleted here, and not yet at Firebase.
    if (user.tokensValidFrom === Number.MAX_SAFE_INTEGER) throw wrongCredentials();
    await signOutRevoked(ctx, tx, signIn, { keepsShift: body.replaces !== undefined });
  });
  // The session counts as a device from its first call, since this reply may be lost.
  const session = { userId: id, sessionId };
  if (await identity.hasEnded(session)) throw unauthorised();
  const replaced = body.replaces && (await identity.sessionOf(body.replaces));
  // This device is in use already, and must not look like the last one signing out.
  if (replaced && replaced.sessionId !== sessionId && (await identity.admits(session, null)))
    await signOut(ctx, replaced);
  return toUser(await loadUser(db.sql, id));
});
