import { throttle } from 'es-toolkit';
import {
  type ChatCategory,
  type Conversation,
  categoryAnsweredBy,
  chatApi,
  conversationChanged,
  conversationLost,
  type Message,
  messageAdded,
  queueChanged,
} from '../../../contract/chat.ts';
import { isTemporary } from '../../../contract/client.ts';
import type { Role } from '../../../contract/endpoint.ts';
import { refetch } from '../../runtime/queries.ts';
import type { Session } from '../../runtime/session.ts';
import { expireSavedChats } from './expiry.ts';
import { createOutbox, type Outbox } from './outbox.ts';
import { createTimeline, SAVED_CHAT, SavedTimeline, type Timeline } from './timeline.ts';

export const LIST_REFRESH_MS = 400;

export interface Chats {
  outbox: Outbox;
  timelineOf(id: string): Timeline;
  /** Takes in a conversation from a reply, as from an event. */
  receive(conversation: Conversation): Conversation;
  /** For a chat that is no longer this expert's. */
  lose(id: string): void;
  /** Asks after the chats held here as their expert that the list lacks, since word of a loss may never have come. */
  checkUnlisted(listed: Conversation[], role: Role): Promise<void>;
  start(category: ChatCategory): Promise<Conversation>;
}

/** Routes replies and events to the timelines and lists that show them. */
export function createChats(session: Session): Chats {
  const { api, live, saved } = session;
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

  function timelineOf(id: string): Timeline {
    const timeline = timelines.get(id) ?? createTimeline(session, id);
    timelines.set(id, timeline);
    return timeline;
  }

  function lose(id: string): void {
    timelineOf(id).lose();
    for (const unsent of outbox.unsent.get()) if (unsent.conversationId === id) void outbox.discard(unsent.id);
    refreshList();
    refreshQueue();
  }

  const outbox = createOutbox(session, receiveMessage);
  // First, since the device's store answers in order: no chat that is opened later finds what has expired.
  expireSavedChats(session, outbox).catch(() => undefined);
  const savedAtStart = saved.list(SAVED_CHAT, SavedTimeline.pick({ conversation: true })).catch(() => []);

  async function checkUnlisted(listed: Conversation[], role: Role): Promise<void> {
    const unopened = (await savedAtStart).filter(({ conversation }) => !timelines.has(conversation.id));
    for (const { conversation } of [...unopened, ...[...timelines.values()].map(({ state }) => state.get())]) {
      if (conversation?.expertId !== session.user.get().id || listed.some(({ id }) => id === conversation.id)) continue;
      // A closed one may just be further down the list.
      if (conversation.status === 'closed' && conversation.category === categoryAnsweredBy(role)) continue;
      const timeline = timelineOf(conversation.id);
      await timeline.catchUp();
      if (!timeline.state.get().conversation && !isTemporary(timeline.state.get().error)) lose(conversation.id);
    }
  }

  live.on(messageAdded, receiveMessage);
  live.on(conversationChanged, receive);
  live.on(conversationLost, ({ id }) => lose(id));
  live.on(queueChanged, () => refreshQueue());
  live.onCatchUp(() => void outbox.flush());
  void outbox.flush();

  return {
    outbox,
    receive,
    timelineOf,
    lose,
    checkUnlisted,
    start: async (category) => receive(await api(chatApi.start, { body: { category } })),
  };
}
