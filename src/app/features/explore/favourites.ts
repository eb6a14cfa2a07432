import { omit } from 'es-toolkit';
import * as z from 'zod';
import { isTemporary } from '../../../contract/client.ts';
import { exploreApi } from '../../../contract/explore/api.ts';
import { nextCallOrder } from '../../runtime/call-order.ts';
import { useEngine, useStore } from '../../runtime/context.ts';
import type { Session } from '../../runtime/session.ts';
import { createStore, type Store } from '../../runtime/store.ts';

const KEY = 'favourites';
/** What the server last said, and the taps that it has not heard of yet. */
const Kept = z.object({ stored: z.array(z.string()), wanted: z.record(z.string(), z.boolean()) });
type Kept = z.infer<typeof Kept>;

interface Favourites {
  ids: Store<ReadonlySet<string>>;
  set(id: string, isFavourite: boolean): void;
}

function idsOf({ stored, wanted }: Kept): Set<string> {
  return new Set([...stored, ...Object.keys(wanted)].filter((id) => wanted[id] ?? true));
}

export function createFavourites({ api, saved, live }: Session): Favourites {
  const ids = createStore<ReadonlySet<string>>(new Set());
  let kept: Kept = { stored: [], wanted: {} };
  let isQueued = false;

  function keep(next: Kept): void {
    kept = next;
    const shown = idsOf(kept);
    if (shown.size !== ids.get().size || [...shown].some((id) => !ids.get().has(id))) ids.set(shown);
    saved.set(KEY, kept).catch(() => undefined);
  }

  async function exchange(): Promise<void> {
    isQueued = false;
    const sent = Object.entries(kept.wanted);
    for (const [id, isFavourite] of sent) {
      await api(isFavourite ? exploreApi.addFavourite : exploreApi.removeFavourite, {
        params: { id },
        query: nextCallOrder(),
      }).catch((error: unknown) => (isTemporary(error) ? Promise.reject(error) : undefined));
    }
    const { items } = await api(exploreApi.favourites);
    const settled = sent.filter(([id, isFavourite]) => kept.wanted[id] === isFavourite).map(([id]) => id);
    keep({ stored: items, wanted: omit(kept.wanted, settled) });
  }

  let last: Promise<void> = saved.get(KEY, Kept).then(
    (before) => before && keep({ stored: before.stored, wanted: { ...before.wanted, ...kept.wanted } }),
    () => undefined,
  );

  /** What fails stays wanted, and is sent at the next catch-up. */
  function sync(): void {
    if (!isQueued) last = last.then(exchange).catch(() => undefined);
    isQueued = true;
  }

  sync();
  live.onCatchUp(sync);
  return {
    ids,
    set(id, isFavourite) {
      keep({ ...kept, wanted: { ...kept.wanted, [id]: isFavourite } });
      sync();
    },
  };
}

/** The ids of the user's favourite listings. A change shows at once, offline too. */
export function useFavourites(): { ids: ReadonlySet<string>; set: Favourites['set'] } {
  const favourites = useEngine(createFavourites);
  return { ids: useStore(favourites.ids), set: favourites.set };
}
