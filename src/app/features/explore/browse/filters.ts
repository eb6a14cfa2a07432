import type { ListingCategory } from '../../../../contract/explore.ts';

export interface Filters {
  q: string;
  only: ListingCategory | 'guides' | 'walkabouts' | undefined;
  openNow: boolean;
  nearestFirst: boolean;
  favourites: boolean;
}

export const NO_FILTERS: Filters = { q: '', only: undefined, openNow: false, nearestFirst: false, favourites: false };

export type ChangeFilters = (changed: Partial<Filters>) => void;
