import { lockClosedOutline, timeOutline } from 'ionicons/icons';
import type { ReactNode } from 'react';
import { isStaff } from '../../../../contract/account.ts';
import { t } from '../../../../contract/language/words.ts';
import { useUser } from '../../../runtime/context.ts';
import { Button } from '../../../ui/controls/Button.tsx';
import { Failure } from '../../../ui/feedback/Notice.tsx';
import { Empty } from '../../../ui/feedback/States.tsx';
import { useAccept, useQueue, useUnsent } from '../queries.ts';
import { LeftDraft, UnsentBubble } from './Unsent.tsx';

/** Where staff land from a notification of a queued chat, or when one that they had open is taken from them. */
function ForStaff({ id, wasTheirs }: { id: string; wasTheirs: boolean }): ReactNode {
  const { available } = useUser();
  const item = useQueue().data?.find((each) => each.id === id);
  const accept = useAccept();
  const action = item && (
    <>
      <Failure error={accept.error} />
      <Button disabled={!available} busy={accept.isBusy} onClick={() => accept.run(id)}>
        {wasTheirs ? t('Accept again') : t('Accept')}
      </Button>
      {!available && <p className="soft">{t('Switch on “Available” before accepting.')}</p>}
    </>
  );
  if (wasTheirs) {
    return (
      <Empty icon={lockClosedOutline} title={t('This chat is no longer yours')} action={action}>
        {t('It has been passed on, and removed from this device.')}
      </Empty>
    );
  }
  if (!item) {
    return (
      <Empty icon={lockClosedOutline} title={t('This chat is not waiting for you')}>
        {t('Someone else has taken it, or it was closed.')}
      </Empty>
    );
  }
  return (
    <Empty icon={timeOutline} title={t('A traveller is waiting')} action={action}>
      {item.question && <bdi>{item.question}</bdi>}
    </Empty>
  );
}

/** In place of a chat that cannot be read. What was written for it and never sent is still the writer's. */
export function NotYours({ id, wasTheirs, error }: { id: string; wasTheirs: boolean; error: Error }): ReactNode {
  const user = useUser();
  const unsent = useUnsent(id);
  return (
    <div className="chat-lost">
      {isStaff(user) ? (
        <ForStaff id={id} wasTheirs={wasTheirs || unsent.length > 0} />
      ) : (
        <Empty icon={lockClosedOutline} title={t('This chat can’t be opened')}>
          {error.message}
        </Empty>
      )}
      <div className="chat-column">
        {isStaff(user) && unsent.length > 0 && (
          <p className="chat-day">{t('If you take it again, you can send what you wrote.')}</p>
        )}
        {unsent.map((message) => (
          <UnsentBubble key={message.id} message={message} />
        ))}
        <LeftDraft id={id} />
      </div>
    </div>
  );
}
