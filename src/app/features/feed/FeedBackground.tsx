import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { feedApi, MODERATION_NOTES, postModerated } from '../../../contract/feed.ts';
import { useEvent, useSession } from '../../runtime/context.ts';
import { useNavigation } from '../../runtime/navigation.tsx';
import { refetch } from '../../runtime/queries.ts';
import { showToast } from '../../ui/toast.ts';
import { watchForRestoredPhoto } from './drafts.ts';

export default function FeedBackground(): ReactNode {
  const session = useSession();
  const navigation = useNavigation();
  const open = useEffectEvent((screen: string) => navigation.open(screen));
  useEffect(() => watchForRestoredPhoto(session, (screen) => open(screen)), [session]);
  useEvent(postModerated, ({ outcome }) => {
    showToast(MODERATION_NOTES[outcome]);
    void refetch(session, feedApi.own);
  });
  return null;
}
