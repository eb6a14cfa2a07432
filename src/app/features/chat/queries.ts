import { sumBy } from 'es-toolkit';
import { useEffect } from 'react';
import { assistApi } from '../../../contract/assist.ts';
import { type ConversationSummary, categoryAnsweredBy, chatApi, type QueueItem } from '../../../contract/chat.ts';
import { type Action, useAction } from '../../runtime/action.ts';
import { useEngine, useSession, useStore, useUser } from '../../runtime/context.ts';
import { type FetchedPages, refetch, usePages } from '../../runtime/queries.ts';
import { createChats } from './on-device/chats.ts';
import { createDrafts, type Question } from './on-device/drafts.ts';
import type { Unsent } from './on-device/outbox.ts';
import type { Timeline, TimelineState } from './on-device/timeline.ts';

export function useConversations(): FetchedPages<ConversationSummary> {
  return usePages(chatApi.list, {}, { live: true, save: 'private' });
}

export function useQueue(): FetchedPages<QueueItem> {
  return usePages(chatApi.queue, {}, { live: true, enabled: categoryAnsweredBy(useUser().role) !== undefined });
}

export function useUnsent(conversationId: string): Unsent[] {
  return useStore(useEngine(createChats).outbox.unsent).filter((each) => each.conversationId === conversationId);
}

export function useChatDraft(conversationId: string): Question {
  return useStore(useEngine(createDrafts).of(conversationId));
}

/** Unread and refused messages, queued chats and open requests. */
export function useWaitingCount(): number {
  const requests = usePages(assistApi.queue, {}, { live: true, enabled: useUser().role === 'operator' });
  const waiting = (useQueue().data?.length ?? 0) + (requests.data?.length ?? 0);
  const refused = useStore(useEngine(createChats).outbox.unsent).filter(({ failure }) => failure);
  return sumBy(useConversations().data ?? [], ({ unread }) => unread) + refused.length + waiting;
}

export function useAccept(onAccepted?: (id: string) => void): Action<[id: string]> {
  const session = useSession();
  const chats = useEngine(createChats);
  return useAction(async (id: string) => {
    const accepting = session.api(chatApi.accept, { params: { id } }).then(chats.receive);
    await accepting.finally(() => void refetch(session, chatApi.queue));
    onAccepted?.(id);
  });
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
