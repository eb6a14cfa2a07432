import type { ReactNode } from 'react';
import { sentenceGap } from '../../../../contract/language/sentences.ts';
import { t } from '../../../../contract/language/words.ts';
import { isEmptyCard } from '../../../../contract/phrases/health-card.ts';
import { useHealthCard } from './kept-card.ts';

export default function SignOutWarning(): ReactNode {
  const { data: card } = useHealthCard();
  return (
    card &&
    !isEmptyCard(card) && (
      <strong>
        {sentenceGap()}
        {t('Your health card is only on this device, and will be erased.')}
      </strong>
    )
  );
}
