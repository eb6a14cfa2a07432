import { decodeJwt, UnsecuredJWT } from 'jose';
import { afterAll, beforeAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import { createBuiltInIdentity } from '../../src/app/ports/identity/built-in.ts';
import { createFirebaseIdentity } from '../../src/app/ports/identity/firebase.ts';
import { accountApi } from '../../src/contract/account.ts';
import { createClient } from '../../src/contract/client.ts';
import { privacyApi } from '../../src/contract/privacy.ts';
import { CLOSE_TOKEN_REFUSED } from '../../src/contract/realtime.ts';
import { systemApi } from '../../src/contract/system.ts';
import { MINUTE_MS } from '../../src/server/clock.ts';
import { changeUser, createUser, issueResetLink, loadUser } from '../../src/server/features/account/index.ts';
import { expectProblem, openWorld } from '../support/api.ts';
import { runCommand } from '../support/cli.ts';
import { openSocket, PASSWORD } from '../support/people.ts';
import { firebaseToken, startFirebase } from '../support/services/firebase.ts';
import { restrictFirebaseKey } from '../support/services/restricted-key.ts';

const TRAVELLER = { email: 'traveller@example.org', password: PASSWORD, displayName: 'Test traveller' };
const UNREACHABLE = { status: 503, message: "Can't reach sign-in, try again" };

let firebase = null;
beforeAll(async () => {
  firebase = await startFirebase();
});
afterAll(() => firebase.close());

/** The app's own adapter and client, on a device of their own. */
async function openApp(world, stored = new Map()) {
  const secrets = {
    get: async (key) => stored.get(key),
    set: async (key, value) => void stored.set(key, value),
    remove: async (key) => void stored.delete(key),
  };
  const onRefused = vi.fn();
  const api = createClient({ serverUrl: world.url, onRefused, getToken: (refused) => identity.getToken(refused) });
  const settings = await api(systemApi.settings);
  const identity = settings.firebase
    ? createFirebaseIdentity(settings.firebase, api, secrets, onRefused)
    : createBuiltInIdentity(api, secrets, onRefused);
  const begin = (user) => identity.resume(user.id) ?? user;
  return {
    ...identity,
    api,
    stored,
    onRefused,
    signUp: (details) => identity.signUp(details).then(begin),
    signIn: (credentials) => identity.signIn(credentials).then(begin),
    refresh: async () => identity.getToken(await identity.getToken()),
  };
}

async function withBuiltIn() {
  const world = await openWorld({ regions: [] });
  return { world, app: await openApp(world), goDown: world.stop, comeBack: world.restart };
}

async function withFirebase() {
  await firebase.reset();
  const world = await openWorld({ regions: [], environment: firebase.environment });
  return { world, app: await openApp(world), goDown: firebase.goDown, comeBack: firebase.comeBack };
}

/** Firebase counts whole seconds, so a token from the second of a change outlives it. */
const untilNextSecond = (second = Math.floor(Date.now() / 1000)) =>
  vi.waitUntil(() => Date.now() >= (second + 1) * 1000, { timeout: 5000 });

/** Nothing of the user is left on the device. */
const untilSent = ({ stored }) =>
  vi.waitUntil(() => [...stored.keys()].every((key) => key === 'device key'), { timeout: 20_000 });
const holding = (world, token) => createClient({ serverUrl: world.url, getToken: async () => token });

/** An operator on duty, signed in on two devices. */
async function onTwoDevices(world, app) {
  const { id } = await createUser(world.ctx, { ...TRAVELLER, role: 'operator' });
  await app.signIn(TRAVELLER);
  await app.api(accountApi.updateMe, { body: { available: true } });
  await untilNextSecond();
  const other = await openApp(world);
  await other.signIn(TRAVELLER);
  await other.api(accountApi.getMe);
  await untilNextSecond();
  return { id, other, isOnDuty: async () => (await loadUser(world.ctx.db.sql, id)).available === 1 };
}

test('a device that still holds an access token of version 0.2.0 signs out', async () => {
  const { world, app } = await withBuiltIn();
  const { id } = await app.signUp(TRAVELLER);
  const { refreshToken } = JSON.parse(app.stored.get(`tokens ${id}`));
  const token = new UnsecuredJWT({ sub: id, role: 'traveller' }).encode();
  app.stored.set(`tokens ${id}`, JSON.stringify({ token, refreshToken }));
  await app.signOut();
  await untilSent(app);
  await expectProblem(world.api(accountApi.refresh, { body: { refreshToken } }), 401, 'unauthorised');
});

describe.for([
  ['built-in identity', withBuiltIn],
  ['Firebase', withFirebase],
])('%s, from the app’s adapter to the server’s', ([, start]) => {
  test('signing up makes a traveller who can sign out and in; an address is taken once', async () => {
    const { app } = await start();
    const user = await app.signUp(TRAVELLER);
    expect(user).toMatchObject({
      email: TRAVELLER.email,
      displayName: TRAVELLER.displayName,
      role: 'traveller',
      admin: false,
    });
    await app.signOut();
    await untilSent(app);
    await untilNextSecond();
    await expectProblem(app.api(accountApi.getMe), 401, 'unauthorised');
    await expectProblem(app.signUp({ ...TRAVELLER, password: 'another one' }), 409, 'email_taken', 'email');
    await expectProblem(app.signIn({ ...TRAVELLER, password: 'another one' }), 401, 'wrong_password', 'password');
    await expectProblem(app.signIn({ ...TRAVELLER, email: 'nobody@example.org' }), 401, 'wrong_password', 'password');
    await app.signIn(TRAVELLER);
    expect(await app.api(accountApi.getMe)).toEqual(user);
  });

  test('a sign-out ends that device’s token and socket, is sent later if it must be, and the last ends the shift', async () => {
    const { world, app } = await start();
    const { other, isOnDuty } = await onTwoDevices(world, app);
    const token = await app.getToken();
    const { closed } = await openSocket(world.url, token);
    await app.signOut();
    expect(await closed).toBe(CLOSE_TOKEN_REFUSED);
    await expectProblem(holding(world, token)(accountApi.getMe), 401, 'unauthorised');
    expect((await other.api(accountApi.getMe)).available).toBe(true);

    await world.stop();
    await other.signOut();
    await other.sendSignOuts();
    await world.restart();
    expect(await isOnDuty()).toBe(true);
    const reopened = await openApp(world, other.stored);
    await reopened.sendSignOuts();
    expect(await isOnDuty()).toBe(false);
    await untilSent(reopened);
  });

  test('a sign-in whose reply was lost is not a second device', async () => {
    const { world, app } = await start();
    const { id } = await createUser(world.ctx, { ...TRAVELLER, role: 'operator' });
    await app.signIn(TRAVELLER);
    app.stored.delete(`tokens ${id}`);
    await untilNextSecond();
    await app.signIn(TRAVELLER);
    await app.api(accountApi.updateMe, { body: { available: true } });
    await app.signOut();
    await untilSent(app);
    expect((await loadUser(world.ctx.db.sql, id)).available).toBe(0);
  });

  test('a new password signs the other device out at once, and only a reset ends the shift', async () => {
    const { world, app } = await start();
    const { id, other, isOnDuty } = await onTwoDevices(world, app);
    const token = await other.getToken();
    await app.changePassword({ currentPassword: PASSWORD, password: 'a new password' });
    await expectProblem(holding(world, token)(accountApi.getMe), 401, 'unauthorised');
    expect((await app.api(accountApi.getMe)).available).toBe(true);
    await untilNextSecond();
    await other.resetPassword(new URL(await issueResetLink(world.ctx, id)).hash.slice(1), PASSWORD);
    expect(await isOnDuty()).toBe(false);
  });

  test('an account that the operator made signs in, and a refreshed token claims its current role', async () => {
    const { world, app } = await start();
    const { id } = await createUser(world.ctx, { ...TRAVELLER, role: 'editor' });
    await world.advance();
    await app.signIn(TRAVELLER);
    expect(decodeJwt(await app.getToken())).toMatchObject({ sub: id, role: 'editor' });
    await world.ctx.db.write((tx) => changeUser(world.ctx, tx, id, { role: 'operator' }));
    await world.advance();
    expect(decodeJwt(await app.refresh()).role).toBe('operator');
    expect((await app.api(accountApi.getMe)).role).toBe('operator');
  });

  test('changing the password needs the old one, keeps this device in and refuses the tokens of others', async () => {
    const { world, app } = await start();
    await app.signUp(TRAVELLER);
    const token = await app.getToken();
    const elsewhere = holding(world, token);
    await elsewhere(accountApi.getMe);
    const change = { currentPassword: 'not this', password: 'a new password' };
    await expectProblem(app.changePassword(change), 403, 'wrong_password', 'currentPassword');
    await untilNextSecond();
    await app.changePassword({ ...change, currentPassword: PASSWORD });
    await expectProblem(elsewhere(accountApi.getMe), 401, 'unauthorised');
    expect((await app.api(accountApi.getMe)).email).toBe(TRAVELLER.email);
    await expectProblem(app.signIn(TRAVELLER), 401, 'wrong_password');
  });

  test('a reset link works once', async () => {
    const { world, app } = await start();
    const { id } = await createUser(world.ctx, TRAVELLER);
    const token = new URL(await issueResetLink(world.ctx, id)).hash.slice(1);
    expect(await app.checkReset(token)).toBe(TRAVELLER.email);
    expect((await app.resetPassword(token, 'a new password')).id).toBe(id);
    await expectProblem(app.checkReset(token), 400, 'link_expired');
    await expectProblem(app.resetPassword(token, 'yet another'), 400, 'link_expired');
    expect((await app.signIn({ ...TRAVELLER, password: 'a new password' })).id).toBe(id);
  });

  test('deleting needs the password, ends the session and frees the address', async () => {
    const { world, app } = await start();
    const { id } = await app.signUp(TRAVELLER);
    const remove = async (password) => app.api(privacyApi.deleteMe, { body: await app.prove(password) });
    await expectProblem(remove('not this'), 403, 'wrong_password', 'password');
    await remove(PASSWORD);
    await world.advance();
    await world.ctx.identity.remove(id);
    await expectProblem(app.api(accountApi.getMe), 401, 'unauthorised');
    expect(app.onRefused).toHaveBeenCalled();
    await expectProblem(app.signIn(TRAVELLER), 401, 'wrong_password');
    expect((await app.signUp(TRAVELLER)).id).not.toBe(id);
  });

  test('an outage says so, and signs nobody out', async () => {
    const { app, goDown, comeBack } = await start();
    await app.signUp(TRAVELLER);
    await goDown();
    await expect(app.signIn(TRAVELLER)).rejects.toMatchObject(UNREACHABLE);
    await expect(app.refresh()).rejects.toThrow(/reach/);
    await comeBack();
    expect((await app.api(accountApi.getMe)).email).toBe(TRAVELLER.email);
    expect(app.onRefused).not.toHaveBeenCalled();
  });
});

describe('only Firebase', () => {
  test('the server takes no password, and a Firebase account cannot claim another’s by its address', async () => {
    const world = await openWorld({ regions: [] });
    const { id } = await createUser(world.ctx, { ...TRAVELLER, admin: true });
    await firebase.reset();
    const moved = await openWorld({ regions: [], environment: { ...firebase.environment, DATA_DIR: world.folder } });
    for (const endpoint of [accountApi.signUp, accountApi.signIn]) {
      await expectProblem(moved.api(endpoint, { body: TRAVELLER }), 409, 'hosted_sign_in');
    }
    await expectProblem(moved.api(accountApi.enter, { body: { token: 'made up' } }), 401, 'unauthorised');
    const token = await firebaseToken(firebase.environment, TRAVELLER, 'signUp');
    await expectProblem(moved.api(accountApi.enter, { body: { token } }), 409, 'email_taken');
    await expect(moved.api(accountApi.enter, { body: { token } })).rejects.toThrow('Ask support');
    await expect(issueResetLink(moved.ctx, id)).rejects.toThrow('delete it in the Firebase console');

    // Its owner moves over with a reset link, and keeps their id.
    await firebase.reset();
    const code = new URL(await issueResetLink(moved.ctx, id)).hash.slice(1);
    expect(await (await openApp(moved)).resetPassword(code, 'a new password')).toMatchObject({ id, admin: true });
  });

  test('a sign-up that reached only Firebase is finished by trying again', async () => {
    const { world, app } = await withFirebase();
    await expectProblem(app.signIn(TRAVELLER), 401, 'wrong_password');
    await world.stop();
    await expect(app.signUp(TRAVELLER)).rejects.toMatchObject(UNREACHABLE);
    expect(await firebaseToken(firebase.environment, TRAVELLER)).toBeDefined();
    await world.restart();
    expect((await app.signUp(TRAVELLER)).displayName).toBe(TRAVELLER.displayName);
    await world.advance();
    expect(decodeJwt(await app.refresh()).role).toBe('traveller');
  });

  test('Firebase mails the reset link, and says nothing of an unknown address', async () => {
    const { app } = await withFirebase();
    const { id } = await app.signUp(TRAVELLER);
    await app.requestReset('nobody@example.org');
    await app.requestReset(TRAVELLER.email);
    expect((await app.resetPassword(await firebase.mailedCode(TRAVELLER.email), 'a new password')).id).toBe(id);
  });

  test('nobody signs in to a deleted account that Firebase still has', async () => {
    const { world, app } = await withFirebase();
    await app.signUp(TRAVELLER);
    await world.ctx.jobs.stop();
    await app.api(privacyApi.deleteMe, { body: {} });
    await expectProblem(app.signIn(TRAVELLER), 401, 'wrong_password');
  });

  test('an old sign-in cannot delete the account', async () => {
    const { world, app } = await withFirebase();
    await app.signUp(TRAVELLER);
    await world.advance(6 * MINUTE_MS);
    await expectProblem(app.api(privacyApi.deleteMe, { body: {} }), 403, 'sign_in_again');
  });

  test('doctor finds a key that would refuse the iPhone app, or the renewal of tokens', async () => {
    const key = await restrictFirebaseKey(firebase.host);
    onTestFinished(key.close);
    const site = { PUBLIC_URL: 'https://travel.example.org', APPLE_APP_ID: 'ABCDE12345.org.example.travel' };
    const environment = { ...firebase.environment, ...site, FIREBASE_AUTH_EMULATOR_HOST: key.host };
    const { identity } = (await openWorld({ regions: [], environment })).ctx;
    key.referrers = [site.PUBLIC_URL, 'https://localhost', 'capacitor://localhost'];
    await expect(identity.check()).rejects.toThrow(/FIREBASE_API_KEY.*iPhone app sends no referrer/);
    Object.assign(key, { referrers: undefined, barredService: 'securetoken' });
    await expect(identity.check()).rejects.toThrow('Token Service API');
  });

  test('doctor reaches the emulator and objects to it, and serve refuses it', async () => {
    const { world } = await withFirebase();
    const doctor = await runCommand(['doctor', '--data', world.folder], firebase.environment);
    expect(doctor).toMatchObject({ code: 1, stdout: expect.stringMatching(/FIX +Firebase +This is the emulator/) });
    const { FIREBASE_AUTH_EMULATOR_HOST } = firebase.environment;
    for (const environment of [firebase.environment, { FIREBASE_AUTH_EMULATOR_HOST }]) {
      const serve = await runCommand(['serve', '--port', '0', '--data', world.folder], environment);
      expect(serve).toMatchObject({ code: 1, stderr: expect.stringContaining('Unset FIREBASE_AUTH_EMULATOR_HOST') });
    }
  });
});
