import { expect } from 'vitest';
import { assistApi } from '../../../src/contract/assist.ts';
import { chatApi } from '../../../src/contract/chat.ts';
import { HOUR_MS, MINUTE_MS } from '../../../src/server/clock.ts';
import { actionsLogged, expectProblem, test, worldWithPush } from '../../support/api.ts';
import { acceptedRequest, chatOf, chatsOf, readRequest, requestHelp, setStatus } from '../../support/assist.ts';

const news = (device) => device.received.splice(0).map(({ title }) => title);
const queueOf = async (operator) => (await operator.api(assistApi.queue)).items;
const sayArrived = (traveller, params, hasArrived) =>
  traveller.api(assistApi.reportArrival, { params, body: { hasArrived } });

test.for(['medical', 'roadside'])(
  'in a %s chat reading does not stop the clock, and “no reply needed” does for what the expert saw',
  async (category, { world }) => {
    const { traveller, expert, chat: params } = await world.activeChat(category);
    await expert.send(params, 'Hello');
    const thanks = await traveller.send(params, 'Thanks');
    await expert.api(chatApi.settle, { params, body: { seq: thanks.seq } });
    await world.advance(HOUR_MS);

    const { seq } = await traveller.send(params, 'My chest hurts');
    await expert.api(chatApi.markRead, { params, body: { seq } });
    await expert.api(chatApi.settle, { params, body: { seq: thanks.seq } });
    await world.advance(9 * MINUTE_MS);
    expect(await chatsOf(traveller)).toMatchObject([{ status: 'active', settledSeq: thanks.seq }]);
    await world.advance(MINUTE_MS);
    expect(await chatsOf(traveller)).toMatchObject([{ status: 'queued', returnReason: 'silent' }]);
  },
);

test('once the estimate has passed both sides are asked, and a colleague may take over from a silent operator', async () => {
  const { push, world } = await worldWithPush();
  const { traveller, operator, request } = await acceptedRequest(world);
  const colleague = await world.person('operator');
  await setStatus(operator, request, 'en_route', { etaMinutes: 90 });
  await world.advance(89 * MINUTE_MS);
  const devices = await Promise.all([traveller, operator, colleague].map((each) => push.subscribe(each)));
  await world.advance(MINUTE_MS);
  expect(devices.map(news)).toEqual([['Has help arrived?'], ['A traveller is waiting for news'], []]);
  await expectProblem(setStatus(colleague, request, 'accepted'), 409, 'taken');

  await sayArrived(traveller, request, false);
  await world.advance();
  expect(devices.map(news)).toEqual([[], ['The traveller says that nobody has come'], []]);
  for (const minutes of [5, 10]) {
    await world.advance(minutes * MINUTE_MS);
    expect(devices.map(news)).toEqual([
      [],
      ['A traveller is waiting for news'],
      ['A colleague’s traveller has had no answer'],
    ]);
  }
  expect([await queueOf(operator), await queueOf(colleague)]).toMatchObject([
    [],
    [{ id: request.id, isOverdue: true }],
  ]);

  expect(await setStatus(colleague, request, 'accepted')).toMatchObject({
    status: 'en_route',
    arrivalCode: request.arrivalCode,
    operatorId: colleague.id,
    isOverdue: false,
  });
  await expectProblem(readRequest(operator, request), 404, 'not_found');
  expect(await chatsOf(traveller)).toMatchObject([{ status: 'active', expertId: colleague.id }]);
  expect(await actionsLogged(world)).toEqual(expect.arrayContaining(['assist.overdue', 'assist.taken_over']));
});

test('a message to an operator who is en route is owed an answer too, however far off the estimate', async ({
  world,
}) => {
  const { traveller, operator, request } = await acceptedRequest(world);
  await setStatus(operator, request, 'en_route', { etaMinutes: 300 });
  const params = await chatOf(traveller, request);
  const { seq } = await traveller.send(params, 'My chest hurts');
  await operator.api(chatApi.markRead, { params, body: { seq } });
  await world.advance(10 * MINUTE_MS);
  expect(await readRequest(traveller, request)).toMatchObject({ status: 'en_route', isOverdue: true });
  await operator.send(params, 'Call 112 now');
  await world.advance(MINUTE_MS);
  expect(await readRequest(traveller, request)).toMatchObject({ status: 'en_route', isOverdue: false });
});

test('a request steps back with its reason an hour after the estimate, but is resolved if help had arrived', async ({
  world,
}) => {
  const [late, helped, passed] = await Promise.all([1, 2, 3].map(() => acceptedRequest(world)));
  for (const { operator, request } of [late, helped]) await setStatus(operator, request, 'en_route', { etaMinutes: 5 });
  await sayArrived(helped.traveller, helped.request, true);
  await passed.operator.api(assistApi.handBack, { params: passed.request });
  const read = () => Promise.all([late, helped, passed].map((each) => readRequest(each.traveller, each.request)));
  await world.advance(65 * MINUTE_MS);
  expect(await read()).toMatchObject([
    { status: 'open', returnReason: 'silent' },
    { status: 'en_route', hasArrived: true, isOverdue: false },
    { status: 'open', returnReason: 'handed_back' },
  ]);
  await world.advance(2 * HOUR_MS);
  expect((await read())[1].status).toBe('resolved');
});

test('reminders go on for as long as a request is open, one for many, even if its timer was lost', async () => {
  const { push, world } = await worldWithPush();
  for (let count = 0; count < 3; count++) await requestHelp(await world.person());
  await world.ctx.db.write(({ sql }) => sql.deleteFrom('jobs').where('kind', '=', 'watch-assist-request').execute());
  await world.advance(48 * HOUR_MS);
  const desk = await push.subscribe(await world.person('operator'));
  await world.advance(10 * MINUTE_MS);
  expect(news(desk)).toEqual(['A request has waited 48 hours']);
});
