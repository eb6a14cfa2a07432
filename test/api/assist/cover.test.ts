import { range } from 'es-toolkit';
import { expect } from 'vitest';
import { accountApi } from '../../../src/contract/account.ts';
import { adminApi } from '../../../src/contract/admin.ts';
import { assistApi } from '../../../src/contract/assist.ts';
import { privacyApi } from '../../../src/contract/privacy.ts';
import { regionsApi } from '../../../src/contract/regions.ts';
import { safetyApi } from '../../../src/contract/safety.ts';
import { coverChanged, dutyChanged, staffingApi } from '../../../src/contract/staffing.ts';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../../../src/server/clock.ts';
import { actionsLogged, openWorld, test, worldWithPush } from '../../support/api.ts';
import { chatOf, requestHelp, setStatus } from '../../support/assist.ts';
import { PASSWORD } from '../../support/people.ts';

const news = (device) => device.received.splice(0).map(({ title }) => title);
const setAvailable = (expert, available) => expert.api(accountApi.updateMe, { body: { available } });
const isCovered = async (person) =>
  (await person.api(staffingApi.cover, { params: { id: 'porto' } })).items.find(({ category }) => category === 'local')
    .isOnDuty;

test('a traveller with no chat hears when the first expert comes and the last one goes', async ({ world }) => {
  const [traveller, expert] = [await world.person(), await world.person('local_expert', { available: false })];
  const socket = await traveller.listen();
  for (const available of [true, false]) {
    await setAvailable(expert, available);
    expect(await socket.next(coverChanged)).toEqual({ regionId: 'porto' });
    expect(await isCovered(traveller)).toBe(available);
  }
});

test('an expert is no cover for a traveller whom a block keeps from them, and is not called to their chat', async () => {
  const { push, world } = await worldWithPush();
  const [traveller, other, expert] = [await world.person(), await world.person(), await world.person('local_expert')];
  const [desk, socket] = [await push.subscribe(expert), await traveller.listen()];
  await traveller.api(safetyApi.block, { params: expert });
  await socket.next(dutyChanged);
  expect([await isCovered(traveller), await isCovered(other)]).toEqual([false, true]);
  await traveller.close(await traveller.ask());
  await world.advance();
  expect([news(desk), await actionsLogged(world)]).toEqual([[], ['queue.unanswered']]);

  await world.person('local_expert');
  await socket.next(dutyChanged);
  expect(await isCovered(traveller)).toBe(true);
});

test('administrators are told that the expert on duty was silent, not that there was none', async () => {
  const { push, world } = await worldWithPush();
  const office = await push.subscribe(await world.person('traveller', { admin: true }));
  await world.activeChat('medical');
  await world.advance(3 * MINUTE_MS);
  expect([news(office), await actionsLogged(world)]).toEqual([['Nobody is answering in Porto'], ['queue.unanswered']]);
});

test('a medical question that those on duty leave in the queue calls them again, and the administrators', async () => {
  const { push, world } = await worldWithPush();
  const [traveller, expert] = [await world.person(), await world.person('medical_expert')];
  await traveller.send(await traveller.ask('medical'), 'My chest hurts');
  await world.advance(9 * MINUTE_MS);
  const devices = [
    await push.subscribe(expert),
    await push.subscribe(await world.person('traveller', { admin: true })),
  ];
  for (const minutes of [1, 5]) await world.advance(minutes * MINUTE_MS);
  expect(devices.map(news)).toEqual([['A traveller is waiting'], ['Nobody is answering in Porto']]);
});

test('colleagues get their ten minutes for an old medical chat that has only just come back', async () => {
  const { push, world } = await worldWithPush();
  const { traveller, expert, chat } = await world.activeChat('medical');
  await traveller.send(chat, 'My chest hurts');
  await expert.send(chat, 'Since when?');
  await world.advance(HOUR_MS);
  const desk = await push.subscribe(await world.person('medical_expert'));
  await setAvailable(expert, false);
  for (const minutes of [0, 2, 7]) await world.advance(minutes * MINUTE_MS);
  expect([news(desk), await actionsLogged(world)]).toEqual([['A traveller is waiting'], []]);
  await world.advance(2 * MINUTE_MS);
  expect([news(desk), await actionsLogged(world)]).toEqual([['A traveller is waiting'], ['queue.unanswered']]);
});

test('many new chats, or many that one expert leaves, make one call to each colleague', async () => {
  const { push, world } = await worldWithPush();
  const leaver = await world.person('local_expert');
  const desks = await Promise.all(range(3).map(async () => push.subscribe(await world.person('local_expert'))));
  const travellers = await Promise.all(range(12).map(() => world.person()));
  const chats = await Promise.all(travellers.map((traveller) => traveller.ask()));
  for (const seconds of [0, 30]) await world.advance(seconds * SECOND_MS);
  expect(desks.map(news)).toEqual(Array(3).fill(['A traveller is waiting', '12 travellers are waiting']));

  for (const chat of chats) await leaver.accept(chat);
  await world.advance(MINUTE_MS);
  await setAvailable(leaver, false);
  for (const minutes of [0, 5]) await world.advance(minutes * MINUTE_MS);
  expect(desks.map(news)).toEqual(Array(3).fill(['12 travellers are waiting']));
});

test('the roadside report counts each case once, with its own first wait', async ({ world }) => {
  const [admin, operator] = [await world.person('traveller', { admin: true }), await world.person('operator')];
  const [helped, ignored, chatty] = await Promise.all(range(3).map(() => world.person()));
  const request = await requestHelp(helped);
  await requestHelp(ignored);
  await chatty.ask('roadside');
  await requestHelp(chatty);
  await world.advance(2 * MINUTE_MS);
  await setStatus(operator, request, 'accepted');
  await setStatus(operator, request, 'en_route', { etaMinutes: 120 });
  await helped.close(await chatOf(helped, request));
  await world.advance(HOUR_MS);
  await chatOf(helped, request);

  const query = { category: 'roadside', days: 2 };
  const report = await admin.api(adminApi.report, { params: { id: 'porto' }, query });
  expect(report).toMatchObject({ chats: 3, unanswered: 2 });
  expect(Math.round(report.medianWaitMs / MINUTE_MS)).toBe(2);
});

test('a request that nobody accepted counts once after it has expired, or its account is deleted', async () => {
  const world = await openWorld({ environment: { RETENTION_DAYS: '1' } });
  const admin = await world.person('traveller', { admin: true });
  const [impatient, leaver] = [await world.person(), await world.person()];
  await setStatus(impatient, await requestHelp(impatient), 'cancelled');
  await world.advance(HOUR_MS);
  await leaver.ask('roadside');
  await requestHelp(leaver);
  await leaver.api(privacyApi.deleteMe, { body: { password: PASSWORD } });
  await world.advance(2 * DAY_MS);

  expect((await impatient.api(assistApi.list)).items).toEqual([]);
  const query = { category: 'roadside', days: 7 };
  expect(await admin.api(adminApi.report, { params: { id: 'porto' }, query })).toMatchObject({
    chats: 2,
    unanswered: 2,
  });
});

test('time before a region was added is not uncovered', async ({ world }) => {
  const admin = await world.person('traveller', { admin: true });
  await world.advance(5 * DAY_MS);
  const [body] = (await admin.api(regionsApi.searchCities, { query: { q: 'Lisbon' } })).items;
  const params = await admin.api(adminApi.addRegion, { body });
  await world.advance(3 * HOUR_MS);
  const { uncoveredMs } = await admin.api(adminApi.report, { params, query: { category: 'medical', days: 30 } });
  expect(Math.round(uncoveredMs / HOUR_MS)).toBe(3);
});
