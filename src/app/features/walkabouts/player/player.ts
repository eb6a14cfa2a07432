import * as z from 'zod';
import type { Session } from '../../../runtime/session.ts';
import { latestOf } from './editions.ts';
import { createPlaces, type Place, placeIn } from './places.ts';
import { createPlayback, type Transport } from './playback.ts';
import { isOlder, isSame, Programme } from './programme.ts';

export interface Player extends Transport {
  /** Readies a downloaded one, so that a tap sounds at once. Whatever is in the player stays there. */
  prepare(programme: Programme): Promise<void>;
  /** Makes it the current one, paused where it was left. */
  open(programme: Programme): Promise<void>;
  setRate(rate: number): void;
  setStartsOnArrival(isOn: boolean): void;
  /** For while the page's timers may be frozen. */
  checkTime(): void;
  /** Takes a newer edition of what is in the player, or its finished download, and goes on from the same place. */
  renew(programme: Programme, isDownloaded?: boolean): void;
  close(): void;
}

/** Decides which programme is in the player, and in which edition. */
export function createPlayer(session: Session): Player {
  const { saved, ended } = session;
  const { output, update, describe, ...transport } = createPlayback(session, () => void fail());
  const { listening, rate, play, seek } = transport;
  const keep = (key: string, value: unknown): void => void saved.set(key, value).catch(() => undefined);
  const places = session.engine(createPlaces);
  let opening: Programme | undefined;

  /** A stream that fails may only have been replaced. */
  async function fail(): Promise<void> {
    output.unload();
    const programme = listening.get()?.programme;
    const latest = programme && (await latestOf(session, programme));
    if (!latest || listening.get()?.programme !== programme || output.speaker()) return;
    if (latest !== 'withdrawn' && latest.streamUrl !== programme.streamUrl) renew(latest);
    else update({ isPlaying: false, trouble: latest === 'withdrawn' ? latest : 'unreachable' });
  }

  function take(programme: Programme, place: Place | undefined, isPlaying: boolean): void {
    if (!output.holds(programme)) output.unload();
    listening.set({ ...placeIn(programme, place), programme, isPlaying, trouble: undefined });
    keep('player programme', programme);
  }

  async function open(programme: Programme): Promise<void> {
    const { path } = programme;
    opening = programme;
    if (isSame(listening.get()?.programme, programme)) return;
    if (!(path in places.all.get())) await places.recall(path);
    if (opening !== programme) return;
    output.speaker()?.pause();
    take(programme, places.all.get()[path], false);
    seek(listening.get()?.atSec ?? 0);
  }

  async function prepare(programme: Programme): Promise<void> {
    await Promise.all([restored, places.recall(programme.path)]);
    const now = listening.get();
    const isFree = !now || (isSame(now.programme, programme) && !now.isPlaying);
    if (!isFree || output.holds(programme) || ended.aborted) return;
    await output.load(programme, () => listening.get()?.atSec ?? 0);
  }

  function renew(programme: Programme, isDownloaded = false): void {
    const now = listening.get();
    // A screen may show an older saved copy while it fetches the walk.
    if (now?.programme.path !== programme.path || isOlder(programme, now.programme)) return;
    if (isDownloaded && output.isStreaming()) output.unload();
    // A draft's audio has to be fetched before it can play.
    take(programme, now, now.isPlaying && (programme.streamUrl !== null || output.holds(programme)));
    describe();
    if (listening.get()?.isPlaying && !output.speaker()) play();
    else update({});
    if (isDownloaded) prepare(programme).catch(() => undefined);
  }

  async function restore(): Promise<void> {
    rate.set((await saved.get('player rate', z.number().positive())) ?? 1);
    const programme = await saved.get('player programme', Programme);
    if (!programme || opening) return;
    await open(programme);
    void latestOf(session, programme).then(
      (latest) => latest !== 'withdrawn' && !isSame(programme, latest) && renew(latest),
    );
  }

  const restored = restore().catch(() => undefined);
  ended.addEventListener('abort', () => {
    output.unload();
    listening.set(undefined);
  });

  return {
    ...transport,
    prepare,
    open,
    setStartsOnArrival: (startsOnArrival) => update({ startsOnArrival }),
    setRate(wanted) {
      rate.set(wanted);
      output.speaker()?.setRate(wanted);
      keep('player rate', wanted);
    },
    checkTime: () => output.speaker()?.checkTime?.(),
    renew,
    close() {
      update({ startsOnArrival: false });
      output.unload();
      listening.set(undefined);
      keep('player programme', undefined);
    },
  };
}
