import type { Readable } from 'node:stream';
import { toTimestamp } from '../../../contract/endpoint.ts';
import { mediaUrl } from '../../../contract/media.ts';
import type { Context } from '../../context.ts';
import type { Transaction } from '../../db/db.ts';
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
    if ((await ctx.media.sizeOf(key)) === undefined) continue;
    const input = await ctx.media.read(key);
    try {
      yield { name: fileNameOf(upload), input };
    } finally {
      input.destroy();
    }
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
  erase: (ctx, tx, ownerId) => removeMedia(ctx, tx, { ownerId, subjectKind: null }),
};

/** For once every feature has removed what was personal. What is left, such as a guide's picture, is the organisation's. */
export async function disownUploads({ sql }: Transaction, ownerId: string): Promise<void> {
  await sql.updateTable('media').set({ ownerId: null }).where('ownerId', '=', ownerId).execute();
}
