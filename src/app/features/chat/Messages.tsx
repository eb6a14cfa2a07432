import { Fragment, type ReactNode, useEffect, useRef } from 'react';
import { type Conversation, isParticipant, type Message } from '../../../contract/chat.ts';
import { useAction } from '../../runtime/action.ts';
import { useEngine, useStore, useUser } from '../../runtime/context.ts';
import { Slot } from '../../runtime/slots.tsx';
import { Button } from '../../ui/Button.tsx';
import { Failure } from '../../ui/Notice.tsx';
import { useTimes } from '../regions/index.ts';
import { SentBubble, UnsentBubble } from './Bubbles.tsx';
import { createChats } from './chats.ts';
import { Typing, Waiting } from './Presence.tsx';

interface MessagesProps {
  conversation: Conversation;
  messages: Message[];
  hasEarlier: boolean;
  loadEarlier(): Promise<void>;
}

export function Messages({ conversation, messages, hasEarlier, loadEarlier }: MessagesProps): ReactNode {
  const me = useUser().id;
  const times = useTimes(conversation.regionId);
  const earlier = useAction(loadEarlier);
  const isTraveller = conversation.travellerId === me;
  const readByOther = isTraveller ? conversation.expertReadSeq : conversation.travellerReadSeq;
  const otherName = (isTraveller ? conversation.expertName : conversation.travellerName) ?? 'Expert';
  // The echo can arrive before the reply, while the message is still in the outbox.
  const unsent = useStore(useEngine(createChats).outbox.unsent).filter(
    ({ id, conversationId }) => conversationId === conversation.id && !messages.some((message) => message.id === id),
  );

  const scroller = useRef<HTMLElement>(null);
  const newestUnsentId = unsent.at(-1)?.id;
  useEffect(() => {
    if (newestUnsentId) scroller.current?.scrollTo({ top: 0 });
  }, [newestUnsentId]);

  const isAdviser = !isTraveller && conversation.category === 'local';
  const cards = messages.flatMap(({ card }) => card ?? []);
  const own = [...messages.filter(({ senderId }) => senderId === me), ...unsent.map(({ content }) => content)];
  const ownTexts = own.flatMap((each) => (each?.kind === 'text' ? each.body : []));

  let lastDay = '';
  return (
    // biome-ignore lint/a11y/noNoninteractiveTabindex: a keyboard must be able to scroll it
    <section ref={scroller} className="chat-scroller" aria-label="Messages" tabIndex={0}>
      <div className="chat-column">
        {hasEarlier && (
          <Button small look="quiet" busy={earlier.isBusy} onClick={earlier.run}>
            Show earlier messages
          </Button>
        )}
        <Failure error={earlier.error} />
        <div className="chat-log" role="log" aria-busy={earlier.isBusy}>
          {messages.map((message) => {
            const day = times.day(message.sentAt);
            const startsDay = day !== lastDay;
            const isMine = message.senderId === me;
            const isEarlierExpert = !isMine && !isParticipant(conversation, message.senderId);
            lastDay = day;
            return (
              <Fragment key={message.id}>
                {startsDay && <p className="chat-day">{[day, times.zoneNote].filter(Boolean).join(' · ')}</p>}
                <SentBubble
                  message={message}
                  regionId={conversation.regionId}
                  times={times}
                  sender={isMine ? 'You' : otherName}
                  isEarlierExpert={isEarlierExpert}
                  mark={isMine ? (message.seq <= readByOther ? 'Read' : 'Sent') : undefined}
                />
                {isMine && isAdviser && message.kind === 'text' && <Slot name="ownReply" message={message} />}
              </Fragment>
            );
          })}
          {unsent.map((message) => (
            <UnsentBubble key={message.id} message={message} conversation={conversation} />
          ))}
        </div>
        {isTraveller && cards.length > 0 && <Slot name="afterCards" conversation={conversation} cards={cards} />}
        {conversation.status === 'queued' && <Waiting conversation={conversation} texts={ownTexts} />}
        {conversation.status === 'active' && <Typing conversationId={conversation.id} name={otherName} />}
      </div>
    </section>
  );
}
