import * as z from 'zod';
import { Position } from '../../../../contract/geo.ts';
import { USUAL_LANGUAGE } from '../../../../contract/language/translations.ts';
import type { Walkabout } from '../../../../contract/walkabouts.ts';

/** A seek can land a frame short of where it was aimed. */
const SEEK_SLACK_SEC = 0.05;
/** Within the silence that ends every recording. */
const REACHED_BEFORE_SEC = 0.45;
/** A locked phone tells the time only with each fix. Later than this, the next stop is well under way. */
const REACHED_AFTER_SEC = 10;

const Chapter = Position.extend({ order: z.number(), title: z.string(), startSec: z.number(), endSec: z.number() });
export type Chapter = z.infer<typeof Chapter>;

/** Something to listen to. A walk is one file with its stops as chapters, so it plays on with no help from the page. */
export const Programme = z.object({
  /** The screen that it belongs to. */
  path: z.string(),
  /** A walk's version, with its language unless that is English, or the address of an audio guide. */
  edition: z.string(),
  title: z.string(),
  streamUrl: z.string().nullable(),
  /** The device's files that make it up, once it is downloaded. */
  fileNames: z.array(z.string()),
  /** None for an audio guide. */
  chapters: z.array(Chapter),
});
export type Programme = z.infer<typeof Programme>;

export function programmeOf(walk: Walkabout, path: string): Programme {
  const spoken = walk.stops.filter((stop) => stop.audioUrl);
  const fileNames = spoken.map((stop) => walk.files.find(({ url }) => url === stop.audioUrl)?.sha256 ?? '');
  let endSec = 0;
  const chapters = spoken.map(({ order, title, lat, lon, durationSec }) => {
    const startSec = endSec;
    endSec += durationSec;
    return { order, title, lat, lon, startSec, endSec };
  });
  const edition = walk.language === USUAL_LANGUAGE ? String(walk.version) : `${walk.version} ${walk.language}`;
  return { path, edition, title: walk.title, streamUrl: walk.trackUrl, fileNames, chapters };
}

/** A walk that is withdrawn and published again keeps its edition, but its old stream is gone. */
export function isSame(a: Programme | undefined, b: Programme): boolean {
  return a?.path === b.path && a.edition === b.edition && a.streamUrl === b.streamUrl;
}

export function isOlder(a: Programme, b: Programme): boolean {
  return Number.parseInt(a.edition, 10) < Number.parseInt(b.edition, 10);
}

export function hasSameAudio(a: Programme, b: Programme): boolean {
  return a.streamUrl === b.streamUrl && a.fileNames.join() === b.fileNames.join();
}

export function chapterAt({ chapters }: Programme, atSec: number): Chapter | undefined {
  return chapters.findLast(({ startSec }) => startSec <= atSec + SEEK_SLACK_SEC);
}

export function chapterBeside(
  { chapters }: Programme,
  chapter: Chapter | undefined,
  step: 1 | -1,
): Chapter | undefined {
  return chapter && chapters[chapters.indexOf(chapter) + step];
}

/** The next chapter, if the sound has just come to its start. */
export function chapterReached(programme: Programme, lastSec: number, atSec: number): Chapter | undefined {
  const next = chapterBeside(programme, chapterAt(programme, lastSec), 1);
  return next && atSec >= next.startSec - REACHED_BEFORE_SEC && atSec <= next.startSec + REACHED_AFTER_SEC
    ? next
    : undefined;
}
