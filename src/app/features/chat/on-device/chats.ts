import { throttle } from 'es-toolkit';
import { accountChanged } from '../../../../contract/account.ts';
import {
  type ChatCategory,
  type Conversation,
  type ConversationSummary,
  chatApi,
  conversationChanged,
  conversationLost,
  type Message,
  messageAdded,
  queueChanged,
} from '../../../../contract/chat.ts';
import { readSavedReply, refetch } from '../../../runtime/queries.ts';
import type { Session } from '../../../runtime/session.ts';
import { createDrafts } from './drafts.ts';
import { expireSavedChats } from './expiry.ts';
import { createListFollower } from './follow-list.ts';
import { createOutbox, type Outbox } from './outbox.ts';
import { createTimeline, type Timeline } from './timeline.ts';

export const LIST_REFRESH_MS = 400;

export interface Chats {
  outbox: Outbox;
  timelineOf(id: string): Timeline;
  /** Takes in a conversation from a reply, as from an event. */
  receive(conversation: Conversation): Conversation;
  /** For a chat that can no longer be read here. What was written for it and not sent stays. */
  lose(id: string): void;
  followList(listed: ConversationSummary[]): Promise<void>;
  /** What was left in the text box of the category's last chat comes along. */
  start(category: ChatCategory): Promise<Conversation>;
  /** Takes all that was left unsent in a traveller's closed chat to a new one. */
  continueAnew(closed: Conversation): Promise<Conversation>;
}

/** Routes replies and events to the timelines and lists that show them. */
export function createChats(session: Session): Chats {
  const { api, live, saved } = session;
  const drafts = session.engine(createDrafts);
  const timelines = new Map<string, Timeline>();
  const refreshList = throttle(() => void refetch(session, chatApi.list), LIST_REFRESH_MS);
  const refreshQueue = throttle(() => void refetch(session, chatApi.queue), LIST_REFRESH_MS);

  function timelineOf(id: string): Timeline {
    const timeline = timelines.get(id) ?? createTimeline(session, id);
    timelines.set(id, timeline);
    return timeline;
  }

  function receiveMessage(message: Message): void {
    timelineOf(message.conversationId).receiveMessage(message);
    refreshList();
  }

  function receive(conversation: Conversation): Conversation {
    timelines.get(conversation.id)?.receiveConversation(conversation);
    refreshList();
    return conversation;
  }

  function lose(id: string): void {
    timelineOf(id).lose();
    // Only the server can say whether a pending message got there first.
    void outbox.flush();
    refreshList();
    refreshQueue();
  }

  async function start(category: ChatCategory): Promise<Conversation> {
    const chat = receive(await api(chatApi.start, { body: { category } }));
    const listed = await readSavedReply(saved, chatApi.list, {}).catch(() => undefined);
    const last = listed?.items.find((each) => each.category === category && each.id !== chat.id);
    if (last?.travellerId === chat.travellerId) await drafts.move(last.id, chat.id);
    return chat;
  }

  async function continueAnew(closed: Conversation): Promise<Conversation> {
    const chat = await start(closed.category);
    await drafts.move(closed.id, chat.id);
    for (const each of outbox.unsent.get()) {
      if (each.conversationId === closed.id && each.failure) await outbox.resend(each, chat.id);
    }
    return chat;
  }

  const outbox = createOutbox(session, receiveMessage);
  // First, since the device's store answers in order: no chat that is opened later finds what has expired.
  expireSavedChats(session, outbox).catch(() => undefined);
  const followList = createListFollower(saved, timelines, timelineOf);

  live.on(messageAdded, receiveMessage);
  live.on(conversationChanged, receive);
  live.on(conversationLost, ({ id }) => lose(id));
  // Closed chats go with a role.
  live.on(accountChanged, () => refreshList());
  live.on(queueChanged, () => refreshQueue());
  live.onCatchUp(() => void outbox.flush());
  void outbox.flush();

  return { outbox, receive, timelineOf, lose, followList, start, continueAnew };
}
