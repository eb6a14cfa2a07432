import { moonOutline } from 'ionicons/icons';
import type { ReactNode } from 'react';
import type { Conversation } from '../../../contract/chat.ts';
import { describeDuration } from '../../../contract/staffing.ts';
import { Notice } from '../../ui/feedback/Notice.tsx';
import { useCover } from './queries.ts';
import './staffing.css';

export default function WaitingCover({ conversation }: { conversation: Conversation }): ReactNode {
  const cover = useCover(conversation.regionId, conversation.category);
  if (cover?.isOnDuty === false) {
    return (
      <Notice tone="caution" icon={moonOutline}>
        <strong>Nobody is on duty right now.</strong> Your question is kept for the next person who comes on.
        {conversation.category !== 'local' && ' If it cannot wait, call the emergency number.'}
      </Notice>
    );
  }
  if (cover?.usualWaitMs == null) return null;
  return <p className="cover-wait soft">The usual wait is {describeDuration(cover.usualWaitMs)}.</p>;
}
