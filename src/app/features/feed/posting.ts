import { v4 as uuid } from 'uuid';
import { isTemporary } from '../../../contract/client.ts';
import { feedApi, isPostDeleted, type Post, PostContent } from '../../../contract/feed.ts';
import { nextCallOrder } from '../../runtime/call-order.ts';
import type { Session } from '../../runtime/session.ts';
import { createCompositions } from './compositions.ts';
import { type Draft, isStoredAs, screenOf } from './drafts.ts';
import { createFeeds } from './feeds.ts';

export interface Outcome {
  draft: Draft;
  isStored: boolean;
}

/** Sends posts and edits, and holds each until the server has confirmed it. None is sent again unasked. */
export interface Posting {
  onOutcome(listener: (outcome: Outcome) => void): () => void;
  /** Moves a screen's draft to an id of its own, so that what is written there next is another post. */
  publish(screen: string, draft: Draft): Promise<void>;
  send(draft: Draft): Promise<void>;
}

export function createPosting(session: Session): Posting {
  const compositions = session.engine(createCompositions);
  const feeds = session.engine(createFeeds);
  const listeners = new Set<(outcome: Outcome) => void>();

  function announce(outcome: Outcome): void {
    if (!session.ended.aborted) for (const listener of listeners) listener(outcome);
  }

  function confirm(draft: Draft, post: Post): void {
    feeds.show(post);
    compositions.clear(screenOf(post.id));
    announce({ draft, isStored: true });
  }

  async function send(draft: Draft): Promise<void> {
    const { id } = draft;
    compositions.change(screenOf(id), { draft: { ...draft, isSent: true }, isSending: true, sendError: undefined });
    try {
      const body = PostContent.parse(draft);
      confirm(draft, await session.api(feedApi.save, { params: { id }, query: nextCallOrder(), body }));
    } catch (sendError) {
      compositions.change(screenOf(id), { isSending: false, sendError });
      if (isPostDeleted(sendError)) feeds.forget(id);
      announce({ draft, isStored: false });
    }
  }

  /** A post whose reply was lost may be there all the same. */
  function lookForUnconfirmed(): void {
    for (const [screen, before] of Object.entries(compositions.all.get())) {
      const draft = before?.draft;
      if (!draft?.isSent || before?.isSending || before?.photo) continue;
      if (before?.sendError && !isTemporary(before.sendError)) continue;
      session.api(feedApi.get, { params: { id: draft.id } }).then(
        (post) => compositions.all.get()[screen] === before && isStoredAs(draft, post) && confirm(draft, post),
        () => undefined,
      );
    }
  }

  session.live.onCatchUp(lookForUnconfirmed);
  void compositions.loadAll().then(lookForUnconfirmed);

  return {
    onOutcome(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    send,
    publish(screen, draft) {
      const sending = send({ ...draft, id: uuid(), isNew: true, isPhotoNew: false });
      compositions.clear(screen);
      return sending;
    },
  };
}
