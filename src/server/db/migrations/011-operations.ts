import { type Kysely, sql } from 'kysely';
import { key, required } from './columns.ts';

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  await schema.createTable('fileHolds').addColumn('id', 'text', key).addColumn('until', 'bigint', required).execute();

  await schema
    .alterTable('conversations')
    .addColumn('isExpired', 'integer', (column) => column.notNull().defaultTo(0))
    .execute();
  // Open chats stay out of it, so that a new message has no more indexes to keep.
  await schema
    .createIndex('conversations_expiry')
    .on('conversations')
    .columns(['isExpired', 'closedAt'])
    .where(sql.ref('closedAt'), 'is not', null)
    .execute();
}
