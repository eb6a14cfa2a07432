import { isEqual, pick } from 'es-toolkit';
import { type feedApi, type Post, type PostContent, postDeleted } from '../../../contract/feed.ts';
import { msg } from '../../../contract/language/words.ts';
import { conflict, forbidden } from '../../../contract/problem.ts';
import { hasVisibleText } from '../../../contract/values/text.ts';
import { DAY_MS } from '../../clock.ts';
import type { Context } from '../../context.ts';
import { isOvertaken } from '../../db/call-order.ts';
import type { Transaction } from '../../db/db.ts';
import { type Quota, spendQuota } from '../../db/quotas.ts';
import type { UserRow } from '../../db/tables/account.ts';
import type { PostRow } from '../../db/tables/feed.ts';
import type { Call } from '../../http/route.ts';
import { notFound } from '../../not-found.ts';
import { refuseSuspended } from '../account/index.ts';
import { loadRegion } from '../regions/index.ts';
import { announceReports } from './moderators.ts';
import { attachPhoto, NO_PHOTO, prunePhotos } from './photos.ts';
import { placeOf } from './places.ts';
import { loadPost, lockPost, selectPosts } from './posts.ts';

const POSTS: Quota = { name: 'post', max: 1000, windowMs: DAY_MS, refusal: msg('Too many posts today.') };

export async function lockOwnPost(tx: Transaction, user: UserRow, id: string): Promise<PostRow | undefined> {
  const post = await lockPost(tx, id);
  if (!post || post.authorId === user.id) return post;
  throw post.hidden ? notFound('post') : forbidden(msg('Only its author can change a post.'));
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
  if (before && before.deletedAt !== null) throw postDeleted();
  if (before?.removed) throw conflict('removed', msg('An editor removed this post, so it cannot be changed.'));
  const regionId = before?.regionId ?? content.regionId ?? author.regionId;
  if (!regionId) throw conflict('no_region', msg('Choose a region first.'));
  const columns = {
    text: content.text,
    photoAlt: content.photoUrl && hasVisibleText(content.photoAlt) ? content.photoAlt : '',
    ...(content.photoUrl ? await attachPhoto(tx, author.id, id, content.photoUrl) : NO_PHOTO),
    ...(await placeOf(tx.sql, content, regionId, before)),
  };

  if (!before) {
    await loadRegion(tx.sql, regionId);
    const createdAt = ctx.clock.now();
    const fresh = { smileCount: 0, hidden: 0, removed: 0, edited: 0, sample: 0, createdAt } as const;
    const added = await tx.sql
      .insertInto('posts')
      .values({ id, authorId: author.id, regionId, ...columns, ...fresh })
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
    if (columns.text !== before.text) for (const feature of ctx.features) await feature.postTextChanged?.(tx, id);
    await prunePhotos(ctx, tx, id);
    if (before.reportedAt !== null) await announceReports(ctx, tx, before.regionId);
  }
  return loadPost(selectPosts(tx.sql, author.id), id);
}

/** A call that the network held back changes nothing once a later one has been stored. */
export function answerSave(ctx: Context, { user, params, query, body }: Call<typeof feedApi.save>): Promise<Post> {
  return ctx.db.write(async (tx) => {
    const isLate = await isOvertaken(tx, `post ${user.id} ${params.id}`, query, ctx.clock.now());
    return isLate ? loadPost(selectPosts(tx.sql, user.id), params.id) : savePost(ctx, tx, user, params.id, body);
  });
}
