import { type Kysely, sql } from 'kysely';
import { belongsTo, key, mayReferTo, required } from './columns.ts';

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  await schema.createIndex('users_admin').on('users').column('admin').execute();

  await schema
    .createTable('shifts')
    .addColumn('id', 'text', key)
    .addColumn('userId', 'text', mayReferTo('users'))
    .addColumn('role', 'text', required)
    .addColumn('regionId', 'text', mayReferTo('regions'))
    .addColumn('startedAt', 'bigint', required)
    .addColumn('endsAt', 'bigint', required)
    .addColumn('isOpen', 'integer', required)
    .execute();
  await schema.createIndex('shifts_user').on('shifts').columns(['userId', 'isOpen']).execute();
  await schema.createIndex('shifts_history').on('shifts').columns(['regionId', 'role', 'endsAt']).execute();

  await schema
    .createTable('savedReplies')
    .addColumn('id', 'text', required)
    .addColumn('userId', 'text', belongsTo('users'))
    .addColumn('text', 'text', required)
    .addColumn('createdAt', 'bigint', required)
    .addPrimaryKeyConstraint('savedReplies_own', ['userId', 'id'])
    .execute();

  await schema
    .createTable('pushDevices')
    .addColumn('id', 'text', key)
    .addColumn('userId', 'text', belongsTo('users'))
    .addColumn('target', 'text', required)
    .addColumn('subscribedAt', 'bigint', required)
    .execute();
  await schema.createIndex('pushDevices_user').on('pushDevices').column('userId').execute();

  await schema
    .createTable('osmImports')
    .addColumn('id', 'text', key)
    .addColumn('regionId', 'text', belongsTo('regions'))
    .addColumn('order', 'text', required)
    .addColumn('status', 'text', required)
    .addColumn('partsReceived', 'integer', required)
    .addColumn('progress', 'text', required)
    .addColumn('outcome', 'text', required)
    .addColumn('startedAt', 'bigint', required)
    .execute();
  await schema
    .createIndex('osmImports_one_at_a_time')
    .on('osmImports')
    .unique()
    .column('regionId')
    .where(sql.ref('status'), 'in', ['uploading', 'running'])
    .execute();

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
