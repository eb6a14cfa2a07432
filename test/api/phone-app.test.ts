import { once } from 'node:events';
import { expect, onTestFinished } from 'vitest';
import { WebSocket } from 'ws';
import { notificationsApi } from '../../src/contract/notifications.ts';
import { HOUR_MS, MINUTE_MS } from '../../src/server/clock.ts';
import { notify } from '../../src/server/features/notifications/index.ts';
import { expectProblem, openWorld, test } from '../support/api.ts';
import { fcmError, shownOnAndroid, startFcm } from '../support/services/fcm.ts';

const PHONE = { channel: 'fcm', address: 'token-of-a-phone' };
const FINGERPRINT = Array(32).fill('AB').join(':');

async function expertWithPhone(phone = PHONE) {
  const world = await openWorld();
  const fcm = await startFcm(world);
  onTestFinished(fcm.close);
  const expert = await world.person('medical_expert');
  await expert.api(notificationsApi.subscribe, { body: phone });
  async function ask() {
    const traveller = await world.person();
    const chat = await traveller.ask('medical');
    await traveller.send(chat, 'Chest pain');
    await world.advance();
    return chat;
  }
  const devices = async () => (await world.ctx.db.sql.selectFrom('pushDevices').selectAll().execute()).length;
  return { world, fcm, expert, ask, devices };
}

test('a medical chat reaches the expert’s phone once, with no symptoms, and expires within the hour', async () => {
  const { world, fcm, ask } = await expertWithPhone();
  const path = `/chat/${(await ask()).id}`;
  expect(fcm.requests).toMatchObject([
    { url: '/v1/projects/sample-project/messages:send', authorization: 'Bearer sample-access' },
  ]);
  const [message] = fcm.messages;
  expect(message).toMatchObject({
    token: PHONE.address,
    notification: { title: 'A traveller is waiting' },
    data: { path },
    android: {
      priority: 'high',
      ttl: expect.stringMatching(/^3[56]\d\d(\.\d+)?s$/),
      notification: { tag: path, channel_id: 'urgent' },
    },
  });
  expect(JSON.stringify(message)).not.toContain('Chest');
  expect(message.apns.headers['apns-collapse-id'].length).toBeLessThanOrEqual(64);
  expect(Math.abs(message.apns.headers['apns-expiration'] * 1000 - world.clock.now() - HOUR_MS)).toBeLessThan(
    MINUTE_MS,
  );
});

test('on Android an urgent alert is neither replaced nor held up by a run of chat messages', async () => {
  const { world, fcm, expert, ask } = await expertWithPhone({ ...PHONE, showsData: true });
  async function chatter(count) {
    for (let sent = 0; sent < count; sent++) {
      const news = { title: () => 'New message', body: () => 'Open the chat.', path: '/chat/another' };
      await world.ctx.db.write((tx) => notify(world.ctx, tx, [expert.id], news));
      await world.advance();
    }
  }
  await chatter(20);
  const { id } = await ask();
  await chatter(1);
  const alert = { title: 'A traveller is waiting', path: `/chat/${id}`, channelId: 'urgent' };
  for (const wasOutOfReach of [false, true])
    expect(shownOnAndroid(fcm.messages, { wasOutOfReach })).toMatchObject([{ title: 'New message' }, alert]);
  expect(fcm.messages.map(({ android }) => android)).toEqual(
    Array(22).fill({ priority: 'high', ttl: expect.any(String) }),
  );
});

test.for([
  [404, 'NOT_FOUND', 'UNREGISTERED'],
  [400, 'INVALID_ARGUMENT', 'INVALID_ARGUMENT', 'The registration token is not a valid FCM registration token'],
])('a phone that Firebase answers %i for is forgotten', async (error) => {
  const { fcm, ask, devices } = await expertWithPhone();
  fcm.errors.push(fcmError(...error));
  await ask();
  expect(await devices()).toBe(0);
});

test.for([
  [429, 'RESOURCE_EXHAUSTED', 'QUOTA_EXCEEDED'],
  [403, 'PERMISSION_DENIED', 'SENDER_ID_MISMATCH'],
])('after a %i the phone is kept, and the message is tried again', async (error) => {
  const { world, fcm, ask } = await expertWithPhone();
  fcm.errors.push(fcmError(...error));
  await ask();
  await world.advance(MINUTE_MS);
  expect(fcm.requests).toHaveLength(2);
  expect(fcm.messages).toHaveLength(1);
});

test('the check sends nothing real, and says what to fix', async () => {
  const { world, fcm } = await expertWithPhone();
  await world.ctx.push.fcm.check();
  expect(fcm.requests[0].body.validate_only).toBe(true);
  fcm.errors.push(fcmError(403, 'PERMISSION_DENIED', 'SENDER_ID_MISMATCH'));
  await expect(world.ctx.push.fcm.check()).rejects.toThrow('Check FCM_KEY_FILE');
});

test('only a server with a key file takes a phone’s address, and a wrong file stops the start', async ({ world }) => {
  await expectProblem((await world.person()).api(notificationsApi.subscribe, { body: PHONE }), 400, 'invalid_input');
  const fcm = await startFcm(world);
  onTestFinished(fcm.close);
  const { ctx } = await openWorld({ regions: [], environment: { FCM_KEY_FILE: fcm.keyFile } });
  expect(ctx.providers).toEqual([ctx.push.fcm]);
  await expect(openWorld({ environment: { FCM_KEY_FILE: 'package.json' } })).rejects.toThrow('FCM_KEY_FILE must name');
});

test.for(['capacitor://localhost', 'https://localhost'])(
  '%s may call with a token and open the socket',
  async (origin, { world }) => {
    const asking = { 'access-control-request-method': 'PATCH', 'access-control-request-headers': 'authorization' };
    const { headers } = await fetch(`${world.url}/api/me`, { method: 'OPTIONS', headers: { origin, ...asking } });
    expect(Object.fromEntries(headers)).toMatchObject({
      'access-control-allow-origin': origin,
      'access-control-allow-methods': expect.stringContaining('PATCH'),
      'access-control-allow-headers': expect.stringContaining('authorization'),
    });
    const socket = new WebSocket(`${world.url}/api/realtime`, { origin });
    await once(socket, 'open');
    socket.close();
  },
);

test('the server names its phone apps, so that its links open in them', async () => {
  const environment = {
    ANDROID_APP_ID: 'org.example.travel',
    ANDROID_CERT_SHA256: `${FINGERPRINT.toLowerCase()}, ${FINGERPRINT}`,
    APPLE_APP_ID: 'ABCDE12345.org.example.travel',
  };
  const world = await openWorld({ regions: [], environment });
  const read = async (name) => (await fetch(`${world.url}/.well-known/${name}`)).json();
  expect(await read('assetlinks.json')).toMatchObject([
    { target: { package_name: 'org.example.travel', sha256_cert_fingerprints: [FINGERPRINT, FINGERPRINT] } },
  ]);
  expect((await read('apple-app-site-association')).applinks.details).toEqual([
    { appIDs: [environment.APPLE_APP_ID], components: expect.arrayContaining([{ '/': '/reset-password*' }]) },
  ]);
});
