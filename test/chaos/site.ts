import { setTimeout as delay } from 'node:timers/promises';
import { range } from 'es-toolkit';
import { expect, onTestFinished, vi } from 'vitest';
import { deploy } from '../../bench/deployment.ts';
import { startCommand } from '../support/cli.ts';
import { openGate } from '../support/services/gate.ts';
import { openSmallDisk } from './disk.ts';
import { startProviders } from './providers.ts';

const portOf = (url) => Number(new URL(url).port);

async function openClosingGate(target) {
  const gate = await openGate(target);
  onTestFinished(gate.close);
  return gate;
}

/** The same address, reached through a gate. */
async function behindGate(address) {
  const gate = await openClosingGate(portOf(address));
  return { gate, url: Object.assign(new URL(address), { host: gate.host }).href };
}

/** One server on SQLite and files, or with a `store`, two on PostgreSQL and that store. All is on a small disk. */
export async function openSite(store) {
  const providers = await startProviders();
  const disk = openSmallDisk();
  onTestFinished(disk.close);
  vi.stubEnv('TMPDIR', disk.path);
  const settings = { LOG_LEVEL: 'silent', ...providers.environment, ...store?.environment };
  const deployment = await deploy(store ? 'postgres' : 'sqlite', settings, ['Porto', 'Munich']);
  vi.unstubAllEnvs();
  onTestFinished(deployment.close);
  await deployment.kill();

  const [toDatabase, toStore] = store
    ? [await behindGate(deployment.postgres.url), await behindGate(store.environment.S3_URL)]
    : [];
  const environment = { ...deployment.environment, DATABASE_URL: toDatabase?.url, S3_URL: toStore?.url };
  const start = () => startCommand(['serve', '--port', '0'], environment);
  const servers = await Promise.all(range(store ? 2 : 1).map(start));
  onTestFinished(() => Promise.all(servers.map((server) => server.kill())).then(() => undefined));
  let connections = 0;
  const front = await openClosingGate(() => servers.map(({ url }) => portOf(url))[connections++ % servers.length]);
  const links = toDatabase ? [front, toDatabase.gate] : [front];

  function cut() {
    for (const link of links) link.goDown();
    for (const link of links) link.comeBack();
  }

  function restartDatabase() {
    try {
      deployment.postgres.halt();
    } catch {
      // A full disk has stopped it already.
    }
    deployment.postgres.start();
  }

  return {
    url: `http://${front.host}`,
    deployment,
    push: providers.push,
    /** Each of these ends with all in order again. `felt(kind)` waits until a client meets that kind of failure. */
    faults: {
      async 'kill -9'() {
        expect(await servers.shift().kill('SIGKILL'), 'the server was still running').toEqual([null, 'SIGKILL']);
        servers.push(await start());
      },
      // Repeated, since one cut may catch no call under way.
      'cut sockets': ({ felt }) => felt('no answer', async () => cut()),
      async 'stall sockets'({ stallMs }) {
        const releases = links.map((link) => link.stall());
        await delay(stallMs);
        for (const release of releases) release();
      },
      async 'hang the providers'({ felt, openAside }) {
        const releaseStore = toStore?.gate.hang();
        // Only a deadline of the server's own can fail one.
        const uploadsFail = store && felt('failed upload', undefined, 1);
        await providers.hangWhile(deployment, openAside, () => Promise.all([uploadsFail, felt('acknowledged')]));
        releaseStore?.();
      },
      ...(disk.fill && {
        async 'fill the disk'({ felt }) {
          await felt('failed write', disk.fill);
          await disk.free();
          if (store) restartDatabase();
        },
      }),
      ...(store && {
        async 'crash PostgreSQL'({ felt }) {
          deployment.postgres.halt();
          await felt('failed write');
          deployment.postgres.start();
        },
        async 'take the store away'({ felt, endsStore }) {
          await (endsStore ? store.halt() : toStore.gate.goDown());
          await felt('failed upload');
          await (endsStore ? store.start() : toStore.gate.comeBack());
        },
      }),
    },
  };
}
