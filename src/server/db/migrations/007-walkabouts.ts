import type { Kysely } from 'kysely';
import { key, mayReferTo, refersTo, required } from './columns.ts';

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('walkabouts')
    .addColumn('id', 'text', key)
    .addColumn('regionId', 'text', refersTo('regions'))
    .addColumn('ownerId', 'text', mayReferTo('users'))
    .addColumn('revision', 'integer', required)
    .addColumn('publishedRevision', 'integer')
    .addColumn('createdAt', 'bigint', required)
    .addColumn('summary', 'text')
    .addColumn('draft', 'text', required)
    .addColumn('published', 'text')
    .execute();
  await schema.createIndex('walkabouts_region').on('walkabouts').columns(['regionId', 'ownerId']).execute();
  await schema.createIndex('walkabouts_owner').on('walkabouts').column('ownerId').execute();
}
