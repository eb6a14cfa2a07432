import { useEffect, useEffectEvent } from 'react';
import * as z from 'zod';
import type { Stop, Walkabout } from '../../../contract/walkabouts.ts';
import { type Action, useAction } from '../../runtime/action.ts';
import { useEngine, useSession, useStore } from '../../runtime/context.ts';
import { useDraft } from '../../runtime/draft.ts';
import { createDownloads } from './downloads/downloads.ts';
import { fetchFiles } from './downloads/fetch-files.ts';
import { useListening } from './player/Controls.tsx';
import { createPlayer, type Listening } from './player/player.ts';
import { type Chapter, chapterAt, programmeOf } from './player/programme.ts';

const Order = z.number();

export interface Walking {
  listening: Listening | undefined;
  /** The stop on screen, which follows the player, and its part of the audio if it has any. */
  stop: Stop | undefined;
  chapter: Chapter | undefined;
  /** Shows a stop, and plays it from its start. */
  goTo(order: number): void;
  resume(): void;
  setStartsOnArrival(isOn: boolean): void;
  opening: Pick<Action<[]>, 'isBusy' | 'error'>;
}

export function useWalking(walk: Walkabout, path: string): Walking {
  const session = useSession();
  const player = useEngine(createPlayer);
  const programme = programmeOf(walk, path);
  const listening = useListening(programme);
  const [order, setOrder] = useDraft(`stop of ${path}`, Order, 1);
  const chapterOf = (wanted = 1): Chapter | undefined => programme.chapters.find((each) => each.order === wanted);

  const playingOrder = listening && chapterAt(programme, listening.atSec)?.order;
  // biome-ignore lint/correctness/useExhaustiveDependencies: only the player moving on changes the stop
  useEffect(() => {
    if (playingOrder) setOrder(playingOrder);
  }, [playingOrder]);

  const isDownloaded = useStore(useEngine(createDownloads).all)?.some(({ whole }) => whole?.walk === walk);
  const prepare = useEffectEvent(() => void player.prepare(programme).catch(() => undefined));
  useEffect(() => (isDownloaded ? prepare() : undefined), [isDownloaded]);

  const open = useAction(async (then: () => void) => {
    if (listening) return then();
    // A draft is not public, so it cannot be streamed.
    if (!walk.trackUrl) await fetchFiles(session, walk.files);
    await player.open(programme);
    then();
  });

  function goTo(wanted: number): void {
    const chapter = chapterOf(wanted);
    setOrder(wanted);
    if (chapter) open.run(() => player.play(chapter));
    else if (listening) player.pause();
  }

  const stop = walk.stops.find((each) => each.order === order) ?? walk.stops[0];
  const chapter = chapterOf(stop?.order);
  return {
    listening,
    stop,
    chapter,
    goTo,
    resume: () =>
      open.run(() => {
        const isWithin = chapterAt(programme, player.listening.get()?.atSec ?? 0) === chapter;
        player.play(isWithin ? undefined : chapter);
      }),
    setStartsOnArrival: (isOn) => open.run(() => player.setStartsOnArrival(isOn)),
    opening: open,
  };
}
