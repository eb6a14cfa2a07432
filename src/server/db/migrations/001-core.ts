import type { Kysely } from 'kysely';
import { belongsTo, key, mayReferTo, required } from './columns.ts';

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  await schema.createTable('constants').addColumn('name', 'text', key).addColumn('value', 'text', required).execute();

  await schema
    .createTable('jobs')
    .addColumn('id', 'text', key)
    .addColumn('kind', 'text', required)
    .addColumn('payload', 'text', required)
    .addColumn('runAt', 'bigint', required)
    .addColumn('attempts', 'integer', required)
    .addColumn('lease', 'text')
    .execute();
  await schema.createIndex('jobs_due').on('jobs').column('runAt').execute();

  await schema
    .createTable('quotas')
    .addColumn('key', 'text', key)
    .addColumn('used', 'integer', required)
    .addColumn('resetsAt', 'bigint', required)
    .execute();

  await schema
    .createTable('regions')
    .addColumn('id', 'text', key)
    .addColumn('name', 'text', required)
    .addColumn('countryCode', 'text', required)
    .addColumn('centreLat', 'double precision', required)
    .addColumn('centreLon', 'double precision', required)
    .addColumn('emergencyNumber', 'text', required)
    .addColumn('timezone', 'text', required)
    .execute();

  await schema
    .createTable('users')
    .addColumn('id', 'text', key)
    .addColumn('email', 'text', (column) => column.notNull().unique())
    .addColumn('displayName', 'text', required)
    .addColumn('role', 'text', required)
    .addColumn('admin', 'integer', required)
    .addColumn('regionId', 'text', mayReferTo('regions'))
    .addColumn('dutyRegionId', 'text', mayReferTo('regions'))
    .addColumn('available', 'integer', required)
    .addColumn('tokensValidFrom', 'bigint', required)
    .addColumn('createdAt', 'bigint', required)
    .execute();
  await schema.createIndex('users_duty').on('users').columns(['dutyRegionId', 'role']).execute();

  await schema
    .createTable('passwords')
    .addColumn('userId', 'text', (column) => belongsTo('users')(column).primaryKey())
    .addColumn('hash', 'text', required)
    .execute();

  await schema
    .createTable('sessions')
    .addColumn('id', 'text', key)
    .addColumn('userId', 'text', belongsTo('users'))
    .addColumn('generation', 'integer', required)
    .addColumn('expiresAt', 'bigint', required)
    .execute();
  await schema.createIndex('sessions_user').on('sessions').column('userId').execute();

  await schema
    .createTable('media')
    .addColumn('id', 'text', key)
    .addColumn('ownerId', 'text', mayReferTo('users'))
    .addColumn('contentType', 'text', required)
    .addColumn('width', 'integer')
    .addColumn('height', 'integer')
    .addColumn('colour', 'text')
    .addColumn('subjectKind', 'text')
    .addColumn('subjectId', 'text')
    .addColumn('createdAt', 'bigint', required)
    .execute();
  await schema.createIndex('media_subject').on('media').columns(['subjectKind', 'subjectId']).execute();
  await schema.createIndex('media_owner').on('media').column('ownerId').execute();
}
