import type { Language } from '../language/languages.ts';
import { currentVoice } from '../language/words.ts';
import { ASKING } from './everyday.ts';
import type { Question } from './question.ts';

// A cry for help in another language can look like a request in English.

/** Kinds of place in English. To these readers "Gift" is poison, and "gas" leaks and is never petrol. */
const FALSE_FRIENDS: Partial<Record<Language, RegExp>> = {
  de: /\b(?:gift\w*|gas(?! station))\b/,
  es: /\bgas\b(?! station)/,
  it: /\bgas\b(?! station)/,
  pt: /\bgas\b(?! station)/,
};
/** A word this short is often one slip from an English one, as "Waffe" and "Bruch" are from "waffle" and "brunch". */
const SHORT_WORD = 6;

export function mayBeForeign({ text, terms, hasSlip }: Question): boolean {
  const { language } = currentVoice();
  if (FALSE_FRIENDS[language]?.test(text)) return true;
  if (ASKING.test(text)) return false;
  // Many set their device to English, and cry out in their own language.
  if (language !== 'en') return hasSlip;
  return (
    !text.includes(' ') && terms.some(({ isCorrected, words }) => isCorrected && words.join('').length <= SHORT_WORD)
  );
}
