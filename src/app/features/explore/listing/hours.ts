import { useQuery } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import type { DayHours, OpenState } from '../../../../contract/explore/hours.ts';
import type { Business } from '../../../../contract/explore.ts';
import { MINUTE_MS } from '../../../../contract/values/time.ts';
import { useNow } from '../../../runtime/now.ts';
import { useRegion } from '../../regions/index.ts';
import { workInSlices } from '../slices.ts';

/** Reads opening hours as of now, in a region's zone. Both give undefined for hours that cannot be read. */
export interface Hours {
  stateOf(text: string): OpenState | undefined;
  weekOf(text: string): DayHours[] | undefined;
}

/** Undefined while its code loads. A new object each minute. */
export function useHours(regionId?: string | null): Hours | undefined {
  const region = useRegion(regionId);
  const minute = Math.floor(useNow(MINUTE_MS / 4) / MINUTE_MS) * MINUTE_MS;
  const { data: rules } = useQuery({
    queryKey: ['hours-rules'],
    queryFn: async () => {
      const { openStateAt, weekFrom } = await import('../../../../contract/explore/hours.ts');
      return { openStateAt, weekFrom };
    },
    staleTime: Number.POSITIVE_INFINITY,
  });
  return useMemo(
    () =>
      rules &&
      region && {
        stateOf: (text) => rules.openStateAt(text, region, minute),
        weekOf: (text) => rules.weekFrom(text, region, minute),
      },
    [rules, region, minute],
  );
}

/** A test for the listings that are known to be open. Undefined until all of their hours have been read. */
export function useIsOpen(
  listings: readonly Business[],
  hours: Hours | undefined,
): ((listing: Business) => boolean) | undefined {
  const [open, setOpen] = useState<Set<string>>();
  useEffect(() => {
    if (!hours) return setOpen(undefined);
    const unread = [...new Set(listings.map((listing) => listing.hours))];
    const found = new Set<string>();
    function readOne(): boolean {
      const text = unread.pop() ?? '';
      if (hours?.stateOf(text)?.isOpen) found.add(text);
      return unread.length > 0;
    }
    return workInSlices(readOne, () => setOpen(found));
  }, [listings, hours]);
  return useMemo(() => open && ((listing) => open.has(listing.hours)), [open]);
}
