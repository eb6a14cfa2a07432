import type { ReactNode } from 'react';
import { Icon } from './Icon.tsx';
import './Chips.css';

/** One line of filters, which scrolls sideways. */
export function Chips({ label, children }: { label: string; children: ReactNode }): ReactNode {
  return (
    <fieldset className="chips" aria-label={label}>
      {children}
    </fieldset>
  );
}

interface ChipProps {
  icon?: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
  children: ReactNode;
}

export function Chip({ icon, isOn, onChange, children }: ChipProps): ReactNode {
  return (
    <button type="button" className="chip" aria-pressed={isOn} onClick={() => onChange(!isOn)}>
      <span>
        {icon && <Icon icon={icon} />}
        {children}
      </span>
    </button>
  );
}
