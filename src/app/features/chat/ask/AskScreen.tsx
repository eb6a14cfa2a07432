import { IonSpinner } from '@ionic/react';
import { chatbubbleEllipsesOutline } from 'ionicons/icons';
import { lazy, type ReactNode, Suspense } from 'react';
import { CHAT_CATEGORIES } from '../../../../contract/chat.ts';
import { t } from '../../../../contract/language/words.ts';
import { useStore } from '../../../runtime/context.ts';
import { useNavigation } from '../../../runtime/navigation.tsx';
import { Slot } from '../../../runtime/slots.tsx';
import { hasStarted } from '../../../runtime/started.ts';
import { Icon } from '../../../ui/controls/Icon.tsx';
import { Failure } from '../../../ui/feedback/Notice.tsx';
import { Empty } from '../../../ui/feedback/States.tsx';
import { Section } from '../../../ui/layout/List.tsx';
import { Screen } from '../../../ui/layout/Screen.tsx';
import { useRegion } from '../../regions/index.ts';
import { CATEGORIES } from '../categories.ts';
import { useAsk } from './ask.ts';
import './ask.css';

const ConversationList = lazy(async () => ({ default: (await import('./ConversationList.tsx')).ConversationList }));

/** Browsers break no line at a slash, so with large text "Roadside/Emergency" would break inside a word. */
function Breakable({ text }: { text: string }): ReactNode {
  const slash = text.indexOf('/') + 1;
  return (
    <>
      {text.slice(0, slash)}
      <wbr />
      {text.slice(slash)}
    </>
  );
}

/** Part of the first screen's code. The chats themselves follow once it is painted. */
export function AskScreen(): ReactNode {
  const navigation = useNavigation();
  const isStarted = useStore(hasStarted);
  const open = (id: string): void => navigation.open(`/chat/${id}`);
  const ask = useAsk();
  return (
    <Screen title={t('Ask')} subtitle={useRegion()?.name}>
      <Slot name="askTop" />
      <div className="ask-buttons">
        {CHAT_CATEGORIES.map((category) => {
          const { label, about, icon, tone } = CATEGORIES[category];
          return (
            <button
              key={category}
              type="button"
              className={`ask-button ask-${category} tiled tone-${tone}`}
              aria-busy={ask.opening === category}
              onClick={() => ask.run(category)}
            >
              {ask.opening === category ? <IonSpinner name="crescent" aria-hidden="true" /> : <Icon icon={icon} />}
              <span className="ask-text">
                <strong>
                  <Breakable text={label()} />
                </strong>
                <span>{about()}</span>
                <Slot name="staffing.CoverLine" category={category} />
              </span>
            </button>
          );
        })}
        <Failure error={ask.error} />
      </div>
      <Section title={t('Your chats')}>
        <Suspense>
          {isStarted && (
            <ConversationList
              onOpen={open}
              whenEmpty={<Empty icon={chatbubbleEllipsesOutline} title={t('No chats yet – ask anything')} />}
            />
          )}
        </Suspense>
      </Section>
    </Screen>
  );
}
