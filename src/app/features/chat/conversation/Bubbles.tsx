import { checkmark, checkmarkDone, location } from 'ionicons/icons';
import { lazy, memo, type ReactNode, Suspense } from 'react';
import { isRemoved, type Message, REMOVED_NOTE } from '../../../../contract/chat.ts';
import { formatPosition } from '../../../../contract/geo.ts';
import { msg, t } from '../../../../contract/language/words.ts';
import { useServices } from '../../../runtime/context.ts';
import { Slot } from '../../../runtime/slots.tsx';
import { Icon } from '../../../ui/controls/Icon.tsx';
import { Phrased } from '../../phrases/index.ts';
import type { Times } from '../../regions/index.ts';
import { Translatable } from '../../translation/index.ts';
import { ChatPhoto } from './ChatPhoto.tsx';
import { describeLocation } from './location-label.ts';

const MAY_HOLD_LINK = /\p{Nd}{2}|\.\p{L}{2}/u;
// The tables of phone numbers and domains are large, and the words must never wait for them.
const LinkedText = lazy(() =>
  import('./LinkedText.tsx').catch(() => ({ default: ({ text }: { text: string }): ReactNode => text })),
);

type ContentProps = Pick<Message, 'conversationId' | 'kind' | 'body' | 'card' | 'phrasing'> &
  Partial<Pick<Message, 'lat' | 'lon'>> & {
    regionId: string;
    /** Given for someone else's message, which is shown in the reader's language. */
    foreign?: { id: string; isSensitive: boolean };
  };

// With no links, since a translator may have changed a number or an address.
const showTranslation = (text: string): ReactNode => <p dir="auto">{text}</p>;

export function Content({
  conversationId,
  kind,
  body,
  lat,
  lon,
  card,
  phrasing,
  regionId,
  foreign,
}: ContentProps): ReactNode {
  const { device } = useServices();
  if (isRemoved({ kind, body })) return <em>{REMOVED_NOTE()}</em>;
  if (kind === 'image') return <ChatPhoto conversationId={conversationId} url={body} />;
  if (phrasing)
    return (
      <Phrased phrasing={phrasing}>
        <p lang="en" dir="ltr">
          {body}
        </p>
      </Phrased>
    );
  if (lat == null || lon == null) {
    const words = body && (
      <p dir="auto">
        <Suspense fallback={body}>
          {MAY_HOLD_LINK.test(body) ? <LinkedText text={body} regionId={regionId} /> : body}
        </Suspense>
      </p>
    );
    return (
      <>
        {card && <Slot name="private-walks.ChatCard" card={card} regionId={regionId} />}
        {foreign ? (
          <Translatable {...foreign} conversationId={conversationId} text={body} show={showTranslation}>
            {words}
          </Translatable>
        ) : (
          words
        )}
      </>
    );
  }
  return (
    <button type="button" className="bubble-place tiled" onClick={() => device.openDirections({ lat, lon }, body)}>
      <Icon icon={location} />
      <span>
        <strong dir="auto">{describeLocation(body)}</strong>
        <span>
          <bdi dir="ltr">{formatPosition({ lat, lon })}</bdi>
        </span>
        <u>{t('Directions')}</u>
      </span>
    </button>
  );
}

const MARKS = {
  sent: { icon: checkmark, label: msg('Sent [a message was sent]') },
  read: { icon: checkmarkDone, label: msg('Read [a message was read]') },
};

interface SentProps {
  message: Message;
  regionId: string;
  isSensitive: boolean;
  times: Times;
  sender: string;
  /** Labelled for all to see, lest whoever takes over read it as the traveller's words. */
  isEarlierExpert: boolean;
  /** Given for one's own messages. */
  mark: keyof typeof MARKS | undefined;
}

export const SentBubble = memo(function SentBubble({
  message,
  regionId,
  isSensitive,
  times,
  sender,
  isEarlierExpert,
  mark,
}: SentProps): ReactNode {
  return (
    <article className={`bubble ${mark ? 'bubble-mine' : ''}`}>
      {isEarlierExpert ? (
        <strong className="soft">{t('Earlier expert')}</strong>
      ) : (
        <span className="unseen">{sender}: </span>
      )}
      <Content {...message} regionId={regionId} foreign={mark ? undefined : { id: message.id, isSensitive }} />
      <footer>
        <time dateTime={message.sentAt}>{times.clock(message.sentAt)}</time>
        {mark && <Icon icon={MARKS[mark].icon} />}
        {mark && MARKS[mark].label()}
      </footer>
    </article>
  );
});
