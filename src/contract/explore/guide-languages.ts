import { pick } from 'es-toolkit';
import type { Guide, GuideText } from '../explore.ts';
import type { Language } from '../language/languages.ts';
import { languagesOf } from '../language/translations.ts';
import { hasVisibleText } from '../values/text.ts';

export function isFinished(text: GuideText | undefined): boolean {
  return text !== undefined && hasVisibleText(text.title) && hasVisibleText(text.body);
}

/** Without the translations that editors are still writing. */
export function forReaders(guide: Guide): Guide {
  const finished = languagesOf(guide.translations).filter((language) => isFinished(guide.translations[language]));
  return { ...guide, translations: pick(guide.translations, finished) };
}

/** A guide as one person reads it. Its audio stays that of the original. */
export type ReadGuide = Guide & { originalLanguage: Language };

/** In that language if it has been translated, and else as it was written. `language` says which. */
export function guideIn(guide: Guide, language: Language): ReadGuide {
  const text = guide.translations[language];
  return { ...guide, ...(isFinished(text) && { ...text, language }), originalLanguage: guide.language };
}
