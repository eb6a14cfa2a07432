import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { FIREBASE_COMMAND } from '../../../scripts/tools.ts';
import { freePort } from '../ports.ts';
import { openGate } from './gate.ts';

const PROJECT_ID = 'demo-travel';

async function post(url, body) {
  const headers = { 'content-type': 'application/json' };
  return (await fetch(url, { method: 'POST', headers, body: JSON.stringify(body) })).json();
}

/** Signs in as any client of Firebase might, with no SDK. */
export async function firebaseToken({ FIREBASE_AUTH_EMULATOR_HOST }, credentials, action = 'signInWithPassword') {
  const url = `http://${FIREBASE_AUTH_EMULATOR_HOST}/identitytoolkit.googleapis.com/v1/accounts:${action}?key=test`;
  return (await post(url, { ...credentials, returnSecureToken: true })).idToken;
}

async function launch(folder, port) {
  if (!existsSync(FIREBASE_COMMAND)) throw new Error('Install the emulator first: npx tsx scripts/install-tools.ts');
  const at = async (chosen) => ({ host: '127.0.0.1', port: chosen ?? (await freePort()) });
  const emulators = { auth: await at(port), hub: await at(), logging: await at(), ui: { enabled: false } };
  writeFileSync(join(folder, 'firebase.json'), JSON.stringify({ emulators }));
  // These keep it from fetching news, looking for updates or a cloud, and calling an editor's port.
  const quiet = {
    CI: 'true',
    NO_UPDATE_NOTIFIER: '1',
    METADATA_SERVER_DETECTION: 'none',
    VSCODE_WEBHOOK_PORT: `${port}`,
  };
  const child = spawn(
    process.execPath,
    [FIREBASE_COMMAND, 'emulators:start', '--only', 'auth', '--project', PROJECT_ID],
    {
      cwd: folder,
      env: { ...quiet, PATH: process.env.PATH, HOME: folder, TMPDIR: folder, XDG_CONFIG_HOME: folder },
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );
  const exited = once(child, 'exit');
  let output = '';
  await new Promise((resolve, reject) => {
    child.stdout.on('data', (text) => {
      output += text;
      if (output.includes('All emulators ready')) resolve();
    });
    exited.then(() => reject(new Error(`The Firebase emulator did not start:\n${output}`)), reject);
  });
  return () => child.kill('SIGKILL') && exited;
}

/** Firebase's own Auth emulator. One process can use only one, since the Admin SDK finds it in `process.env`. */
export async function startFirebase() {
  const folder = mkdtempSync(join(tmpdir(), 'travel-firebase-'));
  const port = await freePort();
  const stop = await launch(folder, port);
  const gate = await openGate(port);
  process.env.FIREBASE_AUTH_EMULATOR_HOST = gate.host;

  async function control(method, path, body) {
    const headers = { authorization: 'Bearer owner', 'content-type': 'application/json' };
    const url = `http://127.0.0.1:${port}/emulator/v1/projects/${PROJECT_ID}/${path}`;
    return (await fetch(url, { method, headers, body: JSON.stringify(body) })).json();
  }
  // As in every project made since September 2023.
  await control('PATCH', 'config', { emailPrivacyConfig: { enableImprovedEmailPrivacy: true } });

  return {
    ...gate,
    environment: { FIREBASE_PROJECT_ID: PROJECT_ID, FIREBASE_API_KEY: 'test', FIREBASE_AUTH_EMULATOR_HOST: gate.host },
    /** The code in the last reset mail to this address. */
    mailedCode: async (email) =>
      (await control('GET', 'oobCodes')).oobCodes.findLast((code) => code.email === email)?.oobCode,
    async reset() {
      gate.comeBack();
      await control('DELETE', 'accounts', {});
    },
    async close() {
      delete process.env.FIREBASE_AUTH_EMULATOR_HOST;
      await Promise.all([gate.close(), stop()]);
      rmSync(folder, { recursive: true, force: true });
    },
  };
}
