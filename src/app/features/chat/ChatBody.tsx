import { cloudOfflineOutline, medkitOutline, syncOutline } from 'ionicons/icons';
import { type ReactNode, useEffect, useState } from 'react';
import { isStaff } from '../../../contract/account.ts';
import { type Conversation, chatApi } from '../../../contract/chat.ts';
import { Problem } from '../../../contract/problem.ts';
import { useEngine, useIsOnline, useSession, useStore, useUser } from '../../runtime/context.ts';
import { useIsShown } from '../../runtime/shown.ts';
import { Slot } from '../../runtime/slots.tsx';
import { Notice } from '../../ui/Notice.tsx';
import { Loaded } from '../../ui/States.tsx';
import { Closed } from './Closed.tsx';
import { Composer } from './Composer.tsx';
import { createChats } from './chats.ts';
import { MedicalOffer } from './MedicalOffer.tsx';
import { Messages } from './Messages.tsx';
import { NotYours } from './NotYours.tsx';
import type { Timeline, TimelineState } from './timeline.ts';
import './chat.css';

/** Renewing a token drops the socket for less than this, which is not worth a banner. */
const RECONNECT_GRACE_MS = 1500;

function Reconnecting(): ReactNode {
  const isConnected = useStore(useSession().live.isConnected);
  const isOnline = useIsOnline();
  const [isOverdue, setIsOverdue] = useState(false);
  useEffect(() => {
    setIsOverdue(false);
    const timer = isConnected ? undefined : setTimeout(() => setIsOverdue(true), RECONNECT_GRACE_MS);
    return () => clearTimeout(timer);
  }, [isConnected]);
  if (isOnline && !isOverdue) return null;
  return (
    <Notice banner tone={isOnline ? 'plain' : 'caution'} icon={isOnline ? syncOutline : cloudOfflineOutline}>
      {!isOnline && <strong>Offline · </strong>}
      Reconnecting…
    </Notice>
  );
}

function useReadMark(conversation: Conversation | undefined, seq: number): void {
  const { api } = useSession();
  const chats = useEngine(createChats);
  const me = useUser().id;
  const isOnline = useIsOnline();
  const readSeq = conversation?.travellerId === me ? conversation.travellerReadSeq : conversation?.expertReadSeq;
  const id = useIsShown() && isOnline && seq > (readSeq ?? seq) ? conversation?.id : undefined;
  useEffect(() => {
    if (id) api(chatApi.markRead, { params: { id }, body: { seq } }).then(chats.receive, () => undefined);
  }, [api, chats, id, seq]);
}

export function ChatBody({ timeline, ...state }: TimelineState & { timeline: Timeline }): ReactNode {
  const user = useUser();
  const me = user.id;
  useReadMark(
    state.conversation,
    state.messages.findLast(({ seq, senderId }) => seq <= state.completeTo && senderId !== me)?.seq ?? 0,
  );
  const isRefused = state.error instanceof Problem && state.error.status === 404;
  if (isRefused && isStaff(user)) return <NotYours id={timeline.id} wasTheirs={state.isLost} />;
  return (
    <Loaded from={{ data: state.conversation, error: state.error, retry: () => void timeline.catchUp() }}>
      {(conversation) => (
        <div className="chat">
          <div className="chat-top">
            <Reconnecting />
            {conversation.category === 'medical' && (
              <Notice banner tone="good" icon={medkitOutline} role="note">
                Experts advise only and do not diagnose. When life is at risk, call the emergency number.
              </Notice>
            )}
            {conversation.isMedicalOffered && <MedicalOffer conversation={conversation} />}
            <Slot name="chatTop" conversation={conversation} />
          </div>
          <Messages {...state} conversation={conversation} loadEarlier={timeline.loadEarlier} />
          {conversation.status === 'closed' ? (
            <Closed conversation={conversation} />
          ) : (
            <Composer conversation={conversation} />
          )}
        </div>
      )}
    </Loaded>
  );
}
