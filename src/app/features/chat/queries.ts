import { useEffect } from 'react';
import { type ConversationSummary, categoryAnsweredBy, chatApi, type QueueItem } from '../../../contract/chat.ts';
import { useEngine, useSession, useStore, useUser } from '../../runtime/context.ts';
import { type FetchedPages, usePages } from '../../runtime/queries.ts';
import { createChats } from './chats.ts';
import type { Timeline, TimelineState } from './timeline.ts';

export function useConversations(): FetchedPages<ConversationSummary> {
  return usePages(chatApi.list, {}, { live: true, save: 'private' });
}

export function useQueue(): FetchedPages<QueueItem> {
  return usePages(chatApi.queue, {}, { live: true, enabled: categoryAnsweredBy(useUser().role) !== undefined });
}

export function useTimeline(id: string): TimelineState & { timeline: Timeline } {
  const { live } = useSession();
  const timeline = useEngine(createChats).timelineOf(id);
  useEffect(() => {
    void timeline.catchUp();
    return live.onCatchUp(() => void timeline.catchUp());
  }, [live, timeline]);
  return { ...useStore(timeline.state), timeline };
}
