import { type Kysely, sql } from 'kysely';
import { belongsTo, key, refersTo, required } from './columns.ts';

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('conversations')
    .addColumn('id', 'text', key)
    // No foreign keys, since a conversation outlives the accounts in it.
    .addColumn('travellerId', 'text', required)
    .addColumn('expertId', 'text')
    .addColumn('category', 'text', required)
    .addColumn('regionId', 'text', refersTo('regions'))
    .addColumn('status', 'text', required)
    .addColumn('returnReason', 'text')
    .addColumn('isMedicalOffered', 'integer', required)
    .addColumn('waitedMs', 'bigint')
    .addColumn('rating', 'integer')
    .addColumn('createdAt', 'bigint', required)
    .addColumn('queuedAt', 'bigint', required)
    .addColumn('acceptedAt', 'bigint')
    .addColumn('closedAt', 'bigint')
    .addColumn('lastMessageAt', 'bigint', required)
    .addColumn('lastSeq', 'integer', required)
    .addColumn('travellerReadSeq', 'integer', required)
    .addColumn('expertReadSeq', 'integer', required)
    .addColumn('travellerToldSeq', 'integer', required)
    .addColumn('expertToldSeq', 'integer', required)
    .addColumn('version', 'integer', required)
    .execute();
  await schema
    .createIndex('conversations_one_open')
    .on('conversations')
    .unique()
    .columns(['travellerId', 'category'])
    .where(sql.ref('status'), '<>', 'closed')
    .execute();
  await schema.createIndex('conversations_traveller').on('conversations').column('travellerId').execute();
  await schema.createIndex('conversations_expert').on('conversations').column('expertId').execute();
  await schema
    .createIndex('conversations_queue')
    .on('conversations')
    .columns(['status', 'regionId', 'category', 'queuedAt'])
    .execute();
  await schema
    .createIndex('conversations_history')
    .on('conversations')
    .columns(['regionId', 'category', 'createdAt'])
    .execute();

  await schema
    .createTable('messages')
    .addColumn('id', 'text', required)
    .addColumn('conversationId', 'text', belongsTo('conversations'))
    .addColumn('seq', 'integer', required)
    .addColumn('senderId', 'text', required)
    .addColumn('kind', 'text', required)
    .addColumn('body', 'text', required)
    .addColumn('lat', 'double precision')
    .addColumn('lon', 'double precision')
    .addColumn('sentAt', 'bigint', required)
    .addPrimaryKeyConstraint('messages_order', ['conversationId', 'seq'])
    .addUniqueConstraint('messages_once', ['conversationId', 'id'])
    .execute();
}
