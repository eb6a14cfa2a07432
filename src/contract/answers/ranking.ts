import { difference } from 'es-toolkit';
import TinyQueue from 'tinyqueue';
import type { OpenState } from '../explore/hours.ts';
import { interestOf, MAX_INTEREST } from '../explore/search.ts';
import type { Business } from '../explore.ts';
import { distanceM, type Position } from '../geo.ts';
import { isOfKind, type PlaceIndex } from './place-index.ts';
import type { Want } from './vocabulary.ts';

// Every drawback is counted as a detour, in metres.
const SECOND_BEST_M = 250;
const UNLIKELY_M = 1200;
const STAND_IN_M = 4000;
const DULL_M = 200;
/** Reading opening hours is slow, so beyond the nearest places only those that may never close are read. */
const MAX_HOURS_READ = 400;

/** Each place that could be offered, with its detour. */
export type Candidates = Map<Business, number>;

export interface Preferences {
  from: Position;
  stateOf(listing: Business): OpenState | undefined;
  /** The detours for hours that are not known, and for being closed. */
  unknownM: number;
  closedM: number;
}

/** A bicycle shop that has "Rental" in its name is the real thing. */
export function standsIn({ type, name }: Business, { values: [wanted = ''], standIns }: Want): boolean {
  return Boolean(standIns?.includes(type)) && !name.toLowerCase().includes(wanted.slice(wanted.indexOf('_') + 1));
}

export function ofKind(index: PlaceIndex, want: Want): Candidates {
  const found: Candidates = new Map();
  want.values.forEach((type, rank) => {
    for (const entry of index.ofType(type)) {
      if (want.inName && !isOfKind(entry, want)) continue;
      const detour =
        want.sort === 'sights'
          ? rank * 15 + (MAX_INTEREST - interestOf(entry.listing)) * DULL_M
          : standsIn(entry.listing, want)
            ? STAND_IN_M
            : Math.min(rank, 2) * SECOND_BEST_M;
      found.set(entry.listing, detour);
    }
  });
  return found;
}

function serving(index: PlaceIndex, wants: Want[]): Candidates {
  const found: Candidates = new Map();
  const offer = (listing: Business, detour: number): unknown =>
    found.set(listing, Math.min(detour, found.get(listing) ?? detour));
  for (const { values } of wants) {
    values.forEach((food, rank) => {
      const { tagged, named } = index.serving(food);
      for (const { listing } of tagged) offer(listing, rank && SECOND_BEST_M);
      // "Local" or "fish" in a name says little.
      if (rank === 0 || food.length > 7) for (const { listing } of named) offer(listing, 2 * SECOND_BEST_M);
    });
  }
  return found;
}

/** Places with any of the cuisines and all of the diets. Those of the given kinds come first. */
export function ofFood(index: PlaceIndex, wants: Want[]): Candidates {
  const cuisines = wants.filter(({ sort }) => sort === 'cuisine');
  const diets = wants.filter(({ sort }) => sort === 'diet').map((diet) => [diet]);
  const [first = [], ...others] = [...(cuisines.length > 0 ? [cuisines] : []), ...diets].map((each) =>
    serving(index, each),
  );
  const types = wants.flatMap(({ sort, values, standIns = [] }) =>
    sort === 'kind' || sort === 'eating' ? difference(values, standIns) : [],
  );
  const found: Candidates = new Map();
  for (const [listing, detour] of first) {
    const isLikely = types.length > 0 ? types.includes(listing.type) : listing.category === 'food';
    if (others.every((other) => other.has(listing))) found.set(listing, detour + (isLikely ? 0 : UNLIKELY_M));
  }
  return found;
}

/** The best few. It works outwards, and stops where no place further away could do better. */
export function pickBest(
  candidates: Candidates,
  count: number,
  { from, stateOf, unknownM, closedM }: Preferences,
): Business[] {
  const byCost = (one: { cost: number }, other: { cost: number }): number => one.cost - other.cost;
  const unseen: { listing: Business; cost: number }[] = [];
  candidates.forEach((detour, listing) => void unseen.push({ listing, cost: distanceM(from, listing) + detour }));
  const queue = new TinyQueue(unseen, byCost);
  let best: typeof unseen = [];
  let read = 0;
  for (let next = queue.pop(); next; next = queue.pop()) {
    const worst = best[count - 1]?.cost ?? Number.POSITIVE_INFINITY;
    if (next.cost >= worst) break;
    const { listing } = next;
    if (listing.hours !== '' && ++read > MAX_HOURS_READ && !/24\/7|00:00-24:00/.test(listing.hours)) continue;
    const state = stateOf(listing);
    const cost = next.cost + (state ? (state.isOpen ? 0 : closedM) : unknownM);
    if (cost < worst) best = [...best, { listing, cost }].sort(byCost).slice(0, count);
  }
  return best.map(({ listing }) => listing);
}
