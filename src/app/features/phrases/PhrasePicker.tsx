import { arrowUp, phonePortraitOutline } from 'ionicons/icons';
import type { ReactNode } from 'react';
import type { ChatCategory, Conversation, MessageContent } from '../../../contract/chat.ts';
import { t } from '../../../contract/language/words.ts';
import { toMessageContent } from '../../../contract/phrases/messages.ts';
import type { Topic } from '../../../contract/phrases/phrasebook.ts';
import { useUser } from '../../runtime/context.ts';
import { Button } from '../../ui/controls/Button.tsx';
import { Icon } from '../../ui/controls/Icon.tsx';
import { Row } from '../../ui/layout/List.tsx';
import { ENGLISH } from './books.ts';
import { ModelTranslated } from './LanguageChoice.tsx';
import { PhraseFinder } from './PhraseFinder.tsx';

const FIRST_TOPIC: Record<ChatCategory, Topic> = { local: 'basics', medical: 'symptoms', roadside: 'breakdown' };

interface PhrasePickerProps {
  conversation: Conversation;
  onSend(content: MessageContent): void;
}

export default function PhrasePicker({ conversation, onSend }: PhrasePickerProps): ReactNode {
  const isTraveller = conversation.travellerId === useUser().id;
  return (
    <div className="stack phrase-picker">
      <p className="soft">{t('Tap a phrase to send it. Each of you reads it in your own language.')}</p>
      <PhraseFinder firstTopic={isTraveller ? FIRST_TOPIC[conversation.category] : 'helping'}>
        {(id, wording) => (
          <Row
            key={id}
            title={wording}
            end={<Icon icon={arrowUp} />}
            onClick={() => onSend(toMessageContent({ kind: 'phrase', id }, ENGLISH))}
          />
        )}
      </PhraseFinder>
      {isTraveller && (
        <Button look="outline" icon={phonePortraitOutline} to="/phrases">
          {t('Show a phrase to someone nearby')}
        </Button>
      )}
      <ModelTranslated />
    </div>
  );
}
