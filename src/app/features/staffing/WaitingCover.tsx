import { moonOutline } from 'ionicons/icons';
import type { ReactNode } from 'react';
import type { Conversation } from '../../../contract/chat.ts';
import { sentenceGap } from '../../../contract/language/sentences.ts';
import { t } from '../../../contract/language/words.ts';
import { describeDuration } from '../../../contract/staffing.ts';
import { Notice } from '../../ui/feedback/Notice.tsx';
import { useCover } from './queries.ts';
import './staffing.css';

export default function WaitingCover({ conversation }: { conversation: Conversation }): ReactNode {
  const cover = useCover(conversation.regionId, conversation.category);
  if (cover?.isOnDuty === false) {
    return (
      <Notice tone="caution" icon={moonOutline}>
        <strong>{t('Nobody is on duty right now.')}</strong>
        {sentenceGap()}
        {t('Your question is kept for the next person who comes on.')}
        {conversation.category !== 'local' && sentenceGap() + t('If it cannot wait, call the emergency number.')}
      </Notice>
    );
  }
  if (cover?.usualWaitMs == null) return null;
  return (
    <p className="cover-wait soft">
      {t('The usual wait is {duration}.', { duration: describeDuration(cover.usualWaitMs) })}
    </p>
  );
}
