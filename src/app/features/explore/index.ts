import { lazy } from 'react';
import type { AppFeature } from '../../runtime/slots.tsx';

export { CategoryChips } from './CategoryChips.tsx';
export { type Catalogue, refreshCatalogue } from './catalogues.ts';
export { useFavourites } from './favourites.ts';
export { GuidePicture } from './GuidePicture.tsx';
export { type Hours, useHours } from './hours.ts';
export { CATEGORY_ICONS, iconOf } from './icons.ts';
export { ListingRow } from './ListingRow.tsx';
export { useCatalogue, useListingSearch } from './queries.ts';
export { WeekHours } from './WeekHours.tsx';

/** Lazy, so put it inside a `Suspense`. */
export const GuideBody = lazy(() => import('./GuideBody.tsx'));

export const explore: AppFeature = {
  name: 'explore',
  screens: [],
  slots: { background: lazy(() => import('./ExploreBackground.tsx')) },
};
