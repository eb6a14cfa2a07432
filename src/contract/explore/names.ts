import * as z from 'zod';
import type { Language } from '../language/languages.ts';
import { WrittenIn } from '../language/translations.ts';
import { currentVoice } from '../language/words.ts';
import { fold } from '../values/text.ts';

/** English has a field of its own. */
export const NAME_LANGUAGES = WrittenIn.exclude(['en']).options;
/** `other` holds short, official and alternative names, which are only searched. */
export const NameKey = z.enum([...NAME_LANGUAGES, 'other']);
export type NameKey = z.infer<typeof NameKey>;
export type Names = Partial<Record<NameKey, string>>;

interface Named {
  name: string;
  nameEn: string;
  names?: Names;
}

const NOT_LATIN = /[^\p{sc=Latin}\p{sc=Common}\p{sc=Inherited}]/gu;
const OWN_SCRIPT: Partial<Record<Language, RegExp>> = {
  ja: /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}]/u,
  zh: /\p{sc=Han}/u,
  ar: /\p{sc=Arabic}/u,
};

function canRead(name: string, language: Language): boolean {
  return (name.match(NOT_LATIN) ?? []).every((letter) => OWN_SCRIPT[language]?.test(letter));
}

export function allNamesOf({ name, nameEn, names }: Named): string[] {
  return names ? [name, nameEn, ...Object.values(names).flatMap((each) => each.split(';'))] : [name, nameEn];
}

/**
 * What to show beside the name on the sign: the reader's name for the place, or else the English one where the sign is
 * in a script that is foreign to them. Empty where it would add nothing.
 */
export function readersNameOf({ name, nameEn, names }: Named, language = currentVoice().language): string {
  const theirs = language === 'en' ? nameEn : (names?.[language] ?? (canRead(name, language) ? '' : nameEn));
  return theirs === '' || fold(name || nameEn).includes(fold(theirs)) ? '' : theirs;
}
