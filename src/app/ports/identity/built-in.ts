import { accountApi, type SignedIn, type User } from '../../../contract/account.ts';
import type { Api } from '../../../contract/client.ts';
import { Problem } from '../../../contract/problem.ts';
import type { Secrets } from '../device/port.ts';
import type { Identity } from './port.ts';
import { createTokenKeeper, explainOutage } from './tokens.ts';

export function createBuiltInIdentity(api: Api, secrets: Secrets, onRefused: () => void): Identity {
  const keeper = createTokenKeeper(secrets, onRefused, (refreshToken) =>
    api(accountApi.refresh, { body: { refreshToken } }).catch((error: unknown) => {
      if (error instanceof Problem && error.status === 401) return undefined;
      throw error;
    }),
  );

  async function keep({ user, ...tokens }: SignedIn): Promise<User> {
    await keeper.keep(user.id, tokens);
    return user;
  }

  return {
    resume: keeper.resume,
    getToken: keeper.getToken,
    signUp: (body) => api(accountApi.signUp, { body }).then(keep, explainOutage),
    signIn: (body) => api(accountApi.signIn, { body }).then(keep, explainOutage),
    async signOut() {
      const tokens = await keeper.forget();
      if (tokens) api(accountApi.signOut, { body: { refreshToken: tokens.refreshToken } }).catch(() => undefined);
    },
    prove: async (password) => ({ password }),
    async changePassword(body) {
      // Finds out first that the session is alive, since its end goes unnoticed during the change.
      await api(accountApi.getMe);
      await keeper.whileChangingPassword(api(accountApi.changePassword, { body }).then(keep));
    },
    requestReset: (email) => api(accountApi.requestReset, { body: { email } }).catch(explainOutage),
    resetPassword: (token, password) =>
      api(accountApi.resetPassword, { body: { token, password } }).then(keep, explainOutage),
  };
}
