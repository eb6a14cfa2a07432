import { expect } from 'vitest';
import { accountApi } from '../../../src/contract/account.ts';
import { createClient } from '../../../src/contract/client.ts';
import { CLOSE_TOKEN_REFUSED } from '../../../src/contract/realtime.ts';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../src/server/clock.ts';
import { expectProblem, openWorld, test } from '../../support/api.ts';
import { startMailServer } from '../../support/mail-server.ts';
import { openSocket, PASSWORD } from '../../support/people.ts';

const DETAILS = { email: 'traveller@example.org', password: PASSWORD, displayName: 'Test traveller' };

const signUp = (world, changes = {}) => world.api(accountApi.signUp, { body: { ...DETAILS, ...changes } });
const signIn = (world, password = PASSWORD, email = DETAILS.email) =>
  world.api(accountApi.signIn, { body: { email, password } });
const refresh = (world, { refreshToken }) => world.api(accountApi.refresh, { body: { refreshToken } });
const holding = (world, { token }) => createClient({ serverUrl: world.url, getToken: async () => token });

test('signing up makes a traveller, whatever role is asked for', async ({ world }) => {
  const session = await signUp(world, { role: 'editor', admin: true });
  const api = holding(world, session);
  await api(accountApi.updateMe, {
    body: { role: 'operator', admin: true, dutyRegionId: 'porto', regionId: 'munich' },
  });
  expect(await api(accountApi.getMe)).toMatchObject({
    role: 'traveller',
    admin: false,
    dutyRegionId: null,
    regionId: 'munich',
  });
  await expectProblem(api(accountApi.updateMe, { body: { available: true } }), 400, 'invalid_input', 'available');
  await expectProblem(api(accountApi.updateMe, { body: { regionId: 'atlantis' } }), 400, 'invalid_input', 'regionId');
});

test('an address is one account however it is typed, even when two sign up at once', async ({ world }) => {
  const both = await Promise.allSettled([
    signUp(world, { email: 'Mixed.Case@Example.org ' }),
    signUp(world, { email: 'MIXED.CASE@example.org' }),
  ]);
  expect(both.map((each) => each.reason?.code ?? 'made').sort()).toEqual(['email_taken', 'made']);
  const { user } = await signIn(world, PASSWORD, 'mixed.case@example.org');
  expect(user.id).toBe(both.find((each) => each.value).value.user.id);
});

test('bad details are refused by field', async ({ world }) => {
  await expectProblem(signUp(world, { password: 'seven77' }), 400, 'invalid_input', 'password');
  await expectProblem(signUp(world, { password: '👍👍👍👍' }), 400, 'invalid_input', 'password');
  await expectProblem(signUp(world, { email: 'nobody' }), 400, 'invalid_input', 'email');
  await expectProblem(signUp(world, { displayName: '   ' }), 400, 'invalid_input', 'displayName');
  await expectProblem(signUp(world, { displayName: 'a\0b' }), 400, 'invalid_input', 'displayName');
});

test('repeated wrong passwords are slowed, also when sent at once', async ({ world }) => {
  await signUp(world);
  const guesses = await Promise.allSettled(Array.from({ length: 9 }, (_, n) => signIn(world, `wrong ${n}`)));
  expect(guesses.map(({ reason }) => reason.status).sort()).toEqual([401, 401, 401, 401, 401, 429, 429, 429, 429]);
  await expectProblem(signIn(world), 429, 'too_many_requests');
  await world.advance(5 * MINUTE_MS);
  expect((await signIn(world)).user.email).toBe(DETAILS.email);
  await expectProblem(signIn(world, PASSWORD, 'nobody@example.org'), 401, 'wrong_password');
});

test('a token expires, and its refresh token survives a lost reply but not a copy', async ({ world }) => {
  const first = await signUp(world);
  await world.advance(15 * MINUTE_MS);
  await expectProblem(holding(world, first)(accountApi.getMe), 401, 'unauthorised');

  await refresh(world, first);
  const second = await refresh(world, first);
  expect((await holding(world, second)(accountApi.getMe)).id).toBe(first.user.id);
  const third = await refresh(world, second);
  await expectProblem(refresh(world, first), 401, 'unauthorised');
  await expectProblem(refresh(world, third), 401, 'unauthorised');
});

test('a session outlasts a restart, and ends by signing out or half a year of disuse', async ({ world }) => {
  const left = await signUp(world);
  const kept = await signIn(world);
  await world.api(accountApi.signOut, { body: left });
  await world.restart();
  await expectProblem(refresh(world, left), 401, 'unauthorised');
  const renewed = await refresh(world, kept);
  await world.advance(181 * DAY_MS);
  await expectProblem(refresh(world, renewed), 401, 'unauthorised');
});

test('changing the password signs other devices out at once, open sockets too', async ({ world }) => {
  const other = await signUp(world);
  const { closed } = await openSocket(world.url, other.token);
  const api = holding(world, await signIn(world));
  const change = (currentPassword) =>
    api(accountApi.changePassword, { body: { currentPassword, password: 'a new password' } });
  await expectProblem(change('not this one'), 403, 'wrong_password', 'currentPassword');

  const session = await change(PASSWORD);
  expect(await closed).toBe(CLOSE_TOKEN_REFUSED);
  await expectProblem(holding(world, other)(accountApi.getMe), 401, 'unauthorised');
  await expectProblem(refresh(world, other), 401, 'unauthorised');
  await expectProblem(signIn(world), 401, 'wrong_password');
  expect((await holding(world, session)(accountApi.getMe)).id).toBe(other.user.id);
});

test('a reset link is mailed despite an outage, and works once within the hour', async () => {
  const { inbox, state, environment } = await startMailServer();
  const world = await openWorld({ environment });
  await signUp(world);
  const askForLink = async (email) =>
    world.api(accountApi.requestReset, { body: { email } }).then(() => world.advance());
  const reset = (mail) => {
    const token = mail.text.match(/https:\/\/travel\.example\.org\/reset-password#(\S+)/)[1];
    return world.api(accountApi.resetPassword, { body: { token, password: 'a new password' } });
  };

  await askForLink('nobody@example.org');
  state.isDown = true;
  await askForLink(DETAILS.email);
  expect(inbox).toEqual([]);
  state.isDown = false;
  await world.advance(MINUTE_MS);
  expect(inbox.map((mail) => mail.to.text)).toEqual([DETAILS.email]);

  await reset(inbox[0]);
  expect((await signIn(world, 'a new password')).user.email).toBe(DETAILS.email);
  await expectProblem(reset(inbox[0]), 400, 'link_expired');
  await askForLink(DETAILS.email);
  await world.advance(HOUR_MS);
  await expectProblem(reset(inbox[1]), 400, 'link_expired');
});

test('without mail, asking for a reset link says so', async ({ world }) => {
  await expectProblem(world.api(accountApi.requestReset, { body: DETAILS }), 409, 'no_mail');
});
