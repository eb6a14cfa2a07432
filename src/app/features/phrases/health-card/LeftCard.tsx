import { type ReactNode, useState } from 'react';
import { t } from '../../../../contract/language/words.ts';
import { EMPTY_CARD, isEmptyCard } from '../../../../contract/phrases/health-card.ts';
import type { HealthCard } from '../../../../contract/phrases.ts';
import { Button } from '../../../ui/controls/Button.tsx';
import { Notice } from '../../../ui/feedback/Notice.tsx';
import { Loaded } from '../../../ui/feedback/States.tsx';
import { Confirm } from '../../../ui/layout/Sheet.tsx';
import { NoCard } from './FilledCard.tsx';
import { useLeftCard } from './kept-card.ts';

/** Whoever holds the device can read it, as before the session ended, and can erase it, as signing out would have. */
export function LeftCard({ children }: { children(card: HealthCard): ReactNode }): ReactNode {
  const left = useLeftCard();
  const [isErasing, setIsErasing] = useState(false);
  const signIn = <Button to="/sign-in">{t('Sign in')}</Button>;
  return (
    <>
      <Loaded from={left}>
        {(card) =>
          isEmptyCard(card) ? (
            <NoCard action={signIn} />
          ) : (
            <>
              <Notice role="note">{t('This card belongs to the person who last signed in on this device.')}</Notice>
              {children(card)}
              {signIn}
              <Button look="quiet" onClick={() => setIsErasing(true)}>
                {t('Erase this card')}
              </Button>
            </>
          )
        }
      </Loaded>
      <Confirm
        title={t('Health card')}
        action={t('Erase this card')}
        isOpen={isErasing}
        onClose={() => setIsErasing(false)}
        onConfirm={() => left.save(EMPTY_CARD)}
      >
        {t('Your health card is only on this device, and will be erased.')}
      </Confirm>
    </>
  );
}
