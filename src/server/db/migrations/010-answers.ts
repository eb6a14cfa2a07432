import type { Kysely } from 'kysely';
import { belongsTo, key, required } from './columns.ts';

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  await schema.alterTable('messages').addColumn('card', 'text').execute();

  await schema
    .createTable('tips')
    .addColumn('id', 'text', key)
    .addColumn('regionId', 'text', belongsTo('regions'))
    .addColumn('authorId', 'text', belongsTo('users'))
    .addColumn('title', 'text', required)
    .addColumn('body', 'text', required)
    .addColumn('status', 'text', required)
    .addColumn('writtenAt', 'bigint', required)
    .execute();
  await schema.createIndex('tips_region').on('tips').columns(['regionId', 'status']).execute();
  await schema.createIndex('tips_author').on('tips').column('authorId').execute();
}
