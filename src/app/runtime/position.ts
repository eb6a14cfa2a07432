import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import type { DeviceError, Fix } from '../ports/device/port.ts';
import { useEngine, useSession, useStore } from './context.ts';
import type { Session } from './session.ts';
import { useIsShown } from './shown.ts';
import { createStore, type Store } from './store.ts';

const KEY = ['position'];
const RESTART_MS = 5000;

interface Whereabouts {
  fix?: Fix;
  error?: DeviceError;
}

const UNWATCHED = createStore<Whereabouts>({});

interface Tracker {
  /** One watch runs for as long as anything subscribes. It asks for permission if need be. */
  live: Store<Whereabouts>;
  isAllowed: Store<boolean>;
  /** Whether the position can be had without asking the person. */
  checkPermission(): Promise<boolean>;
  /** Asks for permission if need be. Fails with a DeviceError. */
  locate(): Promise<Fix>;
}

export function createTracker({ device: { location } }: Session): Tracker {
  const live = createStore<Whereabouts>({});
  // Remembered, since some browsers never report a permission that was given for one visit.
  const isAllowed = createStore(false);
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
    stopWatching = location.watch(
      (fix) => {
        clearTimeout(restart);
        isAllowed.set(true);
        live.set({ fix });
      },
      (error) => {
        live.set({ error });
        clearTimeout(restart);
        // On phones a watch can fall silent for good after one error.
        if (error.reason !== 'denied') restart = window.setTimeout(watch, RESTART_MS);
      },
    );
  }

  return {
    isAllowed,
    live: {
      get: live.get,
      subscribe(listener) {
        const unsubscribe = live.subscribe(listener);
        if (++subscribers === 1) watch();
        return () => {
          unsubscribe();
          if (--subscribers > 0) return;
          stop();
          live.set({});
        };
      },
    },
    async checkPermission() {
      if (await location.isAllowed().catch(() => false)) isAllowed.set(true);
      return isAllowed.get();
    },
    async locate() {
      const fix = live.get().fix ?? (await location.getFix());
      isAllowed.set(true);
      // A refused watch stays silent, though the person has allowed it since.
      if (live.get().error) watch();
      return fix;
    },
  };
}

export interface KnownPosition extends Pick<Tracker, 'locate'> {
  /** Undefined until the person has allowed it. */
  fix: Fix | undefined;
}

/** The device's position, renewed at the given interval, without ever prompting by itself. */
export function usePosition(everyMs: number, enabled = true): KnownPosition {
  const { queries } = useSession();
  const tracker = useEngine(createTracker);
  const { data } = useQuery({
    queryKey: KEY,
    queryFn: async () => ((await tracker.checkPermission()) ? tracker.locate() : null),
    staleTime: everyMs,
    refetchInterval: everyMs,
    enabled,
  });
  async function locate(): Promise<Fix> {
    const fix = await tracker.locate();
    queries.setQueryData(KEY, fix);
    return fix;
  }
  return { fix: data ?? undefined, locate };
}

export interface LivePosition extends KnownPosition, Pick<Whereabouts, 'error'> {
  isFollowed: boolean;
}

/** Follows the device while the screen is shown. It prompts by itself only if `mayAsk`. */
export function useLivePosition(mayAsk = false): LivePosition {
  const tracker = useEngine(createTracker);
  const isShown = useIsShown();
  const isFollowed = useStore(tracker.isAllowed) || mayAsk;
  const { fix, error } = useStore(isShown && isFollowed ? tracker.live : UNWATCHED);
  // Kept while the screen is hidden, so that nothing on it jumps on the way back.
  const [last, setLast] = useState<Fix>();
  if ((fix || error) && fix !== last) setLast(fix);
  useEffect(() => void (isShown && tracker.checkPermission()), [tracker, isShown]);
  return { fix: fix ?? last, error, isFollowed, locate: tracker.locate };
}
