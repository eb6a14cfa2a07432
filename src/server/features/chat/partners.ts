import { uniq } from 'es-toolkit';
import { nameChanged } from '../../../contract/account.ts';
import type { Context } from '../../context.ts';
import type { Transaction } from '../../db/db.ts';

/** Tells the other side of each of the user's active chats. */
export async function announceName({ realtime }: Context, tx: Transaction, userId: string): Promise<void> {
  const chats = await tx.sql
    .selectFrom('conversations')
    .select(['travellerId', 'expertId'])
    .where((row) => row.or({ travellerId: userId, expertId: userId }))
    .where('status', '=', 'active')
    .execute();
  const partners = chats.map(({ travellerId, expertId }) => (travellerId === userId ? expertId : travellerId));
  if (partners.length > 0) await realtime.publish(tx, uniq(partners), nameChanged, null);
}
