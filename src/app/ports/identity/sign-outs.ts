import { isEqual } from 'es-toolkit';
import * as z from 'zod';
import { accountApi } from '../../../contract/account.ts';
import { type Api, isTemporary } from '../../../contract/client.ts';
import { readJson } from '../../runtime/local.ts';
import type { Secrets } from '../device/port.ts';
import type { Identity } from './port.ts';
import type { TokenKeeper } from './tokens.ts';

const KEY = 'sign-outs';
const RETRY_MS = 15_000;
const SignOut = accountApi.signOut.body;
type SignOut = z.infer<typeof SignOut>;

/**
 * A sign-out waits on the device until the server has it. Where the access token names its session, only that is
 * kept, since it soon opens nothing.
 */
export function createSignOuts(
  api: Api,
  secrets: Secrets,
  keeper: TokenKeeper,
  namesSession: (token: string) => boolean = () => true,
): Pick<Identity, 'signOut' | 'sendSignOuts'> {
  let lastChange: Promise<unknown> = Promise.resolve();
  let retry: ReturnType<typeof setTimeout> | undefined;
  const read = async (): Promise<SignOut[]> => readJson(await secrets.get(KEY), z.array(SignOut)) ?? [];

  function revise(change: (waiting: SignOut[]) => SignOut[]): Promise<void> {
    const saving = lastChange.then(async () => {
      const waiting = change(await read());
      await (waiting.length > 0 ? secrets.set(KEY, JSON.stringify(waiting)) : secrets.remove(KEY));
    });
    lastChange = saving.catch(() => undefined);
    return saving;
  }

  async function sendSignOuts(): Promise<void> {
    try {
      for (const body of await read()) {
        await api(accountApi.signOut, { body }).catch((error: unknown) => {
          if (isTemporary(error)) throw error;
        });
        await revise((waiting) => waiting.filter((each) => !isEqual(each, body)));
      }
    } catch {
      clearTimeout(retry);
      retry = setTimeout(sendSignOuts, RETRY_MS);
    }
  }

  return {
    sendSignOuts,
    async signOut() {
      const tokens = await keeper.forget();
      if (!tokens) return;
      const { token, refreshToken } = tokens;
      await revise((waiting) => [...waiting, namesSession(token) ? { token } : { refreshToken }]);
      void sendSignOuts();
    },
  };
}
