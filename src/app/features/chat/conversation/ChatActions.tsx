import { type ReactNode, useState } from 'react';
import { type Conversation, chatApi } from '../../../../contract/chat.ts';
import { t } from '../../../../contract/language/words.ts';
import { useEngine, useSession } from '../../../runtime/context.ts';
import { Button } from '../../../ui/controls/Button.tsx';
import { Confirm } from '../../../ui/layout/Sheet.tsx';
import { ChatSafety } from '../../safety/index.ts';
import { createChats } from '../on-device/chats.ts';
import { UnsentInChat } from '../on-device/UnsentWarning.tsx';

export function ChatActions({ conversation }: { conversation: Conversation }): ReactNode {
  const { api } = useSession();
  const chats = useEngine(createChats);
  const [isAsking, setIsAsking] = useState(false);
  const close = async (): Promise<unknown> =>
    chats.receive(await api(chatApi.close, { params: { id: conversation.id } }));
  return (
    <div className="chat-actions">
      {conversation.status !== 'closed' && (
        <Button small look="quiet" onClick={() => setIsAsking(true)}>
          {t('Close [end a chat]')}
        </Button>
      )}
      <ChatSafety conversation={conversation} />
      <Confirm
        title={t('Close this chat?')}
        action={t('Close chat')}
        isOpen={isAsking}
        onClose={() => setIsAsking(false)}
        onConfirm={close}
      >
        <UnsentInChat id={conversation.id} />
        {t('Neither of you can write in it afterwards. Its messages stay readable.')}
      </Confirm>
    </div>
  );
}
