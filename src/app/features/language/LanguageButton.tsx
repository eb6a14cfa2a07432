import { globeOutline } from 'ionicons/icons';
import { type ReactNode, useState } from 'react';
import { LANGUAGES } from '../../../contract/language/languages.ts';
import { currentVoice, t } from '../../../contract/language/words.ts';
import { Button } from '../../ui/controls/Button.tsx';
import { LanguageSheet } from './LanguageSheet.tsx';

export default function LanguageButton(): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const { name } = LANGUAGES[currentVoice().language];
  return (
    <>
      <Button
        look="quiet"
        small
        icon={globeOutline}
        aria-label={t('Language: {name}', { name })}
        onClick={() => setIsOpen(true)}
      >
        {name}
      </Button>
      <LanguageSheet isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}
