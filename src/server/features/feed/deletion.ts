import type { Context } from '../../context.ts';
import type { Transaction } from '../../db/db.ts';
import type { UserRow } from '../../db/tables/account.ts';
import type { PostRow } from '../../db/tables/feed.ts';
import { moveMedia } from '../media/index.ts';
import { announceReports } from './moderators.ts';
import { NO_PHOTO, POST_MEDIA, prunePhotos } from './photos.ts';
import { lockOwnPost } from './writing.ts';

const NO_CONTENT = { text: '', photoAlt: '', placeName: null, lat: null, lon: null, businessId: null, ...NO_PHOTO };

/** The empty row stays, so that no late call can publish the post again, and its open reports can still be decided. */
async function empty(ctx: Context, tx: Transaction, post: PostRow): Promise<void> {
  await tx.sql
    .updateTable('posts')
    .set({ ...NO_CONTENT, hidden: 1, smileCount: 0, deletedAt: post.deletedAt ?? ctx.clock.now() })
    .where('id', '=', post.id)
    .execute();
  await tx.sql.deleteFrom('smiles').where('postId', '=', post.id).execute();
  for (const feature of ctx.features) await feature.postTextChanged?.(tx, post.id);
  await prunePhotos(ctx, tx, post.id);
  if (post.reportedAt !== null) await announceReports(ctx, tx, post.regionId);
}

/** A post that is gone already is no error, since the first reply may have been lost. */
export async function deletePost(ctx: Context, tx: Transaction, author: UserRow, id: string): Promise<void> {
  const post = await lockOwnPost(tx, author, id);
  if (post?.deletedAt === null) await empty(ctx, tx, post);
}

/** Deletes an author's posts that have open reports, and leaves the reports for another account to answer for. */
export async function passOnReportedPosts(ctx: Context, tx: Transaction, fromId: string, toId: string): Promise<void> {
  const posts = await tx.sql
    .updateTable('posts')
    .set({ authorId: toId })
    .where('authorId', '=', fromId)
    .where('reportedAt', 'is not', null)
    .returningAll()
    .execute();
  for (const post of posts) {
    await empty(ctx, tx, post);
    await moveMedia(tx, { kind: POST_MEDIA, id: post.id }, POST_MEDIA);
  }
}
