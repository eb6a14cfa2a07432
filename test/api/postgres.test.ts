import { sql } from 'kysely';
import { expect, inject } from 'vitest';
import { test } from '../support/api.ts';

test.runIf(inject('postgresUrl'))('PostgreSQL ends an abandoned write, but waits for a backup', async ({ world }) => {
  const patienceOf = async (on) =>
    (await sql`select current_setting('idle_in_transaction_session_timeout') as wait`.execute(on)).rows[0].wait;
  const snapshot = await world.ctx.db.openSnapshot();
  expect(await patienceOf(snapshot.sql).finally(snapshot.close)).toBe('0');
  expect(await world.ctx.db.write((tx) => patienceOf(tx.sql))).toBe('30s');
});
