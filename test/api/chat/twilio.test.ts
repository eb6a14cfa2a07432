import { expect, test } from 'vitest';
import { accountApi, DELETED_USER } from '../../../src/contract/account.ts';
import { adminApi } from '../../../src/contract/admin.ts';
import { chatApi, queueChanged } from '../../../src/contract/chat.ts';
import { mediaApi } from '../../../src/contract/media.ts';
import { realtimeApi } from '../../../src/contract/realtime.ts';
import { beginDeletion } from '../../../src/server/features/privacy/deletion.ts';
import { requestHelp, setStatus } from '../../support/assist.ts';
import { photoBlob } from '../../support/files.ts';
import { RETRY_MS, withTwilio } from '../../support/services/device.ts';
import { failure } from '../../support/services/twilio-rest.ts';
import { PORTO } from '../../support/world.ts';

const idsOf = (...people) => people.map(({ id }) => id).sort();
const handBack = (expert, { id }) => expert.api(chatApi.handBack, { params: { id } });

test('Twilio’s conversation has our id, and its participants follow start, accept, hand-back and close', async () => {
  const { world, twilio } = await withTwilio();
  const [traveller, first, second] = await Promise.all(
    ['traveller', 'local_expert', 'local_expert'].map((role) => world.person(role)),
  );
  const chat = await traveller.ask();
  const members = () => world.advance().then(() => twilio.membersOf(chat.id));
  expect(await members()).toEqual(idsOf(traveller));
  await first.accept(chat);
  expect(await members()).toEqual(idsOf(traveller, first));
  await handBack(first, chat);
  expect(await members()).toEqual(idsOf(traveller));
  await second.accept(chat);
  await traveller.send(chat, { kind: 'location', ...PORTO });
  expect(await members()).toEqual(idsOf(traveller, second));
  expect(twilio.store.find(chat.id).messages.at(-1).attributes).toMatchObject({ kind: 'location', ...PORTO });
  await traveller.close(chat);
  expect(await members()).toBeUndefined();
  expect(await world.ctx.db.sql.selectFrom('channels').select('id').execute()).toEqual([]);
});

test('an assist request has a conversation of its own, which carries its status and ends with it', async () => {
  const { world, twilio } = await withTwilio();
  const [traveller, operator] = [await world.person(), await world.person('operator')];
  const request = await requestHelp(traveller, {
    type: 'medical',
    note: 'Secret pain',
    phone: '+447700900123',
  });
  const name = `request-${request.id}`;
  await setStatus(operator, request, 'accepted');
  await world.advance();
  expect(twilio.membersOf(name)).toEqual(idsOf(traveller, operator));
  expect(twilio.store.find(name).messages.at(-1).attributes).toMatchObject({ status: 'accepted' });
  await setStatus(operator, request, 'en_route');
  await setStatus(operator, request, 'resolved', { outcome: 'fixed' });
  await world.advance();
  expect(twilio.store.find(name)).toBeUndefined();
  expect(twilio.received.join()).not.toMatch(/Secret|medical|7700900123/);
});

test('Twilio is sent nothing of a medical or roadside chat, a photo or an account', async () => {
  const { world, twilio } = await withTwilio();
  const { traveller, chat } = await world.activeChat('medical');
  const photo = await traveller.api(mediaApi.upload, { file: await photoBlob() });
  await traveller.send(await traveller.ask('local'), { kind: 'image', body: photo.url });
  await traveller.api(realtimeApi.token);
  await traveller.api(accountApi.updateMe, { body: { displayName: 'Secret name' } });
  await traveller.send(await traveller.ask('roadside'), 'Secret injury');
  await traveller.send(chat, 'Secret rash');
  await traveller.send(chat, { kind: 'location', ...PORTO });
  await world.advance();
  expect(twilio.store.find(chat.id).messages.at(-1).attributes).toEqual({ event: 'message', fetch: true });
  for (const secret of ['Secret', photo.url, traveller.email, String(PORTO.lat)]) {
    expect(twilio.received.join()).not.toContain(secret);
  }
});

test.for([
  ['a message is over Twilio’s limit', true, '👩‍👩‍👧'.repeat(300)],
  ['the roles are not locked yet', false, 'Hello'],
])('only a hint is sent when %s', async ([, isSetUp, body]) => {
  const { world, twilio } = await withTwilio({ isSetUp });
  const { traveller, chat } = await world.activeChat();
  await traveller.send(chat, body);
  await world.advance();
  expect(twilio.store.find(chat.id).messages.at(-1)).toMatchObject({ body: 'message', attributes: { fetch: true } });
});

test('a 429, an outage, a lost reply and a restart only delay delivery, and keep the order', async () => {
  const { world, twilio } = await withTwilio();
  const { traveller, chat } = await world.activeChat();
  const { intercept: asUsual } = twilio;
  const faults = [
    () => failure(429, 20429, 'Too Many Requests'),
    () => failure(503, 20503, 'Service Unavailable'),
    (_call, carryOut) => carryOut() && failure(504, 20504, 'Gateway Timeout'),
  ];
  await world.advance();
  for (const [index, fault] of faults.entries()) {
    twilio.intercept = fault;
    await traveller.send(chat, `Message ${index + 1}`);
    await world.advance(RETRY_MS);
  }
  await world.restart();
  twilio.intercept = asUsual;
  await world.advance(RETRY_MS);
  const posted = twilio.store.find(chat.id).messages.filter(({ attributes }) => attributes.event === 'message');
  // A repeat has the same number, under which the app shows it once.
  const shown = new Set(posted.map(({ attributes, body }) => `${attributes.seq}: ${body}`));
  expect([...shown]).toEqual(['1: Message 1', '2: Message 2', '3: Message 3']);
});

test('a long backlog becomes one hint, and a conversation that Twilio closed is made again', async () => {
  const { world, twilio } = await withTwilio();
  const { traveller, expert, chat } = await world.activeChat();
  await world.advance();
  twilio.goDown();
  for (let count = 1; count <= 22; count++) await traveller.send(chat, `Message ${count}`);
  await world.advance();
  twilio.store.find(chat.id).isClosed = true;
  twilio.comeBack();
  await world.advance(RETRY_MS);
  expect(twilio.store.find(chat.id).messages.map(({ body }) => body)).toEqual(['message', 'Message 22']);
  expect(twilio.membersOf(chat.id)).toEqual(idsOf(traveller, expert));
});

test('a slow call that adds an expert cannot outlast their hand-back', async () => {
  const { world, twilio } = await withTwilio();
  const [traveller, expert] = [await world.person(), await world.person('local_expert')];
  const chat = await traveller.ask();
  await world.advance();
  const held = new Promise((resolve) => {
    twilio.intercept = (call, carryOut) =>
      /^POST .*Participants/.test(call) ? new Promise((reply) => resolve(() => reply(carryOut()))) : carryOut();
  });
  await expert.accept(chat);
  const release = await held;
  await handBack(expert, chat);
  await traveller.send(chat, 'After the hand-back');
  const audience = new Set();
  twilio.intercept = (call, carryOut) => {
    if (call === `POST Conversations/${chat.id}/Messages`) for (const id of twilio.membersOf(chat.id)) audience.add(id);
    return carryOut();
  };
  release();
  await world.advance(RETRY_MS);
  expect([...audience]).toEqual([traveller.id]);
});

test('an expert who leaves many chats costs each colleague one word of the queue', async () => {
  const { world, twilio } = await withTwilio();
  const admin = await world.person('traveller', { admin: true });
  const [leaver, colleague] = [await world.person('local_expert'), await world.person('local_expert')];
  await colleague.api(realtimeApi.token);
  for (let n = 0; n < 5; n++) await leaver.accept(await (await world.person()).ask());
  await world.advance();
  const { messages } = twilio.store.find(`user-${colleague.id}`);
  const before = messages.length;
  await admin.api(adminApi.changeStaff, { params: leaver, body: { role: 'traveller' } });
  await world.advance();
  expect(messages.slice(before).filter(({ attributes }) => attributes.event === queueChanged.type)).toHaveLength(1);
});

test('a deleted account leaves no user, inbox or chat at Twilio', async () => {
  const { world, twilio } = await withTwilio();
  const { traveller } = await world.activeChat();
  await traveller.api(realtimeApi.token);
  await world.advance();
  expect(twilio.store.all()).toHaveLength(2);
  const calls = [];
  twilio.intercept = (call, carryOut) => calls.push(call) && carryOut();
  await world.ctx.db.write((tx) => beginDeletion(world.ctx, tx, traveller.id));
  await world.advance();
  expect(calls.join()).toContain(`user-${traveller.id}`);
  expect(calls.join()).not.toContain(`user-${DELETED_USER.id}`);
  expect(twilio.store.all()).toEqual([]);
  expect(twilio.store.users).not.toContain(traveller.id);
});
