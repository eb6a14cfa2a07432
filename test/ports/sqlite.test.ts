import { statSync } from 'node:fs';
import { join } from 'node:path';
import { sql } from 'kysely';
import { expect } from 'vitest';
import { test } from '../support/api.ts';

const FULL = 2;

test('SQLite syncs every commit, and its log does not grow with what is written', async ({ world }) => {
  const { db } = world.ctx;
  expect((await db.write((tx) => sql`pragma synchronous`.execute(tx.sql))).rows).toEqual([{ synchronous: FULL }]);
  for (let megabytes = 0; megabytes < 30; megabytes++) {
    const row = { name: `filler ${megabytes}`, value: 'x'.repeat(1_000_000) };
    await db.write((tx) => tx.sql.insertInto('constants').values(row).execute());
  }
  expect(statSync(join(world.folder, 'travel-assistant.sqlite-wal')).size).toBeLessThan(8_000_000);
});

test('a column’s name stays text', async ({ world }) => {
  const name = '": process.exit(), \'`\\';
  expect((await sql`select 1 as ${sql.id(name)}`.execute(world.ctx.db.sql)).rows).toEqual([{ [name]: 1 }]);
});
