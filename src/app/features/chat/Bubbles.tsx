import { checkmark, checkmarkDone, location, timeOutline } from 'ionicons/icons';
import { memo, type ReactNode } from 'react';
import type { Conversation, Message } from '../../../contract/chat.ts';
import { isRemoved, REMOVED_NOTE } from '../../../contract/chat.ts';
import { formatPosition } from '../../../contract/geo.ts';
import { useAction } from '../../runtime/action.ts';
import { useEngine, useServices, useUser } from '../../runtime/context.ts';
import { useNavigation } from '../../runtime/navigation.tsx';
import { Slot } from '../../runtime/slots.tsx';
import { Button } from '../../ui/Button.tsx';
import { Icon } from '../../ui/Icon.tsx';
import { Failure } from '../../ui/Notice.tsx';
import type { Times } from '../regions/index.ts';
import { ChatPhoto, LocalPhoto } from './ChatPhoto.tsx';
import { createChats } from './chats.ts';
import type { Unsent } from './outbox.ts';

function Content({
  kind,
  body,
  lat,
  lon,
  card,
  regionId,
}: Pick<Message, 'kind' | 'body' | 'card'> & Partial<Pick<Message, 'lat' | 'lon'>> & { regionId: string }): ReactNode {
  const { device } = useServices();
  if (isRemoved({ kind, body })) return <em>{REMOVED_NOTE}</em>;
  if (kind === 'image') return <ChatPhoto url={body} />;
  if (lat == null || lon == null)
    return (
      <>
        {card && <Slot name="chatCard" card={card} regionId={regionId} />}
        {body && <p dir="auto">{body}</p>}
      </>
    );
  return (
    <button type="button" className="bubble-place tiled" onClick={() => device.openDirections({ lat, lon }, body)}>
      <Icon icon={location} />
      <span>
        <strong dir="auto">{body || 'Shared location'}</strong>
        <span>{formatPosition({ lat, lon })}</span>
        <u>Directions</u>
      </span>
    </button>
  );
}

interface SentProps {
  message: Message;
  regionId: string;
  times: Times;
  sender: string;
  /** Labelled for all to see, lest whoever takes over read it as the traveller's words. */
  isEarlierExpert: boolean;
  /** Given for one's own messages. */
  mark: 'Sent' | 'Read' | undefined;
}

export const SentBubble = memo(function SentBubble({
  message,
  regionId,
  times,
  sender,
  isEarlierExpert,
  mark,
}: SentProps): ReactNode {
  return (
    <article className={`bubble ${mark ? 'bubble-mine' : ''}`}>
      {isEarlierExpert ? <strong className="soft">Earlier expert</strong> : <span className="unseen">{sender}: </span>}
      <Content {...message} regionId={regionId} />
      <footer>
        <time dateTime={message.sentAt}>{times.clock(message.sentAt)}</time>
        {mark && <Icon icon={mark === 'Read' ? checkmarkDone : checkmark} />}
        {mark}
      </footer>
    </article>
  );
});

function Refused({ message, conversation }: { message: Unsent; conversation: Conversation }): ReactNode {
  const chats = useEngine(createChats);
  const navigation = useNavigation();
  const isClosed = conversation.status === 'closed';
  const isTraveller = conversation.travellerId === useUser().id;
  const resend = useAction(async () => {
    const { id } = isClosed ? await chats.start(conversation.category) : conversation;
    // The others would be left behind in the closed chat, unsent and out of sight.
    const refused = chats.outbox.unsent.get().filter((each) => each.conversationId === conversation.id && each.failure);
    for (const each of isClosed ? refused : [message]) await chats.outbox.resend(each, id);
    if (isClosed) navigation.replace(`/chat/${id}`);
  });
  return (
    <div className="bubble-refusal">
      <p role="alert">
        <strong>Not sent.</strong> {message.failure?.message}
      </p>
      <div className="cluster">
        <Button small look="quiet" onClick={() => void chats.outbox.discard(message.id)}>
          Remove
        </Button>
        {(isTraveller || !isClosed) && (
          <Button small look="outline" busy={resend.isBusy} onClick={resend.run}>
            {isClosed ? 'Send in a new chat' : 'Try again'}
          </Button>
        )}
      </div>
      <Failure error={resend.error} />
    </div>
  );
}

export function UnsentBubble({ message, conversation }: { message: Unsent; conversation: Conversation }): ReactNode {
  const { outbox } = useEngine(createChats);
  const { id, photo, content, failure } = message;
  return (
    <>
      <article className="bubble bubble-mine bubble-unsent">
        {photo ? <LocalPhoto photo={photo} /> : content && <Content {...content} regionId={conversation.regionId} />}
        {!failure && (
          <footer>
            <Icon icon={timeOutline} />
            Pending
          </footer>
        )}
      </article>
      {failure && <Refused message={message} conversation={conversation} />}
      {!failure && !content && (
        <div className="bubble-refusal">
          <Button small look="quiet" onClick={() => void outbox.discard(id)}>
            Don’t send this photo
          </Button>
        </div>
      )}
    </>
  );
}
