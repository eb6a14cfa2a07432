import type { Kysely } from 'kysely';

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  await schema.alterTable('users').addColumn('language', 'text').execute();
  await schema
    .alterTable('users')
    .addColumn('languageChosen', 'integer', (column) => column.notNull().defaultTo(0))
    .execute();
}
