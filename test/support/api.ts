import { test as base, expect, inject, onTestFinished } from 'vitest';
import { createDatabase } from './postgres.ts';
import { startPushService } from './push-service.ts';
import { QUICK_FOLDER } from './scratch.ts';
import { startWorld } from './world.ts';

/** The settings for an empty database of the kind that this run is on. */
async function databaseEnvironment() {
  const postgresUrl = inject('postgresUrl');
  if (!postgresUrl) return {};
  const database = await createDatabase(postgresUrl, inject('postgresTemplate'));
  onTestFinished(database.drop);
  return { DATABASE_URL: database.url };
}

/** For a test that needs settings of its own. */
export async function openWorld({ environment = {}, ...options } = {}) {
  const world = await startWorld({
    inside: QUICK_FOLDER,
    environment: { ...(await databaseEnvironment()), ...environment },
    ...options,
  });
  onTestFinished(world.close);
  return world;
}

export async function worldWithPush() {
  const push = await startPushService();
  onTestFinished(push.close);
  return { push, world: await openWorld({ environment: push.environment }) };
}

export const test = base.extend({
  // biome-ignore lint/correctness/noEmptyPattern: Vitest reads a fixture's needs from this pattern
  world: async ({}, use) => use(await openWorld()),
});

export function expectProblem(call, status, code, field = undefined) {
  return expect(call).rejects.toMatchObject({ status, code, ...(field && { errors: [{ field }] }) });
}

export const actionsLogged = async (world) =>
  (await world.ctx.db.sql.selectFrom('auditLog').select('action').execute()).map(({ action }) => action);
