import type { ReactNode } from 'react';
import { isFinished } from '../../../contract/explore/guide-languages.ts';
import type { GuideText } from '../../../contract/explore.ts';
import type { Language } from '../../../contract/language/languages.ts';
import { t } from '../../../contract/language/words.ts';
import { LanguageSwitch, type TranslationState } from '../../ui/forms/LanguageSwitch.tsx';
import type { Editor } from './editor.ts';
import type { GuideValues } from './kinds.ts';
import { GUIDE_PARTS, type TranslationField, translationIn } from './language-fields.ts';

/** The field that holds that part in that language. */
export function fieldOf(
  values: GuideValues,
  language: Language,
  part: keyof GuideText,
): keyof GuideText | TranslationField {
  return language === values.language ? part : `translations.${language}.${part}`;
}

interface GuideLanguageProps {
  editor: Editor<GuideValues>;
  values: GuideValues;
  language: Language;
  onChange(language: Language): void;
}

export function GuideLanguage({ editor, values, language, onChange }: GuideLanguageProps): ReactNode {
  function stateOf(code: Language): TranslationState {
    const text = translationIn(values, code);
    if (isFinished(text)) return 'finished';
    return Object.values(text).some(Boolean) ? 'unfinished' : 'none';
  }
  return (
    <LanguageSwitch
      value={language}
      original={values.language}
      stateOf={stateOf}
      untilFinished={t('Readers get the original until this translation has a title and a text.')}
      onChange={onChange}
      onRelabel={() => editor.change({ language })}
      onRemove={() =>
        editor.change(Object.fromEntries(GUIDE_PARTS.map((part) => [fieldOf(values, language, part), ''])))
      }
    />
  );
}
