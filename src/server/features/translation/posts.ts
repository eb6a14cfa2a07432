import type { Sql, Transaction } from '../../db/db.ts';
import type { UserRow } from '../../db/tables/account.ts';
import { loadReadablePost, lockPost } from '../feed/index.ts';
import type { Original } from './translate.ts';

export async function postToTranslate(sql: Sql, reader: UserRow, postId: string): Promise<Original> {
  const { text, authorId } = await loadReadablePost(sql, reader.id, postId);
  return {
    key: `post ${postId}`,
    text,
    writerId: authorId,
    isSensitive: false,
    findKept: (from, language) =>
      from
        .selectFrom('postTranslations')
        .selectAll()
        .where((row) => row.and({ postId, language }))
        .executeTakeFirst(),
    async keep(tx, translation) {
      if ((await lockPost(tx, postId))?.text !== text) return false;
      await tx.sql
        .insertInto('postTranslations')
        .values({ postId, ...translation })
        .onConflict((clash) => clash.doNothing())
        .execute();
      return true;
    },
  };
}

export async function forgetPost({ sql }: Transaction, postId: string): Promise<void> {
  await sql.deleteFrom('postTranslations').where('postId', '=', postId).execute();
}
