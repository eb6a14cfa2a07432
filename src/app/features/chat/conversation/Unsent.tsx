import { timeOutline } from 'ionicons/icons';
import type { ReactNode } from 'react';
import type { Conversation } from '../../../../contract/chat.ts';
import { sentenceGap } from '../../../../contract/language/sentences.ts';
import { t } from '../../../../contract/language/words.ts';
import { useAction } from '../../../runtime/action.ts';
import { useEngine, useUser } from '../../../runtime/context.ts';
import { useNavigation } from '../../../runtime/navigation.tsx';
import { Button } from '../../../ui/controls/Button.tsx';
import { Icon } from '../../../ui/controls/Icon.tsx';
import { Failure } from '../../../ui/feedback/Notice.tsx';
import { createChats } from '../on-device/chats.ts';
import { createDrafts, isWorthKeeping, NO_DRAFT } from '../on-device/drafts.ts';
import type { Unsent } from '../on-device/outbox.ts';
import { useChatDraft } from '../queries.ts';
import { Content } from './Bubbles.tsx';
import { LocalPhoto } from './ChatPhoto.tsx';

/** A chat that can no longer be read has no conversation here, and nothing can be sent to it. */
interface InChat {
  conversation?: Conversation;
}

function NewChatButton({ conversation, children }: InChat & { children: string }): ReactNode {
  const chats = useEngine(createChats);
  const navigation = useNavigation();
  const me = useUser().id;
  const start = useAction(async (closed: Conversation) =>
    navigation.replace(`/chat/${(await chats.continueAnew(closed)).id}`),
  );
  if (conversation?.status !== 'closed' || conversation.travellerId !== me) return null;
  return (
    <>
      <Button small look="outline" busy={start.isBusy} onClick={() => start.run(conversation)}>
        {children}
      </Button>
      <Failure error={start.error} />
    </>
  );
}

function Refused({ message, conversation }: InChat & { message: Unsent }): ReactNode {
  const { outbox } = useEngine(createChats);
  const resend = useAction(() => outbox.resend(message, message.conversationId));
  const { code, message: reason } = message.failure ?? {};
  return (
    <div className="bubble-refusal">
      <p role="alert">
        <strong>{t('Not sent.')}</strong>
        {sentenceGap()}
        {code === 'not_found' ? t('The chat was no longer yours.') : reason}
      </p>
      <div className="cluster">
        <Button small look="quiet" onClick={() => void outbox.discard(message.id)}>
          {t('Remove')}
        </Button>
        {conversation && conversation.status !== 'closed' && (
          <Button small look="outline" busy={resend.isBusy} onClick={resend.run}>
            {t('Try again')}
          </Button>
        )}
        <NewChatButton conversation={conversation}>{t('Send in a new chat')}</NewChatButton>
      </div>
      <Failure error={resend.error} />
    </div>
  );
}

export function UnsentBubble({ message, conversation }: InChat & { message: Unsent }): ReactNode {
  const { outbox } = useEngine(createChats);
  const { dutyRegionId } = useUser();
  const { id, conversationId, photo, content, failure } = message;
  const regionId = conversation?.regionId ?? dutyRegionId ?? '';
  return (
    <>
      <article className="bubble bubble-mine bubble-unsent">
        {photo ? (
          <LocalPhoto photo={photo} />
        ) : (
          content && <Content {...content} conversationId={conversationId} regionId={regionId} />
        )}
        {!failure && (
          <footer>
            <Icon icon={timeOutline} />
            {t('Pending [a message is not sent yet]')}
          </footer>
        )}
      </article>
      {failure && <Refused message={message} conversation={conversation} />}
      {!failure && !content && (
        <div className="bubble-refusal">
          <Button small look="quiet" onClick={() => void outbox.discard(id)}>
            {t('Don’t send this photo')}
          </Button>
        </div>
      )}
    </>
  );
}

/** What was in the text box when the box went away. */
export function LeftDraft({ id, conversation }: InChat & { id: string }): ReactNode {
  const drafts = useEngine(createDrafts);
  const draft = useChatDraft(id);
  if (!isWorthKeeping(draft)) return null;
  return (
    <>
      <article className="bubble bubble-mine bubble-unsent">
        <p dir="auto">{draft.text.trim() || draft.card?.title}</p>
        <footer>{t('Draft [a message that was typed and not sent]')}</footer>
      </article>
      <div className="bubble-refusal">
        <div className="cluster">
          <Button small look="quiet" onClick={() => drafts.change(id, NO_DRAFT)}>
            {t('Discard')}
          </Button>
          <NewChatButton conversation={conversation}>{t('Continue in a new chat')}</NewChatButton>
        </div>
      </div>
    </>
  );
}
