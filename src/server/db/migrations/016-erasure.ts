import { type Kysely, sql } from 'kysely';

/** A report does not name its chat, so its quotes are looked for among what that user wrote in roadside chats. */
async function dropRoadsideQuotes(db: Kysely<unknown>): Promise<void> {
  const reports = await sql<{ id: string; userId: string; quotes: string }>`
    select id, "userId", quotes from "userReports" where quotes <> '[]'
  `.execute(db);
  for (const { id, userId, quotes } of reports.rows) {
    const texts = new Set<string>(JSON.parse(quotes));
    const found = await sql`
      select distinct body from messages join conversations on conversations.id = "conversationId"
      where category = 'roadside' and "senderId" = ${userId} and body in (${sql.join([...texts])})
    `.execute(db);
    if (found.rows.length === texts.size)
      await sql`update "userReports" set quotes = '[]' where id = ${id}`.execute(db);
  }
}

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema.alterTable('conversations').addColumn('erasureFrom', 'bigint').execute();
  await db.schema
    .alterTable('conversations')
    .addColumn('removals', 'integer', (column) => column.notNull().defaultTo(0))
    .execute();
  await db.schema
    .createIndex('conversations_erasure')
    .on('conversations')
    .column('erasureFrom')
    .where(sql.ref('erasureFrom'), 'is not', null)
    .execute();

  // These were to be kept for good, so their time starts now and the upgrade itself erases no chat.
  await sql`
    update conversations set "erasureFrom" = ${Date.now()}
    where status = 'closed' and (category = 'roadside' or (category = 'local' and "travellerId" = 'deleted'))
  `.execute(db);

  // What accounts that are deleted already wrote in roadside chats.
  await sql`
    update conversations set removals = 1, version = version + 1
    where category = 'roadside' and id in (select "conversationId" from messages where "senderId" = 'deleted')
  `.execute(db);
  await sql`
    update messages set kind = 'text', body = '', lat = null, lon = null, card = null
    where "senderId" = 'deleted' and "conversationId" in (select id from conversations where removals = 1)
  `.execute(db);

  await dropRoadsideQuotes(db);
}
