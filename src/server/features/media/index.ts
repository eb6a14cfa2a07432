import { mediaApi } from '../../../contract/media.ts';
import { unauthorised } from '../../../contract/problem.ts';
import type { Feature, MediaReaders } from '../../feature.ts';
import { route } from '../../http/route.ts';
import { notFound } from '../../not-found.ts';
import { storeWithinAllowance } from './allowance.ts';
import { keyOf, removeFiles } from './files.ts';
import { personalData } from './personal-data.ts';
import { sendStoredFile } from './send.ts';
import { sweepUnusedUploads } from './sweep.ts';

export {
  attachMedia,
  listStoredFiles,
  moveMedia,
  readMedia,
  removeMedia,
  storeFile,
  storePhoto,
} from './files.ts';
export { holdingFiles } from './holds.ts';
export { disownUploads, readUploads } from './personal-data.ts';

export function createMediaFeature(others: Feature[]): Feature {
  const readersByKind = new Map<string | null, MediaReaders>(
    others.flatMap((feature) => Object.entries(feature.mediaReaders ?? {})),
  );

  return {
    routes: [
      route(mediaApi.upload, (ctx, { user, file }) => storeWithinAllowance(ctx, user.id, file)),

      route(mediaApi.read, async (ctx, { user, params, query, headers }) => {
        const media = await ctx.db.sql.selectFrom('media').selectAll().where('id', '=', params.id).executeTakeFirst();
        if (!media) throw notFound('file');
        const readers = readersByKind.get(media.subjectKind);
        const key = keyOf(media, query.size);
        if (typeof readers === 'object' && (await readers.isPublicNow(ctx, media.subjectId ?? '', media.id))) {
          const revalidated = {
            'content-type': media.contentType,
            'cache-control': 'private, no-cache',
            etag: `"${key}"`,
          };
          if (headers['if-none-match'] === revalidated.etag) return { status: 304, headers: revalidated, content: '' };
          return sendStoredFile(ctx, key, headers.range, revalidated);
        }
        if (readers !== 'public') {
          if (!user) throw unauthorised();
          const check = typeof readers === 'object' ? readers.otherwise : readers;
          const mayRead = check ? await check(ctx, user, media.subjectId ?? '') : media.ownerId === user.id;
          if (!mayRead) throw notFound('file');
        }
        return sendStoredFile(ctx, key, headers.range, {
          'content-type': media.contentType,
          'cache-control': readers === 'public' ? 'public, max-age=31536000, immutable' : 'no-store',
        });
      }),
    ],
    personalData,
    jobs: [removeFiles, sweepUnusedUploads],
  };
}
