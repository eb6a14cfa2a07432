import { withTimeout } from 'es-toolkit';
import * as z from 'zod';
import {
  accountApi,
  emailTaken,
  linkExpired,
  notCurrentPassword,
  signInUnreachable,
  type User,
  wrongCredentials,
} from '../../../contract/account.ts';
import type { Api } from '../../../contract/client.ts';
import { msg } from '../../../contract/language/words.ts';
import { forbidden, invalid, Problem } from '../../../contract/problem.ts';
import { type FirebaseSettings, firebaseUrl } from '../../../contract/system/providers.ts';
import { systemApi } from '../../../contract/system.ts';
import type { Secrets } from '../device/port.ts';
import type { FirebaseSdk } from './firebase-sdk.ts';
import type { Identity } from './port.ts';
import { createSignOuts } from './sign-outs.ts';
import { createTokenKeeper, explainOutage, type Tokens } from './tokens.ts';

const TIMEOUT_MS = 12_000;
const Refreshed = z.object({ id_token: z.string(), refresh_token: z.string() });
const SessionEnded = z.object({
  error: z.object({ message: z.string().regex(/^(TOKEN_EXPIRED|USER_DISABLED|USER_NOT_FOUND|INVALID_REFRESH_TOKEN)/) }),
});

function toProblem(code: string, wrongPassword: Problem): Problem {
  // Such as `auth/requests-from-referer-<empty>-are-blocked.`, which no second try will mend.
  if (/^auth\/requests-.*-are-blocked/.test(code))
    return forbidden(
      msg('Sign-in is not set up for this app. Use the website, and tell the organisation that runs it.'),
    );
  switch (code.replace('auth/', '')) {
    case 'invalid-credential':
    case 'wrong-password':
    case 'user-not-found':
      return wrongPassword;
    case 'email-already-in-use':
      return emailTaken();
    case 'invalid-email':
      return invalid('email', msg('Enter an e-mail address such as name@example.org.'));
    case 'weak-password':
    case 'password-does-not-meet-requirements':
      return invalid('password', msg('Choose a stronger password, with capitals, digits and symbols.'));
    case 'expired-action-code':
    case 'invalid-action-code':
      return linkExpired();
    case 'user-disabled':
      return forbidden(msg('This account has been disabled.'));
    case 'too-many-requests':
      return new Problem(429, 'too_many_requests', msg('Too many tries. Try again in a few minutes.'));
    default:
      return signInUnreachable();
  }
}

async function refresh(settings: FirebaseSettings, refreshToken: string): Promise<Tokens | undefined> {
  const reply: unknown = await fetch(`${firebaseUrl(settings, 'securetoken')}/v1/token?key=${settings.apiKey}`, {
    method: 'POST',
    body: new URLSearchParams({ grant_type: 'refresh_token', refresh_token: refreshToken }),
    signal: AbortSignal.timeout(TIMEOUT_MS),
    // A key may be restricted to the app's own site.
    referrerPolicy: 'strict-origin',
  })
    .then((response) => response.json())
    .catch(() => undefined);
  if (SessionEnded.safeParse(reply).success) return undefined;
  const { data } = Refreshed.safeParse(reply);
  if (!data) throw signInUnreachable();
  return { token: data.id_token, refreshToken: data.refresh_token };
}

/**
 * The SDK signs in, and the tokens are kept here and refreshed through Firebase's REST API. A session
 * that the SDK keeps holds up a start on a silent network for 30 s, and is erased if Firebase answers 503.
 */
export function createFirebaseIdentity(
  settings: FirebaseSettings,
  api: Api,
  secrets: Secrets,
  onRefused: () => void,
): Identity {
  const keeper = createTokenKeeper(secrets, onRefused, (refreshToken) => refresh(settings, refreshToken));
  let sdk: FirebaseSdk | undefined;

  function call<Result>(
    use: (sdk: FirebaseSdk) => Promise<Result>,
    wrongPassword = wrongCredentials(),
  ): Promise<Result> {
    return withTimeout(async () => {
      // A browser may never retry an import that failed while offline, so the server is tried first.
      if (!sdk) await api(systemApi.health);
      sdk ??= (await import('./firebase-sdk.ts')).openSdk(settings);
      return use(sdk);
    }, TIMEOUT_MS).catch((error: { code?: unknown }) => Promise.reject(toProblem(String(error.code), wrongPassword)));
  }

  async function enter(tokens: Tokens, displayName?: string): Promise<User> {
    const user = await api(accountApi.enter, { body: { token: tokens.token, displayName } }).catch(explainOutage);
    await keeper.keep(user.id, tokens);
    return user;
  }

  /** For a fresh sign-in on a device that is signed in. It takes the place of the earlier one. */
  async function replaceSession(userId: string, tokens: Tokens): Promise<void> {
    const replaces = await keeper.getToken();
    await keeper.keep(userId, tokens);
    // The new tokens work even if this is lost.
    await api(accountApi.enter, { body: { token: tokens.token, replaces } }).catch(() => undefined);
  }

  return {
    ...createSignOuts(api, secrets, keeper),
    resume: keeper.resume,
    getToken: keeper.getToken,
    async signUp({ displayName, ...credentials }) {
      // An earlier try may have reached Firebase and then not our server.
      const tokens = await call((firebase) => firebase.signUp(credentials)).catch((problem: Problem) =>
        problem.code === 'email_taken'
          ? call((firebase) => firebase.signIn(credentials), problem)
          : Promise.reject(problem),
      );
      return enter(tokens, displayName);
    },
    signIn: async (credentials) => enter(await call((firebase) => firebase.signIn(credentials))),
    async prove(password) {
      const { id, email } = await api(accountApi.getMe);
      await replaceSession(
        id,
        await call((firebase) => firebase.signIn({ email, password }), notCurrentPassword('password')),
      );
      return {};
    },
    async changePassword({ currentPassword, password }) {
      const { id, email } = await api(accountApi.getMe);
      const change = call(
        (firebase) => firebase.changePassword({ email, password: currentPassword }, password),
        notCurrentPassword('currentPassword'),
      );
      await keeper.whileChangingPassword(change.then((tokens) => replaceSession(id, tokens)));
    },
    requestReset: (email) => call((firebase) => firebase.requestReset(email)),
    checkReset: (code) => call((firebase) => firebase.checkReset(code)),
    resetPassword: (code, password) =>
      keeper.whileChangingPassword(call((firebase) => firebase.resetPassword(code, password)).then(enter)),
  };
}
