import type { Sql } from '../../db/db.ts';

export async function isInUrgentChat(sql: Sql, userId: string): Promise<boolean> {
  const chat = await sql
    .selectFrom('conversations')
    .select('id')
    .where((row) => row.or({ travellerId: userId, expertId: userId }))
    .where('category', '<>', 'local')
    .where('status', '<>', 'closed')
    .limit(1)
    .executeTakeFirst();
  return chat !== undefined;
}
