import type { Kysely } from 'kysely';
import { belongsTo, key, mayReferTo, required } from './columns.ts';

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('maps')
    .addColumn('id', 'text', key)
    .addColumn('regionId', 'text', (column) => mayReferTo('regions')(column).unique())
    .addColumn('facts', 'text', required)
    .addColumn('keepUntil', 'bigint', required)
    .execute();

  await schema
    .createTable('mapFiles')
    .addColumn('mapId', 'text', belongsTo('maps'))
    .addColumn('name', 'text', required)
    .addColumn('sizeBytes', 'integer', required)
    .addColumn('bytes', 'bytea', required)
    .addPrimaryKeyConstraint('map_files_key', ['mapId', 'name'])
    .execute();
}
