import { decodeJwt } from 'jose';
import { expect, test } from 'vitest';
import { realtimeApi } from '../../src/contract/realtime.ts';
import { expectProblem } from '../support/api.ts';
import { liveChat, openDevice, until, withTwilio } from '../support/services/device.ts';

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

test('two refused tokens send the user to sign in', async () => {
  const { world, twilio } = await withTwilio();
  const device = await openDevice(world, await world.person());
  twilio.refusesTokens = true;
  for (const client of twilio.clients) client.expire();
  await until(() => expect(device.signOuts).toBe(1));
  twilio.refusesTokens = false;
  await until(() => expect(device.connections).toBe(2));
  expect(device.signOuts).toBe(1);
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
