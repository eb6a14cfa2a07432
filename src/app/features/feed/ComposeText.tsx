import type { ReactNode } from 'react';
import { MAX_POST_LENGTH } from '../../../contract/feed.ts';
import { t } from '../../../contract/language/words.ts';
import { countCharacters, fitsLength } from '../../../contract/values/text.ts';
import { Field } from '../../ui/forms/Form.tsx';

/** A pasted book is not counted to its end at every keystroke. */
const COUNTED_AT_MOST = 9999;

export function ComposeText({ text, onChange }: { text: string; onChange(text: string): void }): ReactNode {
  const count = countCharacters(text.trim(), COUNTED_AT_MOST);
  const counts = { typed: Math.min(count, COUNTED_AT_MOST), max: MAX_POST_LENGTH };
  const counter =
    count > COUNTED_AT_MOST
      ? t('Over {typed} / {max} [characters]', counts)
      : t('{typed} / {max} [characters]', counts);
  const tooLong = t('Too long: {counter}. Use at most {max} characters.', { counter, max: MAX_POST_LENGTH });
  return (
    <Field
      label={t('Your experience')}
      hint={
        <span className="compose-counter" aria-live="off">
          {counter}
        </span>
      }
      error={fitsLength(text.trim(), MAX_POST_LENGTH) ? undefined : tooLong}
    >
      {(control) => (
        <textarea
          {...control}
          rows={4}
          dir="auto"
          placeholder={t('What should others know?')}
          value={text}
          onChange={({ target }) => onChange(target.value.toWellFormed())}
        />
      )}
    </Field>
  );
}
