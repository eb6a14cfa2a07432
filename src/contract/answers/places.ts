import { uniq, zip } from 'es-toolkit';
import { listingTitle } from '../explore/types.ts';
import type { Business } from '../explore.ts';
import type { Position } from '../geo.ts';
import { SEEKING } from './everyday.ts';
import type { Mention } from './mention.ts';
import type { NameMatch, PlaceIndex } from './place-index.ts';
import type { Question } from './question.ts';
import { type Candidates, ofFood, ofKind, type Preferences, pickBest } from './ranking.ts';
import { isRefused, type Needs, suitable } from './suitability.ts';
import { readTerms, type Term, type Want } from './vocabulary.ts';
import { isFood } from './wants.ts';

const MAX_PLACES = 4;
/** There are so many of these that "near the hotel" could be anywhere. */
const TOO_COMMON = /^(?:hotel|hostel|guest_house|restaurant|cafe|bar|pub)$/;
const BEFORE_NAME = /(?:^|\b(?:is|are|wheres|does|to|for|find|nearest|closest|about|visit|see|of|an?|the|any))$/;
const GENERAL_WORDS = /^(?:square|street|bridge|tower|quarter|district|stop|main|central)$/;

export type NamedPosition = Position & { name: string };

/** The place that "near the cathedral" or "on Rua das Flores" speaks of. */
export function locate(index: PlaceIndex, { words, isSure }: Mention, from: Position): NamedPosition | undefined {
  const at = (listing: Business | undefined): NamedPosition | undefined =>
    listing && { lat: listing.lat, lon: listing.lon, name: listingTitle(listing) };
  const terms = readTerms(words);
  const [only] = terms;
  if (!only) return undefined;
  if (terms.length === 1 && only.want && !only.isCorrected) {
    if (!isSure || only.want.sort !== 'kind' || TOO_COMMON.test(only.want.values[0] ?? '')) return undefined;
    return at(pickBest(ofKind(index, only.want), 1, { from, stateOf: () => undefined, unknownM: 0, closedM: 0 })[0]);
  }
  const specific = terms.filter((term) => !GENERAL_WORDS.test(term.words[0] ?? ''));
  const match = index.named(terms)[0] ?? index.named(specific)[0];
  if (match?.cover === 1 || (match && match.score >= 1)) return at(match.listing);
  const street = at(index.onStreet(words));
  if (street) return { ...street, name: words.join(' ').replace(/\b\w/g, (letter) => letter.toUpperCase()) };
  return isSure || (match && match.cover >= 0.5) ? at(match?.listing) : undefined;
}

function byName(index: PlaceIndex, question: Question, terms: Term[]): NameMatch[] {
  const { wants, mayBeName } = question;
  const hasOwnWord = terms.some(({ want, isCorrected }) => !want || isCorrected);
  if (!mayBeName || (!hasOwnWord && terms.length < 2)) return [];
  // A word that was read as a slip may be a name that was typed rightly.
  const asTyped = terms.map((term) => (term.isCorrected ? { ...term, want: undefined } : term));
  const isKindAlone = wants.length > 0 && terms.every(({ want }) => want);
  const matches = index
    .named(asTyped)
    .filter(({ cover, score }) => (isKindAlone ? cover === 1 : cover >= 0.5 || score >= 0.6 || terms.length > 1));
  const best = matches[0]?.score ?? 0;
  return matches.filter(({ listing, score }) => score > best - 0.5 && !isRefused(listing, question));
}

function byWant(index: PlaceIndex, needs: Needs): Candidates[] {
  const { wants } = needs;
  const kinds = wants.filter((want) => !isFood(want) && want.sort !== 'walk');
  const isForFood = ({ sort, values }: Want): boolean =>
    sort === 'eating' || index.ofType(values[0] ?? '')[0]?.listing.category === 'food';
  // An Italian consulate is no cuisine.
  const narrows = wants.some(isFood) && (kinds.length === 0 || kinds.some(isForFood));
  const groups = narrows ? [ofFood(index, wants)] : kinds.map((want) => ofKind(index, want));
  return groups.map((group) => suitable(group, needs));
}

function takeTurns(groups: Candidates[], preferences: Preferences): Business[] {
  const picked = zip(...groups.map((group) => pickBest(group, MAX_PLACES, preferences)));
  return uniq(picked.flat().flatMap((listing) => listing ?? [])).slice(0, MAX_PLACES);
}

/** A place whose name is made of the same words, as Toy Museum is, leads if it is suitable. */
export function findKinds(
  index: PlaceIndex,
  needs: Needs,
  preferences: Preferences,
  namesakes: Business[],
): Business[] {
  const lead = suitable(new Map(namesakes.slice(0, 1).map((listing) => [listing, 0])), needs).keys();
  return uniq([...lead, ...takeTurns(byWant(index, needs), preferences)]).slice(0, MAX_PLACES);
}

/** A place that is asked for by name is given whether it is open or not. */
export function findNamed(
  index: PlaceIndex,
  question: Question,
  preferences: Preferences,
): { named: Business[]; isSurelyName: boolean } {
  const { terms, subjects } = question;
  const isSeeking = SEEKING.test(question.text);
  // A word can be a part of some shop's name, or a slip away from one, and still be a cry for help.
  const isLikely = ({ cover, isExact }: NameMatch): boolean => isExact || cover === 1 || terms.length > 1;
  const withTopics = subjects.length > terms.length ? byName(index, question, subjects) : [];
  const whole = withTopics.filter(({ cover, isExact }) => isExact && (cover === 1 || terms.some(({ want }) => !want)));
  const matches = whole.length > 0 ? whole : byName(index, question, terms).filter(isLikely);
  const [best] = matches;
  const candidates = new Map(matches.map(({ listing, score }) => [listing, ((best?.score ?? 0) - score) * 5000]));
  return {
    named: pickBest(candidates, MAX_PLACES, { ...preferences, unknownM: 0, closedM: 0 }),
    isSurelyName:
      BEFORE_NAME.test(subjects[0]?.after ?? '') &&
      matches.some(({ cover, isExact }) => (isSeeking ? isExact || cover === 1 : isExact && cover === 1)),
  };
}
