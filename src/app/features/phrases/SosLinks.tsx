import { chatbubblesOutline, idCardOutline } from 'ionicons/icons';
import type { ReactNode } from 'react';
import { t } from '../../../contract/language/words.ts';
import { Button } from '../../ui/controls/Button.tsx';
import './phrases.css';

export default function SosLinks(): ReactNode {
  return (
    <div className="cluster phrase-links">
      <Button look="outline" small icon={chatbubblesOutline} to="/phrases">
        {t('Phrases')}
      </Button>
      <Button look="outline" small icon={idCardOutline} to="/health-card">
        {t('Health card')}
      </Button>
    </div>
  );
}
