import { union } from 'es-toolkit';
import type { Session } from '../../../runtime/session.ts';
import { createStore, type Store, type WritableStore } from '../../../runtime/store.ts';
import { createOutput, type Output } from './output.ts';
import { createPlaces, type Place } from './places.ts';
import { type Chapter, chapterAt, chapterBeside, chapterReached, type Programme } from './programme.ts';

export interface Listening extends Place {
  programme: Programme;
  isPlaying: boolean;
  trouble?: 'unreachable' | 'withdrawn';
}

export interface Transport {
  listening: Store<Listening | undefined>;
  rate: Store<number>;
  /** From the start of `chapter`, or else from where it is. */
  play(chapter?: Chapter): void;
  pause(): void;
  seek(atSec: number): void;
  skip(step: 1 | -1): void;
}

interface Playback extends Transport {
  listening: WritableStore<Listening | undefined>;
  rate: WritableStore<number>;
  output: Output;
  update(changes: Partial<Listening>): void;
  /** Names the current stop on the lock screen. */
  describe(): void;
}

/** Keeps the sound, the screens and the saved place in step, for whichever programme the player has put in. */
export function createPlayback(session: Session, onFailure: () => void): Playback {
  const listening = createStore<Listening | undefined>(undefined);
  const rate = createStore(1);
  const places = session.engine(createPlaces);
  const currentChapter = (now = listening.get()): Chapter | undefined => now && chapterAt(now.programme, now.atSec);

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
    sound(now).catch(onFailure);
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
    onError: onFailure,
    onSkip: skip,
    onEnd() {
      output.unload();
      update({ isPlaying: false, isFinished: true, atSec: 0 });
    },
  });

  return { listening, rate, play, pause, seek, skip, output, update, describe };
}
