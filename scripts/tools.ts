import { existsSync, readdirSync, realpathSync } from 'node:fs';
import { createRequire } from 'node:module';
import { homedir } from 'node:os';
import { dirname, join } from 'node:path';
import which from 'which';

const DEBIAN_POSTGRES = '/usr/lib/postgresql';

export function findOnPath(...names: string[]): string | undefined {
  return names.map((name) => which.sync(name, { nothrow: true })).find(Boolean) ?? undefined;
}

export function findChromium(): string | undefined {
  // Playwright takes a second to load, and most who import this file do not need it.
  const { chromium }: typeof import('@playwright/test') = createRequire(import.meta.url)('@playwright/test');
  const downloaded = chromium.executablePath();
  const installed = process.env.CHROMIUM_PATH ?? findOnPath('chromium', 'chromium-browser', 'google-chrome');
  return installed ?? (existsSync(downloaded) ? downloaded : undefined);
}

/** Chromium without its windows, in which a page costs a quarter less. It shows no notifications. */
export const findHeadlessShell = (): string | undefined => findOnPath('chromium-headless-shell');

/** The folder of `initdb` and `postgres`, which Debian keeps off the PATH. */
export function findPostgres(): string | undefined {
  const versions = existsSync(DEBIAN_POSTGRES) ? readdirSync(DEBIAN_POSTGRES).sort().reverse() : [];
  const debian = versions.map((version) => join(DEBIAN_POSTGRES, version, 'bin/initdb')).find(existsSync);
  const initdb = debian ?? findOnPath('initdb');
  return initdb && dirname(realpathSync(initdb));
}

/** Debian keeps it off an ordinary user's PATH. */
export function findNginx(): string | undefined {
  return findOnPath('nginx', '/usr/sbin/nginx');
}

export const SEAWEED_FOLDER = join(homedir(), '.cache/travel-assistant/seaweedfs');

export function findSeaweed(): string | undefined {
  return findOnPath(join(SEAWEED_FOLDER, 'bin/weed'), 'weed');
}

/** Keeps Chromium from calling its maker's services. */
export const CHROMIUM_FLAGS = ['--disable-quic', '--disable-background-networking', '--disable-component-update'];

export const NODE_24_FOLDER = join(homedir(), '.cache/travel-assistant/node-24');
const OLDEST_NODE_FOR_CAPACITOR = 22;

/** Capacitor's command line needs a newer Node.js than the rest of the project does. */
export function findNodeForCapacitor(): string | undefined {
  if (Number.parseInt(process.versions.node, 10) >= OLDEST_NODE_FOR_CAPACITOR) return process.execPath;
  return [join(NODE_24_FOLDER, 'bin/node')].find(existsSync);
}

export const FIREBASE_FOLDER = join(import.meta.dirname, '../test/firebase-emulator');
export const FIREBASE_COMMAND = join(FIREBASE_FOLDER, 'node_modules/firebase-tools/lib/bin/firebase.js');
