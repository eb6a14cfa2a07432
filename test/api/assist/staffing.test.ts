import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { accountApi, accountChanged } from '../../../src/contract/account.ts';
import { adminApi } from '../../../src/contract/admin.ts';
import { chatApi, conversationChanged, conversationLost } from '../../../src/contract/chat.ts';
import { privacyApi } from '../../../src/contract/privacy.ts';
import { dutyChanged, MAX_SAVED_REPLIES, staffingApi } from '../../../src/contract/staffing.ts';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../src/server/clock.ts';
import { putSampleStaffOnDuty, seedAccounts } from '../../../src/server/demo/accounts.ts';
import { DEMO } from '../../../src/server/demo/cast.ts';
import { expectProblem, test } from '../../support/api.ts';
import { requestHelp, setStatus } from '../../support/assist.ts';
import { PASSWORD } from '../../support/people.ts';

const get = (person, { id }) => person.api(chatApi.get, { params: { id } });
const queueOf = async (expert) => (await expert.api(chatApi.queue)).items.map(({ id }) => id);
const setAvailable = (expert, available) => expert.api(accountApi.updateMe, { body: { available } });
async function coverFor(person, category, id = 'porto') {
  return (await person.api(staffingApi.cover, { params: { id } })).items.find((each) => each.category === category);
}

test('a medical expert who accepts and never writes loses the chat after 3 minutes, across a restart', async ({
  world,
}) => {
  const older = await (await world.person()).ask('medical');
  const { traveller, expert, chat } = await world.activeChat('medical');
  const colleague = await world.person('medical_expert');
  await traveller.send(chat, 'I have a rash');
  await expert.api(chatApi.markRead, { params: chat, body: { seq: 1 } });
  await world.restart();
  const [travellerHears, expertHears] = [await traveller.listen(), await expert.listen()];

  await world.advance(2.5 * MINUTE_MS);
  expect(await get(traveller, chat)).toMatchObject({ status: 'active' });
  await world.advance(0.5 * MINUTE_MS);

  expect(await travellerHears.next(conversationChanged)).toMatchObject({
    status: 'queued',
    expertId: null,
    returnReason: 'silent',
  });
  expect(await expertHears.next(conversationLost)).toEqual({ id: chat.id });
  expect(await queueOf(colleague)).toEqual([chat.id, older.id]);
  await expectProblem(expert.read(chat), 404, 'not_found');
  await expectProblem(expert.send(chat, 'Sorry'), 404, 'not_found');

  await colleague.accept(chat);
  expect((await colleague.api(chatApi.list)).items).toMatchObject([{ unread: 1 }]);
  expect(await colleague.read(chat)).toMatchObject([{ body: 'I have a rash' }]);
});

test('an expert who has answered keeps a quiet chat, and loses it once a message lies unread for 10 minutes', async ({
  world,
}) => {
  const { traveller, expert, chat } = await world.activeChat();
  await expert.send(chat, 'Try the market');
  const { seq } = await traveller.send(chat, 'Thanks');
  await expert.api(chatApi.markRead, { params: chat, body: { seq } });
  await world.advance(HOUR_MS);
  await world.advance(4 * MINUTE_MS);
  await traveller.send(chat, 'One more thing');
  await world.advance(9 * MINUTE_MS);
  expect(await get(traveller, chat)).toMatchObject({ status: 'active' });
  await world.advance(MINUTE_MS);
  expect(await get(traveller, chat)).toMatchObject({ status: 'queued', returnReason: 'silent' });
});

test('what an expert wrote before handing back does not count as an answer when they accept again', async ({
  world,
}) => {
  const { traveller, expert, chat } = await world.activeChat();
  await expert.send(chat, 'One moment');
  await expert.api(chatApi.handBack, { params: chat });
  expect(await get(traveller, chat)).toMatchObject({ status: 'queued', returnReason: 'handed_back' });
  await world.advance(MINUTE_MS);
  await expert.accept(chat);
  await world.advance(3 * MINUTE_MS);
  expect(await get(traveller, chat)).toMatchObject({ status: 'queued', returnReason: 'silent' });
});

test('an operator keeps the chat of a live assist request, silent or off duty', async ({ world }) => {
  const { traveller, expert, chat } = await world.activeChat('roadside');
  await setStatus(expert, await requestHelp(traveller), 'accepted');
  await world.advance(20 * MINUTE_MS);
  await setAvailable(expert, false);
  expect(await get(traveller, chat)).toMatchObject({ status: 'active', expertId: expert.id });
});

test('an expert who deletes their account leaves the duty list, and their chat goes back to the queue', async ({
  world,
}) => {
  const admin = await world.person('traveller', { admin: true });
  const { traveller, expert, chat } = await world.activeChat();
  await expert.api(staffingApi.saveReply, { params: { id: randomUUID() }, body: { text: 'Hello' } });
  await expert.api(privacyApi.deleteMe, { body: { password: PASSWORD } });
  await world.advance(MINUTE_MS);
  expect(await get(traveller, chat)).toMatchObject({ status: 'queued', returnReason: 'left' });
  expect((await admin.api(adminApi.duty)).items.flatMap(({ staff }) => staff)).toEqual([]);
  expect(await world.ctx.db.sql.selectFrom('shifts').selectAll().execute()).toMatchObject([
    { userId: null, isOpen: 0 },
  ]);
});

test('a closed chat never returns to the queue', async ({ world }) => {
  const { traveller, expert, chat } = await world.activeChat();
  await traveller.close(chat);
  await expectProblem(expert.api(chatApi.handBack, { params: chat }), 409, 'closed');
  await setAvailable(expert, false);
  await world.advance(HOUR_MS);
  expect(await get(expert, chat)).toMatchObject({ status: 'closed' });
});

test('going off duty while accepting never leaves a chat with someone who is away', async ({ world }) => {
  const expert = await world.person('local_expert');
  for (let round = 0; round < 8; round++) {
    const traveller = await world.person();
    const chat = await traveller.ask();
    await setAvailable(expert, true);
    await Promise.allSettled([expert.accept(chat), setAvailable(expert, false)]);
    expect(await get(traveller, chat)).toMatchObject({ status: 'queued', expertId: null });
  }
});

test('a shift lapses after 8 hours, across a restart, and travellers then see that nobody is on duty', async ({
  world,
}) => {
  const expert = await world.person('medical_expert');
  const traveller = await world.person();
  expect(await coverFor(traveller, 'medical')).toMatchObject({ isOnDuty: true });
  expect(await coverFor(traveller, 'local')).toMatchObject({ isOnDuty: false });
  expect(await coverFor(traveller, 'medical', 'munich')).toMatchObject({ isOnDuty: false });
  await world.restart();
  await world.advance(8 * HOUR_MS - MINUTE_MS);
  const chat = await traveller.ask('medical');
  expect(await expert.api(accountApi.getMe)).toMatchObject({ available: true });
  const [travellerHears, expertHears] = [await traveller.listen(), await expert.listen()];

  await world.advance(MINUTE_MS);
  expect(await expertHears.next(accountChanged)).toMatchObject({ available: false });
  await travellerHears.next(dutyChanged);
  expect(await coverFor(traveller, 'medical')).toMatchObject({ isOnDuty: false });
  expect(await expert.api(staffingApi.shift)).toEqual({ endsAt: null });
  await expectProblem(expert.accept(chat), 409, 'unavailable');
});

test('a shift can be renewed, and runs on while its expert is still writing', async ({ world }) => {
  const expert = await world.person('local_expert');
  await world.advance(7 * HOUR_MS);
  const { endsAt } = await expert.api(staffingApi.renewShift);
  expect(await expert.api(staffingApi.shift)).toEqual({ endsAt });
  await world.advance(8 * HOUR_MS - 2 * MINUTE_MS);
  const traveller = await world.person();
  const chat = await expert.accept(await traveller.ask());
  await expert.send(chat, 'Hello');
  await world.advance(5 * MINUTE_MS);
  expect(await get(traveller, chat)).toMatchObject({ status: 'active' });
  await world.advance(5 * MINUTE_MS);
  expect(await get(traveller, chat)).toMatchObject({ status: 'queued', returnReason: 'left' });
});

test('the usual wait is the median of real waits, and unknown with too few or too old', async ({ world }) => {
  const traveller = await world.person();
  const expert = await world.person('local_expert');
  const usual = [];
  for (const minutes of [1, 40, 4]) {
    const chat = await traveller.ask();
    await world.advance(minutes * MINUTE_MS);
    await expert.close(await expert.accept(chat));
    usual.push((await coverFor(traveller, 'local')).usualWaitMs);
  }
  expect(usual.map((ms) => ms && Math.round(ms / MINUTE_MS))).toEqual([null, null, 4]);
  expect(await coverFor(traveller, 'medical')).toMatchObject({ usualWaitMs: null });
  await world.advance(31 * DAY_MS);
  expect(await coverFor(traveller, 'local')).toMatchObject({ usualWaitMs: null });
});

test('offering a medical chat tells the traveller and starts nothing for them', async ({ world }) => {
  const { traveller, expert, chat } = await world.activeChat();
  await expert.api(chatApi.offerMedical, { params: chat });
  expect((await traveller.api(chatApi.list)).items).toMatchObject([{ id: chat.id, isMedicalOffered: true }]);
});

test('saved replies belong to their author alone, up to a limit', async ({ world }) => {
  const [expert, colleague] = [await world.person('local_expert'), await world.person('local_expert')];
  const save = (person, id, text) => person.api(staffingApi.saveReply, { params: { id }, body: { text } });
  const id = randomUUID();
  await save(expert, id, 'Hello');
  await save(expert, id, ' Olá! ');
  await save(colleague, id, 'Mine');
  await colleague.api(staffingApi.removeReply, { params: { id } });
  expect((await expert.api(staffingApi.savedReplies)).items).toEqual([{ id, text: 'Olá!' }]);
  expect((await colleague.api(staffingApi.savedReplies)).items).toEqual([]);

  await expectProblem(save(expert, randomUUID(), '  '), 400, 'invalid_input', 'text');
  const tries = Array.from({ length: MAX_SAVED_REPLIES }, () => save(expert, randomUUID(), 'More'));
  const refused = (await Promise.allSettled(tries)).flatMap((outcome) => outcome.reason?.code ?? []);
  expect(refused).toEqual(['too_many']);
});

test('the demo’s staff are on duty again when it is started days later', async ({ world }) => {
  await seedAccounts(world.ctx);
  await putSampleStaffOnDuty(world.ctx);
  await world.advance(3 * DAY_MS);
  const traveller = await world.person();
  expect(await coverFor(traveller, 'local')).toMatchObject({ isOnDuty: false });
  await putSampleStaffOnDuty(world.ctx);
  await world.advance(HOUR_MS);
  const account = DEMO.accounts.find(({ role }) => role === 'local_expert');
  expect((await world.api(accountApi.signIn, { body: account })).user).toMatchObject({ available: true });
});
