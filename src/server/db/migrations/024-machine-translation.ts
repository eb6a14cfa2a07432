import type { Kysely } from 'kysely';
import { belongsTo, required } from './columns.ts';

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('messageTranslations')
    .addColumn('conversationId', 'text', required)
    .addColumn('seq', 'integer', required)
    .addColumn('language', 'text', required)
    .addColumn('source', 'text')
    .addColumn('text', 'text')
    .addPrimaryKeyConstraint('messageTranslations_once', ['conversationId', 'seq', 'language'])
    .addForeignKeyConstraint(
      'messageTranslations_original',
      ['conversationId', 'seq'],
      'messages',
      ['conversationId', 'seq'],
      (key) => key.onDelete('cascade'),
    )
    .execute();

  await schema
    .createTable('postTranslations')
    .addColumn('postId', 'text', belongsTo('posts'))
    .addColumn('language', 'text', required)
    .addColumn('source', 'text')
    .addColumn('text', 'text')
    .addPrimaryKeyConstraint('postTranslations_once', ['postId', 'language'])
    .execute();

  await schema
    .createTable('spokenLanguages')
    .addColumn('userId', 'text', belongsTo('users'))
    .addColumn('language', 'text', required)
    .addPrimaryKeyConstraint('spokenLanguages_once', ['userId', 'language'])
    .execute();
}
