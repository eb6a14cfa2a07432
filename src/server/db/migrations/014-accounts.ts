import type { Kysely } from 'kysely';
import { belongsTo, key, mayReferTo, required } from './columns.ts';

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  await schema.alterTable('sessions').addColumn('signedInAt', 'bigint').execute();
  await schema.alterTable('sessions').addColumn('deviceId', 'text').execute();

  await schema
    .createTable('endedSessions')
    .addColumn('id', 'text', key)
    .addColumn('userId', 'text', belongsTo('users'))
    .execute();
  await schema.createIndex('endedSessions_user').on('endedSessions').column('userId').execute();

  await schema
    .alterTable('pushDevices')
    .addColumn('sessionId', 'text', (column) => column.references('sessions.id').onDelete('cascade'))
    .execute();
  await schema.createIndex('pushDevices_session').on('pushDevices').column('sessionId').execute();

  await schema
    .createTable('knownDevices')
    .addColumn('id', 'text', key)
    .addColumn('userId', 'text', belongsTo('users'))
    .addColumn('addedAt', 'bigint', required)
    .execute();
  await schema.createIndex('knownDevices_user').on('knownDevices').column('userId').execute();

  await schema
    .createTable('invitations')
    .addColumn('id', 'text', key)
    .addColumn('tokenHash', 'text', (column) => column.notNull().unique())
    .addColumn('note', 'text', required)
    .addColumn('role', 'text', required)
    .addColumn('dutyRegionId', 'text', mayReferTo('regions'))
    .addColumn('admin', 'integer', required)
    .addColumn('invitedBy', 'text', mayReferTo('users'))
    .addColumn('acceptedBy', 'text', mayReferTo('users'))
    .addColumn('expiresAt', 'bigint', required)
    .execute();
}
