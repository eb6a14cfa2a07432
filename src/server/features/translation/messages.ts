import { chunk } from 'es-toolkit';
import { isSensitive } from '../../../contract/translation.ts';
import type { Sql, Transaction } from '../../db/db.ts';
import type { UserRow } from '../../db/tables/account.ts';
import { notFound } from '../../not-found.ts';
import { findMessage, loadOwnConversation, lockConversation } from '../chat/index.ts';
import type { Original } from './translate.ts';

const CHATS_PER_STATEMENT = 500;

export async function messageToTranslate(
  sql: Sql,
  reader: UserRow,
  conversationId: string,
  id: string,
): Promise<Original> {
  const { category } = await loadOwnConversation(sql, reader, conversationId);
  const message = await findMessage(sql, conversationId, id);
  if (!message) throw notFound('message');
  const { seq, kind, body, phrasing, senderId } = message;
  return {
    key: `message ${conversationId} ${seq}`,
    // The body of any other kind is an address or the name of a place, and a phrase has translations of its own.
    text: (kind === 'text' || kind === 'card') && !phrasing ? body : '',
    writerId: senderId,
    isSensitive: isSensitive(category),
    findKept: (from, language) =>
      from
        .selectFrom('messageTranslations')
        .selectAll()
        .where((row) => row.and({ conversationId, seq, language }))
        .executeTakeFirst(),
    async keep(tx, translation) {
      await lockConversation(tx, conversationId);
      if ((await findMessage(tx.sql, conversationId, id))?.body !== body) return false;
      await tx.sql
        .insertInto('messageTranslations')
        .values({ conversationId, seq, ...translation })
        .onConflict((clash) => clash.doNothing())
        .execute();
      return true;
    },
  };
}

/** Those of the messages that remain are made again when they are next read. */
export async function forgetChats({ sql }: Transaction, conversationIds: string[]): Promise<void> {
  for (const ids of chunk(conversationIds, CHATS_PER_STATEMENT))
    await sql.deleteFrom('messageTranslations').where('conversationId', 'in', ids).execute();
}
