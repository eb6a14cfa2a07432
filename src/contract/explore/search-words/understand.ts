import { range } from 'es-toolkit';
import type { Language } from '../../language/languages.ts';
import { UNSPACED } from '../vocabulary.ts';
import { SEARCH_WORDS } from './index.ts';
import { keysOf, type Lexicon, lexiconOf, type SearchWords } from './lexicon.ts';

/** A stretch of a query, and the kinds that it names, if any. */
export interface Piece {
  text: string;
  kinds: readonly string[];
  /** The kinds are a guess, as it is half typed or has a slip. */
  isGuess?: boolean;
}

/** A half-typed kind is taken in the reader's language, in any, or in any and with a slip. */
export type Leniency = Language | 'any' | 'slips';

const MAX_PHRASE_WORDS = 4;
const MAX_PHRASE_CHARACTERS = 12;
const MIN_LETTERS_TO_GUESS = 3;
const MIN_LETTERS_FOR_SLIP = 5;
/** Latin letters and katakana stand out from the text around them, and so mark where a word ends. */
const RUNS = /[a-z0-9]+|[ァ-ヶー]+|[^a-z0-9ァ-ヶー]+/g;
const WHOLE_RUN = /[a-z0-9]+|./gu;
const LONG_VOWEL = 'ー';

const ALL = Object.values(SEARCH_WORDS);
const unread = [...ALL];

/** Reads one more language's words, so that a caller can spread the work. False once none is left. */
export function prepareLexicons(): boolean {
  const words = unread.pop();
  if (words) lexiconOf(words);
  return unread.length > 0;
}

const kindsOf = (phrase: string): string[] => ALL.flatMap((words) => lexiconOf(words).kindsOf(phrase));
const isFiller = (word: string): boolean => ALL.some((words) => lexiconOf(words).fillers.has(word));

/** How many of the parts, from `start` on, make the longest phrase that `isKnown`. */
function longestAt(parts: string[], start: number, most: number, isKnown: (phrase: string) => boolean): number {
  const counts = range(Math.min(most, parts.length - start), 0, -1);
  return (
    counts.find(
      (count) => parts[start + count] !== LONG_VOWEL && isKnown(parts.slice(start, start + count).join('')),
    ) ?? 0
  );
}

/** Cuts text with no spaces around the words that are known: 渋谷の薬局 is 渋谷, の and 薬局. */
function cut(text: string): string[] {
  const characters = text.match(WHOLE_RUN) ?? [];
  const words: string[] = [];
  let unknown = '';
  for (let at = 0; at < characters.length; ) {
    const count = longestAt(
      characters,
      at,
      MAX_PHRASE_CHARACTERS,
      (word) => isFiller(word) || kindsOf(word).length > 0,
    );
    if (count > 0) words.push(...(unknown.match(RUNS) ?? []), characters.slice(at, at + count).join(''));
    unknown = count > 0 ? '' : unknown + characters[at];
    at += count || 1;
  }
  return [...words, ...(unknown.match(RUNS) ?? [])];
}

function wordsToGuessFrom(leniency: Leniency): SearchWords[] {
  if (leniency === 'any' || leniency === 'slips') return ALL;
  return leniency === 'en' ? [] : [SEARCH_WORDS[leniency]];
}

function guess(word: string, lexicons: Lexicon[], forgivesSlip: boolean): string[] {
  if (word.length < MIN_LETTERS_TO_GUESS && !UNSPACED.test(word)) return [];
  const starting = lexicons.flatMap((lexicon) => lexicon.kindsStarting(word));
  if (starting.length > 0 || !forgivesSlip || word.length < MIN_LETTERS_FOR_SLIP) return starting;
  return lexicons.flatMap((lexicon) => lexicon.kindsNearly(word));
}

/** The query as the kinds that it names, in any language, and the words that are left. Empty where that tells nothing. */
export function understand(query: string, leniency: Leniency): Piece[] {
  const typed = keysOf(query);
  const words = typed.flatMap((word) => (UNSPACED.test(word) ? cut(word) : word));
  const guessing = wordsToGuessFrom(leniency).map(lexiconOf);
  const pieces: Piece[] = [];
  for (let at = 0; at < words.length; ) {
    const count = longestAt(words, at, MAX_PHRASE_WORDS, (phrase) => kindsOf(phrase).length > 0);
    const rest = words.slice(at);
    // After other words, the さん of パン屋さん is not the start of a sandwich.
    const mayGoOn = count < rest.length && !(pieces.length > 0 && rest.every(isFiller));
    const guessed = mayGoOn ? guess(rest.join(''), guessing, leniency === 'slips' && count === 0) : [];
    // What is being typed may go on from a shorter phrase, as "cajero auto" does.
    if (guessed.length > 0) {
      pieces.push({ text: rest.join(' '), kinds: guessed, isGuess: true });
      break;
    }
    const phrase = rest.slice(0, count || 1);
    const text = phrase.join(' ');
    if (count > 0 || !isFiller(text)) pieces.push({ text, kinds: kindsOf(phrase.join('')) });
    at += phrase.length;
  }
  return words.length > typed.length || pieces.some(({ kinds }) => kinds.length > 0) ? pieces : [];
}
