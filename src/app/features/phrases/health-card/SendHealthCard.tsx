import { arrowUp } from 'ionicons/icons';
import type { ReactNode } from 'react';
import type { MessageContent } from '../../../../contract/chat.ts';
import { t } from '../../../../contract/language/words.ts';
import { toMessageContent } from '../../../../contract/phrases/messages.ts';
import { Button } from '../../../ui/controls/Button.tsx';
import { Card } from '../../../ui/layout/List.tsx';
import { ENGLISH, useOwnBook } from '../books.ts';
import { CardText } from './CardText.tsx';
import { FilledCard } from './FilledCard.tsx';

/** Shows all that would be sent, first. */
export default function SendHealthCard({ onSend }: { onSend(content: MessageContent): void }): ReactNode {
  const own = useOwnBook();
  return (
    <FilledCard>
      {(card) => (
        <>
          <Card>
            <CardText card={card} shown={own} />
          </Card>
          <p className="soft">{t('The expert reads it in their own language. The copy is erased with this chat.')}</p>
          <Button icon={arrowUp} onClick={() => onSend(toMessageContent({ kind: 'health', card }, ENGLISH))}>
            {t('Send to this chat')}
          </Button>
        </>
      )}
    </FilledCard>
  );
}
