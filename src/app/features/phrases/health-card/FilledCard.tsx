import { idCardOutline } from 'ionicons/icons';
import type { ReactNode } from 'react';
import { t } from '../../../../contract/language/words.ts';
import { isEmptyCard } from '../../../../contract/phrases/health-card.ts';
import type { HealthCard } from '../../../../contract/phrases.ts';
import { Button } from '../../../ui/controls/Button.tsx';
import { Empty, Loaded } from '../../../ui/feedback/States.tsx';
import { useHealthCard } from './kept-card.ts';

export function NoCard({ action }: { action: ReactNode }): ReactNode {
  return (
    <Empty icon={idCardOutline} title={t('Your health, in the local language')} action={action}>
      {t('List your allergies, diet, conditions and medicines, to show to a waiter or a paramedic.')}
    </Empty>
  );
}

/** The user's card, or the way to fill it in. */
export function FilledCard({ children }: { children(card: HealthCard): ReactNode }): ReactNode {
  const start = <Button to="/health-card/edit">{t('Fill in your health card')}</Button>;
  return (
    <Loaded from={useHealthCard()}>{(card) => (isEmptyCard(card) ? <NoCard action={start} /> : children(card))}</Loaded>
  );
}
