import { chunk } from 'es-toolkit';
import { canSmile, type feedApi } from '../../../contract/feed.ts';
import { msg } from '../../../contract/language/words.ts';
import { Problem } from '../../../contract/problem.ts';
import type { Context } from '../../context.ts';
import { isOvertaken } from '../../db/call-order.ts';
import type { Transaction } from '../../db/db.ts';
import type { UserRow } from '../../db/tables/account.ts';
import type { Call } from '../../http/route.ts';
import { refuseSuspended } from '../account/index.ts';
import { loadPost, lockPost, selectVisiblePosts } from './posts.ts';

const IDS_PER_STATEMENT = 1000;

async function addToCounts({ sql }: Transaction, postIds: string[], change: number): Promise<void> {
  await sql
    .updateTable('posts')
    .set((row) => ({ smileCount: row('smileCount', '+', change) }))
    .where('id', 'in', postIds)
    .execute();
}

/** The record and the count change together, under the post's lock. */
export async function setSmile(
  tx: Transaction,
  user: UserRow,
  postId: string,
  smiled: boolean,
  isLate = false,
): Promise<{ smileCount: number }> {
  if (smiled) refuseSuspended(user);
  await lockPost(tx, postId);
  const post = await loadPost(selectVisiblePosts(tx.sql, user.id), postId);
  if (smiled && !canSmile(post, user.id)) throw new Problem(403, 'own_post', msg('You cannot smile at your own post.'));
  if (isLate || post.smiled === smiled) return post;

  const smile = { postId, userId: user.id };
  await (smiled
    ? tx.sql.insertInto('smiles').values(smile)
    : tx.sql.deleteFrom('smiles').where((row) => row.and(smile))
  ).execute();
  const change = smiled ? 1 : -1;
  await addToCounts(tx, [postId], change);
  return { smileCount: post.smileCount + change };
}

export function answerSmile(
  { db, clock }: Context,
  { user, params, query }: Call<(typeof feedApi)['smile' | 'unsmile']>,
  smiled: boolean,
): Promise<{ smileCount: number }> {
  return db.write(async (tx) => {
    const isLate = await isOvertaken(tx, `smile ${user.id} ${params.id}`, query, clock.now());
    return setSmile(tx, user, params.id, smiled, isLate);
  });
}

export async function removeSmilesOf(tx: Transaction, userId: string): Promise<void> {
  // Posts are locked before their smiles everywhere, so that nothing deadlocks.
  await tx.sql
    .updateTable('posts')
    .set((row) => ({ smileCount: row.ref('smileCount') }))
    .where('id', 'in', tx.sql.selectFrom('smiles').select('postId').where('userId', '=', userId))
    .execute();
  const removed = await tx.sql.deleteFrom('smiles').where('userId', '=', userId).returning('postId').execute();
  const postIds = removed.map(({ postId }) => postId);
  for (const some of chunk(postIds, IDS_PER_STATEMENT)) await addToCounts(tx, some, -1);
}
