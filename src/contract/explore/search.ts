import type { Business, ListingCategory } from '../explore.ts';
import { distanceM, type Position } from '../geo.ts';
import { createTextIndex, type Texts } from './text-index.ts';
import { typeWords } from './types.ts';

export interface ListingQuery {
  q?: string;
  category?: ListingCategory;
  /** The person's position. Distances are from the region's centre without it. */
  near?: Position;
  /** Orders by distance alone, however well each matches. */
  nearestFirst?: boolean;
  keep?(listing: Business): boolean;
}

export interface ListingSearch {
  /** Does a few milliseconds of the work that the first search would otherwise do. False once none is left. */
  prepare(): boolean;
  find(query: ListingQuery): Business[];
}

export const MAX_INTEREST = 5;

function textsOf(listing: Business): Texts {
  return {
    names: [listing.name, listing.nameEn],
    kinds: [typeWords(listing), ...listing.cuisine, ...listing.diet].join(' '),
    rest: `${listing.category} ${listing.address} ${listing.description}`,
  };
}

/** How much there is to read about it is the best sign that the data has of a place worth a visit. */
export function interestOf({ name, nameEn, description, audioUrl, hours, website, category }: Business): number {
  if (name === '') return 0;
  const isOuting = category === 'sight' || category === 'food';
  if (audioUrl || description.length > 80) return category === 'sight' ? MAX_INTEREST : isOuting ? 4 : 3;
  return isOuting && (category === 'sight' ? nameEn || website : hours && website) ? 2 : 1;
}

/** The one search, which runs on the device and behind the API. */
export function createListingSearch(listings: readonly Business[], centre: Position): ListingSearch {
  const index = createTextIndex(listings, textsOf);
  const interests = Uint8Array.from(listings.map(interestOf));
  let sorted: { from: Position; order: number[] } | undefined;

  /** Kept between searches, since a person types faster than they walk. */
  function nearestTo(from: Position): number[] {
    if (sorted?.from.lat !== from.lat || sorted.from.lon !== from.lon) {
      // Whole metres and the place in the list share one number, since plain numbers sort many times faster.
      const keys = new Float64Array(
        listings.map((each, at) => Math.floor(distanceM(from, each)) * listings.length + at),
      );
      const order: number[] = [];
      for (const key of keys.sort()) order.push(key - Math.floor(key / listings.length) * listings.length);
      sorted = { from, order };
    }
    return sorted.order;
  }

  function find({ q = '', category, near, nearestFirst, keep }: ListingQuery): Business[] {
    const scores = index.score(q);
    // Someone who searches from a known position wants the nearest match, not the best known one.
    const weighsInterest = !(scores && near);
    const byRank: Business[][] = [];
    for (const position of nearestTo(near ?? centre)) {
      const score = scores?.[position] ?? 1;
      const listing = score > 0 && listings[position];
      if (!listing || (category && listing.category !== category) || (keep && !keep(listing))) continue;
      const rank = nearestFirst ? 0 : score * (MAX_INTEREST + 1) + (weighsInterest ? (interests[position] ?? 0) : 0);
      byRank[rank] ??= [];
      byRank[rank].push(listing);
    }
    return ([] as Business[]).concat(...byRank.filter(Boolean).reverse());
  }

  return { prepare: index.prepare, find };
}
