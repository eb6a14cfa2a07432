import { type ChatCategory, chatApi } from '../../../../contract/chat.ts';
import { isTemporary, Unreachable } from '../../../../contract/client.ts';
import { readSavedReply } from '../../../runtime/queries.ts';
import type { Session } from '../../../runtime/session.ts';

/** The id of the traveller's chat of this category. Offline, one that was open can still be written to. */
export async function openChat(session: Session, category: ChatCategory): Promise<string> {
  try {
    // Asking anyway would keep them waiting for the timeout.
    if (!session.connection.isOnline.get()) throw new Unreachable();
    const { createChats } = await import('../on-device/chats.ts').catch(() => Promise.reject(new Unreachable()));
    return (await session.engine(createChats).start(category)).id;
  } catch (error) {
    const saved = isTemporary(error) ? await readSavedReply(session.saved, chatApi.list, {}) : undefined;
    const open = saved?.items.find((each) => each.category === category && each.status !== 'closed');
    if (!open) throw error;
    return open.id;
  }
}
