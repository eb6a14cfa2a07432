import { mkdtempSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { accountApi } from '../../src/contract/account.ts';
import { createClient } from '../../src/contract/client.ts';
import { systemApi } from '../../src/contract/system.ts';
import { runCommand, startCommand } from '../support/cli.ts';
import { PASSWORD } from '../support/people.ts';
import { freePort } from '../support/ports.ts';

function scratchData() {
  const folder = mkdtempSync(join(tmpdir(), 'travel-cli-'));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  return join(folder, 'data');
}

test('an operator adds a region and staff while the server runs', { timeout: 180_000 }, async () => {
  const data = scratchData();
  const server = await startCommand(['serve', '--port', '0', '--data', data]);
  onTestFinished(() => server.kill());
  const api = createClient({ serverUrl: server.url });
  const json = async (...args) => JSON.parse((await runCommand([...args, '--data', data, '--json'])).stdout);
  const email = ['--email', 'Expert@Example.org'];

  expect(await json('region', 'add', 'München')).toMatchObject({
    id: 'munich',
    countryCode: 'DE',
    timezone: 'Europe/Berlin',
    centreLat: 48.13743,
  });
  expect((await json('region', 'list')).items).toMatchObject([{ name: 'Munich' }]);
  await json(
    'user',
    'add',
    ...email,
    '--name',
    'Test expert',
    '--password',
    PASSWORD,
    '--role',
    'local_expert',
    '--region',
    'munich',
  );
  await json('user', 'set', ...email, '--role', 'operator', '--admin');
  const token = new URL((await json('user', 'reset-link', ...email)).url).hash.slice(1);
  const { user } = await api(accountApi.resetPassword, { body: { token, password: 'a new password' } });

  expect(user).toMatchObject({ email: 'expert@example.org', role: 'operator', admin: true, dutyRegionId: 'munich' });
  expect((await json('user', 'list')).items).toEqual([user]);
  expect((await api(systemApi.settings)).demo).toBeUndefined();
  expect(server.url).toMatch(/^http:\/\/127\.0\.0\.1:/);
  expect([data, join(data, 'travel-assistant.sqlite')].map((path) => statSync(path).mode & 0o77)).toEqual([0, 0]);
});

test('a mistake gets one clear line and no stack trace', { timeout: 180_000 }, async () => {
  const data = scratchData();
  const server = await startCommand(['serve', '--port', '0', '--data', data]);
  onTestFinished(() => server.kill());
  writeFileSync(`${data}.txt`, '');
  const newUser = ['user', 'add', '--email', 'a@example.org', '--name', 'Test'];

  for (const [args, environment, cause] of [
    [['serve', '--port', new URL(server.url).port], {}, 'is in use'],
    [['serve'], { PORT: 'eighty' }, 'PORT must be a port number'],
    [['serve'], { SMTP_URL: 'smtp://127.0.0.1' }, 'MAIL_FROM is needed'],
    [
      ['serve'],
      { DATABASE_URL: `postgres://user:secret@127.0.0.1:${await freePort()}/db` },
      'Cannot open the database',
    ],
    [['serve', '--data', `${data}.txt/inside`], {}, 'Cannot write to the data folder'],
    [['region', 'add', 'Xqzzyville'], {}, 'No city called'],
    [newUser, {}, 'Give a password'],
    [[...newUser, '--password', PASSWORD, '--region', 'atlantis'], {}, 'no region “atlantis”'],
  ]) {
    const { code, stdout, stderr } = await runCommand(args, { DATA_DIR: data, ...environment });
    expect({ code, stdout, lines: stderr.trim().split('\n') }).toEqual({
      code: 1,
      stdout: '',
      lines: [expect.stringContaining(cause)],
    });
    expect(stderr).not.toContain('secret');
  }
});
