import type { Sql } from '../../db/db.ts';
import type { MessageRow } from '../../db/tables/chat.ts';

export function findMessage(sql: Sql, conversationId: string, id: string): Promise<MessageRow | undefined> {
  return sql
    .selectFrom('messages')
    .selectAll()
    .where((row) => row.and({ conversationId, id }))
    .executeTakeFirst();
}
