import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { delimiter, dirname, join } from 'node:path';
import { promisify } from 'node:util';
import { expect, onTestFinished } from 'vitest';
import { accountApi } from '../../src/contract/account.ts';
import { messageAdded } from '../../src/contract/chat.ts';
import { createClient } from '../../src/contract/client.ts';
import { mediaApi } from '../../src/contract/media.ts';
import { systemApi } from '../../src/contract/system.ts';
import { packagePath } from '../../src/server/paths.ts';
import { photoBlob } from '../support/files.ts';
import { actAs } from '../support/people.ts';

export const PACKAGE = 'travel-assistant-chat';
export const QUIETLY = ['--no-audit', '--no-fund', '--prefer-offline', '--loglevel=error'];

/** An empty project outside the checkout. Its commands see neither the checkout's programs nor npm's own variables. */
export function openFolder({ nodeFolder = dirname(process.execPath), environment = {} } = {}) {
  const cwd = mkdtempSync(join(tmpdir(), 'travel-install-'));
  onTestFinished(() => rmSync(cwd, { recursive: true, force: true }));
  writeFileSync(join(cwd, 'package.json'), '{ "private": true }');
  const path = [nodeFolder, ...process.env.PATH.split(delimiter).filter((each) => !each.includes('node_modules'))];
  const inherited = Object.entries(process.env).filter(([name]) => !/^(npm_|NODE_(ENV|PATH)$)/.test(name));
  const options = { cwd, env: { ...Object.fromEntries(inherited), PATH: path.join(delimiter), ...environment } };

  async function run(command, ...args) {
    return (await promisify(execFile)(command, args, { ...options, maxBuffer: 1e8 })).stdout;
  }

  async function startDemo(command, ...args) {
    // In a group of its own, since npx passes no signal on to the server.
    const child = spawn(command, [...args, 'demo', '--port', '0'], { ...options, detached: true });
    const closed = once(child, 'close');
    onTestFinished(() => (child.exitCode === null && process.kill(-child.pid, 'SIGKILL') ? closed : undefined));
    let output = '';
    child.stderr.on('data', (text) => {
      output += text;
    });
    return new Promise((resolve, reject) => {
      child.stdout.on('data', (text) => /ready at/.test(text) && resolve(String(text).match(/ready at (\S+)/)[1]));
      closed.then(() => reject(new Error(`The demo ended: ${output}`)), reject);
    });
  }

  return { path: cwd, run, startDemo };
}

export async function pack(folder) {
  const [{ filename, ...facts }] = JSON.parse(
    await folder.run('npm', 'pack', '--json', '--ignore-scripts', '--foreground-scripts=false', packagePath('')),
  );
  return { tarball: join(folder.path, filename), ...facts };
}

/** Finds a library that is missing from `dependencies`, even one that only a rare job would load. */
export async function expectEveryModuleToLoad(folder, root) {
  const modules = readdirSync(join(root, 'dist/server'), { recursive: true })
    .filter((name) => name.endsWith('.js') && !/^(cli\/main|child)\.js$/.test(name))
    .map((name) => join(root, 'dist/server', name));
  const script = 'for (const file of process.argv.slice(1)) await import(file); console.log("loaded")';
  expect(await folder.run('node', '--input-type=module', '--eval', script, ...modules)).toBe('loaded\n');
}

async function expectWholeApp(url) {
  const read = async (path) => {
    const response = await fetch(`${url}/${path}`);
    expect(response.status, path).toBe(200);
    return response.text();
  };
  const cached = [...(await read('sw.js')).matchAll(/"url":"([^"]+)"/g)].map(([, path]) => path);
  expect(cached).toContain('index.html');
  for (const path of cached) await read(path);
  const [build] = readdirSync(packagePath('dist/map-sdk'));
  const mapFiles = JSON.parse(await read(`map-sdk/${build}/files.json`));
  expect(mapFiles.length).toBeGreaterThan(100);
  for (const { name } of mapFiles) await read(`map-sdk/${build}/${name}`);
}

export async function expectWorkingDemo(url) {
  await expectWholeApp(url);
  const api = createClient({ serverUrl: url });
  const { accounts } = (await api(systemApi.settings)).demo;
  const [traveller, expert] = await Promise.all(
    ['traveller', 'local_expert'].map(async (wanted) => {
      const { user, token } = await api(accountApi.signIn, { body: accounts.find(({ role }) => role === wanted) });
      return actAs(url, user, async () => token);
    }),
  );
  await expert.api(accountApi.updateMe, { body: { available: true } });
  const chat = await expert.accept(await traveller.ask());
  const { socket, next } = await traveller.listen();
  await expert.send(chat, 'Welcome to Porto');
  expect((await next(messageAdded)).body).toBe('Welcome to Porto');
  socket.close();
  const photo = await traveller.api(mediaApi.upload, { file: await photoBlob() });
  await traveller.send(chat, { kind: 'image', body: photo.url });
  expect((await expert.read(chat)).map(({ body }) => body)).toEqual(['Welcome to Porto', photo.url]);
}
