import { chunk } from 'es-toolkit';
import * as z from 'zod';
import type { Page } from '../../../contract/endpoint.ts';
import { FEED_PAGE_SIZE, feedApi, MAX_POSTS_LOOKED_UP, Post } from '../../../contract/feed.ts';
import type { Session } from '../../runtime/session.ts';
import { createStore, type Store } from '../../runtime/store.ts';

const SAVED_POSTS = 3 * FEED_PAGE_SIZE;
const SavedPosts = z.array(Post);

export interface FeedState {
  posts: Post[] | undefined;
  next: string | null;
  /** The posts are the device's copy, and the server has not answered yet. */
  isCopy: boolean;
  hasNewer: boolean;
  /** How often the list has started again from the newest post. */
  starts: number;
  error: unknown;
}

/** One region's posts. New ones wait for the reader's word, so that nothing moves under a thumb. */
export interface Feed {
  state: Store<FeedState>;
  /** Starts again from the newest post. */
  refresh(): Promise<void>;
  /** Brings the first page and the watched posts up to date, and notes whether there are newer ones. */
  check(): Promise<void>;
  /** For a post while it is drawn. One that missed a check is brought up to date at once. */
  watch(postId: string): () => void;
  loadMore(): Promise<void>;
  change(edit: (posts: Post[]) => Post[]): void;
}

function isNewer(post: Post, than: Post): boolean {
  return post.createdAt === than.createdAt ? post.id > than.id : post.createdAt > than.createdAt;
}

function merge({ posts = [], next, isCopy }: FeedState, first: Page<Post>): Partial<FeedState> | undefined {
  const [top] = posts;
  const last = first.items.at(-1);
  if (!top || !last || isCopy) return undefined;
  const known = first.items.filter((post) => !isNewer(post, top));
  const older = first.next ? posts.filter((post) => isNewer(last, post)) : [];
  if (known.length + older.length === 0) return undefined;
  const hasNewer = known.length < first.items.length;
  return { posts: [...known, ...older], next: older.length > 0 ? next : first.next, hasNewer };
}

export function createFeed({ api, saved }: Pick<Session, 'api' | 'saved'>, id: string): Feed {
  const savedKey = `feed ${id}`;
  const state = createStore<FeedState>({
    posts: undefined,
    next: null,
    isCopy: true,
    hasNewer: false,
    starts: 0,
    error: null,
  });
  const watched = new Set<string>();
  /** The posts that have been fetched since the last check began. */
  const checked = new Set<string>();
  let isUpdateDue = false;
  let changes = 0;
  let turn: Promise<void> = Promise.resolve();

  function show(news: Partial<FeedState>): void {
    state.set({ ...state.get(), ...news });
    if (news.posts) saved.set(savedKey, news.posts.slice(0, SAVED_POSTS)).catch(() => undefined);
  }

  async function fetchSettled(fetchPosts: () => Promise<Page<Post>>): Promise<Page<Post>> {
    for (;;) {
      const before = changes;
      const page = await fetchPosts();
      // A smile or an edit that settled meanwhile is newer than this page.
      if (changes !== before) continue;
      for (const post of page.items) checked.add(post.id);
      return page;
    }
  }

  const fetchPage = (cursor?: string): Promise<Page<Post>> =>
    fetchSettled(() => api(feedApi.list, { params: { id }, query: { cursor } }));

  async function updateWatched(): Promise<void> {
    const due = (state.get().posts ?? []).filter((post) => watched.has(post.id) && !checked.has(post.id));
    for (const ids of chunk(
      due.map((post) => post.id),
      MAX_POSTS_LOOKED_UP,
    )) {
      const { items } = await fetchSettled(() => api(feedApi.lookUp, { body: { ids } }));
      const latest = (post: Post): Post[] =>
        ids.includes(post.id) ? items.filter((item) => item.id === post.id) : [post];
      show({ posts: state.get().posts?.flatMap(latest) });
    }
  }

  /** One fetch at a time, so that a page is never added to a list that it does not continue. */
  function inTurn(work: () => Promise<Partial<FeedState>>): Promise<void> {
    turn = turn.then(work).then(
      (news) => show({ ...news, error: null }),
      (error: unknown) => show({ error }),
    );
    return turn;
  }

  function startFrom({ items, next }: Page<Post>): Partial<FeedState> {
    return { posts: items, next, isCopy: false, hasNewer: false, starts: state.get().starts + 1 };
  }

  saved.get(savedKey, SavedPosts).then(
    (posts) => state.get().posts ?? state.set({ ...state.get(), posts }),
    () => undefined,
  );

  return {
    state,
    refresh: () => inTurn(async () => startFrom(await fetchPage())),
    check: () =>
      inTurn(async () => {
        checked.clear();
        const first = await fetchPage();
        show(merge(state.get(), first) ?? startFrom(first));
        await updateWatched();
        return {};
      }),
    watch(postId) {
      watched.add(postId);
      const { isCopy, error } = state.get();
      if (!checked.has(postId) && !isUpdateDue && !isCopy && !error) {
        isUpdateDue = true;
        void inTurn(async () => {
          isUpdateDue = false;
          await updateWatched();
          return {};
        });
      }
      return () => void watched.delete(postId);
    },
    loadMore() {
      const cursor = state.get().next;
      return inTurn(async () => {
        if (!cursor || cursor !== state.get().next) return {};
        const { items, next } = await fetchPage(cursor);
        return { posts: [...(state.get().posts ?? []), ...items], next };
      });
    },
    change(edit) {
      changes++;
      const { posts } = state.get();
      if (posts) show({ posts: edit(posts) });
    },
  };
}
