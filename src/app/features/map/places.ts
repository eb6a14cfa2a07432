import { footstepsOutline } from 'ionicons/icons';
import { useMemo } from 'react';
import { listingTitle } from '../../../contract/explore/types.ts';
import type { Business, ListingCategory } from '../../../contract/explore.ts';
import type { WalkaboutSummary } from '../../../contract/walkabouts.ts';
import { iconOf, useWalkabouts } from '../explore/index.ts';
import type { Pin } from './view/MapView.tsx';

export type Place = Pin & ({ listing: Business } | { walkabout: WalkaboutSummary });
export type Filter = ListingCategory | 'walkabout' | undefined;

/** The region's listings and the starts of its walkabouts. */
export function usePlaces(regionId: string, listings: readonly Business[] | undefined): Place[] {
  const walkabouts = useWalkabouts(regionId).data?.items;
  return useMemo(
    () => [
      ...(walkabouts ?? []).map((walkabout) => {
        const { id, start, title } = walkabout;
        return {
          ...start,
          id: `walkabout ${id}`,
          label: title,
          category: 'walkabout',
          icon: footstepsOutline,
          standsAlone: true,
          walkabout,
        };
      }),
      ...(listings ?? []).map((listing) => {
        const { id, lat, lon, category } = listing;
        return { id, lat, lon, label: listingTitle(listing), category, icon: iconOf(listing), listing };
      }),
    ],
    [walkabouts, listings],
  );
}
