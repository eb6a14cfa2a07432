import { useEffect, useEffectEvent } from 'react';
import * as z from 'zod';
import type { Stop, Walkabout } from '../../../contract/walkabouts.ts';
import { type Action, useAction } from '../../runtime/action.ts';
import { useEngine, useSession, useStore } from '../../runtime/context.ts';
import { useDraft } from '../../runtime/draft.ts';
import { createDownloads } from './downloads/downloads.ts';
import { fetchFiles } from './downloads/fetch-files.ts';
import { useListening, usePlace } from './player/listening.ts';
import type { Place } from './player/places.ts';
import type { Listening } from './player/playback.ts';
import { createPlayer } from './player/player.ts';
import { type Chapter, chapterAt, programmeOf } from './player/programme.ts';
import { stopKeyOf } from './private-walk.ts';

/** A private walk that is made again has a new version, and starts again. A bare number was saved with none. */
const Picked = z.union([
  z.object({ order: z.number(), version: z.number().optional() }),
  z.number().transform((order) => ({ order, version: undefined })),
]);

export interface Walking {
  listening: Listening | undefined;
  /** How far it has been heard, also while it is not in the player. */
  place: Place | undefined;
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
  const place = usePlace(programme);
  const chapterOf = (wanted = 1): Chapter | undefined => programme.chapters.find((each) => each.order === wanted);

  // The player knows nothing of a stop with no audio, so being at one is kept here.
  const [picked, setPicked] = useDraft<z.infer<typeof Picked> | null>(stopKeyOf(path), Picked, null);
  const isSilent = picked && (picked.version ?? walk.version) === walk.version && !chapterOf(picked.order);
  const onPlaying = useEffectEvent(() => setPicked(null));
  useEffect(() => (listening?.isPlaying ? onPlaying() : undefined), [listening?.isPlaying]);

  const isDownloaded = useStore(useEngine(createDownloads).all)?.some(({ whole }) => whole?.walk === walk);
  const prepare = useEffectEvent(() => void player.prepare(programme).catch(() => undefined));
  useEffect(() => (isDownloaded ? prepare() : undefined), [isDownloaded]);

  const open = useAction(async (then: () => void) => {
    // A draft is not public, so it cannot be streamed.
    if (!walk.trackUrl) await fetchFiles(session, walk.files);
    if (!listening) await player.open(programme);
    then();
  });

  function goTo(order: number): void {
    const chapter = chapterOf(order);
    setPicked(chapter ? null : { order, version: walk.version });
    if (chapter) open.run(() => player.play(chapter));
    else if (listening) player.pause();
  }

  function setStartsOnArrival(isOn: boolean): void {
    if (isOn) session.device.location.askForPrecise?.();
    open.run(() => player.setStartsOnArrival(isOn));
  }

  const order = isSilent ? picked.order : place && chapterAt(programme, place.atSec)?.order;
  const stop = walk.stops.find((each) => each.order === order) ?? walk.stops[0];
  const chapter = chapterOf(stop?.order);
  const resume = (): void => open.run(() => player.play());
  return { listening, place, stop, chapter, goTo, resume, setStartsOnArrival, opening: open };
}
