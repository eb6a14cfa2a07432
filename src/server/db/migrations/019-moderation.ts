import type { Kysely } from 'kysely';
import { belongsTo, key, required } from './columns.ts';

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  await schema.alterTable('posts').addColumn('deletedAt', 'bigint').execute();

  await schema
    .createTable('formerAccounts')
    .addColumn('addressHash', 'text', key)
    .addColumn('standInId', 'text', belongsTo('users'))
    .addColumn('deletedAt', 'bigint', required)
    .execute();
}
