import type { DeviceError, Fix } from '../../../ports/device/port.ts';
import type { Session } from '../../../runtime/session.ts';
import { createStore, type Store } from '../../../runtime/store.ts';

const RESTART_MS = 5000;

export interface Whereabouts {
  fix?: Fix;
  error?: DeviceError;
}

/** Watches the position for as long as anything subscribes. */
export function createWhereabouts({ device }: Session): Store<Whereabouts> {
  const store = createStore<Whereabouts>({});
  let subscribers = 0;
  let stopWatching: (() => void) | undefined;
  let restart: number | undefined;

  function stop(): void {
    clearTimeout(restart);
    stopWatching?.();
    stopWatching = undefined;
  }

  function watch(): void {
    stop();
    stopWatching = device.location.watch(
      (fix) => {
        clearTimeout(restart);
        store.set({ fix });
      },
      (error) => {
        store.set({ error });
        clearTimeout(restart);
        // On phones a watch can fall silent for good after one error.
        if (error.reason !== 'denied') restart = window.setTimeout(watch, RESTART_MS);
      },
    );
  }

  return {
    get: store.get,
    subscribe(listener) {
      const unsubscribe = store.subscribe(listener);
      if (++subscribers === 1) watch();
      return () => {
        unsubscribe();
        if (--subscribers > 0) return;
        stop();
        store.set({});
      };
    },
  };
}
