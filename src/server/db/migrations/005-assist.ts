import { type Kysely, sql } from 'kysely';
import { belongsTo, key, mayReferTo, refersTo, required } from './columns.ts';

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

  await schema
    .createTable('assistRequests')
    .addColumn('id', 'text', key)
    .addColumn('travellerId', 'text', belongsTo('users'))
    .addColumn('operatorId', 'text', mayReferTo('users'))
    .addColumn('regionId', 'text', refersTo('regions'))
    .addColumn('type', 'text', required)
    .addColumn('isRoutine', 'integer', required)
    .addColumn('note', 'text', required)
    .addColumn('phone', 'text', required)
    .addColumn('vehicle', 'text', required)
    .addColumn('plate', 'text', required)
    .addColumn('lat', 'double precision', required)
    .addColumn('lon', 'double precision', required)
    .addColumn('accuracyM', 'double precision')
    .addColumn('status', 'text', required)
    .addColumn('arrivalCode', 'text', required)
    .addColumn('helperName', 'text', required)
    .addColumn('outcome', 'text')
    .addColumn('createdAt', 'bigint', required)
    .addColumn('acceptedAt', 'bigint')
    .addColumn('enRouteAt', 'bigint')
    .addColumn('arrivesAt', 'bigint')
    .addColumn('endedAt', 'bigint')
    .addColumn('version', 'integer', required)
    .execute();
  await schema
    .createIndex('assistRequests_one_live')
    .on('assistRequests')
    .unique()
    .column('travellerId')
    .where(sql.ref('endedAt'), 'is', null)
    .execute();
  await schema.createIndex('assistRequests_traveller').on('assistRequests').column('travellerId').execute();
  await schema.createIndex('assistRequests_operator').on('assistRequests').column('operatorId').execute();
  await schema
    .createIndex('assistRequests_queue')
    .on('assistRequests')
    .columns(['regionId', 'status', 'isRoutine', 'createdAt', 'id'])
    .execute();

  await schema
    .createTable('escalations')
    .addColumn('conversationId', 'text', (column) => belongsTo('conversations')(column).primaryKey())
    .addColumn('escalatedAt', 'bigint', required)
    .addColumn('operatorId', 'text', mayReferTo('users'))
    .execute();
  await schema.createIndex('escalations_time').on('escalations').column('escalatedAt').execute();
}
