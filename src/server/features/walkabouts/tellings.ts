import { pick } from 'es-toolkit';
import { AUDIO_TYPE } from '../../../contract/audio.ts';
import type { Language } from '../../../contract/language/languages.ts';
import { translatedLanguagesOf } from '../../../contract/walkabouts/languages.ts';
import type { Telling, Walkabout } from '../../../contract/walkabouts.ts';
import type { Context } from '../../context.ts';
import type { WalkaboutRow } from '../../db/tables/walkabouts.ts';
import { storeFile } from '../media/index.ts';
import { assemble, joinRecordings } from './assemble.ts';
import { publishedOf, tellingsOf } from './files.ts';

export function assembleDraft(ctx: Context, row: WalkaboutRow, language?: Language): ReturnType<typeof assemble> {
  const known = { id: row.id, regionId: row.regionId, version: row.revision, isPrivate: false };
  return assemble(ctx, known, JSON.parse(row.draft), language);
}

const audioOf = ({ stops }: Telling): string => stops.map(({ audioUrl }) => audioUrl).join();

/** The draft in all its languages. Those with the same audio share a track, also with what was published before. */
export async function assembleForPublishing(ctx: Context, editorId: string, row: WalkaboutRow): Promise<Walkabout> {
  const tracks = new Map(tellingsOf(publishedOf(row)).map((each) => [audioOf(each), each.trackUrl]));

  async function withTrack(language?: Language): Promise<Walkabout> {
    const { walkabout, recordings } = await assembleDraft(ctx, row, language);
    const audio = audioOf(walkabout);
    const trackUrl =
      tracks.get(audio) ?? (await storeFile(ctx, editorId, AUDIO_TYPE, await joinRecordings(recordings)));
    tracks.set(audio, trackUrl);
    return { ...walkabout, trackUrl };
  }

  const walk = await withTrack();
  // One at a time, since each holds all its audio in memory.
  for (const language of translatedLanguagesOf(JSON.parse(row.draft))) {
    const told = pick(await withTrack(language), ['title', 'description', 'durationMin', 'stops', 'trackUrl', 'files']);
    walk.translations = { ...walk.translations, [language]: told };
  }
  return walk;
}
