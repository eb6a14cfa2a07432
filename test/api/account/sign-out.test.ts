import { randomUUID } from 'node:crypto';
import { expect, vi } from 'vitest';
import { accountApi, accountChanged } from '../../../src/contract/account.ts';
import { chatApi } from '../../../src/contract/chat.ts';
import { CLOSE_TOKEN_REFUSED } from '../../../src/contract/realtime.ts';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../src/server/clock.ts';
import { loadUser } from '../../../src/server/features/account/index.ts';
import { expectProblem, openWorld, test, worldWithPush } from '../../support/api.ts';
import { runCommand } from '../../support/cli.ts';
import { actAs, PASSWORD } from '../../support/people.ts';

/** A device that never renews its token. */
async function signIn(world, { email }, more = {}) {
  const { user, ...tokens } = await world.api(accountApi.signIn, { body: { email, password: PASSWORD, ...more } });
  return { ...actAs(world.url, user, async () => tokens.token), ...tokens };
}
const signOut = (world, body) => world.api(accountApi.signOut, { body });
const leave = async (world, device) => signOut(world, { token: await device.getToken() });
const isOnDuty = async (world, { id }) => (await loadUser(world.ctx.db.sql, id)).available === 1;

async function reset(world, { id }, password) {
  const token = await world.ctx.identity.issueResetToken(id);
  return world.api(accountApi.resetPassword, { body: { token, password } });
}

test('signing out ends that device’s token, socket and notifications at once, and the last one ends the shift', async () => {
  const { world, push } = await worldWithPush();
  const { traveller, expert, chat } = await world.activeChat('medical');
  const phone = await signIn(world, expert);
  const [phoneHears, deskHears] = [await phone.listen(), await expert.listen()];
  const [phonePush, deskPush] = [await push.subscribe(phone), await push.subscribe(expert)];

  await signOut(world, { refreshToken: phone.refreshToken });
  expect(await phoneHears.closed).toBe(CLOSE_TOKEN_REFUSED);
  await expectProblem(phone.read(chat), 401, 'unauthorised');
  expect(await (await phone.listen()).closed).toBe(CLOSE_TOKEN_REFUSED);
  await expert.api(accountApi.updateMe, { body: { displayName: 'Still here' } });
  expect(await deskHears.next(accountChanged)).toMatchObject({ available: true });
  await (await world.person()).ask('medical');
  await world.advance(MINUTE_MS);
  expect([phonePush.received.length, deskPush.received.length]).toEqual([0, 1]);

  await leave(world, expert);
  expect(await isOnDuty(world, expert)).toBe(false);
  expect((await traveller.api(chatApi.get, { params: chat })).status).toBe('queued');
});

test('two last devices that sign out at once end the shift', async ({ world }) => {
  const expert = await world.person('operator');
  const phone = await signIn(world, expert);
  await Promise.all([leave(world, expert), leave(world, phone)]);
  expect(await isOnDuty(world, expert)).toBe(false);
});

test('a sign-out may come late with an expired token, and a forgotten browser keeps nobody on duty', async ({
  world,
}) => {
  const expert = await world.person('operator');
  await world.advance(2 * DAY_MS);
  const phone = await signIn(world, expert);
  await phone.api(accountApi.updateMe, { body: { available: true } });
  await world.advance(HOUR_MS);
  await signOut(world, { token: `${phone.token}x` });
  await expectProblem(signOut(world, {}), 400, 'invalid_input', 'token');
  expect(await isOnDuty(world, expert)).toBe(true);

  await leave(world, phone);
  expect(await isOnDuty(world, expert)).toBe(false);
  await expectProblem(world.api(accountApi.refresh, { body: phone }), 401, 'unauthorised');
});

test('a copied refresh token ends the access token too', async ({ world }) => {
  const first = await signIn(world, await world.person());
  const refresh = (body) => world.api(accountApi.refresh, { body });
  await refresh(await refresh(first));
  await expectProblem(refresh(first), 401, 'unauthorised');
  await expectProblem(first.api(accountApi.getMe), 401, 'unauthorised');
});

test('changing one’s password keeps the shift; a reset and the command line end it, with the sockets', async ({
  world,
}) => {
  const expert = await world.person('operator');
  await expert.api(accountApi.changePassword, { body: { currentPassword: PASSWORD, password: 'a new password' } });
  expect(await isOnDuty(world, expert)).toBe(true);
  await reset(world, expert, PASSWORD);
  expect(await isOnDuty(world, expert)).toBe(false);

  await expert.api(accountApi.updateMe, { body: { available: true } });
  const { closed } = await expert.listen();
  const args = ['user', 'set', '--data', world.folder, '--email', expert.email, '--password', 'yet another'];
  await runCommand(args, { DATABASE_URL: world.ctx.settings.DATABASE_URL });
  await world.advance();
  expect(await closed).toBe(CLOSE_TOKEN_REFUSED);
  expect(await isOnDuty(world, expert)).toBe(false);
});

test('a sign-in that is under way with the old password does not outlast a reset', async ({ world }) => {
  const person = await world.person();
  const { isPassword } = world.ctx.identity;
  vi.spyOn(world.ctx.identity, 'isPassword').mockImplementationOnce(async (...guess) => {
    const wasRight = await isPassword(...guess);
    await reset(world, person, 'a new password');
    return wasRight;
  });
  await expectProblem(signIn(world, person), 401, 'wrong_password');
});

async function guessUntilLocked(world, person, more = {}) {
  const guess = () => signIn(world, person, { password: 'a wrong guess', ...more });
  await Promise.all(Array.from({ length: 5 }, () => expectProblem(guess(), 401, 'wrong_password')));
  await expectProblem(signIn(world, person, more), 429, 'too_many_requests');
}

test('strangers cannot lock out a device that has signed in before, and a reset lifts the lock', async () => {
  const world = await openWorld({ regions: ['Porto'] });
  const [operator, stranger] = [await world.person('operator'), await world.person()];
  const [phone, tablet, strangersPhone] = [0, 1, 2].map(() => ({ deviceKey: randomUUID() }));
  await leave(world, await signIn(world, operator, phone));
  // One that is signed in already becomes known when it renews its token.
  await world.api(accountApi.refresh, { body: { ...(await signIn(world, operator)), ...tablet } });
  await signIn(world, stranger, strangersPhone);

  await guessUntilLocked(world, operator, strangersPhone);
  await expectProblem(signIn(world, operator, { deviceKey: randomUUID() }), 429, 'too_many_requests');
  const signedIn = await signIn(world, operator, phone);
  await expectProblem(signIn(world, operator), 429, 'too_many_requests');
  const change = { currentPassword: 'not this one', password: 'a new password' };
  await expectProblem(signedIn.api(accountApi.changePassword, { body: change }), 403, 'wrong_password');

  // Whoever holds a known device is slowed like anyone else, and locks no other.
  await guessUntilLocked(world, operator, phone);
  await signIn(world, operator, tablet);

  await reset(world, operator, 'a new password');
  for (const device of [{}, phone]) await signIn(world, operator, { password: 'a new password', ...device });
});
