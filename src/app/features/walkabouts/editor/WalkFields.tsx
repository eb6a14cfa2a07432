import type { ReactNode } from 'react';
import type { Language } from '../../../../contract/language/languages.ts';
import { t } from '../../../../contract/language/words.ts';
import { MAX_DESCRIPTION_LENGTH, MAX_TITLE_LENGTH, type WalkWords } from '../../../../contract/walkabouts/drafts.ts';
import { originalLanguageOf } from '../../../../contract/walkabouts/languages.ts';
import { Field } from '../../../ui/forms/Form.tsx';
import { LanguageSwitch, type TranslationState } from '../../../ui/forms/LanguageSwitch.tsx';
import type { Editing } from './editing.ts';
import {
  rewordWalk,
  stateOfTranslation,
  type Translation,
  uploadPlace,
  withoutTranslation,
  wordsOfWalk,
} from './translating.ts';

interface WalkFieldsProps {
  editing: Editing;
  translation: Translation;
  onLanguage(language: Language): void;
}

export function WalkFields({
  editing: { edits, change, uploads },
  translation,
  onLanguage,
}: WalkFieldsProps): ReactNode {
  const original = originalLanguageOf(edits);
  const language = translation ?? original;
  const words = wordsOfWalk(edits, translation);
  const reword = (changes: Partial<WalkWords>): void => change(rewordWalk(edits, translation, changes));

  function stateOf(each: Language): TranslationState {
    const isUploading = edits.stops.some(({ key }) => uploads.at(uploadPlace(key, each), 'audio').current);
    return isUploading ? 'unfinished' : stateOfTranslation(edits, each);
  }

  function remove(): void {
    for (const { key } of edits.stops) uploads.discard(uploadPlace(key, language));
    change({
      ...withoutTranslation(edits, language),
      stops: edits.stops.map((stop) => withoutTranslation(stop, language)),
    });
  }

  return (
    <div className="form">
      <LanguageSwitch
        value={language}
        original={original}
        stateOf={stateOf}
        untilFinished={t(
          'Readers get this language once it has a title. A stop without its own name and transcript stays in the original.',
        )}
        onChange={onLanguage}
        onRelabel={() => change({ language })}
        onRemove={remove}
      />
      <Field label={t('Title')}>
        {(control) => (
          <input
            {...control}
            dir="auto"
            maxLength={MAX_TITLE_LENGTH}
            placeholder={translation && edits.title}
            value={words.title}
            onChange={({ target }) => reword({ title: target.value })}
          />
        )}
      </Field>
      <Field label={t('Description')} hint={t('What it shows, and any steps or steep streets.')}>
        {(control) => (
          <textarea
            {...control}
            dir="auto"
            rows={2}
            maxLength={MAX_DESCRIPTION_LENGTH}
            placeholder={translation && edits.description}
            value={words.description}
            onChange={({ target }) => reword({ description: target.value })}
          />
        )}
      </Field>
    </div>
  );
}
