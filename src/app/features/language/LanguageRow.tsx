import { globeOutline } from 'ionicons/icons';
import { type ReactNode, useState } from 'react';
import { LANGUAGES } from '../../../contract/language/languages.ts';
import { currentVoice, t } from '../../../contract/language/words.ts';
import { Row } from '../../ui/layout/List.tsx';
import { LanguageSheet } from './LanguageSheet.tsx';

export default function LanguageRow(): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const { name } = LANGUAGES[currentVoice().language];
  return (
    <>
      <Row icon={globeOutline} title={t('Language')} detail={name} onClick={() => setIsOpen(true)} />
      <LanguageSheet isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}
