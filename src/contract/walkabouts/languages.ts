import type { Language } from '../language/languages.ts';
import { languagesOf, USUAL_LANGUAGE } from '../language/translations.ts';
import { hasVisibleText } from '../values/text.ts';
import type { Stop, WalkaboutSummary } from '../walkabouts.ts';
import type { Draft, DraftStop, StopWords } from './drafts.ts';

/** In that language if it has been translated, and else as it was made. It holds no other, so a download has only its own audio. */
export function walkIn<Walk extends WalkaboutSummary>(walk: Walk, language: Language): Walk {
  const translation = walk.translations?.[language];
  return { ...walk, ...(translation && { ...translation, language }), translations: undefined };
}

export const originalLanguageOf = (draft: Pick<Draft, 'language'>): Language => draft.language ?? USUAL_LANGUAGE;

/** The languages, beside the original's, in which travellers get the walk. */
export function translatedLanguagesOf(draft: Draft): Language[] {
  return languagesOf(draft.translations).filter(
    (language) => language !== originalLanguageOf(draft) && hasVisibleText(draft.translations?.[language]?.title ?? ''),
  );
}

export function isTranslated(words: StopWords | undefined): words is StopWords {
  return words !== undefined && hasVisibleText(words.title) && hasVisibleText(words.transcript);
}

type ToldStop = DraftStop & Pick<Stop, 'textLanguage' | 'audioLanguage'>;

/** A draft in one language alone. */
export type ToldDraft = Omit<Draft, 'language' | 'translations' | 'stops'> & { language: Language; stops: ToldStop[] };

/** What a translation lacks is taken from the original and marked, so that adding a stop need not wait for translators. */
export function draftIn(draft: Draft, wanted?: Language): ToldDraft {
  const { translations, ...original } = draft;
  const originalLanguage = originalLanguageOf(draft);
  const language = translatedLanguagesOf(draft).find((each) => each === wanted);
  const stops = draft.stops.map(({ translations: told, ...stop }): ToldStop => {
    if (!language) return stop;
    const words = told?.[language];
    // A recording needs its transcript, for those who cannot listen.
    if (!isTranslated(words)) return { ...stop, textLanguage: originalLanguage, audioLanguage: originalLanguage };
    return { ...stop, ...words, ...(!words.audio && { audio: stop.audio, audioLanguage: originalLanguage }) };
  });
  return { ...original, ...(language && translations?.[language]), language: language ?? originalLanguage, stops };
}
