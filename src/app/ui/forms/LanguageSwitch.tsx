import { languageOutline, trashOutline } from 'ionicons/icons';
import { type ReactNode, useState } from 'react';
import { displayName } from '../../../contract/language/formats.ts';
import { LANGUAGE_CODES, type Language } from '../../../contract/language/languages.ts';
import { t } from '../../../contract/language/words.ts';
import { Button } from '../controls/Button.tsx';
import { Confirm } from '../layout/Sheet.tsx';
import { Select } from './Select.tsx';

export type TranslationState = 'none' | 'unfinished' | 'finished';

interface LanguageSwitchProps {
  value: Language;
  original: Language;
  stateOf(language: Language): TranslationState;
  /** Tells an editor what readers get while the chosen translation is not finished. */
  untilFinished: string;
  onChange(language: Language): void;
  /** The original was taken to be in another language than it is. */
  onRelabel(): void;
  onRemove(): void;
}

function optionFor(code: Language, state: TranslationState | 'original'): string {
  const language = displayName('language', code);
  if (state === 'original') return t('{language} (original)', { language });
  if (state === 'finished') return t('{language} (translated)', { language });
  return state === 'unfinished' ? t('{language} (unfinished)', { language }) : language;
}

/** Chooses which language of a guide or a walk the fields below it hold. */
export function LanguageSwitch({
  value,
  original,
  stateOf,
  untilFinished,
  onChange,
  onRelabel,
  onRemove,
}: LanguageSwitchProps): ReactNode {
  const [isAsking, setIsAsking] = useState(false);
  const stateOrOriginal = (code: Language): TranslationState | 'original' =>
    code === original ? 'original' : stateOf(code);
  const options = Object.fromEntries(
    [original, ...LANGUAGE_CODES].map((code) => [code, optionFor(code, stateOrOriginal(code))]),
  );
  const state = stateOrOriginal(value);
  return (
    <div className="stack">
      <Select label={t('Language')} options={options as Record<Language, string>} value={value} onChange={onChange} />
      {(state === 'none' || state === 'unfinished') && <p className="soft">{untilFinished}</p>}
      {state !== 'original' && (
        <div className="cluster">
          {state === 'none' ? (
            <Button small look="quiet" icon={languageOutline} onClick={onRelabel}>
              {t('The original is in this language')}
            </Button>
          ) : (
            <Button small look="quiet" icon={trashOutline} onClick={() => setIsAsking(true)}>
              {t('Remove this translation')}
            </Button>
          )}
        </div>
      )}
      <Confirm
        title={t('Remove this translation?')}
        action={t('Remove')}
        isOpen={isAsking}
        onClose={() => setIsAsking(false)}
        onConfirm={async () => onRemove()}
      >
        {t('Its readers will get the original instead.')}
      </Confirm>
    </div>
  );
}
