import { arrowUndoOutline, flashOutline, medkitOutline } from 'ionicons/icons';
import { type ReactNode, useState } from 'react';
import { type Conversation, chatApi } from '../../../../contract/chat.ts';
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
    showToast('Handed back to the queue');
    navigation.backTo('/staff');
  }
  function pick(text: string): void {
    insert(text);
    onClose();
  }

  return (
    <>
      <IconButton icon={flashOutline} label="Expert tools" onClick={() => setSheet('tools')} />
      <Sheet title="Expert tools" isOpen={sheet === 'tools'} onClose={onClose}>
        <Failure error={offer.error} />
        <List>
          {conversation.category !== 'medical' && !conversation.isMedicalOffered && (
            <Row
              icon={medkitOutline}
              tone="good"
              title="Offer a medical chat"
              detail="For a question about health"
              onClick={offer.run}
            />
          )}
          <Row
            icon={arrowUndoOutline}
            title="Hand back"
            detail="Let a colleague take over"
            onClick={() => setSheet('handBack')}
          />
        </List>
        <Slot name="staffing.ReplyPicker" insert={pick} />
      </Sheet>
      <Confirm
        title="Hand this chat back?"
        action="Hand back"
        isOpen={sheet === 'handBack'}
        onClose={onClose}
        onConfirm={handBack}
      >
        <UnsentInChat id={conversation.id} />
        It goes to the head of the queue, and you can no longer read it.
      </Confirm>
    </>
  );
}
