import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { once } from 'es-toolkit';
import { createServer } from '../../src/server/create.ts';
import { sqliteFileOf } from '../../src/server/db/open.ts';
import { openSqlite } from '../../src/server/db/sqlite.ts';
import { addRegion, planRegion } from '../../src/server/features/regions/index.ts';
import { readSettings } from '../../src/server/settings.ts';
import { populate } from './population.ts';

export const PORTO = { lat: 41.14567, lon: -8.61093 };
export const MUNICH = { lat: 48.13743, lon: 11.57549 };
/** Too far from either to be served. */
export const LISBON = { lat: 38.72, lon: -9.14 };

/** Migrated once in each process. Copying it is much quicker, and the commands' tests still start from nothing. */
const emptyDatabase = once(async () => {
  const folder = mkdtempSync(join(tmpdir(), 'travel-template-'));
  const file = join(folder, 'template.sqlite');
  await (await openSqlite(file, 'migrate')).close();
  const bytes = readFileSync(file);
  rmSync(folder, { recursive: true });
  return bytes;
});

/** A real server with a clock that can be moved, serving the regions `porto` and `munich`. */
export async function startWorld({
  environment = {},
  overrides = {},
  regions = ['Porto', 'Munich'],
  inside = tmpdir(),
} = {}) {
  const folder = mkdtempSync(join(inside, 'travel-test-'));
  if (!environment.DATABASE_URL && !environment.DATA_DIR)
    writeFileSync(sqliteFileOf({ DATA_DIR: folder }), await emptyDatabase(), { mode: 0o600 });
  let aheadMs = 0;
  const clock = { now: () => Date.now() + aheadMs, isSteady: true };
  const start = (PORT) =>
    createServer(readSettings({ DATA_DIR: folder, LOG_LEVEL: 'error', PORT, ...environment }), { clock, ...overrides });
  const removeFolder = () => rmSync(folder, { recursive: true, force: true });
  let server = await start('0').catch((error) => {
    removeFolder();
    throw error;
  });
  const { url } = server;

  const world = {
    url,
    folder,
    clock,
    get ctx() {
      return server.ctx;
    },
    ...populate(url, () => server.ctx, environment),

    /** Moves the server's clock on, and runs the jobs that fall due. */
    async advance(ms = 0) {
      aheadMs += ms;
      await world.ctx.jobs.settle();
    },
    async stop() {
      await server?.close();
      server = undefined;
    },
    async restart() {
      await world.stop();
      server = await start(new URL(url).port);
    },
    async close() {
      await world.stop();
      removeFolder();
    },
  };

  for (const name of regions) {
    const region = await planRegion(world.ctx.db.sql, name);
    await world.ctx.db.write((tx) => addRegion(tx, region));
  }
  return world;
}
