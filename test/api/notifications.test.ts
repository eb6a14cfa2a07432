import { decodeJwt } from 'jose';
import { expect, onTestFinished } from 'vitest';
import { accountApi } from '../../src/contract/account.ts';
import { adminApi } from '../../src/contract/admin.ts';
import { chatApi } from '../../src/contract/chat.ts';
import { notificationsApi, notified } from '../../src/contract/notifications.ts';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../src/server/clock.ts';
import { createWebPush } from '../../src/server/ports/push/web-push.ts';
import { expectProblem, test, worldWithPush } from '../support/api.ts';
import { PASSWORD } from '../support/people.ts';
import { startPushService } from '../support/push-service.ts';

async function withPush() {
  const { push, world } = await worldWithPush();
  /** The titles that reach a device in the next few seconds. */
  async function news(device, ms = 6 * SECOND_MS) {
    // Twice, since the look for unread messages may be under way at the first.
    await world.advance(ms);
    await world.advance(4 * SECOND_MS);
    return device.received.splice(0).map(({ title }) => title);
  }
  return { push, world, news };
}

test('a medical chat gives the expert on shift one notification, with no symptoms, that opens that chat', async () => {
  const { push, world } = await withPush();
  const expert = await world.person('medical_expert');
  const device = await push.subscribe(expert);
  const others = [
    await push.subscribe(await world.person('medical_expert', { available: false })),
    await push.subscribe(await world.person('medical_expert', { region: 'munich' })),
    await push.subscribe(await world.person('local_expert')),
  ];
  const hears = await expert.listen();
  const traveller = await world.person();
  const chat = await traveller.ask('medical');
  await traveller.send(chat, 'Chest pain');
  await traveller.ask('medical');
  await world.advance(MINUTE_MS);

  const notification = {
    title: 'A traveller is waiting',
    body: 'Open the chat to accept it.',
    path: `/chat/${chat.id}`,
    urgent: true,
  };
  expect(device.received).toEqual([notification]);
  expect(await hears.next(notified)).toEqual(notification);
  expect(others.flatMap(({ requests }) => requests)).toEqual([]);

  const { headers, body } = device.requests[0];
  const [, token, key] = headers.authorization.match(/^vapid t=(.+), k=(.+)$/);
  expect(decodeJwt(token).aud).toBe(push.environment.PUSH_SERVICE_URL);
  expect(headers).toMatchObject({ 'content-encoding': 'aes128gcm', urgency: 'high' });
  expect(String(body)).not.toContain('traveller');
  await world.restart();
  expect(await expert.api(notificationsApi.webPushKey)).toEqual({ publicKey: key });
});

test('a traveller hears of the accept, once of unread messages, never of read ones, and of the close', async () => {
  const { push, world, news } = await withPush();
  const [traveller, expert] = [await world.person(), await world.person('medical_expert')];
  const device = await push.subscribe(traveller);
  const chat = await expert.accept(await traveller.ask('medical'));
  const expertDevice = await push.subscribe(expert);
  expect(await news(device)).toEqual(['An expert has joined your chat']);

  for (const words of ['Hello', 'Where does it hurt?']) await expert.send(chat, words);
  expect(await news(device)).toEqual(['New message']);
  await expert.send(chat, 'Are you there?');
  expect(await news(device)).toEqual([]);

  await traveller.api(chatApi.markRead, { params: chat, body: { seq: 3 } });
  await traveller.send(chat, 'My knee');
  expect(await news(device)).toEqual([]);
  expect(await news(expertDevice)).toEqual(['New message']);
  await expert.send(chat, 'Rest it');
  expect(await news(device)).toEqual(['New message']);
  await expert.close(chat);
  expect(await news(device)).toEqual(['Your chat was closed']);
});

test('with nobody on duty the question is taken, and administrators are alerted late rather than flooded', async () => {
  const { push, world, news } = await withPush();
  const admin = await world.person('editor', { admin: true, region: 'munich' });
  const device = await push.subscribe(admin);
  expect(await (await world.person()).ask('medical')).toMatchObject({ status: 'queued' });
  expect(await news(device)).toEqual(['Nobody is on duty in Porto']);
  await (await world.person()).ask('medical');
  expect(await news(device, 9 * MINUTE_MS)).toEqual([]);
  expect(await news(device, MINUTE_MS)).toEqual(['Nobody is on duty in Porto']);
  await world.advance(10 * MINUTE_MS);

  const expert = await world.person('medical_expert');
  await expert.api(accountApi.updateMe, { body: { available: false } });
  expect(await news(device)).toEqual(['Nobody is on duty in Porto']);
  expect((await admin.api(adminApi.auditLog)).items.map(({ action }) => action)).toEqual([
    'queue.uncovered',
    'queue.uncovered',
    'queue.uncovered',
  ]);
});

test('when a chat returns, the traveller, the silent expert and their colleague each hear their part', async () => {
  const { push, world, news } = await withPush();
  const { traveller, expert } = await world.activeChat();
  const devices = await Promise.all(
    [traveller, expert, await world.person('local_expert')].map((each) => push.subscribe(each)),
  );
  await world.advance(3 * MINUTE_MS);
  expect(await Promise.all(devices.map((device) => news(device, 0)))).toEqual([
    ['Finding you another expert'],
    ['A chat went back to the queue'],
    ['A traveller is waiting'],
  ]);
});

test('a failing push service is retried while the news is fresh, and a device that is gone is dropped', async () => {
  const { push, world, news } = await withPush();
  const expert = await world.person('local_expert');
  const device = await push.subscribe(expert);
  const ask = async () => (await world.person()).ask().then(() => world.advance());

  device.answers.push(503);
  await ask();
  await world.restart();
  expect(await news(device)).toEqual(['A traveller is waiting']);

  device.answers.push(...Array(20).fill(429));
  await ask();
  await world.advance(HOUR_MS);
  device.answers.length = 0;
  expect(await news(device, HOUR_MS)).toEqual([]);

  device.answers.push(410);
  await ask();
  await ask();
  expect(await news(device)).toEqual([]);
  expect(device.answers).toEqual([]);
});

test('a device stops hearing when it unsubscribes, passes to another user, or the password changes', async () => {
  const { push, world, news } = await withPush();
  const experts = await Promise.all([1, 2, 3, 4].map(() => world.person('local_expert')));
  const devices = await Promise.all(experts.map((expert) => push.subscribe(expert)));
  const traveller = await world.person();
  await world.advance(2 * SECOND_MS);
  await experts[0].api(notificationsApi.unsubscribe, { body: devices[0].target });
  await push.subscribe(traveller, devices[1]);
  await experts[2].api(accountApi.changePassword, { body: { currentPassword: PASSWORD, password: 'another horse' } });
  await traveller.api(notificationsApi.unsubscribe, { body: devices[3].target });
  await traveller.ask();
  expect(await Promise.all(devices.map((device) => news(device, 0)))).toEqual([[], [], [], ['A traveller is waiting']]);
});

test('only known push services and real keys are accepted', async ({ world }) => {
  const push = await startPushService();
  onTestFinished(push.close);
  const { target } = push.newDevice();
  await expectProblem(push.subscribe(await world.person()), 400, 'invalid_input', 'address');

  // The rule alone is asked, so nothing is sent to these hosts.
  const { accepts } = createWebPush(world.ctx.db, world.ctx.settings);
  const known = [
    'https://fcm.googleapis.com/fcm/send/a',
    'https://updates.push.services.mozilla.com/wpush/v2/a',
    'https://wns2-par02p.notify.windows.com/w/?token=a',
    'https://web.push.apple.com/a',
  ];
  const unknown = [
    'http://fcm.googleapis.com/a',
    'https://fcm.googleapis.com:8443/a',
    'https://fcm.googleapis.com.example.invalid/a',
    'https://fcm.googleapis.com@example.invalid/a',
    'https://example.invalid/web.push.apple.com',
    'not an address',
  ];
  expect([...known, ...unknown].filter((address) => accepts({ ...target, address }))).toEqual(known);
  expect(accepts({ address: known[0], keys: { ...target.keys, p256dh: 'B'.repeat(87) } })).toBe(false);
});
