import * as z from 'zod';
import { DAY_MS } from '../../clock.ts';
import { defineJob } from '../../jobs/jobs.ts';
import { removeMedia } from './files.ts';

/** Long enough for a draft that waits until the end of a trip. */
const UNUSED_UPLOAD_LIFE_MS = 30 * DAY_MS;

/** Removes the photos and recordings that were uploaded for a draft and never attached to anything. */
export const sweepUnusedUploads = defineJob({
  kind: 'sweep-unused-uploads',
  payload: z.null(),
  everyMs: DAY_MS,
  async run(ctx) {
    const unused = await ctx.db.sql
      .selectFrom('media')
      .select('id')
      .where('subjectKind', 'is', null)
      .where('createdAt', '<', ctx.clock.now() - UNUSED_UPLOAD_LIFE_MS)
      .execute();
    for (const { id } of unused) await ctx.db.write((tx) => removeMedia(ctx, tx, { id, subjectKind: null }));
  },
});
