import * as z from 'zod';
import { DELETED_USER } from '../../../contract/account.ts';
import { CHAT_CATEGORIES, conversationLost, REMOVED_CONTENT } from '../../../contract/chat.ts';
import { erasureCutoff, retentionCutoff } from '../../../contract/privacy/retention.ts';
import { DAY_MS, HOUR_MS } from '../../clock.ts';
import type { Context } from '../../context.ts';
import type { Transaction } from '../../db/db.ts';
import type { ConversationRow } from '../../db/tables/chat.ts';
import { defineJob } from '../../jobs/jobs.ts';
import { removeMedia } from '../media/index.ts';
import { changeConversation, closeConversation, erasureStartOf, lockConversation } from './conversations.ts';
import { isHeld } from './held.ts';
import { CHAT_MEDIA } from './messages.ts';

const CHATS_PER_WRITE = 20;
const ABANDONED_AFTER_MS = 30 * DAY_MS;

/** Retention counts from closing, so a chat that nobody closes would be kept for good. */
async function closeAbandoned(ctx: Context, stopping: AbortSignal): Promise<void> {
  const since = ctx.clock.now() - ABANDONED_AFTER_MS;
  const abandoned = await ctx.db.sql
    .selectFrom('conversations')
    .select(['id', 'version', 'lastSeq'])
    .where('status', 'in', ['queued', 'active'])
    .where('lastMessageAt', '<=', since)
    .where((row) => row.or([row('acceptedAt', 'is', null), row('acceptedAt', '<=', since)]))
    .execute();
  for (const { id, version, lastSeq } of abandoned) {
    stopping.throwIfAborted();
    await ctx.db.write(async (tx) => {
      const chat = await lockConversation(tx, id);
      const isUntouched = chat.version === version && chat.lastSeq === lastSeq;
      if (isUntouched && !(await isHeld(ctx, tx.sql, chat))) await closeConversation(ctx, tx, chat);
    });
  }
}

/** Its times and rating stay for the service report, with no link to either person. */
async function eraseChat(ctx: Context, tx: Transaction, chat: ConversationRow): Promise<void> {
  const { id, travellerId, expertId } = chat;
  await tx.sql.deleteFrom('messages').where('conversationId', '=', id).execute();
  for (const feature of ctx.features) await feature.chatErased?.(tx, id);
  await removeMedia(ctx, tx, { subjectKind: CHAT_MEDIA, subjectId: id });
  await tx.sql
    .updateTable('conversations')
    .set({ isExpired: 1, erasureFrom: null, travellerId: DELETED_USER.id, expertId: expertId && DELETED_USER.id })
    .where('id', '=', id)
    .execute();
  const readers = [travellerId, expertId].filter((userId) => userId !== DELETED_USER.id);
  await ctx.realtime.publish(tx, readers, conversationLost, { id });
}

/** Blanked, not deleted: devices rely on sequence numbers having no gaps. */
async function erasePositions(ctx: Context, tx: Transaction, chat: ConversationRow): Promise<void> {
  const { numUpdatedRows } = await tx.sql
    .updateTable('messages')
    .set(REMOVED_CONTENT)
    .where((row) => row.and({ conversationId: chat.id, kind: 'location' }))
    .executeTakeFirstOrThrow();
  if (numUpdatedRows > 0) await changeConversation(ctx, tx, chat, { isExpired: 1, removals: chat.removals + 1 });
  else await tx.sql.updateTable('conversations').set({ isExpired: 1 }).where('id', '=', chat.id).execute();
}

export const expireChats = defineJob({
  kind: 'expire-chats',
  payload: z.null(),
  everyMs: HOUR_MS,
  async run(ctx, _payload, stopping) {
    await closeAbandoned(ctx, stopping);
    const [days, now] = [ctx.settings.RETENTION_DAYS, ctx.clock.now()];
    const some = ctx.db.sql.selectFrom('conversations').select('id').limit(CHATS_PER_WRITE);
    const dueByClosing = some.where('isExpired', '=', 0).where('closedAt', '<=', retentionCutoff(days, now));
    const dueOtherwise = CHAT_CATEGORIES.map((category) =>
      some.where('category', '=', category).where('erasureFrom', '<=', erasureCutoff(category, days, now)),
    );
    for (const due of [dueByClosing, ...dueOtherwise]) {
      for (let chats = await due.execute(); chats.length > 0; chats = await due.execute()) {
        stopping.throwIfAborted();
        await ctx.db.write(async (tx) => {
          for (const { id } of chats) {
            const chat = await lockConversation(tx, id);
            const from = erasureStartOf(chat);
            const isWhole = from !== null && from <= erasureCutoff(chat.category, days, now);
            await (isWhole ? eraseChat : erasePositions)(ctx, tx, chat);
          }
        });
      }
    }
  },
});
