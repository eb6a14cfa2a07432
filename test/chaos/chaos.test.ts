import { setMaxListeners } from 'node:events';
import { setTimeout as delay } from 'node:timers/promises';
import { countBy, range } from 'es-toolkit';
import fc from 'fast-check';
import { CloseEvent, WebSocket } from 'undici';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';
import { photoBlob } from '../support/files.ts';
import { hasSeaweed, startSeaweed } from '../support/seaweed.ts';
import { openDevice } from './device.ts';
import { createLedger, HABITS } from './habits.ts';
import { expectPromisesKept } from './promises.ts';
import { openSite } from './site.ts';

/** The long stall outlasts a client's patience. The short run only cuts the store off, since it is slow to start. */
const PLAN = process.env.THOROUGH
  ? { clients: 200, callsBetween: 100, kills: 50, rounds: 3, pauseMs: 2000, stallMs: 14_000, endsStore: true }
  : { clients: 20, callsBetween: 60, kills: 3, rounds: 1, pauseMs: 300, stallMs: 1000, endsStore: false };
const ROLE_MIX = [...Array(7).fill('traveller'), 'local_expert', 'local_expert', 'operator'];
const PATIENCE = { timeout: 120_000, interval: 100 };
const seed = Number(process.env.SEED ?? 2027);

vi.stubGlobal('WebSocket', WebSocket).stubGlobal('CloseEvent', CloseEvent);
// It warms up during the first test.
const startingStore = hasSeaweed ? startSeaweed() : undefined;
afterAll(async () => (await startingStore)?.stop());

/** The other faults come `rounds` times each, spread among the kills. */
function scheduleOf({ 'kill -9': _, ...others }) {
  const rest = range(PLAN.rounds).flatMap(() => Object.keys(others));
  const before = (kill) => Math.floor((kill * rest.length) / PLAN.kills);
  return range(PLAN.kills).flatMap((kill) => [...rest.slice(before(kill), before(kill + 1)), 'kill -9']);
}

async function startCrowd(site, ledger, tally) {
  const ending = new AbortController();
  setMaxListeners(0, ending.signal);
  onTestFinished(() => ending.abort());
  const people = [];
  while (people.length < PLAN.clients)
    people.push(...(await Promise.all(ROLE_MIX.map((role) => site.deployment.person(role)))));
  const open = (person) => openDevice(site.url, person, { tally, ended: ending.signal });
  const devices = people.map(open);
  for (const device of devices.filter(({ role }) => role !== 'traveller')) await site.push.subscribe(device);
  const photo = await photoBlob();
  let isBusy = true;

  async function live(device, index) {
    const draws = fc.sample(fc.noBias(fc.nat()), { seed: seed + index, numRuns: 5000 });
    let drawn = 0;
    const draw = (below) => draws[drawn++ % draws.length] % below;
    const pick = (list) => list[draw(list.length)];
    const habits = HABITS[device.role](device, { ledger, pick, photo });
    while (isBusy && !ending.signal.aborted) {
      await delay(draw(2 * PLAN.pauseMs));
      await pick(habits)();
    }
  }

  const living = Promise.all(devices.map(live));
  // Reported by `rest`.
  living.catch(() => undefined);
  async function rest() {
    isBusy = false;
    await living;
  }
  return { devices, rest, open };
}

async function weather(store, annotate) {
  const site = await openSite(store);
  const [ledger, tally] = [createLedger(), {}];
  const { devices, rest, open } = await startCrowd(site, ledger, tally);

  function felt(outcome, meanwhile = async () => undefined, times = 5) {
    const goal = (tally[outcome] ?? 0) + times;
    return expect
      .poll(() => meanwhile().then(() => tally[outcome]), { ...PATIENCE, message: outcome })
      .toBeGreaterThanOrEqual(goal);
  }

  const schedule = scheduleOf(site.faults);
  for (const [index, name] of schedule.entries()) {
    await felt('acknowledged', undefined, PLAN.callsBetween);
    if (process.env.THOROUGH) process.stderr.write(`${index + 1}/${schedule.length} ${name}\n`);
    await site.faults[name]({ felt, openAside: open, ...PLAN });
  }
  await felt('acknowledged', undefined, PLAN.callsBetween);
  await rest();
  const pending = () => devices.flatMap(({ outbox }) => outbox.unsent.get()).filter(({ failure }) => !failure);
  const catchUp = () => Promise.all(devices.map((device) => device.catchUp()));
  await expect.poll(() => catchUp().then(pending), PATIENCE).toEqual([]);
  // One more poll, as each app makes every 15 seconds.
  await catchUp();

  const checked = await expectPromisesKept(site.deployment.ctx.db.sql, devices, ledger);
  for (const [name, count] of Object.entries(checked)) expect(count, name).toBeGreaterThan(0);
  await annotate(JSON.stringify({ faults: countBy(schedule, String), calls: tally, checked }));
}

const LIMIT = { timeout: 1_800_000 };

test('one server on SQLite loses and doubles nothing through faults', LIMIT, ({ annotate }) =>
  weather(undefined, annotate),
);

test.runIf(hasSeaweed)(
  'two servers on PostgreSQL and S3 lose and double nothing through faults',
  LIMIT,
  async ({ annotate }) => weather(await startingStore, annotate),
);
