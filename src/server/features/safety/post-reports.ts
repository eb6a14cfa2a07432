import { randomUUID } from 'node:crypto';
import { groupBy, pick } from 'es-toolkit';
import * as z from 'zod';
import { type Page, toTimestamp } from '../../../contract/endpoint.ts';
import { MODERATION_NOTES, type Moderation, type Post, postModerated } from '../../../contract/feed.ts';
import { conflict, notFound, Problem } from '../../../contract/problem.ts';
import { type Decision, REPORTS_TO_HIDE, type Report, type ReportedPost } from '../../../contract/safety.ts';
import { DAY_MS } from '../../clock.ts';
import type { Context } from '../../context.ts';
import type { Sql, Transaction } from '../../db/db.ts';
import { readCursor, toPage } from '../../db/paging.ts';
import { type Quota, spendQuota } from '../../db/quotas.ts';
import type { UserRow } from '../../db/tables/account.ts';
import type { PostRow } from '../../db/tables/feed.ts';
import { refuseSuspended, staffOf } from '../account/index.ts';
import { audit } from '../audit/index.ts';
import {
  announceReports,
  isEditorOf,
  loadPost,
  lockPost,
  NO_PHOTO,
  prunePhotos,
  selectPosts,
  toPost,
} from '../feed/index.ts';
import { notify } from '../notifications/index.ts';

export const REPORTS: Quota = { name: 'report', max: 100, windowMs: DAY_MS, refusal: 'Too many reports today' };
const PAGE_SIZE = 20;
const QueueKey = z.tuple([z.int32(), z.int(), z.string()]);

export async function alertEditors(ctx: Context, tx: Transaction, regionId: string, body: string): Promise<void> {
  const editors = await staffOf(tx.sql, regionId, 'editor');
  await notify(ctx, tx, editors, { title: 'A report is waiting', body, path: '/reports' });
}

async function tellAuthor(ctx: Context, tx: Transaction, post: PostRow, outcome: Moderation): Promise<void> {
  await ctx.realtime.publish(tx, [post.authorId], postModerated, { postId: post.id, outcome });
  await notify(ctx, tx, [post.authorId], {
    title: 'About your post',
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
  if (!post || post.removed) throw notFound('post');
  if (post.authorId === reporter.id) throw new Problem(403, 'own_post', 'You can edit or delete your own post.');
  const mine = { postId, reporterId: reporter.id };
  const earlier = await tx.sql
    .selectFrom('reports')
    .selectAll()
    .where((row) => row.and(mine))
    .executeTakeFirst();
  if (earlier?.status === 'open') return { ...earlier, ...mine };
  if (earlier) throw conflict('already_kept', 'You reported this post before, and an editor decided to keep it.');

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
  await tx.sql
    .updateTable('posts')
    .set({ reportedAt: post.reportedAt ?? now, hidden: hides ? 1 : post.hidden })
    .where('id', '=', postId)
    .execute();
  await announceReports(ctx, tx, post.regionId);
  if (hides) {
    await tellAuthor(ctx, tx, post, 'hidden');
    await alertEditors(ctx, tx, post.regionId, 'A post is hidden until you keep or remove it.');
  }
  return report;
}

export async function listReportedPosts(sql: Sql, editor: UserRow, cursor?: string): Promise<Page<ReportedPost>> {
  const reported = selectPosts(sql, editor.id)
    .select((row) => row.case().when('hidden', '=', 1).then(0).else(1).end().as('rank'))
    .where('posts.regionId', '=', editor.dutyRegionId ?? '')
    .where('reportedAt', 'is not', null);
  let query = sql.selectFrom(reported.as('reported')).selectAll().orderBy('rank').orderBy('reportedAt').orderBy('id');
  const after = readCursor(cursor, QueueKey);
  if (after) query = query.where((row) => row(row.refTuple('rank', 'reportedAt', 'id'), '>', row.tuple(...after)));
  const posts = await query.limit(PAGE_SIZE + 1).execute();
  if (posts.length === 0) return { items: [], next: null };

  const ids = posts.map(({ id }) => id);
  const open = await sql
    .selectFrom('reports')
    .selectAll()
    .where('postId', 'in', ids)
    .where('status', '=', 'open')
    .orderBy('createdAt')
    .execute();
  const reportsOf = groupBy(open, (report) => report.postId);
  return toPage(
    posts,
    PAGE_SIZE,
    (post) => [post.rank, post.reportedAt, post.id],
    (post) => ({
      ...toPost(post),
      authorSuspended: post.authorSuspendedIn !== null,
      reports: (reportsOf[post.id] ?? []).map((report) => ({ ...report, createdAt: toTimestamp(report.createdAt) })),
    }),
  );
}

export async function reviewPost(
  ctx: Context,
  tx: Transaction,
  editor: UserRow,
  id: string,
  decision: Decision,
): Promise<Post> {
  const post = await lockPost(tx, id);
  if (!post || !isEditorOf(editor, post.regionId)) throw notFound('post');
  const isRemoving = decision === 'removed';
  if (post.reportedAt === null) {
    if (isRemoving === (post.removed === 1)) return loadPost(selectPosts(tx.sql, editor.id), id);
    throw conflict('not_reported', 'This post has no open report. Another editor may have decided on it.');
  }
  await tx.sql
    .updateTable('reports')
    .set({ status: decision, text: '', photoUrl: null, photoAlt: '', placeName: null })
    .where((row) => row.and({ postId: id, status: 'open' }))
    .execute();
  await tx.sql
    .updateTable('posts')
    .set(isRemoving ? { reportedAt: null, hidden: 1, removed: 1, ...NO_PHOTO } : { reportedAt: null, hidden: 0 })
    .where('id', '=', id)
    .execute();
  await prunePhotos(ctx, tx, id);
  if (isRemoving || post.hidden) await tellAuthor(ctx, tx, post, decision);
  await announceReports(ctx, tx, post.regionId);
  await audit(ctx, tx, {
    actorId: editor.id,
    action: `post.${decision}`,
    summary: isRemoving ? 'Removed a reported post' : 'Kept a reported post',
    userId: post.authorId,
    regionId: post.regionId,
  });
  return loadPost(selectPosts(tx.sql, editor.id), id);
}
