import { createOutline } from 'ionicons/icons';
import type { ReactNode } from 'react';
import { t } from '../../../../contract/language/words.ts';
import { useOptionalSession } from '../../../runtime/context.ts';
import { Button } from '../../../ui/controls/Button.tsx';
import { Screen } from '../../../ui/layout/Screen.tsx';
import { useBook, useOwnBook } from '../books.ts';
import { LanguageChoice, ModelTranslated } from '../LanguageChoice.tsx';
import { useLocalLanguage } from '../local-language.ts';
import { CardText } from './CardText.tsx';
import { FilledCard } from './FilledCard.tsx';
import { LeftCard } from './LeftCard.tsx';

export default function HealthCardScreen(): ReactNode {
  const own = useOwnBook();
  const local = useBook(useLocalLanguage().language);
  const isSignedIn = useOptionalSession() !== undefined;
  const Card = isSignedIn ? FilledCard : LeftCard;
  return (
    <Screen title={t('Health card')} back="/">
      <Card>
        {(card) => (
          <>
            <div className="card health-card">
              <CardText card={card} shown={local} beside={own} />
            </div>
            <LanguageChoice />
            {isSignedIn && (
              <Button look="outline" icon={createOutline} to="/health-card/edit">
                {t('Edit your health card')}
              </Button>
            )}
            <ModelTranslated />
          </>
        )}
      </Card>
    </Screen>
  );
}
