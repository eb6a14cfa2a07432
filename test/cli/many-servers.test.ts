import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { request } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { range } from 'es-toolkit';
import { Agent, setGlobalDispatcher } from 'undici';
import { beforeAll, describe, expect, test } from 'vitest';
import { accountApi } from '../../src/contract/account.ts';
import { conversationChanged, FIRST_ANSWER_MS, messageAdded } from '../../src/contract/chat.ts';
import { mediaApi } from '../../src/contract/media.ts';
import { closeContext, openContext } from '../../src/server/create.ts';
import { addRegion, planRegion } from '../../src/server/features/regions/index.ts';
import { readSettings } from '../../src/server/settings.ts';
import { runCommand, startCommand } from '../support/cli.ts';
import { photoBlob } from '../support/files.ts';
import { startNginx } from '../support/nginx.ts';
import { actAs, openSocket, PASSWORD } from '../support/people.ts';
import { populate } from '../support/population.ts';
import { freePort } from '../support/ports.ts';
import { createDatabase, startPostgres } from '../support/postgres.ts';
import { hasSeaweed, startSeaweed } from '../support/seaweed.ts';

const LIMIT = 100;
const WAIT = { timeout: 30_000 };

describe.skipIf(!hasSeaweed)('two servers behind nginx, on PostgreSQL and S3', { timeout: 180_000 }, () => {
  const servers = [];
  let [folder, postgres, nginx, environment, ports, ctx, people] = [];

  async function start(index) {
    const args = ['serve', '--port', String(ports[index]), '--data', join(folder, String(index))];
    servers[index] = await startCommand(args, { ...environment, LOG_LEVEL: 'silent' });
  }
  const on = (index, person) => actAs(servers[index].url, person, person.getToken);
  const listen = async (person) =>
    openSocket(nginx.url, await person.getToken(), { ca: nginx.certificate, origin: nginx.url });
  const fetchAs = async (person, address) =>
    fetch(address, { headers: { authorization: `Bearer ${await person.getToken()}` } });

  beforeAll(async () => {
    folder = mkdtempSync(join(tmpdir(), 'travel-cluster-'));
    postgres = await startPostgres();
    return () => {
      postgres.stop();
      rmSync(folder, { recursive: true, force: true });
    };
  });
  beforeAll(async () => {
    const seaweed = await startSeaweed();
    const limits = { TRUSTED_PROXIES: '1', RATE_LIMIT_PER_MINUTE: String(LIMIT) };
    environment = { ...seaweed.environment, DATABASE_URL: postgres.url, ...limits };
    return seaweed.stop;
  });
  beforeAll(async () => {
    ports = await Promise.all([freePort(), freePort()]);
    // At the same moment and on an empty database, so both want to migrate it and to make the signing key.
    await Promise.all([start(0), start(1)]);
    nginx = await startNginx(ports);
    setGlobalDispatcher(new Agent({ connect: { ca: nginx.certificate }, allowH2: false }));
    ctx = await openContext(readSettings({ ...environment, DATA_DIR: folder, LOG_LEVEL: 'silent' }));
    const porto = await planRegion(ctx.db.sql, 'Porto');
    await ctx.db.write((tx) => addRegion(tx, porto));
    people = populate(nginx.url, () => ctx, environment);
    return () => Promise.all([nginx.stop(), closeContext(ctx), ...servers.map((server) => server.kill())]);
  });

  test.for([0, 1])('a chat across them carries on when server %i is killed', async (victim) => {
    const { traveller, expert, chat } = await people.activeChat();
    const sides = [traveller, expert];
    // nginx takes its servers in turn, so the two sockets are on different ones.
    const sockets = [await listen(traveller), await listen(expert)];
    async function exchange(text) {
      for (const [from, person] of sides.entries()) {
        const { id } = await person.send(chat, text);
        expect(await sockets[1 - from].next(messageAdded, (message) => message.id === id)).toMatchObject({
          body: text,
        });
      }
    }
    await exchange('Before');
    const { url: photo } = await on(victim, traveller).api(mediaApi.upload, { file: await photoBlob() });
    await on(victim, traveller).send(chat, { kind: 'image', body: photo });

    await servers[victim].kill();
    const dropped = await Promise.race(sockets.map(({ closed }, index) => closed.then(() => index)));
    sockets[dropped] = await listen(sides[dropped]);
    await exchange('After');
    expect((await fetchAs(expert, nginx.url + photo)).headers.get('content-type')).toBe('image/jpeg');
    expect((await expert.read(chat)).map(({ body }) => body)).toEqual(['Before', 'Before', photo, 'After', 'After']);
    expect(readdirSync(join(folder, String(victim)))).toEqual([]);

    await start(victim);
    const probe = () => fetch(`${nginx.url}/api/ready`).then((reply) => reply.text());
    const isBack = new RegExp(`200 .* 127.0.0.1:${ports[victim]}\n.*\n$`);
    await expect.poll(() => probe().then(nginx.logs), WAIT).toMatch(isBack);
  });

  test('a token of one is good at the other, and a timer set on one fires on the other', async () => {
    const { traveller, expert, chat } = await people.activeChat();
    const body = { email: expert.email, password: PASSWORD };
    const { token } = await on(0, expert).api(accountApi.signIn, { body });
    expect(await on(1, { getToken: async () => token }).api(accountApi.getMe)).toMatchObject({ id: expert.id });

    await expert.close(chat);
    const next = await on(0, expert).accept(await traveller.ask());
    await servers[0].kill();
    const socket = await on(1, traveller).listen();
    // The processes have the real clock, so the past is moved back.
    await ctx.db.write(async ({ sql }) => {
      const earlier = (column) => (row) => ({ [column]: row(column, '-', FIRST_ANSWER_MS) });
      await sql.updateTable('conversations').set(earlier('acceptedAt')).where('id', '=', next.id).execute();
      await sql.updateTable('jobs').set(earlier('runAt')).where('id', 'like', `%${next.id}`).execute();
    });
    expect(await socket.next(conversationChanged)).toMatchObject({ status: 'queued', returnReason: 'silent' });
    await start(0);
  });

  test('an account has one rate limit, not one for each server', async () => {
    const [busy, calm] = [await people.person(), await people.person()];
    const statusOn = async (index, person) => (await fetchAs(person, `${servers[index].url}/api/me`)).status;
    const { traveller, expert, chat } = await people.activeChat();
    const socket = await on(1, expert).listen();
    for (const _ of range(LIMIT * 0.6)) expect(await statusOn(0, busy)).toBe(200);
    // The servers' messages keep their order, so the counts have arrived once this one has.
    await on(0, traveller).send(chat, 'Last');
    await socket.next(messageAdded);
    const statuses = [];
    for (const _ of range(LIMIT * 0.6)) statuses.push(await statusOn(1, busy));
    expect(statuses.indexOf(429)).toBe(LIMIT * 0.4);
    expect(await statusOn(1, calm)).toBe(200);
  });

  test('a server that is told to stop finishes what it has begun, and nginx turns to the other', async () => {
    const { traveller, expert, chat } = await people.activeChat();
    const socket = await on(1, expert).listen();
    const leaving = await on(0, traveller).listen();
    const slow = request(`${servers[0].url}/api/conversations/${chat.id}/messages/${randomUUID()}`, {
      method: 'PUT',
      headers: {
        authorization: `Bearer ${await traveller.getToken()}`,
        'content-type': 'application/json',
        expect: '100-continue',
      },
    });
    await once(slow, 'continue');
    const exited = servers[0].kill('SIGTERM');
    await leaving.closed;
    for (const _ of range(4)) await traveller.ask();
    const [reply] = await once(slow.end(JSON.stringify({ kind: 'text', body: 'Slow' })), 'response');
    expect(reply.resume().statusCode).toBe(200);
    expect(await socket.next(messageAdded)).toMatchObject({ body: 'Slow' });
    expect(await exited).toEqual([0, null]);
    await start(0);
  });

  test('a backup goes from the bucket to files and back', async () => {
    const owner = await people.person();
    const { url: photo } = await owner.api(mediaApi.upload, { file: await photoBlob() });
    const key = `${photo.split('/').at(-1)}-1600`;
    const [first, second] = ['first', 'second'].map((name) => join(folder, name));
    const shared = { ...environment, DATA_DIR: folder };
    const alone = { DATA_DIR: join(folder, 'alone') };
    const size = await ctx.media.sizeOf(key);
    expect(await runCommand(['backup', first], shared)).toMatchObject({ code: 0 });
    expect(await runCommand(['restore', first], alone)).toMatchObject({ code: 0 });
    expect(await runCommand(['backup', second], alone)).toMatchObject({ code: 0 });
    await ctx.media.remove(key);
    const { url: DATABASE_URL } = await createDatabase(postgres.url);
    expect(await runCommand(['restore', second], { ...shared, DATABASE_URL })).toMatchObject({ code: 0 });
    expect(size).toBeGreaterThan(0);
    expect(await ctx.media.sizeOf(key)).toBe(size);
  });

  test('without the database they are alive but not ready, and nginx logs no query or id even of a failure', async () => {
    const statusOf = async (path) => (await fetch(nginx.url + path)).status;
    postgres.halt();
    expect([await statusOf('/api/health'), await statusOf('/api/ready')]).toEqual([200, 503]);
    postgres.start();
    await expect.poll(() => statusOf('/api/ready'), WAIT).toBe(200);

    expect(await statusOf('/metrics')).toBe(404);
    await Promise.all(servers.map((server) => server.kill()));
    expect(await statusOf('/api/regions/porto/search?q=pharmacy&lat=41.14567')).toBe(502);
    await expect.poll(nginx.logs).toContain('GET /api/regions 502');
    expect(nginx.logs()).not.toMatch(/pharmacy|41\.14567|porto|[0-9a-f]{8}-/);
  });
});
