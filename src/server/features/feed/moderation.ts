import type { Transaction } from '../../db/db.ts';
import type { PostRow } from '../../db/tables/feed.ts';
import { NO_PHOTO } from './photos.ts';

type Standing = Partial<Pick<PostRow, 'reportedAt' | 'hidden' | 'removed'>>;

/** What reports and moderators do to a locked post. One that is removed loses its photo. */
export async function moderatePost({ sql }: Transaction, id: string, standing: Standing): Promise<void> {
  await sql
    .updateTable('posts')
    .set(standing.removed ? { ...standing, ...NO_PHOTO } : standing)
    .where('id', '=', id)
    .execute();
}
