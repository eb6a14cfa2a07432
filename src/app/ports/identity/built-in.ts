import { decodeJwt } from 'jose/jwt/decode';
import { v4 as uuid } from 'uuid';
import { accountApi, type SignedIn, type User } from '../../../contract/account.ts';
import type { Api } from '../../../contract/client.ts';
import { Problem } from '../../../contract/problem.ts';
import type { Secrets } from '../device/port.ts';
import type { Identity } from './port.ts';
import { createSignOuts } from './sign-outs.ts';
import { createTokenKeeper, explainOutage } from './tokens.ts';

const DEVICE_KEY = 'device key';

export function createBuiltInIdentity(api: Api, secrets: Secrets, onRefused: () => void): Identity {
  /** The key outlasts a sign-out, and says nothing about who used the device. */
  async function fromThisDevice<Body>(body: Body): Promise<{ body: Body & { deviceKey: string } }> {
    const kept = await secrets.get(DEVICE_KEY);
    const deviceKey = kept ?? uuid();
    // A full disk must not keep a session from being renewed.
    if (!kept) await secrets.set(DEVICE_KEY, deviceKey).catch(() => undefined);
    return { body: { ...body, deviceKey } };
  }

  const keeper = createTokenKeeper(secrets, onRefused, async (refreshToken) =>
    api(accountApi.refresh, await fromThisDevice({ refreshToken })).catch((error: unknown) => {
      if (error instanceof Problem && error.status === 401) return undefined;
      throw error;
    }),
  );

  async function keep({ user, ...tokens }: SignedIn): Promise<User> {
    await keeper.keep(user.id, tokens);
    return user;
  }

  return {
    // An access token that version 0.2.0 left on the device names no session.
    ...createSignOuts(api, secrets, keeper, (token) => 'sid' in decodeJwt(token)),
    resume: keeper.resume,
    getToken: keeper.getToken,
    signUp: async (body) => api(accountApi.signUp, await fromThisDevice(body)).then(keep, explainOutage),
    signIn: async (body) => api(accountApi.signIn, await fromThisDevice(body)).then(keep, explainOutage),
    prove: async (password) => ({ password }),
    async changePassword(body) {
      // Finds out first that the session is alive, since its end goes unnoticed during the change.
      await api(accountApi.getMe);
      await keeper.whileChangingPassword(api(accountApi.changePassword, await fromThisDevice(body)).then(keep));
    },
    requestReset: (email) => api(accountApi.requestReset, { body: { email } }).catch(explainOutage),
    checkReset: (token) => api(accountApi.checkReset, { body: { token } }).then(({ email }) => email, explainOutage),
    async resetPassword(token, password) {
      const reset = api(accountApi.resetPassword, await fromThisDevice({ token, password }));
      return keeper.whileChangingPassword(reset.then(keep, explainOutage));
    },
  };
}
