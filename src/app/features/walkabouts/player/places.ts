import * as z from 'zod';
import type { Session } from '../../../runtime/session.ts';
import { createStore, type Store } from '../../../runtime/store.ts';
import { type Chapter, chapterAt, Programme } from './programme.ts';

/** How far a programme has been heard. */
export const Place = z.object({
  edition: z.string(),
  atSec: z.number(),
  durationSec: z.number(),
  /** The stops that have begun to play, by `order`. */
  started: z.array(z.number()),
  isFinished: z.boolean(),
  /** Waits at the end of each stop, instead of playing straight through. */
  startsOnArrival: z.boolean(),
  /** What the times and numbers above refer to. */
  programme: Programme.optional(),
});
export type Place = z.infer<typeof Place>;

const fileOf = ({ chapters, fileNames }: Programme, chapter: Chapter): string | undefined =>
  fileNames[chapters.indexOf(chapter)];

/** Stops have no ids, so one is found again by its name, its spot and its recording. */
function findAgain(stop: Chapter, from: Programme, to: Programme): Chapter | undefined {
  const likeness = (each: Chapter): number =>
    Number(each.title === stop.title) +
    Number(each.lat === stop.lat && each.lon === stop.lon) +
    Number(fileOf(to, each) === fileOf(from, stop));
  const best = Math.max(1, ...to.chapters.map(likeness));
  const alike = to.chapters.filter((each) => likeness(each) === best);
  return alike.find(({ order }) => order === stop.order) ?? alike[0];
}

/** The same place in another edition: the same second if the stop's audio is unchanged, else its start, else the next stop's. */
export function placeIn(programme: Programme, kept: Place | undefined): Place {
  const { edition } = programme;
  if (kept?.edition === edition) return kept;
  const fresh = { edition, atSec: 0, durationSec: 0, started: [], isFinished: false, startsOnArrival: false };
  const before = kept?.programme ?? programme;
  const stop = kept && chapterAt(before, kept.atSec);
  if (!kept || !stop || kept.isFinished) return fresh;
  const again = (each: Chapter): Chapter[] => [findAgain(each, before, programme) ?? []].flat();
  const started = before.chapters.filter(({ order }) => kept.started.includes(order)).flatMap(again);
  const [same] = again(stop);
  const isUnchanged = same && kept.programme && fileOf(programme, same) === fileOf(before, stop);
  const next = before.chapters.slice(before.chapters.indexOf(stop)).flatMap(again)[0] ?? started.at(-1);
  return {
    ...fresh,
    atSec: (next?.startSec ?? 0) + (isUnchanged ? Math.max(0, kept.atSec - stop.startSec) : 0),
    started: started.map(({ order }) => order),
    startsOnArrival: kept.startsOnArrival,
  };
}

export interface Places {
  /** By path. One is here once it has been recalled or kept. */
  all: Store<Record<string, Place | undefined>>;
  recall(path: string): Promise<void>;
  keep(path: string, place: Place): void;
}

/** Each place outlasts the player and the app, and is the only record of which stop a spoken walk is at. */
export function createPlaces({ saved }: Session): Places {
  const all = createStore<Record<string, Place | undefined>>({});
  return {
    all,
    async recall(path) {
      const kept = await saved.get(`progress ${path}`, Place).catch(() => undefined);
      if (!(path in all.get())) all.set({ ...all.get(), [path]: kept });
    },
    keep(path, place) {
      const kept = Place.parse(place);
      all.set({ ...all.get(), [path]: kept });
      saved.set(`progress ${path}`, kept).catch(() => undefined);
    },
  };
}
