import { banOutline, helpBuoyOutline } from 'ionicons/icons';
import type { ReactNode } from 'react';
import { t } from '../../../contract/language/words.ts';
import { Row } from '../../ui/layout/List.tsx';

export default function SafetyRows(): ReactNode {
  return (
    <>
      <Row icon={banOutline} tone="plain" title={t('Blocked users')} to="/blocked" />
      <Row icon={helpBuoyOutline} tone="plain" title={t('Rules and support')} to="/terms" />
    </>
  );
}
