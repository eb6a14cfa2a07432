import { existsSync, readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect } from 'vitest';
import { accountApi } from '../../src/contract/account.ts';
import { assistApi } from '../../src/contract/assist.ts';
import { chatApi, conversationChanged, conversationLost } from '../../src/contract/chat.ts';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/server/clock.ts';
import { storeFile } from '../../src/server/features/media/index.ts';
import { createLog } from '../../src/server/log.ts';
import { expectProblem, openWorld, test } from '../support/api.ts';
import { requestHelp, setStatus } from '../support/assist.ts';
import { contentsOf } from '../support/backups.ts';
import { uploadPhoto } from '../support/files.ts';
import { crowd } from '../support/posts.ts';

const METRICS_TOKEN = 'a-long-enough-secret';
const POSITION = { kind: 'location', body: '', lat: 41.149731, lon: -8.610172 };
const scrape = (world, token) =>
  fetch(`${world.url}/metrics`, { headers: token && { authorization: `Bearer ${token}` } });

test('metrics show waits and uncovered queues, to the holder of the token alone', async ({ world: plain }) => {
  expect(await (await scrape(plain, METRICS_TOKEN)).text()).not.toContain('travel_assistant_');
  const world = await openWorld({ environment: { METRICS_TOKEN } });
  const admin = await world.person('editor', { admin: true });
  for (const token of [undefined, 'wrong', await admin.getToken()])
    expect((await scrape(world, token)).status).toBe(401);

  const [first, second, expert] = [await world.person(), await world.person(), await world.person('local_expert')];
  const chat = await first.ask();
  await second.ask('medical');
  await requestHelp(second);
  await world.advance(5 * MINUTE_MS);
  await expert.accept(chat);
  const text = await (await scrape(world, METRICS_TOKEN)).text();
  const lines = Object.fromEntries(text.split('\n').map((line) => line.split(/ (?=\S+$)/)));
  const queue = (name, which, region = 'porto') =>
    Number(lines[`travel_assistant_${name}{region="${region}",queue="${which}"}`]);
  expect(['local', 'medical', 'assist'].map((which) => queue('waiting', which))).toEqual([0, 1, 1]);
  expect(['local', 'medical', 'assist'].map((which) => queue('uncovered', which))).toEqual([0, 1, 1]);
  expect([queue('staff_on_duty', 'local'), queue('uncovered', 'local', 'munich')]).toEqual([1, 1]);
  expect(queue('longest_wait_seconds', 'local')).toBe(0);
  for (const seconds of [queue('longest_wait_seconds', 'assist'), queue('median_wait_seconds', 'local')]) {
    expect(Math.floor(seconds / 60)).toBe(5);
  }
  expect(lines).toMatchObject({
    'travel_assistant_request_duration_seconds_count{route="POST /api/conversations/:id/accept",status="200"}': '1',
    'travel_assistant_dependency_up{dependency="database"}': '1',
    'travel_assistant_dependency_up{dependency="media"}': '1',
  });
  expect(text).not.toContain(chat.id);
});

test('logs are JSON with no private content, even of a failure that quotes it', async () => {
  const lines = [];
  const world = await openWorld({ overrides: { log: createLog('debug', { write: (line) => lines.push(line) }) } });
  const { traveller, chat } = await world.activeChat('medical');
  await traveller.send(chat, 'A rash');
  await fetch(`${world.url}/api/nowhere?q=rash&lat=${POSITION.lat}`);
  world.ctx.realtime.publish = async (_tx, _to, _kind, data) => {
    throw new Error(JSON.stringify(data));
  };
  await expectProblem(traveller.send(chat, POSITION), 500, 'internal');
  expect(lines.map((line) => JSON.parse(line).route)).toContain('/api/conversations/:id/messages/:messageId');
  for (const secret of ['rash', POSITION.lat, traveller.email, await traveller.getToken(), chat.id]) {
    expect(lines.join()).not.toContain(secret);
  }
});

test.for([
  [90, {}],
  [2, { RETENTION_DAYS: '2' }],
])('medical chats, positions and assist requests are erased %i days after they end', async ([days, environment]) => {
  const world = await openWorld({ environment });
  const { traveller, expert, chat: medical } = await world.activeChat('medical');
  const [local, open] = [await traveller.ask(), await traveller.ask('roadside')];
  await traveller.send(medical, 'A rash');
  await traveller.send(medical, { kind: 'image', body: await uploadPhoto(traveller) });
  await expert.send(medical, 'Keep the rash dry');
  await traveller.send(local, 'Where is a bakery?');
  for (const chat of [medical, local]) await traveller.send(chat, POSITION);
  await traveller.send(open, { ...POSITION, lat: 41.2 });
  const request = await requestHelp(traveller, { note: 'A rash', lat: POSITION.lat });
  await world.advance(DAY_MS);
  await setStatus(traveller, request, 'cancelled');
  for (const chat of [medical, local]) await traveller.close(chat);

  await world.advance(days * DAY_MS - HOUR_MS + MINUTE_MS);
  expect(await traveller.read(medical)).toHaveLength(4);
  expect((await traveller.read(local))[1]).toMatchObject(POSITION);
  await traveller.api(assistApi.get, { params: request });

  await world.advance(HOUR_MS - MINUTE_MS);
  await traveller.getToken(true);
  const socket = await traveller.listen();
  await world.advance(3 * MINUTE_MS);
  expect(await socket.next(conversationLost)).toEqual({ id: medical.id });
  expect(await socket.next(conversationChanged)).toMatchObject({ id: local.id, isExpired: true });
  for (const person of [traveller, expert]) await expectProblem(person.read(medical), 404, 'not_found');
  expect((await traveller.api(chatApi.list)).items.map(({ id }) => id)).toEqual([open.id, local.id]);
  expect(await traveller.read(local)).toMatchObject([
    { body: 'Where is a bakery?' },
    { body: '', lat: null, lon: null },
  ]);
  expect(await traveller.read(open)).toMatchObject([{ lat: 41.2 }]);
  expect(JSON.stringify(await contentsOf(world.ctx, []))).not.toMatch(/A rash|the rash|41\.149731/);
  expect(readdirSync(join(world.folder, 'media'))).toEqual([]);
});

test('a chat that nobody closes is closed after 30 silent days, and then expires', async ({ world }) => {
  const { traveller, chat: medical } = await world.activeChat('medical');
  const [local, roadside] = [await traveller.ask(), await traveller.ask('roadside')];
  await traveller.send(medical, 'A rash');
  await traveller.send(local, POSITION);
  const areClosed = () =>
    Promise.all(
      [medical, local, roadside].map(
        async (params) => (await traveller.api(chatApi.get, { params })).status === 'closed',
      ),
    );
  await world.advance(29 * DAY_MS);
  expect(await areClosed()).toEqual([false, false, false]);
  await traveller.send(local, 'Anyone there?');
  // A request that is under way keeps its chat open.
  await requestHelp(traveller, { lat: 41.2 });
  await world.advance(2 * DAY_MS);
  expect(await areClosed()).toEqual([true, false, false]);
  await world.advance(29 * DAY_MS);
  expect(await areClosed()).toEqual([true, true, true]);
  expect(await traveller.read(medical)).toHaveLength(1);
  await world.advance(91 * DAY_MS);
  expect(JSON.stringify(await contentsOf(world.ctx, []))).not.toMatch(/A rash|41\.149731/);
});

test('an assist request that nobody ends lapses after three days, and then expires', async ({ world }) => {
  const [ignored, dropped, helped] = await crowd(world, 3);
  const operator = await world.person('operator');
  const people = [ignored, dropped, helped];
  const requests = await Promise.all(people.map((each) => requestHelp(each, { note: 'A rash', lat: POSITION.lat })));
  const read = () => Promise.all(people.map((each, index) => each.api(assistApi.get, { params: requests[index] })));
  await setStatus(operator, requests[1], 'accepted');
  await world.advance(2 * DAY_MS);
  await world.advance(DAY_MS - HOUR_MS + MINUTE_MS);
  expect(await read()).toMatchObject([{ status: 'open' }, { status: 'open' }, { status: 'open' }]);

  const next = await world.person('operator');
  for (const status of ['accepted', 'en_route']) await setStatus(next, requests[2], status);
  await world.advance(HOUR_MS);
  const lapsed = { status: 'cancelled', isLapsed: true, endedAt: expect.any(String) };
  // The dropped one has its three days from when it came back to the queue.
  expect(await read()).toMatchObject([lapsed, { status: 'open' }, { status: 'en_route', isLapsed: false }]);
  await expect(setStatus(next, requests[0], 'accepted')).rejects.toThrow('has lapsed');
  expect(await requestHelp(ignored)).toMatchObject({ status: 'open' });

  await world.advance(2 * DAY_MS);
  expect(await read()).toMatchObject([lapsed, lapsed, { status: 'open' }]);
  for (const ms of [3 * DAY_MS, 91 * DAY_MS]) await world.advance(ms);
  expect(await contentsOf(world.ctx)).toMatchObject({ assistRequests: [] });
  expect(JSON.stringify(await contentsOf(world.ctx, []))).not.toMatch(/A rash|41\.149731/);
});

test('an upload may wait four weeks to be used, and then goes, as do lapsed sessions and counts', async ({ world }) => {
  const traveller = await world.person();
  const chat = await traveller.ask();
  const [late, never] = [await uploadPhoto(traveller), await uploadPhoto(traveller)];
  const recording = await storeFile(world.ctx, traveller.id, 'audio/mpeg', Buffer.from('sound'));
  const isStored = (url) =>
    readdirSync(join(world.folder, 'media')).some((name) => name.startsWith(url.split('/').at(-1)));
  // As a crash in the middle of storing it leaves it.
  const halfWritten = join(world.folder, 'media', `.${never.split('/').at(-1)}-480.part`);
  writeFileSync(halfWritten, 'half');
  await world.advance(28 * DAY_MS);
  await traveller.send(chat, { kind: 'image', body: late });
  expect([late, never, recording].map(isStored)).toEqual([true, true, true]);
  await world.advance(3 * DAY_MS);
  expect([late, never, recording].map(isStored)).toEqual([true, false, false]);
  expect(existsSync(halfWritten)).toBe(false);

  await world.advance(400 * DAY_MS);
  await traveller.api(accountApi.getMe);
  await world.advance(HOUR_MS);
  expect(await contentsOf(world.ctx)).toMatchObject({ quotas: [], sessions: [{ userId: traveller.id }] });
});
