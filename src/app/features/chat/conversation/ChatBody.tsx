import { cloudOfflineOutline, medkitOutline, syncOutline } from 'ionicons/icons';
import { type ReactNode, useEffect, useState } from 'react';
import { t } from '../../../../contract/language/words.ts';
import { Problem } from '../../../../contract/problem.ts';
import { useIsOnline, useSession, useStore } from '../../../runtime/context.ts';
import { Slot } from '../../../runtime/slots.tsx';
import { Notice } from '../../../ui/feedback/Notice.tsx';
import { Loaded } from '../../../ui/feedback/States.tsx';
import { OtherRegion } from '../ask/OtherRegion.tsx';
import type { Timeline, TimelineState } from '../on-device/timeline.ts';
import { NoReplyNeeded } from '../staff/NoReplyNeeded.tsx';
import { Closed } from './Closed.tsx';
import { Composer } from './Composer.tsx';
import { MedicalOffer } from './MedicalOffer.tsx';
import { Messages } from './Messages.tsx';
import { NotYours } from './NotYours.tsx';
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
      {!isOnline && <strong>{t('Offline')} · </strong>}
      {t('Reconnecting…')}
    </Notice>
  );
}

export function ChatBody({ timeline, ...state }: TimelineState & { timeline: Timeline }): ReactNode {
  if (state.error instanceof Problem && state.error.status === 404)
    return <NotYours id={timeline.id} wasTheirs={state.isLost} error={state.error} />;
  return (
    <Loaded from={{ data: state.conversation, error: state.error, retry: () => void timeline.catchUp() }}>
      {(conversation) => (
        <div className="chat">
          <div className="chat-top">
            <Reconnecting />
            {conversation.category === 'medical' && (
              <Notice banner tone="good" icon={medkitOutline} role="note">
                {t('Experts advise only and do not diagnose. When life is at risk, call the emergency number.')}
              </Notice>
            )}
            <OtherRegion conversation={conversation} />
            {conversation.isMedicalOffered && <MedicalOffer conversation={conversation} />}
            <Slot name="assist.ChatTop" conversation={conversation} />
          </div>
          <Messages {...state} conversation={conversation} loadEarlier={timeline.loadEarlier} />
          <NoReplyNeeded conversation={conversation} last={state.messages.at(-1)} />
          {conversation.status === 'closed' ? (
            <Closed
              conversation={conversation}
              isAnswered={
                state.hasEarlier || state.messages.some(({ senderId }) => senderId !== conversation.travellerId)
              }
            />
          ) : (
            <Composer conversation={conversation} />
          )}
        </div>
      )}
    </Loaded>
  );
}
