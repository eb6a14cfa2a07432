import { type ReactNode, useEffect } from 'react';
import { feedApi, MODERATION_NOTES, postModerated } from '../../../contract/feed.ts';
import { t } from '../../../contract/language/words.ts';
import { useEngine, useEvent, useSession } from '../../runtime/context.ts';
import { useNavigation } from '../../runtime/navigation.tsx';
import { refetch } from '../../runtime/queries.ts';
import { hideToast, showToast } from '../../ui/feedback/toast.ts';
import { createCompositions } from './compositions.ts';
import { watchForRestoredPhoto } from './drafts.ts';
import { createPosting, type Outcome } from './posting.ts';

function tell({ draft, isStored }: Outcome): void {
  if (isStored) showToast(draft.isNew ? t('Posted') : t('Post saved'));
  // These two screens say so themselves.
  else if (['/feed', '/my-posts'].includes(location.pathname)) hideToast();
  else showToast(t('Your post may not have gone through. It is kept in Feed.'));
}

export default function FeedBackground(): ReactNode {
  const session = useSession();
  const navigation = useNavigation();
  const compositions = useEngine(createCompositions);
  const { onOutcome } = useEngine(createPosting);
  useEffect(() => onOutcome(tell), [onOutcome]);
  useEffect(
    () =>
      watchForRestoredPhoto(session, async (screen, photo) => {
        await compositions.load(screen);
        compositions.setPhoto(screen, photo);
        navigation.open(screen);
      }),
    [session, compositions, navigation],
  );
  useEvent(postModerated, ({ outcome }) => {
    showToast(MODERATION_NOTES[outcome]());
    void refetch(session, feedApi.own);
  });
  return null;
}
