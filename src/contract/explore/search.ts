import { memoize } from 'es-toolkit';
import type { Business, ListingCategory } from '../explore.ts';
import { distanceM, type Position } from '../geo.ts';
import type { Language } from '../language/languages.ts';
import { allNamesOf } from './names.ts';
import { createTextIndex, MAX_SCORE, type Texts } from './text-index.ts';
import { typeWords } from './types.ts';

export interface ListingQuery {
  q?: string;
  /** The reader's, in which a half-typed type is understood. Whole ones are understood in every language. */
  language?: Language;
  category?: ListingCategory;
  /** The person's position. Distances are from the region's centre without it. */
  near?: Position;
  /** Orders by distance alone, however well each matches. */
  nearestFirst?: boolean;
  keep?(listing: Business): boolean;
}

export interface Revisable {
  /** Takes out the listings with those ids and puts in the others, for far less than indexing all of them again. */
  revise(outdatedIds: ReadonlySet<string>, added: readonly Business[]): void;
}

export interface ListingSearch extends Revisable {
  /** Does a few milliseconds of the work that the first search would otherwise do. False once none is left. */
  prepare(): boolean;
  find(query: ListingQuery): Business[];
}

export const MAX_INTEREST = 5;

/** A place is never found by what it is known to lack. */
function facilityWords({ type, emergency, wheelchair }: Business): string[] {
  const takesEmergencies = emergency === 'yes' || (emergency === '' && type === 'hospital');
  return [takesEmergencies ? 'emergency' : [], wheelchair === 'yes' ? ['wheelchair', 'accessible'] : []].flat();
}

function textsOf(listing: Business, wordsOfType: typeof typeWords): Texts {
  const traits = [...listing.cuisine, ...listing.diet, ...facilityWords(listing)];
  return {
    names: allNamesOf(listing),
    kinds: [wordsOfType(listing), ...traits].join(' '),
    tags: [listing.type, listing.category, ...traits],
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

/** The first runs of each way through the search are many times slower than later ones. */
const REHEARSALS = ['a rehearsal', 'resturant', 'cafe s', '東京の駅', 'b', 'c'];
const RANKS = (MAX_SCORE + 1) * (MAX_INTEREST + 1);

// The next three run over every listing at each keystroke. They are small, and loop over typed arrays without looking
// at the listings themselves, because that makes them several times faster.

/** Zero leaves a listing out. */
function ranksOf(scores: Uint8Array, interests: Uint8Array, scoreWeight: number, interestWeight: number): Uint16Array {
  const ranks = new Uint16Array(scores.length);
  for (let at = 0; at < scores.length; at++) {
    const score = scores[at] ?? 0;
    if (score > 0) ranks[at] = 1 + (score - 1) * scoreWeight + (interests[at] ?? 0) * interestWeight;
  }
  return ranks;
}

/** Where each rank begins in the results, the highest first. That of rank zero is their count. */
function startsOf(ranks: Uint16Array): Uint32Array {
  const starts = new Uint32Array(RANKS);
  for (let at = 0; at < ranks.length; at++) {
    const rank = ranks[at] ?? 0;
    if (rank > 0) starts[rank - 1] = (starts[rank - 1] ?? 0) + 1;
  }
  for (let rank = RANKS - 2; rank >= 0; rank--) starts[rank] = (starts[rank] ?? 0) + (starts[rank + 1] ?? 0);
  return starts;
}

/** A counting sort, which keeps `order` among equals. */
function byRank(listings: readonly Business[], order: Uint32Array, ranks: Uint16Array): Business[] {
  const next = startsOf(ranks);
  const found = listings.slice(0, next[0]);
  for (let at = 0; at < order.length; at++) {
    const position = order[at] ?? 0;
    const rank = ranks[position] ?? 0;
    if (rank === 0) continue;
    const place = next[rank] ?? 0;
    found[place] = listings[position] as Business;
    next[rank] = place + 1;
  }
  return found;
}

/** The one search, which runs on the device and behind the API. */
export function createListingSearch(initial: readonly Business[], centre: Position): ListingSearch {
  const listings = [...initial];
  const wordsOfType = memoize(typeWords, { getCacheKey: ({ type, category }) => type || category });
  const index = createTextIndex(listings, (listing) => textsOf(listing, wordsOfType));
  let interests = Uint8Array.from(listings.map(interestOf));
  const dropped = new Set<number>();
  const rehearsals = [...REHEARSALS];
  let sorted: { from: Position; order: Uint32Array } | undefined;

  /** Kept between searches, since a person types faster than they walk. */
  function nearestTo(from: Position): Uint32Array {
    if (sorted?.from.lat !== from.lat || sorted.from.lon !== from.lon) {
      // Whole metres and the place in the list share one number, since plain numbers sort many times faster.
      const keys = new Float64Array(
        listings.map((each, at) => Math.floor(distanceM(from, each)) * listings.length + at),
      );
      sorted = { from, order: new Uint32Array(keys.sort().map((key) => key % listings.length)) };
    }
    return sorted.order;
  }

  function find({ q = '', language, category, near, nearestFirst, keep }: ListingQuery): Business[] {
    const matches = index.score(q, { language });
    const scores = matches ?? new Uint8Array(listings.length).fill(1);
    for (const at of dropped) scores[at] = 0;
    if (category || keep)
      listings.forEach((listing, at) => {
        if (scores[at] && ((category && listing.category !== category) || (keep && !keep(listing)))) scores[at] = 0;
      });
    // Someone who searches from a known position wants the nearest match, not the best known one.
    const weighsInterest = !nearestFirst && !(matches && near);
    const ranks = ranksOf(scores, interests, nearestFirst ? 0 : MAX_INTEREST + 1, weighsInterest ? 1 : 0);
    return byRank(listings, nearestTo(near ?? centre), ranks);
  }

  function revise(outdatedIds: ReadonlySet<string>, added: readonly Business[]): void {
    listings.forEach(({ id }, at) => {
      if (!outdatedIds.has(id)) return;
      index.drop(at);
      dropped.add(at);
    });
    listings.push(...added);
    interests = Uint8Array.from(listings.map(interestOf));
    sorted = undefined;
  }

  function prepare(): boolean {
    if (index.prepare()) return true;
    const q = rehearsals.pop();
    // From the same place as the last search, or the next would have to sort again.
    if (q) find({ q, near: sorted?.from });
    return rehearsals.length > 0;
  }

  return { prepare, find, revise };
}
