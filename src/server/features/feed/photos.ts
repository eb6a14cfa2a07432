import { mediaUrl } from '../../../contract/media.ts';
import type { Context } from '../../context.ts';
import type { Transaction } from '../../db/db.ts';
import type { PostRow } from '../../db/tables/feed.ts';
import type { MediaReaders } from '../../feature.ts';
import { attachMedia, removeMedia } from '../media/index.ts';
import { isModeratorOf } from './moderators.ts';
import { findPost, selectPostRows, selectPublicPosts } from './posts.ts';

export const POST_MEDIA = 'post';

type PhotoColumns = Pick<PostRow, 'photoUrl' | 'photoWidth' | 'photoHeight' | 'photoColour'>;

export const NO_PHOTO: PhotoColumns = { photoUrl: null, photoWidth: null, photoHeight: null, photoColour: null };

export async function attachPhoto(tx: Transaction, userId: string, postId: string, url: string): Promise<PhotoColumns> {
  const media = await attachMedia(tx, { url, field: 'photoUrl' }, userId, { kind: POST_MEDIA, id: postId });
  return { photoUrl: url, photoWidth: media.width, photoHeight: media.height, photoColour: media.colour };
}

/** Removes the photos that a post no longer shows, bar those that an editor has yet to see. */
export async function prunePhotos(ctx: Context, tx: Transaction, postId: string): Promise<void> {
  const post = await tx.sql.selectFrom('posts').select('photoUrl').where('id', '=', postId).executeTakeFirst();
  const inUse = [post?.photoUrl];
  for (const feature of ctx.features) inUse.push(...((await feature.photosHeld?.(tx.sql, postId)) ?? []));
  const keep = inUse.flatMap((url) => url ?? []);
  await removeMedia(ctx, tx, { subjectKind: POST_MEDIA, subjectId: postId }, keep);
}

export const photoReaders: MediaReaders = {
  async isPublicNow({ db }, postId, mediaId) {
    return (await findPost(selectPublicPosts(db.sql), postId))?.photoUrl === mediaUrl(mediaId);
  },
  async otherwise({ db }, user, postId) {
    const post = await findPost(selectPostRows(db.sql, user.id), postId);
    if (!post) return false;
    return (post.authorId === user.id && post.deletedAt === null) || isModeratorOf(db.sql, user, post.regionId);
  },
};
