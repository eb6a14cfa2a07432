import { type Conversation, chatApi, REMOVED_CONTENT } from '../../../contract/chat.ts';
import { isPastRetention, retentionCutoff } from '../../../contract/retention.ts';
import { expireDrafts } from '../../runtime/draft.ts';
import { reviseSavedReplies } from '../../runtime/queries.ts';
import type { Session } from '../../runtime/session.ts';
import type { Outbox } from './outbox.ts';
import { SAVED_CHAT, SavedTimeline } from './timeline.ts';

/** Erases from the device what the server erases by now, also with no signal and in chats that are never opened. */
export async function expireSavedChats(session: Session, outbox: Outbox): Promise<void> {
  const { saved, settings, connection } = session;
  const isDue = ({ closedAt }: Conversation): boolean => isPastRetention(closedAt, settings, connection.now());
  const isErased = (chat: Conversation): boolean => chat.category === 'medical' && isDue(chat);
  // It may have been closed and erased since this device last saw it.
  const isStale = ({ closedAt, lastMessageAt }: Conversation): boolean =>
    closedAt === null && isPastRetention(lastMessageAt, settings, connection.now());
  await Promise.all([
    saved.revise(SAVED_CHAT, SavedTimeline, (copy) => {
      if (isErased(copy.conversation) || isStale(copy.conversation)) return undefined;
      if (!isDue(copy.conversation) || !copy.messages.some(({ kind }) => kind === 'location')) return copy;
      const messages = copy.messages.map((each) =>
        each.kind === 'location' ? { ...each, ...REMOVED_CONTENT, card: undefined } : each,
      );
      return { ...copy, messages };
    }),
    reviseSavedReplies(session, chatApi.list, (page) => ({
      ...page,
      items: page.items.filter((chat) => !isErased(chat)),
    })),
    expireDrafts(session, 'chat '),
    // What is typed on Ask becomes a chat's first message.
    expireDrafts(session, 'question'),
    outbox.discardRefused(retentionCutoff(settings.retentionDays, Date.now())),
  ]);
}
