import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { accountApi } from '../../../src/contract/account.ts';
import { assistApi, requestChanged } from '../../../src/contract/assist.ts';
import { chatApi } from '../../../src/contract/chat.ts';
import { privacyApi } from '../../../src/contract/privacy.ts';
import { MINUTE_MS } from '../../../src/server/clock.ts';
import { changeUser } from '../../../src/server/features/account/index.ts';
import { expectProblem, test } from '../../support/api.ts';
import { acceptedRequest, chatOf, chatsOf, readRequest, requestHelp, setStatus } from '../../support/assist.ts';
import { PASSWORD } from '../../support/people.ts';
import { LISBON, MUNICH } from '../../support/world.ts';

const queueOf = async (operator) => (await operator.api(assistApi.queue)).items;
const winners = (results) => results.filter(({ status }) => status === 'fulfilled');
const demote = (world, { id }) => world.ctx.db.write((tx) => changeUser(world.ctx, tx, id, { role: 'traveller' }));

test('a request moves only forward, and the traveller hears of each step without what they wrote', async ({
  world,
}) => {
  const [traveller, operator] = [await world.person(), await world.person('operator', { name: 'Sample operator' })];
  const socket = await traveller.listen();
  const request = await requestHelp(traveller, { phone: '00351 912 345 678', vehicle: 'Blue van', plate: 'AA-00-AA' });
  expect(request).toMatchObject({ status: 'open', phone: '+351912345678', operatorId: null, isAnyoneOnDuty: true });
  expect(request.arrivalCode).toMatch(/^\d{4}$/);
  await expectProblem(setStatus(operator, request, 'en_route'), 409, 'not_forward');

  expect(await setStatus(operator, request, 'accepted')).toMatchObject({
    arrivalCode: request.arrivalCode,
    plate: 'AA-00-AA',
  });
  await expectProblem(setStatus(traveller, request, 'cancelled'), 409, 'not_open');
  await setStatus(operator, request, 'en_route', { etaMinutes: 20, helperName: 'Sample tow' });
  const news = await socket.next(requestChanged, ({ status }) => status === 'en_route');
  expect(news).toMatchObject({ operatorName: 'Sample operator', helperName: 'Sample tow' });
  expect(Date.parse(news.arrivesAt) - Date.parse(news.enRouteAt)).toBe(20 * MINUTE_MS);
  expect(JSON.stringify(socket.events)).not.toMatch(/will not start|912345678|arrivalCode|breakdown|41\.14567/);

  const later = await setStatus(operator, request, 'en_route', { etaMinutes: 40 });
  expect(later).toMatchObject({ enRouteAt: news.enRouteAt, helperName: 'Sample tow' });
  expect(later.arrivesAt > news.arrivesAt).toBe(true);
  for (const back of ['open', 'accepted']) await expectProblem(setStatus(operator, request, back), 409, 'not_forward');
  const resolved = await setStatus(operator, request, 'resolved', { outcome: 'towed' });
  expect(await setStatus(operator, request, 'resolved', { outcome: 'other' })).toEqual(resolved);
  expect(await readRequest(traveller, request)).toMatchObject({ status: 'resolved', outcome: 'towed' });
  expect((await requestHelp(traveller)).status).toBe('open');
});

test('a request needs a fix of 100 m or a pin, a whole phone number, and a place that is served', async ({ world }) => {
  const traveller = await world.person();
  for (const accuracyM of [101, 300, undefined]) {
    await expectProblem(requestHelp(traveller, { accuracyM }), 400, 'invalid_input', 'accuracyM');
  }
  await expectProblem(requestHelp(traveller, { phone: '912 345 678' }), 400, 'invalid_input', 'phone');
  await expectProblem(requestHelp(traveller, LISBON), 422, 'out_of_area');

  const fixed = await requestHelp(traveller, { accuracyM: 100 });
  expect(fixed).toMatchObject({ accuracyM: 100, placedByHand: false, regionId: 'porto', isAnyoneOnDuty: false });
  await setStatus(traveller, fixed, 'cancelled');
  const pinned = await requestHelp(traveller, { ...MUNICH, accuracyM: undefined, placedByHand: true });
  expect(pinned).toMatchObject({ accuracyM: null, placedByHand: true, regionId: 'munich' });
});

test('a retry is stored once, and a traveller has one live request however many are sent at once', async ({
  world,
}) => {
  const [traveller, hasty] = [await world.person(), await world.person()];
  const id = randomUUID();
  const [first, ...repeats] = await Promise.all([1, 2, 3].map(() => requestHelp(traveller, {}, id)));
  expect(repeats).toEqual([first, first]);
  await expectProblem(requestHelp(traveller, { note: 'Edited' }, id), 409, 'id_reused');
  await expectProblem(requestHelp(hasty, {}, id), 409, 'id_reused');
  await setStatus(traveller, first, 'cancelled');
  expect((await requestHelp(traveller, {}, id)).status).toBe('cancelled');

  const results = await Promise.allSettled([1, 2, 3, 4].map(() => requestHelp(hasty)));
  expect(results.map((result) => result.reason?.code).sort()).toEqual([...Array(3).fill('already_live'), undefined]);
});

test('of two operators one wins, and the other is told that it is taken and cannot read it', async ({ world }) => {
  const operators = [await world.person('operator'), await world.person('operator')];
  for (let round = 0; round < 8; round++) {
    const request = await requestHelp(await world.person());
    const results = await Promise.allSettled(operators.map((operator) => setStatus(operator, request, 'accepted')));
    expect(winners(results)).toHaveLength(1);
    const lost = results.findIndex(({ status }) => status === 'rejected');
    expect(results[lost].reason.code).toBe('taken');
    await expectProblem(readRequest(operators[lost], request), 404, 'not_found');
  }
});

test('a cancel against an accept has one winner', async ({ world }) => {
  const operator = await world.person('operator');
  for (let round = 0; round < 8; round++) {
    const traveller = await world.person();
    const request = await requestHelp(traveller);
    const moves = [() => setStatus(traveller, request, 'cancelled'), () => setStatus(operator, request, 'accepted')];
    const won = winners(await Promise.allSettled((round % 2 ? moves : moves.reverse()).map((move) => move())));
    expect(won.map(({ value }) => value.status)).toEqual([(await readRequest(traveller, request)).status]);
  }
});

test('an operator demoted while accepting is not left holding the request', async ({ world }) => {
  for (let round = 0; round < 6; round++) {
    const [traveller, operator] = [await world.person(), await world.person('operator')];
    const request = await requestHelp(traveller);
    const accepting = setStatus(operator, request, 'accepted').catch((error) => expect(error.status).toBe(404));
    for (let turn = 0; turn < round; turn++) await traveller.api(assistApi.list);
    await Promise.all([accepting, demote(world, operator)]);
    expect(await readRequest(traveller, request)).toMatchObject({ status: 'open', operatorId: null });
  }
});

test('the queue has accidents and medical emergencies first, and nothing that identifies anyone', async ({ world }) => {
  const operator = await world.person('operator', { available: false });
  for (const type of ['flat_tyre', 'medical', 'other', 'accident']) {
    await requestHelp(await world.person(), { type });
    await world.advance(1000);
  }
  await requestHelp(await world.person(), MUNICH);
  const queue = await queueOf(operator);
  expect(queue.map(({ type }) => type)).toEqual(['medical', 'accident', 'flat_tyre', 'other']);
  const headers = { authorization: `Bearer ${await operator.getToken()}` };
  const { items } = await (await fetch(`${world.url}/api/assist-queue`, { headers })).json();
  expect(items[0]).toEqual({
    id: queue[0].id,
    type: 'medical',
    lat: 41.15,
    lon: -8.61,
    language: null,
    createdAt: queue[0].createdAt,
  });
  await expectProblem(setStatus(operator, queue[0], 'accepted'), 409, 'unavailable');
});

test('the roadside chat goes with the request: to whoever accepts, then to the colleague', async ({ world }) => {
  const [traveller, operator, colleague] = [
    await world.person(),
    await world.person('operator'),
    await world.person('operator'),
  ];
  const offDuty = await world.person('operator', { available: false });
  const chat = await traveller.ask('roadside');
  await traveller.send(chat, 'By the bridge');
  const request = await setStatus(operator, await requestHelp(traveller), 'accepted');
  expect(await operator.read(chat)).toMatchObject([{ body: 'By the bridge' }]);
  expect((await operator.api(assistApi.colleagues)).items).toEqual([
    { id: colleague.id, displayName: colleague.displayName },
  ]);

  const handOver = (to) => operator.api(assistApi.handOver, { params: request, body: { operatorId: to.id } });
  for (const to of [offDuty, traveller, operator])
    await expectProblem(handOver(to), 400, 'invalid_input', 'operatorId');
  await handOver(colleague);
  expect(await readRequest(colleague, request)).toMatchObject({ status: 'accepted', arrivalCode: request.arrivalCode });
  expect(await colleague.read(chat)).toHaveLength(1);
  await expectProblem(readRequest(operator, request), 404, 'not_found');
  await expectProblem(operator.read(chat), 404, 'not_found');

  await traveller.close(chat);
  expect(await chatOf(traveller, request)).toMatchObject({ status: 'active', expertId: colleague.id });
});

test.for([
  ['is demoted', demote],
  ['deletes their account', (_world, operator) => operator.api(privacyApi.deleteMe, { body: { password: PASSWORD } })],
  ['forgets it for six hours', (world) => world.advance(360 * MINUTE_MS)],
])('a request returns to the queue when its operator %s', async ([, leave], { world }) => {
  const { traveller, operator, request } = await acceptedRequest(world);
  await setStatus(operator, request, 'en_route', { etaMinutes: 5 });
  await leave(world, operator);
  await world.advance();
  expect(await readRequest(traveller, request)).toMatchObject({ status: 'open', operatorName: null, arrivesAt: null });
  expect(await chatsOf(traveller)).toMatchObject([{ status: 'queued', expertId: null }]);
  const next = await world.person('operator');
  await setStatus(next, (await queueOf(next))[0], 'accepted');
  expect((await traveller.api(chatApi.list)).items[0]).toMatchObject({ status: 'active', expertId: next.id });
});

test('the chat cannot be handed back without its request, and closes when that is resolved', async ({ world }) => {
  const { traveller, operator, request } = await acceptedRequest(world);
  await expectProblem(operator.api(chatApi.handBack, { params: await chatOf(operator, request) }), 409, 'has_request');
  await setStatus(operator, request, 'resolved');
  await operator.api(accountApi.updateMe, { body: { available: false } });
  expect(await chatsOf(traveller)).toMatchObject([{ status: 'closed', expertId: operator.id }]);
});

test.for([
  [[], 'closed'],
  [['Where can I buy a tyre?'], 'queued'],
])('cancelling leaves a waiting chat that holds %j %s', async ([messages, status], { world }) => {
  const traveller = await world.person();
  const chat = await traveller.ask('roadside');
  for (const message of messages) await traveller.send(chat, message);
  await setStatus(traveller, await requestHelp(traveller), 'cancelled');
  expect(await chatsOf(traveller)).toMatchObject([{ status }]);
});

test('deleting a traveller’s account removes their request, and tells its operator', async ({ world }) => {
  const { traveller, operator } = await acceptedRequest(world);
  const socket = await operator.listen();
  await traveller.api(privacyApi.deleteMe, { body: { password: PASSWORD } });
  await world.advance();
  await socket.next(requestChanged, ({ status }) => status === 'cancelled');
  expect(await world.ctx.db.sql.selectFrom('assistRequests').selectAll().execute()).toEqual([]);
});

test('the twenty-first request in a day is refused', async ({ world }) => {
  const traveller = await world.person();
  for (let made = 0; made < 20; made++) await setStatus(traveller, await requestHelp(traveller), 'cancelled');
  await expectProblem(requestHelp(traveller), 429, 'too_many_requests');
  await world.advance(24 * 60 * MINUTE_MS);
  const newest = await requestHelp(traveller);
  const page = await traveller.api(assistApi.list);
  expect([page.items.length, page.items[0].id]).toEqual([20, newest.id]);
  expect((await traveller.api(assistApi.list, { query: { cursor: page.next } })).items).toHaveLength(1);
});
