import { createServer } from 'node:net';
import { uniqBy } from 'es-toolkit';
import { expect, onTestFinished } from 'vitest';
import { FileReply } from '../../src/contract/endpoint.ts';
import { openWorld, test } from '../support/api.ts';
import { listenOnLoopback } from '../support/services/gate.ts';
import { ARRANGERS, createCast } from './access/cast.ts';
import { matrix } from './access/matrix.ts';
import { damagedFiles, variationsOf } from './generated/inputs.ts';
import { sendRaw } from './generated/send.ts';

const seed = Number(process.env.SEED ?? 2027);
/** `THOROUGH=1` tries every hostile value in every field. */
const EFFORT = process.env.THOROUGH ? { samples: 60, draws: 99 } : { samples: 8, draws: 3 };
/** What a call gets once an earlier one has used up its record. */
const USED_UP = [401, 403, 404, 409, 429];

/** A port of our own that counts its callers and hangs up on them. */
async function openDecoy() {
  const decoy = { calls: 0 };
  const server = createServer((socket) => {
    decoy.calls++;
    socket.destroy();
  });
  onTestFinished(() => server.close());
  return Object.assign(decoy, { host: `127.0.0.1:${await listenOnLoopback(server)}` });
}

/** Calls as the first of those whom the row allows, on records that exist. */
async function attempt(world, { endpoint, allowed, staffRole, arrange = async () => ({}) }, extras, address) {
  const answers = [];
  let token = null;
  let working = null;
  let hasWritten = false;

  async function rearrange() {
    const [caller = 'owner'] = allowed;
    const cast = await createCast(world, staffRole, [...ARRANGERS, ...extras, caller]);
    working = await arrange(cast, world);
    token = await cast[caller].getToken?.();
    hasWritten = false;
  }

  async function send(vary) {
    const input = vary(working);
    const answer = await sendRaw(world.url, token, endpoint, input);
    answers.push(answer);
    const hasOwnIds = Object.keys(endpoint.params?.shape ?? {}).every((id) => input.params[id] === working.params[id]);
    if (hasWritten && hasOwnIds && USED_UP.includes(answer.status)) return rearrange().then(() => send(vary));
    hasWritten ||= answer.status < 300 && endpoint.method !== 'GET';
  }

  await rearrange();
  await send((input) => input);
  if (allowed.length > 0) expect.soft(answers[0].status, answers[0].request).toBeLessThan(300);
  // Each file that is read costs a subprocess.
  const effort = endpoint.upload ? { samples: EFFORT.samples / 4, draws: 0 } : EFFORT;
  const first = working;
  const variations = variationsOf(endpoint, first, { ...effort, seed, address });
  for (const vary of uniqBy(variations, (each) => JSON.stringify(each(first)))) await send(vary);
  if (endpoint.upload) for (const file of await damagedFiles(working.file, seed)) await send((it) => ({ ...it, file }));
  if (endpoint.body) answers.push(...(await readBack(world, token, working.params)));
  return answers;
}

/** An odd value that was accepted must not break the screens that show it. */
function readBack(world, token, params = {}) {
  const reads = world.ctx.features
    .flatMap(({ routes }) => routes.map(({ endpoint }) => endpoint))
    .filter(({ method, reply, path }) => method === 'GET' && reply !== FileReply && path !== '/openapi.json');
  const idsFor = ({ path }) => (path.includes('/regions/:id') ? { id: 'porto' } : params);
  return Promise.all(reads.map((endpoint) => sendRaw(world.url, token, endpoint, { params: idsFor(endpoint) })));
}

test.for(matrix)(
  'generated requests for %s get no 500, and only an administrator’s address is called',
  { timeout: 900_000 },
  async ([, { rows, extras = [], worldOptions: { environment = {}, ...options } = {} }]) => {
    const [service, forbidden] = [await openDecoy(), await openDecoy()];
    const outside = {
      OVERPASS_URL: `http://${service.host}`,
      SMTP_URL: environment.SMTP_URL && `smtp://${service.host}`,
    };
    const world = await openWorld({
      ...options,
      environment: { ...environment, ...outside, RATE_LIMIT_PER_MINUTE: '1000000' },
    });
    for (const row of rows) {
      const { host } = row.endpoint.access === 'admin' ? service : forbidden;
      const answers = await attempt(world, row, extras, `https://${host}/`);
      expect.soft(answers.filter(({ status }) => status >= 500).slice(0, 5)).toEqual([]);
    }
    await world.advance();
    expect(forbidden.calls).toBe(0);
    // A push address is called only later, when its owner is notified.
    const devices = await world.ctx.db.sql.selectFrom('pushDevices').select('target').execute();
    expect(devices.filter(({ target }) => JSON.parse(target).address.includes(forbidden.host))).toEqual([]);
  },
);
