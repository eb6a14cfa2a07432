import { lazy } from 'react';
import { part } from '../../runtime/part.tsx';
import type { AppFeature } from '../../runtime/slots.tsx';

export { CategoryChips } from './CategoryChips.tsx';
export { type Catalogue, refreshCatalogue } from './catalogues.ts';
export { DataCredit } from './DataCredit.tsx';
export { FacilityLines } from './FacilityLines.tsx';
export { GuidePicture } from './GuidePicture.tsx';
export { type Hours, useHours } from './hours.ts';
export { CATEGORY_ICONS, iconOf } from './icons.ts';
export { ListingRow } from './ListingRow.tsx';
export { useCatalogue, useListingSearch, useWalkabouts } from './queries.ts';
export { workInSlices } from './slices.ts';
export { WeekHours } from './WeekHours.tsx';

/** Lazy, so put it inside a `Suspense`. */
export const GuideBody = lazy(() => import('./GuideBody.tsx'));

export const explore: AppFeature = {
  name: 'explore',
  screens: [
    { path: '/explore', Screen: lazy(() => import('./ExploreScreen.tsx')) },
    { path: '/explore/listings/:id', Screen: lazy(() => import('./ListingScreen.tsx')) },
    { path: '/explore/listings/:id/driver', Screen: lazy(() => import('./DriverScreen.tsx')), hidesTabs: true },
    { path: '/explore/guides/:id', Screen: lazy(() => import('./GuideScreen.tsx')) },
  ],
  slots: { background: part(() => import('./ExploreBackground.tsx')) },
};
