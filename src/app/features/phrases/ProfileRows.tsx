import { chatbubblesOutline, idCardOutline } from 'ionicons/icons';
import type { ReactNode } from 'react';
import { t } from '../../../contract/language/words.ts';
import { Row } from '../../ui/layout/List.tsx';

export default function ProfileRows(): ReactNode {
  return (
    <>
      <Row icon={chatbubblesOutline} title={t('Phrases')} to="/phrases" />
      <Row icon={idCardOutline} tone="good" title={t('Health card')} to="/health-card" />
    </>
  );
}
