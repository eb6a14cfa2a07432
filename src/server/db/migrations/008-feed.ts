import { type Kysely, sql } from 'kysely';
import { belongsTo, key, mayReferTo, refersTo, required } from './columns.ts';

async function createPosts({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('posts')
    .addColumn('id', 'text', key)
    .addColumn('authorId', 'text', refersTo('users'))
    .addColumn('regionId', 'text', refersTo('regions'))
    .addColumn('text', 'text', required)
    .addColumn('photoUrl', 'text')
    .addColumn('photoAlt', 'text', required)
    .addColumn('photoWidth', 'integer')
    .addColumn('photoHeight', 'integer')
    .addColumn('photoColour', 'text')
    .addColumn('placeName', 'text')
    .addColumn('lat', 'double precision')
    .addColumn('lon', 'double precision')
    .addColumn('businessId', 'text')
    .addColumn('smileCount', 'integer', required)
    .addColumn('hidden', 'integer', required)
    .addColumn('removed', 'integer', required)
    .addColumn('edited', 'integer', required)
    .addColumn('sample', 'integer', required)
    .addColumn('reportedAt', 'bigint')
    .addColumn('createdAt', 'bigint', required)
    .execute();
  await schema.createIndex('posts_feed').on('posts').columns(['regionId', 'hidden', 'createdAt', 'id']).execute();
  await schema.createIndex('posts_author').on('posts').columns(['authorId', 'createdAt', 'id']).execute();
  await schema
    .createIndex('posts_reported')
    .on('posts')
    .columns(['regionId', 'reportedAt'])
    .where(sql.ref('reportedAt'), 'is not', null)
    .execute();

  await schema
    .createTable('smiles')
    .addColumn('postId', 'text', belongsTo('posts'))
    .addColumn('userId', 'text', refersTo('users'))
    .addPrimaryKeyConstraint('smiles_once', ['postId', 'userId'])
    .execute();
  await schema.createIndex('smiles_user').on('smiles').columns(['userId', 'postId']).execute();
}

async function createReports({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('reports')
    .addColumn('id', 'text', key)
    .addColumn('postId', 'text', belongsTo('posts'))
    .addColumn('reporterId', 'text', mayReferTo('users'))
    .addColumn('reason', 'text', required)
    .addColumn('status', 'text', required)
    .addColumn('text', 'text', required)
    .addColumn('photoUrl', 'text')
    .addColumn('photoAlt', 'text', required)
    .addColumn('placeName', 'text')
    .addColumn('createdAt', 'bigint', required)
    .addUniqueConstraint('reports_once', ['postId', 'reporterId'])
    .execute();
  await schema.createIndex('reports_reporter').on('reports').column('reporterId').execute();

  await schema
    .createTable('userReports')
    .addColumn('id', 'text', key)
    .addColumn('userId', 'text', refersTo('users'))
    .addColumn('reporterId', 'text', refersTo('users'))
    .addColumn('regionId', 'text', refersTo('regions'))
    .addColumn('about', 'text', required)
    .addColumn('reason', 'text', required)
    .addColumn('quotes', 'text', required)
    .addColumn('createdAt', 'bigint', required)
    .addUniqueConstraint('user_reports_once', ['userId', 'reporterId', 'regionId', 'about'])
    .execute();
  await schema.createIndex('user_reports_queue').on('userReports').columns(['regionId', 'createdAt', 'id']).execute();
}

export async function up(db: Kysely<unknown>): Promise<void> {
  const { schema } = db;
  await createPosts(db);
  await createReports(db);

  await schema
    .createTable('blocks')
    .addColumn('userId', 'text', refersTo('users'))
    .addColumn('blockedId', 'text', refersTo('users'))
    .addPrimaryKeyConstraint('blocks_once', ['userId', 'blockedId'])
    .execute();
  await schema.createIndex('blocks_blocked').on('blocks').columns(['blockedId', 'userId']).execute();

  await schema.alterTable('users').addColumn('suspendedIn', 'text', mayReferTo('regions')).execute();
  await schema.alterTable('users').addColumn('suspensionReason', 'text').execute();
  await schema
    .createIndex('users_suspended')
    .on('users')
    .columns(['suspendedIn', 'id'])
    .where(sql.ref('suspendedIn'), 'is not', null)
    .execute();

  // Deleting an account finds its messages, also in chats that were handed over.
  await schema.createIndex('messages_sender').on('messages').column('senderId').execute();
}
