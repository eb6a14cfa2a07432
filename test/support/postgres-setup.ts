import { openPostgres } from '../../src/server/db/postgres.ts';
import { createLog } from '../../src/server/log.ts';
import { createDatabase, startPostgres } from './postgres.ts';

export default async function setup(project) {
  const postgres = await startPostgres();
  // Migrated once. Each test copies it, which is much quicker.
  const template = await createDatabase(postgres.url);
  await (await openPostgres(template.url, createLog('error'), 'migrate')).close();
  project.provide('postgresUrl', postgres.url);
  project.provide('postgresTemplate', template.name);
  return postgres.stop;
}
