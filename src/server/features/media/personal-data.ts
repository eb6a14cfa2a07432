import type { Readable } from 'node:stream';
import { toTimestamp } from '../../../contract/endpoint.ts';
import { mediaUrl } from '../../../contract/media.ts';
import type { Context } from '../../context.ts';
import type { MediaRow } from '../../db/tables/media.ts';
import type { PersonalData } from '../../feature.ts';
import { keyOf, removeMedia } from './files.ts';

function listUploads({ db }: Context, ownerId: string): Promise<MediaRow[]> {
  return db.sql.selectFrom('media').selectAll().where('ownerId', '=', ownerId).orderBy('createdAt').execute();
}

function fileNameOf({ id, contentType }: MediaRow): string {
  return `files/${id}.${contentType.replace(/^.*\//, '')}`;
}

/** Each of the user's uploads, opened only when it is asked for. */
export async function* readUploads(ctx: Context, ownerId: string): AsyncGenerator<{ name: string; input: Readable }> {
  for (const upload of await listUploads(ctx, ownerId)) {
    const key = keyOf(upload);
    if ((await ctx.media.sizeOf(key)) !== undefined)
      yield { name: fileNameOf(upload), input: await ctx.media.read(key) };
  }
}

export const personalData: PersonalData = {
  async export(ctx, userId) {
    const uploads = (await listUploads(ctx, userId)).map((upload) => ({
      url: mediaUrl(upload.id),
      file: fileNameOf(upload),
      createdAt: toTimestamp(upload.createdAt),
    }));
    return { uploads };
  },
  // The other features have removed what was personal. What is still attached, such as a guide's picture, is the organisation's.
  async erase(ctx, tx, ownerId) {
    await tx.sql
      .updateTable('media')
      .set({ ownerId: null })
      .where('ownerId', '=', ownerId)
      .where('subjectKind', 'is not', null)
      .execute();
    await removeMedia(ctx, tx, { ownerId });
  },
};
