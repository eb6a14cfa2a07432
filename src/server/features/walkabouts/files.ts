import { uniq } from 'es-toolkit';
import * as z from 'zod';
import { msg, type Values, type Words } from '../../../contract/language/words.ts';
import { invalid, Problem } from '../../../contract/problem.ts';
import { type Draft, nameOfStop } from '../../../contract/walkabouts/drafts.ts';
import type { Telling, Walkabout } from '../../../contract/walkabouts.ts';
import { DAY_MS } from '../../clock.ts';
import type { Context } from '../../context.ts';
import type { Transaction } from '../../db/db.ts';
import type { WalkaboutRow } from '../../db/tables/walkabouts.ts';
import { defineJob } from '../../jobs/jobs.ts';
import { attachMedia, moveMedia, removeMedia } from '../media/index.ts';
import { urlsOf } from './assemble.ts';

export const PUBLIC_FILES = 'walkabout';
export const DRAFT_FILES = 'walkabout-draft';
export const FORMER_TRACKS = 'walkabout-former';

/** Another editor's unsaved version may still use a file that was dropped. */
const DROPPED_FILE_LIFE_MS = 30 * DAY_MS;
/** Long enough for those who are listening to finish their walk. */
const FORMER_TRACK_LIFE_MS = DAY_MS;

export function publishedOf({ published }: WalkaboutRow): Walkabout | undefined {
  return published ? JSON.parse(published) : undefined;
}

/** The original, then each translation. */
export function tellingsOf(walk: Walkabout | undefined): Telling[] {
  return walk ? [walk, ...Object.values(walk.translations ?? {})] : [];
}

export function tracksOf(walk: Walkabout | undefined): string[] {
  return uniq(tellingsOf(walk).flatMap(({ trackUrl }) => trackUrl ?? []));
}

export const removeDroppedFiles = defineJob({
  kind: 'remove-dropped-walkabout-files',
  payload: z.string(),
  run: (ctx, id) =>
    ctx.db.write(async (tx) => {
      // Locks the row, so that no save takes up a file meanwhile.
      const row = await tx.sql
        .updateTable('walkabouts')
        .set({ id })
        .where('id', '=', id)
        .returning('draft')
        .executeTakeFirst();
      if (row) await removeMedia(ctx, tx, { subjectKind: DRAFT_FILES, subjectId: id }, urlsOf(JSON.parse(row.draft)));
    }),
});

export const removeFormerTracks = defineJob({
  kind: 'remove-former-walkabout-tracks',
  payload: z.string(),
  run: (ctx, id) => ctx.db.write((tx) => removeMedia(ctx, tx, { subjectKind: FORMER_TRACKS, subjectId: id })),
});

export async function attachFiles(tx: Transaction, userId: string, id: string, { stops }: Draft): Promise<void> {
  await moveMedia(tx, { kind: PUBLIC_FILES, id }, DRAFT_FILES);
  for (const [index, stop] of stops.entries()) {
    const attach = (url: string, name: string, type: 'audio' | 'image', whenGone: Words): Promise<unknown> => {
      const field = `stops.${index}.${name}`;
      return attachMedia(tx, { url, field, type }, userId, { kind: DRAFT_FILES, id }).catch((error: unknown) => {
        throw error instanceof Problem ? invalid(field, whenGone) : error;
      });
    };
    const which = (): Values => ({ stop: nameOfStop(stop, index) });
    const audioGone = msg('{stop} has audio that was not found. Record or upload it again.', which);
    if (stop.audio) await attach(stop.audio.url, 'audio', 'audio', audioGone);
    for (const [language, { audio }] of Object.entries(stop.translations ?? {}))
      if (audio) await attach(audio.url, `translations.${language}.audio`, 'audio', audioGone);
    if (stop.imageUrl)
      await attach(
        stop.imageUrl,
        'imageUrl',
        'image',
        msg('{stop} has a picture that was not found. Add it again.', which),
      );
  }
}

/** What is published is public, and the rest is for the walk's editors. What it no longer uses goes later. */
export async function sortFiles(ctx: Context, tx: Transaction, row: WalkaboutRow): Promise<void> {
  const { id } = row;
  const walk = publishedOf(row);
  const published = uniq([...tellingsOf(walk).flatMap(({ files }) => files.map(({ url }) => url)), ...tracksOf(walk)]);
  await moveMedia(tx, { kind: PUBLIC_FILES, id }, DRAFT_FILES);
  await moveMedia(tx, { kind: DRAFT_FILES, id }, PUBLIC_FILES, published);
  if (!row.published) await removeMedia(ctx, tx, { subjectKind: FORMER_TRACKS, subjectId: id });
  await ctx.jobs.add(tx, removeDroppedFiles, id, { key: id, runAt: ctx.clock.now() + DROPPED_FILE_LIFE_MS });
}

export async function retireTrack(ctx: Context, tx: Transaction, id: string, trackUrl: string): Promise<void> {
  await moveMedia(tx, { kind: PUBLIC_FILES, id }, FORMER_TRACKS, [trackUrl]);
  await ctx.jobs.add(tx, removeFormerTracks, id, { key: id, runAt: ctx.clock.now() + FORMER_TRACK_LIFE_MS });
}

export async function removeFiles(ctx: Context, tx: Transaction, id: string): Promise<void> {
  for (const subjectKind of [PUBLIC_FILES, DRAFT_FILES, FORMER_TRACKS])
    await removeMedia(ctx, tx, { subjectKind, subjectId: id });
}
