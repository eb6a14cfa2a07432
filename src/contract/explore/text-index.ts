import { memoize, uniq } from 'es-toolkit';
import type { Language } from '../language/languages.ts';
import { currentVoice } from '../language/words.ts';
import { keysOf } from './search-words/lexicon.ts';
import { type Piece, prepareLexicons, understand } from './search-words/understand.ts';
import { createVocabulary, type Likeness } from './vocabulary.ts';
import { arabicWordsOf, bareWordsOf } from './words.ts';

/** What an item can be found by. */
export interface Texts {
  names: string[];
  /** What sort of thing it is. These are found in the plural too. */
  kinds: string;
  /** The same, as the values that `search-words` has other languages' words for. */
  tags?: string[];
  rest: string;
}

const FIELDS = ['kinds', 'names', 'rest'] as const;
/** The kind leads, so that "bar" lists bars ahead of a hotel that is called Bar. */
const POINTS: Record<(typeof FIELDS)[number], Record<Likeness, number>> = {
  kinds: { same: 7, start: 4, part: 3 },
  names: { same: 6, start: 4, part: 3 },
  rest: { same: 2, start: 1, part: 1 },
};
const MAX_TERMS = 8;
/** Given for typing a whole name. */
export const MAX_SCORE = MAX_TERMS * POINTS.kinds.same + 1;
const ITEMS_PER_STEP = 200;

export interface TextIndex {
  /** Indexes a few more items, so that a caller can spread the work. False once none is left. */
  prepare(): boolean;
  /** Nothing finds the item at that position any more. Its successor, if any, is pushed onto `items`. */
  drop(position: number): void;
  /** For each item in order, 0 unless it has every word of the query. Undefined for a query with no words. */
  score(query: string, options?: { forgivesSlip?: boolean; language?: Language }): Uint8Array | undefined;
}

function addWhereBoth(total: Uint8Array, scores: Uint8Array): Uint8Array {
  const sums = new Uint8Array(total.length);
  for (let position = 0; position < total.length; position++) {
    const sum = total[position] ?? 0;
    const score = scores[position] ?? 0;
    if (sum && score) sums[position] = sum + score;
  }
  return sums;
}

function raiseTo(scores: Uint8Array, others: Uint8Array): void {
  for (let position = 0; position < scores.length; position++) {
    const other = others[position] ?? 0;
    if (other > (scores[position] ?? 0)) scores[position] = other;
  }
}

function hasAny(scores: Uint8Array): boolean {
  for (let position = 0; position < scores.length; position++) if (scores[position]) return true;
  return false;
}

function raise(scores: Uint8Array, positions: readonly number[], points: number): void {
  for (let at = 0; at < positions.length; at++) {
    const position = positions[at] ?? 0;
    if (points > (scores[position] ?? 0)) scores[position] = points;
  }
}

export function createTextIndex<Item>(items: readonly Item[], textsOf: (item: Item) => Texts): TextIndex {
  const words = { kinds: createVocabulary(), names: createVocabulary(), rest: createVocabulary() };
  const wholeNames = createVocabulary();
  const tagged = createVocabulary();
  const wordsOfPiece = memoize(bareWordsOf);
  const wordsIn = (text: string): string[] => text.split(' ').flatMap((piece) => wordsOfPiece(piece));
  const kindsIn = memoize((text: string) =>
    uniq(wordsIn(text).flatMap((word) => [word, word.endsWith('y') ? `${word.slice(0, -1)}ies` : `${word}s`])),
  );
  let indexed = 0;
  /** A keystroke changes only one term. */
  let lastScores = new Map<string, Uint8Array>();

  function file(position: number, how: 'add' | 'remove'): void {
    if (lastScores.size > 0) lastScores = new Map();
    const { names, kinds, tags = [], rest } = textsOf(items[position] as Item);
    for (const name of names.map(wordsIn)) {
      if (name.length > 0) wholeNames[how](name.join(' '), position);
      for (const word of name) words.names[how](word, position);
    }
    for (const word of arabicWordsOf(names.join(' '))) words.names[how](word, position);
    for (const tag of tags) tagged[how](tag, position);
    for (const word of kindsIn(kinds)) words.kinds[how](word, position);
    for (const word of wordsIn(rest)) words.rest[how](word, position);
  }

  function prepare(): boolean {
    if (prepareLexicons()) return true;
    if (indexed === items.length) return false;
    for (const end = Math.min(items.length, indexed + ITEMS_PER_STEP); indexed < end; indexed++) file(indexed, 'add');
    if (indexed === items.length) for (const field of FIELDS) words[field].close();
    return indexed < items.length;
  }

  function scoreTerm(
    term: string,
    way: 'visitLike' | 'visitSlips',
    scores: Uint8Array = new Uint8Array(items.length),
  ): Uint8Array {
    for (const field of FIELDS) {
      const points = POINTS[field];
      words[field][way](term, (positions, likeness) => raise(scores, positions, points[likeness]));
    }
    return scores;
  }

  /** Each word of a piece is found as it is typed, or by the kinds that the piece names. */
  function scorePieces(pieces: Piece[], scoreWord: (word: string) => Uint8Array): Uint8Array[] {
    return pieces.flatMap(({ text, kinds, isGuess }) =>
      bareWordsOf(text).map((word) => {
        const scores = scoreWord(word).slice();
        for (const kind of kinds) raise(scores, tagged.positionsOf(kind), POINTS.kinds[isGuess ? 'start' : 'same']);
        return scores;
      }),
    );
  }

  const score: TextIndex['score'] = (query, { forgivesSlip = true, language = currentVoice().language } = {}) => {
    const terms = bareWordsOf(query).slice(0, MAX_TERMS);
    if (terms.length === 0) return undefined;
    while (prepare());
    const before = lastScores;
    lastScores = new Map();
    const like = memoize((term: string) => before.get(term) ?? scoreTerm(term, 'visitLike'), { cache: lastScores });

    function bestOf(pieces: Piece[], scoreWord: (word: string) => Uint8Array): Uint8Array {
      const scores = terms.map(scoreWord).reduce(addWhereBoth).slice();
      const understood = scorePieces(pieces, scoreWord).slice(0, MAX_TERMS);
      if (understood.length > 0) raiseTo(scores, understood.reduce(addWhereBoth));
      return scores;
    }

    const pieces = understand(query, language);
    const scores = bestOf(pieces, like);
    const isKind = pieces.length === 1 && !pieces[0]?.isGuess && keysOf(query).join(' ') === pieces[0]?.text;
    // Only as a last resort, or "cafe" would find cakes, and "car" a carnicería.
    if (forgivesSlip && !hasAny(scores)) {
      const nearly = memoize((term: string) => scoreTerm(term, 'visitSlips', like(term).slice()));
      const forgiven = bestOf(understand(query, 'any'), nearly);
      return hasAny(forgiven) ? forgiven : bestOf(understand(query, 'slips'), nearly);
    }
    if (!isKind && terms.some((term) => words.kinds.positionsOf(term).length === 0))
      raise(scores, wholeNames.positionsOf(terms.join(' ')), MAX_SCORE);
    return scores;
  };

  function drop(position: number): void {
    while (prepare());
    file(position, 'remove');
  }

  return { prepare, drop, score };
}

/** For short lists, such as a region's guides: those that match, the best first. */
export function searchAmong<Item>(
  items: readonly Item[],
  index: TextIndex,
  query: string,
  forgivesSlip: boolean,
): readonly Item[] {
  const scores = index.score(query, { forgivesSlip });
  if (!scores) return items;
  return items
    .map((item, position) => ({ item, score: scores[position] ?? 0 }))
    .filter(({ score }) => score > 0)
    .sort((one, other) => other.score - one.score)
    .map(({ item }) => item);
}
