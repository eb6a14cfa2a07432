import { spawnSync } from 'node:child_process';
import { cpSync, existsSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { kebabCase } from 'es-toolkit';
import { firebaseUrl } from '../src/contract/system/providers.ts';
import { CONTENT_SECURITY_POLICY } from '../src/server/http/security-headers.ts';
import { packagePath } from '../src/server/paths.ts';
import { readSettings } from '../src/server/settings.ts';
import { SetupError } from '../src/server/setup-error.ts';
import { cannotStartPage } from './languages/cannot-start.ts';
import { findNodeForCapacitor } from './tools.ts';

/** Android's build also fails on a file beside its compressed twin. */
const FOR_BROWSERS_ONLY = /(\.gz|\.br|[\\/]sw\.js|\.webmanifest)$/;
export const FIREBASE_FILES = {
  android: 'android/app/google-services.json',
  ios: 'ios/App/App/GoogleService-Info.plist',
};
const LINK_HOSTS = {
  'android/app/src/main/res/values/strings.xml': /(?<="link_host" translatable="false">)[^<]*/,
  'ios/App/App/App.entitlements': /(?<=applinks:)[^<]*/,
};

function rewrite(path: string, change: (text: string) => string): void {
  writeFileSync(path, change(readFileSync(path, 'utf8')));
}

/** Every provider is let in, so that switching one on at the server needs no new release. */
function policyFor(serverUrl: string): string {
  const { TWILIO_SOCKET_URL, ESRI_URL } = readSettings(process.env);
  const firebase = (['identitytoolkit', 'securetoken'] as const).map((api) => firebaseUrl({}, api));
  const services = [serverUrl, serverUrl.replace(/^http/, 'ws'), TWILIO_SOCKET_URL, ESRI_URL, ...firebase];
  // A page's own policy cannot say who may frame it.
  const { frameAncestors: _, ...own } = CONTENT_SECURITY_POLICY;
  const policy = {
    ...own,
    imgSrc: [...own.imgSrc, serverUrl],
    mediaSrc: [...own.mediaSrc, serverUrl],
    connectSrc: [...own.connectSrc, ...services.map((address) => new URL(address).origin)],
  };
  return Object.entries(policy)
    .map(([name, sources]) => `${kebabCase(name)} ${sources.join(' ')}`)
    .join('; ');
}

/** Copies the built web app to `dist/phone` under `root`, with a page that names its server. */
export function buildPhoneApp(root: string, serverUrl: string): string {
  const folder = join(root, 'dist/phone');
  rmSync(folder, { recursive: true, force: true });
  cpSync(packagePath('dist/app'), folder, { recursive: true, filter: (path) => !FOR_BROWSERS_ONLY.test(path) });
  writeFileSync(join(folder, 'cannot-start.html'), cannotStartPage());
  const withPush = Object.entries(FIREBASE_FILES).flatMap(([name, file]) => (existsSync(join(root, file)) ? name : []));
  const tags = `
    <meta http-equiv="content-security-policy" content="${policyFor(serverUrl)}" />
    <meta name="server" content="${serverUrl}" data-push="${withPush.join(' ')}" />`;
  rewrite(join(folder, 'index.html'), (page) =>
    page.replace(/<link rel="manifest"[^>]*>/, '').replace(/<meta charset[^>]*>/, (charset) => charset + tags),
  );
  return folder;
}

export function syncPhoneProjects(root: string, serverUrl: string): void {
  const node = findNodeForCapacitor();
  if (!node) throw new SetupError('Capacitor needs Node.js 22 or later. Run this command with that.');
  buildPhoneApp(root, serverUrl);
  for (const [file, host] of Object.entries(LINK_HOSTS))
    rewrite(join(root, file), (text) => text.replace(host, new URL(serverUrl).hostname));
  // With no terminal to write to, Capacitor sends no usage statistics.
  const command = [packagePath('node_modules/@capacitor/cli/bin/capacitor'), 'sync'];
  const { status, stdout, stderr } = spawnSync(node, command, { cwd: root, encoding: 'utf8' });
  // It reports some failures of one platform without failing itself.
  if (status !== 0 || /\[error]/.test(stdout + stderr)) throw new SetupError(`cap sync failed:\n${stdout}${stderr}`);
  // iOS would show Android's page for old WebViews after any cancelled load, such as a reload during the start.
  rewrite(join(root, 'ios/App/App/capacitor.config.json'), (text) =>
    JSON.stringify(JSON.parse(text), (key, value) => (key === 'errorPath' ? undefined : value), '\t'),
  );
}
