import { accountApi, SignedIn, type User } from '../../../contract/account.ts';
import { type Api, Unreachable } from '../../../contract/client.ts';
import { Problem, unauthorised } from '../../../contract/problem.ts';
import { readJson } from '../../runtime/local.ts';
import type { Secrets } from '../device/port.ts';
import type { Identity } from './port.ts';

const Tokens = SignedIn.omit({ user: true });
const keyOf = (userId: string): string => `tokens ${userId}`;

function explainOutage(error: unknown): never {
  throw error instanceof Unreachable
    ? new Problem(503, 'sign_in_unreachable', "Can't reach sign-in, try again")
    : error;
}

export function createBuiltInIdentity(api: Api, secrets: Secrets, onRefused: () => void): Identity {
  let userId = '';
  let changingPassword: Promise<unknown> = Promise.resolve();
  const refreshing = new Map<string, Promise<string>>();

  // Read each time, since another window may have refreshed them.
  const readTokens = async (id: string) => readJson(await secrets.get(keyOf(id)), Tokens);

  async function keep({ user, ...tokens }: SignedIn): Promise<User> {
    await secrets.set(keyOf(user.id), JSON.stringify(tokens));
    return user;
  }

  function refuse(id: string): never {
    if (id === userId) onRefused();
    throw unauthorised();
  }

  async function refresh(id: string, refreshToken: string): Promise<string> {
    const signedIn = await api(accountApi.refresh, { body: { refreshToken } }).catch((error: unknown) => {
      if (!(error instanceof Problem && error.status === 401)) throw error;
    });
    // Changing the password ends the old session a moment before its reply brings the new one.
    if (!signedIn) await changingPassword;
    // A sign-out, a password change or another window may have got there first.
    const stored = await readTokens(id);
    if (stored && stored.refreshToken !== refreshToken) return stored.token;
    if (!stored || !signedIn) return refuse(id);
    await keep(signedIn);
    return signedIn.token;
  }

  return {
    resume(id) {
      userId = id;
    },
    async getToken(refused) {
      const id = userId;
      if (!id) return undefined;
      const { token, refreshToken } = (await readTokens(id)) ?? refuse(id);
      if (token !== refused) return token;
      const fresh = refreshing.get(id) ?? refresh(id, refreshToken).finally(() => refreshing.delete(id));
      refreshing.set(id, fresh);
      return fresh;
    },
    signUp: (body) => api(accountApi.signUp, { body }).then(keep, explainOutage),
    signIn: (body) => api(accountApi.signIn, { body }).then(keep, explainOutage),
    async signOut() {
      const id = userId;
      userId = '';
      const tokens = await readTokens(id);
      await secrets.remove(keyOf(id));
      if (tokens) api(accountApi.signOut, { body: { refreshToken: tokens.refreshToken } }).catch(() => undefined);
    },
    prove: async (password) => ({ password }),
    async changePassword(body) {
      // Finds out first that the session is alive, since its end goes unnoticed during the change.
      await api(accountApi.getMe);
      const change = api(accountApi.changePassword, { body }).then(keep);
      changingPassword = change.catch(() => undefined);
      await change;
    },
    requestReset: (email) => api(accountApi.requestReset, { body: { email } }).catch(explainOutage),
    resetPassword: (token, password) =>
      api(accountApi.resetPassword, { body: { token, password } }).then(keep, explainOutage),
  };
}
