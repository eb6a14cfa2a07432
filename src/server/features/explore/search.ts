import { setImmediate as nextTurn } from 'node:timers/promises';
import * as z from 'zod';
import { exploreApi } from '../../../contract/explore/api.ts';
import type { ListingSearch } from '../../../contract/explore/search.ts';
import { listingTitle } from '../../../contract/explore/types.ts';
import { distanceM, type Position } from '../../../contract/geo.ts';
import { msg } from '../../../contract/language/words.ts';
import { invalid } from '../../../contract/problem.ts';
import { centreOf } from '../../../contract/regions.ts';
import { readCursor, toPage } from '../../db/paging.ts';
import { route } from '../../http/route.ts';
import { inLanguage } from '../../language.ts';
import { loadRegion } from '../regions/index.ts';
import { keptCurrent } from './kept-indexes.ts';

const PAGE_SIZE = 50;
const HOURS_PER_STEP = 10;

/** The region's listings as they are now, indexed. */
const searchOf = keptCurrent(async (region, listings): Promise<ListingSearch> => {
  const { createListingSearch } = await import('../../../contract/explore/search.ts');
  return createListingSearch(listings, centreOf(region));
});

/** Lets other requests in while `work`, which may be run several times, reads opening hours. */
export async function readingHoursInSteps<Result extends object>(work: () => Result): Promise<Result> {
  const { withFewReadings } = await import('../../../contract/explore/hours.ts');
  for (; ; await nextTurn()) {
    const result = withFewReadings(HOURS_PER_STEP, work);
    if (result) return result;
  }
}

export function positionIn({ lat, lon }: Partial<Position>): Position | undefined {
  if (lat !== undefined && lon !== undefined) return { lat, lon };
  if (lat !== lon) throw invalid(lat === undefined ? 'lat' : 'lon', msg('Give both lat and lon.'));
  return undefined;
}

export const searchRoute = route(exploreApi.search, async ({ db, clock }, { params, query, language }) => {
  const { q, category, at = clock.now() } = query;
  const near = positionIn(query);
  const start = readCursor(query.cursor, z.int().nonnegative()) ?? 0;
  const region = await loadRegion(db.sql, params.id);
  const { openStateAt } = await import('../../../contract/explore/hours.ts');
  const { index } = await searchOf(db.sql, region);
  const found = index.find({ q, language, category, near, nearestFirst: near && q === '' });
  const page = found.slice(start, start + PAGE_SIZE + 1);
  return readingHoursInSteps(() =>
    toPage(
      page,
      PAGE_SIZE,
      () => start + PAGE_SIZE,
      (listing) => ({
        ...listing,
        name: inLanguage(language, () => listingTitle(listing)),
        openNow: openStateAt(listing.hours, region, at)?.isOpen ?? null,
        distanceM: near ? Math.round(distanceM(near, listing)) : null,
      }),
    ),
  );
});
