import { generateKeyPairSync } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { Agent } from 'node:https';
import { connect } from 'node:net';
import { join } from 'node:path';
import { json } from 'node:stream/consumers';
import { keyBy, partition } from 'es-toolkit';
import { createFcm, readKeyFile } from '../../../src/server/ports/push/fcm.ts';
import { readProjectFile } from '../native/sources.ts';
import { listenOnLoopback } from './gate.ts';

export const fcmError = (code, status, errorCode, message = status) => ({
  error: {
    code,
    status,
    message,
    details: [{ '@type': 'type.googleapis.com/google.firebase.fcm.v1.FcmError', errorCode }],
  },
});

const [BURST, MAX_WAITING] = [20, 100];
const SERVICE = 'android/app/src/main/java/org/example/travelassistant/NotificationService.java';

/**
 * What an Android phone shows of messages sent in quick succession. Firebase lets 20 notification messages through
 * and delays the rest, and keeps only the latest for a phone that is out of reach. It keeps up to 100 data messages,
 * which show only if they have all that the app's own service reads.
 */
export function shownOnAndroid(messages, { wasOutOfReach = false } = {}) {
  const read = [...readProjectFile(SERVICE).matchAll(/data\.get\("(\w+)"\)/g)].map(([, key]) => key);
  const [collapsible, data] = partition(messages, ({ notification, android }) => notification ?? android?.notification);
  const kept = wasOutOfReach && data.length > MAX_WAITING ? [] : data;
  const shown = [
    ...(wasOutOfReach ? collapsible.slice(-1) : collapsible.slice(0, BURST)).map((each) => ({
      ...each.notification,
      ...each.android.notification,
    })),
    ...kept.map((each) => each.data).filter((fields) => read.every((key) => key in fields)),
  ];
  // A notification replaces one with the same tag.
  return Object.values(keyBy(shown, ({ tag }) => tag));
}

/** Gives the world's server the real adapter and Firebase's SDK, with the HTTP v1 API played on loopback. */
export async function startFcm(world) {
  const fake = { requests: [], messages: [], errors: [] };
  const server = createServer(async (request, response) => {
    const body = await json(request);
    fake.requests.push({ url: request.url, authorization: request.headers.authorization, body });
    const failure = fake.errors.shift();
    if (!failure) fake.messages.push(body.message);
    response.writeHead(failure?.error.code ?? 200, { 'content-type': 'application/json' });
    response.end(JSON.stringify(failure ?? { name: 'projects/sample-project/messages/1' }));
  });
  const port = await listenOnLoopback(server);

  const keyFile = join(world.folder, 'fcm-key.json');
  const key = generateKeyPairSync('rsa', { modulusLength: 2048 }).privateKey.export({ type: 'pkcs8', format: 'pem' });
  writeFileSync(
    keyFile,
    JSON.stringify({ project_id: 'sample-project', client_email: 'push@example.org', private_key: key }),
  );
  world.ctx.push.fcm = createFcm(readKeyFile(keyFile), world.clock, {
    credential: { getAccessToken: async () => ({ access_token: 'sample-access', expires_in: 3600 }) },
    httpAgent: Object.assign(new Agent(), { createConnection: () => connect(port, '127.0.0.1') }),
  });
  return Object.assign(fake, { keyFile, close: () => void server.close().closeAllConnections() });
}
