import { inRange, range } from 'es-toolkit';

/** Scripts that put no spaces between words. */
export const UNSPACED = /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Hangul}\p{sc=Thai}\p{sc=Lao}\p{sc=Khmer}]/u;
const MIN_LETTERS_INSIDE = 4;
const MIN_LETTERS_FOR_SLIP = 4;
const MAX_LETTERS_FOR_SLIP = 30;

export type Likeness = 'same' | 'start' | 'part';
type Visit = (positions: readonly number[], likeness: Likeness) => void;

/** Words from `wordsOf`, and the positions of the items that have them. */
export interface Vocabulary {
  /** Positions come in rising order. */
  add(word: string, position: number): void;
  remove(word: string, position: number): void;
  positionsOf(word: string): readonly number[];
  /** Readies it for searching, once every word is in. */
  close(): void;
  /** Visits the words that are like a term, which may be only half typed. */
  visitLike(term: string, visit: Visit): void;
  /** Visits the words that start as the term would but for one letter that is wrong, missing, extra or swapped. */
  visitSlips(term: string, visit: Visit): void;
}

/** The words that start with one letter. Most searches need look at no others. */
interface Shelf {
  words: string[];
  positions: number[][];
  /** The words, with a space on both sides of each: one pass over this is many times faster than a look at each. */
  text: string;
}

/** A test for the words that start as the term does, but for one slip after the first letter. */
function startsNearly(term: string): (word: string) => boolean {
  const tails = range(term.length + 2).map((from) => term.slice(from));
  return (word) => {
    let at = 1;
    while (at < term.length && word.charCodeAt(at) === term.charCodeAt(at)) at++;
    const after = tails[at + 1] ?? '';
    return (
      word.startsWith(after, at) ||
      word.startsWith(after, at + 1) ||
      word.startsWith(tails[at] ?? '', at + 1) ||
      (word[at] === term[at + 1] && word[at + 1] === term[at] && word.startsWith(tails[at + 2] ?? '', at + 2))
    );
  };
}

export function createVocabulary(): Vocabulary {
  const known = new Map<string, number[]>();
  const shelves = new Map<string, Shelf>();

  function add(word: string, position: number): void {
    const before = known.get(word);
    if (before) {
      if (before.at(-1) !== position) before.push(position);
      return;
    }
    const positions = [position];
    const shelf = shelves.get(word.charAt(0)) ?? { words: [], positions: [], text: '' };
    known.set(word, positions);
    shelves.set(word.charAt(0), shelf);
    shelf.words.push(word);
    shelf.positions.push(positions);
  }

  function remove(word: string, position: number): void {
    const positions = known.get(word) ?? [];
    const at = positions.indexOf(position);
    if (at >= 0) positions.splice(at, 1);
  }

  /** Visits the words that hold `part` at a place that `fits`. A plain search is many times faster than a pattern. */
  function visitHolding(part: string, fits: (text: string, at: number) => boolean, visit: Visit): void {
    for (const { text } of shelves.values())
      for (let at = text.indexOf(part); at >= 0; at = text.indexOf(part, at + 1))
        if (fits(text, at))
          visit(known.get(text.slice(text.lastIndexOf(' ', at) + 1, text.indexOf(' ', at))) ?? [], 'part');
  }

  function visitStarting(
    start: string,
    visit: (positions: number[]) => void,
    fits = (word: string): boolean => word.startsWith(start),
  ): void {
    const { words = [], positions = [] } = shelves.get(start.charAt(0)) ?? {};
    for (let at = 0; at < words.length; at++)
      if (start.length === 1 || fits(words[at] ?? '')) visit(positions[at] ?? []);
  }

  function visitLike(term: string, visit: Visit): void {
    visit(known.get(term) ?? [], 'same');
    visitStarting(term, (positions) => visit(positions, 'start'));
    if (term.length < MIN_LETTERS_INSIDE && !UNSPACED.test(term)) return;
    visitHolding(term, (text, at) => text[at - 1] !== ' ', visit);
  }

  function visitSlips(term: string, visit: Visit): void {
    if (!inRange(term.length, MIN_LETTERS_FOR_SLIP, MAX_LETTERS_FOR_SLIP)) return;
    const letters = [...term];
    const [first = '', second = ''] = letters;
    const rest = letters.slice(2).join('');
    const visitPart = (positions: number[]): void => visit(positions, 'part');
    visitStarting(term, visitPart, startsNearly(term));
    for (const start of [second + rest, second + first + rest]) visitStarting(start, visitPart);
    // A first letter that is missing leaves a part of the word, which `visitLike` finds.
    visitHolding(second + rest, (text, at) => text[at - 2] === ' ', visit);
  }

  return {
    add,
    remove,
    positionsOf: (word) => known.get(word) ?? [],
    close() {
      for (const shelf of shelves.values()) shelf.text = ['', ...shelf.words, ''].join(' ');
    },
    visitLike,
    visitSlips,
  };
}
