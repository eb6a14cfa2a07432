import { isEqual, pick } from 'es-toolkit';
import type { Post, PostContent } from '../../../contract/feed.ts';
import { conflict, forbidden, notFound } from '../../../contract/problem.ts';
import { reportsChanged } from '../../../contract/safety.ts';
import { DAY_MS } from '../../clock.ts';
import type { Context } from '../../context.ts';
import type { Transaction } from '../../db/db.ts';
import { type Quota, spendQuota } from '../../db/quotas.ts';
import type { UserRow } from '../../db/tables/account.ts';
import type { PostRow } from '../../db/tables/feed.ts';
import { refuseSuspended, staffOf } from '../account/index.ts';
import { attachPhoto, NO_PHOTO, prunePhotos } from './photos.ts';
import { placeOf } from './places.ts';
import { loadPost, lockPost, selectPosts } from './posts.ts';

const POSTS: Quota = { name: 'post', max: 1000, windowMs: DAY_MS, refusal: 'Too many posts today' };

async function lockOwnPost(tx: Transaction, user: UserRow, id: string): Promise<PostRow | undefined> {
  const post = await lockPost(tx, id);
  if (!post || post.authorId === user.id) return post;
  throw post.hidden ? notFound('post') : forbidden('Only its author can change a post.');
}

export async function announceReports(ctx: Context, tx: Transaction, regionId: string): Promise<void> {
  await ctx.realtime.publish(tx, await staffOf(tx.sql, regionId, 'editor'), reportsChanged, null);
}

export async function savePost(
  ctx: Context,
  tx: Transaction,
  author: UserRow,
  id: string,
  content: PostContent,
): Promise<Post> {
  refuseSuspended(author);
  const before = await lockOwnPost(tx, author, id);
  if (before?.removed) throw conflict('removed', 'An editor removed this post, so it cannot be changed.');
  const columns = {
    text: content.text,
    photoAlt: content.photoUrl ? content.photoAlt : '',
    ...(content.photoUrl ? await attachPhoto(tx, author.id, id, content.photoUrl) : NO_PHOTO),
    ...(await placeOf(tx.sql, content)),
  };

  if (!before) {
    if (!author.regionId) throw conflict('no_region', 'Choose a region first.');
    const createdAt = ctx.clock.now();
    const fresh = { smileCount: 0, hidden: 0, removed: 0, edited: 0, sample: 0, createdAt } as const;
    const added = await tx.sql
      .insertInto('posts')
      .values({ id, authorId: author.id, regionId: author.regionId, ...columns, ...fresh })
      .onConflict((clash) => clash.doNothing())
      .returning('id')
      .executeTakeFirst();
    // A retry overtook this call.
    if (!added) return savePost(ctx, tx, author, id, content);
    await spendQuota(tx, POSTS, author.id, createdAt);
  } else if (!isEqual(columns, pick(before, Object.keys(columns) as (keyof PostRow)[]))) {
    await tx.sql
      .updateTable('posts')
      .set({ ...columns, edited: 1 })
      .where('id', '=', id)
      .execute();
    await prunePhotos(ctx, tx, id);
    if (before.reportedAt !== null) await announceReports(ctx, tx, before.regionId);
  }
  return loadPost(selectPosts(tx.sql, author.id), id);
}

/** A post that is gone already is no error, since the first reply may have been lost. */
export async function deletePost(ctx: Context, tx: Transaction, author: UserRow, id: string): Promise<void> {
  const post = await lockOwnPost(tx, author, id);
  if (!post) return;
  await tx.sql.deleteFrom('posts').where('id', '=', id).execute();
  await prunePhotos(ctx, tx, id);
  if (post.reportedAt !== null) await announceReports(ctx, tx, post.regionId);
}
