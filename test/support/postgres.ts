import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { chownSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import { findPostgres } from '../../scripts/tools.ts';
import { freePort } from './ports.ts';

/** PostgreSQL refuses to run as root. */
export function unprivilegedUser() {
  if (process.getuid?.() !== 0) return undefined;
  const id = (flag) => Number(execFileSync('id', [flag, 'nobody']));
  return { uid: id('-u'), gid: id('-g') };
}

/** A throw-away server on loopback. Benchmarks ask for a `durable` one. */
export async function startPostgres({ durable = false, settings = [], inside = tmpdir() } = {}) {
  const folder = mkdtempSync(join(inside, 'travel-postgres-'));
  const user = unprivilegedUser();
  if (user) chownSync(folder, user.uid, user.gid);
  const run = (program, ...args) =>
    execFileSync(join(findPostgres(), program), ['-D', 'data', ...args], { cwd: folder, ...user });
  const port = await freePort();
  const options = `-p ${port} -c listen_addresses=127.0.0.1 -c unix_socket_directories= -c max_connections=200 -c fsync=${durable ? 'on' : 'off'}`;
  const start = () => run('pg_ctl', '-l', 'log', '-o', [options, ...settings].join(' -c '), '-w', 'start');
  const halt = () => run('pg_ctl', '-m', 'immediate', 'stop');
  run('initdb', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--locale=C', '--no-sync');
  start();
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start,
    halt,
    stop() {
      halt();
      rmSync(folder, { recursive: true, force: true });
    },
  };
}

async function runOn(serverUrl, statement) {
  const client = new pg.Client(serverUrl);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

export async function createDatabase(serverUrl, template = 'template1') {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await runOn(serverUrl, `create database ${name} template ${template}`);
  return {
    name,
    url: new URL(name, serverUrl).href,
    drop: () => runOn(serverUrl, `drop database ${name} with (force)`),
  };
}
