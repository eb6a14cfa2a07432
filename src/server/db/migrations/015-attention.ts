import type { Kysely } from 'kysely';

interface Touched {
  conversations: { id: string; expertActedAt: number | null };
  escalations: { conversationId: string; escalatedAt: number };
}

export async function up(db: Kysely<Touched>): Promise<void> {
  await db.schema.alterTable('conversations').addColumn('expertActedAt', 'bigint').execute();
  await db.schema
    .alterTable('conversations')
    .addColumn('settledSeq', 'integer', (column) => column.notNull().defaultTo(0))
    .execute();
  await db
    .updateTable('conversations')
    .set((row) => ({
      expertActedAt: row.selectFrom('escalations').select('escalatedAt').whereRef('conversationId', '=', 'id'),
    }))
    .where('id', 'in', db.selectFrom('escalations').select('conversationId'))
    .execute();
}
