import { medkitOutline } from 'ionicons/icons';
import type { ReactNode } from 'react';
import type { Conversation } from '../../../../contract/chat.ts';
import { t } from '../../../../contract/language/words.ts';
import { useAction } from '../../../runtime/action.ts';
import { useSession, useUser } from '../../../runtime/context.ts';
import { useNavigation } from '../../../runtime/navigation.tsx';
import { Button } from '../../../ui/controls/Button.tsx';
import { Failure, Notice } from '../../../ui/feedback/Notice.tsx';
import { openChat } from '../ask/open-chat.ts';

export function MedicalOffer({ conversation }: { conversation: Conversation }): ReactNode {
  const session = useSession();
  const navigation = useNavigation();
  const isTraveller = conversation.travellerId === useUser().id;
  const start = useAction(async () => navigation.open(`/chat/${await openChat(session, 'medical')}`));
  const action = isTraveller && (
    <Button small look="quiet" busy={start.isBusy} onClick={start.run}>
      {t('Open a medical chat')}
    </Button>
  );
  return (
    <>
      <Notice banner tone="good" icon={medkitOutline} action={action}>
        {isTraveller
          ? t('A medical expert can help you better with this.')
          : t('The traveller was offered a medical chat.')}
      </Notice>
      <Failure error={start.error} />
    </>
  );
}
