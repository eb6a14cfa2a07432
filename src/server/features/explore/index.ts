import type { Feature } from '../../feature.ts';
import { mediaReaders } from './attachments.ts';

export type { Save } from './changes.ts';
export { deleteGuide, listGuides, loadGuide, saveGuide } from './guides.ts';
export { deleteListing, findListing, listListings, loadListing, saveListing, saveListings } from './listings.ts';
export { type OsmCounts, type OsmListing, osmListingId, replaceOsmListings } from './osm-listings.ts';

export const explore: Feature = {
  routes: [],
  mediaReaders,
};
