import type { Kysely } from 'kysely';

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  await schema.alterTable('auditLog').addColumn('facts', 'text').execute();
  await schema.alterTable('osmImports').addColumn('outcomes', 'text').execute();
}
