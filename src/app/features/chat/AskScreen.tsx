import { useIonRouter } from '@ionic/react';
import { chatbubbleEllipsesOutline } from 'ionicons/icons';
import type { ReactNode } from 'react';
import { CHAT_CATEGORIES, type ChatCategory } from '../../../contract/chat.ts';
import { isTemporary } from '../../../contract/client.ts';
import { useAction } from '../../runtime/action.ts';
import { useSession } from '../../runtime/context.ts';
import { Slot } from '../../runtime/slots.tsx';
import { Icon } from '../../ui/Icon.tsx';
import { Section } from '../../ui/List.tsx';
import { Failure } from '../../ui/Notice.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { Empty } from '../../ui/States.tsx';
import { showToast } from '../../ui/toast.ts';
import { useRegion } from '../regions/index.ts';
import { ConversationList } from './ConversationList.tsx';
import { CATEGORIES } from './categories.ts';
import { openChat } from './open-chat.ts';
import './ask.css';

export default function AskScreen(): ReactNode {
  const router = useIonRouter();
  const session = useSession();
  const open = (id: string): void => router.push(`/chat/${id}`);
  const ask = useAction((category: ChatCategory) =>
    openChat(session, category).then(open, (error: unknown) => {
      if (category === 'local' || !isTemporary(error)) throw error;
      // The number and the coordinates need no server.
      showToast('The chat can’t be reached. In an emergency, call.');
      router.push('/emergency');
    }),
  );
  return (
    <Screen title="Ask" subtitle={useRegion()?.name}>
      <Slot name="askTop" />
      <div className="ask-buttons">
        {CHAT_CATEGORIES.map((category) => {
          const { label, about, icon, tone } = CATEGORIES[category];
          return (
            <button
              key={category}
              type="button"
              className={`ask-button ask-${category} tiled tone-${tone}`}
              onClick={() => ask.run(category)}
            >
              <Icon icon={icon} />
              <span className="ask-text">
                <strong>{label}</strong>
                <span>{about}</span>
                <Slot name="askButton" category={category} />
              </span>
            </button>
          );
        })}
        <Failure error={ask.error} />
      </div>
      <Section title="Your chats">
        <ConversationList
          onOpen={open}
          whenEmpty={<Empty icon={chatbubbleEllipsesOutline} title="No chats yet – ask anything" />}
        />
      </Section>
    </Screen>
  );
}
