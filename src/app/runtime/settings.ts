import { isEqual } from 'es-toolkit';
import { createClient } from '../../contract/client.ts';
import { PublicSettings, systemApi } from '../../contract/system.ts';
import type { Connection } from './connection.ts';
import { readJson } from './local.ts';

const KEY = 'settings';
const FIRST_WAIT_MS = 2000;

/** Starts from the saved settings, so that no start but the first waits for the network. */
export async function loadSettings(serverUrl: string, connection: Connection): Promise<PublicSettings> {
  const api = createClient({ serverUrl, ...connection });
  let inUse = readJson(localStorage.getItem(KEY), PublicSettings);

  async function update(): Promise<PublicSettings | undefined> {
    const fresh = await api(systemApi.settings).catch(() => undefined);
    if (!fresh) return undefined;
    localStorage.setItem(KEY, JSON.stringify(fresh));
    // Adapters are chosen once, at the start.
    if (inUse && !isEqual(fresh, inUse)) location.reload();
    return fresh;
  }

  const updating = update();
  connection.isOnline.subscribe(() => connection.isOnline.get() && void update());
  inUse ??= await Promise.race([updating, new Promise<undefined>((resolve) => setTimeout(resolve, FIRST_WAIT_MS))]);
  inUse ??= PublicSettings.parse({});
  return inUse;
}
