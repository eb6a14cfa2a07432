import type { ReactNode } from 'react';
import { categoryAnsweredBy } from '../../../contract/chat.ts';
import { sentenceGap } from '../../../contract/language/sentences.ts';
import { t } from '../../../contract/language/words.ts';
import { useUser } from '../../runtime/context.ts';
import { useHeldRequests } from '../assist/index.ts';

export default function OnDutyWarning(): ReactNode {
  const { available, role } = useUser();
  const hasRequests = useHeldRequests().length > 0;
  return (
    <strong>
      {available &&
        categoryAnsweredBy(role) &&
        sentenceGap() +
          t('Unless you are signed in on another device, your shift ends and your open chats go back to the queue.')}
      {hasRequests && sentenceGap() + t('A traveller is still relying on you: hand over your requests first.')}
    </strong>
  );
}
