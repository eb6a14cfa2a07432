import { type RefObject, useEffect, useRef, useState } from 'react';
import { type Conversation, chatApi, type Message } from '../../../../contract/chat.ts';
import { useEngine, useIsOnline, useSession, useUser } from '../../../runtime/context.ts';
import { useIsShown } from '../../../runtime/shown.ts';
import { createChats } from '../on-device/chats.ts';

/** What has scrolled past the top was passed, and a bubble's last line is only its time. */
const IN_SIGHT = '100000px 0px 24px';

interface ReadMark {
  /** For an element that follows the last message. */
  end: RefObject<HTMLDivElement | null>;
  isAtEnd: boolean;
  /** The other side's messages that wait below what is on screen. */
  unseenCount: number;
}

/** Marks messages as read once the reader has had them on screen, and not when they merely arrive. */
export function useReadMark(
  conversation: Conversation,
  messages: Message[],
  completeTo: number,
  scroller: HTMLElement | null,
): ReadMark {
  const { api } = useSession();
  const chats = useEngine(createChats);
  const me = useUser().id;
  const [isOnline, isShown] = [useIsOnline(), useIsShown()];
  const theirs = messages.filter(({ senderId }) => senderId !== me);
  const latestSeq = theirs.at(-1)?.seq ?? 0;

  const end = useRef<HTMLDivElement>(null);
  const [{ seenSeq, isAtEnd }, setSight] = useState({ seenSeq: 0, isAtEnd: true });
  useEffect(() => {
    if (!isShown || !scroller || !end.current) return;
    // A new observer for each message, since it reports only after that message has been laid out.
    const observer = new IntersectionObserver(
      (changes) => {
        const isAtEnd = changes.at(-1)?.isIntersecting ?? false;
        setSight((before) => ({ isAtEnd, seenSeq: isAtEnd ? latestSeq : before.seenSeq }));
      },
      { root: scroller, rootMargin: IN_SIGHT },
    );
    observer.observe(end.current);
    return () => observer.disconnect();
  }, [isShown, scroller, latestSeq]);

  const readSeq = conversation.travellerId === me ? conversation.travellerReadSeq : conversation.expertReadSeq;
  const seq = theirs.findLast((message) => message.seq <= Math.min(seenSeq, completeTo))?.seq ?? 0;
  const id = isOnline && seq > readSeq ? conversation.id : undefined;
  useEffect(() => {
    if (id) api(chatApi.markRead, { params: { id }, body: { seq } }).then(chats.receive, () => undefined);
  }, [api, chats, id, seq]);

  const unseen = isAtEnd ? [] : theirs.filter((message) => message.seq > Math.max(seenSeq, readSeq));
  return { end, isAtEnd, unseenCount: unseen.length };
}
