import type { Kysely } from 'kysely';
import { key, required } from './columns.ts';

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('latestCalls')
    .addColumn('key', 'text', key)
    .addColumn('seq', 'integer', required)
    .addColumn('expiresAt', 'bigint', required)
    .execute();

  await schema
    .alterTable('assistRequests')
    .addColumn('isLapsed', 'integer', (column) => column.notNull().defaultTo(0))
    .execute();
  await schema.alterTable('assistRequests').addColumn('returnedAt', 'bigint').execute();
}
