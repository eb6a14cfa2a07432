import { useEffect } from 'react';
import type { ChatCategory } from '../../../contract/chat.ts';
import { type Cover, dutyChanged, type SavedReply, staffingApi } from '../../../contract/staffing.ts';
import { useEvent, useIsOnline, useSession } from '../../runtime/context.ts';
import { type Fetched, useApi } from '../../runtime/queries.ts';
import { useIsShown } from '../../runtime/shown.ts';

/** Undefined unless it is current: an old "on duty" would be a promise that nobody keeps. */
export function useCover(regionId: string, category: ChatCategory): Cover | undefined {
  const { queries } = useSession();
  const { data, error, retry } = useApi(staffingApi.cover, { params: { id: regionId } }, { live: true });
  const isShown = useIsShown();
  useEvent(dutyChanged, retry);
  useEffect(() => {
    if (isShown) void queries.invalidateQueries({ queryKey: [staffingApi.cover.path] }, { cancelRefetch: false });
  }, [queries, isShown]);
  return useIsOnline() && !error ? data?.items.find((cover) => cover.category === category) : undefined;
}

export function useSavedReplies(): Fetched<SavedReply[]> {
  const replies = useApi(staffingApi.savedReplies, {}, { save: 'private' });
  return { ...replies, data: replies.data?.items };
}
