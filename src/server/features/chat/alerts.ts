import type { Notification } from '../../../contract/notifications.ts';
import type { Context } from '../../context.ts';
import type { Transaction } from '../../db/db.ts';
import { notify } from '../notifications/index.ts';

/** Every notification of a chat is one of these, so none can quote it or tell that it is medical. */
const NEWS = {
  queued: { title: 'A traveller is waiting', body: 'Open the chat to accept it.', urgent: true },
  accepted: { title: 'An expert has joined your chat', body: 'Open the chat to talk.' },
  message: { title: 'New message', body: 'Open the chat to read it.' },
  returned: { title: 'Finding you another expert', body: 'Your chat is first in the queue.' },
  lost: { title: 'A chat went back to the queue', body: 'It is no longer yours.' },
  closed: { title: 'Your chat was closed', body: 'Its messages stay readable.' },
} satisfies Record<string, Omit<Notification, 'path'>>;

export function notifyOfChat(
  ctx: Context,
  tx: Transaction,
  to: (string | null)[],
  conversationId: string,
  news: keyof typeof NEWS,
): Promise<void> {
  return notify(ctx, tx, to, { ...NEWS[news], path: `/chat/${conversationId}` });
}
