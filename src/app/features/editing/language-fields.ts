import { mapValues } from 'es-toolkit';
import * as z from 'zod';
import { NameKey, type Names } from '../../../contract/explore/names.ts';
import { type Guide, GuideText } from '../../../contract/explore.ts';
import { displayName } from '../../../contract/language/formats.ts';
import { LANGUAGE_CODES, type Language } from '../../../contract/language/languages.ts';
import { msg, type Words } from '../../../contract/language/words.ts';

// In the form, each language's text is a field of its own, so that two editors' changes are joined as for any other.
// It is named by its path in the API, which is how a refusal names it.

type GuidePart = keyof GuideText;
export type NameField = `names.${NameKey}`;
export type TranslationField = `translations.${Language}.${GuidePart}`;

export const GUIDE_PARTS = GuideText.keyof().options;

const byKey = <Key extends string, Value>(entries: [Key, Value][]): Record<Key, Value> =>
  Object.fromEntries(entries) as Record<Key, Value>;

function eachName<Value>(valueFor: (key: NameKey) => Value): Record<NameField, Value> {
  return byKey(NameKey.options.map((key) => [`names.${key}`, valueFor(key)]));
}

function eachTranslation<Value>(
  valueFor: (language: Language, part: GuidePart) => Value,
): Record<TranslationField, Value> {
  return byKey(
    LANGUAGE_CODES.flatMap((language) =>
      GUIDE_PARTS.map((part): [TranslationField, Value] => [
        `translations.${language}.${part}`,
        valueFor(language, part),
      ]),
    ),
  );
}

const Typed = z.string().default('');

export const NAME_FIELDS = {
  shape: eachName(() => Typed),
  labels: eachName((key): Words => (key === 'other' ? msg('Also known as') : () => displayName('language', key))),
  from: (names?: Names): Record<NameField, string> => eachName((key) => names?.[key] ?? ''),
  to: (values: Record<NameField, string>): Names => byKey(NameKey.options.map((key) => [key, values[`names.${key}`]])),
};

export const GUIDE_PART_LABELS = { title: msg('Title'), summary: msg('Summary'), body: msg('Text') };

export function translationIn(values: Record<TranslationField, string>, language: Language): GuideText {
  return mapValues(GUIDE_PART_LABELS, (_, part) => values[`translations.${language}.${part}`]);
}

export const TRANSLATION_FIELDS = {
  shape: eachTranslation(() => Typed),
  labels: eachTranslation((language, part) =>
    msg('{field} ({language}) [a field of a translation]', () => ({
      field: GUIDE_PART_LABELS[part](),
      language: displayName('language', language),
    })),
  ),
  from: (translations: Guide['translations'] = {}): Record<TranslationField, string> =>
    eachTranslation((language, part) => translations[language]?.[part] ?? ''),
  to: (values: Record<TranslationField, string>): Guide['translations'] =>
    byKey(LANGUAGE_CODES.map((language) => [language, translationIn(values, language)])),
};

export const TRANSLATED_BODIES = LANGUAGE_CODES.map((language) => `translations.${language}.body` as const);
