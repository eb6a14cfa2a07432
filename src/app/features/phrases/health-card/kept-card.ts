import { useState } from 'react';
import { EMPTY_CARD } from '../../../../contract/phrases/health-card.ts';
import { HealthCard } from '../../../../contract/phrases.ts';
import { useEngine, useStore } from '../../../runtime/context.ts';
import { openSaved } from '../../../runtime/saved.ts';
import type { Session } from '../../../runtime/session.ts';
import { createStore, type Store } from '../../../runtime/store.ts';
import { lastUserKey } from '../../../runtime/user-keys.ts';

/** It is no copy of anything on the server, so an expired session leaves it. */
const KEY = 'health card';

interface KeptCard {
  /** No data while it is being read. One that cannot be read is not taken for empty, lest an edit replace it. */
  state: Store<{ data: HealthCard | undefined; error: unknown }>;
  read(): void;
  save(card: HealthCard): Promise<void>;
}

function keepCard({ saved }: Pick<Session, 'saved'>): KeptCard {
  const state = createStore<ReturnType<KeptCard['state']['get']>>({ data: undefined, error: undefined });
  function read(): void {
    saved.get(KEY, HealthCard).then(
      (card) => state.set({ data: card ?? EMPTY_CARD, error: undefined }),
      (error: unknown) => state.set({ data: undefined, error }),
    );
  }
  read();
  return {
    state,
    read,
    save(card) {
      state.set({ data: card, error: undefined });
      return saved.set(KEY, card);
    },
  };
}

export interface OwnCard extends Pick<KeptCard, 'save'> {
  data: HealthCard | undefined;
  error: unknown;
  retry(): void;
}

export function useHealthCard(): OwnCard {
  const { state, read, save } = useEngine(keepCard);
  return { ...useStore(state), retry: read, save };
}

/** With nobody signed in: the card that an expired session left. Its owner may be in no state to type a password. */
export function useLeftCard(): OwnCard {
  const [{ state, read, save }] = useState(() => keepCard({ saved: openSaved(lastUserKey()) }));
  return { ...useStore(state), retry: read, save };
}
