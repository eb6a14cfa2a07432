import { createECDH, randomBytes, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';
import ece from 'http_ece';
import { notificationsApi } from '../../src/contract/notifications.ts';

/** A push service on loopback, with the devices behind it. Give the server its `environment`. */
export async function startPushService() {
  const devices = new Map();
  const server = createServer(async (request, response) => {
    const device = devices.get(request.url);
    const body = await buffer(request);
    device.requests.push({ headers: request.headers, body });
    await device.beforeAnswering?.();
    const status = device.answers.shift() ?? 201;
    if (status === 201) device.received.push(JSON.parse(String(ece.decrypt(body, device.secrets))));
    response.writeHead(status).end();
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const url = `http://127.0.0.1:${server.address().port}`;

  /**
   * `received` holds what was decrypted. Statuses put in `answers` are given before any 201. Give it a
   * `beforeAnswering` to make it slow.
   */
  function newDevice() {
    const path = `/${randomUUID()}`;
    const privateKey = createECDH('prime256v1');
    const keys = { p256dh: privateKey.generateKeys('base64url'), auth: randomBytes(16).toString('base64url') };
    const secrets = { version: 'aes128gcm', privateKey, authSecret: keys.auth };
    const target = { channel: 'web', address: url + path, keys };
    devices.set(path, { target, secrets, received: [], requests: [], answers: [] });
    return devices.get(path);
  }

  return {
    environment: { PUSH_SERVICE_URL: url },
    newDevice,
    async subscribe(person, device = newDevice()) {
      await person.api(notificationsApi.subscribe, { body: device.target });
      return device;
    },
    close: () => void server.close().closeAllConnections(),
  };
}
