import { useQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import type { Page } from '../../../contract/endpoint.ts';
import { createListingSearch, type ListingSearch } from '../../../contract/explore/search.ts';
import { currentVoice } from '../../../contract/language/words.ts';
import { centreOf } from '../../../contract/regions.ts';
import { walkIn } from '../../../contract/walkabouts/languages.ts';
import { type WalkaboutSummary, walkaboutsApi } from '../../../contract/walkabouts.ts';
import { useEngine, useSession, useStore } from '../../runtime/context.ts';
import { type Fetched, useApi } from '../../runtime/queries.ts';
import { useRegion, useRegionId } from '../regions/index.ts';
import { type Catalogue, createCatalogues, createOpenedCatalogues, findSavedRegionId } from './catalogues.ts';
import { workInSlices } from './slices.ts';

/** The saved copy of the given region, or else of the one being browsed. It is there offline too. */
export function useCatalogue(regionId?: string | null): Fetched<Catalogue> {
  const browsedId = useRegionId();
  const catalogue = useEngine(createCatalogues)(regionId ?? browsedId);
  return { ...useStore(catalogue.state), retry: () => void catalogue.refresh() };
}

/** The region of a listing or guide. A chat's card can lead to one outside the region being browsed. */
export function useRegionOf(id: string): { regionId: string; isLooking: boolean } {
  const session = useSession();
  const browsedId = useRegionId();
  const browsed = useCatalogue();
  const opened = useEngine(createOpenedCatalogues);
  function holdsIt(regionId: string): boolean {
    const catalogue = opened.get(regionId)?.state.get().data;
    return Boolean(catalogue?.listing(id) ?? catalogue?.guides.find((guide) => guide.id === id));
  }
  const openedId = [browsedId, ...opened.keys()].find(holdsIt);
  // After a restart, only the browsed region has been opened.
  const saved = useQuery({
    queryKey: ['region-of', id],
    queryFn: () => findSavedRegionId(session, id),
    enabled: !openedId && Boolean(browsed.data ?? browsed.error),
  });
  return { regionId: openedId ?? saved.data ?? browsedId, isLooking: !openedId && saved.isPending };
}

/** Each in the reader's language where it has it. */
export function useWalkabouts(regionId?: string): Fetched<Page<WalkaboutSummary>> {
  const browsedId = useRegionId();
  const { data: page, ...rest } = useApi(
    walkaboutsApi.list,
    { params: { id: regionId ?? browsedId } },
    { save: 'shared', live: true },
  );
  const data = useMemo(
    () => page && { ...page, items: page.items.map((walk) => walkIn(walk, currentVoice().language)) },
    [page],
  );
  return { ...rest, data };
}

const searches = new WeakMap<Catalogue, ListingSearch>();

/** Searches the saved copy. The same object is returned until the listings change. */
export function useListingSearch(regionId?: string | null): ListingSearch | undefined {
  const catalogue = useCatalogue(regionId).data;
  const region = useRegion(regionId);
  if (catalogue && region && !searches.has(catalogue))
    searches.set(catalogue, createListingSearch(catalogue.listings, centreOf(region)));
  const search = catalogue && searches.get(catalogue);
  useEffect(() => search && workInSlices(search.prepare), [search]);
  return search;
}
