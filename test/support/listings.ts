import { randomUUID } from 'node:crypto';
import { GuideFields, ListingFields } from '../../src/contract/explore.ts';
import { replaceOsmListings, saveGuide, saveListing } from '../../src/server/features/explore/index.ts';
import { PORTO } from './world.ts';

const listingFields = (fields = {}) =>
  ListingFields.parse({ name: 'Test café', category: 'food', ...PORTO, ...fields });

/** Saves as an editor would. Given a saved listing with some fields changed, it edits that one. */
export function putListing(
  { ctx },
  { id = randomUUID(), regionId = 'porto', version = null, editorId = '', ...fields } = {},
) {
  return ctx.db.write((tx) => saveListing(ctx, tx, { id, regionId, version, editorId, fields: listingFields(fields) }));
}

export function putGuide(
  { ctx },
  { id = randomUUID(), regionId = 'porto', version = null, editorId = '', ...rest } = {},
) {
  const fields = GuideFields.parse({ title: 'Test guide', body: 'Words.', status: 'published', ...rest });
  return ctx.db.write((tx) => saveGuide(ctx, tx, { id, regionId, version, editorId, fields }));
}

/** Each is `n1`, `n2` and so on unless it has a `sourceId`. */
export function importListings({ ctx }, listings, regionId = 'porto') {
  const osm = listings.map((each, index) => ({ ...listingFields(each), sourceId: each.sourceId ?? `n${index + 1}` }));
  return replaceOsmListings(ctx, { regionId, listings: osm, osmDate: '2026-03-01' });
}
