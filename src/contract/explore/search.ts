import type { Business, ListingCategory } from '../explore.ts';
import { distanceM, type Position } from '../geo.ts';
import { createTextIndex, MAX_SCORE, type Texts } from './text-index.ts';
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

const MAX_INTEREST = 3;
/** The room that each part has in a sort key, which must fit the 53 bits of a number. */
const DISTANCES_M = 2 ** 24;
const POSITIONS = 2 ** 21;

function textsOf(listing: Business): Texts {
  return {
    names: [listing.name, listing.nameEn],
    kinds: [typeWords(listing), ...listing.cuisine, ...listing.diet].join(' '),
    rest: `${listing.category} ${listing.address} ${listing.description}`,
  };
}

/** How much there is to read about it, which is the best sign that the data has of a place worth a visit. */
function interestOf({ name, nameEn, description, audioUrl, hours, website, category }: Business): number {
  if (name === '') return 0;
  if (audioUrl || description.length > 80) return MAX_INTEREST;
  return (category === 'sight' && (nameEn || website)) || (category === 'food' && hours && website) ? 2 : 1;
}

/** The one search, which runs on the device and behind the API. */
export function createListingSearch(listings: readonly Business[], centre: Position): ListingSearch {
  const index = createTextIndex(listings, textsOf);
  let measured: { from: Position; distances: Uint32Array } | undefined;

  function distancesFrom(from: Position): Uint32Array {
    if (measured?.from.lat !== from.lat || measured.from.lon !== from.lon) {
      const distances = new Uint32Array(listings.map((listing) => Math.min(distanceM(from, listing), DISTANCES_M - 1)));
      measured = { from, distances };
    }
    return measured.distances;
  }

  function find({ q = '', category, near, nearestFirst, keep }: ListingQuery): Business[] {
    const scores = index.score(q);
    const distances = distancesFrom(near ?? centre);
    // Someone who searches from a known position wants the nearest match, not the best known one.
    const weighsInterest = !(scores && near);
    // Sorting plain numbers is many times faster than sorting with a comparison.
    const keys = new Float64Array(listings.length);
    let count = 0;
    listings.forEach((listing, position) => {
      const score = scores?.[position] ?? MAX_SCORE;
      if (score === 0 || (category && listing.category !== category) || (keep && !keep(listing))) return;
      const dullness = weighsInterest ? MAX_INTEREST - interestOf(listing) : 0;
      const rank = nearestFirst ? 0 : (MAX_SCORE - score) * (MAX_INTEREST + 1) + dullness;
      keys[count++] = (rank * DISTANCES_M + (distances[position] ?? 0)) * POSITIONS + position;
    });
    const found: Business[] = [];
    for (const key of keys.subarray(0, count).sort())
      found.push(listings[key - Math.floor(key / POSITIONS) * POSITIONS] as Business);
    return found;
  }

  return { prepare: index.prepare, find };
}
