import type * as z from 'zod';
import { SignedIn, signInUnreachable } from '../../../contract/account.ts';
import { Unreachable } from '../../../contract/client.ts';
import { unauthorised } from '../../../contract/problem.ts';
import { readJson } from '../../runtime/local.ts';
import type { Secrets } from '../device/port.ts';
import type { Identity } from './port.ts';

const Tokens = SignedIn.omit({ user: true });
export type Tokens = z.infer<typeof Tokens>;
const keyOf = (userId: string): string => `tokens ${userId}`;

export interface TokenKeeper extends Pick<Identity, 'resume' | 'getToken'> {
  keep(userId: string, tokens: Tokens): Promise<void>;
  /** Resolves with the tokens that it removed. */
  forget(): Promise<Tokens | undefined>;
  /** Changing the password ends the old session a moment before it brings the new one. */
  whileChangingPassword<Result>(change: Promise<Result>): Promise<Result>;
}

export function explainOutage(error: unknown): never {
  throw error instanceof Unreachable ? signInUnreachable() : error;
}

/** `exchange` resolves with nothing when the refresh token is refused, and throws when it cannot tell. */
export function createTokenKeeper(
  secrets: Secrets,
  onRefused: () => void,
  exchange: (refreshToken: string) => Promise<Tokens | undefined>,
): TokenKeeper {
  let userId = '';
  let changingPassword: Promise<unknown> = Promise.resolve();
  const refreshing = new Map<string, Promise<string>>();

  // Read each time, since another window may have refreshed them.
  const read = async (id: string) => readJson(await secrets.get(keyOf(id)), Tokens);
  const keep = (id: string, tokens: Tokens) => secrets.set(keyOf(id), JSON.stringify(Tokens.parse(tokens)));

  function refuse(id: string): never {
    if (id === userId) onRefused();
    throw unauthorised();
  }

  async function refresh(id: string, refreshToken: string): Promise<string> {
    const fresh = await exchange(refreshToken);
    if (!fresh) await changingPassword;
    // A sign-out, a password change or another window may have got there first.
    const stored = await read(id);
    if (stored && stored.refreshToken !== refreshToken) return stored.token;
    if (!stored || !fresh) return refuse(id);
    await keep(id, fresh);
    return fresh.token;
  }

  return {
    keep,
    resume(id) {
      userId = id;
    },
    async getToken(refused) {
      const id = userId;
      if (!id) return undefined;
      const { token, refreshToken } = (await read(id)) ?? refuse(id);
      if (token !== refused) return token;
      const fresh = refreshing.get(id) ?? refresh(id, refreshToken).finally(() => refreshing.delete(id));
      refreshing.set(id, fresh);
      return fresh;
    },
    async forget() {
      const id = userId;
      userId = '';
      const tokens = await read(id);
      await secrets.remove(keyOf(id));
      return tokens;
    },
    whileChangingPassword(change) {
      changingPassword = change.catch(() => undefined);
      return change;
    },
  };
}
