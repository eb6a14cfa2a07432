import type { ReactNode } from 'react';
import { sentenceGap } from '../../../../contract/language/sentences.ts';
import { t } from '../../../../contract/language/words.ts';
import { EmergencyNumbers } from '../../emergency/index.ts';
import '../assist.css';

export function CallFirst(): ReactNode {
  return (
    <div className="assist-alarm stack">
      <p role="alert">
        <strong>{t('If anyone is hurt or in danger, call first.')}</strong>
        {sentenceGap()}
        {t('A request reaches our operators, and does not call an ambulance.')}
      </p>
      <EmergencyNumbers />
    </div>
  );
}
