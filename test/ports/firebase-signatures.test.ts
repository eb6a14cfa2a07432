import { createServer } from 'node:http';
import { Agent } from 'node:https';
import { connect } from 'node:net';
import { exportSPKI, generateKeyPair, SignJWT, UnsecuredJWT } from 'jose';
import { expect, onTestFinished, test, vi } from 'vitest';
import { MINUTE_MS } from '../../src/server/clock.ts';
import { createFirebaseIdentity, loadCredential } from '../../src/server/ports/identity/firebase.ts';
import { expectProblem, openWorld } from '../support/api.ts';
import { listenOnLoopback } from '../support/services/gate.ts';

// The emulator's tokens are unsigned. Here the Admin SDK runs as in production, with Google played on loopback.

const projectId = 'sample-project';
const [google, stranger] = await Promise.all([generateKeyPair('RS256'), generateKeyPair('RS256')]);
const KEYS = JSON.stringify({ key1: await exportSPKI(google.publicKey) });

function claims(changes) {
  const now = Math.floor(Date.now() / 1000);
  return {
    iss: `https://securetoken.google.com/${projectId}`,
    aud: projectId,
    sub: 'user-1',
    iat: now,
    auth_time: now,
    exp: now + 3600,
    ...changes,
  };
}

const sign = (changes = {}, key = google.privateKey, kid = 'key1') =>
  new SignJWT(claims(changes)).setProtectedHeader({ alg: 'RS256', kid }).sign(key);

async function openIdentity() {
  const fake = { fault: undefined, account: { localId: 'user-1' }, lookUps: 0 };
  const server = createServer((request, response) => {
    const isLookUp = request.url.endsWith('accounts:lookup');
    if (isLookUp) fake.lookUps++;
    if (fake.fault) return fake.fault(response);
    response.writeHead(200, { 'content-type': 'application/json', 'cache-control': 'public, max-age=3600' });
    response.end(isLookUp ? JSON.stringify({ users: [fake.account] }) : KEYS);
  });
  const port = await listenOnLoopback(server);
  onTestFinished(() => void server.close());
  const httpAgent = Object.assign(new Agent(), { createConnection: () => connect(port, '127.0.0.1') });
  const world = await openWorld({ regions: [] });
  const access = { credential: loadCredential(undefined), httpAgent };
  return { world, fake, identity: createFirebaseIdentity({ projectId, apiKey: 'test' }, access, world.ctx) };
}

test('only an unexpired token that Google signed for this project passes', async () => {
  const { identity } = await openIdentity();
  expect((await identity.verify(await sign())).userId).toBe('user-1');
  const bad = await Promise.all([
    sign({}, stranger.privateKey),
    sign({}, google.privateKey, 'unknown-key'),
    sign({}, stranger.privateKey, ''),
    sign({ aud: 'another-project' }),
    sign({ iss: 'https://securetoken.google.com/another-project' }),
    sign({ exp: 1 }),
    sign({ sub: '' }),
    new UnsecuredJWT(claims({})).encode(),
    'not.a.token',
    'nonsense',
  ]);
  for (const token of bad) await expectProblem(identity.verify(token), 401, 'unauthorised');
});

test('a late sign-out needs Google’s signature, and a renewed token names the session of its sign-in', async () => {
  const { identity } = await openIdentity();
  const { userId, sessionId } = await identity.verify(await sign({ auth_time: 1000 }));
  expect(await identity.sessionOf(await sign({ auth_time: 1000, iat: 5000, exp: 8600 }))).toEqual({
    userId,
    sessionId,
  });
  expect((await identity.verify(await sign())).sessionId).not.toBe(sessionId);
  for (const forged of [sign({ exp: 1 }, stranger.privateKey), sign({ exp: 1, aud: 'another-project' })])
    expect(await identity.sessionOf(await forged)).toBeUndefined();
});

test.for([
  ['an error', (response) => response.writeHead(500).end('Internal error')],
  ['a proxy’s page', (response) => response.writeHead(200).end('<html>Please log in</html>')],
  ['a dropped connection', (response) => response.destroy()],
])('%s in place of the keys is a 503, and passes once they are back', async ([, fault]) => {
  const { identity, fake } = await openIdentity();
  const token = await sign();
  fake.fault = fault;
  await expectProblem(identity.verify(token), 503, 'sign_in_unreachable');
  fake.fault = undefined;
  expect((await identity.verify(token)).userId).toBe('user-1');
});

test('a token carries on through an outage, and ends within minutes of its account being disabled', async () => {
  const { world, identity, fake } = await openIdentity();
  const token = await sign();
  await identity.verify(token);
  expect(fake.lookUps).toBe(0);

  fake.fault = (response) => response.writeHead(500).end();
  await world.advance(6 * MINUTE_MS);
  await identity.verify(token);
  await vi.waitUntil(() => fake.lookUps > 0, { timeout: 20_000 });
  await identity.verify(await sign({ sub: 'user-2', iat: Math.floor(world.clock.now() / 1000) }));
  expect((await identity.verify(token)).userId).toBe('user-1');

  Object.assign(fake, { fault: undefined, account: { localId: 'user-1', disabled: true } });
  await world.advance(6 * MINUTE_MS);
  await vi.waitFor(() => expectProblem(identity.verify(token), 401, 'unauthorised'), { timeout: 20_000 });
});
