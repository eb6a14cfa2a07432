import type { ReactNode } from 'react';
import { MAX_POST_LENGTH } from '../../../contract/feed.ts';
import { countCharacters, fitsLength } from '../../../contract/values/text.ts';
import { Field } from '../../ui/forms/Form.tsx';

/** A pasted book is not counted to its end at every keystroke. */
const COUNTED_AT_MOST = 9999;

export function ComposeText({ text, onChange }: { text: string; onChange(text: string): void }): ReactNode {
  const count = countCharacters(text.trim(), COUNTED_AT_MOST);
  const counter = `${count > COUNTED_AT_MOST ? `Over ${COUNTED_AT_MOST}` : count} / ${MAX_POST_LENGTH}`;
  const tooLong = `Too long: ${counter}. Use at most ${MAX_POST_LENGTH} characters.`;
  return (
    <Field
      label="Your experience"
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
          placeholder="What should others know?"
          value={text}
          onChange={({ target }) => onChange(target.value.toWellFormed())}
        />
      )}
    </Field>
  );
}
