import * as z from 'zod';
import { ById, CallOrder, Cursor, endpoint, Id, NoReply, pageOf, queryNumber } from '../endpoint.ts';
import { Business, Guide, ListingCategory } from '../explore.ts';
import { Lat, Lon } from '../geo.ts';
import { msg } from '../language/words.ts';
import { textUpTo } from '../values/text.ts';

const MAX_QUERY_LENGTH = 200;

/** A moment in a query string. A `+` that was not escaped arrives as a space. */
export const QueryTime = z
  .string()
  .transform((text) => text.replace(/ (?=\d\d:\d\d$)/, '+').replace(/(T\d\d:\d\d)(?=[Z+-])/, '$1:00'))
  .pipe(z.iso.datetime({ offset: true, error: msg('Use a time with its zone, such as 2027-01-09T18:30:00Z.') }))
  .transform((text) => Date.parse(text))
  .refine((at) => at >= 0 && at < Date.UTC(3000), { error: msg('Use a time from 1970 to 2999.') });

export const FoundListing = Business.extend({
  /** Null when the hours are unknown or cannot be read. */
  openNow: z.boolean().nullable(),
  /** Null when no position was given. */
  distanceM: z.number().nullable(),
});
export type FoundListing = z.infer<typeof FoundListing>;

/** The pages of one fetch are applied together, in order. */
export const CatalogueChanges = pageOf(Business).extend({
  /** This fetch holds the whole region, so the device drops what it had. */
  isWhole: z.boolean(),
  removedIds: z.array(Id),
  /** Published guides that changed, and guides that are gone. Both come with the last page. */
  guides: z.array(Guide),
  removedGuideIds: z.array(Id),
  /** That of the last page is the `since` of the next fetch. */
  mark: z.string(),
  osmDate: z.string().nullable(),
});
export type CatalogueChanges = z.infer<typeof CatalogueChanges>;

export const exploreApi = {
  changes: endpoint({
    method: 'GET',
    path: '/regions/:id/catalogue',
    summary: 'Fetch a region’s listings and published guides, or with `since` only what changed',
    access: 'user',
    params: ById,
    query: z.object({ since: z.string().max(40).optional(), cursor: Cursor }),
    reply: CatalogueChanges,
  }),
  search: endpoint({
    method: 'GET',
    path: '/regions/:id/search',
    summary: 'Search a region’s listings; the best match first, and among equals the nearest',
    access: 'user',
    params: ById,
    query: z.object({
      q: textUpTo(MAX_QUERY_LENGTH).default(''),
      category: ListingCategory.optional(),
      lat: queryNumber(Lat).optional(),
      lon: queryNumber(Lon).optional(),
      at: QueryTime.optional(),
      cursor: Cursor,
    }),
    reply: pageOf(FoundListing),
  }),
  favourites: endpoint({
    method: 'GET',
    path: '/me/favourites',
    summary: 'List the ids of your favourite listings, in every region',
    access: 'user',
    reply: pageOf(Id),
  }),
  addFavourite: endpoint({
    method: 'PUT',
    path: '/me/favourites/:id',
    summary: 'Make a listing a favourite',
    access: 'user',
    params: ById,
    query: CallOrder,
    reply: NoReply,
  }),
  removeFavourite: endpoint({
    method: 'DELETE',
    path: '/me/favourites/:id',
    summary: 'Remove a listing from your favourites',
    access: 'user',
    params: ById,
    query: CallOrder,
    reply: NoReply,
  }),
};
