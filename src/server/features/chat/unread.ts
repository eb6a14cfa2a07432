import { chunk } from 'es-toolkit';
import type { Expression, ExpressionBuilder, SqlBool } from 'kysely';
import * as z from 'zod';
import { SECOND_MS } from '../../clock.ts';
import type { Context } from '../../context.ts';
import type { Tables } from '../../db/tables.ts';
import { defineJob } from '../../jobs/jobs.ts';
import { notifyOfChat } from './alerts.ts';

/** Someone who has the chat open marks a message as read sooner than this. */
const GRACE_MS = 2 * SECOND_MS;
const AT_ONCE = 5;

type Side = 'traveller' | 'expert';

/** Once told, a side is not told again until it has read what it was told of. */
function needsTelling(
  row: ExpressionBuilder<Tables, 'conversations'>,
  side: Side,
  sentBefore: number,
): Expression<SqlBool> {
  const readSeq = row.ref(`conversations.${side}ReadSeq`);
  const unread = row
    .selectFrom('messages')
    .select('seq')
    .whereRef('conversationId', '=', 'conversations.id')
    .where('seq', '>', readSeq)
    .whereRef('senderId', '<>', `conversations.${side}Id`)
    .where('sentAt', '<=', sentBefore);
  return row.and([
    row('status', '=', 'active'),
    row('lastSeq', '>', readSeq),
    row(`${side}ToldSeq`, '<=', readSeq),
    row.exists(unread),
  ]);
}

function tell(ctx: Context, side: Side, id: string, sentBefore: number): Promise<void> {
  return ctx.db.write(async (tx) => {
    const told = await tx.sql
      .updateTable('conversations')
      .set(`${side}ToldSeq`, (row) => row(`${side}ReadSeq`, '+', 1))
      .where('id', '=', id)
      .where((row) => needsTelling(row, side, sentBefore))
      .returning(['travellerId', 'expertId'])
      .executeTakeFirst();
    // untranslated: a column
    if (told) await notifyOfChat(ctx, tx, [told[`${side}Id`]], id, 'message');
  });
}

/** One look at all active chats, so that sending a message costs no query and no job. */
export const notifyOfUnread = defineJob({
  kind: 'notify-of-unread',
  payload: z.null(),
  everyMs: 3 * SECOND_MS,
  async run(ctx) {
    const sentBefore = ctx.clock.now() - GRACE_MS;
    for (const side of ['traveller', 'expert'] as const) {
      const due = await ctx.db.sql
        .selectFrom('conversations')
        .select('id')
        .where((row) => needsTelling(row, side, sentBefore))
        .execute();
      for (const some of chunk(due, AT_ONCE)) await Promise.all(some.map(({ id }) => tell(ctx, side, id, sentBefore)));
    }
  },
});
