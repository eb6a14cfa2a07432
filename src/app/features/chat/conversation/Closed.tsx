import { star, starOutline } from 'ionicons/icons';
import type { ReactNode } from 'react';
import { type Conversation, canRate, chatApi } from '../../../../contract/chat.ts';
import { t } from '../../../../contract/language/words.ts';
import { useAction } from '../../../runtime/action.ts';
import { useEngine, useSession, useUser } from '../../../runtime/context.ts';
import { IconButton } from '../../../ui/controls/Button.tsx';
import { Failure } from '../../../ui/feedback/Notice.tsx';
import { createChats } from '../on-device/chats.ts';

export function Closed({ conversation, isAnswered }: { conversation: Conversation; isAnswered: boolean }): ReactNode {
  const { api } = useSession();
  const chats = useEngine(createChats);
  const { id, rating } = conversation;
  const rate = useAction(async (stars: number) =>
    chats.receive(await api(chatApi.rate, { params: { id }, body: { rating: stars } })),
  );
  return (
    <div className="chat-bottom chat-closed">
      <p role="status">
        <strong>{t('This chat is closed.')}</strong>
      </p>
      {canRate(conversation, useUser().id) && (isAnswered || rating !== null) && (
        <fieldset>
          <legend className="soft">
            {rating ? t('Thank you. You rated it {rating} of 5.', { rating }) : t('How was it?')}
          </legend>
          {[1, 2, 3, 4, 5].map((stars) => (
            <IconButton
              key={stars}
              icon={stars <= (rating ?? 0) ? star : starOutline}
              label={t('Rate {stars} of 5', { stars })}
              aria-pressed={stars === rating}
              onClick={() => rate.run(stars)}
            />
          ))}
        </fieldset>
      )}
      <Failure error={rate.error} />
    </div>
  );
}
