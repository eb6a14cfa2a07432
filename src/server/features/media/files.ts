import { randomBytes } from 'node:crypto';
import * as z from 'zod';
import { msg } from '../../../contract/language/words.ts';
import { LARGEST_PHOTO_PX, mediaIdOf, mediaUrl, PHOTO_SIZES_PX, type Photo } from '../../../contract/media.ts';
import { invalid } from '../../../contract/problem.ts';
import { MINUTE_MS } from '../../clock.ts';
import type { Context } from '../../context.ts';
import type { Sql, Transaction } from '../../db/db.ts';
import type { MediaRow } from '../../db/tables/media.ts';
import { defineJob, type Job } from '../../jobs/jobs.ts';
import { notFound } from '../../not-found.ts';
import type { EncodedPhoto } from './encode-photo.ts';
import { areFilesHeld } from './holds.ts';

export interface MediaSubject {
  kind: string;
  id: string;
}

type Details = Pick<MediaRow, 'ownerId' | 'contentType'> & Partial<Pick<MediaRow, 'width' | 'height' | 'colour'>>;

export function keyOf({ id, width }: Pick<MediaRow, 'id' | 'width'>, wantedPx = Number.POSITIVE_INFINITY): string {
  if (width === null) return id;
  return `${id}-${PHOTO_SIZES_PX.find((size) => size >= wantedPx) ?? LARGEST_PHOTO_PX}`;
}

function keysOf(media: Pick<MediaRow, 'id' | 'width'>): string[] {
  return [...new Set(PHOTO_SIZES_PX.map((size) => keyOf(media, size)))];
}

function toPhoto({ id, width, height, colour }: Pick<MediaRow, 'id' | 'width' | 'height' | 'colour'>): Photo {
  return { url: mediaUrl(id), width: width ?? 0, height: height ?? 0, colour: colour ?? '' };
}

/** The row comes first, so that files left by a crash can always be found and removed. */
async function store(ctx: Context, details: Details, copies: Uint8Array[]): Promise<MediaRow> {
  const values = { id: randomBytes(16).toString('hex'), createdAt: ctx.clock.now(), ...details };
  const row = await ctx.db.write(({ sql }) =>
    sql.insertInto('media').values(values).returningAll().executeTakeFirstOrThrow(),
  );
  const keys = keysOf(row);
  await Promise.all(copies.map((bytes, index) => ctx.media.put(keys[index] ?? row.id, bytes)));
  return row;
}

/** The image library is loaded for the first photo, so that the server is ready sooner. */
export async function encode(bytes: Buffer): Promise<EncodedPhoto> {
  return (await import('./encode-photo.ts')).encodePhoto(bytes);
}

export async function storeEncoded(ctx: Context, ownerId: string | null, photo: EncodedPhoto): Promise<Photo> {
  const { copies, ...details } = photo;
  return toPhoto(await store(ctx, { ownerId, contentType: 'image/jpeg', ...details }, copies));
}

export async function storePhoto(ctx: Context, ownerId: string | null, bytes: Buffer): Promise<Photo> {
  return storeEncoded(ctx, ownerId, await encode(bytes));
}

/** Stores bytes that the server has made or checked, and returns their address. */
export async function storeFile(
  ctx: Context,
  ownerId: string | null,
  contentType: string,
  bytes: Uint8Array,
): Promise<string> {
  return mediaUrl((await store(ctx, { ownerId, contentType }, [bytes])).id);
}

/** Lets the subject's readers read an upload. It must be the user's own and unused, or the subject's already. */
export async function attachMedia(
  { sql }: Transaction,
  { url, field, type = 'image' }: { url: string; field: string; type?: 'image' | 'audio' },
  userId: string,
  subject: MediaSubject,
): Promise<MediaRow> {
  const attached = { subjectKind: subject.kind, subjectId: subject.id };
  const media = await sql
    .updateTable('media')
    .set(attached)
    .where('id', '=', mediaIdOf(url))
    .where('contentType', 'like', `${type}/%`)
    .where((row) => row.or([row.and(attached), row('ownerId', '=', userId).and('subjectKind', 'is', null)]))
    .returningAll()
    .executeTakeFirst();
  if (!media) throw invalid(field, msg('That upload was not found, or is in use elsewhere. Add the file again.'));
  return media;
}

/** Gives a subject's files, or those of them in `only`, other readers. They outlive their uploader's account from now on. */
export async function moveMedia(
  { sql }: Transaction,
  from: MediaSubject,
  toKind: string,
  only?: string[],
): Promise<void> {
  if (only?.length === 0) return;
  await sql
    .updateTable('media')
    .set({ subjectKind: toKind, ownerId: null })
    .where('subjectKind', '=', from.kind)
    .where('subjectId', '=', from.id)
    .$if(only !== undefined, (query) => query.where('id', 'in', (only ?? []).map(mediaIdOf)))
    .execute();
}

/** For the server's own use: it checks no one's right to read. */
export async function readMedia({ db, media }: Context, url: string, wantedPx?: number): Promise<Buffer> {
  const row = await db.sql
    .selectFrom('media')
    .select(['id', 'width'])
    .where('id', '=', mediaIdOf(url))
    .executeTakeFirst();
  if (!row) throw notFound('file');
  return Buffer.concat(await (await media.read(keyOf(row, wantedPx))).toArray());
}

export async function listStoredFiles(sql: Sql): Promise<{ key: string; isAttached: boolean }[]> {
  const rows = await sql.selectFrom('media').select(['id', 'width', 'subjectKind']).execute();
  return rows.flatMap((row) => keysOf(row).map((key) => ({ key, isAttached: row.subjectKind !== null })));
}

export const removeFiles: Job<string[]> = defineJob({
  kind: 'remove-files',
  payload: z.array(z.string()),
  async run(ctx, keys) {
    // A backup that began before the rows were deleted still has to copy these.
    if (await areFilesHeld(ctx)) {
      return ctx.db.write((tx) => ctx.jobs.add(tx, removeFiles, keys, { runAt: ctx.clock.now() + MINUTE_MS }));
    }
    for (const key of keys) await ctx.media.remove(key);
  },
});

/** Removes the uploads that match, but for the addresses in `keep`. They are unreadable at once; the files follow. */
export async function removeMedia(
  ctx: Context,
  tx: Transaction,
  matching: Partial<Pick<MediaRow, 'id' | 'ownerId' | 'subjectKind' | 'subjectId'>>,
  keep: string[] = [],
): Promise<void> {
  const removed = await tx.sql
    .deleteFrom('media')
    .where((row) => row.and(matching))
    .$if(keep.length > 0, (query) => query.where('id', 'not in', keep.map(mediaIdOf)))
    .returning(['id', 'width'])
    .execute();
  if (removed.length > 0) await ctx.jobs.add(tx, removeFiles, removed.flatMap(keysOf));
}
