import { isTemporary } from '../../../contract/client.ts';
import { feedApi, type Post } from '../../../contract/feed.ts';
import { queryKeyOf, refetch } from '../../runtime/queries.ts';
import type { Session } from '../../runtime/session.ts';
import { createFeed, type Feed } from './feed.ts';
import { createSmiles, type Smiles } from './smiles.ts';

export interface Feeds {
  smiles: Smiles;
  of(regionId: string): Feed;
  /** For one's own post, as the server has just stored it. */
  show(post: Post): void;
  /** For one's own post that has been deleted. */
  forget(postId: string): void;
  remove(postId: string): Promise<void>;
  /** For a post that may just have been hidden. */
  recheck(postId: string): void;
  /** Takes posts off this device's feeds. */
  drop(matches: (post: Post) => boolean): void;
}

/** Routes each change of a post to the lists that show it. */
export function createFeeds(session: Session): Feeds {
  const feeds = new Map<string, Feed>();

  function patch(id: string, news: Partial<Post>): void {
    for (const feed of feeds.values())
      feed.change((posts) => posts.map((post) => (post.id === id ? { ...post, ...news } : post)));
  }

  function drop(matches: (post: Post) => boolean): void {
    for (const feed of feeds.values()) feed.change((posts) => posts.filter((post) => !matches(post)));
  }

  function forget(id: string): void {
    drop((post) => post.id === id);
    void refetch(session, feedApi.own, feedApi.get);
  }

  return {
    drop,
    smiles: createSmiles(session.api, patch),
    of(regionId) {
      const feed = feeds.get(regionId) ?? createFeed(session, regionId);
      feeds.set(regionId, feed);
      return feed;
    },
    show(post) {
      patch(post.id, post);
      session.queries.setQueryData(queryKeyOf(feedApi.get, { params: { id: post.id } }), post);
      void refetch(session, feedApi.own);
    },
    forget,
    recheck(id) {
      session.api(feedApi.get, { params: { id } }).catch((error: unknown) => {
        if (!isTemporary(error)) drop((post) => post.id === id);
      });
    },
    async remove(id) {
      await session.api(feedApi.remove, { params: { id } });
      forget(id);
    },
  };
}
