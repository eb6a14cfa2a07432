import { msg } from '../../../contract/language/words.ts';
import type { Context } from '../../context.ts';
import type { Transaction } from '../../db/db.ts';
import { type Alert, notify } from '../notifications/index.ts';

/** Every notification of a chat is one of these, so none can quote it or tell that it is medical. */
const NEWS = {
  queued: { title: msg('A traveller is waiting'), body: msg('Open the chat to accept it. [a chat]'), urgent: true },
  accepted: { title: msg('An expert has joined your chat'), body: msg('Open the chat to talk.') },
  message: { title: msg('New message'), body: msg('Open the chat to read it.') },
  returned: { title: msg('Finding you another expert'), body: msg('Your chat is first in the queue.') },
  lost: { title: msg('A chat went back to the queue'), body: msg('It is no longer yours. [a chat]') },
  closed: { title: msg('Your chat was closed'), body: msg('Its messages stay readable. [a closed chat]') },
} satisfies Record<string, Omit<Alert, 'path'>>;

export function notifyOfChat(
  ctx: Context,
  tx: Transaction,
  to: (string | null)[],
  conversationId: string,
  news: keyof typeof NEWS,
): Promise<void> {
  return notify(ctx, tx, to, { ...NEWS[news], path: `/chat/${conversationId}` });
}
