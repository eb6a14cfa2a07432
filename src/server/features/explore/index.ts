import { exploreApi } from '../../../contract/explore/api.ts';
import type { Feature } from '../../feature.ts';
import { route } from '../../http/route.ts';
import { mediaReaders } from './attachments.ts';
import { favouriteRoutes, personalData } from './favourites.ts';
import { searchRoute } from './search.ts';
import { changesSince } from './sync.ts';

export type { Save } from './changes.ts';
export { favouritesOf } from './favourites.ts';
export { deleteGuide, listGuides, loadGuide, saveGuide } from './guides.ts';
export { keptCurrent } from './kept-indexes.ts';
export {
  deleteListing,
  findListings,
  type ListingHistory,
  listListingHistories,
  listListings,
  loadListing,
  mapListings,
  saveListing,
  saveListings,
} from './listings.ts';
export { type OsmCounts, type OsmListing, osmListingId, replaceOsmListings } from './osm-listings.ts';
export { positionIn, readingHoursInSteps } from './search.ts';
export { clearAbandonedStages } from './staging.ts';

export const explore: Feature = {
  routes: [
    route(exploreApi.changes, ({ db }, { params, query }) => changesSince(db.sql, params.id, query)),
    searchRoute,
    ...favouriteRoutes,
  ],
  personalData,
  mediaReaders,
};
