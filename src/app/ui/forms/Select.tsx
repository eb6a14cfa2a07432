import type { ReactNode } from 'react';
import type { Words } from '../../../contract/language/words.ts';
import { Field } from './Form.tsx';

interface SelectProps<Value extends string> {
  label: string;
  /** What each value is called. */
  options: Record<Value, string | Words>;
  value: Value;
  onChange(value: Value): void;
}

export function Select<Value extends string>({ label, options, value, onChange }: SelectProps<Value>): ReactNode {
  return (
    <Field label={label}>
      {(control) => (
        <select {...control} value={value} onChange={({ target }) => onChange(target.value as Value)}>
          {Object.entries<string | Words>(options).map(([key, text]) => (
            <option key={key} value={key}>
              {typeof text === 'string' ? text : text()}
            </option>
          ))}
        </select>
      )}
    </Field>
  );
}
