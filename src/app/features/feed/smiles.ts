import { omit } from 'es-toolkit';
import { feedApi, type Post } from '../../../contract/feed.ts';
import { nextCallOrder } from '../../runtime/call-order.ts';
import type { Session } from '../../runtime/session.ts';
import { createStore, type Store } from '../../runtime/store.ts';

type Settled = Pick<Post, 'smiled' | 'smileCount'>;

export interface Smiles {
  /** By post, what the person last tapped and the server has yet to confirm. */
  wanted: Store<Record<string, boolean>>;
  /** One request runs for a post, and the last tap waits for it. A failure takes the tap back. */
  want(postId: string, smiled: boolean): Promise<void>;
}

export function withWanted(post: Settled, smiled = post.smiled): Settled {
  return { smiled, smileCount: post.smileCount + Number(smiled) - Number(post.smiled) };
}

export function createSmiles(api: Session['api'], onSettled: (postId: string, settled: Settled) => void): Smiles {
  const wanted = createStore<Record<string, boolean>>({});
  return {
    wanted,
    async want(id, first) {
      const isSending = id in wanted.get();
      wanted.set({ ...wanted.get(), [id]: first });
      if (isSending) return;
      try {
        for (let smiled = first; ; smiled = !smiled) {
          const { smileCount } = await api(smiled ? feedApi.smile : feedApi.unsmile, {
            params: { id },
            query: nextCallOrder(),
          });
          onSettled(id, { smiled, smileCount });
          if (wanted.get()[id] === smiled) return;
        }
      } finally {
        wanted.set(omit(wanted.get(), [id]));
      }
    },
  };
}
