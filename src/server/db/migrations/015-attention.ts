import { type ColumnDefinitionBuilder, type Kysely, sql } from 'kysely';
import { belongsTo, key, required } from './columns.ts';

const zeroAtFirst = (column: ColumnDefinitionBuilder): ColumnDefinitionBuilder => column.notNull().defaultTo(0);

async function addColumns({ schema }: Kysely<unknown>): Promise<void> {
  const chats = schema.alterTable('conversations');
  await chats.addColumn('expertActedAt', 'bigint').execute();
  await chats.addColumn('returnedAt', 'bigint').execute();
  await chats.addColumn('settledSeq', 'integer', zeroAtFirst).execute();
  await chats.addColumn('isFollowUp', 'integer', zeroAtFirst).execute();

  const requests = schema.alterTable('assistRequests');
  for (const time of ['operatorActedAt', 'remindedAt', 'correctedAt']) {
    await requests.addColumn(time, 'bigint').execute();
  }
  await requests.addColumn('returnReason', 'text').execute();
  await requests.addColumn('hasArrived', 'integer').execute();
  await requests.addColumn('isOverdue', 'integer', zeroAtFirst).execute();

  await schema.alterTable('escalations').addColumn('phone', 'text').execute();
  await schema.alterTable('escalations').addColumn('dismissedAt', 'bigint').execute();
  await schema.alterTable('regions').addColumn('addedAt', 'bigint', zeroAtFirst).execute();
}

export async function up(db: Kysely<unknown>): Promise<void> {
  await addColumns(db);
  await db.schema
    .createTable('missedRequests')
    .addColumn('id', 'text', key)
    .addColumn('regionId', 'text', belongsTo('regions'))
    .addColumn('createdAt', 'bigint', required)
    .addColumn('endedAt', 'bigint', required)
    .execute();

  await sql`
    update conversations set "expertActedAt" = (select "escalatedAt" from escalations where "conversationId" = id)
    where id in (select "conversationId" from escalations)`.execute(db);

  // A chat that was started for a request already in hand was given the whole request's age as its wait.
  await sql`
    update conversations set "isFollowUp" = 1, "waitedMs" = null
    where category = 'roadside' and "waitedMs" > 0 and exists (
      select 1 from "assistRequests" as request
      where request."travellerId" = conversations."travellerId"
        and request."acceptedAt" + 5000 < conversations."createdAt"
        and coalesce(request."endedAt", conversations."createdAt") >= conversations."createdAt")`.execute(db);

  // Those who had lost the role kept what they had handled.
  for (const table of ['assistRequests', 'escalations']) {
    await sql`
      update ${sql.table(table)} set "operatorId" = null
      where "operatorId" in (select id from users where role <> 'operator')`.execute(db);
  }

  // No region's age was recorded, so the first trace of it stands in.
  await sql`
    update regions set "addedAt" = coalesce((
      select min(at) from (
        select min(at) as at from "auditLog" where "regionId" = regions.id
        union all select min("startedAt") from shifts where "regionId" = regions.id
        union all select min("createdAt") from conversations where "regionId" = regions.id
        union all select min("createdAt") from "assistRequests" where "regionId" = regions.id
      ) as traces), ${Date.now()})`.execute(db);
}
