import transliterate from '@sindresorhus/transliterate';
import { fold } from '../text.ts';

const PLAIN = /^[a-z0-9]+$/;
/** Scripts that put no spaces between words. */
const UNSPACED = /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Hangul}\p{sc=Thai}\p{sc=Lao}\p{sc=Khmer}]/u;
const MIN_LETTERS_INSIDE = 4;
const MIN_LETTERS_FOR_SLIP = 4;

/** Folded, and in Latin letters where the script has a usual spelling in them: Аптека is `apteka`. */
export function wordsOf(text: string): string[] {
  return fold(text)
    .split(' ')
    .flatMap((word) => (PLAIN.test(word) ? word : fold(transliterate(word)).replaceAll(' ', '') || []));
}

export type Likeness = 'same' | 'start' | 'part';

/** Whether `word` starts with `term` but for one letter that is wrong, missing, extra or swapped with the next. */
function startsWithSlip(word: string, term: string): boolean {
  if (word.length < term.length - 1) return false;
  let at = 0;
  while (at < term.length && term.charCodeAt(at) === word.charCodeAt(at)) at++;
  function restMatches(inTerm: number, inWord: number): boolean {
    for (let step = 0; inTerm + step < term.length; step++)
      if (term.charCodeAt(inTerm + step) !== word.charCodeAt(inWord + step)) return false;
    return true;
  }
  const isSwap = term[at] === word[at + 1] && term[at + 1] === word[at];
  return (
    restMatches(at + 1, at + 1) ||
    restMatches(at + 1, at) ||
    restMatches(at, at + 1) ||
    (isSwap && restMatches(at + 2, at + 2))
  );
}

/** Compares words with a term that may be only half typed. */
export function comparerFor(term: string, forgivesSlip: boolean): (word: string) => Likeness | undefined {
  const mayBeInside = term.length >= MIN_LETTERS_INSIDE || UNSPACED.test(term);
  const maySlip = forgivesSlip && term.length >= MIN_LETTERS_FOR_SLIP;
  return (word) => {
    if (word.startsWith(term)) return word.length === term.length ? 'same' : 'start';
    return (mayBeInside && word.includes(term)) || (maySlip && startsWithSlip(word, term)) ? 'part' : undefined;
  };
}
