import transliterate from '@sindresorhus/transliterate';
import { fold } from '../values/text.ts';

const PLAIN = /^[a-z0-9]+$/;

/** Folded, and in Latin letters where the script has a usual spelling in them: Аптека is `apteka`. */
export function wordsOf(text: string): string[] {
  return fold(text)
    .split(' ')
    .flatMap((word) => (PLAIN.test(word) ? word : fold(transliterate(word)).replaceAll(' ', '') || []));
}

const ARABIC = /\p{sc=Arabic}/u;
/** Alone, or behind "and", "in" or "for". A word keeps at least two letters. */
const ARTICLE = /^(?:[وب]?ال|لل)(?=..)/;

/** Without the article, vowel marks and the differences between letters that people type alike. */
export function bareArabic(word: string): string {
  if (!ARABIC.test(word)) return word;
  return word
    .normalize('NFD')
    .replace(/[\p{M}ـ]/gu, '')
    .replaceAll('ٱ', 'ا')
    .replaceAll('ة', 'ه')
    .replaceAll('ى', 'ي')
    .replace(ARTICLE, '');
}

/** `wordsOf`, but alike for Arabic that is written with its article or without. */
export function bareWordsOf(text: string): string[] {
  return wordsOf(ARABIC.test(text) ? fold(text).split(' ').map(bareArabic).join(' ') : text);
}

/** The words of an Arabic text as they are written, so that a half-typed article finds them. None for other text. */
export function arabicWordsOf(text: string): string[] {
  return ARABIC.test(text) ? wordsOf(text) : [];
}
