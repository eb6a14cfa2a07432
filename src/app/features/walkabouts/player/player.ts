import { union } from 'es-toolkit';
import * as z from 'zod';
import type { Session } from '../../../runtime/session.ts';
import { createStore, type Store } from '../../../runtime/store.ts';
import { createOutput } from './output.ts';
import { type Chapter, chapterAt, chapterBeside, isSame, Programme } from './programme.ts';

/** Within the silence that ends every recording. */
const HOLD_BEFORE_END_SEC = 0.45;
/** Later than this, the page was asleep at the stop's end, and the next stop is well under way. */
const HOLD_AFTER_END_SEC = 1;
const CANNOT_PLAY = 'The audio couldn’t be played. Check your connection, then press play.';

const Progress = z.object({
  edition: z.string(),
  atSec: z.number(),
  durationSec: z.number(),
  /** The stops that have begun to play, by `order`. */
  started: z.array(z.number()),
  isFinished: z.boolean(),
  /** Waits at the end of each stop, instead of playing straight through. */
  startsOnArrival: z.boolean(),
});
type Progress = z.infer<typeof Progress>;

export interface Listening extends Progress {
  programme: Programme;
  isPlaying: boolean;
  error?: string;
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
  /** Goes over from the stream to a download that has just finished. */
  reload(path: string): void;
  close(): void;
}

export function createPlayer(session: Session): Player {
  const { saved, ended } = session;
  const listening = createStore<Listening | undefined>(undefined);
  const rate = createStore(1);
  const keep = (key: string, value: unknown): void => void saved.set(key, value).catch(() => undefined);
  const currentChapter = (now = listening.get()): Chapter | undefined => now && chapterAt(now.programme, now.atSec);
  const progresses = new Map<string, Progress | undefined>();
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
    if (isTick) return;
    progresses.set(now.programme.path, Progress.parse(now));
    keep(`progress ${now.programme.path}`, progresses.get(now.programme.path));
  }

  function seek(atSec: number): void {
    update({ atSec });
    output.speaker()?.seek(atSec);
  }

  function pause(): void {
    update({ isPlaying: false });
    output.speaker()?.pause();
  }

  function fail(): void {
    output.unload();
    update({ isPlaying: false, error: CANNOT_PLAY });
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
    if (chapter) seek(chapter.startSec);
    update({ isPlaying: true, error: undefined });
    sound(now).catch(fail);
  }

  function skip(step: 1 | -1): void {
    const now = listening.get();
    const chapter = now && chapterBeside(now.programme, currentChapter(), step);
    if (chapter) play(chapter);
    else if (step === -1) seek(0);
  }

  function onTime(atSec: number, durationSec: number): void {
    const [now, chapter] = [listening.get(), currentChapter()];
    const next = now?.startsOnArrival && now.isPlaying ? chapterBeside(now.programme, chapter, 1) : undefined;
    if (!next || atSec < next.startSec - HOLD_BEFORE_END_SEC || atSec > next.startSec + HOLD_AFTER_END_SEC) {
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
    onError: fail,
    onSkip: skip,
    onEnd() {
      output.unload();
      update({ isPlaying: false, isFinished: true, atSec: 0 });
    },
  });

  async function recall({ path }: Programme): Promise<void> {
    const kept = await saved.get(`progress ${path}`, Progress).catch(() => undefined);
    if (!progresses.has(path)) progresses.set(path, kept);
  }

  async function open(programme: Programme): Promise<void> {
    const { path, edition } = programme;
    opening = programme;
    if (isSame(listening.get()?.programme, programme)) return;
    if (!progresses.has(path)) await recall(programme);
    if (opening !== programme) return;
    if (!output.holds(programme)) output.unload();
    const kept = progresses.get(path);
    const fresh = { edition, atSec: 0, durationSec: 0, started: [], isFinished: false, startsOnArrival: false };
    listening.set({ ...(kept?.edition === edition ? kept : fresh), programme, isPlaying: false });
    output.speaker()?.seek(listening.get()?.atSec ?? 0);
    keep('player programme', programme);
  }

  async function restore(): Promise<void> {
    rate.set((await saved.get('player rate', z.number().positive())) ?? 1);
    const programme = await saved.get('player programme', Programme);
    if (programme && !opening) await open(programme);
  }

  const restored = restore().catch(() => undefined);
  ended.addEventListener('abort', () => {
    output.unload();
    listening.set(undefined);
  });

  return {
    listening,
    rate,
    async prepare(programme) {
      await Promise.all([restored, recall(programme)]);
      const now = listening.get();
      const isFree = !now || (isSame(now.programme, programme) && !now.isPlaying);
      if (!isFree || output.holds(programme) || ended.aborted) return;
      await output.load(programme, () => listening.get()?.atSec ?? 0);
    },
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
    reload(path) {
      const now = listening.get();
      if (now?.programme.path !== path || !output.isStreaming()) return;
      output.unload();
      if (now.isPlaying) play();
    },
    close() {
      output.unload();
      listening.set(undefined);
      keep('player programme', undefined);
    },
  };
}
