/** Each language's name for itself, and whose conventions apply where the device has no variant of it. */
// untranslated: a language goes by its own name
export const LANGUAGES = {
  // Ireland spells as the app does, and has kilometres and a 24-hour clock.
  en: { name: 'English', locale: 'en-IE' },
  de: { name: 'Deutsch', locale: 'de-DE' },
  es: { name: 'Español', locale: 'es-ES' },
  fr: { name: 'Français', locale: 'fr-FR' },
  it: { name: 'Italiano', locale: 'it-IT' },
  pt: { name: 'Português', locale: 'pt-PT' },
  ja: { name: '日本語', locale: 'ja-JP' },
  zh: { name: '简体中文', locale: 'zh-CN' },
  ar: { name: 'العربية', locale: 'ar' },
} as const;

export type Language = keyof typeof LANGUAGES;
export const LANGUAGE_CODES = Object.keys(LANGUAGES) as [Language, ...Language[]];

export const directionOf = (language: Language): 'ltr' | 'rtl' => (language === 'ar' ? 'rtl' : 'ltr');

/** Ours for a tag such as `pt-BR`, if we have it. */
export function languageOf(tag: string | null | undefined): Language | undefined {
  const [code] = tag?.toLowerCase().split(/[-_]/) ?? [];
  return LANGUAGE_CODES.find((each) => each === code);
}

/** The first of a person's preferred languages that we have. */
export function bestLanguage(tags: readonly string[]): Language {
  return tags.map(languageOf).find(Boolean) ?? 'en';
}
