import type { SelectQueryBuilder } from 'kysely';
import * as z from 'zod';
import { type Page, toTimestamp } from '../../../contract/endpoint.ts';
import { FEED_PAGE_SIZE, type Post } from '../../../contract/feed.ts';
import type { Sql, Transaction } from '../../db/db.ts';
import { readCursor, toPage } from '../../db/paging.ts';
import { prepare } from '../../db/prepared.ts';
import type { PostRow } from '../../db/tables/feed.ts';
import type { Tables } from '../../db/tables.ts';
import { notFound } from '../../not-found.ts';
import { blockedWith } from '../account/index.ts';

/** Neither part ever changes, so paging by it repeats and skips nothing. */
const PostKey = z.tuple([z.int(), z.string()]);

export type ViewedPost = PostRow & { authorName: string; authorSuspendedIn: string | null; smiledBy: string | null };
type PostQuery = SelectQueryBuilder<Tables, 'posts' | 'users', ViewedPost>;

/** With the empty rows of deleted posts, which only moderation needs. */
export function selectPostRows(sql: Sql, viewerId: string): PostQuery {
  return sql
    .selectFrom('posts')
    .innerJoin('users', 'users.id', 'posts.authorId')
    .selectAll('posts')
    .select((row) => [
      'users.displayName as authorName',
      'users.suspendedIn as authorSuspendedIn',
      row
        .selectFrom('smiles')
        .select('userId')
        .whereRef('postId', '=', 'posts.id')
        .where('userId', '=', viewerId)
        .as('smiledBy'),
    ]);
}

export function selectPosts(sql: Sql, viewerId: string): PostQuery {
  return selectPostRows(sql, viewerId).where('posts.deletedAt', 'is', null);
}

export function selectPublicPosts(sql: Sql, viewerId = ''): PostQuery {
  return selectPosts(sql, viewerId).where('posts.hidden', '=', 0).where('users.suspendedIn', 'is', null);
}

export function selectVisiblePosts(sql: Sql, viewerId: string): PostQuery {
  return selectPublicPosts(sql, viewerId).where('posts.authorId', 'not in', blockedWith(viewerId));
}

export function toPost(row: ViewedPost): Post {
  return {
    id: row.id,
    authorId: row.authorId,
    authorName: row.authorName,
    regionId: row.regionId,
    text: row.text,
    photoUrl: row.photoUrl,
    photoAlt: row.photoAlt,
    photo: row.photoUrl
      ? { width: row.photoWidth ?? 1, height: row.photoHeight ?? 1, colour: row.photoColour ?? '' }
      : null,
    placeName: row.placeName,
    lat: row.lat,
    lon: row.lon,
    businessId: row.businessId,
    smileCount: row.smileCount,
    smiled: row.smiledBy !== null,
    hidden: row.hidden === 1,
    removed: row.removed === 1,
    edited: row.edited === 1,
    sample: row.sample === 1,
    createdAt: toTimestamp(row.createdAt),
  };
}

type Paged = { viewerId: string; regionId: string; createdAt: number; id: string };

/** Makes a reader of pages of the posts that `select` picks. */
function newestFirst(
  select: (sql: Sql, args: Paged) => PostQuery,
): (sql: Sql, viewerId: string, cursor: string | undefined, regionId?: string) => Promise<Page<Post>> {
  const read = prepare((sql, args: Paged) =>
    select(sql, args)
      .where((row) => row(row.refTuple('posts.createdAt', 'posts.id'), '<', row.tuple(args.createdAt, args.id)))
      .orderBy('posts.createdAt', 'desc')
      .orderBy('posts.id', 'desc')
      .limit((row) => row.lit(FEED_PAGE_SIZE + 1)),
  );
  return async (sql, viewerId, cursor, regionId = '') => {
    const [createdAt, id] = readCursor(cursor, PostKey) ?? [Number.MAX_SAFE_INTEGER, ''];
    const rows = await read(sql, { viewerId, regionId, createdAt, id });
    return toPage(rows, FEED_PAGE_SIZE, (row) => [row.createdAt, row.id], toPost);
  };
}

export const readFeed = newestFirst((sql, { viewerId, regionId }) =>
  selectVisiblePosts(sql, viewerId).where('posts.regionId', '=', regionId),
);

export const readOwnPosts = newestFirst((sql, { viewerId }) =>
  selectPosts(sql, viewerId).where('authorId', '=', viewerId),
);

export function findPost(posts: PostQuery, id: string): Promise<ViewedPost | undefined> {
  return posts.where('posts.id', '=', id).executeTakeFirst();
}

export async function loadPost(posts: PostQuery, id: string): Promise<Post> {
  const post = await findPost(posts, id);
  if (!post) throw notFound('post');
  return toPost(post);
}

/** One's own post, even while it is hidden, or another's that is in one's feed. */
export async function loadReadablePost(sql: Sql, readerId: string, id: string): Promise<Post> {
  const own = await findPost(selectPosts(sql, readerId).where('authorId', '=', readerId), id);
  return own ? toPost(own) : loadPost(selectVisiblePosts(sql, readerId), id);
}

/** Holds the row until the transaction ends. Without it, simultaneous reports would each count too few. */
export function lockPost({ sql }: Transaction, id: string): Promise<PostRow | undefined> {
  return sql
    .updateTable('posts')
    .set((row) => ({ smileCount: row.ref('smileCount') }))
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirst();
}
