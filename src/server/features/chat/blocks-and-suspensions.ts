import { msg } from '../../../contract/language/words.ts';
import { conflict } from '../../../contract/problem.ts';
import type { Context } from '../../context.ts';
import type { Sql, Transaction } from '../../db/db.ts';
import type { UserRow } from '../../db/tables/account.ts';
import type { ConversationRow } from '../../db/tables/chat.ts';
import { blockedWith, refuseSuspended } from '../account/index.ts';
import { closeConversation, lockConversation } from './conversations.ts';

/** A block or a suspension keeps an expert from local advice, and never from medical or roadside help. */
export async function refuseBarred(
  sql: Sql,
  staff: UserRow,
  { category, travellerId }: ConversationRow,
): Promise<void> {
  if (category !== 'local') return;
  refuseSuspended(staff);
  const traveller = sql.selectFrom('users').select('id').where('id', '=', travellerId);
  if (await traveller.where('id', 'in', blockedWith(staff.id)).executeTakeFirst()) {
    throw conflict('taken', msg('This chat is for another expert.'));
  }
}

/** Closes the user's open local advice, with anyone or with one other person. */
export async function closeLocalChats(ctx: Context, tx: Transaction, userId: string, otherId?: string): Promise<void> {
  let open = tx.sql
    .selectFrom('conversations')
    .select('id')
    .where('category', '=', 'local')
    .where('status', '<>', 'closed');
  for (const id of [userId, otherId ?? userId]) open = open.where((row) => row.or({ travellerId: id, expertId: id }));
  for (const { id } of await open.execute()) await closeConversation(ctx, tx, await lockConversation(tx, id));
}
