import { round } from 'es-toolkit';
import * as z from 'zod';
import { ById, CallOrder, ClientId, endpoint, FileReply, Id, NoReply, Paged, pageOf, Timestamp } from './endpoint.ts';
import { Lat, Lon, type Position, PositionQuery } from './geo.ts';
import { msg, t } from './language/words.ts';
import { MediaUrl, Photo } from './media.ts';
import { conflict, Problem } from './problem.ts';
import { eventKind } from './realtime.ts';
import { requiredText, textUpTo } from './values/text.ts';

export const MAX_POST_LENGTH = 500;
export const FEED_PAGE_SIZE = 20;
export const MAX_POSTS_LOOKED_UP = 100;

export const PostText = requiredText(MAX_POST_LENGTH, msg('Write something about it.'));
export const PhotoAlt = textUpTo(300);
export const PlaceName = textUpTo(120);

export const PostContent = z
  .object({
    text: PostText,
    photoUrl: MediaUrl.nullish(),
    photoAlt: PhotoAlt.default(''),
    placeName: PlaceName.nullish(),
    lat: Lat.nullish(),
    lon: Lon.nullish(),
    /** Makes the place that listing, with its own name and exact position. */
    businessId: Id.nullish(),
    /** Where a new post goes, if not to its author's current region. */
    regionId: Id.nullish(),
  })
  .refine(({ lat, lon }) => (lat == null) === (lon == null), { path: ['lat'], error: msg('Give both lat and lon.') });
export type PostContent = z.infer<typeof PostContent>;

export const Post = z.object({
  id: Id,
  authorId: Id,
  authorName: z.string(),
  regionId: Id,
  text: z.string(),
  photoUrl: z.string().nullable(),
  photoAlt: z.string(),
  /** What a screen needs to hold the photo's place while it loads. */
  photo: Photo.omit({ url: true }).nullable(),
  placeName: z.string().nullable(),
  lat: z.number().nullable(),
  lon: z.number().nullable(),
  businessId: Id.nullable(),
  smileCount: z.number(),
  /** By the caller. */
  smiled: z.boolean(),
  hidden: z.boolean(),
  /** By an editor, for good. A removed post is hidden too. */
  removed: z.boolean(),
  edited: z.boolean(),
  sample: z.boolean(),
  createdAt: Timestamp,
});
export type Post = z.infer<typeof Post>;

export const NearbyPlace = z.object({ businessId: Id, name: z.string(), distanceM: z.number() });
export type NearbyPlace = z.infer<typeof NearbyPlace>;

export function canSmile(post: Pick<Post, 'authorId'>, userId: string): boolean {
  return post.authorId !== userId;
}

export function postDeleted(): Problem {
  return conflict('deleted', msg('This post was deleted.'));
}

export function isPostDeleted(error: unknown): boolean {
  return error instanceof Problem && error.code === 'deleted';
}

export function describeSmiles(count: number): string {
  return t('{count, plural, one {# smile} other {# smiles}}', { count });
}

/** To about a kilometre: enough for a neighbourhood, too little for a front door. */
export function coarsen({ lat, lon }: Position): Position {
  return { lat: round(lat, 2), lon: round(lon, 2) };
}

export const MODERATION_NOTES = {
  hidden: msg('Your post was reported, and is hidden until an editor has looked at it.'),
  kept: msg('An editor has looked at your post, and it is back in the feed.'),
  removed: msg('An editor removed your post, because it broke the rules.'),
};
export const Moderation = z.enum(['hidden', 'kept', 'removed']);
export type Moderation = z.infer<typeof Moderation>;

/** Sent to the author. */
export const postModerated = eventKind('post-moderated', z.object({ postId: Id, outcome: Moderation }), [
  'postId',
  'outcome',
]);

const PUBLIC_PAGE = '/p/:id';

export function publicPageOf(postId: string): string {
  return PUBLIC_PAGE.replace(':id', encodeURIComponent(postId));
}

const Smiles = z.object({ smileCount: z.number() });

export const feedApi = {
  list: endpoint({
    method: 'GET',
    path: '/regions/:id/posts',
    summary: 'List a region’s posts, newest first',
    access: 'user',
    params: ById,
    query: Paged,
    reply: pageOf(Post),
  }),
  own: endpoint({
    method: 'GET',
    path: '/me/posts',
    summary: 'List one’s own posts, hidden ones too, newest first',
    access: 'user',
    query: Paged,
    reply: pageOf(Post),
  }),
  lookUp: endpoint({
    method: 'POST',
    path: '/posts/look-up',
    summary: 'Read posts again by their ids, leaving out those that are no longer in the caller’s feed',
    access: 'user',
    body: z.object({ ids: z.array(Id).min(1).max(MAX_POSTS_LOOKED_UP) }),
    reply: pageOf(Post),
  }),
  get: endpoint({
    method: 'GET',
    path: '/posts/:id',
    summary: 'Read a post',
    access: 'user',
    params: ById,
    reply: Post,
  }),
  save: endpoint({
    method: 'PUT',
    path: '/posts/:id',
    summary: 'Post to one’s current region, or replace the content of one’s own post',
    access: 'user',
    params: z.object({ id: ClientId }),
    query: CallOrder,
    body: PostContent,
    reply: Post,
  }),
  remove: endpoint({
    method: 'DELETE',
    path: '/posts/:id',
    summary: 'Delete one’s own post, with its photo and smiles',
    access: 'user',
    params: ById,
    reply: NoReply,
  }),
  smile: endpoint({
    method: 'PUT',
    path: '/posts/:id/smile',
    summary: 'Smile at someone else’s post; repeating it changes nothing',
    access: 'user',
    params: ById,
    query: CallOrder,
    reply: Smiles,
  }),
  unsmile: endpoint({
    method: 'DELETE',
    path: '/posts/:id/smile',
    summary: 'Take a smile back',
    access: 'user',
    params: ById,
    query: CallOrder,
    reply: Smiles,
  }),
  nearbyListings: endpoint({
    method: 'GET',
    path: '/regions/:id/post-places',
    summary: 'List the few listings beside a position, nearest first, to attach to a post',
    access: 'user',
    params: ById,
    query: PositionQuery,
    reply: pageOf(NearbyPlace),
  }),
  placeName: endpoint({
    method: 'GET',
    path: '/place-name',
    summary: 'Name a position, with no house number; null when the geocoder has no name',
    access: 'user',
    query: PositionQuery,
    reply: z.object({ name: z.string().nullable(), attribution: z.string() }),
  }),
  publicPage: endpoint({
    method: 'GET',
    path: '/posts/:id/page',
    alsoAt: PUBLIC_PAGE,
    summary: 'The post as a web page with preview tags, also served at /p/{id}',
    access: 'public',
    params: ById,
    reply: FileReply,
  }),
};
