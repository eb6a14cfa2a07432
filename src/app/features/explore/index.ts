import { lazy } from 'react';
import { part } from '../../runtime/part.tsx';
import type { AppFeature } from '../../runtime/slots.tsx';

export { CategoryChips } from './browse/CategoryChips.tsx';
export { ListingRow } from './browse/ListingRow.tsx';
export { type Catalogue, refreshCatalogue } from './catalogues.ts';
export { DataCredit } from './DataCredit.tsx';
export { GuidePicture } from './guide/GuidePicture.tsx';
export { CATEGORY_ICONS, iconOf } from './icons.ts';
export { FacilityLines } from './listing/FacilityLines.tsx';
export { type Hours, useHours } from './listing/hours.ts';
export { WeekHours } from './listing/WeekHours.tsx';
export { useCatalogue, useListingSearch, useWalkabouts } from './queries.ts';
export { workInSlices } from './slices.ts';

/** Lazy, so put it inside a `Suspense`. */
export const GuideBody = lazy(() => import('./guide/GuideBody.tsx'));

export const explore: AppFeature = {
  name: 'explore',
  screens: [
    { path: '/explore', Screen: lazy(() => import('./browse/ExploreScreen.tsx')) },
    { path: '/explore/listings/:id', Screen: lazy(() => import('./listing/ListingScreen.tsx')) },
    { path: '/explore/listings/:id/driver', Screen: lazy(() => import('./listing/DriverScreen.tsx')), hidesTabs: true },
    { path: '/explore/guides/:id', Screen: lazy(() => import('./guide/GuideScreen.tsx')) },
  ],
  slots: { background: part(() => import('./ExploreBackground.tsx')) },
};
