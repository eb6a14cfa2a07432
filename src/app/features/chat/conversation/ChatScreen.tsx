import type { ReactNode } from 'react';
import { useParams } from 'react-router-dom';
import { shownName } from '../../../../contract/account.ts';
import type { Conversation } from '../../../../contract/chat.ts';
import { t } from '../../../../contract/language/words.ts';
import { useUser } from '../../../runtime/context.ts';
import { Screen } from '../../../ui/layout/Screen.tsx';
import { useOtherRegion } from '../ask/OtherRegion.tsx';
import { CATEGORIES } from '../categories.ts';
import { useTimeline } from '../queries.ts';
import { ChatActions } from './ChatActions.tsx';
import { ChatBody } from './ChatBody.tsx';

function useHeading(conversation: Conversation | undefined): { title: string; subtitle?: string } {
  const me = useUser().id;
  const region = useOtherRegion(conversation);
  if (!conversation) return { title: t('Chat') };
  const label = CATEGORIES[conversation.category].label();
  const other = conversation.travellerId === me ? conversation.expertName : conversation.travellerName;
  return other
    ? { title: shownName(other), subtitle: region ? `${label} · ${region.name}` : label }
    : { title: label, subtitle: region?.name };
}

/** The chat beside the queue, on a wide screen. */
export function ChatPane({ id }: { id: string }): ReactNode {
  const timeline = useTimeline(id);
  return (
    <>
      <div className="section-head">
        <h2 dir="auto">{useHeading(timeline.conversation).title}</h2>
        {timeline.conversation && <ChatActions conversation={timeline.conversation} />}
      </div>
      <ChatBody {...timeline} />
    </>
  );
}

export default function ChatScreen(): ReactNode {
  const { id = '' } = useParams();
  const timeline = useTimeline(id);
  const { conversation } = timeline;
  return (
    <Screen
      {...useHeading(conversation)}
      back="/"
      fill
      actions={conversation && <ChatActions conversation={conversation} />}
    >
      <ChatBody key={id} {...timeline} />
    </Screen>
  );
}
