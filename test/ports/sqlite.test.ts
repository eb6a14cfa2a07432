import { statSync } from 'node:fs';
import { join } from 'node:path';
import { sql } from 'kysely';
import { expect } from 'vitest';
import { test } from '../support/api.ts';

const FULL = 2;

const logBytes = ({ folder }) => statSync(join(folder, 'travel-assistant.sqlite-wal')).size;

async function fill({ ctx }, name, megabytes) {
  for (let n = 0; n < megabytes; n++) {
    const row = { name: `${name} ${n}`, value: 'x'.repeat(1_000_000) };
    await ctx.db.write((tx) => tx.sql.insertInto('constants').values(row).execute());
  }
}

test('SQLite syncs every commit, and its log does not grow with what is written', async ({ world }) => {
  const { db } = world.ctx;
  expect((await db.write((tx) => sql`pragma synchronous`.execute(tx.sql))).rows).toEqual([{ synchronous: FULL }]);
  await fill(world, 'filler', 30);
  expect(logBytes(world)).toBeLessThan(8_000_000);
});

test('the log shrinks again after a backup has held it open', async ({ world }) => {
  const { db } = world.ctx;
  const snapshot = await db.openSnapshot();
  await snapshot.sql.selectFrom('constants').select('name').execute();
  await fill(world, 'during', 30);
  expect(logBytes(world)).toBeGreaterThan(30_000_000);
  await snapshot.close();
  await fill(world, 'after', 3);
  expect(logBytes(world)).toBeLessThan(20_000_000);
});

test('values keep their names when a table gains a column under a running server', async ({ world }) => {
  const { db } = world.ctx;
  const read = () => db.sql.selectFrom('regions').selectAll().select('id as last').executeTakeFirst();
  const before = await read();
  await db.write((tx) => sql`alter table regions add column added text default 'new'`.execute(tx.sql));
  expect(await read()).toEqual({ ...before, added: 'new' });
});
