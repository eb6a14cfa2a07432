import {
  CHAT_LIST_PAGE_SIZE,
  Conversation,
  type ConversationSummary,
  type Message,
} from '../../../../contract/chat.ts';
import { COPIES, type Saved } from '../../../runtime/saved.ts';
import { countMissing, removeCopy, SavedTimeline } from './copies.ts';
import type { Timeline } from './timeline.ts';

function isBehind(held: Partial<SavedTimeline> | undefined, listed: ConversationSummary): boolean {
  const { conversation, messages = [] } = held ?? {};
  if (!conversation) return listed.unread > 0 || listed.status !== 'closed';
  return (
    conversation.version < listed.version ||
    conversation.erasureFrom !== listed.erasureFrom ||
    countMissing(listed, messages) > 0
  );
}

/** The list holds all of a text or photo message, so the one that it shows never depends on a second fetch. */
function lastMessageOf({
  id: conversationId,
  lastMessage,
  lastSeq,
  lastMessageAt,
}: ConversationSummary): Message | undefined {
  if (!lastMessage?.id || !['text', 'image'].includes(lastMessage.kind)) return undefined;
  return {
    ...lastMessage,
    id: lastMessage.id,
    conversationId,
    seq: lastSeq,
    sentAt: lastMessageAt,
    lat: null,
    lon: null,
    pending: false,
  };
}

/**
 * Makes the device's copies agree with the list, in chats that nobody opens too. What is shown as unread can then be
 * read offline, and what the server has removed or taken away does not live on here.
 */
export function createListFollower(
  saved: Saved,
  timelines: ReadonlyMap<string, Timeline>,
  timelineOf: (id: string) => Timeline,
): (listed: ConversationSummary[]) => Promise<void> {
  const atStart = saved
    .list(COPIES.chat, SavedTimeline)
    .catch(() => [])
    .then((all) => new Map(all.map((copy) => [copy.conversation.id, copy])));

  return async (listed) => {
    const copies = await atStart;
    const heldOf = (id: string): Partial<SavedTimeline> | undefined => timelines.get(id)?.state.get() ?? copies.get(id);
    for (const chat of listed) {
      const held = heldOf(chat.id);
      if (!isBehind(held, chat)) continue;
      const timeline = timelineOf(chat.id);
      // An old list must not bring back a chat that was lost, or words that were removed.
      if (timeline.state.get().isLost || chat.removals < (held?.conversation?.removals ?? 0)) {
        void timeline.catchUp();
        continue;
      }
      timeline.receiveConversation(Conversation.parse(chat));
      const last = lastMessageOf(chat);
      if (last) timeline.receiveMessage(last);
    }
    for (const id of new Set([...copies.keys(), ...timelines.keys()])) {
      const status = heldOf(id)?.conversation?.status;
      if (!status || listed.some((chat) => chat.id === id)) continue;
      const mayBeFurtherDown = status === 'closed' && listed.length >= CHAT_LIST_PAGE_SIZE;
      if (!mayBeFurtherDown) await timelineOf(id).catchUp();
      // Nothing would tell of its erasure, and the saved list does not lead to it.
      else if (!timelines.has(id) && copies.delete(id)) removeCopy(saved, id);
    }
  };
}
