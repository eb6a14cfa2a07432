import { arrowDown } from 'ionicons/icons';
import { Fragment, type ReactNode, useEffect, useRef, useState } from 'react';
import { shownName } from '../../../../contract/account.ts';
import { type Conversation, isParticipant } from '../../../../contract/chat.ts';
import { t } from '../../../../contract/language/words.ts';
import { isSensitive } from '../../../../contract/translation.ts';
import { useAction } from '../../../runtime/action.ts';
import { useUser } from '../../../runtime/context.ts';
import { Slot } from '../../../runtime/slots.tsx';
import { Button } from '../../../ui/controls/Button.tsx';
import { Failure } from '../../../ui/feedback/Notice.tsx';
import { LongList } from '../../../ui/layout/LongList.tsx';
import { useNearness } from '../../../ui/layout/near.ts';
import { useTimes } from '../../regions/index.ts';
import { OfferTip } from '../../tips/index.ts';
import { countMissing } from '../on-device/copies.ts';
import type { TimelineState } from '../on-device/timeline.ts';
import { useUnsent } from '../queries.ts';
import { SentBubble } from './Bubbles.tsx';
import { Typing, Waiting } from './Presence.tsx';
import { useReadMark } from './read-mark.ts';
import { LeftDraft, UnsentBubble } from './Unsent.tsx';

const BLOCK_MESSAGES = 20;
const USUAL_BUBBLE_PX = 80;

interface MessagesProps extends TimelineState {
  conversation: Conversation;
  loadEarlier(): Promise<void>;
}

export function Messages({
  conversation,
  messages,
  completeTo,
  hasEarlier,
  error,
  loadEarlier,
}: MessagesProps): ReactNode {
  const me = useUser().id;
  const times = useTimes(conversation.regionId);
  const earlier = useAction(loadEarlier);
  const isTraveller = conversation.travellerId === me;
  const readByOther = isTraveller ? conversation.expertReadSeq : conversation.travellerReadSeq;
  const otherName = shownName((isTraveller ? conversation.expertName : conversation.travellerName) ?? t('Expert'));
  // The echo can arrive before the reply, while the message is still in the outbox.
  const unsent = useUnsent(conversation.id).filter(({ id }) => !messages.some((message) => message.id === id));
  const missingCount = error ? countMissing(conversation, messages) : 0;

  const [scroller, setScroller] = useState<HTMLElement | null>(null);
  const top = useRef<HTMLDivElement>(null);
  useNearness(
    top,
    scroller,
    (isNear) => isNear && hasEarlier && !earlier.isBusy && !earlier.error && earlier.run(),
    `${messages[0]?.seq} ${hasEarlier} ${earlier.isBusy}`,
  );
  const { end, isAtEnd, unseenCount } = useReadMark(conversation, messages, completeTo, scroller);
  const newestUnsentId = unsent.at(-1)?.id;
  useEffect(() => {
    if (newestUnsentId) scroller?.scrollTo({ top: 0 });
  }, [scroller, newestUnsentId]);

  const isAdviser = !isTraveller && conversation.category === 'local';
  const cards = messages.flatMap(({ card }) => card ?? []);
  const own = [...messages.filter(({ senderId }) => senderId === me), ...unsent.map(({ content }) => content)];
  const ownTexts = own.flatMap((each) => (each?.kind === 'text' ? each.body : []));

  return (
    <>
      <section
        ref={setScroller}
        className="chat-scroller"
        data-at-end={isAtEnd}
        aria-label={t('Messages')}
        // biome-ignore lint/a11y/noNoninteractiveTabindex: a keyboard must be able to scroll it
        tabIndex={0}
      >
        <div className="chat-column">
          <div ref={top} className="stack">
            {hasEarlier && (
              <Button small look="quiet" busy={earlier.isBusy} onClick={earlier.run}>
                {t('Show earlier messages')}
              </Button>
            )}
          </div>
          <Failure error={earlier.error} />
          <div className="chat-log" role="log">
            <LongList
              fromEnd
              items={messages}
              blockOf={({ seq }) => Math.floor(seq / BLOCK_MESSAGES)}
              usualItemPx={USUAL_BUBBLE_PX}
              scroller={scroller}
            >
              {(message, index) => {
                const day = times.day(message.sentAt);
                const before = messages[index - 1];
                const startsDay = !before || times.day(before.sentAt) !== day;
                const isMine = message.senderId === me;
                const isEarlierExpert = !isMine && !isParticipant(conversation, message.senderId);
                return (
                  <Fragment key={message.id}>
                    {startsDay && <p className="chat-day">{[day, times.zoneNote].filter(Boolean).join(' · ')}</p>}
                    <SentBubble
                      message={message}
                      regionId={conversation.regionId}
                      isSensitive={isSensitive(conversation.category)}
                      times={times}
                      sender={isMine ? t('You') : otherName}
                      isEarlierExpert={isEarlierExpert}
                      mark={isMine ? (message.seq <= readByOther ? 'read' : 'sent') : undefined}
                    />
                    {isMine && isAdviser && message.kind === 'text' && <OfferTip message={message} />}
                  </Fragment>
                );
              }}
            </LongList>
            <div ref={end} className="chat-end" />
            {missingCount > 0 && (
              <p className="chat-day">
                {t(
                  '{count, plural, one {# message will load when there is a connection.} other {# messages will load when there is a connection.}}',
                  { count: missingCount },
                )}
              </p>
            )}
            {unsent.map((message) => (
              <UnsentBubble key={message.id} message={message} conversation={conversation} />
            ))}
            {conversation.status === 'closed' && <LeftDraft id={conversation.id} conversation={conversation} />}
          </div>
          {isTraveller && cards.length > 0 && (
            <Slot name="private-walks.ChatWalk" conversation={conversation} cards={cards} />
          )}
          {conversation.status === 'queued' && <Waiting conversation={conversation} texts={ownTexts} />}
          {conversation.status === 'active' && <Typing conversationId={conversation.id} name={otherName} />}
        </div>
      </section>
      <div className="chat-news">
        {unseenCount > 0 && (
          <Button small icon={arrowDown} onClick={() => end.current?.scrollIntoView({ block: 'nearest' })}>
            {t('{count, plural, one {# new message} other {# new messages}}', { count: unseenCount })}
          </Button>
        )}
      </div>
    </>
  );
}
