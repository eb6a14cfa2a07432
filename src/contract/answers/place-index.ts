import { memoize, partition, uniq } from 'es-toolkit';
import { interestOf, type Revisable } from '../explore/search.ts';
import { wordsOf } from '../explore/words.ts';
import type { Business } from '../explore.ts';
import { createSpeller } from './slips.ts';
import { stem, type Term, type Want } from './vocabulary.ts';

const KINDS_PER_STEP = 2000;
const NAMES_PER_STEP = 100;
const MAX_NAME_TERMS = 6;
const LINKING_WORDS = new Set(
  'the of and de do da dos das del la le el di der die am im an zum zur e a o s'.split(' '),
);
/** People find their way by these, so such a place wins over a shop that is named after it. */
const LANDMARKS = new Set(['station', 'marketplace', 'attraction', 'mall', 'airport']);

export interface Entry {
  listing: Business;
  /** Kept by `namesOf`. */
  names?: string[][];
}

export interface NameMatch {
  listing: Business;
  /** The share of its name that was given. */
  cover: number;
  score: number;
  /** No slip had to be forgiven. */
  isExact: boolean;
}

/** Names take far longer to index than kinds, so a question that needs only kinds does not wait for them. */
export interface PlaceIndex extends Revisable {
  /** Indexes a few more listings. False once none is left. */
  prepare(): boolean;
  ofType(type: string): readonly Entry[];
  /** Places to eat that have this cuisine or diet, and those that only have it in their name. */
  serving(food: string): { tagged: readonly Entry[]; named: readonly Entry[] };
  /** Places whose name or kind accounts for every term, the likeliest first. */
  named(terms: Term[]): NameMatch[];
  onStreet(words: string[]): Business | undefined;
}

const nameWords = (words: string[]): string[] => words.filter((word) => !LINKING_WORDS.has(word)).map(stem);

/** The words of its name, and of its English one. */
function namesOf(entry: Entry): string[][] {
  entry.names ??= [entry.listing.name, entry.listing.nameEn].filter(Boolean).map((name) => wordsOf(name));
  return entry.names;
}

export function isOfKind(entry: Entry, { values, inName }: Want): boolean {
  return values.includes(entry.listing.type) && (!inName || namesOf(entry).some((name) => inName.test(name.join(' '))));
}

function shelve(shelves: Map<string, Entry[]>, key: string, entry: Entry): void {
  const shelf = shelves.get(key);
  if (shelf) shelf.push(entry);
  else shelves.set(key, [entry]);
}

function unshelve(shelves: Map<string, Entry[]>, key: string, entry: Entry): void {
  const rest = shelves.get(key)?.filter(({ listing }) => listing !== entry.listing) ?? [];
  if (rest.length > 0) shelves.set(key, rest);
  else shelves.delete(key);
}

/** A listing that an editor gave no type is taken for the commonest of its category. */
const USUAL_TYPES: Partial<Record<Business['category'], string>> = {
  food: 'restaurant',
  stay: 'hotel',
  sight: 'attraction',
};

export function createPlaceIndex(initial: readonly Business[]): PlaceIndex {
  let listings = initial;
  const byType = new Map<string, Entry[]>();
  const byFood = new Map<string, Entry[]>();
  const byWord = new Map<string, Entry[]>();
  const byStreet = new Map<string, Entry[]>();
  const speller = createSpeller();
  const tagOf = memoize((tag: string) => wordsOf(tag).join('_'));
  const streetOf = memoize((street: string) => nameWords(wordsOf(street)).join(''));
  let kindsIndexed = 0;
  let namesIndexed = 0;

  function fileKind(listing: Business, move: typeof shelve): void {
    move(byType, listing.type || (USUAL_TYPES[listing.category] ?? ''), { listing });
  }

  function fileWords(listing: Business, move: typeof shelve): void {
    const entry = { listing };
    for (const tag of uniq([...listing.cuisine, ...listing.diet].map((each) => tagOf(each)))) move(byFood, tag, entry);
    for (const word of uniq(nameWords(namesOf(entry).flat()))) {
      if (!byWord.has(word)) speller.learn(word);
      move(byWord, word, entry);
    }
    move(byStreet, streetOf(listing.address.replace(/,.*|\S*\d\S*/g, '')), entry);
  }

  function prepareKinds(): boolean {
    const step = listings.slice(kindsIndexed, kindsIndexed + KINDS_PER_STEP);
    for (const listing of step) fileKind(listing, shelve);
    kindsIndexed += step.length;
    return kindsIndexed < listings.length;
  }

  function prepare(): boolean {
    if (prepareKinds()) return true;
    const step = listings.slice(namesIndexed, namesIndexed + NAMES_PER_STEP);
    for (const listing of step) fileWords(listing, shelve);
    namesIndexed += step.length;
    return namesIndexed < listings.length;
  }

  function revise(outdatedIds: ReadonlySet<string>, added: readonly Business[]): void {
    while (prepare());
    const [outdated, kept] = partition(listings, ({ id }) => outdatedIds.has(id));
    for (const listing of outdated) {
      fileKind(listing, unshelve);
      fileWords(listing, unshelve);
    }
    listings = kept.concat(added);
    kindsIndexed = kept.length;
    namesIndexed = kept.length;
  }

  const spell = (word: string): string => speller.correct(word, (known) => byWord.has(known)) ?? word;

  function named(terms: Term[]): NameMatch[] {
    if (terms.length > MAX_NAME_TERMS) return [];
    while (prepare());
    const parts = terms
      .map(({ words, want }) => ({
        want,
        words: nameWords(words).map((word) => (byWord.has(word) || want ? word : spell(word))),
      }))
      .filter(({ words }) => words.length > 0);
    const given = parts.flatMap(({ words }) => words);
    const isExact = terms.every(({ words, want }) => want || nameWords(words).every((word) => byWord.has(word)));
    const [rarest = []] = (parts.some(({ want }) => !want) ? parts.filter(({ want }) => !want) : parts)
      .map(({ words }) => byWord.get(words[0] ?? '') ?? [])
      .sort((one, other) => one.length - other.length);
    const matches = rarest.flatMap((entry) => {
      const names = namesOf(entry).map(nameWords);
      const all = names.flat();
      const isMet = parts.every(
        ({ words, want }) => words.every((word) => all.includes(word)) || (want && isOfKind(entry, want)),
      );
      if (!isMet) return [];
      const { listing } = entry;
      const cover = Math.max(
        ...names.map((name) => name.filter((word) => given.includes(word)).length / (name.length || 1)),
      );
      const fame =
        (LANDMARKS.has(listing.type) ? 0.5 : listing.category === 'sight' ? 0.3 : 0) + interestOf(listing) / 10;
      return { listing, cover, score: cover + fame, isExact };
    });
    return matches.sort((one, other) => other.score - one.score);
  }

  return {
    prepare,
    revise,
    named,
    ofType(type) {
      while (prepareKinds());
      return byType.get(type) ?? [];
    },
    serving(food) {
      while (prepare());
      return {
        tagged: byFood.get(food) ?? [],
        named: (byWord.get(stem(food)) ?? []).filter(({ listing }) => listing.category === 'food'),
      };
    },
    onStreet(words) {
      while (prepare());
      return byStreet.get(nameWords(words).join('') || '-')?.at(-1)?.listing;
    },
  };
}
