import { expect } from 'vitest';
import { accountApi } from '../../../src/contract/account.ts';
import { adminApi } from '../../../src/contract/admin.ts';
import { escalationApi, escalationChanged } from '../../../src/contract/assist/escalation.ts';
import { MINUTE_MS } from '../../../src/server/clock.ts';
import { actionsLogged, expectProblem, test, worldWithPush } from '../../support/api.ts';
import { acceptedRequest, chatOf, chatsOf, readRequest, requestHelp, setStatus } from '../../support/assist.ts';
import { PORTO } from '../../support/world.ts';

const titles = (device) => device.received.map(({ title }) => title);

test('an operator who accepts and falls silent is warned, and loses the request 30 minutes after their last word', async () => {
  const { push, world } = await worldWithPush();
  const { traveller, operator, request } = await acceptedRequest(world);
  const desk = await push.subscribe(operator);
  await world.advance(15 * MINUTE_MS);
  expect(titles(desk)).toEqual(['A traveller is waiting for news']);
  await operator.send(await chatOf(operator, request), 'Still looking for a truck');
  await world.advance(28 * MINUTE_MS);
  expect((await readRequest(traveller, request)).status).toBe('accepted');
  await world.advance(2 * MINUTE_MS);
  expect(await readRequest(traveller, request)).toMatchObject({ status: 'open', operatorId: null });
  expect(await chatsOf(operator)).toEqual([]);
});

test('an open request keeps calling, and reaches the administrator once the last operator has left', async () => {
  const { push, world } = await worldWithPush();
  const [traveller, operator] = [await world.person(), await world.person('operator')];
  const admin = await world.person('traveller', { admin: true });
  const [phone, desk, office] = await Promise.all([traveller, operator, admin].map((each) => push.subscribe(each)));
  const waiting = async () => (await admin.api(adminApi.duty)).items.filter((queue) => queue.waiting > 0);
  await requestHelp(traveller);
  await world.advance(2 * MINUTE_MS);
  await operator.api(accountApi.updateMe, { body: { available: false } });
  await world.advance();
  expect(titles(office)).toEqual(['Nobody is on duty in Porto']);
  await world.advance(10 * MINUTE_MS);
  expect(titles(desk).at(-1)).toBe('A request has waited 12 minutes');
  expect([titles(phone).length, titles(office).length]).toEqual([1, 2]);
  expect(await waiting()).toMatchObject([{ category: 'roadside', waiting: 1 }]);
  await traveller.ask('roadside');
  expect(await waiting()).toMatchObject([{ category: 'roadside', waiting: 1 }]);
});

test('closed apps hear of a request, of two minutes’ wait after a restart, and of each step', async () => {
  const { push, world } = await worldWithPush();
  const [traveller, operator] = [await world.person(), await world.person('operator')];
  const [phone, desk] = [await push.subscribe(traveller), await push.subscribe(operator)];
  const request = await requestHelp(traveller, { type: 'medical', note: 'Chest pain' });
  await world.advance(MINUTE_MS);
  expect([titles(phone), titles(desk)]).toEqual([[], ['New urgent request']]);
  await world.restart();
  await world.advance(MINUTE_MS);
  for (const status of ['accepted', 'en_route']) {
    await setStatus(operator, request, status);
    await world.advance(2 * MINUTE_MS);
  }
  expect(titles(phone)).toEqual([
    'Nobody has accepted your request yet',
    'An operator has your request',
    'Help is on the way',
  ]);
  expect(titles(desk)).toEqual(['New urgent request', 'A request has waited 2 minutes']);
  expect(phone.received.at(-1).path).toBe(`/assist/${request.id}`);
  expect(JSON.stringify([phone.received, desk.received])).not.toMatch(/chest|medical/i);
});

test('with nobody on duty a request is still taken, and the administrator is alerted', async () => {
  const { push, world } = await worldWithPush();
  const desk = await push.subscribe(await world.person('traveller', { admin: true }));
  await requestHelp(await world.person());
  await world.advance();
  expect(titles(desk)).toEqual(['Nobody is on duty in Porto']);
});

test('an escalation reaches the traveller and the operators once, with a position and no symptoms', async () => {
  const { push, world } = await worldWithPush();
  const { traveller, expert, chat: params } = await world.activeChat('medical');
  const [operator, colleague] = [await world.person('operator'), await world.person('operator')];
  const [desk, socket] = [await push.subscribe(operator), await traveller.listen()];
  await traveller.send(params, 'Chest pain');
  expect(await traveller.api(escalationApi.get, { params })).toEqual({ escalation: null });

  const [first, repeat] = await Promise.all([1, 2].map(() => expert.api(escalationApi.escalate, { params })));
  expect([first.position, repeat]).toEqual([null, first]);
  await socket.next(escalationChanged);
  await traveller.send(params, { kind: 'location', ...PORTO });
  await world.advance();
  const { items } = await operator.api(escalationApi.list);
  expect(items).toMatchObject([{ travellerName: traveller.displayName, position: PORTO }]);
  expect(titles(desk)).toEqual(['A chat was escalated']);
  expect(JSON.stringify([items, desk.received])).not.toMatch(/chest/i);
  expect((await actionsLogged(world)).filter((action) => action === 'chat.escalated')).toHaveLength(1);
  expect((await (await world.person('operator', { region: 'munich' })).api(escalationApi.list)).items).toEqual([]);

  await operator.api(escalationApi.followUp, { params });
  await expectProblem(colleague.api(escalationApi.followUp, { params }), 409, 'taken');
  expect((await expert.api(escalationApi.get, { params })).escalation.operatorName).toBe(operator.displayName);
  await expectProblem(operator.read(params), 404, 'not_found');
});

test('escalating counts as the expert’s answer, and a rough position is passed on as rough', async ({ world }) => {
  const { traveller, expert, chat: params } = await world.activeChat('medical');
  await traveller.send(params, { kind: 'location', ...PORTO });
  expect((await expert.api(escalationApi.escalate, { params })).position.isExact).toBe(true);
  await traveller.send(params, { kind: 'location', body: 'Rough location, to about 3 km', ...PORTO });
  await world.advance(5 * MINUTE_MS);
  expect((await expert.api(escalationApi.get, { params })).escalation.position.isExact).toBe(false);
  await world.advance(5 * MINUTE_MS);
  expect(await chatsOf(traveller)).toMatchObject([{ status: 'queued', returnReason: 'silent' }]);
});
