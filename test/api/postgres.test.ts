import { sql } from 'kysely';
import { expect, inject } from 'vitest';
import { prepare } from '../../src/server/db/prepared.ts';
import { test } from '../support/api.ts';

test.runIf(inject('postgresUrl'))('PostgreSQL ends an abandoned write, but waits for a backup', async ({ world }) => {
  const patienceOf = async (on) =>
    (await sql`select current_setting('idle_in_transaction_session_timeout') as wait`.execute(on)).rows[0].wait;
  const snapshot = await world.ctx.db.openSnapshot();
  expect(await patienceOf(snapshot.sql).finally(snapshot.close)).toBe('0');
  expect(await world.ctx.db.write((tx) => patienceOf(tx.sql))).toBe('30s');
});

test.runIf(inject('postgresUrl'))(
  'a value that PostgreSQL refuses fails no call that was batched with it',
  async ({ world }) => {
    const find = prepare((on, { id, most }) => on.selectFrom('regions').select('id').where('id', '=', id).limit(most));
    const calls = [{ id: 'porto' }, { id: 'nul\0' }, { id: 'porto', most: 1e30 }, { id: 'munich' }, { id: 'none' }];
    const results = await Promise.allSettled(calls.map((args) => find(world.ctx.db.sql, { most: 1, ...args })));
    expect(results.map(({ value = 'refused' }) => value)).toEqual([
      [{ id: 'porto' }],
      'refused',
      'refused',
      [{ id: 'munich' }],
      [],
    ]);
  },
);
