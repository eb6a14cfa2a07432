import { createClient } from '../../contract/client.ts';
import { systemApi } from '../../contract/system.ts';
import { createStore, type Store } from './store.ts';

const PROBE_INTERVAL_MS = 4000;

export interface Connection {
  /** Offline means that a request failed. The browser's own signal only prompts a check. */
  isOnline: Store<boolean>;
  /** The server's time, since a phone's clock can be hours out. */
  now(): number;
  onAnswer(serverTimeMs: number): void;
  onUnreachable(): void;
}

export function createConnection(serverUrl: string): Connection {
  const isOnline = createStore(true);
  let clockOffsetMs = 0;
  let nextProbe: number | undefined;

  function probe(): void {
    clearTimeout(nextProbe);
    nextProbe = undefined;
    createClient({ serverUrl, onAnswer, onUnreachable })(systemApi.health).catch(() => undefined);
  }

  function onAnswer(serverTimeMs: number): void {
    clockOffsetMs = serverTimeMs - Date.now();
    isOnline.set(true);
  }

  function onUnreachable(): void {
    isOnline.set(false);
    nextProbe ??= window.setTimeout(probe, PROBE_INTERVAL_MS);
  }

  addEventListener('online', probe);
  addEventListener('offline', probe);
  return { isOnline, now: () => Date.now() + clockOffsetMs, onAnswer, onUnreachable };
}
