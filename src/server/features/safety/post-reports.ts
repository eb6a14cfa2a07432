import { randomUUID } from 'node:crypto';
import { pick } from 'es-toolkit';
import { MODERATION_NOTES, type Moderation, postModerated } from '../../../contract/feed.ts';
import { msg } from '../../../contract/language/words.ts';
import { conflict, Problem } from '../../../contract/problem.ts';
import { REPORTS_TO_HIDE, type Report } from '../../../contract/safety.ts';
import { DAY_MS } from '../../clock.ts';
import type { Context } from '../../context.ts';
import type { Sql, Transaction } from '../../db/db.ts';
import { type Quota, spendQuota } from '../../db/quotas.ts';
import type { UserRow } from '../../db/tables/account.ts';
import type { PostRow } from '../../db/tables/feed.ts';
import { notFound } from '../../not-found.ts';
import { refuseSuspended } from '../account/index.ts';
import { announceReports, hasEditor, lockPost, moderatePost } from '../feed/index.ts';
import { notify } from '../notifications/index.ts';
import { alertModerators } from './moderator.ts';

export const REPORTS: Quota = { name: 'report', max: 100, windowMs: DAY_MS, refusal: msg('Too many reports today.') };

export async function tellAuthor(ctx: Context, tx: Transaction, post: PostRow, outcome: Moderation): Promise<void> {
  await ctx.realtime.publish(tx, [post.authorId], postModerated, { postId: post.id, outcome });
  await notify(ctx, tx, [post.authorId], {
    title: msg('About your post'),
    body: MODERATION_NOTES[outcome],
    path: '/my-posts',
  });
}

export async function reportPost(
  ctx: Context,
  tx: Transaction,
  reporter: UserRow,
  postId: string,
  reason: string,
): Promise<Report> {
  refuseSuspended(reporter);
  const post = await lockPost(tx, postId);
  if (!post || post.removed || post.deletedAt !== null) throw notFound('post');
  if (post.authorId === reporter.id) throw new Problem(403, 'own_post', msg('You can edit or delete your own post.'));
  const mine = { postId, reporterId: reporter.id };
  const earlier = await tx.sql
    .selectFrom('reports')
    .selectAll()
    .where((row) => row.and(mine))
    .executeTakeFirst();
  if (earlier?.status === 'open') return { ...earlier, ...mine };
  if (earlier) throw conflict('already_kept', msg('You reported this post before, and an editor decided to keep it.'));

  const now = ctx.clock.now();
  await spendQuota(tx, REPORTS, reporter.id, now);
  const report = { id: randomUUID(), ...mine, reason, status: 'open' as const };
  const asReported = pick(post, ['text', 'photoUrl', 'photoAlt', 'placeName']);
  await tx.sql
    .insertInto('reports')
    .values({ ...report, ...asReported, createdAt: now })
    .execute();
  const open = await tx.sql
    .selectFrom('reports')
    .select('id')
    .where((row) => row.and({ postId, status: 'open' }))
    .limit(REPORTS_TO_HIDE)
    .execute();
  const hides = !post.hidden && open.length >= REPORTS_TO_HIDE;
  await moderatePost(tx, postId, { reportedAt: post.reportedAt ?? now, hidden: hides ? 1 : post.hidden });
  await announceReports(ctx, tx, post.regionId);
  if (hides) {
    await tellAuthor(ctx, tx, post, 'hidden');
    await alertModerators(ctx, tx, post.regionId, msg('A post is hidden until you keep or remove it.'));
  } else if (post.reportedAt === null && !(await hasEditor(tx.sql, post.regionId))) {
    // Administrators watch no queue.
    await alertModerators(ctx, tx, post.regionId, msg('A post was reported in a region that has no editor.'));
  }
  return report;
}

/** An editor has yet to see these. */
export async function reportedPhotos(sql: Sql, postId: string): Promise<(string | null)[]> {
  const reports = sql
    .selectFrom('reports')
    .select('photoUrl')
    .where((row) => row.and({ postId, status: 'open' }));
  return (await reports.execute()).map(({ photoUrl }) => photoUrl);
}
