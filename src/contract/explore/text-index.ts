import { memoize, uniq } from 'es-toolkit';
import { type Likeness, wordsLike, wordsOf } from './words.ts';

/** What an item can be found by. */
export interface Texts {
  names: string[];
  /** What sort of thing it is. These are found in the plural too. */
  kinds: string;
  rest: string;
}

/** The kind leads, so that "bar" lists bars ahead of a hotel that is called Bar. */
const POINTS: Record<keyof Texts, Record<Likeness, number>> = {
  kinds: { same: 7, start: 4, part: 3 },
  names: { same: 6, start: 4, part: 3 },
  rest: { same: 2, start: 1, part: 1 },
};
const FIELDS = ['kinds', 'names', 'rest'] as const;
const MAX_TERMS = 8;
/** Given for typing a whole name. */
const MAX_SCORE = MAX_TERMS * POINTS.kinds.same + 1;
const ITEMS_PER_STEP = 200;

export interface TextIndex {
  /** Indexes a few more items, so that a caller can spread the work. False once none is left. */
  prepare(): boolean;
  /** For each item in order, 0 unless it has every word of the query. Undefined for a query with no words. */
  score(query: string, forgivesSlip?: boolean): Uint8Array | undefined;
}

function note(places: Map<string, number[]>, word: string, position: number): void {
  const known = places.get(word);
  if (!known) places.set(word, [position]);
  else if (known.at(-1) !== position) known.push(position);
}

function addWhereBoth(total: Uint8Array, scores: Uint8Array): Uint8Array {
  for (let position = 0; position < total.length; position++) {
    const sum = total[position] ?? 0;
    const score = scores[position] ?? 0;
    total[position] = sum && score && sum + score;
  }
  return total;
}

export function createTextIndex<Item>(items: readonly Item[], textsOf: (item: Item) => Texts): TextIndex {
  const places: Record<keyof Texts, Map<string, number[]>> = { kinds: new Map(), names: new Map(), rest: new Map() };
  const wholeNames = new Map<string, number[]>();
  const wordsOfPiece = memoize(wordsOf);
  const wordsIn = (text: string): string[] => text.split(' ').flatMap((piece) => wordsOfPiece(piece));
  const kindsIn = memoize((text: string) =>
    uniq(wordsIn(text).flatMap((word) => [word, word.endsWith('y') ? `${word.slice(0, -1)}ies` : `${word}s`])),
  );
  const vocabularyOf = memoize((field: keyof Texts) => ` ${[...places[field].keys()].join(' ')} `);
  let indexed = 0;

  function prepare(): boolean {
    for (const item of items.slice(indexed, indexed + ITEMS_PER_STEP)) {
      const { names, kinds, rest } = textsOf(item);
      for (const words of names.map(wordsIn)) {
        if (words.length > 0) note(wholeNames, words.join(' '), indexed);
        for (const word of words) note(places.names, word, indexed);
      }
      for (const word of kindsIn(kinds)) note(places.kinds, word, indexed);
      for (const word of wordsIn(rest)) note(places.rest, word, indexed);
      indexed++;
    }
    if (indexed === items.length) FIELDS.forEach((field) => void vocabularyOf(field));
    return indexed < items.length;
  }

  function scoreTerm(term: string, forgivesSlip: boolean): Uint8Array {
    const scores = new Uint8Array(items.length);
    for (const field of FIELDS) {
      for (const [word, likeness] of wordsLike(term, vocabularyOf(field), forgivesSlip)) {
        const points = POINTS[field][likeness];
        for (const position of places[field].get(word) ?? [])
          if (points > (scores[position] ?? 0)) scores[position] = points;
      }
    }
    return scores;
  }

  function scoreTerms(terms: string[], forgivesSlip: boolean): Uint8Array {
    return terms.map((term) => scoreTerm(term, forgivesSlip)).reduce(addWhereBoth);
  }

  function score(query: string, forgivesSlip = true): Uint8Array | undefined {
    const terms = wordsOf(query).slice(0, MAX_TERMS);
    if (terms.length === 0) return undefined;
    while (prepare());
    const scores = scoreTerms(terms, false);
    // Only as a last resort, or "cafe" would find cakes.
    if (forgivesSlip && !scores.some(Boolean)) return scoreTerms(terms, true);
    if (terms.some((term) => !places.kinds.has(term)))
      for (const position of wholeNames.get(terms.join(' ')) ?? []) scores[position] = MAX_SCORE;
    return scores;
  }

  return { prepare, score };
}

/** For short lists, such as a region's guides: those that match, the best first. */
export function searchAmong<Item>(
  items: readonly Item[],
  index: TextIndex,
  query: string,
  forgivesSlip: boolean,
): readonly Item[] {
  const scores = index.score(query, forgivesSlip);
  if (!scores) return items;
  return items
    .map((item, position) => ({ item, score: scores[position] ?? 0 }))
    .filter(({ score }) => score > 0)
    .sort((one, other) => other.score - one.score)
    .map(({ item }) => item);
}
