import transliterate from '@sindresorhus/transliterate';
import { fold } from '../values/text.ts';

const PLAIN = /^[a-z0-9]+$/;

/** Folded, and in Latin letters where the script has a usual spelling in them: Аптека is `apteka`. */
export function wordsOf(text: string): string[] {
  return fold(text)
    .split(' ')
    .flatMap((word) => (PLAIN.test(word) ? word : fold(transliterate(word)).replaceAll(' ', '') || []));
}
