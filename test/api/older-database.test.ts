import { join } from 'node:path';
import { expect, onTestFinished } from 'vitest';
import { openDatabase } from '../../src/server/db/open.ts';
import { packagePath } from '../../src/server/paths.ts';
import { openWorld, test } from '../support/api.ts';
import { commandOn, contentsOf, layDown, readSet } from '../support/backups.ts';
import { startHungService } from '../support/hung.ts';

test('beside an older server, backup works and every other command says what to do, and none migrates', async () => {
  const world = await openWorld({ regions: [] });
  const { settings, log } = world.ctx;
  const [old, commands] = [await readSet(packagePath('test/stored/0.1.0.tar')), { ctx: world.ctx }];
  await world.ctx.jobs.stop();
  await layDown(world.ctx, old);
  await world.stop();

  const file = join(world.folder, 'backup.tar');
  expect(await commandOn(commands, 'backup', file)).toMatchObject({ code: 0, stderr: '' });
  const saved = await readSet(file);
  expect(saved.migrations).toEqual(old.migrations);
  expect(saved.rows.messages).toEqual(expect.arrayContaining(old.rows.messages));
  expect(Object.keys(saved.files).sort()).toEqual(Object.keys(old.files).sort());
  for (const args of [['user', 'list'], ['doctor'], ['restore', file, '--force']]) {
    expect(await commandOn(commands, ...args)).toMatchObject({
      code: 1,
      stderr: expect.stringMatching(/^error: .*an older version made it.*start this version with serve\.\n$/),
    });
  }
  const oldServer = await startHungService();
  onTestFinished(oldServer.close);
  const { code, stderr } = await commandOn(commands, 'serve', '--port', oldServer.host.split(':')[1]);
  expect([code, stderr]).toEqual([1, expect.stringContaining('is in use')]);
  const db = await openDatabase(settings, log, 'leave');
  expect(db.migrations).toEqual(old.migrations);
  await db.close();

  await world.restart();
  expect((await contentsOf(world.ctx)).messages).toHaveLength(old.rows.messages.length);
  expect(await commandOn(world, 'user', 'list')).toMatchObject({ code: 0, stderr: '' });
});
