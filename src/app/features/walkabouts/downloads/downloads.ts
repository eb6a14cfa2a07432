import { sumBy } from 'es-toolkit';
import * as z from 'zod';
import { Walkabout, walkaboutPath } from '../../../../contract/walkabouts.ts';
import type { Saved } from '../../../runtime/saved.ts';
import type { Session } from '../../../runtime/session.ts';
import { createStore, type Store } from '../../../runtime/store.ts';
import { fetchWalk, isGone } from '../player/editions.ts';
import { createPlayer } from '../player/player.ts';
import { programmeOf } from '../player/programme.ts';
import { fetchFiles } from './fetch-files.ts';
import { planMap, removeMapsExcept } from './walk-map.ts';

const PREFIX = 'download ';

const Download = z.object({
  id: z.string(),
  /** Written only once every part is on the device, and kept until a newer one is. */
  whole: z.object({ walk: Walkabout, sizeBytes: z.number(), savedAt: z.number() }).optional(),
  /** Begun and not finished. */
  partial: Walkabout.optional(),
});

export interface DownloadState extends z.infer<typeof Download> {
  /** Set while it runs. */
  progress?: { doneBytes: number; totalBytes: number };
  error?: unknown;
}

export interface Downloads {
  /** Undefined until the device has been read. */
  all: Store<DownloadState[] | undefined>;
  start(walk: Walkabout): void;
  /** Gives up a download of an earlier version that is under way. */
  restart(walk: Walkabout): Promise<void>;
  /** Keeps what has come so far, for `start` to go on from. */
  cancel(id: string): void;
  remove(id: string): Promise<void>;
}

export function sizeOfFiles({ files }: Walkabout): number {
  return sumBy(files, ({ sizeBytes }) => sizeBytes);
}

export function createDownloads(session: Session): Downloads {
  const { saved, savedShared, device, connection, ended } = session;
  const all = createStore<DownloadState[] | undefined>(undefined);
  const running = new Map<string, { cancel: AbortController; done: Promise<void> }>();
  const find = (id: string): DownloadState => all.get()?.find((each) => each.id === id) ?? { id };
  const placeFor = (walk: Walkabout): Saved => (walk.isPrivate ? saved : savedShared);
  const readAll = async (): Promise<DownloadState[]> =>
    (await Promise.all([savedShared, saved].map((place) => place.list(PREFIX, Download)))).flat();

  function show(id: string, changes: Partial<DownloadState>): void {
    const others = (all.get() ?? []).filter((each) => each.id !== id);
    all.set([...others, { ...find(id), ...changes }].sort((a, b) => a.id.localeCompare(b.id)));
  }

  /** A copy whose files the device has cleared away is not whole any more. */
  async function load(): Promise<void> {
    const records = await readAll();
    const stored = new Set(records.length > 0 ? await (await device.files()).names() : []);
    const isIntact = ({ whole }: DownloadState): boolean =>
      !whole?.walk.files.some(({ sha256 }) => !stored.has(sha256));
    all.set(
      records.map((each) => (isIntact(each) ? each : { id: each.id, partial: each.partial ?? each.whole?.walk })),
    );
  }
  const loading = load().catch(() => all.set([]));

  /** Names first and records second: a file that another window writes in between has its record by then. */
  async function sweep(): Promise<void> {
    const files = await device.files();
    const names = await files.names();
    const walks = (await readAll()).flatMap(({ whole, partial }) => [whole?.walk ?? [], partial ?? []].flat());
    const needed = new Set(walks.flatMap((walk) => walk.files.map(({ sha256 }) => sha256)));
    for (const name of names) if (!needed.has(name)) await files.remove(name);
    await removeMapsExcept(session, async () => (await readAll()).map(({ id }) => id));
  }

  async function download(walk: Walkabout, signal: AbortSignal): Promise<void> {
    const { id } = walk;
    const filesBytes = sizeOfFiles(walk);
    await loading;
    show(id, { error: undefined, progress: { doneBytes: 0, totalBytes: filesBytes } });
    await placeFor(walk).set(PREFIX + id, { id, whole: find(id).whole, partial: walk });
    show(id, { partial: walk });

    // Cancel must answer at once, also while a poor signal holds up the plan.
    const cancelled = new Promise<never>((_, reject) => signal.addEventListener('abort', () => reject(signal.reason)));
    const map = await Promise.race([planMap(session, walk), cancelled]);
    const totalBytes = filesBytes + map.sizeBytes;
    const onBytes = (doneBytes: number): void => show(id, { progress: { doneBytes, totalBytes } });
    await fetchFiles(session, walk.files, { signal, onBytes });
    await map.save(signal, (doneBytes) => onBytes(filesBytes + doneBytes));
    signal.throwIfAborted();

    const whole = { walk, sizeBytes: totalBytes, savedAt: connection.now() };
    await placeFor(walk).set(PREFIX + id, { id, whole });
    show(id, { whole, partial: undefined });
    session.engine(createPlayer).renew(programmeOf(walk, walkaboutPath(id)), true);
    await sweep();
  }

  /** A file that is gone means that the walk has been published again meanwhile. */
  async function downloadLatest(walk: Walkabout, signal: AbortSignal): Promise<void> {
    try {
      await download(walk, signal);
    } catch (error) {
      const latest = isGone(error) ? await fetchWalk(session, walk.id) : walk;
      if (latest.version === walk.version) throw error;
      await downloadLatest(latest, signal);
    }
  }

  function start(walk: Walkabout): void {
    if (running.has(walk.id)) return;
    const cancel = new AbortController();
    const signal = AbortSignal.any([cancel.signal, ended]);
    const done = downloadLatest(walk, signal)
      .catch((error: unknown) => show(walk.id, { error: signal.aborted ? undefined : error }))
      .finally(() => {
        running.delete(walk.id);
        show(walk.id, { progress: undefined });
      });
    running.set(walk.id, { cancel, done });
  }

  async function cancel(id: string): Promise<void> {
    running.get(id)?.cancel.abort();
    await running.get(id)?.done;
  }

  return {
    all,
    start,
    restart: (walk) => cancel(walk.id).then(() => start(walk)),
    cancel: (id) => void cancel(id),
    async remove(id) {
      await cancel(id);
      await Promise.all([saved, savedShared].map((place) => place.remove(PREFIX + id)));
      all.set(all.get()?.filter((each) => each.id !== id));
      await sweep();
    },
  };
}
