import * as z from 'zod';
import { notificationsApi } from '../../../contract/notifications.ts';
import type { Session } from '../../runtime/session.ts';
import { createStore, type Store } from '../../runtime/store.ts';

const WANTED_KEY = 'notifications wanted';

type State = 'unknown' | 'unsupported' | 'denied' | 'off' | 'on';

/** Whether this user's notifications come to this device. */
export interface Subscription {
  state: Store<State>;
  turnOn(): Promise<void>;
  turnOff(): Promise<void>;
}

export function createSubscription({ api, device, saved, live, ended }: Session): Subscription {
  const state = createStore<State>('unknown');

  async function readState(): Promise<void> {
    const permission = await (await device.notifier()).permission();
    if (permission === 'unsupported' || permission === 'denied') state.set(permission);
    else state.set(permission === 'granted' && (await saved.get(WANTED_KEY, z.boolean())) ? 'on' : 'off');
  }

  async function subscribe(): Promise<void> {
    const webPushKey = async (): Promise<string> => (await api(notificationsApi.webPushKey)).publicKey;
    await api(notificationsApi.subscribe, { body: await (await device.notifier()).subscribe(webPushKey) });
  }

  /** The browser may have moved its address, and a new password makes the server forget it. */
  async function renew(): Promise<void> {
    await readState();
    if (state.get() === 'on' && live.isConnected.get()) await subscribe();
  }

  async function leaveDevice(): Promise<void> {
    const notifier = await device.notifier();
    notifier.setBadge(0);
    if (state.get() === 'on') await notifier.unsubscribe();
  }

  const tryToRenew = (): void => void renew().catch(() => undefined);
  tryToRenew();
  live.isConnected.subscribe(tryToRenew);
  // The person may be back from the device's settings.
  live.onCatchUp(() => void readState().catch(() => undefined));
  ended.addEventListener('abort', () => void leaveDevice().catch(() => undefined));

  return {
    state,
    turnOn: () =>
      subscribe()
        .then(() => saved.set(WANTED_KEY, true))
        .finally(readState),
    async turnOff() {
      await saved.remove(WANTED_KEY);
      await readState();
      const address = await (await device.notifier()).unsubscribe();
      // Failing this, the server learns from the push service that the address is gone.
      if (address) await api(notificationsApi.unsubscribe, { body: { address } }).catch(() => undefined);
    },
  };
}
