import { openPostgres } from '../../src/server/db/postgres.ts';
import { createLog } from '../../src/server/log.ts';
import { createDatabase, startPostgres } from './postgres.ts';
import { QUICK_FOLDER } from './scratch.ts';

/** This server is never crashed, and its databases are small and last a moment. */
const THRIFTY = [
  'wal_level=minimal',
  'max_wal_senders=0',
  'full_page_writes=off',
  'wal_init_zero=off',
  'max_wal_size=64MB',
  'autovacuum=off',
  'shared_buffers=32MB',
];

export default async function setup(project) {
  const postgres = await startPostgres({ settings: THRIFTY, inside: QUICK_FOLDER });
  // Migrated once. Each test copies it, which is much quicker.
  const template = await createDatabase(postgres.url);
  await (await openPostgres(template.url, createLog('error'), 'migrate')).close();
  project.provide('postgresUrl', postgres.url);
  project.provide('postgresTemplate', template.name);
  return postgres.stop;
}
