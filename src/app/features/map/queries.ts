import { useQuery } from '@tanstack/react-query';
import type { StreetMap } from '../../../contract/map.ts';
import { useIsOnline, useSession } from '../../runtime/context.ts';
import { describeStreets } from './streets.ts';

/** Undefined while it is being looked up, and null where there is none. */
export function useStreetMap(regionId: string): StreetMap | null | undefined {
  const session = useSession();
  const isOnline = useIsOnline();
  return useQuery({
    queryKey: ['street-map', regionId, isOnline],
    queryFn: async () => (await describeStreets(session, regionId)) ?? null,
    meta: { live: true },
    placeholderData: (before) => before,
  }).data;
}
