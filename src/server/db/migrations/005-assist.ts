import type { Kysely } from 'kysely';
import { belongsTo, required } from './columns.ts';

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('serviceAreas')
    .addColumn('regionId', 'text', (column) => belongsTo('regions')(column).primaryKey())
    .addColumn('general', 'text', required)
    .addColumn('police', 'text', required)
    .addColumn('ambulance', 'text', required)
    .addColumn('fire', 'text', required)
    .addColumn('serviceRadiusKm', 'integer', required)
    .addColumn('confirmedAt', 'bigint', required)
    .execute();
}
