import { union } from 'es-toolkit';
import * as z from 'zod';
import type { Session } from '../../../runtime/session.ts';
import { createStore, type Store } from '../../../runtime/store.ts';
import { latestOf } from './editions.ts';
import { createOutput } from './output.ts';
import { createPlaces, type Place, placeIn } from './places.ts';
import { type Chapter, chapterAt, chapterBeside, chapterReached, isSame, Programme } from './programme.ts';

export interface Listening extends Place {
  programme: Programme;
  isPlaying: boolean;
  trouble?: 'unreachable' | 'withdrawn';
}

export interface Player {
  listening: Store<Listening | undefined>;
  rate: Store<number>;
  /** Readies a downloaded one, so that a tap sounds at once. Whatever is in the player stays there. */
  prepare(programme: Programme): Promise<void>;
  /** Makes it the current one, paused where it was left. */
  open(programme: Programme): Promise<void>;
  /** From the start of `chapter`, or else from where it is. */
  play(chapter?: Chapter): void;
  pause(): void;
  seek(atSec: number): void;
  skip(step: 1 | -1): void;
  setRate(rate: number): void;
  setStartsOnArrival(isOn: boolean): void;
  /** For while the page's timers may be frozen. */
  checkTime(): void;
  /** Takes a newer edition of what is in the player, or its finished download, and goes on from the same place. */
  renew(programme: Programme, isDownloaded?: boolean): void;
  close(): void;
}

export function createPlayer(session: Session): Player {
  const { saved, ended } = session;
  const listening = createStore<Listening | undefined>(undefined);
  const rate = createStore(1);
  const keep = (key: string, value: unknown): void => void saved.set(key, value).catch(() => undefined);
  const currentChapter = (now = listening.get()): Chapter | undefined => now && chapterAt(now.programme, now.atSec);
  const places = session.engine(createPlaces);
  let opening: Programme | undefined;

  function describe(): void {
    const album = listening.get()?.programme.title ?? '';
    output.speaker()?.describe({ title: currentChapter()?.title ?? album, album });
  }

  function update(changes: Partial<Listening>): void {
    const before = listening.get();
    if (!before) return;
    const now = { ...before, ...changes };
    const chapter = currentChapter(now);
    if (now.isPlaying && now.isFinished) Object.assign(now, { isFinished: false, started: [] });
    if (now.isPlaying && chapter) now.started = union(now.started, [chapter.order]);
    listening.set(now);
    if (chapter !== currentChapter(before)) describe();
    const isTick = now.isPlaying && 'durationSec' in changes && Math.floor(now.atSec) === Math.floor(before.atSec);
    if (!isTick) places.keep(now.programme.path, now);
  }

  function seek(atSec: number): void {
    update({ atSec });
    output.speaker()?.seek(atSec);
  }

  function pause(): void {
    update({ isPlaying: false });
    output.speaker()?.pause();
  }

  /** A stream that fails may only have been replaced. */
  async function fail(): Promise<void> {
    output.unload();
    const programme = listening.get()?.programme;
    const latest = programme && (await latestOf(session, programme));
    if (!latest || listening.get()?.programme !== programme || output.speaker()) return;
    if (latest !== 'withdrawn' && latest.streamUrl !== programme.streamUrl) renew(latest);
    else update({ isPlaying: false, trouble: latest === 'withdrawn' ? latest : 'unreachable' });
  }

  async function sound({ programme }: Listening): Promise<void> {
    // With nothing awaited first, a tap reaches the speaker as a tap, which Safari insists on.
    const speaker = output.speaker() ?? (await output.load(programme, () => listening.get()?.atSec ?? 0));
    if (!speaker || !listening.get()?.isPlaying) return;
    speaker.setRate(rate.get());
    describe();
    if (!(await speaker.play()) && speaker === output.speaker()) update({ isPlaying: false });
  }

  function play(chapter?: Chapter): void {
    const now = listening.get();
    if (!now) return;
    if (chapter) output.speaker()?.seek(chapter.startSec);
    update({ isPlaying: true, trouble: undefined, atSec: chapter?.startSec ?? now.atSec });
    sound(now).catch(fail);
  }

  function skip(step: 1 | -1): void {
    const now = listening.get();
    const chapter = now && chapterBeside(now.programme, currentChapter(), step);
    if (chapter) play(chapter);
    else if (step === -1) seek(0);
  }

  function onTime(atSec: number, durationSec: number): void {
    const now = listening.get();
    const next = now?.startsOnArrival && now.isPlaying ? chapterReached(now.programme, now.atSec, atSec) : undefined;
    if (!next) {
      update({ atSec, durationSec });
      return;
    }
    output.speaker()?.pause();
    output.speaker()?.seek(next.startSec);
    update({ isPlaying: false, atSec: next.startSec });
  }

  const output = createOutput(session, {
    onTime,
    // A headset's button must not start a walk that is only prepared, since no control would show.
    onPlaying: (isPlaying) => (listening.get() ? update({ isPlaying }) : pause()),
    onError: () => void fail(),
    onSkip: skip,
    onEnd() {
      output.unload();
      update({ isPlaying: false, isFinished: true, atSec: 0 });
    },
  });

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
    if (now?.programme.path !== programme.path || Number(programme.edition) < Number(now.programme.edition)) return;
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
    listening,
    rate,
    prepare,
    open,
    play,
    pause,
    seek,
    skip,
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
