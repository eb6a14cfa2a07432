import { difference } from 'es-toolkit';
import { wordsOf } from '../explore/words.ts';
import type { Business } from '../explore.ts';
import type { Question } from './question.ts';
import type { Candidates } from './ranking.ts';
import { stem, type Want } from './vocabulary.ts';

// As in ranking.ts, a drawback is a detour in metres.
const CUSTOMERS_ONLY_M = 1000;
const EMERGENCY_M = { yes: 0, '': 15_000, no: 30_000 };
const WHEELCHAIR_M = { yes: 0, limited: 100_000, '': 200_000, no: 0 };
/** Enough of a cuisine to find it in a name, as "pizz" in Pizzaria. */
const rootOf = (value: string): string => (value.length > 4 ? value.replace(/[aeo]$|(?<=i)an$/, '') : value);

export type Needs = Pick<Question, 'wants' | 'refused' | 'refusedNames' | 'needsWheelchair' | 'mustBePublic'> & {
  isEmergency: boolean;
};

function isOf({ type, cuisine }: Business, name: string, refused: Want, wants: Want[]): boolean {
  if (refused.sort === 'cuisine' || refused.sort === 'diet') {
    const said = `${name} ${wordsOf(cuisine.join(' ')).join(' ')} ${type}`;
    return refused.values.some((value) => said.includes(rootOf(value.replaceAll('_', ' '))));
  }
  // "A pub, not a bar" refuses only the type that the two do not share.
  const types = difference(refused.values, [
    ...(refused.standIns ?? []),
    ...wants.flatMap(({ values }) => values[0] ?? []),
  ]);
  return (type === refused.values[0] || types.includes(type)) && (!refused.inName || refused.inName.test(name));
}

export function isRefused(listing: Business, { wants, refused, refusedNames }: Omit<Needs, 'isEmergency'>): boolean {
  if (refused.length + refusedNames.length === 0) return false;
  const words = wordsOf(`${listing.name} ${listing.nameEn}`);
  if (words.some((word) => refusedNames.some((name) => stem(name) === stem(word)))) return true;
  return refused.some((each) => isOf(listing, words.join(' '), each, wants));
}

/** Undefined for a place that must not be offered. */
function detourOf(listing: Business, needs: Needs): number | undefined {
  const { access, emergency, wheelchair, type } = listing;
  if (access === 'private' || (access === 'customers' && needs.mustBePublic)) return undefined;
  if ((needs.needsWheelchair && wheelchair === 'no') || (needs.isEmergency && emergency === 'no')) return undefined;
  if (isRefused(listing, needs)) return undefined;
  return (
    // Whoever goes to a café is its customer.
    (access === 'customers' && listing.category !== 'food' ? CUSTOMERS_ONLY_M : 0) +
    (type === 'hospital' && needs.wants.some(({ values }) => values[0] === 'hospital') ? EMERGENCY_M[emergency] : 0) +
    (needs.needsWheelchair ? WHEELCHAIR_M[wheelchair] : 0)
  );
}

/** Every place that is offered for its kind passes through here. */
export function suitable(candidates: Candidates, needs: Needs): Candidates {
  for (const [listing, detour] of candidates) {
    const more = detourOf(listing, needs);
    if (more === undefined) candidates.delete(listing);
    else if (more > 0) candidates.set(listing, detour + more);
  }
  return candidates;
}
