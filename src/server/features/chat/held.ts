import type { Context } from '../../context.ts';
import type { Sql } from '../../db/db.ts';
import type { ConversationRow } from '../../db/tables/chat.ts';

/** Whether the chat goes with work that another feature watches, such as an assist request. */
export async function isHeld({ features }: Context, sql: Sql, chat: ConversationRow): Promise<boolean> {
  for (const feature of features) if (await feature.holdsChat?.(sql, chat)) return true;
  return false;
}
