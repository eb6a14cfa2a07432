import { ROLE_NAMES } from '../../../contract/account.ts';
import { ANSWERING_ROLE, type ChatCategory } from '../../../contract/chat.ts';
import type { Notification } from '../../../contract/notifications.ts';
import { MINUTE_MS } from '../../clock.ts';
import type { Context } from '../../context.ts';
import type { Transaction } from '../../db/db.ts';
import { fitsQuota } from '../../db/quotas.ts';
import type { ConversationRow } from '../../db/tables/chat.ts';
import { administrators, onDuty } from '../account/index.ts';
import { audit } from '../audit/index.ts';
import { notify } from '../notifications/index.ts';
import { loadRegion } from '../regions/index.ts';

const UNCOVERED_ALERTS = { name: 'uncovered-alert', max: 1, windowMs: 10 * MINUTE_MS };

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

/** Tells the administrators that someone is waiting where nobody is on duty. */
export async function alertUncovered(
  ctx: Context,
  tx: Transaction,
  regionId: string,
  category: ChatCategory,
): Promise<void> {
  const tag = `uncovered ${regionId} ${category}`;
  if (!(await fitsQuota(tx, UNCOVERED_ALERTS, tag, ctx.clock.now()))) return;
  const { name } = await loadRegion(tx.sql, regionId);
  const summary = `A traveller was waiting with no ${ROLE_NAMES[ANSWERING_ROLE[category]].toLowerCase()} on duty`;
  await audit(ctx, tx, { actorId: null, action: 'queue.uncovered', summary, regionId });
  const alert = { title: `Nobody is on duty in ${name}`, body: 'A traveller is waiting.', path: '/admin' };
  await notify(ctx, tx, await administrators(tx.sql), { ...alert, tag, urgent: true });
}

/** For a conversation that has just entered its queue. The expert who left it is not called back to it. */
export async function callForExpert(
  ctx: Context,
  tx: Transaction,
  { id, regionId, category, expertId: formerId }: ConversationRow,
): Promise<void> {
  const experts = (await onDuty(tx.sql, regionId, ANSWERING_ROLE[category])).filter((each) => each !== formerId);
  if (experts.length > 0) await notifyOfChat(ctx, tx, experts, id, 'queued');
  else await alertUncovered(ctx, tx, regionId, category);
}
