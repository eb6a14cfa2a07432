import { useQuery } from '@tanstack/react-query';
import type { Fix } from '../ports/device/port.ts';
import { useSession } from './context.ts';

const KEY = ['position'];

export interface KnownPosition {
  /** Undefined until the person has allowed it. */
  fix: Fix | undefined;
  /** Asks for permission if need be. Fails with a DeviceError. */
  locate(): Promise<void>;
}

/** The device's position, renewed at the given interval, without ever prompting by itself. */
export function usePosition(everyMs: number, enabled = true): KnownPosition {
  const { device, queries } = useSession();
  const { data } = useQuery({
    queryKey: KEY,
    // Some browsers never report a permission that was given for one visit.
    queryFn: async () =>
      queries.getQueryData(KEY) || (await device.location.isAllowed()) ? device.location.getFix() : null,
    staleTime: everyMs,
    refetchInterval: everyMs,
    enabled,
  });
  return { fix: data ?? undefined, locate: async () => void queries.setQueryData(KEY, await device.location.getFix()) };
}
