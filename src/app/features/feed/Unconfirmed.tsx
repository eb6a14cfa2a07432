import { IonSpinner } from '@ionic/react';
import { alertCircleOutline } from 'ionicons/icons';
import type { ReactNode } from 'react';
import { isTemporary, Unreachable } from '../../../contract/client.ts';
import { PostContent } from '../../../contract/feed.ts';
import { sentenceGap } from '../../../contract/language/sentences.ts';
import { t } from '../../../contract/language/words.ts';
import { useEngine, useIsOnline, useStore } from '../../runtime/context.ts';
import { messageOf } from '../../runtime/errors.ts';
import { Button } from '../../ui/controls/Button.tsx';
import { Notice } from '../../ui/feedback/Notice.tsx';
import { type Composition, createCompositions } from './compositions.ts';
import { type Draft, screenOf } from './drafts.ts';
import { createPosting } from './posting.ts';

function headlineOf({ isNew }: Draft, error: unknown): string {
  if (error && !(error instanceof Unreachable)) return isNew ? t('Not posted.') : t('Your changes were not saved.');
  return isNew ? t('Your post is not confirmed.') : t('Your changes are not confirmed.');
}

function Held({ draft, photo, isSending, sendError }: Composition & { draft: Draft }): ReactNode {
  const { send } = useEngine(createPosting);
  const isOnline = useIsOnline();
  if (isSending) {
    return (
      <p className="cluster soft" role="status">
        <IonSpinner name="crescent" aria-hidden="true" /> {draft.isNew ? t('Posting…') : t('Saving your changes…')}
      </p>
    );
  }
  const canRetry = (!sendError || isTemporary(sendError)) && !photo && PostContent.safeParse(draft).success;
  const actions = (
    <span className="unconfirmed-actions">
      <Button small look="quiet" to={screenOf(draft.id)}>
        {t('Open draft')}
      </Button>
      {canRetry && (
        <Button small look="quiet" disabled={!isOnline} onClick={() => void send(draft)}>
          {t('Try again')}
        </Button>
      )}
    </span>
  );
  return (
    <Notice tone="caution" icon={alertCircleOutline} role="alert" action={actions}>
      <strong>{headlineOf(draft, sendError)}</strong>
      {sentenceGap()}
      {!sendError || sendError instanceof Unreachable ? t('It is kept on this device.') : messageOf(sendError)}
      <p className="unconfirmed-text soft" dir="auto">
        {draft.text}
      </p>
    </Notice>
  );
}

/** The posts and edits that are on their way, or did not arrive. */
export function useUnconfirmed(): ReactNode {
  useEngine(createPosting);
  const held = Object.values(useStore(useEngine(createCompositions).all)).flatMap((each) =>
    each?.draft?.isSent ? [<Held key={each.draft.id} {...each} draft={each.draft} />] : [],
  );
  return held.length > 0 && <div className="unconfirmed">{held}</div>;
}
