import type { ReactNode } from 'react';
import { MAX_TRANSCRIPT_LENGTH } from '../../../../contract/audio.ts';
import { t } from '../../../../contract/language/words.ts';
import { MAX_TITLE_LENGTH, type StopWords } from '../../../../contract/walkabouts/drafts.ts';
import type { FieldUpload } from '../../../runtime/form-uploads.ts';
import { Field } from '../../../ui/forms/Form.tsx';
import AudioField from './AudioField.tsx';

interface StopWordsFieldsProps {
  words: StopWords;
  /** What is being translated. */
  original?: StopWords;
  audio: FieldUpload;
  onChange(changes: Partial<StopWords>): void;
}

export function StopWordsFields({ words, original, audio, onChange }: StopWordsFieldsProps): ReactNode {
  return (
    <>
      <Field label={t('Name of the stop')}>
        {(control) => (
          <input
            {...control}
            dir="auto"
            maxLength={MAX_TITLE_LENGTH}
            placeholder={original?.title}
            value={words.title}
            onChange={({ target }) => onChange({ title: target.value })}
          />
        )}
      </Field>
      <Field label={t('Transcript')} hint={t('The words of the audio. You can read from it as you record.')}>
        {(control) => (
          <textarea
            {...control}
            dir="auto"
            rows={4}
            maxLength={MAX_TRANSCRIPT_LENGTH}
            value={words.transcript}
            onChange={({ target }) => onChange({ transcript: target.value })}
          />
        )}
      </Field>
      {original?.transcript && (
        <details className="walk-original">
          <summary>{t('The original’s transcript')}</summary>
          <p className="walk-transcript soft" dir="auto">
            {original.transcript}
          </p>
        </details>
      )}
      <AudioField audioUrl={words.audio?.url ?? null} upload={audio} onRemove={() => onChange({ audio: null })} />
    </>
  );
}
