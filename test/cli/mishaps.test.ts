import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { closeSync, openSync, readdirSync, readFileSync, rmSync, utimesSync, writeFileSync, writeSync } from 'node:fs';
import { join } from 'node:path';
import { expect, onTestFinished } from 'vitest';
import { draftOf } from '../../src/server/backup/drafts.ts';
import { test } from '../support/api.ts';
import { commandOn, contentsOf } from '../support/backups.ts';
import { COMMAND, runCommand } from '../support/cli.ts';
import { uploadPhoto } from '../support/files.ts';
import { startHungService } from '../support/hung.ts';

const PAGE_BYTES = 4096;

test('a command that creates a database says so, and where', async ({ world }) => {
  const data = join(world.folder, 'mistyped');
  const list = () => runCommand(['region', 'list', '--json', '--data', data]);
  const first = await list();
  expect(first.stderr).toBe(`Created a new database at ${join(data, 'travel-assistant.sqlite')}.\n`);
  expect(JSON.parse(first.stdout).items).toEqual([]);
  expect((await list()).stderr).toBe('');
});

test.for([0, 40])(
  'doctor notices ten pages overwritten from page %i, and restore replaces the file',
  async (page, { world }) => {
    const { traveller, chat } = await world.activeChat();
    await traveller.send(chat, 'Kept');
    const backup = join(world.folder, 'backup.tar');
    await commandOn(world, 'backup', backup);
    const commands = { ctx: world.ctx };
    await world.stop();
    const file = join(world.folder, 'travel-assistant.sqlite');
    const handle = openSync(file, 'r+');
    writeSync(handle, Buffer.alloc(10 * PAGE_BYTES, 'x'), 0, undefined, page * PAGE_BYTES);
    closeSync(handle);
    const damaged = readFileSync(file);

    expect(await commandOn(commands, 'doctor')).toMatchObject({
      code: 1,
      stdout: expect.stringMatching(/^FIX +Database +The file is damaged.*restore --force/),
    });
    for (const args of [
      ['backup', `${backup}-2`],
      ['restore', backup],
    ]) {
      expect(await commandOn(commands, ...args)).toMatchObject({
        code: 1,
        stderr: expect.stringMatching(/^error: .*restore --force.*\n$/),
      });
    }
    expect((await commandOn(commands, 'restore', `${backup}-none`, '--force')).code).toBe(1);
    expect(readFileSync(file).equals(damaged)).toBe(true);

    const { code, stderr } = await commandOn(commands, 'restore', backup, '--force');
    expect(code).toBe(0);
    expect(readFileSync(stderr.match(/kept as (\S+)\. /)[1]).equals(damaged)).toBe(true);
    await world.restart();
    expect((await contentsOf(world.ctx)).messages).toMatchObject([{ body: 'Kept' }]);
  },
);

test('an interrupted backup leaves nothing, and the next one clears up after a killed one', async ({ world }) => {
  await uploadPhoto(await world.person());
  // A named pipe in place of a photo holds the backup halfway.
  const photo = join(world.folder, 'media', readdirSync(join(world.folder, 'media'))[0]);
  rmSync(photo);
  execFileSync('mkfifo', [photo]);
  const file = join(world.folder, 'backup.tar');
  const left = () => readdirSync(world.folder).filter((name) => /tar|part/.test(name));
  async function stopHalfway(signal) {
    const child = spawn(process.execPath, [COMMAND, 'backup', file, '--data', world.folder]);
    onTestFinished(() => child.kill('SIGKILL'));
    await expect.poll(left, { timeout: 30_000 }).toHaveLength(1);
    const exited = once(child, 'exit');
    child.kill(signal);
    return { child, exited };
  }

  const interrupted = await stopHalfway('SIGINT');
  await expect.poll(left, { timeout: 30_000 }).toEqual([]);
  interrupted.child.kill('SIGINT');
  await interrupted.exited;

  await (await stopHalfway('SIGKILL')).exited;
  const [abandoned, underWay] = ['monday.tar', 'tuesday.tar'].map((name) => draftOf(join(world.folder, name)));
  for (const draft of [abandoned, underWay]) writeFileSync(draft, '');
  utimesSync(abandoned, 0, 0);
  rmSync(photo);
  await commandOn(world, 'backup', file);
  expect(left().map((name) => join(world.folder, name))).toEqual([file, underWay]);
});

test('a backup gives up on a store that stops in the middle of a file, and leaves nothing', async ({ world }) => {
  await uploadPhoto(await world.person());
  const head = 'HTTP/1.1 200 OK\r\nconnection: close\r\ncontent-length: 10\r\n\r\n';
  const s3 = await startHungService({ answer: (request) => (request.startsWith('GET') ? `${head}half` : head) });
  onTestFinished(s3.close);
  const store = { S3_URL: `http://${s3.host}/media`, S3_ACCESS_KEY_ID: 'id', S3_SECRET_ACCESS_KEY: 'secret' };
  expect(await runCommand(['backup', join(world.folder, 'backup.tar'), '--data', world.folder], store)).toMatchObject({
    code: 1,
    stderr: expect.stringMatching(/^error: Cannot back up to .*did not answer in time\.\n$/),
  });
  expect(readdirSync(world.folder).filter((name) => name.startsWith('backup'))).toEqual([]);
});
