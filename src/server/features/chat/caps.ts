import { msg } from '../../../contract/language/words.ts';
import { DAY_MS, MINUTE_MS } from '../../clock.ts';
import type { Transaction } from '../../db/db.ts';
import { findPastQuota, type Quota, spendQuota } from '../../db/quotas.ts';
import type { ConversationRow, MessageRow } from '../../db/tables/chat.ts';

/** More than a message of full length takes in Arabic, Chinese or Russian. */
const BULKY_FROM_BYTES = 8000;

/** Length counts what a reader sees, so one message can weigh over 100 kB. */
export const BULKY_MESSAGES: Quota = {
  name: 'bulky-message',
  max: 1000,
  windowMs: DAY_MS,
  refusal: msg('You have reached today’s limit for long messages, but can still send short ones.'),
  code: 'daily_limit',
};

/** One every 17 seconds, day and night. */
export const LOCAL_MESSAGES: Quota = {
  name: 'local-message',
  max: 5000,
  windowMs: DAY_MS,
  refusal: msg('You have reached today’s limit for local advice, but Medical and Roadside/Emergency still work.'),
  code: 'daily_limit',
};

/** Counted apart, so that nothing written elsewhere uses it up. */
export const URGENT_MESSAGES: Quota = { ...LOCAL_MESSAGES, name: 'urgent-message' };

/** Staff answer many chats at once. */
export const STAFF_MESSAGES: Quota = { ...LOCAL_MESSAGES, name: 'staff-message', max: 20_000 };

/** Past the day's count, urgent chats and staff are slowed and never silenced: the outbox waits this refusal out. */
export const TRICKLE: Quota = {
  name: 'message-trickle',
  max: 10,
  windowMs: MINUTE_MS,
  refusal: msg('You are sending messages very fast.'),
};

function quotaOf({ category, travellerId }: ConversationRow, senderId: string): Quota {
  if (senderId !== travellerId) return STAFF_MESSAGES;
  return category === 'local' ? LOCAL_MESSAGES : URGENT_MESSAGES;
}

/** Refuses what would let one account fill the disk. */
export async function spendCaps(
  tx: Transaction,
  messages: readonly { conversation: ConversationRow; row: MessageRow }[],
  now: number,
): Promise<void> {
  for (const { row } of messages) {
    const isBulky = Buffer.byteLength(row.body + (row.card ?? row.phrasing ?? '')) > BULKY_FROM_BYTES;
    if (isBulky) await spendQuota(tx, BULKY_MESSAGES, row.senderId, now);
  }
  for (const quota of [LOCAL_MESSAGES, URGENT_MESSAGES, STAFF_MESSAGES]) {
    const senders = messages.flatMap(({ conversation, row: { senderId } }) =>
      quotaOf(conversation, senderId) === quota ? senderId : [],
    );
    for (const id of await findPastQuota(tx, quota, senders, now))
      await spendQuota(tx, quota === LOCAL_MESSAGES ? quota : TRICKLE, id, now);
  }
}
