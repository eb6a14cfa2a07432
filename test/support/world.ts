import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createClient } from '../../src/contract/client.ts';
import { createServer } from '../../src/server/create.ts';
import { changeUser, createUser, toUser } from '../../src/server/features/account/index.ts';
import { addRegion, planRegion } from '../../src/server/features/regions/index.ts';
import { readSettings } from '../../src/server/settings.ts';
import { actAs, PASSWORD } from './people.ts';
import { firebaseToken } from './services/firebase.ts';

export const PORTO = { lat: 41.14567, lon: -8.61093 };
export const MUNICH = { lat: 48.13743, lon: 11.57549 };

let savePassword = null;

/** Hashing is slow on purpose, and everyone here has the same password. */
function withSharedPassword(ctx) {
  if (ctx.identity.kind === 'hosted') return ctx;
  const preparePassword = () => {
    savePassword ??= ctx.identity.preparePassword(PASSWORD);
    return savePassword;
  };
  return { ...ctx, identity: { ...ctx.identity, preparePassword } };
}

/** A real server with a clock that can be moved, serving the regions `porto` and `munich`. */
export async function startWorld({ environment = {}, overrides = {}, regions = ['Porto', 'Munich'] } = {}) {
  const folder = mkdtempSync(join(tmpdir(), 'travel-test-'));
  let aheadMs = 0;
  let people = 0;
  const clock = { now: () => Date.now() + aheadMs };
  const start = (PORT) =>
    createServer(readSettings({ DATA_DIR: folder, LOG_LEVEL: 'error', PORT, ...environment }), { clock, ...overrides });
  let server = await start('0');
  const { url } = server;

  const world = {
    url,
    folder,
    clock,
    get ctx() {
      return server.ctx;
    },
    /** A client with no token. */
    api: createClient({ serverUrl: url }),

    /** Staff start out available, with their region as their duty region. */
    async person(
      role = 'traveller',
      { region = 'porto', name = `Test ${role} ${people + 1}`, admin = false, available = role !== 'traveller' } = {},
    ) {
      const details = { email: `person${++people}@example.org`, displayName: name, password: PASSWORD };
      const { id } = await createUser(withSharedPassword(world.ctx), { ...details, role, admin, dutyRegionId: region });
      const user = await world.ctx.db.write((tx) => changeUser(world.ctx, tx, id, { available }));
      const signIn = async () =>
        world.ctx.identity.kind === 'hosted'
          ? firebaseToken(environment, { email: user.email, password: PASSWORD })
          : (await world.ctx.identity.startSession(user)).token;
      let token = await signIn();
      return actAs(url, toUser(user), async (refused) => {
        if (refused) token = await signIn();
        return token;
      });
    },

    /** A traveller and the member of staff who has accepted their chat. */
    async activeChat(category = 'local') {
      const role = { local: 'local_expert', medical: 'medical_expert', roadside: 'operator' }[category];
      const traveller = await world.person('traveller');
      const expert = await world.person(role);
      return { traveller, expert, chat: await expert.accept(await traveller.ask(category)) };
    },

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
      rmSync(folder, { recursive: true, force: true });
    },
  };

  for (const name of regions) {
    const region = await planRegion(world.ctx.db.sql, name);
    await world.ctx.db.write((tx) => addRegion(tx, region));
  }
  return world;
}
