import { type ChatCategory, chatApi } from '../../../contract/chat.ts';
import { readSavedReply } from '../../runtime/queries.ts';
import type { Session } from '../../runtime/session.ts';
import { createChats } from './chats.ts';

/** The id of the traveller's chat of this category. Offline, one that was open can still be written to. */
export async function openChat(session: Session, category: ChatCategory): Promise<string> {
  const saved = session.connection.isOnline.get() ? undefined : await readSavedReply(session.saved, chatApi.list, {});
  const open = saved?.items.find((each) => each.category === category && each.status !== 'closed');
  return (open ?? (await session.engine(createChats).start(category))).id;
}
