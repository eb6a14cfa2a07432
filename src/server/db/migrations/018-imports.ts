import type { Kysely } from 'kysely';
import { belongsTo, required } from './columns.ts';

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('importedRows')
    .addColumn('listingId', 'text', belongsTo('listings'))
    .addColumn('kind', 'text', required)
    .addColumn('regionId', 'text', belongsTo('regions'))
    .addColumn('file', 'text', required)
    .addColumn('ownId', 'text', required)
    .addColumn('fields', 'text', required)
    .addPrimaryKeyConstraint('importedRows_key', ['listingId', 'kind'])
    .execute();
  await schema.createIndex('importedRows_region').on('importedRows').column('regionId').execute();
}
