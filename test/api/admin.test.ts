import { expect } from 'vitest';
import { accountApi, accountChanged } from '../../src/contract/account.ts';
import { adminApi } from '../../src/contract/admin.ts';
import { chatApi, conversationLost, messageAdded, queueChanged } from '../../src/contract/chat.ts';
import { regionsApi } from '../../src/contract/regions.ts';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/server/clock.ts';
import { expectProblem, openWorld, test } from '../support/api.ts';
import { runCommand } from '../support/cli.ts';

const newAdmin = (world) => world.person('traveller', { admin: true, name: 'Test admin' });
const change = (admin, { id }, body) => admin.api(adminApi.changeStaff, { params: { id }, body });
const logOf = async (admin) => (await admin.api(adminApi.auditLog)).items;

test.for([
  ['an administrator', (_world, admin, expert) => change(admin, expert, { role: 'traveller' }), 'Test admin'],
  [
    'the command line',
    async ({ folder, ctx }, _admin, { email }) => {
      const args = ['user', 'set', '--data', folder, '--email', email, '--role', 'traveller'];
      expect(await runCommand(args, { DATABASE_URL: ctx.settings.DATABASE_URL })).toMatchObject({ code: 0 });
    },
    null,
  ],
])('a demotion by %s takes effect at once, on open sockets too', async ([, demote, actorName], { world }) => {
  const admin = await newAdmin(world);
  const { traveller, expert, chat } = await world.activeChat('medical');
  const other = await world.person();
  const earlier = await expert.close(await expert.accept(await other.ask('medical')));
  const [expertHears, travellerHears] = [await expert.listen(), await traveller.listen()];

  await demote(world, admin, expert);
  await expectProblem(expert.read(chat), 404, 'not_found');
  await expectProblem(expert.read(earlier), 404, 'not_found');
  await expectProblem(expert.api(chatApi.queue), 403, 'forbidden');
  expect(await traveller.api(chatApi.get, { params: chat })).toMatchObject({ status: 'queued', returnReason: 'left' });
  await world.advance();
  expect(await expertHears.next(conversationLost)).toEqual({ id: chat.id });
  expect(await expertHears.next(accountChanged)).toMatchObject({
    role: 'traveller',
    available: false,
    dutyRegionId: null,
  });

  await traveller.send(chat, 'Private');
  await other.ask('medical');
  await travellerHears.next(messageAdded);
  await expert.api(accountApi.updateMe, { body: { displayName: 'Last event' } });
  await expertHears.next(accountChanged, ({ displayName }) => displayName === 'Last event');
  expect(expertHears.events.filter(({ type }) => [messageAdded.type, queueChanged.type].includes(type))).toEqual([]);
  expect(await logOf(admin)).toContainEqual(
    expect.objectContaining({
      actorName,
      userName: 'Last event',
      summary: 'Role: Medical expert → Traveller. Duty region: porto → none. Shift ended',
    }),
  );
});

test('only staff can be found and moved, and they need a duty region', async ({ world }) => {
  const [admin, traveller, editor] = [await newAdmin(world), await world.person(), await world.person('editor')];
  const find = async (email) => (await admin.api(adminApi.staff, { query: { email } })).items.map(({ id }) => id);
  expect(await find(undefined)).toEqual([admin.id, editor.id]);
  expect(await find(traveller.email)).toEqual([]);
  expect(await find(` ${editor.email.toUpperCase()}`)).toEqual([editor.id]);

  await expectProblem(change(admin, traveller, { role: 'operator', dutyRegionId: 'porto' }), 409, 'invitation_needed');
  await expectProblem(change(admin, traveller, { admin: true }), 409, 'invitation_needed');
  await expectProblem(change(admin, admin, { role: 'operator' }), 400, 'invalid_input', 'dutyRegionId');
  await expectProblem(change(admin, editor, { role: 'operator', dutyRegionId: 'atlantis' }), 400, 'invalid_input');
  await expectProblem(change(admin, { id: 'nobody' }, { admin: true }), 404, 'not_found');
  expect(await logOf(admin)).toEqual([]);
  await change(admin, editor, { role: 'operator', dutyRegionId: 'munich' });
  expect(await editor.api(accountApi.getMe)).toMatchObject({
    role: 'operator',
    dutyRegionId: 'munich',
    regionId: 'porto',
  });
});

test('there is always an administrator left', async ({ world }) => {
  const [one, two] = [await newAdmin(world), await newAdmin(world)];
  await expectProblem(change(one, one, { admin: false }), 409, 'own_administration');
  const outcomes = await Promise.allSettled([change(one, two, { admin: false }), change(two, one, { admin: false })]);
  expect(outcomes.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
});

test('the duty list shows who is on and who waits, and a move to another region ends the shift', async ({ world }) => {
  const admin = await newAdmin(world);
  const { expert } = await world.activeChat();
  const local = async () => (await admin.api(adminApi.duty)).items.filter(({ category }) => category === 'local');
  expect(await local()).toMatchObject([
    { regionId: 'munich', waiting: 0, staff: [] },
    { regionId: 'porto', waiting: 0, staff: [{ id: expert.id }] },
  ]);
  await change(admin, expert, { dutyRegionId: 'munich' });
  expect(await local()).toMatchObject([
    { waiting: 0, staff: [] },
    { waiting: 1, staff: [] },
  ]);
});

test('of cities with one name, the one that was picked is added, once', async ({ world }) => {
  const admin = await newAdmin(world);
  const { items } = await admin.api(regionsApi.searchCities, { query: { q: 'Portland' } });
  const body = items.find(({ name, countryCode, lon }) => name === 'Portland' && countryCode === 'US' && lon > -71);
  expect(await admin.api(adminApi.addRegion, { body })).toMatchObject({ id: 'portland', timezone: 'America/New_York' });
  await expectProblem(admin.api(adminApi.addRegion, { body }), 409, 'region_exists');
  expect(await logOf(admin)).toMatchObject([{ action: 'region.added', regionId: 'portland' }]);
});

test('the report counts waits, ratings and uncovered hours by the region’s own days and hours', async () => {
  const world = await openWorld({ regions: ['Kathmandu'] });
  const person = (role, options) => world.person(role, { region: 'kathmandu', ...options });
  const [admin, traveller] = [await person('traveller', { admin: true }), await person('traveller')];
  // Midnight there is at 18:15 UTC.
  await world.advance(2 * DAY_MS - (world.clock.now() % DAY_MS) + 18.25 * HOUR_MS);
  await world.advance(9 * HOUR_MS);
  const expert = await person('local_expert');
  for (const [minutes, rating] of [
    [2, 5],
    [4, 5],
    [24, 1],
  ]) {
    const chat = await traveller.ask();
    await world.advance(minutes * MINUTE_MS);
    await expert.close(await expert.accept(chat));
    await traveller.api(chatApi.rate, { params: chat, body: { rating } });
  }
  await traveller.close(await traveller.ask());
  await world.advance(20.5 * HOUR_MS);

  const report = await admin.api(adminApi.report, {
    params: { id: 'kathmandu' },
    query: { category: 'local', days: 2 },
  });
  expect(report).toMatchObject({ chats: 4, unanswered: 1, ratings: [1, 0, 0, 0, 2] });
  const rounded = (ms, unit) => ms && Math.round(ms / unit);
  expect(
    report.days.map((day) => [day.chats, rounded(day.medianWaitMs, MINUTE_MS), rounded(day.uncoveredMs, HOUR_MS)]),
  ).toEqual([
    [4, 4, 16],
    [0, null, 6],
  ]);
  expect(report.uncoveredByHour.map(Math.round).join('')).toBe('111111111000000001111111');
});
