import { inRange } from 'es-toolkit';

/** Scripts that put no spaces between words. */
const UNSPACED = /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Hangul}\p{sc=Thai}\p{sc=Lao}\p{sc=Khmer}]/u;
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

/** The slips that leave the first letter as it is. */
function laterSlipsOf(letters: string[]): RegExp {
  const slips = letters.flatMap((letter, at) => {
    if (at === 0) return [];
    const [before, after] = [letters.slice(1, at).join(''), letters.slice(at + 1)];
    return [
      `${before}[^ ]?${after.join('')}`,
      `${before}[^ ]${letter}${after.join('')}`,
      `${before}${after[0] ?? ''}${letter}${after.slice(1).join('')}`,
    ];
  });
  return new RegExp(` ${letters[0]}(?:${slips.join('|')})`, 'g');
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

  function visitMatches(shelf: Shelf | undefined, pattern: RegExp, visit: Visit): void {
    const text = shelf?.text ?? '';
    for (let match = pattern.exec(text); match; match = pattern.exec(text)) {
      const word = text.slice(text.lastIndexOf(' ', match.index) + 1, text.indexOf(' ', match.index + 1));
      visit(known.get(word) ?? [], 'part');
    }
  }

  function visitStarting(start: string, visit: (positions: number[]) => void): void {
    const { words = [], positions = [] } = shelves.get(start.charAt(0)) ?? {};
    for (let at = 0; at < words.length; at++)
      if (start.length === 1 || words[at]?.startsWith(start)) visit(positions[at] ?? []);
  }

  function visitLike(term: string, visit: Visit): void {
    visit(known.get(term) ?? [], 'same');
    visitStarting(term, (positions) => visit(positions, 'start'));
    if (term.length < MIN_LETTERS_INSIDE && !UNSPACED.test(term)) return;
    const inside = new RegExp(`(?<! )${term}`, 'g');
    for (const shelf of shelves.values()) visitMatches(shelf, inside, visit);
  }

  function visitSlips(term: string, visit: Visit): void {
    if (!inRange(term.length, MIN_LETTERS_FOR_SLIP, MAX_LETTERS_FOR_SLIP)) return;
    const letters = [...term];
    const [first = '', second = ''] = letters;
    const rest = letters.slice(2).join('');
    visitMatches(shelves.get(term.charAt(0)), laterSlipsOf(letters), visit);
    for (const start of [second + rest, second + first + rest])
      visitStarting(start, (positions) => visit(positions, 'part'));
    // A first letter that is missing leaves a part of the word, which `visitLike` finds.
    const wrongFirst = new RegExp(`(?<= [^ ])${second}${rest}`, 'g');
    for (const shelf of shelves.values()) visitMatches(shelf, wrongFirst, visit);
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
