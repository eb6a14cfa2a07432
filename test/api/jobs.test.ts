import { range } from 'es-toolkit';
import { expect, onTestFinished, vi } from 'vitest';
import { accountApi } from '../../src/contract/account.ts';
import { systemApi } from '../../src/contract/system.ts';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../../src/server/clock.ts';
import { stageRows } from '../../src/server/features/explore/staging.ts';
import { draftMap } from '../../src/server/features/map/store.ts';
import { notify } from '../../src/server/features/notifications/index.ts';
import { takeLease } from '../../src/server/jobs/job-table.ts';
import { expectProblem, openWorld, test } from '../support/api.ts';
import { requestHelp } from '../support/assist.ts';
import { startHungMail } from '../support/hung.ts';
import { putListing } from '../support/listings.ts';
import { startPushService } from '../support/push-service.ts';

const METRICS_TOKEN = 'a-long-enough-secret';
const YEAR_MS = 365 * DAY_MS;

async function openPushWorld({ environment = {}, overrides = {} } = {}) {
  const push = await startPushService();
  const world = await openWorld({ environment: { ...push.environment, ...environment }, overrides });
  // Ahead of the server, which would wait for its hung calls.
  onTestFinished(push.close);
  return { push, world };
}

test('an accident’s push goes, and timers run, while mail and every other push hang', async () => {
  const mail = await startHungMail();
  const { push, world } = await openPushWorld({ environment: mail.environment });
  onTestFinished(mail.close);
  const [operator, expert] = [await world.person('operator'), await world.person('local_expert')];
  const [phone, hung] = [await push.subscribe(operator), await push.subscribe(expert)];
  hung.beforeAnswering = () => new Promise(() => undefined);
  const people = await Promise.all(range(8).map(() => world.person()));
  for (const { email } of people) await world.api(accountApi.requestReset, { body: { email } });
  await world.ctx.db.write(async (tx) => {
    for (const n of range(200))
      await notify(world.ctx, tx, [expert.id], {
        title: () => 'News',
        body: () => '',
        path: `/${n}`,
        urgent: n % 2 === 0,
      });
  });
  await mail.asked(8);
  await expect.poll(() => hung.requests.length, { timeout: 9000 }).toBe(32);

  await requestHelp(people[0], { type: 'accident' });
  await expect.poll(() => phone.received, { timeout: 9000 }).toMatchObject([{ urgent: true }]);
  expect(phone.received[0]).not.toHaveProperty('emergency');
  // None of the hung calls had to end first.
  expect([mail.open.size, hung.requests.length]).toEqual([8, 32]);

  // The operator is called again. `advance` would wait for the hung calls.
  const now = world.clock.now;
  world.clock.now = () => now() + 3 * MINUTE_MS;
  await expect.poll(() => phone.received.length, { timeout: 9000 }).toBeGreaterThan(1);
});

test('an urgent push that cannot be delivered shows in readiness and metrics, and takes no server out', async () => {
  const { push, world } = await openPushWorld({ environment: { METRICS_TOKEN, LOG_LEVEL: 'silent' } });
  const phone = await push.subscribe(await world.person('operator'));
  const strictly = () => world.api(systemApi.ready, { query: { strict: true } });
  phone.answers.push(...Array(100).fill(503));
  await requestHelp(await world.person());
  await world.advance();
  expect(await strictly()).toEqual({ status: 'ready' });

  await world.advance(40 * SECOND_MS);
  expect(await world.api(systemApi.ready)).toEqual({ status: 'degraded', overdueUrgentJobs: 1 });
  await expectProblem(strictly(), 503, 'jobs_overdue');
  const metrics = await fetch(`${world.url}/metrics`, { headers: { authorization: `Bearer ${METRICS_TOKEN}` } });
  expect(await metrics.text()).toContain('overdue_jobs{kind="deliver-notification",priority="emergency"} 1');

  phone.answers.length = 0;
  await world.advance(15 * SECOND_MS);
  expect(phone.received).toHaveLength(1);
  expect(await strictly()).toEqual({ status: 'ready' });
});

test('a push that hangs is given up after ten seconds, and sent again', async () => {
  const { push, world } = await openPushWorld({ environment: { LOG_LEVEL: 'silent' } });
  const person = await world.person();
  const phone = await push.subscribe(person);
  const hanging = new Promise((reached) => {
    phone.beforeAnswering = () => new Promise(() => reached());
  });
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  onTestFinished(() => void vi.useRealTimers());
  await world.ctx.db.write((tx) =>
    notify(world.ctx, tx, [person.id], { title: () => 'News', body: () => '', path: '/', urgent: false }),
  );
  await hanging;
  vi.advanceTimersByTime(10 * SECOND_MS);
  vi.useRealTimers();
  phone.beforeAnswering = undefined;
  for (const ms of [0, 2 * SECOND_MS]) await world.advance(ms);
  expect(phone.received).toMatchObject([{ title: 'News' }]);
});

test('an emergency that a dead server had begun is taken over after 15 seconds, and other work after a minute', async () => {
  const { push, world } = await openPushWorld();
  const { db, clock } = world.ctx;
  const person = await world.person();
  const phone = await push.subscribe(person);
  await db.write(async (tx) => {
    for (const title of ['Accident', 'News'])
      await notify(world.ctx, tx, [person.id], {
        title: () => title,
        body: () => '',
        path: `/${title}`,
        urgent: true,
        emergency: title === 'Accident',
      });
    // In the same transaction, so that this server cannot take them first.
    const ids = (await tx.sql.selectFrom('jobs').select('id').where('kind', '=', 'deliver-notification').execute()).map(
      ({ id }) => id,
    );
    await takeLease({ ...db, write: (work) => work(tx) }, ids, 'dead', clock.now());
  });
  const sentAfter = (ms) => world.advance(ms).then(() => phone.received.map(({ title }) => title));
  expect(await sentAfter(0)).toEqual([]);
  expect(await sentAfter(15 * SECOND_MS)).toEqual(['Accident']);
  expect(await sentAfter(45 * SECOND_MS)).toEqual(['Accident', 'News']);
});

test('what a killed import had written is removed after a day, and no sooner', async ({ world }) => {
  const { db, clock } = world.ctx;
  const never = new Promise(() => undefined);
  await new Promise((written) =>
    draftMap(world.ctx, (draft) =>
      draft
        .add([{ name: '0/0/0', bytes: Buffer.alloc(9) }])
        .then(written)
        .then(() => never),
    ),
  );
  await putListing(world);
  const listings = await db.sql.selectFrom('listings').selectAll().execute();
  await stageRows(db, { stageId: 'killed', keepUntil: clock.now() + DAY_MS }, listings);
  const left = () =>
    Promise.all(['mapFiles', 'stagedListings'].map((table) => db.sql.selectFrom(table).selectAll().execute()));
  await world.advance(2 * HOUR_MS);
  expect(await left()).toMatchObject([[{}], [{}]]);
  await world.advance(DAY_MS);
  expect(await left()).toEqual([[], []]);
});

/** A server on the machine's own clock, which can be set wrong, with a medical chat that closed a moment ago. */
async function openOnMachineClock() {
  const [wall, awake] = [Date.now, performance.now.bind(performance)];
  let [passedMs, wrongByMs] = [0, 0];
  Date.now = () => wall() + passedMs + wrongByMs;
  performance.now = () => awake() + passedMs;
  onTestFinished(() => {
    Date.now = wall;
    performance.now = awake;
  });
  const { push, world } = await openPushWorld({ overrides: { clock: undefined } });
  const { traveller, expert, chat } = await world.activeChat('medical');
  await traveller.send(chat, 'A rash');
  await traveller.close(chat);
  const phone = await push.subscribe(traveller);
  const stored = (table) => world.ctx.db.sql.selectFrom(table).selectAll().execute();
  const sessions = await stored('sessions');

  async function pass(ms) {
    passedMs += ms;
    await world.advance();
  }
  return {
    world,
    pass,
    stored,
    setWrongBy(ms) {
      wrongByMs = ms;
    },
    async expectAllWell() {
      expect(await stored('sessions')).toEqual(expect.arrayContaining(sessions));
      expect(await traveller.read(chat)).toHaveLength(1);
      await expert.send(await expert.accept(await traveller.ask('medical')), 'Hello again');
      await pass(4 * SECOND_MS);
      await pass(4 * SECOND_MS);
      expect(phone.received.map(({ title }) => title)).toContain('New message');
    },
  };
}

test.for([HOUR_MS, YEAR_MS, -YEAR_MS])('a clock that is %i ms out for a while stops and erases nothing', async (ms) => {
  const { world, pass, setWrongBy, expectAllWell } = await openOnMachineClock();
  const before = world.ctx.clock.now();
  setWrongBy(ms);
  for (const step of [0, 5 * SECOND_MS, 2 * MINUTE_MS]) await pass(step);
  expect(Math.abs(world.ctx.clock.now() - before)).toBeLessThan(5 * MINUTE_MS);
  setWrongBy(0);
  await expectAllWell();
});

test('a clock that is given in place of the machine’s is doubted in the same way', async () => {
  let wrongByMs = 0;
  const world = await openWorld({ overrides: { clock: { now: () => Date.now() + wrongByMs } } });
  const { traveller, chat } = await world.activeChat('medical');
  await traveller.send(chat, 'A rash');
  await traveller.close(chat);
  for (wrongByMs of [YEAR_MS, 0]) await world.advance();
  expect(await traveller.read(chat)).toMatchObject([{ body: 'A rash' }]);
});

test('a server that starts with the wrong date erases nothing, but a date that lasts is believed', async () => {
  const { world, pass, stored, setWrongBy, expectAllWell } = await openOnMachineClock();
  await world.stop();
  setWrongBy(YEAR_MS);
  await world.restart();
  await pass(5 * SECOND_MS);
  setWrongBy(0);
  for (const step of [0, MINUTE_MS + SECOND_MS]) await pass(step);
  await expectAllWell();

  setWrongBy(YEAR_MS);
  for (const step of [0, 11 * MINUTE_MS]) await pass(step);
  expect(JSON.stringify(await stored('messages'))).not.toContain('A rash');
});

test('recurring jobs go on after a wrong date that was believed is put right', async () => {
  const { push, world } = await openPushWorld();
  await world.advance(YEAR_MS);
  await world.advance(-YEAR_MS);
  const { traveller, expert, chat } = await world.activeChat();
  const phone = await push.subscribe(traveller);
  await expert.send(chat, 'Hello');
  for (const _ of range(2)) await world.advance(4 * SECOND_MS);
  expect(phone.received.map(({ title }) => title)).toContain('New message');
});
