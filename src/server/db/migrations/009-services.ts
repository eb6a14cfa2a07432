import type { Kysely } from 'kysely';
import { key, required } from './columns.ts';

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('geocoderReplies')
    .addColumn('key', 'text', key)
    .addColumn('reply', 'text', required)
    .addColumn('expiresAt', 'bigint', required)
    .execute();
  await schema.createIndex('geocoderReplies_expiry').on('geocoderReplies').column('expiresAt').execute();

  await schema.createTable('turns').addColumn('name', 'text', key).addColumn('freeAt', 'bigint', required).execute();

  await schema
    .createTable('channels')
    .addColumn('id', 'text', key)
    .addColumn('members', 'text', required)
    .addColumn('confirmedMembers', 'text')
    .addColumn('unsent', 'text', required)
    .addColumn('runId', 'text')
    .execute();
}
