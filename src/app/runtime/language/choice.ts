import { bestLanguage, LANGUAGES, type Language, languageOf } from '../../../contract/language/languages.ts';

const KEY = 'language';

/** Undefined while the app follows the device. */
export const chosenLanguage = (): Language | undefined => languageOf(localStorage.getItem(KEY));

export const deviceLanguage = (): Language => bestLanguage(navigator.languages);

export const wantedLanguage = (): Language => chosenLanguage() ?? deviceLanguage();

export function rememberLanguage(language: Language | undefined): void {
  if (language) localStorage.setItem(KEY, language);
  else localStorage.removeItem(KEY);
}

/** The device's own variant of the language, such as `en-US` with its miles and 12 hours, where it has one. */
export function localeFor(language: Language): string {
  return (
    navigator.languages.find((tag) => tag.includes('-') && languageOf(tag) === language) ?? LANGUAGES[language].locale
  );
}
