import { IonSpinner } from '@ionic/react';
import { arrowUndoOutline, timeOutline } from 'ionicons/icons';
import { type ReactNode, useEffect, useState } from 'react';
import {
  type Conversation,
  messageAdded,
  type ReturnReason,
  TYPING_INTERVAL_MS,
  typingStarted,
  WAITING_NOTICE_MS,
} from '../../../../contract/chat.ts';
import { sentenceGap } from '../../../../contract/language/sentences.ts';
import type { Words } from '../../../../contract/language/words.ts';
import { msg, t } from '../../../../contract/language/words.ts';
import { useEvent, useUser } from '../../../runtime/context.ts';
import { useNow } from '../../../runtime/now.ts';
import { Slot } from '../../../runtime/slots.tsx';
import { Notice } from '../../../ui/feedback/Notice.tsx';

const RETURN_NOTICES: Record<ReturnReason, Words> = {
  silent: msg('Your expert did not answer.'),
  left: msg('Your expert had to leave.'),
  handed_back: msg('Your expert has passed this chat on.'),
};

export function Waiting({ conversation, texts }: { conversation: Conversation; texts: string[] }): ReactNode {
  const waitedMs = useNow(1000) - Date.parse(conversation.createdAt);
  return (
    <div className="chat-waiting stack">
      {texts.length > 0 && <Slot name="answers.ChatAnswer" conversation={conversation} texts={texts} />}
      <div className="chat-waiting-line" role="status">
        <IonSpinner name="dots" aria-hidden="true" />
        <strong>{t('Waiting for an expert…')}</strong>
        <span className="soft">{t('They will see all that you write meanwhile.')}</span>
      </div>
      {conversation.returnReason && (
        <Notice icon={arrowUndoOutline}>
          {RETURN_NOTICES[conversation.returnReason]()}
          {sentenceGap()}
          {t('You are back at the head of the queue.')}
        </Notice>
      )}
      {waitedMs >= WAITING_NOTICE_MS && (
        <Notice tone="caution" icon={timeOutline}>
          {t('Still finding an expert – for emergencies call the emergency number')}
        </Notice>
      )}
      <Slot name="chatWaiting" conversation={conversation} />
    </div>
  );
}

export function Typing({ conversationId, name }: { conversationId: string; name: string }): ReactNode {
  const me = useUser().id;
  const [signal, setSignal] = useState<object>();
  useEvent(typingStarted, (typing) => typing.conversationId === conversationId && setSignal(typing));
  useEvent(
    messageAdded,
    (message) => message.conversationId === conversationId && message.senderId !== me && setSignal(undefined),
  );
  useEffect(() => {
    const timer = signal && setTimeout(() => setSignal(undefined), 2 * TYPING_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [signal]);
  return <p className="chat-typing soft">{signal && t('{name} is typing…', { name })}</p>;
}
