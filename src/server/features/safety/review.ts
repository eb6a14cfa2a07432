import { groupBy } from 'es-toolkit';
import * as z from 'zod';
import { type Page, toTimestamp } from '../../../contract/endpoint.ts';
import type { Post } from '../../../contract/feed.ts';
import { msg } from '../../../contract/language/words.ts';
import { conflict } from '../../../contract/problem.ts';
import type { Decision, ReportedPost } from '../../../contract/safety.ts';
import type { Context } from '../../context.ts';
import type { Sql, Transaction } from '../../db/db.ts';
import { readCursor, toPage } from '../../db/paging.ts';
import type { PostRow } from '../../db/tables/feed.ts';
import { notFound } from '../../not-found.ts';
import { audit } from '../audit/index.ts';
import {
  announceReports,
  loadPost,
  lockPost,
  moderatePost,
  prunePhotos,
  selectPostRows,
  toPost,
} from '../feed/index.ts';
import type { Moderator } from './moderator.ts';
import { tellAuthor } from './post-reports.ts';

const PAGE_SIZE = 20;
const QueueKey = z.tuple([z.int32(), z.int(), z.string()]);

export async function listReportedPosts(sql: Sql, moderator: Moderator, cursor?: string): Promise<Page<ReportedPost>> {
  const reported = selectPostRows(sql, moderator.id)
    .select((row) =>
      row
        .case()
        .when(row('hidden', '=', 1).and('deletedAt', 'is', null))
        .then(0)
        .else(1)
        .end()
        .as('rank'),
    )
    .where('posts.regionId', 'in', moderator.regionIds)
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
      deleted: post.deletedAt !== null,
      reports: (reportsOf[post.id] ?? []).map((report) => ({ ...report, createdAt: toTimestamp(report.createdAt) })),
    }),
  );
}

/** For a deleted post, whose reports were all that was left of it. */
export async function dropReports(ctx: Context, tx: Transaction, { id, regionId }: PostRow): Promise<void> {
  await tx.sql.deleteFrom('reports').where('postId', '=', id).execute();
  await moderatePost(tx, id, { reportedAt: null });
  await prunePhotos(ctx, tx, id);
  await announceReports(ctx, tx, regionId);
}

async function settleReports(ctx: Context, tx: Transaction, post: PostRow, decision: Decision): Promise<void> {
  const { id } = post;
  const isRemoving = decision === 'removed';
  await tx.sql
    .updateTable('reports')
    .set({ status: decision, text: '', photoUrl: null, photoAlt: '', placeName: null })
    .where((row) => row.and({ postId: id, status: 'open' }))
    .execute();
  await moderatePost(
    tx,
    id,
    isRemoving ? { reportedAt: null, hidden: 1, removed: 1 } : { reportedAt: null, hidden: 0 },
  );
  await prunePhotos(ctx, tx, id);
  if (isRemoving || post.hidden) await tellAuthor(ctx, tx, post, decision);
  await announceReports(ctx, tx, post.regionId);
}

export async function reviewPost(
  ctx: Context,
  tx: Transaction,
  moderator: Moderator,
  id: string,
  decision: Decision,
): Promise<Post> {
  const post = await lockPost(tx, id);
  if (!post || !moderator.regionIds.includes(post.regionId)) throw notFound('post');
  const outcome = post.deletedAt === null ? decision : 'closed';
  if (post.reportedAt !== null) {
    await (outcome === 'closed' ? dropReports(ctx, tx, post) : settleReports(ctx, tx, post, outcome));
    await audit(ctx, tx, {
      actorId: moderator.id,
      action: `post.${outcome}`,
      userId: post.authorId,
      regionId: post.regionId,
    });
  } else if (outcome === (post.removed ? 'kept' : 'removed')) {
    throw conflict('not_reported', msg('This post has no open report. Another editor may have decided on it.'));
  }
  return loadPost(selectPostRows(tx.sql, moderator.id), id);
}
