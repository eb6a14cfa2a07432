import { wordsOf } from '../explore/words.ts';
import { isTopic, saysNothing } from './everyday.ts';
import { CUISINES, DIETS, EATING_TYPES, KINDS, NAMED_KINDS, SIGHTSEEING, WALKING, WISHES } from './kinds.ts';
import { createSpeller } from './slips.ts';

export interface Want {
  sort: 'kind' | 'eating' | 'sights' | 'walk' | 'cuisine' | 'diet';
  /** Types, cuisines or diets as OpenStreetMap names them, best first. */
  values: string[];
  /** Those of `values` that are only the next best thing, as a café is to a restaurant. */
  standIns?: string[];
  inName?: RegExp;
}

export type Wish = keyof typeof WISHES;

/** A word or phrase of a question. One that the vocabulary lacks has no `want` and no `wish`. */
export interface Term {
  words: string[];
  want?: Want;
  wish?: Wish;
  /** It has other uses too, or was read through a slip. */
  isWeak?: boolean;
  isCorrected?: boolean;
  /** The two words before it. */
  after: string;
}

type Meaning = Pick<Term, 'want' | 'wish' | 'isWeak'>;

const LONGEST_PHRASE = 4;

/** Drops a plural's ending. The result need only be the same for both forms. */
export function stem(word: string): string {
  return word.length < 4 ? word : word.replace(/ies$/, 'y').replace(/(?<=ch|sh|x|ss)es$|(?<!s)s$/, '');
}

const phrases = new Map<string, Meaning>();
const spellings = new Set<string>();

function learn(group: string, meaning: Meaning): void {
  for (const phrase of group.split(',').map((each) => wordsOf(each))) {
    // "books" and "glasses" are wanted, and "book" and "glass" are not.
    const key = phrase.length === 1 ? (phrase[0] ?? '') : phrase.map(stem).join(' ');
    if (!phrases.has(key)) phrases.set(key, meaning);
    if (meaning.wish !== 'unchecked') for (const word of phrase) spellings.add(word);
  }
}

function define(sort: Want['sort'], values: string, words: string, inName?: RegExp): void {
  const all = values.split(/[\s/]+/);
  const standIns = values.split(' / ')[1]?.split(' ');
  const want = { sort: all.join(' ') === EATING_TYPES ? 'eating' : sort, values: all, standIns, inName } as const;
  for (const [isWeak, group] of words.split(';').entries()) learn(group, { want, isWeak: isWeak > 0 });
}

function defineTable(sort: Want['sort'], table: string): void {
  for (const line of table.trim().split('\n')) {
    const [values = '', words = ''] = line.split(':');
    define(sort, values, sort === 'kind' ? words : `${values.split(' ')[0]}, ${words}`);
  }
}

defineTable('kind', KINDS);
defineTable('diet', DIETS);
defineTable('cuisine', CUISINES);
for (const [types, words, inName] of NAMED_KINDS) define('kind', types, words, inName);
define('sights', SIGHTSEEING.types, SIGHTSEEING.words);
define('walk', 'walk', WALKING);
for (const [wish, words] of Object.entries(WISHES)) learn(words, { wish: wish as Wish });

const OFTEN_MISTYPED = 'where near nearest nearby closest open tonight tomorrow please recommend'.split(' ');
const speller = createSpeller([...spellings, ...OFTEN_MISTYPED]);

function lookUp(words: string[]): Meaning | undefined {
  return phrases.get(words.join(' ')) ?? phrases.get(words.map(stem).join(' '));
}

export function corrected(word: string): string {
  const isKnown =
    saysNothing(word) || isTopic(word) || spellings.has(word) || spellings.has(stem(word)) || phrases.has(word);
  return isKnown ? word : (speller.correct(word) ?? speller.correct(stem(word)) ?? word);
}

/** The longest phrase that starts at a word, or that word alone. */
export function termAt(typed: string[], at: number, meant = typed): Term {
  let length = Math.min(LONGEST_PHRASE, typed.length - at);
  while (length > 1 && !lookUp(meant.slice(at, at + length))) length--;
  const words = typed.slice(at, at + length);
  const isCorrected = words.some((word, index) => word !== meant[at + index]);
  const known = lookUp(meant.slice(at, at + length));
  const after = typed.slice(Math.max(0, at - 2), at).join(' ');
  return { ...known, words, isWeak: known?.isWeak || isCorrected, isCorrected, after };
}

/** Every word but those that say nothing. A slip is forgiven in those only for the few that are often mistyped. */
export function readPhrases(typed: string[], forgivesSlips = true): Term[] {
  const meant = forgivesSlips ? typed.map(corrected) : typed;
  const terms: Term[] = [];
  for (let at = 0; at < typed.length; ) {
    const term = termAt(typed, at, meant);
    const isFiller = saysNothing(typed[at] ?? '') || OFTEN_MISTYPED.includes(meant[at] ?? '');
    if (term.want || term.wish || !isFiller) terms.push(term);
    at += term.words.length;
  }
  return terms;
}

/** The phrases that can name a place or a subject. */
export function readTerms(typed: string[], forgivesSlips = true): Term[] {
  return readPhrases(typed, forgivesSlips).filter(({ wish }) => !wish);
}
