import { type Kysely, sql } from 'kysely';

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  // The service report reads these two alone, and not the rows behind them.
  await schema.dropIndex('conversations_history').execute();
  await schema
    .createIndex('conversations_history')
    .on('conversations')
    .columns(['regionId', 'category', 'createdAt', 'waitedMs', 'rating'])
    .execute();
  await schema.dropIndex('shifts_history').execute();
  await schema
    .createIndex('shifts_history')
    .on('shifts')
    .columns(['regionId', 'role', 'endsAt', 'startedAt'])
    .execute();

  await schema
    .createIndex('users_staff')
    .on('users')
    .columns(['createdAt', 'id'])
    .where(sql<boolean>`role <> 'traveller' or admin = 1`)
    .execute();
  await schema.createIndex('auditLog_actor').on('auditLog').column('actorId').execute();
  await schema.createIndex('auditLog_user').on('auditLog').column('userId').execute();
  await schema.createIndex('sessions_expiry').on('sessions').column('expiresAt').execute();
}
