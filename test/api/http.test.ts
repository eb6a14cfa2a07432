import { once } from 'node:events';
import { request } from 'node:http';
import { chunk, range } from 'es-toolkit';
import { expect, vi } from 'vitest';
import WebSocket from 'ws';
import { accountApi } from '../../src/contract/account.ts';
import { systemApi } from '../../src/contract/system.ts';
import { DEMO } from '../../src/server/demo/cast.ts';
import { expectProblem, openWorld, test } from '../support/api.ts';

async function statusOf(world, headers) {
  const [response] = await once(request(`${world.url}/api/settings`, { headers }).end(), 'response');
  return response.resume().statusCode;
}

test('a malformed request gets a problem reply with a stable code', async ({ world }) => {
  const post = (body, type = 'application/json') => ({ method: 'POST', body, headers: { 'content-type': type } });
  for (const [path, init, status, code] of [
    ['auth/sign-in', post('{"email":'), 400, 'invalid_input'],
    ['auth/sign-in', post('[]'), 400, 'invalid_input'],
    ['auth/sign-in', post(''), 400, 'invalid_input'],
    ['auth/sign-in', post('{}', 'text/plain'), 415, 'unsupported_type'],
    ['auth/sign-in', post(JSON.stringify('a'.repeat(1_000_000))), 413, 'too_large'],
    ['conversations/%ff', {}, 400, 'bad_request'],
    ['nothing-here', {}, 404, 'not_found'],
    ['me', { headers: { authorization: 'Bearer a.b.c' } }, 401, 'unauthorised'],
  ]) {
    const response = await fetch(`${world.url}/api/${path}`, init);
    expect(response.headers.get('content-type')).toContain('application/problem+json');
    expect(await response.json()).toMatchObject({ status, code });
  }
});

test('OpenAPI describes an endpoint as the contract does', async ({ world }) => {
  const { post } = (await world.api(systemApi.openApi)).paths['/conversations'];
  expect(post.security).toEqual([{ bearer: ['traveller'] }]);
  expect(post.requestBody.content['application/json'].schema.properties.category.enum).toEqual([
    'local',
    'medical',
    'roadside',
  ]);
  expect(post.responses[200].content['application/json'].schema.required).toContain('lastMessageAt');
});

test('CORS admits the phone app’s origins and no stranger’s', async ({ world }) => {
  const allowed = async (origin) =>
    (await fetch(`${world.url}/api/health`, { headers: { origin } })).headers.get('access-control-allow-origin');
  expect(await allowed('capacitor://localhost')).toBe('capacitor://localhost');
  expect(await allowed('https://localhost')).toBe('https://localhost');
  expect(await allowed('https://elsewhere.example')).toBeNull();
  const socket = new WebSocket(`${world.url}/api/realtime`, { origin: 'https://elsewhere.example' });
  await expect(once(socket, 'open')).rejects.toThrow('403');
});

test('the demo answers no foreign Host or Origin', async () => {
  const world = await openWorld({ overrides: { demo: DEMO } });
  expect(await statusOf(world, { origin: world.url })).toBe(200);
  expect(await statusOf(world, { host: 'elsewhere.example' })).toBe(403);
  expect(await statusOf(world, { origin: 'https://elsewhere.example' })).toBe(403);
  expect(await statusOf(world, { origin: 'http://127.0.0.1:1' })).toBe(403);
});

test('the rate limit goes by account, so one guest cannot use up a hotel’s', async () => {
  const world = await openWorld({ environment: { RATE_LIMIT_PER_MINUTE: '3' } });
  const [greedy, other] = [await world.person(), await world.person()];
  for (let call = 0; call < 3; call++) await greedy.api(accountApi.getMe);
  await expectProblem(greedy.api(accountApi.getMe), 429, 'too_many_requests');
  expect((await other.api(accountApi.getMe)).id).toBe(other.id);
});

test('one address cannot try a password on account after account', async ({ world }) => {
  vi.spyOn(world.ctx.identity, 'isPassword').mockResolvedValue(false);
  const signIn = (n) => world.api(accountApi.signIn, { body: { email: `${n}@example.org`, password: 'leaked one' } });
  for (const some of chunk(range(600), 50))
    await Promise.all(some.map((n) => expect(signIn(n)).rejects.toThrow(/password/i)));
  await expectProblem(signIn(600), 429, 'too_many_requests');
});

test.for([
  ['an IPv6 /64', (n) => `2001:db8:0:1:${n}::${n}`, '2001:db8:0:2::1'],
  ['an IPv4 address, however written,', (n) => ['192.0.2.1', '::ffff:192.0.2.1'][n % 2], '::ffff:192.0.2.2'],
])('%s is one caller to the limits by address', async ([, inside, outside]) => {
  const world = await openWorld({ environment: { TRUSTED_PROXIES: '1', RATE_LIMIT_PER_MINUTE: '1' } });
  async function guessFrom(address) {
    const headers = { 'x-forwarded-for': address, 'content-type': 'application/json' };
    const body = JSON.stringify({ email: 'someone@example.org', password: 'a wrong guess' });
    return (await (await fetch(`${world.url}/api/auth/sign-in`, { method: 'POST', headers, body })).json()).detail;
  }
  const answers = [];
  for (const n of range(11)) answers.push(await guessFrom(inside(n)));
  expect(answers.findIndex((detail) => detail.startsWith('Too many wrong passwords'))).toBe(5);
  expect(answers.findIndex((detail) => detail.startsWith('Too many requests'))).toBe(10);
  expect(await guessFrom(outside)).toBe(answers[0]);
});
