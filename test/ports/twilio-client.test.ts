import { decodeJwt } from 'jose';
import { expect, test, vi } from 'vitest';
import { accountApi } from '../../src/contract/account.ts';
import { createClient } from '../../src/contract/client.ts';
import { realtimeApi } from '../../src/contract/realtime.ts';
import { dutyChanged } from '../../src/contract/staffing.ts';
import { expectProblem } from '../support/api.ts';
import { requestHelp, setStatus } from '../support/assist.ts';
import { liveChat, openDevice, until, untilHeard, withTwilio } from '../support/services/device.ts';
import { isTwilioNoise } from '../support/services/twilio-noise.ts';

test('a token names the user, is renewed before it expires, and is replaced when it has', async () => {
  const { world, twilio } = await withTwilio();
  await expectProblem(world.api(realtimeApi.token), 401, 'unauthorised');
  const person = await world.person();
  const device = await openDevice(world, person);
  const [client] = twilio.clients;
  const { grants, iat, exp } = decodeJwt(client.tokens[0]);
  expect([grants.identity, exp - iat]).toEqual([person.id, 1200]);

  // Tokens from the same second are equal, and the SDK skips those.
  await until(() => {
    client.send({ method: 'client_update', client_update_type: 'token_about_to_expire' });
    expect(client.tokens.length).toBeGreaterThan(1);
  }, 300);
  expect(device.connections).toBe(1);
  client.expire();
  await until(() => expect(device.connections).toBe(2));
  device.end();
  await until(() => expect(twilio.clients.size).toBe(0));
});

test('a renewed token that comes after its connection has ended opens no second one', async () => {
  const { world, twilio } = await withTwilio();
  const person = await world.person();
  const api = vi.fn(person.api);
  const device = await openDevice(world, { api });
  const [first] = twilio.clients;
  const renew = await new Promise((asked) => {
    api.mockImplementationOnce(() => new Promise(asked));
    first.send({ method: 'client_update', client_update_type: 'token_about_to_expire' });
  });
  first.expire();
  await until(() => expect(device.connections).toBe(2));
  // The SDK skips a token that equals its own, as one from the same second does.
  const token = await until(async () => {
    const fresh = await world.ctx.realtime.issueToken(person.id);
    expect(fresh).not.toBe(first.tokens[0]);
    return fresh;
  }, 200);
  renew({ token });
  for (const client of twilio.clients) client.expire();
  await until(() => expect(device.connections).toBe(3));
  expect(twilio.clients.size).toBe(1);
});

test('while Twilio refuses every token, as with a mistyped key, the app keeps trying and nothing else ends', async () => {
  const { world, twilio } = await withTwilio();
  const person = await world.person();
  const api = vi.fn(person.api);
  const device = await openDevice(world, { api });
  twilio.refusesTokens = true;
  for (const client of twilio.clients) client.expire();
  await until(() => expect(api.mock.calls.length).toBeGreaterThan(3));
  expect(device.isConnected).toBe(false);
  twilio.refusesTokens = false;
  await until(() => expect(device.connections).toBe(2));
});

test('a device that is signed out leaves Twilio, which cannot withdraw its token', async () => {
  const { world, twilio } = await withTwilio();
  const person = await world.person();
  const token = await person.getToken();
  await person.api(realtimeApi.token);
  await world.advance();
  const device = await openDevice(world, { api: createClient({ serverUrl: world.url, getToken: async () => token }) });
  await untilHeard(device, dutyChanged.type, () => world.ctx.realtime.signal([person.id], dutyChanged, null));
  await world.api(accountApi.signOut, { body: { token } });
  await until(() => expect([device.isConnected, twilio.clients.size]).toEqual([false, 0]));
});

test('a medical message has the device fetch', async () => {
  const { world } = await withTwilio();
  const { traveller, chat, theirs } = await liveChat(world, 'medical');
  const { fetches } = theirs;
  await traveller.send(chat, 'I have a rash');
  await until(() => expect(theirs.fetches).toBeGreaterThan(fetches));
  expect(theirs.bodies()).toEqual([]);
});

test('what a participant writes straight to Twilio is ignored', async () => {
  const { world, twilio } = await withTwilio();
  const { traveller, expert, chat, mine } = await liveChat(world);
  twilio.store.find(chat.id).say(expert.id, 'Forged', JSON.stringify({ event: 'message', seq: 1 }));
  await traveller.send(chat, 'Real');
  await until(() => expect(mine.bodies()).toEqual(['Real']));
});

test('an assist request reaches the operator’s queue, and each status the traveller, to the last', async () => {
  const { world } = await withTwilio();
  const [traveller, operator] = [await world.person(), await world.person('operator')];
  await Promise.all([traveller, operator].map(({ api }) => api(realtimeApi.token)));
  await world.advance();
  const [mine, theirs] = await Promise.all([openDevice(world, traveller), openDevice(world, operator)]);
  const queueNews = () => theirs.events.length + theirs.fetches;
  const before = queueNews();
  const request = await requestHelp(traveller);
  await until(() => expect(queueNews()).toBeGreaterThan(before));
  await setStatus(operator, request, 'accepted');
  await untilHeard(mine, 'typing', () => theirs.signalTyping(`request-${request.id}`));
  await setStatus(operator, request, 'en_route');
  await until(() => expect(mine.events.map(({ data }) => data?.status)).toContain('en_route'));
  // The conversation ends with the request, so the last status is fetched.
  const { fetches } = mine;
  await setStatus(operator, request, 'resolved', { outcome: 'fixed' });
  await until(() => expect(mine.fetches).toBeGreaterThan(fetches));
});

test.for([
  [true, 'Error: disconnected', '/app/node_modules/twilsock/dist/client.js:1:1'],
  [true, 'Error: Unable to connect', 'http://127.0.0.1/assets/twilio-client-a1.js:1:1'],
  [false, 'Error: Too Many Requests', '/app/node_modules/twilio/lib/base/Version.js:1:1'],
  [false, 'Error: disconnected', '/app/src/app/ports/realtime/twilio-client.ts:1:1'],
  [false, 'Error: disconnected', 'http://127.0.0.1/assets/index-a1.js:1:1'],
  [false, 'TypeError: Not a function', 'http://127.0.0.1/assets/twilio-client-a1.js:1:1'],
] as const)('the tests overlook it (%s) when “%s” arises in %s', ([isOverlooked, message, origin]) => {
  const stack = `${message}\n    at ${origin}\n    at /app/node_modules/twilsock/dist/client.js:2:2`;
  expect(isTwilioNoise({ message, stack })).toBe(isOverlooked);
});
