import transliterate from '@sindresorhus/transliterate';
import { inRange } from 'es-toolkit';
import { fold } from '../text.ts';

const PLAIN = /^[a-z0-9]+$/;
/** Scripts that put no spaces between words. */
const UNSPACED = /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Hangul}\p{sc=Thai}\p{sc=Lao}\p{sc=Khmer}]/u;
const MIN_LETTERS_INSIDE = 4;
const MIN_LETTERS_FOR_SLIP = 4;
const MAX_LETTERS_FOR_SLIP = 30;

/** Folded, and in Latin letters where the script has a usual spelling in them: Аптека is `apteka`. */
export function wordsOf(text: string): string[] {
  return fold(text)
    .split(' ')
    .flatMap((word) => (PLAIN.test(word) ? word : fold(transliterate(word)).replaceAll(' ', '') || []));
}

export type Likeness = 'same' | 'start' | 'part';

/** Matches the starts of words that are `term` but for one letter that is wrong, missing, extra or swapped with the next. */
function slipsOf(term: string): string {
  const letters = [...term];
  const slips = letters.flatMap((letter, at) => {
    const [before, after] = [letters.slice(0, at).join(''), letters.slice(at + 1)];
    return [
      `${before}[^ ]?${after.join('')}`,
      `${before}[^ ]${letter}${after.join('')}`,
      `${before}${after[0] ?? ''}${letter}${after.slice(1).join('')}`,
    ];
  });
  return ` (?:${slips.join('|')})`;
}

/**
 * The words that are like a term from `wordsOf`, which may be only half typed. `vocabulary` has a space on both sides of
 * each word, because one pass of a pattern over it is many times faster than a comparison with each.
 */
export function* wordsLike(term: string, vocabulary: string, forgivesSlip: boolean): Generator<[string, Likeness]> {
  const exact = term.length >= MIN_LETTERS_INSIDE || UNSPACED.test(term) ? term : ` ${term}`;
  const maySlip = forgivesSlip && inRange(term.length, MIN_LETTERS_FOR_SLIP, MAX_LETTERS_FOR_SLIP);
  for (const pattern of maySlip ? [exact, slipsOf(term)] : [exact]) {
    for (const { index } of vocabulary.matchAll(new RegExp(pattern, 'g'))) {
      const word = vocabulary.slice(vocabulary.lastIndexOf(' ', index) + 1, vocabulary.indexOf(' ', index + 1));
      if (word.startsWith(term)) yield [word, word === term ? 'same' : 'start'];
      else yield [word, 'part'];
    }
  }
}
