import { groupBy, partition } from 'es-toolkit';
import { chatbubbleOutline } from 'ionicons/icons';
import type { ReactNode } from 'react';
import { shownName } from '../../../../contract/account.ts';
import type { ConversationSummary, Message } from '../../../../contract/chat.ts';
import { isRemoved, REMOVED_NOTE } from '../../../../contract/chat.ts';
import { msg, t } from '../../../../contract/language/words.ts';
import { useEngine, useStore, useUser } from '../../../runtime/context.ts';
import { PART, withPart } from '../../../runtime/language/with-part.tsx';
import { Badge, Count } from '../../../ui/feedback/Notice.tsx';
import { Loaded } from '../../../ui/feedback/States.tsx';
import { List, Row, ShowMore } from '../../../ui/layout/List.tsx';
import { Phrased } from '../../phrases/index.ts';
import { useTimes } from '../../regions/index.ts';
import { CATEGORIES } from '../categories.ts';
import { createChats } from '../on-device/chats.ts';
import { isWorthKeeping } from '../on-device/drafts.ts';
import type { Unsent } from '../on-device/outbox.ts';
import { useChatDraft, useConversations, useUnsent } from '../queries.ts';
import { useOtherRegion } from './OtherRegion.tsx';

const STATUS_BADGES = {
  queued: { tone: 'caution', label: msg('Waiting [a chat is in the queue]') },
  active: { tone: 'good', label: msg('Active [a chat is going on]') },
  closed: { tone: 'plain', label: msg('Closed [a chat has ended]') },
} as const;

function previewOf({ kind, body, phrasing }: Pick<Message, 'kind' | 'body' | 'phrasing'>): ReactNode {
  if (isRemoved({ kind, body })) return REMOVED_NOTE();
  if (phrasing)
    return (
      <Phrased phrasing={phrasing} plain>
        {body}
      </Phrased>
    );
  return { text: body, image: t('Photo'), location: t('Location'), card: body || t('A recommendation') }[kind];
}

function Flagged({ flag, children }: { flag: string; children: ReactNode }): ReactNode {
  return (
    <>
      <strong className="chat-flag">{flag}</strong> <bdi>{children}</bdi>
    </>
  );
}

/** One that was refused comes first, since it needs the person. */
function UnsentPreview({ unsent }: { unsent: Unsent[] }): ReactNode {
  const { content, failure } = unsent.findLast((each) => each.failure) ?? unsent.at(-1) ?? {};
  return (
    <Flagged flag={failure ? t('Not sent:') : t('Pending:')}>
      {previewOf(content ?? { kind: 'image', body: '' })}
    </Flagged>
  );
}

function Preview({ conversation: { id, lastMessage, unread } }: { conversation: ConversationSummary }): ReactNode {
  const me = useUser().id;
  const [unsent, draft] = [useUnsent(id), useChatDraft(id)];
  if (unsent.length > 0) return <UnsentPreview unsent={unsent} />;
  if (unread === 0 && isWorthKeeping(draft))
    return <Flagged flag={t('Draft:')}>{draft.text || draft.card?.title}</Flagged>;
  if (!lastMessage) return t('No messages yet');
  const preview = <bdi>{previewOf(lastMessage)}</bdi>;
  return lastMessage.senderId === me ? withPart(t('You: {message}', { message: PART }), preview) : preview;
}

interface Opening {
  openId?: string;
  onOpen(id: string): void;
}

function ConversationRow({ conversation, openId, onOpen }: Opening & { conversation: ConversationSummary }): ReactNode {
  const { id, category, travellerId, travellerName, expertName, lastMessageAt, status, unread } = conversation;
  const times = useTimes(conversation.regionId);
  const { label, icon, tone } = CATEGORIES[category];
  const name = shownName(travellerId === useUser().id ? (expertName ?? label()) : travellerName);
  const region = useOtherRegion(conversation);
  return (
    <Row
      icon={icon}
      tone={tone}
      title={region ? `${name} · ${region.name}` : name}
      detail={<Preview conversation={conversation} />}
      aria-current={id === openId}
      onClick={() => onOpen(id)}
      end={
        <>
          <time dateTime={lastMessageAt}>{times.moment(lastMessageAt)}</time>
          <span className="cluster">
            <Count value={unread} of={t('unread [after a number of messages]')} />
            <Badge tone={STATUS_BADGES[status].tone}>{STATUS_BADGES[status].label()}</Badge>
          </span>
        </>
      }
    />
  );
}

export function ConversationList({ whenEmpty, ...opening }: Opening & { whenEmpty: ReactNode }): ReactNode {
  const conversations = useConversations();
  const unsent = groupBy(useStore(useEngine(createChats).outbox.unsent), (each) => each.conversationId);
  return (
    <Loaded from={conversations}>
      {(items) => {
        const unlisted = Object.entries(unsent).filter(([id]) => !items.some((chat) => chat.id === id));
        const refusedFirst = partition(items, ({ id }) => unsent[id]?.some(({ failure }) => failure) ?? false).flat();
        return (
          <>
            {items.length + unlisted.length === 0 && whenEmpty}
            <List>
              {unlisted.map(([id, messages]) => (
                <Row
                  key={id}
                  icon={chatbubbleOutline}
                  tone="caution"
                  title={t('An earlier chat')}
                  detail={<UnsentPreview unsent={messages} />}
                  aria-current={id === opening.openId}
                  onClick={() => opening.onOpen(id)}
                />
              ))}
              {refusedFirst.map((conversation) => (
                <ConversationRow key={conversation.id} conversation={conversation} {...opening} />
              ))}
            </List>
            <ShowMore of={conversations} />
          </>
        );
      }}
    </Loaded>
  );
}
