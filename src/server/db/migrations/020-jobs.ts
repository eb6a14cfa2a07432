import { type Kysely, sql } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  const { schema } = db;
  await schema
    .alterTable('jobs')
    .addColumn('priority', 'integer', (column) => column.notNull().defaultTo(0))
    .execute();
  await schema
    .alterTable('jobs')
    .addColumn('dueAt', 'bigint', (column) => column.notNull().defaultTo(0))
    .execute();
  await sql`update "jobs" set "dueAt" = "runAt"`.execute(db);
  await schema.createIndex('jobs_lane').on('jobs').columns(['kind', 'priority desc', 'runAt']).execute();
}
