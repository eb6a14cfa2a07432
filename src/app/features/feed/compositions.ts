import { isTemporary } from '../../../contract/client.ts';
import { feedApi } from '../../../contract/feed.ts';
import { mediaApi } from '../../../contract/media.ts';
import { draftKeyOf } from '../../runtime/draft.ts';
import type { Session } from '../../runtime/session.ts';
import { createStore, type Store } from '../../runtime/store.ts';
import { Draft, EMPTY_DRAFT, NEW_POST, screenOf, WaitingPhoto, waitingPhotoKey } from './drafts.ts';

/** All that a Compose screen shows. */
export interface Composition {
  /** Null until something is changed. */
  draft: Draft | null;
  /** Chosen, and not uploaded yet. */
  photo: Blob | null;
  photoError?: unknown;
  isSending?: boolean;
  sendError?: unknown;
}

/** Drafts and their uploads, by the address of their screen. They carry on when that screen is left. */
export interface Compositions {
  /** A screen is missing until what was saved for it has been read. */
  all: Store<Record<string, Composition | undefined>>;
  load(screen: string): Promise<void>;
  /** Loads the draft of every post that has an id. */
  loadAll(): Promise<void>;
  change(screen: string, changes: Partial<Composition>): void;
  /** Uploads at once, so that a bad photo is refused early and a HEIC can be previewed. */
  setPhoto(screen: string, photo: Blob | null): void;
  clear(screen: string): void;
}

export function createCompositions({ api, saved, connection, ended }: Session): Compositions {
  const all = createStore<Record<string, Composition | undefined>>({});
  const uploads = new Map<string, AbortController>();

  function keep(key: string, value: unknown): void {
    if (value === undefined) return;
    (value === null ? saved.remove(draftKeyOf(key)) : saved.set(draftKeyOf(key), value)).catch(() => undefined);
  }

  function change(screen: string, changes: Partial<Composition>): void {
    all.set({ ...all.get(), [screen]: { draft: null, photo: null, ...all.get()[screen], ...changes } });
    keep(screen, changes.draft);
    keep(waitingPhotoKey(screen), changes.photo);
  }

  async function untouchedAt(screen: string): Promise<Draft> {
    if (screen === NEW_POST) return EMPTY_DRAFT;
    return Draft.parse(await api(feedApi.get, { params: { id: screen.slice(screenOf('').length) } }));
  }

  async function upload(screen: string): Promise<void> {
    const file = all.get()[screen]?.photo;
    if (!file || uploads.has(screen) || !connection.isOnline.get()) return;
    const stop = new AbortController();
    uploads.set(screen, stop);
    change(screen, { photoError: undefined });
    try {
      const { url } = await api(mediaApi.upload, { file, signal: AbortSignal.any([stop.signal, ended]) });
      const base = all.get()[screen]?.draft ?? (await untouchedAt(screen));
      const draft = { ...(all.get()[screen]?.draft ?? base), photoUrl: url, isPhotoNew: true };
      if (!stop.signal.aborted) change(screen, { draft, photo: null });
    } catch (photoError) {
      if (!stop.signal.aborted) change(screen, isTemporary(photoError) ? { photoError } : { photoError, photo: null });
    } finally {
      if (!stop.signal.aborted) uploads.delete(screen);
    }
  }

  function setPhoto(screen: string, photo: Blob | null): void {
    uploads.get(screen)?.abort();
    uploads.delete(screen);
    change(screen, { photo, photoError: undefined });
    void upload(screen);
  }

  async function load(screen: string): Promise<void> {
    const [draft = null, photo = null] = await Promise.all([
      saved.get(draftKeyOf(screen), Draft),
      saved.get(draftKeyOf(waitingPhotoKey(screen)), WaitingPhoto),
    ]).catch(() => []);
    all.set({ [screen]: { draft, photo }, ...all.get() });
    void upload(screen);
  }

  const stopWatching = connection.isOnline.subscribe(() => Object.keys(all.get()).forEach(upload));
  ended.addEventListener('abort', stopWatching);

  return {
    all,
    load,
    async loadAll() {
      const drafts = await saved.list(draftKeyOf(screenOf('')), Draft).catch(() => []);
      await Promise.all(drafts.map(({ id }) => load(screenOf(id))));
    },
    change,
    setPhoto,
    clear(screen) {
      setPhoto(screen, null);
      change(screen, { draft: null, isSending: false, sendError: undefined });
    },
  };
}
