import { takeWhile } from 'es-toolkit';
import { bestLanguage, LANGUAGES, type Language, languageOf } from '../../../contract/language/languages.ts';

/** Like its account, each window keeps its own, and a new one starts with the latest. The launch screen reads it too. */
const KEY = 'language';
/** Some systems report tags that `Intl` refuses, such as `en-US@posix`. */
const WITH_REGION = /^[a-z]{2}(-[A-Z][a-z]{3})?-([A-Z]{2}|\d{3})$/;
/** Their dates and country names would be in traditional characters, unlike our texts. */
const TRADITIONAL_CHINESE = /^zh-(Hant|TW|HK|MO)/;

export type Choice = Language | 'device';

export const toChoice = (text: string | null): Choice => languageOf(text) ?? 'device';

export const currentChoice = (): Choice => toChoice(sessionStorage.getItem(KEY) ?? localStorage.getItem(KEY));

export const deviceLanguage = (): Language => bestLanguage(navigator.languages);

export const languageFor = (choice: Choice): Language => (choice === 'device' ? deviceLanguage() : choice);

export function rememberChoice(choice: Choice): void {
  for (const storage of [sessionStorage, localStorage]) storage.setItem(KEY, choice);
}

/**
 * The device's own variant of the language, such as `en-US` with its miles and 12 hours. Only its first language
 * counts, since browsers all over the world list `en-US` further down.
 */
export function localeFor(language: Language, tags: readonly string[] = navigator.languages): string {
  const own = takeWhile(tags, (tag) => languageOf(tag) === language);
  return own.find((tag) => WITH_REGION.test(tag) && !TRADITIONAL_CHINESE.test(tag)) ?? LANGUAGES[language].locale;
}
