import { throttle } from 'es-toolkit';
import {
  type ChatCategory,
  type Conversation,
  chatApi,
  conversationChanged,
  type Message,
  messageAdded,
  queueChanged,
} from '../../../contract/chat.ts';
import { refetch } from '../../runtime/queries.ts';
import type { Session } from '../../runtime/session.ts';
import { createOutbox, type Outbox } from './outbox.ts';
import { createTimeline, type Timeline } from './timeline.ts';

const LIST_REFRESH_MS = 400;

export interface Chats {
  outbox: Outbox;
  timelineOf(id: string): Timeline;
  /** Takes in a conversation from a reply, as from an event. */
  receive(conversation: Conversation): Conversation;
  start(category: ChatCategory): Promise<Conversation>;
}

/** Routes replies and events to the timelines and lists that show them. */
export function createChats(session: Session): Chats {
  const { api, live } = session;
  const timelines = new Map<string, Timeline>();
  const refreshList = throttle(() => void refetch(session, chatApi.list), LIST_REFRESH_MS);
  const refreshQueue = throttle(() => void refetch(session, chatApi.queue), LIST_REFRESH_MS);

  function receiveMessage(message: Message): void {
    timelines.get(message.conversationId)?.receiveMessage(message);
    refreshList();
  }

  function receive(conversation: Conversation): Conversation {
    timelines.get(conversation.id)?.receiveConversation(conversation);
    refreshList();
    return conversation;
  }

  const outbox = createOutbox(session, receiveMessage);
  live.on(messageAdded, receiveMessage);
  live.on(conversationChanged, receive);
  live.on(queueChanged, () => refreshQueue());
  live.onCatchUp(() => void outbox.flush());
  void outbox.flush();

  return {
    outbox,
    receive,
    timelineOf(id) {
      const timeline = timelines.get(id) ?? createTimeline(session, id);
      timelines.set(id, timeline);
      return timeline;
    },
    start: async (category) => receive(await api(chatApi.start, { body: { category } })),
  };
}
