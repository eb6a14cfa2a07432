import type { ReactNode } from 'react';
import type { ConversationSummary, Message } from '../../../contract/chat.ts';
import { isRemoved, REMOVED_NOTE } from '../../../contract/chat.ts';
import { useUser } from '../../runtime/context.ts';
import { List, Row, ShowMore } from '../../ui/List.tsx';
import { Badge, Count } from '../../ui/Notice.tsx';
import { Loaded } from '../../ui/States.tsx';
import { useTimes } from '../regions/index.ts';
import { CATEGORIES } from './categories.ts';
import { useConversations } from './queries.ts';

const STATUS_BADGES = {
  queued: <Badge tone="caution">Waiting</Badge>,
  active: <Badge tone="good">Active</Badge>,
  closed: <Badge>Closed</Badge>,
};

function previewOf({ kind, body }: Pick<Message, 'kind' | 'body'>): string {
  if (isRemoved({ kind, body })) return REMOVED_NOTE;
  return { text: body, image: 'Photo', location: 'Location', card: body || 'A recommendation' }[kind];
}

interface Opening {
  openId?: string;
  onOpen(id: string): void;
}

function ConversationRow({ conversation, openId, onOpen }: Opening & { conversation: ConversationSummary }): ReactNode {
  const { id, category, travellerId, travellerName, expertName, lastMessage, lastMessageAt, status, unread } =
    conversation;
  const me = useUser().id;
  const times = useTimes(conversation.regionId);
  const { label, icon, tone } = CATEGORIES[category];
  const preview = lastMessage
    ? (lastMessage.senderId === me ? 'You: ' : '') + previewOf(lastMessage)
    : 'No messages yet';
  return (
    <Row
      icon={icon}
      tone={tone}
      title={travellerId === me ? (expertName ?? label) : travellerName}
      detail={<bdi>{preview}</bdi>}
      aria-current={id === openId}
      onClick={() => onOpen(id)}
      end={
        <>
          <time dateTime={lastMessageAt}>{times.moment(lastMessageAt)}</time>
          <span className="cluster">
            <Count value={unread} of="unread" />
            {STATUS_BADGES[status]}
          </span>
        </>
      }
    />
  );
}

export function ConversationList({ whenEmpty, ...opening }: Opening & { whenEmpty: ReactNode }): ReactNode {
  const conversations = useConversations();
  return (
    <Loaded from={conversations}>
      {(items) => (
        <>
          {items.length === 0 && whenEmpty}
          <List>
            {items.map((conversation) => (
              <ConversationRow key={conversation.id} conversation={conversation} {...opening} />
            ))}
          </List>
          <ShowMore of={conversations} />
        </>
      )}
    </Loaded>
  );
}
