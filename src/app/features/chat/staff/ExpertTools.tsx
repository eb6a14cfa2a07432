import { arrowUndoOutline, flashOutline, medkitOutline } from 'ionicons/icons';
import { type ReactNode, useState } from 'react';
import { type Conversation, chatApi } from '../../../../contract/chat.ts';
import { t } from '../../../../contract/language/words.ts';
import { useAction } from '../../../runtime/action.ts';
import { useEngine, useSession } from '../../../runtime/context.ts';
import { useNavigation } from '../../../runtime/navigation.tsx';
import { Slot } from '../../../runtime/slots.tsx';
import { IconButton } from '../../../ui/controls/Button.tsx';
import { Failure } from '../../../ui/feedback/Notice.tsx';
import { showToast } from '../../../ui/feedback/toast.ts';
import { List, Row } from '../../../ui/layout/List.tsx';
import { Confirm, Sheet } from '../../../ui/layout/Sheet.tsx';
import { createChats } from '../on-device/chats.ts';
import { UnsentInChat } from '../on-device/UnsentWarning.tsx';

interface ExpertToolsProps {
  conversation: Conversation;
  insert(text: string): void;
}

export function ExpertTools({ conversation, insert }: ExpertToolsProps): ReactNode {
  const { api } = useSession();
  const chats = useEngine(createChats);
  const navigation = useNavigation();
  const [sheet, setSheet] = useState<'tools' | 'handBack'>();
  const onClose = (): void => setSheet(undefined);
  const params = { id: conversation.id };

  const offer = useAction(async () => {
    chats.receive(await api(chatApi.offerMedical, { params }));
    onClose();
  });
  async function handBack(): Promise<void> {
    await api(chatApi.handBack, { params });
    chats.lose(conversation.id);
    showToast(t('Handed back to the queue'));
    navigation.backTo('/staff');
  }
  function pick(text: string): void {
    insert(text);
    onClose();
  }

  return (
    <>
      <IconButton icon={flashOutline} label={t('Expert tools')} onClick={() => setSheet('tools')} />
      <Sheet title={t('Expert tools')} isOpen={sheet === 'tools'} onClose={onClose}>
        <Failure error={offer.error} />
        <List>
          {conversation.category !== 'medical' && !conversation.isMedicalOffered && (
            <Row
              icon={medkitOutline}
              tone="good"
              title={t('Offer a medical chat')}
              detail={t('For a question about health')}
              onClick={offer.run}
            />
          )}
          <Row
            icon={arrowUndoOutline}
            title={t('Hand back')}
            detail={t('Let a colleague take over')}
            onClick={() => setSheet('handBack')}
          />
        </List>
        <Slot name="staffing.ReplyPicker" insert={pick} />
      </Sheet>
      <Confirm
        title={t('Hand this chat back?')}
        action={t('Hand back')}
        isOpen={sheet === 'handBack'}
        onClose={onClose}
        onConfirm={handBack}
      >
        <UnsentInChat id={conversation.id} />
        {t('It goes to the head of the queue, and you can no longer read it.')}
      </Confirm>
    </>
  );
}
