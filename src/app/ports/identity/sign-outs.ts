import * as z from 'zod';
import { accountApi } from '../../../contract/account.ts';
import { type Api, isTemporary } from '../../../contract/client.ts';
import { readJson } from '../../runtime/local.ts';
import type { Secrets } from '../device/port.ts';
import type { Identity } from './port.ts';
import type { TokenKeeper } from './tokens.ts';

const KEY = 'sign-outs';
const RETRY_MS = 15_000;

/**
 * A sign-out waits on the device until the server has it. It keeps only the access token, which soon opens nothing
 * and still names its session.
 */
export function createSignOuts(
  api: Api,
  secrets: Secrets,
  keeper: TokenKeeper,
): Pick<Identity, 'signOut' | 'sendSignOuts'> {
  let lastChange: Promise<unknown> = Promise.resolve();
  let retry: ReturnType<typeof setTimeout> | undefined;
  const read = async (): Promise<string[]> => readJson(await secrets.get(KEY), z.array(z.string())) ?? [];

  function revise(change: (tokens: string[]) => string[]): Promise<void> {
    const saving = lastChange.then(async () => {
      const tokens = change(await read());
      await (tokens.length > 0 ? secrets.set(KEY, JSON.stringify(tokens)) : secrets.remove(KEY));
    });
    lastChange = saving.catch(() => undefined);
    return saving;
  }

  async function sendSignOuts(): Promise<void> {
    try {
      for (const token of await read()) {
        await api(accountApi.signOut, { body: { token } }).catch((error: unknown) => {
          if (isTemporary(error)) throw error;
        });
        await revise((tokens) => tokens.filter((each) => each !== token));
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
      await revise((waiting) => [...waiting, tokens.token]);
      void sendSignOuts();
    },
  };
}
