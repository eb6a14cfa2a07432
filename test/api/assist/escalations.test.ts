import { expect } from 'vitest';
import { accountApi } from '../../../src/contract/account.ts';
import { escalationApi } from '../../../src/contract/assist/escalation.ts';
import { HOUR_MS, MINUTE_MS } from '../../../src/server/clock.ts';
import { changeUser } from '../../../src/server/features/account/index.ts';
import { expectProblem, test, worldWithPush } from '../../support/api.ts';
import { BREAKDOWN, chatsOf, requestHelp, setStatus } from '../../support/assist.ts';

const listed = async (operator) => (await operator.api(escalationApi.list)).items[0];

test('the advice to call waits for a traveller who was away, though the chat is closed, until they put it away', async ({
  world,
}) => {
  const { traveller, expert, chat: params } = await world.activeChat('medical');
  const adviceFor = async (person) => (await person.api(escalationApi.advice)).advice;
  expect(await adviceFor(traveller)).toBeNull();
  await expert.api(escalationApi.escalate, { params });
  await expert.close(params);
  await world.advance(10 * HOUR_MS);
  expect([await adviceFor(traveller), await adviceFor(expert)]).toMatchObject([{ conversationId: params.id }, null]);
  await traveller.api(escalationApi.dismiss, { params });
  expect(await adviceFor(traveller)).toBeNull();
});

test('whoever follows up gets the number and a chat of their own, and passes both to whoever takes over', async ({
  world,
}) => {
  const { traveller, expert, chat: params } = await world.activeChat('medical');
  const [operator, colleague] = [await world.person('operator'), await world.person('operator')];
  await setStatus(traveller, await requestHelp(traveller), 'cancelled');
  expect((await expert.api(escalationApi.escalate, { params })).phone).toBeNull();
  expect((await listed(operator)).phone).toBeNull();
  await operator.api(escalationApi.followUp, { params });
  expect([(await listed(operator)).phone, (await listed(colleague)).phone]).toEqual([BREAKDOWN.phone, null]);
  await traveller.api(escalationApi.givePhone, { params, body: { phone: '+44 7700 900123' } });

  const chat = await operator.api(escalationApi.chat, { params });
  await world.advance(5 * MINUTE_MS);
  await operator.send(chat, 'Have you called?');
  expect(await traveller.read(chat)).toMatchObject([{ body: 'Have you called?' }]);
  await expectProblem(operator.read(params), 404, 'not_found');

  await colleague.api(escalationApi.takeOver, { params });
  expect([(await listed(operator)).phone, (await listed(colleague)).phone]).toEqual([null, '+447700900123']);
  await expectProblem(operator.read(chat), 404, 'not_found');
  await traveller.send(chat, 'Nobody picks up');
  await world.advance(10 * MINUTE_MS);
  expect((await chatsOf(traveller)).find(({ id }) => id === chat.id)).toMatchObject({ returnReason: 'silent' });

  await colleague.api(accountApi.updateMe, { body: { available: false } });
  expect(await listed(operator)).toMatchObject({ operatorId: colleague.id, hasOperatorLeft: true });
});

test('operators are called until one follows up, and again when that one loses the role', async () => {
  const { push, world } = await worldWithPush();
  const { expert, chat: params } = await world.activeChat('medical');
  const [operator, colleague] = [await world.person('operator'), await world.person('operator')];
  const desk = await push.subscribe(colleague);
  await expert.api(escalationApi.escalate, { params });
  for (const minutes of [0, 10]) await world.advance(minutes * MINUTE_MS);
  await operator.api(escalationApi.followUp, { params });
  await world.advance(30 * MINUTE_MS);
  await world.ctx.db.write((tx) => changeUser(world.ctx, tx, operator.id, { role: 'traveller' }));
  await world.advance();
  expect(desk.received.map(({ title }) => title)).toEqual([
    'A chat was escalated',
    'Nobody is following up an escalation',
    'An escalation needs a new operator',
  ]);
  await colleague.api(escalationApi.followUp, { params });
  expect((await listed(colleague)).operatorId).toBe(colleague.id);
});
