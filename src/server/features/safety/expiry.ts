import * as z from 'zod';
import { retentionCutoff } from '../../../contract/privacy/retention.ts';
import { HOUR_MS } from '../../clock.ts';
import type { Context } from '../../context.ts';
import type { Transaction } from '../../db/db.ts';
import { defineJob } from '../../jobs/jobs.ts';
import { lockUser } from '../account/index.ts';
import { lockPost } from '../feed/index.ts';
import { hasOpenCase, removeStandIn } from './former-accounts.ts';
import { dropReports } from './review.ts';

async function expireReportsOfDeletedPosts(ctx: Context, cutoff: number): Promise<void> {
  const due = await ctx.db.sql
    .selectFrom('reports')
    .innerJoin('posts', 'posts.id', 'reports.postId')
    .select('postId')
    .distinct()
    .where('deletedAt', 'is not', null)
    .where((row) => row('reportedAt', 'is', null).or('deletedAt', '<=', cutoff))
    .execute();
  for (const { postId } of due) {
    await ctx.db.write(async (tx) => {
      const post = await lockPost(tx, postId);
      if (post) await dropReports(ctx, tx, post);
    });
  }
}

async function expireStandIn(ctx: Context, tx: Transaction, standInId: string, isDue: boolean): Promise<void> {
  const standIn = await lockUser(tx, standInId);
  if (isDue || !(await hasOpenCase(tx, standIn))) await removeStandIn(ctx, tx, standInId);
}

/** What is kept only for moderation goes once that is done, or at the end of the retention period. */
export const expireReports = defineJob({
  kind: 'expire-reports',
  payload: z.null(),
  everyMs: HOUR_MS,
  async run(ctx) {
    const { db, clock, settings } = ctx;
    const cutoff = retentionCutoff(settings.RETENTION_DAYS, clock.now());
    // First, since a stand-in's posts were deleted no later than its account, and take their photos with them.
    await expireReportsOfDeletedPosts(ctx, cutoff);
    for (const { standInId, deletedAt } of await db.sql.selectFrom('formerAccounts').selectAll().execute())
      await db.write((tx) => expireStandIn(ctx, tx, standInId, deletedAt <= cutoff));
    await db.write(({ sql }) =>
      sql
        .updateTable('userReports')
        .set({ quotes: '[]' })
        .where('createdAt', '<=', cutoff)
        .where('quotes', '<>', '[]')
        .execute(),
    );
  },
});
