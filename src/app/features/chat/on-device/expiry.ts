import { DELETED_USER } from '../../../../contract/account.ts';
import { type Conversation, chatApi, REMOVED_CONTENT } from '../../../../contract/chat.ts';
import { toTimestamp } from '../../../../contract/endpoint.ts';
import { erasureCutoff, isPastRetention, retentionCutoff } from '../../../../contract/privacy/retention.ts';
import { expireDrafts } from '../../../runtime/draft.ts';
import { reviseSavedReplies } from '../../../runtime/queries.ts';
import { COPIES } from '../../../runtime/saved.ts';
import type { Session } from '../../../runtime/session.ts';
import { SavedPhoto, SavedTimeline } from './copies.ts';
import type { Outbox } from './outbox.ts';

/** A copy that version 0.2.0 saved does not say when its time began. As on the server, new rules count from now. */
function dated<Chat extends Conversation>(chat: Chat, now: number): Chat {
  const { erasureFrom, closedAt, category, travellerId } = chat;
  if (erasureFrom || !closedAt || (category === 'local' && travellerId !== DELETED_USER.id)) return chat;
  return { ...chat, erasureFrom: category === 'medical' ? closedAt : toTimestamp(now) };
}

/** Erases from the device what the server erases by now, also with no signal and in chats that are never opened. */
export async function expireSavedChats(session: Session, outbox: Outbox): Promise<void> {
  const { saved, settings, connection } = session;
  const now = connection.now();
  const isErased = ({ erasureFrom, category }: Conversation): boolean =>
    !!erasureFrom && Date.parse(erasureFrom) <= erasureCutoff(category, settings.retentionDays, now);
  // It may have been closed and erased since this device last saw it.
  const isStale = ({ closedAt, lastMessageAt }: Conversation): boolean =>
    closedAt === null && isPastRetention(lastMessageAt, settings, now);

  async function expireCopies(): Promise<void> {
    const kept = new Set<string>();
    await saved.revise(COPIES.chat, SavedTimeline, (copy) => {
      const conversation = dated(copy.conversation, now);
      if (isErased(conversation) || isStale(conversation)) return undefined;
      kept.add(conversation.id);
      const losesPositions =
        isPastRetention(conversation.closedAt, settings, now) && copy.messages.some(({ kind }) => kind === 'location');
      if (!losesPositions) return conversation === copy.conversation ? copy : { ...copy, conversation };
      const messages = copy.messages.map((each) =>
        each.kind === 'location' ? { ...each, ...REMOVED_CONTENT, card: undefined, phrasing: undefined } : each,
      );
      return { conversation, messages };
    });
    await saved.revise(COPIES.chatPhoto, SavedPhoto, (copy) => (kept.has(copy.conversationId) ? copy : undefined));
  }

  await Promise.all([
    expireCopies(),
    reviseSavedReplies(session, chatApi.list, (page) => ({
      ...page,
      items: page.items
        .map((chat) => dated(chat, now))
        .filter((chat) => !isErased(chat) && (chat.category === 'local' || !isStale(chat))),
    })),
    expireDrafts(session, 'chat '),
    // What is typed on Ask becomes a chat's first message.
    expireDrafts(session, 'question'),
    outbox.discardRefused(retentionCutoff(settings.retentionDays, Date.now())),
  ]);
}
