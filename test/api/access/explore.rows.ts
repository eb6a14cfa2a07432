import { exploreApi } from '../../../src/contract/explore/api.ts';
import { mediaApi, mediaIdOf } from '../../../src/contract/media.ts';
import { photoBlob } from '../../support/files.ts';
import { putGuide, putListing } from '../../support/listings.ts';
import { EVERYONE, inPorto, SIGNED_IN, STAFF } from './cast.ts';

const aListing = async (_cast, world) => ({ params: { id: (await putListing(world)).id } });

function pictureOfGuide(status) {
  return async ({ assigned }, world) => {
    const { url } = await assigned.api(mediaApi.upload, { file: await photoBlob() });
    await putGuide(world, { editorId: assigned.id, imageUrls: [url], status });
    return { params: { id: mediaIdOf(url) } };
  };
}

export const rows = [
  { endpoint: exploreApi.changes, allowed: SIGNED_IN, arrange: inPorto },
  { endpoint: exploreApi.search, allowed: SIGNED_IN, arrange: inPorto },
  { endpoint: exploreApi.favourites, allowed: SIGNED_IN },
  { endpoint: exploreApi.addFavourite, allowed: SIGNED_IN, arrange: aListing },
  { endpoint: exploreApi.removeFavourite, allowed: SIGNED_IN, arrange: aListing },
  { endpoint: mediaApi.read, staffRole: 'editor', allowed: STAFF, arrange: pictureOfGuide('draft') },
  { endpoint: mediaApi.read, staffRole: 'editor', allowed: EVERYONE, arrange: pictureOfGuide('published') },
];
