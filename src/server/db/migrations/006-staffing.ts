import type { Kysely } from 'kysely';
import { belongsTo, key, required } from './columns.ts';

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('pushDevices')
    .addColumn('id', 'text', key)
    .addColumn('userId', 'text', belongsTo('users'))
    .addColumn('target', 'text', required)
    .addColumn('subscribedAt', 'bigint', required)
    .execute();
  await schema.createIndex('pushDevices_user').on('pushDevices').column('userId').execute();

  await schema
    .createTable('auditLog')
    .addColumn('id', 'text', key)
    .addColumn('at', 'bigint', required)
    .addColumn('actorId', 'text')
    .addColumn('action', 'text', required)
    .addColumn('summary', 'text', required)
    .addColumn('userId', 'text')
    .addColumn('regionId', 'text')
    .execute();
  await schema.createIndex('auditLog_order').on('auditLog').columns(['at', 'id']).execute();
}
