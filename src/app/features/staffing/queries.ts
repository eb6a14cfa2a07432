import { useEffect } from 'react';
import type { ChatCategory } from '../../../contract/chat.ts';
import { type Cover, coverChanged, dutyChanged, type SavedReply, staffingApi } from '../../../contract/staffing.ts';
import { useEngine, useIsOnline, useSession } from '../../runtime/context.ts';
import { type Fetched, queryKeyOf, refetch, useApi } from '../../runtime/queries.ts';
import type { Session } from '../../runtime/session.ts';
import { useIsShown } from '../../runtime/shown.ts';

/** A provider carries no event to everyone, so there the question is asked again this often while it is on screen. */
const ASK_AGAIN_MS = 1500;

function watchCover(session: Session): void {
  const { live, queries } = session;
  const askAgain = (): void => void refetch(session, staffingApi.cover);
  live.on(dutyChanged, askAgain);
  live.on(coverChanged, ({ regionId: id }) => {
    if (queries.getQueryState(queryKeyOf(staffingApi.cover, { params: { id } }))) askAgain();
  });
}

/** Undefined unless it is current: an old "on duty" would be a promise that nobody keeps. */
export function useCover(regionId: string, category: ChatCategory): Cover | undefined {
  const { queries, realtime } = useSession();
  const isShown = useIsShown();
  const isOnline = useIsOnline();
  const { data, error } = useApi(staffingApi.cover, { params: { id: regionId } }, { live: true, enabled: isShown });
  useEngine(watchCover);
  useEffect(() => {
    if (!isShown || !isOnline) return;
    const ask = (): void =>
      void queries.invalidateQueries({ queryKey: [staffingApi.cover.path] }, { cancelRefetch: false });
    ask();
    const timer = realtime.isRelayed ? setInterval(ask, ASK_AGAIN_MS) : undefined;
    return () => clearInterval(timer);
  }, [queries, realtime, isShown, isOnline]);
  return isOnline && !error ? data?.items.find((cover) => cover.category === category) : undefined;
}

export function useSavedReplies(): Fetched<SavedReply[]> {
  const replies = useApi(staffingApi.savedReplies, {}, { save: 'private' });
  return { ...replies, data: replies.data?.items };
}
