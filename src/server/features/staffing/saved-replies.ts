import { msg } from '../../../contract/language/words.ts';
import { conflict } from '../../../contract/problem.ts';
import { MAX_SAVED_REPLIES, type SavedReply, staffingApi } from '../../../contract/staffing.ts';
import type { Sql } from '../../db/db.ts';
import { type Route, route } from '../../http/route.ts';
import { lockUser } from '../account/index.ts';

export function listSavedReplies(sql: Sql, userId: string): Promise<SavedReply[]> {
  return sql
    .selectFrom('savedReplies')
    .select(['id', 'text'])
    .where('userId', '=', userId)
    .orderBy('createdAt')
    .orderBy('id')
    .execute();
}

export const savedReplyRoutes: Route[] = [
  route(staffingApi.savedReplies, async ({ db }, { user }) => ({
    items: await listSavedReplies(db.sql, user.id),
    next: null,
  })),

  route(staffingApi.saveReply, ({ db, clock }, { user, params, body }) =>
    db.write(async (tx) => {
      await lockUser(tx, user.id);
      await tx.sql
        .insertInto('savedReplies')
        .values({ ...params, ...body, userId: user.id, createdAt: clock.now() })
        .onConflict((clash) => clash.columns(['userId', 'id']).doUpdateSet(body))
        .execute();
      if ((await listSavedReplies(tx.sql, user.id)).length > MAX_SAVED_REPLIES) {
        throw conflict('too_many', msg('You can keep {max} replies. Remove one first.', { max: MAX_SAVED_REPLIES }));
      }
      return { ...params, ...body };
    }),
  ),

  route(staffingApi.removeReply, async ({ db }, { user, params }) => {
    await db.write(({ sql }) =>
      sql.deleteFrom('savedReplies').where('userId', '=', user.id).where('id', '=', params.id).execute(),
    );
  }),
];
