import { closeCircle, searchOutline } from 'ionicons/icons';
import { type ReactNode, useRef } from 'react';
import { t } from '../../../contract/language/words.ts';
import { IconButton } from './Button.tsx';
import { Icon } from './Icon.tsx';
import '../forms/Form.css';
import './SearchBox.css';

interface SearchBoxProps {
  label: string;
  placeholder?: string;
  value: string;
  onChange(value: string): void;
}

/** For results that follow each keystroke, so Enter only puts the keyboard away. */
export function SearchBox({ label, placeholder = label, value, onChange }: SearchBoxProps): ReactNode {
  const input = useRef<HTMLInputElement>(null);
  function clear(): void {
    onChange('');
    input.current?.focus();
  }
  return (
    <div className="search-box">
      <Icon icon={searchOutline} />
      <input
        ref={input}
        className="input"
        type="search"
        dir="auto"
        enterKeyHint="search"
        autoComplete="off"
        spellCheck={false}
        maxLength={200}
        aria-label={label}
        placeholder={placeholder}
        value={value}
        onChange={(event) => onChange(event.target.value)}
        onKeyDown={(event) => {
          if (event.key !== 'Enter') return;
          event.preventDefault();
          event.currentTarget.blur();
        }}
      />
      {value !== '' && <IconButton icon={closeCircle} label={t('Clear the search')} onClick={clear} />}
    </div>
  );
}
