import { type ReactNode, type Ref, useId } from 'react';
import { Icon } from '../../../ui/controls/Icon.tsx';
import '../assist.css';

interface ChoiceProps<Value> {
  label: string;
  options: { value: Value; label: string; icon?: string }[];
  value: Value | undefined;
  onChange(value: Value): void;
  error?: string;
  /** The first option, which takes the focus when none is chosen. */
  ref?: Ref<HTMLInputElement>;
}

export function Choice<Value extends string>({
  label,
  options,
  value,
  onChange,
  error,
  ref,
}: ChoiceProps<Value>): ReactNode {
  const name = useId();
  return (
    <fieldset className="assist-group">
      <legend>{label}</legend>
      <div className="assist-choices">
        {options.map((option, index) => (
          <label key={option.value}>
            <input
              ref={index === 0 ? ref : undefined}
              type="radio"
              name={name}
              checked={option.value === value}
              onChange={() => onChange(option.value)}
            />
            {option.icon && <Icon icon={option.icon} />}
            {option.label}
          </label>
        ))}
      </div>
      {error && (
        <p className="field-error" role="alert">
          {error}
        </p>
      )}
    </fieldset>
  );
}
