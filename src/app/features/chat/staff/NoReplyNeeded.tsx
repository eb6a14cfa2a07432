import type { ReactNode } from 'react';
import { type Conversation, chatApi, isReadingEnough, type Message } from '../../../../contract/chat.ts';
import { t } from '../../../../contract/language/words.ts';
import { useAction } from '../../../runtime/action.ts';
import { useEngine, useSession, useUser } from '../../../runtime/context.ts';
import { Button } from '../../../ui/controls/Button.tsx';
import { Failure, Notice } from '../../../ui/feedback/Notice.tsx';
import { createChats } from '../on-device/chats.ts';

/** For the expert, while the traveller has had the last word. `last` is the latest message on their screen. */
export function NoReplyNeeded({ conversation, last }: { conversation: Conversation; last?: Message }): ReactNode {
  const { id, category, status, expertId, travellerId, settledSeq } = conversation;
  const { api } = useSession();
  const chats = useEngine(createChats);
  const settle = useAction((seq: number) => api(chatApi.settle, { params: { id }, body: { seq } }).then(chats.receive));
  const isTheirs = useUser().id === expertId && status === 'active' && !isReadingEnough(category);
  if (!isTheirs || last?.senderId !== travellerId || last.seq <= settledSeq) return null;
  const action = (
    <Button small look="quiet" busy={settle.isBusy} onClick={() => settle.run(last.seq)}>
      {t('No reply needed')}
    </Button>
  );
  if (settle.error) return <Failure error={settle.error} action={action} />;
  return (
    <Notice banner tone="plain" role="note" action={action}>
      {t('Waiting for your reply')}
    </Notice>
  );
}
