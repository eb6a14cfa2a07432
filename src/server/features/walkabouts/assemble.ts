import { subtle } from 'node:crypto';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { chunk, compact, sumBy, uniq } from 'es-toolkit';
import { AUDIO_BYTES_PER_SEC } from '../../../contract/audio.ts';
import type { Language } from '../../../contract/language/languages.ts';
import { msg } from '../../../contract/language/words.ts';
import { invalid } from '../../../contract/problem.ts';
import { type Draft, MAX_WALK_AUDIO_MIN, routeAlong, walkMinutes } from '../../../contract/walkabouts/drafts.ts';
import { draftIn } from '../../../contract/walkabouts/languages.ts';
import { STOP_PICTURE_PX, type Walkabout, WalkaboutSummary } from '../../../contract/walkabouts.ts';
import type { Context } from '../../context.ts';
import { readMedia } from '../media/index.ts';
import { routeThrough } from './routes.ts';

const FILES_AT_ONCE = 4;

export function urlsOf({ stops }: Draft): string[] {
  return uniq(
    stops.flatMap(({ audio, imageUrl, translations = {} }) =>
      compact([audio?.url, imageUrl, ...Object.values(translations).map((words) => words.audio?.url)]),
    ),
  );
}

type WalkFile = Walkabout['files'][number];

// A walk's audio may be 100 MB, which is too much to hash or to copy in one turn of the event loop.

async function readFiles(ctx: Context, draft: Draft): Promise<{ files: WalkFile[]; recordings: Buffer[] }> {
  const contents = new Map<string | undefined, Buffer>();
  const recordings = (): Buffer[] => draft.stops.map(({ audio }) => contents.get(audio?.url) ?? Buffer.alloc(0));
  async function read(url: string): Promise<WalkFile> {
    const bytes = await readMedia(ctx, url, STOP_PICTURE_PX);
    contents.set(url, bytes);
    if (sumBy(recordings(), ({ length }) => length) > MAX_WALK_AUDIO_MIN * 60 * AUDIO_BYTES_PER_SEC)
      throw invalid(
        'stops',
        msg('A walkabout holds at most {hours, plural, one {# hour} other {# hours}} of audio.', {
          hours: MAX_WALK_AUDIO_MIN / 60,
        }),
      );
    return { url, sizeBytes: bytes.length, sha256: Buffer.from(await subtle.digest('SHA-256', bytes)).toString('hex') };
  }
  const files: WalkFile[] = [];
  for (const urls of chunk(urlsOf(draft), FILES_AT_ONCE)) files.push(...(await Promise.all(urls.map(read))));
  return { files, recordings: recordings() };
}

export async function joinRecordings(recordings: Buffer[]): Promise<Buffer> {
  const track = Buffer.alloc(sumBy(recordings, ({ length }) => length));
  let filled = 0;
  for (const recording of recordings) {
    filled += recording.copy(track, filled);
    await nextTurn();
  }
  return track;
}

/** A draft as travellers read it in one language, and the audio of its stops in order. */
export async function assemble(
  ctx: Context,
  known: Pick<Walkabout, 'id' | 'regionId' | 'version' | 'isPrivate'>,
  whole: Draft,
  language?: Language,
): Promise<{ walkabout: Walkabout; recordings: Buffer[] }> {
  const draft = draftIn(whole, language);
  const [first] = draft.stops;
  if (!first) throw invalid('stops', msg('Add a stop first.'));
  const [{ files, recordings }, way] = await Promise.all([
    readFiles(ctx, draft),
    draft.line ? routeAlong(draft.line) : routeThrough(ctx, known.regionId, draft.stops),
  ]);
  const stops = draft.stops.map(({ audio, ...stop }, index) => ({
    ...stop,
    order: index + 1,
    audioUrl: audio?.url ?? null,
    durationSec: (recordings[index]?.length ?? 0) / AUDIO_BYTES_PER_SEC,
  }));
  const walkabout = {
    ...known,
    ...way,
    language: draft.language,
    title: draft.title,
    description: draft.description,
    durationMin: walkMinutes(
      way.distanceM,
      stops.map((stop) => stop.durationSec),
    ),
    stops,
    stopCount: stops.length,
    start: { lat: first.lat, lon: first.lon },
    imageUrl: stops.find((stop) => stop.imageUrl)?.imageUrl ?? null,
    trackUrl: null,
    files,
  };
  return { walkabout, recordings };
}

export function publishedColumns(walkabout: Walkabout): { published: string; summary: string } {
  return { published: JSON.stringify(walkabout), summary: JSON.stringify(WalkaboutSummary.parse(walkabout)) };
}
