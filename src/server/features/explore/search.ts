import { setImmediate as nextTurn } from 'node:timers/promises';
import { LRUCache } from 'lru-cache';
import * as z from 'zod';
import { exploreApi } from '../../../contract/explore/api.ts';
import type { ListingSearch } from '../../../contract/explore/search.ts';
import { listingTitle } from '../../../contract/explore/types.ts';
import { distanceM } from '../../../contract/geo.ts';
import { invalid } from '../../../contract/problem.ts';
import { centreOf } from '../../../contract/regions.ts';
import type { Sql } from '../../db/db.ts';
import { readCursor, toPage } from '../../db/paging.ts';
import type { RegionRow } from '../../db/tables/regions.ts';
import { route } from '../../http/route.ts';
import { loadRegion } from '../regions/index.ts';
import { latestChange } from './changes.ts';
import { listListings } from './listings.ts';
import { markOf } from './sync.ts';

const PAGE_SIZE = 50;

/** By region. A mark is random, so one database's index is never taken for another's. */
const indexes = new LRUCache<string, { mark: string; search: Promise<ListingSearch> }>({ max: 30 });

async function buildSearch(sql: Sql, region: RegionRow): Promise<ListingSearch> {
  const { createListingSearch } = await import('../../../contract/explore/search.ts');
  const search = createListingSearch(await listListings(sql, region.id), centreOf(region));
  while (search.prepare()) await nextTurn();
  return search;
}

/** The region's listings as they are now, indexed. */
export async function searchOf(sql: Sql, region: RegionRow): Promise<ListingSearch> {
  const mark = markOf(await latestChange(sql, region.id));
  const known = indexes.get(region.id);
  if (known?.mark === mark) return known.search;
  const search = buildSearch(sql, region);
  indexes.set(region.id, { mark, search });
  search.catch(() => indexes.delete(region.id));
  return search;
}

export const searchRoute = route(exploreApi.search, async ({ db, clock }, { params, query }) => {
  const { q, category, lat, lon, at = clock.now() } = query;
  if ((lat === undefined) !== (lon === undefined))
    throw invalid(lat === undefined ? 'lat' : 'lon', 'Give both lat and lon.');
  const near = lat === undefined || lon === undefined ? undefined : { lat, lon };
  const start = readCursor(query.cursor, z.int().nonnegative()) ?? 0;
  const region = await loadRegion(db.sql, params.id);
  const { openStateAt } = await import('../../../contract/explore/hours.ts');
  const found = (await searchOf(db.sql, region)).find({ q, category, near, nearestFirst: near && q === '' });
  return toPage(
    found.slice(start, start + PAGE_SIZE + 1),
    PAGE_SIZE,
    () => start + PAGE_SIZE,
    (listing) => ({
      ...listing,
      name: listingTitle(listing),
      openNow: openStateAt(listing.hours, region, at)?.isOpen ?? null,
      distanceM: near ? Math.round(distanceM(near, listing)) : null,
    }),
  );
});
