import { useEffect } from 'react';
import * as z from 'zod';
import type { Api } from '../../../contract/client.ts';
import { emergencyApi, ServiceArea } from '../../../contract/emergency.ts';
import { useIsOnline, useServices, useStore } from '../../runtime/context.ts';
import { readJson } from '../../runtime/local.ts';
import { createStore } from '../../runtime/store.ts';

const KEY = 'service areas';
const FRESH_MS = 300_000;

/** Read before the first screen is drawn, so that the numbers wait for nothing. */
const areas = createStore(readJson(localStorage.getItem(KEY), z.array(ServiceArea)));
let fetchedAt = 0;

export async function refreshServiceAreas(api: Api): Promise<void> {
  fetchedAt = Date.now();
  try {
    const { items } = await api(emergencyApi.areas);
    areas.set(items);
    localStorage.setItem(KEY, JSON.stringify(items));
  } catch {
    // The saved copy stands, and the next screen tries again.
    fetchedAt = 0;
  }
}

/** Undefined until the server has been reached once. `needed` is a region that a fresh copy would have. */
export function useServiceAreas(needed?: string | null): ServiceArea[] | undefined {
  const { api } = useServices();
  const isOnline = useIsOnline();
  useEffect(() => {
    const isMissing = needed && areas.get()?.every(({ id }) => id !== needed);
    if (isOnline && (isMissing || Date.now() - fetchedAt > FRESH_MS)) void refreshServiceAreas(api);
  }, [api, isOnline, needed]);
  return useStore(areas);
}
