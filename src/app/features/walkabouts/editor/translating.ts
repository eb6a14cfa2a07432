import { pickBy } from 'es-toolkit';
import { LANGUAGE_CODES, type Language, languageOf } from '../../../../contract/language/languages.ts';
import type { Draft, DraftStop, StopWords, WalkWords } from '../../../../contract/walkabouts/drafts.ts';
import { isTranslated, translatedLanguagesOf } from '../../../../contract/walkabouts/languages.ts';
import type { TranslationState } from '../../../ui/forms/LanguageSwitch.tsx';

/** The language of the translation that is being edited. Undefined is the original. */
export type Translation = Language | undefined;

export function wordsOfWalk(draft: Draft, translation: Translation): WalkWords {
  return translation ? (draft.translations?.[translation] ?? { title: '', description: '' }) : draft;
}

export function wordsOfStop(stop: DraftStop, translation: Translation): StopWords {
  return translation ? (stop.translations?.[translation] ?? { title: '', transcript: '', audio: null }) : stop;
}

export function rewordWalk(
  draft: Draft,
  translation: Translation,
  changes: Partial<WalkWords>,
): Partial<Omit<Draft, 'stops'>> {
  if (!translation) return changes;
  return { translations: { ...draft.translations, [translation]: { ...wordsOfWalk(draft, translation), ...changes } } };
}

export function rewordStop(stop: DraftStop, translation: Translation, changes: Partial<StopWords>): Partial<DraftStop> {
  if (!translation) return changes;
  return { translations: { ...stop.translations, [translation]: { ...wordsOfStop(stop, translation), ...changes } } };
}

export function withoutTranslation<Part extends Draft | DraftStop>(part: Part, language: Language): Part {
  return { ...part, translations: pickBy({ ...part.translations }, (_, each) => each !== language) };
}

export function stateOfTranslation(draft: Draft, language: Language): TranslationState {
  const stops = draft.stops.map((stop) => wordsOfStop(stop, language));
  if (translatedLanguagesOf(draft).includes(language) && stops.every(isTranslated)) return 'finished';
  return [wordsOfWalk(draft, language), ...stops].flatMap(Object.values).some(Boolean) ? 'unfinished' : 'none';
}

/** Names where a stop's upload belongs. */
export function uploadPlace(key: string, translation: Translation): string {
  return translation ? `${key}/${translation}` : key;
}

export function uploadPlacesOf(key: string): string[] {
  return [key, ...LANGUAGE_CODES.map((language) => uploadPlace(key, language))];
}

export function readUploadPlace(place: string): { key: string; translation: Translation } {
  const [key = '', language] = place.split('/');
  return { key, translation: languageOf(language) };
}
