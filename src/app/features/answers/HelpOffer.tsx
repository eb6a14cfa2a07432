import { medkitOutline } from 'ionicons/icons';
import type { ReactNode } from 'react';
import { sentenceGap } from '../../../contract/language/sentences.ts';
import { t } from '../../../contract/language/words.ts';
import { Button } from '../../ui/controls/Button.tsx';
import { Failure } from '../../ui/feedback/Notice.tsx';
import { useAskExpert } from '../chat/index.ts';
import { EmergencyNumbers } from '../emergency/index.ts';

interface HelpOfferProps {
  /** Danger was heard. Otherwise it only cannot be ruled out. */
  isUrgent: boolean;
  /** Carried to the medical chat. Without it, that chat is not offered. */
  text?: string;
  children?: ReactNode;
}

/** It waits for no listings, so it shows even where the rest of an answer cannot. */
export function HelpOffer({ isUrgent, text, children }: HelpOfferProps): ReactNode {
  const askMedical = useAskExpert('medical');
  return (
    <section className="answer-help" data-urgent={isUrgent} aria-label={t('Help')}>
      {isUrgent ? (
        <p role="alert">
          <strong>{t('If anyone is in danger, call now.')}</strong>
          {sentenceGap()}
          {t('This message is automatic, and nobody has been called.')}
        </p>
      ) : (
        <p role="status">
          <strong>{t('Is anyone hurt, ill or in danger?')}</strong>
          {sentenceGap()}
          {t('An automatic answer can’t tell. Nobody has been called.')}
        </p>
      )}
      <EmergencyNumbers />
      {text !== undefined && (
        <Button
          look="outline"
          small
          icon={medkitOutline}
          busy={askMedical.isBusy}
          onClick={() => askMedical.run({ text })}
        >
          {t('Open a medical chat')}
        </Button>
      )}
      <Failure error={askMedical.error} />
      {children}
    </section>
  );
}
